import { defineFamily } from '../../family';
import { GET_UP, HARD_REPS } from '../doses';

export const getUp = defineFamily({
    id: 'get-up',
    pattern: 'trunkStability',
    muscleGroup: 'fullBody',
    mainMuscles: ['abs', 'obliques', 'frontDelts'],
    secondaryMuscles: ['glutes', 'quads', 'triceps', 'rotatorCuff'],
    strains: ['shoulder', 'wrist', 'knee'],
    level: 'intermediate',
    position: 'supine',
    side: 'one',
    measure: 'reps',
    defaults: GET_UP,
    steps: {
        setup: [
            'Lie on your back with a kettlebell pressed above one shoulder and that knee bent.',
            'Acuéstate boca arriba con una pesa rusa sobre un hombro, el brazo estirado y la rodilla de ese lado flexionada.',
            'Deite-se de costas com um kettlebell acima de um ombro, o braço estendido e o joelho desse lado flexionado.',
        ],
        sit: [
            'Roll onto the opposite elbow, then up onto that hand.',
            'Incorpórate sobre el codo contrario y luego sobre esa mano.',
            'Suba sobre o cotovelo oposto e depois sobre essa mão.',
        ],
        kneel: [
            'Lift your hips and sweep the straight leg back to kneel.',
            'Sube la cadera y pasa la pierna estirada hacia atrás hasta apoyar la rodilla.',
            'Eleve o quadril e passe a perna estendida para trás até apoiar o joelho.',
        ],
        stand: [
            'Bring your trunk upright and stand.',
            'Endereza el tronco y ponte de pie.',
            'Endireite o tronco e fique em pé.',
        ],
        finish: [
            'Retrace each step back to the floor.',
            'Repite los pasos en orden inverso hasta volver al suelo.',
            'Refaça cada etapa ao contrário até voltar ao chão.',
        ],
    },
    cue: [
        'Keep the raised arm vertical.',
        'Mantén vertical el brazo elevado.',
        'Mantenha o braço elevado na vertical.',
    ],
    mistake: [
        'Rushing and letting the top elbow bend.',
        'Ir con prisa y dejar que se doble el codo de arriba.',
        'Ter pressa e deixar o cotovelo de cima dobrar.',
    ],
    variants: [
        {
            id: 'turkish-get-up',
            name: ['Turkish get-up', 'Levantamiento turco', 'Levantamento turco'],
            aka: [
                'TGU; Kettlebell Turkish get-up; Get-up',
                'Levantada turca; Turkish get up con pesa rusa',
                'Turkish get up; Levantada turca',
            ],
            equipment: ['kettlebell'],
            commonness: 2,
        },
        {
            id: 'dumbbell-turkish-get-up',
            name: [
                'Dumbbell Turkish get-up',
                'Levantamiento turco con mancuerna',
                'Levantamento turco com halter',
            ],
            equipment: ['dumbbell'],
            steps: {
                setup: [
                    'Lie on your back with a dumbbell pressed above one shoulder and that knee bent.',
                    'Acuéstate boca arriba con una mancuerna sobre un hombro, el brazo estirado y la rodilla de ese lado flexionada.',
                    'Deite-se de costas com um halter acima de um ombro, o braço estendido e o joelho desse lado flexionado.',
                ],
            },
        },
        {
            id: 'bodyweight-turkish-get-up',
            name: [
                'Bodyweight Turkish get-up',
                'Levantamiento turco sin peso',
                'Levantamento turco sem peso',
            ],
            aka: ['Naked get-up', 'Levantada turca sin peso', 'Get up sem carga'],
            equipment: ['bodyweight'],
            strains: ['wrist', 'knee'],
            level: 'beginner',
            steps: {
                setup: [
                    'Lie on your back with one fist pointing at the ceiling and that knee bent.',
                    'Acuéstate boca arriba con un puño hacia el techo y la rodilla de ese lado flexionada.',
                    'Deite-se de costas com um punho apontado para o teto e o joelho desse lado flexionado.',
                ],
            },
        },
        {
            id: 'half-turkish-get-up',
            name: ['Half Turkish get-up', 'Medio levantamiento turco', 'Meio levantamento turco'],
            aka: ['Half get-up', 'Media levantada turca', 'Half get up'],
            equipment: ['kettlebell'],
            muscleGroup: 'core',
            secondaryMuscles: ['glutes', 'triceps', 'rotatorCuff'],
            strains: ['shoulder', 'wrist'],
            level: 'beginner',
            defaults: HARD_REPS,
            steps: {
                kneel: [
                    'Press through the planted foot and lift your hips high.',
                    'Empuja con el pie apoyado y sube bien la cadera.',
                    'Empurre com o pé apoiado e eleve bem o quadril.',
                ],
                stand: null,
            },
        },
    ],
});
