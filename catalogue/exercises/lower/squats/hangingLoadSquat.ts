import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, COMPOUND, HIGH_REPS, PER_SIDE } from '../doses';
import { ROUNDING_FOR_DEPTH } from '../phrases/hinges';
import { BAND_IN_HANDS, DUMBBELLS_AT_SIDES } from '../phrases/holds';
import {
    CHEST_TALL,
    KETTLEBELL_AT_SIDE,
    KETTLEBELL_IN_BOTH_HANDS,
    KNEES_CAVE,
    PLOPPING_DOWN,
    SIT_TO_BOX,
    SLACK_BAND,
    SQUAT_DOWN,
    STAND_UP,
    TIPPING_SIDEWAYS,
    TRAP_BAR_HELD,
} from '../phrases/squats';
import { HIP_WIDTH, SHOULDER_WIDTH, WIDE_STANCE } from '../phrases/stances';

const DUMBBELL_BETWEEN_LEGS: Translated = [
    'Hold one dumbbell by its top end and let it hang between your legs.',
    'Sujeta una mancuerna por un extremo y déjala colgar entre las piernas.',
    'Segure um halter por uma das pontas e deixe-o pender entre as pernas.',
];

const SQUAT_PLATES_TO_FLOOR: Translated = [
    'Squat with your chest up until the plates touch the floor.',
    'Baja con el pecho erguido hasta que los discos toquen el suelo.',
    'Agache com o peito aberto até as anilhas tocarem o chão.',
];

export const hangingLoadSquat = defineFamily({
    id: 'hanging-load-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings', 'forearms'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: { hold: DUMBBELLS_AT_SIDES, stance: HIP_WIDTH, lower: SQUAT_DOWN, rise: STAND_UP },
    cue: CHEST_TALL,
    mistake: ROUNDING_FOR_DEPTH,
    variants: [
        {
            id: 'dumbbell-squat',
            name: ['Dumbbell squat', 'Sentadilla con mancuernas', 'Agachamento com halteres'],
            aka: ['Dumbbell suitcase squat', 'Sentadilla con pesas', 'Agachamento com pesos'],
            equipment: ['dumbbell'],
            commonness: 2,
        },
        {
            id: 'dumbbell-box-squat',
            name: [
                'Dumbbell box squat',
                'Sentadilla al cajón con mancuernas',
                'Agachamento na caixa com halteres',
            ],
            aka: [
                'Dumbbell squat to bench',
                'Sentadilla al banco con mancuernas',
                'Agachamento no banco com halteres',
            ],
            equipment: ['dumbbell', 'box'],
            steps: {
                stance: [
                    'Stand just in front of a box, feet hip-width apart.',
                    'Colócate de espaldas a un cajón, con los pies al ancho de la cadera.',
                    'Fique de costas para uma caixa, com os pés na largura do quadril.',
                ],
                lower: SIT_TO_BOX,
            },
            mistake: PLOPPING_DOWN,
        },
        {
            id: 'dumbbell-sumo-squat',
            name: [
                'Dumbbell sumo squat',
                'Sentadilla sumo con mancuerna',
                'Agachamento sumô com halter',
            ],
            aka: [
                'Dumbbell plié squat',
                'Sentadilla plié con mancuerna',
                'Agachamento plié com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            mainMuscles: ['quads', 'glutes', 'adductors'],
            secondaryMuscles: ['hamstrings', 'forearms'],
            stance: 'wide',
            steps: { hold: DUMBBELL_BETWEEN_LEGS, stance: WIDE_STANCE },
            mistake: KNEES_CAVE,
        },
        {
            id: 'kettlebell-sumo-squat',
            name: [
                'Kettlebell sumo squat',
                'Sentadilla sumo con pesa rusa',
                'Agachamento sumô com kettlebell',
            ],
            equipment: ['kettlebell'],
            mainMuscles: ['quads', 'glutes', 'adductors'],
            secondaryMuscles: ['hamstrings', 'forearms'],
            stance: 'wide',
            steps: { hold: KETTLEBELL_IN_BOTH_HANDS, stance: WIDE_STANCE },
            mistake: KNEES_CAVE,
        },
        {
            id: 'deficit-sumo-squat',
            name: ['Deficit sumo squat', 'Sentadilla sumo con déficit', 'Agachamento sumô no step'],
            aka: [
                'Elevated sumo squat',
                'Sentadilla sumo sobre steps',
                'Agachamento sumô com déficit',
            ],
            equipment: ['dumbbell', 'box'],
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'adductors', 'quads'],
            secondaryMuscles: ['hamstrings', 'forearms'],
            strains: ['knee', 'hip'],
            level: 'intermediate',
            stance: 'wide',
            steps: {
                hold: DUMBBELL_BETWEEN_LEGS,
                stance: [
                    'Stand wide with each foot on a low step, toes turned out.',
                    'Abre bien las piernas y apoya cada pie en un step, con las puntas hacia fuera.',
                    'Afaste bem as pernas e apoie cada pé em um step, com as pontas para fora.',
                ],
                lower: [
                    'Squat deep, letting the dumbbell sink between the steps.',
                    'Baja todo lo que puedas y deja que la mancuerna entre en el hueco de los steps.',
                    'Agache fundo, deixando o halter descer entre os steps.',
                ],
            },
        },
        {
            id: 'kettlebell-suitcase-squat',
            name: [
                'Kettlebell suitcase squat',
                'Sentadilla maleta con pesa rusa',
                'Agachamento suitcase com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            secondaryMuscles: ['obliques', 'forearms', 'hamstrings'],
            side: 'one',
            defaults: PER_SIDE,
            steps: { hold: KETTLEBELL_AT_SIDE },
            mistake: TIPPING_SIDEWAYS,
        },
        {
            id: 'trap-bar-squat',
            name: [
                'Trap bar squat',
                'Sentadilla con barra hexagonal',
                'Agachamento com barra hexagonal',
            ],
            aka: ['Hex bar squat', 'Sentadilla con trap bar', 'Agachamento com trap bar'],
            equipment: ['trapBar'],
            strains: ['knee', 'lowerBack'],
            level: 'intermediate',
            grip: 'neutral',
            defaults: COMPOUND,
            steps: { hold: TRAP_BAR_HELD },
        },
        {
            id: 'barbell-hack-squat',
            name: ['Barbell hack squat', 'Sentadilla hack con barra', 'Agachamento hack com barra'],
            aka: [
                'Behind-the-back deadlift; Reverse deadlift',
                'Peso muerto por detrás',
                'Levantamento terra por trás',
            ],
            equipment: ['barbell'],
            strains: ['knee', 'lowerBack'],
            level: 'intermediate',
            defaults: COMPOUND,
            steps: {
                hold: [
                    'Hold the bar behind your legs with straight arms.',
                    'Sujeta la barra por detrás de las piernas con los brazos estirados.',
                    'Segure a barra atrás das pernas com os braços estendidos.',
                ],
                lower: SQUAT_PLATES_TO_FLOOR,
            },
        },
        {
            id: 'jefferson-squat',
            name: ['Jefferson squat', 'Sentadilla Jefferson', 'Agachamento Jefferson'],
            aka: [
                'Jefferson deadlift; Straddle deadlift',
                'Peso muerto Jefferson',
                'Levantamento terra Jefferson',
            ],
            equipment: ['barbell'],
            commonness: 4,
            strains: ['knee', 'lowerBack'],
            level: 'intermediate',
            stance: 'wide',
            defaults: COMPOUND,
            steps: {
                hold: [
                    'Straddle the bar and hold it with one hand in front of you and one behind.',
                    'Colócate con la barra entre las piernas y sujétala con una mano delante y otra detrás.',
                    'Fique com a barra entre as pernas e segure-a com uma mão à frente e a outra atrás.',
                ],
                stance: WIDE_STANCE,
                lower: SQUAT_PLATES_TO_FLOOR,
            },
        },
        {
            id: 'band-squat',
            name: ['Band squat', 'Sentadilla con banda', 'Agachamento com elástico'],
            aka: [
                'Resistance band squat; Exercise band squat',
                'Sentadilla con banda elástica; Sentadilla con goma',
                'Agachamento com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            defaults: HIGH_REPS,
            steps: { hold: BAND_IN_HANDS, stance: SHOULDER_WIDTH },
            mistake: SLACK_BAND,
        },
    ],
});
