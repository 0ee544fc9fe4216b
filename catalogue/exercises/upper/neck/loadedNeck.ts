import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { returnSlowly } from '../phrases/movements';
import { switchSides } from '../phrases/sides';

const nodForward: Translated = [
    'Tuck your chin and curl your head towards your chest.',
    'Mete el mentón y lleva la cabeza hacia el pecho.',
    'Recolha o queixo e leve a cabeça em direção ao peito.',
];

const liftHead: Translated = [
    'Starting with your chin near your chest, raise your head until it is just past level with your back.',
    'Desde el mentón cerca del pecho, levanta la cabeza hasta pasar apenas la línea de la espalda.',
    'Partindo do queixo perto do peito, levante a cabeça até passar um pouco da linha das costas.',
];

export const loadedNeck = defineFamily({
    id: 'loaded-neck',
    pattern: 'neck',
    muscleGroup: 'neck',
    mainMuscles: ['neck'],
    secondaryMuscles: [],
    strains: ['neck'],
    level: 'intermediate',
    defaults: { sets: 2, reps: 15, workS: 45, restS: 60 },
    position: 'standing',
    measure: 'reps',
    cue: [
        'Move slowly and stay well inside a pain-free range.',
        'Muévete despacio y solo en un rango sin dolor.',
        'Mova-se devagar e só na amplitude sem dor.',
    ],
    mistake: [
        'Jerking the head or adding load too soon.',
        'Dar tirones con la cabeza o subir la carga demasiado pronto.',
        'Dar trancos com a cabeça ou aumentar a carga cedo demais.',
    ],
    steps: {
        setup: null,
        hold: null,
        move: nodForward,
        back: returnSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'plate-neck-curl',
            name: [
                'Plate neck curl',
                'Flexión de cuello con disco',
                'Flexão de pescoço com anilha',
            ],
            aka: [
                'Lying neck curl; Weighted neck flexion; Lying face-up plate neck resistance',
                'Curl de cuello',
                'Flexão cervical com anilha',
            ],
            equipment: ['plate', 'bench'],
            position: 'flatBench',
            steps: {
                setup: [
                    'Lie face up on a bench with your head past its end.',
                    'Acuéstate boca arriba en un banco con la cabeza por fuera del extremo.',
                    'Deite-se de costas em um banco com a cabeça para fora da ponta.',
                ],
                hold: [
                    'Hold a light plate on your forehead, on a folded towel.',
                    'Sujeta un disco ligero sobre la frente, encima de una toalla doblada.',
                    'Segure uma anilha leve na testa, sobre uma toalha dobrada.',
                ],
            },
        },
        {
            id: 'plate-neck-extension',
            name: [
                'Plate neck extension',
                'Extensión de cuello con disco',
                'Extensão de pescoço com anilha',
            ],
            aka: [
                'Lying neck extension; Weighted neck extension; Lying face-down plate neck resistance',
                'Extensión cervical con disco',
                'Extensão cervical com anilha',
            ],
            equipment: ['plate', 'bench'],
            position: 'prone',
            secondaryMuscles: ['traps'],
            steps: {
                move: liftHead,
                setup: [
                    'Lie face down on a bench with your head past its end.',
                    'Acuéstate boca abajo en un banco con la cabeza por fuera del extremo.',
                    'Deite-se de bruços em um banco com a cabeça para fora da ponta.',
                ],
                hold: [
                    'Hold a light plate on the back of your head, on a folded towel.',
                    'Sujeta un disco ligero detrás de la cabeza, encima de una toalla doblada.',
                    'Segure uma anilha leve atrás da cabeça, sobre uma toalha dobrada.',
                ],
            },
        },
        {
            id: 'plate-lateral-neck-flexion',
            name: [
                'Plate lateral neck flexion',
                'Flexión lateral de cuello con disco',
                'Flexão lateral de pescoço com anilha',
            ],
            equipment: ['plate', 'bench'],
            commonness: 4,
            position: 'sideLying',
            side: 'one',
            secondaryMuscles: ['traps'],
            steps: {
                setup: [
                    'Lie on your side on a bench with your head past its end.',
                    'Acuéstate de lado en un banco con la cabeza por fuera del extremo.',
                    'Deite-se de lado em um banco com a cabeça para fora da ponta.',
                ],
                hold: [
                    'Hold a light plate above your ear, on a folded towel.',
                    'Sujeta un disco ligero por encima de la oreja, sobre una toalla doblada.',
                    'Segure uma anilha leve acima da orelha, sobre uma toalha dobrada.',
                ],
                move: [
                    'Lift your ear towards your top shoulder.',
                    'Acerca la oreja al hombro de arriba.',
                    'Aproxime a orelha do ombro de cima.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'neck-harness-extension',
            name: [
                'Neck harness extension',
                'Extensión de cuello con arnés',
                'Extensão de pescoço com arnês',
            ],
            aka: [
                'Seated head harness neck resistance',
                'Cuello con arnés de cabeza',
                'Pescoço com capacete de carga',
            ],
            equipment: ['other', 'plate', 'bench'],
            commonness: 4,
            position: 'seated',
            secondaryMuscles: ['traps'],
            steps: {
                move: liftHead,
                setup: [
                    'Put on a head harness with a light plate hanging from its chain.',
                    'Ponte un arnés de cabeza con un disco ligero colgado de la cadena.',
                    'Coloque um arnês de cabeça com uma anilha leve pendurada na corrente.',
                ],
                hold: [
                    'Sit on a bench and lean forward with your hands on your knees.',
                    'Siéntate en un banco e inclínate con las manos en las rodillas.',
                    'Sente-se em um banco e incline-se com as mãos nos joelhos.',
                ],
            },
        },
        {
            id: 'band-neck-flexion',
            name: [
                'Band neck flexion',
                'Flexión de cuello con banda',
                'Flexão de pescoço com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            level: 'beginner',
            steps: {
                setup: [
                    'Anchor a light band behind you at head height and loop it round your forehead.',
                    'Ancla una banda ligera detrás de ti a la altura de la cabeza y pásala por la frente.',
                    'Prenda um elástico leve atrás de você na altura da cabeça e passe-o pela testa.',
                ],
            },
        },
        {
            id: 'band-neck-extension',
            name: [
                'Band neck extension',
                'Extensión de cuello con banda',
                'Extensão de pescoço com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            level: 'beginner',
            secondaryMuscles: ['traps'],
            steps: {
                move: liftHead,
                setup: [
                    'Anchor a light band in front of you at head height and loop it round the back of your head.',
                    'Ancla una banda ligera frente a ti a la altura de los ojos y pásala por detrás de la cabeza.',
                    'Prenda um elástico leve à sua frente na altura dos olhos e passe-o por trás da cabeça.',
                ],
            },
        },
        {
            id: 'band-lateral-neck-flexion',
            name: [
                'Band lateral neck flexion',
                'Flexión lateral de cuello con banda',
                'Flexão lateral de pescoço com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            level: 'beginner',
            side: 'one',
            secondaryMuscles: ['traps'],
            steps: {
                setup: [
                    'Anchor a light band beside you at eye level and loop it round your head.',
                    'Ancla una banda ligera a un lado, a la altura de los ojos, y pásala alrededor de la cabeza.',
                    'Prenda um elástico leve ao seu lado, na altura dos olhos, e passe-o ao redor da cabeça.',
                ],
                move: [
                    'Tilt your head away from the anchor, ear towards shoulder.',
                    'Inclina la cabeza alejándola del anclaje, con la oreja hacia el hombro.',
                    'Incline a cabeça para o lado oposto ao ponto de fixação, com a orelha em direção ao ombro.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'machine-neck-flexion',
            name: [
                'Machine neck flexion',
                'Flexión de cuello en máquina',
                'Flexão de pescoço na máquina',
            ],
            aka: ['Four-way neck machine', 'Máquina de cuello', 'Máquina de pescoço'],
            equipment: ['machine'],
            commonness: 4,
            position: 'seated',
            steps: {
                setup: [
                    'Sit in the neck machine with your forehead against the pad and hold the handles.',
                    'Siéntate en la máquina de cuello con la frente contra el cojín y sujeta los agarres.',
                    'Sente-se na máquina de pescoço com a testa na almofada e segure as manoplas.',
                ],
            },
        },
        {
            id: 'machine-neck-extension',
            name: [
                'Machine neck extension',
                'Extensión de cuello en máquina',
                'Extensão de pescoço na máquina',
            ],
            equipment: ['machine'],
            commonness: 4,
            position: 'seated',
            secondaryMuscles: ['traps'],
            steps: {
                move: liftHead,
                setup: [
                    'Sit in the neck machine with the back of your head against the pad and hold the handles.',
                    'Siéntate en la máquina de cuello con la parte posterior de la cabeza contra el cojín y sujeta los agarres.',
                    'Sente-se na máquina de pescoço com a parte de trás da cabeça na almofada e segure as manoplas.',
                ],
            },
        },
    ],
});
