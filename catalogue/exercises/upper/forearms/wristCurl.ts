import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { bandSnapsBack } from '../phrases/coaching';
import { barBehindBack } from '../phrases/grips';
import { standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';

const oneArm = {
    setup: [
        'Sit on a bench and rest one forearm on your thigh, with the hand past your knee.',
        'Siéntate en un banco y apoya un antebrazo en el muslo, con la mano más allá de la rodilla.',
        'Sente-se em um banco e apoie um antebraço na coxa, com a mão além do joelho.',
    ],
    lower: [
        'Let the weight bend your wrist towards the floor.',
        'Deja que el peso doble la muñeca hacia el suelo.',
        'Deixe o peso dobrar o punho em direção ao chão.',
    ],
    lift: [
        'Lift your hand as high as you can, moving only the wrist.',
        'Sube la mano todo lo posible moviendo solo la muñeca.',
        'Suba a mão o máximo possível, movendo só o punho.',
    ],
} as const;

const rollToFingers: Translated = [
    'Open your hands a little and let the bar roll down to your fingertips.',
    'Abre un poco las manos y deja que la barra ruede hasta la punta de los dedos.',
    'Abra um pouco as mãos e deixe a barra rolar até a ponta dos dedos.',
];

const closeAndCurl: Translated = [
    'Close your fingers round the bar and curl your wrists up.',
    'Cierra los dedos sobre la barra y flexiona las muñecas.',
    'Feche os dedos ao redor da barra e flexione os punhos.',
];

const bandBendsWrist: Translated = [
    'Let the band bend your wrist towards the floor.',
    'Deja que la banda doble la muñeca hacia el suelo.',
    'Deixe o elástico dobrar o punho em direção ao chão.',
];

export const wristCurl = defineFamily({
    id: 'wrist-curl',
    pattern: 'grip',
    muscleGroup: 'forearms',
    mainMuscles: ['forearms'],
    secondaryMuscles: [],
    strains: ['wrist'],
    level: 'beginner',
    defaults: { sets: 3, reps: 15, workS: 35, restS: 45 },
    position: 'seated',
    grip: 'underhand',
    measure: 'reps',
    cue: [
        'Move slowly through the whole range.',
        'Haz todo el recorrido despacio.',
        'Faça o movimento completo, devagar.',
    ],
    mistake: {
        oneArm: [
            'Bending the elbow to help the weight up.',
            'Flexionar el codo para ayudar a subir el peso.',
            'Dobrar o cotovelo para ajudar a subir o peso.',
        ],
        bothArms: [
            'Bending the elbows to help the weight up.',
            'Flexionar los codos para ayudar a subir el peso.',
            'Dobrar os cotovelos para ajudar a subir o peso.',
        ],
    },
    steps: {
        setup: [
            'Sit on a bench and rest your forearms on your thighs, with your hands past your knees.',
            'Siéntate en un banco y apoya los antebrazos en los muslos, con las manos más allá de las rodillas.',
            'Sente-se em um banco e apoie os antebraços nas coxas, com as mãos além dos joelhos.',
        ],
        hold: [
            'Hold a bar with your palms up.',
            'Sostén una barra con las palmas hacia arriba.',
            'Segure uma barra com as palmas para cima.',
        ],
        lower: [
            'Let the weight bend your wrists towards the floor.',
            'Deja que el peso doble las muñecas hacia el suelo.',
            'Deixe o peso dobrar os punhos em direção ao chão.',
        ],
        lift: [
            'Lift your hands as high as you can, moving only your wrists.',
            'Sube las manos todo lo posible moviendo solo las muñecas.',
            'Suba as mãos o máximo possível, movendo só os punhos.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'barbell-wrist-curl',
            name: ['Barbell wrist curl', 'Curl de muñeca con barra', 'Rosca punho com barra'],
            aka: [
                'Wrist curl; Seated palms-up barbell wrist curl; Forearm curl',
                'Flexión de muñeca con barra; Curl de antebrazo',
                'Flexão de punho com barra',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 2,
        },
        {
            id: 'dumbbell-wrist-curl',
            name: [
                'Dumbbell wrist curl',
                'Curl de muñeca con mancuernas',
                'Rosca punho com halteres',
            ],
            aka: [
                'Seated palms-up wrist curl',
                'Curl de muñeca palmas arriba; Flexión de muñeca con mancuernas',
                'Flexão de punho com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            steps: {
                hold: [
                    'Hold two dumbbells with your palms up.',
                    'Sostén dos mancuernas con las palmas hacia arriba.',
                    'Segure dois halteres com as palmas para cima.',
                ],
            },
        },
        {
            id: 'one-arm-dumbbell-wrist-curl',
            name: [
                'One-arm dumbbell wrist curl',
                'Curl de muñeca a una mano',
                'Rosca punho unilateral',
            ],
            equipment: ['dumbbell', 'bench'],
            side: 'one',
            steps: {
                ...oneArm,
                hold: [
                    'Hold a dumbbell with your palm up.',
                    'Sostén una mancuerna con la palma hacia arriba.',
                    'Segure um halter com a palma para cima.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'cable-wrist-curl',
            name: ['Cable wrist curl', 'Curl de muñeca en polea', 'Rosca punho na polia'],
            equipment: ['cable', 'bench'],
            steps: {
                hold: [
                    'Hold the bar of a low pulley with your palms up.',
                    'Sostén la barra de una polea baja con las palmas hacia arriba.',
                    'Segure a barra da polia baixa com as palmas para cima.',
                ],
            },
        },
        {
            id: 'band-wrist-curl',
            name: ['Band wrist curl', 'Curl de muñeca con banda', 'Rosca punho com elástico'],
            equipment: ['band', 'bench'],
            commonness: 4,
            side: 'one',
            mistake: bandSnapsBack,
            steps: {
                ...oneArm,
                lower: bandBendsWrist,
                hold: [
                    'Trap a band under your foot and hold the other end with your palm up.',
                    'Pisa una banda y sostén el otro extremo con la palma hacia arriba.',
                    'Prenda um elástico sob o pé e segure a outra ponta com a palma para cima.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'behind-the-back-barbell-wrist-curl',
            name: [
                'Behind-the-back barbell wrist curl',
                'Curl de muñeca con barra por detrás',
                'Rosca punho por trás com barra',
            ],
            aka: [
                'Standing wrist curl behind the back',
                'Curl de antebrazo tras la espalda',
                'Flexão de punho atrás das costas',
            ],
            equipment: ['barbell'],
            position: 'standing',
            steps: {
                setup: standTall,
                hold: barBehindBack,
                lower: rollToFingers,
                lift: closeAndCurl,
            },
        },
        {
            id: 'barbell-finger-curl',
            name: ['Barbell finger curl', 'Curl de dedos con barra', 'Rosca de dedos com barra'],
            equipment: ['barbell', 'bench'],
            commonness: 4,
            steps: { lower: rollToFingers, lift: closeAndCurl },
        },
        {
            id: 'barbell-reverse-wrist-curl',
            name: [
                'Barbell reverse wrist curl',
                'Curl de muñeca inverso con barra',
                'Rosca punho inversa com barra',
            ],
            aka: [
                'Seated barbell wrist extension; Palms-down wrist curl',
                'Extensión de muñeca con barra',
                'Extensão de punho com barra',
            ],
            equipment: ['barbell', 'bench'],
            grip: 'overhand',
            steps: {
                hold: [
                    'Hold a light bar with your palms down.',
                    'Sostén una barra ligera con las palmas hacia abajo.',
                    'Segure uma barra leve com as palmas para baixo.',
                ],
            },
        },
        {
            id: 'dumbbell-reverse-wrist-curl',
            name: [
                'Dumbbell reverse wrist curl',
                'Curl de muñeca inverso con mancuernas',
                'Rosca punho inversa com halteres',
            ],
            aka: [
                'Dumbbell wrist extension; Palms-down dumbbell wrist curl',
                'Extensión de muñeca con mancuernas',
                'Extensão de punho com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            grip: 'overhand',
            steps: {
                hold: [
                    'Hold two light dumbbells with your palms down.',
                    'Sostén dos mancuernas ligeras con las palmas hacia abajo.',
                    'Segure dois halteres leves com as palmas para baixo.',
                ],
            },
        },
        {
            id: 'one-arm-dumbbell-reverse-wrist-curl',
            name: [
                'One-arm dumbbell reverse wrist curl',
                'Curl de muñeca inverso a una mano',
                'Rosca punho inversa unilateral',
            ],
            aka: [
                'One-handed dumbbell wrist extension',
                'Extensión de muñeca a una mano',
                'Extensão de punho unilateral',
            ],
            equipment: ['dumbbell', 'bench'],
            grip: 'overhand',
            side: 'one',
            steps: {
                ...oneArm,
                hold: [
                    'Hold a light dumbbell with your palm down.',
                    'Sostén una mancuerna ligera con la palma hacia abajo.',
                    'Segure um halter leve com a palma para baixo.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'cable-reverse-wrist-curl',
            name: [
                'Cable reverse wrist curl',
                'Curl de muñeca inverso en polea',
                'Rosca punho inversa na polia',
            ],
            aka: [
                'Cable wrist extension',
                'Extensión de muñeca en polea',
                'Extensão de punho no cabo',
            ],
            equipment: ['cable', 'bench'],
            commonness: 4,
            grip: 'overhand',
            steps: {
                hold: [
                    'Hold the bar of a low pulley with your palms down.',
                    'Sostén la barra de una polea baja con las palmas hacia abajo.',
                    'Segure a barra da polia baixa com as palmas para baixo.',
                ],
            },
        },
        {
            id: 'band-reverse-wrist-curl',
            name: [
                'Band reverse wrist curl',
                'Curl de muñeca inverso con banda',
                'Rosca punho inversa com elástico',
            ],
            aka: [
                'Band wrist extension',
                'Extensión de muñeca con banda',
                'Extensão de punho com elástico',
            ],
            equipment: ['band', 'bench'],
            commonness: 4,
            grip: 'overhand',
            side: 'one',
            mistake: bandSnapsBack,
            steps: {
                ...oneArm,
                lower: bandBendsWrist,
                hold: [
                    'Trap a band under your foot and hold the other end with your palm down.',
                    'Pisa una banda y sostén el otro extremo con la palma hacia abajo.',
                    'Prenda um elástico sob o pé e segure a outra ponta com a palma para baixo.',
                ],
                sides: switchSides,
            },
        },
    ],
});
