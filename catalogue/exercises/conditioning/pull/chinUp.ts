import { defineFamily } from '../../family';
import { CHIN_OVER_BAR, LOWER_TO_STRAIGHT } from './phrases';

export const chinUp = defineFamily({
    id: 'chin-up',
    pattern: 'verticalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'biceps'],
    secondaryMuscles: ['upperBack', 'forearms'],
    strains: ['shoulder', 'elbow'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 8, workS: 30, restS: 120 },
    position: 'hanging',
    grip: 'underhand',
    steps: {
        prepare: null,
        setup: [
            'Hang from the bar with your palms facing you, hands shoulder-width apart.',
            'Cuélgate de la barra con las palmas hacia ti y las manos al ancho de los hombros.',
            'Pendure-se na barra com as palmas voltadas para você e as mãos na largura dos ombros.',
        ],
        pull: CHIN_OVER_BAR,
        lower: LOWER_TO_STRAIGHT,
    },
    cue: [
        'Drive your elbows towards your ribs.',
        'Lleva los codos hacia las costillas.',
        'Leve os cotovelos em direção às costelas.',
    ],
    mistake: [
        'Craning the neck to finish the rep.',
        'Estirar el cuello para completar la repetición.',
        'Esticar o pescoço para completar a repetição.',
    ],
    variants: [
        {
            id: 'chin-up',
            name: ['Chin-up', 'Dominadas supinas', 'Barra fixa supinada'],
            aka: [
                'Chinup; Chin ups; Underhand pull-up',
                'Dominadas chin up; Dominadas con agarre supino',
                'Barra supinada; Elevações em supinação',
            ],
            equipment: ['pullUpBar'],
            commonness: 1,
        },
    ],
});
