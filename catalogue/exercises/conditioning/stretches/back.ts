import { defineFamily } from '../../family';
import {
    ARCHING_BACK,
    SHOULDERS_ON_FLOOR,
    SINK_ON_EXHALE,
    STAY_IN_PLANE,
    TIPPING_FORWARD,
} from '../advice';
import { LIE_LEGS_STRAIGHT, STAND_HIP_WIDTH } from '../phrases';
import { BOUNCING_IN_STRETCH, STRETCH_THEN_RELEASE, STRETCH_THEN_SWITCH } from './phrases';

export const backStretch = defineFamily({
    id: 'back-stretch',
    pattern: 'stretch',
    muscleGroup: 'back',
    mainMuscles: ['lowerBack'],
    secondaryMuscles: ['glutes'],
    strains: [],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 10 },
    position: 'supine',
    side: 'one',
    steps: { setup: LIE_LEGS_STRAIGHT, enter: null, hold: STRETCH_THEN_SWITCH },
    cue: SINK_ON_EXHALE,
    mistake: BOUNCING_IN_STRETCH,
    variants: [
        {
            id: 'knee-to-chest-stretch',
            name: [
                'Knee-to-chest stretch',
                'Estiramiento de rodilla al pecho',
                'Alongamento de joelho ao peito',
            ],
            aka: ['Single knee to chest', '', ''],
            equipment: ['bodyweight'],
            commonness: 2,
            mainMuscles: ['lowerBack', 'glutes'],
            secondaryMuscles: ['hamstrings'],
            steps: {
                enter: [
                    'Hug one knee to your chest and leave the other leg long.',
                    'Abraza una rodilla contra el pecho y deja la otra pierna estirada.',
                    'Abrace um joelho contra o peito e deixe a outra perna estendida.',
                ],
            },
        },
        {
            id: 'double-knee-to-chest-stretch',
            name: [
                'Double knee-to-chest stretch',
                'Estiramiento lumbar con rodillas al pecho',
                'Alongamento lombar com joelhos ao peito',
            ],
            aka: [
                'Hug knees to chest; Lower back stretch; Apanasana',
                'Estiramiento de espalda baja',
                '',
            ],
            equipment: ['bodyweight'],
            side: 'both',
            steps: {
                enter: [
                    'Hug both knees to your chest with your head on the floor.',
                    'Abraza las dos rodillas contra el pecho sin levantar la cabeza.',
                    'Abrace os dois joelhos contra o peito sem levantar a cabeça.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
        },
        {
            id: 'supine-spinal-twist',
            name: [
                'Supine spinal twist',
                'Torsión de columna acostado',
                'Torção de coluna deitado',
            ],
            aka: [
                'Lying crossover stretch; Knee across the body; Supine twist',
                'Torsión supina',
                'Torção supina',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            mainMuscles: ['lowerBack', 'obliques'],
            secondaryMuscles: ['glutes', 'chest'],
            strains: ['lowerBack'],
            steps: {
                enter: [
                    'Bend one knee and guide it across your body, opening the arm on its side.',
                    'Flexiona una rodilla y crúzala sobre el cuerpo, abriendo el brazo de ese lado.',
                    'Flexione um joelho e cruze-o sobre o corpo, abrindo o braço desse lado.',
                ],
            },
            cue: SHOULDERS_ON_FLOOR,
        },
        {
            id: 'seated-spinal-twist',
            name: ['Seated spinal twist', 'Torsión de columna sentado', 'Torção de coluna sentado'],
            aka: [
                'Seated pretzel stretch; Ardha matsyendrasana; One-leg seated pretzel stretch',
                'Media torsión',
                'Meia torção',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['obliques', 'glutes'],
            secondaryMuscles: ['lowerBack'],
            strains: ['lowerBack'],
            position: 'floorSeated',
            steps: {
                setup: [
                    'Sit with one leg straight and cross the other foot over it.',
                    'Siéntate con una pierna estirada y cruza el otro pie por encima.',
                    'Sente-se com uma perna estendida e cruze o outro pé por cima dela.',
                ],
                enter: [
                    'Sit tall and turn towards the bent knee, holding it with the opposite arm.',
                    'Alarga la espalda y gira hacia la rodilla flexionada, sujetándola con el brazo contrario.',
                    'Alongue a coluna e gire para o joelho flexionado, segurando-o com o braço oposto.',
                ],
            },
        },
        {
            id: 'standing-side-stretch',
            name: [
                'Standing side stretch',
                'Estiramiento lateral de pie',
                'Alongamento lateral em pé',
            ],
            aka: [
                'Side stretch; Overhead side reach',
                'Estiramiento de costado',
                'Alongamento lateral do tronco',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            muscleGroup: 'core',
            mainMuscles: ['obliques', 'lats'],
            secondaryMuscles: [],
            position: 'standing',
            steps: {
                setup: STAND_HIP_WIDTH,
                enter: [
                    'Reach one arm overhead and bend to the opposite side.',
                    'Sube un brazo e inclínate hacia el lado contrario.',
                    'Eleve um braço e incline-se para o lado oposto.',
                ],
            },
            cue: STAY_IN_PLANE,
            mistake: TIPPING_FORWARD,
        },
        {
            id: 'overhead-reach-stretch',
            name: [
                'Overhead reach stretch',
                'Estiramiento con brazos arriba',
                'Alongamento com braços para cima',
            ],
            aka: [
                'Overhead stretch; Upward stretch; Stretching',
                'Estiramientos',
                'Espreguiçar; Alongamentos',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['lats'],
            secondaryMuscles: ['abs', 'triceps'],
            defaults: { sets: 2, workS: 20, restS: 10 },
            position: 'standing',
            side: 'both',
            steps: {
                setup: STAND_HIP_WIDTH,
                enter: [
                    'Lace your fingers and push your hands to the ceiling.',
                    'Entrelaza los dedos y empuja las manos hacia el techo.',
                    'Entrelace os dedos e empurre as mãos para o teto.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
            mistake: ARCHING_BACK,
        },
        {
            id: 'upper-back-stretch',
            name: [
                'Upper back stretch',
                'Estiramiento de espalda alta',
                'Alongamento da parte alta das costas',
            ],
            aka: [
                'Rhomboid stretch; Middle back stretch',
                'Estiramiento de romboides',
                'Alongamento de romboides',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['upperBack'],
            secondaryMuscles: ['rearDelts', 'traps'],
            position: 'standing',
            side: 'both',
            steps: {
                setup: [
                    'Stand and lace your fingers in front of your chest.',
                    'De pie, entrelaza los dedos delante del pecho.',
                    'Em pé, entrelace os dedos à frente do peito.',
                ],
                enter: [
                    'Push your hands away, round your upper back and lower your chin.',
                    'Aleja las manos, redondea la espalda alta y baja la barbilla.',
                    'Afaste as mãos, arredonde o alto das costas e abaixe o queixo.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
        },
        {
            id: 'kneeling-lat-stretch',
            name: [
                'Kneeling lat stretch',
                'Estiramiento de dorsales en banco',
                'Alongamento de dorsais no banco',
            ],
            aka: [
                "Butcher's block stretch; Elevated prayer stretch; Bench thoracic stretch",
                '',
                '',
            ],
            equipment: ['bodyweight', 'bench'],
            mainMuscles: ['lats'],
            secondaryMuscles: ['triceps', 'upperBack'],
            strains: ['shoulder'],
            position: 'kneeling',
            side: 'both',
            steps: {
                setup: [
                    'Kneel facing a bench and rest your elbows on it with your palms together.',
                    'Arrodíllate frente a un banco y apoya los codos en él con las palmas juntas.',
                    'Ajoelhe-se de frente para um banco e apoie os cotovelos nele com as palmas unidas.',
                ],
                enter: [
                    'Sit your hips back and let your chest sink between your arms.',
                    'Lleva la cadera atrás y deja caer el pecho entre los brazos.',
                    'Leve o quadril para trás e deixe o peito descer entre os braços.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
            mistake: ARCHING_BACK,
        },
        {
            id: 'standing-lat-stretch',
            name: [
                'Standing lat stretch',
                'Estiramiento de dorsal de pie',
                'Alongamento de dorsal em pé',
            ],
            aka: ['Lat stretch; Pole lat stretch', '', ''],
            equipment: ['bodyweight', 'rack'],
            mainMuscles: ['lats'],
            secondaryMuscles: ['rearDelts'],
            strains: ['shoulder'],
            position: 'bentOver',
            steps: {
                setup: [
                    'Hold a fixed upright with one hand at waist height.',
                    'Agarra un poste fijo con una mano a la altura de la cintura.',
                    'Segure uma coluna fixa com uma mão na altura da cintura.',
                ],
                enter: [
                    'Sit your hips back until your arm and side are long.',
                    'Lleva la cadera atrás hasta alargar el brazo y el costado.',
                    'Leve o quadril para trás até alongar o braço e a lateral do tronco.',
                ],
            },
        },
    ],
});
