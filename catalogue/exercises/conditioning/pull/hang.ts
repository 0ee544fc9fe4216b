import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BENDING_ELBOWS, LEGS_TIGHT, SHOULDERS_DOWN } from '../advice';
import { BELT_ON, HANG_OVERHAND, HOLD_AND_BREATHE, HOLD_THEN_SWITCH } from '../phrases';
import { HANG_BY_ONE_HAND, HANG_FROM_TOWELS, START_AT_TOP } from './phrases';

const DEPRESS_SHOULDERS: Translated = [
    'Without bending your elbows, pull your shoulder blades down.',
    'Sin flexionar los codos, lleva los omóplatos hacia abajo.',
    'Sem flexionar os cotovelos, puxe as escápulas para baixo.',
];

export const hang = defineFamily({
    id: 'hang',
    pattern: 'grip',
    muscleGroup: 'forearms',
    mainMuscles: ['forearms'],
    secondaryMuscles: ['lats', 'traps'],
    strains: ['shoulder'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 30, restS: 60 },
    position: 'hanging',
    grip: 'overhand',
    steps: {
        setup: HANG_OVERHAND,
        settle: [
            'Let your body hang long with your feet off the floor.',
            'Deja que el cuerpo cuelgue estirado, sin tocar el suelo.',
            'Deixe o corpo pender alongado, sem tocar o chão.',
        ],
        hold: HOLD_AND_BREATHE,
    },
    cue: [
        'Squeeze hard with all your fingers.',
        'Aprieta fuerte con todos los dedos.',
        'Aperte firme com todos os dedos.',
    ],
    mistake: [
        'Hanging on until the grip gives way without warning.',
        'Aguantar hasta que el agarre falle de golpe.',
        'Insistir até a pegada falhar de repente.',
    ],
    variants: [
        {
            id: 'dead-hang',
            name: ['Dead hang', 'Suspensión en barra', 'Suspensão na barra'],
            aka: [
                'Bar hang; Passive hang',
                'Colgarse de la barra; Cuelgue pasivo',
                'Pendurar na barra; Suspensão passiva',
            ],
            equipment: ['pullUpBar'],
            commonness: 2,
        },
        {
            id: 'active-hang',
            name: ['Active hang', 'Suspensión activa en barra', 'Suspensão ativa na barra'],
            equipment: ['pullUpBar'],
            muscleGroup: 'back',
            mainMuscles: ['lats', 'traps'],
            secondaryMuscles: ['forearms', 'abs'],
            defaults: { sets: 3, workS: 20, restS: 60 },
            steps: { settle: DEPRESS_SHOULDERS },
            cue: SHOULDERS_DOWN,
            mistake: BENDING_ELBOWS,
        },
        {
            id: 'scapular-pull-up',
            name: ['Scapular pull-up', 'Dominadas escapulares', 'Barra fixa escapular'],
            aka: [
                'Scapula pull; Scap pull-up',
                'Retracción escapular en barra',
                'Retração escapular na barra',
            ],
            equipment: ['pullUpBar'],
            pattern: 'mobility',
            muscleGroup: 'back',
            mainMuscles: ['traps', 'lats'],
            secondaryMuscles: ['upperBack', 'forearms'],
            measure: 'reps',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 60 },
            steps: {
                settle: DEPRESS_SHOULDERS,
                hold: [
                    'Pause, then let your shoulders rise slowly.',
                    'Haz una pausa y deja que los hombros suban despacio.',
                    'Faça uma pausa e deixe os ombros subirem devagar.',
                ],
            },
            cue: [
                'The movement is small: only your shoulder blades work.',
                'El recorrido es corto: solo se mueven los omóplatos.',
                'O movimento é curto: só as escápulas se mexem.',
            ],
            mistake: BENDING_ELBOWS,
        },
        {
            id: 'one-arm-dead-hang',
            name: ['One-arm dead hang', 'Suspensión a una mano', 'Suspensão com um braço'],
            aka: ['Single-arm hang', '', 'Suspensão unilateral'],
            equipment: ['pullUpBar'],
            level: 'advanced',
            defaults: { sets: 3, workS: 15, restS: 60 },
            side: 'one',
            steps: { setup: HANG_BY_ONE_HAND, hold: HOLD_THEN_SWITCH },
        },
        {
            id: 'weighted-dead-hang',
            name: [
                'Weighted dead hang',
                'Suspensión en barra con lastre',
                'Suspensão na barra com carga',
            ],
            equipment: ['pullUpBar', 'plate'],
            commonness: 4,
            level: 'intermediate',
            defaults: { sets: 3, workS: 20, restS: 90 },
            steps: { setup: BELT_ON, settle: HANG_OVERHAND },
        },
        {
            id: 'towel-hang',
            name: ['Towel hang', 'Suspensión con toallas', 'Suspensão com toalhas'],
            equipment: ['pullUpBar'],
            commonness: 4,
            level: 'intermediate',
            defaults: { sets: 3, workS: 20, restS: 60 },
            grip: 'neutral',
            steps: { setup: HANG_FROM_TOWELS },
        },
        {
            id: 'hangboard-hang',
            name: ['Hangboard hang', 'Suspensión en tabla de escalada', 'Suspensão no fingerboard'],
            aka: [
                'Fingerboard hang; Edge hang; Sloper hang',
                'Suspensión en regleta; Multipresa',
                'Suspensão em reglete',
            ],
            equipment: ['other'],
            commonness: 4,
            strains: ['shoulder', 'elbow', 'wrist'],
            level: 'advanced',
            defaults: { sets: 5, workS: 10, restS: 120 },
            steps: {
                setup: [
                    'With your fingers warmed up, set them half bent on an edge of the board.',
                    'Tras calentar los dedos, colócalos semiarqueados en una regleta de la tabla.',
                    'Depois de aquecer os dedos, apoie-os semiflexionados em um reglete.',
                ],
            },
            cue: [
                'Keep your shoulders active and your finger angle fixed.',
                'Mantén los hombros activos y el ángulo de los dedos fijo.',
                'Mantenha os ombros ativos e o ângulo dos dedos fixo.',
            ],
        },
        {
            id: 'flexed-arm-hang',
            name: ['Flexed-arm hang', 'Dominada isométrica', 'Barra fixa isométrica'],
            aka: [
                'Isometric pull-up hold; Chin-over-bar hold',
                'Suspensión con brazos flexionados',
                'Isometria na barra',
            ],
            equipment: ['pullUpBar'],
            pattern: 'verticalPull',
            muscleGroup: 'back',
            mainMuscles: ['lats', 'biceps'],
            secondaryMuscles: ['forearms', 'upperBack'],
            strains: ['shoulder', 'elbow'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 15, restS: 75 },
            steps: {
                setup: START_AT_TOP,
                settle: [
                    'Pull your elbows in and keep your chest close to the bar.',
                    'Pega los codos al cuerpo y mantén el pecho cerca de la barra.',
                    'Feche os cotovelos e mantenha o peito perto da barra.',
                ],
            },
            cue: SHOULDERS_DOWN,
            mistake: [
                'Resting the chin on the bar.',
                'Apoyar la barbilla en la barra.',
                'Apoiar o queixo na barra.',
            ],
        },
        {
            id: 'kip-swing',
            name: ['Kip swing', 'Balanceo de kipping', 'Balanço de kipping'],
            aka: ['Beat swing; Hollow-arch swing', 'Balanceo gimnástico', 'Kipping na barra'],
            equipment: ['pullUpBar'],
            pattern: 'gymnastics',
            muscleGroup: 'core',
            mainMuscles: ['abs', 'lats'],
            secondaryMuscles: ['forearms', 'lowerBack'],
            measure: 'reps',
            defaults: { sets: 3, reps: 10, workS: 20, restS: 60 },
            steps: {
                settle: [
                    'Push your chest through your arms as your feet go back.',
                    'Pasa el pecho entre los brazos mientras los pies van atrás.',
                    'Passe o peito entre os braços enquanto os pés vão para trás.',
                ],
                hold: [
                    'Press down on the bar and snap your feet forward, then keep the rhythm.',
                    'Empuja la barra hacia abajo, lleva los pies al frente y mantén el ritmo.',
                    'Empurre a barra para baixo, leve os pés à frente e mantenha o ritmo.',
                ],
            },
            cue: LEGS_TIGHT,
            mistake: [
                'Swinging from the hips instead of the shoulders.',
                'Balancearse desde la cadera y no desde los hombros.',
                'Balançar pelo quadril, e não pelos ombros.',
            ],
        },
    ],
});
