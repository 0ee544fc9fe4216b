import { defineFamily } from '../../family';
import { lieFlat, lieIncline } from '../phrases/positions';
import { compoundSets } from '../sets';

export const dumbbellBenchPress = defineFamily({
    id: 'dumbbell-bench-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts', 'triceps'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'flatBench',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Keep the wrist stacked over the elbow all the way.',
        'Mantén la muñeca alineada sobre el codo en todo el recorrido.',
        'Mantenha o punho alinhado sobre o cotovelo em todo o movimento.',
    ],
    mistake: [
        'Letting the shoulder roll forward at the top.',
        'Dejar que el hombro se adelante al llegar arriba.',
        'Deixar o ombro ir para a frente no topo.',
    ],
    steps: {
        setup: lieFlat,
        hold: [
            'Hold two dumbbells above your shoulders on straight arms, palms towards your feet.',
            'Sostén dos mancuernas sobre los hombros con los brazos extendidos y las palmas hacia los pies.',
            'Segure dois halteres acima dos ombros com os braços estendidos e as palmas voltadas para os pés.',
        ],
        lower: [
            'Lower the dumbbells to the sides of your chest, elbows about 45° from your ribs.',
            'Baja las mancuernas a los lados del pecho con los codos a unos 45° del torso.',
            'Desça os halteres até as laterais do peito com os cotovelos a cerca de 45° do tronco.',
        ],
        press: [
            'Press up and slightly inwards until your arms are straight.',
            'Empuja hacia arriba y un poco hacia dentro hasta extender los brazos.',
            'Empurre para cima e um pouco para dentro até estender os braços.',
        ],
    },
    variants: [
        {
            id: 'dumbbell-bench-press',
            name: [
                'Dumbbell bench press',
                'Press de banca con mancuernas',
                'Supino reto com halteres',
            ],
            aka: [
                'Dumbbell chest press; Flat dumbbell press; Flat dumbbell bench press',
                'Press plano con mancuernas; Press de pecho con mancuernas',
                'Supino com halteres; Supino plano com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 1,
        },
        {
            id: 'incline-dumbbell-bench-press',
            name: [
                'Incline dumbbell bench press',
                'Press inclinado con mancuernas',
                'Supino inclinado com halteres',
            ],
            aka: [
                'Incline dumbbell press; Incline dumbbell chest press',
                'Press de banca inclinado con mancuernas; Press superior con mancuernas',
                'Supino 45 com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 1,
            position: 'inclineBench',
            steps: { setup: lieIncline },
        },
    ],
});
