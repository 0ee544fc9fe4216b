import { defineFamily } from '../../family';
import { LIE_LEGS_STRAIGHT, STAND_HIP_WIDTH } from '../phrases';
import {
    BOUNCING_IN_STRETCH,
    STAND_VERY_WIDE,
    STRETCH_THEN_RELEASE,
    STRETCH_THEN_SWITCH,
} from './phrases';

export const hamstringStretch = defineFamily({
    id: 'hamstring-stretch',
    pattern: 'stretch',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings'],
    secondaryMuscles: ['calves'],
    strains: [],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 10 },
    position: 'standing',
    side: 'one',
    steps: {
        setup: null,
        enter: [
            'Hinge forward from the hips over the straight leg.',
            'Inclínate desde la cadera sobre la pierna estirada.',
            'Incline-se a partir do quadril sobre a perna estendida.',
        ],
        hold: STRETCH_THEN_SWITCH,
    },
    cue: [
        'Feel the stretch in your hamstrings, not behind the knee.',
        'Siente el estiramiento en los isquiotibiales, no detrás de la rodilla.',
        'Sinta o alongamento nos posteriores de coxa, não atrás do joelho.',
    ],
    mistake: BOUNCING_IN_STRETCH,
    variants: [
        {
            id: 'standing-hamstring-stretch',
            name: [
                'Standing hamstring stretch',
                'Estiramiento de isquiotibiales de pie',
                'Alongamento de posteriores em pé',
            ],
            aka: ['Hamstring stretch', 'Estiramiento de femorales', 'Alongamento de isquiotibiais'],
            equipment: ['bodyweight'],
            commonness: 2,
            steps: {
                setup: [
                    'Set one heel ahead with that leg straight and bend the other knee.',
                    'Adelanta un talón con esa pierna estirada y flexiona la otra rodilla.',
                    'Ponha um calcanhar à frente com essa perna estendida e flexione o outro joelho.',
                ],
            },
        },
        {
            id: 'elevated-hamstring-stretch',
            name: [
                'Elevated hamstring stretch',
                'Estiramiento de isquiotibiales en banco',
                'Alongamento de posteriores no banco',
            ],
            aka: ['Leg-up hamstring stretch', '', ''],
            equipment: ['bodyweight', 'bench'],
            steps: {
                setup: [
                    'Stand facing a bench and rest one heel on it.',
                    'De pie frente a un banco, apoya un talón en él.',
                    'Em pé, de frente para um banco, apoie um calcanhar nele.',
                ],
            },
        },
        {
            id: 'standing-forward-fold',
            name: [
                'Standing forward fold',
                'Flexión hacia delante de pie',
                'Flexão à frente em pé',
            ],
            aka: [
                'Standing toe touch; Uttanasana; Forward bend',
                'Pinza de pie; Tocarse los pies',
                'Tocar os pés; Uttanasana',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            secondaryMuscles: ['lowerBack', 'calves'],
            strains: ['lowerBack'],
            side: 'both',
            steps: {
                setup: STAND_HIP_WIDTH,
                enter: [
                    'With soft knees, fold forward and let your head and arms hang.',
                    'Con las rodillas algo flexionadas, inclínate y deja colgar la cabeza y los brazos.',
                    'Com os joelhos destravados, incline-se e solte a cabeça e os braços.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
        },
        {
            id: 'wide-leg-forward-fold',
            name: [
                'Wide-leg forward fold',
                'Flexión de pie con piernas abiertas',
                'Flexão à frente com pernas afastadas',
            ],
            aka: ['Standing pancake; Prasarita padottanasana', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['hamstrings', 'adductors'],
            secondaryMuscles: ['lowerBack'],
            strains: ['lowerBack'],
            side: 'both',
            steps: {
                setup: STAND_VERY_WIDE,
                enter: [
                    'Fold from the hips and bring your hands to the floor.',
                    'Inclínate desde la cadera y lleva las manos al suelo.',
                    'Incline-se a partir do quadril e leve as mãos ao chão.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
        },
        {
            id: 'seated-forward-fold',
            name: ['Seated forward fold', 'Pinza sentada', 'Flexão à frente sentado'],
            aka: [
                'Sit and reach; Paschimottanasana; Seated toe touch',
                'Flexión hacia delante sentado',
                'Sentar e alcançar; Postura da pinça',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            secondaryMuscles: ['lowerBack', 'calves'],
            strains: ['lowerBack'],
            position: 'floorSeated',
            side: 'both',
            steps: {
                setup: [
                    'Sit tall with your legs straight and together.',
                    'Siéntate con la espalda recta y las piernas estiradas y juntas.',
                    'Sente-se com a coluna reta e as pernas estendidas e unidas.',
                ],
                enter: [
                    'Fold from the hips and reach towards your feet.',
                    'Inclínate desde la cadera y lleva las manos hacia los pies.',
                    'Incline-se a partir do quadril e leve as mãos em direção aos pés.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
        },
        {
            id: 'seated-single-leg-hamstring-stretch',
            name: [
                'Seated single-leg hamstring stretch',
                'Estiramiento de isquiotibiales sentado',
                'Alongamento unilateral de posteriores sentado',
            ],
            aka: ['Head-to-knee pose; Janu sirsasana; Modified hurdler stretch', '', ''],
            equipment: ['bodyweight'],
            position: 'floorSeated',
            steps: {
                setup: [
                    'Sit with one leg straight and the other sole against that thigh.',
                    'Siéntate con una pierna estirada y la planta del otro pie contra ese muslo.',
                    'Sente-se com uma perna estendida e a sola do outro pé nessa coxa.',
                ],
            },
        },
        {
            id: 'lying-hamstring-stretch',
            name: [
                'Lying hamstring stretch',
                'Estiramiento de isquiotibiales acostado',
                'Alongamento de posteriores deitado',
            ],
            equipment: ['bodyweight'],
            position: 'supine',
            steps: {
                setup: LIE_LEGS_STRAIGHT,
                enter: [
                    'Raise one leg, hold it behind the thigh and draw it towards you.',
                    'Eleva una pierna, sujétala por detrás del muslo y acércala hacia ti.',
                    'Eleve uma perna, segure-a por trás da coxa e traga-a na sua direção.',
                ],
            },
        },
        {
            id: 'lying-hamstring-stretch-with-band',
            name: [
                'Lying hamstring stretch with band',
                'Estiramiento de isquiotibiales con banda',
                'Alongamento de posteriores com faixa',
            ],
            aka: ['Strap hamstring stretch', '', ''],
            equipment: ['band'],
            position: 'supine',
            steps: {
                setup: [
                    'Lie on your back with a band round one foot and an end in each hand.',
                    'Acuéstate boca arriba con una banda en un pie y un extremo en cada mano.',
                    'Deite-se de costas com uma faixa em um pé e uma ponta em cada mão.',
                ],
                enter: [
                    'Use the band to raise that leg with the knee straight.',
                    'Eleva esa pierna con ayuda de la banda, sin flexionar la rodilla.',
                    'Eleve essa perna com a ajuda da faixa, sem flexionar o joelho.',
                ],
            },
        },
        {
            id: 'half-split',
            name: ['Half split', 'Medio split', 'Meio espacate'],
            aka: [
                'Kneeling hamstring stretch; Ardha hanumanasana',
                'Estiramiento de isquiotibiales de rodillas',
                '',
            ],
            equipment: ['bodyweight'],
            position: 'halfKneeling',
            steps: {
                setup: [
                    'Kneel on one knee and straighten the other leg in front, heel down.',
                    'Apoya una rodilla y estira la otra pierna al frente, sobre el talón.',
                    'Apoie um joelho e estenda a outra perna à frente, sobre o calcanhar.',
                ],
            },
        },
        {
            id: 'front-split',
            name: ['Front split', 'Split frontal', 'Espacate frontal'],
            aka: [
                'Splits; Hanumanasana',
                'Spagat; Apertura de piernas',
                'Espargata; Abertura frontal',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            mainMuscles: ['hamstrings', 'hipFlexors'],
            secondaryMuscles: ['adductors'],
            strains: ['hip', 'knee'],
            level: 'advanced',
            position: 'floorSeated',
            steps: {
                setup: [
                    'Start in a low lunge with your hands on the floor.',
                    'Empieza en una zancada baja con las manos en el suelo.',
                    'Comece em um afundo baixo com as mãos no chão.',
                ],
                enter: [
                    'Slide your front heel forward as far as you can with your hips square.',
                    'Desliza el talón al frente hasta donde puedas sin girar la cadera.',
                    'Deslize o calcanhar à frente até onde conseguir sem girar o quadril.',
                ],
            },
        },
    ],
});
