import { defineFamily } from '../../family';
import { BESIDE_CHEST_BAND, BESIDE_CHEST_PULLEY } from './phrases';

export const pallofPress = defineFamily({
    id: 'pallof-press',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['obliques', 'abs'],
    secondaryMuscles: ['glutes', 'frontDelts'],
    strains: [],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 35, restS: 45 },
    position: 'standing',
    side: 'one',
    steps: {
        setup: BESIDE_CHEST_PULLEY,
        press: [
            'Press your hands straight out from your chest without turning.',
            'Empuja las manos al frente desde el pecho, sin girar.',
            'Empurre as mãos à frente a partir do peito, sem girar.',
        ],
        finish: [
            'Pause, then bring them slowly back.',
            'Haz una pausa y recógelas despacio.',
            'Faça uma pausa e traga-as de volta devagar.',
        ],
    },
    cue: [
        'Keep your hips facing forward and your abs tight.',
        'Mantén la cadera al frente y el abdomen firme.',
        'Mantenha o quadril de frente e o abdômen firme.',
    ],
    mistake: [
        'Letting the resistance pull the torso round.',
        'Dejar que la resistencia gire el torso.',
        'Deixar a resistência girar o tronco.',
    ],
    variants: [
        {
            id: 'pallof-press',
            name: ['Pallof press', 'Press Pallof', 'Pallof press'],
            aka: [
                'Cable Pallof press; Anti-rotation press; Cable core Palloff press',
                'Press antirrotación',
                'Antirrotação na polia',
            ],
            equipment: ['cable'],
            commonness: 2,
        },
        {
            id: 'band-pallof-press',
            name: ['Band Pallof press', 'Press Pallof con banda', 'Pallof press com elástico'],
            equipment: ['band'],
            steps: { setup: BESIDE_CHEST_BAND },
        },
        {
            id: 'half-kneeling-pallof-press',
            name: [
                'Half-kneeling Pallof press',
                'Press Pallof con una rodilla apoyada',
                'Pallof press semiajoelhado',
            ],
            equipment: ['cable'],
            position: 'halfKneeling',
            steps: {
                setup: [
                    'Kneel on your inside knee beside a chest-high pulley, holding the handle in both hands.',
                    'De lado a una polea a la altura del pecho, apoya la rodilla de dentro y toma el agarre.',
                    'De lado para uma polia na altura do peito, apoie o joelho de dentro e segure o puxador.',
                ],
            },
        },
        {
            id: 'kneeling-pallof-press',
            name: ['Kneeling Pallof press', 'Press Pallof de rodillas', 'Pallof press ajoelhado'],
            aka: ['Tall-kneeling Pallof press', '', ''],
            equipment: ['cable'],
            commonness: 4,
            position: 'kneeling',
            steps: {
                setup: [
                    'Kneel tall beside a chest-high pulley, holding the handle in both hands.',
                    'Arrodíllate de lado a una polea a la altura del pecho y toma el agarre con las dos manos.',
                    'Ajoelhe-se de lado para uma polia na altura do peito e segure o puxador com as duas mãos.',
                ],
            },
        },
        {
            id: 'pallof-press-with-rotation',
            name: [
                'Pallof press with rotation',
                'Press Pallof con rotación',
                'Pallof press com rotação',
            ],
            equipment: ['cable'],
            commonness: 4,
            pattern: 'trunkRotation',
            strains: ['lowerBack'],
            level: 'intermediate',
            steps: {
                finish: [
                    'Turn away from the pulley, come back to the middle and draw your hands in.',
                    'Gira alejándote de la polea, vuelve al centro y recoge las manos.',
                    'Gire para longe da polia, volte ao centro e recolha as mãos.',
                ],
            },
            mistake: [
                'Letting the cable yank you back.',
                'Dejarse arrastrar por el cable al volver.',
                'Deixar o cabo puxar você de volta no tranco.',
            ],
        },
        {
            id: 'pallof-press-with-overhead-raise',
            name: [
                'Pallof press with overhead raise',
                'Press Pallof con elevación de brazos',
                'Pallof press com elevação dos braços',
            ],
            aka: ['Overhead Pallof press', '', ''],
            equipment: ['cable'],
            commonness: 4,
            strains: ['shoulder'],
            level: 'intermediate',
            steps: {
                finish: [
                    'Raise your straight arms overhead, lower them and draw your hands in.',
                    'Sube los brazos estirados sobre la cabeza, bájalos y recoge las manos.',
                    'Eleve os braços estendidos acima da cabeça, desça-os e recolha as mãos.',
                ],
            },
        },
    ],
});
