import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { HIPS_SAG, PUSH_FLOOR_AWAY } from '../advice';
import { FEET_IN_STRAPS, PLANK_ON_SLIDERS, SHINS_ON_BALL } from '../phrases';

const PIKE_HIPS_UP: Translated = [
    'With your legs straight, lift your hips high and draw your feet in.',
    'Con las piernas rectas, sube bien la cadera y acerca los pies.',
    'Com as pernas retas, suba bem o quadril e aproxime os pés.',
];

export const plankTuck = defineFamily({
    id: 'plank-tuck',
    pattern: 'trunkFlexion',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['hipFlexors', 'frontDelts', 'obliques'],
    strains: ['wrist', 'shoulder'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
    position: 'plank',
    steps: {
        setup: SHINS_ON_BALL,
        fold: [
            'Pull both knees in under your chest.',
            'Lleva las dos rodillas bajo el pecho.',
            'Traga os dois joelhos para baixo do peito.',
        ],
        extend: [
            'Go back to a straight plank under control.',
            'Vuelve con control a la plancha.',
            'Volte com controle à prancha.',
        ],
    },
    cue: PUSH_FLOOR_AWAY,
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'stability-ball-knee-tuck',
            name: [
                'Stability ball knee tuck',
                'Rodillas al pecho en fitball',
                'Abdominal grupado na bola suíça',
            ],
            aka: [
                'Exercise ball pull-in; Swiss ball jackknife',
                'Encogimientos en pelota suiza',
                'Joelhos ao peito na bola',
            ],
            equipment: ['stabilityBall'],
        },
        {
            id: 'stability-ball-pike',
            name: ['Stability ball pike', 'Pike en fitball', 'Pike na bola suíça'],
            aka: ['Swiss ball pike', 'Carpa en fitball', 'Abdominal carpado na bola'],
            equipment: ['stabilityBall'],
            level: 'advanced',
            defaults: { sets: 3, reps: 8, workS: 30, restS: 60 },
            steps: { fold: PIKE_HIPS_UP },
        },
        {
            id: 'suspension-knee-tuck',
            name: ['Suspension knee tuck', 'Rodillas al pecho en TRX', 'Abdominal grupado no TRX'],
            aka: [
                'TRX crunch; Suspended reverse crunch; Jackknife (suspension)',
                'Encogimientos en suspensión',
                'Abdominal no TRX',
            ],
            equipment: ['suspension'],
            steps: { setup: FEET_IN_STRAPS },
        },
        {
            id: 'suspension-pike',
            name: ['Suspension pike', 'Pike en TRX', 'Pike no TRX'],
            aka: ['TRX pike', 'Carpa en suspensión', 'Abdominal carpado no TRX'],
            equipment: ['suspension'],
            level: 'advanced',
            defaults: { sets: 3, reps: 8, workS: 30, restS: 60 },
            steps: { setup: FEET_IN_STRAPS, fold: PIKE_HIPS_UP },
        },
        {
            id: 'suspension-oblique-tuck',
            name: ['Suspension oblique tuck', 'Oblicuos en TRX', 'Abdominal oblíquo no TRX'],
            aka: ['TRX oblique crunch', '', ''],
            equipment: ['suspension'],
            commonness: 4,
            pattern: 'trunkRotation',
            mainMuscles: ['obliques', 'abs'],
            secondaryMuscles: ['hipFlexors', 'frontDelts'],
            side: 'alternating',
            steps: {
                setup: FEET_IN_STRAPS,
                fold: [
                    'Pull both knees towards one elbow, changing sides each rep.',
                    'Lleva las dos rodillas hacia un codo, cambiando de lado cada vez.',
                    'Traga os dois joelhos em direção a um cotovelo, trocando de lado a cada vez.',
                ],
            },
        },
        {
            id: 'slider-knee-tuck',
            name: [
                'Slider knee tuck',
                'Rodillas al pecho con deslizadores',
                'Abdominal grupado com discos deslizantes',
            ],
            aka: ['Plank knee tuck', '', ''],
            equipment: ['sliders'],
            steps: { setup: PLANK_ON_SLIDERS },
        },
        {
            id: 'slider-pike',
            name: ['Slider pike', 'Pike con deslizadores', 'Pike com discos deslizantes'],
            equipment: ['sliders'],
            commonness: 4,
            defaults: { sets: 3, reps: 8, workS: 30, restS: 60 },
            steps: { setup: PLANK_ON_SLIDERS, fold: PIKE_HIPS_UP },
        },
    ],
});
