import { defineFamily } from '../../family';
import { HEAD_AT_HIGH_END, LEGS_TO_CEILING, SWINGING_LEGS, TABLETOP_LEGS } from './phrases';

export const reverseCrunch = defineFamily({
    id: 'reverse-crunch',
    pattern: 'trunkFlexion',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['obliques', 'hipFlexors'],
    strains: ['lowerBack'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 15, workS: 40, restS: 45 },
    position: 'supine',
    steps: {
        setup: TABLETOP_LEGS,
        curl: [
            'Curl your hips up and bring your knees towards your chest.',
            'Despega la cadera y acerca las rodillas al pecho.',
            'Eleve o quadril e aproxime os joelhos do peito.',
        ],
        lower: ['Lower your hips slowly.', 'Baja la cadera despacio.', 'Desça o quadril devagar.'],
    },
    cue: [
        'Lift your tailbone with your abs.',
        'Levanta el coxis con la fuerza del abdomen.',
        'Levante o cóccix com a força do abdômen.',
    ],
    mistake: SWINGING_LEGS,
    variants: [
        {
            id: 'reverse-crunch',
            name: ['Reverse crunch', 'Crunch inverso', 'Abdominal reverso'],
            aka: [
                'Bent-knee hip raise',
                'Abdominales inversos; Encogimiento invertido',
                'Abdominal invertido; Infra com elevação de quadril',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'decline-reverse-crunch',
            name: [
                'Decline reverse crunch',
                'Crunch inverso en banco declinado',
                'Abdominal reverso no banco declinado',
            ],
            equipment: ['bodyweight', 'bench'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
            position: 'declineBench',
            steps: { setup: HEAD_AT_HIGH_END },
        },
        {
            id: 'cable-reverse-crunch',
            name: ['Cable reverse crunch', 'Crunch inverso en polea', 'Abdominal reverso na polia'],
            equipment: ['cable'],
            commonness: 4,
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
            steps: {
                setup: [
                    'Strap your ankles to a low pulley and lie facing it with your knees raised.',
                    'Sujeta los tobillos a la polea baja y acuéstate frente a ella con las rodillas elevadas.',
                    'Prenda os tornozelos na polia baixa e deite-se de frente para ela com os joelhos elevados.',
                ],
            },
        },
        {
            id: 'lying-hip-lift',
            name: [
                'Lying hip lift',
                'Elevación de cadera con piernas verticales',
                'Abdominal vela',
            ],
            aka: [
                'Pulse-up; Heels to the heavens; Bottoms up',
                'Abdominales vela',
                'Elevação de quadril com pernas estendidas',
            ],
            equipment: ['bodyweight'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 30, restS: 45 },
            steps: {
                setup: LEGS_TO_CEILING,
                curl: [
                    'Push your feet straight up until your hips leave the floor.',
                    'Empuja los pies hacia el techo hasta despegar la cadera.',
                    'Empurre os pés para o teto até tirar o quadril do chão.',
                ],
            },
        },
    ],
});
