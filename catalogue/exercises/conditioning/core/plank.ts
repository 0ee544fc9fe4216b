import { defineFamily } from '../../family';
import { BODY_IN_LINE, HIPS_SAG } from '../phrases';

export const plank = defineFamily({
    id: 'plank',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['abs'],
    secondaryMuscles: ['obliques', 'frontDelts', 'glutes'],
    strains: ['shoulder'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 40, restS: 45 },
    position: 'plank',
    steps: {
        setup: [
            'Rest your forearms on the floor with your elbows under your shoulders.',
            'Apoya los antebrazos en el suelo con los codos bajo los hombros.',
            'Apoie os antebraços no chão com os cotovelos sob os ombros.',
        ],
        brace: BODY_IN_LINE,
        hold: [
            'Hold the position, breathing steadily.',
            'Mantén la posición sin dejar de respirar.',
            'Sustente a posição sem prender a respiração.',
        ],
    },
    cue: [
        'Squeeze your glutes and keep your ribs down.',
        'Aprieta los glúteos y no saques las costillas.',
        'Contraia os glúteos e mantenha as costelas fechadas.',
    ],
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'plank',
            name: ['Plank', 'Plancha', 'Prancha'],
            aka: [
                'Forearm plank; Front plank; Elbow plank',
                'Plancha abdominal; Plancha frontal; Tabla',
                'Prancha abdominal; Prancha isométrica; Prancha frontal',
            ],
            equipment: ['bodyweight'],
            commonness: 1,
        },
    ],
});
