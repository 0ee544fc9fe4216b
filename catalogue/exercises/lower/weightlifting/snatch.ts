import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { POWER, WEIGHTLIFTING } from '../doses';
import { WIDE_BAR_AT_HIPS } from '../phrases/hinges';
import { CHEST_DROPS, REACH_FOR_CEILING } from '../phrases/squats';
import {
    BAR_CLOSE,
    BAR_ON_BLOCKS,
    DIP,
    EARLY_ARM_BEND,
    EXPLODE,
    FIRST_PULL,
    HANG_ABOVE_KNEES,
    HANG_BELOW_KNEES,
    LOWER_AND_RESET,
    PUNCH_UNDER,
    RECOVER_FROM_SPLIT,
    SNATCH_START,
    SOFT_ELBOWS,
    SPLIT_OVERHEAD,
    STAND_AND_LOWER_BAR,
    WIDE_BAR_ON_BACK,
} from '../phrases/weightlifting';

const POWER_OVERHEAD: Translated = [
    'Catch the bar overhead on locked arms in a quarter squat.',
    'Recibe la barra sobre la cabeza, con los codos bloqueados, en un cuarto de sentadilla.',
    'Receba a barra acima da cabeça, com os cotovelos estendidos, em um quarto de agachamento.',
];

const WIDE_GRIP_OVER_BAR: Translated = [
    'Take a very wide grip, back flat and shoulders over the bar.',
    'Usa un agarre muy ancho, con la espalda recta y los hombros sobre la barra.',
    'Use uma pegada bem aberta, com a coluna reta e os ombros sobre a barra.',
];

export const snatch = defineFamily({
    id: 'snatch',
    pattern: 'olympic',
    muscleGroup: 'fullBody',
    mainMuscles: ['glutes', 'quads', 'hamstrings', 'traps'],
    secondaryMuscles: ['frontDelts', 'lowerBack', 'upperBack', 'triceps'],
    strains: ['lowerBack', 'knee', 'wrist', 'shoulder', 'elbow'],
    level: 'advanced',
    position: 'standing',
    grip: 'wide',
    measure: 'reps',
    defaults: WEIGHTLIFTING,
    steps: {
        setup: SNATCH_START,
        start: FIRST_PULL,
        pull: EXPLODE,
        receive: [
            'Drop under the bar and catch it overhead on locked arms in a full squat.',
            'Métete bajo la barra y recíbela sobre la cabeza, con los codos bloqueados, en sentadilla profunda.',
            'Entre sob a barra e receba-a acima da cabeça, com os cotovelos estendidos, em agachamento completo.',
        ],
        finish: STAND_AND_LOWER_BAR,
    },
    cue: BAR_CLOSE,
    mistake: EARLY_ARM_BEND,
    variants: [
        {
            id: 'snatch',
            name: ['Snatch', 'Arranque', 'Snatch'],
            aka: [
                'Squat snatch; Barbell snatch; Full snatch',
                'Arrancada; Snatch',
                'Arranco; Arranque',
            ],
            equipment: ['barbell'],
            commonness: 2,
        },
        {
            id: 'power-snatch',
            name: ['Power snatch', 'Arranque de potencia', 'Power snatch'],
            aka: [
                'Barbell power snatch',
                'Arrancada de potencia; Power snatch',
                'Arranco em pé; Arranco de potência',
            ],
            equipment: ['barbell'],
            commonness: 2,
            steps: { receive: POWER_OVERHEAD },
        },
        {
            id: 'hang-snatch',
            name: ['Hang snatch', 'Arranque colgante', 'Hang snatch'],
            aka: ['Hang squat snatch', 'Arrancada colgante; Hang snatch', 'Arranco suspenso'],
            equipment: ['barbell'],
            steps: { setup: WIDE_BAR_AT_HIPS, start: HANG_ABOVE_KNEES },
        },
        {
            id: 'hang-power-snatch',
            name: ['Hang power snatch', 'Arranque de potencia colgante', 'Hang power snatch'],
            aka: ['HPS', 'Arrancada de potencia colgante', 'Arranco em pé suspenso'],
            equipment: ['barbell'],
            steps: { setup: WIDE_BAR_AT_HIPS, start: HANG_ABOVE_KNEES, receive: POWER_OVERHEAD },
        },
        {
            id: 'low-hang-snatch',
            name: [
                'Low hang snatch',
                'Arranque colgante bajo las rodillas',
                'Hang snatch abaixo dos joelhos',
            ],
            aka: [
                'Hang snatch below the knees',
                'Arrancada bajo las rodillas',
                'Arranco abaixo dos joelhos',
            ],
            equipment: ['barbell'],
            commonness: 4,
            steps: { setup: WIDE_BAR_AT_HIPS, start: HANG_BELOW_KNEES },
        },
        {
            id: 'block-snatch',
            name: ['Block snatch', 'Arranque desde bloques', 'Snatch dos blocos'],
            aka: ['Snatch from blocks', 'Arrancada desde tacos', 'Arranco do cepo'],
            equipment: ['barbell', 'box'],
            commonness: 4,
            steps: { setup: BAR_ON_BLOCKS, start: WIDE_GRIP_OVER_BAR },
        },
        {
            id: 'block-power-snatch',
            name: [
                'Block power snatch',
                'Arranque de potencia desde bloques',
                'Power snatch dos blocos',
            ],
            aka: [
                'Power snatch from blocks',
                'Arrancada de potencia desde tacos',
                'Arranco em pé do cepo',
            ],
            equipment: ['barbell', 'box'],
            commonness: 4,
            steps: { setup: BAR_ON_BLOCKS, start: WIDE_GRIP_OVER_BAR, receive: POWER_OVERHEAD },
        },
        {
            id: 'muscle-snatch',
            name: ['Muscle snatch', 'Muscle snatch', 'Muscle snatch'],
            aka: ['No-dip snatch', 'Arranque sin flexión; Arrancada de fuerza', 'Arranco de força'],
            equipment: ['barbell'],
            level: 'intermediate',
            defaults: POWER,
            steps: {
                receive: [
                    'Keep your legs straight, pull your elbows high and turn the bar over to lockout.',
                    'Sin volver a flexionar las piernas, sube los codos y gira la barra hasta bloquearla arriba.',
                    'Sem voltar a flexionar as pernas, suba os cotovelos e gire a barra até travá-la no alto.',
                ],
                finish: LOWER_AND_RESET,
            },
        },
        {
            id: 'split-snatch',
            name: ['Split snatch', 'Arranque en tijera', 'Snatch em tesoura'],
            equipment: ['barbell'],
            commonness: 4,
            stance: 'split',
            steps: { receive: SPLIT_OVERHEAD, finish: RECOVER_FROM_SPLIT },
        },
        {
            id: 'snatch-balance',
            name: ['Snatch balance', 'Snatch balance', 'Snatch balance'],
            aka: [
                'Heaving snatch balance; Drop snatch',
                'Metida de arranque; Caída de arrancada',
                'Entrada de arranco',
            ],
            equipment: ['barbell', 'rack'],
            mainMuscles: ['quads', 'glutes', 'frontDelts'],
            secondaryMuscles: ['triceps', 'traps', 'abs'],
            steps: {
                setup: WIDE_BAR_ON_BACK,
                start: DIP,
                pull: [
                    'Drive with your legs just enough to unweight the bar.',
                    'Impulsa con las piernas lo justo para que la barra flote.',
                    'Impulsione com as pernas só o bastante para a barra flutuar.',
                ],
            },
            cue: PUNCH_UNDER,
            mistake: SOFT_ELBOWS,
        },
        {
            id: 'sots-press',
            name: ['Sots press', 'Press Sots', 'Sots press'],
            aka: [
                'Press in snatch; Snatch press in squat',
                'Press en sentadilla de arranque',
                'Desenvolvimento no agachamento',
            ],
            equipment: ['barbell'],
            commonness: 4,
            pattern: 'verticalPush',
            muscleGroup: 'shoulders',
            mainMuscles: ['frontDelts', 'triceps'],
            secondaryMuscles: ['upperBack', 'traps', 'quads', 'abs'],
            defaults: POWER,
            steps: {
                setup: WIDE_BAR_ON_BACK,
                start: [
                    'Sit into a full squat and stay there.',
                    'Baja a una sentadilla profunda y quédate ahí.',
                    'Desça em agachamento completo e fique lá.',
                ],
                pull: [
                    'Press the bar straight up to locked arms.',
                    'Empuja la barra en vertical hasta bloquear los codos.',
                    'Empurre a barra na vertical até estender os cotovelos.',
                ],
                receive: null,
                finish: [
                    'Lower it to your back without rising.',
                    'Bájala a la espalda sin levantarte.',
                    'Desça-a até o trapézio sem se levantar.',
                ],
            },
            cue: REACH_FOR_CEILING,
            mistake: CHEST_DROPS,
        },
    ],
});
