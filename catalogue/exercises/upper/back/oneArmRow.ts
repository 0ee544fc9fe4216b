import { defineFamily } from '../../family';
import { pullWithElbow, twistingTorso } from '../phrases/coaching';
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
    ],
});
