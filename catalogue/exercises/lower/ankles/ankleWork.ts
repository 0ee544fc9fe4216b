import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { HIGH_REPS, SHORT_WALK } from '../doses';
import { POINT_FOOT, SHORT_BOUNCES } from '../phrases/ankles';
import { BAND_SNAPS_BACK } from '../phrases/hips';
import { HANDS_ON_HIPS } from '../phrases/holds';
import { RETURN_SLOWLY } from '../phrases/knees';
import { WALK_TALL } from '../phrases/strongman';

const ROLLING_WHOLE_LEG: Translated = [
    'Rolling the whole leg instead of the foot.',
    'Girar toda la pierna en vez del pie.',
    'Girar a perna inteira em vez do pé.',
];

export const ankleWork = defineFamily({
    id: 'ankle-work',
    pattern: 'calf',
    muscleGroup: 'calves',
    mainMuscles: ['shins'],
    secondaryMuscles: [],
    strains: ['ankle'],
    level: 'beginner',
    position: 'standing',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        setup: HANDS_ON_HIPS,
        move: [
            'Pull your toes towards your shins as far as they go.',
            'Acerca las puntas de los pies a las tibias todo lo que puedas.',
            'Puxe as pontas dos pés em direção às canelas o máximo que conseguir.',
        ],
        finish: RETURN_SLOWLY,
    },
    cue: [
        'Keep the rest of your body still.',
        'Mantén quieto el resto del cuerpo.',
        'Mantenha o resto do corpo parado.',
    ],
    mistake: SHORT_BOUNCES,
    variants: [
        {
            id: 'tibialis-raise',
            name: [
                'Tibialis raise',
                'Elevación de puntas en la pared',
                'Elevação de tibial na parede',
            ],
            aka: [
                'Tib raise; Toe raise; Shin raise',
                'Elevación de tibial anterior',
                'Tibial anterior; Elevação da ponta dos pés',
            ],
            equipment: ['bodyweight'],
            steps: {
                setup: [
                    'Lean your hips on a wall with your legs straight and your heels a step out.',
                    'Apoya la cadera en una pared, con las piernas estiradas y los talones un paso por delante.',
                    'Encoste o quadril em uma parede, com as pernas estendidas e os calcanhares um passo à frente.',
                ],
            },
        },
        {
            id: 'dumbbell-tibialis-raise',
            name: [
                'Dumbbell tibialis raise',
                'Elevación de puntas con mancuerna',
                'Elevação de tibial com halter',
            ],
            aka: [
                'Weighted tibialis raise',
                'Tibial anterior con mancuerna',
                'Tibial anterior com halter',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            position: 'seated',
            steps: {
                setup: [
                    'Sit along a bench with your ankles off the end and a light dumbbell between your feet.',
                    'Siéntate a lo largo de un banco con los tobillos por fuera y una mancuerna ligera entre los pies.',
                    'Sente-se ao longo de um banco com os tornozelos para fora e um halter leve entre os pés.',
                ],
            },
        },
        {
            id: 'smith-machine-reverse-calf-raise',
            name: [
                'Smith machine reverse calf raise',
                'Elevación de puntas en máquina Smith',
                'Elevação de tibial no Smith',
            ],
            aka: [
                'Smith machine tibialis raise',
                'Gemelo inverso en multipower',
                'Panturrilha invertida no Smith',
            ],
            equipment: ['smith', 'box'],
            commonness: 4,
            steps: {
                setup: [
                    'Take the Smith bar on your upper back and stand with only your heels on a step.',
                    'Apoya la barra de la Smith en la espalda alta y pisa un escalón solo con los talones.',
                    'Apoie a barra do Smith no trapézio e pise em um degrau só com os calcanhares.',
                ],
            },
        },
        {
            id: 'band-ankle-dorsiflexion',
            name: [
                'Band ankle dorsiflexion',
                'Dorsiflexión de tobillo con banda',
                'Dorsiflexão de tornozelo com elástico',
            ],
            aka: [
                'Band tibialis raise',
                'Tibial anterior con banda',
                'Tibial anterior com elástico',
            ],
            equipment: ['band'],
            position: 'floorSeated',
            side: 'one',
            steps: {
                setup: [
                    'Sit with your legs straight and a band, anchored ahead of you, over the top of one foot.',
                    'Siéntate con las piernas estiradas y una banda sobre un empeine, anclada delante de ti.',
                    'Sente-se com as pernas estendidas e um elástico no peito de um pé, preso à sua frente.',
                ],
                move: [
                    'Pull that foot towards your shin.',
                    'Lleva la punta de ese pie hacia la tibia.',
                    'Puxe a ponta desse pé em direção à canela.',
                ],
            },
            mistake: BAND_SNAPS_BACK,
        },
        {
            id: 'band-ankle-plantar-flexion',
            name: [
                'Band ankle plantar flexion',
                'Flexión plantar con banda',
                'Flexão plantar com elástico',
            ],
            aka: [
                'Band plantarflexion; Seated band calf press',
                'Gemelo sentado con banda',
                'Panturrilha sentado com elástico',
            ],
            equipment: ['band'],
            mainMuscles: ['calves'],
            position: 'floorSeated',
            side: 'one',
            steps: {
                setup: [
                    'Sit with your legs straight, loop a band around the ball of one foot and hold its ends.',
                    'Siéntate con las piernas estiradas, pasa una banda por la planta de un pie y sujeta los extremos.',
                    'Sente-se com as pernas estendidas, passe um elástico pela planta de um pé e segure as pontas.',
                ],
                move: POINT_FOOT,
            },
            mistake: BAND_SNAPS_BACK,
        },
        {
            id: 'band-ankle-eversion',
            name: [
                'Band ankle eversion',
                'Eversión de tobillo con banda',
                'Eversão de tornozelo com elástico',
            ],
            aka: ['Peroneal strengthening', 'Peroneos con banda', 'Fibulares com elástico'],
            equipment: ['band'],
            commonness: 4,
            secondaryMuscles: ['calves'],
            position: 'floorSeated',
            side: 'one',
            steps: {
                setup: [
                    'Sit with your legs straight and a band pulling one foot inwards.',
                    'Siéntate con las piernas estiradas y una banda que tire de un pie hacia dentro.',
                    'Sente-se com as pernas estendidas e um elástico puxando um pé para dentro.',
                ],
                move: [
                    'Turn that sole outwards against the band.',
                    'Gira la planta de ese pie hacia fuera contra la banda.',
                    'Gire a sola desse pé para fora contra o elástico.',
                ],
            },
            mistake: ROLLING_WHOLE_LEG,
        },
        {
            id: 'band-ankle-inversion',
            name: [
                'Band ankle inversion',
                'Inversión de tobillo con banda',
                'Inversão de tornozelo com elástico',
            ],
            aka: [
                'Tibialis posterior strengthening',
                'Tibial posterior con banda',
                'Tibial posterior com elástico',
            ],
            equipment: ['band'],
            commonness: 4,
            secondaryMuscles: ['calves'],
            position: 'floorSeated',
            side: 'one',
            steps: {
                setup: [
                    'Sit with your legs straight and a band pulling one foot outwards.',
                    'Siéntate con las piernas estiradas y una banda que tire de un pie hacia fuera.',
                    'Sente-se com as pernas estendidas e um elástico puxando um pé para fora.',
                ],
                move: [
                    'Turn that sole inwards against the band.',
                    'Gira la planta de ese pie hacia dentro contra la banda.',
                    'Gire a sola desse pé para dentro contra o elástico.',
                ],
            },
            mistake: ROLLING_WHOLE_LEG,
        },
        {
            id: 'heel-walk',
            name: ['Heel walk', 'Caminata sobre los talones', 'Caminhada nos calcanhares'],
            equipment: ['bodyweight'],
            measure: 'distance',
            defaults: SHORT_WALK,
            steps: {
                finish: [
                    'Walk on your heels in short steps.',
                    'Camina sobre los talones con pasos cortos.',
                    'Caminhe sobre os calcanhares com passos curtos.',
                ],
            },
            cue: WALK_TALL,
            mistake: [
                'Letting the toes sink as the shins tire.',
                'Dejar caer las puntas al cansarse.',
                'Deixar as pontas dos pés caírem com o cansaço.',
            ],
        },
        {
            id: 'toe-walk',
            name: ['Toe walk', 'Caminata de puntillas', 'Caminhada na ponta dos pés'],
            aka: ['Tiptoe walk; Calf walk', 'Caminar en puntas', 'Andar na ponta dos pés'],
            equipment: ['bodyweight'],
            mainMuscles: ['calves'],
            measure: 'distance',
            defaults: SHORT_WALK,
            steps: {
                move: [
                    'Rise as high as you can onto your toes.',
                    'Ponte de puntillas lo más alto que puedas.',
                    'Suba o máximo que conseguir na ponta dos pés.',
                ],
                finish: [
                    'Walk in short steps without letting your heels touch down.',
                    'Camina con pasos cortos sin apoyar los talones.',
                    'Caminhe com passos curtos sem encostar os calcanhares.',
                ],
            },
            cue: WALK_TALL,
            mistake: [
                'Letting the heels sink with each step.',
                'Dejar que los talones bajen a cada paso.',
                'Deixar os calcanhares descerem a cada passo.',
            ],
        },
    ],
});
