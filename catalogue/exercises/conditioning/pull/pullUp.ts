import { defineFamily } from '../../family';
import { CHIN_OVER_BAR, LOWER_TO_STRAIGHT } from './phrases';

export const pullUp = defineFamily({
    id: 'pull-up',
    pattern: 'verticalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats'],
    secondaryMuscles: ['biceps', 'upperBack', 'forearms'],
    strains: ['shoulder', 'elbow'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 8, workS: 30, restS: 120 },
    position: 'hanging',
    grip: 'overhand',
    steps: {
        prepare: null,
        setup: [
            'Hang from the bar with your palms facing away, hands just wider than your shoulders.',
            'Cuélgate de la barra con las palmas al frente y las manos algo más separadas que los hombros.',
            'Pendure-se na barra com as palmas para a frente e as mãos um pouco além da largura dos ombros.',
        ],
        pull: CHIN_OVER_BAR,
        lower: LOWER_TO_STRAIGHT,
    },
    cue: [
        'Draw your shoulders down first and lead with your chest.',
        'Baja primero los hombros y sube con el pecho por delante.',
        'Abaixe primeiro os ombros e suba com o peito aberto.',
    ],
    mistake: [
        'Kicking or swinging to get up.',
        'Patalear o balancearse para subir.',
        'Chutar ou balançar o corpo para subir.',
    ],
    variants: [
        {
            id: 'pull-up',
            name: ['Pull-up', 'Dominadas', 'Barra fixa'],
            aka: [
                'Pullup; Pull ups; Strict pull-up; Overhand pull-up',
                'Dominadas pronas; Dominadas estrictas; Barras',
                'Barra fixa pronada; Elevações na barra; Puxada na barra fixa',
            ],
            equipment: ['pullUpBar'],
            commonness: 1,
        },
    ],
});
