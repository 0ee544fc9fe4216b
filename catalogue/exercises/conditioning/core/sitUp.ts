import { defineFamily } from '../../family';
import { LIE_KNEES_BENT } from './phrases';

export const sitUp = defineFamily({
    id: 'sit-up',
    pattern: 'trunkFlexion',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['hipFlexors', 'obliques'],
    strains: ['lowerBack', 'neck'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 15, workS: 45, restS: 60 },
    position: 'supine',
    steps: {
        setup: LIE_KNEES_BENT,
        arms: [
            'Cross your arms over your chest.',
            'Cruza los brazos sobre el pecho.',
            'Cruze os braços sobre o peito.',
        ],
        rise: [
            'Curl your torso all the way up until you are sitting.',
            'Sube el tronco por completo hasta sentarte.',
            'Suba o tronco por completo até se sentar.',
        ],
        lower: [
            'Roll back down one vertebra at a time.',
            'Baja apoyando la espalda vértebra a vértebra.',
            'Desça apoiando as costas vértebra por vértebra.',
        ],
    },
    cue: [
        'Breathe out as you rise and round your back smoothly.',
        'Exhala al subir y redondea la espalda poco a poco.',
        'Solte o ar ao subir e enrole a coluna aos poucos.',
    ],
    mistake: [
        'Jerking up and flopping back down.',
        'Subir de un tirón y dejarse caer.',
        'Subir no tranco e despencar na volta.',
    ],
    variants: [
        {
            id: 'sit-up',
            name: ['Sit-up', 'Abdominales completos', 'Abdominal completo'],
            aka: [
                'Situp; Sit ups; Full sit-up',
                'Abdominal largo; Elevación de tronco',
                'Abdominal inteiro; Flexão de tronco',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
    ],
});
