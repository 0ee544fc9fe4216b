import { defineFamily } from '../../family';
import { ACCESSORY } from '../doses';
import { SIT_BETWEEN_HEELS, STAND_UP } from '../phrases/squats';
import { SHOULDER_WIDTH } from '../phrases/stances';

export const gobletSquat = defineFamily({
    id: 'goblet-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'abs', 'upperBack'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        hold: [
            'Hold a dumbbell upright against your chest, both hands under its top end.',
            'Sostén una mancuerna en vertical contra el pecho, con las manos bajo el extremo superior.',
            'Segure um halter na vertical junto ao peito, com as mãos sob a ponta de cima.',
        ],
        stance: SHOULDER_WIDTH,
        lower: SIT_BETWEEN_HEELS,
        rise: STAND_UP,
    },
    cue: [
        'Chest tall all the way down.',
        'Pecho arriba durante toda la bajada.',
        'Peito aberto durante toda a descida.',
    ],
    mistake: [
        'Letting the load pull the trunk forward.',
        'Dejar que la carga arrastre el tronco hacia delante.',
        'Deixar a carga puxar o tronco para a frente.',
    ],
    variants: [
        {
            id: 'goblet-squat',
            name: ['Goblet squat', 'Sentadilla goblet', 'Agachamento goblet'],
            aka: [
                'Dumbbell goblet squat',
                'Sentadilla copa; Sentadilla goblet con mancuerna',
                'Agachamento taça; Agachamento cálice; Agachamento goblet com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 1,
        },
    ],
});
