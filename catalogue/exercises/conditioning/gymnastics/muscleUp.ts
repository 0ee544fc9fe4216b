import { defineFamily } from '../../family';
import { HANG_FROM_RINGS, HANG_OVERHAND, KIP_SWING } from '../phrases';

export const muscleUp = defineFamily({
    id: 'muscle-up',
    pattern: 'gymnastics',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'triceps', 'chest'],
    secondaryMuscles: ['biceps', 'abs', 'forearms'],
    strains: ['shoulder', 'elbow', 'wrist'],
    level: 'advanced',
    measure: 'reps',
    defaults: { sets: 3, reps: 3, workS: 20, restS: 150 },
    position: 'hanging',
    steps: {
        setup: HANG_OVERHAND,
        swing: null,
        pull: [
            'Pull explosively until the bar is at your lower chest.',
            'Tira con potencia hasta tener la barra bajo el pecho.',
            'Puxe com explosão até a barra chegar abaixo do peito.',
        ],
        turn: [
            'Roll your chest forward over your hands.',
            'Pasa el pecho hacia delante, por encima de las manos.',
            'Passe o peito para a frente, por cima das mãos.',
        ],
        press: [
            'Press to straight arms, then come down under control.',
            'Empuja hasta estirar los brazos y baja con control.',
            'Empurre até estender os braços e desça com controle.',
        ],
    },
    cue: [
        'Keep your hands close to your body in the transition.',
        'Mantén las manos cerca del cuerpo en la transición.',
        'Mantenha as mãos perto do corpo na transição.',
    ],
    mistake: [
        'Getting one elbow over before the other.',
        'Pasar un codo antes que el otro.',
        'Passar um cotovelo antes do outro.',
    ],
    variants: [
        {
            id: 'muscle-up',
            name: ['Muscle-up', 'Muscle-up', 'Muscle-up'],
            aka: [
                'Strict bar muscle-up; Muscle up',
                'Muscle-up en barra; Dominada completa',
                'Muscle-up na barra; Subida de frente',
            ],
            equipment: ['pullUpBar'],
        },
        {
            id: 'kipping-bar-muscle-up',
            name: [
                'Kipping bar muscle-up',
                'Muscle-up en barra con kipping',
                'Muscle-up na barra com kipping',
            ],
            aka: ['BMU; Bar muscle-up; Kipping muscle-up', '', ''],
            equipment: ['pullUpBar'],
            steps: {
                swing: KIP_SWING,
                pull: [
                    'On the backswing, drive your hips up and pull the bar towards them.',
                    'Al ir hacia atrás, impulsa la cadera y tira de la barra hacia ella.',
                    'Na volta do balanço, impulsione o quadril e puxe a barra na direção dele.',
                ],
            },
        },
        {
            id: 'ring-muscle-up',
            name: ['Ring muscle-up', 'Muscle-up en anillas', 'Muscle-up nas argolas'],
            aka: ['Strict ring muscle-up', '', ''],
            equipment: ['rings'],
            steps: {
                setup: [
                    'Hang from the rings in a false grip, with your wrists over them.',
                    'Cuélgate con agarre falso, con las muñecas sobre las anillas.',
                    'Pendure-se com a pegada falsa, com os punhos sobre as argolas.',
                ],
                pull: [
                    'Pull the rings to your breastbone.',
                    'Tira de las anillas hasta el esternón.',
                    'Puxe as argolas até o esterno.',
                ],
            },
        },
        {
            id: 'kipping-ring-muscle-up',
            name: [
                'Kipping ring muscle-up',
                'Muscle-up en anillas con kipping',
                'Muscle-up nas argolas com kipping',
            ],
            aka: ['RMU', '', ''],
            equipment: ['rings'],
            steps: {
                setup: HANG_FROM_RINGS,
                swing: KIP_SWING,
                pull: [
                    'As your feet rise, open your hips and pull the rings towards them.',
                    'Cuando suban los pies, extiende la cadera y tira de las anillas hacia ella.',
                    'Quando os pés subirem, estenda o quadril e puxe as argolas na direção dele.',
                ],
            },
        },
    ],
});
