import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ARCHING_BACK, NECK_RELAXED, PUSHING_INTO_PAIN } from '../advice';
import { STAND_RELAXED } from '../phrases';
import { STRETCH_THEN_RELEASE, STRETCH_THEN_SWITCH } from './phrases';

const ARM_IN_FRONT: Translated = [
    'Hold one arm straight out in front of you.',
    'Estira un brazo al frente.',
    'Estenda um braço à frente.',
];

export const armStretch = defineFamily({
    id: 'arm-stretch',
    pattern: 'stretch',
    muscleGroup: 'shoulders',
    mainMuscles: ['rearDelts'],
    secondaryMuscles: [],
    strains: ['shoulder'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 10 },
    position: 'standing',
    side: 'one',
    steps: { setup: STAND_RELAXED, enter: null, hold: STRETCH_THEN_SWITCH },
    cue: NECK_RELAXED,
    mistake: PUSHING_INTO_PAIN,
    variants: [
        {
            id: 'cross-body-shoulder-stretch',
            name: [
                'Cross-body shoulder stretch',
                'Estiramiento de hombro cruzado',
                'Alongamento de ombro cruzado',
            ],
            aka: [
                'Delt stretch; Shoulder stretch; Rear delt stretch',
                'Estiramiento de deltoides',
                'Alongamento de deltoide',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            secondaryMuscles: ['upperBack'],
            steps: {
                enter: [
                    'Bring one arm across your chest and hug it in above the elbow.',
                    'Cruza un brazo por delante del pecho y acércalo sujetándolo por encima del codo.',
                    'Cruze um braço à frente do peito e puxe-o segurando acima do cotovelo.',
                ],
            },
        },
        {
            id: 'overhead-triceps-stretch',
            name: ['Overhead triceps stretch', 'Estiramiento de tríceps', 'Alongamento de tríceps'],
            aka: ['Triceps stretch', '', ''],
            equipment: ['bodyweight'],
            commonness: 2,
            muscleGroup: 'triceps',
            mainMuscles: ['triceps'],
            secondaryMuscles: ['lats'],
            steps: {
                enter: [
                    'Reach one hand down behind your neck and ease that elbow back with the other.',
                    'Baja una mano por detrás de la nuca y empuja suavemente ese codo con la otra.',
                    'Desça uma mão por trás da nuca e empurre de leve esse cotovelo com a outra.',
                ],
            },
            mistake: ARCHING_BACK,
        },
        {
            id: 'cow-face-arm-stretch',
            name: [
                'Cow face arm stretch',
                'Estiramiento de hombros con manos a la espalda',
                'Alongamento de ombros com mãos nas costas',
            ],
            aka: [
                'Gomukhasana arms; Back scratch stretch',
                'Brazos de cara de vaca',
                'Braços de cara de vaca',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['rotatorCuff', 'triceps'],
            secondaryMuscles: ['frontDelts'],
            level: 'intermediate',
            steps: {
                enter: [
                    'Reach one hand down your back and the other up it, bringing the fingers closer.',
                    'Lleva una mano a la espalda por arriba y la otra por abajo, acercando los dedos.',
                    'Leve uma mão às costas por cima e a outra por baixo, aproximando os dedos.',
                ],
            },
        },
        {
            id: 'sleeper-stretch',
            name: ['Sleeper stretch', 'Estiramiento del durmiente', 'Alongamento sleeper'],
            aka: [
                'Shoulder internal rotation stretch',
                'Estiramiento de rotadores del hombro',
                'Sleeper stretch',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['rotatorCuff'],
            secondaryMuscles: ['rearDelts'],
            position: 'sideLying',
            steps: {
                setup: [
                    'Lie on your side with your bottom arm out in front and its forearm upright.',
                    'Acuéstate de lado con el brazo de abajo al frente y el antebrazo vertical.',
                    'Deite-se de lado com o braço de baixo à frente e o antebraço na vertical.',
                ],
                enter: [
                    'Use your other hand to ease that palm towards the floor.',
                    'Con la otra mano, acerca suavemente esa palma al suelo.',
                    'Com a outra mão, leve essa palma com cuidado em direção ao chão.',
                ],
            },
        },
        {
            id: 'wall-biceps-stretch',
            name: [
                'Wall biceps stretch',
                'Estiramiento de bíceps en la pared',
                'Alongamento de bíceps na parede',
            ],
            aka: ['Standing biceps stretch; One arm against wall', '', ''],
            equipment: ['bodyweight'],
            muscleGroup: 'biceps',
            mainMuscles: ['biceps'],
            secondaryMuscles: ['chest', 'frontDelts'],
            steps: {
                setup: [
                    'Stand side-on to a wall and put your palm on it behind you, arm straight.',
                    'De lado a una pared, apoya la palma detrás de ti con el brazo estirado.',
                    'De lado para a parede, apoie a palma atrás de você com o braço estendido.',
                ],
                enter: [
                    'Turn your chest slowly away from the wall.',
                    'Gira despacio el pecho hacia el lado contrario.',
                    'Gire o peito devagar para o lado oposto.',
                ],
            },
        },
        {
            id: 'wrist-flexor-stretch',
            name: [
                'Wrist flexor stretch',
                'Estiramiento de flexores de muñeca',
                'Alongamento dos flexores do punho',
            ],
            aka: ['Forearm stretch', 'Estiramiento de antebrazo', 'Alongamento de antebraço'],
            equipment: ['bodyweight'],
            muscleGroup: 'forearms',
            mainMuscles: ['forearms'],
            strains: ['wrist'],
            defaults: { sets: 2, workS: 20, restS: 10 },
            steps: {
                setup: ARM_IN_FRONT,
                enter: [
                    'With the palm facing forward, draw the fingers back with your other hand.',
                    'Con la palma al frente, lleva los dedos hacia ti con la otra mano.',
                    'Com a palma para a frente, puxe os dedos para trás com a outra mão.',
                ],
            },
        },
        {
            id: 'wrist-extensor-stretch',
            name: [
                'Wrist extensor stretch',
                'Estiramiento de extensores de muñeca',
                'Alongamento dos extensores do punho',
            ],
            aka: ['Tennis elbow stretch', '', ''],
            equipment: ['bodyweight'],
            muscleGroup: 'forearms',
            mainMuscles: ['forearms'],
            strains: ['wrist'],
            defaults: { sets: 2, workS: 20, restS: 10 },
            steps: {
                setup: ARM_IN_FRONT,
                enter: [
                    'Let the hand drop and press gently on its back with the other.',
                    'Deja caer la mano y presiona suavemente el dorso con la otra.',
                    'Deixe a mão cair e pressione de leve o dorso com a outra.',
                ],
            },
        },
        {
            id: 'kneeling-forearm-stretch',
            name: [
                'Kneeling forearm stretch',
                'Estiramiento de antebrazos de rodillas',
                'Alongamento de antebraços ajoelhado',
            ],
            equipment: ['bodyweight'],
            muscleGroup: 'forearms',
            mainMuscles: ['forearms'],
            secondaryMuscles: ['biceps'],
            strains: ['wrist'],
            defaults: { sets: 2, workS: 20, restS: 10 },
            position: 'quadruped',
            side: 'both',
            steps: {
                setup: [
                    'Kneel and put your palms on the floor with your fingers towards your knees.',
                    'Arrodíllate y apoya las palmas con los dedos hacia las rodillas.',
                    'Ajoelhe-se e apoie as palmas com os dedos voltados para os joelhos.',
                ],
                enter: [
                    'Shift your hips back without lifting your palms.',
                    'Lleva la cadera atrás sin despegar las palmas.',
                    'Leve o quadril para trás sem tirar as palmas do chão.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
        },
    ],
});
