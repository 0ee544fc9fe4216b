import { defineFamily } from '../../family';
import { LIGHT_FEET } from '../advice';

export const jumpRope = defineFamily({
    id: 'jump-rope',
    pattern: 'cardio',
    muscleGroup: 'cardio',
    mainMuscles: ['calves'],
    secondaryMuscles: ['quads', 'forearms', 'frontDelts'],
    strains: ['ankle', 'knee'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 4, workS: 60, restS: 30 },
    position: 'standing',
    steps: {
        setup: [
            'Hold the handles at hip height with the rope behind your heels.',
            'Sujeta los mangos a la altura de la cadera con la cuerda tras los talones.',
            'Segure as manoplas na altura do quadril com a corda atrás dos calcanhares.',
        ],
        turn: [
            'Turn the rope with your wrists, elbows close to your sides.',
            'Gira la cuerda con las muñecas, con los codos cerca del cuerpo.',
            'Gire a corda com os punhos, com os cotovelos perto do corpo.',
        ],
        jump: [
            'Hop with both feet, just high enough to clear it.',
            'Salta con los dos pies, solo lo justo para que pase.',
            'Salte com os dois pés, só o suficiente para ela passar.',
        ],
    },
    cue: LIGHT_FEET,
    mistake: [
        'Turning the rope with the whole arm.',
        'Girar la cuerda con todo el brazo.',
        'Girar a corda com o braço inteiro.',
    ],
    variants: [
        {
            id: 'jump-rope',
            name: ['Jump rope', 'Saltar la cuerda', 'Pular corda'],
            aka: [
                'Skipping; Single-under; Rope jumping',
                'Comba; Saltar la soga; Saltos simples',
                'Corda; Saltar à corda; Salto simples',
            ],
            equipment: ['jumpRope'],
            commonness: 2,
        },
        {
            id: 'alternate-foot-jump-rope',
            name: [
                'Alternate-foot jump rope',
                'Saltar la cuerda alternando los pies',
                'Pular corda alternando os pés',
            ],
            aka: ['Running step; Boxer skip', 'Paso de boxeador', 'Corrida na corda'],
            equipment: ['jumpRope'],
            side: 'alternating',
            steps: {
                jump: [
                    'Step over it with one foot per turn, as if jogging.',
                    'Sáltala con un pie en cada vuelta, como si trotaras.',
                    'Salte com um pé a cada volta, como se estivesse trotando.',
                ],
            },
        },
        {
            id: 'high-knee-jump-rope',
            name: [
                'High-knee jump rope',
                'Saltar la cuerda con rodillas altas',
                'Pular corda com joelhos altos',
            ],
            equipment: ['jumpRope'],
            mainMuscles: ['calves', 'hipFlexors'],
            level: 'intermediate',
            defaults: { sets: 4, workS: 30, restS: 30 },
            side: 'alternating',
            steps: {
                jump: [
                    'Run over it, lifting one knee to hip height on each turn.',
                    'Sáltala subiendo una rodilla a la altura de la cadera en cada vuelta.',
                    'Salte subindo um joelho até a altura do quadril a cada volta.',
                ],
            },
        },
        {
            id: 'single-leg-jump-rope',
            name: [
                'Single-leg jump rope',
                'Saltar la cuerda a una pierna',
                'Pular corda com uma perna',
            ],
            equipment: ['jumpRope'],
            commonness: 4,
            level: 'intermediate',
            defaults: { sets: 3, workS: 20, restS: 30 },
            side: 'one',
            steps: {
                jump: [
                    'Hop on one foot, keeping the other off the floor.',
                    'Salta sobre un pie, con el otro en el aire.',
                    'Salte em um pé só, com o outro no ar.',
                ],
            },
        },
        {
            id: 'double-under',
            name: ['Double-under', 'Saltos dobles de cuerda', 'Salto duplo de corda'],
            aka: ['DU; Double unders; Dubs', 'Dobles de comba; Double unders', 'Double under'],
            equipment: ['jumpRope'],
            pattern: 'conditioning',
            level: 'intermediate',
            measure: 'reps',
            defaults: { sets: 4, reps: 30, workS: 25, restS: 45 },
            steps: {
                jump: [
                    'Jump a little higher and spin the rope twice before you land.',
                    'Salta un poco más alto y pasa la cuerda dos veces antes de caer.',
                    'Salte um pouco mais alto e passe a corda duas vezes antes de aterrissar.',
                ],
            },
        },
    ],
});
