import { defineFamily } from '../../family';
import { BALLISTIC, POWER, QUICK_REPS, SHORT_HAUL } from '../doses';
import { ON_ONE_LEG } from '../phrases/hinges';
import {
    DIP_ARMS_BACK,
    HOT_FLOOR,
    KNEE_CAVES_ON_LANDING,
    LAND_ON_SAME_LEG,
    LAND_QUIETLY,
    STIFF_LANDING,
} from '../phrases/jumps';
import { HIP_WIDTH, WIDE_STANCE } from '../phrases/stances';

export const longJump = defineFamily({
    id: 'long-jump',
    pattern: 'jump',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes', 'calves'],
    secondaryMuscles: ['hamstrings'],
    strains: ['knee', 'ankle'],
    level: 'intermediate',
    position: 'standing',
    side: 'alternating',
    measure: 'reps',
    defaults: POWER,
    steps: {
        setup: HIP_WIDTH,
        load: DIP_ARMS_BACK,
        jump: [
            'Throw your arms forward and jump as far as you can.',
            'Lanza los brazos al frente y salta lo más lejos que puedas.',
            'Lance os braços à frente e salte o mais longe que conseguir.',
        ],
        land: [
            'Land on both feet and sink into a half squat to absorb it.',
            'Aterriza con ambos pies y amortigua en media sentadilla.',
            'Aterrisse com os dois pés e amorteça em meio agachamento.',
        ],
    },
    cue: LAND_QUIETLY,
    mistake: STIFF_LANDING,
    variants: [
        {
            id: 'broad-jump',
            name: ['Broad jump', 'Salto horizontal', 'Salto horizontal'],
            aka: [
                'Standing long jump',
                'Salto de longitud sin carrera; Salto largo a pies juntos',
                'Salto em distância parado; Impulsão horizontal',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            side: 'both',
        },
        {
            id: 'single-leg-broad-jump',
            name: [
                'Single-leg broad jump',
                'Salto horizontal a una pierna',
                'Salto horizontal unipodal',
            ],
            aka: [
                'Single-leg hop for distance; Hop and stick',
                'Salto unipodal al frente',
                'Salto à frente com uma perna',
            ],
            equipment: ['bodyweight'],
            level: 'advanced',
            stance: 'singleLeg',
            side: 'one',
            steps: { setup: ON_ONE_LEG, land: LAND_ON_SAME_LEG },
            mistake: KNEE_CAVES_ON_LANDING,
        },
        {
            id: 'lateral-broad-jump',
            name: [
                'Lateral broad jump',
                'Salto lateral a pies juntos',
                'Salto lateral com os dois pés',
            ],
            aka: [
                'Side standing long jump',
                'Salto de longitud lateral',
                'Salto em distância lateral',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            secondaryMuscles: ['abductors', 'adductors'],
            defaults: BALLISTIC,
            steps: {
                jump: [
                    'Jump as far as you can to one side, changing sides each rep.',
                    'Salta lo más lejos que puedas hacia un lado, alternando en cada repetición.',
                    'Salte o mais longe que conseguir para um lado, alternando a cada repetição.',
                ],
            },
        },
        {
            id: 'frog-jump',
            name: ['Frog jump', 'Salto de rana', 'Salto do sapo'],
            aka: ['Frog hop', 'Ranas', 'Sapinho; Pulo do sapo'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['adductors', 'hamstrings'],
            strains: ['knee', 'ankle', 'hip'],
            stance: 'wide',
            side: 'both',
            defaults: BALLISTIC,
            steps: {
                setup: WIDE_STANCE,
                load: [
                    'Squat deep and touch the floor between your feet.',
                    'Baja a sentadilla profunda y toca el suelo entre los pies.',
                    'Agache fundo e toque o chão entre os pés.',
                ],
                jump: [
                    'Spring up and forward.',
                    'Salta hacia arriba y al frente.',
                    'Salte para cima e para a frente.',
                ],
                land: [
                    'Land softly and sink straight back into the squat.',
                    'Aterriza con suavidad y vuelve directamente a la sentadilla.',
                    'Aterrisse suavemente e já volte ao agachamento.',
                ],
            },
        },
        {
            id: 'skater-jump',
            name: ['Skater jump', 'Salto del patinador', 'Salto do patinador'],
            aka: [
                'Skaters; Lateral bound; Speed skater; Skater hop',
                'Patinador; Saltos laterales de patinador',
                'Patinador; Skater',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'quads', 'abductors'],
            secondaryMuscles: ['calves', 'adductors'],
            stance: 'singleLeg',
            defaults: QUICK_REPS,
            steps: {
                setup: ON_ONE_LEG,
                load: null,
                jump: [
                    'Push off sideways and leap onto the other leg.',
                    'Impúlsate hacia el lado y salta a la otra pierna.',
                    'Empurre o chão para o lado e salte para a outra perna.',
                ],
                land: [
                    'Land softly, sweep the free leg behind you and spring back.',
                    'Aterriza con suavidad, cruza la pierna libre por detrás y salta de vuelta.',
                    'Aterrisse suavemente, cruze a perna livre por trás e salte de volta.',
                ],
            },
            mistake: KNEE_CAVES_ON_LANDING,
        },
        {
            id: 'bounding',
            name: ['Bounding', 'Multisaltos alternos', 'Saltos alternados em progressão'],
            aka: [
                'Alternate-leg bound; Power bounds',
                'Segundos de triple',
                'Passadas saltadas; Bounding',
            ],
            equipment: ['bodyweight'],
            level: 'advanced',
            measure: 'distance',
            defaults: SHORT_HAUL,
            steps: {
                setup: [
                    'Start with a few running steps.',
                    'Empieza con unos pasos de carrera.',
                    'Comece com alguns passos de corrida.',
                ],
                load: null,
                jump: [
                    'Leap forward off one leg, driving the opposite knee up.',
                    'Salta al frente con una pierna y sube con fuerza la rodilla contraria.',
                    'Salte à frente com uma perna, subindo com força o joelho oposto.',
                ],
                land: [
                    'Land on the other foot and go straight into the next leap.',
                    'Aterriza sobre el otro pie y enlaza el siguiente salto.',
                    'Aterrisse no outro pé e emende o próximo salto.',
                ],
            },
            cue: HOT_FLOOR,
            mistake: [
                'Reaching the foot far ahead and braking on the heel.',
                'Adelantar mucho el pie y frenar con el talón.',
                'Avançar demais o pé e frear com o calcanhar.',
            ],
        },
    ],
});
