import { defineFamily } from '../../family';
import { standOnBand } from '../phrases/bands';
import { faceLowPulley } from '../phrases/cables';
import { bandSnapsBack, swingingWeight } from '../phrases/coaching';
import { dumbbellsAtSides } from '../phrases/grips';
import { lowerToStraightArm, lowerToStraightArms } from '../phrases/movements';
import { sitTall, standTall } from '../phrases/positions';
import { alternateArms } from '../phrases/sides';
import { isolationSets, lightSets } from '../sets';

const oneArm = {
    lower: lowerToStraightArm,
    curl: [
        'Curl one dumbbell to your shoulder with the thumb on top.',
        'Sube una mancuerna hacia el hombro con el pulgar hacia arriba.',
        'Leve um halter até o ombro com o polegar para cima.',
    ],
} as const;

export const hammerCurl = defineFamily({
    id: 'hammer-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps', 'forearms'],
    secondaryMuscles: [],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Keep your wrists firm, as if holding a hammer.',
        'Mantén las muñecas firmes, como si sujetaras un martillo.',
        'Mantenha os punhos firmes, como se segurasse um martelo.',
    ],
    mistake: swingingWeight,
    steps: {
        setup: standTall,
        hold: dumbbellsAtSides,
        curl: [
            'Curl your hands to your shoulders, keeping your thumbs on top.',
            'Flexiona los codos hasta acercar las manos a los hombros, con los pulgares hacia arriba.',
            'Flexione os cotovelos até aproximar as mãos dos ombros, com os polegares para cima.',
        ],
        lower: lowerToStraightArms,
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-hammer-curl',
            name: [
                'Dumbbell hammer curl',
                'Curl martillo con mancuernas',
                'Rosca martelo com halteres',
            ],
            aka: [
                'Hammer curl; Neutral-grip biceps curl',
                'Curl martillo; Martillos',
                'Rosca martelo; Rosca neutra; Curl martelo',
            ],
            equipment: ['dumbbell'],
            commonness: 1,
        },
        {
            id: 'alternating-hammer-curl',
            name: ['Alternating hammer curl', 'Curl martillo alterno', 'Rosca martelo alternada'],
            equipment: ['dumbbell'],
            commonness: 2,
            side: 'alternating',
            steps: { ...oneArm, sides: alternateArms },
        },
        {
            id: 'cross-body-hammer-curl',
            name: ['Cross-body hammer curl', 'Curl martillo cruzado', 'Rosca martelo cruzada'],
            aka: ['Pinwheel curl', 'Curl cruzado con mancuernas', 'Rosca cruzada'],
            equipment: ['dumbbell'],
            commonness: 2,
            side: 'alternating',
            steps: {
                lower: lowerToStraightArm,
                curl: [
                    'Curl one dumbbell across your body towards the opposite shoulder.',
                    'Sube una mancuerna cruzando el cuerpo hacia el hombro contrario.',
                    'Leve um halter cruzando o corpo em direção ao ombro oposto.',
                ],
                sides: alternateArms,
            },
        },
        {
            id: 'seated-hammer-curl',
            name: ['Seated hammer curl', 'Curl martillo sentado', 'Rosca martelo sentado'],
            equipment: ['dumbbell', 'bench'],
            position: 'seated',
            steps: { setup: sitTall },
        },
        {
            id: 'cable-rope-hammer-curl',
            name: [
                'Cable rope hammer curl',
                'Curl martillo en polea con cuerda',
                'Rosca martelo na polia com corda',
            ],
            aka: [
                'Cable hammer curl; Rope curl',
                'Curl con cuerda; Curl con soga',
                'Rosca corda; Bíceps corda',
            ],
            equipment: ['cable'],
            commonness: 2,
            steps: {
                setup: faceLowPulley,
                hold: [
                    'Take both ends of a rope, palms facing each other.',
                    'Toma los dos extremos de la cuerda con las palmas enfrentadas.',
                    'Segure as duas pontas da corda com pegada neutra.',
                ],
            },
        },
        {
            id: 'band-hammer-curl',
            name: ['Band hammer curl', 'Curl martillo con banda', 'Rosca martelo com elástico'],
            equipment: ['band'],
            defaults: lightSets,
            mistake: bandSnapsBack,
            steps: { setup: standOnBand, hold: null },
        },
        {
            id: 'swiss-bar-hammer-curl',
            name: [
                'Swiss bar hammer curl',
                'Curl martillo con barra romana',
                'Rosca martelo com barra H',
            ],
            aka: [
                'Triceps bar curl; Hammer bar curl',
                'Curl con barra suiza',
                'Rosca com barra romana',
            ],
            equipment: ['barbell'],
            commonness: 4,
            steps: {
                hold: [
                    'Hold the bar by its parallel handles in front of your thighs.',
                    'Sostén la barra por las asas paralelas delante de los muslos.',
                    'Segure a barra pelas alças paralelas, à frente das coxas.',
                ],
            },
        },
    ],
});
