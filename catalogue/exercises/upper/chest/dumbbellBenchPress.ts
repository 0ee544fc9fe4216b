import { defineFamily } from '../../family';
import { saggingHips } from '../phrases/coaching';
import { dumbbellsOverChest } from '../phrases/grips';
import { lieDecline, lieFlat, lieIncline, lieLowIncline, lieOnBall } from '../phrases/positions';
import { alternateArms, switchSides } from '../phrases/sides';
import { compoundSets, oneArmSets } from '../sets';

const neutralGrip = {
    hold: dumbbellsOverChest,
    lower: [
        'Lower the dumbbells beside your chest with your elbows close to your ribs.',
        'Baja las mancuernas a los lados del pecho con los codos cerca de las costillas.',
        'Desça os halteres ao lado do peito com os cotovelos perto das costelas.',
    ],
} as const;

const oneArm = {
    hold: [
        'Hold one dumbbell above your shoulder on a straight arm and brace your abs.',
        'Sostén una mancuerna sobre el hombro con el brazo extendido y aprieta el abdomen.',
        'Segure um halter acima do ombro com o braço estendido e contraia o abdômen.',
    ],
    lower: [
        'Lower it to the side of your chest without letting your torso tip.',
        'Bájala al lado del pecho sin dejar que el torso se ladee.',
        'Desça-o até a lateral do peito sem deixar o tronco tombar.',
    ],
    press: [
        'Press it back up until your arm is straight.',
        'Empújala de nuevo hasta extender el brazo.',
        'Empurre de volta até estender o braço.',
    ],
} as const;

const alternating = {
    lower: [
        'Lower one dumbbell to the side of your chest while the other stays up.',
        'Baja una mancuerna al lado del pecho mientras la otra se queda arriba.',
        'Desça um halter até a lateral do peito enquanto o outro fica no alto.',
    ],
    press: [
        'Press it back up beside the other one.',
        'Empújala hasta dejarla junto a la otra.',
        'Empurre-o de volta até ficar ao lado do outro.',
    ],
} as const;

export const dumbbellBenchPress = defineFamily({
    id: 'dumbbell-bench-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts', 'triceps'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'flatBench',
    grip: 'overhand',
    measure: 'reps',
    cue: {
        oneArm: [
            'Keep the wrist stacked over the elbow all the way.',
            'Mantén la muñeca alineada sobre el codo en todo el recorrido.',
            'Mantenha o punho alinhado sobre o cotovelo em todo o movimento.',
        ],
        bothArms: [
            'Keep your wrists stacked over your elbows all the way.',
            'Mantén las muñecas alineadas sobre los codos en todo el recorrido.',
            'Mantenha os punhos alinhados sobre os cotovelos em todo o movimento.',
        ],
    },
    mistake: {
        oneArm: [
            'Letting the shoulder roll forward at the top.',
            'Dejar que el hombro se adelante al llegar arriba.',
            'Deixar o ombro ir para a frente no topo.',
        ],
        bothArms: [
            'Letting the shoulders roll forward at the top.',
            'Dejar que los hombros se adelanten al llegar arriba.',
            'Deixar os ombros irem para a frente no topo.',
        ],
    },
    steps: {
        setup: lieFlat,
        hold: [
            'Hold two dumbbells above your shoulders on straight arms, palms towards your feet.',
            'Sostén dos mancuernas sobre los hombros con los brazos extendidos y las palmas hacia los pies.',
            'Segure dois halteres acima dos ombros com os braços estendidos e as palmas voltadas para os pés.',
        ],
        lower: [
            'Lower the dumbbells to the sides of your chest, elbows about 45° from your ribs.',
            'Baja las mancuernas a los lados del pecho con los codos a unos 45° del torso.',
            'Desça os halteres até as laterais do peito com os cotovelos a cerca de 45° do tronco.',
        ],
        press: [
            'Press up and slightly inwards until your arms are straight.',
            'Empuja hacia arriba y un poco hacia dentro hasta extender los brazos.',
            'Empurre para cima e um pouco para dentro até estender os braços.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-bench-press',
            name: [
                'Dumbbell bench press',
                'Press de banca con mancuernas',
                'Supino reto com halteres',
            ],
            aka: [
                'Dumbbell chest press; Flat dumbbell press; Flat dumbbell bench press',
                'Press plano con mancuernas; Press de pecho con mancuernas',
                'Supino com halteres; Supino plano com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 1,
        },
        {
            id: 'incline-dumbbell-bench-press',
            name: [
                'Incline dumbbell bench press',
                'Press inclinado con mancuernas',
                'Supino inclinado com halteres',
            ],
            aka: [
                'Incline dumbbell press; Incline dumbbell chest press',
                'Press de banca inclinado con mancuernas; Press superior con mancuernas',
                'Supino 45 com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 1,
            position: 'inclineBench',
            steps: { setup: lieIncline },
        },
        {
            id: 'decline-dumbbell-bench-press',
            name: [
                'Decline dumbbell bench press',
                'Press declinado con mancuernas',
                'Supino declinado com halteres',
            ],
            aka: [
                'Decline dumbbell press',
                'Press de banca declinado con mancuernas',
                'Supino canadense com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            position: 'declineBench',
            steps: { setup: lieDecline },
        },
        {
            id: 'low-incline-dumbbell-bench-press',
            name: [
                'Low-incline dumbbell bench press',
                'Press con mancuernas en inclinación baja',
                'Supino inclinado a 15° com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'inclineBench',
            steps: { setup: lieLowIncline },
        },
        {
            id: 'neutral-grip-dumbbell-bench-press',
            name: [
                'Neutral-grip dumbbell bench press',
                'Press con mancuernas y agarre neutro',
                'Supino com halteres e pegada neutra',
            ],
            aka: [
                'Hammer-grip dumbbell bench press; Elbows-tucked dumbbell bench press; Palms-in dumbbell bench press',
                'Press martillo con mancuernas',
                'Supino martelo',
            ],
            equipment: ['dumbbell', 'bench'],
            grip: 'neutral',
            steps: { ...neutralGrip },
        },
        {
            id: 'neutral-grip-incline-dumbbell-bench-press',
            name: [
                'Neutral-grip incline dumbbell bench press',
                'Press inclinado con mancuernas y agarre neutro',
                'Supino inclinado com halteres e pegada neutra',
            ],
            aka: [
                'Hammer-grip incline dumbbell bench press',
                'Press martillo inclinado',
                'Supino inclinado martelo',
            ],
            equipment: ['dumbbell', 'bench'],
            grip: 'neutral',
            position: 'inclineBench',
            steps: { ...neutralGrip, setup: lieIncline },
        },
        {
            id: 'reverse-grip-dumbbell-bench-press',
            name: [
                'Reverse-grip dumbbell bench press',
                'Press con mancuernas y agarre supino',
                'Supino com halteres e pegada invertida',
            ],
            aka: [
                'Underhand dumbbell bench press',
                'Press con mancuernas con agarre invertido',
                'Supino com halteres e pegada supinada',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            grip: 'underhand',
            steps: {
                ...neutralGrip,
                hold: [
                    'Hold two dumbbells above your chest on straight arms, palms towards your face.',
                    'Sostén dos mancuernas sobre el pecho con los brazos extendidos y las palmas hacia la cara.',
                    'Segure dois halteres acima do peito com os braços estendidos e as palmas voltadas para o rosto.',
                ],
            },
        },
        {
            id: 'one-arm-dumbbell-bench-press',
            name: [
                'One-arm dumbbell bench press',
                'Press de banca con mancuerna a una mano',
                'Supino unilateral com halter',
            ],
            aka: [
                'Single-arm dumbbell chest press',
                'Press de pecho unilateral con mancuerna',
                'Supino reto unilateral',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            side: 'one',
            defaults: oneArmSets,
            secondaryMuscles: ['frontDelts', 'triceps', 'obliques'],
            steps: { ...oneArm, sides: switchSides },
        },
        {
            id: 'one-arm-incline-dumbbell-bench-press',
            name: [
                'One-arm incline dumbbell bench press',
                'Press inclinado con mancuerna a una mano',
                'Supino inclinado unilateral com halter',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            side: 'one',
            defaults: oneArmSets,
            position: 'inclineBench',
            secondaryMuscles: ['frontDelts', 'triceps', 'obliques'],
            steps: { ...oneArm, setup: lieIncline, sides: switchSides },
        },
        {
            id: 'alternating-dumbbell-bench-press',
            name: [
                'Alternating dumbbell bench press',
                'Press de banca alterno con mancuernas',
                'Supino alternado com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            side: 'alternating',
            steps: { ...alternating, sides: alternateArms },
        },
        {
            id: 'alternating-incline-dumbbell-bench-press',
            name: [
                'Alternating incline dumbbell bench press',
                'Press inclinado alterno con mancuernas',
                'Supino inclinado alternado com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            side: 'alternating',
            position: 'inclineBench',
            steps: { ...alternating, setup: lieIncline, sides: alternateArms },
        },
        {
            id: 'stability-ball-dumbbell-chest-press',
            name: [
                'Stability ball dumbbell chest press',
                'Press de pecho con mancuernas en fitball',
                'Supino com halteres na bola suíça',
            ],
            aka: [
                'Swiss ball dumbbell press',
                'Press con mancuernas sobre pelota',
                'Supino na bola de pilates',
            ],
            equipment: ['dumbbell', 'stabilityBall'],
            level: 'intermediate',
            position: 'onBall',
            mistake: saggingHips,
            secondaryMuscles: ['frontDelts', 'triceps', 'glutes', 'abs'],
            steps: { setup: lieOnBall },
        },
        {
            id: 'kettlebell-bench-press',
            name: [
                'Kettlebell bench press',
                'Press de banca con pesas rusas',
                'Supino com kettlebells',
            ],
            aka: [
                'Kettlebell chest press',
                'Press de pecho con kettlebells',
                'Supino reto com kettlebell',
            ],
            equipment: ['kettlebell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            grip: 'neutral',
            steps: {
                hold: [
                    'Hold two kettlebells above your shoulders, each resting on the back of a forearm.',
                    'Sostén dos pesas rusas sobre los hombros, apoyadas en el dorso de los antebrazos.',
                    'Segure dois kettlebells acima dos ombros, apoiados na parte de trás dos antebraços.',
                ],
                lower: [
                    'Lower them to the sides of your chest with straight wrists.',
                    'Bájalas a los lados del pecho con las muñecas rectas.',
                    'Desça-os até as laterais do peito com os punhos retos.',
                ],
            },
        },
    ],
});
