import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { HIGH_REPS, MODERATE, PER_SIDE } from '../doses';
import { BACK_OFF_FLOOR, HEELS_LIFT, WHOLE_FOOT } from '../phrases/squats';

const ONE_FOOT_ON_PLATFORM: Translated = [
    'Place one foot on the platform in line with its hip and keep the other clear.',
    'Apoya un pie en la plataforma, alineado con la cadera, y aparta el otro.',
    'Apoie um pé na plataforma, alinhado ao quadril, e deixe o outro fora dela.',
];

const SEATED_PRESS_SETUP: Translated = [
    'Adjust the seat so that your knees start at a right angle.',
    'Ajusta el asiento para empezar con las rodillas a 90 grados.',
    'Ajuste o banco para começar com os joelhos a 90 graus.',
];

export const legPress = defineFamily({
    id: 'leg-press',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings'],
    strains: ['knee', 'hip'],
    level: 'beginner',
    position: 'seated',
    measure: 'reps',
    defaults: MODERATE,
    steps: {
        setup: [
            'Sit in the leg press with your back and hips against the pads.',
            'Siéntate en la prensa con la espalda y la cadera pegadas al respaldo.',
            'Sente-se no leg press com as costas e o quadril colados no encosto.',
        ],
        feet: [
            'Place your feet shoulder-width apart in the middle of the platform.',
            'Apoya los pies en el centro de la plataforma, al ancho de los hombros.',
            'Apoie os pés no meio da plataforma, na largura dos ombros.',
        ],
        lower: [
            'Release the safeties and lower the platform until your knees reach at least a right angle.',
            'Quita los seguros y baja la plataforma hasta flexionar las rodillas al menos 90 grados.',
            'Solte as travas e desça a plataforma até flexionar os joelhos pelo menos 90 graus.',
        ],
        press: [
            'Press until your legs are almost straight.',
            'Empuja hasta casi estirar las piernas.',
            'Empurre até quase estender as pernas.',
        ],
    },
    cue: WHOLE_FOOT,
    mistake: [
        'Going so deep that the hips curl off the pad.',
        'Flexionar tanto que la cadera se despegue del respaldo.',
        'Flexionar tanto que o quadril descole do encosto.',
    ],
    variants: [
        {
            id: 'leg-press',
            name: ['Leg press', 'Prensa de piernas', 'Leg press 45°'],
            aka: [
                '45-degree leg press; Machine leg press; Incline leg press; Sled leg press',
                'Prensa; Prensa inclinada; Press de piernas; Prensa 45',
                'Leg press; Leg 45; Prensa de pernas',
            ],
            equipment: ['machine'],
            commonness: 1,
        },
        {
            id: 'narrow-stance-leg-press',
            name: ['Narrow-stance leg press', 'Prensa con pies juntos', 'Leg press com pés juntos'],
            aka: ['Close-stance leg press', 'Prensa cerrada', 'Leg press fechado'],
            equipment: ['machine'],
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes'],
            stance: 'narrow',
            steps: {
                feet: [
                    "Place your feet a hand's width apart in the middle of the platform.",
                    'Apoya los pies casi juntos en el centro de la plataforma.',
                    'Apoie os pés quase juntos no meio da plataforma.',
                ],
            },
        },
        {
            id: 'wide-stance-leg-press',
            name: [
                'Wide-stance leg press',
                'Prensa con pies separados',
                'Leg press com pés afastados',
            ],
            aka: [
                'Sumo leg press',
                'Prensa sumo; Prensa abierta',
                'Leg press sumô; Leg press aberto',
            ],
            equipment: ['machine'],
            mainMuscles: ['quads', 'glutes', 'adductors'],
            secondaryMuscles: ['hamstrings'],
            stance: 'wide',
            steps: {
                feet: [
                    'Place your feet near the sides of the platform, toes turned out.',
                    'Apoya los pies cerca de los bordes de la plataforma, con las puntas hacia fuera.',
                    'Apoie os pés perto das laterais da plataforma, com as pontas para fora.',
                ],
            },
        },
        {
            id: 'feet-high-leg-press',
            name: ['Feet-high leg press', 'Prensa con pies altos', 'Leg press com pés altos'],
            aka: ['Glute leg press', 'Prensa para glúteos', 'Leg press para glúteos'],
            equipment: ['machine'],
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'quads'],
            steps: {
                feet: [
                    'Place your feet near the top of the platform.',
                    'Apoya los pies en la parte alta de la plataforma.',
                    'Apoie os pés na parte alta da plataforma.',
                ],
            },
        },
        {
            id: 'feet-low-leg-press',
            name: ['Feet-low leg press', 'Prensa con pies bajos', 'Leg press com pés baixos'],
            aka: ['Quad leg press', 'Prensa para cuádriceps', 'Leg press para quadríceps'],
            equipment: ['machine'],
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes', 'calves'],
            level: 'intermediate',
            steps: {
                feet: [
                    'Place your feet low on the platform, heels fully supported.',
                    'Apoya los pies en la parte baja de la plataforma, sin que sobresalgan los talones.',
                    'Apoie os pés na parte baixa da plataforma, sem deixar os calcanhares para fora.',
                ],
            },
            mistake: HEELS_LIFT,
        },
        {
            id: 'single-leg-press',
            name: ['Single-leg press', 'Prensa a una pierna', 'Leg press 45° unilateral'],
            aka: [
                'Single-leg leg press; One-leg press',
                'Prensa unilateral',
                'Leg press unilateral',
            ],
            equipment: ['machine'],
            commonness: 2,
            stance: 'singleLeg',
            side: 'one',
            defaults: PER_SIDE,
            steps: {
                feet: ONE_FOOT_ON_PLATFORM,
                lower: [
                    'Release the safeties and lower the platform until that knee reaches a right angle.',
                    'Quita los seguros y baja la plataforma hasta flexionar esa rodilla 90 grados.',
                    'Solte as travas e desça a plataforma até flexionar esse joelho a 90 graus.',
                ],
                press: [
                    'Press until the leg is almost straight.',
                    'Empuja hasta casi estirar la pierna.',
                    'Empurre até quase estender a perna.',
                ],
            },
        },
        {
            id: 'seated-leg-press',
            name: ['Seated leg press', 'Prensa horizontal', 'Leg press horizontal'],
            aka: [
                'Horizontal leg press',
                'Prensa sentado; Press de piernas horizontal',
                'Leg press sentado; Leg 180',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: {
                setup: SEATED_PRESS_SETUP,
                lower: null,
                press: [
                    'Press until your legs are almost straight, then return without letting the stack touch.',
                    'Empuja hasta casi estirar las piernas y vuelve sin que choquen las placas.',
                    'Empurre até quase estender as pernas e volte sem deixar as placas baterem.',
                ],
            },
        },
        {
            id: 'single-leg-seated-leg-press',
            name: [
                'Single-leg seated leg press',
                'Prensa horizontal a una pierna',
                'Leg press horizontal unilateral',
            ],
            aka: [
                'Single-leg horizontal leg press',
                'Prensa horizontal unilateral',
                'Leg press sentado unilateral',
            ],
            equipment: ['machine'],
            stance: 'singleLeg',
            side: 'one',
            defaults: PER_SIDE,
            steps: {
                setup: SEATED_PRESS_SETUP,
                feet: ONE_FOOT_ON_PLATFORM,
                lower: null,
                press: [
                    'Press until that leg is almost straight, then return slowly.',
                    'Empuja hasta casi estirar esa pierna y vuelve despacio.',
                    'Empurre até quase estender essa perna e volte devagar.',
                ],
            },
        },
        {
            id: 'vertical-leg-press',
            name: ['Vertical leg press', 'Prensa vertical', 'Leg press vertical'],
            aka: ['90-degree leg press', 'Prensa a 90 grados', 'Leg press 90°'],
            equipment: ['machine'],
            commonness: 4,
            strains: ['knee', 'hip', 'lowerBack'],
            level: 'intermediate',
            position: 'supine',
            steps: {
                setup: [
                    'Lie under the platform with your hips directly below it.',
                    'Acuéstate bajo la plataforma, con la cadera justo debajo.',
                    'Deite-se sob a plataforma, com o quadril bem abaixo dela.',
                ],
            },
        },
        {
            id: 'band-leg-press',
            name: ['Band leg press', 'Prensa de piernas con banda', 'Leg press com elástico'],
            equipment: ['band'],
            commonness: 4,
            strains: ['knee'],
            position: 'supine',
            defaults: HIGH_REPS,
            steps: {
                setup: [
                    'Lie on your back and draw your knees to your chest.',
                    'Acuéstate boca arriba y lleva las rodillas al pecho.',
                    'Deite-se de costas e traga os joelhos ao peito.',
                ],
                feet: [
                    'Loop a band under both arches and hold its ends beside your ribs.',
                    'Pasa una banda por el arco de ambos pies y sujeta los extremos junto a las costillas.',
                    'Passe um elástico pelo meio dos dois pés e segure as pontas junto às costelas.',
                ],
                lower: null,
                press: [
                    'Press your feet up and away until your legs are straight, then return slowly.',
                    'Empuja en diagonal hasta estirar las piernas y vuelve despacio.',
                    'Empurre na diagonal até estender as pernas e volte devagar.',
                ],
            },
            mistake: BACK_OFF_FLOOR,
        },
    ],
});
