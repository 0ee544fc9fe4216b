import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BALLISTIC, COMPOUND } from '../doses';
import {
    DUMBBELLS_AT_FEET,
    DUMBBELL_BETWEEN_KNEES,
    EARLY_ARM_BEND,
    EXPLODE,
    LEGS_THEN_ARMS,
    SANDBAG_HANDLES,
} from '../phrases/weightlifting';

const PUNCH_DUMBBELL_UP: Translated = [
    'Pull it up close to your body and catch it overhead on a straight arm.',
    'Súbela pegada al cuerpo y recíbela sobre la cabeza con el brazo estirado.',
    'Suba-o rente ao corpo e receba-o acima da cabeça com o braço estendido.',
];

const SWINGING_OUT: Translated = [
    'Letting the weight swing far from the body.',
    'Dejar que el peso se aleje mucho del cuerpo.',
    'Deixar o peso se afastar muito do corpo.',
];

export const implementClean = defineFamily({
    id: 'implement-clean',
    pattern: 'olympic',
    muscleGroup: 'fullBody',
    mainMuscles: ['glutes', 'hamstrings', 'quads'],
    secondaryMuscles: ['traps', 'frontDelts', 'lowerBack', 'forearms'],
    strains: ['lowerBack', 'knee', 'shoulder'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: BALLISTIC,
    steps: {
        setup: DUMBBELLS_AT_FEET,
        pull: EXPLODE,
        receive: [
            'Dip under the dumbbells and catch them on your shoulders.',
            'Métete bajo las mancuernas con una flexión corta y recíbelas sobre los hombros.',
            'Entre sob os halteres com uma flexão curta e receba-os nos ombros.',
        ],
        finish: [
            'Stand tall, then lower the weight under control.',
            'Ponte de pie y baja el peso con control.',
            'Fique em pé e desça o peso com controle.',
        ],
    },
    cue: LEGS_THEN_ARMS,
    mistake: EARLY_ARM_BEND,
    variants: [
        {
            id: 'dumbbell-power-clean',
            name: ['Dumbbell power clean', 'Cargada con mancuernas', 'Power clean com halteres'],
            aka: ['Dumbbell clean', 'Clean con mancuernas', 'Clean com halteres'],
            equipment: ['dumbbell'],
        },
        {
            id: 'dumbbell-hang-power-clean',
            name: [
                'Dumbbell hang power clean',
                'Cargada colgante con mancuernas',
                'Hang power clean com halteres',
            ],
            aka: ['Dumbbell hang clean', 'Hang clean con mancuernas', 'Hang clean com halteres'],
            equipment: ['dumbbell'],
            steps: {
                setup: [
                    'Hold two dumbbells at your sides and hinge until they reach your knees.',
                    'Sujeta dos mancuernas a los costados y lleva la cadera atrás hasta que lleguen a las rodillas.',
                    'Segure dois halteres ao lado do corpo e leve o quadril para trás até chegarem aos joelhos.',
                ],
            },
        },
        {
            id: 'dumbbell-squat-clean',
            name: [
                'Dumbbell squat clean',
                'Cargada completa con mancuernas',
                'Squat clean com halteres',
            ],
            equipment: ['dumbbell'],
            steps: {
                receive: [
                    'Drop under the dumbbells and catch them on your shoulders in a full squat.',
                    'Métete bajo las mancuernas y recíbelas sobre los hombros en sentadilla profunda.',
                    'Entre sob os halteres e receba-os nos ombros em agachamento completo.',
                ],
            },
        },
        {
            id: 'dumbbell-snatch',
            name: ['Dumbbell snatch', 'Arranque con mancuerna', 'Snatch com halter'],
            aka: [
                'Single-arm dumbbell snatch; Dumbbell power snatch',
                'Snatch con mancuerna; Arrancada con mancuerna',
                'Arranco com halter; Dumbbell snatch',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            side: 'one',
            defaults: COMPOUND,
            steps: {
                setup: [
                    'Squat down with a flat back and take a dumbbell from between your feet in one hand.',
                    'Agáchate con la espalda recta y toma con una mano una mancuerna situada entre los pies.',
                    'Agache com a coluna reta e pegue com uma mão um halter entre os pés.',
                ],
                receive: PUNCH_DUMBBELL_UP,
            },
            mistake: SWINGING_OUT,
        },
        {
            id: 'dumbbell-hang-snatch',
            name: [
                'Dumbbell hang snatch',
                'Arranque colgante con mancuerna',
                'Hang snatch com halter',
            ],
            equipment: ['dumbbell'],
            side: 'one',
            defaults: COMPOUND,
            steps: { setup: DUMBBELL_BETWEEN_KNEES, receive: PUNCH_DUMBBELL_UP },
            mistake: SWINGING_OUT,
        },
        {
            id: 'medicine-ball-clean',
            name: ['Medicine ball clean', 'Cargada con balón medicinal', 'Clean com medicine ball'],
            aka: ['Med ball clean', 'Clean con balón', 'Med ball clean'],
            equipment: ['medicineBall'],
            strains: ['lowerBack', 'knee'],
            level: 'beginner',
            steps: {
                setup: [
                    'Squat over the ball with a flat back and hold it by its sides.',
                    'Agáchate sobre el balón con la espalda recta y sujétalo por los lados.',
                    'Agache sobre a bola com a coluna reta e segure-a pelas laterais.',
                ],
                receive: [
                    'Drop under the ball and catch it at your chest in a full squat.',
                    'Métete bajo el balón y recíbelo frente al pecho en sentadilla profunda.',
                    'Entre sob a bola e receba-a na altura do peito em agachamento completo.',
                ],
            },
        },
        {
            id: 'sandbag-clean',
            name: ['Sandbag clean', 'Cargada con saco', 'Clean com sandbag'],
            aka: ['Power bag clean', 'Clean con saco de arena', 'Clean com saco de areia'],
            equipment: ['sandbag'],
            steps: {
                setup: SANDBAG_HANDLES,
                receive: [
                    'Whip your elbows under the bag and catch it on your arms.',
                    'Pasa rápido los codos por debajo del saco y recíbelo sobre los brazos.',
                    'Passe rápido os cotovelos por baixo do sandbag e receba-o sobre os braços.',
                ],
            },
        },
    ],
});
