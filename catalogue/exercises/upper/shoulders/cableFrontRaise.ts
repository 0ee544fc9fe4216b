import { defineFamily } from '../../family';
import { standOnBand } from '../phrases/bands';
import { backToLowPulley } from '../phrases/cables';
import { bandSnapsBack, reachForward, swingingWeight } from '../phrases/coaching';
import { lowerSlowly, raiseArmForward, raiseArmsForward } from '../phrases/movements';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

export const cableFrontRaise = defineFamily({
    id: 'cable-front-raise',
    pattern: 'shoulderRaise',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts'],
    secondaryMuscles: ['sideDelts', 'chest', 'traps'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: reachForward,
    mistake: swingingWeight,
    steps: {
        setup: backToLowPulley,
        hold: [
            'Hold a straight bar overhand, with the cable running between your legs.',
            'Sostén una barra recta con agarre prono y el cable entre las piernas.',
            'Segure uma barra reta com pegada pronada e o cabo passando entre as pernas.',
        ],
        raise: raiseArmsForward,
        lower: lowerSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'cable-front-raise',
            name: ['Cable front raise', 'Elevación frontal en polea', 'Elevação frontal na polia'],
            aka: [
                'Front cable raise',
                'Elevaciones frontales con cable',
                'Elevação frontal no cabo',
            ],
            equipment: ['cable'],
        },
        {
            id: 'rope-cable-front-raise',
            name: [
                'Rope cable front raise',
                'Elevación frontal en polea con cuerda',
                'Elevação frontal na polia com corda',
            ],
            equipment: ['cable'],
            grip: 'neutral',
            steps: {
                hold: [
                    'Hold both ends of a rope, palms facing in, with the cable running between your legs.',
                    'Sostén los extremos de la cuerda con las palmas enfrentadas y el cable entre las piernas.',
                    'Segure as pontas da corda com pegada neutra e o cabo passando entre as pernas.',
                ],
            },
        },
        {
            id: 'one-arm-cable-front-raise',
            name: [
                'One-arm cable front raise',
                'Elevación frontal en polea a una mano',
                'Elevação frontal unilateral na polia',
            ],
            equipment: ['cable'],
            side: 'one',
            defaults: oneArmSets,
            steps: {
                raise: raiseArmForward,
                hold: [
                    'Hold the handle beside your thigh, palm facing back.',
                    'Sostén el agarre junto al muslo con la palma hacia atrás.',
                    'Segure o puxador ao lado da coxa com a palma para trás.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'band-front-raise',
            name: [
                'Band front raise',
                'Elevaciones frontales con banda',
                'Elevação frontal com elástico',
            ],
            equipment: ['band'],
            defaults: lightSets,
            mistake: bandSnapsBack,
            steps: { setup: standOnBand, hold: null },
        },
    ],
});
