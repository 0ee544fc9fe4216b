import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import {
    ARCHING_BACK,
    BENDING_ELBOWS,
    FORCING_RANGE,
    GLUTES_AND_RIBS,
    NECK_RELAXED,
} from '../advice';
import { HIGH_PLANK, RETURN_SLOWLY, REVERSE_HALFWAY, STAND_HIP_WIDTH } from '../phrases';

const PASS_OVER: Translated = [
    'With straight arms, take your hands over your head and behind you.',
    'Con los brazos rectos, pasa las manos sobre la cabeza y hacia atrás.',
    'Com os braços retos, passe as mãos por cima da cabeça e para trás.',
];

export const shoulderMobility = defineFamily({
    id: 'shoulder-mobility',
    pattern: 'mobility',
    muscleGroup: 'shoulders',
    mainMuscles: ['sideDelts', 'frontDelts'],
    secondaryMuscles: ['rotatorCuff', 'traps'],
    strains: [],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 15 },
    position: 'standing',
    steps: {
        setup: [
            'Stand with your arms straight out to the sides.',
            'Ponte de pie con los brazos estirados en cruz.',
            'Fique em pé com os braços abertos na altura dos ombros.',
        ],
        move: [
            'Draw circles with your hands, from small to large.',
            'Dibuja círculos con las manos, de pequeños a grandes.',
            'Desenhe círculos com as mãos, dos menores aos maiores.',
        ],
        finish: REVERSE_HALFWAY,
    },
    cue: [
        'Keep your ribs down and your torso still.',
        'No saques las costillas ni muevas el torso.',
        'Mantenha as costelas fechadas e o tronco parado.',
    ],
    mistake: FORCING_RANGE,
    variants: [
        {
            id: 'arm-circles',
            name: ['Arm circles', 'Círculos de brazos', 'Círculos com os braços'],
            aka: [
                'Forward arm circles; Backward arm circles',
                'Rotación de brazos',
                'Circundução dos braços; Giro de braços',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'shoulder-rolls',
            name: ['Shoulder rolls', 'Círculos de hombros', 'Círculos com os ombros'],
            aka: [
                'Shoulder circles; Forward shoulder rotation',
                'Rotación de hombros',
                'Rotação de ombros',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['traps'],
            secondaryMuscles: ['upperBack'],
            steps: {
                setup: STAND_HIP_WIDTH,
                move: [
                    'With your arms loose, roll your shoulders up, back and down.',
                    'Con los brazos sueltos, lleva los hombros arriba, atrás y abajo.',
                    'Com os braços soltos, gire os ombros para cima, para trás e para baixo.',
                ],
            },
        },
        {
            id: 'cross-body-arm-swings',
            name: [
                'Cross-body arm swings',
                'Balanceo de brazos cruzado',
                'Balanço cruzado dos braços',
            ],
            aka: [
                'Arm swings; Dynamic chest stretch; Hugs',
                'Abrazos dinámicos',
                'Abre e fecha de braços',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['chest', 'rearDelts'],
            secondaryMuscles: ['upperBack'],
            steps: {
                move: [
                    'Swing them in until they cross in front of your chest.',
                    'Ciérralos hasta cruzarlos delante del pecho.',
                    'Feche-os até cruzarem à frente do peito.',
                ],
                finish: [
                    'Swing them wide again, changing the top arm each time.',
                    'Vuelve a abrirlos y cambia cada vez el que pasa por arriba.',
                    'Abra-os de novo, trocando a cada vez o que passa por cima.',
                ],
            },
        },
        {
            id: 'shoulder-dislocates',
            name: [
                'Shoulder dislocates',
                'Dislocaciones de hombro con bastón',
                'Passagem de bastão',
            ],
            aka: [
                'PVC pass-through; Shoulder pass-through',
                'Dislocaciones con pica; Dislocaciones de hombro con palo',
                'Mobilidade de ombros com bastão',
            ],
            equipment: ['other'],
            mainMuscles: ['frontDelts', 'chest'],
            strains: ['shoulder'],
            measure: 'reps',
            defaults: { sets: 2, reps: 10, workS: 40, restS: 20 },
            steps: {
                setup: [
                    'Hold a stick in front of your thighs with a very wide grip.',
                    'Sujeta un bastón delante de los muslos con las manos muy separadas.',
                    'Segure um bastão à frente das coxas com as mãos bem afastadas.',
                ],
                move: PASS_OVER,
                finish: RETURN_SLOWLY,
            },
        },
        {
            id: 'band-shoulder-dislocates',
            name: [
                'Band shoulder dislocates',
                'Dislocaciones de hombro con banda',
                'Passagem de elástico sobre a cabeça',
            ],
            aka: ['Band pass-through', '', 'Mobilidade de ombros com elástico'],
            equipment: ['band'],
            mainMuscles: ['frontDelts', 'chest'],
            strains: ['shoulder'],
            measure: 'reps',
            defaults: { sets: 2, reps: 10, workS: 40, restS: 20 },
            steps: {
                setup: [
                    'Hold a light band taut in front of your thighs with a wide grip.',
                    'Sujeta una banda suave y tensa delante de los muslos, con las manos separadas.',
                    'Segure um elástico leve e esticado à frente das coxas, com as mãos afastadas.',
                ],
                move: PASS_OVER,
                finish: RETURN_SLOWLY,
            },
        },
        {
            id: 'wall-angel',
            name: ['Wall angel', 'Ángeles en la pared', 'Anjo na parede'],
            aka: [
                'Wall slide; Wall angels',
                'Deslizamientos en la pared',
                'Deslizamento na parede',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['traps', 'rotatorCuff'],
            secondaryMuscles: ['upperBack', 'rearDelts'],
            measure: 'reps',
            defaults: { sets: 2, reps: 10, workS: 45, restS: 20 },
            steps: {
                setup: [
                    'Stand with your back and arms against a wall, elbows bent at right angles.',
                    'Apoya la espalda y los brazos en la pared, con los codos en ángulo recto.',
                    'Encoste as costas e os braços na parede, com os cotovelos em ângulo reto.',
                ],
                move: [
                    'Slide your arms up as far as they will go without leaving the wall.',
                    'Desliza los brazos hacia arriba todo lo que puedas sin despegarlos.',
                    'Deslize os braços para cima o máximo possível sem desencostá-los.',
                ],
                finish: RETURN_SLOWLY,
            },
            mistake: ARCHING_BACK,
        },
        {
            id: 'scapular-push-up',
            name: ['Scapular push-up', 'Flexiones escapulares', 'Flexão escapular'],
            aka: [
                'Push-up plus; Serratus push-up; Scap push-up',
                'Flexiones de serrato',
                'Flexão para serrátil',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['upperBack', 'chest'],
            secondaryMuscles: ['abs', 'frontDelts'],
            strains: ['wrist'],
            measure: 'reps',
            defaults: { sets: 2, reps: 12, workS: 30, restS: 30 },
            position: 'plank',
            steps: {
                setup: HIGH_PLANK,
                move: [
                    'With straight arms, let your chest sink as your shoulder blades come together.',
                    'Con los brazos rectos, deja bajar el pecho mientras se juntan los omóplatos.',
                    'Com os braços retos, deixe o peito descer enquanto as escápulas se aproximam.',
                ],
                finish: [
                    'Push the floor away until they spread wide.',
                    'Empuja el suelo hasta separarlos por completo.',
                    'Empurre o chão até afastá-las por completo.',
                ],
            },
            cue: GLUTES_AND_RIBS,
            mistake: BENDING_ELBOWS,
        },
        {
            id: 'shoulder-pendulum',
            name: ['Shoulder pendulum', 'Péndulo de hombro', 'Pêndulo de ombro'],
            aka: ['Codman exercise', 'Ejercicio de Codman', 'Exercício de Codman'],
            equipment: ['bodyweight', 'bench'],
            commonness: 4,
            mainMuscles: ['rotatorCuff'],
            secondaryMuscles: ['frontDelts'],
            position: 'bentOver',
            side: 'one',
            steps: {
                setup: [
                    'Lean on a bench with one hand and let the other arm hang.',
                    'Apoya una mano en un banco y deja colgar el otro brazo.',
                    'Apoie uma mão em um banco e deixe o outro braço pendurado.',
                ],
                move: [
                    'Sway gently so that the loose arm swings in small circles.',
                    'Mécete con suavidad para que el brazo suelto dibuje círculos pequeños.',
                    'Balance de leve para o braço solto desenhar pequenos círculos.',
                ],
            },
            cue: NECK_RELAXED,
        },
    ],
});
