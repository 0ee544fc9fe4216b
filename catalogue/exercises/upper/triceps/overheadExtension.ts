import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { archingBack, elbowToCeiling } from '../phrases/coaching';
import { extendElbow, extendElbows } from '../phrases/movements';
import { sitTall, standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets } from '../sets';

const barOverhead: Translated = [
    'Hold a bar overhead with a narrow overhand grip.',
    'Sostén una barra sobre la cabeza con agarre prono cerrado.',
    'Segure uma barra acima da cabeça com pegada pronada fechada.',
];

const ezOverhead: Translated = [
    'Hold an EZ bar overhead, overhand on its inner bends.',
    'Sostén una barra Z sobre la cabeza, con agarre prono en las curvas interiores.',
    'Segure uma barra W acima da cabeça, com pegada pronada nas curvas internas.',
];

const oneArm = {
    extend: extendElbow,
    hold: [
        'Hold one dumbbell overhead on a straight arm.',
        'Sostén una mancuerna sobre la cabeza con el brazo extendido.',
        'Segure um halter acima da cabeça com o braço estendido.',
    ],
    lower: [
        'Bend the elbow to lower the dumbbell behind your head.',
        'Flexiona el codo para bajar la mancuerna por detrás de la cabeza.',
        'Flexione o cotovelo para descer o halter atrás da cabeça.',
    ],
} as const;

export const overheadExtension = defineFamily({
    id: 'overhead-extension',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: [],
    strains: ['elbow', 'shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: elbowToCeiling,
    mistake: archingBack,
    steps: {
        setup: standTall,
        hold: [
            'Cup one end of a dumbbell in both hands and hold it overhead.',
            'Sujeta una mancuerna por un extremo con ambas manos, sobre la cabeza.',
            'Segure um halter por uma das pontas com as duas mãos, acima da cabeça.',
        ],
        lower: [
            'Bend your elbows to lower the weight behind your head until your triceps stretch.',
            'Flexiona los codos para bajar el peso por detrás de la cabeza hasta estirar los tríceps.',
            'Flexione os cotovelos para descer o peso atrás da cabeça até alongar os tríceps.',
        ],
        extend: extendElbows,
        sides: null,
    },
    variants: [
        {
            id: 'overhead-dumbbell-triceps-extension',
            name: [
                'Overhead dumbbell triceps extension',
                'Extensión de tríceps sobre la cabeza con mancuerna',
                'Tríceps francês com halter',
            ],
            aka: [
                'Standing dumbbell triceps extension; Dumbbell tricep extension; Overhead tricep extension',
                'Copa de tríceps; Tríceps copa; Extensión tras nuca con mancuerna',
                'Tríceps francês; Francês em pé',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
        },
        {
            id: 'seated-overhead-dumbbell-triceps-extension',
            name: [
                'Seated overhead dumbbell triceps extension',
                'Extensión de tríceps sentado con mancuerna',
                'Tríceps francês sentado com halter',
            ],
            aka: [
                'Seated triceps press; Seated two-arm dumbbell triceps extension',
                'Copa sentado',
                'Francês sentado',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            position: 'seated',
            steps: { setup: sitTall },
        },
        {
            id: 'two-dumbbell-overhead-triceps-extension',
            name: [
                'Two-dumbbell overhead triceps extension',
                'Extensión de tríceps sobre la cabeza con dos mancuernas',
                'Tríceps francês com dois halteres',
            ],
            equipment: ['dumbbell'],
            steps: {
                hold: [
                    'Hold two dumbbells side by side overhead, palms facing each other.',
                    'Sostén dos mancuernas juntas sobre la cabeza con las palmas enfrentadas.',
                    'Segure dois halteres lado a lado acima da cabeça, com pegada neutra.',
                ],
            },
        },
        {
            id: 'one-arm-overhead-dumbbell-triceps-extension',
            name: [
                'One-arm overhead dumbbell triceps extension',
                'Extensión de tríceps con mancuerna a una mano',
                'Tríceps francês unilateral com halter',
            ],
            aka: [
                'Single-arm dumbbell tricep extension',
                'Extensión tras nuca a una mano',
                'Francês unilateral',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            grip: 'overhand',
            side: 'one',
            defaults: oneArmSets,
            steps: { ...oneArm, sides: switchSides },
        },
        {
            id: 'seated-one-arm-dumbbell-triceps-extension',
            name: [
                'Seated one-arm dumbbell triceps extension',
                'Extensión de tríceps sentado a una mano',
                'Tríceps francês unilateral sentado',
            ],
            equipment: ['dumbbell', 'bench'],
            grip: 'overhand',
            position: 'seated',
            side: 'one',
            defaults: oneArmSets,
            steps: { ...oneArm, setup: sitTall, sides: switchSides },
        },
        {
            id: 'overhead-barbell-triceps-extension',
            name: [
                'Overhead barbell triceps extension',
                'Extensión de tríceps sobre la cabeza con barra',
                'Tríceps francês em pé com barra',
            ],
            aka: [
                'Standing barbell triceps extension; Standing French press',
                'Press francés de pie',
                'Francês com barra reta',
            ],
            equipment: ['barbell'],
            level: 'intermediate',
            grip: 'overhand',
            strains: ['elbow', 'shoulder', 'wrist'],
            steps: { hold: barOverhead },
        },
        {
            id: 'seated-overhead-barbell-triceps-extension',
            name: [
                'Seated overhead barbell triceps extension',
                'Extensión de tríceps sentado con barra',
                'Tríceps francês sentado com barra',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            grip: 'overhand',
            position: 'seated',
            strains: ['elbow', 'shoulder', 'wrist'],
            steps: { setup: sitTall, hold: barOverhead },
        },
        {
            id: 'overhead-ez-bar-triceps-extension',
            name: [
                'Overhead EZ bar triceps extension',
                'Press francés de pie con barra Z',
                'Tríceps francês em pé com barra W',
            ],
            equipment: ['ezBar'],
            level: 'intermediate',
            grip: 'overhand',
            steps: { hold: ezOverhead },
        },
        {
            id: 'seated-ez-bar-french-press',
            name: [
                'Seated EZ bar French press',
                'Press francés sentado con barra Z',
                'Tríceps francês sentado com barra W',
            ],
            aka: [
                'French press; Seated EZ bar overhead triceps extension',
                'Extensión tras nuca con barra Z',
                'Francês com barra W',
            ],
            equipment: ['ezBar', 'bench'],
            level: 'intermediate',
            grip: 'overhand',
            position: 'seated',
            steps: { setup: sitTall, hold: ezOverhead },
        },
        {
            id: 'overhead-kettlebell-triceps-extension',
            name: [
                'Overhead kettlebell triceps extension',
                'Extensión de tríceps con pesa rusa',
                'Tríceps francês com kettlebell',
            ],
            equipment: ['kettlebell'],
            steps: {
                hold: [
                    'Hold a kettlebell overhead by the sides of its handle.',
                    'Sostén una pesa rusa sobre la cabeza por los lados del asa.',
                    'Segure um kettlebell acima da cabeça pelas laterais da alça.',
                ],
            },
        },
        {
            id: 'overhead-plate-triceps-extension',
            name: [
                'Overhead plate triceps extension',
                'Extensión de tríceps con disco',
                'Tríceps francês com anilha',
            ],
            equipment: ['plate'],
            commonness: 4,
            steps: {
                hold: [
                    'Hold a plate overhead by its edges.',
                    'Sostén un disco sobre la cabeza por los bordes.',
                    'Segure uma anilha acima da cabeça pelas bordas.',
                ],
            },
        },
        {
            id: 'towel-triceps-extension',
            name: [
                'Towel triceps extension',
                'Extensión de tríceps con toalla',
                'Tríceps francês com toalha',
            ],
            aka: [
                'Standing towel triceps extension',
                'Tríceps con autorresistencia',
                'Tríceps com autorresistência',
            ],
            equipment: ['other'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            steps: {
                hold: [
                    'Hold a towel down your back, one hand behind your head and the other behind your waist.',
                    'Sujeta una toalla a lo largo de la espalda, con una mano tras la cabeza y la otra tras la cintura.',
                    'Segure uma toalha ao longo das costas, com uma mão atrás da cabeça e a outra atrás da cintura.',
                ],
                lower: [
                    'Straighten your top arm while the bottom hand pulls against it.',
                    'Extiende el brazo de arriba mientras la mano de abajo opone resistencia.',
                    'Estenda o braço de cima enquanto a mão de baixo faz resistência.',
                ],
                extend: [
                    'Pull the towel back down, resisting with your top arm.',
                    'Tira de la toalla hacia abajo mientras frenas con el brazo de arriba.',
                    'Puxe a toalha para baixo enquanto freia com o braço de cima.',
                ],
                sides: switchSides,
            },
        },
    ],
});
