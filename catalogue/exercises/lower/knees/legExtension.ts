import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, COMPOUND, HIGH_REPS } from '../doses';
import { BAND_SNAPS_BACK } from '../phrases/hips';
import { HIPS_STILL, PAUSE_AT_TOP, RETURN_SLOWLY } from '../phrases/knees';

const STRAIGHTEN_ONE_KNEE: Translated = [
    'Straighten one knee fully and squeeze that thigh.',
    'Extiende una rodilla por completo y aprieta ese muslo.',
    'Estenda um joelho por completo e contraia essa coxa.',
];

const STRAIGHTEN_THAT_KNEE: Translated = [
    'Straighten that knee fully, keeping the thigh still.',
    'Extiende esa rodilla por completo sin mover el muslo.',
    'Estenda esse joelho por completo sem mover a coxa.',
];

export const legExtension = defineFamily({
    id: 'leg-extension',
    pattern: 'kneeExtension',
    muscleGroup: 'quads',
    mainMuscles: ['quads'],
    secondaryMuscles: [],
    strains: ['knee'],
    level: 'beginner',
    position: 'seated',
    side: 'one',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        setup: [
            "Sit with your knees in line with the machine's pivot and the roller just above your ankles.",
            'Siéntate con las rodillas alineadas con el eje de la máquina y el rodillo justo sobre los tobillos.',
            'Sente-se com os joelhos alinhados ao eixo da máquina e o rolo logo acima dos tornozelos.',
        ],
        lift: [
            'Straighten your knees fully and squeeze your thighs.',
            'Extiende las rodillas por completo y aprieta los cuádriceps.',
            'Estenda os joelhos por completo e contraia os quadríceps.',
        ],
        lower: RETURN_SLOWLY,
    },
    cue: PAUSE_AT_TOP,
    mistake: [
        'Kicking up fast and dropping back down.',
        'Subir de una patada y bajar sin control.',
        'Subir no chute e descer sem controle.',
    ],
    variants: [
        {
            id: 'leg-extension',
            name: ['Leg extension', 'Extensión de cuádriceps', 'Cadeira extensora'],
            aka: [
                'Machine leg extension; Knee extension; Quad extension',
                'Extensión de piernas; Sillón de cuádriceps; Extensión de rodillas',
                'Extensora; Extensão de pernas; Extensão de joelhos',
            ],
            equipment: ['machine'],
            commonness: 1,
            side: 'both',
        },
        {
            id: 'single-leg-extension',
            name: [
                'Single-leg extension',
                'Extensión de cuádriceps a una pierna',
                'Cadeira extensora unilateral',
            ],
            aka: [
                'Single-leg leg extension; One-leg extension',
                'Extensión de pierna unilateral',
                'Extensão de perna unilateral',
            ],
            equipment: ['machine'],
            commonness: 2,
            stance: 'singleLeg',
            steps: { lift: STRAIGHTEN_ONE_KNEE },
        },
        {
            id: 'eccentric-leg-extension',
            name: [
                'Eccentric leg extension',
                'Extensión de cuádriceps excéntrica',
                'Cadeira extensora excêntrica',
            ],
            aka: [
                'Two-up one-down leg extension',
                'Extensión de piernas negativa',
                'Extensora negativa',
            ],
            equipment: ['machine'],
            commonness: 4,
            level: 'intermediate',
            defaults: COMPOUND,
            steps: {
                lower: [
                    'Take one leg away and resist the return with the other for four seconds.',
                    'Retira una pierna y frena el regreso con la otra durante cuatro segundos.',
                    'Tire uma perna do rolo e freie a volta com a outra por quatro segundos.',
                ],
            },
        },
        {
            id: 'band-leg-extension',
            name: [
                'Band leg extension',
                'Extensión de cuádriceps con banda',
                'Extensão de joelho com elástico',
            ],
            aka: [
                'Resistance band knee extension',
                'Extensión de rodilla con goma',
                'Extensora com elástico',
            ],
            equipment: ['band', 'bench'],
            defaults: HIGH_REPS,
            steps: {
                setup: [
                    'Sit on a bench with a band anchored behind you and looped around one ankle.',
                    'Siéntate en un banco con una banda anclada detrás de ti y pasada por un tobillo.',
                    'Sente-se em um banco com um elástico preso atrás de você e passado em um tornozelo.',
                ],
                lift: STRAIGHTEN_THAT_KNEE,
            },
            mistake: BAND_SNAPS_BACK,
        },
        {
            id: 'dumbbell-leg-extension',
            name: [
                'Dumbbell leg extension',
                'Extensión de cuádriceps con mancuerna',
                'Extensão de joelhos com halter',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            side: 'both',
            steps: {
                setup: [
                    'Sit on the end of a bench and clamp a dumbbell between your feet.',
                    'Siéntate en el extremo de un banco y sujeta una mancuerna entre los pies.',
                    'Sente-se na ponta de um banco e prenda um halter entre os pés.',
                ],
            },
        },
        {
            id: 'cable-leg-extension',
            name: [
                'Cable leg extension',
                'Extensión de cuádriceps en polea',
                'Extensão de joelho na polia',
            ],
            equipment: ['cable'],
            commonness: 4,
            position: 'standing',
            steps: {
                setup: [
                    'Face away from a low pulley with a cuff on one ankle, and lift that knee in front of you.',
                    'De espaldas a una polea baja y con la tobillera en una pierna, levanta esa rodilla al frente.',
                    'De costas para a polia baixa e com a tornozeleira em uma perna, eleve esse joelho à frente.',
                ],
                lift: STRAIGHTEN_THAT_KNEE,
            },
        },
        {
            id: 'seated-knee-extension',
            name: [
                'Seated knee extension',
                'Extensión de rodilla en silla',
                'Extensão de joelho na cadeira',
            ],
            aka: [
                'Long arc quad; Chair leg extension',
                'Extensión de rodilla sentado',
                'Extensão de joelho sentado',
            ],
            equipment: ['bodyweight'],
            strains: [],
            defaults: HIGH_REPS,
            steps: {
                setup: [
                    'Sit tall on a chair with your thighs supported.',
                    'Siéntate en una silla con la espalda recta y los muslos apoyados.',
                    'Sente-se em uma cadeira com a coluna reta e as coxas apoiadas.',
                ],
                lift: STRAIGHTEN_ONE_KNEE,
            },
        },
        {
            id: 'terminal-knee-extension',
            name: [
                'Terminal knee extension',
                'Extensión terminal de rodilla con banda',
                'Extensão terminal de joelho com elástico',
            ],
            aka: ['TKE; Band TKE', 'TKE', 'TKE'],
            equipment: ['band'],
            strains: [],
            position: 'standing',
            defaults: HIGH_REPS,
            steps: {
                setup: [
                    'Face the anchor with a tight band behind one slightly bent knee.',
                    'Ponte frente al anclaje con una banda tensa detrás de una rodilla algo flexionada.',
                    'Fique de frente para o ponto fixo com um elástico tensionado atrás de um joelho semiflexionado.',
                ],
                lift: [
                    'Press the heel down and straighten the knee against the band.',
                    'Apoya el talón con fuerza y extiende la rodilla contra la banda.',
                    'Pressione o calcanhar no chão e estenda o joelho contra o elástico.',
                ],
            },
            cue: HIPS_STILL,
            mistake: BAND_SNAPS_BACK,
        },
    ],
});
