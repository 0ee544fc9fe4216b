import { defineFamily } from '../../family';
import { ALL_FOURS } from '../phrases';

export const spineMobility = defineFamily({
    id: 'spine-mobility',
    pattern: 'mobility',
    muscleGroup: 'back',
    mainMuscles: ['lowerBack', 'upperBack'],
    secondaryMuscles: ['abs'],
    strains: [],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 2, reps: 10, workS: 45, restS: 15 },
    position: 'quadruped',
    steps: {
        setup: ALL_FOURS,
        move: [
            'Breathe in as you let your belly drop and lift your chest.',
            'Inhala mientras dejas caer el abdomen y elevas el pecho.',
            'Inspire enquanto deixa a barriga descer e abre o peito.',
        ],
        finish: [
            'Breathe out as you round your back and tuck your chin.',
            'Exhala mientras redondeas la espalda y metes la barbilla.',
            'Expire enquanto arredonda as costas e recolhe o queixo.',
        ],
    },
    cue: [
        'Move slowly, in time with your breath.',
        'Muévete despacio, al ritmo de la respiración.',
        'Mova-se devagar, no ritmo da respiração.',
    ],
    mistake: [
        'Rushing or forcing the end of the range.',
        'Ir con prisa o forzar el final del recorrido.',
        'Ter pressa ou forçar o fim da amplitude.',
    ],
    variants: [
        {
            id: 'cat-cow',
            name: ['Cat-cow', 'Gato-vaca', 'Gato e vaca'],
            aka: [
                'Cat-camel; Cat stretch; Segmental cat cow',
                'Gato-camello; Estiramiento del gato',
                'Gato-camelo; Alongamento do gato',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
    ],
});
