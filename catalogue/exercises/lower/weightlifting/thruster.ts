import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BALLISTIC, HIGH_REPS } from '../doses';
import {
    BALL_AT_CHEST,
    BAND_AT_SHOULDERS,
    DUMBBELLS_RACKED,
    DUMBBELL_RACKED,
    KETTLEBELLS_RACKED,
    KETTLEBELL_RACKED,
    LANDMINE_AT_CHEST,
} from '../phrases/holds';
import { SIT_BETWEEN_HEELS } from '../phrases/squats';
import { SHOULDER_WIDTH } from '../phrases/stances';
import {
    BAR_ON_SHOULDERS,
    LANDMINE_AT_SHOULDER,
    LEGS_THEN_ARMS,
    PRESSING_EARLY,
} from '../phrases/weightlifting';

const BACK_TO_ONE_SHOULDER: Translated = [
    'Lower the weight to your shoulder and flow into the next squat.',
    'Baja el peso al hombro y enlaza con la siguiente sentadilla.',
    'Desça o peso até o ombro e emende no próximo agachamento.',
];

const PRESS_LANDMINE_AWAY: Translated = [
    'Stand up fast and press the bar up and forward.',
    'Sube rápido y empuja la barra arriba y al frente.',
    'Suba rápido e empurre a barra para cima e para a frente.',
];

const BACK_TO_CHEST: Translated = [
    'Lower your hands to your chest and flow into the next squat.',
    'Baja las manos al pecho y enlaza con la siguiente sentadilla.',
    'Desça as mãos até o peito e emende no próximo agachamento.',
];

export const thruster = defineFamily({
    id: 'thruster',
    pattern: 'squat',
    muscleGroup: 'fullBody',
    mainMuscles: ['quads', 'glutes', 'frontDelts'],
    secondaryMuscles: ['triceps', 'abs', 'upperBack'],
    strains: ['knee', 'shoulder'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: BALLISTIC,
    steps: {
        hold: BALL_AT_CHEST,
        stance: SHOULDER_WIDTH,
        lower: SIT_BETWEEN_HEELS,
        drive: [
            'Stand up fast and carry that drive into a press overhead.',
            'Sube rápido y aprovecha el impulso para empujar por encima de la cabeza.',
            'Suba rápido e aproveite o impulso para empurrar acima da cabeça.',
        ],
        finish: [
            'Lower your hands to your shoulders and flow into the next squat.',
            'Baja las manos a los hombros y enlaza con la siguiente sentadilla.',
            'Desça as mãos até os ombros e emende no próximo agachamento.',
        ],
    },
    cue: LEGS_THEN_ARMS,
    mistake: PRESSING_EARLY,
    variants: [
        {
            id: 'barbell-thruster',
            name: ['Barbell thruster', 'Thruster con barra', 'Thruster com barra'],
            aka: [
                'Thruster; Barbell squat to press',
                'Thruster; Sentadilla con press con barra',
                'Thruster; Agachamento com desenvolvimento com barra',
            ],
            equipment: ['barbell'],
            commonness: 2,
            strains: ['knee', 'shoulder', 'wrist', 'lowerBack'],
            steps: { hold: BAR_ON_SHOULDERS },
        },
        {
            id: 'wall-ball',
            name: ['Wall ball', 'Wall ball', 'Wall ball'],
            aka: [
                'Wall balls; Wall ball shot; Hyrox wall balls',
                'Lanzamiento de balón a la pared; Balón a la pared',
                'Arremesso de bola na parede; Bola na parede',
            ],
            equipment: ['medicineBall'],
            commonness: 2,
            level: 'beginner',
            defaults: HIGH_REPS,
            steps: {
                stance: [
                    "Face the wall an arm's length away, feet shoulder-width apart.",
                    'Ponte frente a la pared, a un brazo de distancia y con los pies al ancho de los hombros.',
                    'Fique de frente para a parede, a um braço de distância, com os pés na largura dos ombros.',
                ],
                lower: [
                    'Squat until your hips are below your knees.',
                    'Baja hasta que la cadera quede por debajo de las rodillas.',
                    'Agache até o quadril passar da linha dos joelhos.',
                ],
                drive: [
                    'Stand up fast and throw the ball at the target.',
                    'Sube rápido y lanza el balón a la diana.',
                    'Suba rápido e arremesse a bola no alvo.',
                ],
                finish: [
                    'Catch it high and sink straight into the next squat.',
                    'Recíbelo arriba y baja directamente a la siguiente sentadilla.',
                    'Receba-a no alto e já desça para o próximo agachamento.',
                ],
            },
        },
        {
            id: 'dumbbell-thruster',
            name: ['Dumbbell thruster', 'Thruster con mancuernas', 'Thruster com halteres'],
            aka: [
                'Dumbbell squat to press',
                'Sentadilla con press con mancuernas',
                'Agachamento com desenvolvimento com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            level: 'beginner',
            steps: { hold: DUMBBELLS_RACKED },
        },
        {
            id: 'one-arm-dumbbell-thruster',
            name: [
                'One-arm dumbbell thruster',
                'Thruster con una mancuerna',
                'Thruster unilateral com halter',
            ],
            equipment: ['dumbbell'],
            secondaryMuscles: ['triceps', 'obliques'],
            side: 'one',
            steps: { hold: DUMBBELL_RACKED, finish: BACK_TO_ONE_SHOULDER },
        },
        {
            id: 'kettlebell-thruster',
            name: ['Kettlebell thruster', 'Thruster con pesas rusas', 'Thruster com kettlebells'],
            aka: [
                'Double kettlebell thruster',
                'Thruster con dos kettlebells',
                'Thruster duplo com kettlebell',
            ],
            equipment: ['kettlebell'],
            steps: { hold: KETTLEBELLS_RACKED },
        },
        {
            id: 'one-arm-kettlebell-thruster',
            name: [
                'One-arm kettlebell thruster',
                'Thruster con una pesa rusa',
                'Thruster unilateral com kettlebell',
            ],
            equipment: ['kettlebell'],
            secondaryMuscles: ['triceps', 'obliques'],
            side: 'one',
            steps: { hold: KETTLEBELL_RACKED, finish: BACK_TO_ONE_SHOULDER },
        },
        {
            id: 'landmine-thruster',
            name: ['Landmine thruster', 'Thruster con landmine', 'Thruster no landmine'],
            aka: [
                'Landmine squat to press; Landmine linear jammer',
                'Sentadilla con press en landmine',
                'Agachamento com desenvolvimento no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            level: 'beginner',
            steps: { hold: LANDMINE_AT_CHEST, drive: PRESS_LANDMINE_AWAY, finish: BACK_TO_CHEST },
        },
        {
            id: 'one-arm-landmine-thruster',
            name: [
                'One-arm landmine thruster',
                'Thruster con landmine a una mano',
                'Thruster unilateral no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            commonness: 4,
            secondaryMuscles: ['triceps', 'obliques'],
            side: 'one',
            steps: {
                hold: LANDMINE_AT_SHOULDER,
                drive: PRESS_LANDMINE_AWAY,
                finish: BACK_TO_ONE_SHOULDER,
            },
        },
        {
            id: 'band-thruster',
            name: ['Band thruster', 'Thruster con banda', 'Thruster com elástico'],
            aka: [
                'Band squat to press',
                'Sentadilla con press con banda',
                'Agachamento com desenvolvimento com elástico',
            ],
            equipment: ['band'],
            level: 'beginner',
            defaults: HIGH_REPS,
            steps: { hold: BAND_AT_SHOULDERS },
        },
        {
            id: 'medicine-ball-thruster',
            name: [
                'Medicine ball thruster',
                'Thruster con balón medicinal',
                'Thruster com medicine ball',
            ],
            equipment: ['medicineBall'],
            level: 'beginner',
            defaults: HIGH_REPS,
            steps: { finish: BACK_TO_CHEST },
        },
    ],
});
