import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { flaringElbows } from '../phrases/coaching';
import { lieDecline, lieFlat, lieIncline, lieOnFloor } from '../phrases/positions';
import { compoundSets } from '../sets';

const smithCloseGrip: Translated = [
    'Grip the Smith bar at shoulder width and twist it off the hooks.',
    'Toma la barra de la Smith al ancho de los hombros y gírala para liberarla.',
    'Segure a barra do Smith na largura dos ombros e gire-a para destravar.',
];

const lowerToThroat: Translated = [
    'Send your elbows forward and lower the bar towards your chin, until your forearms meet your biceps.',
    'Adelanta los codos y baja la barra hacia el mentón hasta que los antebrazos toquen los bíceps.',
    'Leve os cotovelos à frente e desça a barra em direção ao queixo até os antebraços tocarem os bíceps.',
];

const elbowsUpAndForward: Translated = [
    'Keep your elbows high and pointing towards your feet.',
    'Mantén los codos altos y apuntando hacia los pies.',
    'Mantenha os cotovelos altos e apontando para os pés.',
];

export const closeGripPress = defineFamily({
    id: 'close-grip-press',
    pattern: 'horizontalPush',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps', 'chest'],
    secondaryMuscles: ['frontDelts'],
    strains: ['elbow', 'wrist', 'shoulder'],
    level: 'intermediate',
    defaults: { sets: 3, reps: 8, workS: 35, restS: 120 },
    position: 'flatBench',
    grip: 'close',
    measure: 'reps',
    cue: [
        'Keep your wrists straight and stacked over your elbows.',
        'Mantén las muñecas rectas y alineadas sobre los codos.',
        'Mantenha os punhos retos e alinhados sobre os cotovelos.',
    ],
    mistake: [
        'Gripping so narrow that the wrists bend.',
        'Juntar tanto las manos que las muñecas se doblen.',
        'Fechar tanto a pegada que os punhos dobrem.',
    ],
    steps: {
        setup: lieFlat,
        hold: [
            'Grip the bar at shoulder width and unrack it to straight arms.',
            'Toma la barra al ancho de los hombros y sácala del soporte con los brazos extendidos.',
            'Segure a barra na largura dos ombros e tire-a do suporte com os braços estendidos.',
        ],
        lower: [
            'Lower the bar to your chest with your elbows brushing your ribs.',
            'Baja la barra al pecho con los codos rozando las costillas.',
            'Desça a barra até o peito com os cotovelos rentes às costelas.',
        ],
        press: [
            'Press back up until your elbows are fully straight.',
            'Empuja hasta extender los codos por completo.',
            'Empurre até estender totalmente os cotovelos.',
        ],
    },
    variants: [
        {
            id: 'close-grip-bench-press',
            name: ['Close-grip bench press', 'Press de banca con agarre cerrado', 'Supino fechado'],
            aka: [
                'Close-grip barbell bench press; CGBP; Narrow-grip bench press',
                'Press cerrado; Press de banca con agarre estrecho',
                'Supino com pegada fechada; Supino para tríceps',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 2,
        },
        {
            id: 'close-grip-incline-bench-press',
            name: [
                'Close-grip incline bench press',
                'Press inclinado con agarre cerrado',
                'Supino inclinado fechado',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            position: 'inclineBench',
            steps: { setup: lieIncline },
        },
        {
            id: 'close-grip-decline-bench-press',
            name: [
                'Close-grip decline bench press',
                'Press declinado con agarre cerrado',
                'Supino declinado fechado',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 4,
            position: 'declineBench',
            steps: { setup: lieDecline },
        },
        {
            id: 'close-grip-smith-machine-bench-press',
            name: [
                'Close-grip Smith machine bench press',
                'Press cerrado en máquina Smith',
                'Supino fechado no Smith',
            ],
            equipment: ['smith', 'bench'],
            level: 'beginner',
            steps: { hold: smithCloseGrip },
        },
        {
            id: 'close-grip-ez-bar-press',
            name: [
                'Close-grip EZ bar press',
                'Press cerrado con barra Z',
                'Supino fechado com barra W',
            ],
            equipment: ['ezBar', 'bench'],
            defaults: compoundSets,
            steps: {
                hold: [
                    'Hold an EZ bar above your chest by its inner bends.',
                    'Sostén una barra Z sobre el pecho por las curvas interiores.',
                    'Segure uma barra W acima do peito pelas curvas internas.',
                ],
            },
        },
        {
            id: 'close-grip-floor-press',
            name: ['Close-grip floor press', 'Press cerrado en el suelo', 'Supino fechado no chão'],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            position: 'supine',
            strains: ['elbow', 'wrist'],
            steps: {
                setup: lieOnFloor,
                lower: [
                    'Lower the bar until your upper arms touch the floor beside your ribs.',
                    'Baja la barra hasta que los brazos toquen el suelo junto a las costillas.',
                    'Desça a barra até os braços tocarem o chão junto às costelas.',
                ],
            },
        },
        {
            id: 'jm-press',
            name: ['JM press', 'Press JM', 'Supino JM'],
            aka: ['Barbell JM press', 'JM press con barra', 'JM press com barra'],
            equipment: ['barbell', 'bench', 'rack'],
            level: 'advanced',
            pattern: 'elbowExtension',
            mainMuscles: ['triceps'],
            secondaryMuscles: ['chest', 'frontDelts'],
            cue: elbowsUpAndForward,
            mistake: flaringElbows,
            steps: { lower: lowerToThroat },
        },
        {
            id: 'smith-machine-jm-press',
            name: ['Smith machine JM press', 'Press JM en máquina Smith', 'Supino JM no Smith'],
            equipment: ['smith', 'bench'],
            pattern: 'elbowExtension',
            mainMuscles: ['triceps'],
            secondaryMuscles: ['chest', 'frontDelts'],
            cue: elbowsUpAndForward,
            mistake: flaringElbows,
            steps: { hold: smithCloseGrip, lower: lowerToThroat },
        },
    ],
});
