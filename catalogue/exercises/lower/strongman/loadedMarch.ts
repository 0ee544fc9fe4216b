import { defineFamily } from '../../family';
import { HOLD } from '../doses';
import { DUMBBELLS_AT_SIDES, KETTLEBELLS_RACKED } from '../phrases/holds';
import {
    LEANING_BACK_UNDER_LOAD,
    SET_LOAD_DOWN,
    SHOULDERS_SLUMP,
    STAND_BRACED,
    WALK_TALL,
} from '../phrases/strongman';

export const loadedMarch = defineFamily({
    id: 'loaded-march',
    pattern: 'carry',
    muscleGroup: 'fullBody',
    mainMuscles: ['forearms', 'traps'],
    secondaryMuscles: ['hipFlexors', 'abs', 'obliques', 'abductors'],
    strains: ['lowerBack'],
    level: 'beginner',
    position: 'standing',
    grip: 'neutral',
    side: 'alternating',
    measure: 'time',
    defaults: HOLD,
    steps: {
        hold: DUMBBELLS_AT_SIDES,
        brace: STAND_BRACED,
        walk: [
            'March slowly on the spot, lifting each knee to hip height.',
            'Marcha despacio en el lugar, subiendo cada rodilla a la altura de la cadera.',
            'Marche devagar no lugar, elevando cada joelho até a altura do quadril.',
        ],
        finish: SET_LOAD_DOWN,
    },
    cue: WALK_TALL,
    mistake: SHOULDERS_SLUMP,
    variants: [
        {
            id: 'farmers-march',
            name: ["Farmer's march", 'Marcha del granjero', 'Marcha do fazendeiro'],
            aka: ['Dumbbell march; Weighted march', 'Marcha con mancuernas', 'Marcha com halteres'],
            equipment: ['dumbbell'],
        },
        {
            id: 'kettlebell-front-rack-march',
            name: [
                'Kettlebell front rack march',
                'Marcha con pesas rusas en rack',
                'Marcha com kettlebells em rack',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            muscleGroup: 'core',
            mainMuscles: ['abs', 'hipFlexors'],
            secondaryMuscles: ['upperBack', 'obliques', 'abductors'],
            level: 'intermediate',
            steps: { hold: KETTLEBELLS_RACKED },
            mistake: LEANING_BACK_UNDER_LOAD,
        },
    ],
});
