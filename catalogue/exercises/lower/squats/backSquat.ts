import { defineFamily } from '../../family';
import { COMPOUND, STRENGTH } from '../doses';
import { SQUAT_DOWN } from '../phrases/squats';
import { SHOULDER_WIDTH } from '../phrases/stances';

export const backSquat = defineFamily({
    id: 'back-squat',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings', 'lowerBack', 'abs'],
    strains: ['knee', 'hip', 'lowerBack'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: STRENGTH,
    steps: {
        setup: null,
        hold: [
            'Take the bar from the rack on your upper back and step clear.',
            'Saca la barra del soporte sobre la parte alta de la espalda y sepárate un paso.',
            'Tire a barra do suporte apoiada no trapézio e afaste-se um passo.',
        ],
        stance: SHOULDER_WIDTH,
        brace: [
            'Take a deep breath and brace your trunk.',
            'Toma aire y aprieta el abdomen.',
            'Puxe o ar e contraia o abdômen.',
        ],
        lower: SQUAT_DOWN,
        rise: [
            'Drive back up, raising your hips and chest together.',
            'Sube con fuerza, elevando la cadera y el pecho a la vez.',
            'Suba com força, elevando o quadril e o peito juntos.',
        ],
    },
    cue: [
        'Keep the bar over the middle of your feet.',
        'Mantén la barra sobre la mitad del pie.',
        'Mantenha a barra na linha do meio dos pés.',
    ],
    mistake: [
        'Letting the knees cave in on the way up.',
        'Dejar que las rodillas se vayan hacia dentro al subir.',
        'Deixar os joelhos caírem para dentro na subida.',
    ],
    variants: [
        {
            id: 'barbell-back-squat',
            name: ['Barbell back squat', 'Sentadilla con barra', 'Agachamento livre com barra'],
            aka: [
                'Squat; Barbell squat; Back squat; High-bar squat; Olympic squat; Barbell full squat',
                'Sentadilla; Sentadilla trasera; Sentadilla libre; Sentadilla con barra alta',
                'Agachamento; Agachamento livre; Agachamento com barra; Agachamento costas',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 1,
            defaults: COMPOUND,
        },
    ],
});
