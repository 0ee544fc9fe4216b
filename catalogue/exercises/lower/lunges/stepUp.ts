import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ACCESSORY, PER_SIDE } from '../doses';
import {
    BAR_ON_BACK,
    DUMBBELLS_AT_SIDES,
    DUMBBELL_OVERHEAD,
    HANDS_ON_HIPS,
    KETTLEBELL_GOBLET,
} from '../phrases/holds';
import { ON_STEP_EDGE } from '../phrases/lunges';
import { CHEST_DROPS, KNEE_OVER_FOOT } from '../phrases/squats';

const SIDE_ON_TO_BOX: Translated = [
    'Stand side-on to a box and put the nearer foot on it.',
    'Ponte de lado a un cajón y apoya en él el pie más cercano.',
    'Fique de lado para uma caixa e apoie nela o pé mais próximo.',
];

const STRAIGHTEN_TOP_LEG: Translated = [
    'Straighten the top leg to come back up.',
    'Estira la pierna de apoyo para volver a subir.',
    'Estenda a perna de apoio para voltar a subir.',
];

export const stepUp = defineFamily({
    id: 'step-up',
    pattern: 'lunge',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['hamstrings', 'calves', 'abductors'],
    strains: ['knee'],
    level: 'beginner',
    position: 'standing',
    stance: 'singleLeg',
    side: 'one',
    measure: 'reps',
    defaults: PER_SIDE,
    steps: {
        hold: HANDS_ON_HIPS,
        stance: [
            'Face a knee-high box and put one whole foot on it.',
            'Ponte frente a un cajón a la altura de la rodilla y apoya en él un pie entero.',
            'Fique de frente para uma caixa na altura do joelho e apoie nela um pé inteiro.',
        ],
        move: [
            'Push through that foot until you stand tall on the box.',
            'Empuja con ese pie hasta enderezarte sobre el cajón.',
            'Empurre com esse pé até endireitar o corpo sobre a caixa.',
        ],
        finish: [
            'Lower the other foot slowly back to the floor.',
            'Baja despacio el otro pie hasta el suelo.',
            'Desça o outro pé devagar até o chão.',
        ],
    },
    cue: [
        'The top leg does all the work.',
        'La pierna de arriba hace todo el trabajo.',
        'A perna de cima faz todo o trabalho.',
    ],
    mistake: [
        'Bouncing off the lower foot.',
        'Impulsarse con el pie de abajo.',
        'Pegar impulso com o pé de baixo.',
    ],
    variants: [
        {
            id: 'step-up',
            name: ['Step-up', 'Subida al cajón', 'Subida na caixa'],
            aka: [
                'Box step-up; Bench step-up; Bodyweight step-up',
                'Subida al banco; Step up',
                'Subida no banco; Subida no caixote; Step up',
            ],
            equipment: ['box'],
            commonness: 2,
        },
        {
            id: 'dumbbell-step-up',
            name: [
                'Dumbbell step-up',
                'Subida al cajón con mancuernas',
                'Subida na caixa com halteres',
            ],
            aka: [
                'Weighted step-up',
                'Subida al banco con mancuernas',
                'Subida no banco com halteres',
            ],
            equipment: ['dumbbell', 'box'],
            commonness: 2,
            steps: { hold: DUMBBELLS_AT_SIDES },
        },
        {
            id: 'barbell-step-up',
            name: ['Barbell step-up', 'Subida al cajón con barra', 'Subida na caixa com barra'],
            equipment: ['barbell', 'rack', 'box'],
            strains: ['knee', 'lowerBack'],
            level: 'intermediate',
            steps: { hold: BAR_ON_BACK },
        },
        {
            id: 'goblet-step-up',
            name: [
                'Goblet step-up',
                'Subida al cajón con pesa rusa',
                'Subida na caixa com kettlebell',
            ],
            aka: ['Kettlebell step-up', 'Step up goblet', 'Step up goblet'],
            equipment: ['kettlebell', 'box'],
            steps: { hold: KETTLEBELL_GOBLET },
        },
        {
            id: 'one-arm-overhead-step-up',
            name: [
                'One-arm overhead step-up',
                'Subida al cajón con mancuerna sobre la cabeza',
                'Subida na caixa com halter acima da cabeça',
            ],
            equipment: ['dumbbell', 'box'],
            commonness: 4,
            secondaryMuscles: ['frontDelts', 'obliques', 'hamstrings'],
            strains: ['knee', 'shoulder'],
            level: 'advanced',
            steps: { hold: DUMBBELL_OVERHEAD },
        },
        {
            id: 'step-up-with-knee-raise',
            name: [
                'Step-up with knee raise',
                'Subida al cajón con rodilla arriba',
                'Subida na caixa com elevação de joelho',
            ],
            aka: [
                'Step-up with knee drive',
                'Step up con elevación de rodilla',
                'Step up com joelhada',
            ],
            equipment: ['box'],
            secondaryMuscles: ['hipFlexors', 'hamstrings', 'calves'],
            steps: {
                move: [
                    'Stand up on that leg and drive the other knee to hip height.',
                    'Sube sobre esa pierna y lleva la otra rodilla a la altura de la cadera.',
                    'Suba sobre essa perna e leve o outro joelho à altura do quadril.',
                ],
            },
        },
        {
            id: 'lateral-step-up',
            name: ['Lateral step-up', 'Subida lateral al cajón', 'Subida lateral na caixa'],
            aka: ['Side step-up', 'Step up lateral', 'Step up lateral'],
            equipment: ['box'],
            secondaryMuscles: ['abductors', 'adductors', 'hamstrings'],
            steps: { stance: SIDE_ON_TO_BOX },
        },
        {
            id: 'dumbbell-lateral-step-up',
            name: [
                'Dumbbell lateral step-up',
                'Subida lateral al cajón con mancuernas',
                'Subida lateral na caixa com halteres',
            ],
            equipment: ['dumbbell', 'box'],
            secondaryMuscles: ['abductors', 'adductors', 'hamstrings'],
            level: 'intermediate',
            steps: { hold: DUMBBELLS_AT_SIDES, stance: SIDE_ON_TO_BOX },
        },
        {
            id: 'crossover-step-up',
            name: ['Crossover step-up', 'Subida cruzada al cajón', 'Subida cruzada na caixa'],
            equipment: ['box'],
            commonness: 4,
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'quads'],
            strains: ['knee', 'hip'],
            level: 'intermediate',
            steps: {
                stance: [
                    'Stand side-on to a low box and cross the far foot in front to put it on top.',
                    'Ponte de lado a un cajón bajo y cruza por delante el pie más lejano para apoyarlo encima.',
                    'Fique de lado para uma caixa baixa e cruze pela frente o pé mais distante para apoiá-lo nela.',
                ],
            },
        },
        {
            id: 'dumbbell-box-step-over',
            name: [
                'Dumbbell box step-over',
                'Paso sobre el cajón con mancuernas',
                'Passagem sobre a caixa com halteres',
            ],
            aka: ['Box step-over', 'Step over con mancuernas', 'Step over com halteres'],
            equipment: ['dumbbell', 'box'],
            level: 'intermediate',
            side: 'alternating',
            defaults: ACCESSORY,
            steps: {
                hold: DUMBBELLS_AT_SIDES,
                finish: [
                    'Step down on the far side, turn around and lead with the other leg.',
                    'Baja por el otro lado, date la vuelta y empieza con la otra pierna.',
                    'Desça do outro lado, vire-se e comece com a outra perna.',
                ],
            },
            mistake: CHEST_DROPS,
        },
        {
            id: 'forward-step-down',
            name: ['Forward step-down', 'Bajada frontal del step', 'Descida frontal do step'],
            aka: ['Step-down; Heel tap; Patrick step', 'Step down', 'Step down'],
            equipment: ['box'],
            mainMuscles: ['quads'],
            secondaryMuscles: ['glutes', 'abductors'],
            steps: {
                stance: [
                    'Stand on one leg at the front edge of a low step.',
                    'Apóyate en una pierna en el borde delantero de un step bajo.',
                    'Apoie-se em uma perna na borda da frente de um step baixo.',
                ],
                move: [
                    'Bend that knee slowly until the other heel taps the floor ahead.',
                    'Flexiona despacio esa rodilla hasta tocar el suelo por delante con el otro talón.',
                    'Flexione esse joelho devagar até o outro calcanhar tocar o chão à frente.',
                ],
                finish: STRAIGHTEN_TOP_LEG,
            },
            cue: KNEE_OVER_FOOT,
        },
        {
            id: 'lateral-step-down',
            name: ['Lateral step-down', 'Bajada lateral del step', 'Descida lateral do step'],
            aka: ['Side step-down; Lateral heel tap', 'Step down lateral', 'Step down lateral'],
            equipment: ['box'],
            steps: {
                stance: ON_STEP_EDGE,
                move: [
                    'Sit back slowly until the free heel taps the floor.',
                    'Lleva la cadera atrás despacio hasta tocar el suelo con el talón libre.',
                    'Leve o quadril para trás devagar até o calcanhar livre tocar o chão.',
                ],
                finish: STRAIGHTEN_TOP_LEG,
            },
            cue: KNEE_OVER_FOOT,
        },
    ],
});
