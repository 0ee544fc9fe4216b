import { defineFamily } from '../../family';
import { MODERATE, PER_SIDE } from '../doses';
import {
    BRACE_AND_STAND,
    PUSH_FLOOR_AWAY,
    ROUNDING_OFF_FLOOR,
    SAME_PATH_DOWN,
    SPREAD_THE_FLOOR,
    SUMO_OVER_KETTLEBELL,
    TAKE_HOLD,
} from '../phrases/hinges';
import { TIPPING_SIDEWAYS } from '../phrases/squats';

export const kettlebellDeadlift = defineFamily({
    id: 'kettlebell-deadlift',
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
            'Stand with your feet shoulder-width apart and a kettlebell between them.',
            'Separa los pies al ancho de los hombros, con una pesa rusa entre ellos.',
            'Afaste os pés na largura dos ombros, com um kettlebell entre eles.',
        ],
        down: TAKE_HOLD,
        lift: BRACE_AND_STAND,
        lower: SAME_PATH_DOWN,
    },
    cue: PUSH_FLOOR_AWAY,
    mistake: ROUNDING_OFF_FLOOR,
    variants: [
        {
            id: 'kettlebell-deadlift',
            name: [
                'Kettlebell deadlift',
                'Peso muerto con pesa rusa',
                'Levantamento terra com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
        },
        {
            id: 'kettlebell-sumo-deadlift',
            name: [
                'Kettlebell sumo deadlift',
                'Peso muerto sumo con pesa rusa',
                'Levantamento terra sumô com kettlebell',
            ],
            equipment: ['kettlebell'],
            mainMuscles: ['glutes', 'adductors', 'quads'],
            secondaryMuscles: ['hamstrings', 'lowerBack'],
            stance: 'wide',
            steps: { setup: SUMO_OVER_KETTLEBELL },
            cue: SPREAD_THE_FLOOR,
        },
        {
            id: 'double-kettlebell-deadlift',
            name: [
                'Double kettlebell deadlift',
                'Peso muerto con dos pesas rusas',
                'Levantamento terra com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            grip: 'neutral',
            steps: {
                setup: [
                    'Stand with your feet hip-width apart and a kettlebell outside each one.',
                    'Separa los pies al ancho de la cadera, con una pesa rusa por fuera de cada uno.',
                    'Afaste os pés na largura do quadril, com um kettlebell ao lado de cada um.',
                ],
            },
        },
        {
            id: 'kettlebell-suitcase-deadlift',
            name: [
                'Kettlebell suitcase deadlift',
                'Peso muerto maleta con pesa rusa',
                'Levantamento terra suitcase com kettlebell',
            ],
            aka: [
                'Suitcase deadlift; Single-arm deadlift',
                'Peso muerto a una mano',
                'Terra com uma mão',
            ],
            equipment: ['kettlebell'],
            secondaryMuscles: ['obliques', 'lowerBack', 'forearms'],
            grip: 'neutral',
            side: 'one',
            defaults: PER_SIDE,
            steps: {
                setup: [
                    'Stand with a kettlebell just outside one foot.',
                    'Colócate con una pesa rusa justo por fuera de un pie.',
                    'Fique com um kettlebell bem ao lado de um dos pés.',
                ],
            },
            mistake: TIPPING_SIDEWAYS,
        },
    ],
});
