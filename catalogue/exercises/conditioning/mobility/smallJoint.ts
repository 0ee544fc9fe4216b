import { defineFamily } from '../../family';
import { FORCING_RANGE } from '../advice';
import {
    ALL_FOURS,
    ON_ONE_LEG,
    RETURN_AND_SWITCH,
    RETURN_SLOWLY,
    REVERSE_HALFWAY,
    STAND_RELAXED,
} from '../phrases';
import { COMFORTABLE_RANGE } from './phrases';

export const smallJointMobility = defineFamily({
    id: 'small-joint-mobility',
    pattern: 'mobility',
    muscleGroup: 'neck',
    mainMuscles: ['neck'],
    secondaryMuscles: ['traps'],
    strains: [],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 15 },
    position: 'standing',
    steps: { setup: STAND_RELAXED, move: null, finish: REVERSE_HALFWAY },
    cue: COMFORTABLE_RANGE,
    mistake: FORCING_RANGE,
    variants: [
        {
            id: 'neck-half-circles',
            name: ['Neck half circles', 'Semicírculos de cuello', 'Semicírculos com o pescoço'],
            aka: ['Neck rolls; Neck circles', 'Círculos de cuello', 'Circundução do pescoço'],
            equipment: ['bodyweight'],
            strains: ['neck'],
            steps: {
                move: [
                    'Tip one ear to your shoulder and roll your chin down across your chest.',
                    'Acerca una oreja al hombro y pasa la barbilla por delante del pecho.',
                    'Aproxime uma orelha do ombro e passe o queixo pela frente do peito.',
                ],
                finish: [
                    'Carry on to the other shoulder, then go back.',
                    'Sigue hasta el otro hombro y regresa.',
                    'Continue até o outro ombro e volte.',
                ],
            },
        },
        {
            id: 'neck-rotation',
            name: ['Neck rotation', 'Giros de cuello', 'Rotação do pescoço'],
            aka: ['Head turns', 'Rotación cervical', 'Rotação cervical'],
            equipment: ['bodyweight'],
            strains: ['neck'],
            side: 'alternating',
            steps: {
                move: [
                    'Turn your head slowly to look over one shoulder.',
                    'Gira la cabeza despacio para mirar por encima de un hombro.',
                    'Gire a cabeça devagar para olhar por cima de um ombro.',
                ],
                finish: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'chin-tuck',
            name: ['Chin tuck', 'Retracción de barbilla', 'Retração do queixo'],
            aka: ['Neck retraction', 'Retracción cervical', 'Retração cervical'],
            equipment: ['bodyweight'],
            measure: 'reps',
            defaults: { sets: 2, reps: 10, workS: 40, restS: 15 },
            steps: {
                move: [
                    'Glide your head straight back, as if making a double chin.',
                    'Desliza la cabeza hacia atrás, como si sacaras papada.',
                    'Deslize a cabeça para trás, como se fizesse uma papada.',
                ],
                finish: [
                    'Hold for two seconds and release.',
                    'Aguanta dos segundos y suelta.',
                    'Segure por dois segundos e solte.',
                ],
            },
        },
        {
            id: 'wrist-circles',
            name: ['Wrist circles', 'Círculos de muñecas', 'Círculos com os punhos'],
            aka: [
                'Wrist rotations',
                'Rotación de muñecas',
                'Rotação de punhos; Rotação dos pulsos',
            ],
            equipment: ['bodyweight'],
            muscleGroup: 'forearms',
            mainMuscles: ['forearms'],
            secondaryMuscles: [],
            steps: {
                move: [
                    'Hold your forearms out in front of you and circle your hands slowly.',
                    'Con los antebrazos quietos al frente, gira las manos despacio.',
                    'Com os antebraços parados à frente, gire as mãos devagar.',
                ],
            },
        },
        {
            id: 'elbow-circles',
            name: ['Elbow circles', 'Círculos de codos', 'Círculos com os cotovelos'],
            equipment: ['bodyweight'],
            commonness: 4,
            muscleGroup: 'forearms',
            mainMuscles: ['biceps', 'triceps'],
            secondaryMuscles: ['forearms'],
            steps: {
                move: [
                    'Hold your upper arms out to the sides and circle your forearms.',
                    'Abre los brazos a los lados y gira los antebrazos en círculo.',
                    'Abra os braços para os lados e gire os antebraços em círculo.',
                ],
            },
        },
        {
            id: 'quadruped-wrist-rocks',
            name: [
                'Quadruped wrist rocks',
                'Balanceo de muñecas en cuadrupedia',
                'Mobilidade de punhos em quatro apoios',
            ],
            equipment: ['bodyweight'],
            muscleGroup: 'forearms',
            mainMuscles: ['forearms'],
            secondaryMuscles: [],
            strains: ['wrist'],
            position: 'quadruped',
            steps: {
                setup: ALL_FOURS,
                move: [
                    'With your palms flat, rock your shoulders forward past your wrists.',
                    'Sin despegar las palmas, lleva los hombros por delante de las muñecas.',
                    'Sem tirar as palmas do chão, leve os ombros à frente dos punhos.',
                ],
                finish: RETURN_SLOWLY,
            },
        },
        {
            id: 'ankle-circles',
            name: ['Ankle circles', 'Círculos de tobillo', 'Círculos com o tornozelo'],
            aka: ['Ankle rotations', 'Rotación de tobillos', 'Rotação de tornozelo'],
            equipment: ['bodyweight'],
            muscleGroup: 'calves',
            mainMuscles: ['shins', 'calves'],
            secondaryMuscles: [],
            defaults: { sets: 2, workS: 20, restS: 10 },
            side: 'one',
            steps: {
                setup: ON_ONE_LEG,
                move: [
                    'Draw big, slow circles with the toes of the lifted foot.',
                    'Dibuja círculos amplios y lentos con la punta del pie elevado.',
                    'Desenhe círculos grandes e lentos com a ponta do pé elevado.',
                ],
            },
        },
        {
            id: 'knee-to-wall-ankle-rocks',
            name: [
                'Knee-to-wall ankle rocks',
                'Movilidad de tobillo contra la pared',
                'Mobilidade de tornozelo na parede',
            ],
            aka: [
                'Ankle dorsiflexion rocks; Ankle mobility',
                'Dorsiflexión de tobillo',
                'Dorsiflexão de tornozelo',
            ],
            equipment: ['bodyweight'],
            muscleGroup: 'calves',
            mainMuscles: ['calves'],
            secondaryMuscles: ['shins'],
            strains: ['ankle'],
            measure: 'reps',
            defaults: { sets: 2, reps: 10, workS: 30, restS: 15 },
            position: 'halfKneeling',
            side: 'one',
            steps: {
                setup: [
                    "Kneel on one knee with your front toes a hand's width from a wall.",
                    'Apoya una rodilla y deja el pie adelantado a unos diez centímetros de la pared.',
                    'Apoie um joelho e deixe o pé da frente a uns dez centímetros da parede.',
                ],
                move: [
                    'Push your front knee towards the wall without lifting the heel.',
                    'Lleva la rodilla hacia la pared sin levantar el talón.',
                    'Leve o joelho em direção à parede sem levantar o calcanhar.',
                ],
                finish: RETURN_SLOWLY,
            },
        },
        {
            id: 'knee-circles',
            name: ['Knee circles', 'Círculos de rodillas', 'Círculos com os joelhos'],
            equipment: ['bodyweight'],
            muscleGroup: 'quads',
            mainMuscles: ['quads'],
            secondaryMuscles: ['calves'],
            strains: ['knee'],
            steps: {
                setup: [
                    'Stand with your feet together and your hands on your bent knees.',
                    'Junta los pies y apoya las manos en las rodillas flexionadas.',
                    'Junte os pés e apoie as mãos nos joelhos flexionados.',
                ],
                move: [
                    'Draw small circles with both knees.',
                    'Dibuja círculos pequeños con las dos rodillas.',
                    'Desenhe pequenos círculos com os dois joelhos.',
                ],
            },
        },
    ],
});
