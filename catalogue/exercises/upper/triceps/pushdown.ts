import { defineFamily } from '../../family';
import { faceHighPulley } from '../phrases/cables';
import { onlyForearmMoves } from '../phrases/coaching';
import { isolationSets } from '../sets';

export const pushdown = defineFamily({
    id: 'pushdown',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: [],
    strains: ['elbow'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: onlyForearmMoves,
    mistake: [
        'Leaning over the weight and pushing with the shoulder.',
        'Echarse encima del peso y empujar con el hombro.',
        'Jogar o corpo sobre a carga e empurrar com o ombro.',
    ],
    steps: {
        setup: faceHighPulley,
        hold: [
            'Take a straight bar overhand and tuck your elbows against your sides.',
            'Toma la barra recta con agarre prono y pega los codos a los costados.',
            'Segure a barra reta com pegada pronada e cole os cotovelos no corpo.',
        ],
        push: [
            'Push down until your elbows are fully straight.',
            'Empuja hacia abajo hasta extender los codos por completo.',
            'Empurre para baixo até estender totalmente os cotovelos.',
        ],
        back: [
            'Let your hands rise slowly to chest height.',
            'Deja que las manos suban despacio hasta la altura del pecho.',
            'Deixe as mãos subirem devagar até a altura do peito.',
        ],
    },
    variants: [
        {
            id: 'cable-triceps-pushdown',
            name: ['Cable triceps pushdown', 'Extensión de tríceps en polea', 'Tríceps na polia'],
            aka: [
                'Triceps pushdown; Tricep pushdown; Straight-bar pushdown; Triceps pressdown; Cable triceps extension',
                'Jalón de tríceps; Tríceps en polea alta; Tríceps con polea',
                'Tríceps pulley; Tríceps na polia com barra reta; Extensão de tríceps no cabo',
            ],
            equipment: ['cable'],
            commonness: 1,
        },
    ],
});
