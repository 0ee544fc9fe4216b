import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { turnAroundUpperArm, movingElbow } from '../phrases/coaching';
import { elbowAtSide, returnSlowly } from '../phrases/movements';
import { lieOnSide, standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';

const rotateUp: Translated = [
    'Keeping the elbow in place, rotate your forearm up until it is vertical.',
    'Sin mover el codo de su sitio, gira el antebrazo hacia arriba hasta dejarlo vertical.',
    'Sem tirar o cotovelo do lugar, gire o antebraço para cima até a vertical.',
];

const rotateBothOut: Translated = [
    'Rotate both forearms outwards, keeping your elbows against your ribs.',
    'Gira ambos antebrazos hacia fuera con los codos pegados a las costillas.',
    'Gire os dois antebraços para fora com os cotovelos colados nas costelas.',
];

const elbowOutForearmForward: Translated = [
    'Lift your elbow out to shoulder height and bend it to 90°, forearm pointing forward.',
    'Sube el codo hacia el lado hasta la altura del hombro y flexiónalo a 90°, con el antebrazo al frente.',
    'Eleve o cotovelo para o lado até a altura do ombro e flexione-o a 90°, com o antebraço para a frente.',
];

export const externalRotation = defineFamily({
    id: 'external-rotation',
    pattern: 'shoulderRotation',
    muscleGroup: 'shoulders',
    mainMuscles: ['rotatorCuff'],
    secondaryMuscles: ['rearDelts'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: { sets: 2, reps: 12, workS: 35, restS: 30 },
    position: 'standing',
    grip: 'neutral',
    side: 'one',
    measure: 'reps',
    cue: turnAroundUpperArm,
    mistake: movingElbow,
    steps: {
        setup: [
            'Stand side-on to an elbow-high pulley and take the handle in your far hand.',
            'Colócate de lado a una polea a la altura del codo y toma el agarre con la mano más alejada.',
            'Fique de lado para uma polia na altura do cotovelo e segure o puxador com a mão mais distante.',
        ],
        hold: elbowAtSide,
        turn: [
            'Rotate your forearm away from your belly, keeping the elbow against your ribs.',
            'Gira el antebrazo alejándolo del abdomen, con el codo pegado a las costillas.',
            'Gire o antebraço afastando-o do abdômen, com o cotovelo colado nas costelas.',
        ],
        back: returnSlowly,
        sides: switchSides,
    },
    variants: [
        {
            id: 'cable-external-rotation',
            name: [
                'Cable external rotation',
                'Rotación externa en polea',
                'Rotação externa na polia',
            ],
            aka: [
                'Cable external shoulder rotation; Rotator cuff cable',
                'Rotación externa de hombro; Manguito rotador en polea',
                'Manguito rotador na polia; Rotação externa de ombro',
            ],
            equipment: ['cable'],
            commonness: 2,
        },
        {
            id: 'band-external-rotation',
            name: [
                'Band external rotation',
                'Rotación externa con banda',
                'Rotação externa com elástico',
            ],
            aka: [
                'Band external shoulder rotation; Rotator cuff band',
                'Manguito rotador con banda elástica',
                'Manguito com elástico',
            ],
            equipment: ['band'],
            commonness: 2,
            steps: {
                setup: [
                    'Anchor a band at elbow height, stand side-on to it and take the end in your far hand.',
                    'Ancla una banda a la altura del codo, colócate de lado y toma el extremo con la mano más alejada.',
                    'Prenda um elástico na altura do cotovelo, fique de lado e segure a ponta com a mão mais distante.',
                ],
            },
        },
        {
            id: 'side-lying-dumbbell-external-rotation',
            name: [
                'Side-lying dumbbell external rotation',
                'Rotación externa acostado de lado',
                'Rotação externa deitado de lado',
            ],
            aka: [
                'Lying external shoulder rotation',
                'Rotación externa tumbado con mancuerna',
                'Manguito deitado com halter',
            ],
            equipment: ['dumbbell'],
            position: 'sideLying',
            steps: {
                setup: lieOnSide,
                hold: [
                    'Hold a light dumbbell in your top hand, with the elbow bent to 90° on your side.',
                    'Sostén una mancuerna ligera con la mano de arriba y el codo a 90° sobre el costado.',
                    'Segure um halter leve com a mão de cima e o cotovelo a 90° sobre a lateral do corpo.',
                ],
            },
        },
        {
            id: 'standing-dumbbell-external-rotation',
            name: [
                'Standing dumbbell external rotation',
                'Rotación externa de pie con mancuerna',
                'Rotação externa em pé com halter',
            ],
            aka: [
                '90/90 dumbbell external shoulder rotation',
                'Rotación externa a 90 grados con mancuerna',
                'Rotação externa a 90 graus com halter',
            ],
            equipment: ['dumbbell'],
            grip: 'overhand',
            steps: {
                hold: elbowOutForearmForward,
                turn: rotateUp,
                setup: [
                    'Stand tall with a light dumbbell in one hand.',
                    'Ponte de pie con una mancuerna ligera en una mano.',
                    'Fique em pé com um halter leve em uma mão.',
                ],
            },
        },
        {
            id: 'knee-supported-dumbbell-external-rotation',
            name: [
                'Knee-supported dumbbell external rotation',
                'Rotación externa con el codo en la rodilla',
                'Rotação externa com o cotovelo no joelho',
            ],
            aka: [
                'Seated dumbbell external rotation',
                'Rotación externa sentado con mancuerna',
                'Rotação externa sentado com halter',
            ],
            equipment: ['dumbbell', 'bench'],
            position: 'seated',
            grip: 'overhand',
            steps: {
                turn: rotateUp,
                setup: [
                    "Sit on a bench with one foot up on it and rest the same side's elbow on that knee.",
                    'Siéntate en un banco, sube un pie a él y apoya el codo del mismo lado en esa rodilla.',
                    'Sente-se em um banco, ponha um pé sobre ele e apoie o cotovelo do mesmo lado nesse joelho.',
                ],
                hold: [
                    'Hold a light dumbbell with the elbow at 90° and let your forearm tip inwards.',
                    'Sostén una mancuerna ligera con el codo a 90° y deja caer el antebrazo hacia dentro.',
                    'Segure um halter leve com o cotovelo a 90° e deixe o antebraço descer para dentro.',
                ],
            },
        },
        {
            id: 'prone-dumbbell-external-rotation',
            name: [
                'Prone dumbbell external rotation',
                'Rotación externa boca abajo',
                'Rotação externa de bruços',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            position: 'prone',
            grip: 'overhand',
            steps: {
                setup: [
                    'Lie face down on a bench with a light dumbbell in one hand.',
                    'Acuéstate boca abajo en un banco con una mancuerna ligera en una mano.',
                    'Deite-se de bruços em um banco com um halter leve em uma mão.',
                ],
                hold: [
                    'Hold that elbow out level with your shoulder and let the forearm hang.',
                    'Abre ese codo a la altura del hombro y deja colgar el antebrazo.',
                    'Abra esse cotovelo na altura do ombro e deixe o antebraço pender.',
                ],
                turn: [
                    'Rotate your forearm forward and up until it is parallel to the floor.',
                    'Gira el antebrazo al frente y arriba hasta dejarlo paralelo al suelo.',
                    'Gire o antebraço para a frente e para cima até ficar paralelo ao chão.',
                ],
            },
        },
        {
            id: 'cable-90-90-external-rotation',
            name: [
                'Cable 90/90 external rotation',
                'Rotación externa a 90° en polea',
                'Rotação externa a 90° na polia',
            ],
            aka: [
                'Upright cable external rotation',
                'Rotación externa en abducción en polea',
                'Rotação externa em abdução no cabo',
            ],
            equipment: ['cable'],
            level: 'intermediate',
            grip: 'overhand',
            steps: {
                hold: elbowOutForearmForward,
                turn: rotateUp,
                setup: [
                    'Face a waist-high pulley and take the handle in one hand.',
                    'Colócate frente a una polea a la altura de la cintura y toma el agarre con una mano.',
                    'Fique de frente para uma polia na altura da cintura e segure o puxador com uma mão.',
                ],
            },
        },
        {
            id: 'band-90-90-external-rotation',
            name: [
                'Band 90/90 external rotation',
                'Rotación externa a 90° con banda',
                'Rotação externa a 90° com elástico',
            ],
            equipment: ['band'],
            grip: 'overhand',
            steps: {
                hold: elbowOutForearmForward,
                turn: rotateUp,
                setup: [
                    'Anchor a band in front of you at waist height and take the end in one hand.',
                    'Ancla una banda frente a ti a la altura de la cintura y toma el extremo con una mano.',
                    'Prenda um elástico à sua frente na altura da cintura e segure a ponta com uma mão.',
                ],
            },
        },
        {
            id: 'two-arm-band-external-rotation',
            name: [
                'Two-arm band external rotation',
                'Rotación externa con banda a dos manos',
                'Rotação externa bilateral com elástico',
            ],
            aka: [
                'No money drill; Band pull-apart with external rotation',
                'Rotación externa bilateral con banda',
                'Manguito bilateral com elástico',
            ],
            equipment: ['band'],
            side: 'both',
            grip: 'underhand',
            secondaryMuscles: ['rearDelts', 'upperBack'],
            steps: {
                setup: standTall,
                turn: rotateBothOut,
                hold: [
                    'Hold a band between your hands, palms up and elbows bent to 90°.',
                    'Sostén una banda entre las manos con las palmas hacia arriba y los codos a 90°.',
                    'Segure um elástico entre as mãos com as palmas para cima e os cotovelos a 90°.',
                ],
                sides: null,
            },
        },
    ],
});
