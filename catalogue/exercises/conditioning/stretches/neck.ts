import { defineFamily } from '../../family';
import { SHOULDERS_DOWN } from '../advice';
import { STAND_RELAXED } from '../phrases';
import { STRETCH_THEN_RELEASE, STRETCH_THEN_SWITCH } from './phrases';

export const neckStretch = defineFamily({
    id: 'neck-stretch',
    pattern: 'stretch',
    muscleGroup: 'neck',
    mainMuscles: ['neck', 'traps'],
    secondaryMuscles: [],
    strains: ['neck'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 25, restS: 10 },
    position: 'standing',
    side: 'one',
    steps: {
        setup: STAND_RELAXED,
        enter: [
            'Tip one ear towards your shoulder and rest that hand on your head.',
            'Acerca una oreja al hombro y apoya la mano de ese lado en la cabeza.',
            'Aproxime uma orelha do ombro e apoie a mão desse lado na cabeça.',
        ],
        hold: STRETCH_THEN_SWITCH,
    },
    cue: SHOULDERS_DOWN,
    mistake: [
        'Forcing the head further than it goes easily.',
        'Forzar la cabeza más allá de lo cómodo.',
        'Forçar a cabeça além do confortável.',
    ],
    variants: [
        {
            id: 'side-neck-stretch',
            name: [
                'Side neck stretch',
                'Estiramiento lateral de cuello',
                'Alongamento lateral do pescoço',
            ],
            aka: [
                'Upper trap stretch; Neck stretch',
                'Estiramiento de trapecio',
                'Alongamento de trapézio',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'levator-scapulae-stretch',
            name: [
                'Levator scapulae stretch',
                'Estiramiento del elevador de la escápula',
                'Alongamento do levantador da escápula',
            ],
            equipment: ['bodyweight'],
            steps: {
                enter: [
                    'Turn your nose towards one armpit and rest that hand on the back of your head.',
                    'Gira la nariz hacia una axila y apoya la mano de ese lado detrás de la cabeza.',
                    'Vire o nariz para uma axila e apoie a mão desse lado atrás da cabeça.',
                ],
            },
        },
        {
            id: 'back-of-neck-stretch',
            name: ['Back of neck stretch', 'Estiramiento de nuca', 'Alongamento da nuca'],
            aka: [
                'Chin-to-chest stretch; Neck flexion stretch',
                'Estiramiento cervical posterior',
                'Alongamento cervical posterior',
            ],
            equipment: ['bodyweight'],
            side: 'both',
            steps: {
                enter: [
                    'Lower your chin to your chest and rest both hands behind your head.',
                    'Baja la barbilla al pecho y apoya las dos manos detrás de la cabeza.',
                    'Desça o queixo até o peito e apoie as duas mãos atrás da cabeça.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
        },
        {
            id: 'front-of-neck-stretch',
            name: [
                'Front of neck stretch',
                'Estiramiento anterior de cuello',
                'Alongamento anterior do pescoço',
            ],
            aka: ['Neck extension stretch', '', ''],
            equipment: ['bodyweight'],
            commonness: 4,
            mainMuscles: ['neck'],
            side: 'both',
            steps: {
                enter: [
                    'Rest your hands on your breastbone and lift your chin with your mouth closed.',
                    'Apoya las manos en el esternón y eleva la barbilla con la boca cerrada.',
                    'Apoie as mãos no esterno e eleve o queixo com a boca fechada.',
                ],
                hold: STRETCH_THEN_RELEASE,
            },
        },
    ],
});
