import { defineFamily } from '../../family';
import { ARCHING_BACK, MOVE_WITH_BREATH } from '../advice';
import { RETURN_SLOWLY } from '../phrases';
import { BEARABLE_PRESSURE, PAUSE_ON_SPOT, ROLLING_ON_BONE } from './phrases';

export const torsoRolling = defineFamily({
    id: 'torso-rolling',
    pattern: 'mobility',
    muscleGroup: 'back',
    mainMuscles: ['upperBack'],
    secondaryMuscles: [],
    strains: [],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 1, workS: 45, restS: 15 },
    position: 'supine',
    steps: {
        setup: [
            'Lie with the roller across your upper back, knees bent and hands behind your head.',
            'Acuéstate con el rodillo bajo la espalda alta, las rodillas flexionadas y las manos en la nuca.',
            'Deite-se com o rolo sob o alto das costas, os joelhos flexionados e as mãos na nuca.',
        ],
        roll: [
            'Lift your hips and roll between your shoulders and your lowest ribs.',
            'Eleva la cadera y rueda entre los hombros y las últimas costillas.',
            'Eleve o quadril e role entre os ombros e as últimas costelas.',
        ],
        pause: PAUSE_ON_SPOT,
    },
    cue: BEARABLE_PRESSURE,
    mistake: ROLLING_ON_BONE,
    variants: [
        {
            id: 'foam-roll-upper-back',
            name: [
                'Foam roll upper back',
                'Rodillo en espalda alta',
                'Liberação das costas com rolo',
            ],
            aka: [
                'Foam rolling; Thoracic roll; Rhomboids SMR',
                'Foam roller en la espalda',
                'Liberação miofascial das costas',
            ],
            equipment: ['foamRoller'],
            mistake: [
                'Rolling down onto the lower back or up onto the neck.',
                'Rodar hasta la zona lumbar o el cuello.',
                'Rolar até a lombar ou o pescoço.',
            ],
        },
        {
            id: 'foam-roller-thoracic-extension',
            name: [
                'Foam roller thoracic extension',
                'Extensión torácica sobre rodillo',
                'Extensão torácica no rolo',
            ],
            aka: ['T-spine extension', '', ''],
            equipment: ['foamRoller'],
            secondaryMuscles: ['chest'],
            measure: 'reps',
            defaults: { sets: 2, reps: 8, workS: 40, restS: 15 },
            steps: {
                roll: [
                    'Keep your hips down and arch your upper back over the roller.',
                    'Sin levantar la cadera, arquea la espalda alta sobre el rodillo.',
                    'Sem levantar o quadril, estenda o alto das costas sobre o rolo.',
                ],
                pause: RETURN_SLOWLY,
            },
            cue: MOVE_WITH_BREATH,
            mistake: ARCHING_BACK,
        },
        {
            id: 'foam-roll-lats',
            name: ['Foam roll lats', 'Rodillo en dorsales', 'Liberação de dorsais com rolo'],
            aka: ['Latissimus dorsi SMR', '', ''],
            equipment: ['foamRoller'],
            mainMuscles: ['lats'],
            position: 'sideLying',
            side: 'one',
            steps: {
                setup: [
                    'Lie on your side with your bottom arm overhead and the roller below your armpit.',
                    'Acuéstate de lado con el brazo de abajo estirado y el rodillo bajo la axila.',
                    'Deite-se de lado com o braço de baixo estendido e o rolo abaixo da axila.',
                ],
                roll: [
                    'Roll slowly between your armpit and the middle of your ribs.',
                    'Rueda despacio entre la axila y la mitad de las costillas.',
                    'Role devagar entre a axila e o meio das costelas.',
                ],
            },
        },
        {
            id: 'massage-ball-chest-release',
            name: [
                'Massage ball chest release',
                'Masaje de pectoral con pelota',
                'Liberação de peitoral com bolinha',
            ],
            aka: ['Lacrosse ball pec release', '', ''],
            equipment: ['other'],
            commonness: 4,
            muscleGroup: 'chest',
            mainMuscles: ['chest'],
            secondaryMuscles: ['frontDelts'],
            position: 'standing',
            side: 'one',
            steps: {
                setup: [
                    'Face a wall and trap a small ball between it and your upper chest.',
                    'Frente a una pared, atrapa una pelota pequeña entre ella y la parte alta del pecho.',
                    'De frente para a parede, prenda uma bolinha entre ela e o alto do peito.',
                ],
                roll: [
                    'Lean in and move your body to roll the ball in small circles.',
                    'Apóyate y mueve el cuerpo para que la pelota ruede en círculos pequeños.',
                    'Apoie o peso e mova o corpo para a bolinha rolar em pequenos círculos.',
                ],
            },
        },
    ],
});
