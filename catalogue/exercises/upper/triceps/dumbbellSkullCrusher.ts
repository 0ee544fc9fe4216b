import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import {
    elbowToCeiling,
    flaringElbows,
    movingUpperArm,
    onlyForearmMoves,
} from '../phrases/coaching';
import { dumbbellsOverChest } from '../phrases/grips';
import { extendElbow, extendElbows } from '../phrases/movements';
import { lieDecline, lieFlat, lieIncline, lieOnFloor } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets } from '../sets';

const oneArm = {
    extend: extendElbow,
    lower: [
        'Bend only the elbow to lower the dumbbell beside your head.',
        'Flexiona solo el codo para bajar la mancuerna junto a la cabeza.',
        'Flexione só o cotovelo para descer o halter ao lado da cabeça.',
    ],
} as const;

const onePalmToFeet: Translated = [
    'Hold one dumbbell above your shoulder, palm towards your feet.',
    'Sostén una mancuerna sobre el hombro con la palma hacia los pies.',
    'Segure um halter acima do ombro com a palma voltada para os pés.',
];

export const dumbbellSkullCrusher = defineFamily({
    id: 'dumbbell-skull-crusher',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: [],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'flatBench',
    grip: 'neutral',
    measure: 'reps',
    cue: elbowToCeiling,
    mistake: movingUpperArm,
    steps: {
        setup: lieFlat,
        hold: dumbbellsOverChest,
        lower: [
            'Bend only your elbows to lower the dumbbells beside your ears.',
            'Flexiona solo los codos para bajar las mancuernas junto a las orejas.',
            'Flexione só os cotovelos para descer os halteres ao lado das orelhas.',
        ],
        extend: extendElbows,
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-skull-crusher',
            name: [
                'Dumbbell skull crusher',
                'Press francés con mancuernas',
                'Tríceps testa com halteres',
            ],
            aka: [
                'Dumbbell skullcrusher; Lying dumbbell triceps extension',
                'Rompecráneos con mancuernas; Extensión de tríceps acostado con mancuernas',
                'Extensão de tríceps deitado com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
        },
        {
            id: 'incline-dumbbell-triceps-extension',
            name: [
                'Incline dumbbell triceps extension',
                'Press francés inclinado con mancuernas',
                'Tríceps testa inclinado com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'inclineBench',
            steps: { setup: lieIncline },
        },
        {
            id: 'decline-dumbbell-triceps-extension',
            name: [
                'Decline dumbbell triceps extension',
                'Press francés declinado con mancuernas',
                'Tríceps testa declinado com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            position: 'declineBench',
            steps: { setup: lieDecline },
        },
        {
            id: 'dumbbell-floor-skull-crusher',
            name: [
                'Dumbbell floor skull crusher',
                'Press francés en el suelo con mancuernas',
                'Tríceps testa no chão com halteres',
            ],
            equipment: ['dumbbell'],
            position: 'supine',
            steps: { setup: lieOnFloor },
        },
        {
            id: 'one-arm-pronated-dumbbell-triceps-extension',
            name: [
                'One-arm pronated dumbbell triceps extension',
                'Press francés a una mano con agarre prono',
                'Tríceps testa unilateral pronado',
            ],
            aka: [
                'Single-arm lying triceps extension',
                'Press francés unilateral',
                'Tríceps testa unilateral com halter',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            grip: 'overhand',
            side: 'one',
            defaults: oneArmSets,
            steps: { ...oneArm, hold: onePalmToFeet, sides: switchSides },
        },
        {
            id: 'one-arm-supinated-dumbbell-triceps-extension',
            name: [
                'One-arm supinated dumbbell triceps extension',
                'Press francés a una mano con agarre supino',
                'Tríceps testa unilateral supinado',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            grip: 'underhand',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                hold: [
                    'Hold one dumbbell above your shoulder, palm towards your face.',
                    'Sostén una mancuerna sobre el hombro con la palma hacia la cara.',
                    'Segure um halter acima do ombro com a palma voltada para o rosto.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'cross-body-dumbbell-triceps-extension',
            name: [
                'Cross-body dumbbell triceps extension',
                'Extensión de tríceps cruzada con mancuerna',
                'Tríceps cruzado deitado com halter',
            ],
            aka: [
                'Lying triceps extension across face',
                'Extensión de tríceps al hombro contrario',
                'Tríceps ao ombro oposto',
            ],
            equipment: ['dumbbell', 'bench'],
            grip: 'overhand',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                hold: onePalmToFeet,
                extend: extendElbow,
                lower: [
                    'Bend the elbow to lower the dumbbell across to your opposite shoulder.',
                    'Flexiona el codo para bajar la mancuerna hacia el hombro contrario.',
                    'Flexione o cotovelo para descer o halter em direção ao ombro oposto.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'tate-press',
            name: ['Tate press', 'Press Tate', 'Tríceps Tate'],
            aka: [
                'Dumbbell Tate press; Wide-elbow triceps press',
                'Extensión de tríceps con codos abiertos',
                'Tate press com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            grip: 'overhand',
            cue: onlyForearmMoves,
            steps: {
                hold: [
                    'Hold two dumbbells side by side above your chest, palms towards your feet.',
                    'Sostén dos mancuernas juntas sobre el pecho con las palmas hacia los pies.',
                    'Segure dois halteres lado a lado acima do peito, com as palmas voltadas para os pés.',
                ],
                lower: [
                    'Point your elbows out and fold the dumbbells inwards until they touch your chest.',
                    'Abre los codos y baja las mancuernas hacia dentro hasta tocar el pecho.',
                    'Abra os cotovelos e desça os halteres para dentro até tocarem o peito.',
                ],
            },
        },
        {
            id: 'rolling-dumbbell-triceps-extension',
            name: [
                'Rolling dumbbell triceps extension',
                'Extensión de tríceps rolling con mancuernas',
                'Tríceps testa com rolamento',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            secondaryMuscles: ['lats'],
            mistake: flaringElbows,
            strains: ['elbow', 'shoulder'],
            cue: [
                'Let the roll flow into the lockout.',
                'Enlaza el balanceo con la extensión, sin pausa.',
                'Emende o rolamento na extensão, sem pausa.',
            ],
            steps: {
                lower: [
                    'Lower the dumbbells to your shoulders, then roll your elbows back over your face.',
                    'Baja las mancuernas a los hombros y luego lleva los codos hacia atrás, sobre la cara.',
                    'Desça os halteres até os ombros e depois leve os cotovelos para trás, sobre o rosto.',
                ],
                extend: [
                    'Pull your elbows forward and straighten your arms in one quick motion.',
                    'Adelanta los codos y extiende los brazos en un solo movimiento rápido.',
                    'Traga os cotovelos para a frente e estenda os braços em um só movimento rápido.',
                ],
            },
        },
        {
            id: 'kettlebell-skull-crusher',
            name: [
                'Kettlebell skull crusher',
                'Press francés con pesa rusa',
                'Tríceps testa com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            position: 'supine',
            steps: {
                setup: lieOnFloor,
                hold: [
                    'Hold a kettlebell above your chest by the sides of its handle.',
                    'Sostén una pesa rusa sobre el pecho por los lados del asa.',
                    'Segure um kettlebell acima do peito pelas laterais da alça.',
                ],
                lower: [
                    'Bend your elbows to lower the kettlebell just past the top of your head.',
                    'Flexiona los codos para bajar la pesa justo por detrás de la cabeza.',
                    'Flexione os cotovelos para descer o kettlebell logo atrás da cabeça.',
                ],
            },
        },
    ],
});
