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
import { stayingSquare } from '../phrases/coaching';
import { lieDecline, lieFlat, lieIncline } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

const sweepDown: Translated = [
    'Sweep your hands down and in until they meet in front of your hips.',
    'Lleva las manos hacia abajo y hacia dentro hasta juntarlas delante de la cadera.',
    'Leve as mãos para baixo e para dentro até juntá-las à frente do quadril.',
];

const scoopUp: Translated = [
    'Scoop upwards with your upper chest, shoulders down.',
    'Sube con la fuerza de la parte alta del pecho, sin encoger los hombros.',
    'Suba com a força da parte alta do peito, sem encolher os ombros.',
];

const closeOverChest: Translated = [
    'Bring your hands together in an arc above your chest.',
    'Junta las manos en arco por encima del pecho.',
    'Junte as mãos em arco acima do peito.',
];

const lowToHigh = {
    open: [
        'Start with your arms down and out to the sides, palms forward.',
        'Empieza con los brazos abajo y abiertos, con las palmas al frente.',
        'Comece com os braços baixos e afastados, com as palmas para a frente.',
    ],
    close: [
        'Sweep your hands up and in until they meet at chin height.',
        'Lleva las manos hacia arriba y hacia dentro hasta juntarlas a la altura del mentón.',
        'Leve as mãos para cima e para dentro até juntá-las na altura do queixo.',
    ],
} as const;

const oneArm = {
    open: [
        'Step away until that arm is out to the side, elbow slightly bent.',
        'Aléjate hasta que el brazo quede abierto hacia el lado, con el codo algo flexionado.',
        'Afaste-se até o braço ficar aberto para o lado, com o cotovelo levemente flexionado.',
    ],
    close: [
        'Sweep your hand in an arc until it passes the middle of your chest.',
        'Lleva la mano en arco hasta pasar el centro del pecho.',
        'Leve a mão em arco até passar do centro do peito.',
    ],
} as const;

export const cableFly = defineFamily({
    id: 'cable-fly',
    pattern: 'chestFly',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Think of hugging a wide tree.',
        'Imagina que abrazas un árbol muy ancho.',
        'Imagine que está abraçando uma árvore bem larga.',
    ],
    mistake: {
        oneArm: [
            'Bending the elbow so much that it becomes a press.',
            'Flexionar tanto el codo que se convierta en un press.',
            'Dobrar tanto o cotovelo que o movimento vire um supino.',
        ],
        bothArms: [
            'Bending the elbows so much that it becomes a press.',
            'Flexionar tanto los codos que se convierta en un press.',
            'Dobrar tanto os cotovelos que o movimento vire um supino.',
        ],
    },
    steps: {
        rig: null,
        setup: betweenMidPulleys,
        open: [
            'Open your arms out to the sides with your elbows slightly bent.',
            'Abre los brazos hacia los lados con los codos algo flexionados.',
            'Abra os braços para os lados com os cotovelos levemente flexionados.',
        ],
        close: [
            'Bring your hands together in an arc in front of your chest.',
            'Junta las manos en arco delante del pecho.',
            'Junte as mãos em arco à frente do peito.',
        ],
        back: [
            'Squeeze, then open slowly until your chest stretches.',
            'Aprieta y abre despacio hasta sentir que el pecho se estira.',
            'Contraia e abra devagar até sentir o peito alongar.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'cable-fly',
            name: ['Cable fly', 'Aperturas en polea', 'Crucifixo na polia'],
            aka: [
                'Cable chest fly; Standing cable fly; Mid cable fly',
                'Cruce de poleas a media altura; Aperturas con cables',
                'Crossover na polia média; Crucifixo no cabo',
            ],
            equipment: ['cable'],
            commonness: 2,
            stance: 'staggered',
        },
        {
            id: 'cable-crossover',
            name: ['Cable crossover', 'Cruce de poleas', 'Crossover na polia alta'],
            aka: [
                'High-to-low cable fly; High cable fly; Cable fly crossovers; Cable iron cross',
                'Cruces en polea alta; Crossover',
                'Crossover; Cross over; Cruzamento de cabos',
            ],
            equipment: ['cable'],
            commonness: 2,
            stance: 'staggered',
            steps: { setup: betweenHighPulleys, close: sweepDown },
        },
        {
            id: 'low-to-high-cable-fly',
            name: ['Low-to-high cable fly', 'Cruce de poleas bajas', 'Crossover na polia baixa'],
            aka: [
                'Low cable chest fly; Low cable crossover',
                'Aperturas en polea baja; Cruces ascendentes',
                'Crucifixo de baixo para cima na polia',
            ],
            equipment: ['cable'],
            commonness: 2,
            stance: 'staggered',
            grip: 'underhand',
            cue: scoopUp,
            steps: { ...lowToHigh, setup: betweenLowPulleys },
        },
        {
            id: 'flat-bench-cable-fly',
            name: [
                'Flat bench cable fly',
                'Aperturas en polea en banco plano',
                'Crucifixo reto na polia',
            ],
            aka: ['Lying cable fly', 'Aperturas acostado en polea', 'Crucifixo deitado no cabo'],
            equipment: ['cable', 'bench'],
            position: 'flatBench',
            steps: { rig: benchBetweenLowPulleys, setup: lieFlat, close: closeOverChest },
        },
        {
            id: 'incline-cable-fly',
            name: [
                'Incline cable fly',
                'Aperturas inclinadas en polea',
                'Crucifixo inclinado na polia',
            ],
            equipment: ['cable', 'bench'],
            position: 'inclineBench',
            steps: { rig: benchBetweenLowPulleys, setup: lieIncline, close: closeOverChest },
        },
        {
            id: 'decline-cable-fly',
            name: [
                'Decline cable fly',
                'Aperturas declinadas en polea',
                'Crucifixo declinado na polia',
            ],
            equipment: ['cable', 'bench'],
            commonness: 4,
            level: 'intermediate',
            position: 'declineBench',
            steps: { rig: benchBetweenLowPulleys, setup: lieDecline, close: closeOverChest },
        },
        {
            id: 'seated-cable-fly',
            name: ['Seated cable fly', 'Aperturas sentado en polea', 'Crucifixo sentado na polia'],
            aka: ['Seated cable chest fly', 'Cruce de poleas sentado', 'Crossover sentado'],
            equipment: ['cable', 'bench'],
            position: 'seated',
            steps: { setup: sitBetweenPulleys },
        },
        {
            id: 'bent-over-cable-fly',
            name: [
                'Bent-over cable fly',
                'Cruce de poleas con torso inclinado',
                'Crossover curvado',
            ],
            equipment: ['cable'],
            commonness: 4,
            level: 'intermediate',
            position: 'bentOver',
            strains: ['shoulder', 'lowerBack'],
            steps: {
                setup: [
                    'Take a handle from each of two high pulleys and hinge forward until your torso is almost horizontal.',
                    'Toma los agarres de dos poleas altas e inclínate hasta dejar el torso casi horizontal.',
                    'Segure os puxadores de duas polias altas e incline o tronco até quase a horizontal.',
                ],
                close: [
                    'Bring your hands together in an arc directly below your chest.',
                    'Junta las manos en arco justo debajo del pecho.',
                    'Junte as mãos em arco logo abaixo do peito.',
                ],
            },
        },
        {
            id: 'one-arm-cable-fly',
            name: [
                'One-arm cable fly',
                'Apertura en polea a una mano',
                'Crucifixo unilateral na polia',
            ],
            aka: [
                'Single-arm cable crossover; One-handed standing cable chest fly',
                'Cruce de polea unilateral',
                'Crossover unilateral',
            ],
            equipment: ['cable'],
            side: 'one',
            defaults: oneArmSets,
            cue: stayingSquare,
            steps: {
                ...oneArm,
                setup: [
                    'Stand side-on to a chest-high pulley and take the handle in your nearer hand.',
                    'Colócate de lado a una polea a la altura del pecho y toma el agarre con la mano más cercana.',
                    'Fique de lado para uma polia na altura do peito e segure o puxador com a mão mais próxima.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'band-chest-fly',
            name: ['Band chest fly', 'Aperturas con banda', 'Crucifixo com elástico'],
            aka: [
                'Resistance band fly',
                'Aperturas con banda elástica',
                'Crucifixo com faixa elástica',
            ],
            equipment: ['band'],
            stance: 'staggered',
            defaults: lightSets,
            steps: { setup: bandBehindChest },
        },
        {
            id: 'band-crossover',
            name: ['Band crossover', 'Cruces con banda', 'Crossover com elástico'],
            aka: [
                'High-to-low band chest fly',
                'Aperturas descendentes con banda',
                'Crucifixo de cima para baixo com elástico',
            ],
            equipment: ['band'],
            stance: 'staggered',
            defaults: lightSets,
            steps: {
                close: sweepDown,
                setup: [
                    'Anchor a band high behind you, take an end in each hand and step forward until it is taut.',
                    'Ancla una banda en alto detrás de ti, toma un extremo con cada mano y avanza hasta tensarla.',
                    'Prenda um elástico no alto atrás de você, segure uma ponta em cada mão e avance até esticá-lo.',
                ],
            },
        },
        {
            id: 'low-to-high-band-fly',
            name: [
                'Low-to-high band fly',
                'Aperturas ascendentes con banda',
                'Crucifixo de baixo para cima com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            stance: 'staggered',
            grip: 'underhand',
            defaults: lightSets,
            cue: scoopUp,
            steps: { ...lowToHigh, setup: bandLowBehind },
        },
        {
            id: 'one-arm-band-chest-fly',
            name: [
                'One-arm band chest fly',
                'Apertura con banda a una mano',
                'Crucifixo unilateral com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            cue: stayingSquare,
            steps: {
                ...oneArm,
                setup: [
                    'Anchor a band at chest height, stand side-on to it and take the end in your nearer hand.',
                    'Ancla una banda a la altura del pecho, colócate de lado y toma el extremo con la mano más cercana.',
                    'Prenda um elástico na altura do peito, fique de lado e segure a ponta com a mão mais próxima.',
                ],
                sides: switchSides,
            },
        },
    ],
});
