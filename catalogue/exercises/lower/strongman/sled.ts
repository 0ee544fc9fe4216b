import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BALLISTIC, SHORT_HAUL } from '../doses';
import { HIPS_SQUARE } from '../phrases/lunges';
import { CHEST_DROPS } from '../phrases/squats';

const LEAN_INTO_SLED: Translated = [
    'Lean forward in one line from head to heel.',
    'Inclínate hacia delante formando una línea de la cabeza al talón.',
    'Incline-se para a frente formando uma linha da cabeça ao calcanhar.',
];

const ARMS_ALONE: Translated = [
    'Pulling with the arms alone and a rounded back.',
    'Tirar solo con los brazos y con la espalda redondeada.',
    'Puxar só com os braços e com as costas arredondadas.',
];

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
            'Face the sled and hold its straps with long arms.',
            'Ponte frente al trineo y sujeta las correas con los brazos estirados.',
            'Fique de frente para o trenó e segure as fitas com os braços estendidos.',
        ],
        lean: [
            'Bend your knees and sit your weight back.',
            'Flexiona las rodillas y echa el peso hacia atrás.',
            'Flexione os joelhos e jogue o peso para trás.',
        ],
        move: [
            'Drive off the balls of your feet with strong, steady steps.',
            'Avanza con pasos fuertes y constantes, empujando con la punta de los pies.',
            'Avance com passos fortes e constantes, empurrando com a ponta dos pés.',
        ],
    },
    cue: ['Keep the sled moving.', 'Que el trineo no se detenga.', 'Não deixe o trenó parar.'],
    mistake: [
        'Standing so upright that the legs lose their drive.',
        'Erguirse tanto que las piernas pierdan empuje.',
        'Erguer tanto o tronco que as pernas percam força.',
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
            steps: {
                setup: [
                    "Grip the sled's posts at about chest height.",
                    'Agarra los postes del trineo más o menos a la altura del pecho.',
                    'Segure as hastes do trenó mais ou menos na altura do peito.',
                ],
                lean: LEAN_INTO_SLED,
            },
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
                move: [
                    'Haul the rope hand over hand until the sled reaches you.',
                    'Tira de la cuerda con una mano tras otra hasta que llegue el trineo.',
                    'Puxe a corda com uma mão após a outra até o trenó chegar.',
                ],
            },
            mistake: ARMS_ALONE,
        },
        {
            id: 'low-handle-sled-push',
            name: [
                'Low-handle sled push',
                'Empuje de trineo con agarre bajo',
                'Empurrar trenó com pegada baixa',
            ],
            aka: ['Low prowler push; Prowler sprint', 'Empuje bajo de trineo', 'Sled push baixo'],
            equipment: ['sled'],
            strains: ['knee', 'ankle', 'shoulder'],
            level: 'intermediate',
            steps: {
                setup: [
                    "Grip the sled's low handles with straight arms.",
                    'Agarra las asas bajas del trineo con los brazos estirados.',
                    'Segure as alças baixas do trenó com os braços estendidos.',
                ],
                lean: [
                    'Bring your flat back almost level with the floor.',
                    'Deja la espalda recta y casi paralela al suelo.',
                    'Deixe a coluna reta e quase paralela ao chão.',
                ],
            },
            mistake: [
                'Letting the hips rise above the shoulders.',
                'Dejar que la cadera suba más que los hombros.',
                'Deixar o quadril subir mais que os ombros.',
            ],
        },
        {
            id: 'backward-sled-drag',
            name: [
                'Backward sled drag',
                'Arrastre de trineo hacia atrás',
                'Arrastar trenó de costas',
            ],
            aka: ['Reverse sled drag; Backward drag', 'Trineo marcha atrás', 'Trenó de ré'],
            equipment: ['sled'],
            muscleGroup: 'quads',
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes', 'calves', 'forearms'],
            steps: {
                move: [
                    'Walk backwards, toes first, straightening each knee fully.',
                    'Camina hacia atrás apoyando primero la punta y extendiendo bien cada rodilla.',
                    'Ande para trás apoiando primeiro a ponta do pé e estendendo bem cada joelho.',
                ],
            },
            mistake: ARMS_ALONE,
        },
        {
            id: 'forward-sled-drag',
            name: ['Forward sled drag', 'Arrastre de trineo con arnés', 'Arrastar trenó com cinto'],
            aka: [
                'Harness sled drag; Sled tow',
                'Arrastre de trineo hacia delante',
                'Tração de trenó',
            ],
            equipment: ['sled'],
            steps: {
                setup: [
                    'Face away from the sled with its strap clipped to a belt or harness.',
                    'Ponte de espaldas al trineo, con la correa enganchada a un cinturón o arnés.',
                    'Fique de costas para o trenó, com a fita presa a um cinto ou colete.',
                ],
                lean: LEAN_INTO_SLED,
            },
        },
        {
            id: 'lateral-sled-drag',
            name: ['Lateral sled drag', 'Arrastre lateral de trineo', 'Arrastar trenó de lado'],
            equipment: ['sled'],
            commonness: 4,
            muscleGroup: 'hips',
            mainMuscles: ['abductors', 'adductors', 'glutes'],
            secondaryMuscles: ['quads', 'obliques'],
            level: 'intermediate',
            side: 'one',
            steps: {
                setup: [
                    'Stand side-on to the sled with its strap clipped to a belt.',
                    'Ponte de lado al trineo, con la correa enganchada a un cinturón.',
                    'Fique de lado para o trenó, com a fita presa a um cinto.',
                ],
                lean: [
                    'Bend your knees and lean slightly away from it.',
                    'Flexiona las rodillas e inclínate un poco hacia el lado contrario.',
                    'Flexione os joelhos e incline-se um pouco para o lado oposto.',
                ],
                move: [
                    'Step sideways, pushing off the leg nearer the sled.',
                    'Avanza de lado, empujando con la pierna más cercana al trineo.',
                    'Avance de lado, empurrando com a perna mais próxima do trenó.',
                ],
            },
            cue: HIPS_SQUARE,
        },
        {
            id: 'sled-row',
            name: ['Sled row', 'Remo con trineo', 'Remada com trenó'],
            equipment: ['sled'],
            commonness: 4,
            pattern: 'horizontalPull',
            muscleGroup: 'back',
            mainMuscles: ['lats', 'upperBack'],
            secondaryMuscles: ['biceps', 'rearDelts', 'quads'],
            strains: ['lowerBack', 'shoulder'],
            measure: 'reps',
            defaults: BALLISTIC,
            steps: {
                move: [
                    'Pull your hands to your ribs, then step back until the straps are tight again.',
                    'Tira de las correas hasta las costillas y retrocede hasta volver a tensarlas.',
                    'Puxe as fitas até as costelas e recue até esticá-las de novo.',
                ],
            },
            cue: [
                'Drive your elbows back hard.',
                'Lleva los codos atrás con fuerza.',
                'Leve os cotovelos para trás com força.',
            ],
            mistake: CHEST_DROPS,
        },
    ],
});
