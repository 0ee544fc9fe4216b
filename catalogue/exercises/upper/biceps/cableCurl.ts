import type { Translated } from '@src/core/language';
import { defineFamily, type Advice } from '../../family';
import { standOnBand } from '../phrases/bands';
import { backToLowPulley, betweenLowPulleys, faceLowPulley } from '../phrases/cables';
import { bandSnapsBack, onlyForearmMoves, swingingWeight } from '../phrases/coaching';
import { barUnderhand } from '../phrases/grips';
import {
    curlBar,
    curlBoth,
    curlOne,
    curlThatArm,
    lowerToStraightArm,
    lowerToStraightArms,
    returnSlowly,
    straightenArmsSlowly,
} from '../phrases/movements';
import { alternateArms, switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

const oneArm = {
    curl: curlThatArm,
    lower: lowerToStraightArm,
} as const;

const palmsForward: Translated = [
    'Let your arms hang with your palms facing forward.',
    'Deja los brazos colgando con las palmas al frente.',
    'Deixe os braços soltos com as palmas para a frente.',
];

const droppingElbow: Advice = {
    oneArm: [
        'Letting the elbow drop as the hand comes in.',
        'Dejar caer el codo al acercar la mano.',
        'Deixar o cotovelo cair ao aproximar a mão.',
    ],
    bothArms: [
        'Letting the elbows drop as the hands come in.',
        'Dejar caer los codos al acercar las manos.',
        'Deixar os cotovelos caírem ao aproximar as mãos.',
    ],
};

export const cableCurl = defineFamily({
    id: 'cable-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'underhand',
    measure: 'reps',
    cue: onlyForearmMoves,
    mistake: swingingWeight,
    steps: {
        setup: faceLowPulley,
        hold: barUnderhand,
        curl: curlBar,
        lower: lowerToStraightArms,
        sides: null,
    },
    variants: [
        {
            id: 'cable-curl',
            name: ['Cable curl', 'Curl de bíceps en polea', 'Rosca direta na polia'],
            aka: [
                'Cable bicep curl; Standing cable biceps curl; Straight-bar cable curl',
                'Curl en polea baja; Curl con cable',
                'Rosca no cabo; Bíceps na polia; Rosca no cross',
            ],
            equipment: ['cable'],
            commonness: 2,
        },
        {
            id: 'one-arm-cable-curl',
            name: ['One-arm cable curl', 'Curl en polea a una mano', 'Rosca unilateral na polia'],
            aka: [
                'Single-arm cable curl; Standing one-arm cable bicep curl',
                'Curl unilateral en polea',
                'Rosca unilateral no cabo',
            ],
            equipment: ['cable'],
            commonness: 2,
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                hold: [
                    'Take a single handle in one hand, palm facing forward.',
                    'Toma un agarre individual con una mano, con la palma al frente.',
                    'Segure um puxador com uma mão, com a palma para a frente.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'bayesian-cable-curl',
            name: ['Bayesian cable curl', 'Curl bayesiano en polea', 'Rosca bayesiana na polia'],
            aka: [
                'Behind-the-back cable curl; Face-away Bayesian curl',
                'Curl Bayesian; Curl en polea por detrás',
                'Rosca Bayesian; Rosca de costas para a polia',
            ],
            equipment: ['cable'],
            commonness: 2,
            level: 'intermediate',
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            strains: ['elbow', 'shoulder'],
            steps: {
                ...oneArm,
                setup: backToLowPulley,
                hold: [
                    'Take the handle in one hand and let the cable draw that arm behind your body.',
                    'Toma el agarre con una mano y deja que el cable lleve ese brazo por detrás del cuerpo.',
                    'Segure o puxador com uma mão e deixe o cabo levar esse braço para trás do corpo.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'two-arm-face-away-cable-curl',
            name: [
                'Two-arm face-away cable curl',
                'Curl de espaldas a las poleas',
                'Rosca bilateral de costas para as polias',
            ],
            aka: [
                'Double Bayesian curl',
                'Curl bayesiano a dos manos',
                'Rosca bayesiana bilateral',
            ],
            equipment: ['cable'],
            level: 'intermediate',
            stance: 'staggered',
            strains: ['elbow', 'shoulder'],
            steps: {
                setup: betweenLowPulleys,
                curl: curlBoth,
                hold: [
                    'Let the cables draw your straight arms behind your body, palms forward.',
                    'Deja que los cables lleven los brazos extendidos por detrás del cuerpo, con las palmas al frente.',
                    'Deixe os cabos levarem os braços estendidos para trás do corpo, com as palmas para a frente.',
                ],
            },
        },
        {
            id: 'high-cable-curl',
            name: ['High cable curl', 'Curl en poleas altas', 'Rosca na polia alta'],
            aka: [
                'Overhead cable curl; Double biceps cable curl; Crucifix curl; Hercules curl',
                'Curl doble bíceps; Curl en cruz',
                'Rosca Hércules; Rosca duplo bíceps; Rosca crucifixo',
            ],
            equipment: ['cable'],
            mistake: droppingElbow,
            steps: {
                lower: straightenArmsSlowly,
                setup: [
                    'Stand midway between two high pulleys.',
                    'Colócate en el centro, entre dos poleas altas.',
                    'Fique no meio de duas polias altas.',
                ],
                hold: [
                    'Take a handle in each hand with your arms out to the sides, palms up.',
                    'Toma un agarre en cada mano con los brazos en cruz y las palmas hacia arriba.',
                    'Segure um puxador em cada mão com os braços abertos e as palmas para cima.',
                ],
                curl: [
                    'Curl the handles towards your ears, keeping your elbows high.',
                    'Lleva los agarres hacia las orejas con los codos en alto.',
                    'Leve os puxadores em direção às orelhas com os cotovelos altos.',
                ],
            },
        },
        {
            id: 'one-arm-high-cable-curl',
            name: [
                'One-arm high cable curl',
                'Curl en polea alta a una mano',
                'Rosca unilateral na polia alta',
            ],
            equipment: ['cable'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            mistake: droppingElbow,
            steps: {
                lower: returnSlowly,
                setup: [
                    'Stand side-on to a high pulley.',
                    'Colócate de lado a una polea alta.',
                    'Fique de lado para a polia alta.',
                ],
                hold: [
                    'Take the handle in your nearer hand, arm out to the side and palm up.',
                    'Toma el agarre con la mano más cercana, con el brazo abierto y la palma hacia arriba.',
                    'Segure o puxador com a mão mais próxima, com o braço aberto e a palma para cima.',
                ],
                curl: [
                    'Curl the handle towards your ear, keeping the elbow high.',
                    'Lleva el agarre hacia la oreja con el codo en alto.',
                    'Leve o puxador em direção à orelha com o cotovelo alto.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'lying-cable-curl',
            name: ['Lying cable curl', 'Curl acostado en polea', 'Rosca deitado na polia'],
            aka: [
                'Lying bicep cable curl; Floor cable curl',
                'Curl tumbado en polea baja',
                'Rosca deitado no cabo',
            ],
            equipment: ['cable'],
            position: 'supine',
            mistake: [
                'Lifting the elbows off the floor.',
                'Despegar los codos del suelo.',
                'Tirar os cotovelos do chão.',
            ],
            steps: {
                setup: [
                    'Lie on your back on the floor with your feet towards a low pulley.',
                    'Acuéstate boca arriba en el suelo con los pies hacia una polea baja.',
                    'Deite-se de costas no chão com os pés voltados para a polia baixa.',
                ],
            },
        },
        {
            id: 'lying-high-cable-curl',
            name: [
                'Lying high cable curl',
                'Curl acostado en polea alta',
                'Rosca deitado na polia alta',
            ],
            equipment: ['cable', 'bench'],
            commonness: 4,
            level: 'intermediate',
            position: 'flatBench',
            mistake: droppingElbow,
            steps: {
                lower: straightenArmsSlowly,
                setup: [
                    'Lie on a flat bench with your head towards a high pulley.',
                    'Acuéstate en un banco plano con la cabeza hacia una polea alta.',
                    'Deite-se em um banco reto com a cabeça voltada para a polia alta.',
                ],
                hold: [
                    'Take the bar underhand with your arms straight above your shoulders.',
                    'Toma la barra con agarre supino y los brazos extendidos sobre los hombros.',
                    'Segure a barra com pegada supinada e os braços estendidos acima dos ombros.',
                ],
                curl: [
                    'Curl the bar to your forehead, keeping your upper arms vertical.',
                    'Lleva la barra hacia la frente con los brazos verticales.',
                    'Leve a barra em direção à testa com os braços na vertical.',
                ],
            },
        },
        {
            id: 'seated-cable-curl',
            name: ['Seated cable curl', 'Curl sentado en polea', 'Rosca sentado na polia'],
            equipment: ['cable', 'bench'],
            commonness: 4,
            position: 'seated',
            steps: {
                setup: [
                    'Sit tall on the end of a bench, facing a low pulley.',
                    'Siéntate en el extremo de un banco frente a una polea baja, con la espalda recta.',
                    'Sente-se na ponta de um banco de frente para a polia baixa, com as costas retas.',
                ],
                hold: [
                    'Take the bar underhand with your arms reaching towards the pulley.',
                    'Toma la barra con agarre supino y los brazos extendidos hacia la polea.',
                    'Segure a barra com pegada supinada e os braços estendidos em direção à polia.',
                ],
                curl: curlBoth,
            },
        },
        {
            id: 'band-curl',
            name: ['Band curl', 'Curl de bíceps con banda', 'Rosca direta com elástico'],
            aka: [
                'Resistance band bicep curl',
                'Curl con banda elástica; Curl con liga',
                'Rosca com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            defaults: lightSets,
            mistake: bandSnapsBack,
            steps: { setup: standOnBand, hold: palmsForward, curl: curlBoth },
        },
        {
            id: 'alternating-band-curl',
            name: [
                'Alternating band curl',
                'Curl alterno con banda',
                'Rosca alternada com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            side: 'alternating',
            defaults: { sets: 3, reps: 16, workS: 45, restS: 45 },
            mistake: bandSnapsBack,
            steps: {
                setup: standOnBand,
                hold: palmsForward,
                curl: curlOne,
                lower: lowerToStraightArm,
                sides: alternateArms,
            },
        },
    ],
});
