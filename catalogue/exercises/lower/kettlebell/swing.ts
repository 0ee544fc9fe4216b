import { defineFamily } from '../../family';
import { HIGH_REPS } from '../doses';

export const swing = defineFamily({
    id: 'swing',
    pattern: 'hinge',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes', 'hamstrings'],
    secondaryMuscles: ['lowerBack', 'abs', 'forearms', 'frontDelts'],
    strains: ['lowerBack', 'hip'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        setup: [
            'Stand a step behind the kettlebell, hinge and take its handle in both hands.',
            'Colócate un paso detrás de la pesa rusa, lleva la cadera atrás y toma el asa con ambas manos.',
            'Fique um passo atrás do kettlebell, leve o quadril para trás e segure a alça com as duas mãos.',
        ],
        hike: [
            'Hike it back between your thighs, keeping your back flat.',
            'Lánzala hacia atrás entre los muslos, con la espalda recta.',
            'Lance-o para trás entre as coxas, com a coluna reta.',
        ],
        drive: [
            'Snap your hips forward and let it float to chest height.',
            'Extiende la cadera de golpe y deja que suba a la altura del pecho.',
            'Estenda o quadril com explosão e deixe-o subir até a altura do peito.',
        ],
        finish: [
            'Let it fall, and hinge again just before it reaches you.',
            'Déjala caer y vuelve a llevar la cadera atrás en el último momento.',
            'Deixe-o cair e leve o quadril para trás de novo no último instante.',
        ],
    },
    cue: [
        'The hips do the work and the arms only guide.',
        'La cadera hace el trabajo y los brazos solo guían.',
        'O quadril faz a força e os braços só guiam.',
    ],
    mistake: [
        'Squatting and lifting the weight with the shoulders.',
        'Hacer una sentadilla y levantar el peso con los hombros.',
        'Agachar e levantar o peso com os ombros.',
    ],
    variants: [
        {
            id: 'kettlebell-swing',
            name: ['Kettlebell swing', 'Swing con pesa rusa', 'Swing com kettlebell'],
            aka: [
                'Russian swing; KB swing; Two-hand swing',
                'Swing con kettlebell; Swing ruso; Balanceo con pesa rusa',
                'Kettlebell swing; Swing russo; Balanço com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 1,
        },
    ],
});
