import { defineFamily } from '../../family';
import { HIGH_REPS, HOLD, PER_SIDE } from '../doses';
import {
    BAR_ON_BACK,
    DUMBBELLS_AT_SIDES,
    HANDS_ON_HIPS,
    KETTLEBELL_GOBLET,
    SMITH_ON_BACK,
} from '../phrases/holds';
import {
    BAND_UNDER_FRONT_FOOT,
    DROP_STRAIGHT_DOWN,
    LOWER_BACK_KNEE,
    SHORT_STEP,
} from '../phrases/lunges';
import {
    BOUNCING_AT_BOTTOM,
    HOLD_AND_BREATHE,
    KNEE_OVER_FOOT,
    SLACK_BAND,
} from '../phrases/squats';

export const splitSquat = defineFamily({
    id: 'split-squat',
    pattern: 'lunge',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    stance: 'split',
    side: 'one',
    measure: 'reps',
    defaults: PER_SIDE,
    steps: {
        hold: HANDS_ON_HIPS,
        stance: [
            'Set one foot a long step ahead of the other, back heel raised.',
            'Coloca un pie un paso largo por delante del otro, con el talón de atrás levantado.',
            'Posicione um pé um passo largo à frente do outro, com o calcanhar de trás elevado.',
        ],
        lower: LOWER_BACK_KNEE,
        rise: [
            'Push back up without moving your feet.',
            'Vuelve a subir sin mover los pies.',
            'Volte a subir sem tirar os pés do lugar.',
        ],
    },
    cue: DROP_STRAIGHT_DOWN,
    mistake: SHORT_STEP,
    variants: [
        {
            id: 'split-squat',
            name: ['Split squat', 'Zancada estática', 'Afundo'],
            aka: [
                'Static lunge; Stationary lunge',
                'Sentadilla dividida; Sentadilla split; Estocada fija',
                'Afundo parado; Afundo estático',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'dumbbell-split-squat',
            name: [
                'Dumbbell split squat',
                'Zancada estática con mancuernas',
                'Afundo com halteres',
            ],
            aka: [
                'Dumbbell static lunge',
                'Sentadilla split con mancuernas',
                'Afundo parado com halteres',
            ],
            equipment: ['dumbbell'],
            commonness: 2,
            steps: { hold: DUMBBELLS_AT_SIDES },
        },
        {
            id: 'barbell-split-squat',
            name: ['Barbell split squat', 'Zancada estática con barra', 'Afundo com barra'],
            aka: ['Barbell static lunge', 'Sentadilla split con barra', 'Afundo parado com barra'],
            equipment: ['barbell', 'rack'],
            strains: ['knee', 'lowerBack'],
            level: 'intermediate',
            steps: { hold: BAR_ON_BACK },
        },
        {
            id: 'goblet-split-squat',
            name: ['Goblet split squat', 'Zancada estática goblet', 'Afundo goblet'],
            aka: [
                'Kettlebell split squat',
                'Zancada estática con pesa rusa',
                'Afundo com kettlebell',
            ],
            equipment: ['kettlebell'],
            steps: { hold: KETTLEBELL_GOBLET },
        },
        {
            id: 'smith-machine-split-squat',
            name: [
                'Smith machine split squat',
                'Zancada estática en máquina Smith',
                'Afundo no Smith',
            ],
            aka: ['Smith static lunge', 'Sentadilla split en multipower', 'Afundo na barra guiada'],
            equipment: ['smith'],
            commonness: 2,
            strains: ['knee', 'lowerBack'],
            steps: { hold: SMITH_ON_BACK },
        },
        {
            id: 'band-split-squat',
            name: ['Band split squat', 'Zancada estática con banda', 'Afundo com elástico'],
            equipment: ['band'],
            steps: { hold: BAND_UNDER_FRONT_FOOT },
            mistake: SLACK_BAND,
        },
        {
            id: 'front-foot-elevated-split-squat',
            name: [
                'Front-foot-elevated split squat',
                'Zancada estática con pie delantero elevado',
                'Afundo com pé da frente elevado',
            ],
            aka: ['FFE split squat', 'Sentadilla split con déficit', 'Afundo no step'],
            equipment: ['dumbbell', 'box'],
            strains: ['knee', 'hip'],
            level: 'intermediate',
            steps: {
                hold: DUMBBELLS_AT_SIDES,
                stance: [
                    'Put your front foot on a low step and the other a long stride behind.',
                    'Apoya el pie delantero en un step bajo y deja el otro un paso largo por detrás.',
                    'Apoie o pé da frente em um step baixo e deixe o outro um passo largo atrás.',
                ],
            },
        },
        {
            id: 'knees-over-toes-split-squat',
            name: [
                'Knees-over-toes split squat',
                'Zancada profunda con rodilla adelantada',
                'Afundo profundo com joelho à frente',
            ],
            aka: ['ATG split squat', 'Sentadilla split ATG', 'Afundo ATG'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['adductors', 'hipFlexors', 'calves'],
            strains: ['knee', 'hip', 'ankle'],
            level: 'intermediate',
            steps: {
                lower: [
                    'Glide the front knee past your toes until thigh meets calf, back leg long.',
                    'Lleva la rodilla delantera más allá del pie hasta juntar muslo y pantorrilla, con la otra pierna casi estirada.',
                    'Avance o joelho da frente além do pé até a coxa tocar a panturrilha, com a outra perna quase estendida.',
                ],
            },
            cue: KNEE_OVER_FOOT,
            mistake: BOUNCING_AT_BOTTOM,
        },
        {
            id: 'split-squat-hold',
            name: ['Split squat hold', 'Zancada isométrica', 'Afundo isométrico'],
            aka: ['Isometric lunge; Lunge hold', 'Estocada isométrica', 'Isometria de afundo'],
            equipment: ['bodyweight'],
            measure: 'time',
            defaults: HOLD,
            steps: { rise: HOLD_AND_BREATHE },
        },
        {
            id: 'lunge-pulse',
            name: ['Lunge pulse', 'Zancada con rebotes', 'Afundo com insistência'],
            aka: ['Split squat pulse', 'Zancada con pulsos', 'Afundo pulsado'],
            equipment: ['bodyweight'],
            defaults: HIGH_REPS,
            steps: {
                rise: [
                    'Stay low and pulse a few centimetres up and down.',
                    'Quédate abajo y haz rebotes cortos de unos centímetros.',
                    'Fique embaixo e faça movimentos curtos de poucos centímetros.',
                ],
            },
        },
    ],
});
