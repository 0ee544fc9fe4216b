import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { GLUTES_AND_RIBS, HIPS_LEVEL, HIPS_SAG, PUSH_FLOOR_AWAY, SHOULDERS_LEVEL } from '../advice';
import { HIGH_PLANK, RETURN_AND_SWITCH, RETURN_SLOWLY } from '../phrases';
import { REACH_OPPOSITES } from './phrases';

const FOREARM_PLANK: Translated = [
    'Start in a forearm plank with your body in one line.',
    'Colócate en plancha de antebrazos con el cuerpo en línea.',
    'Fique em prancha de antebraços com o corpo alinhado.',
];

export const movingPlank = defineFamily({
    id: 'moving-plank',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['abs', 'obliques'],
    secondaryMuscles: ['frontDelts', 'glutes'],
    strains: ['shoulder', 'wrist'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 16, workS: 35, restS: 45 },
    position: 'plank',
    side: 'alternating',
    steps: {
        setup: HIGH_PLANK,
        move: [
            'Lift one hand and tap the opposite shoulder.',
            'Levanta una mano y toca el hombro contrario.',
            'Tire uma mão do chão e toque o ombro oposto.',
        ],
        finish: RETURN_AND_SWITCH,
    },
    cue: HIPS_LEVEL,
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'plank-shoulder-tap',
            name: [
                'Plank shoulder tap',
                'Plancha con toque de hombros',
                'Prancha com toque no ombro',
            ],
            aka: ['Shoulder taps', 'Toques de hombro', 'Toque no ombro'],
            equipment: ['bodyweight'],
            commonness: 2,
            level: 'beginner',
            defaults: { sets: 3, reps: 20, workS: 35, restS: 45 },
        },
        {
            id: 'plank-up-down',
            name: ['Plank up-down', 'Plancha sube y baja', 'Prancha sobe e desce'],
            aka: [
                'Commando plank; Plank to push-up; Walking plank',
                'Plancha comando; Plancha dinámica',
                'Prancha dinâmica; Prancha comando',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['triceps', 'frontDelts', 'chest'],
            strains: ['shoulder', 'wrist', 'elbow'],
            defaults: { sets: 3, reps: 10, workS: 40, restS: 45 },
            steps: {
                setup: FOREARM_PLANK,
                move: [
                    'Press up onto one hand and then the other.',
                    'Sube apoyando una mano y después la otra.',
                    'Suba apoiando uma mão e depois a outra.',
                ],
                finish: [
                    'Go back to your forearms and lead with the other arm next time.',
                    'Vuelve a apoyar los antebrazos y empieza la siguiente con el otro brazo.',
                    'Volte a apoiar os antebraços e comece a próxima com o outro braço.',
                ],
            },
        },
        {
            id: 'plank-reach',
            name: [
                'Plank reach',
                'Plancha con elevación de brazo',
                'Prancha com elevação de braço',
            ],
            aka: ['Plank arm raise', '', ''],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 12, workS: 35, restS: 45 },
            steps: {
                move: [
                    'Reach one arm straight ahead at shoulder height.',
                    'Estira un brazo al frente, a la altura del hombro.',
                    'Estenda um braço à frente, na altura do ombro.',
                ],
            },
        },
        {
            id: 'plank-leg-lift',
            name: [
                'Plank leg lift',
                'Plancha con elevación de pierna',
                'Prancha com elevação de perna',
            ],
            aka: ['Plank with alternating leg lift', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['abs', 'glutes'],
            secondaryMuscles: ['obliques', 'frontDelts'],
            strains: ['shoulder'],
            level: 'beginner',
            steps: {
                setup: FOREARM_PLANK,
                move: [
                    'Lift one straight leg to hip height.',
                    'Eleva una pierna estirada hasta la altura de la cadera.',
                    'Eleve uma perna estendida até a altura do quadril.',
                ],
            },
        },
        {
            id: 'bird-dog-plank',
            name: [
                'Bird dog plank',
                'Plancha con brazo y pierna contrarios',
                'Prancha com braço e perna opostos',
            ],
            aka: [
                'Two-point plank; Alternate arm leg plank',
                'Plancha en dos apoyos',
                'Prancha em dois apoios',
            ],
            equipment: ['bodyweight'],
            level: 'advanced',
            defaults: { sets: 3, reps: 10, workS: 40, restS: 60 },
            steps: { move: REACH_OPPOSITES },
        },
        {
            id: 'plank-knee-to-elbow',
            name: [
                'Plank knee to elbow',
                'Plancha con rodilla al codo',
                'Prancha com joelho no cotovelo',
            ],
            aka: [
                'Spiderman plank; Forearm plank knee to elbow',
                'Plancha Spiderman',
                'Prancha Homem-Aranha',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['hipFlexors', 'frontDelts'],
            strains: ['shoulder'],
            steps: {
                setup: FOREARM_PLANK,
                move: [
                    'Bring one knee round the side towards the same elbow.',
                    'Lleva una rodilla por fuera hacia el codo del mismo lado.',
                    'Leve um joelho por fora até o cotovelo do mesmo lado.',
                ],
            },
        },
        {
            id: 'plank-hip-dip',
            name: ['Plank hip dip', 'Plancha con giro de cadera', 'Prancha com rotação de quadril'],
            aka: ['Rainbow plank; Plank hip twist', 'Plancha arcoíris', 'Prancha arco-íris'],
            equipment: ['bodyweight'],
            pattern: 'trunkRotation',
            strains: ['shoulder', 'lowerBack'],
            steps: {
                setup: FOREARM_PLANK,
                move: [
                    'Turn your hips and lower one towards the floor.',
                    'Gira la cadera y acerca un lado al suelo.',
                    'Gire o quadril e aproxime um dos lados do chão.',
                ],
            },
            cue: SHOULDERS_LEVEL,
        },
        {
            id: 'plank-pull-through',
            name: [
                'Plank pull-through',
                'Plancha con arrastre de mancuerna',
                'Prancha com passagem de halter',
            ],
            aka: ['Plank drag; Dumbbell plank drag', '', 'Prancha com arrasto'],
            equipment: ['dumbbell'],
            defaults: { sets: 3, reps: 12, workS: 40, restS: 60 },
            steps: {
                setup: [
                    'Hold a high plank with your feet wide and a dumbbell just behind one hand.',
                    'Colócate en plancha alta con los pies separados y una mancuerna detrás de una mano.',
                    'Fique em prancha alta com os pés afastados e um halter logo atrás de uma das mãos.',
                ],
                move: [
                    'Reach under with the other hand and drag the dumbbell across.',
                    'Pasa la otra mano por debajo y arrastra la mancuerna al lado contrario.',
                    'Passe a outra mão por baixo e arraste o halter para o lado oposto.',
                ],
            },
        },
        {
            id: 'plank-row',
            name: ['Plank row', 'Plancha con remo sin peso', 'Prancha com remada sem carga'],
            aka: ['Single-arm plank to row; Bodyweight renegade row', '', ''],
            equipment: ['bodyweight'],
            secondaryMuscles: ['upperBack', 'frontDelts'],
            level: 'beginner',
            steps: {
                move: [
                    'Lift one hand to your ribs, driving the elbow up.',
                    'Sube una mano hasta las costillas llevando el codo hacia arriba.',
                    'Suba uma mão até as costelas, levando o cotovelo para cima.',
                ],
            },
        },
        {
            id: 'body-saw',
            name: ['Body saw', 'Plancha sierra', 'Prancha serrote'],
            aka: ['Plank saw', 'Plancha con vaivén', 'Prancha vai e vem'],
            equipment: ['sliders'],
            mainMuscles: ['abs'],
            secondaryMuscles: ['obliques', 'lats', 'frontDelts'],
            strains: ['shoulder', 'lowerBack'],
            defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
            side: 'both',
            steps: {
                setup: [
                    'Hold a forearm plank with your toes on sliders.',
                    'Colócate en plancha de antebrazos con los pies sobre deslizadores.',
                    'Fique em prancha de antebraços com os pés sobre discos deslizantes.',
                ],
                move: [
                    'Push your body back so that your elbows end up ahead of your shoulders.',
                    'Desliza el cuerpo hacia atrás hasta que los codos queden por delante de los hombros.',
                    'Deslize o corpo para trás até os cotovelos ficarem à frente dos ombros.',
                ],
                finish: RETURN_SLOWLY,
            },
            cue: GLUTES_AND_RIBS,
        },
        {
            id: 'plank-to-downward-dog',
            name: [
                'Plank to downward dog',
                'Plancha a perro boca abajo',
                'Prancha para cachorro olhando para baixo',
            ],
            aka: ['Plank to pike; Butt-up', 'Plancha a V invertida', 'Prancha para V invertido'],
            equipment: ['bodyweight'],
            mainMuscles: ['abs', 'frontDelts'],
            secondaryMuscles: ['hamstrings', 'calves'],
            level: 'beginner',
            defaults: { sets: 3, reps: 10, workS: 40, restS: 45 },
            side: 'both',
            steps: {
                move: [
                    'Push your hips up and back into an upside-down V.',
                    'Lleva la cadera arriba y atrás hasta formar una V invertida.',
                    'Leve o quadril para cima e para trás até formar um V invertido.',
                ],
                finish: RETURN_SLOWLY,
            },
            cue: PUSH_FLOOR_AWAY,
        },
    ],
});
