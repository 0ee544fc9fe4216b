import { defineFamily } from '../../family';
import { GLUTES_AND_RIBS } from '../advice';

export const rollout = defineFamily({
    id: 'rollout',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['lats', 'obliques', 'triceps'],
    strains: ['lowerBack', 'shoulder'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 40, restS: 75 },
    position: 'kneeling',
    steps: {
        setup: [
            'Kneel and hold the wheel on the floor under your shoulders.',
            'Arrodíllate y sujeta la rueda en el suelo, bajo los hombros.',
            'Ajoelhe-se e segure a roda no chão, sob os ombros.',
        ],
        extend: [
            'Roll forward as far as you can without arching your back.',
            'Rueda hacia delante todo lo que puedas sin arquear la espalda.',
            'Role para a frente o máximo que conseguir sem arquear as costas.',
        ],
        pull: [
            'Tighten your abs and pull yourself back.',
            'Aprieta el abdomen y regresa.',
            'Contraia o abdômen e puxe o corpo de volta.',
        ],
    },
    cue: GLUTES_AND_RIBS,
    mistake: [
        'Going so far that the lower back sags.',
        'Ir tan lejos que se hunda la zona lumbar.',
        'Ir tão longe que a lombar afunde.',
    ],
    variants: [
        {
            id: 'ab-wheel-rollout',
            name: ['Ab wheel rollout', 'Rueda abdominal', 'Roda abdominal'],
            aka: [
                'Ab wheel; Ab roller; Kneeling rollout',
                'Rollout con rueda; Rodillo abdominal',
                'Abdominal com roda; Rolinho abdominal',
            ],
            equipment: ['abWheel'],
            commonness: 2,
        },
        {
            id: 'standing-ab-wheel-rollout',
            name: ['Standing ab wheel rollout', 'Rueda abdominal de pie', 'Roda abdominal em pé'],
            equipment: ['abWheel'],
            commonness: 4,
            level: 'advanced',
            defaults: { sets: 3, reps: 5, workS: 30, restS: 120 },
            position: 'standing',
            steps: {
                setup: [
                    'From standing, bend over and set the wheel in front of your feet.',
                    'De pie, inclínate y apoya la rueda delante de los pies.',
                    'Em pé, incline-se e apoie a roda à frente dos pés.',
                ],
            },
        },
        {
            id: 'barbell-rollout',
            name: ['Barbell rollout', 'Rollout con barra', 'Rollout com barra'],
            aka: [
                'Kneeling barbell ab rollout',
                'Rueda abdominal con barra',
                'Rolamento abdominal com barra',
            ],
            equipment: ['barbell'],
            steps: {
                setup: [
                    'Load a barbell with round plates, kneel and grip it with your hands under your shoulders.',
                    'Carga una barra con discos redondos, arrodíllate y agárrala con las manos bajo los hombros.',
                    'Monte uma barra com anilhas redondas, ajoelhe-se e segure-a com as mãos sob os ombros.',
                ],
            },
        },
        {
            id: 'standing-barbell-rollout',
            name: [
                'Standing barbell rollout',
                'Rollout de pie con barra',
                'Rollout em pé com barra',
            ],
            aka: ['Barbell ab rollout', '', 'Rolamento abdominal em pé com barra'],
            equipment: ['barbell'],
            commonness: 4,
            level: 'advanced',
            defaults: { sets: 3, reps: 5, workS: 30, restS: 120 },
            position: 'standing',
            steps: {
                setup: [
                    'From standing, bend over and grip a barbell with round plates.',
                    'De pie, inclínate y agarra una barra con discos redondos.',
                    'Em pé, incline-se e segure uma barra com anilhas redondas.',
                ],
            },
        },
        {
            id: 'stability-ball-rollout',
            name: ['Stability ball rollout', 'Rollout con fitball', 'Rollout na bola suíça'],
            aka: ['Swiss ball rollout', '', 'Rollout na bola; Rolamento abdominal na bola suíça'],
            equipment: ['stabilityBall'],
            level: 'beginner',
            steps: {
                setup: [
                    'Kneel behind a stability ball and rest your hands on top of it.',
                    'Arrodíllate detrás de un fitball y apoya las manos encima.',
                    'Ajoelhe-se atrás da bola suíça e apoie as mãos sobre ela.',
                ],
            },
        },
        {
            id: 'suspension-rollout',
            name: ['Suspension rollout', 'Rollout en TRX', 'Rollout no TRX'],
            aka: [
                'TRX rollout; Suspended fallout; Ring rollout',
                'Extensión abdominal en suspensión',
                '',
            ],
            equipment: ['suspension'],
            steps: {
                setup: [
                    'Kneel facing away from the anchor and hold the handles with straight arms.',
                    'Arrodíllate de espaldas al anclaje y toma los agarres con los brazos estirados.',
                    'Ajoelhe-se de costas para a ancoragem e segure as manoplas com os braços estendidos.',
                ],
                extend: [
                    'Lean forward and let your arms travel overhead.',
                    'Inclínate hacia delante y deja que los brazos suban junto a la cabeza.',
                    'Incline-se para a frente e deixe os braços subirem ao lado da cabeça.',
                ],
            },
        },
    ],
});
