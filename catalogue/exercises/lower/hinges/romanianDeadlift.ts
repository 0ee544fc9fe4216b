import { defineFamily } from '../../family';
import { MODERATE } from '../doses';

export const romanianDeadlift = defineFamily({
    id: 'romanian-deadlift',
    pattern: 'hinge',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['lowerBack', 'adductors', 'forearms'],
    strains: ['lowerBack', 'hip'],
    level: 'intermediate',
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    defaults: MODERATE,
    steps: {
        hold: [
            'Hold the bar against your thighs with an overhand grip.',
            'Sujeta la barra delante de los muslos con agarre prono.',
            'Segure a barra à frente das coxas com pegada pronada.',
        ],
        stance: [
            'Stand with your feet hip-width apart and your knees soft.',
            'Separa los pies al ancho de la cadera, con las rodillas algo flexionadas.',
            'Afaste os pés na largura do quadril, com os joelhos levemente flexionados.',
        ],
        lower: [
            'Push your hips back with a flat back until your hamstrings are well stretched.',
            'Lleva la cadera atrás con la espalda recta hasta notar un buen estiramiento en los isquiotibiales.',
            'Leve o quadril para trás com a coluna reta até alongar bem os posteriores de coxa.',
        ],
        rise: [
            'Drive your hips forward to stand tall.',
            'Lleva la cadera hacia delante hasta enderezarte.',
            'Leve o quadril para a frente até endireitar o corpo.',
        ],
    },
    cue: [
        'Hips go back, not down.',
        'La cadera va hacia atrás, no hacia abajo.',
        'O quadril vai para trás, não para baixo.',
    ],
    mistake: [
        'Rounding the back to get lower.',
        'Redondear la espalda para bajar más.',
        'Arredondar as costas para descer mais.',
    ],
    variants: [
        {
            id: 'barbell-romanian-deadlift',
            name: [
                'Barbell Romanian deadlift',
                'Peso muerto rumano con barra',
                'Levantamento terra romeno com barra',
            ],
            aka: [
                'Romanian deadlift; RDL; Barbell RDL',
                'Peso muerto rumano; PMR',
                'Terra romeno; Peso morto romeno',
            ],
            equipment: ['barbell'],
            commonness: 1,
        },
    ],
});
