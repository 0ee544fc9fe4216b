import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { dumbbellsPalmsForward } from '../phrases/grips';
import { curlBoth, curlOne, lowerToStraightArm } from '../phrases/movements';
import { lieFlat } from '../phrases/positions';
import { alternateArms } from '../phrases/sides';
import { isolationSets } from '../sets';

const hangingPalmsIn: Translated = [
    'Let two dumbbells hang straight down, palms facing in.',
    'Deja colgar dos mancuernas en vertical con las palmas hacia dentro.',
    'Deixe dois halteres penderem na vertical, com as palmas para dentro.',
];

export const inclineCurl = defineFamily({
    id: 'incline-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    strains: ['elbow', 'shoulder'],
    level: 'intermediate',
    defaults: isolationSets,
    position: 'inclineBench',
    grip: 'underhand',
    measure: 'reps',
    cue: [
        'Keep your elbows pointing at the floor.',
        'Mantén los codos apuntando al suelo.',
        'Mantenha os cotovelos apontando para o chão.',
    ],
    mistake: [
        'Swinging the elbows forward and losing the stretch.',
        'Adelantar los codos y perder el estiramiento.',
        'Levar os cotovelos para a frente e perder o alongamento.',
    ],
    steps: {
        setup: [
            'Set a bench to 45–60° and sit back with your head and shoulders on the pad.',
            'Ajusta el banco a 45–60° y recuéstate con la cabeza y los hombros apoyados.',
            'Ajuste o banco a 45–60° e recoste-se com a cabeça e os ombros apoiados.',
        ],
        hold: dumbbellsPalmsForward,
        curl: curlBoth,
        lower: [
            'Lower all the way until your biceps stretch.',
            'Baja por completo hasta estirar los bíceps.',
            'Desça por completo até alongar os bíceps.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'incline-dumbbell-curl',
            name: [
                'Incline dumbbell curl',
                'Curl inclinado con mancuernas',
                'Rosca inclinada com halteres',
            ],
            aka: [
                'Incline curl; Seated incline curl; Incline biceps curl',
                'Curl de bíceps en banco inclinado',
                'Rosca 45; Rosca no banco inclinado',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            level: 'beginner',
        },
        {
            id: 'alternating-incline-dumbbell-curl',
            name: [
                'Alternating incline dumbbell curl',
                'Curl inclinado alterno',
                'Rosca inclinada alternada',
            ],
            equipment: ['dumbbell', 'bench'],
            side: 'alternating',
            steps: { curl: curlOne, lower: lowerToStraightArm, sides: alternateArms },
        },
        {
            id: 'incline-hammer-curl',
            name: ['Incline hammer curl', 'Curl martillo inclinado', 'Rosca martelo inclinada'],
            equipment: ['dumbbell', 'bench'],
            grip: 'neutral',
            mainMuscles: ['biceps', 'forearms'],
            secondaryMuscles: [],
            steps: { hold: hangingPalmsIn },
        },
        {
            id: 'alternating-incline-hammer-curl',
            name: [
                'Alternating incline hammer curl',
                'Curl martillo inclinado alterno',
                'Rosca martelo inclinada alternada',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            grip: 'neutral',
            side: 'alternating',
            mainMuscles: ['biceps', 'forearms'],
            secondaryMuscles: [],
            steps: {
                hold: hangingPalmsIn,
                curl: curlOne,
                lower: lowerToStraightArm,
                sides: alternateArms,
            },
        },
        {
            id: 'incline-inner-biceps-curl',
            name: [
                'Incline inner biceps curl',
                'Curl abierto en banco inclinado',
                'Rosca aberta no banco inclinado',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            steps: {
                hold: [
                    'Let two dumbbells hang with your arms turned out, palms facing away from the bench.',
                    'Deja colgar dos mancuernas con los brazos girados hacia fuera y las palmas hacia los lados.',
                    'Deixe dois halteres penderem com os braços girados para fora e as palmas voltadas para os lados.',
                ],
            },
        },
        {
            id: 'flexor-incline-curl',
            name: [
                'Flexor incline curl',
                'Curl inclinado con muñecas extendidas',
                'Rosca inclinada com punhos estendidos',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            strains: ['elbow', 'shoulder', 'wrist'],
            steps: {
                hold: [
                    'Let two dumbbells hang with your palms forward, and keep your wrists bent back throughout.',
                    'Deja colgar dos mancuernas con las palmas al frente y mantén las muñecas dobladas hacia atrás todo el tiempo.',
                    'Deixe dois halteres penderem com as palmas para a frente e mantenha os punhos dobrados para trás o tempo todo.',
                ],
            },
        },
        {
            id: 'lying-dumbbell-curl',
            name: [
                'Lying dumbbell curl',
                'Curl acostado con mancuernas',
                'Rosca deitado com halteres',
            ],
            aka: [
                'Lying supine biceps curl; Flat bench curl',
                'Curl tumbado en banco plano',
                'Rosca no banco reto',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'flatBench',
            steps: {
                setup: lieFlat,
                hold: [
                    'Let two light dumbbells sink below the bench on either side, palms up.',
                    'Deja bajar dos mancuernas ligeras a ambos lados del banco con las palmas hacia arriba.',
                    'Deixe dois halteres leves descerem dos dois lados do banco, com as palmas para cima.',
                ],
            },
        },
    ],
});
