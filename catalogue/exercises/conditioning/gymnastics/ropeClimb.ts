import { defineFamily } from '../../family';
import { LEGS_TIGHT } from '../advice';

export const ropeClimb = defineFamily({
    id: 'rope-climb',
    pattern: 'gymnastics',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'biceps', 'forearms'],
    secondaryMuscles: ['abs', 'upperBack'],
    strains: ['shoulder', 'elbow'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 1, workS: 30, restS: 120 },
    position: 'hanging',
    steps: {
        setup: [
            'Reach high on the rope, lift your knees and clamp it between your feet.',
            'Agarra la cuerda bien arriba, sube las rodillas y sujétala entre los pies.',
            'Segure a corda bem no alto, suba os joelhos e prenda-a entre os pés.',
        ],
        climb: [
            'Stand up on the clamp, move your hands higher and repeat.',
            'Estira las piernas sobre ese apoyo, sube las manos y repite.',
            'Estenda as pernas sobre essa trava, suba as mãos e repita.',
        ],
        descend: [
            'Come down hand under hand.',
            'Baja pasando una mano bajo la otra.',
            'Desça passando uma mão por baixo da outra.',
        ],
    },
    cue: [
        'Let your legs do most of the lifting.',
        'Deja que las piernas hagan casi todo el trabajo.',
        'Deixe as pernas fazerem a maior parte do trabalho.',
    ],
    mistake: [
        'Letting the rope slide through the hands on the way down.',
        'Dejar que la cuerda resbale entre las manos al bajar.',
        'Deixar a corda escorregar nas mãos na descida.',
    ],
    variants: [
        {
            id: 'rope-climb',
            name: ['Rope climb', 'Subida de cuerda', 'Subida na corda'],
            aka: ['Rope climbing', 'Trepa de cuerda; Trepar la soga', 'Escalada na corda'],
            equipment: ['climbingRope'],
        },
        {
            id: 'legless-rope-climb',
            name: [
                'Legless rope climb',
                'Subida de cuerda sin piernas',
                'Subida na corda sem as pernas',
            ],
            equipment: ['climbingRope'],
            commonness: 4,
            level: 'advanced',
            steps: {
                setup: [
                    'Hang from the rope with one hand above the other and your feet free.',
                    'Cuélgate de la cuerda con una mano sobre la otra y los pies libres.',
                    'Pendure-se na corda com uma mão acima da outra e os pés livres.',
                ],
                climb: [
                    'Climb hand over hand in short, quick pulls.',
                    'Sube alternando las manos, con tirones cortos y rápidos.',
                    'Suba alternando as mãos, com puxadas curtas e rápidas.',
                ],
            },
            cue: [
                'Save enough grip for the way down.',
                'Guarda fuerza de agarre para la bajada.',
                'Guarde força na pegada para a descida.',
            ],
        },
        {
            id: 'lying-rope-climb',
            name: [
                'Lying rope climb',
                'Subida de cuerda desde el suelo',
                'Subida na corda a partir do chão',
            ],
            aka: [
                'Rope pull to stand; Modified rope climb',
                'Trepa de cuerda adaptada',
                'Subida na corda adaptada',
            ],
            equipment: ['climbingRope'],
            commonness: 4,
            level: 'beginner',
            defaults: { sets: 3, reps: 4, workS: 40, restS: 75 },
            position: 'supine',
            steps: {
                setup: [
                    'Lie on your back under the rope and hold it with both hands.',
                    'Acuéstate boca arriba bajo la cuerda y agárrala con las dos manos.',
                    'Deite-se de costas sob a corda e segure-a com as duas mãos.',
                ],
                climb: [
                    'With your heels planted, pull hand over hand until you are nearly standing.',
                    'Con los talones fijos, sube alternando las manos hasta quedar casi de pie.',
                    'Com os calcanhares fixos, puxe alternando as mãos até ficar quase em pé.',
                ],
            },
            cue: LEGS_TIGHT,
        },
    ],
});
