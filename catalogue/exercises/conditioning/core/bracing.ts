import { defineFamily } from '../../family';
import { NECK_RELAXED } from '../advice';
import { ALL_FOURS, HOLD_AND_BREATHE, LIE_KNEES_BENT } from '../phrases';
import { TABLETOP_LEGS } from './phrases';

export const bracing = defineFamily({
    id: 'bracing',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['obliques'],
    strains: [],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 20, restS: 30 },
    position: 'standing',
    steps: {
        setup: [
            'Stand with your hands on your hips and breathe all the way out.',
            'De pie, con las manos en la cadera, suelta todo el aire.',
            'Em pé, com as mãos na cintura, solte todo o ar.',
        ],
        move: [
            'Draw your navel in and up under your ribs.',
            'Mete el ombligo hacia dentro y hacia arriba, bajo las costillas.',
            'Puxe o umbigo para dentro e para cima, sob as costelas.',
        ],
        finish: [
            'Keep it drawn in while you take small breaths, then relax.',
            'Mantenlo dentro con respiraciones cortas y luego relaja.',
            'Mantenha-o para dentro com respirações curtas e depois relaxe.',
        ],
    },
    cue: NECK_RELAXED,
    mistake: [
        'Straining and holding the breath.',
        'Hacer fuerza de más y aguantar la respiración.',
        'Fazer força demais e prender a respiração.',
    ],
    variants: [
        {
            id: 'stomach-vacuum',
            name: ['Stomach vacuum', 'Vacío abdominal', 'Vácuo abdominal'],
            aka: ['Ab vacuum', 'Hipopresivos', 'Vacuum; Abdominal hipopressivo'],
            equipment: ['bodyweight'],
        },
        {
            id: 'abdominal-draw-in',
            name: ['Abdominal draw-in', 'Activación del transverso', 'Ativação do transverso'],
            aka: [
                'Stationary abdominal draw in; Quadruped vacuum',
                'Vacío abdominal en cuadrupedia',
                'Vácuo em quatro apoios',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            position: 'quadruped',
            steps: {
                setup: ALL_FOURS,
                move: [
                    'Breathe out and draw your navel towards your spine without moving your back.',
                    'Exhala y lleva el ombligo hacia la columna sin mover la espalda.',
                    'Solte o ar e leve o umbigo em direção à coluna sem mexer as costas.',
                ],
            },
        },
        {
            id: 'pelvic-tilt',
            name: ['Pelvic tilt', 'Báscula pélvica', 'Báscula pélvica'],
            aka: [
                'Posterior pelvic tilt',
                'Retroversión pélvica',
                'Retroversão pélvica; Inclinação pélvica',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['glutes'],
            measure: 'reps',
            defaults: { sets: 2, reps: 12, workS: 40, restS: 30 },
            position: 'supine',
            steps: {
                setup: LIE_KNEES_BENT,
                move: [
                    'Breathe out and tip your pelvis until your lower back flattens on the floor.',
                    'Exhala y bascula la pelvis hasta pegar la zona lumbar al suelo.',
                    'Solte o ar e gire a pelve até colar a lombar no chão.',
                ],
                finish: [
                    'Breathe in and let the natural arch return.',
                    'Inhala y recupera la curva natural.',
                    'Inspire e deixe a curva natural voltar.',
                ],
            },
        },
        {
            id: 'double-leg-abdominal-press',
            name: [
                'Double-leg abdominal press',
                'Abdominal isométrico con manos en las rodillas',
                'Abdominal isométrico com mãos nos joelhos',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            secondaryMuscles: ['hipFlexors'],
            position: 'supine',
            steps: {
                setup: TABLETOP_LEGS,
                move: [
                    'Push your hands against your knees while your knees push back.',
                    'Empuja las rodillas con las manos y resiste con las piernas.',
                    'Empurre os joelhos com as mãos enquanto eles resistem.',
                ],
                finish: HOLD_AND_BREATHE,
            },
        },
        {
            id: 'diaphragmatic-breathing',
            name: [
                'Diaphragmatic breathing',
                'Respiración diafragmática',
                'Respiração diafragmática',
            ],
            aka: ['Belly breathing', 'Respiración abdominal', 'Respiração abdominal'],
            equipment: ['bodyweight'],
            pattern: 'mobility',
            defaults: { sets: 1, workS: 120, restS: 15 },
            position: 'supine',
            steps: {
                setup: LIE_KNEES_BENT,
                move: [
                    'With one hand on your chest and one on your belly, breathe in so only the lower one rises.',
                    'Con una mano en el pecho y otra en el abdomen, inhala de modo que solo suba la de abajo.',
                    'Com uma mão no peito e outra na barriga, inspire de modo que só a de baixo suba.',
                ],
                finish: [
                    'Breathe out slowly, for longer than you breathed in.',
                    'Exhala despacio, durante más tiempo del que inhalaste.',
                    'Solte o ar devagar, por mais tempo do que inspirou.',
                ],
            },
        },
    ],
});
