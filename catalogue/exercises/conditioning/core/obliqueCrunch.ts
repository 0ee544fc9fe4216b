import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { LIE_KNEES_BENT, RETURN_AND_SWITCH, STAND_HIP_WIDTH } from '../phrases';
import {
    HANDS_BEHIND_HEAD,
    LEADING_WITH_NECK,
    ON_DECLINE_BENCH,
    SIDE_ON_BALL,
    TABLETOP_LEGS,
    UNCURL_SLOWLY,
} from './phrases';

const TOP_HAND_BEHIND_HEAD: Translated = [
    'Put your top hand behind your head and rest the other arm on the floor.',
    'Lleva la mano de arriba detrás de la cabeza y apoya el otro brazo en el suelo.',
    'Leve a mão de cima para trás da cabeça e apoie o outro braço no chão.',
];

const RIBS_TO_HIP: Translated = [
    'Lift your shoulders sideways, closing the gap between ribs and hip.',
    'Eleva los hombros de lado, acercando las costillas a la cadera.',
    'Eleve os ombros de lado, aproximando as costelas do quadril.',
];

export const obliqueCrunch = defineFamily({
    id: 'oblique-crunch',
    pattern: 'trunkRotation',
    muscleGroup: 'core',
    mainMuscles: ['obliques'],
    secondaryMuscles: ['abs'],
    strains: ['neck'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 20, workS: 40, restS: 45 },
    position: 'supine',
    side: 'alternating',
    steps: {
        setup: LIE_KNEES_BENT,
        arms: HANDS_BEHIND_HEAD,
        twist: [
            'Curl up and turn one shoulder towards the opposite knee.',
            'Sube y gira un hombro hacia la rodilla contraria.',
            'Suba girando um ombro em direção ao joelho oposto.',
        ],
        finish: RETURN_AND_SWITCH,
    },
    cue: [
        'Move your ribcage, not just your arms.',
        'Mueve el tronco, no solo los brazos.',
        'Mova o tronco, não só os braços.',
    ],
    mistake: LEADING_WITH_NECK,
    variants: [
        {
            id: 'oblique-crunch',
            name: ['Oblique crunch', 'Crunch oblicuo', 'Abdominal oblíquo'],
            aka: [
                'Twisting crunch; Chest lift with rotation',
                'Abdominales oblicuos; Crunch con giro',
                'Abdominal com rotação',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'bicycle-crunch',
            name: ['Bicycle crunch', 'Abdominales bicicleta', 'Abdominal bicicleta'],
            aka: [
                'Bicycles; Criss-cross; Air bike crunch',
                'Crunch bicicleta',
                'Bicicleta no solo',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            mainMuscles: ['obliques', 'abs'],
            secondaryMuscles: ['hipFlexors'],
            steps: {
                setup: TABLETOP_LEGS,
                twist: [
                    'Straighten one leg as you turn your chest towards the bent knee.',
                    'Estira una pierna mientras giras el pecho hacia la rodilla flexionada.',
                    'Estenda uma perna enquanto gira o peito para o joelho flexionado.',
                ],
                finish: [
                    'Change sides in a steady pedalling rhythm.',
                    'Cambia de lado con un pedaleo constante.',
                    'Troque de lado em um ritmo constante de pedalada.',
                ],
            },
        },
        {
            id: 'cross-body-crunch',
            name: ['Cross-body crunch', 'Crunch cruzado', 'Abdominal cruzado'],
            aka: [
                'Elbow-to-knee crunch',
                'Abdominales codo a rodilla',
                'Abdominal cotovelo no joelho',
            ],
            equipment: ['bodyweight'],
            steps: {
                twist: [
                    'Lift one knee and curl up to meet it with the opposite elbow.',
                    'Sube una rodilla y busca tocarla con el codo contrario.',
                    'Suba um joelho e vá ao encontro dele com o cotovelo oposto.',
                ],
            },
        },
        {
            id: 'heel-touch',
            name: ['Heel touch', 'Toques de talón', 'Abdominal tocando os calcanhares'],
            aka: [
                'Heel taps; Alternate heel touchers; Penguins',
                'Abdominales pingüino',
                'Abdominal pinguim; Toque no calcanhar',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            steps: {
                arms: [
                    'Lift your shoulders off the floor with your arms by your sides.',
                    'Despega los hombros del suelo con los brazos a los lados.',
                    'Tire os ombros do chão com os braços ao lado do corpo.',
                ],
                twist: [
                    'Bend sideways to touch one heel.',
                    'Inclínate de lado hasta tocar un talón.',
                    'Incline-se para o lado até tocar um calcanhar.',
                ],
                finish: [
                    'Stay lifted and reach for the other heel.',
                    'Sin bajar los hombros, busca el otro talón.',
                    'Sem baixar os ombros, alcance o outro calcanhar.',
                ],
            },
        },
        {
            id: 'decline-oblique-crunch',
            name: [
                'Decline oblique crunch',
                'Crunch oblicuo en banco declinado',
                'Abdominal oblíquo no banco declinado',
            ],
            equipment: ['bodyweight', 'bench'],
            strains: ['neck', 'lowerBack'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 16, workS: 45, restS: 60 },
            position: 'declineBench',
            steps: { setup: ON_DECLINE_BENCH },
        },
        {
            id: 'side-crunch',
            name: ['Side crunch', 'Crunch lateral', 'Abdominal lateral'],
            aka: ['Side-lying oblique crunch', 'Abdominales laterales', 'Flexão lateral no solo'],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 15, workS: 30, restS: 45 },
            position: 'sideLying',
            side: 'one',
            steps: {
                setup: [
                    'Lie on your side with your knees bent and stacked.',
                    'Acuéstate de lado con las rodillas flexionadas, una sobre la otra.',
                    'Deite-se de lado com os joelhos flexionados, um sobre o outro.',
                ],
                arms: TOP_HAND_BEHIND_HEAD,
                twist: RIBS_TO_HIP,
                finish: UNCURL_SLOWLY,
            },
        },
        {
            id: 'side-jackknife',
            name: ['Side jackknife', 'Navaja lateral', 'Canivete lateral'],
            aka: ['Oblique V-up; Side V-up', 'Abdominal en V lateral', ''],
            equipment: ['bodyweight'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 30, restS: 45 },
            position: 'sideLying',
            side: 'one',
            steps: {
                setup: [
                    'Lie on your side with your legs straight and stacked.',
                    'Acuéstate de lado con las piernas estiradas, una sobre la otra.',
                    'Deite-se de lado com as pernas estendidas, uma sobre a outra.',
                ],
                arms: TOP_HAND_BEHIND_HEAD,
                twist: [
                    'Lift your legs and shoulders at once, elbow towards thigh.',
                    'Eleva a la vez las piernas y los hombros, con el codo hacia el muslo.',
                    'Eleve as pernas e os ombros ao mesmo tempo, com o cotovelo em direção à coxa.',
                ],
                finish: UNCURL_SLOWLY,
            },
        },
        {
            id: 'stability-ball-side-crunch',
            name: [
                'Stability ball side crunch',
                'Crunch lateral en fitball',
                'Abdominal lateral na bola suíça',
            ],
            equipment: ['stabilityBall'],
            commonness: 4,
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 30, restS: 45 },
            position: 'onBall',
            side: 'one',
            steps: { setup: SIDE_ON_BALL, twist: RIBS_TO_HIP, finish: UNCURL_SLOWLY },
        },
        {
            id: 'standing-bicycle-crunch',
            name: ['Standing bicycle crunch', 'Crunch cruzado de pie', 'Abdominal cruzado em pé'],
            aka: [
                'Standing elbow to knee; Standing cross crunch',
                'Codo a rodilla de pie',
                'Cotovelo no joelho em pé',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['abs', 'hipFlexors'],
            strains: [],
            position: 'standing',
            steps: {
                setup: STAND_HIP_WIDTH,
                twist: [
                    'Lift one knee and turn the opposite elbow down to meet it.',
                    'Sube una rodilla y gira para acercarle el codo contrario.',
                    'Suba um joelho e gire para aproximar dele o cotovelo oposto.',
                ],
            },
        },
        {
            id: 'standing-side-crunch',
            name: ['Standing side crunch', 'Crunch lateral de pie', 'Abdominal lateral em pé'],
            aka: ['Standing oblique crunch', 'Oblicuos de pie', 'Oblíquo em pé'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['abs', 'hipFlexors'],
            strains: [],
            position: 'standing',
            steps: {
                setup: STAND_HIP_WIDTH,
                twist: [
                    'Lift one knee out to the side and bend the same elbow down to it.',
                    'Sube una rodilla por el lado y baja hacia ella el codo del mismo lado.',
                    'Suba um joelho pelo lado e desça até ele o cotovelo do mesmo lado.',
                ],
            },
        },
    ],
});
