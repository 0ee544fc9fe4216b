import { defineFamily } from '../../family';
import { HIPS_SAG, SHOULDERS_LEVEL } from '../advice';
import { BODY_IN_LINE, FROM_THE_KNEES, SHINS_ON_BALL } from '../phrases';
import {
    CHEST_BETWEEN_HANDS,
    ELBOWS_AT_45,
    ELBOWS_BRUSH_RIBS,
    FACE_TO_FLOOR,
    PRESS_TO_STRAIGHT,
} from './phrases';

export const raisedPushUp = defineFamily({
    id: 'raised-push-up',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'frontDelts', 'abs'],
    strains: ['wrist', 'shoulder'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
    position: 'plank',
    steps: {
        setup: [
            'Put your hands on the edge of a bench, a little wider than your shoulders.',
            'Apoya las manos en el borde de un banco, algo más separadas que los hombros.',
            'Apoie as mãos na borda de um banco, um pouco mais afastadas que os ombros.',
        ],
        brace: BODY_IN_LINE,
        lower: [
            'Lower your chest to the edge of the bench.',
            'Baja el pecho hasta el borde del banco.',
            'Desça o peito até a borda do banco.',
        ],
        press: PRESS_TO_STRAIGHT,
    },
    cue: ELBOWS_AT_45,
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'incline-push-up',
            name: ['Incline push-up', 'Flexiones inclinadas', 'Flexão inclinada'],
            aka: [
                'Hands-elevated push-up; Bench push-up',
                'Flexiones con manos elevadas',
                'Flexão com mãos no banco',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 2,
        },
        {
            id: 'close-grip-incline-push-up',
            name: [
                'Close-grip incline push-up',
                'Flexiones inclinadas cerradas',
                'Flexão inclinada fechada',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 4,
            muscleGroup: 'triceps',
            mainMuscles: ['triceps', 'chest'],
            secondaryMuscles: ['frontDelts', 'abs'],
            grip: 'close',
            steps: {
                setup: [
                    'Put your hands close together on the edge of a bench.',
                    'Apoya las manos casi juntas en el borde de un banco.',
                    'Apoie as mãos quase juntas na borda de um banco.',
                ],
            },
            cue: ELBOWS_BRUSH_RIBS,
        },
        {
            id: 'kneeling-incline-push-up',
            name: [
                'Kneeling incline push-up',
                'Flexiones inclinadas de rodillas',
                'Flexão inclinada com joelhos apoiados',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 4,
            steps: { brace: FROM_THE_KNEES },
        },
        {
            id: 'wall-push-up',
            name: ['Wall push-up', 'Flexiones en la pared', 'Flexão na parede'],
            aka: [
                'Push-up against wall; Standing push-up',
                'Lagartijas en la pared',
                'Flexão em pé',
            ],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 15, workS: 35, restS: 45 },
            position: 'standing',
            steps: {
                setup: [
                    'Stand a long step from a wall and put your hands on it at chest height.',
                    'Colócate a un paso largo de la pared y apoya las manos a la altura del pecho.',
                    'Fique a um passo largo da parede e apoie as mãos na altura do peito.',
                ],
                lower: [
                    'Bend your elbows until your face is close to the wall.',
                    'Flexiona los codos hasta acercar la cara a la pared.',
                    'Flexione os cotovelos até aproximar o rosto da parede.',
                ],
            },
        },
        {
            id: 'decline-push-up',
            name: ['Decline push-up', 'Flexiones declinadas', 'Flexão declinada'],
            aka: [
                'Feet-elevated push-up',
                'Flexiones con pies elevados',
                'Flexão com pés no banco',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 2,
            mainMuscles: ['chest', 'frontDelts'],
            secondaryMuscles: ['triceps', 'abs'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 60 },
            steps: {
                setup: [
                    'Put your feet on a bench and your hands on the floor under your shoulders.',
                    'Apoya los pies en un banco y las manos en el suelo, bajo los hombros.',
                    'Apoie os pés em um banco e as mãos no chão, sob os ombros.',
                ],
                lower: FACE_TO_FLOOR,
            },
        },
        {
            id: 'stability-ball-push-up',
            name: ['Stability ball push-up', 'Flexiones sobre fitball', 'Flexão na bola suíça'],
            aka: [
                'Exercise ball push-up; Swiss ball push-up',
                'Flexiones sobre pelota suiza',
                'Flexão na bola de pilates',
            ],
            equipment: ['stabilityBall'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
            steps: {
                setup: [
                    'Press your hands into the top of a stability ball, fingers pointing out.',
                    'Apoya las manos sobre un fitball con los dedos hacia fuera.',
                    'Apoie as mãos sobre a bola suíça com os dedos para fora.',
                ],
                lower: [
                    'Lower slowly until your chest brushes the ball.',
                    'Baja despacio hasta rozar la pelota con el pecho.',
                    'Desça devagar até o peito encostar na bola.',
                ],
            },
        },
        {
            id: 'stability-ball-decline-push-up',
            name: [
                'Stability ball decline push-up',
                'Flexiones con pies en fitball',
                'Flexão com pés na bola suíça',
            ],
            equipment: ['stabilityBall'],
            commonness: 4,
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
            steps: { setup: SHINS_ON_BALL, lower: FACE_TO_FLOOR },
        },
        {
            id: 'bosu-push-up',
            name: ['BOSU push-up', 'Flexiones en BOSU', 'Flexão no BOSU'],
            aka: ['Balance trainer push-up', 'Flexiones en semiesfera', 'Flexão na meia bola'],
            equipment: ['other'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
            steps: {
                setup: [
                    'Turn a BOSU dome side down and grip the edges of its platform.',
                    'Coloca el BOSU con la cúpula hacia abajo y agarra los bordes de la plataforma.',
                    'Vire o BOSU com a cúpula para baixo e segure as bordas da plataforma.',
                ],
                lower: [
                    'Lower your chest to the platform, keeping it level.',
                    'Baja el pecho hacia la plataforma sin que se incline.',
                    'Desça o peito até a plataforma sem deixá-la inclinar.',
                ],
            },
        },
        {
            id: 'medicine-ball-push-up',
            name: [
                'Medicine ball push-up',
                'Flexiones sobre balón medicinal',
                'Flexão na medicine ball',
            ],
            equipment: ['medicineBall'],
            muscleGroup: 'triceps',
            mainMuscles: ['triceps', 'chest'],
            secondaryMuscles: ['frontDelts', 'abs'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 60 },
            steps: {
                setup: [
                    'Put both hands on a medicine ball under your chest.',
                    'Apoya las dos manos en un balón medicinal, bajo el pecho.',
                    'Apoie as duas mãos em uma medicine ball, abaixo do peito.',
                ],
                lower: [
                    'Lower slowly until your chest is just above your hands.',
                    'Baja despacio hasta que el pecho quede justo sobre las manos.',
                    'Desça devagar até o peito ficar logo acima das mãos.',
                ],
            },
            cue: ELBOWS_BRUSH_RIBS,
        },
        {
            id: 'uneven-medicine-ball-push-up',
            name: [
                'Uneven medicine ball push-up',
                'Flexiones con una mano en balón',
                'Flexão com uma mão na medicine ball',
            ],
            aka: [
                'One-arm biased push-up; Rolling medicine ball push-up',
                'Flexiones desniveladas',
                'Flexão desnivelada',
            ],
            equipment: ['medicineBall'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 25, restS: 60 },
            side: 'one',
            steps: {
                setup: [
                    'Put one hand on a medicine ball and the other on the floor.',
                    'Apoya una mano en un balón medicinal y la otra en el suelo.',
                    'Apoie uma mão na medicine ball e a outra no chão.',
                ],
                lower: CHEST_BETWEEN_HANDS,
            },
            cue: SHOULDERS_LEVEL,
        },
    ],
});
