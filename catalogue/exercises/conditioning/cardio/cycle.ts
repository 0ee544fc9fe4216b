import { defineFamily } from '../../family';
import { STEADY_PACE, TALKING_PACE } from '../advice';
import { EASE_OFF } from './phrases';

export const cycle = defineFamily({
    id: 'cycle',
    pattern: 'cardio',
    muscleGroup: 'cardio',
    mainMuscles: ['quads'],
    secondaryMuscles: ['glutes', 'hamstrings', 'calves'],
    strains: ['knee'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 1, workS: 900, restS: 60 },
    position: 'seated',
    steps: {
        setup: [
            'Set the seat so that your knee stays slightly bent at the far end of the stroke.',
            'Ajusta el asiento para que la rodilla quede algo flexionada con el pedal en su punto más lejano.',
            'Ajuste o banco para o joelho ficar levemente flexionado com o pedal no ponto mais distante.',
        ],
        pedal: [
            'Pedal in smooth circles against a moderate resistance.',
            'Pedalea con fluidez y con una resistencia moderada.',
            'Pedale de forma contínua, com uma carga moderada.',
        ],
        finish: EASE_OFF,
    },
    cue: TALKING_PACE,
    mistake: [
        'Rocking the hips because the pedals are too far away.',
        'Balancear la cadera por tener los pedales demasiado lejos.',
        'Balançar o quadril porque os pedais estão longe demais.',
    ],
    variants: [
        {
            id: 'stationary-bike',
            name: ['Stationary bike', 'Bicicleta estática', 'Bicicleta ergométrica'],
            aka: [
                'Exercise bike; Upright bike; Cycling (indoor); BikeErg',
                'Bici fija; Bici estática',
                'Bike; Bicicleta estática',
            ],
            equipment: ['bike'],
            commonness: 2,
        },
        {
            id: 'recumbent-bike',
            name: ['Recumbent bike', 'Bicicleta reclinada', 'Bicicleta horizontal'],
            aka: ['', 'Bicicleta con respaldo', 'Bicicleta reclinada'],
            equipment: ['bike'],
            steps: {
                pedal: [
                    'Rest against the backrest, hold the side handles and pedal smoothly.',
                    'Apóyate en el respaldo, toma los agarres laterales y pedalea con fluidez.',
                    'Encoste-se no apoio, segure as manoplas laterais e pedale de forma contínua.',
                ],
            },
        },
        {
            id: 'spin-bike',
            name: ['Spin bike', 'Spinning', 'Spinning'],
            aka: [
                'Spinning; Indoor cycling',
                'Ciclo indoor; Bicicleta de spinning',
                'Bike indoor; Ciclismo indoor',
            ],
            equipment: ['bike'],
            commonness: 2,
            steps: {
                pedal: [
                    'Lean forward to the handlebars with a long back and vary resistance and cadence in blocks.',
                    'Inclínate hacia el manubrio con la espalda recta y varía resistencia y cadencia por tramos.',
                    'Incline-se até o guidão com a coluna alongada e varie a carga e a cadência em blocos.',
                ],
            },
            cue: [
                'Keep enough resistance on that you never bounce in the saddle.',
                'Usa resistencia suficiente para no rebotar en el asiento.',
                'Use carga suficiente para não quicar no selim.',
            ],
        },
        {
            id: 'air-bike',
            name: ['Air bike', 'Bicicleta de aire', 'Air bike'],
            aka: [
                'Assault bike; Echo bike; Fan bike; Airdyne',
                'Assault bike; Air bike',
                'Assault bike; Bicicleta de ar',
            ],
            equipment: ['bike'],
            commonness: 2,
            secondaryMuscles: ['glutes', 'chest', 'lats', 'triceps'],
            strains: ['knee', 'shoulder'],
            defaults: { sets: 6, workS: 30, restS: 60 },
            steps: {
                pedal: [
                    'Push and pull the handles as you drive the pedals.',
                    'Empuja y tira de las palancas mientras pedaleas con fuerza.',
                    'Empurre e puxe as alavancas enquanto pedala forte.',
                ],
            },
            cue: STEADY_PACE,
        },
        {
            id: 'cycling',
            name: ['Cycling', 'Ciclismo', 'Ciclismo'],
            aka: [
                'Bike; Bike ride; Outdoor cycling; Road cycling',
                'Andar en bicicleta; Bici',
                'Pedalar; Pedal; Andar de bicicleta',
            ],
            equipment: ['bike'],
            commonness: 2,
            steps: {
                pedal: [
                    'Put on a helmet and ride in a gear that lets your legs spin easily.',
                    'Ponte el casco y rueda con una marcha que te deje pedalear con soltura.',
                    'Coloque o capacete e use uma marcha que deixe as pernas girarem soltas.',
                ],
            },
        },
    ],
});
