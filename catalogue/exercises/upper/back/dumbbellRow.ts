import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { standOnBand } from '../phrases/bands';
import { pullWithElbow, roundingBack, stayingSquare, twistingTorso } from '../phrases/coaching';
import { dumbbellsHanging, dumbbellsPalmsForward } from '../phrases/grips';
import { lowerToStraightArm, lowerToStraightArms, rowBothToRibs } from '../phrases/movements';
import { hingeForward } from '../phrases/positions';
import { alternateArms } from '../phrases/sides';
import { compoundSets, isolationSets } from '../sets';

const kettlebellsHanging: Translated = [
    'Let two kettlebells hang below your shoulders, palms facing each other.',
    'Deja colgar dos pesas rusas bajo los hombros con las palmas enfrentadas.',
    'Deixe dois kettlebells penderem abaixo dos ombros, com pegada neutra.',
];

const alternating = {
    lower: lowerToStraightArm,
    pull: [
        'Row one weight to your ribs while the other arm hangs straight.',
        'Rema con un brazo hasta las costillas mientras el otro cuelga extendido.',
        'Puxe com um braço até as costelas enquanto o outro fica estendido.',
    ],
} as const;

const fromFloor = {
    pull: [
        'Push one weight into the floor and row the other to your ribs.',
        'Empuja el suelo con una mano y rema con la otra hasta las costillas.',
        'Empurre o chão com uma mão e puxe com a outra até as costelas.',
    ],
    lower: [
        'Set the weight back on the floor under control.',
        'Devuelve el peso al suelo con control.',
        'Devolva o peso ao chão com controle.',
    ],
} as const;

const gorillaStance: Translated = [
    'Stand wide, bend your knees and hinge until your flat back is almost horizontal.',
    'Separa bien los pies, flexiona las rodillas e inclínate con la espalda recta hasta quedar casi horizontal.',
    'Afaste bem os pés, flexione os joelhos e incline-se com as costas retas até quase a horizontal.',
];

const plankFeetWide: Translated = [
    'Walk your feet back into a high plank and set them wide.',
    'Lleva los pies atrás hasta una plancha alta y sepáralos bien.',
    'Leve os pés para trás até a prancha alta e afaste-os bem.',
];

const rockingHips: Translated = [
    'Rocking the hips from side to side.',
    'Balancear la cadera de un lado a otro.',
    'Balançar o quadril de um lado para o outro.',
];

export const dumbbellRow = defineFamily({
    id: 'dumbbell-row',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'upperBack'],
    secondaryMuscles: ['rearDelts', 'biceps', 'lowerBack'],
    strains: ['lowerBack', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'bentOver',
    grip: 'neutral',
    measure: 'reps',
    cue: pullWithElbow,
    mistake: roundingBack,
    steps: {
        setup: hingeForward,
        hold: dumbbellsHanging,
        pull: rowBothToRibs,
        lower: lowerToStraightArms,
        sides: null,
    },
    variants: [
        {
            id: 'bent-over-dumbbell-row',
            name: [
                'Bent-over dumbbell row',
                'Remo inclinado con mancuernas',
                'Remada curvada com halteres',
            ],
            aka: [
                'Two-arm dumbbell row; Two-dumbbell row',
                'Remo con dos mancuernas',
                'Remada bilateral com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
        },
        {
            id: 'underhand-dumbbell-row',
            name: [
                'Underhand dumbbell row',
                'Remo con mancuernas y agarre supino',
                'Remada supinada com halteres',
            ],
            aka: [
                'Reverse-grip dumbbell row',
                'Remo con mancuernas con agarre invertido',
                'Remada com halteres e pegada invertida',
            ],
            equipment: ['dumbbell'],
            grip: 'underhand',
            steps: { hold: dumbbellsPalmsForward },
        },
        {
            id: 'alternating-dumbbell-row',
            name: [
                'Alternating dumbbell row',
                'Remo alterno con mancuernas',
                'Remada alternada com halteres',
            ],
            equipment: ['dumbbell'],
            side: 'alternating',
            mistake: twistingTorso,
            steps: { ...alternating, sides: alternateArms },
        },
        {
            id: 'double-kettlebell-row',
            name: [
                'Double kettlebell row',
                'Remo con dos pesas rusas',
                'Remada curvada com dois kettlebells',
            ],
            aka: [
                'Two-arm kettlebell row',
                'Remo doble con kettlebells',
                'Remada dupla com kettlebells',
            ],
            equipment: ['kettlebell'],
            steps: { hold: kettlebellsHanging },
        },
        {
            id: 'alternating-kettlebell-row',
            name: [
                'Alternating kettlebell row',
                'Remo alterno con pesas rusas',
                'Remada alternada com kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            side: 'alternating',
            mistake: twistingTorso,
            steps: { ...alternating, hold: kettlebellsHanging, sides: alternateArms },
        },
        {
            id: 'kettlebell-gorilla-row',
            name: [
                'Kettlebell gorilla row',
                'Remo gorila con pesas rusas',
                'Remada gorila com kettlebells',
            ],
            equipment: ['kettlebell'],
            level: 'intermediate',
            side: 'alternating',
            steps: {
                ...fromFloor,
                setup: gorillaStance,
                hold: [
                    'Take hold of two kettlebells on the floor between your feet.',
                    'Toma dos pesas rusas apoyadas en el suelo entre los pies.',
                    'Segure dois kettlebells apoiados no chão entre os pés.',
                ],
                sides: alternateArms,
            },
        },
        {
            id: 'dumbbell-gorilla-row',
            name: [
                'Dumbbell gorilla row',
                'Remo gorila con mancuernas',
                'Remada gorila com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            level: 'intermediate',
            side: 'alternating',
            steps: {
                ...fromFloor,
                setup: gorillaStance,
                hold: [
                    'Take hold of two dumbbells on the floor between your feet.',
                    'Toma dos mancuernas apoyadas en el suelo entre los pies.',
                    'Segure dois halteres apoiados no chão entre os pés.',
                ],
                sides: alternateArms,
            },
        },
        {
            id: 'renegade-row',
            name: ['Renegade row', 'Remo renegado', 'Remada renegada'],
            aka: [
                'Alternating dumbbell renegade row; Plank row',
                'Remo en plancha con mancuernas',
                'Remada na prancha com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            level: 'intermediate',
            position: 'plank',
            side: 'alternating',
            cue: stayingSquare,
            mistake: rockingHips,
            secondaryMuscles: ['abs', 'obliques', 'biceps', 'frontDelts'],
            strains: ['wrist', 'shoulder', 'lowerBack'],
            steps: {
                ...fromFloor,
                hold: plankFeetWide,
                setup: [
                    'Put two dumbbells on the floor under your shoulders and grip them.',
                    'Coloca dos mancuernas en el suelo bajo los hombros y sujétalas.',
                    'Coloque dois halteres no chão abaixo dos ombros e segure-os.',
                ],
                sides: alternateArms,
            },
        },
        {
            id: 'kettlebell-renegade-row',
            name: [
                'Kettlebell renegade row',
                'Remo renegado con pesas rusas',
                'Remada renegada com kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            level: 'advanced',
            position: 'plank',
            side: 'alternating',
            cue: stayingSquare,
            mistake: rockingHips,
            secondaryMuscles: ['abs', 'obliques', 'biceps', 'frontDelts'],
            strains: ['wrist', 'shoulder', 'lowerBack'],
            steps: {
                ...fromFloor,
                hold: plankFeetWide,
                setup: [
                    'Put two wide-based kettlebells on the floor under your shoulders and grip the handles.',
                    'Coloca dos pesas rusas de base ancha en el suelo bajo los hombros y sujeta las asas.',
                    'Coloque dois kettlebells de base larga no chão abaixo dos ombros e segure as alças.',
                ],
                sides: alternateArms,
            },
        },
        {
            id: 'bent-over-band-row',
            name: ['Bent-over band row', 'Remo inclinado con banda', 'Remada curvada com elástico'],
            aka: [
                'Resistance band bent-over row',
                'Remo con banda elástica pisada',
                'Remada curvada com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            defaults: isolationSets,
            steps: {
                setup: standOnBand,
                hold: hingeForward,
                pull: [
                    'Pull your hands to the sides of your ribs, squeezing your shoulder blades together.',
                    'Lleva las manos a los lados de las costillas juntando los omóplatos.',
                    'Puxe as mãos até as laterais das costelas, aproximando as escápulas.',
                ],
            },
        },
    ],
});
