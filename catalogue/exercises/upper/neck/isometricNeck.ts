import { defineFamily } from '../../family';
import { switchSides } from '../phrases/sides';

export const isometricNeck = defineFamily({
    id: 'isometric-neck',
    pattern: 'neck',
    muscleGroup: 'neck',
    mainMuscles: ['neck'],
    secondaryMuscles: [],
    strains: ['neck'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 15, restS: 20 },
    position: 'standing',
    cue: [
        'Build up slowly to about half your strength.',
        'Aumenta la presión poco a poco hasta la mitad de tu fuerza.',
        'Aumente a pressão aos poucos até cerca de metade da sua força.',
    ],
    mistake: [
        'Holding the breath or clenching the jaw.',
        'Contener la respiración o apretar la mandíbula.',
        'Prender a respiração ou travar a mandíbula.',
    ],
    steps: {
        setup: [
            'Stand tall with your chin level and your shoulders relaxed.',
            'Ponte de pie con el mentón nivelado y los hombros relajados.',
            'Fique em pé com o queixo nivelado e os ombros relaxados.',
        ],
        hold: [
            'Place both palms on your forehead.',
            'Apoya ambas palmas en la frente.',
            'Apoie as duas palmas na testa.',
        ],
        push: [
            'Push your head forward into your hands without letting it move.',
            'Empuja la cabeza hacia delante contra las manos sin dejar que se mueva.',
            'Empurre a cabeça para a frente contra as mãos, sem deixá-la se mover.',
        ],
        finish: [
            'Keep breathing until the time is up, then ease off gradually.',
            'Sigue respirando hasta que termine el tiempo y afloja poco a poco.',
            'Continue respirando até o tempo acabar e alivie aos poucos.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'isometric-neck-flexion',
            name: [
                'Isometric neck flexion',
                'Flexión isométrica de cuello',
                'Flexão isométrica de pescoço',
            ],
            aka: [
                'Static neck flexion and extension; Front neck isometric',
                'Isométrico cervical frontal',
                'Isometria cervical frontal',
            ],
            equipment: ['bodyweight'],
        },
        {
            id: 'isometric-neck-extension',
            name: [
                'Isometric neck extension',
                'Extensión isométrica de cuello',
                'Extensão isométrica de pescoço',
            ],
            aka: [
                'Static neck extension',
                'Isométrico cervical posterior',
                'Isometria cervical posterior',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['traps'],
            steps: {
                hold: [
                    'Lace your fingers behind your head.',
                    'Entrelaza los dedos detrás de la cabeza.',
                    'Entrelace os dedos atrás da cabeça.',
                ],
                push: [
                    'Push your head back into your hands without letting it move.',
                    'Empuja la cabeza hacia atrás contra las manos sin dejar que se mueva.',
                    'Empurre a cabeça para trás contra as mãos, sem deixá-la se mover.',
                ],
            },
        },
        {
            id: 'isometric-lateral-neck-flexion',
            name: [
                'Isometric lateral neck flexion',
                'Flexión lateral isométrica de cuello',
                'Flexão lateral isométrica de pescoço',
            ],
            aka: [
                'Static neck side flexion',
                'Isométrico cervical lateral',
                'Isometria cervical lateral',
            ],
            equipment: ['bodyweight'],
            side: 'one',
            secondaryMuscles: ['traps'],
            steps: {
                hold: [
                    'Place one palm on the side of your head, above the ear.',
                    'Apoya una palma en el costado de la cabeza, sobre la oreja.',
                    'Apoie uma palma na lateral da cabeça, acima da orelha.',
                ],
                push: [
                    'Push your head sideways into your hand without letting it move.',
                    'Empuja la cabeza de lado contra la mano sin dejar que se mueva.',
                    'Empurre a cabeça para o lado contra a mão, sem deixá-la se mover.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'isometric-neck-rotation',
            name: [
                'Isometric neck rotation',
                'Rotación isométrica de cuello',
                'Rotação isométrica de pescoço',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            side: 'one',
            steps: {
                hold: [
                    'Place one palm against your temple and cheekbone.',
                    'Apoya una palma en la sien y el pómulo.',
                    'Apoie uma palma na têmpora e na maçã do rosto.',
                ],
                push: [
                    'Try to turn your head towards that hand without letting it move.',
                    'Intenta girar la cabeza hacia esa mano sin dejar que se mueva.',
                    'Tente girar a cabeça na direção dessa mão, sem deixá-la se mover.',
                ],
                sides: switchSides,
            },
        },
    ],
});
