import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { POWER, WEIGHTLIFTING } from '../doses';
import { BAR_AT_THIGHS, GRIP_OUTSIDE_LEGS, SMITH_AT_THIGHS } from '../phrases/hinges';
import {
    BAR_CLOSE,
    BAR_ON_BLOCKS,
    CLEAN_START,
    EARLY_ARM_BEND,
    EXPLODE,
    FIRST_PULL,
    HANG_ABOVE_KNEES,
    HANG_BELOW_KNEES,
    LOWER_AND_RESET,
    RECOVER_FROM_SPLIT,
    STAND_AND_LOWER_BAR,
} from '../phrases/weightlifting';

const POWER_RACK: Translated = [
    'Whip your elbows through and catch the bar on your shoulders in a quarter squat.',
    'Pasa rápido los codos al frente y recibe la barra sobre los hombros en un cuarto de sentadilla.',
    'Gire rápido os cotovelos e receba a barra nos ombros em um quarto de agachamento.',
];

export const clean = defineFamily({
    id: 'clean',
    pattern: 'olympic',
    muscleGroup: 'fullBody',
    mainMuscles: ['glutes', 'quads', 'hamstrings', 'traps'],
    secondaryMuscles: ['lowerBack', 'upperBack', 'calves', 'forearms'],
    strains: ['lowerBack', 'knee', 'wrist', 'shoulder'],
    level: 'advanced',
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    defaults: WEIGHTLIFTING,
    steps: {
        setup: CLEAN_START,
        start: FIRST_PULL,
        pull: EXPLODE,
        receive: [
            'Whip your elbows through and catch the bar on your shoulders in a full squat.',
            'Pasa rápido los codos al frente y recibe la barra sobre los hombros en sentadilla profunda.',
            'Gire rápido os cotovelos e receba a barra nos ombros em agachamento completo.',
        ],
        finish: STAND_AND_LOWER_BAR,
    },
    cue: BAR_CLOSE,
    mistake: EARLY_ARM_BEND,
    variants: [
        {
            id: 'clean',
            name: ['Clean', 'Cargada', 'Clean'],
            aka: [
                'Squat clean; Barbell clean; Full clean',
                'Clean; Cargada completa; Cargada en sentadilla',
                'Primeiro tempo do arremesso; Squat clean',
            ],
            equipment: ['barbell'],
            commonness: 2,
        },
        {
            id: 'power-clean',
            name: ['Power clean', 'Cargada de potencia', 'Power clean'],
            aka: [
                'Barbell power clean',
                'Power clean; Cargada de fuerza; Cargada parada',
                'Clean em pé; Clean de potência',
            ],
            equipment: ['barbell'],
            commonness: 2,
            level: 'intermediate',
            steps: { receive: POWER_RACK },
        },
        {
            id: 'hang-clean',
            name: ['Hang clean', 'Cargada colgante', 'Hang clean'],
            aka: [
                'Hang squat clean; Barbell hang clean',
                'Hang clean; Cargada desde suspensión',
                'Clean suspenso; Hang squat clean',
            ],
            equipment: ['barbell'],
            commonness: 2,
            steps: { setup: BAR_AT_THIGHS, start: HANG_ABOVE_KNEES },
        },
        {
            id: 'hang-power-clean',
            name: ['Hang power clean', 'Cargada de potencia colgante', 'Hang power clean'],
            aka: ['HPC', 'Hang power clean', 'Power clean suspenso'],
            equipment: ['barbell'],
            commonness: 2,
            level: 'intermediate',
            steps: { setup: BAR_AT_THIGHS, start: HANG_ABOVE_KNEES, receive: POWER_RACK },
        },
        {
            id: 'low-hang-clean',
            name: [
                'Low hang clean',
                'Cargada colgante bajo las rodillas',
                'Hang clean abaixo dos joelhos',
            ],
            aka: ['Hang clean below the knees', 'Low hang clean', 'Low hang clean'],
            equipment: ['barbell'],
            commonness: 4,
            steps: { setup: BAR_AT_THIGHS, start: HANG_BELOW_KNEES },
        },
        {
            id: 'block-clean',
            name: ['Block clean', 'Cargada desde bloques', 'Clean dos blocos'],
            aka: ['Clean from blocks', 'Cargada desde tacos', 'Clean do cepo'],
            equipment: ['barbell', 'box'],
            commonness: 4,
            steps: { setup: BAR_ON_BLOCKS, start: GRIP_OUTSIDE_LEGS },
        },
        {
            id: 'block-power-clean',
            name: [
                'Block power clean',
                'Cargada de potencia desde bloques',
                'Power clean dos blocos',
            ],
            aka: ['Power clean from blocks', 'Power clean desde tacos', 'Power clean do cepo'],
            equipment: ['barbell', 'box'],
            commonness: 4,
            steps: { setup: BAR_ON_BLOCKS, start: GRIP_OUTSIDE_LEGS, receive: POWER_RACK },
        },
        {
            id: 'muscle-clean',
            name: ['Muscle clean', 'Muscle clean', 'Muscle clean'],
            aka: ['No-dip clean', 'Cargada sin flexión', 'Clean de força'],
            equipment: ['barbell'],
            commonness: 4,
            level: 'intermediate',
            defaults: POWER,
            steps: {
                receive: [
                    'Keep your legs straight, pull your elbows high and turn the bar onto your shoulders.',
                    'Sin volver a flexionar las piernas, sube los codos y gira la barra hasta los hombros.',
                    'Sem voltar a flexionar as pernas, suba os cotovelos e gire a barra até os ombros.',
                ],
                finish: LOWER_AND_RESET,
            },
        },
        {
            id: 'split-clean',
            name: ['Split clean', 'Cargada en tijera', 'Clean em tesoura'],
            equipment: ['barbell'],
            commonness: 4,
            stance: 'split',
            steps: {
                receive: [
                    'Jump your feet into a lunge and catch the bar on your shoulders.',
                    'Abre las piernas en tijera de un salto y recibe la barra sobre los hombros.',
                    'Salte abrindo as pernas em tesoura e receba a barra nos ombros.',
                ],
                finish: RECOVER_FROM_SPLIT,
            },
        },
        {
            id: 'smith-machine-hang-power-clean',
            name: [
                'Smith machine hang power clean',
                'Cargada de potencia colgante en máquina Smith',
                'Hang power clean no Smith',
            ],
            equipment: ['smith'],
            commonness: 4,
            defaults: POWER,
            steps: { setup: SMITH_AT_THIGHS, start: HANG_ABOVE_KNEES, receive: POWER_RACK },
        },
    ],
});
