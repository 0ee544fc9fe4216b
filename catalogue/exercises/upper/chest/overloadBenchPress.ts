import { defineFamily } from '../../family';
import { lieFlat } from '../phrases/positions';

export const overloadBenchPress = defineFamily({
    id: 'overload-bench-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts'],
    strains: ['shoulder', 'elbow', 'wrist'],
    level: 'advanced',
    defaults: { sets: 5, reps: 3, workS: 20, restS: 180 },
    position: 'flatBench',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Accelerate all the way to lockout.',
        'Acelera la barra hasta el bloqueo.',
        'Acelere a barra até o fim da extensão.',
    ],
    mistake: [
        'Losing upper-back tension under the heavier load.',
        'Perder la tensión de la espalda alta con la carga extra.',
        'Perder a tensão da parte alta das costas com a carga extra.',
    ],
    steps: {
        rig: null,
        setup: lieFlat,
        hold: [
            'Take your usual bench grip and unrack the bar.',
            'Toma la barra con tu agarre habitual y sácala del soporte.',
            'Segure a barra com a sua pegada habitual e tire-a do suporte.',
        ],
        lower: [
            'Lower the bar to your chest under control.',
            'Baja la barra al pecho con control.',
            'Desça a barra até o peito com controle.',
        ],
        press: [
            'Drive it up fast and keep pushing hard until your elbows lock.',
            'Súbela con velocidad y sigue empujando fuerte hasta bloquear los codos.',
            'Suba com velocidade e continue empurrando forte até travar os cotovelos.',
        ],
    },
    variants: [
        {
            id: 'bench-press-with-bands',
            name: [
                'Bench press with bands',
                'Press de banca con barra y bandas',
                'Supino com barra e elásticos',
            ],
            aka: [
                'Banded barbell bench press',
                'Press de banca con gomas',
                'Supino com resistência elástica',
            ],
            equipment: ['barbell', 'bench', 'rack', 'band'],
            commonness: 4,
            steps: {
                rig: [
                    'Loop a band over each end of the bar and anchor both at floor level.',
                    'Pasa una banda por cada extremo de la barra y ancla ambas a ras del suelo.',
                    'Passe um elástico em cada ponta da barra e prenda os dois na altura do chão.',
                ],
            },
        },
        {
            id: 'bench-press-with-chains',
            name: ['Bench press with chains', 'Press de banca con cadenas', 'Supino com correntes'],
            aka: ['Chain bench press', 'Banca con cadenas', 'Supino reto com correntes'],
            equipment: ['barbell', 'bench', 'rack', 'other'],
            commonness: 4,
            steps: {
                rig: [
                    'Hang a chain from each end of the bar so that a few links touch the floor at lockout.',
                    'Cuelga una cadena de cada extremo de la barra de modo que arriba queden algunos eslabones en el suelo.',
                    'Pendure uma corrente em cada ponta da barra de modo que, no topo, alguns elos fiquem no chão.',
                ],
            },
        },
        {
            id: 'reverse-band-bench-press',
            name: [
                'Reverse-band bench press',
                'Press de banca con bandas invertidas',
                'Supino com elástico reverso',
            ],
            equipment: ['barbell', 'bench', 'rack', 'band'],
            commonness: 4,
            steps: {
                rig: [
                    'Hang the bar in two bands from the top of the rack so that they lighten it near your chest.',
                    'Cuelga la barra de dos bandas atadas a lo alto del rack para que la aligeren cerca del pecho.',
                    'Pendure a barra em dois elásticos presos no alto do rack para que aliviem a carga perto do peito.',
                ],
            },
        },
        {
            id: 'board-press',
            name: ['Board press', 'Press con tabla', 'Supino com tábua'],
            aka: ['Block bench press', 'Press de banca con bloque', 'Supino com bloco'],
            equipment: ['barbell', 'bench', 'rack', 'other'],
            commonness: 4,
            steps: {
                rig: [
                    'Have a partner ready to hold a board or block on your chest.',
                    'Pide a alguien que sostenga una tabla o un bloque sobre tu pecho.',
                    'Peça para alguém segurar uma tábua ou um bloco sobre o seu peito.',
                ],
                lower: [
                    'Lower the bar until it settles on the board.',
                    'Baja la barra hasta que se apoye en la tabla.',
                    'Desça a barra até ela encostar na tábua.',
                ],
            },
        },
        {
            id: 'pin-bench-press',
            name: ['Pin bench press', 'Press de banca desde pines', 'Supino nos pinos'],
            aka: [
                'Pin press; Dead bench; Rack lockout',
                'Press de banca desde soportes',
                'Supino a partir dos pinos',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            steps: {
                rig: [
                    'Rest the bar on safety pins set a little above your chest.',
                    'Apoya la barra en los pines de seguridad, algo por encima del pecho.',
                    'Apoie a barra nos pinos de segurança, um pouco acima do peito.',
                ],
                hold: [
                    'Take your usual bench grip, get tight and press the bar off the pins.',
                    'Toma la barra con tu agarre habitual, tensa el cuerpo y despégala de los pines.',
                    'Segure a barra com a sua pegada habitual, firme o corpo e tire-a dos pinos.',
                ],
                lower: [
                    'Lower it until it comes to a dead stop on the pins.',
                    'Bájala hasta que se detenga por completo sobre los pines.',
                    'Desça até ela parar por completo sobre os pinos.',
                ],
            },
        },
    ],
});
