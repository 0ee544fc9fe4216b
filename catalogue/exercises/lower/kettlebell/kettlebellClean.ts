import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BALLISTIC, COMPOUND, HARD_REPS, POWER } from '../doses';
import { BELLS_FALL, BELL_FALLS, CRUSH_HANDLE } from '../phrases/kettlebell';
import { RUSHING_BALANCE } from '../phrases/squats';
import {
    CLEAN_ONE_BELL,
    CLEAN_TWO_BELLS,
    HIKE_ONE_BELL,
    HIKE_TWO_BELLS,
} from '../phrases/weightlifting';

const BELL_BETWEEN_FEET: Translated = [
    'Squat with a flat back and take a kettlebell from between your feet in one hand.',
    'Agáchate con la espalda recta y toma con una mano una pesa rusa situada entre los pies.',
    'Agache com a coluna reta e pegue com uma mão um kettlebell entre os pés.',
];

const PULL_BELL_TO_RACK: Translated = [
    'Stand explosively, pull it straight up and catch it on your forearm.',
    'Sube de forma explosiva, tira de ella en vertical y recíbela en el antebrazo.',
    'Suba com explosão, puxe-o na vertical e receba-o no antebraço.',
];

const BELL_TO_FLOOR: Translated = [
    'Lower the kettlebell close to your body and set it on the floor.',
    'Baja la pesa pegada al cuerpo y déjala en el suelo.',
    'Desça o kettlebell rente ao corpo e apoie-o no chão.',
];

export const kettlebellClean = defineFamily({
    id: 'kettlebell-clean',
    pattern: 'olympic',
    muscleGroup: 'fullBody',
    mainMuscles: ['glutes', 'hamstrings'],
    secondaryMuscles: ['traps', 'frontDelts', 'forearms', 'lowerBack'],
    strains: ['lowerBack', 'wrist', 'shoulder'],
    level: 'intermediate',
    position: 'standing',
    side: 'one',
    measure: 'reps',
    defaults: BALLISTIC,
    steps: {
        setup: HIKE_ONE_BELL,
        drive: [
            'Snap your hips, keep it close and punch your hand through to lock out overhead.',
            'Extiende la cadera de golpe, lleva la pesa cerca del cuerpo y termina con el brazo extendido sobre la cabeza.',
            'Estenda o quadril com explosão, mantenha o peso perto do corpo e termine com o braço estendido acima da cabeça.',
        ],
        finish: BELL_FALLS,
    },
    cue: [
        'Loosen your grip so that the handle can turn.',
        'Afloja el agarre para que el asa pueda girar.',
        'Alivie a pegada para a alça poder girar.',
    ],
    mistake: {
        oneArm: [
            'Letting the weight flip over and bang the forearm.',
            'Dejar que el peso dé la vuelta y golpee el antebrazo.',
            'Deixar o peso virar por cima e bater no antebraço.',
        ],
        bothArms: [
            'Letting the weights flip over and bang the forearms.',
            'Dejar que las pesas den la vuelta y golpeen los antebrazos.',
            'Deixar os kettlebells virarem por cima e baterem nos antebraços.',
        ],
    },
    variants: [
        {
            id: 'kettlebell-clean',
            name: ['Kettlebell clean', 'Cargada con pesa rusa', 'Clean com kettlebell'],
            aka: [
                'One-arm kettlebell clean',
                'Clean con kettlebell',
                'Clean unilateral com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
            steps: { drive: CLEAN_ONE_BELL },
        },
        {
            id: 'double-kettlebell-clean',
            name: [
                'Double kettlebell clean',
                'Cargada con dos pesas rusas',
                'Clean com dois kettlebells',
            ],
            aka: [
                'Two-arm kettlebell clean',
                'Clean con dos kettlebells',
                'Clean duplo com kettlebell',
            ],
            equipment: ['kettlebell'],
            side: 'both',
            steps: { setup: HIKE_TWO_BELLS, drive: CLEAN_TWO_BELLS, finish: BELLS_FALL },
        },
        {
            id: 'kettlebell-dead-clean',
            name: [
                'Kettlebell dead clean',
                'Cargada con pesa rusa desde el suelo',
                'Clean com kettlebell do chão',
            ],
            equipment: ['kettlebell'],
            mainMuscles: ['glutes', 'hamstrings', 'quads'],
            defaults: COMPOUND,
            steps: { setup: BELL_BETWEEN_FEET, drive: PULL_BELL_TO_RACK, finish: BELL_TO_FLOOR },
        },
        {
            id: 'kettlebell-hang-clean',
            name: [
                'Kettlebell hang clean',
                'Cargada colgante con pesa rusa',
                'Hang clean com kettlebell',
            ],
            equipment: ['kettlebell'],
            steps: {
                setup: [
                    'Hold a kettlebell in one hand and hinge until it hangs between your knees.',
                    'Sujeta una pesa rusa con una mano y lleva la cadera atrás hasta que cuelgue entre las rodillas.',
                    'Segure um kettlebell com uma mão e leve o quadril para trás até ele ficar entre os joelhos.',
                ],
                drive: PULL_BELL_TO_RACK,
                finish: [
                    'Drop it back to the hang without touching the floor.',
                    'Déjala volver entre las rodillas sin tocar el suelo.',
                    'Deixe-o voltar entre os joelhos sem tocar o chão.',
                ],
            },
        },
        {
            id: 'kettlebell-bottoms-up-clean',
            name: [
                'Kettlebell bottoms-up clean',
                'Cargada con pesa rusa invertida',
                'Clean com kettlebell invertido',
            ],
            aka: ['Bottoms-up clean', 'Clean bottoms-up', 'Clean bottoms-up'],
            equipment: ['kettlebell'],
            commonness: 4,
            mainMuscles: ['forearms', 'glutes'],
            secondaryMuscles: ['hamstrings', 'rotatorCuff', 'frontDelts'],
            defaults: HARD_REPS,
            steps: {
                drive: [
                    'Snap your hips and catch it upside down in front of your shoulder, forearm vertical.',
                    'Extiende la cadera de golpe y frena la pesa con la base hacia arriba frente al hombro, con el antebrazo vertical.',
                    'Estenda o quadril com explosão e pare o kettlebell de base para cima à frente do ombro, com o antebraço na vertical.',
                ],
            },
            cue: CRUSH_HANDLE,
            mistake: RUSHING_BALANCE,
        },
        {
            id: 'kettlebell-snatch',
            name: ['Kettlebell snatch', 'Arranque con pesa rusa', 'Snatch com kettlebell'],
            aka: [
                'One-arm kettlebell snatch',
                'Snatch con kettlebell; Arrancada con pesa rusa',
                'Arranco com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
            mainMuscles: ['glutes', 'hamstrings', 'frontDelts'],
            secondaryMuscles: ['traps', 'forearms', 'lowerBack', 'abs'],
            level: 'advanced',
        },
        {
            id: 'kettlebell-half-snatch',
            name: [
                'Kettlebell half snatch',
                'Medio arranque con pesa rusa',
                'Half snatch com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            steps: {
                finish: [
                    'Lower the kettlebell to your shoulder first, then let it swing between your legs.',
                    'Baja primero la pesa al hombro y luego déjala pasar entre las piernas.',
                    'Desça o kettlebell primeiro até o ombro e depois deixe-o passar entre as pernas.',
                ],
            },
        },
        {
            id: 'kettlebell-dead-snatch',
            name: [
                'Kettlebell dead snatch',
                'Arranque con pesa rusa desde el suelo',
                'Snatch com kettlebell do chão',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            mainMuscles: ['glutes', 'hamstrings', 'quads'],
            level: 'advanced',
            defaults: POWER,
            steps: { setup: BELL_BETWEEN_FEET, finish: BELL_TO_FLOOR },
        },
        {
            id: 'double-kettlebell-snatch',
            name: [
                'Double kettlebell snatch',
                'Arranque con dos pesas rusas',
                'Snatch com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            level: 'advanced',
            side: 'both',
            defaults: POWER,
            steps: {
                setup: HIKE_TWO_BELLS,
                drive: [
                    'Snap your hips and punch both hands through to lock out overhead.',
                    'Extiende la cadera de golpe y sube las pesas hasta extender los brazos sobre la cabeza.',
                    'Estenda o quadril com explosão e suba os kettlebells até estender os braços acima da cabeça.',
                ],
                finish: [
                    'Lower the kettlebells to your shoulders first, then let them swing between your legs.',
                    'Baja primero las pesas a los hombros y luego déjalas pasar entre las piernas.',
                    'Desça os kettlebells primeiro até os ombros e depois deixe-os passar entre as pernas.',
                ],
            },
        },
    ],
});
