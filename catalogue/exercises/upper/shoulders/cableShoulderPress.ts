import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { standOnBand, standOnBandEnd } from '../phrases/bands';
import { archingBack, leaningSideways } from '../phrases/coaching';
import {
    lowerToShoulder,
    pressBothOverhead,
    pressOneOverhead,
    pressOneWhileOtherWaits,
} from '../phrases/movements';
import { alternateArms, switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets } from '../sets';

const oneHandToShoulder: Translated = [
    'Bring that hand to your shoulder, palm forward.',
    'Lleva esa mano al hombro con la palma al frente.',
    'Leve essa mão ao ombro com a palma para a frente.',
];

export const cableShoulderPress = defineFamily({
    id: 'cable-shoulder-press',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts'],
    secondaryMuscles: ['sideDelts', 'triceps', 'abs'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Squeeze your glutes and keep your ribs down.',
        'Aprieta los glúteos y no saques las costillas.',
        'Contraia os glúteos e mantenha as costelas fechadas.',
    ],
    mistake: archingBack,
    steps: {
        setup: [
            'Stand between two low pulleys and take a handle in each hand.',
            'Colócate de pie entre dos poleas bajas y toma un agarre en cada mano.',
            'Fique em pé entre duas polias baixas e segure um puxador em cada mão.',
        ],
        hold: [
            'Bring your hands to your shoulders, palms forward.',
            'Lleva las manos a los hombros con las palmas al frente.',
            'Leve as mãos aos ombros com as palmas para a frente.',
        ],
        press: pressBothOverhead,
        lower: lowerToShoulder,
        sides: null,
    },
    variants: [
        {
            id: 'cable-shoulder-press',
            name: ['Cable shoulder press', 'Press de hombros en polea', 'Desenvolvimento na polia'],
            aka: ['Cable overhead press', 'Press militar en polea', 'Desenvolvimento no cabo'],
            equipment: ['cable'],
        },
        {
            id: 'seated-cable-shoulder-press',
            name: [
                'Seated cable shoulder press',
                'Press de hombros sentado en polea',
                'Desenvolvimento sentado na polia',
            ],
            equipment: ['cable', 'bench'],
            commonness: 4,
            position: 'seated',
            steps: {
                setup: [
                    'Sit on an upright bench between two low pulleys and take a handle in each hand.',
                    'Siéntate en un banco con respaldo entre dos poleas bajas y toma un agarre en cada mano.',
                    'Sente-se em um banco com encosto entre duas polias baixas e segure um puxador em cada mão.',
                ],
            },
        },
        {
            id: 'alternating-cable-shoulder-press',
            name: [
                'Alternating cable shoulder press',
                'Press de hombros alterno en polea',
                'Desenvolvimento alternado na polia',
            ],
            equipment: ['cable'],
            commonness: 4,
            side: 'alternating',
            mistake: leaningSideways,
            steps: { press: pressOneWhileOtherWaits, sides: alternateArms },
        },
        {
            id: 'one-arm-cable-shoulder-press',
            name: [
                'One-arm cable shoulder press',
                'Press de hombro en polea a una mano',
                'Desenvolvimento unilateral na polia',
            ],
            equipment: ['cable'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            mistake: leaningSideways,
            steps: {
                hold: oneHandToShoulder,
                press: pressOneOverhead,
                setup: [
                    'Stand beside a low pulley and take the handle in your nearer hand.',
                    'Colócate junto a una polea baja y toma el agarre con la mano más cercana.',
                    'Fique ao lado de uma polia baixa e segure o puxador com a mão mais próxima.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'band-shoulder-press',
            name: [
                'Band shoulder press',
                'Press de hombros con banda',
                'Desenvolvimento com elástico',
            ],
            aka: [
                'Resistance band overhead press',
                'Press militar con banda elástica',
                'Desenvolvimento com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            steps: { setup: standOnBand },
        },
        {
            id: 'one-arm-band-shoulder-press',
            name: [
                'One-arm band shoulder press',
                'Press de hombro con banda a una mano',
                'Desenvolvimento unilateral com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            mistake: leaningSideways,
            steps: {
                setup: standOnBandEnd,
                hold: oneHandToShoulder,
                press: pressOneOverhead,
                sides: switchSides,
            },
        },
    ],
});
