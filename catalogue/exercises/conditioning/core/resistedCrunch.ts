import { defineFamily } from '../../family';
import { RETURN_AND_SWITCH } from '../phrases';
import { RIBS_TO_PELVIS, UNCURL_SLOWLY } from './phrases';

export const resistedCrunch = defineFamily({
    id: 'resisted-crunch',
    pattern: 'trunkFlexion',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['obliques'],
    strains: ['lowerBack'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
    position: 'kneeling',
    steps: {
        setup: [
            'Kneel facing a high pulley and hold the rope beside your head.',
            'Arrodíllate frente a la polea alta y sujeta la cuerda junto a la cabeza.',
            'Ajoelhe-se de frente para a polia alta e segure a corda junto à cabeça.',
        ],
        curl: [
            'Round your spine and bring your elbows towards your thighs.',
            'Redondea la espalda y lleva los codos hacia los muslos.',
            'Enrole a coluna e leve os cotovelos em direção às coxas.',
        ],
        release: UNCURL_SLOWLY,
    },
    cue: RIBS_TO_PELVIS,
    mistake: [
        'Pulling with the arms or folding only at the hips.',
        'Tirar con los brazos o doblar solo la cadera.',
        'Puxar com os braços ou dobrar só o quadril.',
    ],
    variants: [
        {
            id: 'cable-crunch',
            name: ['Cable crunch', 'Crunch en polea', 'Abdominal na polia'],
            aka: [
                'Kneeling cable crunch; Rope crunch',
                'Abdominales en polea alta; Crunch con cable',
                'Abdominal no cabo; Abdominal com corda; Abdominal ajoelhado',
            ],
            equipment: ['cable'],
            commonness: 2,
        },
        {
            id: 'standing-cable-crunch',
            name: ['Standing cable crunch', 'Crunch de pie en polea', 'Abdominal em pé na polia'],
            aka: ['Standing rope crunch', '', ''],
            equipment: ['cable'],
            position: 'standing',
            steps: {
                setup: [
                    'Stand with your back to a high pulley and hold the rope over your shoulders.',
                    'De pie y de espaldas a la polea alta, sujeta la cuerda sobre los hombros.',
                    'Em pé, de costas para a polia alta, segure a corda sobre os ombros.',
                ],
            },
        },
        {
            id: 'seated-cable-crunch',
            name: ['Seated cable crunch', 'Crunch sentado en polea', 'Abdominal sentado na polia'],
            equipment: ['cable', 'bench'],
            position: 'seated',
            steps: {
                setup: [
                    'Sit on a bench with your back to a high pulley and hold the rope over your shoulders.',
                    'Siéntate en un banco de espaldas a la polea alta y sujeta la cuerda sobre los hombros.',
                    'Sente-se em um banco de costas para a polia alta e segure a corda sobre os ombros.',
                ],
            },
        },
        {
            id: 'cable-oblique-crunch',
            name: ['Cable oblique crunch', 'Crunch oblicuo en polea', 'Abdominal oblíquo na polia'],
            aka: ['Kneeling cable crunch with twist', 'Crunch en polea con giro', ''],
            equipment: ['cable'],
            pattern: 'trunkRotation',
            mainMuscles: ['obliques', 'abs'],
            secondaryMuscles: ['lats'],
            side: 'alternating',
            steps: {
                curl: [
                    'Curl down and turn one elbow towards the opposite knee.',
                    'Flexiona el tronco y gira un codo hacia la rodilla contraria.',
                    'Flexione o tronco girando um cotovelo em direção ao joelho oposto.',
                ],
                release: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'kneeling-band-crunch',
            name: [
                'Kneeling band crunch',
                'Crunch de rodillas con banda',
                'Abdominal ajoelhado com elástico',
            ],
            aka: ['Resistance band crunch', '', ''],
            equipment: ['band'],
            steps: {
                setup: [
                    'Anchor a band high, kneel facing it and hold it beside your head.',
                    'Ancla una banda en alto, arrodíllate frente a ella y sujétala junto a la cabeza.',
                    'Prenda um elástico no alto, ajoelhe-se de frente e segure-o junto à cabeça.',
                ],
            },
        },
        {
            id: 'machine-crunch',
            name: ['Machine crunch', 'Crunch en máquina', 'Abdominal na máquina'],
            aka: [
                'Ab crunch machine; Crunch (machine); Ab machine',
                'Abdominales en máquina',
                'Máquina de abdominais',
            ],
            equipment: ['machine'],
            commonness: 2,
            position: 'seated',
            steps: {
                setup: [
                    'Sit with your feet under the rollers and hold the handles beside your head.',
                    'Siéntate con los pies bajo los rodillos y toma los agarres junto a la cabeza.',
                    'Sente-se com os pés sob os rolos e segure as manoplas ao lado da cabeça.',
                ],
            },
        },
    ],
});
