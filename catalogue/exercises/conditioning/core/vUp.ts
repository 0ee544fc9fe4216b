import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { RETURN_AND_SWITCH, RETURN_SLOWLY } from '../phrases';
import { ARCHING_AS_LEGS_LOWER, EXTEND_WITHOUT_TOUCHING, LIE_LONG } from './phrases';

const KNEES_AND_CHEST_MEET: Translated = [
    'Bring your knees and chest towards each other.',
    'Lleva las rodillas al pecho mientras subes el torso.',
    'Traga os joelhos ao peito enquanto sobe o tronco.',
];

export const vUp = defineFamily({
    id: 'v-up',
    pattern: 'trunkFlexion',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['hipFlexors', 'obliques'],
    strains: ['lowerBack'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
    position: 'supine',
    steps: {
        setup: LIE_LONG,
        fold: [
            'Lift your legs and torso together and reach for your feet.',
            'Eleva a la vez las piernas y el torso y busca los pies con las manos.',
            'Eleve as pernas e o tronco ao mesmo tempo e leve as mãos aos pés.',
        ],
        open: RETURN_SLOWLY,
    },
    cue: [
        'Breathe out sharply as you fold.',
        'Exhala con fuerza al cerrar el cuerpo.',
        'Solte o ar com força ao fechar o corpo.',
    ],
    mistake: ARCHING_AS_LEGS_LOWER,
    variants: [
        {
            id: 'v-up',
            name: ['V-up', 'Abdominales en V', 'Abdominal canivete'],
            aka: [
                'Jackknife sit-up; V sit-up; Pike crunch',
                'Navajas; Abdominales navaja',
                'Abdominal em V; Canivete',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'single-leg-v-up',
            name: ['Single-leg V-up', 'Abdominales en V alternos', 'Abdominal canivete alternado'],
            aka: ['Alternating V-up; Star crunch', 'Navajas alternas', 'Canivete unilateral'],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 16, workS: 40, restS: 60 },
            side: 'alternating',
            steps: {
                fold: [
                    'Lift your torso and one leg and reach for that foot.',
                    'Eleva el torso y una pierna y busca ese pie con las manos.',
                    'Eleve o tronco e uma perna e leve as mãos a esse pé.',
                ],
                open: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'medicine-ball-v-up',
            name: [
                'Medicine ball V-up',
                'Abdominales en V con balón medicinal',
                'Abdominal canivete com medicine ball',
            ],
            aka: ['Weighted V-up', '', ''],
            equipment: ['medicineBall'],
            commonness: 4,
            level: 'advanced',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
            steps: {
                setup: [
                    'Lie on your back with your legs straight, holding a medicine ball overhead.',
                    'Acuéstate con las piernas estiradas y un balón medicinal por detrás de la cabeza.',
                    'Deite-se com as pernas estendidas, segurando uma medicine ball acima da cabeça.',
                ],
                fold: [
                    'Lift your legs and torso together and bring the ball to your feet.',
                    'Eleva a la vez las piernas y el torso y lleva el balón a los pies.',
                    'Eleve as pernas e o tronco ao mesmo tempo e leve a bola aos pés.',
                ],
            },
        },
        {
            id: 'tuck-up',
            name: ['Tuck-up', 'Abdominales agrupados', 'Abdominal remador'],
            aka: [
                'Cocoon; Cocoons; Rower sit-up',
                'Abdominales de remero; Abdominales capullo',
                'Remador; Abdominal grupado',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            defaults: { sets: 3, reps: 15, workS: 40, restS: 60 },
            steps: {
                fold: [
                    'Sit up as you pull your knees in, reaching your arms past your shins.',
                    'Sube el torso mientras recoges las rodillas y pasa los brazos junto a las piernas.',
                    'Suba o tronco enquanto recolhe os joelhos, passando os braços ao lado das pernas.',
                ],
            },
        },
        {
            id: 'double-crunch',
            name: ['Double crunch', 'Crunch doble', 'Abdominal duplo'],
            aka: ['', 'Encogimiento doble', 'Abdominal supra e infra'],
            equipment: ['bodyweight'],
            strains: ['neck'],
            level: 'beginner',
            defaults: { sets: 3, reps: 15, workS: 35, restS: 45 },
            steps: {
                setup: [
                    'Lie on your back with your knees bent and your fingertips behind your head.',
                    'Acuéstate boca arriba con las rodillas flexionadas y los dedos detrás de la cabeza.',
                    'Deite-se de costas com os joelhos flexionados e os dedos atrás da cabeça.',
                ],
                fold: [
                    'Curl your shoulders and hips up together, elbows towards knees.',
                    'Eleva a la vez los hombros y la cadera, acercando codos y rodillas.',
                    'Eleve os ombros e o quadril ao mesmo tempo, aproximando cotovelos e joelhos.',
                ],
            },
        },
        {
            id: 'stability-ball-pass',
            name: [
                'Stability ball pass',
                'Pase de fitball de manos a pies',
                'Passagem da bola das mãos para os pés',
            ],
            aka: ['V-pass; Ball transfer crunch', '', 'Canivete com bola suíça'],
            equipment: ['stabilityBall'],
            defaults: { sets: 3, reps: 10, workS: 50, restS: 60 },
            steps: {
                setup: [
                    'Lie on your back with your legs straight, holding a stability ball overhead.',
                    'Acuéstate con las piernas estiradas y un fitball por detrás de la cabeza.',
                    'Deite-se com as pernas estendidas, segurando a bola suíça acima da cabeça.',
                ],
                fold: [
                    'Lift your arms and legs and pass the ball to your feet.',
                    'Eleva los brazos y las piernas y pasa la pelota a los pies.',
                    'Eleve os braços e as pernas e passe a bola para os pés.',
                ],
                open: [
                    'Lower your arms and legs, then lift them again and take the ball back.',
                    'Baja los brazos y las piernas, vuelve a subirlos y recupera la pelota.',
                    'Desça os braços e as pernas, suba-os de novo e pegue a bola de volta.',
                ],
            },
        },
        {
            id: 'seated-knee-tuck',
            name: ['Seated knee tuck', 'Encogimientos de rodillas sentado', 'Abdominal sanfona'],
            aka: [
                'In and outs; Leg pull-in; Seated leg tuck',
                'Abdominales acordeón',
                'Abdominal infra sentado',
            ],
            equipment: ['bodyweight'],
            level: 'beginner',
            defaults: { sets: 3, reps: 15, workS: 35, restS: 45 },
            position: 'floorSeated',
            steps: {
                setup: [
                    'Sit with your hands on the floor behind you, lean back and lift your feet.',
                    'Siéntate con las manos en el suelo detrás de ti, échate atrás y eleva los pies.',
                    'Sente-se com as mãos no chão atrás de você, incline-se para trás e eleve os pés.',
                ],
                fold: KNEES_AND_CHEST_MEET,
                open: EXTEND_WITHOUT_TOUCHING,
            },
        },
        {
            id: 'bench-knee-tuck',
            name: [
                'Bench knee tuck',
                'Encogimientos de rodillas en banco',
                'Abdominal sanfona no banco',
            ],
            aka: ['Seated flat bench leg pull-in', '', ''],
            equipment: ['bodyweight', 'bench'],
            level: 'beginner',
            defaults: { sets: 3, reps: 15, workS: 35, restS: 45 },
            position: 'seated',
            steps: {
                setup: [
                    'Sit on the end of a bench, grip its sides, lean back and lift your legs.',
                    'Siéntate en el extremo de un banco, agarra los lados, échate atrás y eleva las piernas.',
                    'Sente-se na ponta de um banco, segure as laterais, incline-se para trás e eleve as pernas.',
                ],
                fold: KNEES_AND_CHEST_MEET,
                open: EXTEND_WITHOUT_TOUCHING,
            },
        },
    ],
});
