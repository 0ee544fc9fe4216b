import { defineFamily } from '../../family';
import { SHOULDERS_DOWN } from '../advice';
import { EASE_OFF } from './phrases';

export const ergometer = defineFamily({
    id: 'ergometer',
    pattern: 'cardio',
    muscleGroup: 'cardio',
    mainMuscles: ['quads', 'lats', 'upperBack'],
    secondaryMuscles: ['glutes', 'hamstrings', 'biceps', 'abs'],
    strains: ['lowerBack'],
    level: 'beginner',
    measure: 'distance',
    defaults: { sets: 1, distanceM: 1000, workS: 270, restS: 90 },
    position: 'seated',
    steps: {
        setup: [
            'Strap in your feet and take the handle with your arms long and shins vertical.',
            'Ajusta los pies y toma el agarre con los brazos estirados y las tibias verticales.',
            'Prenda os pés e segure o puxador com os braços estendidos e as canelas na vertical.',
        ],
        drive: [
            'Push with your legs, lean back slightly, then pull the handle to your lower ribs.',
            'Empuja con las piernas, inclínate un poco atrás y lleva el agarre a las costillas bajas.',
            'Empurre com as pernas, incline-se um pouco para trás e traga o puxador até as costelas.',
        ],
        recover: [
            'Return in reverse order: arms, torso, then knees.',
            'Regresa en orden inverso: brazos, torso y rodillas.',
            'Volte na ordem inversa: braços, tronco e joelhos.',
        ],
    },
    cue: [
        'Drive hard and take twice as long to come back.',
        'Empuja con fuerza y tarda el doble en volver.',
        'Empurre forte e leve o dobro do tempo para voltar.',
    ],
    mistake: [
        'Pulling with the arms before the legs have pushed.',
        'Tirar con los brazos antes de empujar con las piernas.',
        'Puxar com os braços antes de empurrar com as pernas.',
    ],
    variants: [
        {
            id: 'rowing-machine',
            name: ['Rowing machine', 'Remo ergómetro', 'Remo ergômetro'],
            aka: [
                'Rower; Indoor rowing; Erg; Row erg; Rowing (machine); Hyrox rowing',
                'Máquina de remo; Remoergómetro; Remo indoor; Remadora',
                'Remo indoor; Remo seco; Simulador de remo; Ergómetro de remo',
            ],
            equipment: ['rower'],
            commonness: 2,
        },
        {
            id: 'ski-erg',
            name: ['SkiErg', 'SkiErg', 'SkiErg'],
            aka: [
                'Ski erg; Ski machine; Ski ergometer; Hyrox SkiErg',
                'Máquina de esquí; Ergómetro de esquí',
                'Simulador de esqui; Esqui ergômetro',
            ],
            equipment: ['skiErg'],
            commonness: 2,
            mainMuscles: ['lats', 'abs'],
            secondaryMuscles: ['triceps', 'glutes', 'hamstrings'],
            strains: ['shoulder', 'lowerBack'],
            position: 'standing',
            steps: {
                setup: [
                    'Face the machine and hold the handles just above your head.',
                    'Colócate frente a la máquina y toma los agarres justo por encima de la cabeza.',
                    'Fique de frente para o aparelho e segure as manoplas logo acima da cabeça.',
                ],
                drive: [
                    'Hinge at the hips, soften your knees and drive the handles down past your thighs.',
                    'Flexiona la cadera y un poco las rodillas, y baja los agarres hasta pasar los muslos.',
                    'Flexione o quadril e um pouco os joelhos, puxando as manoplas até passarem das coxas.',
                ],
                recover: [
                    'Stand tall again as your arms rise.',
                    'Vuelve a erguirte mientras suben los brazos.',
                    'Volte a ficar em pé enquanto os braços sobem.',
                ],
            },
            cue: [
                'Drop your body weight onto the handles.',
                'Deja caer el peso del cuerpo sobre los agarres.',
                'Jogue o peso do corpo sobre as manoplas.',
            ],
            mistake: [
                'Squatting deep and pulling only with the arms.',
                'Hacer una sentadilla profunda y tirar solo con los brazos.',
                'Agachar demais e puxar só com os braços.',
            ],
        },
        {
            id: 'arm-ergometer',
            name: ['Arm ergometer', 'Ergómetro de brazos', 'Ergômetro de braços'],
            aka: [
                'Arm bike; Upper-body ergometer; UBE',
                'Bicicleta de brazos',
                'Bicicleta de braço',
            ],
            equipment: ['cardioMachine'],
            commonness: 4,
            mainMuscles: ['frontDelts', 'triceps'],
            secondaryMuscles: ['biceps', 'upperBack', 'chest'],
            strains: ['shoulder'],
            measure: 'time',
            defaults: { sets: 1, workS: 600, restS: 60 },
            steps: {
                setup: [
                    'Sit with the crank at chest height and take both handles.',
                    'Siéntate con el eje a la altura del pecho y toma los dos agarres.',
                    'Sente-se com o eixo na altura do peito e segure as duas manoplas.',
                ],
                drive: [
                    'Turn the cranks smoothly, pushing with one arm as the other pulls.',
                    'Gira las manivelas con fluidez: un brazo empuja mientras el otro tira.',
                    'Gire as manivelas de forma contínua: um braço empurra enquanto o outro puxa.',
                ],
                recover: EASE_OFF,
            },
            cue: SHOULDERS_DOWN,
            mistake: [
                'Sitting so far away that the elbows lock.',
                'Sentarse tan lejos que se bloqueen los codos.',
                'Sentar tão longe que os cotovelos travem.',
            ],
        },
    ],
});
