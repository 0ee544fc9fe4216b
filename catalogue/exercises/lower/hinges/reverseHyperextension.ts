import { defineFamily } from '../../family';
import { HIGH_REPS } from '../doses';
import { MOVE_FROM_HIP } from '../phrases/hinges';
import { ARCHING_FOR_HEIGHT, SQUEEZE_AND_LOWER } from '../phrases/hips';

export const reverseHyperextension = defineFamily({
    id: 'reverse-hyperextension',
    pattern: 'hipExtension',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes', 'hamstrings'],
    secondaryMuscles: ['lowerBack'],
    strains: ['lowerBack'],
    level: 'beginner',
    position: 'prone',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        setup: [
            'Lie face down with your hips at the end of a bench and hold its sides.',
            'Acuéstate boca abajo con la cadera en el extremo de un banco y sujétate a los lados.',
            'Deite-se de bruços com o quadril na ponta de um banco e segure nas laterais.',
        ],
        lift: [
            'Raise both legs until they line up with your trunk.',
            'Eleva ambas piernas hasta alinearlas con el tronco.',
            'Eleve as duas pernas até alinhá-las com o tronco.',
        ],
        lower: SQUEEZE_AND_LOWER,
    },
    cue: MOVE_FROM_HIP,
    mistake: ARCHING_FOR_HEIGHT,
    variants: [
        {
            id: 'reverse-hyperextension',
            name: [
                'Reverse hyperextension',
                'Hiperextensión inversa en máquina',
                'Hiperextensão reversa na máquina',
            ],
            aka: [
                'Reverse hyper; Machine reverse hyper',
                'Reverse hyper; Hiperextensiones invertidas',
                'Reverse hyper; Hiperextensão invertida',
            ],
            equipment: ['machine'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Lie face down on the machine, hips at the edge and ankles in the strap, and hold the handles.',
                    'Acuéstate boca abajo en la máquina, con la cadera en el borde y los tobillos en la correa, y sujeta las asas.',
                    'Deite-se de bruços na máquina, com o quadril na borda e os tornozelos na cinta, e segure as alças.',
                ],
            },
        },
        {
            id: 'bench-reverse-hyperextension',
            name: [
                'Bench reverse hyperextension',
                'Hiperextensión inversa en banco',
                'Hiperextensão reversa no banco',
            ],
            equipment: ['bodyweight', 'bench'],
        },
        {
            id: 'frog-reverse-hyperextension',
            name: [
                'Frog reverse hyperextension',
                'Hiperextensión inversa de rana',
                'Hiperextensão reversa sapinho',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 4,
            mainMuscles: ['glutes'],
            secondaryMuscles: ['abductors', 'lowerBack'],
            steps: {
                lift: [
                    'Press your soles together, knees wide, and lift your thighs to bench height.',
                    'Junta las plantas de los pies, abre las rodillas y sube los muslos a la altura del banco.',
                    'Una as solas dos pés, abra os joelhos e eleve as coxas até a altura do banco.',
                ],
            },
        },
        {
            id: 'stability-ball-reverse-hyperextension',
            name: [
                'Stability ball reverse hyperextension',
                'Hiperextensión inversa en fitball',
                'Hiperextensão reversa na bola suíça',
            ],
            equipment: ['stabilityBall'],
            commonness: 4,
            position: 'onBall',
            steps: {
                setup: [
                    'Lie with your hips on the ball and your hands on the floor ahead of it.',
                    'Apoya la cadera sobre el fitball y las manos en el suelo, por delante.',
                    'Apoie o quadril na bola e as mãos no chão, à frente dela.',
                ],
            },
        },
    ],
});
