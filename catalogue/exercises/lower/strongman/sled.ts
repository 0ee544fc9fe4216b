import { defineFamily } from '../../family';
import { SHORT_HAUL } from '../doses';

export const sled = defineFamily({
    id: 'sled',
    pattern: 'carry',
    muscleGroup: 'fullBody',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['calves', 'hamstrings', 'abs'],
    strains: ['knee', 'ankle'],
    level: 'beginner',
    position: 'standing',
    measure: 'distance',
    defaults: SHORT_HAUL,
    steps: {
        setup: [
            "Grip the sled's posts at about chest height.",
            'Agarra los postes del trineo más o menos a la altura del pecho.',
            'Segure as hastes do trenó mais ou menos na altura do peito.',
        ],
        lean: [
            'Lean forward in one line from head to heel.',
            'Inclínate hacia delante formando una línea de la cabeza al talón.',
            'Incline-se para a frente formando uma linha da cabeça ao calcanhar.',
        ],
        move: [
            'Drive off the balls of your feet with strong, steady steps.',
            'Avanza con pasos fuertes y constantes, empujando con la punta de los pies.',
            'Avance com passos fortes e constantes, empurrando com a ponta dos pés.',
        ],
    },
    cue: ['Keep the sled moving.', 'Que el trineo no se detenga.', 'Não deixe o trenó parar.'],
    mistake: [
        'Standing too upright to push the floor back.',
        'Ir con el cuerpo tan vertical que se pierda el empuje.',
        'Ficar com o corpo tão vertical que a passada perca força.',
    ],
    variants: [
        {
            id: 'sled-push',
            name: ['Sled push', 'Empuje de trineo', 'Empurrar trenó'],
            aka: [
                'Prowler push; Hyrox sled push',
                'Sled push; Empujar trineo',
                'Sled push; Empurrada de trenó',
            ],
            equipment: ['sled'],
            commonness: 2,
            secondaryMuscles: ['calves', 'hamstrings', 'abs', 'frontDelts', 'triceps'],
        },
        {
            id: 'sled-pull',
            name: ['Sled pull', 'Arrastre de trineo con cuerda', 'Puxar trenó com corda'],
            aka: [
                'Rope sled pull; Hyrox sled pull; Hand-over-hand sled pull',
                'Sled pull; Jalón de trineo; Tirón de trineo',
                'Sled pull; Puxada de trenó',
            ],
            equipment: ['sled'],
            commonness: 2,
            mainMuscles: ['lats', 'upperBack', 'glutes'],
            secondaryMuscles: ['biceps', 'forearms', 'hamstrings', 'quads'],
            strains: ['lowerBack', 'shoulder', 'elbow'],
            steps: {
                setup: [
                    'Face the sled from the far end of its rope and take up the slack.',
                    'Ponte frente al trineo, en el extremo de la cuerda, y ténsala.',
                    'Fique de frente para o trenó, na ponta da corda, e estique-a.',
                ],
                lean: [
                    'Bend your knees and sit your weight back.',
                    'Flexiona las rodillas y echa el peso hacia atrás.',
                    'Flexione os joelhos e jogue o peso para trás.',
                ],
                move: [
                    'Haul the rope hand over hand until the sled reaches you.',
                    'Tira de la cuerda con una mano tras otra hasta que llegue el trineo.',
                    'Puxe a corda com uma mão após a outra até o trenó chegar.',
                ],
            },
            mistake: [
                'Pulling with the arms alone and a rounded back.',
                'Tirar solo con los brazos y con la espalda redondeada.',
                'Puxar só com os braços e com as costas arredondadas.',
            ],
        },
    ],
});
