import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';

const FLOAT_AND_KICK: Translated = [
    'Float face down and kick steadily from the hips.',
    'Flota boca abajo y patea de forma continua desde la cadera.',
    'Flutue de bruços e bata as pernas sem parar, a partir do quadril.',
];

const GLIDE: Translated = [
    'Glide face down with your arms and legs stretched out.',
    'Deslízate boca abajo con los brazos y las piernas estirados.',
    'Deslize de bruços com os braços e as pernas estendidos.',
];

export const swim = defineFamily({
    id: 'swim',
    pattern: 'cardio',
    muscleGroup: 'cardio',
    mainMuscles: ['lats', 'frontDelts'],
    secondaryMuscles: ['triceps', 'abs', 'glutes', 'quads'],
    strains: ['shoulder'],
    level: 'intermediate',
    measure: 'distance',
    defaults: { sets: 4, distanceM: 100, workS: 150, restS: 45 },
    position: 'prone',
    steps: {
        setup: FLOAT_AND_KICK,
        stroke: [
            'Reach one arm forward and pull it under you to your thigh as the other recovers.',
            'Estira un brazo y llévalo bajo el agua hasta el muslo mientras el otro vuelve al frente.',
            'Estenda um braço e puxe-o sob a água até a coxa enquanto o outro volta à frente.',
        ],
        breathe: [
            'Breathe out underwater and roll your head to the side to breathe in.',
            'Exhala bajo el agua y gira la cabeza a un lado para inhalar.',
            'Solte o ar dentro da água e gire a cabeça para o lado para inspirar.',
        ],
    },
    cue: [
        'Stay long, with your hips near the surface.',
        'Alarga el cuerpo y lleva la cadera cerca de la superficie.',
        'Alongue o corpo e mantenha o quadril perto da superfície.',
    ],
    mistake: [
        'Lifting the head so that the legs sink.',
        'Levantar la cabeza y hundir las piernas.',
        'Levantar a cabeça e afundar as pernas.',
    ],
    variants: [
        {
            id: 'freestyle-swim',
            name: ['Freestyle swim', 'Natación estilo libre', 'Nado crawl'],
            aka: [
                'Swim; Swimming; Front crawl',
                'Natación; Nadar; Crol',
                'Natação; Nadar; Nado livre; Natação crawl',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'backstroke',
            name: ['Backstroke', 'Natación de espalda', 'Nado de costas'],
            aka: ['Back crawl', 'Estilo espalda; Dorso', 'Natação costas'],
            equipment: ['bodyweight'],
            position: 'supine',
            steps: {
                setup: [
                    'Float on your back and kick steadily from the hips.',
                    'Flota boca arriba y patea de forma continua desde la cadera.',
                    'Flutue de costas e bata as pernas sem parar, a partir do quadril.',
                ],
                stroke: [
                    'Lift one straight arm over your head as the other pulls through to your thigh.',
                    'Pasa un brazo estirado sobre la cabeza mientras el otro empuja el agua hasta el muslo.',
                    'Passe um braço estendido sobre a cabeça enquanto o outro empurra a água até a coxa.',
                ],
                breathe: [
                    'Roll your shoulders with each stroke and keep your head still.',
                    'Gira los hombros en cada brazada sin mover la cabeza.',
                    'Gire os ombros a cada braçada sem mexer a cabeça.',
                ],
            },
        },
        {
            id: 'breaststroke',
            name: ['Breaststroke', 'Natación estilo pecho', 'Nado de peito'],
            aka: ['', 'Braza', 'Bruços; Natação peito'],
            equipment: ['bodyweight'],
            mainMuscles: ['chest', 'adductors'],
            secondaryMuscles: ['lats', 'quads', 'glutes'],
            strains: ['shoulder', 'knee'],
            steps: {
                setup: GLIDE,
                stroke: [
                    'Sweep your hands out and in under your chest as you rise to breathe.',
                    'Abre las manos y recógelas bajo el pecho mientras subes a respirar.',
                    'Abra as mãos e recolha-as sob o peito enquanto sobe para respirar.',
                ],
                breathe: [
                    'Shoot your arms forward, kick like a frog and glide again.',
                    'Lanza los brazos al frente, da una patada de rana y vuelve a deslizarte.',
                    'Lance os braços à frente, dê uma pernada de sapo e deslize de novo.',
                ],
            },
        },
        {
            id: 'butterfly-stroke',
            name: ['Butterfly stroke', 'Natación estilo mariposa', 'Nado borboleta'],
            equipment: ['bodyweight'],
            commonness: 4,
            strains: ['shoulder', 'lowerBack'],
            level: 'advanced',
            defaults: { sets: 4, distanceM: 50, workS: 70, restS: 60 },
            steps: {
                setup: GLIDE,
                stroke: [
                    'Pull both arms to your thighs and swing them forward over the water.',
                    'Lleva los dos brazos hasta los muslos y lánzalos al frente por encima del agua.',
                    'Puxe os dois braços até as coxas e lance-os à frente por cima da água.',
                ],
                breathe: [
                    'Give two dolphin kicks per stroke and breathe at the end of the pull.',
                    'Da dos patadas de delfín por brazada y respira al final del empuje.',
                    'Dê duas golfinhadas por braçada e respire no fim da puxada.',
                ],
            },
        },
        {
            id: 'kickboard-swim',
            name: ['Kickboard swim', 'Patada con tabla', 'Pernada com prancha'],
            equipment: ['other'],
            commonness: 4,
            mainMuscles: ['quads', 'hipFlexors'],
            secondaryMuscles: ['glutes', 'calves'],
            strains: [],
            level: 'beginner',
            defaults: { sets: 4, distanceM: 50, workS: 80, restS: 30 },
            steps: {
                setup: [
                    'Hold a kickboard in front of you with straight arms.',
                    'Sujeta una tabla al frente con los brazos estirados.',
                    'Segure uma prancha à frente com os braços estendidos.',
                ],
                stroke: FLOAT_AND_KICK,
            },
        },
    ],
});
