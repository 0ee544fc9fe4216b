import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { dumbbellsHanging, dumbbellsPalmsForward, ezUnderhand } from '../phrases/grips';
import { curlBoth, lowerToStraightArms } from '../phrases/movements';
import { isolationSets } from '../sets';

const barHanging: Translated = [
    'Let the bar hang below your shoulders in an underhand grip.',
    'Deja colgar la barra bajo los hombros con agarre supino.',
    'Deixe a barra pender abaixo dos ombros com pegada supinada.',
];

export const spiderCurl = defineFamily({
    id: 'spider-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    strains: ['elbow'],
    level: 'intermediate',
    defaults: isolationSets,
    position: 'chestSupported',
    grip: 'underhand',
    measure: 'reps',
    cue: [
        'Keep your upper arms vertical and squeeze at the top.',
        'Mantén los brazos verticales y aprieta arriba.',
        'Mantenha os braços na vertical e contraia no topo.',
    ],
    mistake: [
        'Pulling the elbows back as the weight rises.',
        'Llevar los codos atrás al subir el peso.',
        'Levar os cotovelos para trás ao subir o peso.',
    ],
    steps: {
        setup: [
            'Lie chest down on a bench set to 45°, with your shoulders past its top edge.',
            'Apoya el pecho en un banco a 45°, con los hombros por fuera del borde superior.',
            'Apoie o peito em um banco a 45°, com os ombros além da borda de cima.',
        ],
        hold: barHanging,
        curl: curlBoth,
        lower: lowerToStraightArms,
    },
    variants: [
        {
            id: 'barbell-spider-curl',
            name: ['Barbell spider curl', 'Curl araña con barra', 'Rosca aranha com barra'],
            aka: [
                'Prone incline barbell curl; Lying incline barbell curl',
                'Curl spider con barra',
                'Rosca spider com barra',
            ],
            equipment: ['barbell', 'bench'],
        },
        {
            id: 'ez-bar-spider-curl',
            name: ['EZ bar spider curl', 'Curl araña con barra Z', 'Rosca aranha com barra W'],
            equipment: ['ezBar', 'bench'],
            steps: { hold: ezUnderhand },
        },
        {
            id: 'dumbbell-spider-curl',
            name: [
                'Dumbbell spider curl',
                'Curl araña con mancuernas',
                'Rosca aranha com halteres',
            ],
            aka: [
                'Prone incline dumbbell biceps curl',
                'Curl spider con mancuernas',
                'Rosca spider com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            steps: { hold: dumbbellsPalmsForward },
        },
        {
            id: 'spider-hammer-curl',
            name: [
                'Spider hammer curl',
                'Curl araña con agarre martillo',
                'Rosca aranha com pegada martelo',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            grip: 'neutral',
            mainMuscles: ['biceps', 'forearms'],
            secondaryMuscles: [],
            steps: { hold: dumbbellsHanging },
        },
        {
            id: 'lying-high-bench-barbell-curl',
            name: [
                'Lying high bench barbell curl',
                'Curl boca abajo en banco alto',
                'Rosca de bruços no banco alto',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 4,
            position: 'prone',
            steps: {
                setup: [
                    'Lie face down on a high flat bench with your shoulders past its end.',
                    'Acuéstate boca abajo en un banco plano alto, con los hombros por fuera del extremo.',
                    'Deite-se de bruços em um banco reto alto, com os ombros além da ponta.',
                ],
            },
        },
    ],
});
