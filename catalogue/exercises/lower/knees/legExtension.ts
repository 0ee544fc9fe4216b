import { defineFamily } from '../../family';
import { ACCESSORY } from '../doses';

export const legExtension = defineFamily({
    id: 'leg-extension',
    pattern: 'kneeExtension',
    muscleGroup: 'quads',
    mainMuscles: ['quads'],
    secondaryMuscles: [],
    strains: ['knee'],
    level: 'beginner',
    position: 'seated',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        setup: [
            "Sit with your knees in line with the machine's pivot and the roller just above your ankles.",
            'Siéntate con las rodillas alineadas con el eje de la máquina y el rodillo justo sobre los tobillos.',
            'Sente-se com os joelhos alinhados ao eixo da máquina e o rolo logo acima dos tornozelos.',
        ],
        lift: [
            'Straighten your knees fully and squeeze your thighs.',
            'Extiende las rodillas por completo y aprieta los cuádriceps.',
            'Estenda os joelhos por completo e contraia os quadríceps.',
        ],
        lower: [
            'Return slowly to the start.',
            'Vuelve despacio a la posición inicial.',
            'Volte devagar à posição inicial.',
        ],
    },
    cue: [
        'Pause for a second at the top.',
        'Haz una pausa de un segundo arriba.',
        'Segure um segundo no alto.',
    ],
    mistake: [
        'Kicking up fast and dropping back down.',
        'Subir de una patada y bajar sin control.',
        'Subir no chute e descer sem controle.',
    ],
    variants: [
        {
            id: 'leg-extension',
            name: ['Leg extension', 'Extensión de cuádriceps', 'Cadeira extensora'],
            aka: [
                'Machine leg extension; Knee extension; Quad extension',
                'Extensión de piernas; Sillón de cuádriceps; Extensión de rodillas',
                'Extensora; Extensão de pernas; Extensão de joelhos',
            ],
            equipment: ['machine'],
            commonness: 1,
        },
    ],
});
