import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { straightenArmsSlowly } from '../phrases/movements';
import { hingeForward, lieChestOnIncline } from '../phrases/positions';
import { isolationSets } from '../sets';

const dumbbellsPalmsBack: Translated = [
    'Let two dumbbells hang below your shoulders, palms facing back.',
    'Deja colgar dos mancuernas bajo los hombros con las palmas hacia atrás.',
    'Deixe dois halteres penderem abaixo dos ombros, com as palmas para trás.',
];

export const rearDeltRow = defineFamily({
    id: 'rear-delt-row',
    pattern: 'rearDelt',
    muscleGroup: 'shoulders',
    mainMuscles: ['rearDelts', 'upperBack'],
    secondaryMuscles: ['traps', 'biceps'],
    strains: ['shoulder', 'lowerBack'],
    level: 'intermediate',
    defaults: isolationSets,
    position: 'bentOver',
    grip: 'wide',
    measure: 'reps',
    cue: [
        'Make a T with your torso and upper arms.',
        'Forma una T con el torso y los brazos.',
        'Forme um T com o tronco e os braços.',
    ],
    mistake: [
        'Tucking the elbows so that the lats take over.',
        'Cerrar los codos y dejar que trabajen los dorsales.',
        'Fechar os cotovelos e deixar os dorsais assumirem.',
    ],
    steps: {
        setup: hingeForward,
        hold: [
            'Let the bar hang below your chest in a wide overhand grip.',
            'Deja colgar la barra bajo el pecho con agarre prono ancho.',
            'Deixe a barra pender abaixo do peito com pegada pronada aberta.',
        ],
        pull: [
            'Row towards your upper chest with your elbows flared out in line with your shoulders.',
            'Rema hacia la parte alta del pecho con los codos abiertos, en línea con los hombros.',
            'Puxe em direção à parte alta do peito com os cotovelos abertos, na linha dos ombros.',
        ],
        back: straightenArmsSlowly,
    },
    variants: [
        {
            id: 'barbell-rear-delt-row',
            name: [
                'Barbell rear delt row',
                'Remo con barra para deltoides posterior',
                'Remada aberta com barra para deltoide posterior',
            ],
            aka: [
                'Rear deltoid row; Wide-grip barbell row to chest',
                'Remo al pecho con barra',
                'Remada curvada aberta',
            ],
            equipment: ['barbell'],
        },
        {
            id: 'dumbbell-rear-delt-row',
            name: [
                'Dumbbell rear delt row',
                'Remo con mancuernas para deltoides posterior',
                'Remada aberta com halteres',
            ],
            aka: [
                'Dumbbell rear deltoid row; Wide dumbbell row',
                'Remo abierto con mancuernas',
                'Remada para deltoide posterior com halteres',
            ],
            equipment: ['dumbbell'],
            grip: 'overhand',
            steps: { hold: dumbbellsPalmsBack },
        },
        {
            id: 'chest-supported-rear-delt-row',
            name: [
                'Chest-supported rear delt row',
                'Remo abierto con pecho apoyado',
                'Remada aberta com peito apoiado',
            ],
            equipment: ['dumbbell', 'bench'],
            level: 'beginner',
            grip: 'overhand',
            position: 'chestSupported',
            strains: ['shoulder'],
            steps: { setup: lieChestOnIncline, hold: dumbbellsPalmsBack },
        },
        {
            id: 'cable-rear-delt-row',
            name: [
                'Cable rear delt row',
                'Remo en polea para deltoides posterior',
                'Remada na polia para deltoide posterior',
            ],
            aka: ['Rope rear delt row', 'Remo abierto con cuerda', 'Remada aberta com corda'],
            equipment: ['cable'],
            level: 'beginner',
            grip: 'overhand',
            position: 'standing',
            strains: ['shoulder'],
            steps: {
                hold: null,
                setup: [
                    'Face a chest-high pulley, take the rope overhand and step back until your arms are straight.',
                    'Colócate frente a una polea a la altura del pecho, toma la cuerda con agarre prono y retrocede hasta extender los brazos.',
                    'Fique de frente para uma polia na altura do peito, segure a corda com pegada pronada e recue até estender os braços.',
                ],
            },
        },
        {
            id: 'smith-machine-rear-delt-row',
            name: [
                'Smith machine rear delt row',
                'Remo en máquina Smith para deltoides posterior',
                'Remada aberta no Smith',
            ],
            equipment: ['smith'],
            commonness: 4,
            steps: {
                hold: [
                    'Take the Smith bar in a wide overhand grip below your chest and twist it off the hooks.',
                    'Toma la barra de la Smith bajo el pecho con agarre prono ancho y gírala para liberarla.',
                    'Segure a barra do Smith abaixo do peito com pegada pronada aberta e gire-a para destravar.',
                ],
            },
        },
    ],
});
