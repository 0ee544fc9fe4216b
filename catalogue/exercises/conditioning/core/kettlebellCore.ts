import { defineFamily } from '../../family';
import { CHEST_LIFTED, HIPS_LEVEL } from '../advice';
import { REVERSE_HALFWAY } from '../phrases';

export const windmill = defineFamily({
    id: 'windmill',
    pattern: 'trunkRotation',
    muscleGroup: 'core',
    mainMuscles: ['obliques'],
    secondaryMuscles: ['sideDelts', 'hamstrings', 'glutes', 'rotatorCuff'],
    strains: ['shoulder', 'lowerBack'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 6, workS: 35, restS: 60 },
    position: 'standing',
    side: 'one',
    steps: {
        setup: [
            'Lock a kettlebell overhead and turn both feet away from it.',
            'Bloquea una pesa rusa sobre la cabeza y gira los pies hacia el lado contrario.',
            'Trave um kettlebell acima da cabeça e vire os pés para o lado oposto.',
        ],
        hinge: [
            'Push your hip out under the weight and slide your other hand down your leg.',
            'Saca la cadera bajo el peso y baja la otra mano junto a la pierna.',
            'Empurre o quadril para o lado do peso e desça a outra mão rente à perna.',
        ],
        rise: [
            'Stand back up with the top arm still vertical.',
            'Vuelve a subir con el brazo de arriba siempre vertical.',
            'Suba de volta com o braço de cima sempre na vertical.',
        ],
    },
    cue: [
        'Keep your eyes on the weight overhead.',
        'No pierdas de vista el peso de arriba.',
        'Mantenha o olhar no peso de cima.',
    ],
    mistake: [
        'Bending at the waist instead of hinging at the hip.',
        'Doblar la cintura en vez de flexionar la cadera.',
        'Dobrar a cintura em vez de flexionar o quadril.',
    ],
    variants: [
        {
            id: 'kettlebell-windmill',
            name: ['Kettlebell windmill', 'Molino con pesa rusa', 'Moinho com kettlebell'],
            aka: ['Windmill', 'Molino con kettlebell', 'Windmill'],
            equipment: ['kettlebell'],
        },
        {
            id: 'double-kettlebell-windmill',
            name: [
                'Double kettlebell windmill',
                'Molino con dos pesas rusas',
                'Moinho com dois kettlebells',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            level: 'advanced',
            steps: {
                setup: [
                    'Lock one kettlebell overhead and let another hang from your free hand.',
                    'Bloquea una pesa rusa sobre la cabeza y deja otra colgando de la mano libre.',
                    'Trave um kettlebell acima da cabeça e deixe outro pendurado na mão livre.',
                ],
            },
        },
    ],
});

export const kettlebellPass = defineFamily({
    id: 'kettlebell-pass',
    pattern: 'trunkStability',
    muscleGroup: 'core',
    mainMuscles: ['obliques', 'abs'],
    secondaryMuscles: ['forearms', 'frontDelts'],
    strains: ['wrist'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 3, workS: 30, restS: 30 },
    position: 'standing',
    steps: {
        setup: [
            'Stand tall holding a kettlebell in front of your hips.',
            'Ponte de pie con una pesa rusa delante de la cadera.',
            'Fique em pé segurando um kettlebell à frente do quadril.',
        ],
        move: [
            'Pass it around your body, changing hands behind and in front.',
            'Pásala alrededor del cuerpo, cambiando de mano detrás y delante.',
            'Passe-o ao redor do corpo, trocando de mão atrás e na frente.',
        ],
        finish: REVERSE_HALFWAY,
    },
    cue: HIPS_LEVEL,
    mistake: [
        'Letting go before the other hand has the handle.',
        'Soltar antes de que la otra mano tenga el asa.',
        'Soltar antes de a outra mão pegar a alça.',
    ],
    variants: [
        {
            id: 'kettlebell-around-the-world',
            name: [
                'Kettlebell around the world',
                'Vuelta al mundo con pesa rusa',
                'Volta ao mundo com kettlebell',
            ],
            aka: [
                'Kettlebell slingshot; Around the body pass',
                'Pase alrededor del cuerpo',
                'Passagem ao redor do corpo',
            ],
            equipment: ['kettlebell'],
        },
        {
            id: 'kettlebell-figure-8',
            name: ['Kettlebell figure 8', 'Ochos con pesa rusa', 'Oito com kettlebell'],
            aka: [
                'Kettlebell pass between the legs; Figure eight',
                'Ocho entre las piernas',
                'Passagem entre as pernas',
            ],
            equipment: ['kettlebell'],
            secondaryMuscles: ['forearms', 'glutes', 'quads'],
            strains: ['lowerBack', 'wrist'],
            level: 'intermediate',
            position: 'bentOver',
            steps: {
                setup: [
                    'Take a wide half squat with a flat back and a kettlebell in one hand.',
                    'Colócate en media sentadilla amplia, con la espalda recta y una pesa rusa en una mano.',
                    'Fique em meio agachamento aberto, com as costas retas e um kettlebell em uma mão.',
                ],
                move: [
                    'Pass it between your legs to the other hand, circling each leg in turn.',
                    'Pásala entre las piernas a la otra mano, rodeando una pierna y luego la otra.',
                    'Passe-o entre as pernas para a outra mão, contornando uma perna de cada vez.',
                ],
            },
            cue: CHEST_LIFTED,
        },
    ],
});
