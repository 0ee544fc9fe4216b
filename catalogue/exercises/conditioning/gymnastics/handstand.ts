import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ARCHING_BACK, PUSH_FLOOR_AWAY } from '../advice';
import { HOLD_AND_BREATHE, KICK_UP_TO_WALL, STAY_IN_POSE } from '../phrases';

const PLANK_AT_WALL: Translated = [
    'Start in a high plank with your feet against a wall.',
    'Colócate en plancha alta con los pies contra la pared.',
    'Fique em prancha alta com os pés encostados na parede.',
];

const WALK_UP_WALL: Translated = [
    'Walk your feet up and your hands in until your chest is near the wall.',
    'Sube los pies y acerca las manos hasta que el pecho quede cerca de la pared.',
    'Suba os pés e aproxime as mãos até o peito ficar perto da parede.',
];

export const handstand = defineFamily({
    id: 'handstand',
    pattern: 'gymnastics',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts', 'traps'],
    secondaryMuscles: ['triceps', 'abs', 'forearms'],
    strains: ['wrist', 'shoulder'],
    level: 'advanced',
    measure: 'time',
    defaults: { sets: 3, workS: 20, restS: 75 },
    position: 'inverted',
    steps: {
        setup: [
            'Place your hands on the floor shoulder-width apart, fingers spread.',
            'Apoya las manos en el suelo al ancho de los hombros, con los dedos abiertos.',
            'Apoie as mãos no chão na largura dos ombros, com os dedos abertos.',
        ],
        rise: [
            'Kick up until your feet, hips and shoulders are stacked over your hands.',
            'Impúlsate hasta alinear pies, cadera y hombros sobre las manos.',
            'Dê impulso até alinhar pés, quadril e ombros sobre as mãos.',
        ],
        hold: [
            'Balance with your fingertips, then step down one leg at a time.',
            'Equilíbrate con los dedos y baja una pierna después de la otra.',
            'Equilibre-se com os dedos e desça uma perna de cada vez.',
        ],
    },
    cue: PUSH_FLOOR_AWAY,
    mistake: ARCHING_BACK,
    variants: [
        {
            id: 'handstand',
            name: ['Handstand', 'Parada de manos', 'Parada de mãos'],
            aka: ['Freestanding handstand; Handstand hold', 'Pino; Vertical', 'Bananeira; Pino'],
            equipment: ['bodyweight'],
        },
        {
            id: 'wall-handstand',
            name: ['Wall handstand', 'Parada de manos en la pared', 'Parada de mãos na parede'],
            aka: ['Wall handstand hold', 'Pino contra la pared', 'Pino na parede'],
            equipment: ['bodyweight'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 30, restS: 75 },
            steps: {
                setup: KICK_UP_TO_WALL,
                rise: [
                    'Lock your elbows and rest only your heels on the wall.',
                    'Bloquea los codos y apoya solo los talones en la pared.',
                    'Trave os cotovelos e encoste só os calcanhares na parede.',
                ],
                hold: HOLD_AND_BREATHE,
            },
        },
        {
            id: 'chest-to-wall-handstand',
            name: [
                'Chest-to-wall handstand',
                'Parada de manos de cara a la pared',
                'Parada de mãos de frente para a parede',
            ],
            aka: ['Wall-facing handstand', 'Pino de cara a la pared', ''],
            equipment: ['bodyweight'],
            commonness: 4,
            level: 'intermediate',
            steps: {
                setup: PLANK_AT_WALL,
                rise: WALK_UP_WALL,
                hold: [
                    'Hold with only your toes touching, then walk back down.',
                    'Aguanta tocando solo con las puntas de los pies y baja caminando.',
                    'Sustente encostando só as pontas dos pés e desça caminhando.',
                ],
            },
        },
        {
            id: 'wall-walk',
            name: ['Wall walk', 'Wall walk', 'Wall walk'],
            aka: ['Wall climb', 'Caminata en pared; Subida por la pared', ''],
            equipment: ['bodyweight'],
            level: 'intermediate',
            measure: 'reps',
            defaults: { sets: 3, reps: 3, workS: 40, restS: 90 },
            steps: {
                setup: PLANK_AT_WALL,
                rise: WALK_UP_WALL,
                hold: [
                    'Walk back out to the plank in small steps.',
                    'Regresa a la plancha con pasos cortos.',
                    'Volte à prancha com passos curtos.',
                ],
            },
        },
        {
            id: 'handstand-shoulder-tap',
            name: [
                'Handstand shoulder tap',
                'Toques de hombro en parada de manos',
                'Toque no ombro em parada de mãos',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            measure: 'reps',
            defaults: { sets: 3, reps: 10, workS: 25, restS: 90 },
            side: 'alternating',
            steps: {
                setup: PLANK_AT_WALL,
                rise: WALK_UP_WALL,
                hold: [
                    'Shift onto one hand, tap your shoulder with the other and change sides.',
                    'Carga el peso en una mano, tócate el hombro con la otra y cambia de lado.',
                    'Passe o peso para uma mão, toque o ombro com a outra e troque de lado.',
                ],
            },
        },
        {
            id: 'handstand-walk',
            name: ['Handstand walk', 'Caminata de manos', 'Caminhada em parada de mãos'],
            aka: ['HS walk; HSW', 'Caminar haciendo el pino', 'Andar de bananeira'],
            equipment: ['bodyweight'],
            measure: 'distance',
            defaults: { sets: 4, distanceM: 10, workS: 25, restS: 90 },
            steps: {
                hold: [
                    'Let your feet tip slightly ahead and follow them with short steps of the hands.',
                    'Deja que los pies se adelanten un poco y síguelos con pasos cortos de las manos.',
                    'Deixe os pés passarem um pouco à frente e siga-os com passos curtos das mãos.',
                ],
            },
        },
        {
            id: 'headstand',
            name: ['Headstand', 'Parada de cabeza', 'Parada de cabeça'],
            aka: [
                'Sirsasana; Supported headstand',
                'Sirsasana; Pino de cabeza',
                'Sirsasana; Invertida sobre a cabeça',
            ],
            equipment: ['bodyweight'],
            strains: ['neck', 'shoulder'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Kneel, set your forearms and the crown of your head down, and lace your fingers behind it.',
                    'De rodillas, apoya los antebrazos y la coronilla, y entrelaza los dedos detrás de la cabeza.',
                    'De joelhos, apoie os antebraços e o topo da cabeça, e entrelace os dedos atrás dela.',
                ],
                rise: [
                    'Walk your feet in, tuck your knees and slowly straighten your legs upward.',
                    'Acerca los pies, recoge las rodillas y estira despacio las piernas hacia arriba.',
                    'Aproxime os pés, recolha os joelhos e estenda as pernas devagar para cima.',
                ],
                hold: STAY_IN_POSE,
            },
            mistake: [
                'Taking the weight on the neck instead of the forearms.',
                'Cargar el peso en el cuello y no en los antebrazos.',
                'Jogar o peso no pescoço, e não nos antebraços.',
            ],
        },
        {
            id: 'crow-pose',
            name: ['Crow pose', 'Postura del cuervo', 'Postura do corvo'],
            aka: [
                'Frog stand; Bakasana; Kakasana',
                'Bakasana; Parada de rana',
                'Bakasana; Parada do sapo',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['frontDelts', 'triceps'],
            secondaryMuscles: ['abs', 'forearms'],
            level: 'intermediate',
            position: 'support',
            steps: {
                rise: [
                    'Bend your elbows, rest your knees on your upper arms and lean until your feet lift.',
                    'Flexiona los codos, apoya las rodillas en los brazos e inclínate hasta despegar los pies.',
                    'Flexione os cotovelos, apoie os joelhos nos braços e incline-se até os pés saírem do chão.',
                ],
            },
            mistake: [
                'Jumping into the balance instead of leaning.',
                'Entrar de un salto en vez de inclinarse.',
                'Entrar com um salto em vez de se inclinar.',
            ],
        },
    ],
});
