import { defineFamily } from '../../family';
import { COMPOUND, PER_SIDE } from '../doses';
import {
    BAR_ON_BACK,
    DUMBBELLS_AT_SIDES,
    DUMBBELL_AT_SIDE,
    DUMBBELL_GOBLET,
    HANDS_ON_HIPS,
    KETTLEBELLS_AT_SIDES,
    SMITH_ON_BACK,
} from '../phrases/holds';
import {
    BAND_UNDER_FRONT_FOOT,
    DUMBBELL_AND_SUPPORT,
    PUSHING_OFF_BACK_LEG,
    WEIGHT_ON_FRONT_LEG,
} from '../phrases/lunges';
import { FRONT_FOOT_UP, RUSHING_BALANCE, TIPPING_SIDEWAYS } from '../phrases/squats';

export const bulgarianSplitSquat = defineFamily({
    id: 'bulgarian-split-squat',
    pattern: 'lunge',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings', 'abductors'],
    strains: ['knee', 'hip'],
    level: 'intermediate',
    position: 'standing',
    stance: 'split',
    side: 'one',
    measure: 'reps',
    defaults: PER_SIDE,
    steps: {
        hold: HANDS_ON_HIPS,
        stance: [
            'Stand a long step in front of a bench and rest the top of one foot on it.',
            'Colócate a un paso largo de un banco, de espaldas, y apoya en él el empeine de un pie.',
            'Fique de costas para um banco, a um passo largo, e apoie nele o peito de um pé.',
        ],
        lower: [
            'Bend the front knee until that thigh is level with the floor.',
            'Flexiona la rodilla delantera hasta que ese muslo quede paralelo al suelo.',
            'Flexione o joelho da frente até essa coxa ficar paralela ao chão.',
        ],
        rise: FRONT_FOOT_UP,
    },
    cue: WEIGHT_ON_FRONT_LEG,
    mistake: PUSHING_OFF_BACK_LEG,
    variants: [
        {
            id: 'bulgarian-split-squat',
            name: ['Bulgarian split squat', 'Sentadilla búlgara', 'Agachamento búlgaro'],
            aka: [
                'Rear-foot-elevated split squat; RFESS; BSS',
                'Búlgaras; Zancada búlgara',
                'Búlgaro; Afundo búlgaro',
            ],
            equipment: ['bodyweight', 'bench'],
            commonness: 2,
        },
        {
            id: 'dumbbell-bulgarian-split-squat',
            name: [
                'Dumbbell Bulgarian split squat',
                'Sentadilla búlgara con mancuernas',
                'Agachamento búlgaro com halteres',
            ],
            aka: [
                'Dumbbell rear-foot-elevated split squat',
                'Búlgaras con mancuernas',
                'Búlgaro com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 1,
            steps: { hold: DUMBBELLS_AT_SIDES },
        },
        {
            id: 'barbell-bulgarian-split-squat',
            name: [
                'Barbell Bulgarian split squat',
                'Sentadilla búlgara con barra',
                'Agachamento búlgaro com barra',
            ],
            aka: [
                'Barbell single-leg squat',
                'Sentadilla a una pierna con barra',
                'Agachamento unilateral com barra',
            ],
            equipment: ['barbell', 'rack', 'bench'],
            strains: ['knee', 'hip', 'lowerBack'],
            level: 'advanced',
            defaults: COMPOUND,
            steps: { hold: BAR_ON_BACK },
        },
        {
            id: 'goblet-bulgarian-split-squat',
            name: [
                'Goblet Bulgarian split squat',
                'Sentadilla búlgara goblet',
                'Agachamento búlgaro goblet',
            ],
            equipment: ['dumbbell', 'bench'],
            steps: { hold: DUMBBELL_GOBLET },
        },
        {
            id: 'kettlebell-bulgarian-split-squat',
            name: [
                'Kettlebell Bulgarian split squat',
                'Sentadilla búlgara con pesas rusas',
                'Agachamento búlgaro com kettlebells',
            ],
            equipment: ['kettlebell', 'bench'],
            steps: { hold: KETTLEBELLS_AT_SIDES },
        },
        {
            id: 'smith-machine-bulgarian-split-squat',
            name: [
                'Smith machine Bulgarian split squat',
                'Sentadilla búlgara en máquina Smith',
                'Agachamento búlgaro no Smith',
            ],
            aka: ['Smith Bulgarian squat', 'Búlgara en multipower', 'Búlgaro na barra guiada'],
            equipment: ['smith', 'bench'],
            commonness: 2,
            strains: ['knee', 'hip', 'lowerBack'],
            steps: { hold: SMITH_ON_BACK },
        },
        {
            id: 'one-arm-bulgarian-split-squat',
            name: [
                'One-arm Bulgarian split squat',
                'Sentadilla búlgara con una mancuerna',
                'Agachamento búlgaro com um halter',
            ],
            aka: [
                'Contralateral Bulgarian split squat',
                'Búlgara contralateral',
                'Búlgaro contralateral',
            ],
            equipment: ['dumbbell', 'bench'],
            secondaryMuscles: ['obliques', 'adductors', 'abductors'],
            steps: { hold: DUMBBELL_AT_SIDE },
            mistake: TIPPING_SIDEWAYS,
        },
        {
            id: 'hand-supported-bulgarian-split-squat',
            name: [
                'Hand-supported Bulgarian split squat',
                'Sentadilla búlgara con apoyo',
                'Agachamento búlgaro com apoio',
            ],
            aka: ['Assisted Bulgarian split squat', 'Búlgara asistida', 'Búlgaro assistido'],
            equipment: ['dumbbell', 'bench', 'rack'],
            steps: { hold: DUMBBELL_AND_SUPPORT },
        },
        {
            id: 'deficit-bulgarian-split-squat',
            name: [
                'Deficit Bulgarian split squat',
                'Sentadilla búlgara con déficit',
                'Agachamento búlgaro com déficit',
            ],
            equipment: ['dumbbell', 'bench', 'box'],
            commonness: 4,
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'quads'],
            level: 'advanced',
            steps: {
                hold: DUMBBELLS_AT_SIDES,
                stance: [
                    'Put your front foot on a low step and the top of the other on a bench behind you.',
                    'Apoya el pie delantero en un step bajo y el empeine del otro en un banco detrás de ti.',
                    'Apoie o pé da frente em um step baixo e o peito do outro pé em um banco atrás de você.',
                ],
                lower: [
                    'Sink until your hips are lower than the front knee.',
                    'Baja hasta que la cadera quede por debajo de la rodilla delantera.',
                    'Desça até o quadril ficar abaixo do joelho da frente.',
                ],
            },
        },
        {
            id: 'band-bulgarian-split-squat',
            name: [
                'Band Bulgarian split squat',
                'Sentadilla búlgara con banda',
                'Agachamento búlgaro com elástico',
            ],
            equipment: ['band', 'bench'],
            commonness: 4,
            steps: { hold: BAND_UNDER_FRONT_FOOT },
        },
        {
            id: 'suspension-split-squat',
            name: [
                'Suspension split squat',
                'Sentadilla búlgara en TRX',
                'Agachamento búlgaro no TRX',
            ],
            aka: [
                'TRX lunge; Suspended split squat',
                'Zancada en TRX; Búlgara en TRX; Sentadilla búlgara en suspensión',
                'Afundo no TRX; Búlgaro no TRX; Agachamento búlgaro na fita de suspensão',
            ],
            equipment: ['suspension'],
            steps: {
                stance: [
                    'Face away from the anchor and put one foot in the cradles, set at knee height.',
                    'De espaldas al anclaje, mete un pie en los estribos, ajustados a la altura de la rodilla.',
                    'De costas para a ancoragem, encaixe um pé nas alças, ajustadas na altura do joelho.',
                ],
            },
            mistake: RUSHING_BALANCE,
        },
    ],
});
