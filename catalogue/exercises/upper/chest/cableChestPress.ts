import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { bandBehindChest, bandLowBehind } from '../phrases/bands';
import {
    benchBetweenLowPulleys,
    betweenHighPulleys,
    betweenLowPulleys,
    betweenMidPulleys,
    sitBetweenPulleys,
} from '../phrases/cables';
import { bandSnapsBack, twistingTorso } from '../phrases/coaching';
import { returnSlowly } from '../phrases/movements';
import { lieFlat, lieIncline } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { compoundSets, isolationSets, oneArmSets } from '../sets';

const pressToCeiling: Translated = [
    'Press towards the ceiling, bringing your hands together as your arms straighten.',
    'Empuja hacia el techo y acerca las manos a medida que extiendes los brazos.',
    'Empurre em direção ao teto, aproximando as mãos conforme estende os braços.',
];

const pressUpwards: Translated = [
    'Press forward and up until your hands meet at eye level.',
    'Empuja al frente y hacia arriba hasta juntar las manos a la altura de los ojos.',
    'Empurre para a frente e para cima até juntar as mãos na altura dos olhos.',
];

const oneArm = {
    hold: [
        'Bring your hand beside your chest, with the opposite foot forward.',
        'Lleva la mano junto al pecho, con el pie contrario adelantado.',
        'Leve a mão ao lado do peito, com o pé oposto à frente.',
    ],
    press: [
        'Press straight ahead until your arm is extended.',
        'Empuja en línea recta hasta extender el brazo.',
        'Empurre em linha reta até estender o braço.',
    ],
} as const;

export const cableChestPress = defineFamily({
    id: 'cable-chest-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts', 'triceps', 'abs'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: {
        oneArm: [
            'Keep the forearm in line with the resistance.',
            'Mantén el antebrazo alineado con la resistencia.',
            'Mantenha o antebraço alinhado com a resistência.',
        ],
        bothArms: [
            'Keep your forearms in line with the resistance.',
            'Mantén los antebrazos alineados con la resistencia.',
            'Mantenha os antebraços alinhados com a resistência.',
        ],
    },
    mistake: {
        oneArm: [
            'Letting the elbow be dragged far behind the body.',
            'Dejar que la resistencia arrastre el codo muy por detrás del cuerpo.',
            'Deixar a resistência puxar o cotovelo muito para trás do corpo.',
        ],
        bothArms: [
            'Letting the elbows be dragged far behind the body.',
            'Dejar que la resistencia arrastre los codos muy por detrás del cuerpo.',
            'Deixar a resistência puxar os cotovelos muito para trás do corpo.',
        ],
    },
    steps: {
        rig: null,
        setup: betweenMidPulleys,
        hold: [
            'Bring your hands beside your chest, elbows a little below your shoulders.',
            'Lleva las manos a los lados del pecho, con los codos algo por debajo de los hombros.',
            'Leve as mãos às laterais do peito, com os cotovelos um pouco abaixo dos ombros.',
        ],
        press: [
            'Press forward, bringing your hands together as your arms straighten.',
            'Empuja al frente y acerca las manos a medida que extiendes los brazos.',
            'Empurre para a frente, aproximando as mãos conforme estende os braços.',
        ],
        back: returnSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'standing-cable-chest-press',
            name: [
                'Standing cable chest press',
                'Press de pecho de pie en polea',
                'Supino em pé na polia',
            ],
            aka: [
                'Cable chest press',
                'Press de pecho con cables',
                'Supino no cabo; Supino no crossover',
            ],
            equipment: ['cable'],
            stance: 'staggered',
        },
        {
            id: 'seated-cable-chest-press',
            name: [
                'Seated cable chest press',
                'Press de pecho sentado en polea',
                'Supino sentado na polia',
            ],
            equipment: ['cable', 'bench'],
            position: 'seated',
            secondaryMuscles: ['frontDelts', 'triceps'],
            steps: { setup: sitBetweenPulleys },
        },
        {
            id: 'cable-bench-press',
            name: ['Cable bench press', 'Press de banca en polea', 'Supino reto na polia'],
            equipment: ['cable', 'bench'],
            position: 'flatBench',
            secondaryMuscles: ['frontDelts', 'triceps'],
            steps: { rig: benchBetweenLowPulleys, setup: lieFlat, press: pressToCeiling },
        },
        {
            id: 'incline-cable-chest-press',
            name: [
                'Incline cable chest press',
                'Press inclinado en polea',
                'Supino inclinado na polia',
            ],
            aka: [
                'Incline cable bench press',
                'Press inclinado con cables',
                'Supino inclinado no cabo',
            ],
            equipment: ['cable', 'bench'],
            position: 'inclineBench',
            secondaryMuscles: ['frontDelts', 'triceps'],
            steps: { rig: benchBetweenLowPulleys, setup: lieIncline, press: pressToCeiling },
        },
        {
            id: 'decline-cable-chest-press',
            name: [
                'Decline cable chest press',
                'Press declinado de pie en polea',
                'Supino declinado em pé na polia',
            ],
            aka: [
                'High-to-low cable press',
                'Press de pecho en polea alta',
                'Supino na polia alta',
            ],
            equipment: ['cable'],
            stance: 'staggered',
            steps: {
                setup: betweenHighPulleys,
                press: [
                    'Press forward and down until your hands meet in front of your waist.',
                    'Empuja al frente y hacia abajo hasta juntar las manos delante de la cintura.',
                    'Empurre para a frente e para baixo até juntar as mãos à frente da cintura.',
                ],
            },
        },
        {
            id: 'low-to-high-cable-chest-press',
            name: [
                'Low-to-high cable chest press',
                'Press de pecho ascendente en polea',
                'Supino em pé na polia baixa',
            ],
            equipment: ['cable'],
            commonness: 4,
            stance: 'staggered',
            steps: { setup: betweenLowPulleys, press: pressUpwards },
        },
        {
            id: 'one-arm-cable-chest-press',
            name: [
                'One-arm cable chest press',
                'Press de pecho en polea a una mano',
                'Supino unilateral na polia',
            ],
            equipment: ['cable'],
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            secondaryMuscles: ['frontDelts', 'triceps', 'obliques'],
            steps: {
                ...oneArm,
                setup: [
                    'Stand with your back to a chest-high pulley and take its handle in one hand.',
                    'Colócate de espaldas a una polea a la altura del pecho y toma el agarre con una mano.',
                    'Fique de costas para uma polia na altura do peito e segure o puxador com uma mão.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'cable-press-around',
            name: ['Cable press-around', 'Press cruzado en polea', 'Supino cruzado na polia'],
            equipment: ['cable'],
            commonness: 4,
            level: 'intermediate',
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                setup: [
                    'Take a chest-high handle in one hand and turn about 45° away from the pulley.',
                    'Toma con una mano un agarre a la altura del pecho y gira unos 45° dándole la espalda a la polea.',
                    'Segure com uma mão o puxador na altura do peito e gire cerca de 45°, dando as costas à polia.',
                ],
                press: [
                    'Press forward and around your body until your hand passes the opposite shoulder.',
                    'Empuja al frente y en curva hasta que la mano pase la línea del hombro contrario.',
                    'Empurre para a frente e em curva até a mão passar da linha do ombro oposto.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'band-chest-press',
            name: ['Band chest press', 'Press de pecho con banda', 'Supino em pé com elástico'],
            aka: [
                'Resistance band chest press',
                'Press de pecho con banda elástica; Press de pecho con liga',
                'Supino com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            stance: 'staggered',
            mistake: bandSnapsBack,
            defaults: isolationSets,
            steps: { setup: bandBehindChest },
        },
        {
            id: 'incline-band-chest-press',
            name: [
                'Incline band chest press',
                'Press inclinado con banda',
                'Supino inclinado com elástico',
            ],
            aka: [
                'Incline band bench press',
                'Press de pecho ascendente con banda',
                'Supino inclinado com faixa elástica',
            ],
            equipment: ['band'],
            stance: 'staggered',
            mistake: bandSnapsBack,
            defaults: isolationSets,
            steps: { press: pressUpwards, setup: bandLowBehind },
        },
        {
            id: 'one-arm-band-chest-press',
            name: [
                'One-arm band chest press',
                'Press de pecho con banda a una mano',
                'Supino unilateral com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            secondaryMuscles: ['frontDelts', 'triceps', 'obliques'],
            steps: {
                ...oneArm,
                setup: [
                    'Anchor a band behind you at chest height and take its end in one hand.',
                    'Ancla una banda detrás de ti a la altura del pecho y toma el extremo con una mano.',
                    'Prenda um elástico atrás de você na altura do peito e segure a ponta com uma mão.',
                ],
                sides: switchSides,
            },
        },
    ],
});
