import { defineFamily } from '../../family';

export const ballThrow = defineFamily({
    id: 'ball-throw',
    pattern: 'throw',
    muscleGroup: 'chest',
    mainMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts', 'abs'],
    strains: ['shoulder', 'wrist'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 8, workS: 25, restS: 75 },
    position: 'standing',
    steps: {
        setup: [
            'Face a solid wall with the ball at your chest and your knees soft.',
            'Frente a una pared firme, sujeta el balón en el pecho con las rodillas algo flexionadas.',
            'De frente para uma parede firme, segure a bola no peito com os joelhos destravados.',
        ],
        release: [
            'Push the ball at the wall as fast as you can.',
            'Empuja el balón hacia la pared a máxima velocidad.',
            'Empurre a bola contra a parede na velocidade máxima.',
        ],
        finish: [
            'Catch it with soft arms and reset.',
            'Recíbelo amortiguando con los brazos y colócate de nuevo.',
            'Receba-a amortecendo com os braços e reposicione-se.',
        ],
    },
    cue: [
        'Make every throw as explosive as the first.',
        'Haz cada lanzamiento tan explosivo como el primero.',
        'Faça cada arremesso tão explosivo quanto o primeiro.',
    ],
    mistake: [
        'Using a ball so heavy that the throw is slow.',
        'Usar un balón tan pesado que el lanzamiento salga lento.',
        'Usar uma bola tão pesada que o arremesso fique lento.',
    ],
    variants: [
        {
            id: 'medicine-ball-chest-pass',
            name: [
                'Medicine ball chest pass',
                'Pase de pecho con balón medicinal',
                'Passe de peito com medicine ball',
            ],
            aka: ['Chest throw; Chest push', 'Lanzamiento de pecho', 'Arremesso de peito'],
            equipment: ['medicineBall'],
        },
        {
            id: 'supine-medicine-ball-chest-throw',
            name: [
                'Supine medicine ball chest throw',
                'Pase de pecho acostado con balón medicinal',
                'Passe de peito deitado com medicine ball',
            ],
            equipment: ['medicineBall'],
            commonness: 4,
            level: 'intermediate',
            position: 'supine',
            steps: {
                setup: [
                    'Lie on your back with your knees bent and the ball on your chest.',
                    'Acuéstate boca arriba con las rodillas flexionadas y el balón sobre el pecho.',
                    'Deite-se de costas com os joelhos flexionados e a bola sobre o peito.',
                ],
                release: [
                    'Throw it straight up, keeping your hands ready.',
                    'Lánzalo en vertical y deja las manos preparadas.',
                    'Arremesse-a na vertical e deixe as mãos prontas.',
                ],
            },
        },
        {
            id: 'medicine-ball-overhead-throw',
            name: [
                'Medicine ball overhead throw',
                'Lanzamiento de balón sobre la cabeza',
                'Arremesso de medicine ball sobre a cabeça',
            ],
            aka: [
                'Soccer throw; Standing two-arm overhead throw',
                'Saque de banda con balón medicinal',
                '',
            ],
            equipment: ['medicineBall'],
            muscleGroup: 'core',
            mainMuscles: ['abs', 'lats'],
            secondaryMuscles: ['triceps', 'frontDelts'],
            strains: ['shoulder', 'lowerBack'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Face a solid wall with one foot forward and the ball behind your head.',
                    'Frente a una pared firme, adelanta un pie y lleva el balón detrás de la cabeza.',
                    'De frente para uma parede firme, ponha um pé à frente e leve a bola atrás da cabeça.',
                ],
                release: [
                    'Whip your trunk and arms forward to throw it at the wall.',
                    'Lánzalo a la pared con un latigazo del tronco y los brazos.',
                    'Arremesse-a na parede com uma chicotada do tronco e dos braços.',
                ],
            },
        },
        {
            id: 'medicine-ball-rotational-throw',
            name: [
                'Medicine ball rotational throw',
                'Lanzamiento lateral de balón medicinal',
                'Arremesso lateral de medicine ball',
            ],
            aka: [
                'Side throw; Rotational scoop toss',
                'Lanzamiento con rotación',
                'Arremesso com rotação',
            ],
            equipment: ['medicineBall'],
            muscleGroup: 'core',
            mainMuscles: ['obliques'],
            secondaryMuscles: ['glutes', 'abs', 'frontDelts'],
            strains: ['lowerBack'],
            level: 'intermediate',
            side: 'one',
            steps: {
                setup: [
                    'Stand side-on to a solid wall with the ball beside your far hip.',
                    'De lado a una pared firme, sujeta el balón junto a la cadera más alejada.',
                    'De lado para uma parede firme, segure a bola junto ao lado mais distante do quadril.',
                ],
                release: [
                    'Turn your hips hard and sling the ball at the wall.',
                    'Gira la cadera con fuerza y lanza el balón a la pared.',
                    'Gire o quadril com força e lance a bola na parede.',
                ],
            },
        },
        {
            id: 'medicine-ball-scoop-throw',
            name: [
                'Medicine ball scoop throw',
                'Lanzamiento de balón desde abajo',
                'Arremesso de medicine ball de baixo para cima',
            ],
            aka: ['Granny toss; Underhand throw', 'Lanzamiento de cuchara', ''],
            equipment: ['medicineBall'],
            muscleGroup: 'fullBody',
            mainMuscles: ['glutes', 'hamstrings'],
            secondaryMuscles: ['quads', 'frontDelts', 'lowerBack'],
            strains: ['lowerBack', 'knee'],
            level: 'intermediate',
            steps: {
                setup: [
                    'Face a solid wall and squat with the ball between your knees.',
                    'Frente a una pared firme, agáchate con el balón entre las rodillas.',
                    'De frente para uma parede firme, agache com a bola entre os joelhos.',
                ],
                release: [
                    'Stand up explosively and fling it forward and up.',
                    'Levántate con potencia y lánzalo hacia delante y arriba.',
                    'Levante-se com explosão e lance-a para a frente e para cima.',
                ],
            },
        },
        {
            id: 'backward-medicine-ball-throw',
            name: [
                'Backward medicine ball throw',
                'Lanzamiento de balón hacia atrás',
                'Arremesso de medicine ball para trás',
            ],
            aka: ['Reverse overhead toss; Standing power throw', '', ''],
            equipment: ['medicineBall'],
            commonness: 4,
            muscleGroup: 'fullBody',
            mainMuscles: ['glutes', 'lowerBack'],
            secondaryMuscles: ['hamstrings', 'quads', 'frontDelts'],
            strains: ['lowerBack', 'shoulder', 'knee'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 5, workS: 45, restS: 90 },
            steps: {
                setup: [
                    'With clear space behind you, squat with the ball between your knees.',
                    'Con espacio libre detrás, agáchate con el balón entre las rodillas.',
                    'Com espaço livre atrás, agache com a bola entre os joelhos.',
                ],
                release: [
                    'Extend your whole body and launch it back over your head.',
                    'Extiende todo el cuerpo y lánzalo hacia atrás por encima de la cabeza.',
                    'Estenda o corpo todo e lance-a para trás, por cima da cabeça.',
                ],
                finish: [
                    'Let it land, fetch it and reset.',
                    'Déjalo caer, ve a buscarlo y colócate de nuevo.',
                    'Deixe-a cair, vá buscá-la e reposicione-se.',
                ],
            },
        },
        {
            id: 'medicine-ball-sit-up-throw',
            name: [
                'Medicine ball sit-up throw',
                'Abdominales con lanzamiento de balón',
                'Abdominal com arremesso de medicine ball',
            ],
            aka: ['Supine two-arm overhead throw; Wall ball sit-up', '', ''],
            equipment: ['medicineBall'],
            muscleGroup: 'core',
            mainMuscles: ['abs'],
            secondaryMuscles: ['lats', 'hipFlexors', 'triceps'],
            strains: ['lowerBack', 'shoulder'],
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 35, restS: 60 },
            position: 'supine',
            steps: {
                setup: [
                    'Lie with your feet near a wall, knees bent and the ball behind your head.',
                    'Acuéstate con los pies cerca de la pared, las rodillas flexionadas y el balón tras la cabeza.',
                    'Deite-se com os pés perto da parede, os joelhos flexionados e a bola atrás da cabeça.',
                ],
                release: [
                    'Sit up fast and throw the ball at the wall.',
                    'Sube el tronco con rapidez y lanza el balón a la pared.',
                    'Suba o tronco com rapidez e arremesse a bola na parede.',
                ],
            },
        },
    ],
});
