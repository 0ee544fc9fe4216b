import { defineFamily } from '../../family';

export const burpee = defineFamily({
    id: 'burpee',
    pattern: 'conditioning',
    muscleGroup: 'fullBody',
    mainMuscles: ['quads', 'chest'],
    secondaryMuscles: ['glutes', 'triceps', 'frontDelts', 'abs', 'calves'],
    strains: ['wrist', 'shoulder', 'knee', 'ankle'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 40, restS: 60 },
    position: 'standing',
    steps: {
        setup: null,
        drop: [
            'Squat, put your hands on the floor and jump your feet back.',
            'Agáchate, apoya las manos en el suelo y lleva los pies atrás de un salto.',
            'Agache, apoie as mãos no chão e jogue os pés para trás com um salto.',
        ],
        floor: [
            'Lower your chest to the floor and press back up.',
            'Baja el pecho al suelo y empuja para subir.',
            'Desça o peito até o chão e empurre para subir.',
        ],
        recover: [
            'Jump your feet in towards your hands.',
            'Acerca los pies a las manos de un salto.',
            'Salte trazendo os pés para perto das mãos.',
        ],
        finish: [
            'Stand and jump with your arms overhead.',
            'Levántate y salta con los brazos arriba.',
            'Levante-se e salte com os braços para cima.',
        ],
    },
    cue: [
        'Find a rhythm that you can keep to the end.',
        'Busca un ritmo que puedas mantener hasta el final.',
        'Encontre um ritmo que você consiga manter até o fim.',
    ],
    mistake: [
        'Letting the lower back collapse as the feet go back.',
        'Hundir la zona lumbar al llevar los pies atrás.',
        'Deixar a lombar afundar ao levar os pés para trás.',
    ],
    variants: [
        {
            id: 'burpee',
            name: ['Burpee', 'Burpee', 'Burpee'],
            aka: ['Burpees; Chest-to-floor burpee', 'Burpees; Burpi', 'Burpees; Burpee completo'],
            equipment: ['bodyweight'],
            commonness: 1,
        },
        {
            id: 'burpee-broad-jump',
            name: ['Burpee broad jump', 'Burpee con salto largo', 'Burpee com salto em distância'],
            aka: [
                'Hyrox burpee; BBJ; Burpee long jump',
                'Burpee con salto de longitud; Burpee con salto horizontal',
                'Burpee com salto horizontal; Burpee com salto em comprimento',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            measure: 'distance',
            defaults: { sets: 4, distanceM: 20, workS: 70, restS: 60 },
            steps: {
                finish: [
                    'Swing your arms, jump forward off both feet and start the next rep where you land.',
                    'Impúlsate con los brazos, salta hacia delante con ambos pies y repite donde caigas.',
                    'Balance os braços, salte para a frente com os dois pés e repita onde aterrissar.',
                ],
            },
        },
    ],
});
