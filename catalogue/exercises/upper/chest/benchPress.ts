import { defineFamily } from '../../family';
import { lieFlat } from '../phrases/positions';
import { heavySets } from '../sets';

export const benchPress = defineFamily({
    id: 'bench-press',
    pattern: 'horizontalPush',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts', 'triceps'],
    strains: ['shoulder', 'elbow', 'wrist'],
    level: 'intermediate',
    defaults: heavySets,
    position: 'flatBench',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Keep your shoulder blades pinned to the bench.',
        'Mantén los omóplatos clavados en el banco.',
        'Mantenha as escápulas presas no banco.',
    ],
    mistake: [
        'Bouncing the bar off the chest.',
        'Hacer rebotar la barra en el pecho.',
        'Quicar a barra no peito.',
    ],
    steps: {
        setup: lieFlat,
        hold: [
            'Grip the bar a little wider than your shoulders and unrack it to straight arms.',
            'Toma la barra con las manos algo más separadas que los hombros y sácala del soporte con los brazos extendidos.',
            'Segure a barra com as mãos um pouco além da largura dos ombros e tire-a do suporte com os braços estendidos.',
        ],
        lower: [
            'Lower the bar to your mid-chest, elbows about 45° from your ribs.',
            'Baja la barra al centro del pecho con los codos a unos 45° del torso.',
            'Desça a barra até o meio do peito com os cotovelos a cerca de 45° do tronco.',
        ],
        press: [
            'Press the bar back up until your arms are straight over your shoulders.',
            'Empuja la barra hasta extender los brazos sobre los hombros.',
            'Empurre a barra até estender os braços acima dos ombros.',
        ],
    },
    variants: [
        {
            id: 'barbell-bench-press',
            name: ['Barbell bench press', 'Press de banca con barra', 'Supino reto com barra'],
            aka: [
                'Bench press; Bench; Flat bench press; Flat barbell bench press; BP',
                'Press de banca; Press banca; Press plano; Press de pecho con barra',
                'Supino; Supino reto; Supino plano',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 1,
            level: 'beginner',
        },
    ],
});
