import { defineFamily } from '../../family';
import { dumbbellsOverChest } from '../phrases/grips';
import { lieFlat } from '../phrases/positions';
import { isolationSets } from '../sets';

export const dumbbellFly = defineFamily({
    id: 'dumbbell-fly',
    pattern: 'chestFly',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts'],
    strains: ['shoulder'],
    level: 'beginner',
    defaults: isolationSets,
    position: 'flatBench',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Fix the elbow angle and move only at the shoulder.',
        'Fija el ángulo del codo y mueve solo el hombro.',
        'Trave o ângulo do cotovelo e mova só o ombro.',
    ],
    mistake: [
        'Going so deep that the front of the shoulder takes the strain.',
        'Bajar tanto que la tensión pase a la parte delantera del hombro.',
        'Descer tanto que a tensão passe para a frente do ombro.',
    ],
    steps: {
        setup: lieFlat,
        hold: dumbbellsOverChest,
        open: [
            'With your elbows slightly bent, open your arms in a wide arc until your chest stretches.',
            'Con los codos algo flexionados, abre los brazos en arco hasta sentir que el pecho se estira.',
            'Com os cotovelos levemente flexionados, abra os braços em arco até sentir o peito alongar.',
        ],
        close: [
            'Squeeze your chest to bring the dumbbells back together along the same arc.',
            'Aprieta el pecho para volver a juntar las mancuernas por el mismo arco.',
            'Contraia o peito para juntar os halteres de novo pelo mesmo arco.',
        ],
    },
    variants: [
        {
            id: 'dumbbell-fly',
            name: ['Dumbbell fly', 'Aperturas con mancuernas', 'Crucifixo reto com halteres'],
            aka: [
                'Dumbbell chest fly; Dumbbell flyes; Flat dumbbell fly; Chest fly',
                'Aperturas planas; Cristos con mancuernas; Aperturas de pecho',
                'Crucifixo; Aberturas com halteres',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
        },
    ],
});
