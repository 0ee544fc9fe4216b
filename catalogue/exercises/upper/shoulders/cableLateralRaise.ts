import { defineFamily } from '../../family';
import { standOnBand } from '../phrases/bands';
import { crossLowCables } from '../phrases/cables';
import { leadWithElbow, shruggingUp } from '../phrases/coaching';
import { lowerSlowly, raiseArmSideways, raiseArmsSideways } from '../phrases/movements';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

export const cableLateralRaise = defineFamily({
    id: 'cable-lateral-raise',
    pattern: 'shoulderRaise',
    muscleGroup: 'shoulders',
    mainMuscles: ['sideDelts'],
    secondaryMuscles: ['frontDelts', 'traps'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: leadWithElbow,
    mistake: shruggingUp,
    steps: {
        setup: [
            'Stand side-on to a low pulley.',
            'Colócate de lado a una polea baja.',
            'Fique de lado para a polia baixa.',
        ],
        hold: [
            'Take the handle in your far hand, with the cable passing in front of you.',
            'Toma el agarre con la mano más alejada, con el cable por delante del cuerpo.',
            'Segure o puxador com a mão mais distante, com o cabo passando pela frente do corpo.',
        ],
        raise: raiseArmSideways,
        lower: lowerSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'cable-lateral-raise',
            name: [
                'Cable lateral raise',
                'Elevación lateral en polea',
                'Elevação lateral na polia',
            ],
            aka: [
                'One-arm cable lateral raise; Single-arm cable lateral raise; Cable side raise',
                'Vuelos laterales en polea; Elevación lateral unilateral con cable',
                'Elevação lateral unilateral no cabo',
            ],
            equipment: ['cable'],
            commonness: 2,
            side: 'one',
            defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
            steps: { sides: switchSides },
        },
        {
            id: 'behind-the-back-cable-lateral-raise',
            name: [
                'Behind-the-back cable lateral raise',
                'Elevación lateral en polea por detrás',
                'Elevação lateral na polia por trás',
            ],
            equipment: ['cable'],
            side: 'one',
            defaults: oneArmSets,
            steps: {
                hold: [
                    'Take the handle in your far hand, with the cable passing behind your legs.',
                    'Toma el agarre con la mano más alejada, con el cable por detrás de las piernas.',
                    'Segure o puxador com a mão mais distante, com o cabo passando por trás das pernas.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'leaning-cable-lateral-raise',
            name: [
                'Leaning cable lateral raise',
                'Elevación lateral inclinada en polea',
                'Elevação lateral inclinada na polia',
            ],
            aka: [
                'Egyptian lateral raise; Lean-away cable raise',
                'Elevación lateral egipcia',
                'Elevação lateral egípcia',
            ],
            equipment: ['cable'],
            level: 'intermediate',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                setup: [
                    'Stand side-on to a low pulley, hold its column and lean away until that arm is straight.',
                    'Colócate de lado a una polea baja, sujétate de la torre e inclínate hacia fuera hasta extender ese brazo.',
                    'Fique de lado para a polia baixa, segure a torre e incline-se para fora até estender esse braço.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'double-cable-lateral-raise',
            name: [
                'Double cable lateral raise',
                'Elevaciones laterales con poleas cruzadas',
                'Elevação lateral com cabos cruzados',
            ],
            aka: [
                'Two-arm cable lateral raise; Cross-cable lateral raise',
                'Elevación lateral bilateral en polea',
                'Elevação lateral no crossover',
            ],
            equipment: ['cable'],
            steps: { setup: crossLowCables, hold: null, raise: raiseArmsSideways },
        },
        {
            id: 'band-lateral-raise',
            name: [
                'Band lateral raise',
                'Elevaciones laterales con banda',
                'Elevação lateral com elástico',
            ],
            aka: [
                'Resistance band side raise',
                'Vuelos laterales con banda elástica',
                'Elevação lateral com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            defaults: lightSets,
            steps: { setup: standOnBand, hold: null, raise: raiseArmsSideways },
        },
        {
            id: 'machine-lateral-raise',
            name: [
                'Machine lateral raise',
                'Elevaciones laterales en máquina',
                'Elevação lateral na máquina',
            ],
            aka: [
                'Seated lateral raise machine',
                'Vuelos laterales en máquina',
                'Máquina de elevação lateral',
            ],
            equipment: ['machine'],
            commonness: 2,
            position: 'seated',
            steps: {
                setup: [
                    "Set the seat so that your shoulders line up with the machine's pivots.",
                    'Ajusta el asiento para alinear los hombros con los ejes de la máquina.',
                    'Ajuste o assento para alinhar os ombros aos eixos da máquina.',
                ],
                hold: [
                    'Bend your elbows and place the outside of your arms against the pads.',
                    'Flexiona los codos y apoya la cara externa de los brazos en las almohadillas.',
                    'Flexione os cotovelos e encoste a parte externa dos braços nas almofadas.',
                ],
                raise: [
                    'Push the pads out and up until your elbows reach shoulder height.',
                    'Empuja las almohadillas hacia fuera y arriba hasta que los codos lleguen a la altura de los hombros.',
                    'Empurre as almofadas para fora e para cima até os cotovelos chegarem à altura dos ombros.',
                ],
            },
        },
        {
            id: 'landmine-lateral-raise',
            name: [
                'Landmine lateral raise',
                'Elevación lateral con landmine',
                'Elevação lateral no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            commonness: 4,
            level: 'intermediate',
            grip: 'overhand',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                setup: [
                    'Stand side-on to the end of a landmine bar.',
                    'Colócate de lado junto al extremo de la barra del landmine.',
                    'Fique de lado junto à ponta da barra do landmine.',
                ],
                hold: [
                    'Take the end overhand and hold it in front of the opposite hip.',
                    'Toma el extremo con agarre prono, delante de la cadera contraria.',
                    'Segure a ponta com pegada pronada, à frente do lado oposto do quadril.',
                ],
                raise: [
                    'With the elbow slightly bent, sweep your arm up and out until your hand is above shoulder height.',
                    'Eleva el brazo casi extendido en diagonal hasta que la mano supere la altura del hombro.',
                    'Eleve o braço quase estendido na diagonal até a mão passar da altura do ombro.',
                ],
                sides: switchSides,
            },
        },
    ],
});
