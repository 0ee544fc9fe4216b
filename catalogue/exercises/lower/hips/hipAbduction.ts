import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS } from '../doses';
import { ANKLE_CUFF, ANKLE_WEIGHTS, LEANING_FOR_RANGE, PELVIS_ROLLS_BACK } from '../phrases/hips';
import { BAND_ABOVE_KNEES, BAND_AT_ANKLES } from '../phrases/holds';
import { HIPS_STILL, RETURN_SLOWLY } from '../phrases/knees';
import { ON_STEP_EDGE } from '../phrases/lunges';

const SIDE_ON_TO_SUPPORT: Translated = [
    'Stand side-on to a support and rest a hand on it.',
    'Ponte de lado a un apoyo y sujétate con una mano.',
    'Fique de lado para um apoio e segure-se com uma mão.',
];

const LIFT_TOP_LEG: Translated = [
    'Lift the top leg, leading with the heel.',
    'Eleva la pierna de arriba, guiando con el talón.',
    'Eleve a perna de cima, guiando com o calcanhar.',
];

export const hipAbduction = defineFamily({
    id: 'hip-abduction',
    pattern: 'hipAbduction',
    muscleGroup: 'hips',
    mainMuscles: ['abductors'],
    secondaryMuscles: ['glutes'],
    strains: ['hip'],
    level: 'beginner',
    position: 'standing',
    side: 'one',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        load: null,
        setup: [
            'Lie on your side with your legs straight and your hips stacked.',
            'Acuéstate de lado con las piernas estiradas y una cadera sobre la otra.',
            'Deite-se de lado com as pernas estendidas e o quadril alinhado.',
        ],
        open: [
            'Lift the outer leg out to the side, toes pointing forward.',
            'Eleva hacia el lado la pierna de fuera, con la punta del pie al frente.',
            'Eleve para o lado a perna de fora, com a ponta do pé para a frente.',
        ],
        close: RETURN_SLOWLY,
    },
    cue: HIPS_STILL,
    mistake: LEANING_FOR_RANGE,
    variants: [
        {
            id: 'standing-machine-hip-abduction',
            name: [
                'Standing machine hip abduction',
                'Abducción de cadera de pie en máquina',
                'Abdução de quadril em pé na máquina',
            ],
            aka: [
                'Multi-hip abduction',
                'Abducción en máquina multicadera',
                'Abdução no aparelho Apolo',
            ],
            equipment: ['machine'],
            commonness: 4,
            steps: {
                setup: [
                    'Hold the handles and set the roller against the outside of one thigh.',
                    'Sujeta las asas y coloca el rodillo por fuera de un muslo.',
                    'Segure as alças e posicione o rolo do lado de fora de uma coxa.',
                ],
                open: [
                    'Push the roller out to the side.',
                    'Empuja el rodillo hacia el lado.',
                    'Empurre o rolo para o lado.',
                ],
            },
        },
        {
            id: 'cable-hip-abduction',
            name: [
                'Cable hip abduction',
                'Abducción de cadera en polea',
                'Abdução de quadril na polia',
            ],
            aka: [
                'Cable side kick; Cable lateral leg raise',
                'Patada lateral en polea',
                'Abdução no cabo; Abdução no cross',
            ],
            equipment: ['cable'],
            commonness: 2,
            defaults: ACCESSORY,
            steps: {
                load: ANKLE_CUFF,
                setup: [
                    'Stand side-on with the cuffed leg away from the pulley and hold the frame.',
                    'Ponte de lado, con la pierna de la tobillera más lejos de la polea, y sujétate a la máquina.',
                    'Fique de lado, com a perna da tornozeleira mais longe da polia, e segure-se no aparelho.',
                ],
            },
        },
        {
            id: 'band-hip-abduction',
            name: [
                'Band hip abduction',
                'Abducción de cadera de pie con banda',
                'Abdução de quadril em pé com elástico',
            ],
            aka: [
                'Band side kick; Standing band abduction',
                'Patada lateral con banda',
                'Abdução com miniband',
            ],
            equipment: ['band'],
            steps: { load: BAND_AT_ANKLES, setup: SIDE_ON_TO_SUPPORT },
        },
        {
            id: 'standing-hip-abduction',
            name: [
                'Standing hip abduction',
                'Abducción de cadera de pie',
                'Abdução de quadril em pé',
            ],
            aka: [
                'Side leg raise; Standing side leg raise; Lateral leg raise',
                'Elevación lateral de pierna de pie',
                'Elevação lateral de perna em pé',
            ],
            equipment: ['bodyweight'],
            strains: [],
            steps: { setup: SIDE_ON_TO_SUPPORT },
        },
        {
            id: 'side-lying-hip-abduction',
            name: [
                'Side-lying hip abduction',
                'Abducción de cadera de costado',
                'Abdução de quadril deitado de lado',
            ],
            aka: [
                'Side-lying leg raise; Side leg lift',
                'Elevación lateral de pierna acostado; Abducción tumbado de lado',
                'Elevação lateral de perna deitado',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            strains: [],
            position: 'sideLying',
            steps: { open: LIFT_TOP_LEG },
            mistake: PELVIS_ROLLS_BACK,
        },
        {
            id: 'band-side-lying-hip-abduction',
            name: [
                'Band side-lying hip abduction',
                'Abducción de cadera de costado con banda',
                'Abdução de quadril deitado de lado com elástico',
            ],
            equipment: ['band'],
            position: 'sideLying',
            steps: { load: BAND_ABOVE_KNEES, open: LIFT_TOP_LEG },
            mistake: PELVIS_ROLLS_BACK,
        },
        {
            id: 'ankle-weight-side-lying-hip-abduction',
            name: [
                'Ankle weight side-lying hip abduction',
                'Abducción de cadera de costado con tobillera lastrada',
                'Abdução de quadril deitado de lado com caneleira',
            ],
            equipment: ['other'],
            position: 'sideLying',
            steps: { load: ANKLE_WEIGHTS, open: LIFT_TOP_LEG },
            mistake: PELVIS_ROLLS_BACK,
        },
        {
            id: 'hip-hike',
            name: [
                'Hip hike',
                'Elevación lateral de pelvis en step',
                'Elevação lateral da pelve no step',
            ],
            aka: ['Pelvic drop; Hip hitch', 'Caída pélvica', 'Queda pélvica'],
            equipment: ['box'],
            commonness: 4,
            secondaryMuscles: ['obliques', 'glutes'],
            stance: 'singleLeg',
            steps: {
                setup: ON_STEP_EDGE,
                open: [
                    'Let the free hip sink, keeping both knees straight.',
                    'Deja bajar la cadera del lado libre, con ambas rodillas estiradas.',
                    'Deixe o quadril descer do lado livre, com os dois joelhos estendidos.',
                ],
                close: [
                    'Pull that hip up until it is higher than the other.',
                    'Súbela hasta que quede más alta que la otra.',
                    'Suba esse lado até ficar mais alto que o outro.',
                ],
            },
            cue: ['Only the pelvis moves.', 'Solo se mueve la pelvis.', 'Só a pelve se move.'],
            mistake: [
                'Bending the standing knee to reach lower.',
                'Flexionar la rodilla de apoyo para bajar más.',
                'Flexionar o joelho de apoio para descer mais.',
            ],
        },
    ],
});
