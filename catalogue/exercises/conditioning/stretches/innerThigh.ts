import { defineFamily } from '../../family';
import { SINK_ON_EXHALE } from '../advice';
import {
    BOUNCING_IN_STRETCH,
    LEAN_WITH_LONG_BACK,
    STAND_VERY_WIDE,
    STRETCH_THEN_RELEASE,
    STRETCH_THEN_SWITCH,
} from './phrases';

export const innerThighStretch = defineFamily({
    id: 'inner-thigh-stretch',
    pattern: 'stretch',
    muscleGroup: 'hips',
    mainMuscles: ['adductors'],
    secondaryMuscles: [],
    strains: ['hip'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 40, restS: 15 },
    position: 'floorSeated',
    steps: {
        setup: [
            'Sit with the soles of your feet together, hold them and let your knees open.',
            'Siéntate con las plantas de los pies juntas, sujétalos y deja caer las rodillas.',
            'Sente-se com as solas dos pés unidas, segure-os e deixe os joelhos abrirem.',
        ],
        enter: LEAN_WITH_LONG_BACK,
        hold: STRETCH_THEN_RELEASE,
    },
    cue: SINK_ON_EXHALE,
    mistake: BOUNCING_IN_STRETCH,
    variants: [
        {
            id: 'butterfly-stretch',
            name: ['Butterfly stretch', 'Estiramiento de mariposa', 'Alongamento borboleta'],
            aka: [
                'Groin stretch; Bound angle pose; Baddha konasana',
                'Estiramiento de aductores',
                'Alongamento de adutores; Borboletinha',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'seated-straddle-stretch',
            name: [
                'Seated straddle stretch',
                'Estiramiento sentado con piernas abiertas',
                'Alongamento sentado com pernas afastadas',
            ],
            aka: ['Pancake stretch; The straddle; Upavistha konasana', 'Pancake', 'Panqueca'],
            equipment: ['bodyweight'],
            mainMuscles: ['adductors', 'hamstrings'],
            secondaryMuscles: ['lowerBack'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Sit with your legs straight and wide, kneecaps facing up.',
                    'Siéntate con las piernas estiradas y abiertas y las rodillas hacia el techo.',
                    'Sente-se com as pernas estendidas e afastadas e os joelhos voltados para cima.',
                ],
            },
        },
        {
            id: 'frog-stretch',
            name: ['Frog stretch', 'Estiramiento de rana', 'Alongamento do sapo'],
            aka: ['Frog pose; Mandukasana', 'Postura de la rana', 'Postura do sapo'],
            equipment: ['bodyweight'],
            strains: ['hip', 'knee'],
            level: 'intermediate',
            position: 'quadruped',
            steps: {
                setup: [
                    'On your forearms, slide your knees wide with your shins parallel.',
                    'Sobre los antebrazos, separa bien las rodillas con las espinillas paralelas.',
                    'Sobre os antebraços, afaste bem os joelhos com as canelas paralelas.',
                ],
                enter: [
                    'Ease your hips back.',
                    'Lleva la cadera poco a poco hacia atrás.',
                    'Leve o quadril aos poucos para trás.',
                ],
            },
        },
        {
            id: 'side-lunge-stretch',
            name: [
                'Side lunge stretch',
                'Estiramiento de aductores de pie',
                'Alongamento de adutores em pé',
            ],
            aka: [
                'Standing adductor stretch',
                'Estiramiento en zancada lateral',
                'Alongamento em afundo lateral',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['hamstrings'],
            strains: ['knee'],
            defaults: { sets: 2, workS: 30, restS: 10 },
            position: 'standing',
            side: 'one',
            steps: {
                setup: STAND_VERY_WIDE,
                enter: [
                    'Bend one knee and shift your hips over it, keeping the other leg straight.',
                    'Flexiona una rodilla y lleva la cadera hacia ella, con la otra pierna estirada.',
                    'Flexione um joelho e leve o quadril para esse lado, com a outra perna estendida.',
                ],
                hold: STRETCH_THEN_SWITCH,
            },
        },
        {
            id: 'middle-split',
            name: ['Middle split', 'Split lateral', 'Espacate lateral'],
            aka: [
                'Side split; Box split',
                'Apertura lateral de piernas',
                'Abertura lateral; Espargata lateral',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            secondaryMuscles: ['hamstrings'],
            strains: ['hip', 'knee'],
            level: 'advanced',
            position: 'standing',
            steps: {
                setup: STAND_VERY_WIDE,
                enter: [
                    'Put your hands on the floor and slide your feet apart as far as you can control.',
                    'Apoya las manos en el suelo y separa los pies hasta donde controles.',
                    'Apoie as mãos no chão e afaste os pés até onde tiver controle.',
                ],
            },
        },
    ],
});
