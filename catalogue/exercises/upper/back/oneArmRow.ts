import { defineFamily } from '../../family';
import { pullWithElbow, roundingBack, stayingSquare, twistingTorso } from '../phrases/coaching';
import { handOnBench } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { oneArmSets } from '../sets';

export const oneArmRow = defineFamily({
    id: 'one-arm-row',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'upperBack'],
    secondaryMuscles: ['rearDelts', 'biceps'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: oneArmSets,
    position: 'bentOver',
    grip: 'neutral',
    side: 'one',
    measure: 'reps',
    cue: pullWithElbow,
    mistake: twistingTorso,
    steps: {
        setup: [
            'Put one knee and the same hand on a bench, with your back flat.',
            'Apoya una rodilla y la mano del mismo lado en un banco, con la espalda recta.',
            'Apoie um joelho e a mão do mesmo lado em um banco, com as costas retas.',
        ],
        hold: [
            'Let a dumbbell hang from your free hand, palm facing in.',
            'Sostén una mancuerna con la mano libre, con el brazo colgando y la palma hacia dentro.',
            'Segure um halter com a mão livre, com o braço solto e a palma para dentro.',
        ],
        pull: [
            'Pull the weight towards your hip, keeping your elbow close to your side.',
            'Lleva el peso hacia la cadera con el codo cerca del cuerpo.',
            'Puxe o peso em direção ao quadril com o cotovelo junto ao corpo.',
        ],
        lower: [
            'Lower until your arm is straight and your back stretches.',
            'Baja hasta extender el brazo y sentir que la espalda se estira.',
            'Desça até estender o braço e sentir as costas alongarem.',
        ],
        sides: switchSides,
    },
    variants: [
        {
            id: 'one-arm-dumbbell-row',
            name: [
                'One-arm dumbbell row',
                'Remo con mancuerna a una mano',
                'Remada unilateral com halter',
            ],
            aka: [
                'Dumbbell row; Single-arm dumbbell row; Bent-over one-arm dumbbell row',
                'Remo con mancuerna; Remo serrucho; Remo unilateral con mancuerna',
                'Remada serrote; Serrote',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 1,
        },
        {
            id: 'three-point-dumbbell-row',
            name: [
                'Three-point dumbbell row',
                'Remo con mancuerna en tres apoyos',
                'Remada em três apoios com halter',
            ],
            aka: [
                'Tripod row; Hand-supported dumbbell row',
                'Remo con mano apoyada en banco',
                'Remada unilateral com mão apoiada',
            ],
            equipment: ['dumbbell', 'bench'],
            stance: 'staggered',
            steps: { setup: handOnBench },
        },
        {
            id: 'kroc-row',
            name: ['Kroc row', 'Remo Kroc', 'Remada Kroc'],
            equipment: ['dumbbell', 'bench'],
            level: 'advanced',
            stance: 'staggered',
            defaults: { sets: 2, reps: 20, workS: 45, restS: 120 },
            mistake: roundingBack,
            secondaryMuscles: ['rearDelts', 'biceps', 'forearms', 'traps'],
            strains: ['elbow', 'lowerBack'],
            steps: {
                setup: handOnBench,
                pull: [
                    'Row a heavy dumbbell to your ribs for high reps, letting your torso help a little.',
                    'Lleva una mancuerna pesada hasta las costillas en series largas, con algo de ayuda del torso.',
                    'Puxe um halter pesado até as costelas em séries longas, com um pouco de ajuda do tronco.',
                ],
            },
        },
        {
            id: 'dead-stop-dumbbell-row',
            name: [
                'Dead-stop dumbbell row',
                'Remo con mancuerna desde el suelo',
                'Remada unilateral a partir do chão',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            stance: 'staggered',
            steps: {
                setup: handOnBench,
                hold: [
                    'With your free hand, take a dumbbell lying on the floor below your shoulder.',
                    'Con la mano libre, toma una mancuerna apoyada en el suelo bajo el hombro.',
                    'Com a mão livre, segure um halter apoiado no chão abaixo do ombro.',
                ],
                lower: [
                    'Set it back on the floor and let it stop before the next rep.',
                    'Devuelve el peso al suelo y deja que se detenga antes de repetir.',
                    'Devolva-o ao chão e deixe-o parar antes de repetir.',
                ],
            },
        },
        {
            id: 'one-arm-kettlebell-row',
            name: [
                'One-arm kettlebell row',
                'Remo con pesa rusa a una mano',
                'Remada unilateral com kettlebell',
            ],
            aka: [
                'Kettlebell row; Single-arm kettlebell row',
                'Remo con kettlebell',
                'Remada com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
            stance: 'split',
            strains: ['elbow', 'lowerBack'],
            steps: {
                setup: [
                    'Take a long stride, lean forward with a flat back and rest your forearm on your front thigh.',
                    'Da un paso largo, inclínate con la espalda recta y apoya el antebrazo en el muslo delantero.',
                    'Dê um passo largo, incline-se com as costas retas e apoie o antebraço na coxa da frente.',
                ],
                hold: [
                    'Let a kettlebell hang from your free hand.',
                    'Deja colgar una pesa rusa de la mano libre.',
                    'Deixe um kettlebell pender da mão livre.',
                ],
            },
        },
        {
            id: 'bird-dog-row',
            name: ['Bird dog row', 'Remo bird dog', 'Remada perdigueiro'],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            position: 'quadruped',
            cue: stayingSquare,
            secondaryMuscles: ['abs', 'obliques', 'glutes', 'biceps'],
            strains: ['elbow', 'wrist'],
            steps: {
                setup: [
                    'Get on all fours on a bench and stretch out the leg opposite your rowing arm.',
                    'Ponte en cuatro apoyos sobre un banco y extiende la pierna contraria al brazo que rema.',
                    'Fique em quatro apoios sobre um banco e estenda a perna oposta ao braço que rema.',
                ],
            },
        },
        {
            id: 'single-leg-dumbbell-row',
            name: [
                'Single-leg dumbbell row',
                'Remo con mancuerna sobre una pierna',
                'Remada unilateral em uma perna',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            level: 'intermediate',
            stance: 'singleLeg',
            cue: stayingSquare,
            secondaryMuscles: ['glutes', 'hamstrings', 'biceps', 'rearDelts'],
            strains: ['elbow', 'lowerBack', 'ankle'],
            steps: {
                setup: [
                    'Balance on one leg and tip forward until your torso and other leg are almost horizontal.',
                    'Apóyate en una pierna e inclínate hasta dejar el torso y la otra pierna casi horizontales.',
                    'Equilibre-se em uma perna e incline-se até o tronco e a outra perna ficarem quase na horizontal.',
                ],
                hold: [
                    'Let a dumbbell hang from the hand on the side of the raised leg.',
                    'Deja colgar una mancuerna de la mano del lado de la pierna elevada.',
                    'Deixe um halter pender da mão do lado da perna elevada.',
                ],
            },
        },
    ],
});
