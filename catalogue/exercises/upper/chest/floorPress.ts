import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { saggingHips } from '../phrases/coaching';
import { lieOnFloor } from '../phrases/positions';
import { alternateArms, switchSides } from '../phrases/sides';
import { compoundSets, heavySets, oneArmSets } from '../sets';

const barFromLowRack: Translated = [
    'Take the bar from a low rack, hands a little wider than your shoulders.',
    'Saca la barra de un soporte bajo con las manos algo más separadas que los hombros.',
    'Tire a barra de um suporte baixo com as mãos um pouco além da largura dos ombros.',
];

const twoKettlebells: Translated = [
    'Hold two kettlebells above your chest, each resting on the back of a forearm.',
    'Sostén dos pesas rusas sobre el pecho, apoyadas en el dorso de los antebrazos.',
    'Segure dois kettlebells acima do peito, apoiados na parte de trás dos antebraços.',
];

const oneArm = {
    lower: [
        'Lower the working arm until its elbow rests lightly on the floor.',
        'Baja el brazo que trabaja hasta apoyar suavemente el codo en el suelo.',
        'Desça o braço que trabalha até encostar de leve o cotovelo no chão.',
    ],
    press: [
        'Pause, then press back up until the arm is straight.',
        'Haz una pausa y empuja hasta extender el brazo.',
        'Faça uma pausa e empurre até estender o braço.',
    ],
} as const;

export const floorPress = defineFamily({
    id: 'floor-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts'],
    strains: ['elbow', 'wrist'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'supine',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Touch the floor softly and stay tight.',
        'Toca el suelo con suavidad, sin perder la tensión.',
        'Toque o chão de leve, sem perder a tensão.',
    ],
    mistake: {
        oneArm: [
            'Slamming the elbow into the floor.',
            'Golpear el suelo con el codo.',
            'Bater o cotovelo no chão.',
        ],
        bothArms: [
            'Slamming the elbows into the floor.',
            'Golpear el suelo con los codos.',
            'Bater os cotovelos no chão.',
        ],
    },
    steps: {
        setup: lieOnFloor,
        hold: [
            'Hold two dumbbells above your shoulders on straight arms.',
            'Sostén dos mancuernas sobre los hombros con los brazos extendidos.',
            'Segure dois halteres acima dos ombros com os braços estendidos.',
        ],
        lower: [
            'Lower until your upper arms rest lightly on the floor, about 45° from your ribs.',
            'Baja hasta apoyar suavemente los brazos en el suelo, a unos 45° del torso.',
            'Desça até encostar de leve os braços no chão, a cerca de 45° do tronco.',
        ],
        press: [
            'Pause, then press back up until your arms are straight.',
            'Haz una pausa y empuja hasta extender los brazos.',
            'Faça uma pausa e empurre até estender os braços.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-floor-press',
            name: [
                'Dumbbell floor press',
                'Press en el suelo con mancuernas',
                'Supino no chão com halteres',
            ],
            aka: [
                'Floor chest press',
                'Press de pecho en el piso; Press de suelo',
                'Supino no solo com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
        },
        {
            id: 'barbell-floor-press',
            name: [
                'Barbell floor press',
                'Press en el suelo con barra',
                'Supino no chão com barra',
            ],
            aka: ['Floor press', 'Press de piso con barra', 'Supino no solo com barra'],
            equipment: ['barbell', 'rack'],
            level: 'intermediate',
            defaults: heavySets,
            steps: { hold: barFromLowRack },
        },
        {
            id: 'floor-press-with-chains',
            name: [
                'Floor press with chains',
                'Press en el suelo con cadenas',
                'Supino no chão com correntes',
            ],
            equipment: ['barbell', 'rack', 'other'],
            commonness: 4,
            level: 'advanced',
            defaults: heavySets,
            steps: {
                hold: [
                    'With a chain draped over each end of the bar, take it from a low rack.',
                    'Con una cadena colgada de cada extremo, saca la barra de un soporte bajo.',
                    'Com uma corrente pendurada em cada ponta, tire a barra de um suporte baixo.',
                ],
            },
        },
        {
            id: 'one-arm-dumbbell-floor-press',
            name: [
                'One-arm dumbbell floor press',
                'Press en el suelo con mancuerna a una mano',
                'Supino no chão unilateral com halter',
            ],
            equipment: ['dumbbell'],
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                hold: [
                    'Hold one dumbbell above your shoulder and lay your free arm on the floor.',
                    'Sostén una mancuerna sobre el hombro y apoya el brazo libre en el suelo.',
                    'Segure um halter acima do ombro e apoie o braço livre no chão.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'one-arm-barbell-floor-press',
            name: [
                'One-arm barbell floor press',
                'Press en el suelo con barra a una mano',
                'Supino no chão unilateral com barra',
            ],
            equipment: ['barbell'],
            commonness: 4,
            level: 'advanced',
            grip: 'neutral',
            side: 'one',
            defaults: oneArmSets,
            secondaryMuscles: ['frontDelts', 'forearms'],
            steps: {
                ...oneArm,
                hold: [
                    'Have a partner hand you a light bar, and hold it at its centre, parallel to your body.',
                    'Pide que te pasen una barra ligera y sujétala por el centro, paralela al cuerpo.',
                    'Peça para alguém lhe passar uma barra leve e segure-a pelo centro, paralela ao corpo.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'double-kettlebell-floor-press',
            name: [
                'Double kettlebell floor press',
                'Press en el suelo con dos pesas rusas',
                'Supino no chão com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            grip: 'neutral',
            steps: { hold: twoKettlebells },
        },
        {
            id: 'one-arm-kettlebell-floor-press',
            name: [
                'One-arm kettlebell floor press',
                'Press en el suelo con pesa rusa a una mano',
                'Supino no chão unilateral com kettlebell',
            ],
            aka: [
                'Kettlebell floor press',
                'Press de suelo con kettlebell',
                'Supino no solo com kettlebell',
            ],
            equipment: ['kettlebell'],
            grip: 'neutral',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                hold: [
                    'Hold a kettlebell above your shoulder, resting on the back of your forearm.',
                    'Sostén una pesa rusa sobre el hombro, apoyada en el dorso del antebrazo.',
                    'Segure um kettlebell acima do ombro, apoiado na parte de trás do antebraço.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'alternating-kettlebell-floor-press',
            name: [
                'Alternating kettlebell floor press',
                'Press alterno en el suelo con pesas rusas',
                'Supino no chão alternado com kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            grip: 'neutral',
            side: 'alternating',
            steps: { ...oneArm, hold: twoKettlebells, sides: alternateArms },
        },
        {
            id: 'dumbbell-bridge-press',
            name: [
                'Dumbbell bridge press',
                'Press con mancuernas en puente de glúteos',
                'Supino em ponte com halteres',
            ],
            aka: [
                'Glute bridge floor press',
                'Press de pecho en puente',
                'Supino com elevação pélvica',
            ],
            equipment: ['dumbbell'],
            secondaryMuscles: ['frontDelts', 'glutes', 'hamstrings'],
            mistake: saggingHips,
            steps: {
                setup: [
                    'Lie on the floor with your knees bent and lift your hips into a bridge.',
                    'Acuéstate en el suelo con las rodillas flexionadas y eleva la cadera en puente.',
                    'Deite-se no chão com os joelhos flexionados e eleve o quadril em ponte.',
                ],
            },
        },
    ],
});
