import { defineFamily } from '../../family';
import { bandOverhead } from '../phrases/bands';
import { faceHighPulley } from '../phrases/cables';
import { returnSlowly } from '../phrases/movements';
import { switchSides } from '../phrases/sides';
import { isolationSets, lightSets, oneArmSets } from '../sets';

export const straightArmPulldown = defineFamily({
    id: 'straight-arm-pulldown',
    pattern: 'pullover',
    muscleGroup: 'back',
    mainMuscles: ['lats'],
    secondaryMuscles: ['triceps', 'rearDelts', 'abs'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: {
        oneArm: [
            'Squeeze your lat as the arm comes down.',
            'Contrae el dorsal a medida que baja el brazo.',
            'Contraia o dorsal conforme o braço desce.',
        ],
        bothArms: [
            'Squeeze your lats as your arms come down.',
            'Contrae los dorsales a medida que bajas los brazos.',
            'Contraia os dorsais conforme os braços descem.',
        ],
    },
    mistake: {
        oneArm: [
            'Bending the elbow and turning it into a triceps pushdown.',
            'Flexionar el codo y convertirlo en una extensión de tríceps.',
            'Dobrar o cotovelo e transformar o movimento em exercício de tríceps.',
        ],
        bothArms: [
            'Bending the elbows and turning it into a triceps pushdown.',
            'Flexionar los codos y convertirlo en una extensión de tríceps.',
            'Dobrar os cotovelos e transformar o movimento em exercício de tríceps.',
        ],
    },
    steps: {
        setup: faceHighPulley,
        hold: [
            'Take a straight bar overhand at shoulder width.',
            'Toma una barra recta con agarre prono al ancho de los hombros.',
            'Segure uma barra reta com pegada pronada na largura dos ombros.',
        ],
        lean: [
            'Step back and lean forward from the hips until your lats stretch.',
            'Da un paso atrás e inclínate desde la cadera hasta estirar los dorsales.',
            'Dê um passo para trás e incline-se a partir do quadril até alongar os dorsais.',
        ],
        pull: [
            'With your elbows slightly bent, sweep your arms down in an arc to your thighs.',
            'Baja los brazos casi extendidos en arco hasta los muslos.',
            'Desça os braços quase estendidos em arco até as coxas.',
        ],
        back: returnSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'straight-arm-pulldown',
            name: [
                'Straight-arm pulldown',
                'Pullover en polea alta',
                'Pulldown com braços estendidos',
            ],
            aka: [
                'Straight-arm lat pulldown; Straight-arm pushdown; Cable pullover; Lat prayer',
                'Jalón con brazos rectos',
                'Pulldown na polia; Pullover na polia alta',
            ],
            equipment: ['cable'],
            commonness: 2,
        },
        {
            id: 'rope-straight-arm-pulldown',
            name: [
                'Rope straight-arm pulldown',
                'Pullover en polea con cuerda',
                'Pulldown com corda',
            ],
            aka: [
                'Rope pullover',
                'Jalón con brazos rectos con cuerda',
                'Pullover na polia com corda',
            ],
            equipment: ['cable'],
            commonness: 2,
            grip: 'neutral',
            steps: {
                hold: [
                    'Take both ends of a rope with your palms facing each other.',
                    'Toma los extremos de la cuerda con las palmas enfrentadas.',
                    'Segure as pontas da corda com pegada neutra.',
                ],
            },
        },
        {
            id: 'one-arm-straight-arm-pulldown',
            name: [
                'One-arm straight-arm pulldown',
                'Pullover en polea a una mano',
                'Pulldown unilateral',
            ],
            aka: [
                'Single-arm cable pullover',
                'Jalón con brazo recto unilateral',
                'Pullover unilateral na polia',
            ],
            equipment: ['cable'],
            side: 'one',
            defaults: oneArmSets,
            steps: {
                hold: [
                    'Take a single handle in one hand, palm down.',
                    'Toma un agarre individual con una mano, con la palma hacia abajo.',
                    'Segure um puxador com uma mão, com a palma para baixo.',
                ],
                pull: [
                    'With the elbow slightly bent, sweep your arm down in an arc to your hip.',
                    'Baja el brazo casi extendido en arco hasta la cadera.',
                    'Desça o braço quase estendido em arco até o quadril.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'cable-shoulder-adduction',
            name: [
                'Cable shoulder adduction',
                'Aducción de hombro en polea',
                'Adução de ombro na polia',
            ],
            aka: [
                'Side straight-arm pulldown',
                'Jalón lateral con brazo recto',
                'Pulldown lateral',
            ],
            equipment: ['cable'],
            commonness: 4,
            grip: 'neutral',
            side: 'one',
            defaults: oneArmSets,
            secondaryMuscles: ['chest', 'triceps'],
            steps: {
                lean: null,
                setup: [
                    'Stand side-on to a high pulley, a long step away.',
                    'Colócate de lado a una polea alta, a un paso largo de distancia.',
                    'Fique de lado para a polia alta, a um passo largo de distância.',
                ],
                hold: [
                    'Take the handle in your nearer hand, arm out to the side.',
                    'Toma el agarre con la mano más cercana y el brazo abierto hacia el lado.',
                    'Segure o puxador com a mão mais próxima e o braço aberto para o lado.',
                ],
                pull: [
                    'Pull your straight arm down until your hand reaches the side of your thigh.',
                    'Baja el brazo extendido hasta que la mano llegue al costado del muslo.',
                    'Desça o braço estendido até a mão chegar à lateral da coxa.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'band-straight-arm-pulldown',
            name: ['Band straight-arm pulldown', 'Pullover con banda', 'Pulldown com elástico'],
            aka: [
                'Band pullover',
                'Jalón con brazos rectos con banda',
                'Pullover com faixa elástica',
            ],
            equipment: ['band'],
            defaults: lightSets,
            steps: { setup: bandOverhead, hold: null },
        },
    ],
});
