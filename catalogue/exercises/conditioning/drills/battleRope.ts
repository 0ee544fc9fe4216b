import { defineFamily } from '../../family';
import { ATHLETIC_STANCE } from './phrases';

export const battleRope = defineFamily({
    id: 'battle-rope',
    pattern: 'conditioning',
    muscleGroup: 'fullBody',
    mainMuscles: ['frontDelts', 'forearms'],
    secondaryMuscles: ['abs', 'biceps', 'upperBack', 'quads'],
    strains: ['shoulder'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 4, workS: 20, restS: 40 },
    position: 'standing',
    steps: {
        setup: [
            'Face the anchor with an end in each hand and some slack in the rope.',
            'De frente al anclaje, toma un extremo en cada mano y deja la cuerda algo floja.',
            'De frente para a ancoragem, segure uma ponta em cada mão e deixe a corda um pouco frouxa.',
        ],
        stance: ATHLETIC_STANCE,
        move: [
            'Whip both arms up and down together.',
            'Sacude los dos brazos a la vez, arriba y abajo.',
            'Balance os dois braços juntos, para cima e para baixo.',
        ],
    },
    cue: [
        'Send every wave all the way to the anchor.',
        'Haz que cada onda llegue hasta el anclaje.',
        'Faça cada onda chegar até a ancoragem.',
    ],
    mistake: [
        'Leaning back and pulling the rope tight.',
        'Echarse atrás y tensar la cuerda.',
        'Inclinar-se para trás e esticar a corda.',
    ],
    variants: [
        {
            id: 'battle-rope-waves',
            name: ['Battle rope waves', 'Ondas con cuerda de batalla', 'Ondas com corda naval'],
            aka: [
                'Battle ropes; Rope wave; Double waves; Battling ropes',
                'Cuerdas de batalla; Sogas',
                'Corda naval; Ondulação simultânea',
            ],
            equipment: ['battleRope'],
            commonness: 2,
        },
        {
            id: 'alternating-battle-rope-waves',
            name: [
                'Alternating battle rope waves',
                'Ondas alternas con cuerda de batalla',
                'Ondas alternadas com corda naval',
            ],
            equipment: ['battleRope'],
            side: 'alternating',
            steps: {
                move: [
                    'Whip one arm up as the other goes down, as fast as you can.',
                    'Sube un brazo mientras baja el otro, lo más rápido que puedas.',
                    'Suba um braço enquanto o outro desce, o mais rápido que puder.',
                ],
            },
        },
        {
            id: 'battle-rope-slam',
            name: ['Battle rope slam', 'Golpes con cuerda de batalla', 'Batida com corda naval'],
            aka: ['Rope slams; Power slam', 'Azotes con cuerda', ''],
            equipment: ['battleRope'],
            mainMuscles: ['lats', 'abs'],
            secondaryMuscles: ['frontDelts', 'quads', 'forearms'],
            strains: ['shoulder', 'lowerBack'],
            level: 'intermediate',
            steps: {
                move: [
                    'Rise with both ends overhead and slam them down as you squat.',
                    'Sube los dos extremos sobre la cabeza y golpéalos contra el suelo al agacharte.',
                    'Suba as duas pontas acima da cabeça e bata-as no chão enquanto agacha.',
                ],
            },
        },
        {
            id: 'battle-rope-in-and-out-waves',
            name: [
                'Battle rope in-and-out waves',
                'Serpientes con cuerda de batalla',
                'Serpente com corda naval',
            ],
            aka: ['Snakes; Lateral waves', 'Ondas laterales', 'Ondas laterais'],
            equipment: ['battleRope'],
            mainMuscles: ['chest', 'rearDelts'],
            secondaryMuscles: ['forearms', 'abs'],
            steps: {
                move: [
                    'Sweep your hands apart and together so that the rope snakes along the floor.',
                    'Abre y cierra los brazos para que la cuerda serpentee por el suelo.',
                    'Abra e feche os braços para a corda serpentear pelo chão.',
                ],
            },
        },
        {
            id: 'battle-rope-circles',
            name: [
                'Battle rope circles',
                'Círculos con cuerda de batalla',
                'Círculos com corda naval',
            ],
            equipment: ['battleRope'],
            mainMuscles: ['sideDelts', 'rearDelts'],
            secondaryMuscles: ['forearms', 'abs', 'rotatorCuff'],
            steps: {
                move: [
                    'Draw big outward circles with both arms.',
                    'Dibuja círculos amplios hacia fuera con los dos brazos.',
                    'Desenhe círculos grandes para fora com os dois braços.',
                ],
            },
        },
        {
            id: 'battle-rope-side-slam',
            name: [
                'Battle rope side slam',
                'Golpes laterales con cuerda de batalla',
                'Batida lateral com corda naval',
            ],
            aka: ['Grappler throw; Rainbow rope slam', '', ''],
            equipment: ['battleRope'],
            commonness: 4,
            mainMuscles: ['obliques', 'frontDelts'],
            secondaryMuscles: ['lats', 'forearms'],
            strains: ['shoulder', 'lowerBack'],
            level: 'intermediate',
            side: 'alternating',
            steps: {
                move: [
                    'Arc both ends over and slam them beside one hip, then the other.',
                    'Lleva los dos extremos en arco y golpéalos a un lado y luego al otro.',
                    'Leve as duas pontas em arco e bata-as de um lado e depois do outro.',
                ],
            },
        },
        {
            id: 'kneeling-battle-rope-waves',
            name: [
                'Kneeling battle rope waves',
                'Ondas de rodillas con cuerda de batalla',
                'Ondas de joelhos com corda naval',
            ],
            equipment: ['battleRope'],
            commonness: 4,
            secondaryMuscles: ['abs', 'biceps', 'upperBack'],
            position: 'kneeling',
            side: 'alternating',
            steps: {
                stance: [
                    'Kneel tall and squeeze your glutes.',
                    'Arrodíllate con el torso erguido y aprieta los glúteos.',
                    'Ajoelhe-se com o tronco ereto e contraia os glúteos.',
                ],
                move: [
                    'Make fast alternating waves without rocking your torso.',
                    'Haz ondas alternas y rápidas sin balancear el torso.',
                    'Faça ondas alternadas e rápidas sem balançar o tronco.',
                ],
            },
        },
    ],
});
