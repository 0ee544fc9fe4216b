import { defineFamily } from '../../family';
import { standOnBand } from '../phrases/bands';
import { faceLowPulley } from '../phrases/cables';
import {
    barAtThighs,
    dumbbellsAtSides,
    dumbbellsAtThighs,
    ezOverhand,
    smithAtThighs,
} from '../phrases/grips';
import { lowerToStraightArm, lowerToStraightArms } from '../phrases/movements';
import { standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

const oneArm = {
    lower: lowerToStraightArm,
    pull: [
        'Lift your elbow up and out until the weight reaches your chest.',
        'Eleva el codo hacia fuera hasta que el peso llegue al pecho.',
        'Leve o cotovelo para cima e para fora até o peso chegar ao peito.',
    ],
} as const;

export const uprightRow = defineFamily({
    id: 'upright-row',
    pattern: 'shoulderRaise',
    muscleGroup: 'shoulders',
    mainMuscles: ['sideDelts', 'traps'],
    secondaryMuscles: ['frontDelts', 'biceps'],
    strains: ['shoulder', 'wrist'],
    level: 'intermediate',
    defaults: isolationSets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: {
        oneArm: [
            'The elbow stays higher than the hand.',
            'El codo va siempre más alto que la mano.',
            'O cotovelo fica sempre mais alto que a mão.',
        ],
        bothArms: [
            'Your elbows stay higher than your hands.',
            'Los codos van siempre más altos que las manos.',
            'Os cotovelos ficam sempre mais altos que as mãos.',
        ],
    },
    mistake: [
        'Pulling so high that you feel a pinch.',
        'Subir hasta sentir un pinzamiento.',
        'Subir a ponto de sentir um pinçamento.',
    ],
    steps: {
        setup: standTall,
        hold: barAtThighs,
        pull: [
            'Lift your elbows up and out, drawing your hands close along your body to chest height.',
            'Eleva los codos hacia fuera, con las manos cerca del cuerpo, hasta la altura del pecho.',
            'Leve os cotovelos para cima e para fora, com as mãos rentes ao corpo, até a altura do peito.',
        ],
        lower: lowerToStraightArms,
        sides: null,
    },
    variants: [
        {
            id: 'barbell-upright-row',
            name: ['Barbell upright row', 'Remo al mentón con barra', 'Remada alta com barra'],
            aka: [
                'Upright row',
                'Remo al cuello; Remo vertical; Remo de pie con barra',
                'Remada alta; Remada em pé; Remada vertical',
            ],
            equipment: ['barbell'],
            commonness: 2,
        },
        {
            id: 'wide-grip-barbell-upright-row',
            name: [
                'Wide-grip barbell upright row',
                'Remo al mentón con agarre ancho',
                'Remada alta com pegada aberta',
            ],
            equipment: ['barbell'],
            grip: 'wide',
            steps: {
                hold: [
                    'Hold the bar in front of your thighs with your hands well outside your shoulders.',
                    'Sostén la barra delante de los muslos con las manos bastante más separadas que los hombros.',
                    'Segure a barra à frente das coxas com as mãos bem além da largura dos ombros.',
                ],
            },
        },
        {
            id: 'ez-bar-upright-row',
            name: ['EZ bar upright row', 'Remo al mentón con barra Z', 'Remada alta com barra W'],
            equipment: ['ezBar'],
            steps: { hold: ezOverhand },
        },
        {
            id: 'dumbbell-upright-row',
            name: [
                'Dumbbell upright row',
                'Remo al mentón con mancuernas',
                'Remada alta com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            level: 'beginner',
            steps: { hold: dumbbellsAtThighs },
        },
        {
            id: 'one-arm-dumbbell-upright-row',
            name: [
                'One-arm dumbbell upright row',
                'Remo al mentón con mancuerna a una mano',
                'Remada alta unilateral com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                hold: [
                    'Hold one dumbbell in front of your thigh with an overhand grip.',
                    'Sostén una mancuerna delante del muslo con agarre prono.',
                    'Segure um halter à frente da coxa com pegada pronada.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'cable-upright-row',
            name: ['Cable upright row', 'Remo al mentón en polea', 'Remada alta na polia'],
            equipment: ['cable'],
            commonness: 2,
            level: 'beginner',
            steps: { setup: faceLowPulley },
        },
        {
            id: 'smith-machine-upright-row',
            name: [
                'Smith machine upright row',
                'Remo al mentón en máquina Smith',
                'Remada alta no Smith',
            ],
            equipment: ['smith'],
            steps: { hold: smithAtThighs },
        },
        {
            id: 'kettlebell-upright-row',
            name: [
                'Kettlebell upright row',
                'Remo al mentón con pesa rusa',
                'Remada alta com kettlebell',
            ],
            equipment: ['kettlebell'],
            level: 'beginner',
            steps: {
                hold: [
                    'Hold a kettlebell by the top of its handle with both hands.',
                    'Sostén una pesa rusa por la parte superior del asa con ambas manos.',
                    'Segure um kettlebell pela parte de cima da alça com as duas mãos.',
                ],
            },
        },
        {
            id: 'band-upright-row',
            name: ['Band upright row', 'Remo al mentón con banda', 'Remada alta com elástico'],
            equipment: ['band'],
            level: 'beginner',
            defaults: lightSets,
            steps: { setup: standOnBand, hold: null },
        },
        {
            id: 'dumbbell-monkey-row',
            name: [
                'Dumbbell monkey row',
                'Remo a las axilas con mancuernas',
                'Remada alta lateral com halteres',
            ],
            aka: ['Armpit row; Dumbbell armpit raise', 'Remo del mono', 'Remada macaco'],
            equipment: ['dumbbell'],
            commonness: 4,
            grip: 'neutral',
            steps: {
                hold: dumbbellsAtSides,
                pull: [
                    'Slide the dumbbells up your sides towards your armpits, elbows pointing out.',
                    'Desliza las mancuernas por los costados hacia las axilas, con los codos hacia fuera.',
                    'Deslize os halteres pelas laterais do corpo até as axilas, com os cotovelos para fora.',
                ],
            },
        },
    ],
});
