import { defineFamily } from '../../family';
import { HIPS_LEVEL, HIPS_SAG, SHOULDERS_LEVEL, WRISTS_STRAIGHT } from '../advice';
import { BODY_IN_LINE, FROM_THE_KNEES } from '../phrases';
import {
    CHEST_BETWEEN_HANDS,
    CHEST_TO_FLOOR,
    ELBOWS_AT_45,
    ELBOWS_BRUSH_RIBS,
    PRESS_TO_STRAIGHT,
} from './phrases';

export const pushUp = defineFamily({
    id: 'push-up',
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
            'Place your hands on the floor, a little wider than your shoulders.',
            'Apoya las manos en el suelo, un poco más separadas que los hombros.',
            'Apoie as mãos no chão, um pouco mais afastadas que os ombros.',
        ],
        brace: BODY_IN_LINE,
        lower: CHEST_TO_FLOOR,
        press: PRESS_TO_STRAIGHT,
    },
    cue: ELBOWS_AT_45,
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'push-up',
            name: ['Push-up', 'Flexiones', 'Flexão de braço'],
            aka: [
                'Press-up; Pushup; Push ups',
                'Lagartijas; Flexiones de brazos; Flexiones de pecho; Flexiones en plancha',
                'Flexão; Flexões; Apoio de frente; Flexão de solo',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
        {
            id: 'knee-push-up',
            name: ['Knee push-up', 'Flexiones de rodillas', 'Flexão com joelhos apoiados'],
            aka: [
                'Kneeling push-up; Modified push-up; Push up (knees)',
                'Lagartijas con rodillas apoyadas',
                'Flexão de joelhos no chão; Flexão adaptada',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            steps: { brace: FROM_THE_KNEES },
            mistake: [
                'Leaving the hips behind so that only the head goes down.',
                'Dejar la cadera atrás y bajar solo la cabeza.',
                'Deixar o quadril para trás e descer só a cabeça.',
            ],
        },
        {
            id: 'wide-push-up',
            name: ['Wide push-up', 'Flexiones abiertas', 'Flexão aberta'],
            aka: ['Wide-grip push-up', 'Flexiones con agarre ancho', 'Flexão com mãos afastadas'],
            equipment: ['bodyweight'],
            commonness: 2,
            grip: 'wide',
            steps: {
                setup: [
                    'Place your hands on the floor, well outside shoulder width.',
                    'Apoya las manos en el suelo, bastante más separadas que los hombros.',
                    'Apoie as mãos no chão, bem mais afastadas que os ombros.',
                ],
            },
            cue: [
                'Keep your wrists under your elbows at the bottom.',
                'Abajo, mantén las muñecas bajo los codos.',
                'Embaixo, mantenha os punhos sob os cotovelos.',
            ],
        },
        {
            id: 'close-grip-push-up',
            name: ['Close-grip push-up', 'Flexiones cerradas', 'Flexão fechada'],
            aka: [
                'Triceps push-up; Narrow push-up; Military push-up',
                'Flexiones de tríceps; Flexiones militares',
                'Flexão para tríceps; Flexão militar',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            muscleGroup: 'triceps',
            mainMuscles: ['triceps', 'chest'],
            secondaryMuscles: ['frontDelts', 'abs'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 60 },
            grip: 'close',
            steps: {
                setup: [
                    'Place your hands on the floor, just inside shoulder width.',
                    'Apoya las manos en el suelo, algo más juntas que los hombros.',
                    'Apoie as mãos no chão, um pouco mais próximas que os ombros.',
                ],
            },
            cue: ELBOWS_BRUSH_RIBS,
        },
        {
            id: 'diamond-push-up',
            name: ['Diamond push-up', 'Flexiones diamante', 'Flexão diamante'],
            aka: ['Triangle push-up', 'Lagartijas diamante', 'Flexão triângulo'],
            equipment: ['bodyweight'],
            commonness: 2,
            muscleGroup: 'triceps',
            mainMuscles: ['triceps', 'chest'],
            secondaryMuscles: ['frontDelts', 'abs'],
            strains: ['wrist', 'elbow', 'shoulder'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 60 },
            grip: 'close',
            steps: {
                setup: [
                    'Join your thumbs and index fingers on the floor under your chest.',
                    'Junta los pulgares y los índices en el suelo, bajo el pecho.',
                    'Una os polegares e os indicadores no chão, abaixo do peito.',
                ],
                lower: [
                    'Lower until your chest almost touches your hands.',
                    'Baja hasta que el pecho casi toque las manos.',
                    'Desça até o peito quase tocar as mãos.',
                ],
            },
            cue: ELBOWS_BRUSH_RIBS,
        },
        {
            id: 'weighted-push-up',
            name: ['Weighted push-up', 'Flexiones con lastre', 'Flexão com carga'],
            aka: [
                'Plate push-up',
                'Flexiones con peso; Flexiones con disco',
                'Flexão com peso; Flexão com anilha',
            ],
            equipment: ['plate'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 30, restS: 90 },
            steps: {
                setup: [
                    'Set your hands on the floor and have someone lay a plate on your upper back.',
                    'Apoya las manos en el suelo y pide que te coloquen un disco en la espalda alta.',
                    'Apoie as mãos no chão e peça para alguém colocar uma anilha no alto das suas costas.',
                ],
            },
        },
        {
            id: 'band-resisted-push-up',
            name: ['Band-resisted push-up', 'Flexiones con banda', 'Flexão com elástico'],
            aka: ['Banded push-up', 'Flexiones con goma', 'Flexão com faixa elástica'],
            equipment: ['band'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 60 },
            steps: {
                setup: [
                    'Run a band across your upper back and pin its ends to the floor under your hands.',
                    'Pasa una banda por la espalda alta y sujeta los extremos contra el suelo con las manos.',
                    'Passe um elástico pelo alto das costas e prenda as pontas no chão com as mãos.',
                ],
            },
        },
        {
            id: 'deficit-push-up',
            name: ['Deficit push-up', 'Flexiones con déficit', 'Flexão com déficit'],
            aka: ['Deep push-up', 'Flexiones profundas', 'Flexão profunda'],
            equipment: ['plate'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 75 },
            steps: {
                setup: [
                    'Put each hand on a low, stable stack of plates.',
                    'Apoya cada mano en una pila de discos baja y estable.',
                    'Apoie cada mão em uma pilha de anilhas baixa e firme.',
                ],
                lower: CHEST_BETWEEN_HANDS,
            },
        },
        {
            id: 'dumbbell-push-up',
            name: ['Dumbbell push-up', 'Flexiones sobre mancuernas', 'Flexão sobre halteres'],
            aka: [
                'Neutral-grip push-up; Parallette push-up; Push-up on handles',
                'Flexiones con agarres',
                'Flexão com apoios',
            ],
            equipment: ['dumbbell'],
            strains: ['shoulder'],
            grip: 'neutral',
            steps: {
                setup: [
                    'Grip two flat-sided dumbbells on the floor under your shoulders, palms facing in.',
                    'Agarra dos mancuernas hexagonales en el suelo, bajo los hombros, con las palmas enfrentadas.',
                    'Segure dois halteres sextavados no chão, sob os ombros, com as palmas voltadas para dentro.',
                ],
                lower: CHEST_BETWEEN_HANDS,
            },
            cue: WRISTS_STRAIGHT,
        },
        {
            id: 'hand-release-push-up',
            name: [
                'Hand-release push-up',
                'Flexiones con despegue de manos',
                'Flexão tirando as mãos do chão',
            ],
            aka: ['HRPU; Dead-stop push-up', 'Flexiones hand release', 'Flexão hand release'],
            equipment: ['bodyweight'],
            steps: {
                lower: [
                    'Lower all the way to the floor and lift your hands for a moment.',
                    'Baja hasta apoyar el pecho y despega las manos un instante.',
                    'Desça até apoiar o peito e tire as mãos do chão por um instante.',
                ],
                press: [
                    'Plant your hands again and press up in one piece.',
                    'Vuelve a apoyar las manos y sube en bloque.',
                    'Apoie as mãos de novo e suba com o corpo em bloco.',
                ],
            },
        },
        {
            id: 'staggered-push-up',
            name: [
                'Staggered push-up',
                'Flexiones con manos desfasadas',
                'Flexão com mãos desalinhadas',
            ],
            aka: [
                'Offset push-up; Staggered-hand push-up',
                'Flexiones espartanas; Flexiones asimétricas',
                'Flexão espartana; Flexão assimétrica',
            ],
            equipment: ['bodyweight'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 25, restS: 60 },
            side: 'one',
            steps: {
                setup: [
                    'Place one hand ahead of your shoulder and the other beside your ribs.',
                    'Apoya una mano por delante del hombro y la otra a la altura de las costillas.',
                    'Apoie uma mão à frente do ombro e a outra na altura das costelas.',
                ],
            },
            cue: SHOULDERS_LEVEL,
        },
        {
            id: 'single-leg-push-up',
            name: [
                'Single-leg push-up',
                'Flexiones con una pierna elevada',
                'Flexão com uma perna elevada',
            ],
            aka: ['Three-point push-up', 'Flexiones en tres apoyos', 'Flexão em três apoios'],
            equipment: ['bodyweight'],
            commonness: 4,
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 25, restS: 60 },
            side: 'one',
            steps: {
                brace: [
                    'Straighten your legs, then hold one foot just off the floor.',
                    'Estira las piernas y mantén un pie en el aire.',
                    'Estenda as pernas e mantenha um pé fora do chão.',
                ],
            },
            cue: HIPS_LEVEL,
        },
    ],
});
