import { defineFamily } from '../../family';
import { MAX_STRENGTH } from '../doses';

export const deadlift = defineFamily({
    id: 'deadlift',
    pattern: 'hinge',
    muscleGroup: 'back',
    mainMuscles: ['glutes', 'hamstrings', 'lowerBack'],
    secondaryMuscles: ['quads', 'traps', 'lats', 'forearms'],
    strains: ['lowerBack', 'hip'],
    level: 'intermediate',
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    defaults: MAX_STRENGTH,
    steps: {
        setup: null,
        stance: [
            'Stand with your feet hip-width apart and the bar over your midfoot.',
            'Colócate con los pies al ancho de la cadera y la barra sobre la mitad del pie.',
            'Fique com os pés na largura do quadril e a barra sobre o meio dos pés.',
        ],
        grip: [
            'Hinge down, grip the bar just outside your legs and flatten your back.',
            'Lleva la cadera atrás, agarra la barra por fuera de las piernas y pon la espalda recta.',
            'Leve o quadril para trás, segure a barra por fora das pernas e alinhe a coluna.',
        ],
        lift: [
            'Brace, push the floor away and stand tall with the bar close to your legs.',
            'Aprieta el abdomen, empuja el suelo y sube con la barra pegada a las piernas.',
            'Contraia o abdômen, empurre o chão e suba com a barra rente às pernas.',
        ],
        lower: [
            'Send your hips back, then bend your knees to set the bar down.',
            'Lleva la cadera atrás y luego flexiona las rodillas para apoyar la barra.',
            'Leve o quadril para trás e depois flexione os joelhos para apoiar a barra.',
        ],
    },
    cue: ['Push the floor away.', 'Empuja el suelo con los pies.', 'Empurre o chão com os pés.'],
    mistake: [
        'Rounding the lower back as the lift starts.',
        'Redondear la zona lumbar al iniciar el tirón.',
        'Arredondar a lombar no início da puxada.',
    ],
    variants: [
        {
            id: 'barbell-deadlift',
            name: ['Barbell deadlift', 'Peso muerto con barra', 'Levantamento terra com barra'],
            aka: [
                'Deadlift; Conventional deadlift; DL; Dead lift',
                'Peso muerto; Peso muerto convencional',
                'Levantamento terra; Terra; Terra convencional; Peso morto',
            ],
            equipment: ['barbell'],
            commonness: 1,
        },
    ],
});
