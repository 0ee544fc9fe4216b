import { defineFamily } from '../../family';
import { CHEST_LIFTED, ROUNDING_BACK } from '../advice';
import { HOLD_AND_BREATHE } from '../phrases';
import {
    ARCHING_AS_LEGS_LOWER,
    LEADING_WITH_NECK,
    LIE_LONG,
    LOWER_BACK_DOWN,
    SIT_LEANING_BACK,
    TABLETOP_LEGS,
} from './phrases';

export const hollowBody = defineFamily({
    id: 'hollow-body',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['hipFlexors', 'obliques'],
    strains: ['lowerBack'],
    level: 'intermediate',
    measure: 'time',
    defaults: { sets: 3, workS: 25, restS: 45 },
    position: 'supine',
    steps: {
        setup: LIE_LONG,
        lift: [
            'Lift your shoulders, arms and legs into a shallow curve.',
            'Eleva hombros, brazos y piernas formando una curva suave.',
            'Eleve ombros, braços e pernas, formando uma curva suave.',
        ],
        work: HOLD_AND_BREATHE,
    },
    cue: LOWER_BACK_DOWN,
    mistake: ARCHING_AS_LEGS_LOWER,
    variants: [
        {
            id: 'hollow-hold',
            name: ['Hollow hold', 'Hollow hold', 'Canoa isométrica'],
            aka: [
                'Hollow body hold; Dish hold',
                'Posición hollow; Barquito isométrico',
                'Hollow hold; Abdominal canoa; Canoinha',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'tuck-hollow-hold',
            name: ['Tuck hollow hold', 'Hollow agrupado', 'Canoa grupada'],
            aka: ['Bent-knee hollow hold', '', ''],
            equipment: ['bodyweight'],
            strains: [],
            level: 'beginner',
            steps: {
                setup: TABLETOP_LEGS,
                lift: [
                    'Lift your shoulders and reach your hands towards your heels.',
                    'Eleva los hombros y lleva las manos hacia los talones.',
                    'Eleve os ombros e leve as mãos em direção aos calcanhares.',
                ],
            },
            mistake: LEADING_WITH_NECK,
        },
        {
            id: 'hollow-rock',
            name: ['Hollow rock', 'Hollow rock', 'Canoa com balanço'],
            aka: ['Hollow body rock', 'Balanceo hollow; Mecedora', 'Hollow rock'],
            equipment: ['bodyweight'],
            measure: 'reps',
            defaults: { sets: 3, reps: 15, workS: 25, restS: 45 },
            steps: {
                work: [
                    'Rock from shoulders to hips without changing that shape.',
                    'Mécete de los hombros a la cadera sin perder esa forma.',
                    'Balance dos ombros ao quadril sem perder essa forma.',
                ],
            },
        },
        {
            id: 'pilates-hundred',
            name: ['Pilates hundred', 'El cien de pilates', 'Hundred do pilates'],
            aka: ['The hundred', 'Los cien', 'O cem'],
            equipment: ['bodyweight'],
            strains: ['lowerBack', 'neck'],
            defaults: { sets: 2, workS: 50, restS: 45 },
            steps: {
                setup: TABLETOP_LEGS,
                lift: [
                    'Curl your shoulders up and stretch your legs out on a diagonal.',
                    'Eleva los hombros y estira las piernas en diagonal.',
                    'Eleve os ombros e estenda as pernas na diagonal.',
                ],
                work: [
                    'Pump your straight arms by your sides, breathing in for five beats and out for five.',
                    'Sube y baja los brazos estirados con golpes cortos: cinco veces al inhalar y cinco al exhalar.',
                    'Suba e desça os braços estendidos em batidas curtas: cinco vezes inspirando e cinco expirando.',
                ],
            },
        },
        {
            id: 'boat-pose',
            name: ['Boat pose', 'Postura del barco', 'Postura do barco'],
            aka: [
                'Navasana; V-sit hold; Boat hold',
                'Navasana; Isométrico en V',
                'Navasana; Isometria em V',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['abs', 'hipFlexors'],
            secondaryMuscles: ['quads', 'lowerBack'],
            position: 'floorSeated',
            steps: {
                setup: SIT_LEANING_BACK,
                lift: [
                    'Lift and straighten your legs into a V, arms reaching forward.',
                    'Eleva y estira las piernas en forma de V, con los brazos al frente.',
                    'Eleve e estenda as pernas em V, com os braços à frente.',
                ],
            },
            cue: CHEST_LIFTED,
            mistake: ROUNDING_BACK,
        },
    ],
});
