import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import {
    LIE_KNEES_BENT,
    LIE_LEGS_STRAIGHT,
    LIE_SOLES_TOGETHER,
    RETURN_AND_SWITCH,
} from '../phrases';
import {
    DUMBBELL_OVER_CHEST,
    HANDS_BEHIND_HEAD,
    ON_DECLINE_BENCH,
    PLATE_ON_CHEST,
} from './phrases';

const ARMS_OVERHEAD: Translated = [
    'Stretch your arms out behind your head.',
    'Estira los brazos por detrás de la cabeza.',
    'Estenda os braços para trás da cabeça.',
];

const SIT_UP_UNDER_WEIGHT: Translated = [
    'Sit up, pushing the weight to the ceiling so that it ends overhead.',
    'Incorpórate empujando el peso hacia el techo hasta dejarlo sobre la cabeza.',
    'Suba o tronco empurrando o peso para o teto até ele ficar acima da cabeça.',
];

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
        {
            id: 'butterfly-sit-up',
            name: ['Butterfly sit-up', 'Abdominales mariposa', 'Abdominal borboleta'],
            aka: ['AbMat sit-up; CrossFit sit-up', 'Sit-up con AbMat', 'Sit-up com AbMat'],
            equipment: ['bodyweight'],
            steps: {
                setup: LIE_SOLES_TOGETHER,
                arms: ARMS_OVERHEAD,
                rise: [
                    'Swing your arms forward, sit up and touch your feet.',
                    'Lanza los brazos al frente, incorpórate y tócate los pies.',
                    'Lance os braços à frente, sente-se e toque os pés.',
                ],
            },
        },
        {
            id: 'weighted-sit-up',
            name: [
                'Weighted sit-up',
                'Abdominales completos con disco',
                'Abdominal completo com anilha',
            ],
            aka: [
                'Sit up (weighted)',
                'Abdominales completos con peso',
                'Abdominal completo com carga',
            ],
            equipment: ['plate'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 40, restS: 60 },
            steps: { arms: PLATE_ON_CHEST },
        },
        {
            id: 'decline-sit-up',
            name: [
                'Decline sit-up',
                'Abdominales en banco declinado',
                'Abdominal completo no banco declinado',
            ],
            aka: [
                'Incline bench sit-up; Roman chair sit-up',
                'Abdominales en tabla',
                'Abdominal na prancha declinada',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 2,
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 40, restS: 60 },
            position: 'declineBench',
            steps: { setup: ON_DECLINE_BENCH },
        },
        {
            id: 'twisting-sit-up',
            name: [
                'Twisting sit-up',
                'Abdominales completos con giro',
                'Abdominal completo com rotação',
            ],
            aka: ['Oblique sit-up', '', ''],
            equipment: ['bodyweight'],
            pattern: 'trunkRotation',
            mainMuscles: ['abs', 'obliques'],
            secondaryMuscles: ['hipFlexors'],
            defaults: { sets: 3, reps: 16, workS: 50, restS: 60 },
            side: 'alternating',
            steps: {
                arms: HANDS_BEHIND_HEAD,
                rise: [
                    'Sit up and turn one elbow to the opposite knee, changing sides each rep.',
                    'Sube y gira un codo hacia la rodilla contraria, cambiando de lado cada vez.',
                    'Suba girando um cotovelo até o joelho oposto, trocando de lado a cada vez.',
                ],
            },
        },
        {
            id: 'dumbbell-overhead-sit-up',
            name: [
                'Dumbbell overhead sit-up',
                'Abdominales con mancuerna sobre la cabeza',
                'Abdominal completo com halter acima da cabeça',
            ],
            aka: ['Otis-up', '', ''],
            equipment: ['dumbbell'],
            secondaryMuscles: ['hipFlexors', 'frontDelts'],
            strains: ['lowerBack', 'shoulder'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 40, restS: 60 },
            steps: { arms: DUMBBELL_OVER_CHEST, rise: SIT_UP_UNDER_WEIGHT },
        },
        {
            id: 'barbell-press-sit-up',
            name: ['Barbell press sit-up', 'Abdominales con barra', 'Abdominal completo com barra'],
            aka: ['Barbell sit-up; Press sit-up', '', ''],
            equipment: ['barbell'],
            commonness: 4,
            secondaryMuscles: ['hipFlexors', 'frontDelts'],
            strains: ['lowerBack', 'shoulder'],
            level: 'advanced',
            defaults: { sets: 3, reps: 8, workS: 35, restS: 75 },
            steps: {
                arms: [
                    'Hold a light barbell above your chest with your arms straight.',
                    'Sostén una barra ligera sobre el pecho con los brazos estirados.',
                    'Segure uma barra leve acima do peito com os braços estendidos.',
                ],
                rise: SIT_UP_UNDER_WEIGHT,
            },
        },
        {
            id: 'ghd-sit-up',
            name: ['GHD sit-up', 'Abdominales en GHD', 'Abdominal no GHD'],
            aka: ['Glute-ham developer sit-up', '', 'Sit-up no GHD'],
            equipment: ['machine'],
            mainMuscles: ['abs', 'hipFlexors'],
            secondaryMuscles: ['quads', 'obliques'],
            strains: ['lowerBack', 'hip'],
            level: 'advanced',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 90 },
            position: 'seated',
            steps: {
                setup: [
                    'Sit on the GHD with your hips just past the pad and your feet locked in.',
                    'Siéntate en el GHD con la cadera justo fuera del cojín y los pies sujetos.',
                    'Sente-se no GHD com o quadril logo depois do apoio e os pés presos.',
                ],
                arms: [
                    'Lean back with soft knees as far as you can control.',
                    'Échate atrás con las rodillas algo flexionadas hasta donde controles.',
                    'Incline-se para trás com os joelhos destravados até onde tiver controle.',
                ],
                rise: [
                    'Straighten your knees sharply and sit up, reaching for your feet.',
                    'Extiende las rodillas con fuerza y sube con las manos hacia los pies.',
                    'Estenda os joelhos com força e suba levando as mãos aos pés.',
                ],
                lower: null,
            },
            cue: [
                'Start with a short range and few reps.',
                'Empieza con poco recorrido y pocas repeticiones.',
                'Comece com pouca amplitude e poucas repetições.',
            ],
            mistake: [
                'Hanging loose from the lower back at the bottom.',
                'Quedar colgando de la zona lumbar al bajar.',
                'Soltar o peso na lombar ao descer.',
            ],
        },
        {
            id: 'sprinter-sit-up',
            name: ['Sprinter sit-up', 'Abdominales de velocista', 'Abdominal velocista'],
            aka: ['Sprinter crunch', '', 'Abdominal corredor'],
            equipment: ['bodyweight'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 16, workS: 40, restS: 60 },
            side: 'alternating',
            steps: {
                setup: LIE_LEGS_STRAIGHT,
                arms: null,
                rise: [
                    'Sit up fast, driving one knee and the opposite arm forward like a runner.',
                    'Sube rápido llevando una rodilla y el brazo contrario al frente, como al correr.',
                    'Suba rápido levando um joelho e o braço oposto à frente, como na corrida.',
                ],
                lower: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'pilates-roll-up',
            name: ['Pilates roll-up', 'Roll-up de pilates', 'Roll-up do pilates'],
            aka: ['Roll-up; Straight-leg sit-up', 'Rodar hacia arriba', 'Rolamento para cima'],
            equipment: ['bodyweight'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 50, restS: 45 },
            steps: {
                setup: LIE_LEGS_STRAIGHT,
                arms: ARMS_OVERHEAD,
                rise: [
                    'Peel your spine slowly off the floor and reach past your knees.',
                    'Despega la espalda poco a poco y lleva las manos más allá de las rodillas.',
                    'Tire a coluna do chão aos poucos e leve as mãos além dos joelhos.',
                ],
            },
        },
    ],
});
