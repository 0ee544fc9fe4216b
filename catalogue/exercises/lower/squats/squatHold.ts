import { defineFamily } from '../../family';
import { ACCESSORY, HOLD } from '../doses';
import {
    ARMS_FORWARD,
    FOLDING_AT_HIPS,
    HANDS_CLASPED,
    HOLD_AND_BREATHE,
    KNEES_OVER_TOES,
} from '../phrases/squats';
import { SHOULDER_WIDTH, WIDE_STANCE } from '../phrases/stances';

export const squatHold = defineFamily({
    id: 'squat-hold',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads'],
    secondaryMuscles: ['glutes', 'adductors'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    measure: 'time',
    defaults: HOLD,
    steps: {
        setup: [
            'Lean your back on a wall and walk your feet a step forward.',
            'Apoya la espalda en una pared y adelanta los pies un paso.',
            'Encoste as costas em uma parede e leve os pés um passo à frente.',
        ],
        lower: [
            'Sink until your thighs are level with the floor.',
            'Baja hasta que los muslos queden paralelos al suelo.',
            'Desça até as coxas ficarem paralelas ao chão.',
        ],
        add: null,
        hold: HOLD_AND_BREATHE,
    },
    cue: [
        'Knees stay over your ankles.',
        'Rodillas justo encima de los tobillos.',
        'Joelhos na linha dos tornozelos.',
    ],
    mistake: [
        'Creeping higher as the legs tire.',
        'Ir subiendo a medida que se cansan las piernas.',
        'Ir subindo conforme as pernas cansam.',
    ],
    variants: [
        {
            id: 'wall-sit',
            name: [
                'Wall sit',
                'Sentadilla isométrica en la pared',
                'Agachamento isométrico na parede',
            ],
            aka: [
                'Wall squat; Wall chair',
                'Silla en la pared; Sentadilla en pared',
                'Cadeirinha; Cadeira isométrica',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'weighted-wall-sit',
            name: [
                'Weighted wall sit',
                'Sentadilla isométrica en la pared con disco',
                'Agachamento isométrico na parede com anilha',
            ],
            aka: ['Plate wall sit', 'Silla en la pared con peso', 'Cadeirinha com peso'],
            equipment: ['plate'],
            level: 'intermediate',
            steps: {
                add: [
                    'Rest a plate on your thighs and steady it with your hands.',
                    'Apoya un disco sobre los muslos y sujétalo con las manos.',
                    'Apoie uma anilha sobre as coxas e segure-a com as mãos.',
                ],
            },
        },
        {
            id: 'single-leg-wall-sit',
            name: [
                'Single-leg wall sit',
                'Sentadilla isométrica en la pared a una pierna',
                'Agachamento isométrico unilateral na parede',
            ],
            aka: ['One-leg wall squat', 'Silla en la pared a una pierna', 'Cadeirinha unilateral'],
            equipment: ['bodyweight'],
            level: 'intermediate',
            stance: 'singleLeg',
            side: 'one',
            steps: {
                add: [
                    'Straighten one leg in front of you, hips level.',
                    'Estira una pierna al frente, con la cadera nivelada.',
                    'Estenda uma perna à frente, com o quadril nivelado.',
                ],
            },
        },
        {
            id: 'wall-sit-march',
            name: [
                'Wall sit march',
                'Marcha en sentadilla contra la pared',
                'Cadeirinha na parede com marcha',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            secondaryMuscles: ['glutes', 'hipFlexors', 'abs'],
            level: 'intermediate',
            side: 'alternating',
            steps: {
                hold: [
                    'Stay low and lift one foot, then the other.',
                    'Quédate abajo y levanta un pie y luego el otro.',
                    'Fique embaixo e tire um pé do chão, depois o outro.',
                ],
            },
        },
        {
            id: 'wall-sit-with-ball-squeeze',
            name: [
                'Wall sit with ball squeeze',
                'Sentadilla en la pared apretando un balón',
                'Cadeirinha na parede apertando a bola',
            ],
            equipment: ['medicineBall'],
            commonness: 4,
            mainMuscles: ['quads', 'adductors'],
            secondaryMuscles: ['glutes'],
            steps: {
                add: [
                    'Squeeze a light ball between your knees.',
                    'Aprieta un balón ligero entre las rodillas.',
                    'Aperte uma bola leve entre os joelhos.',
                ],
            },
        },
        {
            id: 'squat-hold',
            name: ['Squat hold', 'Sentadilla isométrica', 'Agachamento isométrico'],
            aka: [
                'Isometric squat; Static squat',
                'Sentadilla estática; Sentadilla mantenida',
                'Isometria de agachamento; Agachamento estático',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            mainMuscles: ['quads', 'glutes'],
            secondaryMuscles: ['adductors', 'abs'],
            steps: { setup: SHOULDER_WIDTH, add: ARMS_FORWARD },
            cue: KNEES_OVER_TOES,
        },
        {
            id: 'horse-stance',
            name: ['Horse stance', 'Postura del jinete', 'Postura do cavalo'],
            aka: [
                'Sumo squat hold; Ma bu',
                'Sentadilla sumo isométrica; Postura del caballo',
                'Agachamento sumô isométrico',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            mainMuscles: ['quads', 'adductors'],
            secondaryMuscles: ['glutes'],
            stance: 'wide',
            steps: { setup: WIDE_STANCE, add: HANDS_CLASPED },
            cue: KNEES_OVER_TOES,
        },
        {
            id: 'spanish-squat',
            name: ['Spanish squat', 'Sentadilla española', 'Agachamento espanhol'],
            aka: [
                'Band-supported squat',
                'Sentadilla con tirante; Sentadilla con cinturón ruso',
                'Spanish squat',
            ],
            equipment: ['band'],
            level: 'intermediate',
            measure: 'reps',
            defaults: ACCESSORY,
            steps: {
                setup: [
                    'Loop a strong anchored band behind both knees and step back until it is tight.',
                    'Pasa una banda fuerte y bien anclada por detrás de ambas rodillas y retrocede hasta tensarla.',
                    'Passe um elástico forte e bem preso por trás dos dois joelhos e recue até tensioná-lo.',
                ],
                lower: [
                    'Sit back against the band with your trunk and shins upright.',
                    'Baja la cadera apoyándote en la banda, con el tronco y las tibias verticales.',
                    'Agache apoiando-se no elástico, com o tronco e as canelas na vertical.',
                ],
                hold: [
                    'Pause, then straighten your knees to stand.',
                    'Haz una pausa y extiende las rodillas para subir.',
                    'Faça uma pausa e estenda os joelhos para subir.',
                ],
            },
            mistake: FOLDING_AT_HIPS,
        },
    ],
});
