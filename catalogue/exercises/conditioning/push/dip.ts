import { defineFamily } from '../../family';
import { SHOULDERS_DOWN, SINKING_SHOULDERS } from '../advice';
import {
    BELT_ON,
    HOLD_AND_BREATHE,
    KNEEL_ON_PAD,
    SUPPORT_ON_BARS,
    SUPPORT_ON_RINGS,
} from '../phrases';
import { DIPPING_TOO_DEEP, PRESS_TO_STRAIGHT, RINGS_CLOSE } from './phrases';

export const dip = defineFamily({
    id: 'dip',
    pattern: 'verticalPush',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps', 'chest'],
    secondaryMuscles: ['frontDelts'],
    strains: ['shoulder', 'elbow'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 30, restS: 90 },
    position: 'support',
    steps: {
        prepare: null,
        setup: SUPPORT_ON_BARS,
        lower: [
            'Keeping your torso fairly upright, lower until your elbows reach 90 degrees.',
            'Con el torso casi vertical, baja hasta que los codos formen 90 grados.',
            'Com o tronco quase vertical, desça até os cotovelos formarem 90 graus.',
        ],
        press: PRESS_TO_STRAIGHT,
    },
    cue: SHOULDERS_DOWN,
    mistake: DIPPING_TOO_DEEP,
    variants: [
        {
            id: 'dip',
            name: ['Dip', 'Fondos en paralelas', 'Mergulho nas paralelas'],
            aka: [
                'Triceps dip; Parallel bar dip; Dips',
                'Fondos; Fondos de tríceps',
                'Paralelas; Tríceps nas paralelas; Fundos nas paralelas',
            ],
            equipment: ['dipBars'],
            commonness: 1,
        },
        {
            id: 'chest-dip',
            name: ['Chest dip', 'Fondos para pecho', 'Paralelas para peito'],
            aka: ['Forward-lean dip', 'Fondos inclinados', 'Mergulho para peitoral'],
            equipment: ['dipBars'],
            commonness: 2,
            muscleGroup: 'chest',
            mainMuscles: ['chest'],
            secondaryMuscles: ['triceps', 'frontDelts'],
            steps: {
                lower: [
                    'Lean your chest forward and lower until your shoulders are level with your elbows.',
                    'Inclina el pecho hacia delante y baja hasta que los hombros queden a la altura de los codos.',
                    'Incline o peito para a frente e desça até os ombros ficarem na altura dos cotovelos.',
                ],
            },
        },
        {
            id: 'weighted-dip',
            name: ['Weighted dip', 'Fondos con lastre', 'Paralelas com carga'],
            aka: [
                'Triceps dip (weighted); Chest dip (weighted)',
                'Fondos lastrados; Fondos con peso',
                'Mergulho com peso',
            ],
            equipment: ['dipBars', 'plate'],
            commonness: 2,
            level: 'advanced',
            defaults: { sets: 3, reps: 6, workS: 25, restS: 150 },
            steps: { prepare: BELT_ON },
        },
        {
            id: 'machine-assisted-dip',
            name: ['Machine-assisted dip', 'Fondos asistidos en máquina', 'Paralelas no graviton'],
            aka: [
                'Assisted dip; Triceps dip (assisted); Chest dip (assisted)',
                'Fondos asistidos',
                'Mergulho assistido',
            ],
            equipment: ['machine'],
            commonness: 2,
            level: 'beginner',
            steps: { prepare: KNEEL_ON_PAD },
        },
        {
            id: 'band-assisted-dip',
            name: ['Band-assisted dip', 'Fondos asistidos con banda', 'Paralelas com elástico'],
            equipment: ['dipBars', 'band'],
            level: 'beginner',
            steps: {
                prepare: [
                    'Stretch a band across both bars and rest your knees on it.',
                    'Tensa una banda entre las dos barras y apoya las rodillas en ella.',
                    'Estique um elástico entre as duas barras e apoie os joelhos nele.',
                ],
            },
        },
        {
            id: 'negative-dip',
            name: ['Negative dip', 'Fondos negativos', 'Paralelas negativas'],
            aka: ['Eccentric dip', 'Fondos excéntricos', 'Mergulho excêntrico'],
            equipment: ['dipBars'],
            level: 'beginner',
            defaults: { sets: 3, reps: 5, workS: 35, restS: 90 },
            steps: {
                lower: [
                    'Take about five seconds to lower until your elbows reach 90 degrees.',
                    'Tarda unos cinco segundos en bajar hasta que los codos formen 90 grados.',
                    'Leve uns cinco segundos para descer até os cotovelos formarem 90 graus.',
                ],
                press: [
                    'Put your feet down and jump back to the top.',
                    'Apoya los pies y vuelve arriba de un salto.',
                    'Apoie os pés e volte para cima com um salto.',
                ],
            },
        },
        {
            id: 'ring-dip',
            name: ['Ring dip', 'Fondos en anillas', 'Mergulho nas argolas'],
            aka: ['Suspension dip; TRX dip', 'Fondos en aros', 'Dip nas argolas'],
            equipment: ['rings'],
            level: 'advanced',
            defaults: { sets: 3, reps: 6, workS: 25, restS: 120 },
            steps: { setup: SUPPORT_ON_RINGS },
            cue: RINGS_CLOSE,
        },
        {
            id: 'straight-bar-dip',
            name: ['Straight bar dip', 'Fondos en barra', 'Mergulho na barra reta'],
            equipment: ['pullUpBar'],
            muscleGroup: 'chest',
            strains: ['shoulder', 'elbow', 'wrist'],
            level: 'advanced',
            defaults: { sets: 3, reps: 8, workS: 25, restS: 120 },
            steps: {
                setup: [
                    'Hold yourself above a single bar with straight arms, the bar at your hips.',
                    'Sostente sobre una barra con los brazos estirados y la barra a la altura de la cadera.',
                    'Sustente-se sobre uma barra com os braços estendidos e a barra na altura do quadril.',
                ],
                lower: [
                    'Lean over the bar and lower until it meets your lower chest.',
                    'Inclínate sobre la barra y baja hasta tocarla con la parte baja del pecho.',
                    'Incline-se sobre a barra e desça até tocá-la com a parte baixa do peito.',
                ],
            },
        },
        {
            id: 'parallel-bar-support-hold',
            name: [
                'Parallel bar support hold',
                'Soporte en paralelas',
                'Sustentação nas paralelas',
            ],
            aka: [
                'Parallel bar hold; Dip hold',
                'Apoyo isométrico en paralelas',
                'Isometria nas paralelas',
            ],
            equipment: ['dipBars'],
            pattern: 'gymnastics',
            mainMuscles: ['triceps'],
            secondaryMuscles: ['chest', 'frontDelts', 'traps', 'abs'],
            level: 'beginner',
            measure: 'time',
            defaults: { sets: 3, workS: 20, restS: 60 },
            steps: {
                lower: [
                    'Push the bars down and keep your legs together.',
                    'Empuja las barras hacia abajo y mantén las piernas juntas.',
                    'Empurre as barras para baixo e mantenha as pernas unidas.',
                ],
                press: HOLD_AND_BREATHE,
            },
            mistake: SINKING_SHOULDERS,
        },
        {
            id: 'ring-support-hold',
            name: ['Ring support hold', 'Soporte en anillas', 'Sustentação nas argolas'],
            equipment: ['rings'],
            pattern: 'gymnastics',
            secondaryMuscles: ['frontDelts', 'biceps', 'abs'],
            measure: 'time',
            defaults: { sets: 3, workS: 20, restS: 60 },
            steps: {
                setup: SUPPORT_ON_RINGS,
                lower: [
                    'Lock your elbows and turn the rings slightly outward.',
                    'Bloquea los codos y gira las anillas un poco hacia fuera.',
                    'Trave os cotovelos e gire as argolas um pouco para fora.',
                ],
                press: HOLD_AND_BREATHE,
            },
            mistake: SINKING_SHOULDERS,
        },
    ],
});
