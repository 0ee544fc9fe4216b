import { defineFamily } from '../../family';
import { COMPOUND, HARD_REPS } from '../doses';
import { FOLDING_AT_HIPS, KNEES_TO_SHOULDERS } from '../phrases/squats';

export const nordicCurl = defineFamily({
    id: 'nordic-curl',
    pattern: 'kneeFlexion',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings'],
    secondaryMuscles: ['glutes', 'calves', 'lowerBack'],
    strains: ['knee'],
    level: 'advanced',
    position: 'kneeling',
    measure: 'reps',
    defaults: HARD_REPS,
    steps: {
        setup: [
            'Kneel on a mat with your ankles held down firmly.',
            'Arrodíllate en una colchoneta con los tobillos bien sujetos.',
            'Ajoelhe-se em um colchonete com os tornozelos bem presos.',
        ],
        help: null,
        lower: [
            'Lean forward from the knees as slowly as you can.',
            'Déjate ir hacia delante desde las rodillas lo más despacio que puedas.',
            'Incline-se à frente a partir dos joelhos o mais devagar que conseguir.',
        ],
        rise: [
            'Pull with your hamstrings to come back upright.',
            'Tira con los isquiotibiales para volver a la vertical.',
            'Puxe com os posteriores de coxa para voltar à vertical.',
        ],
    },
    cue: KNEES_TO_SHOULDERS,
    mistake: FOLDING_AT_HIPS,
    variants: [
        {
            id: 'nordic-hamstring-curl',
            name: ['Nordic hamstring curl', 'Curl nórdico', 'Flexão nórdica'],
            aka: [
                'Nordic curl; Nordics; Natural glute-ham raise; Russian leg curl',
                'Nórdicos; Curl femoral nórdico',
                'Nórdico; Exercício nórdico',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            steps: {
                rise: [
                    'Catch yourself on your hands and push off just enough to come back up.',
                    'Frena con las manos y empuja lo justo para volver a subir.',
                    'Amorteça com as mãos e empurre só o necessário para voltar.',
                ],
            },
        },
        {
            id: 'band-assisted-nordic-curl',
            name: [
                'Band-assisted Nordic curl',
                'Curl nórdico asistido con banda',
                'Flexão nórdica assistida com elástico',
            ],
            equipment: ['band'],
            level: 'intermediate',
            steps: {
                help: [
                    'Pass a band, anchored high behind you, across your chest.',
                    'Pásate por el pecho una banda anclada en alto detrás de ti.',
                    'Passe pelo peito um elástico preso no alto atrás de você.',
                ],
            },
        },
        {
            id: 'glute-ham-raise',
            name: [
                'Glute-ham raise',
                'Elevación glúteo-femoral en GHD',
                'Flexão de joelhos no GHD',
            ],
            aka: ['GHR; GHD raise', 'Glute ham raise; Curl femoral en GHD', 'Glute ham raise'],
            equipment: ['machine'],
            mainMuscles: ['hamstrings', 'glutes'],
            secondaryMuscles: ['calves', 'lowerBack'],
            defaults: COMPOUND,
            steps: {
                setup: [
                    'Kneel on the GHD with your knees behind the pad and your feet against the plate.',
                    'Arrodíllate en el GHD con las rodillas detrás del cojín y los pies contra la placa.',
                    'Ajoelhe-se no GHD com os joelhos atrás do apoio e os pés contra a plataforma.',
                ],
                lower: [
                    'Straighten your knees slowly until your body is level with the floor.',
                    'Extiende las rodillas despacio hasta que el cuerpo quede paralelo al suelo.',
                    'Estenda os joelhos devagar até o corpo ficar paralelo ao chão.',
                ],
            },
        },
    ],
});
