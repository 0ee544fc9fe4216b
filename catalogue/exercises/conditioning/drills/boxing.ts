import { defineFamily } from '../../family';
import { ROUNDING_BACK, WRISTS_STRAIGHT } from '../advice';

export const boxing = defineFamily({
    id: 'boxing',
    pattern: 'conditioning',
    muscleGroup: 'cardio',
    mainMuscles: ['frontDelts', 'obliques'],
    secondaryMuscles: ['triceps', 'chest', 'calves'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 60, restS: 30 },
    position: 'standing',
    side: 'alternating',
    steps: {
        setup: [
            'Stand with one foot forward, knees soft and fists by your chin.',
            'Adelanta un pie, flexiona un poco las rodillas y sube los puños a la barbilla.',
            'Fique com um pé à frente, os joelhos destravados e as mãos fechadas junto ao queixo.',
        ],
        strike: [
            'Punch straight with your front hand, then with the rear one as your hips turn.',
            'Lanza un directo con la mano adelantada y otro con la de atrás, girando la cadera.',
            'Solte um jab com a mão da frente e um direto com a de trás, girando o quadril.',
        ],
        finish: [
            'Return to your guard after every strike.',
            'Vuelve a la guardia después de cada golpe.',
            'Volte à guarda depois de cada golpe.',
        ],
    },
    cue: [
        'Breathe out sharply with each strike.',
        'Exhala con fuerza en cada golpe.',
        'Solte o ar com força a cada golpe.',
    ],
    mistake: [
        'Dropping the guard as you tire.',
        'Bajar la guardia con el cansancio.',
        'Baixar a guarda com o cansaço.',
    ],
    variants: [
        {
            id: 'shadow-boxing',
            name: ['Shadow boxing', 'Boxeo de sombra', 'Boxe sombra'],
            aka: [
                'Boxing; Punches; Jab-cross',
                'Boxeo; Sombra; Puñetazos al aire',
                'Boxe; Sombra; Socos no ar; Jab e direto',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'heavy-bag-boxing',
            name: ['Heavy bag boxing', 'Boxeo con saco', 'Boxe no saco de pancada'],
            aka: [
                'Bag training; Punching bag; Bag work',
                'Saco de boxeo; Costal',
                'Saco de pancadas; Saco de boxe',
            ],
            equipment: ['other'],
            strains: ['shoulder', 'elbow', 'wrist'],
            defaults: { sets: 3, workS: 120, restS: 60 },
            steps: {
                strike: [
                    'With wraps and gloves on, hit the bag in short combinations.',
                    'Con vendas y guantes, golpea el saco con combinaciones cortas.',
                    'Com bandagens e luvas, golpeie o saco em combinações curtas.',
                ],
            },
            cue: WRISTS_STRAIGHT,
        },
        {
            id: 'hook-punches',
            name: ['Hook punches', 'Ganchos de boxeo', 'Socos cruzados'],
            aka: ['Hooks; Side-to-side punches', 'Crochés', 'Cruzados'],
            equipment: ['bodyweight'],
            defaults: { sets: 3, workS: 30, restS: 30 },
            steps: {
                strike: [
                    'Swing one bent arm across at shoulder height as you turn, then the other.',
                    'Gira el torso y cruza un brazo flexionado a la altura del hombro; luego el otro.',
                    'Gire o tronco e cruze um braço flexionado na altura do ombro; depois o outro.',
                ],
            },
        },
        {
            id: 'uppercuts',
            name: ['Uppercuts', 'Uppercuts', 'Uppercuts'],
            aka: ['', 'Golpes ascendentes', 'Ganchos de baixo para cima'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['biceps', 'quads'],
            defaults: { sets: 3, workS: 30, restS: 30 },
            steps: {
                strike: [
                    'Dip slightly and drive one fist up to chin height, then the other.',
                    'Baja un poco y sube un puño con fuerza a la altura de la barbilla; luego el otro.',
                    'Abaixe um pouco e solte um soco de baixo para cima até a altura do queixo; depois o outro.',
                ],
            },
        },
        {
            id: 'front-kick',
            name: ['Front kick', 'Patada frontal', 'Chute frontal'],
            aka: [
                'Alternating front kick; Push kick; Teep',
                'Patadas al frente',
                'Pontapé frontal',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['hipFlexors', 'quads'],
            secondaryMuscles: ['abs', 'glutes'],
            strains: ['hip', 'knee'],
            defaults: { sets: 3, workS: 30, restS: 30 },
            steps: {
                strike: [
                    'Lift one knee and push the foot straight ahead, changing legs each time.',
                    'Sube una rodilla y empuja el pie al frente, cambiando de pierna cada vez.',
                    'Suba um joelho e empurre o pé à frente, trocando de perna a cada vez.',
                ],
            },
        },
        {
            id: 'knee-strike',
            name: ['Knee strike', 'Rodillazos', 'Joelhada'],
            aka: ['Knee thrust; Knee drive', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['hipFlexors', 'abs'],
            secondaryMuscles: ['glutes', 'obliques'],
            strains: ['hip'],
            defaults: { sets: 3, workS: 30, restS: 30 },
            side: 'one',
            steps: {
                strike: [
                    'Drive your rear knee up and forward as you pull your hands down.',
                    'Sube con fuerza la rodilla de atrás mientras bajas las manos.',
                    'Suba com força o joelho de trás enquanto puxa as mãos para baixo.',
                ],
            },
            mistake: ROUNDING_BACK,
        },
    ],
});
