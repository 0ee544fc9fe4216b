import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { saggingHips } from '../phrases/coaching';
import { returnSlowly } from '../phrases/movements';
import { lieDecline, lieOnBall, lieOnFloor } from '../phrases/positions';
import { isolationSets } from '../sets';

const barOverChest: Translated = [
    'Hold a bar above your chest with an overhand, shoulder-width grip.',
    'Sostén una barra sobre el pecho con agarre prono al ancho de los hombros.',
    'Segure uma barra acima do peito com pegada pronada na largura dos ombros.',
];

const lowerBentArms: Translated = [
    'With your elbows bent to 90°, lower the weight in an arc past your head.',
    'Con los codos a 90°, baja el peso en arco por detrás de la cabeza.',
    'Com os cotovelos a 90°, desça o peso em arco por trás da cabeça.',
];

export const pullover = defineFamily({
    id: 'pullover',
    pattern: 'pullover',
    muscleGroup: 'chest',
    mainMuscles: ['chest', 'lats'],
    secondaryMuscles: ['triceps', 'abs'],
    strains: ['shoulder'],
    level: 'intermediate',
    defaults: isolationSets,
    position: 'flatBench',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Keep your ribs down as your arms go back.',
        'No saques las costillas al llevar los brazos hacia atrás.',
        'Mantenha as costelas fechadas enquanto os braços vão para trás.',
    ],
    mistake: [
        'Arching the lower back to reach further.',
        'Arquear la zona lumbar para llegar más lejos.',
        'Arquear a lombar para ir mais longe.',
    ],
    steps: {
        setup: [
            'Lie on a flat bench with your head at the very end and your feet planted.',
            'Acuéstate en un banco plano con la cabeza en el borde y los pies firmes.',
            'Deite-se em um banco reto com a cabeça na ponta e os pés firmes.',
        ],
        hold: [
            'Cup one end of a dumbbell in both hands above your chest.',
            'Sujeta una mancuerna por un extremo con ambas manos, sobre el pecho.',
            'Segure um halter por uma das pontas com as duas mãos, acima do peito.',
        ],
        lower: [
            'With your arms almost straight, lower the weight in an arc behind your head.',
            'Con los brazos casi extendidos, baja el peso en arco por detrás de la cabeza.',
            'Com os braços quase estendidos, desça o peso em arco por trás da cabeça.',
        ],
        pull: [
            'Pull it back over your chest along the same arc.',
            'Llévalo de vuelta por el mismo arco hasta dejarlo sobre el pecho.',
            'Traga-o de volta pelo mesmo arco até ficar acima do peito.',
        ],
    },
    variants: [
        {
            id: 'dumbbell-pullover',
            name: ['Dumbbell pullover', 'Pullover con mancuerna', 'Pullover com halter'],
            aka: [
                'Straight-arm dumbbell pullover; Pull-over',
                'Pull over con mancuerna',
                'Pull over com halter',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
        },
        {
            id: 'bent-arm-dumbbell-pullover',
            name: [
                'Bent-arm dumbbell pullover',
                'Pullover con mancuerna y codos flexionados',
                'Pullover com halter e cotovelos flexionados',
            ],
            equipment: ['dumbbell', 'bench'],
            steps: { lower: lowerBentArms },
        },
        {
            id: 'cross-bench-dumbbell-pullover',
            name: [
                'Cross-bench dumbbell pullover',
                'Pullover transversal con mancuerna',
                'Pullover atravessado no banco',
            ],
            equipment: ['dumbbell', 'bench'],
            steps: {
                setup: [
                    'Lie across a bench with only your upper back on it, feet planted and hips low.',
                    'Apoya solo la espalda alta a lo ancho de un banco, con los pies firmes y la cadera baja.',
                    'Apoie só a parte alta das costas na lateral de um banco, com os pés firmes e o quadril baixo.',
                ],
            },
        },
        {
            id: 'stability-ball-dumbbell-pullover',
            name: [
                'Stability ball dumbbell pullover',
                'Pullover con mancuerna en fitball',
                'Pullover na bola suíça',
            ],
            equipment: ['dumbbell', 'stabilityBall'],
            commonness: 4,
            position: 'onBall',
            mistake: saggingHips,
            steps: { setup: lieOnBall },
        },
        {
            id: 'barbell-pullover',
            name: ['Barbell pullover', 'Pullover con barra', 'Pullover com barra'],
            aka: [
                'Straight-arm barbell pullover',
                'Pullover con barra y brazos rectos',
                'Pullover com barra e braços estendidos',
            ],
            equipment: ['barbell', 'bench'],
            steps: { hold: barOverChest },
        },
        {
            id: 'bent-arm-barbell-pullover',
            name: [
                'Bent-arm barbell pullover',
                'Pullover con barra y codos flexionados',
                'Pullover com barra e cotovelos flexionados',
            ],
            equipment: ['barbell', 'bench'],
            strains: ['shoulder', 'elbow'],
            steps: { hold: barOverChest, lower: lowerBentArms },
        },
        {
            id: 'wide-grip-decline-barbell-pullover',
            name: [
                'Wide-grip decline barbell pullover',
                'Pullover declinado con barra y agarre ancho',
                'Pullover declinado com barra e pegada aberta',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 4,
            level: 'advanced',
            grip: 'wide',
            position: 'declineBench',
            steps: {
                setup: lieDecline,
                hold: [
                    'Hold a light bar above your chest with your hands well outside your shoulders.',
                    'Sostén una barra ligera sobre el pecho con las manos bastante más separadas que los hombros.',
                    'Segure uma barra leve acima do peito com as mãos bem além da largura dos ombros.',
                ],
            },
        },
        {
            id: 'barbell-front-raise-and-pullover',
            name: [
                'Barbell front raise and pullover',
                'Elevación frontal y pullover con barra',
                'Elevação frontal e pullover com barra',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 4,
            secondaryMuscles: ['frontDelts', 'triceps'],
            steps: {
                hold: [
                    'Rest a light bar on your thighs with an overhand grip and straight arms.',
                    'Apoya una barra ligera en los muslos con agarre prono y los brazos extendidos.',
                    'Apoie uma barra leve nas coxas com pegada pronada e os braços estendidos.',
                ],
                lower: [
                    'Raise it over your chest and carry on in one arc until it is behind your head.',
                    'Súbela sobre el pecho y continúa en un solo arco hasta detrás de la cabeza.',
                    'Suba-a acima do peito e continue em um só arco até atrás da cabeça.',
                ],
                pull: [
                    'Bring it all the way back to your thighs.',
                    'Llévala de vuelta por el mismo camino hasta los muslos.',
                    'Traga-a de volta pelo mesmo caminho até as coxas.',
                ],
            },
        },
        {
            id: 'kettlebell-pullover',
            name: ['Kettlebell pullover', 'Pullover con pesa rusa', 'Pullover com kettlebell'],
            equipment: ['kettlebell'],
            level: 'beginner',
            position: 'supine',
            grip: 'neutral',
            steps: {
                setup: lieOnFloor,
                hold: [
                    'Hold a kettlebell by the sides of its handle above your chest.',
                    'Sostén una pesa rusa por los lados del asa, sobre el pecho.',
                    'Segure um kettlebell pelas laterais da alça, acima do peito.',
                ],
            },
        },
        {
            id: 'lying-cable-pullover',
            name: [
                'Lying cable pullover',
                'Pullover acostado en polea',
                'Pullover deitado na polia',
            ],
            equipment: ['cable', 'bench'],
            muscleGroup: 'back',
            mainMuscles: ['lats'],
            secondaryMuscles: ['chest', 'triceps'],
            steps: {
                hold: [
                    'Reach back for the bar of a low pulley behind your head and bring it over your chest.',
                    'Toma la barra de una polea baja situada detrás de tu cabeza y llévala sobre el pecho.',
                    'Pegue a barra de uma polia baixa atrás da sua cabeça e leve-a acima do peito.',
                ],
                lower: [
                    'Let the cable draw your arms back beside your ears, elbows slightly bent.',
                    'Deja que el cable lleve los brazos, casi extendidos, hasta los lados de las orejas.',
                    'Deixe o cabo levar os braços, quase estendidos, até o lado das orelhas.',
                ],
                pull: [
                    'Pull the bar back over your chest with your lats.',
                    'Tira con los dorsales hasta devolver la barra sobre el pecho.',
                    'Puxe com os dorsais até a barra voltar acima do peito.',
                ],
            },
        },
        {
            id: 'machine-pullover',
            name: ['Machine pullover', 'Pullover en máquina', 'Pullover na máquina'],
            aka: [
                'Nautilus pullover; Machine lat pullthrough',
                'Máquina de pullover',
                'Máquina de pullover',
            ],
            equipment: ['machine'],
            level: 'beginner',
            position: 'seated',
            muscleGroup: 'back',
            mainMuscles: ['lats'],
            secondaryMuscles: ['chest', 'triceps'],
            steps: {
                setup: [
                    "Sit with your shoulders in line with the machine's pivot and your back on the pad.",
                    'Siéntate con los hombros alineados con el eje de la máquina y la espalda apoyada.',
                    'Sente-se com os ombros alinhados ao eixo da máquina e as costas apoiadas.',
                ],
                hold: [
                    'Reach overhead, put your elbows on the pads and hold the bar lightly.',
                    'Sube los brazos, apoya los codos en las almohadillas y sujeta la barra sin apretar.',
                    'Levante os braços, apoie os cotovelos nas almofadas e segure a barra de leve.',
                ],
                lower: [
                    'Drive your elbows forward and down until the bar reaches your belly.',
                    'Empuja con los codos al frente y abajo hasta que la barra llegue al abdomen.',
                    'Empurre com os cotovelos para a frente e para baixo até a barra chegar ao abdômen.',
                ],
                pull: returnSlowly,
            },
        },
    ],
});
