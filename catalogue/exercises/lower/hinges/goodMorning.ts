import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, COMPOUND, HIGH_REPS, MAX_STRENGTH, MODERATE } from '../doses';
import {
    HINGE_TO_STRETCH,
    HIPS_BACK_NOT_DOWN,
    HIPS_FORWARD,
    LONG_SPINE,
    ROUNDING_FOR_DEPTH,
} from '../phrases/hinges';
import {
    BAR_ON_BACK,
    DUMBBELL_GOBLET,
    HANDS_BEHIND_HEAD,
    SAFETY_BAR,
    SMITH_ON_BACK,
    ZERCHER,
} from '../phrases/holds';
import { LEANING_BACK_AT_TOP, RELAXING_AT_BOTTOM } from '../phrases/squats';
import { HIP_WIDTH, SHOULDER_WIDTH } from '../phrases/stances';

const PULLING_WITH_ARMS: Translated = [
    'Pulling with the arms instead of the hips.',
    'Tirar con los brazos en vez de con la cadera.',
    'Puxar com os braços em vez de usar o quadril.',
];

export const goodMorning = defineFamily({
    id: 'good-morning',
    pattern: 'hinge',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings', 'glutes', 'lowerBack'],
    secondaryMuscles: ['adductors', 'abs'],
    strains: ['lowerBack', 'hip'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        setup: null,
        hold: BAR_ON_BACK,
        stance: HIP_WIDTH,
        lower: HINGE_TO_STRETCH,
        rise: HIPS_FORWARD,
    },
    cue: HIPS_BACK_NOT_DOWN,
    mistake: ROUNDING_FOR_DEPTH,
    variants: [
        {
            id: 'barbell-good-morning',
            name: ['Barbell good morning', 'Buenos días con barra', 'Bom dia com barra'],
            aka: ['Good morning', 'Buenos días', 'Good morning; Bom dia'],
            equipment: ['barbell', 'rack'],
            commonness: 2,
            level: 'intermediate',
            defaults: MODERATE,
        },
        {
            id: 'bodyweight-good-morning',
            name: ['Bodyweight good morning', 'Buenos días sin peso', 'Bom dia sem peso'],
            aka: [
                'Prisoner good morning',
                'Buenos días con manos en la nuca',
                'Good morning sem carga',
            ],
            equipment: ['bodyweight'],
            strains: ['lowerBack'],
            steps: { hold: HANDS_BEHIND_HEAD },
        },
        {
            id: 'band-good-morning',
            name: ['Band good morning', 'Buenos días con banda', 'Bom dia com elástico'],
            equipment: ['band'],
            steps: {
                hold: [
                    'Stand on a long band and loop its other end over your upper back.',
                    'Pisa una banda larga y pasa el otro extremo por la parte alta de la espalda.',
                    'Pise em um elástico longo e passe a outra ponta por cima do trapézio.',
                ],
            },
        },
        {
            id: 'dumbbell-good-morning',
            name: ['Dumbbell good morning', 'Buenos días con mancuerna', 'Bom dia com halter'],
            aka: ['Goblet good morning', 'Buenos días goblet', 'Good morning com halter'],
            equipment: ['dumbbell'],
            defaults: ACCESSORY,
            steps: { hold: DUMBBELL_GOBLET },
        },
        {
            id: 'smith-machine-good-morning',
            name: [
                'Smith machine good morning',
                'Buenos días en máquina Smith',
                'Bom dia no Smith',
            ],
            equipment: ['smith'],
            level: 'intermediate',
            defaults: MODERATE,
            steps: { hold: SMITH_ON_BACK },
        },
        {
            id: 'safety-bar-good-morning',
            name: [
                'Safety bar good morning',
                'Buenos días con barra de seguridad',
                'Bom dia com barra safety',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            level: 'intermediate',
            defaults: COMPOUND,
            steps: { hold: SAFETY_BAR },
        },
        {
            id: 'zercher-good-morning',
            name: ['Zercher good morning', 'Buenos días Zercher', 'Bom dia Zercher'],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            secondaryMuscles: ['upperBack', 'biceps', 'abs'],
            strains: ['lowerBack', 'hip', 'elbow'],
            level: 'advanced',
            defaults: COMPOUND,
            steps: { hold: ZERCHER },
        },
        {
            id: 'good-morning-from-pins',
            name: [
                'Good morning from pins',
                'Buenos días desde los seguros',
                'Bom dia a partir das travas',
            ],
            aka: [
                'Pin good morning; Suspended good morning',
                'Buenos días en pines',
                'Good morning nos pinos',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            level: 'advanced',
            defaults: MAX_STRENGTH,
            steps: {
                setup: [
                    "Set the rack's safety pins at about waist height.",
                    'Coloca los seguros de la jaula más o menos a la altura de la cintura.',
                    'Ajuste as travas da gaiola mais ou menos na altura da cintura.',
                ],
                lower: [
                    'Push your hips back until the bar settles on the pins.',
                    'Lleva la cadera atrás hasta que la barra descanse en los seguros.',
                    'Leve o quadril para trás até a barra repousar nas travas.',
                ],
            },
            mistake: RELAXING_AT_BOTTOM,
        },
        {
            id: 'seated-barbell-good-morning',
            name: [
                'Seated barbell good morning',
                'Buenos días sentado con barra',
                'Bom dia sentado com barra',
            ],
            equipment: ['barbell', 'rack', 'bench'],
            muscleGroup: 'back',
            mainMuscles: ['lowerBack', 'glutes'],
            secondaryMuscles: ['adductors', 'hamstrings'],
            level: 'intermediate',
            position: 'seated',
            defaults: MODERATE,
            steps: {
                stance: [
                    'Sit astride a bench with your feet wide and flat.',
                    'Siéntate a horcajadas en un banco, con los pies separados y bien apoyados.',
                    'Sente-se com uma perna de cada lado do banco e os pés afastados e firmes no chão.',
                ],
                lower: [
                    'Tip forward from the hips as far as your back stays flat.',
                    'Inclínate desde la cadera mientras puedas mantener la espalda recta.',
                    'Incline-se a partir do quadril enquanto conseguir manter a coluna reta.',
                ],
                rise: [
                    'Press your feet down and bring your trunk upright.',
                    'Presiona el suelo con los pies y endereza el tronco.',
                    'Pressione o chão com os pés e endireite o tronco.',
                ],
            },
            cue: LONG_SPINE,
        },
        {
            id: 'dowel-hip-hinge',
            name: [
                'Dowel hip hinge',
                'Bisagra de cadera con bastón',
                'Dobradiça de quadril com bastão',
            ],
            aka: [
                'Hip hinge; Hip hinge drill',
                'Bisagra de cadera; Bisagra con pica',
                'Dobradiça de quadril; Hip hinge com bastão',
            ],
            equipment: ['other'],
            strains: [],
            defaults: ACCESSORY,
            steps: {
                hold: [
                    'Hold a stick along your spine, touching your head, upper back and tailbone.',
                    'Sujeta un bastón a lo largo de la columna, tocando cabeza, espalda alta y sacro.',
                    'Segure um bastão ao longo da coluna, tocando a cabeça, o meio das costas e o sacro.',
                ],
            },
            mistake: [
                'Losing one of the three points of contact.',
                'Perder alguno de los tres puntos de contacto.',
                'Perder algum dos três pontos de contato.',
            ],
        },
        {
            id: 'cable-pull-through',
            name: ['Cable pull-through', 'Pull-through en polea', 'Pull-through na polia'],
            aka: [
                'Rope pull-through',
                'Jalón entre las piernas; Tirón entre piernas en polea',
                'Extensão de quadril com corda entre as pernas',
            ],
            equipment: ['cable'],
            commonness: 2,
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'hamstrings'],
            secondaryMuscles: ['lowerBack', 'adductors'],
            defaults: ACCESSORY,
            steps: {
                hold: [
                    'Face away from a low pulley, hold the rope between your legs and walk forward.',
                    'De espaldas a una polea baja, sujeta la cuerda entre las piernas y avanza unos pasos.',
                    'De costas para a polia baixa, segure a corda entre as pernas e avance alguns passos.',
                ],
                stance: SHOULDER_WIDTH,
            },
            mistake: PULLING_WITH_ARMS,
        },
        {
            id: 'band-pull-through',
            name: ['Band pull-through', 'Pull-through con banda', 'Pull-through com elástico'],
            equipment: ['band'],
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'hamstrings'],
            secondaryMuscles: ['lowerBack', 'adductors'],
            steps: {
                hold: [
                    'Face away from a low anchor, hold the band between your legs and walk forward.',
                    'De espaldas a un anclaje bajo, sujeta la banda entre las piernas y avanza unos pasos.',
                    'De costas para um ponto fixo baixo, segure o elástico entre as pernas e avance alguns passos.',
                ],
                stance: SHOULDER_WIDTH,
            },
            mistake: PULLING_WITH_ARMS,
        },
        {
            id: 'band-hip-hinge',
            name: [
                'Band hip hinge',
                'Bisagra de cadera con banda',
                'Dobradiça de quadril com elástico',
            ],
            aka: [
                'Standing band hip thrust',
                'Empuje de cadera de pie con banda',
                'Extensão de quadril em pé com elástico na cintura',
            ],
            equipment: ['band'],
            commonness: 4,
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'hamstrings'],
            secondaryMuscles: ['lowerBack'],
            strains: [],
            steps: {
                hold: [
                    'Step into a band anchored behind you, set it at your hips and walk forward.',
                    'Pásate por la cadera una banda anclada detrás de ti y avanza hasta tensarla.',
                    'Passe pelo quadril um elástico preso atrás de você e avance até tensioná-lo.',
                ],
            },
            mistake: LEANING_BACK_AT_TOP,
        },
    ],
});
