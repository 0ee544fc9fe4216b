import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { COMPOUND, HARD_REPS } from '../doses';
import { HOLD_STRAPS, KETTLEBELL_GOBLET } from '../phrases/holds';
import {
    ARMS_FORWARD,
    BOUNCING_AT_BOTTOM,
    HAULING_WITH_ARMS,
    KNEE_OVER_FOOT,
    PLOPPING_DOWN,
    SIT_TO_BOX,
} from '../phrases/squats';

const BACK_KNEE_TO_FLOOR: Translated = [
    'Lean forward and lower until the back knee brushes the floor.',
    'Inclínate hacia delante y baja hasta rozar el suelo con la rodilla de atrás.',
    'Incline-se à frente e desça até o joelho de trás roçar o chão.',
];

export const singleLegSquat = defineFamily({
    id: 'single-leg-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['abductors', 'hamstrings', 'abs', 'hipFlexors'],
    strains: ['knee', 'hip', 'ankle'],
    level: 'advanced',
    position: 'standing',
    stance: 'singleLeg',
    side: 'one',
    measure: 'reps',
    defaults: HARD_REPS,
    steps: {
        hold: ARMS_FORWARD,
        stance: [
            'Stand on one leg and hold the other straight out in front.',
            'Apóyate en una pierna y estira la otra al frente.',
            'Apoie-se em uma perna e estenda a outra à frente.',
        ],
        lower: [
            'Squat all the way down slowly, keeping your heel on the floor.',
            'Baja despacio hasta el fondo sin despegar el talón.',
            'Agache devagar até embaixo sem tirar o calcanhar do chão.',
        ],
        rise: [
            'Stand back up on that same leg.',
            'Vuelve a subir con esa misma pierna.',
            'Volte a subir com essa mesma perna.',
        ],
    },
    cue: KNEE_OVER_FOOT,
    mistake: BOUNCING_AT_BOTTOM,
    variants: [
        {
            id: 'pistol-squat',
            name: ['Pistol squat', 'Sentadilla pistol', 'Agachamento pistol'],
            aka: [
                'Single-leg squat; One-legged squat',
                'Sentadilla a una pierna; Sentadilla pistola',
                'Agachamento unilateral; Agachamento pistola',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'suspension-pistol-squat',
            name: [
                'Suspension pistol squat',
                'Sentadilla pistol en TRX',
                'Agachamento pistol no TRX',
            ],
            aka: [
                'Assisted pistol squat; TRX pistol squat',
                'Pistol asistida; Pistol en TRX; Sentadilla pistol en suspensión',
                'Pistol assistido; Pistol no TRX; Agachamento pistol na fita de suspensão',
            ],
            equipment: ['suspension'],
            level: 'intermediate',
            defaults: COMPOUND,
            steps: { hold: HOLD_STRAPS },
            mistake: HAULING_WITH_ARMS,
        },
        {
            id: 'single-leg-box-squat',
            name: [
                'Single-leg box squat',
                'Sentadilla a una pierna al cajón',
                'Agachamento unilateral na caixa',
            ],
            aka: [
                'Box pistol squat; Single-leg sit to stand',
                'Pistol al cajón; Pistol al banco',
                'Pistol na caixa; Pistol no banco',
            ],
            equipment: ['box'],
            level: 'intermediate',
            defaults: COMPOUND,
            steps: {
                stance: [
                    'Stand on one leg with a box behind you, the other leg out in front.',
                    'Apóyate en una pierna, de espaldas a un cajón, y estira la otra al frente.',
                    'Apoie-se em uma perna, de costas para uma caixa, e estenda a outra à frente.',
                ],
                lower: SIT_TO_BOX,
            },
            mistake: PLOPPING_DOWN,
        },
        {
            id: 'elevated-pistol-squat',
            name: [
                'Elevated pistol squat',
                'Sentadilla pistol sobre cajón',
                'Agachamento pistol em cima da caixa',
            ],
            aka: [
                'Single-leg squat on a box',
                'Sentadilla a una pierna sobre banco',
                'Agachamento unilateral em cima do banco',
            ],
            equipment: ['box'],
            commonness: 4,
            level: 'intermediate',
            steps: {
                stance: [
                    'Stand on one leg at the edge of a box, the other hanging beside it.',
                    'Apóyate en una pierna al borde de un cajón y deja la otra por fuera.',
                    'Apoie-se em uma perna na beirada de uma caixa e deixe a outra para fora.',
                ],
                lower: [
                    'Squat deep, letting the free leg reach forward and below the box top.',
                    'Baja todo lo que puedas y deja que la pierna libre vaya al frente y por debajo del borde.',
                    'Agache fundo, deixando a perna livre ir à frente e abaixo da borda.',
                ],
            },
        },
        {
            id: 'kettlebell-pistol-squat',
            name: [
                'Kettlebell pistol squat',
                'Sentadilla pistol con pesa rusa',
                'Agachamento pistol com kettlebell',
            ],
            aka: ['Weighted pistol squat', 'Pistol con peso', 'Pistol com carga'],
            equipment: ['kettlebell'],
            commonness: 4,
            steps: { hold: KETTLEBELL_GOBLET },
        },
        {
            id: 'skater-squat',
            name: ['Skater squat', 'Sentadilla del patinador', 'Agachamento skater'],
            aka: ['Airborne lunge', 'Sentadilla skater', 'Agachamento do patinador'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['abductors', 'hamstrings', 'abs'],
            steps: {
                stance: [
                    'Stand on one leg and bend the other behind you.',
                    'Apóyate en una pierna y flexiona la otra hacia atrás.',
                    'Apoie-se em uma perna e flexione a outra para trás.',
                ],
                lower: BACK_KNEE_TO_FLOOR,
            },
        },
        {
            id: 'shrimp-squat',
            name: ['Shrimp squat', 'Sentadilla camarón', 'Agachamento camarão'],
            aka: ['Foot-held single-leg squat', 'Sentadilla gamba; Shrimp squat', 'Shrimp squat'],
            equipment: ['bodyweight'],
            commonness: 4,
            secondaryMuscles: ['abductors', 'hamstrings', 'abs'],
            steps: {
                hold: null,
                stance: [
                    'Stand on one leg, hold the other foot behind you and reach your free arm forward.',
                    'Apóyate en una pierna, sujeta el otro pie por detrás y estira el brazo libre al frente.',
                    'Apoie-se em uma perna, segure o outro pé atrás do corpo e estenda o braço livre à frente.',
                ],
                lower: BACK_KNEE_TO_FLOOR,
            },
        },
    ],
});
