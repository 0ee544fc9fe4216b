import { defineFamily } from '../../family';
import { BODY_IN_LINE, HIPS_SAG } from '../phrases';
import { PRESS_TO_STRAIGHT } from './phrases';

export const pushUp = defineFamily({
    id: 'push-up',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'frontDelts', 'abs'],
    strains: ['wrist', 'shoulder'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
    position: 'plank',
    steps: {
        setup: [
            'Place your hands on the floor, a little wider than your shoulders.',
            'Apoya las manos en el suelo, un poco más separadas que los hombros.',
            'Apoie as mãos no chão, um pouco mais afastadas que os ombros.',
        ],
        brace: BODY_IN_LINE,
        lower: [
            'Bend your elbows until your chest almost touches the floor.',
            'Flexiona los codos hasta que el pecho casi toque el suelo.',
            'Flexione os cotovelos até o peito quase tocar o chão.',
        ],
        press: PRESS_TO_STRAIGHT,
    },
    cue: [
        'Keep your elbows about 45 degrees from your body.',
        'Lleva los codos a unos 45 grados del cuerpo.',
        'Mantenha os cotovelos a cerca de 45 graus do corpo.',
    ],
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'push-up',
            name: ['Push-up', 'Flexiones', 'Flexão de braço'],
            aka: [
                'Press-up; Pushup; Push ups',
                'Lagartijas; Flexiones de brazos; Flexiones de pecho; Flexiones en plancha',
                'Flexão; Flexões; Apoio de frente; Flexão de solo',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
    ],
});
