import { defineFamily } from '../../family';
import { kneelTall, sitBackSupported, standTall } from '../phrases/positions';
import { alternateArms, switchSides } from '../phrases/sides';
import { compoundSets, oneArmSets } from '../sets';

const oneArm = {
    press: [
        'Open the working arm out to the side and press overhead, finishing with the palm forward.',
        'Abre hacia el lado el brazo que trabaja y empuja sobre la cabeza, hasta terminar con la palma al frente.',
        'Abra para o lado o braço que trabalha e empurre acima da cabeça, terminando com a palma para a frente.',
    ],
    lower: [
        'Reverse the turn on the way down until the palm faces you again.',
        'Deshaz el giro al bajar hasta que la palma vuelva a mirar hacia ti.',
        'Desfaça o giro na descida até a palma voltar a ficar virada para você.',
    ],
} as const;

export const arnoldPress = defineFamily({
    id: 'arnold-press',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['triceps', 'traps'],
    strains: ['shoulder', 'elbow'],
    level: 'intermediate',
    defaults: compoundSets,
    position: 'seated',
    grip: 'rotating',
    measure: 'reps',
    cue: [
        'Turn and press in one smooth motion.',
        'Gira y empuja en un solo movimiento fluido.',
        'Gire e empurre em um só movimento contínuo.',
    ],
    mistake: {
        oneArm: [
            'Twisting only the wrist instead of opening the elbow.',
            'Girar solo la muñeca en lugar de abrir el codo.',
            'Girar só o punho em vez de abrir o cotovelo.',
        ],
        bothArms: [
            'Twisting only the wrists instead of opening the elbows.',
            'Girar solo las muñecas en lugar de abrir los codos.',
            'Girar só os punhos em vez de abrir os cotovelos.',
        ],
    },
    steps: {
        setup: sitBackSupported,
        hold: [
            'Hold two dumbbells in front of your shoulders, palms facing you.',
            'Sostén dos mancuernas delante de los hombros con las palmas hacia ti.',
            'Segure dois halteres à frente dos ombros com as palmas voltadas para você.',
        ],
        press: [
            'Open your elbows out to the sides and press overhead, finishing with your palms forward.',
            'Abre los codos hacia los lados y empuja sobre la cabeza, hasta terminar con las palmas al frente.',
            'Abra os cotovelos para os lados e empurre acima da cabeça, terminando com as palmas para a frente.',
        ],
        lower: [
            'Reverse the turn on the way down until your palms face you again.',
            'Deshaz el giro al bajar hasta que las palmas vuelvan a mirar hacia ti.',
            'Desfaça o giro na descida até as palmas voltarem a ficar viradas para você.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'arnold-press',
            name: ['Arnold press', 'Press Arnold', 'Desenvolvimento Arnold'],
            aka: [
                'Dumbbell Arnold press; Seated Arnold press; Arnold shoulder press',
                'Press Arnold con mancuernas',
                'Desenvolvimento Arnold com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
        },
        {
            id: 'standing-arnold-press',
            name: ['Standing Arnold press', 'Press Arnold de pie', 'Desenvolvimento Arnold em pé'],
            equipment: ['dumbbell'],
            position: 'standing',
            strains: ['shoulder', 'elbow', 'lowerBack'],
            steps: { setup: standTall },
        },
        {
            id: 'alternating-arnold-press',
            name: [
                'Alternating Arnold press',
                'Press Arnold alterno',
                'Desenvolvimento Arnold alternado',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            side: 'alternating',
            steps: { ...oneArm, sides: alternateArms },
        },
        {
            id: 'kneeling-arnold-press',
            name: [
                'Kneeling Arnold press',
                'Press Arnold de rodillas',
                'Desenvolvimento Arnold ajoelhado',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            position: 'kneeling',
            secondaryMuscles: ['triceps', 'traps', 'abs'],
            strains: ['shoulder', 'elbow', 'knee'],
            steps: { setup: kneelTall },
        },
        {
            id: 'kettlebell-arnold-press',
            name: [
                'Kettlebell Arnold press',
                'Press Arnold con pesa rusa',
                'Desenvolvimento Arnold com kettlebell',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            position: 'standing',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                setup: standTall,
                hold: [
                    'Hold a kettlebell in front of one shoulder, palm facing you.',
                    'Sostén una pesa rusa delante de un hombro con la palma hacia ti.',
                    'Segure um kettlebell à frente de um ombro com a palma voltada para você.',
                ],
                sides: switchSides,
            },
        },
    ],
});
