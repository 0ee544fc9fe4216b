import { defineFamily } from '../../family';
import { standOnBand } from '../phrases/bands';
import { crossLowCables } from '../phrases/cables';
import { archingBack, chestOffPad, shruggingUp, twistingTorso } from '../phrases/coaching';
import { dumbbellsAtSides, dumbbellsAtThighs, dumbbellsHanging } from '../phrases/grips';
import { lowerSlowly } from '../phrases/movements';
import { handOnBench, lieChestOnIncline, standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

export const yRaise = defineFamily({
    id: 'y-raise',
    pattern: 'shoulderRaise',
    muscleGroup: 'shoulders',
    mainMuscles: ['sideDelts', 'traps'],
    secondaryMuscles: ['rearDelts', 'rotatorCuff', 'frontDelts'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Go light and reach as far away as you can.',
        'Usa poco peso y busca llegar lo más lejos posible.',
        'Use pouca carga e tente chegar o mais longe possível.',
    ],
    mistake: shruggingUp,
    steps: {
        setup: standTall,
        hold: null,
        raise: [
            'Raise your straight arms up and out until they form a Y with your body.',
            'Eleva los brazos extendidos en diagonal hasta formar una Y con el cuerpo.',
            'Eleve os braços estendidos na diagonal até formar um Y com o corpo.',
        ],
        lower: lowerSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'incline-dumbbell-y-raise',
            name: [
                'Incline dumbbell Y raise',
                'Elevaciones en Y en banco inclinado',
                'Elevação em Y no banco inclinado',
            ],
            aka: [
                'Chest-supported Y raise; Lower trap raise',
                'Elevación en Y con pecho apoyado',
                'Elevação em Y com peito apoiado',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'chestSupported',
            mistake: chestOffPad,
            steps: { setup: lieChestOnIncline, hold: dumbbellsHanging },
        },
        {
            id: 'standing-dumbbell-y-raise',
            name: [
                'Standing dumbbell Y raise',
                'Elevaciones en Y de pie con mancuernas',
                'Elevação em Y em pé com halteres',
            ],
            equipment: ['dumbbell'],
            mistake: archingBack,
            steps: { hold: dumbbellsAtThighs },
        },
        {
            id: 'cable-y-raise',
            name: ['Cable Y raise', 'Elevaciones en Y en polea', 'Elevação em Y na polia'],
            aka: ['Cable Y pull', 'Elevación en Y con cables', 'Elevação em Y no cabo'],
            equipment: ['cable'],
            level: 'intermediate',
            mistake: archingBack,
            steps: { setup: crossLowCables },
        },
        {
            id: 'cross-body-cable-y-raise',
            name: [
                'Cross-body cable Y raise',
                'Elevación en Y cruzada en polea',
                'Elevação em Y unilateral na polia',
            ],
            aka: [
                'Cable sword draw; Diagonal cable raise',
                'Elevación diagonal en polea',
                'Elevação diagonal no cabo',
            ],
            equipment: ['cable'],
            commonness: 4,
            level: 'intermediate',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                setup: [
                    'Stand side-on to a low pulley and hold the handle in your far hand, by the hip nearer the pulley.',
                    'Colócate de lado a una polea baja y sostén el agarre con la mano alejada, junto a la cadera contraria.',
                    'Fique de lado para a polia baixa e segure o puxador com a mão mais distante, junto ao quadril oposto.',
                ],
                raise: [
                    'Sweep your arm up and across your body, as if drawing a sword.',
                    'Sube el brazo en diagonal cruzando el cuerpo, como si desenvainaras una espada.',
                    'Suba o braço na diagonal, cruzando o corpo, como se sacasse uma espada.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'band-y-raise',
            name: ['Band Y raise', 'Elevaciones en Y con banda', 'Elevação em Y com elástico'],
            equipment: ['band'],
            defaults: lightSets,
            mistake: archingBack,
            steps: { setup: standOnBand },
        },
        {
            id: 'dumbbell-scaption',
            name: [
                'Dumbbell scaption',
                'Elevaciones en el plano escapular',
                'Elevação no plano escapular',
            ],
            aka: [
                'Scaption raise; Full can raise; 45-degree lateral raise',
                'Elevaciones a 45 grados con mancuernas',
                'Elevação diagonal com halteres',
            ],
            equipment: ['dumbbell'],
            mainMuscles: ['sideDelts', 'frontDelts'],
            secondaryMuscles: ['rotatorCuff', 'traps'],
            steps: {
                hold: dumbbellsAtSides,
                raise: [
                    'With your thumbs up, raise your arms in a wide V to shoulder height.',
                    'Con los pulgares hacia arriba, eleva los brazos en una V abierta hasta la altura de los hombros.',
                    'Com os polegares para cima, eleve os braços em um V aberto até a altura dos ombros.',
                ],
            },
        },
        {
            id: 'trap-3-raise',
            name: [
                'Trap-3 raise',
                'Elevación para trapecio inferior',
                'Elevação para trapézio inferior',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            position: 'bentOver',
            side: 'one',
            defaults: oneArmSets,
            muscleGroup: 'back',
            mainMuscles: ['traps'],
            secondaryMuscles: ['rearDelts', 'rotatorCuff', 'upperBack'],
            steps: {
                setup: handOnBench,
                hold: [
                    'Let a light dumbbell hang from your free hand and draw that shoulder blade back.',
                    'Deja colgar una mancuerna ligera de la mano libre y lleva ese omóplato hacia atrás.',
                    'Deixe um halter leve pender da mão livre e leve essa escápula para trás.',
                ],
                raise: [
                    'Raise your straight arm forward and slightly out, thumb up, until it is level with your ear.',
                    'Eleva el brazo extendido al frente y algo hacia fuera, con el pulgar arriba, hasta la altura de la oreja.',
                    'Eleve o braço estendido à frente e um pouco para fora, com o polegar para cima, até a altura da orelha.',
                ],
                sides: switchSides,
            },
        },
    ],
});
