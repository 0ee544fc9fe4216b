import { defineFamily } from '../../family';
import { HIGH_PLANK, PLANK_ON_SLIDERS } from '../phrases';
import { SHOULDERS_OVER_HANDS } from './phrases';

export const mountainClimber = defineFamily({
    id: 'mountain-climber',
    pattern: 'conditioning',
    muscleGroup: 'core',
    mainMuscles: ['abs', 'hipFlexors'],
    secondaryMuscles: ['frontDelts', 'quads', 'obliques'],
    strains: ['wrist', 'shoulder'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 30, restS: 30 },
    position: 'plank',
    side: 'alternating',
    steps: {
        setup: HIGH_PLANK,
        move: [
            'Drive one knee towards your chest.',
            'Lleva una rodilla hacia el pecho.',
            'Leve um joelho em direção ao peito.',
        ],
        finish: [
            'Switch legs quickly, as if running.',
            'Cambia de pierna con rapidez, como si corrieras.',
            'Troque de perna rapidamente, como se estivesse correndo.',
        ],
    },
    cue: SHOULDERS_OVER_HANDS,
    mistake: [
        'Bouncing the hips high in the air.',
        'Levantar mucho la cadera en cada cambio.',
        'Jogar o quadril para o alto a cada troca.',
    ],
    variants: [
        {
            id: 'mountain-climber',
            name: ['Mountain climber', 'Escaladores', 'Escalador'],
            aka: [
                'Mountain climbers; Running plank',
                'Escalador; Montañistas',
                'Alpinista; Corrida na prancha',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'cross-body-mountain-climber',
            name: ['Cross-body mountain climber', 'Escaladores cruzados', 'Escalador cruzado'],
            aka: ['Plank cross knee drive', '', 'Alpinista cruzado'],
            equipment: ['bodyweight'],
            mainMuscles: ['obliques', 'abs'],
            secondaryMuscles: ['hipFlexors', 'frontDelts'],
            steps: {
                move: [
                    'Drive one knee towards the opposite elbow.',
                    'Lleva una rodilla hacia el codo contrario.',
                    'Leve um joelho em direção ao cotovelo oposto.',
                ],
            },
        },
        {
            id: 'incline-mountain-climber',
            name: [
                'Incline mountain climber',
                'Escaladores con manos en banco',
                'Escalador com mãos no banco',
            ],
            equipment: ['bodyweight', 'bench'],
            steps: {
                setup: [
                    'Hold a plank with your hands on the edge of a bench.',
                    'Colócate en plancha con las manos en el borde de un banco.',
                    'Fique em prancha com as mãos na borda de um banco.',
                ],
            },
        },
        {
            id: 'slider-mountain-climber',
            name: [
                'Slider mountain climber',
                'Escaladores con deslizadores',
                'Escalador com discos deslizantes',
            ],
            equipment: ['sliders'],
            commonness: 4,
            steps: {
                setup: PLANK_ON_SLIDERS,
                move: [
                    'Slide one knee in towards your chest.',
                    'Desliza un pie para llevar la rodilla hacia el pecho.',
                    'Deslize um pé para levar o joelho em direção ao peito.',
                ],
            },
        },
        {
            id: 'groiner',
            name: ['Groiner', 'Escaladores abiertos', 'Escalador aberto'],
            aka: ['Spider climber; Plank lunge; Groiners', 'Escalador araña', 'Escalador aranha'],
            equipment: ['bodyweight'],
            mainMuscles: ['hipFlexors', 'adductors'],
            secondaryMuscles: ['abs', 'frontDelts', 'glutes'],
            strains: ['wrist', 'shoulder', 'hip'],
            level: 'intermediate',
            steps: {
                move: [
                    'Jump one foot to the outside of the same hand.',
                    'Lleva de un salto un pie al lado de la mano, por fuera.',
                    'Salte levando um pé para o lado de fora da mão.',
                ],
                finish: [
                    'Swap feet with another jump.',
                    'Cambia de pie con otro salto.',
                    'Troque de pé com outro salto.',
                ],
            },
        },
    ],
});
