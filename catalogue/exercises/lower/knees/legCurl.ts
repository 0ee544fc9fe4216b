import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, HIGH_REPS } from '../doses';
import { BAND_SNAPS_BACK, STACK_SLAMS } from '../phrases/hips';
import { FACE_SUPPORT, HIPS_STILL } from '../phrases/knees';

const CURL_ONE_HEEL: Translated = [
    'Bend one knee and pull that heel towards your glute.',
    'Flexiona una rodilla y lleva ese talón hacia el glúteo.',
    'Flexione um joelho e traga esse calcanhar em direção ao glúteo.',
];

const STRAIGHTEN_ONE_SLOWLY: Translated = [
    'Let the leg straighten slowly.',
    'Estira la pierna despacio.',
    'Estenda a perna devagar.',
];

const SEATED_CURL_SETUP: Translated = [
    'Sit with the roller behind your ankles and lock the pad down on your thighs.',
    'Siéntate con el rodillo detrás de los tobillos y fija el soporte sobre los muslos.',
    'Sente-se com o rolo atrás dos tornozelos e trave o apoio sobre as coxas.',
];

const CURL_THAT_HEEL: Translated = [
    'Pull that heel towards your glute without moving the thigh.',
    'Lleva ese talón hacia el glúteo sin mover el muslo.',
    'Traga esse calcanhar em direção ao glúteo sem mover a coxa.',
];

export const legCurl = defineFamily({
    id: 'leg-curl',
    pattern: 'kneeFlexion',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings'],
    secondaryMuscles: ['calves'],
    strains: ['knee'],
    level: 'beginner',
    position: 'prone',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        setup: [
            'Lie face down on the machine, knees just off the pad and the roller above your heels.',
            'Acuéstate boca abajo en la máquina, con las rodillas fuera del banco y el rodillo sobre los talones.',
            'Deite-se de bruços na máquina, com os joelhos fora do banco e o rolo acima dos calcanhares.',
        ],
        curl: [
            'Bend your knees and pull your heels towards your glutes.',
            'Flexiona las rodillas y lleva los talones hacia los glúteos.',
            'Flexione os joelhos e traga os calcanhares em direção aos glúteos.',
        ],
        lower: [
            'Let your legs straighten slowly, keeping some tension.',
            'Estira las piernas despacio, sin perder la tensión.',
            'Estenda as pernas devagar, sem perder a tensão.',
        ],
    },
    cue: HIPS_STILL,
    mistake: [
        'Arching the lower back to finish the rep.',
        'Arquear la zona lumbar para terminar la repetición.',
        'Arquear a lombar para terminar a repetição.',
    ],
    variants: [
        {
            id: 'lying-leg-curl',
            name: ['Lying leg curl', 'Curl femoral acostado', 'Mesa flexora'],
            aka: [
                'Leg curl; Hamstring curl; Prone leg curl; Lying leg curl machine',
                'Curl femoral; Curl femoral tumbado; Curl de piernas acostado; Camilla de isquiotibiales',
                'Flexora deitada; Cama flexora; Flexão de pernas deitado',
            ],
            equipment: ['machine'],
            commonness: 1,
        },
        {
            id: 'single-leg-lying-leg-curl',
            name: [
                'Single-leg lying leg curl',
                'Curl femoral acostado a una pierna',
                'Mesa flexora unilateral',
            ],
            equipment: ['machine'],
            stance: 'singleLeg',
            side: 'one',
            steps: { curl: CURL_ONE_HEEL, lower: STRAIGHTEN_ONE_SLOWLY },
        },
        {
            id: 'seated-leg-curl',
            name: ['Seated leg curl', 'Curl femoral sentado', 'Cadeira flexora'],
            aka: [
                'Seated hamstring curl; Machine seated leg curl',
                'Curl de piernas sentado; Femoral sentado',
                'Flexora sentada; Flexora',
            ],
            equipment: ['machine'],
            commonness: 1,
            position: 'seated',
            steps: {
                setup: SEATED_CURL_SETUP,
                curl: [
                    'Pull your heels down and back under the seat.',
                    'Lleva los talones abajo y atrás, por debajo del asiento.',
                    'Puxe os calcanhares para baixo e para trás, sob o assento.',
                ],
            },
            mistake: STACK_SLAMS,
        },
        {
            id: 'single-leg-seated-leg-curl',
            name: [
                'Single-leg seated leg curl',
                'Curl femoral sentado a una pierna',
                'Cadeira flexora unilateral',
            ],
            equipment: ['machine'],
            position: 'seated',
            stance: 'singleLeg',
            side: 'one',
            steps: {
                setup: SEATED_CURL_SETUP,
                curl: [
                    'Pull one heel down and back under the seat.',
                    'Lleva un talón abajo y atrás, por debajo del asiento.',
                    'Puxe um calcanhar para baixo e para trás, sob o assento.',
                ],
                lower: STRAIGHTEN_ONE_SLOWLY,
            },
            mistake: STACK_SLAMS,
        },
        {
            id: 'standing-leg-curl',
            name: ['Standing leg curl', 'Curl femoral de pie', 'Flexora em pé'],
            aka: [
                'Machine standing leg curl; Kneeling leg curl',
                'Curl de piernas de pie; Femoral parado',
                'Flexora vertical; Flexora unilateral em pé',
            ],
            equipment: ['machine'],
            commonness: 2,
            position: 'standing',
            stance: 'singleLeg',
            side: 'one',
            steps: {
                setup: [
                    'Stand with one thigh against the pad and the roller behind that ankle.',
                    'Ponte de pie con un muslo contra el cojín y el rodillo detrás de ese tobillo.',
                    'Fique em pé com uma coxa contra o apoio e o rolo atrás desse tornozelo.',
                ],
                curl: CURL_THAT_HEEL,
                lower: STRAIGHTEN_ONE_SLOWLY,
            },
        },
        {
            id: 'dumbbell-leg-curl',
            name: [
                'Dumbbell leg curl',
                'Curl femoral con mancuerna',
                'Flexão de joelhos com halter',
            ],
            aka: [
                'Dumbbell hamstring curl',
                'Femoral acostado con mancuerna',
                'Mesa flexora com halter',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Lie face down on a bench with a dumbbell clamped between your feet.',
                    'Acuéstate boca abajo en un banco con una mancuerna sujeta entre los pies.',
                    'Deite-se de bruços em um banco com um halter preso entre os pés.',
                ],
            },
        },
        {
            id: 'band-lying-leg-curl',
            name: [
                'Band lying leg curl',
                'Curl femoral acostado con banda',
                'Flexão de joelhos deitado com elástico',
            ],
            aka: [
                'Band hamstring curl; Leg curl with elastic',
                'Femoral tumbado con goma',
                'Flexora com elástico',
            ],
            equipment: ['band'],
            defaults: HIGH_REPS,
            steps: {
                setup: [
                    'Lie face down with a band around your ankles, anchored low beyond your feet.',
                    'Acuéstate boca abajo con una banda en los tobillos, anclada cerca del suelo más allá de los pies.',
                    'Deite-se de bruços com um elástico nos tornozelos, preso perto do chão além dos pés.',
                ],
            },
        },
        {
            id: 'band-seated-leg-curl',
            name: [
                'Band seated leg curl',
                'Curl femoral sentado con banda',
                'Flexão de joelhos sentado com elástico',
            ],
            aka: [
                'Seated band hamstring curl',
                'Femoral sentado con goma',
                'Cadeira flexora com elástico',
            ],
            equipment: ['band', 'bench'],
            position: 'seated',
            defaults: HIGH_REPS,
            steps: {
                setup: [
                    'Sit on a bench, legs out, with a band anchored in front of you around your ankles.',
                    'Siéntate en un banco con las piernas estiradas y una banda en los tobillos, anclada delante de ti.',
                    'Sente-se em um banco com as pernas estendidas e um elástico nos tornozelos, preso à sua frente.',
                ],
                curl: [
                    'Pull your heels back under the bench.',
                    'Lleva los talones atrás, por debajo del banco.',
                    'Puxe os calcanhares para baixo do banco.',
                ],
            },
            mistake: BAND_SNAPS_BACK,
        },
        {
            id: 'cable-standing-leg-curl',
            name: [
                'Cable standing leg curl',
                'Curl femoral de pie en polea',
                'Flexora em pé na polia',
            ],
            aka: ['Cable hamstring curl', 'Femoral en polea baja', 'Flexão de joelho no cabo'],
            equipment: ['cable'],
            position: 'standing',
            stance: 'singleLeg',
            side: 'one',
            steps: {
                setup: [
                    'Face a low pulley with a cuff on one ankle and hold the frame.',
                    'Ponte frente a una polea baja con la tobillera en una pierna y sujétate a la máquina.',
                    'Fique de frente para a polia baixa com a tornozeleira em uma perna e segure-se no aparelho.',
                ],
                curl: CURL_THAT_HEEL,
                lower: STRAIGHTEN_ONE_SLOWLY,
            },
        },
        {
            id: 'cable-lying-leg-curl',
            name: [
                'Cable lying leg curl',
                'Curl femoral acostado en polea',
                'Flexora deitada na polia',
            ],
            equipment: ['cable'],
            commonness: 4,
            steps: {
                setup: [
                    'Lie face down with your feet towards a low pulley and a cuff on each ankle.',
                    'Acuéstate boca abajo con los pies hacia una polea baja y una tobillera en cada pierna.',
                    'Deite-se de bruços com os pés voltados para a polia baixa e uma tornozeleira em cada perna.',
                ],
            },
        },
        {
            id: 'bodyweight-standing-leg-curl',
            name: [
                'Bodyweight standing leg curl',
                'Curl femoral de pie sin peso',
                'Flexão de joelho em pé sem peso',
            ],
            aka: ['Standing hamstring curl', 'Talón al glúteo de pie', 'Calcanhar no glúteo em pé'],
            equipment: ['bodyweight'],
            strains: [],
            position: 'standing',
            stance: 'singleLeg',
            side: 'one',
            defaults: HIGH_REPS,
            steps: { setup: FACE_SUPPORT, curl: CURL_ONE_HEEL, lower: STRAIGHTEN_ONE_SLOWLY },
        },
    ],
});
