import { defineFamily } from '../../family';
import { STAY_IN_PLANE, TIPPING_FORWARD } from '../advice';
import { RETURN_AND_SWITCH, RETURN_SLOWLY } from '../phrases';
import { SIDE_ON_BALL } from './phrases';

export const sideBend = defineFamily({
    id: 'side-bend',
    pattern: 'trunkRotation',
    muscleGroup: 'core',
    mainMuscles: ['obliques'],
    secondaryMuscles: ['lowerBack', 'forearms'],
    strains: ['lowerBack'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 15, workS: 35, restS: 45 },
    position: 'standing',
    side: 'one',
    steps: {
        setup: [
            'Stand tall with a dumbbell in one hand by your side.',
            'Ponte de pie con una mancuerna en una mano, junto al muslo.',
            'Fique em pé com um halter em uma das mãos, ao lado da coxa.',
        ],
        bend: [
            'Bend sideways and let your hand slide down your leg.',
            'Inclínate de lado y deja que la mano baje junto a la pierna.',
            'Incline-se para o lado e deixe a mão descer rente à perna.',
        ],
        rise: [
            'Squeeze the opposite side of your waist to come back up.',
            'Contrae el costado contrario para volver a subir.',
            'Contraia o lado oposto da cintura para subir de volta.',
        ],
    },
    cue: STAY_IN_PLANE,
    mistake: TIPPING_FORWARD,
    variants: [
        {
            id: 'dumbbell-side-bend',
            name: [
                'Dumbbell side bend',
                'Inclinación lateral con mancuerna',
                'Flexão lateral com halter',
            ],
            aka: [
                'Side bend',
                'Flexión lateral de tronco; Oblicuos con mancuerna',
                'Inclinação lateral; Oblíquo com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
        },
        {
            id: 'cable-side-bend',
            name: ['Cable side bend', 'Inclinación lateral en polea', 'Flexão lateral na polia'],
            equipment: ['cable'],
            steps: {
                setup: [
                    'Stand side-on to a low pulley with the handle in your near hand.',
                    'Colócate de lado a la polea baja con el agarre en la mano más cercana.',
                    'Fique de lado para a polia baixa com o puxador na mão mais próxima.',
                ],
            },
        },
        {
            id: 'band-side-bend',
            name: [
                'Band side bend',
                'Inclinación lateral con banda',
                'Flexão lateral com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            steps: {
                setup: [
                    'Stand on a band and hold it taut by your side in one hand.',
                    'Pisa una banda y sujétala tensa con una mano, junto al muslo.',
                    'Pise em um elástico e segure-o esticado com uma mão, ao lado da coxa.',
                ],
            },
        },
        {
            id: 'barbell-side-bend',
            name: [
                'Barbell side bend',
                'Inclinación lateral con barra',
                'Flexão lateral com barra',
            ],
            equipment: ['barbell'],
            commonness: 4,
            secondaryMuscles: ['lowerBack'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 16, workS: 45, restS: 60 },
            side: 'alternating',
            steps: {
                setup: [
                    'Stand with a light barbell across your upper back.',
                    'Ponte de pie con una barra ligera sobre la espalda alta.',
                    'Fique em pé com uma barra leve no alto das costas.',
                ],
                bend: [
                    'Bend to one side with your hips still.',
                    'Inclínate hacia un lado sin mover la cadera.',
                    'Incline-se para um lado sem mexer o quadril.',
                ],
                rise: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'high-pulley-side-bend',
            name: [
                'High-pulley side bend',
                'Crunch lateral en polea alta',
                'Flexão lateral na polia alta',
            ],
            aka: ['Standing cable oblique crunch', '', ''],
            equipment: ['cable'],
            commonness: 4,
            secondaryMuscles: ['abs'],
            steps: {
                setup: [
                    'Stand side-on to a high pulley and hold the handle beside your head.',
                    'Colócate de lado a la polea alta y sujeta el agarre junto a la cabeza.',
                    'Fique de lado para a polia alta e segure o puxador ao lado da cabeça.',
                ],
                bend: [
                    'Bend towards the pulley, bringing your elbow to your hip.',
                    'Inclínate hacia la polea, llevando el codo a la cadera.',
                    'Incline-se para o lado da polia, levando o cotovelo ao quadril.',
                ],
                rise: RETURN_SLOWLY,
            },
        },
        {
            id: '45-degree-side-bend',
            name: [
                '45-degree side bend',
                'Inclinación lateral en banco a 45 grados',
                'Flexão lateral no banco romano',
            ],
            aka: [
                'Roman chair side bend; Side bend on machine',
                'Oblicuos en banco romano',
                'Oblíquo no banco 45 graus',
            ],
            equipment: ['machine'],
            secondaryMuscles: ['lowerBack'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 35, restS: 45 },
            position: 'sideLying',
            steps: {
                setup: [
                    'Set yourself sideways on a back extension bench, hip on the pad and feet locked.',
                    'Colócate de lado en el banco de lumbares, con la cadera en el cojín y los pies sujetos.',
                    'Fique de lado no banco de lombar, com o quadril no apoio e os pés presos.',
                ],
                bend: [
                    'Cross your arms and lower your torso sideways.',
                    'Cruza los brazos y baja el torso de lado.',
                    'Cruze os braços e desça o tronco de lado.',
                ],
            },
        },
        {
            id: 'weighted-stability-ball-side-bend',
            name: [
                'Weighted stability ball side bend',
                'Inclinación lateral en fitball con disco',
                'Flexão lateral na bola suíça com anilha',
            ],
            aka: ['Weighted ball side bend', '', ''],
            equipment: ['stabilityBall', 'plate'],
            commonness: 4,
            secondaryMuscles: ['lowerBack'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 12, workS: 35, restS: 45 },
            position: 'onBall',
            steps: {
                setup: SIDE_ON_BALL,
                bend: [
                    'Hug a plate to your chest and let your torso curve over the ball.',
                    'Abraza un disco y deja que el torso se curve sobre la pelota.',
                    'Abrace uma anilha e deixe o tronco se curvar sobre a bola.',
                ],
            },
        },
    ],
});
