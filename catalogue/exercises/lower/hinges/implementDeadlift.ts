import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, HARD_REPS, HIGH_REPS, MODERATE, STRENGTH } from '../doses';
import {
    BRACE_AND_STAND,
    PUSH_FLOOR_AWAY,
    ROUNDING_FOR_DEPTH,
    ROUNDING_OFF_FLOOR,
    SAME_PATH_DOWN,
    SPREAD_THE_FLOOR,
    TAKE_HOLD,
} from '../phrases/hinges';
import { BAND_IN_HANDS, DUMBBELLS_AT_SIDES } from '../phrases/holds';
import { SLACK_BAND, TIPPING_SIDEWAYS } from '../phrases/squats';

const REACH_TO_SHINS: Translated = [
    'Send your hips back and bend your knees until your hands reach mid-shin.',
    'Lleva la cadera atrás y flexiona las rodillas hasta que las manos lleguen a media tibia.',
    'Leve o quadril para trás e flexione os joelhos até as mãos chegarem ao meio das canelas.',
];

export const implementDeadlift = defineFamily({
    id: 'implement-deadlift',
    pattern: 'hinge',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes', 'hamstrings', 'quads'],
    secondaryMuscles: ['lowerBack', 'traps', 'forearms'],
    strains: ['lowerBack', 'hip'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: MODERATE,
    steps: {
        setup: [
            'Stand in the middle of the trap bar, feet hip-width apart.',
            'Colócate en el centro de la barra hexagonal, con los pies al ancho de la cadera.',
            'Fique no centro da barra hexagonal, com os pés na largura do quadril.',
        ],
        down: TAKE_HOLD,
        lift: BRACE_AND_STAND,
        lower: SAME_PATH_DOWN,
    },
    cue: PUSH_FLOOR_AWAY,
    mistake: ROUNDING_OFF_FLOOR,
    variants: [
        {
            id: 'trap-bar-deadlift',
            name: [
                'Trap bar deadlift',
                'Peso muerto con barra hexagonal',
                'Levantamento terra com barra hexagonal',
            ],
            aka: [
                'Hex bar deadlift; High-handle trap bar deadlift',
                'Peso muerto con trap bar; Peso muerto hexagonal',
                'Terra hexagonal; Terra com trap bar',
            ],
            equipment: ['trapBar'],
            commonness: 2,
            grip: 'neutral',
            defaults: STRENGTH,
        },
        {
            id: 'low-handle-trap-bar-deadlift',
            name: [
                'Low-handle trap bar deadlift',
                'Peso muerto con barra hexagonal y asas bajas',
                'Levantamento terra com barra hexagonal e alças baixas',
            ],
            equipment: ['trapBar'],
            level: 'intermediate',
            grip: 'neutral',
            defaults: STRENGTH,
            steps: {
                setup: [
                    'Turn the trap bar so that its raised handles point down, and step inside.',
                    'Gira la barra hexagonal con las asas altas hacia abajo y colócate dentro.',
                    'Vire a barra hexagonal com as alças altas para baixo e entre nela.',
                ],
            },
        },
        {
            id: 'dumbbell-deadlift',
            name: [
                'Dumbbell deadlift',
                'Peso muerto con mancuernas',
                'Levantamento terra com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            grip: 'neutral',
            steps: { setup: DUMBBELLS_AT_SIDES, down: REACH_TO_SHINS, lower: null },
            mistake: ROUNDING_FOR_DEPTH,
        },
        {
            id: 'dumbbell-sumo-deadlift',
            name: [
                'Dumbbell sumo deadlift',
                'Peso muerto sumo con mancuernas',
                'Levantamento terra sumô com halteres',
            ],
            equipment: ['dumbbell'],
            mainMuscles: ['glutes', 'adductors', 'quads'],
            secondaryMuscles: ['hamstrings', 'lowerBack'],
            stance: 'wide',
            steps: {
                setup: [
                    'Stand very wide, toes out, with two dumbbells hanging between your legs.',
                    'Separa mucho las piernas, con las puntas hacia fuera y dos mancuernas colgando entre ellas.',
                    'Afaste bem as pernas, com as pontas dos pés para fora e dois halteres suspensos entre elas.',
                ],
                down: REACH_TO_SHINS,
                lower: null,
            },
            cue: SPREAD_THE_FLOOR,
        },
        {
            id: 'barbell-suitcase-deadlift',
            name: [
                'Barbell suitcase deadlift',
                'Peso muerto maleta con barra',
                'Levantamento terra suitcase com barra',
            ],
            aka: [
                'One-arm side deadlift',
                'Peso muerto lateral a una mano',
                'Terra lateral com uma mão',
            ],
            equipment: ['barbell'],
            commonness: 4,
            secondaryMuscles: ['obliques', 'lowerBack', 'forearms'],
            level: 'advanced',
            grip: 'neutral',
            side: 'one',
            defaults: HARD_REPS,
            steps: {
                setup: [
                    'Stand beside the middle of a barbell, ready to lift it with one hand.',
                    'Colócate junto al centro de una barra para levantarla con una sola mano.',
                    'Fique ao lado do centro de uma barra para levantá-la com uma só mão.',
                ],
            },
            mistake: TIPPING_SIDEWAYS,
        },
        {
            id: 'band-deadlift',
            name: ['Band deadlift', 'Peso muerto con banda', 'Levantamento terra com elástico'],
            aka: ['Resistance band deadlift', 'Peso muerto con goma', 'Terra com faixa elástica'],
            equipment: ['band'],
            defaults: HIGH_REPS,
            steps: { setup: BAND_IN_HANDS, down: REACH_TO_SHINS, lower: null },
            mistake: SLACK_BAND,
        },
        {
            id: 'cable-deadlift',
            name: ['Cable deadlift', 'Peso muerto en polea', 'Levantamento terra na polia'],
            equipment: ['cable'],
            defaults: ACCESSORY,
            steps: {
                setup: [
                    'Stand between two low pulleys with a handle in each hand.',
                    'Colócate entre dos poleas bajas con un agarre en cada mano.',
                    'Fique entre duas polias baixas com um puxador em cada mão.',
                ],
                down: REACH_TO_SHINS,
                lower: null,
            },
        },
        {
            id: 'machine-deadlift',
            name: ['Machine deadlift', 'Peso muerto en máquina', 'Levantamento terra na máquina'],
            aka: [
                'Leverage deadlift; Car deadlift',
                'Peso muerto en máquina de palanca',
                'Terra articulado',
            ],
            equipment: ['machine'],
            commonness: 4,
            grip: 'neutral',
            steps: {
                setup: [
                    "Stand between the machine's handles, feet hip-width apart.",
                    'Colócate entre las asas de la máquina, con los pies al ancho de la cadera.',
                    'Fique entre as alças da máquina, com os pés na largura do quadril.',
                ],
            },
        },
        {
            id: 'landmine-deadlift',
            name: [
                'Landmine deadlift',
                'Peso muerto con landmine',
                'Levantamento terra no landmine',
            ],
            aka: [
                'Landmine sumo deadlift; Landmine sumo squat',
                'Peso muerto sumo con landmine',
                'Terra sumô no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            commonness: 4,
            stance: 'wide',
            steps: {
                setup: [
                    "Face the landmine with your feet wide on either side of the bar's end.",
                    'Ponte de frente al landmine, con los pies separados a ambos lados del extremo de la barra.',
                    'Fique de frente para o landmine, com os pés afastados, um de cada lado da ponta da barra.',
                ],
            },
        },
        {
            id: 'sandbag-deadlift',
            name: ['Sandbag deadlift', 'Peso muerto con saco', 'Levantamento terra com sandbag'],
            equipment: ['sandbag'],
            commonness: 4,
            steps: {
                setup: [
                    'Stand with a sandbag lying just in front of your toes.',
                    'Colócate con un saco en el suelo, justo delante de los pies.',
                    'Fique com um sandbag no chão, logo à frente dos pés.',
                ],
            },
        },
    ],
});
