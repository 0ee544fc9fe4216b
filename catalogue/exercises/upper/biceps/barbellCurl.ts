import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import {
    archingBack,
    elbowsBackShouldersDown,
    onlyForearmMoves,
    swingingWeight,
} from '../phrases/coaching';
import { barUnderhand, ezUnderhand } from '../phrases/grips';
import {
    curlBar,
    curlThatArm,
    lowerToStraightArm,
    lowerToStraightArms,
} from '../phrases/movements';
import { standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets } from '../sets';

const dragBar: Translated = [
    'Draw your elbows back and drag the bar up your body to your lower chest.',
    'Lleva los codos atrás y arrastra la barra pegada al cuerpo hasta la parte baja del pecho.',
    'Leve os cotovelos para trás e arraste a barra rente ao corpo até a parte baixa do peito.',
];

export const barbellCurl = defineFamily({
    id: 'barbell-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    strains: ['elbow', 'wrist'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'underhand',
    measure: 'reps',
    cue: onlyForearmMoves,
    mistake: swingingWeight,
    steps: {
        setup: standTall,
        hold: barUnderhand,
        curl: curlBar,
        lower: lowerToStraightArms,
        sides: null,
    },
    variants: [
        {
            id: 'barbell-curl',
            name: ['Barbell curl', 'Curl de bíceps con barra', 'Rosca direta com barra'],
            aka: [
                'Barbell bicep curl; Barbell biceps curl; Straight-bar curl',
                'Curl con barra; Curl con barra recta',
                'Rosca direta; Rosca com barra reta; Curl de bíceps com barra',
            ],
            equipment: ['barbell'],
            commonness: 1,
        },
        {
            id: 'ez-bar-curl',
            name: ['EZ bar curl', 'Curl con barra Z', 'Rosca direta com barra W'],
            aka: [
                'EZ bar biceps curl; EZ curl; Curl bar curl',
                'Curl de bíceps con barra EZ; Curl con barra W',
                'Rosca W; Rosca com barra EZ',
            ],
            equipment: ['ezBar'],
            commonness: 2,
            strains: ['elbow'],
            steps: { hold: ezUnderhand },
        },
        {
            id: 'close-grip-barbell-curl',
            name: [
                'Close-grip barbell curl',
                'Curl con barra y agarre cerrado',
                'Rosca direta com pegada fechada',
            ],
            aka: [
                'Close-grip standing biceps curl; Narrow-grip curl',
                'Curl con agarre estrecho',
                'Rosca fechada com barra',
            ],
            equipment: ['barbell'],
            grip: 'close',
            steps: {
                hold: [
                    "Hold the bar underhand with your hands about a hand's span apart.",
                    'Sostén la barra con agarre supino y las manos a un palmo de distancia.',
                    'Segure a barra com pegada supinada e as mãos a um palmo de distância.',
                ],
            },
        },
        {
            id: 'wide-grip-barbell-curl',
            name: [
                'Wide-grip barbell curl',
                'Curl con barra y agarre ancho',
                'Rosca direta com pegada aberta',
            ],
            aka: [
                'Wide-grip standing biceps curl',
                'Curl con agarre abierto',
                'Rosca aberta com barra',
            ],
            equipment: ['barbell'],
            grip: 'wide',
            steps: {
                hold: [
                    'Hold the bar underhand with your hands well outside your shoulders.',
                    'Sostén la barra con agarre supino y las manos bastante más separadas que los hombros.',
                    'Segure a barra com pegada supinada e as mãos bem além da largura dos ombros.',
                ],
            },
        },
        {
            id: 'close-grip-ez-bar-curl',
            name: [
                'Close-grip EZ bar curl',
                'Curl con barra Z y agarre cerrado',
                'Rosca com barra W e pegada fechada',
            ],
            equipment: ['ezBar'],
            grip: 'close',
            strains: ['elbow'],
            steps: {
                hold: [
                    'Hold an EZ bar underhand on its inner bends.',
                    'Sostén una barra Z con agarre supino por las curvas interiores.',
                    'Segure uma barra W com pegada supinada nas curvas internas.',
                ],
            },
        },
        {
            id: 'barbell-drag-curl',
            name: ['Barbell drag curl', 'Curl de arrastre con barra', 'Rosca drag com barra'],
            aka: ['Drag curl', 'Curl drag', 'Rosca arrastada'],
            equipment: ['barbell'],
            level: 'intermediate',
            cue: elbowsBackShouldersDown,
            steps: { curl: dragBar },
        },
        {
            id: 'smith-machine-drag-curl',
            name: [
                'Smith machine drag curl',
                'Curl de arrastre en máquina Smith',
                'Rosca drag no Smith',
            ],
            equipment: ['smith'],
            commonness: 4,
            level: 'intermediate',
            cue: elbowsBackShouldersDown,
            steps: {
                curl: dragBar,
                hold: [
                    'Take the Smith bar underhand against your thighs and twist it off the hooks.',
                    'Toma la barra de la Smith con agarre supino junto a los muslos y gírala para liberarla.',
                    'Segure a barra do Smith com pegada supinada junto às coxas e gire-a para destravar.',
                ],
            },
        },
        {
            id: 'one-arm-barbell-curl',
            name: [
                'One-arm barbell curl',
                'Curl con barra a una mano',
                'Rosca unilateral com barra',
            ],
            aka: [
                'Single-arm barbell biceps curl',
                'Curl unilateral con barra olímpica',
                'Rosca com barra em uma mão',
            ],
            equipment: ['barbell'],
            commonness: 4,
            level: 'advanced',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                curl: curlThatArm,
                lower: lowerToStraightArm,
                hold: [
                    'Hold a light bar underhand at its exact centre in one hand, and keep it level.',
                    'Sujeta una barra ligera justo por el centro con una mano en supinación y mantenla nivelada.',
                    'Segure uma barra leve bem no centro com uma mão, em pegada supinada, e mantenha-a nivelada.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'barbell-21s',
            name: ['Barbell 21s', 'Curl 21 con barra', 'Rosca 21'],
            aka: ['21s bicep curl; Twenty-ones', 'Veintiunos de bíceps', 'Rosca vinte e um'],
            equipment: ['barbell'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 21, workS: 60, restS: 90 },
            steps: {
                curl: [
                    'Do seven curls from the bottom to halfway, then seven from halfway to the top.',
                    'Haz siete repeticiones desde abajo hasta la mitad y siete desde la mitad hasta arriba.',
                    'Faça sete repetições de baixo até a metade e sete da metade até em cima.',
                ],
                lower: [
                    'Finish with seven full curls, without resting.',
                    'Termina con siete repeticiones completas, sin descansar.',
                    'Termine com sete repetições completas, sem descansar.',
                ],
            },
        },
        {
            id: 'strict-curl',
            name: ['Strict curl', 'Curl estricto contra la pared', 'Rosca estrita na parede'],
            aka: ['Wall curl', 'Curl con espalda en la pared', 'Rosca encostado na parede'],
            equipment: ['ezBar'],
            commonness: 4,
            level: 'intermediate',
            defaults: { sets: 4, reps: 6, workS: 25, restS: 120 },
            mistake: [
                'Letting the hips come off the wall.',
                'Despegar la cadera de la pared.',
                'Tirar o quadril da parede.',
            ],
            steps: {
                hold: ezUnderhand,
                setup: [
                    'Stand with your upper back and glutes against a wall, heels a little away from it.',
                    'Apoya la espalda alta y los glúteos en una pared, con los talones algo separados de ella.',
                    'Encoste a parte alta das costas e os glúteos na parede, com os calcanhares um pouco afastados dela.',
                ],
            },
        },
        {
            id: 'barbell-cheat-curl',
            name: ['Barbell cheat curl', 'Curl con barra e impulso', 'Rosca roubada'],
            aka: ['Power curl', 'Curl con trampa', 'Rosca com impulso'],
            equipment: ['barbell'],
            commonness: 4,
            level: 'advanced',
            defaults: { sets: 3, reps: 6, workS: 30, restS: 120 },
            strains: ['elbow', 'wrist', 'lowerBack'],
            cue: [
                'Cheat on the way up, never on the way down.',
                'Ayúdate al subir, nunca al bajar.',
                'Roube na subida, nunca na descida.',
            ],
            mistake: archingBack,
            steps: {
                curl: [
                    'Lean forward slightly, then snap your hips to help a heavy bar up to your shoulders.',
                    'Inclínate un poco y extiende la cadera con fuerza para ayudar a subir una barra pesada hasta los hombros.',
                    'Incline-se um pouco e estenda o quadril com força para ajudar a levar uma barra pesada até os ombros.',
                ],
            },
        },
    ],
});
