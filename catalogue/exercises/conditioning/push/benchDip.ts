import { defineFamily } from '../../family';
import { LIFT_HIPS_OFF_FLOOR, SIT_HANDS_BEHIND } from '../phrases';
import { DIPPING_TOO_DEEP, PRESS_TO_STRAIGHT } from './phrases';

export const benchDip = defineFamily({
    id: 'bench-dip',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: ['frontDelts', 'chest'],
    strains: ['shoulder', 'wrist', 'elbow'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
    position: 'support',
    steps: {
        setup: [
            'Sit on the edge of a bench and grip it on either side of your hips.',
            'Siéntate en el borde de un banco y agárralo a ambos lados de la cadera.',
            'Sente-se na borda de um banco e segure-a dos dois lados do quadril.',
        ],
        legs: [
            'Straighten your legs and slide your hips off the edge.',
            'Estira las piernas y saca la cadera del banco.',
            'Estenda as pernas e tire o quadril do banco.',
        ],
        lower: [
            'Bend your elbows straight back to about 90 degrees.',
            'Flexiona los codos hacia atrás hasta unos 90 grados.',
            'Flexione os cotovelos para trás até cerca de 90 graus.',
        ],
        press: PRESS_TO_STRAIGHT,
    },
    cue: [
        'Keep your back close to the bench.',
        'Mantén la espalda cerca del banco.',
        'Mantenha as costas perto do banco.',
    ],
    mistake: DIPPING_TOO_DEEP,
    variants: [
        {
            id: 'bench-dip',
            name: ['Bench dip', 'Fondos en banco', 'Tríceps no banco'],
            aka: [
                'Chair dip; Bench triceps dip',
                'Fondos en silla',
                'Tríceps banco; Mergulho no banco; Fundos no banco',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 2,
        },
        {
            id: 'bent-knee-bench-dip',
            name: [
                'Bent-knee bench dip',
                'Fondos en banco con rodillas flexionadas',
                'Tríceps no banco com joelhos flexionados',
            ],
            equipment: ['bodyweight', 'bench'],
            steps: {
                legs: [
                    'Keep your knees bent and feet flat as you slide your hips off the edge.',
                    'Con las rodillas flexionadas y los pies apoyados, saca la cadera del banco.',
                    'Com os joelhos flexionados e os pés no chão, tire o quadril do banco.',
                ],
            },
        },
        {
            id: 'feet-elevated-bench-dip',
            name: ['Feet-elevated bench dip', 'Fondos entre bancos', 'Tríceps entre bancos'],
            aka: [
                'Dip between two benches',
                'Fondos en banco con pies elevados',
                'Mergulho entre bancos',
            ],
            equipment: ['bodyweight', 'bench'],
            level: 'intermediate',
            steps: {
                legs: [
                    'Rest your heels on a second bench and slide your hips off the edge.',
                    'Apoya los talones en otro banco y saca la cadera del borde.',
                    'Apoie os calcanhares em outro banco e tire o quadril da borda.',
                ],
            },
        },
        {
            id: 'weighted-bench-dip',
            name: [
                'Weighted bench dip',
                'Fondos en banco con disco',
                'Tríceps no banco com anilha',
            ],
            equipment: ['plate', 'bench'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 90 },
            steps: {
                legs: [
                    'With a plate on your lap and your heels on a second bench, slide your hips off the edge.',
                    'Con un disco sobre los muslos y los talones en otro banco, saca la cadera del borde.',
                    'Com uma anilha sobre as coxas e os calcanhares em outro banco, tire o quadril da borda.',
                ],
            },
        },
        {
            id: 'floor-dip',
            name: ['Floor dip', 'Fondos en el suelo', 'Tríceps no chão'],
            aka: ['Crab dip; Floor triceps dip', 'Fondos de cangrejo', 'Mergulho no solo'],
            equipment: ['bodyweight'],
            steps: {
                setup: SIT_HANDS_BEHIND,
                legs: LIFT_HIPS_OFF_FLOOR,
                lower: [
                    'Bend your elbows until your hips almost touch down.',
                    'Flexiona los codos hasta que la cadera casi toque el suelo.',
                    'Flexione os cotovelos até o quadril quase tocar o chão.',
                ],
            },
            cue: [
                'Point your elbows straight back.',
                'Apunta con los codos hacia atrás.',
                'Aponte os cotovelos para trás.',
            ],
            mistake: [
                'Moving only the hips, without bending the arms.',
                'Mover solo la cadera, sin flexionar los brazos.',
                'Mexer só o quadril, sem flexionar os braços.',
            ],
        },
    ],
});
