import { defineFamily } from '../../family';
import { archingBack, forearmVertical } from '../phrases/coaching';
import { lowerToShoulder } from '../phrases/movements';
import { sitBackSupported } from '../phrases/positions';
import { compoundSets } from '../sets';

export const dumbbellShoulderPress = defineFamily({
    id: 'dumbbell-shoulder-press',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts'],
    secondaryMuscles: ['sideDelts', 'triceps', 'traps'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'seated',
    grip: 'overhand',
    measure: 'reps',
    cue: forearmVertical,
    mistake: archingBack,
    steps: {
        setup: sitBackSupported,
        hold: [
            'Hold two dumbbells at shoulder height, palms forward and elbows slightly in front of you.',
            'Sostén dos mancuernas a la altura de los hombros, con las palmas al frente y los codos algo adelantados.',
            'Segure dois halteres na altura dos ombros, com as palmas para a frente e os cotovelos um pouco à frente do corpo.',
        ],
        press: [
            'Press the dumbbells up until your arms are straight overhead.',
            'Empuja las mancuernas hasta extender los brazos sobre la cabeza.',
            'Empurre os halteres até estender os braços acima da cabeça.',
        ],
        lower: lowerToShoulder,
    },
    variants: [
        {
            id: 'seated-dumbbell-shoulder-press',
            name: [
                'Seated dumbbell shoulder press',
                'Press de hombros sentado con mancuernas',
                'Desenvolvimento sentado com halteres',
            ],
            aka: [
                'Dumbbell shoulder press; Shoulder press; Seated dumbbell overhead press; Seated dumbbell press',
                'Press de hombros con mancuernas; Press militar con mancuernas',
                'Desenvolvimento; Desenvolvimento com halteres; Press de ombros com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 1,
        },
    ],
});
