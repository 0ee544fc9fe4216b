import { defineFamily } from '../../family';
import { archingBack } from '../phrases/coaching';
import { lowerToShoulder } from '../phrases/movements';
import { halfKneel, kneelTall, standTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { compoundSets, oneArmSets } from '../sets';

const twoHands = {
    hold: [
        'Cup the end of the landmine bar in both hands at your chest.',
        'Sujeta el extremo de la barra del landmine con ambas manos junto al pecho.',
        'Segure a ponta da barra do landmine com as duas mãos junto ao peito.',
    ],
    press: [
        'Press up and forward until both arms are straight.',
        'Empuja hacia arriba y al frente hasta extender ambos brazos.',
        'Empurre para cima e para a frente até estender os dois braços.',
    ],
    lower: [
        'Lower the bar back to your chest under control.',
        'Baja la barra con control de vuelta al pecho.',
        'Desça a barra com controle de volta ao peito.',
    ],
} as const;

export const landminePress = defineFamily({
    id: 'landmine-press',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts'],
    secondaryMuscles: ['chest', 'triceps', 'abs'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Lean in towards the bar as you finish the press.',
        'Inclínate un poco hacia la barra al terminar el empuje.',
        'Incline-se um pouco em direção à barra ao terminar de empurrar.',
    ],
    mistake: archingBack,
    steps: {
        setup: standTall,
        hold: [
            'Hold the end of the landmine bar in one hand, just in front of your shoulder.',
            'Sujeta el extremo de la barra del landmine con una mano, justo delante del hombro.',
            'Segure a ponta da barra do landmine com uma mão, logo à frente do ombro.',
        ],
        press: [
            'Press up and forward until your arm is straight.',
            'Empuja hacia arriba y al frente hasta extender el brazo.',
            'Empurre para cima e para a frente até estender o braço.',
        ],
        lower: lowerToShoulder,
        sides: null,
    },
    variants: [
        {
            id: 'landmine-press',
            name: ['Landmine press', 'Press landmine a dos manos', 'Desenvolvimento no landmine'],
            aka: [
                'Two-hand landmine press; Landmine chest press',
                'Press con barra en esquina',
                'Press landmine',
            ],
            equipment: ['landmine', 'barbell'],
            mainMuscles: ['frontDelts', 'chest'],
            secondaryMuscles: ['triceps', 'abs'],
            steps: { ...twoHands },
        },
        {
            id: 'one-arm-landmine-press',
            name: [
                'One-arm landmine press',
                'Press landmine a una mano',
                'Desenvolvimento unilateral no landmine',
            ],
            aka: [
                'Single-arm landmine shoulder press',
                'Press de hombro unilateral con landmine',
                'Press landmine unilateral',
            ],
            equipment: ['landmine', 'barbell'],
            side: 'one',
            defaults: oneArmSets,
            steps: { sides: switchSides },
        },
        {
            id: 'half-kneeling-landmine-press',
            name: [
                'Half-kneeling landmine press',
                'Press landmine con una rodilla apoyada',
                'Desenvolvimento semiajoelhado no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            position: 'halfKneeling',
            side: 'one',
            defaults: oneArmSets,
            steps: { setup: halfKneel, sides: switchSides },
        },
        {
            id: 'kneeling-landmine-press',
            name: [
                'Kneeling landmine press',
                'Press landmine de rodillas',
                'Desenvolvimento ajoelhado no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            position: 'kneeling',
            mainMuscles: ['frontDelts', 'chest'],
            secondaryMuscles: ['triceps', 'abs'],
            strains: ['shoulder', 'elbow', 'knee'],
            steps: { ...twoHands, setup: kneelTall },
        },
        {
            id: 'shoulder-to-shoulder-landmine-press',
            name: [
                'Shoulder-to-shoulder landmine press',
                'Press landmine de hombro a hombro',
                'Desenvolvimento de ombro a ombro no landmine',
            ],
            equipment: ['landmine', 'barbell'],
            commonness: 4,
            level: 'intermediate',
            side: 'alternating',
            secondaryMuscles: ['chest', 'triceps', 'obliques'],
            steps: {
                ...twoHands,
                hold: [
                    'Hold the end of the landmine bar in both hands at one shoulder.',
                    'Sujeta el extremo de la barra del landmine con ambas manos junto a un hombro.',
                    'Segure a ponta da barra do landmine com as duas mãos junto a um ombro.',
                ],
                lower: [
                    'Lower it to the other shoulder, and keep changing sides.',
                    'Bájala al otro hombro y sigue cambiando de lado.',
                    'Desça até o outro ombro e continue trocando de lado.',
                ],
            },
        },
    ],
});
