import { defineFamily } from '../../family';
import { BALLISTIC, HIGH_REPS } from '../doses';
import { SIT_BETWEEN_HEELS } from '../phrases/squats';
import { SHOULDER_WIDTH } from '../phrases/stances';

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
        hold: [
            'Rest the bar on the front of your shoulders with a full grip, elbows just ahead of it.',
            'Apoya la barra delante de los hombros, con las manos cerradas y los codos algo adelantados.',
            'Apoie a barra na frente dos ombros, com as mãos fechadas e os cotovelos um pouco à frente.',
        ],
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
    cue: [
        'Legs first, then arms.',
        'Primero las piernas, luego los brazos.',
        'Primeiro as pernas, depois os braços.',
    ],
    mistake: [
        'Pressing before the hips have opened.',
        'Empujar con los brazos antes de extender la cadera.',
        'Empurrar com os braços antes de estender o quadril.',
    ],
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
        },
        {
            id: 'wall-ball',
            name: ['Wall ball', 'Wall ball', 'Wall ball'],
            aka: [
                'Wall balls; Wall ball shot',
                'Lanzamiento de balón a la pared; Balón a la pared',
                'Arremesso de bola na parede; Bola na parede',
            ],
            equipment: ['medicineBall'],
            commonness: 2,
            level: 'beginner',
            defaults: HIGH_REPS,
            steps: {
                hold: [
                    'Hold a medicine ball at your chest, elbows under it.',
                    'Sostén un balón medicinal frente al pecho, con los codos debajo.',
                    'Segure uma medicine ball na altura do peito, com os cotovelos por baixo.',
                ],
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
                    'Recíbelo arriba y baja directo a la siguiente sentadilla.',
                    'Receba-a no alto e já desça para o próximo agachamento.',
                ],
            },
        },
    ],
});
