import { defineFamily } from '../../family';
import { saggingHips, swingingWeight } from '../phrases/coaching';
import { dumbbellsOverChest, dumbbellsPalmsForward } from '../phrases/grips';
import { lowerSlowly } from '../phrases/movements';
import {
    lieDecline,
    lieFlat,
    lieIncline,
    lieOnBall,
    lieOnFloor,
    standTall,
} from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets } from '../sets';

const oneArm = {
    hold: [
        'Hold one dumbbell above your chest, palm facing in, and brace your abs.',
        'Sostén una mancuerna sobre el pecho con la palma hacia dentro y aprieta el abdomen.',
        'Segure um halter acima do peito com a palma para dentro e contraia o abdômen.',
    ],
    open: [
        'With the elbow slightly bent, open your arm out to the side until it is level with your body.',
        'Con el codo algo flexionado, abre el brazo hacia el lado hasta la línea del cuerpo.',
        'Com o cotovelo levemente flexionado, abra o braço para o lado até a linha do corpo.',
    ],
    close: [
        'Squeeze your chest to bring the dumbbell back up along the same arc.',
        'Aprieta el pecho para subir la mancuerna por el mismo arco.',
        'Contraia o peito para subir o halter pelo mesmo arco.',
    ],
} as const;

export const dumbbellFly = defineFamily({
    id: 'dumbbell-fly',
    pattern: 'chestFly',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'flatBench',
    grip: 'neutral',
    measure: 'reps',
    cue: {
        oneArm: [
            'Fix the elbow angle and move only at the shoulder.',
            'Fija el ángulo del codo y mueve solo el hombro.',
            'Trave o ângulo do cotovelo e mova só o ombro.',
        ],
        bothArms: [
            'Keep the same bend in your elbows and move only at the shoulders.',
            'Fija el ángulo de los codos y mueve solo los hombros.',
            'Trave o ângulo dos cotovelos e mova só os ombros.',
        ],
    },
    mistake: [
        'Going so deep that the shoulder joint takes the strain.',
        'Bajar tanto que la tensión pase a la articulación del hombro.',
        'Descer tanto que a tensão passe para a articulação do ombro.',
    ],
    steps: {
        setup: lieFlat,
        hold: dumbbellsOverChest,
        open: [
            'With your elbows slightly bent, open your arms in a wide arc until your chest stretches.',
            'Con los codos algo flexionados, abre los brazos en arco hasta sentir que el pecho se estira.',
            'Com os cotovelos levemente flexionados, abra os braços em arco até sentir o peito alongar.',
        ],
        close: [
            'Squeeze your chest to bring the dumbbells back together along the same arc.',
            'Aprieta el pecho para volver a juntar las mancuernas por el mismo arco.',
            'Contraia o peito para juntar os halteres de novo pelo mesmo arco.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'dumbbell-fly',
            name: ['Dumbbell fly', 'Aperturas con mancuernas', 'Crucifixo reto com halteres'],
            aka: [
                'Dumbbell chest fly; Dumbbell flyes; Flat dumbbell fly; Chest fly',
                'Aperturas planas; Cristos con mancuernas; Aperturas de pecho',
                'Crucifixo; Aberturas com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
        },
        {
            id: 'incline-dumbbell-fly',
            name: [
                'Incline dumbbell fly',
                'Aperturas inclinadas con mancuernas',
                'Crucifixo inclinado com halteres',
            ],
            aka: [
                'Incline dumbbell chest fly; Incline flyes',
                'Aperturas en banco inclinado; Cristos inclinados',
                'Aberturas inclinadas com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            position: 'inclineBench',
            steps: { setup: lieIncline },
        },
        {
            id: 'decline-dumbbell-fly',
            name: [
                'Decline dumbbell fly',
                'Aperturas declinadas con mancuernas',
                'Crucifixo declinado com halteres',
            ],
            aka: [
                'Decline dumbbell chest fly',
                'Aperturas en banco declinado',
                'Aberturas declinadas com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'intermediate',
            position: 'declineBench',
            steps: { setup: lieDecline },
        },
        {
            id: 'incline-dumbbell-fly-with-a-twist',
            name: [
                'Incline dumbbell fly with a twist',
                'Aperturas inclinadas con giro',
                'Crucifixo inclinado com rotação',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            grip: 'rotating',
            position: 'inclineBench',
            steps: {
                setup: lieIncline,
                close: [
                    'Bring the dumbbells back up, turning your little fingers towards each other at the top.',
                    'Sube las mancuernas y, al llegar arriba, gíralas hasta acercar los meñiques.',
                    'Suba os halteres e, no topo, gire-os até aproximar os dedos mínimos.',
                ],
            },
        },
        {
            id: 'dumbbell-floor-fly',
            name: [
                'Dumbbell floor fly',
                'Aperturas en el suelo con mancuernas',
                'Crucifixo no chão com halteres',
            ],
            equipment: ['dumbbell'],
            position: 'supine',
            mistake: [
                'Resting the arms on the floor between reps.',
                'Descansar los brazos en el suelo entre repeticiones.',
                'Descansar os braços no chão entre as repetições.',
            ],
            steps: {
                setup: lieOnFloor,
                open: [
                    'With your elbows slightly bent, open your arms until they brush the floor.',
                    'Con los codos algo flexionados, abre los brazos hasta rozar el suelo.',
                    'Com os cotovelos levemente flexionados, abra os braços até encostar de leve no chão.',
                ],
            },
        },
        {
            id: 'one-arm-dumbbell-fly',
            name: [
                'One-arm dumbbell fly',
                'Apertura con mancuerna a una mano',
                'Crucifixo unilateral com halter',
            ],
            aka: [
                'One-arm flat bench fly',
                'Apertura unilateral en banco plano',
                'Crucifixo reto unilateral',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            side: 'one',
            defaults: oneArmSets,
            secondaryMuscles: ['frontDelts', 'obliques'],
            steps: { ...oneArm, sides: switchSides },
        },
        {
            id: 'stability-ball-dumbbell-fly',
            name: [
                'Stability ball dumbbell fly',
                'Aperturas con mancuernas en fitball',
                'Crucifixo na bola suíça',
            ],
            equipment: ['dumbbell', 'stabilityBall'],
            commonness: 4,
            level: 'intermediate',
            position: 'onBall',
            mistake: saggingHips,
            secondaryMuscles: ['frontDelts', 'glutes', 'abs'],
            steps: { setup: lieOnBall },
        },
        {
            id: 'standing-low-to-high-dumbbell-fly',
            name: [
                'Standing low-to-high dumbbell fly',
                'Aperturas ascendentes de pie con mancuernas',
                'Crucifixo em pé de baixo para cima com halteres',
            ],
            aka: [
                'Dumbbell upper chest raise; Standing upward fly',
                'Elevaciones para pecho superior',
                'Elevação para peitoral superior',
            ],
            equipment: ['dumbbell'],
            position: 'standing',
            grip: 'underhand',
            mistake: swingingWeight,
            mainMuscles: ['chest', 'frontDelts'],
            secondaryMuscles: ['biceps'],
            steps: {
                setup: standTall,
                hold: dumbbellsPalmsForward,
                close: lowerSlowly,
                open: [
                    'Sweep the dumbbells up and in until they meet in front of your upper chest.',
                    'Sube las mancuernas en diagonal hasta juntarlas delante de la parte alta del pecho.',
                    'Suba os halteres na diagonal até juntá-los à frente da parte alta do peito.',
                ],
            },
        },
        {
            id: 'dumbbell-around-the-world',
            name: [
                'Dumbbell around the world',
                'Vuelta al mundo con mancuernas',
                'Volta ao mundo com halteres',
            ],
            aka: ['Around the worlds', 'Alrededor del mundo', 'Ao redor do mundo'],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            grip: 'underhand',
            steps: {
                hold: [
                    'Hold two light dumbbells beside your thighs, palms facing the ceiling.',
                    'Sostén dos mancuernas ligeras junto a los muslos con las palmas hacia el techo.',
                    'Segure dois halteres leves ao lado das coxas com as palmas para o teto.',
                ],
                open: [
                    'Sweep your arms out in a half circle, parallel to the floor, until they meet beyond your head.',
                    'Dibuja con los brazos un semicírculo paralelo al suelo hasta juntarlos por detrás de la cabeza.',
                    'Desenhe com os braços um semicírculo paralelo ao chão até juntá-los atrás da cabeça.',
                ],
                close: [
                    'Sweep them back to your thighs along the same path.',
                    'Regresa hasta los muslos por el mismo camino.',
                    'Volte até as coxas pelo mesmo caminho.',
                ],
            },
        },
    ],
});
