import { defineFamily } from '../../family';
import { roundingBack } from '../phrases/coaching';
import { lowerToStraightArm, lowerToStraightArms, rowOneToSide } from '../phrases/movements';
import { hingeForward } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { compoundSets, oneArmSets } from '../sets';

export const landmineRow = defineFamily({
    id: 'landmine-row',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'upperBack'],
    secondaryMuscles: ['rearDelts', 'biceps', 'lowerBack'],
    strains: ['lowerBack', 'elbow'],
    level: 'intermediate',
    defaults: compoundSets,
    position: 'bentOver',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Use small plates so that you can pull further.',
        'Usa discos pequeños para ganar recorrido.',
        'Use anilhas pequenas para ganhar amplitude.',
    ],
    mistake: roundingBack,
    steps: {
        setup: [
            'Straddle a landmine bar, facing its loaded end.',
            'Colócate con la barra del landmine entre las piernas, mirando al extremo cargado.',
            'Fique com a barra do landmine entre as pernas, de frente para a ponta carregada.',
        ],
        hinge: hingeForward,
        hold: [
            'Hook a V-handle under the bar, just behind the plates, and take it in both hands.',
            'Pasa un agarre en V bajo la barra, justo detrás de los discos, y tómalo con ambas manos.',
            'Encaixe o triângulo sob a barra, logo atrás das anilhas, e segure-o com as duas mãos.',
        ],
        pull: [
            'Pull until the plates almost touch your chest.',
            'Tira hasta que los discos casi toquen el pecho.',
            'Puxe até as anilhas quase tocarem o peito.',
        ],
        lower: lowerToStraightArms,
        sides: null,
    },
    variants: [
        {
            id: 't-bar-row',
            name: ['T-bar row', 'Remo en barra T', 'Remada cavalinho'],
            aka: [
                'Landmine row; T bar row; Two-arm long bar row',
                'Remo en T; Remo en punta; Remo con landmine',
                'Remada com barra T; Remada no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            commonness: 2,
        },
        {
            id: 'wide-grip-t-bar-row',
            name: [
                'Wide-grip T-bar row',
                'Remo en barra T con agarre ancho',
                'Remada cavalinho com pegada aberta',
            ],
            equipment: ['landmine', 'barbell'],
            grip: 'wide',
            mainMuscles: ['upperBack', 'lats'],
            steps: {
                hold: [
                    'Take the wide handles overhand, with your elbows pointing out.',
                    'Toma las asas anchas con agarre prono y los codos hacia fuera.',
                    'Segure as alças largas com pegada pronada e os cotovelos para fora.',
                ],
            },
        },
        {
            id: 'one-arm-landmine-row',
            name: [
                'One-arm landmine row',
                'Remo landmine a una mano',
                'Remada unilateral no landmine',
            ],
            aka: [
                'Bent-over one-arm long bar row',
                'Remo en punta a una mano',
                'Remada cavalinho unilateral',
            ],
            equipment: ['landmine', 'barbell'],
            side: 'one',
            defaults: oneArmSets,
            steps: {
                pull: rowOneToSide,
                lower: lowerToStraightArm,
                setup: [
                    'Stand alongside a landmine bar with your back to its anchor.',
                    'Colócate junto a la barra del landmine, de espaldas al anclaje.',
                    'Fique ao lado da barra do landmine, de costas para a base.',
                ],
                hold: [
                    'Grip the bar just behind the plates with your nearer hand.',
                    'Toma la barra justo detrás de los discos con la mano más cercana.',
                    'Segure a barra logo atrás das anilhas com a mão mais próxima.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'meadows-row',
            name: ['Meadows row', 'Remo Meadows', 'Remada Meadows'],
            equipment: ['landmine', 'barbell'],
            grip: 'overhand',
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            mainMuscles: ['upperBack', 'lats'],
            steps: {
                lower: lowerToStraightArm,
                setup: [
                    'Stand side-on to the tip of a landmine bar, with your far foot forward.',
                    'Colócate de lado a la punta de la barra del landmine, con el pie más alejado delante.',
                    'Fique de lado para a ponta da barra do landmine, com o pé mais distante à frente.',
                ],
                hold: [
                    'Take the tip overhand and rest your other forearm on your front thigh.',
                    'Toma la punta con agarre prono y apoya el otro antebrazo en el muslo delantero.',
                    'Segure a ponta com pegada pronada e apoie o outro antebraço na coxa da frente.',
                ],
                pull: [
                    'Drive your elbow up and out until your hand is beside your chest.',
                    'Lleva el codo hacia arriba y afuera hasta que la mano quede junto al pecho.',
                    'Leve o cotovelo para cima e para fora até a mão ficar ao lado do peito.',
                ],
                sides: switchSides,
            },
        },
    ],
});
