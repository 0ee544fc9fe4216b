import { defineFamily } from '../../family';
import { straightenArmsSlowly } from '../phrases/movements';
import { lightSets } from '../sets';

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
    ],
});
