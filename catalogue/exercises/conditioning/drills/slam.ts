import { defineFamily } from '../../family';

export const slam = defineFamily({
    id: 'slam',
    pattern: 'throw',
    muscleGroup: 'fullBody',
    mainMuscles: ['abs', 'lats'],
    secondaryMuscles: ['frontDelts', 'triceps', 'quads', 'glutes'],
    strains: ['shoulder', 'lowerBack'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 30, restS: 60 },
    position: 'standing',
    steps: {
        setup: [
            'Stand with your feet shoulder-width apart, holding a ball that does not bounce.',
            'De pie, con los pies al ancho de los hombros, sujeta un balón que no rebote.',
            'Em pé, com os pés na largura dos ombros, segure uma bola que não quique.',
        ],
        lift: [
            'Reach tall with the ball overhead.',
            'Estírate con el balón sobre la cabeza.',
            'Estenda o corpo com a bola acima da cabeça.',
        ],
        strike: [
            'Throw it at the floor in front of you as hard as you can.',
            'Lánzalo contra el suelo, delante de ti, con toda tu fuerza.',
            'Arremesse-a no chão à sua frente com toda a força.',
        ],
        finish: [
            'Pick it up with a flat back and repeat.',
            'Recógelo con la espalda recta y repite.',
            'Pegue-a com as costas retas e repita.',
        ],
    },
    cue: [
        'Put your trunk and hips into it, not just your arms.',
        'Usa el tronco y la cadera, no solo los brazos.',
        'Use o tronco e o quadril, não só os braços.',
    ],
    mistake: [
        'Leaning back at the top.',
        'Arquearse hacia atrás al subir los brazos.',
        'Arquear-se para trás ao subir os braços.',
    ],
    variants: [
        {
            id: 'medicine-ball-slam',
            name: ['Medicine ball slam', 'Golpe de balón al suelo', 'Arremesso de bola no chão'],
            aka: [
                'Ball slam; Slam ball; Overhead slam',
                'Slam con balón medicinal; Azote de balón',
                'Slam ball; Slam com medicine ball',
            ],
            equipment: ['medicineBall'],
            commonness: 2,
        },
        {
            id: 'rotational-medicine-ball-slam',
            name: [
                'Rotational medicine ball slam',
                'Golpe de balón al suelo con giro',
                'Arremesso de bola no chão com rotação',
            ],
            aka: ['Rainbow slam; Side slam', 'Slam lateral', 'Slam lateral'],
            equipment: ['medicineBall'],
            mainMuscles: ['obliques', 'lats'],
            level: 'intermediate',
            side: 'alternating',
            steps: {
                strike: [
                    'Pivot and slam it outside one foot, changing sides each rep.',
                    'Gira y lánzalo por fuera de un pie, cambiando de lado cada vez.',
                    'Gire e arremesse-a ao lado de um pé, trocando de lado a cada vez.',
                ],
            },
        },
        {
            id: 'kneeling-medicine-ball-slam',
            name: [
                'Kneeling medicine ball slam',
                'Golpe de balón al suelo de rodillas',
                'Arremesso de bola no chão ajoelhado',
            ],
            equipment: ['medicineBall'],
            commonness: 4,
            secondaryMuscles: ['frontDelts', 'triceps'],
            position: 'kneeling',
            steps: {
                setup: [
                    'Kneel tall on a mat, holding a ball that does not bounce.',
                    'Arrodíllate en una colchoneta y sujeta un balón que no rebote.',
                    'Ajoelhe-se em um colchonete e segure uma bola que não quique.',
                ],
            },
        },
        {
            id: 'sledgehammer-swing',
            name: ['Sledgehammer swing', 'Golpes con mazo', 'Marretada no pneu'],
            aka: ['Tire strike; Sledgehammer slam', 'Martillazos en neumático', 'Marreta no pneu'],
            equipment: ['other'],
            mainMuscles: ['obliques', 'lats'],
            secondaryMuscles: ['forearms', 'frontDelts', 'abs'],
            strains: ['shoulder', 'lowerBack', 'wrist'],
            level: 'intermediate',
            side: 'one',
            steps: {
                setup: [
                    'Face a tyre with one hand at the end of the handle and the other near the head.',
                    'Frente a un neumático, pon una mano al final del mango y la otra cerca de la cabeza del mazo.',
                    'De frente para um pneu, ponha uma mão na ponta do cabo e a outra perto da cabeça da marreta.',
                ],
                lift: [
                    'Swing the hammer up over one shoulder.',
                    'Sube el mazo por encima de un hombro.',
                    'Suba a marreta por cima de um ombro.',
                ],
                strike: [
                    'Strike the tyre, letting your top hand slide down.',
                    'Golpea el neumático dejando que la mano de arriba se deslice.',
                    'Golpeie o pneu deixando a mão de cima deslizar.',
                ],
                finish: [
                    'Control the rebound before the next swing.',
                    'Controla el rebote antes del siguiente golpe.',
                    'Controle o rebote antes do próximo golpe.',
                ],
            },
        },
    ],
});
