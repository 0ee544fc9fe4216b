import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { LEGS_TIGHT } from '../advice';
import {
    HANG_OVERHAND,
    KIP_SWING,
    KNEES_TO_CHEST,
    LEGS_TO_LEVEL,
    SUPPORT_ON_BARS,
} from '../phrases';
import { SWINGING_LEGS } from './phrases';

const IN_CAPTAINS_CHAIR: Translated = [
    'Rest your forearms on the pads with your back against the support.',
    'Apoya los antebrazos en los cojines y la espalda en el respaldo.',
    'Apoie os antebraços nas almofadas e as costas no encosto.',
];

export const hangingLegRaise = defineFamily({
    id: 'hanging-leg-raise',
    pattern: 'trunkFlexion',
    muscleGroup: 'core',
    mainMuscles: ['abs', 'hipFlexors'],
    secondaryMuscles: ['obliques', 'forearms', 'lats'],
    strains: ['shoulder', 'lowerBack'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 35, restS: 75 },
    position: 'hanging',
    steps: {
        setup: HANG_OVERHAND,
        swing: null,
        raise: LEGS_TO_LEVEL,
        lower: [
            'Lower your legs slowly until they hang still.',
            'Baja las piernas despacio hasta que queden quietas.',
            'Desça as pernas devagar até ficarem paradas.',
        ],
    },
    cue: [
        'Curl your pelvis up at the top.',
        'Bascula la pelvis al final de la subida.',
        'Gire a pelve para cima no fim da subida.',
    ],
    mistake: SWINGING_LEGS,
    variants: [
        {
            id: 'hanging-leg-raise',
            name: [
                'Hanging leg raise',
                'Elevación de piernas en barra',
                'Elevação de pernas na barra',
            ],
            aka: [
                'Hanging straight-leg raise',
                'Elevaciones de piernas colgado',
                'Abdominal infra na barra; Elevação de pernas suspenso',
            ],
            equipment: ['pullUpBar'],
            commonness: 2,
        },
        {
            id: 'hanging-knee-raise',
            name: [
                'Hanging knee raise',
                'Elevación de rodillas en barra',
                'Elevação de joelhos na barra',
            ],
            aka: [
                'Hanging knee tuck',
                'Levantamiento de rodillas en barra; Rodillas al pecho colgado',
                'Joelhos ao peito na barra',
            ],
            equipment: ['pullUpBar'],
            commonness: 2,
            level: 'beginner',
            defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
            steps: { raise: KNEES_TO_CHEST },
        },
        {
            id: 'weighted-hanging-knee-raise',
            name: [
                'Weighted hanging knee raise',
                'Elevación de rodillas en barra con mancuerna',
                'Elevação de joelhos na barra com halter',
            ],
            equipment: ['pullUpBar', 'dumbbell'],
            commonness: 4,
            level: 'advanced',
            steps: {
                swing: [
                    'Clamp a light dumbbell between your feet.',
                    'Sujeta una mancuerna ligera entre los pies.',
                    'Prenda um halter leve entre os pés.',
                ],
                raise: KNEES_TO_CHEST,
            },
        },
        {
            id: 'hanging-oblique-knee-raise',
            name: [
                'Hanging oblique knee raise',
                'Elevación oblicua de rodillas en barra',
                'Elevação oblíqua de joelhos na barra',
            ],
            aka: [
                'Hanging oblique crunch; Hanging side-to-side knee raise',
                'Oblicuos en barra',
                'Oblíquo na barra',
            ],
            equipment: ['pullUpBar'],
            pattern: 'trunkRotation',
            mainMuscles: ['obliques', 'abs'],
            secondaryMuscles: ['hipFlexors', 'forearms'],
            side: 'alternating',
            steps: {
                raise: [
                    'Lift your knees towards one armpit, changing sides each rep.',
                    'Sube las rodillas hacia una axila, cambiando de lado cada vez.',
                    'Suba os joelhos em direção a uma axila, trocando de lado a cada vez.',
                ],
            },
        },
        {
            id: 'toes-to-bar',
            name: ['Toes-to-bar', 'Pies a la barra', 'Toes to bar'],
            aka: [
                'T2B; TTB; Kipping toes to bar',
                'Toes to bar; Puntas a la barra',
                'Pés na barra',
            ],
            equipment: ['pullUpBar'],
            commonness: 2,
            pattern: 'gymnastics',
            defaults: { sets: 3, reps: 10, workS: 25, restS: 90 },
            steps: {
                swing: KIP_SWING,
                raise: [
                    'On the backswing, press the bar down and kick both feet up to touch it.',
                    'Al ir hacia atrás, empuja la barra hacia abajo y sube los dos pies hasta tocarla.',
                    'Na volta do balanço, empurre a barra para baixo e suba os dois pés até tocá-la.',
                ],
                lower: [
                    'Sweep your legs down and back into the next swing.',
                    'Baja las piernas hacia atrás para enlazar el siguiente balanceo.',
                    'Desça as pernas para trás e emende o próximo balanço.',
                ],
            },
            mistake: [
                'Letting the legs fall loose and losing the rhythm.',
                'Dejar caer las piernas y perder el ritmo.',
                'Soltar as pernas e perder o ritmo.',
            ],
        },
        {
            id: 'strict-toes-to-bar',
            name: ['Strict toes-to-bar', 'Pies a la barra estrictos', 'Toes to bar estrito'],
            aka: ['Hanging pike; Strict T2B', 'Toes to bar estricto', ''],
            equipment: ['pullUpBar'],
            level: 'advanced',
            defaults: { sets: 3, reps: 6, workS: 30, restS: 90 },
            steps: {
                raise: [
                    'Without swinging, lift your straight legs until your toes touch the bar.',
                    'Sin balanceo, eleva las piernas estiradas hasta tocar la barra con los pies.',
                    'Sem balançar, eleve as pernas estendidas até os pés tocarem a barra.',
                ],
            },
        },
        {
            id: 'knees-to-elbows',
            name: ['Knees-to-elbows', 'Rodillas a los codos', 'Joelhos nos cotovelos'],
            aka: ['K2E; KTE', '', ''],
            equipment: ['pullUpBar'],
            steps: {
                raise: [
                    'Lean back and curl up until your knees touch your elbows.',
                    'Échate atrás y flexiona el tronco hasta tocar los codos con las rodillas.',
                    'Incline-se para trás e flexione o tronco até os joelhos tocarem os cotovelos.',
                ],
            },
        },
        {
            id: 'hanging-windshield-wiper',
            name: [
                'Hanging windshield wiper',
                'Limpiaparabrisas en barra',
                'Limpador de para-brisa na barra',
            ],
            equipment: ['pullUpBar'],
            commonness: 4,
            pattern: 'trunkRotation',
            mainMuscles: ['obliques', 'abs'],
            secondaryMuscles: ['lats', 'forearms', 'hipFlexors'],
            level: 'advanced',
            defaults: { sets: 3, reps: 8, workS: 30, restS: 90 },
            side: 'alternating',
            steps: {
                raise: [
                    'Lift your straight legs until your feet are above the bar.',
                    'Eleva las piernas estiradas hasta que los pies superen la barra.',
                    'Eleve as pernas estendidas até os pés passarem da barra.',
                ],
                lower: [
                    'Keep your hips high and sweep your legs from side to side.',
                    'Con la cadera alta, lleva las piernas de un lado al otro.',
                    'Com o quadril alto, leve as pernas de um lado para o outro.',
                ],
            },
            cue: LEGS_TIGHT,
        },
        {
            id: 'captains-chair-knee-raise',
            name: [
                "Captain's chair knee raise",
                'Elevación de rodillas en silla romana',
                'Elevação de joelhos na cadeira romana',
            ],
            aka: [
                "Vertical knee raise; Knee raise (captain's chair)",
                'Rodillas al pecho en silla de capitán',
                'Abdominal infra no apoio',
            ],
            equipment: ['machine'],
            commonness: 2,
            secondaryMuscles: ['obliques'],
            level: 'beginner',
            defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
            position: 'support',
            steps: { setup: IN_CAPTAINS_CHAIR, raise: KNEES_TO_CHEST },
        },
        {
            id: 'captains-chair-leg-raise',
            name: [
                "Captain's chair leg raise",
                'Elevación de piernas en silla romana',
                'Elevação de pernas na cadeira romana',
            ],
            aka: ['Vertical leg raise', 'Elevación de piernas en silla de capitán', ''],
            equipment: ['machine'],
            commonness: 2,
            secondaryMuscles: ['obliques'],
            position: 'support',
            steps: { setup: IN_CAPTAINS_CHAIR },
        },
        {
            id: 'parallel-bar-knee-raise',
            name: [
                'Parallel bar knee raise',
                'Rodillas al pecho en paralelas',
                'Elevação de joelhos nas paralelas',
            ],
            aka: [
                'Knee raise parallel bars; Dip bar knee raise',
                'Rodillas al pecho en barras paralelas',
                '',
            ],
            equipment: ['dipBars'],
            secondaryMuscles: ['obliques', 'triceps'],
            defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
            position: 'support',
            steps: { setup: SUPPORT_ON_BARS, raise: KNEES_TO_CHEST },
        },
        {
            id: 'parallel-bar-leg-raise',
            name: [
                'Parallel bar leg raise',
                'Elevación de piernas en paralelas',
                'Elevação de pernas nas paralelas',
            ],
            aka: [
                'Leg raise parallel bars; Dip bar leg raise',
                '',
                'Abdominal infra nas paralelas',
            ],
            equipment: ['dipBars'],
            secondaryMuscles: ['obliques', 'triceps'],
            position: 'support',
            steps: { setup: SUPPORT_ON_BARS },
        },
    ],
});
