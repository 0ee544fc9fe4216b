import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { MODERATE } from '../doses';
import { ROUNDING_FOR_DEPTH } from '../phrases/hinges';
import { SMITH_ON_BACK } from '../phrases/holds';
import {
    BOUNCING_AT_BOTTOM,
    CHEST_DROPS,
    ELBOWS_UP,
    FEET_FORWARD,
    FOLDING_AT_HIPS,
    HAULING_WITH_ARMS,
    HEELS_LIFT,
    KNEES_CAVE,
    PLOPPING_DOWN,
    SIT_TO_BOX,
    SQUAT_DOWN,
    WHOLE_FOOT,
} from '../phrases/squats';
import { BEFORE_BOX, NARROW_STANCE, SHOULDER_WIDTH, WIDE_STANCE } from '../phrases/stances';

const BACK_ON_SLED: Translated = [
    'Set your back against the sled, shoulders under the pads, and release the safeties.',
    'Apoya la espalda en el respaldo, con los hombros bajo las almohadillas, y quita los seguros.',
    'Apoie as costas no encosto, com os ombros sob as almofadas, e solte as travas.',
];

export const machineSquat = defineFamily({
    id: 'machine-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings'],
    strains: ['knee', 'hip'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: MODERATE,
    steps: {
        setup: SMITH_ON_BACK,
        stance: SHOULDER_WIDTH,
        lower: SQUAT_DOWN,
        rise: [
            'Press back up without snapping your knees straight.',
            'Empuja para subir sin bloquear las rodillas de golpe.',
            'Empurre para subir sem travar os joelhos de uma vez.',
        ],
    },
    cue: WHOLE_FOOT,
    mistake: HEELS_LIFT,
    variants: [
        {
            id: 'hack-squat',
            name: ['Hack squat', 'Sentadilla hack', 'Agachamento hack'],
            aka: [
                'Machine hack squat; Sled hack squat',
                'Sentadilla hack en máquina; Sentadilla jaca',
                'Hack machine; Agachamento no hack',
            ],
            equipment: ['machine'],
            commonness: 2,
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes', 'adductors'],
            steps: { setup: BACK_ON_SLED },
        },
        {
            id: 'narrow-stance-hack-squat',
            name: [
                'Narrow-stance hack squat',
                'Sentadilla hack con pies juntos',
                'Agachamento hack com pés juntos',
            ],
            equipment: ['machine'],
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes'],
            stance: 'narrow',
            steps: { setup: BACK_ON_SLED, stance: NARROW_STANCE },
        },
        {
            id: 'reverse-hack-squat',
            name: ['Reverse hack squat', 'Sentadilla hack inversa', 'Agachamento hack invertido'],
            aka: ['Face-in hack squat', 'Hack invertida', 'Hack invertido; Hack reverso'],
            equipment: ['machine'],
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'quads'],
            strains: ['knee', 'hip', 'lowerBack'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Face the back pad, fit your shoulders under the pads and release the safeties.',
                    'Ponte de cara al respaldo, encaja los hombros bajo las almohadillas y quita los seguros.',
                    'Fique de frente para o encosto, encaixe os ombros sob as almofadas e solte as travas.',
                ],
            },
            mistake: ROUNDING_FOR_DEPTH,
        },
        {
            id: 'pendulum-squat',
            name: ['Pendulum squat', 'Sentadilla péndulo', 'Agachamento pêndulo'],
            aka: [
                'Pendulum hack squat',
                'Sentadilla pendular; Hack pendular',
                'Agachamento pendular',
            ],
            equipment: ['machine'],
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes', 'adductors'],
            level: 'intermediate',
            steps: {
                setup: BACK_ON_SLED,
                lower: [
                    "Follow the machine's arc down until your knees are fully bent.",
                    'Sigue el arco de la máquina hasta flexionar las rodillas por completo.',
                    'Acompanhe o arco da máquina até flexionar os joelhos por completo.',
                ],
            },
            mistake: BOUNCING_AT_BOTTOM,
        },
        {
            id: 'machine-squat',
            name: ['Machine squat', 'Sentadilla en máquina', 'Agachamento na máquina'],
            aka: [
                'V-squat; Leverage squat; Power squat; Super squat',
                'Sentadilla en V; Sentadilla en máquina de palanca',
                'Agachamento articulado; V-squat',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: {
                setup: [
                    "Stand on the platform with the lever's pads on your shoulders and release the catch.",
                    'Sube a la plataforma, apoya las almohadillas de la palanca en los hombros y quita el seguro.',
                    'Suba na plataforma, apoie as almofadas da alavanca nos ombros e solte a trava.',
                ],
            },
        },
        {
            id: 'belt-squat',
            name: ['Belt squat', 'Sentadilla con cinturón', 'Agachamento com cinto'],
            aka: [
                'Machine belt squat; Hip belt squat',
                'Belt squat; Sentadilla en máquina de cinturón',
                'Belt squat; Agachamento com cinturão',
            ],
            equipment: ['machine'],
            steps: {
                setup: [
                    'Fasten the belt around your hips, clip it to the machine and release the catch.',
                    'Ajusta el cinturón a la cadera, engánchalo a la máquina y quita el seguro.',
                    'Ajuste o cinto no quadril, prenda-o à máquina e solte a trava.',
                ],
            },
            mistake: HAULING_WITH_ARMS,
        },
        {
            id: 'lying-machine-squat',
            name: [
                'Lying machine squat',
                'Sentadilla en máquina horizontal',
                'Agachamento deitado na máquina',
            ],
            aka: [
                'Lying squat; Supine squat; Horizontal hack squat',
                'Sentadilla acostado; Hack horizontal',
                'Hack horizontal',
            ],
            equipment: ['machine'],
            commonness: 4,
            position: 'supine',
            steps: {
                setup: [
                    'Lie on the carriage with your shoulders against the pads and your feet on the platform.',
                    'Acuéstate en el carro con los hombros contra las almohadillas y los pies en la plataforma.',
                    'Deite-se no carrinho com os ombros contra as almofadas e os pés na plataforma.',
                ],
                lower: [
                    'Bend your knees slowly to at least a right angle.',
                    'Flexiona las rodillas despacio hasta al menos 90 grados.',
                    'Flexione os joelhos devagar até pelo menos 90 graus.',
                ],
            },
        },
        {
            id: 'smith-machine-squat',
            name: ['Smith machine squat', 'Sentadilla en máquina Smith', 'Agachamento no Smith'],
            aka: [
                'Smith squat',
                'Sentadilla en multipower; Sentadilla guiada',
                'Agachamento guiado; Agachamento na barra guiada',
            ],
            equipment: ['smith'],
            commonness: 2,
            strains: ['knee', 'hip', 'lowerBack'],
        },
        {
            id: 'smith-machine-front-squat',
            name: [
                'Smith machine front squat',
                'Sentadilla frontal en máquina Smith',
                'Agachamento frontal no Smith',
            ],
            equipment: ['smith'],
            secondaryMuscles: ['adductors', 'upperBack', 'abs'],
            strains: ['knee', 'hip', 'lowerBack'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Rest the Smith bar on the front of your shoulders, cross your arms over it and unhook it.',
                    'Apoya la barra de la Smith en la parte delantera de los hombros, cruza los brazos por encima y libérala.',
                    'Apoie a barra do Smith na frente dos ombros, cruze os braços sobre ela e destrave-a.',
                ],
            },
            cue: ELBOWS_UP,
            mistake: CHEST_DROPS,
        },
        {
            id: 'smith-machine-hack-squat',
            name: [
                'Smith machine hack squat',
                'Sentadilla en máquina Smith con pies adelantados',
                'Agachamento no Smith com pés à frente',
            ],
            aka: [
                'Feet-forward Smith squat; Smith chair squat',
                'Sentadilla hack en multipower',
                'Agachamento hack no Smith',
            ],
            equipment: ['smith'],
            steps: { stance: FEET_FORWARD },
            mistake: FOLDING_AT_HIPS,
        },
        {
            id: 'smith-machine-sumo-squat',
            name: [
                'Smith machine sumo squat',
                'Sentadilla sumo en máquina Smith',
                'Agachamento sumô no Smith',
            ],
            equipment: ['smith'],
            mainMuscles: ['quads', 'glutes', 'adductors'],
            secondaryMuscles: ['hamstrings'],
            strains: ['knee', 'hip', 'lowerBack'],
            stance: 'wide',
            steps: { stance: WIDE_STANCE },
            mistake: KNEES_CAVE,
        },
        {
            id: 'smith-machine-box-squat',
            name: [
                'Smith machine box squat',
                'Sentadilla al cajón en máquina Smith',
                'Agachamento na caixa no Smith',
            ],
            equipment: ['smith', 'box'],
            commonness: 4,
            strains: ['knee', 'hip', 'lowerBack'],
            steps: { stance: BEFORE_BOX, lower: SIT_TO_BOX },
            mistake: PLOPPING_DOWN,
        },
        {
            id: 'landmine-hack-squat',
            name: [
                'Landmine hack squat',
                'Sentadilla hack con landmine',
                'Agachamento hack no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            commonness: 4,
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes', 'adductors'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Face away from the landmine, rest the end of the bar on one shoulder and lean back into it.',
                    'Ponte de espaldas al landmine, apoya el extremo de la barra en un hombro y recuéstate contra ella.',
                    'Fique de costas para o landmine, apoie a ponta da barra em um ombro e incline-se contra ela.',
                ],
                stance: FEET_FORWARD,
            },
        },
    ],
});
