import { defineFamily } from '../../family';
import { HOLD_THEN_SWITCH, STAND_HIP_WIDTH } from '../phrases';

export const balance = defineFamily({
    id: 'balance',
    pattern: 'mobility',
    muscleGroup: 'calves',
    mainMuscles: ['calves', 'shins'],
    secondaryMuscles: ['abductors', 'abs'],
    strains: ['ankle'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 15 },
    position: 'standing',
    steps: {
        setup: STAND_HIP_WIDTH,
        move: [
            'Shift onto one leg and lift the other knee in front of you.',
            'Carga el peso en una pierna y sube la otra rodilla al frente.',
            'Passe o peso para uma perna e suba o outro joelho à frente.',
        ],
        finish: HOLD_THEN_SWITCH,
    },
    cue: [
        'Fix your eyes on a point straight ahead.',
        'Fija la mirada en un punto al frente.',
        'Fixe o olhar em um ponto à frente.',
    ],
    mistake: [
        'Going rigid instead of making small corrections.',
        'Tensar todo el cuerpo en vez de hacer pequeñas correcciones.',
        'Enrijecer o corpo em vez de fazer pequenas correções.',
    ],
    variants: [
        {
            id: 'single-leg-balance',
            name: ['Single-leg balance', 'Equilibrio a una pierna', 'Equilíbrio em uma perna'],
            aka: ['One-legged balance; Single-leg stand', 'Apoyo monopodal', 'Apoio unipodal'],
            equipment: ['bodyweight'],
            side: 'one',
        },
        {
            id: 'balance-board',
            name: ['Balance board', 'Tabla de equilibrio', 'Prancha de equilíbrio'],
            aka: ['Wobble board', 'Plato de Freeman', 'Disco de propriocepção'],
            equipment: ['other'],
            commonness: 4,
            steps: {
                setup: [
                    'With a support nearby, step onto the board with one foot on each side.',
                    'Con un apoyo cerca, súbete a la tabla con un pie a cada lado.',
                    'Com um apoio por perto, suba na prancha com um pé de cada lado.',
                ],
                move: [
                    'Soften your knees and bring the board level.',
                    'Flexiona un poco las rodillas y nivela la tabla.',
                    'Flexione um pouco os joelhos e nivele a prancha.',
                ],
                finish: [
                    'Keep its edges off the floor for as long as you can.',
                    'Evita que los bordes toquen el suelo todo el tiempo que puedas.',
                    'Evite que as bordas toquem o chão pelo maior tempo possível.',
                ],
            },
        },
    ],
});
