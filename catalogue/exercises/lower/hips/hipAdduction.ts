import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, COMPOUND, HIGH_REPS, MODERATE } from '../doses';
import {
    ANKLE_CUFF,
    BAND_ON_ONE_ANKLE,
    LEANING_FOR_RANGE,
    LIE_KNEES_BENT,
    PELVIS_ROLLS_BACK,
} from '../phrases/hips';
import { HIPS_STILL, RETURN_SLOWLY } from '../phrases/knees';

const OPENING_TOO_WIDE: Translated = [
    'Opening wider than you can control.',
    'Abrir más de lo que se puede controlar.',
    'Abrir mais do que dá para controlar.',
];

export const hipAdduction = defineFamily({
    id: 'hip-adduction',
    pattern: 'hipAdduction',
    muscleGroup: 'hips',
    mainMuscles: ['adductors'],
    secondaryMuscles: [],
    strains: ['hip'],
    level: 'beginner',
    position: 'standing',
    side: 'one',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        load: null,
        setup: [
            'Sit in the machine with your legs apart and the pads inside your knees.',
            'Siéntate en la máquina con las piernas abiertas y las almohadillas por dentro de las rodillas.',
            'Sente-se na máquina com as pernas afastadas e os apoios do lado de dentro dos joelhos.',
        ],
        close: [
            'Sweep that leg across in front of the other.',
            'Cruza esa pierna por delante de la otra.',
            'Cruze essa perna pela frente da outra.',
        ],
        open: RETURN_SLOWLY,
    },
    cue: [
        'Squeeze with your inner thighs.',
        'Aprieta con la cara interna de los muslos.',
        'Aperte com a parte interna das coxas.',
    ],
    mistake: LEANING_FOR_RANGE,
    variants: [
        {
            id: 'machine-hip-adduction',
            name: ['Machine hip adduction', 'Aductores en máquina', 'Cadeira adutora'],
            aka: [
                'Hip adductor; Thigh adductor; Seated hip adduction; Inner thigh machine',
                'Aducción de cadera; Máquina de aductores',
                'Adutora; Adução de quadril na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
            position: 'seated',
            side: 'both',
            steps: {
                close: [
                    'Squeeze your legs together until the pads meet.',
                    'Cierra las piernas hasta que se junten las almohadillas.',
                    'Feche as pernas até os apoios se encontrarem.',
                ],
            },
            mistake: OPENING_TOO_WIDE,
        },
        {
            id: 'cable-hip-adduction',
            name: [
                'Cable hip adduction',
                'Aducción de cadera en polea',
                'Adução de quadril na polia',
            ],
            aka: [
                'Cable inner thigh pull',
                'Aductores en polea',
                'Adução no cabo; Adução no cross',
            ],
            equipment: ['cable'],
            defaults: ACCESSORY,
            steps: {
                load: ANKLE_CUFF,
                setup: [
                    'Stand side-on with the cuffed leg nearer the pulley and let it lift outwards.',
                    'Ponte de lado, con la pierna de la tobillera más cerca de la polea, y deja que se abra.',
                    'Fique de lado, com a perna da tornozeleira mais perto da polia, e deixe-a abrir.',
                ],
            },
            cue: HIPS_STILL,
        },
        {
            id: 'band-hip-adduction',
            name: [
                'Band hip adduction',
                'Aducción de cadera con banda',
                'Adução de quadril com elástico',
            ],
            equipment: ['band'],
            steps: {
                load: BAND_ON_ONE_ANKLE,
                setup: [
                    'Stand side-on with that leg nearer the anchor and the band tight.',
                    'Ponte de lado, con esa pierna más cerca del anclaje y la banda tensa.',
                    'Fique de lado, com essa perna mais perto do ponto fixo e o elástico tensionado.',
                ],
            },
            cue: HIPS_STILL,
        },
        {
            id: 'side-lying-hip-adduction',
            name: [
                'Side-lying hip adduction',
                'Aducción de cadera de costado',
                'Adução de quadril deitado de lado',
            ],
            aka: [
                'Inner thigh lift',
                'Elevación de pierna interna; Aducción tumbado de lado',
                'Elevação da perna de baixo',
            ],
            equipment: ['bodyweight'],
            strains: [],
            position: 'sideLying',
            steps: {
                setup: [
                    'Lie on your side and plant your top foot in front of the bottom thigh.',
                    'Acuéstate de lado y apoya el pie de arriba por delante del muslo de abajo.',
                    'Deite-se de lado e apoie o pé de cima à frente da coxa de baixo.',
                ],
                close: [
                    'Lift the bottom leg, keeping it straight.',
                    'Eleva la pierna de abajo sin flexionarla.',
                    'Eleve a perna de baixo sem flexioná-la.',
                ],
            },
            cue: HIPS_STILL,
            mistake: PELVIS_ROLLS_BACK,
        },
        {
            id: 'adductor-ball-squeeze',
            name: [
                'Adductor ball squeeze',
                'Aducción isométrica con balón',
                'Adução isométrica com bola',
            ],
            aka: [
                'Adductor squeeze; Groin squeeze',
                'Apretar el balón con las rodillas',
                'Apertar a bola com os joelhos',
            ],
            equipment: ['medicineBall'],
            strains: [],
            position: 'supine',
            side: 'both',
            defaults: ACCESSORY,
            steps: {
                setup: LIE_KNEES_BENT,
                close: [
                    'Squeeze a ball between your knees for three seconds.',
                    'Aprieta un balón entre las rodillas durante tres segundos.',
                    'Aperte uma bola entre os joelhos por três segundos.',
                ],
                open: [
                    'Ease off without letting it drop.',
                    'Afloja sin dejarlo caer.',
                    'Alivie sem deixá-la cair.',
                ],
            },
            mistake: [
                'Holding your breath as you squeeze.',
                'Contener la respiración al apretar.',
                'Prender a respiração ao apertar.',
            ],
        },
        {
            id: 'copenhagen-adduction',
            name: ['Copenhagen adduction', 'Aducción Copenhague', 'Adução Copenhague'],
            aka: [
                'Copenhagen hip dip; Dynamic Copenhagen plank',
                'Plancha Copenhague dinámica',
                'Prancha Copenhague dinâmica',
            ],
            equipment: ['bodyweight', 'bench'],
            secondaryMuscles: ['obliques', 'abs'],
            strains: ['hip', 'knee', 'shoulder'],
            level: 'advanced',
            position: 'sideLying',
            defaults: COMPOUND,
            steps: {
                setup: [
                    'Lie on your side on one forearm, with your top ankle on a bench.',
                    'Colócate de lado sobre un antebrazo, con el tobillo de arriba en un banco.',
                    'Fique de lado sobre um antebraço, com o tornozelo de cima em um banco.',
                ],
                close: [
                    'Press into the bench to lift your hips and bring the bottom leg up to it.',
                    'Presiona el banco para subir la cadera y acerca a él la pierna de abajo.',
                    'Pressione o banco para elevar o quadril e aproxime dele a perna de baixo.',
                ],
            },
            mistake: PELVIS_ROLLS_BACK,
        },
        {
            id: 'slider-hip-adduction',
            name: [
                'Slider hip adduction',
                'Aducción de cadera con deslizadores',
                'Adução de quadril com discos deslizantes',
            ],
            aka: [
                'Kneeling adductor slide',
                'Deslizamiento de aductores',
                'Deslizamento de adutores',
            ],
            equipment: ['sliders'],
            commonness: 4,
            strains: ['hip', 'knee'],
            level: 'intermediate',
            position: 'kneeling',
            side: 'both',
            defaults: MODERATE,
            steps: {
                setup: [
                    'Get on all fours with a slider under each knee.',
                    'Ponte en cuatro apoyos con un deslizador bajo cada rodilla.',
                    'Fique em quatro apoios com um disco deslizante sob cada joelho.',
                ],
                close: [
                    'Let your knees slide slowly apart.',
                    'Deja que las rodillas se separen despacio.',
                    'Deixe os joelhos se afastarem devagar.',
                ],
                open: [
                    'Press down and draw them back together.',
                    'Presiona contra el suelo y vuelve a juntarlas.',
                    'Pressione o chão e volte a uni-los.',
                ],
            },
            mistake: OPENING_TOO_WIDE,
        },
    ],
});
