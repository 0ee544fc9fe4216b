import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { LIE_KNEES_BENT, LIE_SOLES_TOGETHER } from '../phrases';
import {
    DUMBBELL_OVER_CHEST,
    HANDS_BEHIND_HEAD,
    LEADING_WITH_NECK,
    LEGS_TO_CEILING,
    ON_DECLINE_BENCH,
    PLATE_ON_CHEST,
    RIBS_TO_PELVIS,
    TABLETOP_LEGS,
    UNCURL_SLOWLY,
} from './phrases';

const CURL_OFF_BENCH: Translated = [
    'Breathe out and curl your upper back off the bench.',
    'Exhala y flexiona el tronco hasta despegar la espalda alta del banco.',
    'Solte o ar e flexione o tronco até tirar o alto das costas do banco.',
];

export const crunch = defineFamily({
    id: 'crunch',
    pattern: 'trunkFlexion',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['obliques'],
    strains: ['neck'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 20, workS: 40, restS: 45 },
    position: 'supine',
    steps: {
        setup: LIE_KNEES_BENT,
        arms: HANDS_BEHIND_HEAD,
        curl: [
            'Breathe out and curl up until your shoulder blades leave the floor.',
            'Exhala y flexiona el tronco hasta despegar los omóplatos del suelo.',
            'Solte o ar e flexione o tronco até tirar as escápulas do chão.',
        ],
        lower: UNCURL_SLOWLY,
    },
    cue: RIBS_TO_PELVIS,
    mistake: LEADING_WITH_NECK,
    variants: [
        {
            id: 'crunch',
            name: ['Crunch', 'Crunch abdominal', 'Abdominal supra'],
            aka: [
                'Abdominal crunch; Crunches; Ab crunch',
                'Abdominales; Abdominal corto; Encogimientos abdominales',
                'Abdominal; Abdominal tradicional; Abdominal curto; Abdominais',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
        {
            id: 'legs-up-crunch',
            name: [
                'Legs-up crunch',
                'Crunch con piernas elevadas',
                'Abdominal com pernas elevadas',
            ],
            aka: [
                'Tuck crunch; Tabletop crunch',
                'Abdominales con piernas a 90 grados',
                'Abdominal com pernas a 90 graus',
            ],
            equipment: ['bodyweight'],
            steps: { setup: TABLETOP_LEGS },
        },
        {
            id: 'crunch-with-legs-on-stability-ball',
            name: [
                'Crunch with legs on stability ball',
                'Crunch con piernas sobre fitball',
                'Abdominal com pernas na bola suíça',
            ],
            equipment: ['stabilityBall'],
            commonness: 4,
            steps: {
                setup: [
                    'Lie on your back with your calves resting on a stability ball.',
                    'Acuéstate boca arriba con las pantorrillas sobre un fitball.',
                    'Deite-se de costas com as panturrilhas sobre a bola suíça.',
                ],
            },
        },
        {
            id: 'long-arm-crunch',
            name: [
                'Long-arm crunch',
                'Crunch con brazos estirados',
                'Abdominal com braços estendidos',
            ],
            aka: ['Overhead crunch; Crunch with hands overhead', '', ''],
            equipment: ['bodyweight'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 15, workS: 35, restS: 45 },
            steps: {
                arms: [
                    'Stretch your arms overhead and keep them beside your ears.',
                    'Estira los brazos por detrás de la cabeza y mantenlos junto a las orejas.',
                    'Estenda os braços acima da cabeça e mantenha-os junto às orelhas.',
                ],
            },
        },
        {
            id: 'weighted-crunch',
            name: ['Weighted crunch', 'Crunch con disco', 'Abdominal com anilha'],
            aka: ['Plate crunch; Crunch (weighted)', 'Abdominales con peso', 'Abdominal com carga'],
            equipment: ['plate'],
            commonness: 2,
            defaults: { sets: 3, reps: 15, workS: 35, restS: 60 },
            steps: { arms: PLATE_ON_CHEST },
        },
        {
            id: 'dumbbell-crunch',
            name: ['Dumbbell crunch', 'Crunch con mancuerna', 'Abdominal com halter'],
            aka: ['Weighted reach crunch', '', ''],
            equipment: ['dumbbell'],
            defaults: { sets: 3, reps: 15, workS: 35, restS: 60 },
            steps: { arms: DUMBBELL_OVER_CHEST },
        },
        {
            id: 'decline-crunch',
            name: [
                'Decline crunch',
                'Crunch en banco declinado',
                'Abdominal supra no banco declinado',
            ],
            aka: [
                'Decline bench crunch',
                'Abdominal corto en banco inclinado',
                'Abdominal declinado',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 2,
            defaults: { sets: 3, reps: 15, workS: 35, restS: 60 },
            position: 'declineBench',
            steps: { setup: ON_DECLINE_BENCH, curl: CURL_OFF_BENCH },
        },
        {
            id: 'weighted-decline-crunch',
            name: [
                'Weighted decline crunch',
                'Crunch declinado con disco',
                'Abdominal declinado com anilha',
            ],
            aka: [
                'Decline crunch (weighted)',
                'Abdominales declinados con peso',
                'Abdominal declinado com carga',
            ],
            equipment: ['plate', 'bench'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
            position: 'declineBench',
            steps: { setup: ON_DECLINE_BENCH, arms: PLATE_ON_CHEST, curl: CURL_OFF_BENCH },
        },
        {
            id: 'stability-ball-crunch',
            name: ['Stability ball crunch', 'Crunch en fitball', 'Abdominal na bola suíça'],
            aka: [
                'Exercise ball crunch; Swiss ball crunch',
                'Abdominales en pelota suiza',
                'Abdominal na bola de pilates',
            ],
            equipment: ['stabilityBall'],
            defaults: { sets: 3, reps: 15, workS: 40, restS: 45 },
            position: 'onBall',
            steps: {
                setup: [
                    'Lie with your lower back on a stability ball and your feet planted wide.',
                    'Apoya la zona lumbar en un fitball con los pies firmes y separados.',
                    'Apoie a lombar na bola suíça com os pés firmes e afastados.',
                ],
                curl: [
                    'Breathe out and curl your chest up without letting the ball roll.',
                    'Exhala y flexiona el tronco sin que ruede la pelota.',
                    'Solte o ar e flexione o tronco sem deixar a bola rolar.',
                ],
            },
        },
        {
            id: 'toe-touch-crunch',
            name: ['Toe touch crunch', 'Crunch tocando los pies', 'Abdominal tocando os pés'],
            aka: [
                'Toe touch; Toe touchers; Vertical leg crunch',
                'Abdominales con piernas verticales',
                'Abdominal mão no pé',
            ],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 15, workS: 30, restS: 45 },
            steps: {
                setup: LEGS_TO_CEILING,
                arms: [
                    'Reach your hands towards your toes.',
                    'Lleva las manos hacia las puntas de los pies.',
                    'Leve as mãos em direção às pontas dos pés.',
                ],
            },
        },
        {
            id: 'frog-crunch',
            name: ['Frog crunch', 'Crunch de rana', 'Abdominal sapinho'],
            aka: ['Butterfly crunch; Frog sit-up', 'Crunch mariposa', ''],
            equipment: ['bodyweight'],
            commonness: 4,
            steps: { setup: LIE_SOLES_TOGETHER },
        },
        {
            id: 'mcgill-curl-up',
            name: ['McGill curl-up', 'Curl-up de McGill', 'Abdominal de McGill'],
            aka: ['Modified curl-up', 'Abdominal de McGill', 'Curl-up de McGill'],
            equipment: ['bodyweight'],
            pattern: 'trunkStability',
            defaults: { sets: 3, reps: 5, workS: 55, restS: 30 },
            steps: {
                setup: [
                    'Lie on your back with one knee bent and the other leg straight.',
                    'Acuéstate boca arriba con una rodilla flexionada y la otra pierna estirada.',
                    'Deite-se de costas com um joelho flexionado e a outra perna estendida.',
                ],
                arms: [
                    'Slide your hands under the arch of your lower back.',
                    'Coloca las manos bajo la curva lumbar.',
                    'Coloque as mãos sob a curva da lombar.',
                ],
                curl: [
                    'Lift your head and shoulders slightly, as one piece, and hold for ten seconds.',
                    'Eleva un poco la cabeza y los hombros en bloque y aguanta diez segundos.',
                    'Eleve um pouco a cabeça e os ombros em bloco e segure por dez segundos.',
                ],
            },
            cue: [
                'Keep the natural arch of your lower back.',
                'Conserva la curva natural de la zona lumbar.',
                'Preserve a curva natural da lombar.',
            ],
        },
    ],
});
