import { defineFamily } from '../../family';
import { pullWithElbow } from '../phrases/coaching';
import { barAtThighs } from '../phrases/grips';
import { hingeForward } from '../phrases/positions';
import { compoundSets } from '../sets';

export const barbellRow = defineFamily({
    id: 'barbell-row',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'upperBack'],
    secondaryMuscles: ['rearDelts', 'biceps', 'lowerBack'],
    strains: ['lowerBack', 'elbow'],
    level: 'intermediate',
    defaults: compoundSets,
    position: 'bentOver',
    grip: 'overhand',
    measure: 'reps',
    cue: pullWithElbow,
    mistake: [
        'Standing up with each rep to heave the weight.',
        'Levantar el torso en cada repetición para impulsar el peso.',
        'Levantar o tronco a cada repetição para dar impulso à carga.',
    ],
    steps: {
        hold: barAtThighs,
        setup: hingeForward,
        pull: [
            'Pull the bar to your lower ribs, driving your elbows back.',
            'Lleva la barra a las costillas bajas dirigiendo los codos hacia atrás.',
            'Puxe a barra até as últimas costelas, levando os cotovelos para trás.',
        ],
        lower: [
            'Lower it until your arms are straight, without moving your torso.',
            'Bájala hasta extender los brazos, sin mover el torso.',
            'Desça até estender os braços, sem mexer o tronco.',
        ],
    },
    variants: [
        {
            id: 'barbell-row',
            name: ['Barbell row', 'Remo con barra', 'Remada curvada com barra'],
            aka: [
                'Bent-over row; Bent-over barbell row; BOR',
                'Remo inclinado con barra',
                'Remada curvada; Remada curvada pronada; Remada com barra',
            ],
            equipment: ['barbell'],
            commonness: 1,
            defaults: { sets: 4, reps: 8, workS: 35, restS: 120 },
        },
    ],
});
