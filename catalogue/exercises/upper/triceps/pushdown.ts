import { defineFamily } from '../../family';
import { bandOverhead } from '../phrases/bands';
import { faceHighPulley } from '../phrases/cables';
import {
    bandSnapsBack,
    elbowsBackShouldersDown,
    flaringElbows,
    onlyForearmMoves,
    twistingTorso,
} from '../phrases/coaching';
import { returnSlowly } from '../phrases/movements';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

const oneArm = {
    push: [
        'Push down until your elbow is fully straight.',
        'Empuja hacia abajo hasta extender el codo por completo.',
        'Empurre para baixo até estender totalmente o cotovelo.',
    ],
    back: [
        'Let your hand rise slowly to chest height.',
        'Deja que la mano suba despacio hasta la altura del pecho.',
        'Deixe a mão subir devagar até a altura do peito.',
    ],
} as const;

export const pushdown = defineFamily({
    id: 'pushdown',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: [],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: onlyForearmMoves,
    mistake: [
        'Leaning over the cable and pushing with your body weight.',
        'Inclinarse sobre el cable y empujar con el peso del cuerpo.',
        'Inclinar-se sobre o cabo e empurrar com o peso do corpo.',
    ],
    steps: {
        setup: faceHighPulley,
        hold: [
            'Take a straight bar overhand and tuck your elbows against your sides.',
            'Toma la barra recta con agarre prono y pega los codos a los costados.',
            'Segure a barra reta com pegada pronada e cole os cotovelos no corpo.',
        ],
        push: [
            'Push down until your elbows are fully straight.',
            'Empuja hacia abajo hasta extender los codos por completo.',
            'Empurre para baixo até estender totalmente os cotovelos.',
        ],
        back: [
            'Let your hands rise slowly to chest height.',
            'Deja que las manos suban despacio hasta la altura del pecho.',
            'Deixe as mãos subirem devagar até a altura do peito.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'cable-triceps-pushdown',
            name: ['Cable triceps pushdown', 'Extensión de tríceps en polea', 'Tríceps na polia'],
            aka: [
                'Triceps pushdown; Tricep pushdown; Straight-bar pushdown; Triceps pressdown; Cable triceps extension',
                'Jalón de tríceps; Tríceps en polea alta; Tríceps con polea',
                'Tríceps pulley; Tríceps na polia com barra reta; Extensão de tríceps no cabo',
            ],
            equipment: ['cable'],
            commonness: 1,
        },
        {
            id: 'rope-triceps-pushdown',
            name: ['Rope triceps pushdown', 'Extensión de tríceps con cuerda', 'Tríceps corda'],
            aka: [
                'Rope pushdown; Rope push down; Tricep rope pushdown; Rope tricep extension',
                'Jalón de tríceps con cuerda; Tríceps con soga',
                'Tríceps na polia com corda; Tríceps pulley com corda',
            ],
            equipment: ['cable'],
            commonness: 1,
            grip: 'neutral',
            steps: {
                hold: [
                    'Take both ends of a rope and tuck your elbows against your sides.',
                    'Toma los extremos de la cuerda y pega los codos a los costados.',
                    'Segure as pontas da corda e cole os cotovelos no corpo.',
                ],
                push: [
                    'Push down to straight arms, spreading the ends of the rope at the bottom.',
                    'Empuja hasta extender los brazos y separa los extremos de la cuerda al final.',
                    'Empurre até estender os braços, afastando as pontas da corda no final.',
                ],
            },
        },
        {
            id: 'v-bar-triceps-pushdown',
            name: [
                'V-bar triceps pushdown',
                'Extensión de tríceps con barra en V',
                'Tríceps na polia com barra V',
            ],
            aka: [
                'V-bar pushdown; Angled bar pushdown',
                'Jalón de tríceps con barra V',
                'Tríceps pulley com barra V',
            ],
            equipment: ['cable'],
            commonness: 2,
            grip: 'close',
            steps: {
                hold: [
                    'Take a V-bar with your thumbs uppermost and tuck your elbows against your sides.',
                    'Toma la barra en V con los pulgares hacia arriba y pega los codos a los costados.',
                    'Segure a barra V com os polegares para cima e cole os cotovelos no corpo.',
                ],
            },
        },
        {
            id: 'reverse-grip-triceps-pushdown',
            name: [
                'Reverse-grip triceps pushdown',
                'Extensión de tríceps con agarre supino',
                'Tríceps inverso na polia',
            ],
            aka: [
                'Underhand pushdown',
                'Jalón de tríceps con agarre invertido',
                'Tríceps pulley invertido; Tríceps supinado',
            ],
            equipment: ['cable'],
            grip: 'underhand',
            strains: ['elbow', 'wrist'],
            steps: {
                hold: [
                    'Take a straight bar underhand and tuck your elbows against your sides.',
                    'Toma la barra recta con agarre supino y pega los codos a los costados.',
                    'Segure a barra reta com pegada supinada e cole os cotovelos no corpo.',
                ],
            },
        },
        {
            id: 'one-arm-triceps-pushdown',
            name: [
                'One-arm triceps pushdown',
                'Extensión de tríceps en polea a una mano',
                'Tríceps unilateral na polia',
            ],
            aka: [
                'Single-arm cable pushdown; One-arm cable tricep extension',
                'Jalón de tríceps unilateral',
                'Tríceps unilateral no cabo',
            ],
            equipment: ['cable'],
            commonness: 2,
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                hold: [
                    'Take a single handle palm down and tuck that elbow against your side.',
                    'Toma un agarre individual con la palma hacia abajo y pega el codo al costado.',
                    'Segure um puxador com a palma para baixo e cole o cotovelo no corpo.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'one-arm-reverse-grip-triceps-pushdown',
            name: [
                'One-arm reverse-grip triceps pushdown',
                'Extensión de tríceps a una mano con agarre supino',
                'Tríceps inverso unilateral na polia',
            ],
            equipment: ['cable'],
            grip: 'underhand',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                hold: [
                    'Take a single handle palm up and tuck that elbow against your side.',
                    'Toma un agarre individual con la palma hacia arriba y pega el codo al costado.',
                    'Segure um puxador com a palma para cima e cole o cotovelo no corpo.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'cross-body-cable-triceps-extension',
            name: [
                'Cross-body cable triceps extension',
                'Extensión de tríceps cruzada a una mano',
                'Tríceps cruzado unilateral na polia',
            ],
            equipment: ['cable'],
            grip: 'neutral',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                back: returnSlowly,
                setup: [
                    'Stand side-on to a high pulley, working arm furthest from it.',
                    'Colócate de lado a una polea alta, con el brazo que trabaja más alejado.',
                    'Fique de lado para a polia alta, com o braço que trabalha mais distante.',
                ],
                hold: [
                    'Hold the end of the cable in front of the opposite shoulder.',
                    'Sujeta el extremo del cable delante del hombro contrario.',
                    'Segure a ponta do cabo à frente do ombro oposto.',
                ],
                push: [
                    'Straighten your elbow, sweeping your hand down and across your body.',
                    'Extiende el codo llevando la mano en diagonal hacia abajo y afuera.',
                    'Estenda o cotovelo, levando a mão na diagonal para baixo e para fora.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'cross-cable-triceps-extension',
            name: [
                'Cross-cable triceps extension',
                'Extensión de tríceps con poleas cruzadas',
                'Tríceps cruzado no crossover',
            ],
            aka: ['High-cable cross tricep extension; X pushdown', 'Tríceps en X', 'Tríceps em X'],
            equipment: ['cable'],
            level: 'intermediate',
            grip: 'neutral',
            steps: {
                back: returnSlowly,
                setup: [
                    'Face two high pulleys and take each cable in the opposite hand.',
                    'Colócate frente a dos poleas altas y toma cada cable con la mano contraria.',
                    'Fique de frente para duas polias altas e segure cada cabo com a mão oposta.',
                ],
                hold: [
                    'Step back with your forearms crossed in front of your chest.',
                    'Da un paso atrás con los antebrazos cruzados delante del pecho.',
                    'Dê um passo para trás com os antebraços cruzados à frente do peito.',
                ],
                push: [
                    'Straighten your elbows, sweeping your hands down and out.',
                    'Extiende los codos llevando las manos hacia abajo y afuera.',
                    'Estenda os cotovelos, levando as mãos para baixo e para fora.',
                ],
            },
        },
        {
            id: 'drag-pushdown',
            name: ['Drag pushdown', 'Extensión de tríceps drag en polea', 'Tríceps drag na polia'],
            equipment: ['cable'],
            commonness: 4,
            level: 'intermediate',
            grip: 'neutral',
            cue: elbowsBackShouldersDown,
            steps: {
                hold: [
                    'Hold a rope against your chest with your elbows drawn behind your body.',
                    'Sujeta la cuerda contra el pecho con los codos por detrás del cuerpo.',
                    'Segure a corda junto ao peito com os cotovelos atrás do corpo.',
                ],
                push: [
                    'Slide your hands down along your body until your arms are straight.',
                    'Desliza las manos hacia abajo, pegadas al cuerpo, hasta extender los brazos.',
                    'Deslize as mãos para baixo, rente ao corpo, até estender os braços.',
                ],
            },
        },
        {
            id: 'incline-bench-cable-pushdown',
            name: [
                'Incline bench cable pushdown',
                'Extensión de tríceps en polea alta en banco inclinado',
                'Tríceps na polia alta no banco inclinado',
            ],
            aka: ['Incline pushdown', 'Jalón de tríceps recostado', 'Tríceps pulley inclinado'],
            equipment: ['cable', 'bench'],
            commonness: 4,
            position: 'inclineBench',
            mistake: flaringElbows,
            steps: {
                setup: [
                    'Lie back on an incline bench that faces away from a high pulley.',
                    'Recuéstate en un banco inclinado colocado de espaldas a una polea alta.',
                    'Recoste-se em um banco inclinado posicionado de costas para a polia alta.',
                ],
                push: [
                    'Push the bar towards your thighs until your elbows are straight.',
                    'Empuja la barra hacia los muslos hasta extender los codos.',
                    'Empurre a barra em direção às coxas até estender os cotovelos.',
                ],
            },
        },
        {
            id: 'band-triceps-pushdown',
            name: [
                'Band triceps pushdown',
                'Extensión de tríceps con banda',
                'Tríceps com elástico',
            ],
            aka: [
                'Resistance band pushdown',
                'Jalón de tríceps con banda elástica',
                'Tríceps com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            grip: 'neutral',
            defaults: lightSets,
            mistake: bandSnapsBack,
            steps: {
                setup: bandOverhead,
                hold: [
                    'Tuck your elbows against your sides, hands in front of your chest.',
                    'Pega los codos a los costados, con las manos delante del pecho.',
                    'Cole os cotovelos no corpo, com as mãos à frente do peito.',
                ],
            },
        },
    ],
});
