import { defineFamily } from '../../family';
import { onlyForearmMoves, swingingWeight } from '../phrases/coaching';
import { dumbbellsPalmsForward } from '../phrases/grips';
import { lowerToStraightArms } from '../phrases/movements';
import { standTall } from '../phrases/positions';
import { isolationSets } from '../sets';

export const dumbbellCurl = defineFamily({
    id: 'dumbbell-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'underhand',
    measure: 'reps',
    cue: onlyForearmMoves,
    mistake: swingingWeight,
    steps: {
        setup: standTall,
        hold: dumbbellsPalmsForward,
        curl: [
            'Curl the dumbbells to your shoulders, keeping your elbows still.',
            'Flexiona los codos, sin moverlos de su sitio, para subir las mancuernas hacia los hombros.',
            'Flexione os cotovelos, sem tirá-los do lugar, para levar os halteres até os ombros.',
        ],
        lower: lowerToStraightArms,
    },
    variants: [
        {
            id: 'dumbbell-curl',
            name: ['Dumbbell curl', 'Curl de bíceps con mancuernas', 'Rosca direta com halteres'],
            aka: [
                'Bicep curl; Biceps curl; Dumbbell bicep curl; Dumbbell biceps curl',
                'Curl de bíceps; Curl con mancuernas',
                'Rosca simultânea; Rosca bíceps; Curl de bíceps com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 1,
        },
    ],
});
