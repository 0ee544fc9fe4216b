import { defineFamily } from '../../family';
import { CARRY } from '../doses';

export const carry = defineFamily({
    id: 'carry',
    pattern: 'carry',
    muscleGroup: 'fullBody',
    mainMuscles: ['forearms', 'traps'],
    secondaryMuscles: ['abs', 'obliques', 'glutes', 'quads'],
    strains: ['lowerBack'],
    level: 'beginner',
    position: 'standing',
    grip: 'neutral',
    measure: 'distance',
    defaults: CARRY,
    steps: {
        hold: [
            'Lift a heavy kettlebell in each hand, keeping your back flat.',
            'Levanta una pesa rusa pesada con cada mano, con la espalda recta.',
            'Levante um kettlebell pesado em cada mão, com a coluna reta.',
        ],
        brace: [
            'Stand tall and brace your trunk.',
            'Endereza el cuerpo y aprieta el abdomen.',
            'Endireite o corpo e contraia o abdômen.',
        ],
        walk: [
            'Walk the distance with short, steady steps.',
            'Recorre la distancia con pasos cortos y firmes.',
            'Percorra a distância com passos curtos e firmes.',
        ],
        finish: [
            'Stop, then set the load down under control.',
            'Detente y deja la carga con control.',
            'Pare e apoie a carga com controle.',
        ],
    },
    cue: [
        'Walk tall, ribs over hips.',
        'Camina con el tronco erguido y las costillas sobre la cadera.',
        'Caminhe com o tronco ereto e as costelas sobre o quadril.',
    ],
    mistake: [
        'Letting the shoulders slump and the load swing.',
        'Dejar que los hombros se hundan y la carga se balancee.',
        'Deixar os ombros caírem e a carga balançar.',
    ],
    variants: [
        {
            id: 'farmers-carry',
            name: ["Farmer's carry", 'Paseo del granjero', 'Caminhada do fazendeiro'],
            aka: [
                "Farmer's walk; Farmers walk; Farmer carry; Kettlebell farmer's carry",
                'Caminata del granjero; Paseo del granjero con pesas rusas',
                'Farmer walk; Passeio do fazendeiro; Caminhada do agricultor',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
        },
    ],
});
