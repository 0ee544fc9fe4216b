import { defineFamily } from '../../family';

export const run = defineFamily({
    id: 'run',
    pattern: 'cardio',
    muscleGroup: 'cardio',
    mainMuscles: ['quads', 'calves'],
    secondaryMuscles: ['hamstrings', 'glutes', 'hipFlexors'],
    strains: ['knee', 'ankle'],
    level: 'beginner',
    measure: 'distance',
    defaults: { sets: 1, distanceM: 2000, workS: 720, restS: 60 },
    position: 'standing',
    steps: {
        setup: [
            'Start with a brisk walk, then ease into a run.',
            'Empieza caminando rápido y pasa poco a poco a correr.',
            'Comece caminhando rápido e passe aos poucos para a corrida.',
        ],
        stride: [
            'Run tall with short, quick steps, landing under your hips.',
            'Corre con el torso erguido y pasos cortos y ágiles, pisando bajo la cadera.',
            'Corra com o tronco ereto e passos curtos e rápidos, pisando abaixo do quadril.',
        ],
        finish: [
            'Hold an even pace, then walk to cool down.',
            'Mantén un ritmo constante y termina caminando.',
            'Mantenha um ritmo constante e termine caminhando.',
        ],
    },
    cue: [
        'Relax your shoulders and swing your arms from front to back.',
        'Relaja los hombros y mueve los brazos de delante hacia atrás.',
        'Relaxe os ombros e balance os braços para a frente e para trás.',
    ],
    mistake: [
        'Overstriding, with the foot landing far ahead of the body.',
        'Alargar la zancada y pisar muy por delante del cuerpo.',
        'Alongar demais a passada e pisar muito à frente do corpo.',
    ],
    variants: [
        {
            id: 'run',
            name: ['Run', 'Correr', 'Corrida'],
            aka: [
                'Running; Jog; Jogging; Outdoor run',
                'Carrera; Trote; Trotar; Running',
                'Correr; Corrida de rua; Trote; Cooper',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
    ],
});
