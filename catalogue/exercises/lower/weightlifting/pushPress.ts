import { defineFamily } from '../../family';
import { COMPOUND, POWER, STRENGTH } from '../doses';
import {
    DUMBBELLS_RACKED,
    DUMBBELL_RACKED,
    KETTLEBELLS_RACKED,
    KETTLEBELL_RACKED,
} from '../phrases/holds';
import { TIPPING_SIDEWAYS } from '../phrases/squats';
import {
    BAR_ON_SHOULDERS,
    DIP,
    DIPPING_FORWARD,
    LANDMINE_AT_SHOULDER,
    LEGS_THEN_ARMS,
    LEG_DRIVE,
    PRESSING_EARLY,
    STRAIGHT_DOWN_STRAIGHT_UP,
    WIDE_BAR_ON_BACK,
} from '../phrases/weightlifting';

export const pushPress = defineFamily({
    id: 'push-press',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts', 'triceps'],
    secondaryMuscles: ['sideDelts', 'quads', 'glutes', 'abs'],
    strains: ['shoulder', 'wrist', 'lowerBack'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: COMPOUND,
    steps: {
        hold: BAR_ON_SHOULDERS,
        dip: DIP,
        drive: LEG_DRIVE,
        press: [
            'Keep your legs straight and press the weight to lockout overhead.',
            'Con las piernas ya estiradas, termina de empujar el peso por encima de la cabeza.',
            'Com as pernas já estendidas, termine de empurrar o peso acima da cabeça.',
        ],
        finish: [
            'Lower it under control and cushion it with your knees.',
            'Bájalo con control y amortigua con las rodillas.',
            'Desça-o com controle e amorteça com os joelhos.',
        ],
    },
    cue: STRAIGHT_DOWN_STRAIGHT_UP,
    mistake: DIPPING_FORWARD,
    variants: [
        {
            id: 'barbell-push-press',
            name: ['Barbell push press', 'Push press con barra', 'Push press com barra'],
            aka: [
                'Push press',
                'Push press; Press con impulso; Empuje de fuerza',
                'Push press; Desenvolvimento com impulso',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 2,
            defaults: STRENGTH,
        },
        {
            id: 'behind-the-neck-push-press',
            name: [
                'Behind-the-neck push press',
                'Push press tras nuca',
                'Push press por trás da nuca',
            ],
            aka: [
                'Snatch push press',
                'Push press con agarre de arranque',
                'Push press com pegada de arranco',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            strains: ['shoulder', 'wrist', 'neck', 'lowerBack'],
            level: 'advanced',
            grip: 'wide',
            defaults: POWER,
            steps: { hold: WIDE_BAR_ON_BACK },
        },
        {
            id: 'dumbbell-push-press',
            name: ['Dumbbell push press', 'Push press con mancuernas', 'Push press com halteres'],
            equipment: ['dumbbell'],
            commonness: 2,
            steps: { hold: DUMBBELLS_RACKED },
        },
        {
            id: 'one-arm-dumbbell-push-press',
            name: [
                'One-arm dumbbell push press',
                'Push press con una mancuerna',
                'Push press unilateral com halter',
            ],
            equipment: ['dumbbell'],
            side: 'one',
            steps: { hold: DUMBBELL_RACKED },
            mistake: TIPPING_SIDEWAYS,
        },
        {
            id: 'kettlebell-push-press',
            name: [
                'Kettlebell push press',
                'Push press con pesa rusa',
                'Push press com kettlebell',
            ],
            aka: [
                'One-arm kettlebell push press',
                'Push press con kettlebell',
                'Push press unilateral com kettlebell',
            ],
            equipment: ['kettlebell'],
            side: 'one',
            steps: { hold: KETTLEBELL_RACKED },
        },
        {
            id: 'double-kettlebell-push-press',
            name: [
                'Double kettlebell push press',
                'Push press con dos pesas rusas',
                'Push press com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            steps: { hold: KETTLEBELLS_RACKED },
        },
        {
            id: 'landmine-push-press',
            name: ['Landmine push press', 'Push press con landmine', 'Push press no landmine'],
            aka: [
                'Single-arm linear jammer',
                'Press landmine con impulso',
                'Desenvolvimento no landmine com impulso',
            ],
            equipment: ['landmine', 'barbell'],
            commonness: 4,
            side: 'one',
            steps: {
                hold: LANDMINE_AT_SHOULDER,
                press: [
                    'Press it up and forward until your arm is straight.',
                    'Empújalo arriba y al frente hasta estirar el brazo.',
                    'Empurre-o para cima e para a frente até estender o braço.',
                ],
            },
            cue: LEGS_THEN_ARMS,
            mistake: PRESSING_EARLY,
        },
    ],
});
