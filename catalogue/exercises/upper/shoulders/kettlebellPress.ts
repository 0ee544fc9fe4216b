import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { archingBack, forearmVertical, slumping } from '../phrases/coaching';
import {
    lowerToShoulder,
    pressBothOverhead,
    pressOneOverhead,
    pressOneWhileOtherWaits,
} from '../phrases/movements';
import { halfKneel, sitOnFloor, standTall } from '../phrases/positions';
import { alternateArms, switchSides } from '../phrases/sides';
import { compoundSets } from '../sets';

const doubleRack: Translated = [
    'Rack two kettlebells at your chest with straight wrists and elbows tucked.',
    'Sostén dos pesas rusas junto al pecho, en posición de rack, con las muñecas rectas y los codos pegados.',
    'Segure dois kettlebells junto ao peito, na posição de rack, com os punhos retos e os cotovelos fechados.',
];

const bottomsUp: Translated = [
    'Grip a light kettlebell hard and balance it upside down at shoulder height.',
    'Aprieta el asa de una pesa rusa ligera y equilíbrala con la base hacia arriba, a la altura del hombro.',
    'Aperte a alça de um kettlebell leve e equilibre-o com a base para cima, na altura do ombro.',
];

const crushHandle: Translated = [
    'Crush the handle and keep your eyes on the bell.',
    'Aprieta el asa con fuerza y no pierdas de vista la pesa.',
    'Aperte a alça com força e não tire os olhos do kettlebell.',
];

export const kettlebellPress = defineFamily({
    id: 'kettlebell-press',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts'],
    secondaryMuscles: ['sideDelts', 'triceps', 'traps', 'abs'],
    strains: ['shoulder', 'elbow', 'wrist'],
    level: 'intermediate',
    defaults: { sets: 3, reps: 8, workS: 30, restS: 90 },
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: forearmVertical,
    mistake: {
        oneArm: [
            'Letting the weight bend the wrist back.',
            'Dejar que el peso doble la muñeca hacia atrás.',
            'Deixar o peso dobrar o punho para trás.',
        ],
        bothArms: [
            'Letting the weight bend the wrists back.',
            'Dejar que el peso doble las muñecas hacia atrás.',
            'Deixar o peso dobrar os punhos para trás.',
        ],
    },
    steps: {
        setup: standTall,
        hold: [
            'Rack a kettlebell at your chest with a straight wrist and the elbow tucked.',
            'Sostén una pesa rusa junto al pecho, en posición de rack, con la muñeca recta y el codo pegado.',
            'Segure um kettlebell junto ao peito, na posição de rack, com o punho reto e o cotovelo fechado.',
        ],
        press: pressOneOverhead,
        lower: [
            'Lower under control back to your chest.',
            'Baja con control de vuelta al pecho.',
            'Desça com controle de volta ao peito.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'one-arm-kettlebell-press',
            name: [
                'One-arm kettlebell press',
                'Press militar con pesa rusa',
                'Desenvolvimento unilateral com kettlebell',
            ],
            aka: [
                'Kettlebell overhead press; Kettlebell shoulder press; Kettlebell military press; Kettlebell strict press',
                'Press de hombro con kettlebell',
                'Press militar com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
            side: 'one',
            level: 'beginner',
            steps: { sides: switchSides },
        },
        {
            id: 'double-kettlebell-press',
            name: [
                'Double kettlebell press',
                'Press militar con dos pesas rusas',
                'Desenvolvimento com dois kettlebells',
            ],
            aka: [
                'Two-arm kettlebell military press',
                'Press doble con kettlebells',
                'Press duplo com kettlebells',
            ],
            equipment: ['kettlebell'],
            strains: ['shoulder', 'elbow', 'wrist', 'lowerBack'],
            steps: { hold: doubleRack, press: pressBothOverhead },
        },
        {
            id: 'alternating-kettlebell-press',
            name: [
                'Alternating kettlebell press',
                'Press alterno con pesas rusas',
                'Desenvolvimento alternado com kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            side: 'alternating',
            steps: { hold: doubleRack, press: pressOneWhileOtherWaits, sides: alternateArms },
        },
        {
            id: 'kettlebell-seesaw-press',
            name: [
                'Kettlebell seesaw press',
                'Press seesaw con pesas rusas',
                'Desenvolvimento gangorra com kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            side: 'alternating',
            steps: {
                hold: doubleRack,
                press: pressOneWhileOtherWaits,
                lower: [
                    'As that kettlebell comes down, press the other one up, and keep them passing each other.',
                    'Mientras baja esa pesa, sube la otra, de modo que se crucen sin parar.',
                    'Enquanto esse kettlebell desce, suba o outro, de modo que se cruzem sem parar.',
                ],
            },
        },
        {
            id: 'bottoms-up-kettlebell-press',
            name: [
                'Bottoms-up kettlebell press',
                'Press con pesa rusa invertida',
                'Desenvolvimento com kettlebell invertido',
            ],
            aka: [
                'Single-arm bottoms-up overhead press',
                'Press bottom up con kettlebell',
                'Press bottom up com kettlebell',
            ],
            equipment: ['kettlebell'],
            side: 'one',
            cue: crushHandle,
            secondaryMuscles: ['rotatorCuff', 'forearms', 'triceps'],
            steps: { hold: bottomsUp, lower: lowerToShoulder, sides: switchSides },
        },
        {
            id: 'half-kneeling-kettlebell-press',
            name: [
                'Half-kneeling kettlebell press',
                'Press con pesa rusa y una rodilla apoyada',
                'Desenvolvimento semiajoelhado com kettlebell',
            ],
            equipment: ['kettlebell'],
            position: 'halfKneeling',
            side: 'one',
            level: 'beginner',
            steps: { setup: halfKneel, sides: switchSides },
        },
        {
            id: 'half-kneeling-bottoms-up-kettlebell-press',
            name: [
                'Half-kneeling bottoms-up kettlebell press',
                'Press con pesa rusa invertida y una rodilla apoyada',
                'Desenvolvimento semiajoelhado com kettlebell invertido',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            position: 'halfKneeling',
            side: 'one',
            cue: crushHandle,
            secondaryMuscles: ['rotatorCuff', 'forearms', 'triceps'],
            steps: {
                setup: halfKneel,
                hold: bottomsUp,
                lower: lowerToShoulder,
                sides: switchSides,
            },
        },
        {
            id: 'one-arm-kettlebell-z-press',
            name: [
                'One-arm kettlebell Z press',
                'Press Z con pesa rusa a una mano',
                'Desenvolvimento Z unilateral com kettlebell',
            ],
            aka: [
                'Kettlebell seated press',
                'Press sentado en el suelo con kettlebell',
                'Desenvolvimento sentado no chão com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            position: 'floorSeated',
            side: 'one',
            mistake: slumping,
            steps: { setup: sitOnFloor, sides: switchSides },
        },
        {
            id: 'double-kettlebell-z-press',
            name: [
                'Double kettlebell Z press',
                'Press Z con dos pesas rusas',
                'Desenvolvimento Z com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            level: 'advanced',
            position: 'floorSeated',
            mistake: slumping,
            steps: { setup: sitOnFloor, hold: doubleRack, press: pressBothOverhead },
        },
        {
            id: 'kettlebell-goblet-press',
            name: [
                'Kettlebell goblet press',
                'Press con pesa rusa a dos manos',
                'Desenvolvimento com kettlebell nas duas mãos',
            ],
            aka: [
                'Two-hand kettlebell overhead press',
                'Press goblet con kettlebell',
                'Desenvolvimento goblet',
            ],
            equipment: ['kettlebell'],
            level: 'beginner',
            mistake: archingBack,
            defaults: compoundSets,
            steps: {
                press: pressBothOverhead,
                hold: [
                    'Hold one kettlebell at your chest by the sides of its handle.',
                    'Sostén una pesa rusa junto al pecho por los lados del asa.',
                    'Segure um kettlebell junto ao peito pelas laterais da alça.',
                ],
            },
        },
    ],
});
