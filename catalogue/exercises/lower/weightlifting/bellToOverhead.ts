import { defineFamily } from '../../family';
import { COMPOUND, POWER } from '../doses';
import {
    ARCHING_OVERHEAD,
    CLEAN_ONE_BELL,
    CLEAN_TWO_BELLS,
    DIP_DRIVE_DIP,
    DOWN_IN_STAGES,
    DUMBBELLS_AT_FEET,
    DUMBBELL_BETWEEN_KNEES,
    HIKE_ONE_BELL,
    HIKE_TWO_BELLS,
    RESET_BREATH,
    STRICT_PRESS,
} from '../phrases/weightlifting';

export const bellToOverhead = defineFamily({
    id: 'bell-to-overhead',
    pattern: 'olympic',
    muscleGroup: 'fullBody',
    mainMuscles: ['glutes', 'quads', 'frontDelts'],
    secondaryMuscles: ['hamstrings', 'traps', 'triceps', 'lowerBack'],
    strains: ['lowerBack', 'knee', 'shoulder', 'wrist'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: POWER,
    steps: {
        setup: HIKE_ONE_BELL,
        clean: CLEAN_ONE_BELL,
        overhead: STRICT_PRESS,
        finish: DOWN_IN_STAGES,
    },
    cue: RESET_BREATH,
    mistake: ARCHING_OVERHEAD,
    variants: [
        {
            id: 'dumbbell-clean-and-press',
            name: [
                'Dumbbell clean and press',
                'Cargada y press con mancuernas',
                'Clean e desenvolvimento com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            defaults: COMPOUND,
            steps: {
                setup: DUMBBELLS_AT_FEET,
                clean: [
                    'Stand explosively and catch the dumbbells on your shoulders.',
                    'Sube de forma explosiva y recibe las mancuernas sobre los hombros.',
                    'Suba com explosão e receba os halteres nos ombros.',
                ],
            },
        },
        {
            id: 'dumbbell-hang-clean-and-jerk',
            name: [
                'Dumbbell hang clean and jerk',
                'Cargada colgante y jerk con mancuerna',
                'Hang clean and jerk com halter',
            ],
            aka: [
                'Single-arm dumbbell clean and jerk',
                'Clean and jerk con mancuerna',
                'Clean and jerk com halter',
            ],
            equipment: ['dumbbell'],
            side: 'one',
            steps: {
                setup: DUMBBELL_BETWEEN_KNEES,
                clean: [
                    'Snap your hips open and catch it on your shoulder.',
                    'Extiende la cadera de golpe y recibe la mancuerna sobre el hombro.',
                    'Estenda o quadril com explosão e receba o halter no ombro.',
                ],
                overhead: DIP_DRIVE_DIP,
            },
        },
        {
            id: 'kettlebell-clean-and-press',
            name: [
                'Kettlebell clean and press',
                'Cargada y press con pesa rusa',
                'Clean e desenvolvimento com kettlebell',
            ],
            aka: [
                'One-arm kettlebell clean and press',
                'Clean and press con kettlebell',
                'Clean and press com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
            side: 'one',
        },
        {
            id: 'double-kettlebell-clean-and-press',
            name: [
                'Double kettlebell clean and press',
                'Cargada y press con dos pesas rusas',
                'Clean e desenvolvimento com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            steps: { setup: HIKE_TWO_BELLS, clean: CLEAN_TWO_BELLS },
        },
        {
            id: 'kettlebell-clean-and-jerk',
            name: [
                'Kettlebell clean and jerk',
                'Cargada y jerk con pesa rusa',
                'Clean and jerk com kettlebell',
            ],
            aka: ['One-arm long cycle', 'Ciclo largo a una mano', 'Ciclo longo unilateral'],
            equipment: ['kettlebell'],
            level: 'advanced',
            side: 'one',
            steps: { overhead: DIP_DRIVE_DIP },
        },
        {
            id: 'double-kettlebell-clean-and-jerk',
            name: [
                'Double kettlebell clean and jerk',
                'Cargada y jerk con dos pesas rusas',
                'Clean and jerk com dois kettlebells',
            ],
            aka: ['Long cycle', 'Ciclo largo', 'Ciclo longo'],
            equipment: ['kettlebell'],
            commonness: 4,
            level: 'advanced',
            steps: { setup: HIKE_TWO_BELLS, clean: CLEAN_TWO_BELLS, overhead: DIP_DRIVE_DIP },
        },
    ],
});
