import { defineFamily } from '../../family';
import { ACCESSORY, MODERATE, PER_SIDE } from '../doses';
import {
    BALL_AT_CHEST,
    DUMBBELL_GOBLET,
    KETTLEBELL_GOBLET,
    LANDMINE_AT_CHEST,
    SANDBAG_HUGGED,
} from '../phrases/holds';
import { WEIGHT_ON_FRONT_LEG } from '../phrases/lunges';
import {
    CHEST_TALL,
    FRONT_FOOT_UP,
    KICKSTAND,
    KNEES_CAVE,
    PLOPPING_DOWN,
    SIT_BETWEEN_HEELS,
    SIT_TO_BOX,
    STAND_UP,
} from '../phrases/squats';
import { BEFORE_BOX, HEELS_RAISED, SHOULDER_WIDTH, WIDE_STANCE } from '../phrases/stances';

export const gobletSquat = defineFamily({
    id: 'goblet-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'abs', 'upperBack'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        hold: DUMBBELL_GOBLET,
        stance: SHOULDER_WIDTH,
        lower: SIT_BETWEEN_HEELS,
        rise: STAND_UP,
    },
    cue: CHEST_TALL,
    mistake: [
        'Letting the load pull the trunk forward.',
        'Dejar que la carga arrastre el tronco hacia delante.',
        'Deixar a carga puxar o tronco para a frente.',
    ],
    variants: [
        {
            id: 'goblet-squat',
            name: ['Goblet squat', 'Sentadilla goblet', 'Agachamento goblet'],
            aka: [
                'Dumbbell goblet squat',
                'Sentadilla copa; Sentadilla goblet con mancuerna',
                'Agachamento taça; Agachamento cálice; Agachamento goblet com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 1,
        },
        {
            id: 'kettlebell-goblet-squat',
            name: [
                'Kettlebell goblet squat',
                'Sentadilla goblet con pesa rusa',
                'Agachamento goblet com kettlebell',
            ],
            aka: [
                'Kettlebell squat',
                'Sentadilla con kettlebell; Sentadilla copa con pesa rusa',
                'Agachamento com kettlebell; Agachamento taça com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
            steps: { hold: KETTLEBELL_GOBLET },
        },
        {
            id: 'heels-elevated-goblet-squat',
            name: [
                'Heels-elevated goblet squat',
                'Sentadilla goblet con talones elevados',
                'Agachamento goblet com calcanhares elevados',
            ],
            aka: ['Cyclist squat', 'Sentadilla ciclista', 'Agachamento ciclista'],
            equipment: ['dumbbell', 'other'],
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes', 'adductors', 'abs'],
            stance: 'narrow',
            steps: { stance: HEELS_RAISED },
        },
        {
            id: 'goblet-box-squat',
            name: ['Goblet box squat', 'Sentadilla goblet al cajón', 'Agachamento goblet na caixa'],
            equipment: ['dumbbell', 'box'],
            steps: { stance: BEFORE_BOX, lower: SIT_TO_BOX },
            mistake: PLOPPING_DOWN,
        },
        {
            id: 'goblet-sumo-squat',
            name: ['Goblet sumo squat', 'Sentadilla goblet sumo', 'Agachamento goblet sumô'],
            equipment: ['dumbbell'],
            mainMuscles: ['quads', 'glutes', 'adductors'],
            secondaryMuscles: ['abs', 'upperBack'],
            stance: 'wide',
            steps: { stance: WIDE_STANCE },
            mistake: KNEES_CAVE,
        },
        {
            id: 'kickstand-goblet-squat',
            name: [
                'Kickstand goblet squat',
                'Sentadilla goblet con apoyo asimétrico',
                'Agachamento goblet com base assimétrica',
            ],
            aka: [
                'B-stance squat; Staggered squat; Kettlebell kickstand squat',
                'Sentadilla B-stance',
                'Agachamento B-stance',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            level: 'intermediate',
            stance: 'staggered',
            side: 'one',
            defaults: PER_SIDE,
            steps: {
                hold: KETTLEBELL_GOBLET,
                stance: KICKSTAND,
                lower: [
                    'Squat on the front leg, using the back one only for balance.',
                    'Baja sobre la pierna delantera y usa la otra solo para equilibrarte.',
                    'Agache sobre a perna da frente e use a outra só para se equilibrar.',
                ],
                rise: FRONT_FOOT_UP,
            },
            cue: WEIGHT_ON_FRONT_LEG,
        },
        {
            id: 'plate-counterbalance-squat',
            name: [
                'Plate counterbalance squat',
                'Sentadilla con disco al frente',
                'Agachamento com anilha à frente',
            ],
            aka: [
                'Plate squat; Braced squat',
                'Sentadilla con disco; Sentadilla con contrapeso',
                'Agachamento com anilha; Agachamento com contrapeso',
            ],
            equipment: ['plate'],
            secondaryMuscles: ['frontDelts', 'abs', 'adductors'],
            steps: {
                hold: [
                    "Hold a light plate at arm's length in front of your chest.",
                    'Sostén un disco ligero frente al pecho con los brazos estirados.',
                    'Segure uma anilha leve à frente do peito com os braços estendidos.',
                ],
            },
        },
        {
            id: 'medicine-ball-squat',
            name: [
                'Medicine ball squat',
                'Sentadilla con balón medicinal',
                'Agachamento com medicine ball',
            ],
            equipment: ['medicineBall'],
            steps: { hold: BALL_AT_CHEST },
        },
        {
            id: 'sandbag-bear-hug-squat',
            name: [
                'Sandbag bear hug squat',
                'Sentadilla abrazando el saco',
                'Agachamento abraçando o sandbag',
            ],
            aka: ['Sandbag squat', 'Sentadilla con saco de arena', 'Agachamento com saco de areia'],
            equipment: ['sandbag'],
            strains: ['knee', 'lowerBack'],
            level: 'intermediate',
            defaults: MODERATE,
            steps: { hold: SANDBAG_HUGGED },
        },
        {
            id: 'landmine-squat',
            name: ['Landmine squat', 'Sentadilla con landmine', 'Agachamento no landmine'],
            aka: [
                'Landmine goblet squat',
                'Sentadilla con barra anclada',
                'Agachamento com barra no canto',
            ],
            equipment: ['landmine', 'barbell'],
            steps: { hold: LANDMINE_AT_CHEST },
        },
        {
            id: 'cable-goblet-squat',
            name: [
                'Cable goblet squat',
                'Sentadilla goblet en polea',
                'Agachamento goblet na polia',
            ],
            aka: [
                'Cable squat',
                'Sentadilla en polea',
                'Agachamento na polia; Agachamento no cross',
            ],
            equipment: ['cable'],
            steps: {
                hold: [
                    'Face a low pulley, hold the rope at your chest and step back to tighten the cable.',
                    'Ponte frente a una polea baja, sujeta la cuerda junto al pecho y retrocede hasta tensar el cable.',
                    'Fique de frente para a polia baixa, segure a corda junto ao peito e recue até tensionar o cabo.',
                ],
            },
        },
    ],
});
