import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { COMPOUND, HIGH_REPS, POWER, WEIGHTLIFTING } from '../doses';
import {
    ARCHING_OVERHEAD,
    CLEAN_START,
    DIP_DRIVE_DIP,
    DOWN_IN_STAGES,
    LEGS_THEN_ARMS,
    PRESSING_EARLY,
    RECOVER_FROM_SPLIT,
    RESET_BREATH,
    SANDBAG_HANDLES,
    SOFT_ELBOWS,
    STRICT_PRESS,
} from '../phrases/weightlifting';

const FULL_CLEAN: Translated = [
    'Pull it explosively and catch it on your shoulders in a full squat.',
    'Tira de ella de forma explosiva y recíbela sobre los hombros en sentadilla profunda.',
    'Puxe-a com explosão e receba-a nos ombros em agachamento completo.',
];

export const groundToOverhead = defineFamily({
    id: 'ground-to-overhead',
    pattern: 'olympic',
    muscleGroup: 'fullBody',
    mainMuscles: ['glutes', 'quads', 'frontDelts'],
    secondaryMuscles: ['hamstrings', 'traps', 'triceps', 'lowerBack'],
    strains: ['lowerBack', 'knee', 'shoulder', 'wrist'],
    level: 'advanced',
    position: 'standing',
    measure: 'reps',
    defaults: WEIGHTLIFTING,
    steps: {
        setup: CLEAN_START,
        clean: [
            'Pull it explosively and catch it on your shoulders in a quarter squat.',
            'Tira de ella de forma explosiva y recíbela sobre los hombros en un cuarto de sentadilla.',
            'Puxe-a com explosão e receba-a nos ombros em um quarto de agachamento.',
        ],
        overhead: STRICT_PRESS,
        finish: DOWN_IN_STAGES,
    },
    cue: RESET_BREATH,
    mistake: ARCHING_OVERHEAD,
    variants: [
        {
            id: 'clean-and-jerk',
            name: ['Clean and jerk', 'Envión', 'Clean and jerk'],
            aka: [
                'C&J; Barbell clean and jerk',
                'Dos tiempos; Cargada y envión; Clean and jerk',
                'Arremesso; Clean e jerk',
            ],
            equipment: ['barbell'],
            commonness: 2,
            steps: {
                clean: FULL_CLEAN,
                overhead: [
                    'Stand, dip, drive and split your feet to catch it overhead.',
                    'Ponte de pie, flexiona las rodillas, impulsa la barra y abre las piernas en tijera para recibirla arriba.',
                    'Fique em pé, flexione os joelhos, impulsione a barra e abra as pernas em tesoura para recebê-la no alto.',
                ],
                finish: RECOVER_FROM_SPLIT,
            },
            mistake: SOFT_ELBOWS,
        },
        {
            id: 'power-clean-and-jerk',
            name: ['Power clean and jerk', 'Cargada de potencia y jerk', 'Power clean and jerk'],
            aka: [
                'Power clean and push jerk; Barbell ground to overhead',
                'Power clean y push jerk',
                'Power clean e push jerk',
            ],
            equipment: ['barbell'],
            steps: { overhead: DIP_DRIVE_DIP },
            mistake: SOFT_ELBOWS,
        },
        {
            id: 'hang-power-clean-and-jerk',
            name: [
                'Hang power clean and jerk',
                'Cargada de potencia colgante y jerk',
                'Hang power clean and jerk',
            ],
            equipment: ['barbell'],
            commonness: 4,
            steps: {
                setup: [
                    'Hold the bar at your thighs and hinge until it is just above your knees.',
                    'Sujeta la barra ante los muslos y lleva la cadera atrás hasta dejarla sobre las rodillas.',
                    'Segure a barra nas coxas e leve o quadril para trás até ela ficar logo acima dos joelhos.',
                ],
                overhead: DIP_DRIVE_DIP,
            },
            mistake: SOFT_ELBOWS,
        },
        {
            id: 'barbell-clean-and-press',
            name: [
                'Barbell clean and press',
                'Cargada y press con barra',
                'Clean e desenvolvimento com barra',
            ],
            aka: [
                'Clean and press; Power clean and press',
                'Clean and press; Cargada y press militar',
                'Clean and press',
            ],
            equipment: ['barbell'],
            commonness: 2,
            level: 'intermediate',
            defaults: POWER,
        },
        {
            id: 'cluster',
            name: ['Cluster', 'Cluster', 'Cluster'],
            aka: ['Squat clean thruster', 'Cargada con thruster', 'Clean com thruster'],
            equipment: ['barbell'],
            defaults: POWER,
            steps: {
                clean: FULL_CLEAN,
                overhead: [
                    'Stand up fast and send it overhead in the same movement.',
                    'Sube rápido y llévala sobre la cabeza en el mismo movimiento.',
                    'Suba rápido e leve-a acima da cabeça no mesmo movimento.',
                ],
            },
            cue: LEGS_THEN_ARMS,
            mistake: PRESSING_EARLY,
        },
        {
            id: 'plate-ground-to-overhead',
            name: [
                'Plate ground to overhead',
                'Ground to overhead con disco',
                'Ground to overhead com anilha',
            ],
            aka: ['Plate snatch; Plate GTOH', '', ''],
            equipment: ['plate'],
            strains: ['lowerBack', 'shoulder'],
            level: 'beginner',
            defaults: HIGH_REPS,
            steps: {
                setup: [
                    'Hold a plate by its sides and squat until its edge touches the floor.',
                    'Sujeta un disco por los lados y agáchate hasta que el borde toque el suelo.',
                    'Segure uma anilha pelas laterais e agache até a borda tocar o chão.',
                ],
                clean: [
                    'Stand up fast, bringing it up close to your body.',
                    'Sube rápido, llevándolo pegado al cuerpo.',
                    'Suba rápido, trazendo-a rente ao corpo.',
                ],
                overhead: [
                    'Carry on until it is overhead on straight arms.',
                    'Continúa hasta tenerlo sobre la cabeza con los brazos estirados.',
                    'Continue até ela ficar acima da cabeça com os braços estendidos.',
                ],
                finish: [
                    'Bring it back to the floor with a flat back.',
                    'Devuélvelo al suelo con la espalda recta.',
                    'Leve-a de volta ao chão com a coluna reta.',
                ],
            },
            cue: LEGS_THEN_ARMS,
        },
        {
            id: 'sandbag-clean-and-press',
            name: [
                'Sandbag clean and press',
                'Cargada y press con saco',
                'Clean e desenvolvimento com sandbag',
            ],
            equipment: ['sandbag'],
            commonness: 4,
            level: 'intermediate',
            defaults: COMPOUND,
            steps: {
                setup: SANDBAG_HANDLES,
                clean: [
                    'Stand explosively and catch the bag on your arms at chest height.',
                    'Sube de forma explosiva y recibe el saco sobre los brazos, a la altura del pecho.',
                    'Suba com explosão e receba o sandbag sobre os braços, na altura do peito.',
                ],
            },
        },
        {
            id: 'log-clean-and-press',
            name: ['Log clean and press', 'Log lift', 'Log lift'],
            aka: [
                'Log lift; Log press',
                'Log press; Levantamiento de tronco; Cargada y press con tronco',
                'Log press; Levantamento de tora',
            ],
            equipment: ['other'],
            commonness: 4,
            grip: 'neutral',
            steps: {
                setup: [
                    'Lift the log by its handles onto your lap and squat with it against your chest.',
                    'Levanta el log por las asas hasta los muslos y agáchate con él pegado al pecho.',
                    'Levante a tora pelas alças até as coxas e agache com ela junto ao peito.',
                ],
                clean: [
                    'Drive your hips through and roll it up to your shoulders.',
                    'Extiende la cadera y hazlo rodar hasta los hombros.',
                    'Estenda o quadril e role-a até os ombros.',
                ],
                overhead: [
                    'Dip and drive it overhead to locked arms.',
                    'Flexiona las rodillas e impúlsalo arriba hasta bloquear los codos.',
                    'Flexione os joelhos e impulsione-a para cima até estender os cotovelos.',
                ],
            },
        },
    ],
});
