import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS } from '../doses';
import { BAND_ABOVE_KNEES, HOLD_STRAPS } from '../phrases/holds';
import {
    ARMS_DRIFT_FORWARD,
    ARMS_FORWARD,
    BOUNCING_AT_BOTTOM,
    FEET_FORWARD,
    HAULING_WITH_ARMS,
    HEELS_LIFT,
    KNEES_CAVE,
    KNEES_OVER_TOES,
    PLOPPING_DOWN,
    RUSHING_BALANCE,
    SPREAD_THE_BAND,
    SQUAT_DOWN,
    STAND_UP,
} from '../phrases/squats';
import { HEELS_RAISED, SHOULDER_WIDTH } from '../phrases/stances';

export const assistedSquat = defineFamily({
    id: 'assisted-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: { hold: ARMS_FORWARD, stance: SHOULDER_WIDTH, lower: SQUAT_DOWN, rise: STAND_UP },
    cue: KNEES_OVER_TOES,
    mistake: HEELS_LIFT,
    variants: [
        {
            id: 'chair-squat',
            name: ['Chair squat', 'Sentadilla a la silla', 'Sentar e levantar da cadeira'],
            aka: [
                'Sit to stand; Bodyweight box squat; Sit squat',
                'Sentarse y levantarse',
                'Agachamento na cadeira; Senta e levanta',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            defaults: ACCESSORY,
            steps: {
                stance: [
                    'Stand just in front of a sturdy chair, feet shoulder-width apart.',
                    'Colócate de espaldas a una silla firme, con los pies al ancho de los hombros.',
                    'Fique de costas para uma cadeira firme, com os pés na largura dos ombros.',
                ],
                lower: [
                    'Reach your hips back and sit down lightly.',
                    'Lleva la cadera atrás y siéntate con suavidad.',
                    'Leve o quadril para trás e sente-se de leve.',
                ],
            },
            mistake: PLOPPING_DOWN,
        },
        {
            id: 'heels-elevated-squat',
            name: [
                'Heels-elevated squat',
                'Sentadilla con talones elevados',
                'Agachamento com calcanhares elevados',
            ],
            aka: ['Slant board squat', 'Sentadilla en cuña', 'Agachamento na rampa'],
            equipment: ['bodyweight', 'other'],
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes', 'adductors'],
            stance: 'narrow',
            steps: { stance: HEELS_RAISED },
            mistake: BOUNCING_AT_BOTTOM,
        },
        {
            id: 'dowel-overhead-squat',
            name: [
                'Dowel overhead squat',
                'Sentadilla overhead con bastón',
                'Agachamento overhead com bastão',
            ],
            aka: [
                'PVC overhead squat; Bodyweight overhead squat',
                'Sentadilla con pica sobre la cabeza',
                'Agachamento com bastão acima da cabeça',
            ],
            equipment: ['other'],
            secondaryMuscles: ['upperBack', 'frontDelts', 'abs'],
            strains: ['knee', 'shoulder'],
            grip: 'wide',
            steps: {
                hold: [
                    'Hold a stick overhead with a wide grip and straight arms.',
                    'Sostén un bastón sobre la cabeza con agarre ancho y los brazos estirados.',
                    'Sustente um bastão acima da cabeça com pegada aberta e os braços estendidos.',
                ],
            },
            mistake: ARMS_DRIFT_FORWARD,
        },
        {
            id: 'mini-band-squat',
            name: ['Mini band squat', 'Sentadilla con minibanda', 'Agachamento com miniband'],
            aka: [
                'Loop band squat; Booty band squat',
                'Sentadilla con banda en las rodillas',
                'Agachamento com elástico nos joelhos',
            ],
            equipment: ['band'],
            commonness: 2,
            secondaryMuscles: ['abductors', 'hamstrings'],
            steps: { hold: BAND_ABOVE_KNEES },
            cue: SPREAD_THE_BAND,
            mistake: KNEES_CAVE,
        },
        {
            id: 'bosu-squat',
            name: ['BOSU squat', 'Sentadilla en BOSU', 'Agachamento no BOSU'],
            aka: [
                'Balance trainer squat',
                'Sentadilla en superficie inestable',
                'Agachamento na meia bola',
            ],
            equipment: ['other'],
            secondaryMuscles: ['calves', 'abs', 'adductors'],
            strains: ['knee', 'ankle'],
            level: 'intermediate',
            steps: {
                stance: [
                    'Step onto the dome, feet hip-width apart, and find your balance.',
                    'Sube a la cúpula con los pies al ancho de la cadera y busca el equilibrio.',
                    'Suba na parte arredondada com os pés na largura do quadril e equilibre-se.',
                ],
            },
            mistake: RUSHING_BALANCE,
        },
        {
            id: 'suspension-squat',
            name: ['Suspension squat', 'Sentadilla en TRX', 'Agachamento no TRX'],
            aka: [
                'TRX squat; Assisted squat',
                'Sentadilla asistida; Sentadilla en suspensión',
                'Agachamento assistido; Agachamento na fita de suspensão',
            ],
            equipment: ['suspension'],
            steps: { hold: HOLD_STRAPS },
            mistake: HAULING_WITH_ARMS,
        },
        {
            id: 'stability-ball-wall-squat',
            name: [
                'Stability ball wall squat',
                'Sentadilla con fitball en la pared',
                'Agachamento com bola na parede',
            ],
            aka: [
                'Swiss ball squat; Exercise ball squat',
                'Sentadilla con pelota en la pared',
                'Agachamento com bola suíça',
            ],
            equipment: ['stabilityBall'],
            steps: {
                hold: [
                    'Pin the ball between your lower back and a wall.',
                    'Sujeta el fitball entre la zona lumbar y la pared.',
                    'Prenda a bola entre a lombar e a parede.',
                ],
                stance: FEET_FORWARD,
            },
        },
    ],
});
