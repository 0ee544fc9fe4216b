import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { elbowsBackShouldersDown, onlyForearmMoves, swingingWeight } from '../phrases/coaching';
import {
    dumbbellsAtSides,
    dumbbellsPalmsForward,
    kettlebellByHorns,
    plateAtThighs,
} from '../phrases/grips';
import {
    curlBoth,
    curlThatArm,
    lowerPalmsDown,
    lowerToStraightArm,
    lowerToStraightArms,
} from '../phrases/movements';
import { kneelTall, sitOnBall, sitTall, standTall } from '../phrases/positions';
import { alternateArms, switchSides } from '../phrases/sides';
import { compoundSets, isolationSets, oneArmSets, timedSets } from '../sets';

const curlAndTurnOne: Translated = [
    'Curl one dumbbell to your shoulder, turning the palm up as it rises.',
    'Sube una mancuerna hacia el hombro girando la palma hacia arriba.',
    'Leve um halter até o ombro, girando a palma para cima na subida.',
];

const turnedOut: Translated = [
    'Let two dumbbells hang with your arms turned out, palms facing away from your sides.',
    'Sostén dos mancuernas con los brazos girados hacia fuera y las palmas hacia los lados.',
    'Segure dois halteres com os braços girados para fora e as palmas voltadas para os lados.',
];

export const dumbbellCurl = defineFamily({
    id: 'dumbbell-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'underhand',
    measure: 'reps',
    cue: onlyForearmMoves,
    mistake: swingingWeight,
    steps: {
        setup: standTall,
        hold: dumbbellsPalmsForward,
        curl: [
            'Curl the dumbbells to your shoulders, keeping your elbows still.',
            'Flexiona los codos, sin moverlos de su sitio, para subir las mancuernas hacia los hombros.',
            'Flexione os cotovelos, sem tirá-los do lugar, para levar os halteres até os ombros.',
        ],
        lower: lowerToStraightArms,
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-curl',
            name: ['Dumbbell curl', 'Curl de bíceps con mancuernas', 'Rosca direta com halteres'],
            aka: [
                'Bicep curl; Biceps curl; Dumbbell bicep curl; Dumbbell biceps curl',
                'Curl de bíceps; Curl con mancuernas',
                'Rosca simultânea; Rosca bíceps; Curl de bíceps com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 1,
        },
        {
            id: 'alternating-dumbbell-curl',
            name: ['Alternating dumbbell curl', 'Curl alterno con mancuernas', 'Rosca alternada'],
            aka: [
                'Alternating bicep curl; Alternate biceps curl; Supinating curl',
                'Curl de bíceps alternado; Curl con supinación',
                'Rosca alternada com halteres; Rosca com giro',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            grip: 'rotating',
            side: 'alternating',
            steps: {
                hold: dumbbellsAtSides,
                curl: curlAndTurnOne,
                lower: lowerToStraightArm,
                sides: alternateArms,
            },
        },
        {
            id: 'seated-dumbbell-curl',
            name: [
                'Seated dumbbell curl',
                'Curl sentado con mancuernas',
                'Rosca sentado com halteres',
            ],
            aka: ['Seated bicep curl', 'Curl de bíceps sentado', 'Rosca simultânea sentada'],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            position: 'seated',
            steps: { setup: sitTall },
        },
        {
            id: 'seated-alternating-dumbbell-curl',
            name: [
                'Seated alternating dumbbell curl',
                'Curl alterno sentado',
                'Rosca alternada sentado',
            ],
            equipment: ['dumbbell', 'bench'],
            grip: 'rotating',
            position: 'seated',
            side: 'alternating',
            steps: {
                setup: sitTall,
                hold: dumbbellsAtSides,
                curl: curlAndTurnOne,
                lower: lowerToStraightArm,
                sides: alternateArms,
            },
        },
        {
            id: 'one-arm-dumbbell-curl',
            name: [
                'One-arm dumbbell curl',
                'Curl con mancuerna a una mano',
                'Rosca unilateral com halter',
            ],
            aka: ['Single-arm bicep curl', 'Curl de bíceps unilateral', 'Rosca direta unilateral'],
            equipment: ['dumbbell'],
            side: 'one',
            defaults: oneArmSets,
            steps: {
                curl: curlThatArm,
                lower: lowerToStraightArm,
                hold: [
                    'Let one dumbbell hang at your side, palm facing forward.',
                    'Sostén una mancuerna al costado con el brazo colgando y la palma al frente.',
                    'Segure um halter ao lado do corpo com o braço solto e a palma para a frente.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'inner-biceps-curl',
            name: ['Inner biceps curl', 'Curl abierto con mancuernas', 'Rosca aberta com halteres'],
            aka: [
                'Standing inner-biceps curl; Wide dumbbell curl; No money curl',
                'Curl de bíceps hacia fuera',
                'Rosca com rotação externa',
            ],
            equipment: ['dumbbell'],
            steps: { hold: turnedOut },
        },
        {
            id: 'seated-inner-biceps-curl',
            name: ['Seated inner biceps curl', 'Curl abierto sentado', 'Rosca aberta sentado'],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            position: 'seated',
            steps: { setup: sitTall, hold: turnedOut },
        },
        {
            id: 'zottman-curl',
            name: ['Zottman curl', 'Curl Zottman', 'Rosca Zottman'],
            equipment: ['dumbbell'],
            level: 'intermediate',
            grip: 'rotating',
            mainMuscles: ['biceps', 'forearms'],
            secondaryMuscles: [],
            strains: ['elbow', 'wrist'],
            steps: { lower: lowerPalmsDown },
        },
        {
            id: 'dumbbell-drag-curl',
            name: [
                'Dumbbell drag curl',
                'Curl de arrastre con mancuernas',
                'Rosca drag com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            level: 'intermediate',
            cue: elbowsBackShouldersDown,
            steps: {
                curl: [
                    'Draw your elbows back and drag the dumbbells up your sides to your lower chest.',
                    'Lleva los codos atrás y arrastra las mancuernas por los costados hasta la parte baja del pecho.',
                    'Leve os cotovelos para trás e arraste os halteres rente ao corpo até a parte baixa do peito.',
                ],
            },
        },
        {
            id: 'waiter-curl',
            name: ['Waiter curl', 'Curl del camarero', 'Rosca garçom'],
            aka: ["Waiter's curl", 'Curl de mesero', 'Rosca do garçom com halter'],
            equipment: ['dumbbell'],
            steps: {
                hold: [
                    'Hold one dumbbell upright, with both palms flat under its top end.',
                    'Sostén una mancuerna vertical con ambas palmas bajo el extremo superior.',
                    'Segure um halter na vertical com as duas palmas sob a ponta de cima.',
                ],
                curl: [
                    'Curl it to your chest, keeping its top level like a tray.',
                    'Súbela hasta el pecho manteniéndola nivelada como una bandeja.',
                    'Suba-o até o peito, mantendo-o nivelado como uma bandeja.',
                ],
            },
        },
        {
            id: 'crush-grip-dumbbell-curl',
            name: [
                'Crush-grip dumbbell curl',
                'Curl con una mancuerna a dos manos',
                'Rosca com um halter nas duas mãos',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            grip: 'neutral',
            secondaryMuscles: ['forearms', 'chest'],
            steps: {
                hold: [
                    'Squeeze one dumbbell between your palms by its two ends.',
                    'Aprieta una mancuerna entre las palmas por sus dos extremos.',
                    'Aperte um halter entre as palmas pelas duas pontas.',
                ],
                curl: [
                    'Keep squeezing as you curl it up to your chest.',
                    'Sin dejar de apretar, flexiona los codos para subirla hasta el pecho.',
                    'Sem parar de apertar, flexione os cotovelos para levá-lo até o peito.',
                ],
            },
        },
        {
            id: 'dumbbell-curl-to-press',
            name: [
                'Dumbbell curl to press',
                'Curl y press con mancuernas',
                'Rosca com desenvolvimento',
            ],
            aka: [
                'Bicep curl to shoulder press',
                'Curl de bíceps con press de hombros',
                'Rosca bíceps com press de ombros',
            ],
            equipment: ['dumbbell'],
            grip: 'rotating',
            defaults: compoundSets,
            mainMuscles: ['biceps', 'frontDelts'],
            secondaryMuscles: ['triceps', 'sideDelts', 'forearms'],
            strains: ['elbow', 'shoulder'],
            cue: [
                'Finish the curl before you start the press.',
                'Termina el curl antes de empezar el press.',
                'Termine a rosca antes de começar a empurrar.',
            ],
            steps: {
                lower: [
                    'Turn your palms forward and press overhead, then come down the same way.',
                    'Gira las palmas al frente, empuja sobre la cabeza y baja por el mismo camino.',
                    'Gire as palmas para a frente, empurre acima da cabeça e desça pelo mesmo caminho.',
                ],
            },
        },
        {
            id: 'isometric-dumbbell-curl',
            name: [
                'Isometric dumbbell curl',
                'Curl isométrico con mancuernas',
                'Rosca isométrica com halteres',
            ],
            aka: ['Biceps hold; Static curl hold', 'Isométrico de bíceps', 'Isometria de bíceps'],
            equipment: ['dumbbell'],
            commonness: 4,
            defaults: timedSets,
            measure: 'time',
            cue: [
                'Keep your wrists straight and your elbows by your ribs.',
                'Mantén las muñecas rectas y los codos junto a las costillas.',
                'Mantenha os punhos retos e os cotovelos junto às costelas.',
            ],
            mistake: [
                'Leaning back to rest the elbows on the hips.',
                'Echarse hacia atrás para apoyar los codos en la cadera.',
                'Jogar o tronco para trás para apoiar os cotovelos no quadril.',
            ],
            steps: {
                curl: [
                    'Curl until your forearms are parallel to the floor.',
                    'Flexiona los codos hasta dejar los antebrazos paralelos al suelo.',
                    'Flexione os cotovelos até os antebraços ficarem paralelos ao chão.',
                ],
                lower: [
                    'Hold that angle, breathing steadily, until the time is up.',
                    'Mantén ese ángulo, respirando con calma, hasta que termine el tiempo.',
                    'Mantenha esse ângulo, respirando com calma, até o tempo acabar.',
                ],
            },
        },
        {
            id: 'stability-ball-dumbbell-curl',
            name: [
                'Stability ball dumbbell curl',
                'Curl con mancuernas en fitball',
                'Rosca sentado na bola suíça',
            ],
            equipment: ['dumbbell', 'stabilityBall'],
            commonness: 4,
            position: 'seated',
            secondaryMuscles: ['forearms', 'abs'],
            steps: { setup: sitOnBall },
        },
        {
            id: 'kneeling-dumbbell-curl',
            name: [
                'Kneeling dumbbell curl',
                'Curl de rodillas con mancuernas',
                'Rosca ajoelhado com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            position: 'kneeling',
            strains: ['elbow', 'knee'],
            steps: { setup: kneelTall },
        },
        {
            id: 'kettlebell-curl',
            name: ['Kettlebell curl', 'Curl de bíceps con pesa rusa', 'Rosca com kettlebell'],
            aka: [
                'Horn-grip kettlebell bicep curl; Goblet curl',
                'Curl con kettlebell',
                'Rosca bíceps com kettlebell',
            ],
            equipment: ['kettlebell'],
            grip: 'neutral',
            steps: { hold: kettlebellByHorns, curl: curlBoth },
        },
        {
            id: 'one-arm-kettlebell-curl',
            name: [
                'One-arm kettlebell curl',
                'Curl con pesa rusa a una mano',
                'Rosca unilateral com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            strains: ['elbow', 'wrist'],
            steps: {
                curl: curlThatArm,
                lower: lowerToStraightArm,
                hold: [
                    'Let a kettlebell hang from one hand, palm facing forward.',
                    'Deja colgar una pesa rusa de una mano, con la palma al frente.',
                    'Deixe um kettlebell pender de uma mão, com a palma para a frente.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'plate-curl',
            name: ['Plate curl', 'Curl con disco', 'Rosca com anilha'],
            equipment: ['plate'],
            grip: 'neutral',
            steps: { hold: plateAtThighs, curl: curlBoth },
        },
    ],
});
