import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS } from '../doses';
import {
    BALLS_ON_EDGE,
    HEELS_DOWN,
    HEELS_UP,
    HEEL_DOWN,
    HEEL_UP,
    POINT_FOOT,
    SHORT_BOUNCES,
} from '../phrases/ankles';

const BALLS_ON_PLATFORM: Translated = [
    "Set the balls of your feet on the platform's lower edge and straighten your legs.",
    'Apoya la parte delantera de los pies en el borde inferior de la plataforma y estira las piernas.',
    'Apoie a parte da frente dos pés na borda de baixo da plataforma e estenda as pernas.',
];

const POINT_TOES: Translated = [
    'Push with your toes as far as you can and pause.',
    'Empuja con las puntas todo lo que puedas y haz una pausa.',
    'Empurre com as pontas dos pés o máximo que conseguir e faça uma pausa.',
];

const BACK_TO_STRETCH: Translated = [
    'Come back slowly into a deep stretch.',
    'Vuelve despacio hasta notar un buen estiramiento.',
    'Volte devagar até alongar bem.',
];

export const supportedCalfRaise = defineFamily({
    id: 'supported-calf-raise',
    pattern: 'calf',
    muscleGroup: 'calves',
    mainMuscles: ['calves'],
    secondaryMuscles: [],
    strains: ['ankle'],
    level: 'beginner',
    position: 'seated',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        setup: [
            'Sit in the leg press and leave its safeties on.',
            'Siéntate en la prensa y deja puestos los seguros.',
            'Sente-se no leg press e mantenha as travas acionadas.',
        ],
        feet: BALLS_ON_EDGE,
        rise: HEELS_UP,
        lower: HEELS_DOWN,
    },
    cue: [
        'Pause in the stretch.',
        'Haz una pausa en el estiramiento.',
        'Faça uma pausa no alongamento.',
    ],
    mistake: SHORT_BOUNCES,
    variants: [
        {
            id: 'seated-calf-raise',
            name: [
                'Seated calf raise',
                'Elevación de talones sentado en máquina',
                'Panturrilha sentado na máquina',
            ],
            aka: [
                'Machine seated calf raise; Soleus raise',
                'Elevación de gemelos sentado; Sóleo en máquina; Costurera',
                'Elevação de panturrilha sentado; Gêmeos sentado; Banco sóleo',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: {
                setup: [
                    'Sit with the pads snug on your lower thighs.',
                    'Siéntate con las almohadillas ajustadas sobre los muslos, cerca de las rodillas.',
                    'Sente-se com os apoios ajustados sobre as coxas, perto dos joelhos.',
                ],
            },
        },
        {
            id: 'dumbbell-seated-calf-raise',
            name: [
                'Dumbbell seated calf raise',
                'Elevación de talones sentado con mancuernas',
                'Panturrilha sentado com halteres',
            ],
            equipment: ['dumbbell', 'bench', 'box'],
            steps: {
                setup: [
                    'Sit on a bench with a dumbbell standing on each thigh, near the knee.',
                    'Siéntate en un banco con una mancuerna sobre cada muslo, cerca de la rodilla.',
                    'Sente-se em um banco com um halter sobre cada coxa, perto do joelho.',
                ],
            },
        },
        {
            id: 'dumbbell-single-leg-seated-calf-raise',
            name: [
                'Dumbbell single-leg seated calf raise',
                'Elevación de talón sentado a una pierna con mancuerna',
                'Panturrilha sentado unilateral com halter',
            ],
            equipment: ['dumbbell', 'bench', 'box'],
            commonness: 4,
            stance: 'singleLeg',
            side: 'one',
            steps: {
                setup: [
                    'Sit on a bench with a dumbbell standing on one thigh, near the knee.',
                    'Siéntate en un banco con una mancuerna sobre un muslo, cerca de la rodilla.',
                    'Sente-se em um banco com um halter sobre uma coxa, perto do joelho.',
                ],
                feet: [
                    'Set the ball of that foot on the edge of a step.',
                    'Apoya la parte delantera de ese pie en el borde de un escalón.',
                    'Apoie a parte da frente desse pé na beirada de um degrau.',
                ],
                rise: HEEL_UP,
                lower: HEEL_DOWN,
            },
        },
        {
            id: 'barbell-seated-calf-raise',
            name: [
                'Barbell seated calf raise',
                'Elevación de talones sentado con barra',
                'Panturrilha sentado com barra',
            ],
            equipment: ['barbell', 'bench', 'box'],
            commonness: 4,
            steps: {
                setup: [
                    'Sit on a bench with a padded bar across your lower thighs.',
                    'Siéntate en un banco con una barra acolchada sobre los muslos, cerca de las rodillas.',
                    'Sente-se em um banco com uma barra acolchoada sobre as coxas, perto dos joelhos.',
                ],
            },
        },
        {
            id: 'smith-machine-seated-calf-raise',
            name: [
                'Smith machine seated calf raise',
                'Elevación de talones sentado en máquina Smith',
                'Panturrilha sentado no Smith',
            ],
            equipment: ['smith', 'bench', 'box'],
            steps: {
                setup: [
                    'Sit with the padded Smith bar across your lower thighs and unhook it.',
                    'Siéntate con la barra acolchada de la Smith cerca de las rodillas y libérala.',
                    'Sente-se com a barra acolchoada do Smith perto dos joelhos e destrave-a.',
                ],
            },
        },
        {
            id: 'leg-press-calf-raise',
            name: [
                'Leg press calf raise',
                'Elevación de talones en prensa',
                'Panturrilha no leg press',
            ],
            aka: [
                'Calf press; Calf press on leg press; Toe press',
                'Gemelos en prensa; Pantorrillas en prensa',
                'Panturrilha no leg 45; Gêmeos no leg press',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: { feet: BALLS_ON_PLATFORM, rise: POINT_TOES, lower: BACK_TO_STRETCH },
        },
        {
            id: 'single-leg-leg-press-calf-raise',
            name: [
                'Single-leg leg press calf raise',
                'Elevación de talón en prensa a una pierna',
                'Panturrilha unilateral no leg press',
            ],
            aka: [
                'Single-leg calf press',
                'Gemelo en prensa unilateral',
                'Panturrilha no leg 45 unilateral',
            ],
            equipment: ['machine'],
            stance: 'singleLeg',
            side: 'one',
            defaults: ACCESSORY,
            steps: {
                feet: [
                    "Set the ball of one foot on the platform's lower edge and straighten that leg.",
                    'Apoya la parte delantera de un pie en el borde inferior de la plataforma y estira esa pierna.',
                    'Apoie a parte da frente de um pé na borda de baixo da plataforma e estenda essa perna.',
                ],
                rise: POINT_FOOT,
                lower: BACK_TO_STRETCH,
            },
        },
        {
            id: 'machine-calf-extension',
            name: [
                'Machine calf extension',
                'Elevación de talones en prensa horizontal',
                'Panturrilha no leg press horizontal',
            ],
            aka: [
                'Horizontal calf press; Seated calf press; Rotary calf',
                'Extensión de gemelos en máquina',
                'Extensão de panturrilha na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: {
                setup: [
                    'Sit with your back against the pad and hold the handles.',
                    'Siéntate con la espalda en el respaldo y sujeta las asas.',
                    'Sente-se com as costas no encosto e segure as alças.',
                ],
                feet: BALLS_ON_PLATFORM,
                rise: POINT_TOES,
                lower: BACK_TO_STRETCH,
            },
        },
        {
            id: 'hack-squat-calf-raise',
            name: [
                'Hack squat calf raise',
                'Elevación de talones en máquina hack',
                'Panturrilha no hack',
            ],
            equipment: ['machine'],
            position: 'standing',
            steps: {
                setup: [
                    "Face the hack machine's back pad and fit your shoulders under the pads.",
                    'Ponte de cara al respaldo de la máquina hack y encaja los hombros bajo las almohadillas.',
                    'Fique de frente para o encosto do hack e encaixe os ombros sob as almofadas.',
                ],
                feet: BALLS_ON_PLATFORM,
            },
        },
    ],
});
