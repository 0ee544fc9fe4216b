import { defineFamily } from '../../family';

export const jumpingJack = defineFamily({
    id: 'jumping-jack',
    pattern: 'conditioning',
    muscleGroup: 'cardio',
    mainMuscles: ['calves', 'abductors'],
    secondaryMuscles: ['quads', 'sideDelts', 'adductors'],
    strains: ['ankle', 'knee'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 40, restS: 20 },
    position: 'standing',
    steps: {
        setup: [
            'Stand with your feet together and your arms by your sides.',
            'Ponte de pie con los pies juntos y los brazos a los lados.',
            'Fique em pé com os pés juntos e os braços ao lado do corpo.',
        ],
        open: [
            'Jump your feet apart as you swing your arms out and overhead.',
            'Abre las piernas de un salto mientras subes los brazos por los lados.',
            'Salte afastando os pés enquanto eleva os braços pelos lados.',
        ],
        close: [
            'Jump your feet together as your arms come down.',
            'Junta los pies de otro salto mientras bajas los brazos.',
            'Salte de novo juntando os pés e descendo os braços.',
        ],
    },
    cue: [
        'Stay light on the balls of your feet.',
        'Apoya con suavidad la parte delantera del pie.',
        'Pise leve, na parte da frente dos pés.',
    ],
    mistake: [
        'Letting the knees cave in on landing.',
        'Dejar que las rodillas se metan hacia dentro al caer.',
        'Deixar os joelhos caírem para dentro ao aterrissar.',
    ],
    variants: [
        {
            id: 'jumping-jack',
            name: ['Jumping jack', 'Saltos de tijera', 'Polichinelo'],
            aka: [
                'Jumping jacks; Side-straddle hop',
                'Jumping jacks; Polichinelas; Payasitos',
                'Polichinelos; Saltos de tesoura',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
    ],
});
