import { defineFamily } from '../../family';
import { MODERATE } from '../doses';

export const legPress = defineFamily({
    id: 'leg-press',
    pattern: 'squat',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings'],
    strains: ['knee', 'hip'],
    level: 'beginner',
    position: 'seated',
    measure: 'reps',
    defaults: MODERATE,
    steps: {
        setup: [
            'Sit in the leg press with your back and hips against the pads.',
            'Siéntate en la prensa con la espalda y la cadera pegadas al respaldo.',
            'Sente-se no leg press com as costas e o quadril colados no encosto.',
        ],
        feet: [
            'Place your feet shoulder-width apart in the middle of the platform.',
            'Apoya los pies en el centro de la plataforma, al ancho de los hombros.',
            'Apoie os pés no meio da plataforma, na largura dos ombros.',
        ],
        lower: [
            'Release the safeties and lower the platform until your knees reach at least a right angle.',
            'Quita los seguros y baja la plataforma hasta flexionar las rodillas al menos 90 grados.',
            'Solte as travas e desça a plataforma até flexionar os joelhos pelo menos 90 graus.',
        ],
        press: [
            'Press until your legs are almost straight.',
            'Empuja hasta casi estirar las piernas.',
            'Empurre até quase estender as pernas.',
        ],
    },
    cue: [
        'Push through your whole foot.',
        'Empuja con toda la planta del pie.',
        'Empurre com o pé inteiro.',
    ],
    mistake: [
        'Going so deep that the hips curl off the pad.',
        'Flexionar tanto que la cadera se despegue del respaldo.',
        'Flexionar tanto que o quadril descole do encosto.',
    ],
    variants: [
        {
            id: 'leg-press',
            name: ['Leg press', 'Prensa de piernas', 'Leg press 45°'],
            aka: [
                '45-degree leg press; Machine leg press; Incline leg press; Sled leg press',
                'Prensa; Prensa inclinada; Press de piernas; Prensa 45',
                'Leg press; Leg 45; Prensa de pernas',
            ],
            equipment: ['machine'],
            commonness: 1,
        },
    ],
});
