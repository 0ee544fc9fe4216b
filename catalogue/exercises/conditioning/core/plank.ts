import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BACK_LIKE_TABLE, GLUTES_AND_RIBS, HIPS_LEVEL, HIPS_SAG, HIPS_TOO_HIGH } from '../advice';
import {
    ALL_FOURS,
    BODY_IN_LINE,
    FROM_THE_KNEES,
    HIGH_PLANK,
    HOLD_AND_BREATHE,
    HOLD_THEN_SWITCH,
    HOVER_KNEES,
} from '../phrases';

const FOREARMS_ON_BALL: Translated = [
    'Rest your forearms on a stability ball with your elbows under your shoulders.',
    'Apoya los antebrazos en un fitball con los codos bajo los hombros.',
    'Apoie os antebraços na bola suíça com os cotovelos sob os ombros.',
];

export const plank = defineFamily({
    id: 'plank',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['obliques', 'frontDelts', 'glutes'],
    strains: ['shoulder'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 40, restS: 45 },
    position: 'plank',
    steps: {
        setup: [
            'Rest your forearms on the floor with your elbows under your shoulders.',
            'Apoya los antebrazos en el suelo con los codos bajo los hombros.',
            'Apoie os antebraços no chão com os cotovelos sob os ombros.',
        ],
        brace: BODY_IN_LINE,
        hold: HOLD_AND_BREATHE,
    },
    cue: GLUTES_AND_RIBS,
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'plank',
            name: ['Plank', 'Plancha', 'Prancha'],
            aka: [
                'Forearm plank; Front plank; Elbow plank',
                'Plancha abdominal; Plancha frontal; Tabla',
                'Prancha abdominal; Prancha isométrica; Prancha frontal',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
        {
            id: 'high-plank',
            name: ['High plank', 'Plancha alta', 'Prancha alta'],
            aka: [
                'Straight-arm plank; Push-up hold; Phalakasana',
                'Plancha con brazos estirados',
                'Prancha com braços estendidos',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            strains: ['shoulder', 'wrist'],
            steps: {
                setup: [
                    'Place your hands under your shoulders with your arms straight.',
                    'Apoya las manos bajo los hombros con los brazos estirados.',
                    'Apoie as mãos sob os ombros com os braços estendidos.',
                ],
            },
        },
        {
            id: 'knee-plank',
            name: ['Knee plank', 'Plancha de rodillas', 'Prancha com joelhos apoiados'],
            aka: ['Kneeling plank; Modified plank', '', 'Prancha adaptada'],
            equipment: ['bodyweight'],
            defaults: { sets: 3, workS: 30, restS: 45 },
            steps: { brace: FROM_THE_KNEES },
        },
        {
            id: 'weighted-plank',
            name: ['Weighted plank', 'Plancha con peso', 'Prancha com carga'],
            aka: ['', 'Plancha con disco; Plancha lastrada', 'Prancha com anilha'],
            equipment: ['plate'],
            strains: ['shoulder', 'lowerBack'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 30, restS: 60 },
            steps: {
                setup: [
                    'Get on your forearms and have someone lay a plate on the middle of your back.',
                    'Apóyate en los antebrazos y pide que te coloquen un disco en el centro de la espalda.',
                    'Apoie-se nos antebraços e peça para alguém colocar uma anilha no meio das suas costas.',
                ],
            },
        },
        {
            id: 'long-lever-plank',
            name: [
                'Long-lever plank',
                'Plancha con codos adelantados',
                'Prancha com cotovelos à frente',
            ],
            aka: [
                'RKC plank; Hardstyle plank; Extended plank',
                'Plancha RKC; Plancha extendida',
                'Prancha RKC; Prancha estendida',
            ],
            equipment: ['bodyweight'],
            strains: ['shoulder', 'lowerBack'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 20, restS: 60 },
            steps: {
                setup: [
                    'Rest your forearms on the floor with your elbows under your eyes.',
                    'Apoya los antebrazos en el suelo con los codos en línea con los ojos.',
                    'Apoie os antebraços no chão com os cotovelos na linha dos olhos.',
                ],
            },
        },
        {
            id: 'feet-elevated-plank',
            name: ['Feet-elevated plank', 'Plancha con pies elevados', 'Prancha com pés elevados'],
            aka: ['Decline plank', 'Plancha declinada', 'Prancha declinada'],
            equipment: ['bodyweight', 'bench'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 30, restS: 45 },
            steps: {
                brace: [
                    'Put your feet on a bench and lift your hips in line with your body.',
                    'Sube los pies a un banco y alinea la cadera con el cuerpo.',
                    'Coloque os pés em um banco e alinhe o quadril com o corpo.',
                ],
            },
        },
        {
            id: 'one-arm-plank',
            name: ['One-arm plank', 'Plancha a un brazo', 'Prancha com um braço'],
            aka: ['One-handed plank; Single-arm plank', '', 'Prancha unilateral'],
            equipment: ['bodyweight'],
            mainMuscles: ['abs', 'obliques'],
            secondaryMuscles: ['frontDelts', 'glutes'],
            strains: ['shoulder', 'wrist'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 20, restS: 45 },
            side: 'one',
            steps: {
                setup: HIGH_PLANK,
                brace: [
                    'Widen your feet and put one hand behind your back.',
                    'Separa los pies y lleva una mano a la espalda.',
                    'Afaste os pés e leve uma mão às costas.',
                ],
                hold: HOLD_THEN_SWITCH,
            },
            cue: HIPS_LEVEL,
        },
        {
            id: 'stability-ball-plank',
            name: ['Stability ball plank', 'Plancha sobre fitball', 'Prancha na bola suíça'],
            aka: ['Swiss ball plank', 'Plancha en pelota suiza', 'Prancha na bola de pilates'],
            equipment: ['stabilityBall'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 30, restS: 45 },
            steps: { setup: FOREARMS_ON_BALL },
        },
        {
            id: 'stir-the-pot',
            name: [
                'Stir the pot',
                'Plancha con círculos en fitball',
                'Prancha com círculos na bola suíça',
            ],
            aka: ['Stability ball plank circles', 'Remover la olla', 'Mexer a panela'],
            equipment: ['stabilityBall'],
            mainMuscles: ['abs', 'obliques'],
            secondaryMuscles: ['frontDelts', 'glutes'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 30, restS: 60 },
            steps: {
                setup: FOREARMS_ON_BALL,
                hold: [
                    'Draw small circles with your elbows, first one way and then the other.',
                    'Dibuja círculos pequeños con los codos, en un sentido y luego en el otro.',
                    'Desenhe pequenos círculos com os cotovelos, para um lado e depois para o outro.',
                ],
            },
        },
        {
            id: 'bosu-plank',
            name: ['BOSU plank', 'Plancha en BOSU', 'Prancha no BOSU'],
            equipment: ['other'],
            commonness: 4,
            defaults: { sets: 3, workS: 30, restS: 45 },
            steps: {
                setup: [
                    'Rest your forearms on the dome of a BOSU.',
                    'Apoya los antebrazos en la cúpula del BOSU.',
                    'Apoie os antebraços na cúpula do BOSU.',
                ],
            },
        },
        {
            id: 'suspension-plank',
            name: ['Suspension plank', 'Plancha en TRX', 'Prancha no TRX'],
            aka: ['TRX plank', 'Plancha en suspensión', 'Prancha suspensa'],
            equipment: ['suspension'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 30, restS: 45 },
            steps: {
                brace: [
                    'With your feet in the straps, lift your knees and hips into one line.',
                    'Con los pies en las correas, eleva las rodillas y la cadera hasta alinearlas.',
                    'Com os pés nas alças, eleve os joelhos e o quadril até alinhá-los.',
                ],
            },
        },
        {
            id: 'bear-plank',
            name: ['Bear plank', 'Plancha del oso', 'Prancha do urso'],
            aka: [
                'Bear hold; Quadruped hover; Cat plank',
                'Cuadrupedia con rodillas elevadas',
                'Quatro apoios com joelhos suspensos',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['quads', 'frontDelts', 'obliques'],
            strains: ['wrist', 'shoulder'],
            defaults: { sets: 3, workS: 30, restS: 45 },
            position: 'quadruped',
            steps: { setup: ALL_FOURS, brace: HOVER_KNEES },
            cue: BACK_LIKE_TABLE,
            mistake: HIPS_TOO_HIGH,
        },
        {
            id: 'reverse-plank',
            name: ['Reverse plank', 'Plancha invertida', 'Prancha invertida'],
            aka: [
                'Upward plank; Purvottanasana',
                'Plancha inversa; Plancha supina',
                'Prancha reversa',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['glutes', 'lowerBack'],
            secondaryMuscles: ['hamstrings', 'rearDelts', 'triceps'],
            strains: ['shoulder', 'wrist'],
            defaults: { sets: 3, workS: 25, restS: 45 },
            position: 'support',
            steps: {
                setup: [
                    'Sit with your legs straight and your hands on the floor behind your hips.',
                    'Siéntate con las piernas estiradas y las manos en el suelo, detrás de la cadera.',
                    'Sente-se com as pernas estendidas e as mãos no chão, atrás do quadril.',
                ],
                brace: [
                    'Lift your hips until your body is straight from shoulders to heels.',
                    'Eleva la cadera hasta alinear el cuerpo de los hombros a los talones.',
                    'Eleve o quadril até alinhar o corpo dos ombros aos calcanhares.',
                ],
            },
        },
    ],
});
