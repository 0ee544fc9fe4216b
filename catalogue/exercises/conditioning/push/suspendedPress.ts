import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { GLUTES_AND_RIBS, HIPS_SAG } from '../advice';
import { FEET_IN_STRAPS } from '../phrases';
import {
    CHEST_BETWEEN_HANDS,
    FACE_TO_FLOOR,
    LEAN_ON_STRAPS,
    PRESS_TO_STRAIGHT,
    RINGS_CLOSE,
} from './phrases';

const OPEN_ARMS_TO_FLY: Translated = [
    'Open your arms wide with a slight bend in the elbows as your body lowers.',
    'Abre los brazos con los codos algo flexionados mientras baja el cuerpo.',
    'Abra os braços com os cotovelos levemente flexionados enquanto o corpo desce.',
];

const SQUEEZE_HANDS_IN: Translated = [
    'Squeeze your chest to bring your hands back together.',
    'Aprieta el pecho para volver a juntar las manos.',
    'Contraia o peito para aproximar as mãos de novo.',
];

const PLANK_ON_RINGS: Translated = [
    'Set the rings low and hold a plank on them with straight arms.',
    'Coloca las anillas bajas y apóyate en ellas en plancha, con los brazos estirados.',
    'Deixe as argolas baixas e apoie-se nelas em prancha, com os braços estendidos.',
];

export const suspendedPress = defineFamily({
    id: 'suspended-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'frontDelts', 'abs'],
    strains: ['shoulder'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 35, restS: 75 },
    position: 'plank',
    steps: { setup: LEAN_ON_STRAPS, lower: CHEST_BETWEEN_HANDS, press: PRESS_TO_STRAIGHT },
    cue: GLUTES_AND_RIBS,
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'suspension-chest-press',
            name: ['Suspension chest press', 'Press de pecho en TRX', 'Supino no TRX'],
            aka: [
                'TRX chest press; TRX push-up; Suspended push-up',
                'Flexiones en suspensión',
                'Flexão no TRX; Flexão na fita de suspensão',
            ],
            equipment: ['suspension'],
            level: 'beginner',
        },
        {
            id: 'suspension-chest-fly',
            name: ['Suspension chest fly', 'Aperturas en TRX', 'Crucifixo no TRX'],
            aka: [
                'TRX fly; Bodyweight fly',
                'Aperturas en suspensión',
                'Crucifixo na fita de suspensão',
            ],
            equipment: ['suspension'],
            pattern: 'chestFly',
            secondaryMuscles: ['frontDelts', 'abs', 'biceps'],
            steps: { lower: OPEN_ARMS_TO_FLY, press: SQUEEZE_HANDS_IN },
        },
        {
            id: 'ring-push-up',
            name: ['Ring push-up', 'Flexiones en anillas', 'Flexão nas argolas'],
            aka: ['Push-up with hands in rings', '', ''],
            equipment: ['rings'],
            steps: { setup: PLANK_ON_RINGS },
            cue: RINGS_CLOSE,
        },
        {
            id: 'ring-fly',
            name: ['Ring fly', 'Aperturas en anillas', 'Crucifixo nas argolas'],
            equipment: ['rings'],
            commonness: 4,
            pattern: 'chestFly',
            secondaryMuscles: ['frontDelts', 'abs', 'biceps'],
            strains: ['shoulder', 'elbow'],
            level: 'advanced',
            defaults: { sets: 3, reps: 6, workS: 25, restS: 90 },
            steps: { setup: PLANK_ON_RINGS, lower: OPEN_ARMS_TO_FLY, press: SQUEEZE_HANDS_IN },
        },
        {
            id: 'ring-archer-push-up',
            name: [
                'Ring archer push-up',
                'Flexiones de arquero en anillas',
                'Flexão arqueiro nas argolas',
            ],
            equipment: ['rings'],
            commonness: 4,
            strains: ['shoulder', 'elbow'],
            level: 'advanced',
            defaults: { sets: 3, reps: 6, workS: 30, restS: 90 },
            side: 'alternating',
            steps: {
                setup: PLANK_ON_RINGS,
                lower: [
                    'Bend one arm while the other slides straight out to the side.',
                    'Flexiona un brazo mientras el otro se abre estirado hacia el lado.',
                    'Flexione um braço enquanto o outro se abre estendido para o lado.',
                ],
                press: [
                    'Press up, draw the ring back in and change sides.',
                    'Sube, acerca de nuevo la anilla y cambia de lado.',
                    'Suba, traga a argola de volta e troque de lado.',
                ],
            },
        },
        {
            id: 'feet-suspended-push-up',
            name: ['Feet-suspended push-up', 'Flexiones con pies en TRX', 'Flexão com pés no TRX'],
            aka: [
                'Push-up with feet in rings; TRX decline push-up',
                'Flexiones con pies en suspensión',
                'Flexão com pés suspensos',
            ],
            equipment: ['suspension'],
            strains: ['shoulder', 'wrist'],
            steps: { setup: FEET_IN_STRAPS, lower: FACE_TO_FLOOR },
        },
        {
            id: 'atomic-push-up',
            name: ['Atomic push-up', 'Flexiones atómicas', 'Flexão atômica'],
            aka: [
                'TRX push-up with knee tuck',
                'Flexión con encogimiento en TRX',
                'Flexão com abdominal no TRX',
            ],
            equipment: ['suspension'],
            commonness: 4,
            mainMuscles: ['chest', 'abs'],
            secondaryMuscles: ['triceps', 'frontDelts', 'hipFlexors'],
            strains: ['shoulder', 'wrist'],
            level: 'advanced',
            steps: {
                setup: FEET_IN_STRAPS,
                lower: FACE_TO_FLOOR,
                press: [
                    'Press up, pull both knees to your chest, then straighten your legs again.',
                    'Sube, lleva las dos rodillas al pecho y vuelve a estirar las piernas.',
                    'Suba, traga os dois joelhos ao peito e estenda as pernas de novo.',
                ],
            },
        },
    ],
});
