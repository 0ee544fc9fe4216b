import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { elbowToCeiling, flaringElbows } from '../phrases/coaching';
import { extendElbows } from '../phrases/movements';
import { lieDecline, lieFlat, lieIncline, lieOnFloor } from '../phrases/positions';
import { isolationSets, lightSets } from '../sets';

const straightBar: Translated = [
    'Hold a bar above your shoulders with a narrow overhand grip.',
    'Sostén una barra sobre los hombros con agarre prono cerrado.',
    'Segure uma barra acima dos ombros com pegada pronada fechada.',
];

const cableBehindHead: Translated = [
    'Take the bar of a low pulley behind your head and hold it above your shoulders.',
    'Toma la barra de una polea baja situada detrás de tu cabeza y sostenla sobre los hombros.',
    'Pegue a barra de uma polia baixa atrás da sua cabeça e segure-a acima dos ombros.',
];

const handsPastForehead: Translated = [
    'Bend only your elbows to bring your hands beside your forehead.',
    'Flexiona solo los codos para llevar las manos a los lados de la frente.',
    'Flexione só os cotovelos para levar as mãos aos lados da testa.',
];

export const skullCrusher = defineFamily({
    id: 'skull-crusher',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: [],
    strains: ['elbow'],
    level: 'intermediate',
    defaults: isolationSets,
    position: 'flatBench',
    grip: 'overhand',
    measure: 'reps',
    cue: elbowToCeiling,
    mistake: flaringElbows,
    steps: {
        setup: lieFlat,
        hold: [
            'Hold an EZ bar above your shoulders, overhand on its inner bends.',
            'Sostén una barra Z sobre los hombros, con agarre prono en las curvas interiores.',
            'Segure uma barra W acima dos ombros, com pegada pronada nas curvas internas.',
        ],
        lower: [
            'Bend only your elbows to lower the bar towards your forehead.',
            'Flexiona solo los codos para bajar la barra hacia la frente.',
            'Flexione só os cotovelos para descer a barra em direção à testa.',
        ],
        extend: extendElbows,
    },
    variants: [
        {
            id: 'ez-bar-skull-crusher',
            name: [
                'EZ bar skull crusher',
                'Press francés con barra Z',
                'Tríceps testa com barra W',
            ],
            aka: [
                'Skull crusher; Skullcrusher; Lying triceps extension; Lying French press',
                'Press francés; Rompecráneos',
                'Tríceps testa; Rosca testa',
            ],
            equipment: ['ezBar', 'bench'],
            commonness: 2,
        },
        {
            id: 'barbell-skull-crusher',
            name: ['Barbell skull crusher', 'Press francés con barra', 'Tríceps testa com barra'],
            aka: [
                'Barbell skullcrusher; Lying barbell triceps extension; Lying triceps press',
                'Rompecráneos con barra recta',
                'Tríceps testa com barra reta',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 2,
            strains: ['elbow', 'wrist'],
            steps: { hold: straightBar },
        },
        {
            id: 'incline-ez-bar-skull-crusher',
            name: [
                'Incline EZ bar skull crusher',
                'Press francés inclinado con barra Z',
                'Tríceps testa inclinado com barra W',
            ],
            aka: [
                'Incline barbell triceps extension; Incline skullcrusher',
                'Rompecráneos inclinado',
                'Tríceps testa no banco inclinado',
            ],
            equipment: ['ezBar', 'bench'],
            position: 'inclineBench',
            steps: { setup: lieIncline },
        },
        {
            id: 'decline-ez-bar-skull-crusher',
            name: [
                'Decline EZ bar skull crusher',
                'Press francés declinado con barra Z',
                'Tríceps testa declinado com barra W',
            ],
            aka: [
                'Decline EZ bar triceps extension',
                'Rompecráneos declinado',
                'Tríceps testa no banco declinado',
            ],
            equipment: ['ezBar', 'bench'],
            position: 'declineBench',
            steps: { setup: lieDecline },
        },
        {
            id: 'floor-skull-crusher',
            name: [
                'Floor skull crusher',
                'Press francés en el suelo con barra Z',
                'Tríceps testa no chão com barra W',
            ],
            equipment: ['ezBar'],
            position: 'supine',
            steps: { setup: lieOnFloor },
        },
        {
            id: 'behind-the-head-skull-crusher',
            name: [
                'Behind-the-head skull crusher',
                'Press francés por detrás de la cabeza',
                'Tríceps testa atrás da cabeça',
            ],
            aka: [
                'Lying close-grip barbell triceps extension behind the head',
                'Extensión de tríceps acostado tras la cabeza',
                'Extensão de tríceps deitado atrás da cabeça',
            ],
            equipment: ['barbell', 'bench'],
            secondaryMuscles: ['lats'],
            strains: ['elbow', 'shoulder'],
            cue: [
                'Keep your arms tilted back, even at the top.',
                'Mantén los brazos inclinados hacia atrás, incluso arriba.',
                'Mantenha os braços inclinados para trás, mesmo no topo.',
            ],
            steps: {
                hold: straightBar,
                lower: [
                    'Tilt your arms back a little and bend your elbows to lower the bar behind your head.',
                    'Inclina un poco los brazos hacia atrás y flexiona los codos para bajar la barra por detrás de la cabeza.',
                    'Incline um pouco os braços para trás e flexione os cotovelos para descer a barra atrás da cabeça.',
                ],
            },
        },
        {
            id: 'lying-triceps-press-to-chin',
            name: [
                'Lying triceps press to chin',
                'Press francés al mentón',
                'Tríceps deitado até o queixo',
            ],
            aka: [
                'Lying close-grip barbell triceps press to chin; Chin crusher',
                'Extensión de tríceps a la barbilla',
                'Extensão de tríceps ao queixo',
            ],
            equipment: ['ezBar', 'bench'],
            commonness: 4,
            grip: 'close',
            steps: {
                extend: [
                    'Press the bar back above your shoulders until your elbows are straight.',
                    'Empuja la barra hasta dejarla sobre los hombros con los codos extendidos.',
                    'Empurre a barra até deixá-la acima dos ombros com os cotovelos estendidos.',
                ],
                lower: [
                    'Let your elbows drift towards your feet as you bend them, lowering the bar to your chin.',
                    'Flexiona los codos dejando que avancen hacia los pies y baja la barra hasta el mentón.',
                    'Flexione os cotovelos, deixando-os avançar em direção aos pés, e desça a barra até o queixo.',
                ],
            },
            cue: [
                'Go light and slow the bar down as it nears your chin.',
                'Usa poco peso y frena la barra al acercarla al mentón.',
                'Use pouca carga e freie a barra ao aproximá-la do queixo.',
            ],
        },
        {
            id: 'decline-close-grip-press-to-skull-crusher',
            name: [
                'Decline close-grip press to skull crusher',
                'Press cerrado declinado con press francés',
                'Supino fechado declinado com tríceps testa',
            ],
            aka: [
                'Decline close-grip bench to skull crusher',
                'Press cerrado y rompecráneos declinado',
                'Supino fechado e testa no banco declinado',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 4,
            level: 'advanced',
            grip: 'close',
            position: 'declineBench',
            secondaryMuscles: ['chest', 'frontDelts'],
            defaults: { sets: 3, reps: 8, workS: 50, restS: 90 },
            steps: {
                setup: lieDecline,
                hold: straightBar,
                lower: [
                    'Lower the bar to your chest with your elbows tucked and press it back up.',
                    'Baja la barra al pecho con los codos pegados y vuelve a empujarla.',
                    'Desça a barra até o peito com os cotovelos fechados e empurre de volta.',
                ],
                extend: [
                    'Then bend only your elbows to lower it to your forehead, and straighten them to finish the rep.',
                    'Luego flexiona solo los codos para bajarla a la frente y extiéndelos para completar la repetición.',
                    'Depois flexione só os cotovelos para descê-la até a testa e estenda-os para completar a repetição.',
                ],
            },
        },
        {
            id: 'lying-cable-triceps-extension',
            name: [
                'Lying cable triceps extension',
                'Press francés en polea',
                'Tríceps testa na polia',
            ],
            aka: [
                'Cable skull crusher; Low cable triceps extension',
                'Extensión de tríceps acostado en polea',
                'Tríceps testa no cabo',
            ],
            equipment: ['cable', 'bench'],
            steps: { hold: cableBehindHead },
        },
        {
            id: 'rope-skull-crusher',
            name: [
                'Rope skull crusher',
                'Press francés en polea con cuerda',
                'Tríceps testa na polia com corda',
            ],
            equipment: ['cable', 'bench'],
            commonness: 4,
            grip: 'neutral',
            steps: {
                lower: handsPastForehead,
                hold: [
                    'Take the rope of a low pulley behind your head and hold it above your shoulders.',
                    'Toma la cuerda de una polea baja situada detrás de tu cabeza y sostenla sobre los hombros.',
                    'Pegue a corda de uma polia baixa atrás da sua cabeça e segure-a acima dos ombros.',
                ],
            },
        },
        {
            id: 'incline-cable-triceps-extension',
            name: [
                'Incline cable triceps extension',
                'Press francés inclinado en polea',
                'Tríceps testa inclinado na polia',
            ],
            equipment: ['cable', 'bench'],
            commonness: 4,
            position: 'inclineBench',
            steps: { setup: lieIncline, hold: cableBehindHead },
        },
        {
            id: 'band-skull-crusher',
            name: ['Band skull crusher', 'Press francés con banda', 'Tríceps testa com elástico'],
            equipment: ['band'],
            commonness: 4,
            level: 'beginner',
            grip: 'neutral',
            position: 'supine',
            defaults: lightSets,
            steps: {
                setup: lieOnFloor,
                lower: handsPastForehead,
                hold: [
                    'Take a band anchored low behind your head and hold its ends above your shoulders.',
                    'Toma una banda anclada abajo, detrás de tu cabeza, y sostén los extremos sobre los hombros.',
                    'Pegue um elástico preso embaixo, atrás da sua cabeça, e segure as pontas acima dos ombros.',
                ],
            },
        },
    ],
});
