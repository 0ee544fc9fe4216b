import { defineFamily } from '../../family';
import { droppingStack, elbowsBackShouldersDown, onlyForearmMoves } from '../phrases/coaching';
import { returnSlowly } from '../phrases/movements';
import { isolationSets } from '../sets';

export const tricepsMachine = defineFamily({
    id: 'triceps-machine',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: [],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'seated',
    grip: 'neutral',
    measure: 'reps',
    cue: onlyForearmMoves,
    mistake: droppingStack,
    steps: {
        setup: [
            "Sit with your upper arms on the pad and your elbows in line with the machine's pivot.",
            'Siéntate con los brazos sobre el cojín y los codos alineados con el eje de la máquina.',
            'Sente-se com os braços na almofada e os cotovelos alinhados ao eixo da máquina.',
        ],
        hold: [
            'Take the handles with your elbows bent and your palms facing each other.',
            'Toma los agarres con los codos flexionados y las palmas enfrentadas.',
            'Segure as manoplas com os cotovelos flexionados e pegada neutra.',
        ],
        push: [
            'Push the handles forward and down until your arms are straight.',
            'Empuja los agarres al frente y abajo hasta extender los brazos.',
            'Empurre as manoplas para a frente e para baixo até estender os braços.',
        ],
        back: returnSlowly,
    },
    variants: [
        {
            id: 'machine-triceps-extension',
            name: [
                'Machine triceps extension',
                'Extensión de tríceps en máquina',
                'Extensão de tríceps na máquina',
            ],
            aka: [
                'Tricep extension machine; Arm extension machine',
                'Máquina de tríceps',
                'Tríceps máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
        },
        {
            id: 'overhead-machine-triceps-extension',
            name: [
                'Overhead machine triceps extension',
                'Extensión de tríceps sobre la cabeza en máquina',
                'Tríceps francês na máquina',
            ],
            equipment: ['machine'],
            commonness: 4,
            strains: ['elbow', 'shoulder'],
            steps: {
                setup: [
                    'Sit with your back on the pad and raise your elbows beside your head.',
                    'Siéntate con la espalda apoyada y sube los codos a los lados de la cabeza.',
                    'Sente-se com as costas apoiadas e eleve os cotovelos ao lado da cabeça.',
                ],
                push: [
                    'Push the handles up until your arms are straight overhead.',
                    'Empuja los agarres hacia arriba hasta extender los brazos sobre la cabeza.',
                    'Empurre as manoplas para cima até estender os braços acima da cabeça.',
                ],
            },
        },
        {
            id: 'seated-dip-machine',
            name: ['Seated dip machine', 'Fondos sentado en máquina', 'Mergulho na máquina'],
            aka: [
                'Machine triceps dip; Triceps press machine',
                'Máquina de fondos',
                'Máquina de fundos sentado; Paralela na máquina; Tríceps mergulho sentado',
            ],
            equipment: ['machine'],
            commonness: 2,
            secondaryMuscles: ['chest', 'frontDelts'],
            strains: ['elbow', 'shoulder'],
            cue: elbowsBackShouldersDown,
            steps: {
                setup: [
                    'Sit upright with the handles beside your lower ribs and your feet planted.',
                    'Siéntate con el torso erguido, los agarres junto a las costillas bajas y los pies firmes.',
                    'Sente-se com o tronco ereto, as manoplas ao lado das últimas costelas e os pés firmes.',
                ],
                push: [
                    'Push the handles straight down until your arms are extended.',
                    'Empuja los agarres hacia abajo hasta extender los brazos.',
                    'Empurre as manoplas para baixo até estender os braços.',
                ],
            },
        },
    ],
});
