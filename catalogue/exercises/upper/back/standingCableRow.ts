import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { bandInFront } from '../phrases/bands';
import {
    bandSnapsBack,
    leaningBackToPull,
    pullWithElbow,
    roundingBack,
    twistingTorso,
} from '../phrases/coaching';
import { reachOneForward, rowOneToSide, straightenArmsSlowly } from '../phrases/movements';
import { halfKneel, kneelTall } from '../phrases/positions';
import { switchSides } from '../phrases/sides';
import { compoundSets, isolationSets, oneArmSets } from '../sets';

const oneArm = {
    pull: rowOneToSide,
    back: reachOneForward,
} as const;

const oneHandleChestHigh: Translated = [
    'Face a chest-high pulley, take the handle in one hand and step back until your arm is straight.',
    'Colócate frente a una polea a la altura del pecho, toma el agarre con una mano y retrocede hasta extender el brazo.',
    'Fique de frente para uma polia na altura do peito, segure o puxador com uma mão e recue até estender o braço.',
];

const oneHandleHigh: Translated = [
    'Take the handle of a high pulley in one hand and step back until your arm is straight.',
    'Toma el agarre de una polea alta con una mano y retrocede hasta extender el brazo.',
    'Segure o puxador da polia alta com uma mão e recue até estender o braço.',
];

export const standingCableRow = defineFamily({
    id: 'standing-cable-row',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'upperBack'],
    secondaryMuscles: ['rearDelts', 'biceps', 'abs'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: pullWithElbow,
    mistake: leaningBackToPull,
    steps: {
        hold: [
            'Face a waist-high pulley, take the bar in both hands and step back until your arms are straight.',
            'Colócate frente a una polea a la altura de la cintura, toma la barra con ambas manos y retrocede hasta extender los brazos.',
            'Fique de frente para uma polia na altura da cintura, segure a barra com as duas mãos e recue até estender os braços.',
        ],
        setup: [
            'Bend your knees a little and brace your abs.',
            'Flexiona un poco las rodillas y aprieta el abdomen.',
            'Flexione um pouco os joelhos e contraia o abdômen.',
        ],
        pull: [
            'Pull your hands to your ribs, squeezing your shoulder blades together.',
            'Lleva las manos a las costillas juntando los omóplatos.',
            'Puxe as mãos até as costelas, aproximando as escápulas.',
        ],
        back: straightenArmsSlowly,
        sides: null,
    },
    variants: [
        {
            id: 'standing-cable-row',
            name: ['Standing cable row', 'Remo de pie en polea', 'Remada em pé na polia'],
            equipment: ['cable'],
            grip: 'overhand',
        },
        {
            id: 'standing-one-arm-cable-row',
            name: [
                'Standing one-arm cable row',
                'Remo de pie en polea a una mano',
                'Remada unilateral em pé na polia',
            ],
            equipment: ['cable'],
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: { ...oneArm, hold: oneHandleChestHigh, sides: switchSides },
        },
        {
            id: 'half-kneeling-cable-row',
            name: [
                'Half-kneeling cable row',
                'Remo en polea con una rodilla apoyada',
                'Remada semiajoelhada na polia',
            ],
            equipment: ['cable'],
            position: 'halfKneeling',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                ...oneArm,
                setup: halfKneel,
                hold: [
                    'Take the handle of a waist-high pulley in one hand and step back until your arm is straight.',
                    'Toma con una mano el agarre de una polea a la altura de la cintura y retrocede hasta extender el brazo.',
                    'Segure com uma mão o puxador de uma polia na altura da cintura e recue até estender o braço.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'one-arm-high-cable-row',
            name: [
                'One-arm high cable row',
                'Remo en polea alta a una mano',
                'Remada unilateral na polia alta',
            ],
            aka: [
                'One-handed high-cable row',
                'Remo alto unilateral en polea',
                'Remada unilateral de cima para baixo',
            ],
            equipment: ['cable'],
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: { ...oneArm, hold: oneHandleHigh, sides: switchSides },
        },
        {
            id: 'half-kneeling-high-cable-row',
            name: [
                'Half-kneeling high cable row',
                'Remo en polea alta con una rodilla apoyada',
                'Remada semiajoelhada na polia alta',
            ],
            aka: [
                'Single-arm half-kneeling high row',
                'Remo alto unilateral de rodillas',
                'Remada unilateral ajoelhada na polia alta',
            ],
            equipment: ['cable'],
            position: 'halfKneeling',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: { ...oneArm, hold: oneHandleHigh, setup: halfKneel, sides: switchSides },
        },
        {
            id: 'kneeling-high-cable-row',
            name: [
                'Kneeling high cable row',
                'Remo de rodillas en polea alta',
                'Remada ajoelhada na polia alta',
            ],
            aka: [
                'Kneeling high pulley row',
                'Remo alto con cuerda de rodillas',
                'Remada com corda ajoelhado',
            ],
            equipment: ['cable'],
            position: 'kneeling',
            strains: ['elbow', 'knee'],
            steps: {
                setup: kneelTall,
                hold: [
                    'Take both ends of a rope on a high pulley and step back until your arms are straight.',
                    'Toma los extremos de la cuerda de una polea alta y retrocede hasta extender los brazos.',
                    'Segure as pontas da corda na polia alta e recue até estender os braços.',
                ],
            },
        },
        {
            id: 'shotgun-row',
            name: ['Shotgun row', 'Remo shotgun en polea', 'Remada shotgun na polia'],
            aka: [
                'Split-stance low cable row',
                'Remo en polea baja en zancada',
                'Remada unilateral em afundo na polia baixa',
            ],
            equipment: ['cable'],
            commonness: 4,
            level: 'intermediate',
            position: 'bentOver',
            stance: 'split',
            side: 'one',
            defaults: oneArmSets,
            mistake: roundingBack,
            strains: ['elbow', 'lowerBack'],
            steps: {
                ...oneArm,
                hold: [
                    'Take the handle of a low pulley in one hand and step back until your arm is straight.',
                    'Toma el agarre de una polea baja con una mano y retrocede hasta extender el brazo.',
                    'Segure o puxador da polia baixa com uma mão e recue até estender o braço.',
                ],
                setup: [
                    'Take a long split stance, opposite foot forward, and lean over your front thigh.',
                    'Da un paso largo con el pie contrario e inclínate sobre el muslo delantero.',
                    'Dê um passo largo com o pé oposto e incline-se sobre a coxa da frente.',
                ],
                sides: switchSides,
            },
        },
        {
            id: 'standing-band-row',
            name: ['Standing band row', 'Remo de pie con banda', 'Remada em pé com elástico'],
            equipment: ['band'],
            defaults: isolationSets,
            mistake: bandSnapsBack,
            steps: { hold: bandInFront },
        },
        {
            id: 'one-arm-band-row',
            name: [
                'One-arm band row',
                'Remo con banda a una mano',
                'Remada unilateral com elástico',
            ],
            equipment: ['band'],
            stance: 'staggered',
            side: 'one',
            defaults: oneArmSets,
            mistake: twistingTorso,
            steps: {
                ...oneArm,
                hold: [
                    'Anchor a band in front of you at chest height, take it in one hand and step back until it is taut.',
                    'Ancla una banda frente a ti a la altura del pecho, tómala con una mano y retrocede hasta tensarla.',
                    'Prenda um elástico à sua frente na altura do peito, segure-o com uma mão e recue até esticá-lo.',
                ],
                sides: switchSides,
            },
        },
    ],
});
