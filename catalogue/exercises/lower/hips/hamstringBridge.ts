import { defineFamily } from '../../family';
import { COMPOUND, HIGH_REPS, PER_SIDE } from '../doses';
import {
    ARCHING_FOR_HEIGHT,
    BRIDGE_ON_ONE_HEEL,
    BRIDGE_UP,
    FLATTEN_BACK,
    HEELS_ON_BALL,
    HIPS_SAG,
    HIP_DROPS,
    LIE_KNEES_BENT,
    RAISE_ONE_LEG,
    SQUEEZE_AND_LOWER,
} from '../phrases/hips';

export const hamstringBridge = defineFamily({
    id: 'hamstring-bridge',
    pattern: 'hipExtension',
    muscleGroup: 'hamstrings',
    mainMuscles: ['glutes', 'hamstrings'],
    secondaryMuscles: ['abs'],
    strains: [],
    level: 'beginner',
    position: 'supine',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        setup: [
            'Lie on your back with your knees bent and your heels on a bench.',
            'Acuéstate boca arriba con las rodillas flexionadas y los talones sobre un banco.',
            'Deite-se de costas com os joelhos flexionados e os calcanhares sobre um banco.',
        ],
        load: null,
        lift: BRIDGE_UP,
        lower: SQUEEZE_AND_LOWER,
    },
    cue: FLATTEN_BACK,
    mistake: ARCHING_FOR_HEIGHT,
    variants: [
        {
            id: 'feet-elevated-glute-bridge',
            name: [
                'Feet-elevated glute bridge',
                'Puente de glúteos con pies elevados',
                'Ponte de glúteos com pés elevados',
            ],
            aka: ['Bench hamstring bridge', 'Puente con pies en banco', 'Ponte com pés no banco'],
            equipment: ['bodyweight', 'bench'],
            muscleGroup: 'glutes',
        },
        {
            id: 'single-leg-hamstring-bridge',
            name: [
                'Single-leg hamstring bridge',
                'Puente de isquiotibiales a una pierna',
                'Ponte unilateral para posteriores no banco',
            ],
            aka: [
                'Single-leg elevated glute bridge',
                'Puente a una pierna en banco',
                'Ponte unilateral com pé elevado',
            ],
            equipment: ['bodyweight', 'bench'],
            mainMuscles: ['hamstrings', 'glutes'],
            level: 'intermediate',
            stance: 'singleLeg',
            side: 'one',
            defaults: PER_SIDE,
            steps: { load: RAISE_ONE_LEG, lift: BRIDGE_ON_ONE_HEEL },
            mistake: HIP_DROPS,
        },
        {
            id: 'hamstring-bridge',
            name: [
                'Hamstring bridge',
                'Puente de isquiotibiales',
                'Ponte para posteriores de coxa',
            ],
            aka: [
                'Long-lever bridge; Lying hamstring bridge',
                'Puente femoral; Puente de palanca larga',
                'Ponte com alavanca longa',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['hamstrings'],
            secondaryMuscles: ['glutes', 'calves'],
            steps: {
                setup: [
                    'Lie on your back with your legs almost straight and only your heels down.',
                    'Acuéstate boca arriba con las piernas casi estiradas y solo los talones apoyados.',
                    'Deite-se de costas com as pernas quase estendidas e só os calcanhares apoiados.',
                ],
            },
        },
        {
            id: 'hamstring-walkout',
            name: [
                'Hamstring walkout',
                'Caminata de talones en puente',
                'Caminhada de calcanhares na ponte',
            ],
            aka: [
                'Bridge walkout; Walking bridge',
                'Walkout de isquiotibiales',
                'Walkout de posteriores',
            ],
            equipment: ['bodyweight'],
            pattern: 'kneeFlexion',
            mainMuscles: ['hamstrings'],
            secondaryMuscles: ['glutes', 'abs'],
            level: 'intermediate',
            defaults: COMPOUND,
            steps: {
                setup: LIE_KNEES_BENT,
                lower: [
                    'Walk your heels out in small steps, then walk them back in.',
                    'Aleja los talones con pasos cortos y vuelve a acercarlos.',
                    'Afaste os calcanhares com passos curtos e traga-os de volta.',
                ],
            },
            mistake: HIPS_SAG,
        },
        {
            id: 'stability-ball-glute-bridge',
            name: [
                'Stability ball glute bridge',
                'Puente de glúteos en fitball',
                'Ponte de glúteos na bola suíça',
            ],
            aka: [
                'Swiss ball hip bridge; Physioball hip raise',
                'Puente con pies en pelota',
                'Elevação pélvica na bola suíça',
            ],
            equipment: ['stabilityBall'],
            muscleGroup: 'glutes',
            secondaryMuscles: ['abs', 'calves'],
            steps: { setup: HEELS_ON_BALL },
        },
    ],
});
