import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { FORCING_RANGE } from '../advice';
import { ON_ONE_LEG, RETURN_AND_SWITCH, REVERSE_HALFWAY, STAND_HIP_WIDTH } from '../phrases';
import { COMFORTABLE_RANGE } from './phrases';

const BUILD_RANGE: Translated = [
    'Let each swing go a little further.',
    'Amplía un poco el recorrido en cada balanceo.',
    'Aumente um pouco a amplitude a cada balanço.',
];

export const standingHipMobility = defineFamily({
    id: 'standing-hip-mobility',
    pattern: 'mobility',
    muscleGroup: 'hips',
    mainMuscles: ['hipFlexors', 'hamstrings'],
    secondaryMuscles: ['glutes'],
    strains: [],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 2, reps: 12, workS: 25, restS: 15 },
    position: 'standing',
    steps: { setup: STAND_HIP_WIDTH, move: null, finish: RETURN_AND_SWITCH },
    cue: COMFORTABLE_RANGE,
    mistake: FORCING_RANGE,
    variants: [
        {
            id: 'leg-swings',
            name: ['Leg swings', 'Balanceo de pierna', 'Balanço de perna'],
            aka: [
                'Front-to-back leg swings; Front leg raise',
                'Balanceos frontales de pierna',
                'Pêndulo de perna',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            side: 'one',
            steps: {
                setup: ON_ONE_LEG,
                move: [
                    'Swing the free leg forward and back with your torso upright.',
                    'Balancea la pierna libre adelante y atrás con el torso erguido.',
                    'Balance a perna livre para a frente e para trás com o tronco ereto.',
                ],
                finish: BUILD_RANGE,
            },
        },
        {
            id: 'lateral-leg-swings',
            name: ['Lateral leg swings', 'Balanceo lateral de pierna', 'Balanço lateral de perna'],
            aka: ['Side-to-side leg swings; Cross-body leg swings', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['adductors', 'abductors'],
            side: 'one',
            steps: {
                setup: ON_ONE_LEG,
                move: [
                    'Swing the free leg across your body and out to the side.',
                    'Balancea la pierna libre por delante del cuerpo y hacia fuera.',
                    'Balance a perna livre pela frente do corpo e para fora.',
                ],
                finish: BUILD_RANGE,
            },
        },
        {
            id: 'hip-circles',
            name: ['Hip circles', 'Círculos de cadera', 'Círculos com o quadril'],
            aka: ['Hip rotations', 'Rotación de cadera', 'Rotação de quadril; Rotação da anca'],
            equipment: ['bodyweight'],
            mainMuscles: ['hipFlexors', 'obliques'],
            secondaryMuscles: ['lowerBack', 'glutes'],
            measure: 'time',
            defaults: { sets: 2, workS: 30, restS: 15 },
            steps: {
                move: [
                    'With your hands on your waist, draw wide circles with your hips.',
                    'Con las manos en la cintura, dibuja círculos amplios con la cadera.',
                    'Com as mãos na cintura, desenhe círculos amplos com o quadril.',
                ],
                finish: REVERSE_HALFWAY,
            },
        },
        {
            id: 'standing-hip-opener',
            name: [
                'Standing hip opener',
                'Aperturas de cadera de pie',
                'Abertura de quadril em pé',
            ],
            aka: [
                'Open the gate; Standing hip CARs',
                'Abrir la puerta; Paso de valla',
                'Passagem de barreira',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['hipFlexors', 'adductors'],
            defaults: { sets: 2, reps: 12, workS: 35, restS: 15 },
            side: 'alternating',
            steps: {
                move: [
                    'Lift one knee to hip height and circle it out to the side.',
                    'Sube una rodilla a la altura de la cadera y ábrela en círculo hacia fuera.',
                    'Suba um joelho até a altura do quadril e abra-o em círculo para fora.',
                ],
            },
        },
        {
            id: 'standing-knee-hug',
            name: ['Standing knee hug', 'Rodilla al pecho de pie', 'Joelho ao peito em pé'],
            aka: ['Walking knee hug', 'Abrazo de rodilla', 'Abraço no joelho'],
            equipment: ['bodyweight'],
            mainMuscles: ['glutes'],
            secondaryMuscles: ['hamstrings'],
            defaults: { sets: 2, reps: 10, workS: 35, restS: 15 },
            side: 'alternating',
            steps: {
                move: [
                    'Lift one knee and hug it to your chest for a moment.',
                    'Sube una rodilla y abrázala un instante contra el pecho.',
                    'Suba um joelho e abrace-o contra o peito por um instante.',
                ],
            },
        },
        {
            id: 'straight-leg-kicks',
            name: ['Straight-leg kicks', 'Patadas con pierna recta', 'Chute com perna estendida'],
            aka: ['Toy soldiers; Frankenstein walk; Hamstring kicks', 'Soldaditos', 'Soldadinho'],
            equipment: ['bodyweight'],
            mainMuscles: ['hamstrings'],
            secondaryMuscles: ['hipFlexors'],
            side: 'alternating',
            steps: {
                move: [
                    'Kick one straight leg up towards the opposite hand.',
                    'Sube una pierna estirada hacia la mano contraria.',
                    'Chute uma perna estendida em direção à mão oposta.',
                ],
            },
        },
        {
            id: 'hamstring-sweep',
            name: [
                'Hamstring sweep',
                'Barrido de isquiotibiales',
                'Alongamento dinâmico de posteriores',
            ],
            aka: ['Hamstring scoops; Floor sweep', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['hamstrings'],
            secondaryMuscles: ['calves'],
            defaults: { sets: 2, reps: 10, workS: 35, restS: 15 },
            side: 'alternating',
            steps: {
                move: [
                    'Set one heel forward, push your hips back and sweep your hands past that foot.',
                    'Adelanta un talón, lleva la cadera atrás y pasa las manos junto a ese pie.',
                    'Ponha um calcanhar à frente, leve o quadril para trás e passe as mãos rente a esse pé.',
                ],
            },
        },
        {
            id: 'squat-to-stand',
            name: [
                'Squat to stand',
                'Sentadilla sujetando los pies',
                'Agachamento segurando os pés',
            ],
            aka: ['Bootstrapper; Sumo squat to stand', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['hamstrings', 'adductors'],
            secondaryMuscles: ['glutes', 'lowerBack'],
            strains: ['knee', 'lowerBack'],
            defaults: { sets: 2, reps: 8, workS: 40, restS: 15 },
            steps: {
                setup: [
                    'With your feet wide, bend over and hold your toes.',
                    'Separa los pies, inclínate y sujétalos por las puntas.',
                    'Afaste os pés, incline-se e segure-os pelas pontas.',
                ],
                move: [
                    'Pull your hips down into a deep squat and lift your chest.',
                    'Baja la cadera a una sentadilla profunda y eleva el pecho.',
                    'Desça o quadril em um agachamento profundo e abra o peito.',
                ],
                finish: [
                    'Without letting go, raise your hips until your legs are nearly straight.',
                    'Sin soltar, sube la cadera hasta casi estirar las piernas.',
                    'Sem soltar, suba o quadril até quase estender as pernas.',
                ],
            },
        },
        {
            id: 'elephant-walk',
            name: ['Elephant walk', 'Paso del elefante', 'Passo do elefante'],
            equipment: ['bodyweight'],
            commonness: 4,
            muscleGroup: 'hamstrings',
            mainMuscles: ['hamstrings'],
            secondaryMuscles: ['calves'],
            strains: ['lowerBack'],
            defaults: { sets: 2, reps: 20, workS: 40, restS: 15 },
            position: 'bentOver',
            side: 'alternating',
            steps: {
                setup: [
                    'Fold forward with your knees bent and put your hands on the floor.',
                    'Inclínate con las rodillas flexionadas y apoya las manos en el suelo.',
                    'Incline-se com os joelhos flexionados e apoie as mãos no chão.',
                ],
                move: [
                    'Straighten one knee while the other stays bent.',
                    'Estira una rodilla mientras la otra sigue flexionada.',
                    'Estenda um joelho enquanto o outro continua flexionado.',
                ],
            },
        },
    ],
});
