import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ALTERNATING, BALLISTIC, HIGH_REPS } from '../doses';
import { BELLS_FALL, BELL_FALLS, HIPS_DO_THE_WORK } from '../phrases/kettlebell';
import { ARCHING_OVERHEAD, HIKE_TWO_BELLS, LEGS_THEN_ARMS } from '../phrases/weightlifting';

const BOTH_HANDS_ON_BELL: Translated = [
    'Stand a step behind the kettlebell, hinge and take its handle in both hands.',
    'Colócate un paso detrás de la pesa rusa, lleva la cadera atrás y toma el asa con ambas manos.',
    'Fique um passo atrás do kettlebell, leve o quadril para trás e segure a alça com as duas mãos.',
];

export const swing = defineFamily({
    id: 'swing',
    pattern: 'hinge',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes', 'hamstrings'],
    secondaryMuscles: ['lowerBack', 'abs', 'forearms', 'frontDelts'],
    strains: ['lowerBack', 'hip'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        setup: [
            'Stand a step behind the kettlebell, hinge and take its handle in one hand.',
            'Colócate un paso detrás de la pesa rusa, lleva la cadera atrás y toma el asa con una mano.',
            'Fique um passo atrás do kettlebell, leve o quadril para trás e segure a alça com uma mão.',
        ],
        hike: [
            'Swing it back between your thighs, keeping your back flat.',
            'Balancéala hacia atrás entre los muslos, con la espalda recta.',
            'Balance-o para trás entre as coxas, com a coluna reta.',
        ],
        drive: [
            'Snap your hips forward and let it float to chest height.',
            'Extiende la cadera de golpe y deja que la pesa suba a la altura del pecho.',
            'Estenda o quadril com explosão e deixe o peso subir até a altura do peito.',
        ],
        finish: [
            'Let it swing down, and hinge again just before it reaches you.',
            'Déjala bajar y vuelve a llevar la cadera atrás en el último momento.',
            'Deixe-o descer e leve o quadril para trás de novo no último instante.',
        ],
    },
    cue: HIPS_DO_THE_WORK,
    mistake: [
        'Squatting and lifting the weight with the shoulders.',
        'Hacer una sentadilla y levantar el peso con los hombros.',
        'Agachar e levantar o peso com os ombros.',
    ],
    variants: [
        {
            id: 'kettlebell-swing',
            name: ['Kettlebell swing', 'Swing con pesa rusa', 'Swing com kettlebell'],
            aka: [
                'Russian swing; KB swing; Two-hand swing',
                'Swing con kettlebell; Swing ruso; Balanceo con pesa rusa',
                'Kettlebell swing; Swing russo; Balanço com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 1,
            steps: { setup: BOTH_HANDS_ON_BELL },
        },
        {
            id: 'one-arm-kettlebell-swing',
            name: [
                'One-arm kettlebell swing',
                'Swing con pesa rusa a una mano',
                'Swing unilateral com kettlebell',
            ],
            aka: ['Single-arm kettlebell swing', 'Swing a un brazo', 'Swing com uma mão'],
            equipment: ['kettlebell'],
            commonness: 2,
            secondaryMuscles: ['lowerBack', 'obliques', 'forearms'],
            side: 'one',
            defaults: BALLISTIC,
        },
        {
            id: 'alternating-kettlebell-swing',
            name: [
                'Alternating kettlebell swing',
                'Swing con pesa rusa alternando manos',
                'Swing alternado com kettlebell',
            ],
            aka: ['Hand-to-hand swing', 'Swing con cambio de mano', 'Swing com troca de mão'],
            equipment: ['kettlebell'],
            secondaryMuscles: ['lowerBack', 'obliques', 'forearms'],
            side: 'alternating',
            defaults: ALTERNATING,
            steps: {
                finish: [
                    'Change hands at the top of the swing, then hinge again.',
                    'Cambia de mano en el punto más alto y vuelve a llevar la cadera atrás.',
                    'Troque de mão no ponto mais alto e leve o quadril para trás de novo.',
                ],
            },
        },
        {
            id: 'american-kettlebell-swing',
            name: ['American kettlebell swing', 'Swing americano', 'Swing americano'],
            aka: [
                'Overhead kettlebell swing',
                'Swing sobre la cabeza con pesa rusa',
                'Swing com kettlebell acima da cabeça',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
            strains: ['lowerBack', 'hip', 'shoulder'],
            steps: {
                setup: BOTH_HANDS_ON_BELL,
                drive: [
                    'Snap your hips forward and guide it all the way overhead.',
                    'Extiende la cadera de golpe y guía la pesa hasta encima de la cabeza.',
                    'Estenda o quadril com explosão e guie o kettlebell até acima da cabeça.',
                ],
            },
            mistake: ARCHING_OVERHEAD,
        },
        {
            id: 'double-kettlebell-swing',
            name: [
                'Double kettlebell swing',
                'Swing con dos pesas rusas',
                'Swing com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            level: 'advanced',
            stance: 'wide',
            defaults: BALLISTIC,
            steps: {
                setup: HIKE_TWO_BELLS,
                hike: null,
                drive: [
                    'Snap your hips forward and let them float to chest height.',
                    'Extiende la cadera de golpe y deja que las pesas suban a la altura del pecho.',
                    'Estenda o quadril com explosão e deixe os pesos subirem até a altura do peito.',
                ],
                finish: BELLS_FALL,
            },
        },
        {
            id: 'dumbbell-swing',
            name: ['Dumbbell swing', 'Swing con mancuerna', 'Swing com halter'],
            aka: ['Vertical swing', 'Balanceo con mancuerna', 'Balanço com halter'],
            equipment: ['dumbbell'],
            level: 'beginner',
            steps: {
                setup: [
                    'Hold one end of a dumbbell in both hands, feet shoulder-width apart.',
                    'Sujeta una mancuerna por un extremo con ambas manos, con los pies al ancho de los hombros.',
                    'Segure um halter por uma das pontas com as duas mãos, com os pés na largura dos ombros.',
                ],
            },
        },
        {
            id: 'kettlebell-high-pull',
            name: ['Kettlebell high pull', 'Tirón alto con pesa rusa', 'High pull com kettlebell'],
            aka: ['Swing high pull', 'Swing con tirón', 'Swing com puxada'],
            equipment: ['kettlebell'],
            muscleGroup: 'fullBody',
            secondaryMuscles: ['upperBack', 'rearDelts', 'traps', 'forearms'],
            strains: ['lowerBack', 'hip', 'shoulder'],
            side: 'one',
            defaults: BALLISTIC,
            steps: {
                drive: [
                    'Snap your hips and, as it rises, draw your elbow back at shoulder height.',
                    'Extiende la cadera de golpe y, mientras sube la pesa, lleva el codo atrás a la altura del hombro.',
                    'Estenda o quadril com explosão e, enquanto o kettlebell sobe, puxe o cotovelo para trás na altura do ombro.',
                ],
                finish: BELL_FALLS,
            },
            cue: LEGS_THEN_ARMS,
        },
    ],
});
