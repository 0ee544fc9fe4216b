import { defineFamily } from '../../family';
import { standOnBand } from '../phrases/bands';
import { movingUpperArm } from '../phrases/coaching';
import { handOnBench, hingeForward, lieChestOnIncline, sitBentOver } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

const bothArms = {
    hold: [
        'Hold two dumbbells with your elbows bent and your upper arms along your sides.',
        'Sostén dos mancuernas con los codos flexionados y los brazos pegados a los costados.',
        'Segure dois halteres com os cotovelos flexionados e os braços junto ao tronco.',
    ],
    extend: [
        'Straighten your elbows until your arms point straight back.',
        'Extiende los codos hasta que los brazos apunten hacia atrás.',
        'Estenda os cotovelos até os braços apontarem para trás.',
    ],
    back: [
        'Squeeze, then bend them slowly back to 90°.',
        'Aprieta y vuelve a flexionarlos despacio hasta 90°.',
        'Contraia e volte a flexioná-los devagar até 90°.',
    ],
} as const;

export const tricepsKickback = defineFamily({
    id: 'triceps-kickback',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: ['rearDelts'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'bentOver',
    grip: 'neutral',
    measure: 'reps',
    cue: {
        oneArm: [
            'Keep the elbow high and still.',
            'Mantén el codo alto y quieto.',
            'Mantenha o cotovelo alto e parado.',
        ],
        bothArms: [
            'Keep your elbows high and still.',
            'Mantén los codos altos y quietos.',
            'Mantenha os cotovelos altos e parados.',
        ],
    },
    mistake: movingUpperArm,
    steps: {
        setup: handOnBench,
        hold: [
            'Hold a dumbbell in your free hand, elbow bent and upper arm along your side.',
            'Sostén una mancuerna con la mano libre, con el codo flexionado y el brazo pegado al costado.',
            'Segure um halter com a mão livre, com o cotovelo flexionado e o braço junto ao tronco.',
        ],
        extend: [
            'Straighten the elbow until your arm points straight back.',
            'Extiende el codo hasta que el brazo apunte hacia atrás.',
            'Estenda o cotovelo até o braço apontar para trás.',
        ],
        back: [
            'Squeeze, then bend it slowly back to 90°.',
            'Aprieta y vuelve a flexionarlo despacio hasta 90°.',
            'Contraia e volte a flexioná-lo devagar até 90°.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-triceps-kickback',
            name: [
                'Dumbbell triceps kickback',
                'Patada de tríceps con mancuerna',
                'Tríceps coice com halter',
            ],
            aka: [
                'Tricep kickback; Bent-over one-arm dumbbell triceps extension',
                'Patada de tríceps; Patada trasera de tríceps',
                'Tríceps coice; Coice de tríceps',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            side: 'one',
            defaults: oneArmSets,
            steps: { sides: switchSides },
        },
        {
            id: 'two-arm-dumbbell-triceps-kickback',
            name: [
                'Two-arm dumbbell triceps kickback',
                'Patada de tríceps con dos mancuernas',
                'Tríceps coice bilateral',
            ],
            aka: [
                'Bent-over two-arm dumbbell triceps extension',
                'Patada de tríceps a dos manos',
                'Tríceps coice com dois halteres',
            ],
            equipment: ['dumbbell'],
            strains: ['elbow', 'lowerBack'],
            steps: { ...bothArms, setup: hingeForward },
        },
        {
            id: 'seated-dumbbell-triceps-kickback',
            name: [
                'Seated dumbbell triceps kickback',
                'Patada de tríceps sentado',
                'Tríceps coice sentado',
            ],
            aka: [
                'Seated bent-over triceps extension',
                'Extensión de tríceps sentado e inclinado',
                'Coice sentado com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            position: 'seated',
            steps: { ...bothArms, setup: sitBentOver },
        },
        {
            id: 'chest-supported-triceps-kickback',
            name: [
                'Chest-supported triceps kickback',
                'Patada de tríceps en banco inclinado',
                'Tríceps coice no banco inclinado',
            ],
            aka: [
                'Incline dumbbell kickback; Lying triceps kickback',
                'Patada de tríceps con pecho apoyado',
                'Tríceps coice com peito apoiado',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'chestSupported',
            steps: { ...bothArms, setup: lieChestOnIncline },
        },
        {
            id: 'cable-triceps-kickback',
            name: [
                'Cable triceps kickback',
                'Patada de tríceps en polea',
                'Tríceps coice na polia',
            ],
            aka: ['Cable tricep kickback', 'Patada de tríceps con cable', 'Tríceps coice no cabo'],
            equipment: ['cable'],
            commonness: 2,
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                setup: [
                    'Face a low pulley, stagger your feet and hinge forward with a flat back.',
                    'Colócate frente a una polea baja, adelanta un pie e inclínate con la espalda recta.',
                    'Fique de frente para a polia baixa, coloque um pé à frente e incline-se com as costas retas.',
                ],
                hold: [
                    'Hold the cable in one hand, elbow bent and upper arm along your side.',
                    'Sujeta el cable con una mano, con el codo flexionado y el brazo pegado al costado.',
                    'Segure o cabo com uma mão, com o cotovelo flexionado e o braço junto ao tronco.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'band-triceps-kickback',
            name: [
                'Band triceps kickback',
                'Patada de tríceps con banda',
                'Tríceps coice com elástico',
            ],
            equipment: ['band'],
            defaults: lightSets,
            strains: ['elbow', 'lowerBack'],
            steps: {
                ...bothArms,
                setup: standOnBand,
                hold: [
                    'Hinge forward with a flat back and lift your bent elbows to your sides.',
                    'Inclínate con la espalda recta y sube los codos flexionados hasta los costados.',
                    'Incline-se com as costas retas e suba os cotovelos flexionados até a linha do tronco.',
                ],
            },
        },
    ],
});
