import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { backToLowPulley } from '../phrases/cables';
import { movingUpperArm } from '../phrases/coaching';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

const oneArm = {
    extend: [
        'Straighten your elbow until your arm points at the ceiling.',
        'Extiende el codo hasta que el brazo apunte al techo.',
        'Estenda o cotovelo até o braço apontar para o teto.',
    ],
    back: [
        'Bend it slowly until the triceps stretches.',
        'Flexiónalo despacio hasta estirar el tríceps.',
        'Flexione-o devagar até alongar o tríceps.',
    ],
} as const;

const extendForward: Translated = [
    'Straighten your elbows, pushing your hands forward past your head.',
    'Extiende los codos llevando las manos al frente, más allá de la cabeza.',
    'Estenda os cotovelos, levando as mãos à frente, além da cabeça.',
];

export const overheadCableExtension = defineFamily({
    id: 'overhead-cable-extension',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: [],
    strains: ['elbow', 'shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: {
        oneArm: [
            'Keep the upper arm beside your ear.',
            'Mantén el brazo junto a la oreja.',
            'Mantenha o braço ao lado da orelha.',
        ],
        bothArms: [
            'Keep your upper arms beside your ears.',
            'Mantén los brazos junto a las orejas.',
            'Mantenha os braços ao lado das orelhas.',
        ],
    },
    mistake: movingUpperArm,
    steps: {
        setup: backToLowPulley,
        hold: [
            'Hold both ends of the rope behind your neck, elbows pointing up.',
            'Sujeta los extremos de la cuerda tras la nuca, con los codos hacia arriba.',
            'Segure as pontas da corda atrás da nuca, com os cotovelos para cima.',
        ],
        extend: [
            'Straighten your elbows until your hands are above your head.',
            'Extiende los codos hasta llevar las manos sobre la cabeza.',
            'Estenda os cotovelos até as mãos ficarem acima da cabeça.',
        ],
        back: [
            'Bend them slowly until your triceps stretch.',
            'Flexiónalos despacio hasta estirar los tríceps.',
            'Flexione-os devagar até alongar os tríceps.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'overhead-cable-triceps-extension',
            name: [
                'Overhead cable triceps extension',
                'Extensión de tríceps sobre la cabeza en polea',
                'Tríceps francês na polia',
            ],
            aka: [
                'Rope overhead triceps extension; Overhead cable tricep extension; Rope triceps overhead',
                'Extensión tras nuca con cuerda; Tríceps tras nuca en polea',
                'Tríceps francês com corda; Tríceps overhead',
            ],
            equipment: ['cable'],
            commonness: 2,
            stance: 'staggered',
        },
        {
            id: 'high-pulley-overhead-triceps-extension',
            name: [
                'High-pulley overhead triceps extension',
                'Extensión de tríceps sobre la cabeza en polea alta',
                'Tríceps francês na polia alta',
            ],
            aka: [
                'Leaning overhead cable extension',
                'Extensión de tríceps inclinado en polea',
                'Tríceps testa em pé na polia',
            ],
            equipment: ['cable'],
            position: 'bentOver',
            stance: 'split',
            grip: 'overhand',
            steps: {
                extend: extendForward,
                setup: [
                    'Stand with your back to a high pulley, take a long stride and lean forward.',
                    'Colócate de espaldas a una polea alta, da un paso largo e inclínate hacia delante.',
                    'Fique de costas para a polia alta, dê um passo largo e incline-se para a frente.',
                ],
                hold: [
                    'Hold the bar behind your head, elbows pointing forward.',
                    'Sujeta la barra detrás de la cabeza, con los codos hacia delante.',
                    'Segure a barra atrás da cabeça, com os cotovelos para a frente.',
                ],
            },
        },
        {
            id: 'one-arm-overhead-cable-triceps-extension',
            name: [
                'One-arm overhead cable triceps extension',
                'Extensión de tríceps sobre la cabeza en polea a una mano',
                'Tríceps francês unilateral na polia',
            ],
            aka: [
                'One-arm low-pulley triceps extension; Katana extension',
                'Extensión katana',
                'Tríceps katana',
            ],
            equipment: ['cable'],
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                hold: [
                    'Hold the handle behind your neck in one hand, elbow pointing up.',
                    'Sujeta el agarre tras la nuca con una mano, con el codo hacia arriba.',
                    'Segure o puxador atrás da nuca com uma mão, com o cotovelo para cima.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'seated-overhead-cable-triceps-extension',
            name: [
                'Seated overhead cable triceps extension',
                'Extensión de tríceps sentado en polea',
                'Tríceps francês sentado na polia',
            ],
            equipment: ['cable', 'bench'],
            position: 'seated',
            steps: {
                setup: [
                    'Sit tall on a bench with your back to a low pulley.',
                    'Siéntate en un banco de espaldas a una polea baja, con el torso erguido.',
                    'Sente-se em um banco de costas para a polia baixa, com o tronco ereto.',
                ],
            },
        },
        {
            id: 'kneeling-cable-triceps-extension',
            name: [
                'Kneeling cable triceps extension',
                'Extensión de tríceps de rodillas en polea',
                'Tríceps ajoelhado na polia',
            ],
            equipment: ['cable', 'bench'],
            commonness: 4,
            level: 'intermediate',
            position: 'kneeling',
            grip: 'overhand',
            strains: ['elbow', 'shoulder', 'knee'],
            steps: {
                extend: extendForward,
                setup: [
                    'Kneel with your back to a high pulley and a bench across in front of you.',
                    'Arrodíllate de espaldas a una polea alta, con un banco atravesado delante.',
                    'Ajoelhe-se de costas para a polia alta, com um banco atravessado à sua frente.',
                ],
                hold: [
                    'Hold the bar behind your head and lean forward to rest your elbows on the bench.',
                    'Sujeta la barra detrás de la cabeza e inclínate hasta apoyar los codos en el banco.',
                    'Segure a barra atrás da cabeça e incline-se até apoiar os cotovelos no banco.',
                ],
            },
        },
        {
            id: 'overhead-band-triceps-extension',
            name: [
                'Overhead band triceps extension',
                'Extensión de tríceps sobre la cabeza con banda',
                'Tríceps francês com elástico',
            ],
            aka: [
                'Resistance band overhead extension',
                'Extensión tras nuca con banda elástica',
                'Tríceps francês com faixa elástica',
            ],
            equipment: ['band'],
            stance: 'staggered',
            defaults: lightSets,
            steps: {
                setup: [
                    'Stagger your feet and trap a band under your back foot.',
                    'Adelanta un pie y pisa una banda con el de atrás.',
                    'Coloque um pé à frente e prenda um elástico sob o pé de trás.',
                ],
                hold: [
                    'Hold its other end behind your neck in both hands, elbows pointing up.',
                    'Sujeta el otro extremo tras la nuca con ambas manos, con los codos hacia arriba.',
                    'Segure a outra ponta atrás da nuca com as duas mãos, com os cotovelos para cima.',
                ],
            },
        },
    ],
});
