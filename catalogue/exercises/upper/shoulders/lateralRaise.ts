import { defineFamily } from '../../family';
import { leadWithElbow, shruggingUp } from '../phrases/coaching';
import { dumbbellsAtSides } from '../phrases/grips';
import { lowerSlowly, raiseArmsSideways } from '../phrases/movements';
import { standTall } from '../phrases/positions';
import { isolationSets } from '../sets';

export const lateralRaise = defineFamily({
    id: 'lateral-raise',
    pattern: 'shoulderRaise',
    muscleGroup: 'shoulders',
    mainMuscles: ['sideDelts'],
    secondaryMuscles: ['frontDelts', 'traps'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: leadWithElbow,
    mistake: shruggingUp,
    steps: {
        setup: standTall,
        hold: dumbbellsAtSides,
        raise: raiseArmsSideways,
        lower: lowerSlowly,
    },
    variants: [
        {
            id: 'dumbbell-lateral-raise',
            name: [
                'Dumbbell lateral raise',
                'Elevaciones laterales con mancuernas',
                'Elevação lateral com halteres',
            ],
            aka: [
                'Lateral raise; Side raise; Side lateral raise; Lat raise',
                'Elevaciones laterales; Vuelos laterales; Laterales',
                'Elevação lateral; Abdução de ombros com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 1,
        },
    ],
});
