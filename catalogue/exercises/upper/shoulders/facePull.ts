import { defineFamily } from '../../family';
import { sitAtLowRow } from '../phrases/cables';
import { dumbbellsHanging } from '../phrases/grips';
import { lowerToStraightArms, straightenArmsSlowly } from '../phrases/movements';
import { hingeForward } from '../phrases/positions';
import { isolationSets, lightSets } from '../sets';

export const facePull = defineFamily({
    id: 'face-pull',
    pattern: 'rearDelt',
    muscleGroup: 'shoulders',
    mainMuscles: ['rearDelts'],
    secondaryMuscles: ['upperBack', 'rotatorCuff', 'traps'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: lightSets,
    position: 'standing',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Finish in a double-biceps pose.',
        'Termina como en una pose de doble bíceps.',
        'Termine como em uma pose de duplo bíceps.',
    ],
    mistake: [
        'Dropping the elbows and turning it into a row.',
        'Bajar los codos y convertirlo en un remo.',
        'Baixar os cotovelos e transformar o movimento em remada.',
    ],
    steps: {
        setup: [
            'Clip a rope to a pulley at forehead height, take both ends and step back until your arms are straight.',
            'Engancha una cuerda a la polea a la altura de la frente, toma los extremos y retrocede hasta extender los brazos.',
            'Prenda uma corda na polia na altura da testa, segure as pontas e recue até estender os braços.',
        ],
        hold: null,
        pull: [
            'Pull towards your face with high elbows, spreading your hands until they are beside your ears.',
            'Tira hacia la cara con los codos altos y separa las manos hasta dejarlas junto a las orejas.',
            'Puxe em direção ao rosto com os cotovelos altos, afastando as mãos até ficarem ao lado das orelhas.',
        ],
        back: straightenArmsSlowly,
    },
    variants: [
        {
            id: 'face-pull',
            name: ['Face pull', 'Face pull en polea', 'Face pull na polia'],
            aka: [
                'Cable face pull; Rope face pull; Pulley face pull; Facepull',
                'Jalón a la cara; Tirón a la cara',
                'Puxada para o rosto; Puxada na face',
            ],
            equipment: ['cable'],
            commonness: 1,
        },
        {
            id: 'seated-face-pull',
            name: ['Seated face pull', 'Face pull sentado', 'Face pull sentado na polia'],
            aka: [
                'Low pulley row to neck',
                'Remo al cuello en polea baja',
                'Remada para o pescoço na polia baixa',
            ],
            equipment: ['cable'],
            position: 'seated',
            steps: {
                setup: sitAtLowRow,
                hold: [
                    'Take both ends of a rope and sit tall with your arms straight.',
                    'Toma los extremos de la cuerda y endereza el torso con los brazos extendidos.',
                    'Segure as pontas da corda e endireite o tronco com os braços estendidos.',
                ],
            },
        },
        {
            id: 'half-kneeling-face-pull',
            name: [
                'Half-kneeling face pull',
                'Face pull con una rodilla apoyada',
                'Face pull semiajoelhado',
            ],
            aka: ['Kneeling face pull', 'Face pull de rodillas', 'Face pull ajoelhado'],
            equipment: ['cable'],
            position: 'halfKneeling',
            steps: {
                hold: [
                    'Drop onto one knee and keep your torso upright.',
                    'Apoya una rodilla en el suelo y mantén el torso erguido.',
                    'Apoie um joelho no chão e mantenha o tronco ereto.',
                ],
            },
        },
        {
            id: 'lying-face-pull',
            name: ['Lying face pull', 'Face pull acostado', 'Face pull deitado'],
            equipment: ['cable'],
            commonness: 4,
            position: 'supine',
            steps: {
                setup: [
                    'Take the rope of a high pulley and lie on your back beneath it, knees bent and arms straight.',
                    'Toma la cuerda de una polea alta y acuéstate debajo boca arriba, con las rodillas flexionadas y los brazos extendidos.',
                    'Segure a corda da polia alta e deite-se de costas embaixo dela, com os joelhos flexionados e os braços estendidos.',
                ],
            },
        },
        {
            id: 'face-pull-with-overhead-raise',
            name: [
                'Face pull with overhead raise',
                'Face pull con elevación sobre la cabeza',
                'Face pull com elevação acima da cabeça',
            ],
            aka: ['Face pull to press', 'Face pull con press', 'Face pull com desenvolvimento'],
            equipment: ['cable'],
            commonness: 4,
            level: 'intermediate',
            mainMuscles: ['rearDelts', 'traps'],
            secondaryMuscles: ['upperBack', 'rotatorCuff'],
            steps: {
                back: [
                    'Reach overhead, bring your hands back beside your ears and let your arms straighten forward.',
                    'Sube las manos sobre la cabeza, bájalas junto a las orejas y extiende los brazos al frente.',
                    'Suba as mãos acima da cabeça, desça-as até as orelhas e estenda os braços à frente.',
                ],
            },
        },
        {
            id: 'band-face-pull',
            name: ['Band face pull', 'Face pull con banda', 'Face pull com elástico'],
            aka: [
                'Resistance band face pull',
                'Jalón a la cara con banda elástica',
                'Puxada para o rosto com faixa elástica',
            ],
            equipment: ['band'],
            commonness: 2,
            steps: {
                setup: [
                    'Anchor a band at forehead height, take both ends and step back until your arms are straight.',
                    'Ancla una banda a la altura de la frente, toma los extremos y retrocede hasta extender los brazos.',
                    'Prenda um elástico na altura da testa, segure as pontas e recue até estender os braços.',
                ],
            },
        },
        {
            id: 'dumbbell-face-pull',
            name: ['Dumbbell face pull', 'Face pull con mancuernas', 'Face pull com halteres'],
            aka: ['Bent-over face pull', 'Face pull inclinado', 'Face pull curvado'],
            equipment: ['dumbbell'],
            position: 'bentOver',
            level: 'intermediate',
            defaults: isolationSets,
            strains: ['shoulder', 'lowerBack'],
            steps: { setup: hingeForward, hold: dumbbellsHanging, back: lowerToStraightArms },
        },
    ],
});
