import { defineFamily } from '../../family';
import { ARCHING_BACK, HIPS_LEVEL } from '../advice';
import { ALL_FOURS, RETURN_AND_SWITCH } from '../phrases';
import { DUMBBELL_OVER_CHEST, LOWER_BACK_DOWN, REACH_OPPOSITES, TABLETOP_LEGS } from './phrases';

export const deadBug = defineFamily({
    id: 'dead-bug',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['obliques', 'hipFlexors'],
    strains: [],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 45, restS: 45 },
    position: 'supine',
    side: 'alternating',
    steps: {
        setup: TABLETOP_LEGS,
        arms: [
            'Point both arms at the ceiling.',
            'Estira los dos brazos hacia el techo.',
            'Estenda os dois braços para o teto.',
        ],
        reach: [
            'Lower one arm and the opposite leg until they almost touch the floor.',
            'Baja un brazo y la pierna contraria hasta casi tocar el suelo.',
            'Desça um braço e a perna oposta até quase tocarem o chão.',
        ],
        finish: RETURN_AND_SWITCH,
    },
    cue: LOWER_BACK_DOWN,
    mistake: ARCHING_BACK,
    variants: [
        {
            id: 'dead-bug',
            name: ['Dead bug', 'Dead bug', 'Dead bug'],
            aka: ['Deadbug', 'Bicho muerto; Insecto muerto', 'Inseto morto'],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'weighted-dead-bug',
            name: ['Weighted dead bug', 'Dead bug con mancuerna', 'Dead bug com halter'],
            equipment: ['dumbbell'],
            level: 'intermediate',
            steps: {
                arms: DUMBBELL_OVER_CHEST,
                reach: [
                    'Lower the weight behind your head as you straighten one leg.',
                    'Baja el peso por detrás de la cabeza mientras estiras una pierna.',
                    'Desça o peso para trás da cabeça enquanto estende uma perna.',
                ],
            },
        },
        {
            id: 'stability-ball-dead-bug',
            name: ['Stability ball dead bug', 'Dead bug con fitball', 'Dead bug com bola suíça'],
            equipment: ['stabilityBall'],
            steps: {
                arms: [
                    'Squeeze a stability ball between your hands and knees.',
                    'Aprieta un fitball entre las manos y las rodillas.',
                    'Aperte a bola suíça entre as mãos e os joelhos.',
                ],
            },
        },
    ],
});

export const birdDog = defineFamily({
    id: 'bird-dog',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['lowerBack', 'abs'],
    secondaryMuscles: ['glutes', 'frontDelts'],
    strains: ['wrist'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 45, restS: 45 },
    position: 'quadruped',
    side: 'alternating',
    steps: { setup: ALL_FOURS, move: REACH_OPPOSITES, finish: RETURN_AND_SWITCH },
    cue: HIPS_LEVEL,
    mistake: ARCHING_BACK,
    variants: [
        {
            id: 'bird-dog',
            name: ['Bird dog', 'Bird dog', 'Perdigueiro'],
            aka: [
                'Quadruped arm and leg raise',
                'Perro de caza; Superman en cuadrupedia',
                'Bird dog; Superman em quatro apoios',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'bird-dog-crunch',
            name: [
                'Bird dog crunch',
                'Bird dog con codo a rodilla',
                'Perdigueiro com cotovelo no joelho',
            ],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 10, workS: 35, restS: 45 },
            side: 'one',
            steps: {
                finish: [
                    'Bring that elbow and knee together under your body, then reach out again.',
                    'Junta ese codo y esa rodilla bajo el cuerpo y vuelve a estirarlos.',
                    'Junte esse cotovelo e esse joelho sob o corpo e estenda-os de novo.',
                ],
            },
        },
    ],
});
