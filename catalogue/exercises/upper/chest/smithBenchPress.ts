import { defineFamily } from '../../family';
import { smithBenchGrip } from '../phrases/grips';
import { lieDecline, lieFlat, lieIncline } from '../phrases/positions';
import { compoundSets } from '../sets';

export const smithBenchPress = defineFamily({
    id: 'smith-bench-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts', 'triceps'],
    strains: ['shoulder', 'elbow', 'wrist'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'flatBench',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        "Check the bench's position with the empty bar first.",
        'Comprueba la posición del banco primero con la barra vacía.',
        'Confira a posição do banco primeiro com a barra vazia.',
    ],
    mistake: [
        'Lying so that the bar comes down towards the neck.',
        'Colocarse de forma que la barra baje hacia el cuello.',
        'Posicionar-se de forma que a barra desça em direção ao pescoço.',
    ],
    steps: {
        rig: [
            'Set the safety stops, and line up so that the bar will come down over your mid-chest.',
            'Ajusta los topes de seguridad y sitúate de modo que la barra baje al centro del pecho.',
            'Ajuste as travas de segurança e posicione-se para a barra descer no meio do peito.',
        ],
        setup: lieFlat,
        hold: smithBenchGrip,
        lower: [
            'Lower the bar until it brushes your chest.',
            'Baja la barra hasta rozar el pecho.',
            'Desça a barra até encostar de leve no peito.',
        ],
        press: [
            'Press it up the rails until your arms are straight.',
            'Empújala por las guías hasta extender los brazos.',
            'Empurre-a pelos trilhos até estender os braços.',
        ],
    },
    variants: [
        {
            id: 'smith-machine-bench-press',
            name: [
                'Smith machine bench press',
                'Press de banca en máquina Smith',
                'Supino reto no Smith',
            ],
            aka: ['Smith bench', 'Press de banca en multipower', 'Supino na barra guiada'],
            equipment: ['smith', 'bench'],
            commonness: 2,
        },
        {
            id: 'incline-smith-machine-bench-press',
            name: [
                'Incline Smith machine bench press',
                'Press inclinado en máquina Smith',
                'Supino inclinado no Smith',
            ],
            aka: [
                'Smith incline press',
                'Press inclinado en multipower',
                'Supino inclinado na barra guiada',
            ],
            equipment: ['smith', 'bench'],
            commonness: 2,
            position: 'inclineBench',
            steps: {
                setup: lieIncline,
                rig: [
                    'Set the safety stops, and line up so that the bar will come down over your upper chest.',
                    'Ajusta los topes de seguridad y sitúate de modo que la barra baje a la parte alta del pecho.',
                    'Ajuste as travas de segurança e posicione-se para a barra descer na parte alta do peito.',
                ],
            },
        },
        {
            id: 'decline-smith-machine-bench-press',
            name: [
                'Decline Smith machine bench press',
                'Press declinado en máquina Smith',
                'Supino declinado no Smith',
            ],
            aka: [
                'Decline Smith press',
                'Press declinado en multipower',
                'Supino declinado na barra guiada',
            ],
            equipment: ['smith', 'bench'],
            level: 'intermediate',
            position: 'declineBench',
            steps: {
                setup: lieDecline,
                rig: [
                    'Set the safety stops, and line up so that the bar will come down over your lower chest.',
                    'Ajusta los topes de seguridad y sitúate de modo que la barra baje a la parte baja del pecho.',
                    'Ajuste as travas de segurança e posicione-se para a barra descer na parte baixa do peito.',
                ],
            },
        },
        {
            id: 'reverse-grip-smith-machine-bench-press',
            name: [
                'Reverse-grip Smith machine bench press',
                'Press de banca en máquina Smith con agarre supino',
                'Supino no Smith com pegada invertida',
            ],
            equipment: ['smith', 'bench'],
            commonness: 4,
            level: 'intermediate',
            grip: 'underhand',
            steps: {
                hold: [
                    'Take the Smith bar underhand, thumbs wrapped round it, and twist it off the hooks.',
                    'Toma la barra de la Smith con agarre supino, rodeándola con los pulgares, y gírala para liberarla.',
                    'Segure a barra do Smith com pegada supinada, envolvendo-a com os polegares, e gire-a para destravar.',
                ],
            },
        },
    ],
});
