import { defineFamily } from '../../family';
import { onlyForearmMoves } from '../phrases/coaching';
import {
    curlBoth,
    curlThatArm,
    lowerToStraightArm,
    lowerToStraightArms,
} from '../phrases/movements';
import { switchSides } from '../phrases/sides';
import { isolationSets, oneArmSets } from '../sets';

export const concentrationCurl = defineFamily({
    id: 'concentration-curl',
    pattern: 'elbowFlexion',
    muscleGroup: 'biceps',
    mainMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: oneArmSets,
    position: 'seated',
    grip: 'underhand',
    side: 'one',
    measure: 'reps',
    cue: [
        'Squeeze the biceps for a second at the top.',
        'Aprieta el bíceps un segundo arriba.',
        'Contraia o bíceps por um segundo no topo.',
    ],
    mistake: [
        'Leaning back to help the weight up.',
        'Echarse hacia atrás para ayudar a subir el peso.',
        'Jogar o tronco para trás para ajudar a subir o peso.',
    ],
    steps: {
        setup: [
            'Sit on a bench with your knees wide and lean forward.',
            'Siéntate en un banco con las rodillas separadas e inclínate hacia delante.',
            'Sente-se em um banco com os joelhos afastados e incline-se para a frente.',
        ],
        hold: [
            'Hold a dumbbell with the back of that arm braced against your inner thigh.',
            'Sostén una mancuerna y apoya ese brazo en la cara interna del muslo.',
            'Segure um halter e apoie esse braço na parte interna da coxa.',
        ],
        curl: curlThatArm,
        lower: lowerToStraightArm,
        sides: switchSides,
    },
    variants: [
        {
            id: 'dumbbell-concentration-curl',
            name: [
                'Dumbbell concentration curl',
                'Curl concentrado con mancuerna',
                'Rosca concentrada com halter',
            ],
            aka: ['Concentration curl', 'Curl de concentración', 'Rosca concentrada'],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
        },
        {
            id: 'standing-concentration-curl',
            name: [
                'Standing concentration curl',
                'Curl concentrado de pie',
                'Rosca concentrada em pé',
            ],
            aka: [
                'Arnold concentration curl; Bent-over dumbbell curl',
                'Curl concentrado estilo Arnold',
                'Rosca concentrada curvada',
            ],
            equipment: ['dumbbell'],
            position: 'bentOver',
            strains: ['elbow', 'lowerBack'],
            steps: {
                setup: [
                    'Stand wide, hinge forward and rest one hand on your knee.',
                    'Separa los pies, inclínate y apoya una mano en la rodilla.',
                    'Afaste os pés, incline-se e apoie uma mão no joelho.',
                ],
                hold: [
                    'Let a dumbbell hang straight down from your other shoulder.',
                    'Deja colgar una mancuerna en vertical bajo el otro hombro.',
                    'Deixe um halter pender na vertical abaixo do outro ombro.',
                ],
            },
        },
        {
            id: 'reverse-grip-concentration-curl',
            name: [
                'Reverse-grip concentration curl',
                'Curl concentrado inverso',
                'Rosca concentrada inversa',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            grip: 'overhand',
            mainMuscles: ['biceps', 'forearms'],
            secondaryMuscles: [],
            cue: onlyForearmMoves,
            steps: {
                hold: [
                    'Hold a dumbbell overhand and brace that arm against your inner thigh.',
                    'Sostén una mancuerna con agarre prono y apoya ese brazo en la cara interna del muslo.',
                    'Segure um halter com pegada pronada e apoie esse braço na parte interna da coxa.',
                ],
            },
        },
        {
            id: 'cable-concentration-curl',
            name: [
                'Cable concentration curl',
                'Curl concentrado en polea',
                'Rosca concentrada na polia',
            ],
            equipment: ['cable', 'bench'],
            commonness: 4,
            steps: {
                hold: [
                    'Take the handle of a low pulley and brace that arm against your inner thigh.',
                    'Toma el agarre de una polea baja y apoya ese brazo en la cara interna del muslo.',
                    'Segure o puxador da polia baixa e apoie esse braço na parte interna da coxa.',
                ],
            },
        },
        {
            id: 'kettlebell-concentration-curl',
            name: [
                'Kettlebell concentration curl',
                'Curl concentrado con pesa rusa',
                'Rosca concentrada com kettlebell',
            ],
            equipment: ['kettlebell', 'bench'],
            commonness: 4,
            steps: {
                hold: [
                    'Hold a kettlebell by the handle and brace that arm against your inner thigh.',
                    'Sostén una pesa rusa por el asa y apoya ese brazo en la cara interna del muslo.',
                    'Segure um kettlebell pela alça e apoie esse braço na parte interna da coxa.',
                ],
            },
        },
        {
            id: 'barbell-concentration-curl',
            name: [
                'Barbell concentration curl',
                'Curl concentrado con barra',
                'Rosca concentrada com barra',
            ],
            aka: [
                'Seated close-grip concentration curl',
                'Curl concentrado con agarre cerrado',
                'Rosca concentrada com pegada fechada',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 4,
            level: 'intermediate',
            side: 'both',
            grip: 'close',
            defaults: isolationSets,
            steps: {
                curl: curlBoth,
                lower: lowerToStraightArms,
                hold: [
                    'Hold a bar with a close underhand grip, elbows braced inside your thighs.',
                    'Sostén una barra con agarre supino cerrado y los codos apoyados por dentro de los muslos.',
                    'Segure uma barra com pegada supinada fechada e os cotovelos apoiados por dentro das coxas.',
                ],
                sides: null,
            },
        },
    ],
});
