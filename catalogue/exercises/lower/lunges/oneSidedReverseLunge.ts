import { defineFamily } from '../../family';
import { PER_SIDE } from '../doses';
import { DUMBBELL_OVERHEAD, HANDS_ON_HIPS } from '../phrases/holds';
import {
    FEET_IN_LINE,
    FOOT_ON_SLIDER,
    LOWER_BACK_KNEE,
    SLIDE_BACK_IN,
    STEP_BACK,
    WEIGHT_ON_FRONT_LEG,
    WEIGHT_ON_SLIDER,
} from '../phrases/lunges';
import { FRONT_FOOT_UP, REACH_FOR_CEILING, RUSHING_BALANCE } from '../phrases/squats';

export const oneSidedReverseLunge = defineFamily({
    id: 'one-sided-reverse-lunge',
    pattern: 'lunge',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['hamstrings', 'adductors'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    stance: 'split',
    side: 'one',
    measure: 'reps',
    defaults: PER_SIDE,
    steps: { hold: HANDS_ON_HIPS, step: STEP_BACK, lower: LOWER_BACK_KNEE, rise: FRONT_FOOT_UP },
    cue: WEIGHT_ON_FRONT_LEG,
    mistake: FEET_IN_LINE,
    variants: [
        {
            id: 'one-arm-overhead-reverse-lunge',
            name: [
                'One-arm overhead reverse lunge',
                'Zancada hacia atrás con mancuerna sobre la cabeza',
                'Afundo reverso com halter acima da cabeça',
            ],
            aka: [
                'Dumbbell overhead lunge',
                'Zancada overhead con mancuerna',
                'Afundo overhead com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            secondaryMuscles: ['frontDelts', 'traps', 'obliques'],
            strains: ['knee', 'shoulder'],
            level: 'intermediate',
            steps: { hold: DUMBBELL_OVERHEAD },
            cue: REACH_FOR_CEILING,
        },
        {
            id: 'slider-reverse-lunge',
            name: [
                'Slider reverse lunge',
                'Zancada hacia atrás con deslizador',
                'Afundo reverso com disco deslizante',
            ],
            equipment: ['sliders'],
            steps: {
                hold: FOOT_ON_SLIDER,
                step: [
                    'Slide that foot straight back.',
                    'Desliza ese pie hacia atrás en línea recta.',
                    'Deslize esse pé para trás em linha reta.',
                ],
                rise: SLIDE_BACK_IN,
            },
            mistake: WEIGHT_ON_SLIDER,
        },
        {
            id: 'reverse-lunge-to-knee-drive',
            name: [
                'Reverse lunge to knee drive',
                'Zancada hacia atrás con rodilla al frente',
                'Afundo reverso com elevação de joelho',
            ],
            aka: [
                'Reverse lunge with knee raise',
                'Zancada con elevación de rodilla',
                'Recuo com joelhada',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['hipFlexors', 'hamstrings', 'calves'],
            steps: {
                rise: [
                    'Stand on the front leg and drive the back knee up to hip height.',
                    'Sube sobre la pierna delantera y lleva la otra rodilla a la altura de la cadera.',
                    'Suba sobre a perna da frente e leve o outro joelho à altura do quadril.',
                ],
            },
            mistake: RUSHING_BALANCE,
        },
    ],
});
