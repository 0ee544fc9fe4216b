import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { archingBack, forearmVertical, leaningSideways, slumping } from '../phrases/coaching';
import { lowerToShoulder, pressOneOverhead, pressOneWhileOtherWaits } from '../phrases/movements';
import {
    halfKneel,
    lieHighIncline,
    sitBackSupported,
    sitOnFloor,
    standTall,
} from '../phrases/positions';
import { alternateArms, switchSides } from '../phrases/sides';
import { compoundSets, isolationSets, oneArmSets } from '../sets';

const oneAtShoulder: Translated = [
    'Hold one dumbbell at shoulder height with your forearm vertical.',
    'Sostén una mancuerna a la altura del hombro con el antebrazo vertical.',
    'Segure um halter na altura do ombro com o antebraço na vertical.',
];

const palmsIn: Translated = [
    'Hold two dumbbells at your shoulders, palms facing each other and elbows in front.',
    'Sostén dos mancuernas junto a los hombros, con las palmas enfrentadas y los codos al frente.',
    'Segure dois halteres junto aos ombros, com pegada neutra e os cotovelos à frente.',
];

export const dumbbellShoulderPress = defineFamily({
    id: 'dumbbell-shoulder-press',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts'],
    secondaryMuscles: ['sideDelts', 'triceps', 'traps'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'seated',
    grip: 'overhand',
    measure: 'reps',
    cue: forearmVertical,
    mistake: archingBack,
    steps: {
        setup: sitBackSupported,
        hold: [
            'Hold two dumbbells at shoulder height, palms forward and elbows slightly in front of you.',
            'Sostén dos mancuernas a la altura de los hombros, con las palmas al frente y los codos algo adelantados.',
            'Segure dois halteres na altura dos ombros, com as palmas para a frente e os cotovelos um pouco à frente do corpo.',
        ],
        press: [
            'Press the dumbbells up until your arms are straight overhead.',
            'Empuja las mancuernas hasta extender los brazos sobre la cabeza.',
            'Empurre os halteres até estender os braços acima da cabeça.',
        ],
        lower: lowerToShoulder,
        sides: null,
    },
    variants: [
        {
            id: 'seated-dumbbell-shoulder-press',
            name: [
                'Seated dumbbell shoulder press',
                'Press de hombros sentado con mancuernas',
                'Desenvolvimento sentado com halteres',
            ],
            aka: [
                'Dumbbell shoulder press; Shoulder press; Seated dumbbell overhead press; Seated dumbbell press',
                'Press de hombros con mancuernas; Press militar con mancuernas',
                'Desenvolvimento; Desenvolvimento com halteres; Press de ombros com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 1,
        },
        {
            id: 'standing-dumbbell-shoulder-press',
            name: [
                'Standing dumbbell shoulder press',
                'Press de hombros de pie con mancuernas',
                'Desenvolvimento em pé com halteres',
            ],
            aka: [
                'Dumbbell overhead press; Dumbbell OHP; Dumbbell military press',
                'Press militar de pie con mancuernas',
                'Desenvolvimento militar com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            position: 'standing',
            strains: ['shoulder', 'elbow', 'lowerBack'],
            steps: { setup: standTall },
        },
        {
            id: 'seated-neutral-grip-dumbbell-shoulder-press',
            name: [
                'Seated neutral-grip dumbbell shoulder press',
                'Press de hombros sentado con agarre neutro',
                'Desenvolvimento sentado com pegada neutra',
            ],
            aka: ['Hammer shoulder press', 'Press martillo de hombros', 'Desenvolvimento martelo'],
            equipment: ['dumbbell', 'bench'],
            grip: 'neutral',
            steps: { hold: palmsIn },
        },
        {
            id: 'standing-neutral-grip-dumbbell-shoulder-press',
            name: [
                'Standing neutral-grip dumbbell shoulder press',
                'Press de hombros de pie con agarre neutro',
                'Desenvolvimento em pé com pegada neutra',
            ],
            aka: [
                'Standing palms-in dumbbell press',
                'Press militar con agarre neutro',
                'Desenvolvimento neutro em pé',
            ],
            equipment: ['dumbbell'],
            grip: 'neutral',
            position: 'standing',
            strains: ['shoulder', 'elbow', 'lowerBack'],
            steps: { setup: standTall, hold: palmsIn },
        },
        {
            id: 'one-arm-dumbbell-shoulder-press',
            name: [
                'One-arm dumbbell shoulder press',
                'Press de hombro con mancuerna a una mano',
                'Desenvolvimento unilateral com halter',
            ],
            aka: [
                'Single-arm dumbbell overhead press',
                'Press militar unilateral con mancuerna',
                'Desenvolvimento com um braço',
            ],
            equipment: ['dumbbell'],
            position: 'standing',
            side: 'one',
            defaults: oneArmSets,
            mistake: leaningSideways,
            secondaryMuscles: ['sideDelts', 'triceps', 'obliques'],
            steps: {
                setup: standTall,
                hold: oneAtShoulder,
                press: pressOneOverhead,
                sides: switchSides,
            },
        },
        {
            id: 'seated-one-arm-dumbbell-shoulder-press',
            name: [
                'Seated one-arm dumbbell shoulder press',
                'Press de hombro sentado a una mano',
                'Desenvolvimento unilateral sentado',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            mistake: leaningSideways,
            steps: { hold: oneAtShoulder, press: pressOneOverhead, sides: switchSides },
        },
        {
            id: 'alternating-dumbbell-shoulder-press',
            name: [
                'Alternating dumbbell shoulder press',
                'Press de hombros alterno con mancuernas',
                'Desenvolvimento alternado com halteres',
            ],
            aka: [
                'Standing alternating dumbbell press; See-saw press',
                'Press militar alterno',
                'Desenvolvimento alternado em pé',
            ],
            equipment: ['dumbbell'],
            position: 'standing',
            side: 'alternating',
            mistake: leaningSideways,
            steps: { setup: standTall, press: pressOneWhileOtherWaits, sides: alternateArms },
        },
        {
            id: 'half-kneeling-dumbbell-shoulder-press',
            name: [
                'Half-kneeling dumbbell shoulder press',
                'Press de hombro con mancuerna y una rodilla apoyada',
                'Desenvolvimento semiajoelhado com halter',
            ],
            aka: [
                'Half-kneeling military press',
                'Press militar en posición de caballero',
                'Desenvolvimento com um joelho no chão',
            ],
            equipment: ['dumbbell'],
            position: 'halfKneeling',
            grip: 'neutral',
            side: 'one',
            defaults: oneArmSets,
            mistake: leaningSideways,
            secondaryMuscles: ['sideDelts', 'triceps', 'obliques'],
            steps: {
                setup: halfKneel,
                hold: oneAtShoulder,
                press: pressOneOverhead,
                sides: switchSides,
            },
        },
        {
            id: 'dumbbell-z-press',
            name: ['Dumbbell Z press', 'Press Z con mancuernas', 'Desenvolvimento Z com halteres'],
            equipment: ['dumbbell'],
            level: 'intermediate',
            position: 'floorSeated',
            mistake: slumping,
            secondaryMuscles: ['sideDelts', 'triceps', 'abs', 'upperBack'],
            strains: ['shoulder', 'elbow', 'lowerBack'],
            steps: { setup: sitOnFloor },
        },
        {
            id: 'high-incline-dumbbell-press',
            name: [
                'High-incline dumbbell press',
                'Press de hombros inclinado con mancuernas',
                'Desenvolvimento inclinado com halteres',
            ],
            aka: [
                'Incline dumbbell shoulder press',
                'Press con mancuernas a 60 grados',
                'Desenvolvimento no banco a 60 graus',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'inclineBench',
            secondaryMuscles: ['chest', 'sideDelts', 'triceps'],
            steps: {
                setup: lieHighIncline,
                press: [
                    'Press the dumbbells towards the ceiling until your arms are straight.',
                    'Empuja las mancuernas hacia el techo hasta extender los brazos.',
                    'Empurre os halteres em direção ao teto até estender os braços.',
                ],
            },
        },
        {
            id: 'dumbbell-w-press',
            name: [
                'Dumbbell W press',
                'Press en W con mancuernas',
                'Desenvolvimento em W com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            level: 'intermediate',
            position: 'standing',
            grip: 'neutral',
            defaults: isolationSets,
            mainMuscles: ['frontDelts', 'sideDelts'],
            secondaryMuscles: ['triceps', 'traps'],
            cue: [
                'Keep your hands wider than your elbows at the bottom.',
                'Abajo, mantén las manos más abiertas que los codos.',
                'Embaixo, mantenha as mãos mais abertas que os cotovelos.',
            ],
            steps: {
                setup: standTall,
                hold: [
                    'Hold two light dumbbells out to the sides with your elbows low, so that your arms form a W.',
                    'Sostén dos mancuernas ligeras a los lados con los codos bajos, formando una W con los brazos.',
                    'Segure dois halteres leves ao lado dos ombros com os cotovelos baixos, formando um W com os braços.',
                ],
                lower: [
                    'Draw your elbows back down into the W.',
                    'Baja los codos hasta formar de nuevo la W.',
                    'Desça os cotovelos até formar o W de novo.',
                ],
            },
        },
    ],
});
