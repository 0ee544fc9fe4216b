import { defineFamily } from '../../family';
import { sitAtLowRow } from '../phrases/cables';
import { pullWithElbow, rockingTorso, twistingTorso } from '../phrases/coaching';
import { reachOneForward, rowOneToSide, straightenArmsSlowly } from '../phrases/movements';
import { sitOnFloor } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { compoundSets, isolationSets, oneArmSets } from '../sets';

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
        sides: null,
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
        {
            id: 'wide-grip-seated-cable-row',
            name: [
                'Wide-grip seated cable row',
                'Remo sentado en polea con agarre ancho',
                'Remada baixa com pegada aberta',
            ],
            aka: [
                'Seated wide-grip row; Wide bar seated cable row',
                'Remo en polea baja con agarre abierto',
                'Remada baixa aberta',
            ],
            equipment: ['cable'],
            commonness: 2,
            grip: 'wide',
            mainMuscles: ['upperBack'],
            secondaryMuscles: ['lats', 'rearDelts', 'biceps'],
            steps: {
                hold: [
                    'Take a long bar overhand, well outside your shoulders, and sit tall.',
                    'Toma una barra larga con agarre prono ancho y endereza el torso.',
                    'Segure uma barra longa com pegada pronada aberta e endireite o tronco.',
                ],
                pull: [
                    'Pull the bar to your lower chest with your elbows out.',
                    'Lleva la barra a la parte baja del pecho con los codos abiertos.',
                    'Puxe a barra até a parte baixa do peito com os cotovelos abertos.',
                ],
            },
        },
        {
            id: 'straight-bar-seated-cable-row',
            name: [
                'Straight-bar seated cable row',
                'Remo sentado en polea con barra',
                'Remada baixa com barra reta',
            ],
            aka: [
                'Seated cable row bar grip; Overhand cable row',
                'Remo en polea baja con agarre prono',
                'Remada baixa pronada',
            ],
            equipment: ['cable'],
            grip: 'overhand',
            steps: {
                hold: [
                    'Take a straight bar overhand at shoulder width and sit tall.',
                    'Toma una barra recta con agarre prono al ancho de los hombros y endereza el torso.',
                    'Segure uma barra reta com pegada pronada na largura dos ombros e endireite o tronco.',
                ],
            },
        },
        {
            id: 'underhand-seated-cable-row',
            name: [
                'Underhand seated cable row',
                'Remo sentado en polea con agarre supino',
                'Remada baixa supinada',
            ],
            aka: [
                'Reverse-grip cable row',
                'Remo en polea con agarre invertido',
                'Remada baixa com pegada invertida',
            ],
            equipment: ['cable'],
            grip: 'underhand',
            steps: {
                hold: [
                    'Take a straight bar underhand at shoulder width and sit tall.',
                    'Toma una barra recta con agarre supino al ancho de los hombros y endereza el torso.',
                    'Segure uma barra reta com pegada supinada na largura dos ombros e endireite o tronco.',
                ],
            },
        },
        {
            id: 'rope-seated-cable-row',
            name: [
                'Rope seated cable row',
                'Remo sentado en polea con cuerda',
                'Remada baixa com corda',
            ],
            equipment: ['cable'],
            steps: {
                hold: [
                    'Take one end of a rope in each hand and sit tall.',
                    'Toma un extremo de la cuerda con cada mano y endereza el torso.',
                    'Segure uma ponta da corda em cada mão e endireite o tronco.',
                ],
                pull: [
                    'Pull to your belly, spreading the ends to either side of your waist.',
                    'Tira hacia el abdomen y separa los extremos a ambos lados de la cintura.',
                    'Puxe até o abdômen, afastando as pontas para os lados da cintura.',
                ],
            },
        },
        {
            id: 'one-arm-seated-cable-row',
            name: [
                'One-arm seated cable row',
                'Remo sentado en polea a una mano',
                'Remada baixa unilateral',
            ],
            aka: [
                'Single-arm cable row; Seated one-handed cable row',
                'Remo unilateral en polea baja',
                'Remada unilateral no cabo',
            ],
            equipment: ['cable'],
            commonness: 2,
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                pull: rowOneToSide,
                back: reachOneForward,
                hold: [
                    'Take a single handle in one hand and sit tall.',
                    'Toma un agarre individual con una mano y endereza el torso.',
                    'Segure um puxador com uma mão e endireite o tronco.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'seated-band-row',
            name: ['Seated band row', 'Remo sentado con banda', 'Remada sentada com elástico'],
            aka: [
                'Resistance band row',
                'Remo con banda elástica; Remo con liga',
                'Remada com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            position: 'floorSeated',
            defaults: isolationSets,
            steps: {
                setup: sitOnFloor,
                hold: [
                    'Loop a band round the soles of your feet and take one end in each hand.',
                    'Pasa una banda por las plantas de los pies y toma un extremo con cada mano.',
                    'Passe um elástico pela sola dos pés e segure uma ponta em cada mão.',
                ],
            },
        },
    ],
});
