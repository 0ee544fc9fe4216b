import { defineFamily } from '../../family';
import { ALTERNATING, HIGH_REPS } from '../doses';
import { HANDS_BEHIND_HEAD } from '../phrases/holds';
import {
    ARMS_FORWARD,
    BOUNCING_AT_BOTTOM,
    HANDS_CLASPED,
    HEELS_LIFT,
    KNEES_CAVE,
    KNEES_OVER_TOES,
    SQUAT_DOWN,
    SQUAT_HALFWAY,
    STAND_UP,
} from '../phrases/squats';
import { HIP_WIDTH, NARROW_STANCE, SHOULDER_WIDTH, WIDE_STANCE } from '../phrases/stances';

export const bodyweightSquat = defineFamily({
    id: 'bodyweight-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: { stance: SHOULDER_WIDTH, hold: HANDS_CLASPED, lower: SQUAT_DOWN, rise: STAND_UP },
    cue: KNEES_OVER_TOES,
    mistake: HEELS_LIFT,
    variants: [
        {
            id: 'bodyweight-squat',
            name: ['Bodyweight squat', 'Sentadilla sin peso', 'Agachamento com peso corporal'],
            aka: [
                'Air squat; Free squat',
                'Sentadilla al aire; Sentadilla con peso corporal',
                'Agachamento sem peso; Agachamento livre sem carga',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
            steps: { hold: ARMS_FORWARD },
        },
        {
            id: 'prisoner-squat',
            name: ['Prisoner squat', 'Sentadilla del prisionero', 'Agachamento prisioneiro'],
            aka: [
                'Hands-behind-head squat',
                'Sentadilla con manos en la nuca',
                'Agachamento com mãos na nuca',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['adductors', 'hamstrings', 'upperBack'],
            steps: { hold: HANDS_BEHIND_HEAD },
        },
        {
            id: 'bodyweight-sumo-squat',
            name: [
                'Bodyweight sumo squat',
                'Sentadilla sumo sin peso',
                'Agachamento sumô sem peso',
            ],
            aka: [
                'Sumo squat; Plié squat',
                'Sentadilla sumo; Sentadilla plié',
                'Agachamento sumô; Agachamento plié',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            mainMuscles: ['quads', 'glutes', 'adductors'],
            secondaryMuscles: ['hamstrings'],
            stance: 'wide',
            steps: { stance: WIDE_STANCE },
        },
        {
            id: 'narrow-squat',
            name: ['Narrow squat', 'Sentadilla con pies juntos', 'Agachamento com pés juntos'],
            aka: [
                'Close-stance squat; Feet-together squat',
                'Sentadilla cerrada',
                'Agachamento fechado',
            ],
            equipment: ['bodyweight'],
            stance: 'narrow',
            steps: { stance: NARROW_STANCE, hold: ARMS_FORWARD },
        },
        {
            id: 'half-squat',
            name: ['Half squat', 'Media sentadilla', 'Meio agachamento'],
            aka: [
                'Half air squat; Partial squat; Mini squat',
                'Sentadilla parcial',
                'Agachamento parcial',
            ],
            equipment: ['bodyweight'],
            steps: { hold: ARMS_FORWARD, lower: SQUAT_HALFWAY },
        },
        {
            id: 'pulse-squat',
            name: ['Pulse squat', 'Sentadilla con rebotes', 'Agachamento com insistência'],
            aka: [
                'Squat pulse',
                'Sentadilla con pulsos',
                'Agachamento pulsado; Agachamento curtinho',
            ],
            equipment: ['bodyweight'],
            steps: {
                rise: [
                    'Stay low and move a few centimetres up and down for each rep.',
                    'Sin levantarte, sube y baja unos centímetros en cada repetición.',
                    'Sem se levantar, suba e desça poucos centímetros a cada repetição.',
                ],
            },
        },
        {
            id: 'hindu-squat',
            name: ['Hindu squat', 'Sentadilla hindú', 'Agachamento hindu'],
            aka: ['Baithak', 'Baithak', 'Baithak'],
            equipment: ['bodyweight'],
            commonness: 4,
            secondaryMuscles: ['calves', 'hamstrings'],
            strains: ['knee', 'ankle'],
            level: 'intermediate',
            steps: {
                stance: HIP_WIDTH,
                hold: null,
                lower: [
                    'Sweep your arms back and sink onto the balls of your feet, trunk upright.',
                    'Lleva los brazos atrás y baja sobre las puntas de los pies con el tronco erguido.',
                    'Leve os braços para trás e desça sobre as pontas dos pés com o tronco ereto.',
                ],
                rise: [
                    'Swing your arms forward as you stand and your heels come down.',
                    'Lleva los brazos al frente mientras subes y apoyas los talones.',
                    'Leve os braços à frente enquanto sobe e apoia os calcanhares.',
                ],
            },
            mistake: BOUNCING_AT_BOTTOM,
        },
        {
            id: 'squat-to-calf-raise',
            name: [
                'Squat to calf raise',
                'Sentadilla con elevación de talones',
                'Agachamento com elevação de panturrilha',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'glutes', 'calves'],
            steps: {
                rise: [
                    'Stand and carry on up onto your toes, then lower your heels.',
                    'Sube hasta quedar de puntillas y vuelve a apoyar los talones.',
                    'Suba até ficar na ponta dos pés e volte a apoiar os calcanhares.',
                ],
            },
            mistake: KNEES_CAVE,
        },
        {
            id: 'squat-with-side-leg-raise',
            name: [
                'Squat with side leg raise',
                'Sentadilla con patada lateral',
                'Agachamento com elevação lateral de perna',
            ],
            aka: ['Squat to side kick', 'Sentadilla con abducción', 'Agachamento com abdução'],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'glutes', 'abductors'],
            side: 'alternating',
            defaults: ALTERNATING,
            steps: {
                rise: [
                    'Stand and lift one leg out to the side, changing legs each rep.',
                    'Sube y eleva una pierna hacia el lado, alternando en cada repetición.',
                    'Suba e eleve uma perna para o lado, alternando a cada repetição.',
                ],
            },
        },
        {
            id: 'side-step-squat',
            name: [
                'Side-step squat',
                'Sentadilla con paso lateral',
                'Agachamento com passo lateral',
            ],
            aka: [
                'Step-out squat; Side-to-side squat',
                'Sentadilla con desplazamiento lateral',
                'Agachamento com deslocamento lateral',
            ],
            equipment: ['bodyweight'],
            side: 'alternating',
            defaults: ALTERNATING,
            steps: {
                stance: [
                    'Start with your feet together and step out to one side.',
                    'Empieza con los pies juntos y da un paso hacia un lado.',
                    'Comece com os pés juntos e dê um passo para o lado.',
                ],
                rise: [
                    'Stand, bring your feet together and go the other way.',
                    'Sube, junta los pies y repite hacia el otro lado.',
                    'Suba, junte os pés e repita para o outro lado.',
                ],
            },
        },
    ],
});
