import { defineFamily } from '../../family';
import { BALLISTIC } from '../doses';
import { LONG_SPINE, ROUNDING_FOR_DEPTH } from '../phrases/hinges';
import { HIPS_STILL } from '../phrases/knees';
import { KETTLEBELL_AT_SIDE, TIPPING_SIDEWAYS } from '../phrases/squats';

export const kettlebellPass = defineFamily({
    id: 'kettlebell-pass',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['obliques', 'abs'],
    secondaryMuscles: ['forearms', 'frontDelts'],
    strains: ['wrist'],
    level: 'beginner',
    position: 'standing',
    side: 'one',
    measure: 'reps',
    defaults: BALLISTIC,
    steps: {
        hold: KETTLEBELL_AT_SIDE,
        stance: [
            'Stand tall with your feet hip-width apart.',
            'Ponte de pie con los pies al ancho de la cadera.',
            'Fique em pé com os pés na largura do quadril.',
        ],
        pass: [
            'Circle it around your hips, changing hands in front and behind.',
            'Hazla girar alrededor de la cadera, cambiando de mano por delante y por detrás.',
            'Gire-o ao redor do quadril, trocando de mão na frente e atrás.',
        ],
    },
    cue: HIPS_STILL,
    mistake: TIPPING_SIDEWAYS,
    variants: [
        {
            id: 'kettlebell-around-the-world',
            name: [
                'Kettlebell around the world',
                'Vuelta al mundo con pesa rusa',
                'Volta ao mundo com kettlebell',
            ],
            aka: [
                'Kettlebell slingshot; Around-the-body pass',
                'Pase alrededor del cuerpo',
                'Passagem ao redor do corpo',
            ],
            equipment: ['kettlebell'],
        },
        {
            id: 'kettlebell-figure-8',
            name: ['Kettlebell figure 8', 'Ochos con pesa rusa', 'Oito com kettlebell'],
            aka: [
                'Kettlebell figure eight; Kettlebell pass between the legs',
                'Figura en ocho con kettlebell',
                'Passagem entre as pernas com kettlebell',
            ],
            equipment: ['kettlebell'],
            secondaryMuscles: ['glutes', 'quads', 'forearms', 'lowerBack'],
            strains: ['lowerBack', 'wrist'],
            level: 'intermediate',
            stance: 'wide',
            side: 'both',
            steps: {
                stance: [
                    'Stand wide and sink into a half squat, hips back.',
                    'Separa bien los pies y baja a media sentadilla con la cadera atrás.',
                    'Afaste bem os pés e desça a meio agachamento com o quadril para trás.',
                ],
                pass: [
                    'Pass it between your legs to the other hand, circling each leg in turn.',
                    'Pásala entre las piernas a la otra mano, rodeando una pierna y luego la otra.',
                    'Passe-o entre as pernas para a outra mão, contornando uma perna e depois a outra.',
                ],
            },
            cue: LONG_SPINE,
            mistake: ROUNDING_FOR_DEPTH,
        },
    ],
});
