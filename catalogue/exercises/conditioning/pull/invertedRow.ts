import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { HIPS_SAG } from '../advice';
import { HANDS_TO_RIBS, LOWER_TO_STRAIGHT } from './phrases';

const HEELS_ON_BOX: Translated = [
    'Put your heels on a box so that your body is level with the floor.',
    'Apoya los talones en un cajón para que el cuerpo quede horizontal.',
    'Apoie os calcanhares em uma caixa para o corpo ficar na horizontal.',
];

const LEAN_FROM_RINGS: Translated = [
    'Hold the rings and lean back until your arms are straight.',
    'Agarra las anillas e inclínate hacia atrás hasta estirar los brazos.',
    'Segure as argolas e incline-se para trás até estender os braços.',
];

export const invertedRow = defineFamily({
    id: 'inverted-row',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['upperBack', 'lats'],
    secondaryMuscles: ['biceps', 'rearDelts', 'abs'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 35, restS: 75 },
    position: 'supine',
    grip: 'overhand',
    steps: {
        setup: [
            'Hang under a waist-high bar with an overhand grip.',
            'Cuélgate bajo una barra a la altura de la cintura, con agarre prono.',
            'Pendure-se sob uma barra na altura da cintura, com pegada pronada.',
        ],
        brace: [
            'Rest on your heels with your body in a straight line.',
            'Apóyate en los talones con el cuerpo en línea recta.',
            'Apoie-se nos calcanhares com o corpo em linha reta.',
        ],
        pull: [
            'Pull your chest up to the bar.',
            'Tira hasta llevar el pecho a la barra.',
            'Puxe até levar o peito à barra.',
        ],
        lower: LOWER_TO_STRAIGHT,
    },
    cue: [
        'Squeeze your shoulder blades together at the top.',
        'Junta los omóplatos al final del recorrido.',
        'Aproxime as escápulas no fim do movimento.',
    ],
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'inverted-row',
            name: ['Inverted row', 'Remo invertido', 'Remada invertida'],
            aka: [
                'Australian pull-up; Body row; Bodyweight row; Horizontal pull-up',
                'Dominadas australianas; Remo australiano',
                'Barra australiana; Remada australiana',
            ],
            equipment: ['bodyweight', 'barbell', 'rack'],
            commonness: 2,
        },
        {
            id: 'underhand-inverted-row',
            name: ['Underhand inverted row', 'Remo invertido supino', 'Remada invertida supinada'],
            aka: [
                'Australian chin-up',
                'Dominadas australianas supinas',
                'Barra australiana supinada',
            ],
            equipment: ['bodyweight', 'barbell', 'rack'],
            mainMuscles: ['lats', 'biceps'],
            secondaryMuscles: ['upperBack', 'rearDelts', 'abs'],
            grip: 'underhand',
            steps: {
                setup: [
                    'Hang under a waist-high bar with an underhand grip.',
                    'Cuélgate bajo una barra a la altura de la cintura, con agarre supino.',
                    'Pendure-se sob uma barra na altura da cintura, com pegada supinada.',
                ],
            },
        },
        {
            id: 'bent-knee-inverted-row',
            name: [
                'Bent-knee inverted row',
                'Remo invertido con rodillas flexionadas',
                'Remada invertida com joelhos flexionados',
            ],
            equipment: ['bodyweight', 'barbell', 'rack'],
            steps: {
                brace: [
                    'Bend your knees, plant your feet and lift your hips in line with your torso.',
                    'Flexiona las rodillas, apoya los pies y alinea la cadera con el torso.',
                    'Flexione os joelhos, apoie os pés e alinhe o quadril com o tronco.',
                ],
            },
        },
        {
            id: 'feet-elevated-inverted-row',
            name: [
                'Feet-elevated inverted row',
                'Remo invertido con pies elevados',
                'Remada invertida com pés elevados',
            ],
            equipment: ['bodyweight', 'barbell', 'rack', 'box'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 30, restS: 90 },
            steps: { brace: HEELS_ON_BOX },
        },
        {
            id: 'ring-row',
            name: ['Ring row', 'Remo en anillas', 'Remada nas argolas'],
            equipment: ['rings'],
            commonness: 2,
            grip: 'neutral',
            steps: { setup: LEAN_FROM_RINGS, pull: HANDS_TO_RIBS },
        },
        {
            id: 'feet-elevated-ring-row',
            name: [
                'Feet-elevated ring row',
                'Remo en anillas con pies elevados',
                'Remada nas argolas com pés elevados',
            ],
            equipment: ['rings', 'box'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 30, restS: 90 },
            grip: 'neutral',
            steps: { setup: LEAN_FROM_RINGS, brace: HEELS_ON_BOX, pull: HANDS_TO_RIBS },
        },
    ],
});
