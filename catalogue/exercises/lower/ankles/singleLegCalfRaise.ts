import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS } from '../doses';
import {
    BALLS_ON_EDGE,
    BIG_TOE,
    HEELS_UP,
    HEEL_DOWN,
    HEEL_UP,
    SHORT_BOUNCES,
} from '../phrases/ankles';
import { FACE_SUPPORT } from '../phrases/knees';
import { DUMBBELL_AND_SUPPORT } from '../phrases/lunges';

export const singleLegCalfRaise = defineFamily({
    id: 'single-leg-calf-raise',
    pattern: 'calf',
    muscleGroup: 'calves',
    mainMuscles: ['calves'],
    secondaryMuscles: [],
    strains: ['ankle'],
    level: 'beginner',
    position: 'standing',
    stance: 'singleLeg',
    side: 'one',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        hold: FACE_SUPPORT,
        feet: [
            'Lift one foot and keep the other knee straight.',
            'Levanta un pie y mantén estirada la otra rodilla.',
            'Tire um pé do chão e mantenha o outro joelho estendido.',
        ],
        rise: HEEL_UP,
        lower: HEEL_DOWN,
    },
    cue: BIG_TOE,
    mistake: SHORT_BOUNCES,
    variants: [
        {
            id: 'single-leg-calf-raise',
            name: [
                'Single-leg calf raise',
                'Elevación de talón a una pierna',
                'Panturrilha unilateral em pé',
            ],
            aka: [
                'One-legged calf raise',
                'Elevación de gemelos a una pierna',
                'Elevação de panturrilha unilateral',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'dumbbell-single-leg-calf-raise',
            name: [
                'Dumbbell single-leg calf raise',
                'Elevación de talón a una pierna con mancuerna',
                'Panturrilha unilateral com halter',
            ],
            aka: [
                'Weighted single-leg calf raise',
                'Elevación de gemelos a una pierna con mancuerna',
                'Elevação de panturrilha unilateral com halter',
            ],
            equipment: ['dumbbell', 'box'],
            steps: {
                hold: DUMBBELL_AND_SUPPORT,
                feet: [
                    'Stand on the edge of a step on the ball of one foot.',
                    'Apoya la parte delantera de un solo pie en el borde de un escalón.',
                    'Apoie a parte da frente de um só pé na beirada de um degrau.',
                ],
            },
        },
        {
            id: 'eccentric-heel-drop',
            name: [
                'Eccentric heel drop',
                'Descenso excéntrico de talón',
                'Panturrilha excêntrica no degrau',
            ],
            aka: [
                'Eccentric calf raise; Alfredson heel drop',
                'Excéntricos de gemelo',
                'Descida excêntrica de calcanhar',
            ],
            equipment: ['box'],
            defaults: HIGH_REPS,
            steps: {
                feet: BALLS_ON_EDGE,
                rise: HEELS_UP,
                lower: [
                    'Lift one foot and take four seconds to lower the other heel.',
                    'Levanta un pie y tarda cuatro segundos en bajar el otro talón.',
                    'Tire um pé do degrau e leve quatro segundos para descer o outro calcanhar.',
                ],
            },
        },
    ],
});
