import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { archingBack, forearmVertical } from '../phrases/coaching';
import { lowerToShoulder, pressBothOverhead } from '../phrases/movements';
import { lieHighIncline, sitBackSupported, sitTall, standTall } from '../phrases/positions';
import { compoundSets } from '../sets';

const smithAtChin: Translated = [
    'Take the Smith bar at chin height, just wider than your shoulders, and twist it off the hooks.',
    'Toma la barra de la Smith a la altura del mentón, con las manos algo más separadas que los hombros, y gírala para liberarla.',
    'Segure a barra do Smith na altura do queixo, um pouco além da largura dos ombros, e gire-a para destravar.',
];

const lowerToChin: Translated = [
    'Lower the bar in front of your face to chin height.',
    'Baja la barra por delante de la cara hasta el mentón.',
    'Desça a barra pela frente do rosto até o queixo.',
];

export const machineShoulderPress = defineFamily({
    id: 'machine-shoulder-press',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts'],
    secondaryMuscles: ['sideDelts', 'triceps', 'traps'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'seated',
    grip: 'overhand',
    measure: 'reps',
    cue: forearmVertical,
    mistake: archingBack,
    steps: {
        setup: [
            'Set the seat so that the handles are at shoulder height, and sit with your back on the pad.',
            'Ajusta el asiento para que los agarres queden a la altura de los hombros y apoya la espalda.',
            'Ajuste o assento para que as manoplas fiquem na altura dos ombros e apoie as costas.',
        ],
        hold: [
            'Take the handles with your palms forward.',
            'Toma los agarres con las palmas al frente.',
            'Segure as manoplas com as palmas para a frente.',
        ],
        press: pressBothOverhead,
        lower: lowerToShoulder,
    },
    variants: [
        {
            id: 'machine-shoulder-press',
            name: [
                'Machine shoulder press',
                'Press de hombros en máquina',
                'Desenvolvimento na máquina',
            ],
            aka: [
                'Seated shoulder press machine; Machine overhead press',
                'Press militar en máquina',
                'Press de ombros na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
        },
        {
            id: 'neutral-grip-machine-shoulder-press',
            name: [
                'Neutral-grip machine shoulder press',
                'Press de hombros en máquina con agarre neutro',
                'Desenvolvimento na máquina com pegada neutra',
            ],
            equipment: ['machine'],
            grip: 'neutral',
            steps: {
                hold: [
                    'Take the parallel handles, palms facing each other and elbows in front.',
                    'Toma los agarres paralelos con las palmas enfrentadas y los codos al frente.',
                    'Segure as manoplas paralelas com pegada neutra e os cotovelos à frente.',
                ],
            },
        },
        {
            id: 'iso-lateral-shoulder-press',
            name: [
                'Iso-lateral shoulder press',
                'Press de hombros en máquina de palancas',
                'Desenvolvimento articulado',
            ],
            aka: [
                'Plate-loaded shoulder press; Hammer Strength shoulder press; Leverage shoulder press',
                'Press de hombros Hammer; Press militar isolateral',
                'Desenvolvimento iso-lateral',
            ],
            equipment: ['machine'],
            steps: {
                hold: [
                    'With both arms of the machine loaded equally, take the handles with your palms forward.',
                    'Con el mismo peso en cada brazo de la máquina, toma los agarres con las palmas al frente.',
                    'Com a mesma carga em cada braço da máquina, segure as manoplas com as palmas para a frente.',
                ],
            },
        },
        {
            id: 'seated-smith-machine-shoulder-press',
            name: [
                'Seated Smith machine shoulder press',
                'Press militar sentado en máquina Smith',
                'Desenvolvimento sentado no Smith',
            ],
            aka: [
                'Smith machine overhead press; Smith military press',
                'Press de hombros en multipower',
                'Desenvolvimento na barra guiada',
            ],
            equipment: ['smith', 'bench'],
            commonness: 2,
            steps: { setup: sitBackSupported, hold: smithAtChin, lower: lowerToChin },
        },
        {
            id: 'standing-smith-machine-shoulder-press',
            name: [
                'Standing Smith machine shoulder press',
                'Press militar de pie en máquina Smith',
                'Desenvolvimento em pé no Smith',
            ],
            equipment: ['smith'],
            commonness: 4,
            position: 'standing',
            strains: ['shoulder', 'elbow', 'lowerBack'],
            steps: { setup: standTall, hold: smithAtChin, lower: lowerToChin },
        },
        {
            id: 'high-incline-smith-machine-press',
            name: [
                'High-incline Smith machine press',
                'Press de hombros inclinado en máquina Smith',
                'Desenvolvimento inclinado no Smith',
            ],
            equipment: ['smith', 'bench'],
            commonness: 4,
            position: 'inclineBench',
            secondaryMuscles: ['chest', 'sideDelts', 'triceps'],
            steps: { setup: lieHighIncline, hold: smithAtChin, lower: lowerToChin },
        },
        {
            id: 'smith-machine-behind-the-neck-press',
            name: [
                'Smith machine behind-the-neck press',
                'Press tras nuca en máquina Smith',
                'Desenvolvimento por trás no Smith',
            ],
            equipment: ['smith', 'bench'],
            commonness: 4,
            level: 'advanced',
            grip: 'wide',
            mainMuscles: ['frontDelts', 'sideDelts'],
            secondaryMuscles: ['triceps', 'traps'],
            strains: ['shoulder', 'neck', 'elbow'],
            steps: {
                setup: sitTall,
                hold: [
                    'With the Smith bar just behind your head, take a wide grip and twist it off the hooks.',
                    'Con la barra de la Smith justo detrás de la cabeza, tómala con agarre ancho y gírala para liberarla.',
                    'Com a barra do Smith logo atrás da cabeça, segure-a com pegada aberta e gire-a para destravar.',
                ],
                lower: [
                    'Lower the bar behind your head to ear level.',
                    'Baja la barra por detrás de la cabeza hasta la altura de las orejas.',
                    'Desça a barra por trás da cabeça até a altura das orelhas.',
                ],
            },
        },
    ],
});
