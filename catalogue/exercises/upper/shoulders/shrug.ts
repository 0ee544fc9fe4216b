import { defineFamily } from '../../family';
import { standOnBand } from '../phrases/bands';
import { faceLowPulley } from '../phrases/cables';
import {
    barAtThighs,
    barBehindBack,
    dumbbellsAtSides,
    kettlebellsAtSides,
    smithAtThighs,
} from '../phrases/grips';
import { sitTall, standTall } from '../phrases/positions';
import { lightSets } from '../sets';

export const shrug = defineFamily({
    id: 'shrug',
    pattern: 'shrug',
    muscleGroup: 'shoulders',
    mainMuscles: ['traps'],
    secondaryMuscles: ['forearms', 'upperBack'],
    strains: ['neck'],
    level: 'beginner',
    defaults: { sets: 3, reps: 12, workS: 30, restS: 60 },
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Move straight up and down, eyes ahead.',
        'Sube y baja en línea recta, con la vista al frente.',
        'Suba e desça em linha reta, olhando para a frente.',
    ],
    mistake: [
        'Rolling the shoulders or bending the elbows.',
        'Rotar los hombros o flexionar los codos.',
        'Girar os ombros ou dobrar os cotovelos.',
    ],
    steps: {
        setup: standTall,
        hold: barAtThighs,
        lift: [
            'Lift your shoulders straight up towards your ears, arms straight.',
            'Sube los hombros en línea recta hacia las orejas, con los brazos extendidos.',
            'Eleve os ombros em linha reta em direção às orelhas, com os braços estendidos.',
        ],
        lower: [
            'Hold for a second, then lower them all the way.',
            'Aguanta un segundo y bájalos por completo.',
            'Segure por um segundo e desça-os por completo.',
        ],
    },
    variants: [
        {
            id: 'barbell-shrug',
            name: ['Barbell shrug', 'Encogimientos de hombros con barra', 'Encolhimento com barra'],
            aka: [
                'Shrugs; Barbell shoulder shrug',
                'Encogimientos con barra; Trapecio con barra',
                'Encolhimento de ombros com barra; Trapézio com barra',
            ],
            equipment: ['barbell'],
            commonness: 2,
        },
        {
            id: 'dumbbell-shrug',
            name: [
                'Dumbbell shrug',
                'Encogimientos de hombros con mancuernas',
                'Encolhimento com halteres',
            ],
            aka: [
                'Shoulder shrug; Dumbbell shoulder shrugs',
                'Encogimientos con mancuernas; Trapecio con mancuernas',
                'Encolhimento de ombros; Trapézio com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            grip: 'neutral',
            steps: { hold: dumbbellsAtSides },
        },
        {
            id: 'seated-dumbbell-shrug',
            name: [
                'Seated dumbbell shrug',
                'Encogimientos de hombros sentado',
                'Encolhimento sentado com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            grip: 'neutral',
            position: 'seated',
            steps: { setup: sitTall, hold: dumbbellsAtSides },
        },
        {
            id: 'behind-the-back-barbell-shrug',
            name: [
                'Behind-the-back barbell shrug',
                'Encogimientos con barra por detrás',
                'Encolhimento com barra por trás',
            ],
            equipment: ['barbell'],
            level: 'intermediate',
            strains: ['neck', 'shoulder'],
            steps: { hold: barBehindBack },
        },
        {
            id: 'snatch-grip-barbell-shrug',
            name: [
                'Snatch-grip barbell shrug',
                'Encogimientos con barra y agarre ancho',
                'Encolhimento com pegada aberta',
            ],
            aka: [
                'Wide-grip shrug',
                'Encogimientos con agarre de arranque',
                'Encolhimento com pegada de arranco',
            ],
            equipment: ['barbell'],
            commonness: 4,
            level: 'intermediate',
            grip: 'wide',
            steps: {
                hold: [
                    'Hold the bar at your hips with a very wide overhand grip.',
                    'Sostén la barra a la altura de la cadera con un agarre prono muy ancho.',
                    'Segure a barra na altura do quadril com pegada pronada bem aberta.',
                ],
            },
        },
        {
            id: 'overhead-barbell-shrug',
            name: [
                'Overhead barbell shrug',
                'Encogimientos con barra sobre la cabeza',
                'Encolhimento com barra acima da cabeça',
            ],
            equipment: ['barbell'],
            commonness: 4,
            level: 'intermediate',
            grip: 'wide',
            secondaryMuscles: ['frontDelts', 'rotatorCuff', 'triceps'],
            strains: ['neck', 'shoulder'],
            steps: {
                hold: [
                    'Hold the bar locked out overhead with a wide grip.',
                    'Sostén la barra sobre la cabeza con agarre ancho y los codos bloqueados.',
                    'Segure a barra acima da cabeça com pegada aberta e os cotovelos travados.',
                ],
            },
        },
        {
            id: 'trap-bar-shrug',
            name: [
                'Trap bar shrug',
                'Encogimientos con barra hexagonal',
                'Encolhimento com barra hexagonal',
            ],
            aka: ['Hex bar shrug', 'Encogimientos con trap bar', 'Encolhimento com trap bar'],
            equipment: ['trapBar'],
            grip: 'neutral',
            steps: {
                setup: [
                    'Step inside a trap bar, take the handles and stand up with a flat back.',
                    'Entra en la barra hexagonal, toma las asas y levántate con la espalda recta.',
                    'Entre na barra hexagonal, segure as alças e levante-se com as costas retas.',
                ],
                hold: null,
            },
        },
        {
            id: 'smith-machine-shrug',
            name: [
                'Smith machine shrug',
                'Encogimientos en máquina Smith',
                'Encolhimento no Smith',
            ],
            aka: [
                'Smith machine shoulder shrugs',
                'Encogimientos en multipower',
                'Encolhimento na barra guiada',
            ],
            equipment: ['smith'],
            steps: { hold: smithAtThighs },
        },
        {
            id: 'behind-the-back-smith-machine-shrug',
            name: [
                'Behind-the-back Smith machine shrug',
                'Encogimientos por detrás en máquina Smith',
                'Encolhimento por trás no Smith',
            ],
            equipment: ['smith'],
            commonness: 4,
            strains: ['neck', 'shoulder'],
            steps: {
                hold: [
                    'Take the Smith bar behind your thighs, palms facing back, and twist it off the hooks.',
                    'Toma la barra de la Smith detrás de los muslos, con las palmas hacia atrás, y gírala para liberarla.',
                    'Segure a barra do Smith atrás das coxas, com as palmas para trás, e gire-a para destravar.',
                ],
            },
        },
        {
            id: 'cable-shrug',
            name: ['Cable shrug', 'Encogimientos de hombros en polea', 'Encolhimento na polia'],
            equipment: ['cable'],
            steps: { setup: faceLowPulley },
        },
        {
            id: 'cable-shrug-in',
            name: ['Cable shrug-in', 'Encogimientos entre poleas', 'Encolhimento no crossover'],
            aka: [
                'Double cable shrug',
                'Encogimientos con dos poleas',
                'Encolhimento com dois cabos',
            ],
            equipment: ['cable'],
            commonness: 4,
            grip: 'neutral',
            cue: [
                'Aim each shoulder at the back of your head.',
                'Dirige los hombros hacia la nuca.',
                'Leve os ombros em direção à nuca.',
            ],
            steps: {
                hold: null,
                setup: [
                    'Stand between two low pulleys with a handle in each hand, arms angled out to the sides.',
                    'Colócate entre dos poleas bajas con un agarre en cada mano y los brazos algo abiertos.',
                    'Fique entre duas polias baixas com um puxador em cada mão e os braços um pouco afastados.',
                ],
                lift: [
                    'Shrug your shoulders up and in towards your ears, arms straight.',
                    'Encoge los hombros hacia arriba y hacia dentro, con los brazos extendidos.',
                    'Leve os ombros para cima e para dentro, com os braços estendidos.',
                ],
            },
        },
        {
            id: 'machine-shrug',
            name: [
                'Machine shrug',
                'Encogimientos de hombros en máquina',
                'Encolhimento na máquina',
            ],
            aka: [
                'Leverage shrug; Plate-loaded shrug',
                'Trapecio en máquina',
                'Trapézio na máquina',
            ],
            equipment: ['machine'],
            grip: 'neutral',
            steps: {
                hold: null,
                setup: [
                    "Stand between the machine's handles, take one in each hand and straighten up.",
                    'Colócate entre los agarres de la máquina, toma uno con cada mano y enderézate.',
                    'Fique entre as manoplas da máquina, segure uma em cada mão e endireite o corpo.',
                ],
            },
        },
        {
            id: 'kettlebell-shrug',
            name: [
                'Kettlebell shrug',
                'Encogimientos con pesas rusas',
                'Encolhimento com kettlebells',
            ],
            equipment: ['kettlebell'],
            grip: 'neutral',
            steps: { hold: kettlebellsAtSides },
        },
        {
            id: 'band-shrug',
            name: ['Band shrug', 'Encogimientos de hombros con banda', 'Encolhimento com elástico'],
            equipment: ['band'],
            grip: 'neutral',
            defaults: lightSets,
            steps: { setup: standOnBand, hold: null },
        },
    ],
});
