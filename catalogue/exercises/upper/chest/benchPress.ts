import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { lieDecline, lieFeetUp, lieFlat, lieIncline } from '../phrases/positions';
import { compoundSets, heavySets } from '../sets';

const toUpperChest: Translated = [
    'Lower the bar to your upper chest, just below the collarbones.',
    'Baja la barra a la parte alta del pecho, justo debajo de las clavículas.',
    'Desça a barra até a parte alta do peito, logo abaixo das clavículas.',
];

const toLowerChest: Translated = [
    'Lower the bar to the bottom of your chest with your elbows tucked.',
    'Baja la barra a la parte baja del pecho con los codos recogidos.',
    'Desça a barra até a parte baixa do peito com os cotovelos fechados.',
];

const wideGrip: Translated = [
    'Grip the bar about twice as wide as your shoulders and unrack it.',
    'Toma la barra a casi el doble del ancho de los hombros y sácala del soporte.',
    'Segure a barra com quase o dobro da largura dos ombros e tire-a do suporte.',
];

const reverseGrip: Translated = [
    'Take an underhand grip with your thumbs round the bar and have a spotter help you unrack it.',
    'Toma la barra con agarre supino, rodeándola con los pulgares, y pide ayuda para sacarla del soporte.',
    'Segure a barra com pegada supinada, envolvendo-a com os polegares, e peça ajuda para tirá-la do suporte.',
];

export const benchPress = defineFamily({
    id: 'bench-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts', 'triceps'],
    strains: ['shoulder', 'elbow', 'wrist'],
    level: 'intermediate',
    defaults: heavySets,
    position: 'flatBench',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Keep your shoulder blades pinned to the bench.',
        'Mantén los omóplatos clavados en el banco.',
        'Mantenha as escápulas presas no banco.',
    ],
    mistake: [
        'Bouncing the bar off the chest.',
        'Hacer rebotar la barra en el pecho.',
        'Quicar a barra no peito.',
    ],
    steps: {
        setup: lieFlat,
        hold: [
            'Grip the bar a little wider than your shoulders and unrack it to straight arms.',
            'Toma la barra con las manos algo más separadas que los hombros y sácala del soporte con los brazos extendidos.',
            'Segure a barra com as mãos um pouco além da largura dos ombros e tire-a do suporte com os braços estendidos.',
        ],
        lower: [
            'Lower the bar to your mid-chest, elbows about 45° from your ribs.',
            'Baja la barra al centro del pecho con los codos a unos 45° del torso.',
            'Desça a barra até o meio do peito com os cotovelos a cerca de 45° do tronco.',
        ],
        press: [
            'Press the bar back up until your arms are straight over your shoulders.',
            'Empuja la barra hasta extender los brazos sobre los hombros.',
            'Empurre a barra até estender os braços acima dos ombros.',
        ],
    },
    variants: [
        {
            id: 'barbell-bench-press',
            name: ['Barbell bench press', 'Press de banca con barra', 'Supino reto com barra'],
            aka: [
                'Bench press; Bench; Flat bench press; Flat barbell bench press; BP',
                'Press de banca; Press banca; Press plano; Press de pecho con barra',
                'Supino; Supino reto; Supino plano',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 1,
            level: 'beginner',
        },
        {
            id: 'incline-barbell-bench-press',
            name: [
                'Incline barbell bench press',
                'Press inclinado con barra',
                'Supino inclinado com barra',
            ],
            aka: [
                'Incline bench press; Incline bench; Incline press',
                'Press de banca inclinado; Press superior con barra',
                'Supino inclinado; Supino 45',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 2,
            position: 'inclineBench',
            defaults: { sets: 4, reps: 8, workS: 35, restS: 120 },
            steps: { setup: lieIncline, lower: toUpperChest },
        },
        {
            id: 'decline-barbell-bench-press',
            name: [
                'Decline barbell bench press',
                'Press declinado con barra',
                'Supino declinado com barra',
            ],
            aka: [
                'Decline bench press; Decline bench',
                'Press de banca declinado; Press de banca en declive',
                'Supino declinado; Supino canadense',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 2,
            position: 'declineBench',
            defaults: compoundSets,
            steps: { setup: lieDecline, lower: toLowerChest },
        },
        {
            id: 'wide-grip-bench-press',
            name: [
                'Wide-grip bench press',
                'Press de banca con agarre ancho',
                'Supino reto com pegada aberta',
            ],
            aka: [
                'Wide-grip barbell bench press',
                'Press de banca con agarre abierto',
                'Supino aberto',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            grip: 'wide',
            steps: {
                hold: wideGrip,
                lower: [
                    'Lower the bar slowly to your mid-chest with your elbows under it.',
                    'Baja la barra despacio al centro del pecho con los codos debajo de ella.',
                    'Desça a barra devagar até o meio do peito com os cotovelos embaixo dela.',
                ],
            },
        },
        {
            id: 'wide-grip-decline-bench-press',
            name: [
                'Wide-grip decline bench press',
                'Press declinado con agarre ancho',
                'Supino declinado com pegada aberta',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 4,
            grip: 'wide',
            position: 'declineBench',
            defaults: compoundSets,
            steps: {
                setup: lieDecline,
                hold: wideGrip,
                lower: [
                    'Lower the bar slowly to the bottom of your chest with your elbows under it.',
                    'Baja la barra despacio a la parte baja del pecho con los codos debajo de ella.',
                    'Desça a barra devagar até a parte baixa do peito com os cotovelos embaixo dela.',
                ],
            },
        },
        {
            id: 'reverse-grip-bench-press',
            name: [
                'Reverse-grip bench press',
                'Press de banca con agarre supino',
                'Supino reto com pegada invertida',
            ],
            aka: [
                'Underhand barbell bench press; Reverse triceps bench press',
                'Press de banca con agarre invertido',
                'Supino com pegada supinada',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            level: 'advanced',
            grip: 'underhand',
            mainMuscles: ['chest', 'triceps'],
            secondaryMuscles: ['frontDelts'],
            defaults: compoundSets,
            steps: { hold: reverseGrip, lower: toLowerChest },
        },
        {
            id: 'reverse-grip-incline-bench-press',
            name: [
                'Reverse-grip incline bench press',
                'Press inclinado con agarre supino',
                'Supino inclinado com pegada invertida',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 4,
            level: 'advanced',
            grip: 'underhand',
            position: 'inclineBench',
            defaults: compoundSets,
            steps: { setup: lieIncline, hold: reverseGrip, lower: toLowerChest },
        },
        {
            id: 'paused-bench-press',
            name: ['Paused bench press', 'Press de banca con pausa', 'Supino com pausa'],
            aka: [
                'Pause bench; Competition bench press',
                'Press de banca de competición',
                'Supino pausado',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            defaults: { sets: 4, reps: 4, workS: 30, restS: 180 },
            mistake: [
                'Relaxing in the pause and letting the bar sink.',
                'Relajarse en la pausa y dejar que la barra se hunda.',
                'Relaxar na pausa e deixar a barra afundar.',
            ],
            steps: {
                press: [
                    'Hold it motionless on your chest for two seconds, then drive it up to straight arms.',
                    'Mantenla inmóvil sobre el pecho dos segundos y empújala con fuerza hasta extender los brazos.',
                    'Mantenha-a imóvel sobre o peito por dois segundos e empurre com força até estender os braços.',
                ],
            },
        },
        {
            id: 'spoto-press',
            name: ['Spoto press', 'Press Spoto', 'Supino Spoto'],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 4,
            level: 'advanced',
            mistake: [
                'Stopping higher with every rep.',
                'Detener la barra más arriba en cada repetición.',
                'Parar a barra mais alto a cada repetição.',
            ],
            steps: {
                lower: [
                    'Lower the bar and stop it dead two fingers above your chest for a second.',
                    'Baja la barra y detenla un segundo a dos dedos del pecho.',
                    'Desça a barra e pare por um segundo a dois dedos do peito.',
                ],
            },
        },
        {
            id: 'feet-up-bench-press',
            name: [
                'Feet-up bench press',
                'Press de banca con pies elevados',
                'Supino com pés elevados',
            ],
            aka: [
                'Legs-up barbell bench press',
                'Press de banca con piernas arriba',
                'Supino com pernas elevadas',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            defaults: compoundSets,
            steps: { setup: lieFeetUp },
        },
        {
            id: 'larsen-press',
            name: ['Larsen press', 'Press Larsen', 'Supino Larsen'],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 4,
            level: 'advanced',
            steps: {
                setup: [
                    'Lie on a flat bench with your shoulder blades set and hold your legs straight out, off the floor.',
                    'Acuéstate en un banco plano con los omóplatos juntos y las piernas extendidas, sin tocar el suelo.',
                    'Deite-se em um banco reto com as escápulas retraídas e as pernas estendidas, sem tocar o chão.',
                ],
            },
        },
        {
            id: 'guillotine-press',
            name: ['Guillotine press', 'Press guillotina', 'Supino guilhotina'],
            aka: [
                'Barbell neck press; Bench press to neck',
                'Press de banca al cuello',
                'Supino no pescoço',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 4,
            level: 'advanced',
            grip: 'wide',
            defaults: compoundSets,
            mistake: [
                'Loading it like an ordinary bench press.',
                'Usar el mismo peso que en el press de banca normal.',
                'Usar a mesma carga do supino comum.',
            ],
            steps: {
                hold: wideGrip,
                lower: [
                    'With a spotter close by, lower a light bar towards the base of your neck, elbows wide.',
                    'Con alguien que te asista, baja una barra ligera hacia la base del cuello con los codos abiertos.',
                    'Com alguém ao lado para ajudar, desça uma barra leve em direção à base do pescoço, com os cotovelos abertos.',
                ],
            },
        },
        {
            id: 'swiss-bar-bench-press',
            name: [
                'Swiss bar bench press',
                'Press de banca con barra suiza',
                'Supino com barra suíça',
            ],
            aka: [
                'Football bar bench press; Multi-grip bar bench press',
                'Press de banca con barra multiagarre',
                'Supino com barra multipegada',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 4,
            grip: 'neutral',
            strains: ['shoulder', 'elbow'],
            steps: {
                hold: [
                    "Take the Swiss bar's handles at shoulder width, palms facing each other, and unrack it.",
                    'Toma las asas de la barra suiza al ancho de los hombros, con las palmas enfrentadas, y sácala del soporte.',
                    'Segure as alças da barra suíça na largura dos ombros, com pegada neutra, e tire-a do suporte.',
                ],
            },
        },
    ],
});
