import { defineFamily } from '../../family';
import { MAX_STRENGTH } from '../doses';
import { BAR_ON_BACK } from '../phrases/holds';
import {
    ACCELERATE,
    BANDS_FROM_TOP,
    BANDS_TO_FLOOR,
    CHAINS_ON_BAR,
    DRIVE_UP,
    PLOPPING_DOWN,
    RELAXING_AT_BOTTOM,
    SIT_TO_BOX,
    SQUAT_DOWN,
} from '../phrases/squats';
import { BEFORE_BOX, SHOULDER_WIDTH } from '../phrases/stances';

export const powerliftingSquat = defineFamily({
    id: 'powerlifting-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings', 'lowerBack'],
    strains: ['knee', 'hip', 'lowerBack'],
    level: 'advanced',
    position: 'standing',
    measure: 'reps',
    defaults: MAX_STRENGTH,
    steps: {
        setup: [
            "Set the rack's safety pins at the height of your bottom position.",
            'Coloca los seguros de la jaula a la altura de tu posición más baja.',
            'Ajuste as travas da gaiola na altura da sua posição mais baixa.',
        ],
        hold: BAR_ON_BACK,
        stance: SHOULDER_WIDTH,
        lower: SQUAT_DOWN,
        rise: DRIVE_UP,
    },
    cue: ACCELERATE,
    mistake: RELAXING_AT_BOTTOM,
    variants: [
        {
            id: 'pin-squat',
            name: [
                'Pin squat',
                'Sentadilla con parada en los seguros',
                'Agachamento com parada nas travas',
            ],
            aka: [
                'Barbell pin squat; Dead-stop squat',
                'Sentadilla en pines; Pin squat',
                'Pin squat; Agachamento nos pinos',
            ],
            equipment: ['barbell', 'rack'],
            level: 'intermediate',
            steps: {
                lower: [
                    'Squat until the bar rests on the pins and comes to a full stop.',
                    'Baja hasta que la barra se apoye en los seguros y se detenga del todo.',
                    'Agache até a barra apoiar nas travas e parar por completo.',
                ],
            },
        },
        {
            id: 'anderson-squat',
            name: ['Anderson squat', 'Sentadilla Anderson', 'Agachamento Anderson'],
            aka: [
                'Bottom-up squat; Concentric squat',
                'Sentadilla desde abajo',
                'Agachamento partindo de baixo',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            steps: {
                hold: [
                    'Rest the bar on the pins and squat under it, taking it on your upper back.',
                    'Deja la barra sobre los seguros y métete debajo en sentadilla, con ella en la parte alta de la espalda.',
                    'Deixe a barra sobre as travas e agache-se sob ela, encaixando-a no trapézio.',
                ],
                lower: null,
                rise: [
                    'Stand from a dead stop, then return the bar to the pins.',
                    'Sube sin ningún impulso y devuelve la barra a los seguros.',
                    'Suba sem nenhum impulso e devolva a barra às travas.',
                ],
            },
        },
        {
            id: 'barbell-squat-with-bands',
            name: [
                'Barbell squat with bands',
                'Sentadilla con barra y bandas',
                'Agachamento com barra e elásticos',
            ],
            aka: [
                'Banded back squat; Speed squat; Dynamic effort squat',
                'Sentadilla de velocidad; Sentadilla con barra y gomas',
                'Agachamento de velocidade',
            ],
            equipment: ['barbell', 'rack', 'band'],
            commonness: 4,
            steps: { setup: BANDS_TO_FLOOR },
        },
        {
            id: 'barbell-squat-with-chains',
            name: [
                'Barbell squat with chains',
                'Sentadilla con cadenas',
                'Agachamento com correntes',
            ],
            equipment: ['barbell', 'rack', 'other'],
            commonness: 4,
            steps: { setup: CHAINS_ON_BAR },
        },
        {
            id: 'reverse-band-squat',
            name: [
                'Reverse band squat',
                'Sentadilla con bandas invertidas',
                'Agachamento com elásticos invertidos',
            ],
            aka: [
                'Band-assisted barbell squat',
                'Sentadilla con barra asistida con bandas',
                'Agachamento com barra assistido por elásticos',
            ],
            equipment: ['barbell', 'rack', 'band'],
            commonness: 4,
            steps: { setup: BANDS_FROM_TOP },
        },
        {
            id: 'box-squat-with-bands',
            name: [
                'Box squat with bands',
                'Sentadilla al cajón con bandas',
                'Agachamento na caixa com elásticos',
            ],
            aka: ['Speed box squat', 'Box squat con bandas', 'Box squat com elásticos'],
            equipment: ['barbell', 'rack', 'box', 'band'],
            commonness: 4,
            steps: { setup: BANDS_TO_FLOOR, stance: BEFORE_BOX, lower: SIT_TO_BOX },
            mistake: PLOPPING_DOWN,
        },
        {
            id: 'box-squat-with-chains',
            name: [
                'Box squat with chains',
                'Sentadilla al cajón con cadenas',
                'Agachamento na caixa com correntes',
            ],
            equipment: ['barbell', 'rack', 'box', 'other'],
            commonness: 4,
            steps: { setup: CHAINS_ON_BAR, stance: BEFORE_BOX, lower: SIT_TO_BOX },
            mistake: PLOPPING_DOWN,
        },
    ],
});
