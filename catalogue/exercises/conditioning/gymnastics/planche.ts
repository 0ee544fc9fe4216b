import { defineFamily } from '../../family';
import { BENDING_ELBOWS } from '../advice';
import { HOLD_AND_BREATHE } from '../phrases';

export const planche = defineFamily({
    id: 'planche',
    pattern: 'gymnastics',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts', 'chest'],
    secondaryMuscles: ['biceps', 'abs', 'forearms'],
    strains: ['wrist', 'shoulder', 'elbow'],
    level: 'advanced',
    measure: 'time',
    defaults: { sets: 4, workS: 8, restS: 120 },
    position: 'support',
    steps: {
        setup: [
            'Place your hands on the floor with your fingers turned out and your elbows locked.',
            'Apoya las manos en el suelo con los dedos hacia fuera y los codos bloqueados.',
            'Apoie as mãos no chão com os dedos para fora e os cotovelos travados.',
        ],
        lean: [
            'Lean far forward until your straight body floats level with the floor.',
            'Inclínate mucho hacia delante hasta que el cuerpo estirado quede horizontal en el aire.',
            'Incline-se bem à frente até o corpo estendido flutuar na horizontal.',
        ],
        hold: HOLD_AND_BREATHE,
    },
    cue: [
        'Spread your shoulder blades and push the floor away.',
        'Separa los omóplatos y empuja el suelo.',
        'Afaste as escápulas e empurre o chão.',
    ],
    mistake: BENDING_ELBOWS,
    variants: [
        {
            id: 'full-planche',
            name: ['Full planche', 'Planche completa', 'Planche completa'],
            aka: ['Planche', 'Full planche', 'Full planche'],
            equipment: ['bodyweight'],
            commonness: 4,
            defaults: { sets: 4, workS: 5, restS: 150 },
        },
        {
            id: 'straddle-planche',
            name: [
                'Straddle planche',
                'Planche con piernas abiertas',
                'Planche com pernas afastadas',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            steps: {
                lean: [
                    'Spread your legs wide and lean forward until they float level with your shoulders.',
                    'Abre bien las piernas e inclínate hasta que floten a la altura de los hombros.',
                    'Afaste bem as pernas e incline-se até elas flutuarem na altura dos ombros.',
                ],
            },
        },
        {
            id: 'tuck-planche',
            name: ['Tuck planche', 'Planche agrupada', 'Planche grupada'],
            equipment: ['bodyweight'],
            defaults: { sets: 4, workS: 10, restS: 90 },
            steps: {
                lean: [
                    'Pull your knees to your chest and lean until your feet lift and your hips rise.',
                    'Lleva las rodillas al pecho e inclínate hasta despegar los pies y elevar la cadera.',
                    'Traga os joelhos ao peito e incline-se até tirar os pés do chão e elevar o quadril.',
                ],
            },
        },
        {
            id: 'planche-lean',
            name: ['Planche lean', 'Inclinación de planche', 'Inclinação de planche'],
            equipment: ['bodyweight'],
            level: 'intermediate',
            defaults: { sets: 3, workS: 20, restS: 60 },
            position: 'plank',
            steps: {
                lean: [
                    'From a high plank, shift your shoulders well ahead of your wrists.',
                    'Desde la plancha alta, lleva los hombros muy por delante de las muñecas.',
                    'Da prancha alta, leve os ombros bem à frente dos punhos.',
                ],
            },
        },
    ],
});
