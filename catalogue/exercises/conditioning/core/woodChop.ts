import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { RETURN_SLOWLY } from '../phrases';
import { ARMS_ONLY, BESIDE_CHEST_BAND, BESIDE_CHEST_PULLEY, CHEST_FOLLOWS_HANDS } from './phrases';

const LIFT_DIAGONALLY: Translated = [
    'Rise and turn, sweeping your hands up past the opposite shoulder.',
    'Sube y gira, llevando las manos en diagonal por encima del hombro contrario.',
    'Suba e gire, levando as mãos na diagonal até passar do ombro oposto.',
];

const TURN_AWAY: Translated = [
    'With your arms long, turn your torso away from the anchor.',
    'Con los brazos estirados, gira el torso hacia el lado contrario al anclaje.',
    'Com os braços estendidos, gire o tronco para o lado oposto à ancoragem.',
];

export const woodChop = defineFamily({
    id: 'wood-chop',
    pattern: 'trunkRotation',
    muscleGroup: 'core',
    mainMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'frontDelts', 'glutes'],
    strains: ['lowerBack', 'shoulder'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 45 },
    position: 'standing',
    side: 'one',
    steps: {
        setup: [
            'Stand side-on to a high pulley and hold the handle with both hands.',
            'Colócate de lado a la polea alta y toma el agarre con las dos manos.',
            'Fique de lado para a polia alta e segure o puxador com as duas mãos.',
        ],
        chop: [
            'Turn your torso and pull diagonally down past your far hip.',
            'Gira el torso y tira en diagonal hacia abajo, hasta pasar la cadera contraria.',
            'Gire o tronco e puxe na diagonal para baixo, até passar do lado oposto do quadril.',
        ],
        finish: RETURN_SLOWLY,
    },
    cue: CHEST_FOLLOWS_HANDS,
    mistake: ARMS_ONLY,
    variants: [
        {
            id: 'cable-wood-chop',
            name: ['Cable wood chop', 'Leñador en polea', 'Lenhador na polia'],
            aka: [
                'High-to-low wood chop; Woodchopper; Cable twist (up to down)',
                'Hachazos en polea alta',
                'Wood chop; Rotação diagonal na polia alta',
            ],
            equipment: ['cable'],
            commonness: 2,
        },
        {
            id: 'low-to-high-cable-wood-chop',
            name: [
                'Low-to-high cable wood chop',
                'Leñador inverso en polea',
                'Lenhador invertido na polia',
            ],
            aka: [
                'Reverse wood chop; Standing cable lift; Cable twist (down to up)',
                'Leñador en polea baja',
                'Lenhador de baixo para cima',
            ],
            equipment: ['cable'],
            steps: {
                setup: [
                    'Stand side-on to a low pulley and hold the handle with both hands, knees bent.',
                    'De lado a la polea baja, toma el agarre con las dos manos y flexiona las rodillas.',
                    'De lado para a polia baixa, segure o puxador com as duas mãos e flexione os joelhos.',
                ],
                chop: LIFT_DIAGONALLY,
            },
        },
        {
            id: 'cable-twist',
            name: ['Cable twist', 'Rotación de tronco en polea', 'Rotação de tronco na polia'],
            aka: [
                'Horizontal wood chop; Cable rotation; Cable Russian twist',
                'Leñador horizontal; Giro en polea',
                'Lenhador horizontal; Oblíquo no cabo',
            ],
            equipment: ['cable'],
            level: 'beginner',
            steps: { setup: BESIDE_CHEST_PULLEY, chop: TURN_AWAY },
        },
        {
            id: 'half-kneeling-cable-chop',
            name: [
                'Half-kneeling cable chop',
                'Leñador en polea con una rodilla apoyada',
                'Lenhador semiajoelhado na polia',
            ],
            equipment: ['cable'],
            position: 'halfKneeling',
            steps: {
                setup: [
                    'Kneel on your outside knee beside a high pulley and hold the handle with both hands.',
                    'De lado a la polea alta, apoya la rodilla de fuera y toma el agarre con las dos manos.',
                    'De lado para a polia alta, apoie o joelho de fora e segure o puxador com as duas mãos.',
                ],
            },
        },
        {
            id: 'half-kneeling-cable-lift',
            name: [
                'Half-kneeling cable lift',
                'Leñador inverso con una rodilla apoyada',
                'Lenhador invertido semiajoelhado',
            ],
            equipment: ['cable'],
            commonness: 4,
            position: 'halfKneeling',
            steps: {
                setup: [
                    'Kneel on your inside knee beside a low pulley and hold the handle with both hands.',
                    'De lado a la polea baja, apoya la rodilla de dentro y toma el agarre con las dos manos.',
                    'De lado para a polia baixa, apoie o joelho de dentro e segure o puxador com as duas mãos.',
                ],
                chop: [
                    'Turn your torso and sweep your hands up past your far shoulder.',
                    'Gira el torso y sube las manos en diagonal por encima del hombro contrario.',
                    'Gire o tronco e suba as mãos na diagonal até passar do ombro oposto.',
                ],
            },
        },
        {
            id: 'band-wood-chop',
            name: ['Band wood chop', 'Leñador con banda', 'Lenhador com elástico'],
            equipment: ['band'],
            level: 'beginner',
            steps: {
                setup: [
                    'Stand side-on to a band anchored high and hold it with both hands.',
                    'Colócate de lado a una banda anclada en alto y sujétala con las dos manos.',
                    'Fique de lado para um elástico preso no alto e segure-o com as duas mãos.',
                ],
            },
        },
        {
            id: 'band-twist',
            name: ['Band twist', 'Rotación de tronco con banda', 'Rotação de tronco com elástico'],
            aka: ['Horizontal band wood chop; Band rotation', '', ''],
            equipment: ['band'],
            level: 'beginner',
            steps: { setup: BESIDE_CHEST_BAND, chop: TURN_AWAY },
        },
        {
            id: 'dumbbell-wood-chop',
            name: ['Dumbbell wood chop', 'Leñador con mancuerna', 'Lenhador com halter'],
            equipment: ['dumbbell'],
            steps: {
                setup: [
                    'Hold a dumbbell in both hands outside one knee, in a half squat.',
                    'En media sentadilla, sujeta una mancuerna con las dos manos por fuera de una rodilla.',
                    'Em meio agachamento, segure um halter com as duas mãos ao lado de um joelho.',
                ],
                chop: LIFT_DIAGONALLY,
            },
        },
        {
            id: 'medicine-ball-wood-chop',
            name: [
                'Medicine ball wood chop',
                'Leñador con balón medicinal',
                'Lenhador com medicine ball',
            ],
            equipment: ['medicineBall'],
            level: 'beginner',
            steps: {
                setup: [
                    'Hold a medicine ball outside one knee, in a half squat.',
                    'En media sentadilla, sujeta un balón medicinal por fuera de una rodilla.',
                    'Em meio agachamento, segure uma medicine ball ao lado de um joelho.',
                ],
                chop: LIFT_DIAGONALLY,
            },
        },
    ],
});
