import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS, MODERATE, PER_SIDE } from '../doses';
import { HIPS_FORWARD_KNEELING } from '../phrases/hinges';
import {
    ARCHING_FOR_HEIGHT,
    BAR_OVER_HIPS,
    DUMBBELL_ON_HIPS,
    HIP_DROPS,
    SQUEEZE_AND_LOWER,
} from '../phrases/hips';
import { BAND_ABOVE_KNEES } from '../phrases/holds';
import { LEANING_BACK_AT_TOP, SPREAD_THE_BAND, SQUEEZE_GLUTES } from '../phrases/squats';

const PLANT_ONE_FOOT: Translated = [
    'Plant one foot and lift the other knee towards your chest.',
    'Apoya un pie y lleva la otra rodilla hacia el pecho.',
    'Apoie um pé e traga o outro joelho em direção ao peito.',
];

export const hipThrust = defineFamily({
    id: 'hip-thrust',
    pattern: 'hipExtension',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings', 'quads', 'adductors'],
    strains: ['hip'],
    level: 'beginner',
    position: 'supine',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        setup: [
            'Sit on the floor with your shoulder blades against the edge of a bench.',
            'Siéntate en el suelo con los omóplatos contra el borde de un banco.',
            'Sente-se no chão com as escápulas apoiadas na borda de um banco.',
        ],
        load: null,
        feet: [
            'Bend your knees and plant your feet hip-width apart.',
            'Flexiona las rodillas y apoya los pies al ancho de la cadera.',
            'Flexione os joelhos e apoie os pés na largura do quadril.',
        ],
        lift: [
            'Drive your hips up until your trunk is level with the floor.',
            'Sube la cadera hasta que el tronco quede paralelo al suelo.',
            'Eleve o quadril até o tronco ficar paralelo ao chão.',
        ],
        lower: SQUEEZE_AND_LOWER,
    },
    cue: [
        'Chin tucked, ribs down.',
        'Recoge el mentón y no saques las costillas.',
        'Queixo recolhido e costelas fechadas.',
    ],
    mistake: ARCHING_FOR_HEIGHT,
    variants: [
        {
            id: 'barbell-hip-thrust',
            name: ['Barbell hip thrust', 'Hip thrust con barra', 'Elevação pélvica com barra'],
            aka: [
                'Hip thrust',
                'Hip thrust; Empuje de cadera con barra',
                'Elevação pélvica; Elevação de quadril com barra; Hip thrust com barra',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 1,
            level: 'intermediate',
            defaults: MODERATE,
            steps: {
                load: [
                    'Roll the padded bar into the crease of your hips and hold it steady.',
                    'Coloca la barra con almohadilla sobre el pliegue de la cadera y sujétala.',
                    'Posicione a barra com protetor na dobra do quadril e segure-a firme.',
                ],
            },
        },
        {
            id: 'bodyweight-hip-thrust',
            name: [
                'Bodyweight hip thrust',
                'Hip thrust sin peso',
                'Elevação pélvica no banco sem peso',
            ],
            aka: [
                'Shoulder-elevated glute bridge',
                'Empuje de cadera sin peso',
                'Hip thrust sem carga',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 2,
            strains: [],
        },
        {
            id: 'dumbbell-hip-thrust',
            name: [
                'Dumbbell hip thrust',
                'Hip thrust con mancuerna',
                'Elevação pélvica com halter',
            ],
            aka: ['Weighted hip thrust', 'Empuje de cadera con mancuerna', 'Hip thrust com halter'],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            defaults: ACCESSORY,
            steps: { load: DUMBBELL_ON_HIPS },
        },
        {
            id: 'machine-hip-thrust',
            name: ['Machine hip thrust', 'Hip thrust en máquina', 'Elevação pélvica na máquina'],
            aka: [
                'Glute drive; Hip thrust machine',
                'Empuje de cadera en máquina',
                'Hip thrust na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
            defaults: MODERATE,
            steps: {
                setup: [
                    'Sit in the machine with your upper back on the pad.',
                    'Siéntate en la máquina con la parte alta de la espalda en el respaldo.',
                    'Sente-se na máquina com a parte alta das costas no encosto.',
                ],
                load: [
                    'Fasten the belt or roller snugly over your hips.',
                    'Ajusta bien el cinturón o el rodillo sobre la cadera.',
                    'Ajuste bem o cinto ou o rolo sobre o quadril.',
                ],
            },
        },
        {
            id: 'smith-machine-hip-thrust',
            name: [
                'Smith machine hip thrust',
                'Hip thrust en máquina Smith',
                'Elevação pélvica no Smith',
            ],
            aka: ['Smith hip raise', 'Hip thrust en multipower', 'Hip thrust no Smith'],
            equipment: ['smith', 'bench'],
            commonness: 2,
            defaults: MODERATE,
            steps: {
                load: [
                    'Line up the padded Smith bar with the crease of your hips and unhook it.',
                    'Alinea la barra acolchada de la Smith con el pliegue de la cadera y libérala.',
                    'Alinhe a barra do Smith, com protetor, à dobra do quadril e destrave-a.',
                ],
            },
        },
        {
            id: 'band-hip-thrust',
            name: ['Band hip thrust', 'Hip thrust con banda', 'Elevação pélvica com elástico'],
            equipment: ['band', 'bench'],
            steps: {
                load: [
                    'Stretch a band over your hips, anchored to the floor on both sides.',
                    'Pasa una banda sobre la cadera, anclada al suelo por ambos lados.',
                    'Passe um elástico sobre o quadril, preso ao chão dos dois lados.',
                ],
            },
        },
        {
            id: 'mini-band-hip-thrust',
            name: [
                'Mini band hip thrust',
                'Hip thrust con minibanda',
                'Elevação pélvica com miniband',
            ],
            equipment: ['band', 'bench'],
            secondaryMuscles: ['abductors', 'hamstrings'],
            steps: { load: BAND_ABOVE_KNEES },
            cue: SPREAD_THE_BAND,
        },
        {
            id: 'single-leg-hip-thrust',
            name: [
                'Single-leg hip thrust',
                'Hip thrust a una pierna',
                'Elevação pélvica unilateral',
            ],
            aka: [
                'One-legged hip thrust; Unilateral hip thrust',
                'Hip thrust unilateral',
                'Hip thrust unilateral',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 2,
            level: 'intermediate',
            stance: 'singleLeg',
            side: 'one',
            defaults: PER_SIDE,
            steps: { feet: PLANT_ONE_FOOT },
            mistake: HIP_DROPS,
        },
        {
            id: 'dumbbell-single-leg-hip-thrust',
            name: [
                'Dumbbell single-leg hip thrust',
                'Hip thrust a una pierna con mancuerna',
                'Elevação pélvica unilateral com halter',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            stance: 'singleLeg',
            side: 'one',
            defaults: PER_SIDE,
            steps: { load: DUMBBELL_ON_HIPS, feet: PLANT_ONE_FOOT },
            mistake: HIP_DROPS,
        },
        {
            id: 'b-stance-hip-thrust',
            name: ['B-stance hip thrust', 'Hip thrust B-stance', 'Elevação pélvica B-stance'],
            aka: [
                'Kickstand hip thrust; Staggered hip thrust',
                'Hip thrust asimétrico',
                'Elevação pélvica com base assimétrica',
            ],
            equipment: ['barbell', 'bench'],
            level: 'intermediate',
            stance: 'staggered',
            side: 'one',
            defaults: PER_SIDE,
            steps: {
                load: BAR_OVER_HIPS,
                feet: [
                    'Plant one foot and rest only the heel of the other, half a step further out.',
                    'Apoya un pie entero y solo el talón del otro, medio paso más adelante.',
                    'Apoie um pé inteiro e só o calcanhar do outro, meio passo à frente.',
                ],
            },
            mistake: HIP_DROPS,
        },
        {
            id: 'feet-elevated-hip-thrust',
            name: [
                'Feet-elevated hip thrust',
                'Hip thrust con pies elevados',
                'Elevação pélvica com pés elevados',
            ],
            equipment: ['bodyweight', 'bench', 'box'],
            commonness: 4,
            mainMuscles: ['glutes', 'hamstrings'],
            secondaryMuscles: ['adductors'],
            level: 'intermediate',
            steps: {
                feet: [
                    'Put your feet on a box about as high as the bench and let your hips sink.',
                    'Apoya los pies en un cajón de altura parecida al banco y deja bajar la cadera.',
                    'Apoie os pés em uma caixa de altura parecida com a do banco e deixe o quadril descer.',
                ],
            },
        },
        {
            id: 'kneeling-band-hip-thrust',
            name: [
                'Kneeling band hip thrust',
                'Hip thrust de rodillas con banda',
                'Extensão de quadril ajoelhado com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            strains: ['knee'],
            position: 'kneeling',
            steps: {
                setup: [
                    'Kneel with a band around your hips, anchored behind you.',
                    'Arrodíllate con una banda alrededor de la cadera, anclada detrás de ti.',
                    'Ajoelhe-se com um elástico ao redor do quadril, preso atrás de você.',
                ],
                feet: [
                    'Let it draw your hips back towards your heels.',
                    'Deja que la banda te lleve la cadera hacia los talones.',
                    'Deixe que ele leve o quadril em direção aos calcanhares.',
                ],
                lift: HIPS_FORWARD_KNEELING,
            },
            cue: SQUEEZE_GLUTES,
            mistake: LEANING_BACK_AT_TOP,
        },
    ],
});
