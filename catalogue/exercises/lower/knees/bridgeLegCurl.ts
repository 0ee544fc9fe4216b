import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, COMPOUND, HARD_REPS, MODERATE } from '../doses';
import { HEELS_ON_BALL, HIPS_SAG, RAISE_ONE_LEG } from '../phrases/hips';
import { KNEES_TO_SHOULDERS } from '../phrases/squats';

const DRAW_ONE_HEEL_IN: Translated = [
    'Bend the supporting knee to draw that heel in.',
    'Flexiona la rodilla de apoyo para acercar ese talón.',
    'Flexione o joelho de apoio para trazer esse calcanhar.',
];

const HEELS_ON_SLIDERS: Translated = [
    'Lie on your back with your legs straight and your heels on sliders.',
    'Acuéstate boca arriba con las piernas estiradas y los talones sobre deslizadores.',
    'Deite-se de costas com as pernas estendidas e os calcanhares sobre discos deslizantes.',
];

export const bridgeLegCurl = defineFamily({
    id: 'bridge-leg-curl',
    pattern: 'kneeFlexion',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings'],
    secondaryMuscles: ['glutes', 'calves', 'abs'],
    strains: ['knee'],
    level: 'intermediate',
    position: 'supine',
    measure: 'reps',
    defaults: MODERATE,
    steps: {
        setup: HEELS_ON_BALL,
        leg: null,
        lift: [
            'Press your arms into the floor and lift your hips.',
            'Presiona el suelo con los brazos y sube la cadera.',
            'Pressione o chão com os braços e eleve o quadril.',
        ],
        curl: [
            'Bend your knees to draw your heels in, raising your hips as you go.',
            'Flexiona las rodillas para acercar los talones mientras sigues subiendo la cadera.',
            'Flexione os joelhos para trazer os calcanhares enquanto sobe mais o quadril.',
        ],
        extend: [
            'Straighten out again slowly without touching down.',
            'Vuelve a estirarte despacio sin apoyar la cadera.',
            'Volte a estender devagar sem encostar o quadril no chão.',
        ],
    },
    cue: KNEES_TO_SHOULDERS,
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'stability-ball-leg-curl',
            name: [
                'Stability ball leg curl',
                'Curl femoral en fitball',
                'Flexão de joelhos na bola suíça',
            ],
            aka: [
                'Swiss ball hamstring curl; Ball leg curl',
                'Curl femoral con pelota',
                'Flexora na bola suíça',
            ],
            equipment: ['stabilityBall'],
            commonness: 2,
            defaults: ACCESSORY,
        },
        {
            id: 'single-leg-stability-ball-leg-curl',
            name: [
                'Single-leg stability ball leg curl',
                'Curl femoral en fitball a una pierna',
                'Flexão de joelho unilateral na bola suíça',
            ],
            equipment: ['stabilityBall'],
            level: 'advanced',
            stance: 'singleLeg',
            side: 'one',
            defaults: COMPOUND,
            steps: { leg: RAISE_ONE_LEG, curl: DRAW_ONE_HEEL_IN },
        },
        {
            id: 'slider-leg-curl',
            name: [
                'Slider leg curl',
                'Curl femoral con deslizadores',
                'Flexão de joelhos com discos deslizantes',
            ],
            aka: [
                'Sliding hamstring curl; Floor glider hamstring curl; Towel leg curl',
                'Curl femoral deslizante',
                'Flexora deslizante',
            ],
            equipment: ['sliders'],
            steps: { setup: HEELS_ON_SLIDERS },
        },
        {
            id: 'single-leg-slider-leg-curl',
            name: [
                'Single-leg slider leg curl',
                'Curl femoral con deslizador a una pierna',
                'Flexão de joelho unilateral com disco deslizante',
            ],
            equipment: ['sliders'],
            commonness: 4,
            level: 'advanced',
            stance: 'singleLeg',
            side: 'one',
            defaults: HARD_REPS,
            steps: { setup: HEELS_ON_SLIDERS, leg: RAISE_ONE_LEG, curl: DRAW_ONE_HEEL_IN },
        },
        {
            id: 'suspension-leg-curl',
            name: ['Suspension leg curl', 'Curl femoral en TRX', 'Flexão de joelhos no TRX'],
            aka: [
                'TRX hamstring curl',
                'Curl femoral en suspensión',
                'Flexora no TRX; Flexão de joelhos na fita de suspensão',
            ],
            equipment: ['suspension'],
            steps: {
                setup: [
                    'Lie on your back with your legs straight and your heels in the cradles.',
                    'Acuéstate boca arriba con las piernas estiradas y los talones en los estribos.',
                    'Deite-se de costas com as pernas estendidas e os calcanhares nas alças.',
                ],
            },
        },
    ],
});
