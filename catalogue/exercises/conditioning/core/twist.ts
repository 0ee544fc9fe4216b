import { defineFamily } from '../../family';
import { SHOULDERS_ON_FLOOR } from '../advice';
import { RETURN_AND_SWITCH, RETURN_SLOWLY, TURN_BOTH_WAYS } from '../phrases';
import {
    ARMS_ONLY,
    CHEST_FOLLOWS_HANDS,
    LEGS_TO_CEILING,
    SIT_LEANING_BACK,
    TABLETOP_LEGS,
} from './phrases';

export const russianTwist = defineFamily({
    id: 'russian-twist',
    pattern: 'trunkRotation',
    muscleGroup: 'core',
    mainMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'hipFlexors'],
    strains: ['lowerBack'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 20, workS: 35, restS: 45 },
    position: 'floorSeated',
    side: 'alternating',
    steps: {
        setup: SIT_LEANING_BACK,
        hold: [
            'Clasp your hands in front of your chest.',
            'Junta las manos delante del pecho.',
            'Junte as mãos à frente do peito.',
        ],
        turn: TURN_BOTH_WAYS,
    },
    cue: CHEST_FOLLOWS_HANDS,
    mistake: ARMS_ONLY,
    variants: [
        {
            id: 'russian-twist',
            name: ['Russian twist', 'Giros rusos', 'Abdominal russo'],
            aka: [
                'Seated oblique twist; Russian twist (bodyweight)',
                'Giro ruso; Twist ruso',
                'Giro russo; Rotação russa',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'weighted-russian-twist',
            name: ['Weighted Russian twist', 'Giros rusos con disco', 'Abdominal russo com anilha'],
            aka: [
                'Plate twist; Russian twist (weighted)',
                'Giro ruso con peso',
                'Giro russo com carga',
            ],
            equipment: ['plate'],
            commonness: 2,
            level: 'intermediate',
            steps: {
                hold: [
                    'Hold a plate by its sides in front of your chest.',
                    'Sujeta un disco por los lados delante del pecho.',
                    'Segure uma anilha pelas laterais à frente do peito.',
                ],
            },
        },
        {
            id: 'medicine-ball-russian-twist',
            name: [
                'Medicine ball Russian twist',
                'Giros rusos con balón medicinal',
                'Abdominal russo com medicine ball',
            ],
            aka: ['Medicine ball twist', '', ''],
            equipment: ['medicineBall'],
            level: 'intermediate',
            steps: {
                hold: [
                    'Hold a medicine ball in front of you and lift your feet.',
                    'Sujeta un balón medicinal delante de ti y eleva los pies.',
                    'Segure uma medicine ball à sua frente e tire os pés do chão.',
                ],
            },
        },
    ],
});

export const torsoTwist = defineFamily({
    id: 'torso-twist',
    pattern: 'trunkRotation',
    muscleGroup: 'core',
    mainMuscles: ['obliques'],
    secondaryMuscles: ['abs'],
    strains: ['lowerBack'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
    position: 'standing',
    steps: { setup: null, turn: null, finish: RETURN_SLOWLY },
    cue: [
        'Stay tall and turn smoothly.',
        'Mantén el torso erguido y gira con fluidez.',
        'Mantenha o tronco ereto e gire com fluidez.',
    ],
    mistake: [
        'Whipping round at the end of the range.',
        'Dar un tirón al final del giro.',
        'Dar um tranco no fim do giro.',
    ],
    variants: [
        {
            id: 'machine-torso-rotation',
            name: [
                'Machine torso rotation',
                'Rotación de tronco en máquina',
                'Rotação de tronco na máquina',
            ],
            aka: [
                'Torso rotation machine; Rotary torso',
                'Máquina de oblicuos',
                'Máquina de oblíquos',
            ],
            equipment: ['machine'],
            position: 'seated',
            side: 'one',
            steps: {
                setup: [
                    'Sit with your legs between the pads, turned to one side, and hold the handles.',
                    'Siéntate con las piernas entre los cojines y el torso girado, y toma los agarres.',
                    'Sente-se com as pernas entre os apoios e o tronco girado, e segure as manoplas.',
                ],
                turn: [
                    'Turn against the resistance until you face the other side.',
                    'Gira contra la resistencia hasta mirar al otro lado.',
                    'Gire contra a resistência até ficar voltado para o outro lado.',
                ],
            },
        },
        {
            id: 'seated-barbell-twist',
            name: [
                'Seated barbell twist',
                'Giros con barra sentado',
                'Rotação de tronco sentado com barra',
            ],
            aka: ['Broomstick twist', 'Giros con pica', 'Giro com bastão'],
            equipment: ['barbell', 'bench'],
            commonness: 4,
            defaults: { sets: 3, reps: 20, workS: 40, restS: 45 },
            position: 'seated',
            side: 'alternating',
            steps: {
                setup: [
                    'Sit on a bench with a light bar across your upper back.',
                    'Siéntate en un banco con una barra ligera sobre la espalda alta.',
                    'Sente-se em um banco com uma barra leve no alto das costas.',
                ],
                turn: [
                    'With your hips still, turn your shoulders to one side.',
                    'Sin mover la cadera, gira los hombros hacia un lado.',
                    'Sem mexer o quadril, gire os ombros para um lado.',
                ],
                finish: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'landmine-rotation',
            name: ['Landmine rotation', 'Rotaciones con landmine', 'Rotação no landmine'],
            aka: [
                'Landmine 180; Landmine twist',
                'Giros con barra anclada',
                'Rotação com barra ancorada',
            ],
            equipment: ['landmine', 'barbell'],
            secondaryMuscles: ['abs', 'frontDelts'],
            strains: ['lowerBack', 'shoulder'],
            level: 'intermediate',
            side: 'alternating',
            steps: {
                setup: [
                    'Hold the free end of the bar at head height with your arms almost straight.',
                    'Sujeta el extremo libre de la barra a la altura de la cabeza, con los brazos casi rectos.',
                    'Segure a ponta livre da barra na altura da cabeça, com os braços quase retos.',
                ],
                turn: [
                    'Lower it in an arc towards one hip as your torso turns.',
                    'Bájalo en arco hacia un lado de la cadera mientras giras el torso.',
                    'Desça-a em arco até um lado do quadril enquanto gira o tronco.',
                ],
                finish: RETURN_AND_SWITCH,
            },
        },
    ],
});

export const windshieldWiper = defineFamily({
    id: 'windshield-wiper',
    pattern: 'trunkRotation',
    muscleGroup: 'core',
    mainMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'hipFlexors'],
    strains: ['lowerBack'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 45, restS: 60 },
    position: 'supine',
    side: 'alternating',
    steps: {
        setup: LEGS_TO_CEILING,
        arms: [
            'Spread your arms out on the floor.',
            'Abre los brazos en cruz sobre el suelo.',
            'Abra os braços em cruz no chão.',
        ],
        lower: [
            'Lower both legs to one side, stopping before they touch down.',
            'Baja las dos piernas hacia un lado sin llegar a apoyarlas.',
            'Desça as duas pernas para um lado sem chegar a apoiá-las.',
        ],
        finish: RETURN_AND_SWITCH,
    },
    cue: SHOULDERS_ON_FLOOR,
    mistake: [
        'Letting the legs fall instead of lowering them.',
        'Dejar caer las piernas en vez de frenarlas.',
        'Deixar as pernas caírem em vez de freá-las.',
    ],
    variants: [
        {
            id: 'lying-windshield-wiper',
            name: [
                'Lying windshield wiper',
                'Limpiaparabrisas en el suelo',
                'Limpador de para-brisa no solo',
            ],
            aka: ['Floor wiper', 'Limpiaparabrisas', 'Abdominal pêndulo'],
            equipment: ['bodyweight'],
        },
        {
            id: 'bent-knee-windshield-wiper',
            name: [
                'Bent-knee windshield wiper',
                'Limpiaparabrisas con rodillas flexionadas',
                'Limpador de para-brisa com joelhos flexionados',
            ],
            aka: ['Hip crossover; Lying knee twist', '', ''],
            equipment: ['bodyweight'],
            level: 'beginner',
            steps: { setup: TABLETOP_LEGS },
        },
    ],
});
