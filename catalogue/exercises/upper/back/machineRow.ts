import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { chestOffPad, pullWithElbow, twistingTorso } from '../phrases/coaching';
import {
    lowerToStraightArms,
    reachOneForward,
    rowOneToSide,
    straightenArmsSlowly,
} from '../phrases/movements';
import { switchSides } from '../phrases/sides';
import { compoundSets, oneArmSets } from '../sets';

const loadBothArms: Translated = [
    'Load each arm of the machine equally.',
    'Carga por igual los dos brazos de la máquina.',
    'Carregue por igual os dois braços da máquina.',
];

export const machineRow = defineFamily({
    id: 'machine-row',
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
    mistake: chestOffPad,
    steps: {
        load: null,
        setup: [
            'Set the seat and chest pad so that you can just reach the handles.',
            'Ajusta el asiento y el apoyo del pecho de modo que llegues justo a los agarres.',
            'Ajuste o assento e o apoio do peito de modo que você alcance as manoplas com os braços estendidos.',
        ],
        hold: [
            'Take the handles with your palms facing each other.',
            'Toma los agarres con las palmas enfrentadas.',
            'Segure as manoplas com pegada neutra.',
        ],
        pull: [
            'Drive your elbows back past your ribs and squeeze your shoulder blades.',
            'Lleva los codos atrás hasta pasar las costillas y junta los omóplatos.',
            'Leve os cotovelos para trás até passar das costelas e aproxime as escápulas.',
        ],
        back: straightenArmsSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'seated-machine-row',
            name: ['Seated machine row', 'Remo sentado en máquina', 'Remada na máquina'],
            aka: [
                'Machine row; Seated row machine; Chest-supported machine row',
                'Remo en máquina',
                'Remada sentada na máquina; Remadas máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
        },
        {
            id: 'wide-grip-machine-row',
            name: [
                'Wide-grip machine row',
                'Remo en máquina con agarre ancho',
                'Remada aberta na máquina',
            ],
            aka: ['Upper back row machine', 'Remo abierto en máquina', 'Remada pronada na máquina'],
            equipment: ['machine'],
            grip: 'wide',
            mainMuscles: ['upperBack'],
            secondaryMuscles: ['lats', 'rearDelts', 'biceps'],
            steps: {
                hold: [
                    'Take the wide handles with your palms facing down.',
                    'Toma los agarres anchos con las palmas hacia abajo.',
                    'Segure as manoplas abertas com as palmas para baixo.',
                ],
                pull: [
                    'Pull with your elbows high and wide until they pass your shoulders.',
                    'Tira con los codos altos y abiertos hasta que pasen la línea de los hombros.',
                    'Puxe com os cotovelos altos e abertos até passarem da linha dos ombros.',
                ],
            },
        },
        {
            id: 'one-arm-machine-row',
            name: [
                'One-arm machine row',
                'Remo en máquina a una mano',
                'Remada unilateral na máquina',
            ],
            equipment: ['machine'],
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                pull: rowOneToSide,
                back: reachOneForward,
                hold: [
                    'Take one handle and brace your other hand on the pad.',
                    'Toma un solo agarre y sujeta el apoyo con la otra mano.',
                    'Segure uma só manopla e firme a outra mão no apoio.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'iso-lateral-row',
            name: ['Iso-lateral row', 'Remo en máquina de palancas', 'Remada articulada'],
            aka: [
                'Plate-loaded row; Hammer Strength row; Leverage iso row',
                'Remo Hammer; Remo isolateral',
                'Remada iso-lateral; Remada convergente',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: { load: loadBothArms },
        },
        {
            id: 'iso-lateral-high-row',
            name: ['Iso-lateral high row', 'Remo alto en máquina', 'Remada alta articulada'],
            aka: [
                'High row; Machine high row; Leverage high row',
                'Remo alto Hammer',
                'Remada diagonal na máquina; High row na máquina',
            ],
            equipment: ['machine'],
            grip: 'overhand',
            steps: {
                load: loadBothArms,
                hold: [
                    'Lock your thighs under the pads and reach up for the handles.',
                    'Fija los muslos bajo los rodillos y toma los agarres de arriba.',
                    'Prenda as coxas sob os apoios e segure as manoplas no alto.',
                ],
                pull: [
                    'Pull down and back until your hands are beside your lower chest.',
                    'Tira hacia abajo y atrás hasta que las manos queden junto a la parte baja del pecho.',
                    'Puxe para baixo e para trás até as mãos ficarem ao lado da parte baixa do peito.',
                ],
            },
        },
        {
            id: 'iso-lateral-low-row',
            name: ['Iso-lateral low row', 'Remo bajo en máquina', 'Remada baixa articulada'],
            aka: [
                'Machine low row; Plate-loaded low row',
                'Remo bajo Hammer; Remo bajo isolateral',
                'Remada baixa iso-lateral',
            ],
            equipment: ['machine'],
            steps: {
                load: loadBothArms,
                hold: [
                    'Reach down and forward for the handles, palms facing each other.',
                    'Estira los brazos hacia abajo y toma los agarres con las palmas enfrentadas.',
                    'Estenda os braços para baixo e segure as manoplas com pegada neutra.',
                ],
                pull: [
                    'Pull back and up until your hands reach your waist.',
                    'Tira hacia atrás y arriba hasta que las manos lleguen a la cintura.',
                    'Puxe para trás e para cima até as mãos chegarem à cintura.',
                ],
            },
        },
        {
            id: 'chest-supported-t-bar-row',
            name: [
                'Chest-supported T-bar row',
                'Remo en T con pecho apoyado',
                'Remada cavalinho com apoio',
            ],
            aka: [
                'Lying T-bar row; T-bar row machine',
                'Remo en T en máquina',
                'Remada cavalinho na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
            position: 'chestSupported',
            grip: 'overhand',
            mainMuscles: ['upperBack', 'lats'],
            steps: {
                back: lowerToStraightArms,
                setup: [
                    "Stand on the footplate and lie chest down on the machine's pad.",
                    'Sube a la plataforma y apoya el pecho en el cojín de la máquina.',
                    'Suba na plataforma e apoie o peito no encosto da máquina.',
                ],
                hold: [
                    'Take the handles overhand and lift the bar off its rest.',
                    'Toma las asas con agarre prono y saca la barra de su soporte.',
                    'Segure as alças com pegada pronada e tire a barra do descanso.',
                ],
            },
        },
    ],
});
