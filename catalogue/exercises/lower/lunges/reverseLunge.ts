import { defineFamily } from '../../family';
import { ALTERNATING } from '../doses';

export const reverseLunge = defineFamily({
    id: 'reverse-lunge',
    pattern: 'lunge',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['hamstrings', 'adductors'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    stance: 'split',
    side: 'alternating',
    measure: 'reps',
    defaults: ALTERNATING,
    steps: {
        hold: [
            'Stand tall with your hands on your hips.',
            'Ponte de pie con las manos en la cintura.',
            'Fique em pé com as mãos na cintura.',
        ],
        step: [
            'Take a long step back and land on the ball of that foot.',
            'Da un paso largo hacia atrás y apoya la punta de ese pie.',
            'Dê um passo largo para trás e apoie a ponta desse pé.',
        ],
        lower: [
            'Bend both knees until the back one almost touches the floor.',
            'Flexiona ambas rodillas hasta que la de atrás casi toque el suelo.',
            'Flexione os dois joelhos até o de trás quase tocar o chão.',
        ],
        rise: [
            'Push through the front foot to stand, then change legs.',
            'Empuja con el pie delantero para subir y cambia de pierna.',
            'Empurre com o pé da frente para subir e troque de perna.',
        ],
    },
    cue: [
        'Keep your weight on the front leg.',
        'Mantén el peso en la pierna delantera.',
        'Mantenha o peso na perna da frente.',
    ],
    mistake: [
        'Stepping straight behind the front foot and losing balance.',
        'Poner un pie justo detrás del otro y perder el equilibrio.',
        'Colocar um pé bem atrás do outro e perder o equilíbrio.',
    ],
    variants: [
        {
            id: 'reverse-lunge',
            name: ['Reverse lunge', 'Zancada hacia atrás', 'Afundo reverso'],
            aka: [
                'Backward lunge; Rear lunge; Step-back lunge',
                'Zancada inversa; Estocada hacia atrás; Desplante hacia atrás',
                'Recuo; Afundo para trás; Passada para trás',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
    ],
});
