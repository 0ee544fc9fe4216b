import { defineFamily } from '../../family';
import { HIGH_REPS } from '../doses';
import { SQUAT_DOWN, STAND_UP } from '../phrases/squats';
import { SHOULDER_WIDTH } from '../phrases/stances';

export const bodyweightSquat = defineFamily({
    id: 'bodyweight-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: { hold: null, stance: SHOULDER_WIDTH, lower: SQUAT_DOWN, rise: STAND_UP },
    cue: [
        'Knees follow your toes.',
        'Rodillas en línea con las puntas de los pies.',
        'Joelhos na direção das pontas dos pés.',
    ],
    mistake: [
        'Letting the heels lift at the bottom.',
        'Despegar los talones al llegar abajo.',
        'Tirar os calcanhares do chão no fim da descida.',
    ],
    variants: [
        {
            id: 'bodyweight-squat',
            name: ['Bodyweight squat', 'Sentadilla sin peso', 'Agachamento com peso corporal'],
            aka: [
                'Air squat; Free squat',
                'Sentadilla al aire; Sentadilla con peso corporal',
                'Agachamento sem peso; Agachamento livre sem carga',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
            steps: {
                hold: [
                    'Reach your arms forward for balance.',
                    'Estira los brazos al frente para equilibrarte.',
                    'Estenda os braços à frente para se equilibrar.',
                ],
            },
        },
    ],
});
