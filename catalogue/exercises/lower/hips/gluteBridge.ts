import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ALTERNATING, HIGH_REPS, HOLD, MODERATE, PER_SIDE, QUICK_REPS } from '../doses';
import {
    ARCHING_FOR_HEIGHT,
    BAR_OVER_HIPS,
    BRIDGE_ON_ONE_HEEL,
    BRIDGE_UP,
    DUMBBELL_ON_HIPS,
    FLATTEN_BACK,
    HIP_DROPS,
    LIE_KNEES_BENT,
    SQUEEZE_AND_LOWER,
} from '../phrases/hips';
import { BAND_ABOVE_KNEES } from '../phrases/holds';
import { HOLD_AND_BREATHE, SPREAD_THE_BAND } from '../phrases/squats';

const SOLES_TOGETHER: Translated = [
    'Lie on your back with your soles together and your knees wide.',
    'Acuéstate boca arriba con las plantas de los pies juntas y las rodillas abiertas.',
    'Deite-se de costas com as solas dos pés unidas e os joelhos abertos.',
];

const FROG_UP: Translated = [
    'Press the outer edges of your feet down and lift your hips.',
    'Presiona el suelo con el borde externo de los pies y sube la cadera.',
    'Pressione o chão com a borda externa dos pés e eleve o quadril.',
];

export const gluteBridge = defineFamily({
    id: 'glute-bridge',
    pattern: 'hipExtension',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings', 'abs'],
    strains: [],
    level: 'beginner',
    position: 'supine',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: { setup: LIE_KNEES_BENT, load: null, lift: BRIDGE_UP, lower: SQUEEZE_AND_LOWER },
    cue: FLATTEN_BACK,
    mistake: ARCHING_FOR_HEIGHT,
    variants: [
        {
            id: 'glute-bridge',
            name: ['Glute bridge', 'Puente de glúteos', 'Ponte de glúteos'],
            aka: [
                'Bridge; Bridging; Hip bridge; Hip raise; Butt lift',
                'Puente; Elevación de cadera; Elevación de pelvis',
                'Ponte; Elevação pélvica no chão',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
        {
            id: 'barbell-glute-bridge',
            name: [
                'Barbell glute bridge',
                'Puente de glúteos con barra',
                'Ponte de glúteos com barra',
            ],
            aka: [
                'Barbell floor hip thrust',
                'Hip thrust en el suelo con barra',
                'Elevação pélvica no chão com barra',
            ],
            equipment: ['barbell'],
            commonness: 2,
            strains: ['hip'],
            level: 'intermediate',
            defaults: MODERATE,
            steps: { load: BAR_OVER_HIPS },
        },
        {
            id: 'dumbbell-glute-bridge',
            name: [
                'Dumbbell glute bridge',
                'Puente de glúteos con mancuerna',
                'Ponte de glúteos com halter',
            ],
            aka: [
                'Weighted glute bridge',
                'Puente con peso',
                'Elevação pélvica no chão com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            steps: { load: DUMBBELL_ON_HIPS },
        },
        {
            id: 'single-leg-glute-bridge',
            name: [
                'Single-leg glute bridge',
                'Puente de glúteos a una pierna',
                'Ponte de glúteos unilateral',
            ],
            aka: [
                'One-legged glute bridge',
                'Puente unilateral',
                'Ponte unilateral; Elevação pélvica unilateral no chão',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            stance: 'singleLeg',
            side: 'one',
            defaults: PER_SIDE,
            steps: {
                load: [
                    'Straighten one leg, keeping your thighs side by side.',
                    'Estira una pierna y mantén los muslos paralelos.',
                    'Estenda uma perna e mantenha as coxas paralelas.',
                ],
                lift: BRIDGE_ON_ONE_HEEL,
            },
            mistake: HIP_DROPS,
        },
        {
            id: 'glute-bridge-march',
            name: [
                'Glute bridge march',
                'Puente de glúteos con marcha',
                'Ponte de glúteos com marcha',
            ],
            aka: [
                'Marching bridge; Bridge with alternating leg raise',
                'Marcha en puente',
                'Marcha na ponte',
            ],
            equipment: ['bodyweight'],
            side: 'alternating',
            defaults: ALTERNATING,
            steps: {
                lower: [
                    'Stay up and lift one knee, then the other.',
                    'Quédate arriba y levanta una rodilla y luego la otra.',
                    'Fique no alto e eleve um joelho, depois o outro.',
                ],
            },
            mistake: HIP_DROPS,
        },
        {
            id: 'glute-bridge-hold',
            name: [
                'Glute bridge hold',
                'Puente de glúteos isométrico',
                'Ponte de glúteos isométrica',
            ],
            aka: ['Isometric glute bridge', 'Puente mantenido', 'Isometria de ponte'],
            equipment: ['bodyweight'],
            measure: 'time',
            defaults: HOLD,
            steps: { lower: HOLD_AND_BREATHE },
        },
        {
            id: 'band-glute-bridge',
            name: [
                'Band glute bridge',
                'Puente de glúteos con banda',
                'Ponte de glúteos com elástico',
            ],
            aka: [
                'Hip lift with band',
                'Elevación de cadera con banda',
                'Elevação de quadril com elástico',
            ],
            equipment: ['band'],
            steps: {
                load: [
                    'Lay a band over your hips and pin its ends to the floor with your hands.',
                    'Pasa una banda sobre la cadera y fija los extremos al suelo con las manos.',
                    'Passe um elástico sobre o quadril e prenda as pontas no chão com as mãos.',
                ],
            },
        },
        {
            id: 'glute-bridge-with-abduction',
            name: [
                'Glute bridge with abduction',
                'Puente de glúteos con abducción',
                'Ponte de glúteos com abdução',
            ],
            aka: ['Mini band glute bridge', 'Puente con minibanda', 'Ponte com miniband'],
            equipment: ['band'],
            mainMuscles: ['glutes', 'abductors'],
            steps: {
                load: BAND_ABOVE_KNEES,
                lower: [
                    'Open your knees against the band, bring them back and lower your hips.',
                    'Abre las rodillas contra la banda, vuelve a cerrarlas y baja la cadera.',
                    'Abra os joelhos contra o elástico, feche-os de novo e desça o quadril.',
                ],
            },
            cue: SPREAD_THE_BAND,
        },
        {
            id: 'frog-pump',
            name: ['Frog pump', 'Puente de rana', 'Ponte sapinho'],
            aka: [
                'Frog bridge; Butterfly bridge',
                'Frog pump; Puente mariposa',
                'Frog pump; Elevação pélvica sapinho',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['abductors'],
            defaults: QUICK_REPS,
            steps: { setup: SOLES_TOGETHER, lift: FROG_UP },
        },
        {
            id: 'dumbbell-frog-pump',
            name: [
                'Dumbbell frog pump',
                'Puente de rana con mancuerna',
                'Ponte sapinho com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            secondaryMuscles: ['abductors'],
            defaults: QUICK_REPS,
            steps: { setup: SOLES_TOGETHER, load: DUMBBELL_ON_HIPS, lift: FROG_UP },
        },
    ],
});
