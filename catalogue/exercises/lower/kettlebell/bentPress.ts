import { defineFamily } from '../../family';
import { HARD_REPS } from '../doses';
import { KETTLEBELL_RACKED } from '../phrases/holds';
import { PUNCH_UNDER } from '../phrases/weightlifting';

export const bentPress = defineFamily({
    id: 'bent-press',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['obliques', 'frontDelts'],
    secondaryMuscles: ['lats', 'triceps', 'rotatorCuff', 'glutes'],
    strains: ['shoulder', 'lowerBack', 'hip'],
    level: 'advanced',
    position: 'standing',
    stance: 'wide',
    side: 'one',
    measure: 'reps',
    defaults: HARD_REPS,
    steps: {
        hold: KETTLEBELL_RACKED,
        stance: [
            'Stand wide and turn both feet away from the weight.',
            'Separa los pies y gíralos hacia el lado contrario al peso.',
            'Afaste os pés e gire-os para o lado oposto ao peso.',
        ],
        lower: [
            'Turn and fold away under it until your arm is straight.',
            'Gira e inclínate por debajo de él hasta que el brazo quede estirado.',
            'Gire e incline-se por baixo dele até o braço ficar estendido.',
        ],
        rise: [
            'Stand up with the arm locked, then lower the weight to your shoulder.',
            'Enderézate con el brazo bloqueado y baja el peso al hombro.',
            'Endireite o corpo com o braço travado e desça o peso até o ombro.',
        ],
    },
    cue: PUNCH_UNDER,
    mistake: [
        'Bending sideways at the waist instead of hinging at the hip.',
        'Doblar la cintura hacia el lado en vez de flexionar la cadera.',
        'Dobrar a cintura para o lado em vez de flexionar o quadril.',
    ],
    variants: [
        {
            id: 'kettlebell-bent-press',
            name: [
                'Kettlebell bent press',
                'Bent press con pesa rusa',
                'Bent press com kettlebell',
            ],
            aka: ['Bent press', 'Press en torsión', 'Desenvolvimento com inclinação de tronco'],
            equipment: ['kettlebell'],
            commonness: 4,
        },
    ],
});
