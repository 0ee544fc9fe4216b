import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { switchSides } from '../phrases/sides';
import { timedSets } from '../sets';

const squeezeAndRelease: Translated = [
    'Hold for a second, then open your hand slowly.',
    'Aguanta un segundo y abre la mano despacio.',
    'Segure por um segundo e abra a mão devagar.',
];

const rushingReps: Translated = [
    'Rushing through half reps.',
    'Hacer repeticiones rápidas y a medias.',
    'Fazer repetições rápidas e pela metade.',
];

export const gripHold = defineFamily({
    id: 'grip-hold',
    pattern: 'grip',
    muscleGroup: 'forearms',
    mainMuscles: ['forearms'],
    secondaryMuscles: ['traps'],
    strains: ['wrist'],
    level: 'beginner',
    defaults: timedSets,
    measure: 'time',
    position: 'standing',
    grip: 'neutral',
    cue: {
        oneArm: [
            'Keep the wrist straight and use every finger.',
            'Mantén la muñeca recta y usa todos los dedos.',
            'Mantenha o punho reto e use todos os dedos.',
        ],
        bothArms: [
            'Keep your wrists straight and use every finger.',
            'Mantén las muñecas rectas y usa todos los dedos.',
            'Mantenha os punhos retos e use todos os dedos.',
        ],
    },
    mistake: [
        'Resting the weight against the body.',
        'Apoyar el peso en el cuerpo.',
        'Apoiar o peso no corpo.',
    ],
    steps: {
        hold: null,
        work: [
            'Stand tall with the weight hanging clear of your body.',
            'Enderézate con el peso colgando, sin que toque el cuerpo.',
            'Endireite o corpo com o peso pendurado, sem encostar em você.',
        ],
        finish: [
            'Keep squeezing until the time is up, then set it down with a flat back.',
            'Sigue apretando hasta que termine el tiempo y deja el peso con la espalda recta.',
            'Continue apertando até o tempo acabar e apoie o peso com as costas retas.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'plate-pinch',
            name: ['Plate pinch', 'Pinza con discos', 'Pinça com anilhas'],
            aka: [
                'One-handed plate pinch; Pinch grip hold; Plate hand squeeze',
                'Agarre de pinza',
                'Pegada de pinça',
            ],
            equipment: ['plate'],
            side: 'one',
            secondaryMuscles: [],
            steps: {
                hold: [
                    'Pinch two plates together, smooth sides out, between the thumb and fingers of one hand.',
                    'Sujeta dos discos juntos, con las caras lisas hacia fuera, entre el pulgar y los dedos de una mano.',
                    'Prenda duas anilhas juntas, com o lado liso para fora, entre o polegar e os dedos de uma mão.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'barbell-static-hold',
            name: [
                'Barbell static hold',
                'Agarre isométrico con barra',
                'Sustentação isométrica com barra',
            ],
            aka: [
                'Barbell hold; Double overhand hold',
                'Aguante con barra',
                'Isometria de pegada com barra',
            ],
            equipment: ['barbell', 'rack'],
            grip: 'overhand',
            strains: ['wrist', 'lowerBack'],
            steps: {
                finish: [
                    'Keep squeezing until the time is up, then return the bar to the rack.',
                    'Sigue apretando hasta que termine el tiempo y devuelve la barra al soporte.',
                    'Continue apertando até o tempo acabar e devolva a barra ao suporte.',
                ],
                work: [
                    'Stand tall with your arms straight and your shoulders back.',
                    'Enderézate con los brazos extendidos y los hombros atrás.',
                    'Endireite o corpo com os braços estendidos e os ombros para trás.',
                ],
                hold: [
                    'Take a heavy bar from a thigh-high rack with both palms facing you.',
                    'Saca una barra pesada de un soporte a la altura de los muslos, con ambas palmas hacia ti.',
                    'Tire uma barra pesada de um suporte na altura das coxas, com as duas palmas voltadas para você.',
                ],
            },
        },
        {
            id: 'farmers-hold',
            name: ["Farmer's hold", 'Paseo del granjero isométrico', 'Farmer hold'],
            aka: [
                'Dumbbell static hold; Farmer hold',
                'Aguante con mancuernas',
                'Isometria de pegada com halteres; Sustentação do fazendeiro',
            ],
            equipment: ['dumbbell'],
            steps: {
                hold: [
                    'Pick up a heavy dumbbell in each hand.',
                    'Levanta una mancuerna pesada con cada mano.',
                    'Pegue um halter pesado em cada mão.',
                ],
            },
        },
        {
            id: 'hex-dumbbell-hold',
            name: [
                'Hex dumbbell hold',
                'Pinza con mancuernas hexagonales',
                'Pinça com halteres sextavados',
            ],
            aka: [
                'Dumbbell claw hold',
                'Agarre de garra con mancuernas',
                'Pegada de garra com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            secondaryMuscles: [],
            steps: {
                hold: [
                    'Stand two dumbbells on end and pick each one up by its head with your fingertips.',
                    'Coloca dos mancuernas de pie y levanta cada una por la cabeza con la punta de los dedos.',
                    'Coloque dois halteres em pé e levante cada um pela cabeça com a ponta dos dedos.',
                ],
            },
        },
        {
            id: 'hand-gripper',
            name: ['Hand gripper', 'Hand grip', 'Alicate de mão'],
            aka: [
                'Gripper; Grip trainer; Hand grip squeeze',
                'Pinza de mano; Ejercitador de agarre',
                'Hand grip; Fortalecedor de pegada',
            ],
            equipment: ['other'],
            side: 'one',
            measure: 'reps',
            defaults: { sets: 3, reps: 12, workS: 25, restS: 45 },
            secondaryMuscles: [],
            mistake: rushingReps,
            steps: {
                finish: squeezeAndRelease,
                hold: [
                    'Set one handle of the gripper in your palm and wrap your fingers round the other.',
                    'Apoya un mango del hand grip en la palma y rodea el otro con los dedos.',
                    'Apoie um cabo do alicate na palma e envolva o outro com os dedos.',
                ],
                work: [
                    'Squeeze until the handles touch.',
                    'Aprieta hasta que los mangos se toquen.',
                    'Aperte até os cabos se tocarem.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'ball-squeeze',
            name: ['Ball squeeze', 'Apretar la pelota', 'Aperto de bolinha'],
            aka: [
                'Tennis ball grip squeeze; Stress ball squeeze',
                'Compresión de pelota con la mano',
                'Preensão com bolinha',
            ],
            equipment: ['other'],
            commonness: 4,
            side: 'one',
            measure: 'reps',
            defaults: { sets: 3, reps: 15, workS: 30, restS: 30 },
            secondaryMuscles: [],
            strains: [],
            mistake: rushingReps,
            steps: {
                finish: squeezeAndRelease,
                hold: [
                    'Hold a tennis ball or soft rubber ball in your palm.',
                    'Sostén una pelota de tenis o de goma blanda en la palma.',
                    'Segure uma bola de tênis ou de borracha macia na palma da mão.',
                ],
                work: [
                    'Squeeze it as hard as you comfortably can.',
                    'Apriétala tan fuerte como puedas sin dolor.',
                    'Aperte-a o mais forte que puder, sem dor.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'band-finger-extension',
            name: [
                'Band finger extension',
                'Extensión de dedos con banda',
                'Extensão de dedos com elástico',
            ],
            aka: [
                'Rubber band finger spread',
                'Apertura de dedos con liga; Extensión de dedos con goma',
                'Abertura de dedos com elástico',
            ],
            equipment: ['other'],
            commonness: 4,
            side: 'one',
            measure: 'reps',
            defaults: { sets: 3, reps: 15, workS: 30, restS: 30 },
            secondaryMuscles: [],
            strains: [],
            mistake: rushingReps,
            steps: {
                hold: [
                    'Bring your fingertips together and loop a small rubber band round them.',
                    'Junta las puntas de los dedos y rodéalas con una goma elástica pequeña.',
                    'Junte as pontas dos dedos e passe um elástico pequeno ao redor delas.',
                ],
                work: [
                    'Spread your fingers as wide as you can.',
                    'Abre los dedos todo lo que puedas.',
                    'Abra os dedos o máximo que puder.',
                ],
                finish: [
                    'Hold for a second, then close them slowly.',
                    'Aguanta un segundo y ciérralos despacio.',
                    'Segure por um segundo e feche-os devagar.',
                ],
                sides: switchSides,
            },
        },
    ],
});
