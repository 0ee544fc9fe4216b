import { defineFamily } from '../../family';
import { COMPOUND, MAX_STRENGTH } from '../doses';
import {
    GRIP_OUTSIDE_LEGS,
    LIFT_BAR_CLOSE,
    PLATES_ON_BLOCKS,
    PUSH_FLOOR_AWAY,
    ROUNDING_OFF_FLOOR,
    SET_BAR_DOWN,
} from '../phrases/hinges';
import {
    ACCELERATE,
    BANDS_FROM_TOP,
    BANDS_TO_FLOOR,
    CHAINS_ON_BAR,
    LEANING_BACK_AT_TOP,
} from '../phrases/squats';

export const deadlift = defineFamily({
    id: 'deadlift',
    pattern: 'hinge',
    muscleGroup: 'back',
    mainMuscles: ['glutes', 'hamstrings', 'lowerBack'],
    secondaryMuscles: ['quads', 'traps', 'lats', 'forearms'],
    strains: ['lowerBack', 'hip'],
    level: 'advanced',
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    defaults: MAX_STRENGTH,
    steps: {
        setup: null,
        stance: [
            'Stand with your feet hip-width apart and the bar over your midfoot.',
            'Colócate con los pies al ancho de la cadera y la barra sobre la mitad del pie.',
            'Fique com os pés na largura do quadril e a barra sobre o meio dos pés.',
        ],
        grip: GRIP_OUTSIDE_LEGS,
        lift: LIFT_BAR_CLOSE,
        lower: SET_BAR_DOWN,
    },
    cue: PUSH_FLOOR_AWAY,
    mistake: ROUNDING_OFF_FLOOR,
    variants: [
        {
            id: 'barbell-deadlift',
            name: ['Barbell deadlift', 'Peso muerto con barra', 'Levantamento terra com barra'],
            aka: [
                'Deadlift; Conventional deadlift; DL; Dead lift',
                'Peso muerto; Peso muerto convencional',
                'Levantamento terra; Terra; Terra convencional; Peso morto',
            ],
            equipment: ['barbell'],
            commonness: 1,
            level: 'intermediate',
        },
        {
            id: 'deficit-deadlift',
            name: ['Deficit deadlift', 'Peso muerto con déficit', 'Levantamento terra com déficit'],
            equipment: ['barbell', 'plate'],
            steps: {
                setup: [
                    'Stand on a plate or platform three to eight centimetres high.',
                    'Súbete a un disco o una plataforma de tres a ocho centímetros.',
                    'Suba em uma anilha ou plataforma de três a oito centímetros.',
                ],
            },
        },
        {
            id: 'snatch-grip-deadlift',
            name: [
                'Snatch-grip deadlift',
                'Peso muerto con agarre de arranque',
                'Levantamento terra com pegada de snatch',
            ],
            aka: [
                'Wide-grip deadlift; Snatch deadlift',
                'Peso muerto con agarre ancho; Peso muerto de arrancada',
                'Terra com pegada aberta; Levantamento terra com pegada de arranco',
            ],
            equipment: ['barbell'],
            secondaryMuscles: ['upperBack', 'traps', 'quads', 'forearms'],
            grip: 'wide',
            steps: {
                grip: [
                    'Sink your hips, grip the bar very wide and flatten your back.',
                    'Baja la cadera, toma la barra con un agarre muy ancho y pon la espalda recta.',
                    'Abaixe o quadril, segure a barra com pegada bem aberta e alinhe a coluna.',
                ],
            },
        },
        {
            id: 'pause-deadlift',
            name: ['Pause deadlift', 'Peso muerto con pausa', 'Levantamento terra com pausa'],
            aka: ['Paused deadlift; Halting deadlift', 'Peso muerto pausado', 'Terra pausado'],
            equipment: ['barbell'],
            level: 'intermediate',
            steps: {
                lift: [
                    'Lift the bar to just below your knees, hold for two seconds, then stand tall.',
                    'Sube la barra hasta debajo de las rodillas, aguanta dos segundos y termina de subir.',
                    'Suba a barra até abaixo dos joelhos, segure dois segundos e termine a subida.',
                ],
            },
        },
        {
            id: 'rack-pull',
            name: ['Rack pull', 'Rack pull', 'Rack pull'],
            aka: [
                'Barbell rack pull; Pin pull; Partial deadlift',
                'Peso muerto parcial; Peso muerto desde soportes',
                'Meio terra; Levantamento terra parcial',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 2,
            mainMuscles: ['lowerBack', 'glutes', 'traps'],
            secondaryMuscles: ['hamstrings', 'upperBack', 'forearms'],
            level: 'intermediate',
            steps: {
                setup: [
                    "Rest the bar on the rack's pins at about knee height.",
                    'Apoya la barra en los seguros de la jaula, más o menos a la altura de las rodillas.',
                    'Apoie a barra nas travas da gaiola, mais ou menos na altura dos joelhos.',
                ],
                lower: [
                    'Send your hips back and set the bar gently on the pins.',
                    'Lleva la cadera atrás y deja la barra con suavidad en los seguros.',
                    'Leve o quadril para trás e apoie a barra de leve nas travas.',
                ],
            },
            mistake: LEANING_BACK_AT_TOP,
        },
        {
            id: 'block-pull',
            name: ['Block pull', 'Peso muerto desde bloques', 'Levantamento terra dos blocos'],
            aka: ['Block deadlift; Elevated deadlift', 'Peso muerto desde tacos', 'Terra no bloco'],
            equipment: ['barbell', 'box'],
            level: 'intermediate',
            steps: { setup: PLATES_ON_BLOCKS },
        },
        {
            id: 'deadlift-with-bands',
            name: [
                'Deadlift with bands',
                'Peso muerto con barra y bandas',
                'Levantamento terra com barra e elásticos',
            ],
            aka: [
                'Banded barbell deadlift; Speed deadlift',
                'Peso muerto de velocidad',
                'Terra de velocidade',
            ],
            equipment: ['barbell', 'band'],
            commonness: 4,
            steps: { setup: BANDS_TO_FLOOR },
            cue: ACCELERATE,
        },
        {
            id: 'deadlift-with-chains',
            name: [
                'Deadlift with chains',
                'Peso muerto con cadenas',
                'Levantamento terra com correntes',
            ],
            equipment: ['barbell', 'other'],
            commonness: 4,
            steps: { setup: CHAINS_ON_BAR },
            cue: ACCELERATE,
        },
        {
            id: 'reverse-band-deadlift',
            name: [
                'Reverse band deadlift',
                'Peso muerto con bandas invertidas',
                'Levantamento terra com elásticos invertidos',
            ],
            equipment: ['barbell', 'rack', 'band'],
            commonness: 4,
            steps: { setup: BANDS_FROM_TOP },
            cue: ACCELERATE,
        },
        {
            id: 'axle-deadlift',
            name: [
                'Axle deadlift',
                'Peso muerto con barra gruesa',
                'Levantamento terra com barra grossa',
            ],
            aka: ['Fat bar deadlift; Thick bar deadlift', 'Peso muerto con axle', 'Terra com axle'],
            equipment: ['barbell', 'other'],
            commonness: 4,
            mainMuscles: ['glutes', 'hamstrings', 'lowerBack', 'forearms'],
            secondaryMuscles: ['quads', 'traps', 'lats'],
            strains: ['lowerBack', 'hip', 'wrist'],
            steps: {
                setup: [
                    'Load a thick bar with less than your usual deadlift.',
                    'Carga una barra gruesa con menos peso que en tu peso muerto habitual.',
                    'Monte uma barra grossa com menos carga do que no seu terra habitual.',
                ],
            },
        },
        {
            id: 'smith-machine-deadlift',
            name: [
                'Smith machine deadlift',
                'Peso muerto en máquina Smith',
                'Levantamento terra no Smith',
            ],
            aka: ['Smith deadlift', 'Peso muerto en multipower', 'Terra na barra guiada'],
            equipment: ['smith'],
            level: 'intermediate',
            defaults: COMPOUND,
            steps: {
                setup: [
                    'Lower the Smith bar to its bottom stop.',
                    'Baja la barra de la Smith hasta su tope inferior.',
                    'Desça a barra do Smith até o batente inferior.',
                ],
            },
        },
    ],
});
