import { defineFamily } from '../../family';
import { HIGH_REPS } from '../doses';
import { ARCHING_FOR_HEIGHT, SQUEEZE_AND_LOWER } from '../phrases/hips';

export const gluteBridge = defineFamily({
    id: 'glute-bridge',
    pattern: 'hipExtension',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings', 'abs'],
    strains: [],
    level: 'beginner',
    position: 'supine',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        setup: [
            'Lie on your back with your knees bent and your feet flat.',
            'Acuéstate boca arriba con las rodillas flexionadas y los pies apoyados.',
            'Deite-se de costas com os joelhos flexionados e os pés no chão.',
        ],
        load: null,
        lift: [
            'Press through your heels and lift your hips in line with your knees and shoulders.',
            'Empuja con los talones y sube la cadera hasta alinearla con rodillas y hombros.',
            'Empurre com os calcanhares e eleve o quadril até alinhá-lo com joelhos e ombros.',
        ],
        lower: SQUEEZE_AND_LOWER,
    },
    cue: [
        'Tuck your tailbone before you lift.',
        'Mete la pelvis antes de subir.',
        'Encaixe o quadril antes de subir.',
    ],
    mistake: ARCHING_FOR_HEIGHT,
    variants: [
        {
            id: 'glute-bridge',
            name: ['Glute bridge', 'Puente de glúteos', 'Ponte de glúteos'],
            aka: [
                'Bridge; Bridging; Hip bridge; Hip raise; Butt lift',
                'Puente; Elevación de cadera; Elevación de pelvis',
                'Ponte; Elevação pélvica no chão',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
    ],
});
