import { defineFamily } from '../../family';
import { COMPOUND, HARD_REPS } from '../doses';
import { ROUNDING_OFF_FLOOR } from '../phrases/hinges';
import { HIPS_DO_THE_WORK } from '../phrases/kettlebell';
import { LEGS_THEN_ARMS } from '../phrases/weightlifting';

export const dumbbellComplex = defineFamily({
    id: 'dumbbell-complex',
    pattern: 'conditioning',
    muscleGroup: 'fullBody',
    mainMuscles: ['glutes', 'frontDelts', 'chest'],
    secondaryMuscles: ['hamstrings', 'quads', 'triceps', 'abs'],
    strains: ['lowerBack', 'shoulder', 'wrist', 'knee'],
    level: 'advanced',
    position: 'standing',
    measure: 'reps',
    defaults: COMPOUND,
    steps: {
        drop: [
            'Grip two dumbbells on the floor, jump your feet back and lower your chest between them.',
            'Sujeta dos mancuernas en el suelo, lleva los pies atrás de un salto y baja el pecho entre ellas.',
            'Segure dois halteres no chão, jogue os pés para trás e desça o peito entre eles.',
        ],
        rise: [
            'Press up and jump your feet in, outside the dumbbells.',
            'Empuja el suelo y adelanta los pies de un salto, por fuera de las mancuernas.',
            'Empurre o chão e traga os pés com um salto, por fora dos halteres.',
        ],
        lift: [
            'Swing them back between your legs, then overhead in one movement.',
            'Balancéalas entre las piernas y llévalas sobre la cabeza en un solo movimiento.',
            'Balance-os entre as pernas e leve-os acima da cabeça em um só movimento.',
        ],
        finish: [
            'Bring them back to the floor with a flat back.',
            'Devuélvelas al suelo con la espalda recta.',
            'Leve-os de volta ao chão com a coluna reta.',
        ],
    },
    cue: HIPS_DO_THE_WORK,
    mistake: ROUNDING_OFF_FLOOR,
    variants: [
        {
            id: 'devil-press',
            name: ['Devil press', 'Devil press', 'Devil press'],
            aka: [
                "Devil's press; Dumbbell burpee snatch",
                'Press del diablo',
                'Burpee com snatch de halteres',
            ],
            equipment: ['dumbbell'],
        },
        {
            id: 'man-maker',
            name: ['Man maker', 'Man maker', 'Man maker'],
            aka: ['Manmaker', 'Burpee con remo y thruster', 'Burpee com remada e thruster'],
            equipment: ['dumbbell'],
            mainMuscles: ['quads', 'frontDelts', 'chest', 'lats'],
            secondaryMuscles: ['glutes', 'triceps', 'abs'],
            defaults: HARD_REPS,
            steps: {
                rise: [
                    'Press up, row each dumbbell once and jump your feet in.',
                    'Empuja el suelo, haz un remo con cada mancuerna y adelanta los pies de un salto.',
                    'Empurre o chão, faça uma remada com cada halter e traga os pés com um salto.',
                ],
                lift: [
                    'Clean them to your shoulders, squat and drive them overhead.',
                    'Cárgalas a los hombros, haz una sentadilla y empújalas sobre la cabeza.',
                    'Leve-os aos ombros, agache e empurre-os acima da cabeça.',
                ],
            },
            cue: LEGS_THEN_ARMS,
        },
    ],
});
