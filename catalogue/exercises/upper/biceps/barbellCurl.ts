import { defineFamily } from '../../family';
import { onlyForearmMoves, swingingWeight } from '../phrases/coaching';
import { barUnderhand } from '../phrases/grips';
import { curlBar, lowerToStraightArms } from '../phrases/movements';
import { standTall } from '../phrases/positions';
import { isolationSets } from '../sets';

export const barbellCurl = defineFamily({
    id: 'barbell-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    strains: ['elbow', 'wrist'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'underhand',
    measure: 'reps',
    cue: onlyForearmMoves,
    mistake: swingingWeight,
    steps: {
        setup: standTall,
        hold: barUnderhand,
        curl: curlBar,
        lower: lowerToStraightArms,
    },
    variants: [
        {
            id: 'barbell-curl',
            name: ['Barbell curl', 'Curl de bíceps con barra', 'Rosca direta com barra'],
            aka: [
                'Barbell bicep curl; Barbell biceps curl; Straight-bar curl',
                'Curl con barra; Curl con barra recta',
                'Rosca direta; Rosca com barra reta; Curl de bíceps com barra',
            ],
            equipment: ['barbell'],
            commonness: 1,
        },
    ],
});
