import { defineFamily } from '../../family';
import { standTall } from '../phrases/positions';

export const halo = defineFamily({
    id: 'halo',
    pattern: 'shoulderRotation',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['rotatorCuff', 'traps', 'triceps', 'abs'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: { sets: 2, reps: 10, workS: 40, restS: 45 },
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Keep the circle tight and your ribs down.',
        'Haz el círculo pequeño y no saques las costillas.',
        'Faça o círculo pequeno e mantenha as costelas fechadas.',
    ],
    mistake: [
        'Ducking the head instead of moving the arms.',
        'Agachar la cabeza en lugar de mover los brazos.',
        'Abaixar a cabeça em vez de mover os braços.',
    ],
    steps: {
        setup: standTall,
        hold: [
            'Hold a kettlebell upside down by the sides of its handle, in front of your chin.',
            'Sostén una pesa rusa invertida por los lados del asa, delante del mentón.',
            'Segure um kettlebell de ponta-cabeça pelas laterais da alça, à frente do queixo.',
        ],
        circle: [
            'Circle the weight past one ear, behind your neck and past the other ear.',
            'Rodea la cabeza con el peso: pasa junto a una oreja, por la nuca y junto a la otra.',
            'Leve o peso ao redor da cabeça: passe por uma orelha, pela nuca e pela outra orelha.',
        ],
        back: [
            'Bring it back to the front and circle the other way.',
            'Vuelve al frente y gira en sentido contrario.',
            'Volte à frente e gire no sentido contrário.',
        ],
    },
    variants: [
        {
            id: 'kettlebell-halo',
            name: ['Kettlebell halo', 'Halo con pesa rusa', 'Halo com kettlebell'],
            equipment: ['kettlebell'],
        },
        {
            id: 'plate-halo',
            name: ['Plate halo', 'Halo con disco', 'Halo com anilha'],
            aka: [
                'Plate around the head',
                'Círculos con disco alrededor de la cabeza',
                'Giro de anilha ao redor da cabeça',
            ],
            equipment: ['plate'],
            commonness: 4,
            steps: {
                hold: [
                    'Hold a plate by its edges in front of your chin.',
                    'Sostén un disco por los bordes delante del mentón.',
                    'Segure uma anilha pelas bordas, à frente do queixo.',
                ],
            },
        },
        {
            id: 'dumbbell-halo',
            name: ['Dumbbell halo', 'Halo con mancuerna', 'Halo com halter'],
            equipment: ['dumbbell'],
            commonness: 4,
            steps: {
                hold: [
                    'Hold a dumbbell by both ends in front of your chin.',
                    'Sostén una mancuerna por ambos extremos delante del mentón.',
                    'Segure um halter pelas duas pontas, à frente do queixo.',
                ],
            },
        },
    ],
});
