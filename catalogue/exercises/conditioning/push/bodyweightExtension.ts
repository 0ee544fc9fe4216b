import { defineFamily } from '../../family';
import { HIPS_SAG } from '../advice';
import { LEAN_ON_STRAPS, PRESS_TO_STRAIGHT } from './phrases';

export const bodyweightTricepsExtension = defineFamily({
    id: 'bodyweight-triceps-extension',
    pattern: 'elbowExtension',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps'],
    secondaryMuscles: ['abs', 'lats'],
    strains: ['elbow', 'shoulder'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
    position: 'plank',
    steps: {
        setup: [
            'Grip a waist-high bar and step back until your body leans in one line.',
            'Agarra una barra a la altura de la cintura y retrocede hasta inclinar el cuerpo en línea.',
            'Segure uma barra na altura da cintura e recue até o corpo ficar inclinado e reto.',
        ],
        lower: [
            'Bend only your elbows and let your head dip just under the bar.',
            'Flexiona solo los codos y pasa la cabeza justo por debajo de la barra.',
            'Flexione só os cotovelos e passe a cabeça logo abaixo da barra.',
        ],
        press: PRESS_TO_STRAIGHT,
    },
    cue: [
        'Keep your elbows shoulder-width apart.',
        'Mantén los codos al ancho de los hombros.',
        'Mantenha os cotovelos na largura dos ombros.',
    ],
    mistake: HIPS_SAG,
    variants: [
        {
            id: 'bodyweight-triceps-extension',
            name: [
                'Bodyweight triceps extension',
                'Extensión de tríceps con peso corporal',
                'Tríceps testa com peso do corpo',
            ],
            aka: [
                'Bodyweight skull crusher; Body triceps press; Bodyweight overhead triceps extension',
                'Rompecráneos en barra fija',
                'Extensão de tríceps na barra',
            ],
            equipment: ['bodyweight', 'smith'],
        },
        {
            id: 'suspension-triceps-extension',
            name: ['Suspension triceps extension', 'Extensión de tríceps en TRX', 'Tríceps no TRX'],
            aka: [
                'TRX triceps press; Ring triceps extension',
                'Tríceps en suspensión',
                'Tríceps na fita de suspensão',
            ],
            equipment: ['suspension'],
            steps: {
                setup: LEAN_ON_STRAPS,
                lower: [
                    'Bend only your elbows until your hands are beside your forehead.',
                    'Flexiona solo los codos hasta tener las manos junto a la frente.',
                    'Flexione só os cotovelos até as mãos chegarem ao lado da testa.',
                ],
            },
        },
        {
            id: 'sphinx-push-up',
            name: ['Sphinx push-up', 'Flexiones esfinge', 'Flexão esfinge'],
            aka: [
                'Body-up; Plank triceps extension; Plank-to-elbow extension',
                'Extensión de tríceps en plancha',
                'Tríceps na prancha',
            ],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 8, workS: 30, restS: 60 },
            steps: {
                setup: [
                    'Start in a forearm plank with your palms flat and your elbows just ahead of your shoulders.',
                    'Colócate en plancha de antebrazos, con las palmas apoyadas y los codos algo adelantados.',
                    'Fique em prancha de antebraços, com as palmas no chão e os cotovelos um pouco à frente.',
                ],
                lower: [
                    'Press through your palms to lift both elbows at once.',
                    'Empuja con las palmas para despegar los dos codos a la vez.',
                    'Empurre com as palmas para tirar os dois cotovelos do chão ao mesmo tempo.',
                ],
                press: [
                    'Lower your elbows softly to the floor.',
                    'Vuelve a apoyar los codos con suavidad.',
                    'Volte a apoiar os cotovelos com suavidade.',
                ],
            },
        },
    ],
});
