import { defineFamily } from '../../family';
import { MAX_STRENGTH } from '../doses';
import {
    GRIP_INSIDE_LEGS,
    LIFT_BAR_CLOSE,
    PLATES_ON_BLOCKS,
    ROUNDING_OFF_FLOOR,
    SET_BAR_DOWN,
    SPREAD_THE_FLOOR,
    SUMO_OVER_BAR,
} from '../phrases/hinges';

export const sumoDeadlift = defineFamily({
    id: 'sumo-deadlift',
    pattern: 'hinge',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes', 'quads', 'adductors'],
    secondaryMuscles: ['hamstrings', 'lowerBack', 'traps', 'forearms'],
    strains: ['lowerBack', 'hip'],
    level: 'intermediate',
    position: 'standing',
    grip: 'overhand',
    stance: 'wide',
    measure: 'reps',
    defaults: MAX_STRENGTH,
    steps: {
        setup: null,
        stance: SUMO_OVER_BAR,
        grip: GRIP_INSIDE_LEGS,
        lift: LIFT_BAR_CLOSE,
        lower: SET_BAR_DOWN,
    },
    cue: SPREAD_THE_FLOOR,
    mistake: ROUNDING_OFF_FLOOR,
    variants: [
        {
            id: 'barbell-sumo-deadlift',
            name: [
                'Barbell sumo deadlift',
                'Peso muerto sumo con barra',
                'Levantamento terra sumô com barra',
            ],
            aka: [
                'Sumo deadlift; Wide-stance deadlift',
                'Peso muerto sumo',
                'Terra sumô; Peso morto sumo',
            ],
            equipment: ['barbell'],
            commonness: 2,
        },
        {
            id: 'deficit-sumo-deadlift',
            name: [
                'Deficit sumo deadlift',
                'Peso muerto sumo con déficit',
                'Levantamento terra sumô com déficit',
            ],
            equipment: ['barbell', 'plate'],
            commonness: 4,
            secondaryMuscles: ['hamstrings', 'lowerBack', 'forearms'],
            level: 'advanced',
            steps: {
                setup: [
                    'Lay a flat plate under each foot.',
                    'Coloca un disco plano debajo de cada pie.',
                    'Coloque uma anilha plana sob cada pé.',
                ],
            },
        },
        {
            id: 'sumo-block-pull',
            name: [
                'Sumo block pull',
                'Peso muerto sumo desde bloques',
                'Levantamento terra sumô dos blocos',
            ],
            equipment: ['barbell', 'box'],
            commonness: 4,
            mainMuscles: ['glutes', 'adductors', 'lowerBack'],
            secondaryMuscles: ['hamstrings', 'traps', 'forearms'],
            steps: { setup: PLATES_ON_BLOCKS },
        },
    ],
});
