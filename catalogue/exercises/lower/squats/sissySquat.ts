import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { COMPOUND, MODERATE } from '../doses';
import {
    BOUNCING_AT_BOTTOM,
    CHEST_TALL,
    FOLDING_AT_HIPS,
    KNEES_TO_SHOULDERS,
} from '../phrases/squats';

const LEAN_BACK_FROM_KNEES: Translated = [
    'Lean back from the knees as far as you can control.',
    'Inclínate hacia atrás desde las rodillas hasta donde puedas controlar.',
    'Incline-se para trás a partir dos joelhos até onde conseguir controlar.',
];

export const sissySquat = defineFamily({
    id: 'sissy-squat',
    pattern: 'kneeExtension',
    muscleGroup: 'quads',
    mainMuscles: ['quads'],
    secondaryMuscles: ['hipFlexors', 'abs'],
    strains: ['knee'],
    level: 'advanced',
    position: 'standing',
    measure: 'reps',
    defaults: MODERATE,
    steps: {
        setup: [
            'Hold a support with one hand and rise onto the balls of your feet.',
            'Sujétate a un apoyo con una mano y ponte de puntillas.',
            'Segure um apoio com uma mão e fique na ponta dos pés.',
        ],
        load: null,
        lower: [
            'Push your knees forward and down as your trunk leans back.',
            'Lleva las rodillas hacia delante y abajo mientras inclinas el tronco atrás.',
            'Leve os joelhos para a frente e para baixo enquanto inclina o tronco para trás.',
        ],
        rise: [
            'Squeeze your thighs to come back up.',
            'Aprieta los cuádriceps para volver a subir.',
            'Contraia os quadríceps para voltar a subir.',
        ],
    },
    cue: KNEES_TO_SHOULDERS,
    mistake: FOLDING_AT_HIPS,
    variants: [
        {
            id: 'sissy-squat',
            name: ['Sissy squat', 'Sentadilla sissy', 'Agachamento sissy'],
            equipment: ['bodyweight'],
        },
        {
            id: 'weighted-sissy-squat',
            name: [
                'Weighted sissy squat',
                'Sentadilla sissy con disco',
                'Agachamento sissy com anilha',
            ],
            aka: ['Plate sissy squat', 'Sentadilla sissy con peso', 'Agachamento sissy com carga'],
            equipment: ['plate'],
            commonness: 4,
            steps: {
                load: [
                    'Hug a plate to your chest with your free arm.',
                    'Sujeta un disco contra el pecho con el brazo libre.',
                    'Segure uma anilha contra o peito com o braço livre.',
                ],
            },
        },
        {
            id: 'sissy-squat-bench',
            name: ['Bench sissy squat', 'Sentadilla en banco sissy', 'Agachamento no banco sissy'],
            aka: [
                'Machine sissy squat; Roman chair squat; Sissy squat bench',
                'Sentadilla sissy en máquina',
                'Agachamento sissy no aparelho',
            ],
            equipment: ['machine'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Lock your feet under the rollers with your calves against the pad.',
                    'Encaja los pies bajo los rodillos, con las pantorrillas contra la almohadilla.',
                    'Prenda os pés sob os rolos, com as panturrilhas contra a almofada.',
                ],
                lower: [
                    'Sit back with an upright trunk until your thighs are level with the floor.',
                    'Lleva la cadera atrás con el tronco erguido hasta dejar los muslos paralelos al suelo.',
                    'Leve o quadril para trás com o tronco ereto até as coxas ficarem paralelas ao chão.',
                ],
            },
            cue: CHEST_TALL,
            mistake: BOUNCING_AT_BOTTOM,
        },
        {
            id: 'reverse-nordic-curl',
            name: ['Reverse Nordic curl', 'Curl nórdico inverso', 'Nórdico reverso'],
            aka: [
                'Kneeling sissy squat; Kneeling lean-back; Natural leg extension',
                'Nórdico invertido; Sissy de rodillas',
                'Flexão nórdica reversa; Nórdico invertido',
            ],
            equipment: ['bodyweight'],
            level: 'intermediate',
            position: 'kneeling',
            defaults: COMPOUND,
            steps: {
                setup: [
                    'Kneel tall on a mat with your arms crossed on your chest.',
                    'Arrodíllate en una colchoneta con el tronco erguido y los brazos cruzados sobre el pecho.',
                    'Ajoelhe-se em um colchonete com o tronco ereto e os braços cruzados no peito.',
                ],
                lower: LEAN_BACK_FROM_KNEES,
            },
        },
        {
            id: 'band-assisted-reverse-nordic-curl',
            name: [
                'Band-assisted reverse Nordic curl',
                'Curl nórdico inverso asistido con banda',
                'Nórdico reverso assistido com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            level: 'beginner',
            position: 'kneeling',
            steps: {
                setup: [
                    'Kneel tall and hold a band anchored in front of you at chest height.',
                    'Arrodíllate y sujeta una banda anclada delante de ti a la altura del pecho.',
                    'Ajoelhe-se e segure um elástico preso à sua frente na altura do peito.',
                ],
                lower: LEAN_BACK_FROM_KNEES,
            },
        },
    ],
});
