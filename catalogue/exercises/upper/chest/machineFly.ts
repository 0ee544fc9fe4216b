import { defineFamily } from '../../family';
import { twistingTorso } from '../phrases/coaching';
import { switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets } from '../sets';

export const machineFly = defineFamily({
    id: 'machine-fly',
    pattern: 'chestFly',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'seated',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Keep your chest high and your shoulders back.',
        'Mantén el pecho alto y los hombros atrás.',
        'Mantenha o peito alto e os ombros para trás.',
    ],
    mistake: [
        'Rounding the shoulders forward to close the last bit.',
        'Adelantar los hombros para terminar de cerrar.',
        'Projetar os ombros para a frente para terminar de fechar.',
    ],
    steps: {
        setup: [
            'Set the seat so that your arms work at chest height, and sit with your back on the pad.',
            'Ajusta el asiento para que los brazos trabajen a la altura del pecho y apoya la espalda.',
            'Ajuste o assento para que os braços trabalhem na altura do peito e apoie as costas.',
        ],
        hold: [
            'Take the handles with your arms open and your elbows slightly bent.',
            'Toma los agarres con los brazos abiertos y los codos algo flexionados.',
            'Segure as manoplas com os braços abertos e os cotovelos levemente flexionados.',
        ],
        close: [
            'Bring the handles together in front of your chest and squeeze.',
            'Junta los agarres delante del pecho y aprieta.',
            'Junte as manoplas à frente do peito e contraia.',
        ],
        back: [
            'Open slowly until you feel a comfortable stretch.',
            'Abre despacio hasta sentir un estiramiento cómodo.',
            'Abra devagar até sentir um alongamento confortável.',
        ],
        sides: null,
    },
    variants: [
        {
            id: 'machine-chest-fly',
            name: ['Machine chest fly', 'Aperturas en máquina', 'Crucifixo na máquina'],
            aka: [
                'Machine fly; Pec fly; Seated fly',
                'Aperturas de pecho en máquina',
                'Fly na máquina; Aberturas na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
        },
        {
            id: 'pec-deck',
            name: ['Pec deck', 'Pec deck', 'Voador'],
            aka: [
                'Butterfly; Butterfly machine; Pec deck machine',
                'Peck deck; Mariposa; Contractora; Contractor de pecho',
                'Peck deck; Voador peitoral; Crucifixo no voador',
            ],
            equipment: ['machine'],
            commonness: 2,
            steps: {
                hold: [
                    'Place your forearms on the pads with your elbows bent to 90°.',
                    'Apoya los antebrazos en las almohadillas con los codos a 90°.',
                    'Apoie os antebraços nas almofadas com os cotovelos a 90°.',
                ],
                close: [
                    'Push with your elbows until the pads meet in front of your chest.',
                    'Empuja con los codos hasta juntar las almohadillas delante del pecho.',
                    'Empurre com os cotovelos até juntar as almofadas à frente do peito.',
                ],
            },
        },
        {
            id: 'one-arm-machine-chest-fly',
            name: [
                'One-arm machine chest fly',
                'Apertura en máquina a una mano',
                'Crucifixo unilateral na máquina',
            ],
            equipment: ['machine'],
            commonness: 4,
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                hold: [
                    'Take one handle with your elbow slightly bent and rest your other hand on your thigh.',
                    'Toma un solo agarre con el codo algo flexionado y apoya la otra mano en el muslo.',
                    'Segure uma só manopla com o cotovelo levemente flexionado e apoie a outra mão na coxa.',
                ],
                close: [
                    'Bring the handle just past the middle of your chest and squeeze.',
                    'Lleva el agarre un poco más allá del centro del pecho y aprieta.',
                    'Leve a manopla um pouco além do centro do peito e contraia.',
                ],
                sides: switchSides,
            },
        },
    ],
});
