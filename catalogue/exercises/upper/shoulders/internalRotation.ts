import { defineFamily } from '../../family';
import { turnAroundUpperArm, movingElbow } from '../phrases/coaching';
import { elbowAtSide, returnSlowly } from '../phrases/movements';
import { switchSides } from '../phrases/sides';

const abducted = {
    hold: [
        'Lift your elbow out to shoulder height with the forearm pointing up.',
        'Sube el codo hacia el lado hasta la altura del hombro, con el antebrazo hacia arriba.',
        'Eleve o cotovelo para o lado até a altura do ombro, com o antebraço para cima.',
    ],
    turn: [
        'Rotate your forearm forward until it is parallel to the floor.',
        'Gira el antebrazo hacia delante hasta dejarlo paralelo al suelo.',
        'Gire o antebraço para a frente até ficar paralelo ao chão.',
    ],
} as const;

export const internalRotation = defineFamily({
    id: 'internal-rotation',
    pattern: 'shoulderRotation',
    muscleGroup: 'shoulders',
    mainMuscles: ['rotatorCuff'],
    secondaryMuscles: ['chest', 'lats'],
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
            'Stand side-on to an elbow-high pulley and take the handle in your nearer hand.',
            'Colócate de lado a una polea a la altura del codo y toma el agarre con la mano más cercana.',
            'Fique de lado para uma polia na altura do cotovelo e segure o puxador com a mão mais próxima.',
        ],
        hold: elbowAtSide,
        turn: [
            'Rotate your forearm in to your belly, keeping the elbow against your ribs.',
            'Gira el antebrazo hacia el abdomen con el codo pegado a las costillas.',
            'Gire o antebraço em direção ao abdômen com o cotovelo colado nas costelas.',
        ],
        back: returnSlowly,
        sides: switchSides,
    },
    variants: [
        {
            id: 'cable-internal-rotation',
            name: [
                'Cable internal rotation',
                'Rotación interna en polea',
                'Rotação interna na polia',
            ],
            aka: [
                'Cable internal shoulder rotation',
                'Rotación interna de hombro',
                'Rotação interna de ombro no cabo',
            ],
            equipment: ['cable'],
        },
        {
            id: 'band-internal-rotation',
            name: [
                'Band internal rotation',
                'Rotación interna con banda',
                'Rotação interna com elástico',
            ],
            aka: [
                'Band internal shoulder rotation',
                'Rotación interna de hombro con banda elástica',
                'Rotação interna com faixa elástica',
            ],
            equipment: ['band'],
            steps: {
                setup: [
                    'Anchor a band at elbow height, stand side-on to it and take the end in your nearer hand.',
                    'Ancla una banda a la altura del codo, colócate de lado y toma el extremo con la mano más cercana.',
                    'Prenda um elástico na altura do cotovelo, fique de lado e segure a ponta com a mão mais próxima.',
                ],
            },
        },
        {
            id: 'side-lying-dumbbell-internal-rotation',
            name: [
                'Side-lying dumbbell internal rotation',
                'Rotación interna acostado de lado',
                'Rotação interna deitado de lado',
            ],
            aka: [
                'Lying internal shoulder rotation',
                'Rotación interna tumbado con mancuerna',
                'Rotação interna deitado com halter',
            ],
            equipment: ['dumbbell'],
            commonness: 4,
            position: 'sideLying',
            steps: {
                setup: [
                    'Lie on your side with your bottom arm just in front of your ribs.',
                    'Acuéstate de lado con el brazo de abajo justo delante de las costillas.',
                    'Deite-se de lado com o braço de baixo logo à frente das costelas.',
                ],
                hold: [
                    'Hold a light dumbbell in that hand, elbow at 90° and forearm near the floor.',
                    'Sostén una mancuerna ligera con esa mano, con el codo a 90° y el antebrazo cerca del suelo.',
                    'Segure um halter leve com essa mão, com o cotovelo a 90° e o antebraço perto do chão.',
                ],
            },
        },
        {
            id: 'cable-90-90-internal-rotation',
            name: [
                'Cable 90/90 internal rotation',
                'Rotación interna a 90° en polea',
                'Rotação interna a 90° na polia',
            ],
            equipment: ['cable'],
            commonness: 4,
            level: 'intermediate',
            grip: 'overhand',
            steps: {
                ...abducted,
                setup: [
                    'Stand with your back to a high pulley and take the handle in one hand.',
                    'Colócate de espaldas a una polea alta y toma el agarre con una mano.',
                    'Fique de costas para a polia alta e segure o puxador com uma mão.',
                ],
            },
        },
        {
            id: 'band-90-90-internal-rotation',
            name: [
                'Band 90/90 internal rotation',
                'Rotación interna a 90° con banda',
                'Rotação interna a 90° com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            grip: 'overhand',
            steps: {
                ...abducted,
                setup: [
                    'Anchor a band behind you at head height and take the end in one hand.',
                    'Ancla una banda detrás de ti a la altura de la cabeza y toma el extremo con una mano.',
                    'Prenda um elástico atrás de você na altura da cabeça e segure a ponta com uma mão.',
                ],
            },
        },
    ],
});
