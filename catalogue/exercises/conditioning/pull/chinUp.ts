import { defineFamily } from '../../family';
import { BELT_ON, KNEEL_ON_PAD } from '../phrases';
import {
    BOUNCING_AT_BOTTOM,
    CHIN_OVER_BAR,
    CRANING_NECK,
    HANG_BY_ONE_HAND,
    LOWER_TO_STRAIGHT,
    STEP_INTO_BAND,
} from './phrases';

export const chinUp = defineFamily({
    id: 'chin-up',
    pattern: 'verticalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'biceps'],
    secondaryMuscles: ['upperBack', 'forearms'],
    strains: ['shoulder', 'elbow'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 8, workS: 30, restS: 120 },
    position: 'hanging',
    grip: 'underhand',
    steps: {
        prepare: null,
        setup: [
            'Hang from the bar with your palms facing you, hands shoulder-width apart.',
            'Cuélgate de la barra con las palmas hacia ti y las manos al ancho de los hombros.',
            'Pendure-se na barra com as palmas voltadas para você e as mãos na largura dos ombros.',
        ],
        pull: CHIN_OVER_BAR,
        lower: LOWER_TO_STRAIGHT,
    },
    cue: [
        'Drive your elbows towards your ribs.',
        'Lleva los codos hacia las costillas.',
        'Leve os cotovelos em direção às costelas.',
    ],
    mistake: CRANING_NECK,
    variants: [
        {
            id: 'chin-up',
            name: ['Chin-up', 'Dominadas supinas', 'Barra fixa supinada'],
            aka: [
                'Chinup; Chin ups; Underhand pull-up',
                'Dominadas chin up; Dominadas con agarre supino',
                'Barra supinada; Elevações em supinação',
            ],
            equipment: ['pullUpBar'],
            commonness: 1,
        },
        {
            id: 'close-grip-chin-up',
            name: [
                'Close-grip chin-up',
                'Dominadas supinas cerradas',
                'Barra fixa supinada fechada',
            ],
            equipment: ['pullUpBar'],
            grip: 'close',
            steps: {
                setup: [
                    'Hang from the bar with your palms facing you and your hands almost touching.',
                    'Cuélgate de la barra con las palmas hacia ti y las manos casi juntas.',
                    'Pendure-se na barra com as palmas voltadas para você e as mãos quase juntas.',
                ],
            },
        },
        {
            id: 'weighted-chin-up',
            name: [
                'Weighted chin-up',
                'Dominadas supinas con lastre',
                'Barra fixa supinada com carga',
            ],
            aka: ['Chin up (weighted)', 'Dominadas supinas lastradas', 'Barra supinada com peso'],
            equipment: ['pullUpBar', 'plate'],
            level: 'advanced',
            defaults: { sets: 4, reps: 5, workS: 25, restS: 150 },
            steps: { prepare: BELT_ON },
        },
        {
            id: 'machine-assisted-chin-up',
            name: [
                'Machine-assisted chin-up',
                'Dominadas supinas asistidas en máquina',
                'Barra fixa supinada no graviton',
            ],
            aka: [
                'Assisted chin-up',
                'Dominadas supinas asistidas',
                'Barra fixa supinada assistida',
            ],
            equipment: ['machine'],
            level: 'beginner',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 90 },
            steps: { prepare: KNEEL_ON_PAD },
        },
        {
            id: 'band-assisted-chin-up',
            name: [
                'Band-assisted chin-up',
                'Dominadas supinas con banda',
                'Barra fixa supinada com elástico',
            ],
            equipment: ['pullUpBar', 'band'],
            level: 'beginner',
            steps: { prepare: STEP_INTO_BAND },
        },
        {
            id: 'mixed-grip-chin-up',
            name: [
                'Mixed-grip chin-up',
                'Dominadas con agarre mixto',
                'Barra fixa com pegada mista',
            ],
            equipment: ['pullUpBar'],
            commonness: 4,
            grip: 'mixed',
            steps: {
                setup: [
                    'Hang with one palm facing you and the other facing away, and swap them each set.',
                    'Cuélgate con una palma hacia ti y la otra al frente, y cámbialas en cada serie.',
                    'Pendure-se com uma palma para você e a outra para a frente, e inverta a cada série.',
                ],
            },
        },
        {
            id: 'sternum-chin-up',
            name: ['Sternum chin-up', 'Dominadas al esternón', 'Barra fixa até o esterno'],
            aka: ['Gironda sternum chin', 'Dominadas Gironda', 'Barra Gironda'],
            equipment: ['pullUpBar'],
            commonness: 4,
            mainMuscles: ['lats', 'upperBack'],
            secondaryMuscles: ['biceps', 'rearDelts'],
            level: 'advanced',
            defaults: { sets: 3, reps: 5, workS: 25, restS: 120 },
            steps: {
                pull: [
                    'Lean back and arch as you pull, until your lower chest meets the bar.',
                    'Échate atrás y arquéate al subir, hasta tocar la barra con la parte baja del pecho.',
                    'Incline-se para trás e arqueie o corpo ao subir, até tocar a barra com a parte baixa do peito.',
                ],
            },
        },
        {
            id: 'one-arm-chin-up',
            name: ['One-arm chin-up', 'Dominada a una mano', 'Barra fixa com um braço'],
            aka: ['One-arm pull-up; OAC', 'Dominada a un brazo', 'Barra unilateral'],
            equipment: ['pullUpBar'],
            commonness: 4,
            level: 'advanced',
            defaults: { sets: 3, reps: 1, workS: 10, restS: 180 },
            side: 'one',
            steps: {
                pull: [
                    'Pull that elbow down until your chin clears the bar.',
                    'Lleva ese codo hacia abajo hasta pasar la barbilla por encima de la barra.',
                    'Puxe esse cotovelo para baixo até o queixo passar da barra.',
                ],
                lower: [
                    'Lower under control until your arm is straight.',
                    'Baja con control hasta estirar el brazo.',
                    'Desça com controle até estender o braço.',
                ],
                setup: HANG_BY_ONE_HAND,
            },
            cue: [
                'Pull your elbow tight to your side.',
                'Lleva el codo bien pegado al costado.',
                'Traga o cotovelo bem junto ao corpo.',
            ],
            mistake: BOUNCING_AT_BOTTOM,
        },
    ],
});
