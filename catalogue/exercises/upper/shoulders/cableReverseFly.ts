import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { bandInFront } from '../phrases/bands';
import { crossLowCables } from '../phrases/cables';
import {
    archingBack,
    bandSnapsBack,
    chestOffPad,
    reachWide,
    turningIntoRow,
    twistingTorso,
} from '../phrases/coaching';
import { openArmToBodyLine, openArmsToBodyLine, returnSlowly } from '../phrases/movements';
import { hingeForward, sitBentOver, standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

const faceMachine: Translated = [
    'Sit facing the pad, with the handles set in front of you at shoulder height.',
    'Siéntate de cara al respaldo, con los agarres delante a la altura de los hombros.',
    'Sente-se de frente para o encosto, com as manoplas à frente, na altura dos ombros.',
];

export const cableReverseFly = defineFamily({
    id: 'cable-reverse-fly',
    pattern: 'rearDelt',
    muscleGroup: 'shoulders',
    mainMuscles: ['rearDelts'],
    secondaryMuscles: ['upperBack', 'traps'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: reachWide,
    mistake: turningIntoRow,
    steps: {
        setup: [
            'Face two shoulder-high pulleys and take each cable in the opposite hand.',
            'Colócate frente a dos poleas a la altura de los hombros y toma cada cable con la mano contraria.',
            'Fique de frente para duas polias na altura dos ombros e segure cada cabo com a mão oposta.',
        ],
        hold: [
            'Start with your arms reaching out in front of your chest.',
            'Empieza con los brazos extendidos delante del pecho.',
            'Comece com os braços estendidos à frente do peito.',
        ],
        open: openArmsToBodyLine,
        back: returnSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'cable-reverse-fly',
            name: [
                'Cable reverse fly',
                'Aperturas inversas en polea',
                'Crucifixo inverso na polia',
            ],
            aka: [
                'Cable rear delt fly; Cable rear delt reverse fly; Reverse cable crossover',
                'Pájaros en polea; Cruce inverso de poleas; Deltoides posterior en polea',
                'Crucifixo invertido no cabo; Crossover inverso',
            ],
            equipment: ['cable'],
            commonness: 2,
        },
        {
            id: 'one-arm-cable-reverse-fly',
            name: [
                'One-arm cable reverse fly',
                'Apertura inversa en polea a una mano',
                'Crucifixo inverso unilateral na polia',
            ],
            aka: [
                'Single-arm cable rear delt fly',
                'Pájaro unilateral en polea',
                'Crucifixo invertido unilateral no cabo',
            ],
            equipment: ['cable'],
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                hold: null,
                open: openArmToBodyLine,
                setup: [
                    'Stand side-on to a shoulder-high pulley and reach across to take it with your far hand.',
                    'Colócate de lado a una polea a la altura del hombro y tómala con la mano más alejada, cruzando el brazo.',
                    'Fique de lado para uma polia na altura do ombro e segure-a com a mão mais distante, cruzando o braço.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'bent-over-cable-reverse-fly',
            name: [
                'Bent-over cable reverse fly',
                'Pájaros en polea baja',
                'Crucifixo inverso curvado na polia',
            ],
            aka: [
                'Bent-over cable lateral raise',
                'Elevaciones posteriores en polea baja',
                'Elevação posterior na polia baixa',
            ],
            equipment: ['cable'],
            level: 'intermediate',
            position: 'bentOver',
            strains: ['shoulder', 'lowerBack'],
            steps: { setup: crossLowCables, hold: hingeForward },
        },
        {
            id: 'bent-over-one-arm-cable-reverse-fly',
            name: [
                'Bent-over one-arm cable reverse fly',
                'Pájaro en polea baja a una mano',
                'Crucifixo inverso curvado unilateral na polia',
            ],
            aka: [
                'Bent-over low-pulley side lateral',
                'Elevación posterior unilateral en polea',
                'Elevação posterior unilateral no cabo',
            ],
            equipment: ['cable'],
            commonness: 4,
            level: 'intermediate',
            position: 'bentOver',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            strains: ['shoulder', 'lowerBack'],
            steps: {
                hold: hingeForward,
                open: openArmToBodyLine,
                setup: [
                    'Stand side-on to a low pulley and take the handle in your far hand.',
                    'Colócate de lado a una polea baja y toma el agarre con la mano más alejada.',
                    'Fique de lado para a polia baixa e segure o puxador com a mão mais distante.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'seated-cable-reverse-fly',
            name: [
                'Seated cable reverse fly',
                'Pájaros sentado en polea',
                'Crucifixo inverso sentado na polia',
            ],
            aka: [
                'Seated rear lateral cable raise',
                'Elevaciones posteriores sentado en polea',
                'Elevação posterior sentado no cabo',
            ],
            equipment: ['cable', 'bench'],
            commonness: 4,
            level: 'intermediate',
            position: 'seated',
            steps: {
                setup: sitBentOver,
                hold: [
                    'With a low pulley on each side, take each handle in the opposite hand beneath your legs.',
                    'Con una polea baja a cada lado, toma cada agarre con la mano contraria por debajo de las piernas.',
                    'Com uma polia baixa de cada lado, segure cada puxador com a mão oposta por baixo das pernas.',
                ],
            },
        },
        {
            id: 'machine-reverse-fly',
            name: [
                'Machine reverse fly',
                'Aperturas inversas en máquina',
                'Crucifixo inverso na máquina',
            ],
            aka: [
                'Reverse pec deck; Rear delt machine; Machine rear delt reverse fly',
                'Pájaros en máquina; Peck deck inverso; Deltoides posterior en máquina; Vuelos posteriores en máquina',
                'Voador inverso; Peck deck invertido; Voador dorsal',
            ],
            equipment: ['machine'],
            commonness: 2,
            position: 'seated',
            mistake: chestOffPad,
            steps: { setup: faceMachine },
        },
        {
            id: 'one-arm-machine-reverse-fly',
            name: [
                'One-arm machine reverse fly',
                'Apertura inversa en máquina a una mano',
                'Crucifixo inverso unilateral na máquina',
            ],
            equipment: ['machine'],
            commonness: 4,
            position: 'seated',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                setup: faceMachine,
                open: openArmToBodyLine,
                hold: [
                    'Take one handle and hold the pad with your other hand.',
                    'Toma un solo agarre y sujeta el respaldo con la otra mano.',
                    'Segure uma só manopla e apoie a outra mão no encosto.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'band-reverse-fly',
            name: [
                'Band reverse fly',
                'Aperturas inversas con banda',
                'Crucifixo inverso com elástico',
            ],
            aka: [
                'Band back fly; Band rear delt fly',
                'Pájaros con banda elástica',
                'Crucifixo invertido com faixa elástica',
            ],
            equipment: ['band'],
            defaults: lightSets,
            steps: { setup: bandInFront },
        },
        {
            id: 'band-pull-apart',
            name: ['Band pull-apart', 'Pull-apart con banda', 'Pull-apart com elástico'],
            aka: [
                'Band pullaparts; Resistance band pull apart',
                'Pull apart con banda; Separaciones con banda',
                'Pull apart com elástico; Abertura de elástico',
            ],
            equipment: ['band'],
            commonness: 2,
            grip: 'overhand',
            defaults: lightSets,
            mistake: bandSnapsBack,
            mainMuscles: ['rearDelts', 'upperBack'],
            secondaryMuscles: ['traps', 'rotatorCuff'],
            steps: {
                setup: standTall,
                hold: [
                    'Hold a band in front of your chest on straight arms, hands shoulder-width apart.',
                    'Sostén una banda delante del pecho con los brazos extendidos y las manos al ancho de los hombros.',
                    'Segure um elástico à frente do peito com os braços estendidos e as mãos na largura dos ombros.',
                ],
                open: [
                    'Pull your hands apart until the band touches your chest.',
                    'Separa las manos hasta que la banda toque el pecho.',
                    'Afaste as mãos até o elástico tocar o peito.',
                ],
            },
        },
        {
            id: 'overhead-band-pull-apart',
            name: [
                'Overhead band pull-apart',
                'Pull-apart con banda sobre la cabeza',
                'Pull-apart com elástico acima da cabeça',
            ],
            equipment: ['band'],
            grip: 'overhand',
            defaults: lightSets,
            mistake: archingBack,
            mainMuscles: ['rearDelts', 'upperBack'],
            secondaryMuscles: ['lats', 'rotatorCuff'],
            steps: {
                setup: standTall,
                hold: [
                    'Hold a band overhead on straight arms, hands shoulder-width apart.',
                    'Sostén una banda sobre la cabeza con los brazos extendidos y las manos al ancho de los hombros.',
                    'Segure um elástico acima da cabeça com os braços estendidos e as mãos na largura dos ombros.',
                ],
                open: [
                    'Pull your hands out and down until the band reaches your collarbones.',
                    'Separa las manos hacia fuera y abajo hasta que la banda llegue a las clavículas.',
                    'Afaste as mãos para fora e para baixo até o elástico chegar às clavículas.',
                ],
            },
        },
        {
            id: 'diagonal-band-pull-apart',
            name: [
                'Diagonal band pull-apart',
                'Pull-apart diagonal con banda',
                'Pull-apart diagonal com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            grip: 'overhand',
            side: 'alternating',
            defaults: lightSets,
            mistake: bandSnapsBack,
            mainMuscles: ['rearDelts', 'upperBack'],
            secondaryMuscles: ['traps', 'rotatorCuff'],
            steps: {
                setup: standTall,
                hold: [
                    'Hold a band in front of your chest with both arms straight.',
                    'Sostén una banda delante del pecho con ambos brazos extendidos.',
                    'Segure um elástico à frente do peito com os dois braços estendidos.',
                ],
                open: [
                    'Pull it apart on a diagonal, one hand going up and the other down.',
                    'Estírala en diagonal, con una mano hacia arriba y la otra hacia abajo.',
                    'Estique-o na diagonal, com uma mão para cima e a outra para baixo.',
                ],
                sides: [
                    'Change diagonal on every rep.',
                    'Cambia de diagonal en cada repetición.',
                    'Troque a diagonal a cada repetição.',
                ],
            },
        },
    ],
});
