import { defineFamily, type Advice } from '../../family';
import { HIPS_SAG } from '../advice';
import { RETURN_SLOWLY } from '../phrases';
import { HANDS_TO_RIBS } from './phrases';

const CURL_BECOMES_ROW: Advice = {
    oneArm: [
        'Dropping the elbow and turning the curl into a row.',
        'Bajar el codo y convertir el curl en un remo.',
        'Baixar o cotovelo e transformar a rosca em remada.',
    ],
    bothArms: [
        'Dropping the elbows and turning the curl into a row.',
        'Bajar los codos y convertir el curl en un remo.',
        'Baixar os cotovelos e transformar a rosca em remada.',
    ],
};

export const suspensionPull = defineFamily({
    id: 'suspension-pull',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['upperBack', 'lats'],
    secondaryMuscles: ['biceps', 'rearDelts', 'abs'],
    strains: ['shoulder'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 35, restS: 60 },
    position: 'standing',
    steps: {
        setup: [
            'Face the anchor, hold the handles and lean back with your arms and body straight.',
            'De frente al anclaje, toma los agarres e inclínate atrás con los brazos y el cuerpo rectos.',
            'De frente para a ancoragem, segure as manoplas e incline-se para trás com os braços e o corpo retos.',
        ],
        pull: HANDS_TO_RIBS,
        lower: RETURN_SLOWLY,
    },
    cue: [
        'Walk your feet forward to make it harder, or back to make it easier.',
        'Adelanta los pies para hacerlo más difícil o retrásalos para facilitarlo.',
        'Avance os pés para dificultar ou recue para facilitar.',
    ],
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'suspension-row',
            name: ['Suspension row', 'Remo en TRX', 'Remada no TRX'],
            aka: [
                'TRX row; Suspended row; Low row (suspension); TRX rowing',
                'Remo en suspensión',
                'Remada na fita de suspensão',
            ],
            equipment: ['suspension'],
            commonness: 2,
            grip: 'neutral',
        },
        {
            id: 'suspension-high-row',
            name: ['Suspension high row', 'Remo alto en TRX', 'Remada aberta no TRX'],
            aka: ['TRX wide row', 'Remo abierto en suspensión', ''],
            equipment: ['suspension'],
            mainMuscles: ['upperBack', 'rearDelts'],
            secondaryMuscles: ['biceps', 'traps'],
            steps: {
                pull: [
                    'Pull with your elbows out at shoulder height and your palms down.',
                    'Tira con los codos abiertos a la altura de los hombros y las palmas hacia abajo.',
                    'Puxe com os cotovelos abertos na altura dos ombros e as palmas para baixo.',
                ],
            },
        },
        {
            id: 'one-arm-suspension-row',
            name: ['One-arm suspension row', 'Remo a una mano en TRX', 'Remada unilateral no TRX'],
            aka: ['TRX single-arm row', '', ''],
            equipment: ['suspension'],
            secondaryMuscles: ['biceps', 'rearDelts', 'obliques'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 25, restS: 60 },
            side: 'one',
            steps: {
                setup: [
                    'Face the anchor, hold a handle in one hand and lean back with your shoulders square.',
                    'De frente al anclaje, toma un agarre con una mano e inclínate atrás sin girar los hombros.',
                    'De frente para a ancoragem, segure uma manopla e incline-se para trás sem girar os ombros.',
                ],
                pull: [
                    'Pull until your hand is beside your ribs.',
                    'Tira hasta tener la mano junto a las costillas.',
                    'Puxe até a mão chegar ao lado das costelas.',
                ],
            },
        },
        {
            id: 'suspension-face-pull',
            name: ['Suspension face pull', 'Face pull en TRX', 'Face pull no TRX'],
            aka: ['TRX face pull; Ring face pull', 'Jalón a la cara en suspensión', ''],
            equipment: ['suspension'],
            pattern: 'rearDelt',
            muscleGroup: 'shoulders',
            mainMuscles: ['rearDelts', 'rotatorCuff'],
            secondaryMuscles: ['upperBack', 'traps'],
            steps: {
                pull: [
                    'Pull your hands to either side of your forehead with your elbows high.',
                    'Lleva las manos a los lados de la frente con los codos altos.',
                    'Traga as mãos para os lados da testa com os cotovelos altos.',
                ],
            },
        },
        {
            id: 'suspension-reverse-fly',
            name: [
                'Suspension reverse fly',
                'Aperturas inversas en TRX',
                'Crucifixo inverso no TRX',
            ],
            aka: [
                'TRX T fly; TRX rear delt fly',
                'Pájaros en suspensión',
                'Crucifixo invertido na fita de suspensão',
            ],
            equipment: ['suspension'],
            pattern: 'rearDelt',
            muscleGroup: 'shoulders',
            mainMuscles: ['rearDelts', 'upperBack'],
            secondaryMuscles: ['traps'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
            steps: {
                pull: [
                    'Open your straight arms out into a T to pull yourself upright.',
                    'Abre los brazos estirados en forma de T para incorporarte.',
                    'Abra os braços estendidos em T para erguer o corpo.',
                ],
            },
        },
        {
            id: 'suspension-y-raise',
            name: ['Suspension Y raise', 'Elevaciones en Y en TRX', 'Elevação em Y no TRX'],
            aka: ['TRX Y fly', '', ''],
            equipment: ['suspension'],
            pattern: 'rearDelt',
            muscleGroup: 'shoulders',
            mainMuscles: ['traps', 'rearDelts'],
            secondaryMuscles: ['upperBack', 'sideDelts'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
            steps: {
                pull: [
                    'Sweep your straight arms overhead into a Y to pull yourself upright.',
                    'Sube los brazos estirados en forma de Y para incorporarte.',
                    'Eleve os braços estendidos em Y para erguer o corpo.',
                ],
            },
        },
        {
            id: 'suspension-biceps-curl',
            name: ['Suspension biceps curl', 'Curl de bíceps en TRX', 'Rosca bíceps no TRX'],
            aka: [
                'TRX curl; Bodyweight curl; Ring curl',
                'Bíceps en suspensión',
                'Bíceps na fita de suspensão',
            ],
            equipment: ['suspension'],
            pattern: 'elbowFlexion',
            muscleGroup: 'biceps',
            mainMuscles: ['biceps'],
            secondaryMuscles: ['forearms', 'abs'],
            strains: ['elbow'],
            grip: 'underhand',
            steps: {
                pull: [
                    'With your palms up and elbows high, curl your hands to your temples.',
                    'Con las palmas hacia arriba y los codos altos, lleva las manos a las sienes.',
                    'Com as palmas para cima e os cotovelos altos, traga as mãos até as têmporas.',
                ],
            },
            mistake: CURL_BECOMES_ROW,
        },
        {
            id: 'one-arm-suspension-curl',
            name: ['One-arm suspension curl', 'Curl a una mano en TRX', 'Rosca unilateral no TRX'],
            equipment: ['suspension'],
            commonness: 4,
            pattern: 'elbowFlexion',
            muscleGroup: 'biceps',
            mainMuscles: ['biceps'],
            secondaryMuscles: ['forearms', 'obliques'],
            strains: ['elbow'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 8, workS: 25, restS: 60 },
            grip: 'underhand',
            side: 'one',
            steps: {
                setup: [
                    'Face the anchor, hold one handle with your palm up and lean back.',
                    'De frente al anclaje, toma un agarre con la palma hacia arriba e inclínate atrás.',
                    'De frente para a ancoragem, segure uma manopla com a palma para cima e incline-se para trás.',
                ],
                pull: [
                    'Keeping your elbow high, curl your hand to your temple.',
                    'Con el codo alto, lleva la mano a la sien.',
                    'Com o cotovelo alto, traga a mão até a têmpora.',
                ],
            },
            mistake: CURL_BECOMES_ROW,
        },
    ],
});
