import { defineFamily } from '../../family';
import { ALTERNATING } from '../doses';
import { BAR_ON_BACK, DUMBBELLS_AT_SIDES, KETTLEBELL_GOBLET } from '../phrases/holds';
import { HIPS_SQUARE, LOWER_BACK_KNEE } from '../phrases/lunges';
import { HANDS_CLASPED } from '../phrases/squats';

export const curtsyLunge = defineFamily({
    id: 'curtsy-lunge',
    pattern: 'lunge',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes', 'quads'],
    secondaryMuscles: ['abductors', 'adductors'],
    strains: ['knee', 'hip'],
    level: 'intermediate',
    position: 'standing',
    stance: 'split',
    side: 'alternating',
    measure: 'reps',
    defaults: ALTERNATING,
    steps: {
        hold: HANDS_CLASPED,
        step: [
            'Step one foot back and across behind the other.',
            'Lleva un pie hacia atrás, cruzándolo por detrás del otro.',
            'Leve um pé para trás, cruzando-o por trás do outro.',
        ],
        lower: LOWER_BACK_KNEE,
        rise: [
            'Push through the front foot, uncross and change sides.',
            'Empuja con el pie delantero, deshaz el cruce y cambia de lado.',
            'Empurre com o pé da frente, descruze e troque de lado.',
        ],
    },
    cue: HIPS_SQUARE,
    mistake: [
        'Crossing so far that the front knee twists.',
        'Cruzar tanto que se tuerza la rodilla delantera.',
        'Cruzar tanto que o joelho da frente torça.',
    ],
    variants: [
        {
            id: 'curtsy-lunge',
            name: ['Curtsy lunge', 'Zancada cruzada', 'Afundo cruzado'],
            aka: [
                'Curtsy squat; Crossover reverse lunge',
                'Zancada de reverencia; Estocada cruzada; Desplante cruzado',
                'Afundo reverência; Recuo cruzado',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            level: 'beginner',
        },
        {
            id: 'dumbbell-curtsy-lunge',
            name: [
                'Dumbbell curtsy lunge',
                'Zancada cruzada con mancuernas',
                'Afundo cruzado com halteres',
            ],
            equipment: ['dumbbell'],
            steps: { hold: DUMBBELLS_AT_SIDES },
        },
        {
            id: 'goblet-curtsy-lunge',
            name: ['Goblet curtsy lunge', 'Zancada cruzada goblet', 'Afundo cruzado goblet'],
            aka: [
                'Kettlebell curtsy lunge',
                'Zancada cruzada con pesa rusa',
                'Afundo cruzado com kettlebell',
            ],
            equipment: ['kettlebell'],
            steps: { hold: KETTLEBELL_GOBLET },
        },
        {
            id: 'barbell-curtsy-lunge',
            name: ['Barbell curtsy lunge', 'Zancada cruzada con barra', 'Afundo cruzado com barra'],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            strains: ['knee', 'hip', 'lowerBack'],
            steps: { hold: BAR_ON_BACK },
        },
    ],
});
