import { defineFamily } from '../../family';
import { COMPOUND, MODERATE } from '../doses';
import {
    BAR_AT_THIGHS,
    DUMBBELLS_AT_THIGHS,
    HIPS_BACK_NOT_DOWN,
    HIPS_FORWARD,
    ROUNDING_FOR_DEPTH,
    SMITH_AT_THIGHS,
} from '../phrases/hinges';

export const stiffLegDeadlift = defineFamily({
    id: 'stiff-leg-deadlift',
    pattern: 'hinge',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['lowerBack', 'adductors', 'forearms'],
    strains: ['lowerBack', 'hip'],
    level: 'intermediate',
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    defaults: MODERATE,
    steps: {
        hold: BAR_AT_THIGHS,
        stance: [
            'Stand with your feet hip-width apart and your knees almost straight.',
            'Separa los pies al ancho de la cadera, con las rodillas casi estiradas.',
            'Afaste os pés na largura do quadril, com os joelhos quase estendidos.',
        ],
        lower: [
            'Fold at the hips with a flat back, lowering your hands towards your feet.',
            'Inclínate desde la cadera con la espalda recta y baja las manos hacia los pies.',
            'Incline-se a partir do quadril com a coluna reta, descendo as mãos em direção aos pés.',
        ],
        rise: HIPS_FORWARD,
    },
    cue: HIPS_BACK_NOT_DOWN,
    mistake: ROUNDING_FOR_DEPTH,
    variants: [
        {
            id: 'barbell-stiff-leg-deadlift',
            name: [
                'Barbell stiff-leg deadlift',
                'Peso muerto piernas rígidas con barra',
                'Stiff com barra',
            ],
            aka: [
                'Stiff-legged deadlift; Straight-leg deadlift; SLDL',
                'Peso muerto con piernas rectas; Peso muerto piernas rígidas',
                'Stiff; Peso morto com pernas esticadas',
            ],
            equipment: ['barbell'],
            commonness: 2,
            mainMuscles: ['hamstrings', 'glutes', 'lowerBack'],
            secondaryMuscles: ['adductors', 'forearms'],
            defaults: COMPOUND,
        },
        {
            id: 'dumbbell-stiff-leg-deadlift',
            name: [
                'Dumbbell stiff-leg deadlift',
                'Peso muerto piernas rígidas con mancuernas',
                'Stiff com halteres',
            ],
            aka: [
                'Stiff-legged dumbbell deadlift; Dumbbell straight-leg deadlift',
                'Peso muerto piernas rectas con mancuernas',
                'Peso morto com pernas esticadas com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            steps: { hold: DUMBBELLS_AT_THIGHS },
        },
        {
            id: 'smith-machine-stiff-leg-deadlift',
            name: [
                'Smith machine stiff-leg deadlift',
                'Peso muerto piernas rígidas en máquina Smith',
                'Stiff no Smith',
            ],
            equipment: ['smith'],
            steps: { hold: SMITH_AT_THIGHS },
        },
    ],
});
