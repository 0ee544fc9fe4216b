import { defineFamily } from '../../family';
import { COMPOUND, HARD_REPS } from '../doses';
import { DUMBBELL_OVERHEAD, KETTLEBELL_OVERHEAD, KETTLEBELL_RACKED } from '../phrases/holds';
import { ARM_VERTICAL } from '../phrases/kettlebell';
import { PUNCH_UNDER } from '../phrases/weightlifting';

export const windmill = defineFamily({
    id: 'windmill',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['obliques'],
    secondaryMuscles: ['frontDelts', 'rotatorCuff', 'hamstrings', 'glutes'],
    strains: ['shoulder', 'lowerBack', 'hip'],
    level: 'intermediate',
    position: 'standing',
    stance: 'wide',
    side: 'one',
    measure: 'reps',
    defaults: HARD_REPS,
    steps: {
        hold: KETTLEBELL_OVERHEAD,
        stance: [
            'Stand wide and turn both feet away from the raised arm.',
            'Separa los pies y gíralos hacia el lado contrario al brazo elevado.',
            'Afaste os pés e gire-os para o lado oposto ao braço elevado.',
        ],
        lower: [
            'Push your hip out under that arm and slide the other hand down your front leg.',
            'Saca la cadera hacia el lado de ese brazo y baja la otra mano junto a la pierna delantera.',
            'Projete o quadril para o lado desse braço e desça a outra mão junto à perna da frente.',
        ],
        rise: [
            'Squeeze your glutes and come back up along the same path.',
            'Aprieta los glúteos y sube por el mismo camino.',
            'Contraia os glúteos e suba pelo mesmo caminho.',
        ],
    },
    cue: ARM_VERTICAL,
    mistake: [
        'Bending sideways at the waist instead of hinging at the hip.',
        'Doblar la cintura hacia el lado en vez de flexionar la cadera.',
        'Dobrar a cintura para o lado em vez de flexionar o quadril.',
    ],
    variants: [
        {
            id: 'kettlebell-windmill',
            name: ['Kettlebell windmill', 'Molino con pesa rusa', 'Moinho com kettlebell'],
            aka: ['Windmill', 'Windmill; Molino de viento', 'Windmill; Moinho de vento'],
            equipment: ['kettlebell'],
        },
        {
            id: 'low-kettlebell-windmill',
            name: [
                'Low kettlebell windmill',
                'Molino con pesa rusa abajo',
                'Moinho com kettlebell embaixo',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            secondaryMuscles: ['hamstrings', 'glutes', 'lowerBack'],
            strains: ['lowerBack', 'hip'],
            level: 'beginner',
            defaults: COMPOUND,
            steps: {
                hold: [
                    'Let a kettlebell hang from one hand and point the other at the ceiling.',
                    'Deja colgar una pesa rusa de una mano y apunta con la otra al techo.',
                    'Deixe um kettlebell pender de uma mão e aponte a outra para o teto.',
                ],
            },
        },
        {
            id: 'double-kettlebell-windmill',
            name: [
                'Double kettlebell windmill',
                'Molino con dos pesas rusas',
                'Moinho com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            level: 'advanced',
            steps: {
                hold: [
                    'Lock one kettlebell out overhead and let another hang from the other hand.',
                    'Sostén una pesa rusa sobre la cabeza y deja colgar otra de la mano contraria.',
                    'Sustente um kettlebell acima da cabeça e deixe outro pender da mão oposta.',
                ],
            },
        },
        {
            id: 'dumbbell-windmill',
            name: ['Dumbbell windmill', 'Molino con mancuerna', 'Moinho com halter'],
            equipment: ['dumbbell'],
            commonness: 4,
            steps: { hold: DUMBBELL_OVERHEAD },
        },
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
            mainMuscles: ['obliques', 'frontDelts'],
            secondaryMuscles: ['lats', 'triceps', 'rotatorCuff', 'glutes'],
            level: 'advanced',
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
        },
    ],
});
