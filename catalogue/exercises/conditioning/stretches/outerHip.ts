import { defineFamily } from '../../family';
import { KNEE_PAIN, SINK_ON_EXHALE, TIPPING_FORWARD } from '../advice';
import { ON_ONE_LEG } from '../phrases';
import { LEAN_WITH_LONG_BACK, STRETCH_THEN_SWITCH } from './phrases';

export const outerHipStretch = defineFamily({
    id: 'outer-hip-stretch',
    pattern: 'stretch',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes'],
    secondaryMuscles: ['abductors'],
    strains: ['hip'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 10 },
    position: 'supine',
    side: 'one',
    steps: {
        setup: [
            'Lie on your back and cross one ankle over the opposite knee.',
            'Acuéstate boca arriba y cruza un tobillo sobre la rodilla contraria.',
            'Deite-se de costas e cruze um tornozelo sobre o joelho oposto.',
        ],
        enter: [
            'Hold the bottom thigh and draw it towards your chest.',
            'Sujeta el muslo de abajo y acércalo al pecho.',
            'Segure a coxa de baixo e traga-a em direção ao peito.',
        ],
        hold: STRETCH_THEN_SWITCH,
    },
    cue: SINK_ON_EXHALE,
    mistake: KNEE_PAIN,
    variants: [
        {
            id: 'figure-four-stretch',
            name: [
                'Figure-four stretch',
                'Estiramiento de glúteo en figura 4',
                'Alongamento de glúteo em figura 4',
            ],
            aka: [
                'Piriformis stretch; Lying glute stretch; Lying pretzel stretch',
                'Estiramiento de piriforme; Estiramiento del piramidal',
                'Alongamento do piriforme',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'seated-figure-four-stretch',
            name: [
                'Seated figure-four stretch',
                'Estiramiento de glúteo sentado',
                'Alongamento de glúteo sentado',
            ],
            aka: ['Seated glute stretch; Chair pigeon', '', ''],
            equipment: ['bodyweight', 'bench'],
            position: 'seated',
            steps: {
                setup: [
                    'Sit on a bench and cross one ankle over the opposite knee.',
                    'Siéntate en un banco y cruza un tobillo sobre la rodilla contraria.',
                    'Sente-se em um banco e cruze um tornozelo sobre o joelho oposto.',
                ],
                enter: LEAN_WITH_LONG_BACK,
            },
        },
        {
            id: 'standing-figure-four-stretch',
            name: [
                'Standing figure-four stretch',
                'Estiramiento de glúteo de pie',
                'Alongamento de glúteo em pé',
            ],
            equipment: ['bodyweight'],
            strains: ['hip', 'knee'],
            position: 'standing',
            steps: {
                setup: ON_ONE_LEG,
                enter: [
                    'Cross the free ankle over your knee and sit your hips back.',
                    'Cruza el tobillo libre sobre la rodilla y lleva la cadera atrás.',
                    'Cruze o tornozelo livre sobre o joelho e leve o quadril para trás.',
                ],
            },
        },
        {
            id: 'elevated-pigeon-stretch',
            name: ['Elevated pigeon stretch', 'Paloma en banco', 'Pombo no banco'],
            aka: ['Bench pigeon; Incline pigeon stretch', '', ''],
            equipment: ['bodyweight', 'bench'],
            strains: ['hip', 'knee'],
            position: 'standing',
            steps: {
                setup: [
                    'Lay one shin across a bench and step the other foot back.',
                    'Apoya una pierna flexionada de lado sobre un banco y lleva el otro pie atrás.',
                    'Apoie uma perna flexionada de lado sobre um banco e leve o outro pé para trás.',
                ],
                enter: LEAN_WITH_LONG_BACK,
            },
        },
        {
            id: 'standing-it-band-stretch',
            name: [
                'Standing IT band stretch',
                'Estiramiento de banda iliotibial',
                'Alongamento da banda iliotibial',
            ],
            aka: [
                'TFL stretch',
                'Estiramiento de cintilla iliotibial',
                'Alongamento do trato iliotibial',
            ],
            equipment: ['bodyweight'],
            muscleGroup: 'hips',
            mainMuscles: ['abductors'],
            secondaryMuscles: ['obliques'],
            strains: [],
            position: 'standing',
            steps: {
                setup: [
                    'Stand and cross one leg behind the other.',
                    'De pie, cruza una pierna por detrás de la otra.',
                    'Em pé, cruze uma perna por trás da outra.',
                ],
                enter: [
                    "Raise the arm on the back leg's side and lean the other way.",
                    'Sube el brazo del lado de la pierna de atrás e inclínate hacia el otro.',
                    'Eleve o braço do lado da perna de trás e incline-se para o outro.',
                ],
            },
            mistake: TIPPING_FORWARD,
        },
    ],
});
