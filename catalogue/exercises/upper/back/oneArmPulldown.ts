import { defineFamily } from '../../family';
import { twistingTorso } from '../phrases/coaching';
import { riseOneToStretch } from '../phrases/movements';
import { halfKneel } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { oneArmSets } from '../sets';

export const oneArmPulldown = defineFamily({
    id: 'one-arm-pulldown',
    pattern: 'verticalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats'],
    secondaryMuscles: ['biceps', 'upperBack', 'rearDelts'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: oneArmSets,
    position: 'seated',
    grip: 'neutral',
    side: 'one',
    measure: 'reps',
    cue: [
        'Drive the elbow towards your back pocket.',
        'Lleva el codo hacia el bolsillo trasero.',
        'Leve o cotovelo em direção ao bolso de trás.',
    ],
    mistake: twistingTorso,
    steps: {
        setup: [
            'Sit at the pulldown with a single handle on the cable.',
            'Siéntate frente a la polea alta con un agarre individual en el cable.',
            'Sente-se na puxada alta com um puxador individual no cabo.',
        ],
        hold: [
            'Reach up and take the handle in one hand.',
            'Sube un brazo y toma el agarre.',
            'Levante um braço e segure o puxador.',
        ],
        pull: [
            'Pull your elbow down to your side until your hand is by your shoulder.',
            'Baja el codo hacia el costado hasta que la mano quede junto al hombro.',
            'Puxe o cotovelo para a lateral do corpo até a mão ficar ao lado do ombro.',
        ],
        back: riseOneToStretch,
        sides: switchSides,
    },
    variants: [
        {
            id: 'one-arm-lat-pulldown',
            name: ['One-arm lat pulldown', 'Jalón a una mano', 'Puxada unilateral'],
            aka: [
                'Single-arm lat pulldown; One-handed lat pulldown',
                'Jalón unilateral en polea',
                'Puxada alta unilateral na polia',
            ],
            equipment: ['cable'],
            commonness: 2,
        },
        {
            id: 'half-kneeling-one-arm-lat-pulldown',
            name: [
                'Half-kneeling one-arm lat pulldown',
                'Jalón a una mano con una rodilla apoyada',
                'Puxada unilateral semiajoelhada',
            ],
            equipment: ['cable'],
            position: 'halfKneeling',
            steps: {
                setup: halfKneel,
                hold: [
                    'Reach up and take the handle of a high pulley in front of you.',
                    'Sube el brazo y toma el agarre de una polea alta situada frente a ti.',
                    'Levante o braço e segure o puxador de uma polia alta à sua frente.',
                ],
            },
        },
        {
            id: 'cross-body-lat-pulldown',
            name: [
                'Cross-body lat pulldown',
                'Jalón cruzado a una mano',
                'Puxada unilateral cruzada',
            ],
            aka: ['Lat pull-around; Iliac pulldown', 'Jalón ilíaco', 'Puxada ilíaca'],
            equipment: ['cable', 'bench'],
            commonness: 4,
            level: 'intermediate',
            steps: {
                setup: [
                    'Sit on a bench at an angle to a high pulley, working side furthest from it.',
                    'Siéntate en un banco en diagonal a una polea alta, con el lado que trabaja más alejado.',
                    'Sente-se em um banco na diagonal da polia alta, com o lado que trabalha mais distante.',
                ],
                hold: [
                    'Reach up and across your body to take the handle.',
                    'Cruza el brazo hacia arriba por delante del cuerpo y toma el agarre.',
                    'Cruze o braço para cima pela frente do corpo e segure o puxador.',
                ],
            },
        },
        {
            id: 'one-arm-band-lat-pulldown',
            name: [
                'One-arm band lat pulldown',
                'Jalón con banda a una mano',
                'Puxada unilateral com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            position: 'halfKneeling',
            steps: {
                setup: halfKneel,
                hold: [
                    'Reach up and take a band anchored high in front of you.',
                    'Sube el brazo y toma una banda anclada en alto frente a ti.',
                    'Levante o braço e segure um elástico preso no alto à sua frente.',
                ],
            },
        },
    ],
});
