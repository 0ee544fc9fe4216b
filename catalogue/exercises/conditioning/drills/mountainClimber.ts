import { defineFamily } from '../../family';
import { HIGH_PLANK } from '../phrases';

export const mountainClimber = defineFamily({
    id: 'mountain-climber',
    pattern: 'conditioning',
    muscleGroup: 'core',
    mainMuscles: ['abs', 'hipFlexors'],
    secondaryMuscles: ['frontDelts', 'quads', 'obliques'],
    strains: ['wrist', 'shoulder'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 30, restS: 30 },
    position: 'plank',
    side: 'alternating',
    steps: {
        setup: HIGH_PLANK,
        move: [
            'Drive one knee towards your chest.',
            'Lleva una rodilla hacia el pecho.',
            'Leve um joelho em direção ao peito.',
        ],
        finish: [
            'Switch legs quickly, as if running.',
            'Cambia de pierna con rapidez, como si corrieras.',
            'Troque de perna rapidamente, como se estivesse correndo.',
        ],
    },
    cue: [
        'Keep your shoulders over your hands.',
        'Mantén los hombros sobre las manos.',
        'Mantenha os ombros na linha das mãos.',
    ],
    mistake: [
        'Bouncing the hips high in the air.',
        'Rebotar con la cadera muy alta.',
        'Quicar com o quadril muito alto.',
    ],
    variants: [
        {
            id: 'mountain-climber',
            name: ['Mountain climber', 'Escaladores', 'Escalador'],
            aka: [
                'Mountain climbers; Running plank',
                'Escalador; Montañistas',
                'Alpinista; Corrida na prancha',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
    ],
});
