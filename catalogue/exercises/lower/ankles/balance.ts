import { defineFamily } from '../../family';
import { HOLD } from '../doses';
import { ON_ONE_LEG } from '../phrases/hinges';
import { HOLD_AND_BREATHE } from '../phrases/squats';

export const balance = defineFamily({
    id: 'balance',
    pattern: 'calf',
    muscleGroup: 'calves',
    mainMuscles: ['calves', 'shins'],
    secondaryMuscles: ['abductors', 'abs'],
    strains: ['ankle'],
    level: 'beginner',
    position: 'standing',
    measure: 'time',
    defaults: HOLD,
    steps: {
        setup: [
            'Stand within reach of a wall in case you need it.',
            'Colócate cerca de una pared por si necesitas apoyarte.',
            'Fique perto de uma parede, caso precise se apoiar.',
        ],
        stance: ON_ONE_LEG,
        hold: HOLD_AND_BREATHE,
    },
    cue: [
        'Fix your eyes on one point ahead.',
        'Fija la mirada en un punto al frente.',
        'Fixe o olhar em um ponto à frente.',
    ],
    mistake: [
        'Locking the knees and looking down.',
        'Bloquear las rodillas y mirar al suelo.',
        'Travar os joelhos e olhar para o chão.',
    ],
    variants: [
        {
            id: 'single-leg-balance',
            name: ['Single-leg balance', 'Equilibrio a una pierna', 'Equilíbrio em uma perna'],
            aka: [
                'One-legged balance; Single-leg stand; Stork stand',
                'Apoyo monopodal',
                'Apoio unipodal',
            ],
            equipment: ['bodyweight'],
            strains: [],
            stance: 'singleLeg',
            side: 'one',
        },
        {
            id: 'balance-board-stand',
            name: [
                'Balance board stand',
                'Equilibrio en tabla',
                'Equilíbrio na prancha de propriocepção',
            ],
            aka: [
                'Balance board; Wobble board',
                'Tabla de equilibrio; Plato de propiocepción',
                'Disco de equilíbrio; Tábua de equilíbrio',
            ],
            equipment: ['other'],
            steps: {
                stance: [
                    'Step onto the board with one foot on each side, knees slightly bent.',
                    'Sube a la tabla con un pie a cada lado y las rodillas algo flexionadas.',
                    'Suba na prancha com um pé de cada lado e os joelhos levemente flexionados.',
                ],
                hold: [
                    'Keep its edges off the floor with small ankle corrections.',
                    'Evita que los bordes toquen el suelo con pequeños ajustes de tobillo.',
                    'Evite que as bordas toquem o chão com pequenos ajustes de tornozelo.',
                ],
            },
        },
    ],
});
