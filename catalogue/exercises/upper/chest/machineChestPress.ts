import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { twistingTorso } from '../phrases/coaching';
import { switchSides } from '../phrases/sides';
import { compoundSets, oneArmSets } from '../sets';

const loadBothArms: Translated = [
    'Load each arm of the machine with the same weight.',
    'Carga el mismo peso en cada brazo de la máquina.',
    'Coloque a mesma carga em cada braço da máquina.',
];

const incline = {
    setup: [
        'Set the seat so that the handles are level with your upper chest, and lean back on the pad.',
        'Ajusta el asiento para que los agarres queden a la altura de la parte alta del pecho y apóyate en el respaldo.',
        'Ajuste o assento para que as manoplas fiquem na linha da parte alta do peito e apoie-se no encosto.',
    ],
    press: [
        'Press up and forward until your arms are straight.',
        'Empuja hacia arriba y al frente hasta extender los brazos.',
        'Empurre para cima e para a frente até estender os braços.',
    ],
} as const;

const decline = {
    setup: [
        'Set the seat so that the handles are level with your lower chest, and lean back on the pad.',
        'Ajusta el asiento para que los agarres queden a la altura de la parte baja del pecho y apóyate en el respaldo.',
        'Ajuste o assento para que as manoplas fiquem na linha da parte baixa do peito e apoie-se no encosto.',
    ],
    press: [
        'Press forward and down until your arms are straight.',
        'Empuja al frente y hacia abajo hasta extender los brazos.',
        'Empurre para a frente e para baixo até estender os braços.',
    ],
} as const;

export const machineChestPress = defineFamily({
    id: 'machine-chest-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts', 'triceps'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'seated',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Chest up, shoulders back against the pad.',
        'Pecho arriba y hombros pegados al respaldo.',
        'Peito aberto e ombros colados no encosto.',
    ],
    mistake: [
        'Peeling the shoulders off the pad to finish the press.',
        'Despegar los hombros del respaldo para terminar el empuje.',
        'Tirar os ombros do encosto para terminar de empurrar.',
    ],
    steps: {
        load: null,
        setup: [
            'Set the seat so that the handles are level with your mid-chest, and lean back on the pad.',
            'Ajusta el asiento para que los agarres queden a la altura del centro del pecho y apóyate en el respaldo.',
            'Ajuste o assento para que as manoplas fiquem na linha do meio do peito e apoie-se no encosto.',
        ],
        hold: [
            'Take the handles overhand, with your elbows a little below your shoulders.',
            'Toma los agarres con las palmas hacia abajo y los codos algo por debajo de los hombros.',
            'Segure as manoplas com pegada pronada e os cotovelos um pouco abaixo dos ombros.',
        ],
        press: [
            'Press forward until your arms are straight.',
            'Empuja al frente hasta extender los brazos.',
            'Empurre para a frente até estender os braços.',
        ],
        back: [
            'Come back slowly until your chest stretches.',
            'Vuelve despacio hasta sentir que el pecho se estira.',
            'Volte devagar até sentir o peito alongar.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'machine-chest-press',
            name: ['Machine chest press', 'Press de pecho en máquina', 'Supino na máquina'],
            aka: [
                'Chest press; Seated chest press; Seated bench press',
                'Press de pecho sentado; Prensa de pecho',
                'Supino sentado; Supino vertical; Press de peito',
            ],
            equipment: ['machine'],
            commonness: 1,
        },
        {
            id: 'incline-machine-chest-press',
            name: [
                'Incline machine chest press',
                'Press inclinado en máquina',
                'Supino inclinado na máquina',
            ],
            aka: ['Incline chest press', 'Press de pecho inclinado', 'Press de peito inclinado'],
            equipment: ['machine'],
            commonness: 2,
            steps: { ...incline },
        },
        {
            id: 'decline-machine-chest-press',
            name: [
                'Decline machine chest press',
                'Press declinado en máquina',
                'Supino declinado na máquina',
            ],
            aka: ['Decline chest press', 'Press de pecho declinado', 'Press de peito declinado'],
            equipment: ['machine'],
            steps: { ...decline },
        },
        {
            id: 'neutral-grip-machine-chest-press',
            name: [
                'Neutral-grip machine chest press',
                'Press de pecho en máquina con agarre neutro',
                'Supino na máquina com pegada neutra',
            ],
            equipment: ['machine'],
            grip: 'neutral',
            steps: {
                hold: [
                    'Take the vertical handles, palms facing each other and elbows by your ribs.',
                    'Toma los agarres verticales con las palmas enfrentadas y los codos junto a las costillas.',
                    'Segure as manoplas verticais com pegada neutra e os cotovelos junto às costelas.',
                ],
            },
        },
        {
            id: 'one-arm-machine-chest-press',
            name: [
                'One-arm machine chest press',
                'Press de pecho en máquina a una mano',
                'Supino unilateral na máquina',
            ],
            equipment: ['machine'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                hold: [
                    'Take one handle and rest your other hand on your thigh.',
                    'Toma un solo agarre y apoya la otra mano en el muslo.',
                    'Segure uma só manopla e apoie a outra mão na coxa.',
                ],
                press: [
                    'Press forward until your arm is straight.',
                    'Empuja al frente hasta extender el brazo.',
                    'Empurre para a frente até estender o braço.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'iso-lateral-chest-press',
            name: [
                'Iso-lateral chest press',
                'Press de pecho en máquina de palancas',
                'Supino articulado',
            ],
            aka: [
                'Plate-loaded chest press; Hammer Strength chest press; Leverage chest press',
                'Press de pecho Hammer; Press de pecho isolateral; Press convergente',
                'Supino iso-lateral; Supino convergente',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: { load: loadBothArms },
        },
        {
            id: 'iso-lateral-incline-chest-press',
            name: [
                'Iso-lateral incline chest press',
                'Press inclinado en máquina de palancas',
                'Supino inclinado articulado',
            ],
            aka: [
                'Plate-loaded incline press; Hammer Strength incline press; Leverage incline chest press',
                'Press inclinado Hammer; Press inclinado isolateral',
                'Supino inclinado iso-lateral',
            ],
            equipment: ['machine'],
            steps: { ...incline, load: loadBothArms },
        },
        {
            id: 'iso-lateral-decline-chest-press',
            name: [
                'Iso-lateral decline chest press',
                'Press declinado en máquina de palancas',
                'Supino declinado articulado',
            ],
            aka: [
                'Plate-loaded decline press; Leverage decline chest press',
                'Press declinado Hammer',
                'Supino declinado iso-lateral',
            ],
            equipment: ['machine'],
            commonness: 4,
            steps: { ...decline, load: loadBothArms },
        },
        {
            id: 'lying-machine-chest-press',
            name: [
                'Lying machine chest press',
                'Press de banca acostado en máquina',
                'Supino deitado na máquina',
            ],
            aka: [
                'Machine bench press',
                'Press horizontal en máquina; Press tumbado en máquina',
                'Supino horizontal na máquina',
            ],
            equipment: ['machine'],
            position: 'flatBench',
            steps: {
                setup: [
                    "Lie on the machine's bench with the handles beside your mid-chest.",
                    'Acuéstate en el banco de la máquina con los agarres a los lados del pecho.',
                    'Deite-se no banco da máquina com as manoplas ao lado do peito.',
                ],
                hold: [
                    'Take the handles overhand with your forearms vertical.',
                    'Toma los agarres en pronación con los antebrazos verticales.',
                    'Segure as manoplas com pegada pronada e os antebraços na vertical.',
                ],
                press: [
                    'Press straight up until your arms are extended.',
                    'Empuja hacia arriba hasta extender los brazos.',
                    'Empurre para cima até estender os braços.',
                ],
            },
        },
    ],
});
