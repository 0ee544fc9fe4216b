import { defineFamily } from '../../family';
import { lieFlat, lieIncline, lieOnFloor, standTall } from '../phrases/positions';
import { isolationSets } from '../sets';

export const squeezePress = defineFamily({
    id: 'squeeze-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'frontDelts'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'flatBench',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Push inwards as hard as you push away.',
        'Aprieta hacia dentro con tanta fuerza como empujas.',
        'Aperte para dentro com a mesma força com que empurra.',
    ],
    mistake: [
        'Easing off the squeeze on the way back.',
        'Dejar de apretar al volver.',
        'Parar de apertar na volta.',
    ],
    steps: {
        setup: lieFlat,
        hold: [
            'Press two dumbbells hard against each other on your chest, palms facing in.',
            'Aprieta dos mancuernas una contra otra sobre el pecho, con las palmas enfrentadas.',
            'Pressione dois halteres um contra o outro sobre o peito, com pegada neutra.',
        ],
        press: [
            'Keep squeezing as you press up to straight arms.',
            'Sin dejar de apretar, empuja hacia arriba hasta extender los brazos.',
            'Sem parar de apertar, empurre para cima até estender os braços.',
        ],
        back: [
            'Bring the weight slowly back to your breastbone.',
            'Lleva el peso despacio de vuelta al esternón.',
            'Traga o peso devagar de volta ao centro do peito.',
        ],
    },
    variants: [
        {
            id: 'dumbbell-squeeze-press',
            name: [
                'Dumbbell squeeze press',
                'Press cerrado con mancuernas juntas',
                'Supino fechado com halteres unidos',
            ],
            aka: [
                'Hex press; Crush press; Close-grip dumbbell bench press',
                'Press hexagonal; Press de compresión',
                'Supino hexagonal; Supino com halteres juntos',
            ],
            equipment: ['dumbbell', 'bench'],
        },
        {
            id: 'incline-dumbbell-squeeze-press',
            name: [
                'Incline dumbbell squeeze press',
                'Press inclinado con mancuernas juntas',
                'Supino inclinado com halteres unidos',
            ],
            aka: [
                'Incline hex press; Close-grip incline dumbbell bench press',
                'Press hexagonal inclinado',
                'Supino inclinado fechado com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'inclineBench',
            steps: { setup: lieIncline },
        },
        {
            id: 'svend-press',
            name: ['Svend press', 'Press Svend', 'Svend press com anilhas'],
            aka: [
                'Standing plate squeeze press; Plate pinch press',
                'Press de pie con discos',
                'Supino Svend',
            ],
            equipment: ['plate'],
            position: 'standing',
            steps: {
                setup: standTall,
                hold: [
                    'Pinch two small plates between your palms in front of your chest.',
                    'Aprieta dos discos pequeños entre las palmas delante del pecho.',
                    'Aperte duas anilhas pequenas entre as palmas, à frente do peito.',
                ],
                press: [
                    'Keep squeezing as you push them straight out in front of you.',
                    'Sin dejar de apretar, extiende los brazos al frente.',
                    'Sem parar de apertar, estenda os braços à frente.',
                ],
            },
        },
        {
            id: 'lying-plate-press',
            name: ['Lying plate press', 'Press con disco en banco', 'Supino com anilha'],
            aka: ['Plate press', 'Press de pecho con disco', 'Supino fechado com anilha'],
            equipment: ['plate', 'bench'],
            commonness: 4,
            steps: {
                hold: [
                    'Squeeze a plate on its edge between your palms, just above your chest.',
                    'Aprieta un disco de canto entre las palmas, justo sobre el pecho.',
                    'Aperte uma anilha em pé entre as palmas, logo acima do peito.',
                ],
            },
        },
        {
            id: 'kettlebell-crush-press',
            name: [
                'Kettlebell crush press',
                'Press cerrado con pesa rusa',
                'Supino fechado com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            position: 'supine',
            steps: {
                setup: lieOnFloor,
                hold: [
                    'Squeeze the body of a kettlebell between your palms on your chest.',
                    'Aprieta la bola de una pesa rusa entre las palmas, sobre el pecho.',
                    'Aperte a bola do kettlebell entre as palmas, sobre o peito.',
                ],
            },
        },
    ],
});
