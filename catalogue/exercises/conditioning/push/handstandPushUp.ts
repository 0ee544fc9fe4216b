import { defineFamily } from '../../family';
import { KICK_UP_TO_WALL } from '../phrases';
import { INVERTED_V, PRESS_TO_STRAIGHT } from './phrases';

export const handstandPushUp = defineFamily({
    id: 'handstand-push-up',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts', 'triceps'],
    secondaryMuscles: ['sideDelts', 'traps', 'abs'],
    strains: ['shoulder', 'wrist', 'neck'],
    level: 'advanced',
    measure: 'reps',
    defaults: { sets: 3, reps: 5, workS: 25, restS: 120 },
    position: 'inverted',
    steps: {
        setup: KICK_UP_TO_WALL,
        lower: [
            'Bend your elbows until your head lightly touches the floor ahead of your hands.',
            'Flexiona los codos hasta rozar el suelo con la cabeza, por delante de las manos.',
            'Flexione os cotovelos até a cabeça tocar de leve o chão, à frente das mãos.',
        ],
        press: PRESS_TO_STRAIGHT,
    },
    cue: [
        'Your head and hands should form a triangle at the bottom.',
        'Abajo, la cabeza y las manos deben formar un triángulo.',
        'Embaixo, a cabeça e as mãos devem formar um triângulo.',
    ],
    mistake: [
        'Flaring the elbows and dropping onto the head.',
        'Abrir los codos y caer sobre la cabeza.',
        'Abrir os cotovelos e cair sobre a cabeça.',
    ],
    variants: [
        {
            id: 'handstand-push-up',
            name: ['Handstand push-up', 'Flexiones en parada de manos', 'Flexão em parada de mãos'],
            aka: [
                'HSPU; Strict handstand push-up; Wall handstand push-up',
                'Flexiones de pino; Flexiones verticales',
                'Flexão de ponta-cabeça; Flexão em pino',
            ],
            equipment: ['bodyweight'],
        },
        {
            id: 'kipping-handstand-push-up',
            name: [
                'Kipping handstand push-up',
                'Flexiones en parada de manos con kipping',
                'Flexão em parada de mãos com kipping',
            ],
            aka: ['Kipping HSPU', 'Flexiones de pino con kipping', 'HSPU com kipping'],
            equipment: ['bodyweight'],
            pattern: 'gymnastics',
            defaults: { sets: 3, reps: 8, workS: 30, restS: 120 },
            steps: {
                press: [
                    'Tuck your knees, then kick up hard and finish with your arms.',
                    'Recoge las rodillas, patea con fuerza hacia arriba y termina con los brazos.',
                    'Recolha os joelhos, chute forte para cima e termine com os braços.',
                ],
            },
        },
        {
            id: 'deficit-handstand-push-up',
            name: [
                'Deficit handstand push-up',
                'Flexiones en parada de manos con déficit',
                'Flexão em parada de mãos com déficit',
            ],
            aka: ['Deficit HSPU', 'Flexiones de pino con déficit', 'HSPU com déficit'],
            equipment: ['plate'],
            commonness: 4,
            defaults: { sets: 3, reps: 3, workS: 20, restS: 150 },
            steps: {
                setup: [
                    'Put your hands on two stacks of plates by a wall and kick up to a handstand.',
                    'Apoya las manos en dos pilas de discos junto a la pared y sube a la parada de manos.',
                    'Apoie as mãos em duas pilhas de anilhas junto à parede e suba para a parada de mãos.',
                ],
                lower: [
                    'Lower slowly until your head is below the level of your hands.',
                    'Baja despacio hasta que la cabeza quede por debajo de las manos.',
                    'Desça devagar até a cabeça ficar abaixo da linha das mãos.',
                ],
            },
        },
        {
            id: 'pike-push-up',
            name: ['Pike push-up', 'Flexiones en pica', 'Flexão pike'],
            aka: [
                'Shoulder push-up',
                'Flexiones pike; Flexiones en V; Flexiones para hombros',
                'Flexão em V; Flexão para ombros',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            strains: ['shoulder', 'wrist'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 30, restS: 75 },
            position: 'plank',
            steps: { setup: INVERTED_V },
        },
        {
            id: 'feet-elevated-pike-push-up',
            name: [
                'Feet-elevated pike push-up',
                'Flexiones en pica con pies elevados',
                'Flexão pike com pés elevados',
            ],
            aka: [
                'Box pike push-up; Box handstand push-up',
                'Flexiones pike en cajón',
                'Flexão pike na caixa',
            ],
            equipment: ['bodyweight', 'box'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 30, restS: 90 },
            steps: {
                setup: [
                    'With your feet on a box, walk your hands in until your hips are over your shoulders.',
                    'Con los pies en un cajón, acerca las manos hasta tener la cadera sobre los hombros.',
                    'Com os pés em uma caixa, aproxime as mãos até o quadril ficar acima dos ombros.',
                ],
            },
        },
    ],
});
