import { defineFamily } from '../../family';
import { MODERATE } from '../doses';
import { ARCHING_FOR_HEIGHT, SQUEEZE_AND_LOWER } from '../phrases/hips';

export const hipThrust = defineFamily({
    id: 'hip-thrust',
    pattern: 'hipExtension',
    muscleGroup: 'glutes',
    mainMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings', 'quads', 'adductors'],
    strains: ['hip'],
    level: 'beginner',
    position: 'supine',
    measure: 'reps',
    defaults: MODERATE,
    steps: {
        setup: [
            'Sit on the floor with your shoulder blades against the edge of a bench.',
            'Siéntate en el suelo con los omóplatos contra el borde de un banco.',
            'Sente-se no chão com as escápulas apoiadas na borda de um banco.',
        ],
        load: null,
        feet: [
            'Bend your knees and plant your feet hip-width apart.',
            'Flexiona las rodillas y apoya los pies al ancho de la cadera.',
            'Flexione os joelhos e apoie os pés na largura do quadril.',
        ],
        lift: [
            'Drive your hips up until your trunk is level with the floor.',
            'Sube la cadera hasta que el tronco quede paralelo al suelo.',
            'Eleve o quadril até o tronco ficar paralelo ao chão.',
        ],
        lower: SQUEEZE_AND_LOWER,
    },
    cue: [
        'Chin tucked, ribs down.',
        'Mentón recogido y costillas abajo.',
        'Queixo recolhido e costelas para baixo.',
    ],
    mistake: ARCHING_FOR_HEIGHT,
    variants: [
        {
            id: 'barbell-hip-thrust',
            name: ['Barbell hip thrust', 'Hip thrust con barra', 'Elevação pélvica com barra'],
            aka: [
                'Hip thrust',
                'Hip thrust; Empuje de cadera con barra',
                'Elevação pélvica; Elevação de quadril com barra; Hip thrust com barra',
            ],
            equipment: ['barbell', 'bench'],
            commonness: 1,
            level: 'intermediate',
            steps: {
                load: [
                    'Roll the padded bar into the crease of your hips and hold it steady.',
                    'Coloca la barra con almohadilla sobre el pliegue de la cadera y sujétala.',
                    'Posicione a barra com protetor na dobra do quadril e segure-a firme.',
                ],
            },
        },
    ],
});
