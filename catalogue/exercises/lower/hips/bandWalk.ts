import { defineFamily } from '../../family';
import { ALTERNATING } from '../doses';
import { BAND_ABOVE_KNEES, BAND_AT_ANKLES } from '../phrases/holds';
import { KNEES_OVER_TOES, SPREAD_THE_BAND } from '../phrases/squats';

export const bandWalk = defineFamily({
    id: 'band-walk',
    pattern: 'hipAbduction',
    muscleGroup: 'glutes',
    mainMuscles: ['abductors', 'glutes'],
    secondaryMuscles: ['quads'],
    strains: [],
    level: 'beginner',
    position: 'standing',
    side: 'alternating',
    measure: 'reps',
    defaults: ALTERNATING,
    steps: {
        load: BAND_ABOVE_KNEES,
        stance: [
            'Sink into a quarter squat with the band already tight.',
            'Baja a un cuarto de sentadilla con la banda ya tensa.',
            'Desça a um quarto de agachamento com o elástico já tensionado.',
        ],
        walk: [
            'Take several steps to one side, then the same number back.',
            'Da varios pasos hacia un lado y vuelve con el mismo número de pasos.',
            'Dê vários passos para um lado e volte com o mesmo número de passos.',
        ],
    },
    cue: SPREAD_THE_BAND,
    mistake: [
        'Bringing the feet together and losing the tension.',
        'Juntar los pies y perder la tensión.',
        'Juntar os pés e perder a tensão.',
    ],
    variants: [
        {
            id: 'lateral-band-walk',
            name: [
                'Lateral band walk',
                'Caminata lateral con banda',
                'Caminhada lateral com elástico',
            ],
            aka: [
                'Crab walk with band; Band side step; Mini band walk',
                'Pasos laterales con banda; Desplazamiento lateral con minibanda',
                'Deslocamento lateral com miniband; Passo lateral com elástico',
            ],
            equipment: ['band'],
            commonness: 2,
        },
        {
            id: 'monster-walk',
            name: ['Monster walk', 'Monster walk con banda', 'Monster walk com elástico'],
            aka: [
                'Band monster walk; Diagonal band walk',
                'Caminata del monstruo',
                'Caminhada do monstro',
            ],
            equipment: ['band'],
            steps: {
                load: BAND_AT_ANKLES,
                walk: [
                    'Walk forward in wide diagonal steps, then backwards the same way.',
                    'Avanza con pasos amplios en diagonal y retrocede igual.',
                    'Avance com passos largos na diagonal e volte de costas do mesmo jeito.',
                ],
            },
            cue: KNEES_OVER_TOES,
        },
    ],
});
