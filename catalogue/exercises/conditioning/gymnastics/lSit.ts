import { defineFamily } from '../../family';
import { BENDING_ELBOWS, SHOULDERS_DOWN } from '../advice';
import {
    HOLD_AND_BREATHE,
    KNEES_TO_CHEST,
    LEGS_TO_LEVEL,
    SUPPORT_ON_BARS,
    SUPPORT_ON_RINGS,
} from '../phrases';

export const lSit = defineFamily({
    id: 'l-sit',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['abs', 'hipFlexors'],
    secondaryMuscles: ['triceps', 'quads', 'lats'],
    strains: ['wrist', 'shoulder'],
    level: 'intermediate',
    measure: 'time',
    defaults: { sets: 3, workS: 15, restS: 60 },
    position: 'support',
    steps: {
        setup: [
            'Sit with your legs straight and press your hands into the floor beside your hips.',
            'Siéntate con las piernas estiradas y empuja el suelo con las manos junto a la cadera.',
            'Sente-se com as pernas estendidas e empurre o chão com as mãos ao lado do quadril.',
        ],
        lift: [
            'Lock your arms and lift your hips and legs off the floor.',
            'Bloquea los brazos y despega la cadera y las piernas del suelo.',
            'Trave os braços e tire o quadril e as pernas do chão.',
        ],
        hold: HOLD_AND_BREATHE,
    },
    cue: SHOULDERS_DOWN,
    mistake: BENDING_ELBOWS,
    variants: [
        {
            id: 'l-sit',
            name: ['L-sit', 'L-sit', 'L-sit'],
            aka: ['L hold; L-sit hold; Floor L-sit', 'Escuadra', 'Esquadro'],
            equipment: ['bodyweight'],
            level: 'advanced',
            defaults: { sets: 3, workS: 10, restS: 75 },
        },
        {
            id: 'foot-supported-l-sit',
            name: ['Foot-supported L-sit', 'L-sit con pies apoyados', 'L-sit com pés apoiados'],
            equipment: ['bodyweight'],
            commonness: 4,
            level: 'beginner',
            steps: {
                lift: [
                    'Lift your hips while your heels stay on the floor.',
                    'Eleva la cadera sin despegar los talones.',
                    'Eleve o quadril sem tirar os calcanhares do chão.',
                ],
            },
        },
        {
            id: 'parallel-bar-l-sit',
            name: ['Parallel bar L-sit', 'L-sit en paralelas', 'L-sit nas paralelas'],
            aka: ['Parallette L-sit', 'Escuadra en paralelas', 'Esquadro nas paralelas'],
            equipment: ['dipBars'],
            steps: { setup: SUPPORT_ON_BARS, lift: LEGS_TO_LEVEL },
        },
        {
            id: 'tuck-l-sit',
            name: ['Tuck L-sit', 'L-sit agrupado', 'L-sit grupado'],
            aka: ['Tuck sit; Tuck hold', 'Escuadra agrupada', 'Esquadro grupado'],
            equipment: ['dipBars'],
            level: 'beginner',
            steps: { setup: SUPPORT_ON_BARS, lift: KNEES_TO_CHEST },
        },
        {
            id: 'ring-l-sit',
            name: ['Ring L-sit', 'L-sit en anillas', 'L-sit nas argolas'],
            equipment: ['rings'],
            commonness: 4,
            level: 'advanced',
            defaults: { sets: 3, workS: 10, restS: 75 },
            steps: { setup: SUPPORT_ON_RINGS, lift: LEGS_TO_LEVEL },
        },
        {
            id: 'straddle-l-sit',
            name: ['Straddle L-sit', 'L-sit con piernas abiertas', 'L-sit com pernas afastadas'],
            equipment: ['bodyweight'],
            commonness: 4,
            level: 'advanced',
            defaults: { sets: 3, workS: 8, restS: 75 },
            steps: {
                setup: [
                    'Sit with your legs wide and press your hands into the floor between them.',
                    'Siéntate con las piernas abiertas y empuja el suelo con las manos entre ellas.',
                    'Sente-se com as pernas afastadas e empurre o chão com as mãos entre elas.',
                ],
            },
        },
    ],
});
