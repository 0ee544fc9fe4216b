import { defineFamily } from '../../family';
import { standOnBand } from '../phrases/bands';
import { faceLowPulley } from '../phrases/cables';
import { bandSnapsBack } from '../phrases/coaching';
import { barAtThighs, dumbbellsAtThighs, ezOverhand } from '../phrases/grips';
import { lowerToStraightArms } from '../phrases/movements';
import { standTall } from '../phrases/positions';
import { isolationSets, lightSets } from '../sets';

export const reverseCurl = defineFamily({
    id: 'reverse-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'forearms',
    mainMuscles: ['forearms', 'biceps'],
    secondaryMuscles: [],
    strains: ['elbow', 'wrist'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Keep your knuckles in line with your forearms.',
        'Mantén los nudillos alineados con los antebrazos.',
        'Mantenha as mãos alinhadas com os antebraços.',
    ],
    mistake: [
        'Letting the wrists droop under the weight.',
        'Dejar que las muñecas se doblen por el peso.',
        'Deixar os punhos cederem com o peso.',
    ],
    steps: {
        setup: standTall,
        hold: barAtThighs,
        curl: [
            'Bend your elbows to bring your knuckles up towards your shoulders.',
            'Flexiona los codos para llevar los nudillos hacia los hombros.',
            'Flexione os cotovelos para levar o dorso das mãos em direção aos ombros.',
        ],
        lower: lowerToStraightArms,
    },
    variants: [
        {
            id: 'barbell-reverse-curl',
            name: ['Barbell reverse curl', 'Curl inverso con barra', 'Rosca inversa com barra'],
            aka: [
                'Reverse curl; Overhand barbell curl; Reverse-grip biceps curl',
                'Curl invertido; Curl con agarre prono',
                'Rosca invertida; Rosca pronada',
            ],
            equipment: ['barbell'],
            commonness: 2,
        },
        {
            id: 'ez-bar-reverse-curl',
            name: ['EZ bar reverse curl', 'Curl inverso con barra Z', 'Rosca inversa com barra W'],
            equipment: ['ezBar'],
            steps: { hold: ezOverhand },
        },
        {
            id: 'dumbbell-reverse-curl',
            name: [
                'Dumbbell reverse curl',
                'Curl inverso con mancuernas',
                'Rosca inversa com halteres',
            ],
            aka: [
                'Reverse dumbbell biceps curl',
                'Curl invertido con mancuernas',
                'Rosca invertida com halteres',
            ],
            equipment: ['dumbbell'],
            steps: { hold: dumbbellsAtThighs },
        },
        {
            id: 'cable-reverse-curl',
            name: ['Cable reverse curl', 'Curl inverso en polea', 'Rosca inversa na polia'],
            aka: ['Overhand cable curl', 'Curl invertido en polea', 'Rosca invertida no cabo'],
            equipment: ['cable'],
            steps: { setup: faceLowPulley },
        },
        {
            id: 'band-reverse-curl',
            name: ['Band reverse curl', 'Curl inverso con banda', 'Rosca inversa com elástico'],
            equipment: ['band'],
            commonness: 4,
            defaults: lightSets,
            mistake: bandSnapsBack,
            steps: {
                setup: standOnBand,
                hold: [
                    'Let your arms hang with your palms facing back.',
                    'Deja los brazos colgando con las palmas hacia atrás.',
                    'Deixe os braços soltos com as palmas para trás.',
                ],
            },
        },
        {
            id: 'plate-reverse-curl',
            name: ['Plate reverse curl', 'Curl inverso con disco', 'Rosca inversa com anilha'],
            equipment: ['plate'],
            commonness: 4,
            steps: {
                hold: [
                    'Hold a plate by its top edge in front of your thighs, palms facing you.',
                    'Sostén un disco por el borde superior delante de los muslos, con las palmas hacia ti.',
                    'Segure uma anilha pela borda de cima à frente das coxas, com as palmas voltadas para você.',
                ],
            },
        },
        {
            id: 'reverse-preacher-curl',
            name: [
                'Reverse preacher curl',
                'Curl inverso en banco Scott',
                'Rosca inversa no banco Scott',
            ],
            equipment: ['ezBar', 'bench'],
            level: 'intermediate',
            position: 'seated',
            steps: {
                hold: ezOverhand,
                setup: [
                    'Sit at a preacher bench and lay your upper arms on the pad.',
                    'Siéntate en el banco Scott y apoya los brazos en el cojín.',
                    'Sente-se no banco Scott e apoie os braços na almofada.',
                ],
            },
        },
    ],
});
