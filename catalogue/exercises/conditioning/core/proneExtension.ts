import { defineFamily } from '../../family';
import { EYES_DOWN } from '../advice';
import { HOLD_AND_BREATHE, LIE_FACE_DOWN_LONG, RETURN_AND_SWITCH } from '../phrases';

export const proneExtension = defineFamily({
    id: 'prone-extension',
    pattern: 'trunkExtension',
    muscleGroup: 'back',
    mainMuscles: ['lowerBack'],
    secondaryMuscles: ['glutes', 'upperBack', 'hamstrings'],
    strains: ['lowerBack'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 40, restS: 45 },
    position: 'prone',
    steps: {
        setup: LIE_FACE_DOWN_LONG,
        lift: [
            'Lift your arms, chest and legs off the floor together.',
            'Despega a la vez los brazos, el pecho y las piernas.',
            'Tire do chão os braços, o peito e as pernas ao mesmo tempo.',
        ],
        finish: [
            'Pause at the top, then lower slowly.',
            'Haz una pausa arriba y baja despacio.',
            'Faça uma pausa em cima e desça devagar.',
        ],
    },
    cue: EYES_DOWN,
    mistake: [
        'Jerking up to get higher.',
        'Dar un tirón para subir más.',
        'Dar um tranco para subir mais.',
    ],
    variants: [
        {
            id: 'superman',
            name: ['Superman', 'Superman', 'Superman'],
            aka: [
                'Supermans; Prone back raise',
                'Supermán; Lumbares en el suelo',
                'Super-homem; Dorsal no solo',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'superman-hold',
            name: ['Superman hold', 'Superman isométrico', 'Superman isométrico'],
            aka: ['Arch hold; Arch body hold', 'Posición de arco', 'Arco isométrico'],
            equipment: ['bodyweight'],
            measure: 'time',
            defaults: { sets: 3, workS: 20, restS: 45 },
            steps: { finish: HOLD_AND_BREATHE },
        },
        {
            id: 'alternating-superman',
            name: ['Alternating superman', 'Superman alterno', 'Superman alternado'],
            aka: ['Swimmers; Pilates swimming; Aquaman', 'Nadador en el suelo', 'Nadador no solo'],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 16, workS: 40, restS: 45 },
            side: 'alternating',
            steps: {
                lift: [
                    'Lift one arm and the opposite leg.',
                    'Eleva un brazo y la pierna contraria.',
                    'Eleve um braço e a perna oposta.',
                ],
                finish: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'superman-pull',
            name: ['Superman pull', 'Superman con jalón', 'Superman com puxada'],
            aka: [
                'Superman row; Prone pulldown; Towel superman',
                'Superman con remo',
                'Superman com remada',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['lowerBack', 'upperBack'],
            secondaryMuscles: ['lats', 'glutes', 'rearDelts'],
            steps: {
                finish: [
                    'Stay lifted as you pull your elbows to your ribs and reach forward again.',
                    'Sin bajar, lleva los codos a las costillas y vuelve a estirar los brazos.',
                    'Sem descer, puxe os cotovelos até as costelas e estenda os braços de novo.',
                ],
            },
        },
        {
            id: 'floor-back-extension',
            name: [
                'Floor back extension',
                'Extensión lumbar en el suelo',
                'Extensão lombar no solo',
            ],
            aka: [
                'Prone back extension; Dorsal raise; Lower back curl',
                'Hiperextensiones en el suelo; Espinales',
                'Hiperextensão no chão',
            ],
            equipment: ['bodyweight'],
            steps: {
                setup: [
                    'Lie face down with your fingertips at your temples.',
                    'Acuéstate boca abajo con los dedos en las sienes.',
                    'Deite-se de bruços com os dedos nas têmporas.',
                ],
                lift: [
                    'Lift your chest while your feet stay down.',
                    'Eleva el pecho sin despegar los pies.',
                    'Eleve o peito sem tirar os pés do chão.',
                ],
            },
        },
        {
            id: 'stability-ball-back-extension',
            name: [
                'Stability ball back extension',
                'Extensión lumbar en fitball',
                'Extensão lombar na bola suíça',
            ],
            aka: [
                'Ball hyperextension',
                'Hiperextensiones en pelota suiza',
                'Hiperextensão na bola',
            ],
            equipment: ['stabilityBall'],
            position: 'onBall',
            steps: {
                setup: [
                    'Lie with your belly on a stability ball, feet wide and hands behind your head.',
                    'Apoya el abdomen en un fitball, con los pies separados y las manos tras la cabeza.',
                    'Apoie a barriga na bola suíça, com os pés afastados e as mãos atrás da cabeça.',
                ],
                lift: [
                    'Raise your chest until it is in line with your legs.',
                    'Eleva el pecho hasta alinearlo con las piernas.',
                    'Eleve o peito até alinhá-lo com as pernas.',
                ],
            },
        },
    ],
});
