import { defineFamily } from '../../family';
import { chestOffPad, reachWide, turningIntoRow, twistingTorso } from '../phrases/coaching';
import { dumbbellsHanging } from '../phrases/grips';
import { lowerSlowly, openArmToBodyLine, openArmsToBodyLine } from '../phrases/movements';
import {
    handOnBench,
    hingeForward,
    lieChestOnIncline,
    lieOnSide,
    lieProneHigh,
    sitBentOver,
} from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets } from '../sets';

export const reverseFly = defineFamily({
    id: 'reverse-fly',
    pattern: 'rearDelt',
    muscleGroup: 'shoulders',
    mainMuscles: ['rearDelts'],
    secondaryMuscles: ['upperBack', 'traps'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'bentOver',
    grip: 'neutral',
    measure: 'reps',
    cue: reachWide,
    mistake: turningIntoRow,
    steps: {
        setup: hingeForward,
        hold: dumbbellsHanging,
        open: openArmsToBodyLine,
        lower: lowerSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-reverse-fly',
            name: [
                'Dumbbell reverse fly',
                'Pájaros con mancuernas',
                'Crucifixo inverso com halteres',
            ],
            aka: [
                'Rear delt fly; Bent-over lateral raise; Rear delt raise; Dumbbell rear delt reverse fly; Reverse flyes',
                'Elevaciones posteriores; Vuelos posteriores; Aperturas inversas con mancuernas',
                'Crucifixo invertido; Elevação posterior; Aberturas invertidas',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            strains: ['shoulder', 'lowerBack'],
        },
        {
            id: 'seated-dumbbell-reverse-fly',
            name: [
                'Seated dumbbell reverse fly',
                'Pájaros sentado con mancuernas',
                'Crucifixo inverso sentado',
            ],
            aka: [
                'Seated rear delt raise; Seated bent-over lateral raise',
                'Elevaciones posteriores sentado',
                'Crucifixo invertido sentado com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            position: 'seated',
            steps: { setup: sitBentOver },
        },
        {
            id: 'chest-supported-reverse-fly',
            name: [
                'Chest-supported reverse fly',
                'Pájaros en banco inclinado',
                'Crucifixo inverso no banco inclinado',
            ],
            aka: [
                'Incline bench reverse fly; Incline dumbbell rear delt fly',
                'Elevaciones posteriores con pecho apoyado',
                'Crucifixo invertido com peito apoiado',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'chestSupported',
            mistake: chestOffPad,
            steps: { setup: lieChestOnIncline },
        },
        {
            id: 'prone-dumbbell-reverse-fly',
            name: [
                'Prone dumbbell reverse fly',
                'Pájaros boca abajo en banco plano',
                'Crucifixo inverso deitado no banco reto',
            ],
            aka: [
                'Lying rear lateral raise; Lying rear delt raise',
                'Elevaciones posteriores tumbado',
                'Crucifixo invertido de bruços',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'prone',
            mistake: chestOffPad,
            steps: { setup: lieProneHigh },
        },
        {
            id: 'head-supported-reverse-fly',
            name: [
                'Head-supported reverse fly',
                'Pájaros con la frente apoyada',
                'Crucifixo inverso com a testa apoiada',
            ],
            aka: [
                'Bent-over rear deltoid raise with head on bench',
                'Elevaciones posteriores con cabeza apoyada',
                'Crucifixo invertido com cabeça apoiada',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            steps: {
                setup: [
                    'Hinge forward with a flat back and rest your forehead on top of an incline bench.',
                    'Inclínate con la espalda recta y apoya la frente en lo alto de un banco inclinado.',
                    'Incline-se com as costas retas e apoie a testa no alto de um banco inclinado.',
                ],
            },
        },
        {
            id: 'one-arm-dumbbell-reverse-fly',
            name: [
                'One-arm dumbbell reverse fly',
                'Pájaro con mancuerna a una mano',
                'Crucifixo inverso unilateral com halter',
            ],
            equipment: ['dumbbell', 'bench'],
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                setup: handOnBench,
                open: openArmToBodyLine,
                hold: [
                    'Let a light dumbbell hang from your free hand.',
                    'Deja colgar una mancuerna ligera de la mano libre.',
                    'Deixe um halter leve pender da mão livre.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'side-lying-rear-delt-raise',
            name: [
                'Side-lying rear delt raise',
                'Elevación posterior acostado de lado',
                'Crucifixo inverso deitado de lado',
            ],
            aka: [
                'Powell raise; Lying one-arm rear lateral raise',
                'Elevación Powell; Pájaro tumbado de lado',
                'Elevação Powell',
            ],
            equipment: ['dumbbell'],
            position: 'sideLying',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                setup: lieOnSide,
                hold: [
                    'Hold a light dumbbell in your top hand, arm reaching out in front of your chest.',
                    'Sostén una mancuerna ligera con la mano de arriba y el brazo extendido delante del pecho.',
                    'Segure um halter leve com a mão de cima e o braço estendido à frente do peito.',
                ],
                open: [
                    'Raise your arm in an arc until it points at the ceiling.',
                    'Eleva el brazo en arco hasta que apunte al techo.',
                    'Eleve o braço em arco até apontar para o teto.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'reverse-fly-with-external-rotation',
            name: [
                'Reverse fly with external rotation',
                'Pájaros con rotación externa',
                'Crucifixo inverso com rotação externa',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            grip: 'rotating',
            position: 'chestSupported',
            secondaryMuscles: ['rotatorCuff', 'upperBack', 'traps'],
            steps: {
                setup: lieChestOnIncline,
                open: [
                    'Open your arms out to the sides, turning your thumbs towards the ceiling as they rise.',
                    'Abre los brazos hacia los lados y gira los pulgares hacia el techo mientras suben.',
                    'Abra os braços para os lados, girando os polegares para o teto durante a subida.',
                ],
            },
        },
        {
            id: 'incline-dumbbell-w-raise',
            name: [
                'Incline dumbbell W raise',
                'Elevaciones en W en banco inclinado',
                'Elevação em W no banco inclinado',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            position: 'chestSupported',
            secondaryMuscles: ['rotatorCuff', 'upperBack', 'traps'],
            mistake: chestOffPad,
            cue: [
                'Lift your hands higher than your elbows.',
                'Sube las manos más que los codos.',
                'Suba as mãos mais que os cotovelos.',
            ],
            steps: {
                setup: lieChestOnIncline,
                hold: [
                    'Hold two light dumbbells below your chin with your elbows sharply bent.',
                    'Sostén dos mancuernas ligeras bajo el mentón con los codos muy flexionados.',
                    'Segure dois halteres leves abaixo do queixo com os cotovelos bem flexionados.',
                ],
                open: [
                    'Open your arms out and back until they form a W beside your body.',
                    'Abre los brazos hacia fuera y atrás hasta formar una W a los lados del cuerpo.',
                    'Abra os braços para fora e para trás até formar um W ao lado do corpo.',
                ],
            },
        },
    ],
});
