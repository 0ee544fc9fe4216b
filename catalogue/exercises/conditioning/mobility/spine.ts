import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { FORCING_RANGE, MOVE_WITH_BREATH } from '../advice';
import {
    ALL_FOURS,
    LIE_KNEES_BENT,
    RETURN_AND_SWITCH,
    RETURN_SLOWLY,
    STAND_HIP_WIDTH,
    TURN_BOTH_WAYS,
} from '../phrases';

const ROLL_DOWN: Translated = [
    'Tuck your chin and roll down one vertebra at a time.',
    'Mete la barbilla y baja redondeando la columna vértebra a vértebra.',
    'Recolha o queixo e desça enrolando a coluna vértebra por vértebra.',
];

const ROLL_UP: Translated = [
    'Roll back up, letting your head arrive last.',
    'Incorpórate poco a poco y sube la cabeza al final.',
    'Desenrole a coluna, subindo a cabeça por último.',
];

export const spineMobility = defineFamily({
    id: 'spine-mobility',
    pattern: 'mobility',
    muscleGroup: 'back',
    mainMuscles: ['lowerBack', 'upperBack'],
    secondaryMuscles: ['abs'],
    strains: [],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 2, reps: 10, workS: 45, restS: 15 },
    position: 'quadruped',
    steps: {
        setup: ALL_FOURS,
        move: [
            'Breathe in as you let your belly drop and lift your chest.',
            'Inhala mientras dejas caer el abdomen y elevas el pecho.',
            'Inspire enquanto deixa a barriga descer e abre o peito.',
        ],
        finish: [
            'Breathe out as you round your back and tuck your chin.',
            'Exhala mientras redondeas la espalda y metes la barbilla.',
            'Expire enquanto arredonda as costas e recolhe o queixo.',
        ],
    },
    cue: MOVE_WITH_BREATH,
    mistake: FORCING_RANGE,
    variants: [
        {
            id: 'cat-cow',
            name: ['Cat-cow', 'Gato-vaca', 'Gato e vaca'],
            aka: [
                'Cat-camel; Cat stretch; Segmental cat cow',
                'Gato-camello; Estiramiento del gato',
                'Gato-camelo; Alongamento do gato',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'quadruped-thoracic-rotation',
            name: [
                'Quadruped thoracic rotation',
                'Rotación torácica en cuadrupedia',
                'Rotação torácica em quatro apoios',
            ],
            aka: ['T-spine rotation; Tabletop spine twist', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['upperBack', 'obliques'],
            secondaryMuscles: ['rearDelts'],
            defaults: { sets: 2, reps: 8, workS: 35, restS: 15 },
            side: 'one',
            steps: {
                move: [
                    'Put one hand behind your head and bring that elbow towards the supporting arm.',
                    'Lleva una mano tras la cabeza y acerca ese codo al brazo de apoyo.',
                    'Leve uma mão atrás da cabeça e aproxime esse cotovelo do braço de apoio.',
                ],
                finish: [
                    'Turn your chest and open the elbow to the ceiling.',
                    'Gira el pecho y abre el codo hacia el techo.',
                    'Gire o peito e abra o cotovelo para o teto.',
                ],
            },
        },
        {
            id: 'thread-the-needle',
            name: ['Thread the needle', 'Enhebrar la aguja', 'Linha na agulha'],
            aka: ['', 'Postura de la aguja', 'Postura da agulha'],
            equipment: ['bodyweight'],
            mainMuscles: ['upperBack', 'rearDelts'],
            secondaryMuscles: ['obliques'],
            defaults: { sets: 2, reps: 8, workS: 40, restS: 15 },
            side: 'one',
            steps: {
                move: [
                    'Slide one arm under your body until that shoulder nears the floor.',
                    'Desliza un brazo bajo el cuerpo hasta acercar ese hombro al suelo.',
                    'Deslize um braço sob o corpo até esse ombro chegar perto do chão.',
                ],
                finish: [
                    'Draw it back out and reach it to the ceiling.',
                    'Sácalo y estíralo hacia el techo.',
                    'Traga-o de volta e estenda-o para o teto.',
                ],
            },
        },
        {
            id: 'open-book',
            name: ['Open book', 'Libro abierto', 'Livro aberto'],
            aka: [
                'Side-lying thoracic rotation',
                'Rotación torácica de lado',
                'Rotação torácica deitado',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['upperBack', 'chest'],
            secondaryMuscles: ['obliques'],
            defaults: { sets: 2, reps: 8, workS: 40, restS: 15 },
            position: 'sideLying',
            side: 'one',
            steps: {
                setup: [
                    'Lie on your side with your knees bent and both arms straight out in front.',
                    'Acuéstate de lado con las rodillas flexionadas y los dos brazos estirados al frente.',
                    'Deite-se de lado com os joelhos flexionados e os dois braços estendidos à frente.',
                ],
                move: [
                    'Keeping your knees together, open your top arm over to the other side.',
                    'Sin separar las rodillas, abre el brazo de arriba hasta el otro lado.',
                    'Sem afastar os joelhos, abra o braço de cima até o outro lado.',
                ],
                finish: RETURN_SLOWLY,
            },
        },
        {
            id: 'standing-torso-twist',
            name: ['Standing torso twist', 'Giros de tronco de pie', 'Rotação de tronco em pé'],
            aka: ['Trunk rotation; Torso rotation', 'Giros de cintura', 'Giro de tronco'],
            equipment: ['bodyweight'],
            muscleGroup: 'core',
            mainMuscles: ['obliques'],
            secondaryMuscles: ['lowerBack'],
            measure: 'time',
            defaults: { sets: 2, workS: 30, restS: 15 },
            position: 'standing',
            side: 'alternating',
            steps: {
                setup: STAND_HIP_WIDTH,
                move: [
                    'Lift your bent arms to chest height.',
                    'Sube los brazos flexionados a la altura del pecho.',
                    'Eleve os braços flexionados até a altura do peito.',
                ],
                finish: TURN_BOTH_WAYS,
            },
        },
        {
            id: 'standing-roll-down',
            name: [
                'Standing roll-down',
                'Flexión de columna vértebra a vértebra',
                'Enrolamento da coluna em pé',
            ],
            aka: ['Roll down; Spinal roll', 'Roll down', 'Roll down'],
            equipment: ['bodyweight'],
            mainMuscles: ['lowerBack', 'hamstrings'],
            secondaryMuscles: ['upperBack'],
            strains: ['lowerBack'],
            defaults: { sets: 2, reps: 5, workS: 45, restS: 15 },
            position: 'standing',
            steps: { setup: STAND_HIP_WIDTH, move: ROLL_DOWN, finish: ROLL_UP },
        },
        {
            id: 'jefferson-curl',
            name: ['Jefferson curl', 'Curl Jefferson', 'Jefferson curl'],
            equipment: ['kettlebell', 'box'],
            mainMuscles: ['lowerBack', 'hamstrings'],
            secondaryMuscles: ['glutes'],
            strains: ['lowerBack'],
            level: 'advanced',
            defaults: { sets: 3, reps: 5, workS: 50, restS: 60 },
            position: 'standing',
            steps: {
                setup: [
                    'Stand on a box with your legs straight, holding a light kettlebell.',
                    'Súbete a un cajón con las piernas rectas y una pesa rusa ligera en las manos.',
                    'Suba em uma caixa com as pernas retas, segurando um kettlebell leve.',
                ],
                move: ROLL_DOWN,
                finish: ROLL_UP,
            },
            mistake: [
                'Adding weight before the movement feels easy.',
                'Añadir peso antes de dominar el movimiento.',
                'Aumentar a carga antes de dominar o movimento.',
            ],
        },
        {
            id: 'prone-scorpion',
            name: ['Prone scorpion', 'Escorpión', 'Escorpião'],
            aka: [
                'Scorpion kick; Scorpion stretch',
                'Estiramiento del escorpión',
                'Alongamento escorpião',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['hipFlexors', 'obliques'],
            secondaryMuscles: ['chest', 'lowerBack'],
            strains: ['lowerBack'],
            level: 'intermediate',
            position: 'prone',
            side: 'alternating',
            steps: {
                setup: [
                    'Lie face down with your arms out to the sides.',
                    'Acuéstate boca abajo con los brazos en cruz.',
                    'Deite-se de bruços com os braços abertos em cruz.',
                ],
                move: [
                    'Bend one knee and reach that foot over your body to the opposite side.',
                    'Flexiona una rodilla y cruza ese pie por encima del cuerpo hacia el lado contrario.',
                    'Flexione um joelho e cruze esse pé por cima do corpo até o lado oposto.',
                ],
                finish: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'lower-trunk-rotation',
            name: ['Lower trunk rotation', 'Rotación lumbar acostado', 'Rotação lombar deitado'],
            aka: ['Knee rolls; Knee rocks', 'Balanceo de rodillas', 'Balanço de joelhos'],
            equipment: ['bodyweight'],
            mainMuscles: ['lowerBack', 'obliques'],
            secondaryMuscles: ['glutes'],
            position: 'supine',
            side: 'alternating',
            steps: {
                setup: LIE_KNEES_BENT,
                move: [
                    'With your shoulders down, let both knees tip to one side.',
                    'Sin despegar los hombros, deja caer las dos rodillas hacia un lado.',
                    'Sem tirar os ombros do chão, deixe os dois joelhos caírem para um lado.',
                ],
                finish: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'rolling-like-a-ball',
            name: ['Rolling like a ball', 'Rodar como una pelota', 'Rolar como uma bola'],
            aka: ['Spinal rock', '', 'Rolamento do pilates'],
            equipment: ['bodyweight'],
            commonness: 4,
            mainMuscles: ['abs', 'lowerBack'],
            secondaryMuscles: [],
            strains: ['neck', 'lowerBack'],
            defaults: { sets: 2, reps: 8, workS: 30, restS: 20 },
            position: 'floorSeated',
            steps: {
                setup: [
                    'Sit, hold your shins and balance with your feet off the floor.',
                    'Siéntate, sujeta las espinillas y equilíbrate con los pies en el aire.',
                    'Sente-se, segure as canelas e equilibre-se com os pés fora do chão.',
                ],
                move: [
                    'Roll back on a rounded spine as far as your shoulder blades.',
                    'Rueda hacia atrás con la espalda redonda hasta los omóplatos.',
                    'Role para trás com a coluna arredondada até as escápulas.',
                ],
                finish: [
                    'Roll up again and find your balance.',
                    'Vuelve a subir rodando y recupera el equilibrio.',
                    'Role de volta e recupere o equilíbrio.',
                ],
            },
            mistake: [
                'Rolling onto the neck.',
                'Rodar hasta apoyar el cuello.',
                'Rolar até apoiar o pescoço.',
            ],
        },
    ],
});
