import { defineFamily } from '../../family';
import { sitAtLowRow } from '../phrases/cables';
import { pullWithElbow, rockingTorso } from '../phrases/coaching';
import { straightenArmsSlowly } from '../phrases/movements';
import { compoundSets } from '../sets';

export const seatedCableRow = defineFamily({
    id: 'seated-cable-row',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'upperBack'],
    secondaryMuscles: ['rearDelts', 'biceps'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'seated',
    grip: 'neutral',
    measure: 'reps',
    cue: pullWithElbow,
    mistake: rockingTorso,
    steps: {
        setup: sitAtLowRow,
        hold: [
            'Take the V-handle with both hands and sit tall with your arms straight.',
            'Toma el agarre en V con ambas manos y endereza el torso con los brazos extendidos.',
            'Segure o triângulo com as duas mãos e endireite o tronco com os braços estendidos.',
        ],
        pull: [
            'Pull to your belly, squeezing your shoulder blades together.',
            'Tira hacia el abdomen juntando los omóplatos.',
            'Puxe até o abdômen, aproximando as escápulas.',
        ],
        back: straightenArmsSlowly,
    },
    variants: [
        {
            id: 'seated-cable-row',
            name: ['Seated cable row', 'Remo sentado en polea', 'Remada baixa na polia'],
            aka: [
                'Cable row; Seated row; Low row; V-grip seated cable row; Close-grip seated row',
                'Remo en polea baja; Remo Gironda; Remo bajo',
                'Remada baixa; Remada sentada; Remada baixa com triângulo',
            ],
            equipment: ['cable'],
            commonness: 1,
        },
    ],
});
