import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ALTERNATING, PER_SIDE } from '../doses';
import { ROUNDING_FOR_DEPTH } from '../phrases/hinges';
import {
    BALL_AT_CHEST,
    BAR_ON_BACK,
    DUMBBELLS_AT_SIDES,
    DUMBBELL_GOBLET,
    FRONT_RACK,
    HANDS_ON_HIPS,
    KETTLEBELLS_AT_SIDES,
    PLATE_OVERHEAD,
} from '../phrases/holds';
import {
    DROP_STRAIGHT_DOWN,
    LOWER_BACK_KNEE,
    SHORT_STEP,
    STEP_FORWARD,
    WEIGHT_ON_FRONT_LEG,
} from '../phrases/lunges';
import { HANDS_CLASPED, KETTLEBELL_AT_SIDE, REACH_FOR_CEILING } from '../phrases/squats';

const TURN_OVER_FRONT_LEG: Translated = [
    'Turn your chest towards the front leg, then back to the centre.',
    'Gira el pecho hacia el lado de la pierna delantera y vuelve al centro.',
    'Gire o peito para o lado da perna da frente e volte ao centro.',
];

export const forwardLunge = defineFamily({
    id: 'forward-lunge',
    pattern: 'lunge',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['hamstrings', 'adductors', 'calves'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    stance: 'split',
    side: 'alternating',
    measure: 'reps',
    defaults: ALTERNATING,
    steps: {
        hold: HANDS_ON_HIPS,
        step: STEP_FORWARD,
        lower: LOWER_BACK_KNEE,
        add: null,
        rise: [
            'Push off the front foot to step back, then change legs.',
            'Impúlsate con el pie delantero para volver y cambia de pierna.',
            'Empurre com o pé da frente para voltar e troque de perna.',
        ],
    },
    cue: DROP_STRAIGHT_DOWN,
    mistake: SHORT_STEP,
    variants: [
        {
            id: 'forward-lunge',
            name: ['Forward lunge', 'Zancada al frente', 'Avanço'],
            aka: [
                'Lunge; Bodyweight lunge; Front lunge',
                'Zancada; Estocada; Desplante',
                'Afundo à frente; Afundo alternado; Avanço sem peso',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
        {
            id: 'dumbbell-lunge',
            name: ['Dumbbell lunge', 'Zancada con mancuernas', 'Avanço com halteres'],
            aka: [
                'Dumbbell forward lunge',
                'Estocada con mancuernas; Desplante con mancuernas',
                'Afundo alternado com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 1,
            steps: { hold: DUMBBELLS_AT_SIDES },
        },
        {
            id: 'barbell-lunge',
            name: ['Barbell lunge', 'Zancada con barra', 'Avanço com barra'],
            aka: [
                'Barbell forward lunge',
                'Estocada con barra; Desplante con barra',
                'Afundo alternado com barra',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 2,
            strains: ['knee', 'lowerBack'],
            level: 'intermediate',
            steps: { hold: BAR_ON_BACK },
        },
        {
            id: 'goblet-lunge',
            name: ['Goblet lunge', 'Zancada goblet', 'Avanço goblet'],
            aka: [
                'Dumbbell goblet forward lunge',
                'Zancada con mancuerna al pecho',
                'Avanço com halter no peito',
            ],
            equipment: ['dumbbell'],
            steps: { hold: DUMBBELL_GOBLET },
        },
        {
            id: 'kettlebell-lunge',
            name: ['Kettlebell lunge', 'Zancada con pesas rusas', 'Avanço com kettlebells'],
            equipment: ['kettlebell'],
            steps: { hold: KETTLEBELLS_AT_SIDES },
        },
        {
            id: 'barbell-front-rack-lunge',
            name: [
                'Barbell front rack lunge',
                'Zancada con barra frontal',
                'Avanço com barra frontal',
            ],
            equipment: ['barbell', 'rack'],
            secondaryMuscles: ['hamstrings', 'upperBack', 'abs'],
            strains: ['knee', 'lowerBack', 'wrist'],
            level: 'intermediate',
            steps: { hold: FRONT_RACK },
        },
        {
            id: 'plate-overhead-lunge',
            name: [
                'Plate overhead lunge',
                'Zancada con disco sobre la cabeza',
                'Avanço com anilha acima da cabeça',
            ],
            aka: ['Overhead lunge', 'Zancada overhead', 'Avanço overhead'],
            equipment: ['plate'],
            secondaryMuscles: ['frontDelts', 'traps', 'abs'],
            strains: ['knee', 'shoulder'],
            level: 'intermediate',
            steps: { hold: PLATE_OVERHEAD },
            cue: REACH_FOR_CEILING,
        },
        {
            id: 'lunge-with-twist',
            name: ['Lunge with twist', 'Zancada con giro', 'Avanço com rotação de tronco'],
            aka: ['Lunge with rotation', 'Zancada con rotación', 'Afundo com rotação'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['obliques', 'hamstrings', 'adductors'],
            steps: { hold: HANDS_CLASPED, add: TURN_OVER_FRONT_LEG },
        },
        {
            id: 'medicine-ball-lunge-with-twist',
            name: [
                'Medicine ball lunge with twist',
                'Zancada con giro y balón medicinal',
                'Avanço com rotação e medicine ball',
            ],
            equipment: ['medicineBall'],
            secondaryMuscles: ['obliques', 'hamstrings', 'frontDelts'],
            steps: { hold: BALL_AT_CHEST, add: TURN_OVER_FRONT_LEG },
        },
        {
            id: 'dumbbell-lunge-with-biceps-curl',
            name: [
                'Dumbbell lunge with biceps curl',
                'Zancada con curl de bíceps',
                'Avanço com rosca direta',
            ],
            equipment: ['dumbbell'],
            mainMuscles: ['quads', 'glutes', 'biceps'],
            steps: {
                hold: DUMBBELLS_AT_SIDES,
                add: [
                    'Stay low while you curl the dumbbells to your shoulders and lower them.',
                    'Quédate abajo mientras subes las mancuernas a los hombros y las bajas.',
                    'Fique embaixo enquanto leva os halteres aos ombros e os abaixa.',
                ],
            },
        },
        {
            id: 'kettlebell-lunge-pass-through',
            name: [
                'Kettlebell lunge pass-through',
                'Zancada pasando la pesa rusa bajo la pierna',
                'Avanço passando o kettlebell sob a perna',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            level: 'intermediate',
            steps: {
                hold: KETTLEBELL_AT_SIDE,
                add: [
                    'Pass the kettlebell under your front thigh to the other hand.',
                    'Pasa la pesa rusa a la otra mano por debajo del muslo delantero.',
                    'Passe o kettlebell para a outra mão por baixo da coxa da frente.',
                ],
            },
            cue: WEIGHT_ON_FRONT_LEG,
            mistake: ROUNDING_FOR_DEPTH,
        },
        {
            id: 'pendulum-lunge',
            name: ['Pendulum lunge', 'Zancada péndulo', 'Avanço e recuo'],
            aka: [
                'Forward to reverse lunge; Rocking lunge',
                'Zancada adelante y atrás',
                'Afundo pêndulo',
            ],
            equipment: ['bodyweight'],
            level: 'intermediate',
            side: 'one',
            defaults: PER_SIDE,
            steps: {
                rise: [
                    'Swing that same leg back into a reverse lunge, then forward again.',
                    'Lleva esa misma pierna a una zancada hacia atrás y de nuevo al frente.',
                    'Leve essa mesma perna a um afundo para trás e de novo à frente.',
                ],
            },
        },
    ],
});
