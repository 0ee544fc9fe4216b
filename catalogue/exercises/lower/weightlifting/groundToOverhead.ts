import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { COMPOUND, HIGH_REPS, POWER, WEIGHTLIFTING } from '../doses';
import {
    ARCHING_OVERHEAD,
    CLEAN_ONE_BELL,
    CLEAN_START,
    CLEAN_TWO_BELLS,
    DUMBBELLS_AT_FEET,
    DUMBBELL_BETWEEN_KNEES,
    HIKE_ONE_BELL,
    HIKE_TWO_BELLS,
    LEGS_THEN_ARMS,
    PRESSING_EARLY,
    RECOVER_FROM_SPLIT,
    SANDBAG_HANDLES,
    SOFT_ELBOWS,
} from '../phrases/weightlifting';

const FULL_CLEAN: Translated = [
    'Pull it explosively and catch it on your shoulders in a full squat.',
    'Tira de ella de forma explosiva y recíbela sobre los hombros en sentadilla profunda.',
    'Puxe-a com explosão e receba-a nos ombros em agachamento completo.',
];

const DIP_DRIVE_DIP: Translated = [
    'Stand, dip and drive, then dip again to lock out overhead.',
    'Ponte de pie, flexiona e impulsa, y vuelve a flexionar para bloquear arriba.',
    'Fique em pé, flexione e impulsione, e flexione de novo para travar no alto.',
];

export const groundToOverhead = defineFamily({
    id: 'ground-to-overhead',
    pattern: 'olympic',
    muscleGroup: 'fullBody',
    mainMuscles: ['glutes', 'quads', 'frontDelts'],
    secondaryMuscles: ['hamstrings', 'traps', 'triceps', 'lowerBack'],
    strains: ['lowerBack', 'knee', 'shoulder', 'wrist'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: POWER,
    steps: {
        setup: CLEAN_START,
        clean: [
            'Pull it explosively and catch it on your shoulders in a quarter squat.',
            'Tira de ella de forma explosiva y recíbela sobre los hombros en un cuarto de sentadilla.',
            'Puxe-a com explosão e receba-a nos ombros em um quarto de agachamento.',
        ],
        overhead: [
            'Stand, brace and press overhead without using your legs.',
            'Ponte de pie, aprieta el abdomen y empuja sobre la cabeza sin usar las piernas.',
            'Fique em pé, contraia o abdômen e empurre acima da cabeça sem usar as pernas.',
        ],
        finish: [
            'Bring the weight back down in two stages, under control.',
            'Baja el peso en dos tiempos, con control.',
            'Desça o peso em duas etapas, com controle.',
        ],
    },
    cue: [
        'Reset your breath before going overhead.',
        'Vuelve a tomar aire antes de ir arriba.',
        'Respire de novo antes de levar o peso ao alto.',
    ],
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
            level: 'advanced',
            defaults: WEIGHTLIFTING,
            steps: {
                clean: FULL_CLEAN,
                overhead: [
                    'Stand, dip, drive and split your feet to catch it overhead.',
                    'Ponte de pie, flexiona, impulsa y abre las piernas en tijera para recibirla arriba.',
                    'Fique em pé, flexione, impulsione e abra as pernas em tesoura para recebê-la no alto.',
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
            level: 'advanced',
            defaults: WEIGHTLIFTING,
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
            level: 'advanced',
            defaults: WEIGHTLIFTING,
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
        },
        {
            id: 'cluster',
            name: ['Cluster', 'Cluster', 'Cluster'],
            aka: ['Squat clean thruster', 'Cargada con thruster', 'Clean com thruster'],
            equipment: ['barbell'],
            level: 'advanced',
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
            id: 'dumbbell-clean-and-press',
            name: [
                'Dumbbell clean and press',
                'Cargada y press con mancuernas',
                'Clean e desenvolvimento com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            defaults: COMPOUND,
            steps: {
                setup: DUMBBELLS_AT_FEET,
                clean: [
                    'Stand explosively and catch the dumbbells on your shoulders.',
                    'Sube de forma explosiva y recibe las mancuernas sobre los hombros.',
                    'Suba com explosão e receba os halteres nos ombros.',
                ],
            },
        },
        {
            id: 'dumbbell-hang-clean-and-jerk',
            name: [
                'Dumbbell hang clean and jerk',
                'Cargada colgante y jerk con mancuerna',
                'Hang clean and jerk com halter',
            ],
            aka: [
                'Single-arm dumbbell clean and jerk',
                'Clean and jerk con mancuerna',
                'Clean and jerk com halter',
            ],
            equipment: ['dumbbell'],
            side: 'one',
            steps: {
                setup: DUMBBELL_BETWEEN_KNEES,
                clean: [
                    'Snap your hips open and catch it on your shoulder.',
                    'Extiende la cadera de golpe y recíbela sobre el hombro.',
                    'Estenda o quadril com explosão e receba-o no ombro.',
                ],
                overhead: DIP_DRIVE_DIP,
            },
        },
        {
            id: 'kettlebell-clean-and-press',
            name: [
                'Kettlebell clean and press',
                'Cargada y press con pesa rusa',
                'Clean e desenvolvimento com kettlebell',
            ],
            aka: [
                'One-arm kettlebell clean and press',
                'Clean and press con kettlebell',
                'Clean and press com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
            side: 'one',
            steps: { setup: HIKE_ONE_BELL, clean: CLEAN_ONE_BELL },
        },
        {
            id: 'double-kettlebell-clean-and-press',
            name: [
                'Double kettlebell clean and press',
                'Cargada y press con dos pesas rusas',
                'Clean e desenvolvimento com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            steps: { setup: HIKE_TWO_BELLS, clean: CLEAN_TWO_BELLS },
        },
        {
            id: 'kettlebell-clean-and-jerk',
            name: [
                'Kettlebell clean and jerk',
                'Cargada y jerk con pesa rusa',
                'Clean and jerk com kettlebell',
            ],
            aka: ['One-arm long cycle', 'Ciclo largo a una mano', 'Ciclo longo unilateral'],
            equipment: ['kettlebell'],
            level: 'advanced',
            side: 'one',
            steps: { setup: HIKE_ONE_BELL, clean: CLEAN_ONE_BELL, overhead: DIP_DRIVE_DIP },
        },
        {
            id: 'double-kettlebell-clean-and-jerk',
            name: [
                'Double kettlebell clean and jerk',
                'Cargada y jerk con dos pesas rusas',
                'Clean and jerk com dois kettlebells',
            ],
            aka: ['Long cycle', 'Ciclo largo', 'Ciclo longo'],
            equipment: ['kettlebell'],
            commonness: 4,
            level: 'advanced',
            steps: { setup: HIKE_TWO_BELLS, clean: CLEAN_TWO_BELLS, overhead: DIP_DRIVE_DIP },
        },
        {
            id: 'plate-ground-to-overhead',
            name: [
                'Plate ground to overhead',
                'Disco del suelo a sobre la cabeza',
                'Anilha do chão até acima da cabeça',
            ],
            aka: [
                'Plate snatch; Plate GTOH',
                'Ground to overhead con disco',
                'Ground to overhead com anilha',
            ],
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
            name: ['Log clean and press', 'Cargada y press con tronco', 'Log lift'],
            aka: [
                'Log lift; Log press',
                'Log press; Levantamiento de tronco',
                'Log press; Levantamento de tora',
            ],
            equipment: ['other'],
            commonness: 4,
            level: 'advanced',
            grip: 'neutral',
            defaults: WEIGHTLIFTING,
            steps: {
                setup: [
                    'Lift the log by its handles onto your lap and squat with it against your chest.',
                    'Sube el tronco por las asas hasta los muslos y agáchate con él pegado al pecho.',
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
