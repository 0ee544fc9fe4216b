import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, COMPOUND, HOLD, PER_SIDE } from '../doses';
import { LONG_SPINE } from '../phrases/hinges';
import { ARCHING_FOR_HEIGHT } from '../phrases/hips';
import { RETURN_SLOWLY } from '../phrases/knees';
import { SQUEEZE_GLUTES } from '../phrases/squats';

const ON_GHD: Translated = [
    'Lie face down on the GHD with your thighs on the pad and your ankles locked in.',
    'Colócate boca abajo en el GHD, con los muslos sobre el cojín y los tobillos fijos.',
    'Fique de bruços no GHD, com as coxas sobre o apoio e os tornozelos presos.',
];

export const backExtension = defineFamily({
    id: 'back-extension',
    pattern: 'trunkExtension',
    muscleGroup: 'back',
    mainMuscles: ['lowerBack', 'glutes'],
    secondaryMuscles: ['hamstrings'],
    strains: ['lowerBack'],
    level: 'beginner',
    position: 'prone',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        setup: [
            "Set the 45-degree bench's pad just below your hips and lock your ankles in.",
            'Ajusta el cojín del banco de 45 grados justo debajo de la cadera y fija los tobillos.',
            'Ajuste o apoio do banco de 45 graus logo abaixo do quadril e prenda os tornozelos.',
        ],
        hold: [
            'Cross your arms over your chest.',
            'Cruza los brazos sobre el pecho.',
            'Cruze os braços sobre o peito.',
        ],
        lower: [
            'Fold at the hips and lower your trunk slowly.',
            'Flexiona la cadera y baja el tronco despacio.',
            'Flexione o quadril e desça o tronco devagar.',
        ],
        rise: [
            'Raise your trunk until your body forms a straight line.',
            'Sube el tronco hasta que el cuerpo forme una línea recta.',
            'Suba o tronco até o corpo formar uma linha reta.',
        ],
    },
    cue: LONG_SPINE,
    mistake: ARCHING_FOR_HEIGHT,
    variants: [
        {
            id: 'back-extension',
            name: ['Back extension', 'Hiperextensiones', 'Extensão lombar no banco romano'],
            aka: [
                'Hyperextension; 45-degree back extension; Roman chair back extension',
                'Extensión lumbar; Lumbares en banco; Extensiones en silla romana',
                'Hiperextensão lombar; Banco romano; Lombar no banco 45°',
            ],
            equipment: ['machine'],
            commonness: 2,
        },
        {
            id: 'weighted-back-extension',
            name: [
                'Weighted back extension',
                'Hiperextensiones con disco',
                'Extensão lombar com anilha',
            ],
            aka: [
                'Weighted hyperextension',
                'Extensión lumbar con peso',
                'Hiperextensão lombar com carga',
            ],
            equipment: ['plate', 'machine'],
            commonness: 2,
            level: 'intermediate',
            steps: {
                hold: [
                    'Hug a plate to your chest.',
                    'Abraza un disco contra el pecho.',
                    'Abrace uma anilha contra o peito.',
                ],
            },
        },
        {
            id: 'barbell-back-extension',
            name: [
                'Barbell back extension',
                'Hiperextensiones con barra',
                'Extensão lombar com barra',
            ],
            equipment: ['barbell', 'machine'],
            commonness: 4,
            level: 'advanced',
            defaults: COMPOUND,
            steps: {
                hold: [
                    'Hold a light bar across your upper back.',
                    'Sujeta una barra ligera sobre la parte alta de la espalda.',
                    'Segure uma barra leve apoiada no trapézio.',
                ],
            },
        },
        {
            id: 'glute-focused-back-extension',
            name: [
                'Glute-focused back extension',
                'Hiperextensiones para glúteos',
                'Extensão de quadril no banco romano',
            ],
            aka: [
                '45-degree hip extension; Rounded-back extension',
                'Extensión de cadera a 45 grados',
                'Glúteo no banco romano; Banco romano para glúteos',
            ],
            equipment: ['machine'],
            pattern: 'hipExtension',
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'hamstrings'],
            secondaryMuscles: ['lowerBack'],
            steps: {
                hold: [
                    'Turn your feet out, tuck your chin and round your upper back.',
                    'Gira los pies hacia fuera, recoge el mentón y redondea la espalda alta.',
                    'Gire os pés para fora, recolha o queixo e arredonde a parte alta das costas.',
                ],
                rise: [
                    'Press your hips into the pad to rise, keeping your upper back round.',
                    'Empuja el cojín con la cadera para subir, sin estirar la espalda alta.',
                    'Empurre o apoio com o quadril para subir, sem estender a parte alta das costas.',
                ],
            },
            cue: SQUEEZE_GLUTES,
        },
        {
            id: 'single-leg-back-extension',
            name: [
                'Single-leg back extension',
                'Hiperextensiones a una pierna',
                'Extensão de quadril unilateral no banco romano',
            ],
            equipment: ['machine'],
            commonness: 4,
            muscleGroup: 'hamstrings',
            mainMuscles: ['hamstrings', 'glutes'],
            secondaryMuscles: ['lowerBack'],
            level: 'advanced',
            stance: 'singleLeg',
            side: 'one',
            defaults: PER_SIDE,
            steps: {
                setup: [
                    'Set your hips on the 45-degree bench and lock in only one ankle.',
                    'Apoya la cadera en el banco de 45 grados y fija un solo tobillo.',
                    'Apoie o quadril no banco de 45 graus e prenda só um tornozelo.',
                ],
            },
        },
        {
            id: 'ghd-hip-extension',
            name: ['GHD hip extension', 'Extensión de cadera en GHD', 'Extensão de quadril no GHD'],
            aka: [
                'Horizontal back extension; GHD back extension; 90-degree hyperextension',
                'Hiperextensiones en banco horizontal',
                'Extensão lombar no banco horizontal',
            ],
            equipment: ['machine'],
            mainMuscles: ['lowerBack', 'glutes', 'hamstrings'],
            secondaryMuscles: [],
            level: 'intermediate',
            steps: { setup: ON_GHD },
        },
        {
            id: 'sorensen-hold',
            name: ['Sorensen hold', 'Extensión lumbar isométrica', 'Extensão lombar isométrica'],
            aka: [
                'Back extension hold; Isometric back extension',
                'Test de Sorensen',
                'Teste de Sorensen',
            ],
            equipment: ['machine'],
            commonness: 4,
            level: 'intermediate',
            measure: 'time',
            defaults: HOLD,
            steps: {
                setup: ON_GHD,
                lower: null,
                rise: [
                    'Hold your trunk level with the floor and keep breathing.',
                    'Mantén el tronco paralelo al suelo sin dejar de respirar.',
                    'Mantenha o tronco paralelo ao chão sem prender a respiração.',
                ],
            },
        },
        {
            id: 'machine-back-extension',
            name: [
                'Machine back extension',
                'Extensión lumbar en máquina',
                'Extensão lombar na máquina',
            ],
            aka: [
                'Seated back extension; Lower back machine',
                'Máquina de lumbares',
                'Lombar na máquina; Cadeira lombar',
            ],
            equipment: ['machine'],
            commonness: 2,
            mainMuscles: ['lowerBack'],
            secondaryMuscles: ['glutes'],
            position: 'seated',
            steps: {
                setup: [
                    'Sit with your feet braced and the roller across your shoulder blades.',
                    'Siéntate con los pies bien apoyados y el rodillo a la altura de los omóplatos.',
                    'Sente-se com os pés firmes e o rolo na altura das escápulas.',
                ],
                lower: [
                    'Push the roller back smoothly until your trunk is just past upright.',
                    'Empuja el rodillo hacia atrás con suavidad hasta pasar un poco de la vertical.',
                    'Empurre o rolo para trás com suavidade até passar um pouco da vertical.',
                ],
                rise: RETURN_SLOWLY,
            },
            mistake: [
                'Using momentum instead of control.',
                'Usar el impulso en vez de controlar el movimiento.',
                'Usar o embalo em vez de controlar o movimento.',
            ],
        },
    ],
});
