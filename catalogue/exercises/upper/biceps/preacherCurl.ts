import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { onlyForearmMoves } from '../phrases/coaching';
import { ezUnderhand } from '../phrases/grips';
import { lowerPalmsDown } from '../phrases/movements';
import { switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets } from '../sets';

const twoDumbbells: Translated = [
    'Hold a dumbbell in each hand, palms up.',
    'Sostén una mancuerna en cada mano con las palmas hacia arriba.',
    'Segure um halter em cada mão com as palmas para cima.',
];

const oneDumbbell: Translated = [
    'Hold a dumbbell in that hand, palm up.',
    'Sostén una mancuerna en esa mano con la palma hacia arriba.',
    'Segure um halter nessa mão com a palma para cima.',
];

const oneArm = {
    setup: [
        'Sit at a preacher bench with one upper arm flat on the pad.',
        'Siéntate en el banco Scott con un brazo bien apoyado en el cojín.',
        'Sente-se no banco Scott com um braço bem apoiado na almofada.',
    ],
    curl: [
        'Curl until your forearm is just past vertical.',
        'Flexiona el codo hasta que el antebrazo pase apenas la vertical.',
        'Flexione o cotovelo até o antebraço passar um pouco da vertical.',
    ],
    lower: [
        'Lower slowly until your arm is almost straight.',
        'Baja despacio hasta casi extender el brazo.',
        'Desça devagar até quase estender o braço.',
    ],
} as const;

export const preacherCurl = defineFamily({
    id: 'preacher-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'seated',
    grip: 'underhand',
    measure: 'reps',
    cue: {
        oneArm: [
            'Keep the armpit snug against the top of the pad.',
            'Mantén la axila pegada al borde superior del cojín.',
            'Mantenha a axila encaixada no alto da almofada.',
        ],
        bothArms: [
            'Keep your armpits snug against the top of the pad.',
            'Mantén las axilas pegadas al borde superior del apoyo.',
            'Mantenha as axilas encaixadas no topo do apoio.',
        ],
    },
    mistake: [
        'Letting the weight drop at the bottom of the rep.',
        'Dejar caer el peso de golpe al final de la bajada.',
        'Deixar o peso despencar no fim da descida.',
    ],
    steps: {
        setup: [
            'Sit at a preacher bench with your upper arms flat on the pad.',
            'Siéntate en el banco Scott con los brazos bien apoyados en el cojín.',
            'Sente-se no banco Scott com os braços bem apoiados na almofada.',
        ],
        hold: [
            'Take the bar underhand at shoulder width.',
            'Toma la barra con agarre supino al ancho de los hombros.',
            'Segure a barra com pegada supinada na largura dos ombros.',
        ],
        curl: [
            'Curl until your forearms are just past vertical.',
            'Flexiona los codos hasta que los antebrazos pasen apenas la vertical.',
            'Flexione os cotovelos até os antebraços passarem um pouco da vertical.',
        ],
        lower: [
            'Lower slowly until your arms are almost straight.',
            'Baja despacio hasta casi extender los brazos.',
            'Desça devagar até quase estender os braços.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'ez-bar-preacher-curl',
            name: [
                'EZ bar preacher curl',
                'Curl predicador con barra Z',
                'Rosca Scott com barra W',
            ],
            aka: [
                'Preacher curl; Scott curl',
                'Curl en banco Scott; Curl Scott',
                'Rosca Scott; Banco Scott',
            ],
            equipment: ['ezBar', 'bench'],
            commonness: 2,
            steps: { hold: ezUnderhand },
        },
        {
            id: 'barbell-preacher-curl',
            name: ['Barbell preacher curl', 'Curl predicador con barra', 'Rosca Scott com barra'],
            aka: [
                'Straight-bar preacher curl',
                'Curl Scott con barra recta',
                'Rosca Scott com barra reta',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 2,
            strains: ['elbow', 'wrist'],
        },
        {
            id: 'dumbbell-preacher-curl',
            name: [
                'Dumbbell preacher curl',
                'Curl predicador con mancuernas',
                'Rosca Scott com halteres',
            ],
            aka: [
                'Two-arm dumbbell preacher curl',
                'Curl Scott con mancuernas',
                'Rosca Scott simultânea',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            steps: { hold: twoDumbbells },
        },
        {
            id: 'one-arm-dumbbell-preacher-curl',
            name: [
                'One-arm dumbbell preacher curl',
                'Curl predicador con mancuerna a una mano',
                'Rosca Scott unilateral com halter',
            ],
            aka: ['Single-arm preacher curl', 'Curl Scott unilateral', 'Scott unilateral'],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
            side: 'one',
            defaults: oneArmSets,
            steps: { ...oneArm, hold: oneDumbbell, sides: switchSides },
        },
        {
            id: 'preacher-hammer-curl',
            name: [
                'Preacher hammer curl',
                'Curl martillo en banco Scott',
                'Rosca martelo no banco Scott',
            ],
            aka: [
                'Dumbbell hammer preacher curl',
                'Curl predicador martillo',
                'Rosca Scott martelo',
            ],
            equipment: ['dumbbell', 'bench'],
            grip: 'neutral',
            mainMuscles: ['biceps', 'forearms'],
            secondaryMuscles: [],
            steps: {
                hold: [
                    'Hold a dumbbell in each hand, palms facing each other.',
                    'Sostén una mancuerna en cada mano con las palmas enfrentadas.',
                    'Segure um halter em cada mão com pegada neutra.',
                ],
            },
        },
        {
            id: 'one-arm-preacher-hammer-curl',
            name: [
                'One-arm preacher hammer curl',
                'Curl martillo en banco Scott a una mano',
                'Rosca martelo unilateral no banco Scott',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            grip: 'neutral',
            side: 'one',
            defaults: oneArmSets,
            mainMuscles: ['biceps', 'forearms'],
            secondaryMuscles: [],
            steps: {
                ...oneArm,
                hold: [
                    'Hold a dumbbell in that hand with the thumb on top.',
                    'Sostén una mancuerna en esa mano con el pulgar hacia arriba.',
                    'Segure um halter nessa mão com o polegar para cima.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'zottman-preacher-curl',
            name: [
                'Zottman preacher curl',
                'Curl Zottman en banco Scott',
                'Rosca Zottman no banco Scott',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            grip: 'rotating',
            mainMuscles: ['biceps', 'forearms'],
            secondaryMuscles: [],
            strains: ['elbow', 'wrist'],
            steps: { hold: twoDumbbells, lower: lowerPalmsDown },
        },
        {
            id: 'cable-preacher-curl',
            name: ['Cable preacher curl', 'Curl predicador en polea', 'Rosca Scott na polia'],
            equipment: ['cable', 'bench'],
            steps: {
                hold: [
                    'Take the bar of a low pulley in front of the bench, palms up.',
                    'Toma la barra de una polea baja situada frente al banco, con las palmas hacia arriba.',
                    'Segure a barra de uma polia baixa à frente do banco, com as palmas para cima.',
                ],
            },
        },
        {
            id: 'machine-preacher-curl',
            name: ['Machine preacher curl', 'Curl predicador en máquina', 'Rosca Scott na máquina'],
            aka: ['Preacher curl machine', 'Curl Scott en máquina', 'Scott máquina'],
            equipment: ['machine'],
            commonness: 2,
            steps: {
                setup: [
                    "Sit with your upper arms on the sloping pad and your elbows in line with the machine's pivot.",
                    'Siéntate con los brazos sobre el cojín inclinado y los codos alineados con el eje de la máquina.',
                    'Sente-se com os braços na almofada inclinada e os cotovelos alinhados ao eixo da máquina.',
                ],
            },
        },
        {
            id: 'machine-biceps-curl',
            name: ['Machine biceps curl', 'Curl de bíceps en máquina', 'Rosca bíceps na máquina'],
            aka: [
                'Machine bicep curl; Arm curl machine; Seated machine curl',
                'Máquina de bíceps',
                'Bíceps na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
            cue: onlyForearmMoves,
            steps: {
                setup: [
                    "Sit with your back on the pad and your elbows on their rests, in line with the machine's pivots.",
                    'Siéntate con la espalda apoyada y los codos en sus apoyos, alineados con los ejes de la máquina.',
                    'Sente-se com as costas apoiadas e os cotovelos nos apoios, alinhados aos eixos da máquina.',
                ],
                hold: [
                    'Take the handles with your palms up.',
                    'Toma los agarres con las palmas hacia arriba.',
                    'Segure as manoplas com as palmas para cima.',
                ],
            },
        },
        {
            id: 'one-arm-curl-over-incline-bench',
            name: [
                'One-arm curl over incline bench',
                'Curl a una mano sobre banco inclinado',
                'Rosca unilateral apoiada no banco inclinado',
            ],
            aka: [
                'Standing incline bench preacher curl',
                'Curl predicador en banco inclinado',
                'Rosca Scott no banco inclinado',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'standing',
            side: 'one',
            defaults: oneArmSets,
            steps: {
                ...oneArm,
                hold: oneDumbbell,
                setup: [
                    'Stand behind an incline bench and lay one arm down its backrest.',
                    'Colócate detrás de un banco inclinado y apoya un brazo a lo largo del respaldo.',
                    'Fique atrás de um banco inclinado e apoie um braço ao longo do encosto.',
                ],
                sides: switchSides,
            },
        },
    ],
});
