import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, ALTERNATING, MODERATE, PER_SIDE } from '../doses';
import { ROUNDING_FOR_DEPTH } from '../phrases/hinges';
import {
    BAR_ON_BACK,
    DUMBBELLS_AT_SIDES,
    DUMBBELL_GOBLET,
    KETTLEBELL_GOBLET,
} from '../phrases/holds';
import { FOOT_ON_SLIDER, SLIDE_BACK_IN, WEIGHT_ON_SLIDER } from '../phrases/lunges';
import { ARMS_FORWARD, HANDS_CLASPED, KNEE_OVER_FOOT } from '../phrases/squats';

const STEP_WIDE: Translated = [
    'Take a wide step to one side, toes pointing forward.',
    'Da un paso amplio hacia un lado, con las puntas al frente.',
    'Dê um passo largo para o lado, com as pontas dos pés para a frente.',
];

const PUSH_BACK_TOGETHER: Translated = [
    'Push off to bring your feet together, then change sides.',
    'Impúlsate para juntar los pies y cambia de lado.',
    'Empurre o chão para juntar os pés e troque de lado.',
];

const SHIFT_OVER_ONE_LEG: Translated = [
    'Sit back over one leg while the other stays straight, both feet flat.',
    'Lleva la cadera atrás sobre una pierna y deja la otra estirada, con ambos pies apoyados.',
    'Leve o quadril para trás sobre uma perna e deixe a outra estendida, com os dois pés no chão.',
];

const COSSACK_DOWN: Translated = [
    'Squat deep on one leg as the straight leg rolls onto its heel, toes up.',
    'Baja todo lo que puedas sobre una pierna y deja la otra estirada sobre el talón, con la punta hacia arriba.',
    'Agache fundo sobre uma perna e deixe a outra estendida sobre o calcanhar, com a ponta para cima.',
];

export const lateralLunge = defineFamily({
    id: 'lateral-lunge',
    pattern: 'lunge',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes', 'adductors'],
    secondaryMuscles: ['abductors', 'hamstrings'],
    strains: ['knee', 'hip'],
    level: 'beginner',
    position: 'standing',
    stance: 'wide',
    side: 'alternating',
    measure: 'reps',
    defaults: ALTERNATING,
    steps: {
        hold: HANDS_CLASPED,
        step: [
            'Set your feet about twice shoulder-width apart.',
            'Separa los pies al doble del ancho de los hombros.',
            'Afaste os pés o dobro da largura dos ombros.',
        ],
        lower: [
            'Sit back over that leg and keep the other one straight.',
            'Lleva la cadera atrás sobre esa pierna y mantén la otra estirada.',
            'Leve o quadril para trás sobre essa perna e mantenha a outra estendida.',
        ],
        rise: [
            'Push back to the middle and go to the other side.',
            'Empuja para volver al centro y pasa al otro lado.',
            'Empurre para voltar ao centro e vá para o outro lado.',
        ],
    },
    cue: KNEE_OVER_FOOT,
    mistake: ROUNDING_FOR_DEPTH,
    variants: [
        {
            id: 'lateral-lunge',
            name: ['Lateral lunge', 'Zancada lateral', 'Afundo lateral'],
            aka: [
                'Side lunge',
                'Estocada lateral; Desplante lateral',
                'Avanço lateral; Passada lateral',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            steps: { step: STEP_WIDE, rise: PUSH_BACK_TOGETHER },
        },
        {
            id: 'dumbbell-lateral-lunge',
            name: [
                'Dumbbell lateral lunge',
                'Zancada lateral con mancuernas',
                'Afundo lateral com halteres',
            ],
            aka: [
                'Dumbbell side lunge',
                'Estocada lateral con mancuernas',
                'Avanço lateral com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            steps: { hold: DUMBBELLS_AT_SIDES, step: STEP_WIDE, rise: PUSH_BACK_TOGETHER },
        },
        {
            id: 'barbell-lateral-lunge',
            name: [
                'Barbell lateral lunge',
                'Zancada lateral con barra',
                'Afundo lateral com barra',
            ],
            aka: ['Barbell side lunge', 'Estocada lateral con barra', 'Avanço lateral com barra'],
            equipment: ['barbell', 'rack'],
            strains: ['knee', 'hip', 'lowerBack'],
            level: 'intermediate',
            steps: { hold: BAR_ON_BACK, step: STEP_WIDE, rise: PUSH_BACK_TOGETHER },
        },
        {
            id: 'goblet-lateral-lunge',
            name: ['Goblet lateral lunge', 'Zancada lateral goblet', 'Afundo lateral goblet'],
            aka: [
                'Kettlebell side lunge',
                'Zancada lateral con pesa rusa',
                'Afundo lateral com kettlebell',
            ],
            equipment: ['kettlebell'],
            steps: { hold: KETTLEBELL_GOBLET, step: STEP_WIDE, rise: PUSH_BACK_TOGETHER },
        },
        {
            id: 'slider-lateral-lunge',
            name: [
                'Slider lateral lunge',
                'Zancada lateral con deslizador',
                'Afundo lateral com disco deslizante',
            ],
            aka: ['Sliding side lunge', 'Zancada lateral deslizante', 'Afundo lateral deslizando'],
            equipment: ['sliders'],
            side: 'one',
            defaults: PER_SIDE,
            steps: {
                hold: FOOT_ON_SLIDER,
                step: [
                    'Slide that foot out to the side, leg straight.',
                    'Desliza ese pie hacia el lado con la pierna estirada.',
                    'Deslize esse pé para o lado com a perna estendida.',
                ],
                lower: [
                    'Sit back over the planted leg as you slide.',
                    'Al mismo tiempo, lleva la cadera atrás sobre la pierna fija.',
                    'Ao mesmo tempo, leve o quadril para trás sobre a perna fixa.',
                ],
                rise: SLIDE_BACK_IN,
            },
            mistake: WEIGHT_ON_SLIDER,
        },
        {
            id: 'lateral-squat',
            name: ['Lateral squat', 'Sentadilla lateral', 'Agachamento lateral'],
            aka: [
                'Side squat; Side split squat',
                'Zancada lateral estática',
                'Afundo lateral parado',
            ],
            equipment: ['bodyweight'],
            steps: { lower: SHIFT_OVER_ONE_LEG },
        },
        {
            id: 'barbell-lateral-squat',
            name: [
                'Barbell lateral squat',
                'Sentadilla lateral con barra',
                'Agachamento lateral com barra',
            ],
            aka: [
                'Barbell side squat; Barbell side split squat',
                'Zancada lateral estática con barra',
                'Afundo lateral parado com barra',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            strains: ['knee', 'hip', 'lowerBack'],
            level: 'intermediate',
            steps: { hold: BAR_ON_BACK, lower: SHIFT_OVER_ONE_LEG },
        },
        {
            id: 'dumbbell-lateral-squat',
            name: [
                'Dumbbell lateral squat',
                'Sentadilla lateral con mancuerna',
                'Agachamento lateral com halter',
            ],
            aka: ['Dumbbell side squat', 'Sentadilla lateral goblet', 'Agachamento lateral goblet'],
            equipment: ['dumbbell'],
            steps: { hold: DUMBBELL_GOBLET, lower: SHIFT_OVER_ONE_LEG },
        },
        {
            id: 'cossack-squat',
            name: ['Cossack squat', 'Sentadilla cosaca', 'Agachamento cossaco'],
            aka: ['Archer squat', 'Sentadilla del arquero', 'Agachamento arqueiro'],
            equipment: ['bodyweight'],
            strains: ['knee', 'hip', 'ankle'],
            level: 'intermediate',
            defaults: ACCESSORY,
            steps: { hold: ARMS_FORWARD, lower: COSSACK_DOWN },
        },
        {
            id: 'kettlebell-cossack-squat',
            name: [
                'Kettlebell Cossack squat',
                'Sentadilla cosaca con pesa rusa',
                'Agachamento cossaco com kettlebell',
            ],
            aka: [
                'Weighted Cossack squat; Goblet Cossack squat',
                'Sentadilla cosaca con peso',
                'Agachamento cossaco com carga',
            ],
            equipment: ['kettlebell'],
            strains: ['knee', 'hip', 'ankle'],
            level: 'advanced',
            defaults: MODERATE,
            steps: { hold: KETTLEBELL_GOBLET, lower: COSSACK_DOWN },
        },
    ],
});
