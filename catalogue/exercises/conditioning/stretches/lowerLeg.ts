import { defineFamily } from '../../family';
import { KNEE_PAIN, SINK_ON_EXHALE } from '../advice';
import { BOUNCING_IN_STRETCH, STRETCH_THEN_RELEASE, STRETCH_THEN_SWITCH } from './phrases';

export const lowerLegStretch = defineFamily({
    id: 'lower-leg-stretch',
    pattern: 'stretch',
    muscleGroup: 'calves',
    mainMuscles: ['calves'],
    secondaryMuscles: [],
    strains: ['ankle'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 10 },
    position: 'standing',
    side: 'one',
    steps: {
        setup: [
            'Put your hands on a wall and step one foot back, toes pointing forward.',
            'Apoya las manos en la pared y lleva un pie atrás, con la punta al frente.',
            'Apoie as mãos na parede e leve um pé para trás, com a ponta para a frente.',
        ],
        enter: [
            'Keep that knee straight and the heel down as you lean in.',
            'Inclínate hacia la pared con esa rodilla estirada y el talón apoyado.',
            'Incline-se para a parede com esse joelho estendido e o calcanhar no chão.',
        ],
        hold: STRETCH_THEN_SWITCH,
    },
    cue: SINK_ON_EXHALE,
    mistake: BOUNCING_IN_STRETCH,
    variants: [
        {
            id: 'standing-calf-stretch',
            name: [
                'Standing calf stretch',
                'Estiramiento de pantorrilla en la pared',
                'Alongamento de panturrilha na parede',
            ],
            aka: [
                'Calf stretch; Wall calf stretch; Gastrocnemius stretch',
                'Estiramiento de gemelos',
                'Alongamento de gémeos',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'standing-soleus-stretch',
            name: ['Standing soleus stretch', 'Estiramiento de sóleo', 'Alongamento de sóleo'],
            aka: [
                'Bent-knee calf stretch; Achilles stretch',
                'Estiramiento del tendón de Aquiles',
                'Alongamento do tendão de Aquiles',
            ],
            equipment: ['bodyweight'],
            steps: {
                enter: [
                    'Bend both knees and sink down without lifting the back heel.',
                    'Flexiona las dos rodillas y baja sin levantar el talón de atrás.',
                    'Flexione os dois joelhos e desça sem levantar o calcanhar de trás.',
                ],
            },
        },
        {
            id: 'step-calf-stretch',
            name: [
                'Step calf stretch',
                'Estiramiento de pantorrillas en escalón',
                'Alongamento de panturrilhas no degrau',
            ],
            aka: ['Heel drop stretch', '', ''],
            equipment: ['bodyweight', 'box'],
            side: 'both',
            steps: {
                setup: [
                    'Stand with the balls of your feet on the edge of a step, holding a support.',
                    'Apoya la parte delantera de los pies en el borde de un escalón y sujétate.',
                    'Apoie a parte da frente dos pés na borda de um degrau e segure-se.',
                ],
                enter: [
                    'Let your heels sink below the step.',
                    'Deja que los talones bajen por debajo del escalón.',
                    'Deixe os calcanhares descerem abaixo do degrau.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
        },
        {
            id: 'seated-calf-stretch-with-band',
            name: [
                'Seated calf stretch with band',
                'Estiramiento de pantorrilla con banda',
                'Alongamento de panturrilha com faixa',
            ],
            aka: ['Sitting calf stretch; Towel calf stretch', '', ''],
            equipment: ['band'],
            secondaryMuscles: ['hamstrings'],
            position: 'floorSeated',
            steps: {
                setup: [
                    'Sit with one leg straight and a band round the ball of that foot.',
                    'Siéntate con una pierna estirada y una banda en la parte delantera de ese pie.',
                    'Sente-se com uma perna estendida e uma faixa na parte da frente desse pé.',
                ],
                enter: [
                    'Pull the band to bring your toes towards you.',
                    'Tira de la banda para acercar los dedos hacia ti.',
                    'Puxe a faixa para trazer os dedos na sua direção.',
                ],
            },
        },
        {
            id: 'kneeling-shin-stretch',
            name: [
                'Kneeling shin stretch',
                'Estiramiento de tibiales de rodillas',
                'Alongamento de tibial ajoelhado',
            ],
            aka: [
                'Tibialis stretch; Ankle stretch',
                'Estiramiento de empeines',
                'Alongamento do peito do pé',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['shins'],
            secondaryMuscles: ['quads'],
            strains: ['ankle', 'knee'],
            defaults: { sets: 2, workS: 20, restS: 10 },
            position: 'kneeling',
            side: 'both',
            steps: {
                setup: [
                    'Sit on your heels with the tops of your feet on the floor.',
                    'Siéntate sobre los talones con los empeines en el suelo.',
                    'Sente-se sobre os calcanhares com o peito dos pés no chão.',
                ],
                enter: [
                    'Lean back on your hands and let your knees lift slightly.',
                    'Apóyate atrás en las manos y deja que las rodillas suban un poco.',
                    'Apoie-se nas mãos atrás do corpo e deixe os joelhos subirem um pouco.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
            mistake: KNEE_PAIN,
        },
    ],
});
