import { defineFamily } from '../../family';
import { HIPS_SAG, PUSH_FLOOR_AWAY } from '../advice';
import { LIE_FACE_DOWN, SIT_HANDS_BEHIND, STAY_IN_POSE } from '../phrases';

export const backbend = defineFamily({
    id: 'backbend',
    pattern: 'stretch',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['hipFlexors', 'chest'],
    strains: ['lowerBack'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 25, restS: 20 },
    position: 'prone',
    steps: {
        setup: [
            'Lie face down with your hands under your shoulders.',
            'Acuéstate boca abajo con las manos bajo los hombros.',
            'Deite-se de bruços com as mãos sob os ombros.',
        ],
        enter: [
            'Press your chest up while your hips stay on the floor.',
            'Empuja para elevar el pecho sin despegar la cadera.',
            'Empurre para elevar o peito sem tirar o quadril do chão.',
        ],
        hold: STAY_IN_POSE,
    },
    cue: [
        'Lengthen first and spread the curve along your whole spine.',
        'Alarga primero la columna y reparte la curva por toda la espalda.',
        'Alongue primeiro a coluna e distribua a curva pelas costas todas.',
    ],
    mistake: [
        'Pinching the lower back to go further.',
        'Comprimir la zona lumbar para llegar más lejos.',
        'Comprimir a lombar para ir mais longe.',
    ],
    variants: [
        {
            id: 'cobra-stretch',
            name: ['Cobra stretch', 'Postura de la cobra', 'Postura da cobra'],
            aka: [
                'Cobra pose; Bhujangasana; Prone press-up; Abdominal stretch',
                'Estiramiento abdominal; Extensión de McKenzie',
                'Alongamento abdominal; Extensão de McKenzie',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'sphinx-pose',
            name: ['Sphinx pose', 'Postura de la esfinge', 'Postura da esfinge'],
            aka: ['Salamba bhujangasana', '', ''],
            equipment: ['bodyweight'],
            defaults: { sets: 2, workS: 40, restS: 15 },
            steps: {
                setup: [
                    'Lie face down with your forearms on the floor.',
                    'Acuéstate boca abajo con los antebrazos en el suelo.',
                    'Deite-se de bruços com os antebraços no chão.',
                ],
                enter: [
                    'With your elbows under your shoulders, draw your chest forward and up.',
                    'Con los codos bajo los hombros, lleva el pecho adelante y arriba.',
                    'Com os cotovelos sob os ombros, leve o peito para a frente e para cima.',
                ],
            },
        },
        {
            id: 'upward-dog',
            name: ['Upward dog', 'Perro boca arriba', 'Cachorro olhando para cima'],
            aka: [
                'Upward-facing dog; Urdhva mukha svanasana',
                'Perro mirando hacia arriba',
                'Cão olhando para cima',
            ],
            equipment: ['bodyweight'],
            strains: ['lowerBack', 'wrist'],
            level: 'intermediate',
            steps: {
                enter: [
                    'Straighten your arms and lift your thighs, resting on your hands and the tops of your feet.',
                    'Estira los brazos y despega los muslos, apoyándote en las manos y los empeines.',
                    'Estenda os braços e tire as coxas do chão, apoiando-se nas mãos e no peito dos pés.',
                ],
            },
        },
        {
            id: 'locust-pose',
            name: ['Locust pose', 'Postura de la langosta', 'Postura do gafanhoto'],
            aka: ['Salabhasana; Prone cobra', 'Postura del saltamontes', ''],
            equipment: ['bodyweight'],
            pattern: 'trunkExtension',
            muscleGroup: 'back',
            mainMuscles: ['lowerBack', 'glutes'],
            secondaryMuscles: ['upperBack', 'hamstrings'],
            steps: {
                setup: LIE_FACE_DOWN,
                enter: [
                    'Lift your chest and legs and reach your hands towards your feet.',
                    'Eleva el pecho y las piernas y lleva las manos hacia los pies.',
                    'Eleve o peito e as pernas e leve as mãos em direção aos pés.',
                ],
            },
        },
        {
            id: 'bow-pose',
            name: ['Bow pose', 'Postura del arco', 'Postura do arco'],
            aka: ['Dhanurasana', '', ''],
            equipment: ['bodyweight'],
            commonness: 4,
            mainMuscles: ['quads', 'chest'],
            secondaryMuscles: ['abs', 'hipFlexors', 'frontDelts'],
            strains: ['lowerBack', 'knee', 'shoulder'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Lie face down, bend your knees and hold your ankles.',
                    'Acuéstate boca abajo, flexiona las rodillas y sujeta los tobillos.',
                    'Deite-se de bruços, flexione os joelhos e segure os tornozelos.',
                ],
                enter: [
                    'Press your feet back into your hands to lift your chest and thighs.',
                    'Empuja los pies contra las manos para elevar el pecho y los muslos.',
                    'Empurre os pés contra as mãos para elevar o peito e as coxas.',
                ],
            },
        },
        {
            id: 'camel-pose',
            name: ['Camel pose', 'Postura del camello', 'Postura do camelo'],
            aka: ['Ustrasana', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['abs', 'hipFlexors'],
            secondaryMuscles: ['chest', 'quads'],
            strains: ['lowerBack', 'neck', 'knee'],
            level: 'intermediate',
            position: 'kneeling',
            steps: {
                setup: [
                    'Kneel tall with your knees hip-width apart.',
                    'Arrodíllate con el torso erguido y las rodillas al ancho de la cadera.',
                    'Ajoelhe-se com o tronco ereto e os joelhos na largura do quadril.',
                ],
                enter: [
                    'Lift your chest, arch back and reach for your heels, hips over your knees.',
                    'Eleva el pecho, arquéate y busca los talones, con la cadera sobre las rodillas.',
                    'Abra o peito, arqueie-se e busque os calcanhares, com o quadril acima dos joelhos.',
                ],
            },
        },
        {
            id: 'wheel-pose',
            name: ['Wheel pose', 'Puente completo', 'Ponte completa'],
            aka: [
                'Back bridge; Full bridge; Urdhva dhanurasana',
                'Postura de la rueda; Arco gimnástico',
                'Postura da roda; Ponte de ginástica',
            ],
            equipment: ['bodyweight'],
            muscleGroup: 'fullBody',
            mainMuscles: ['lowerBack', 'glutes'],
            secondaryMuscles: ['frontDelts', 'triceps', 'abs'],
            strains: ['lowerBack', 'wrist', 'shoulder'],
            level: 'advanced',
            defaults: { sets: 3, workS: 15, restS: 45 },
            position: 'supine',
            steps: {
                setup: [
                    'Lie with your knees bent and your hands beside your ears, fingers towards your feet.',
                    'Acuéstate con las rodillas flexionadas y las manos junto a las orejas, con los dedos hacia los pies.',
                    'Deite-se com os joelhos flexionados e as mãos ao lado das orelhas, com os dedos para os pés.',
                ],
                enter: [
                    'Push through your hands and feet to lift into an arch.',
                    'Empuja con manos y pies hasta formar un arco.',
                    'Empurre com as mãos e os pés até formar um arco.',
                ],
            },
        },
        {
            id: 'reverse-tabletop',
            name: ['Reverse tabletop', 'Mesa invertida', 'Mesa invertida'],
            aka: ['Crab pose; Ardha purvottanasana', 'Postura de la mesa', 'Postura da mesa'],
            equipment: ['bodyweight'],
            muscleGroup: 'shoulders',
            mainMuscles: ['frontDelts', 'chest'],
            secondaryMuscles: ['glutes', 'triceps'],
            strains: ['shoulder', 'wrist'],
            position: 'support',
            steps: {
                setup: SIT_HANDS_BEHIND,
                enter: [
                    'Lift your hips until your torso and thighs are level.',
                    'Eleva la cadera hasta dejar el torso y los muslos horizontales.',
                    'Eleve o quadril até o tronco e as coxas ficarem na horizontal.',
                ],
            },
            cue: PUSH_FLOOR_AWAY,
            mistake: HIPS_SAG,
        },
    ],
});
