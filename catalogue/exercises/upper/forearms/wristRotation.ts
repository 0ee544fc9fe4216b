import { defineFamily } from '../../family';
import { returnSlowly } from '../phrases/movements';
import { standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';

export const wristRotation = defineFamily({
    id: 'wrist-rotation',
    pattern: 'grip',
    muscleGroup: 'forearms',
    mainMuscles: ['forearms'],
    secondaryMuscles: [],
    strains: ['wrist', 'elbow'],
    level: 'beginner',
    defaults: { sets: 2, reps: 12, workS: 35, restS: 30 },
    position: 'standing',
    grip: 'neutral',
    side: 'one',
    measure: 'reps',
    cue: [
        'Go slowly: a little weight goes a long way here.',
        'Ve despacio: aquí basta con muy poco peso.',
        'Vá devagar: aqui pouca carga já basta.',
    ],
    mistake: {
        oneArm: [
            'Moving the whole arm instead of the hand.',
            'Mover todo el brazo en lugar de la mano.',
            'Mover o braço inteiro em vez da mão.',
        ],
        bothArms: [
            'Moving the arms instead of the hands.',
            'Mover los brazos en lugar de las manos.',
            'Mover os braços em vez das mãos.',
        ],
    },
    steps: {
        setup: standTall,
        hold: null,
        move: null,
        back: returnSlowly,
        sides: switchSides,
    },
    variants: [
        {
            id: 'dumbbell-pronation-and-supination',
            name: [
                'Dumbbell pronation and supination',
                'Pronosupinación con mancuerna',
                'Pronação e supinação com halter',
            ],
            aka: [
                'Forearm twist; Forearm rotation; Dumbbell wrist rotation',
                'Giros de antebrazo; Pronación y supinación',
                'Rotação de antebraço; Pronossupinação',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'seated',
            grip: 'rotating',
            secondaryMuscles: ['biceps'],
            steps: {
                setup: [
                    'Sit on a bench with one forearm along your thigh and the hand past your knee.',
                    'Siéntate en un banco con un antebrazo sobre el muslo y la mano más allá de la rodilla.',
                    'Sente-se em um banco com um antebraço sobre a coxa e a mão além do joelho.',
                ],
                hold: [
                    'Hold a light dumbbell upright, near its lower end.',
                    'Sostén una mancuerna ligera en vertical, cerca del extremo inferior.',
                    'Segure um halter leve na vertical, perto da ponta de baixo.',
                ],
                move: [
                    'Turn your forearm slowly until the palm faces down.',
                    'Gira el antebrazo despacio hasta que la palma mire hacia abajo.',
                    'Gire o antebraço devagar até a palma ficar para baixo.',
                ],
                back: [
                    'Turn it the other way until the palm faces up.',
                    'Gíralo al otro lado hasta que la palma mire hacia arriba.',
                    'Gire para o outro lado até a palma ficar para cima.',
                ],
            },
        },
        {
            id: 'dumbbell-radial-deviation',
            name: [
                'Dumbbell radial deviation',
                'Desviación radial con mancuerna',
                'Desvio radial com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            steps: {
                hold: [
                    'Hold a light dumbbell at your side near its back end, so that the weight sticks out in front.',
                    'Sostén una mancuerna ligera al costado por el extremo trasero, con el peso hacia delante.',
                    'Segure um halter leve ao lado do corpo pela ponta de trás, com o peso para a frente.',
                ],
                move: [
                    'Tilt your wrist towards the thumb to lift the front end.',
                    'Inclina la muñeca hacia el pulgar para levantar el extremo delantero.',
                    'Incline o punho para o lado do polegar para levantar a ponta da frente.',
                ],
            },
        },
        {
            id: 'dumbbell-ulnar-deviation',
            name: [
                'Dumbbell ulnar deviation',
                'Desviación cubital con mancuerna',
                'Desvio ulnar com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            steps: {
                hold: [
                    'Hold a light dumbbell at your side near its front end, so that the weight sticks out behind.',
                    'Sostén una mancuerna ligera al costado por el extremo delantero, con el peso hacia atrás.',
                    'Segure um halter leve ao lado do corpo pela ponta da frente, com o peso para trás.',
                ],
                move: [
                    'Tilt your wrist towards the little finger to lift the back end.',
                    'Inclina la muñeca hacia el meñique para levantar el extremo trasero.',
                    'Incline o punho para o lado do dedo mínimo para levantar a ponta de trás.',
                ],
            },
        },
        {
            id: 'wrist-roller',
            name: ['Wrist roller', 'Rodillo de muñeca', 'Rolo de punho'],
            aka: [
                'Forearm roll-up; Forearm roller',
                'Rodillo de antebrazo',
                'Rolo de antebraço; Enrolador de punho',
            ],
            equipment: ['other', 'plate'],
            side: 'both',
            grip: 'overhand',
            measure: 'time',
            defaults: { sets: 3, workS: 40, restS: 60 },
            secondaryMuscles: ['frontDelts'],
            steps: {
                hold: [
                    'Hold the roller out in front of you, palms down, with the plate hanging from its cord.',
                    'Sostén el rodillo al frente con las palmas hacia abajo y el disco colgando de la cuerda.',
                    'Segure o rolo à frente com as palmas para baixo e a anilha pendurada na corda.',
                ],
                move: [
                    'Turn it with one wrist after the other until the plate reaches the top.',
                    'Gíralo alternando las muñecas hasta que el disco llegue arriba.',
                    'Gire-o alternando os punhos até a anilha chegar em cima.',
                ],
                back: [
                    'Unwind it just as slowly.',
                    'Desenróllalo igual de despacio.',
                    'Desenrole no mesmo ritmo.',
                ],
                sides: null,
            },
        },
    ],
});
