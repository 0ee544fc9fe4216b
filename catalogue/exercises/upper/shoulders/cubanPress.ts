import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { dumbbellsAtThighs } from '../phrases/grips';
import { pressBothOverhead } from '../phrases/movements';
import { standTall } from '../phrases/positions';

const lightBarWide: Translated = [
    'Hold a light bar in front of your thighs with a wide overhand grip.',
    'Sostén una barra ligera delante de los muslos con agarre prono ancho.',
    'Segure uma barra leve à frente das coxas com pegada pronada aberta.',
];

export const cubanPress = defineFamily({
    id: 'cuban-press',
    pattern: 'shoulderRotation',
    muscleGroup: 'shoulders',
    mainMuscles: ['rotatorCuff', 'sideDelts'],
    secondaryMuscles: ['rearDelts', 'traps', 'frontDelts'],
    strains: ['shoulder'],
    level: 'intermediate',
    defaults: { sets: 3, reps: 10, workS: 45, restS: 60 },
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Keep your elbows level while the forearms turn.',
        'Mantén los codos a la misma altura mientras giran los antebrazos.',
        'Mantenha os cotovelos na mesma altura enquanto os antebraços giram.',
    ],
    mistake: [
        'Going so heavy that the weight has to be jerked up.',
        'Usar tanto peso que haya que girarlo de un tirón.',
        'Usar tanta carga que seja preciso girá-la no tranco.',
    ],
    steps: {
        setup: standTall,
        hold: dumbbellsAtThighs,
        pull: [
            'Lift your elbows out to shoulder height, forearms hanging down.',
            'Sube los codos hacia los lados hasta los hombros, con los antebrazos colgando.',
            'Eleve os cotovelos para os lados até os ombros, com os antebraços para baixo.',
        ],
        turn: [
            'Rotate your forearms up until they are vertical.',
            'Gira los antebrazos hacia arriba hasta dejarlos verticales.',
            'Gire os antebraços para cima até a vertical.',
        ],
        press: pressBothOverhead,
        back: [
            'Come down slowly through the same positions.',
            'Baja despacio pasando por las mismas posiciones.',
            'Desça devagar passando pelas mesmas posições.',
        ],
    },
    variants: [
        {
            id: 'dumbbell-cuban-press',
            name: [
                'Dumbbell Cuban press',
                'Press cubano con mancuernas',
                'Desenvolvimento cubano com halteres',
            ],
            equipment: ['dumbbell'],
        },
        {
            id: 'barbell-cuban-press',
            name: [
                'Barbell Cuban press',
                'Press cubano con barra',
                'Desenvolvimento cubano com barra',
            ],
            equipment: ['barbell'],
            commonness: 4,
            grip: 'wide',
            steps: { hold: lightBarWide },
        },
        {
            id: 'barbell-cuban-rotation',
            name: [
                'Barbell Cuban rotation',
                'Rotación cubana con barra',
                'Rotação cubana com barra',
            ],
            equipment: ['barbell'],
            commonness: 4,
            grip: 'wide',
            mainMuscles: ['rotatorCuff'],
            steps: {
                hold: lightBarWide,
                press: null,
                back: [
                    'Rotate them back down slowly, keeping your elbows high.',
                    'Gíralos de vuelta despacio, sin bajar los codos.',
                    'Gire-os de volta devagar, sem baixar os cotovelos.',
                ],
            },
        },
    ],
});
