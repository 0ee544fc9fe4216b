import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { TALKING_PACE } from '../advice';
import { STAND_HIP_WIDTH, SWING_ARMS } from '../phrases';

const LINK_TURNS: Translated = [
    'Link one turn to the next to control your speed.',
    'Enlaza un giro con otro para controlar la velocidad.',
    'Emende uma curva na outra para controlar a velocidade.',
];

const LOOK_AHEAD: Translated = [
    'Look where you want to go.',
    'Mira hacia donde quieres ir.',
    'Olhe para onde quer ir.',
];

export const sport = defineFamily({
    id: 'sport',
    pattern: 'cardio',
    muscleGroup: 'cardio',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['calves', 'abs'],
    strains: ['knee', 'ankle'],
    level: 'intermediate',
    measure: 'time',
    defaults: { sets: 1, workS: 900, restS: 60 },
    position: 'standing',
    steps: { setup: null, move: null, finish: null },
    cue: TALKING_PACE,
    mistake: [
        'Keeping the knees stiff.',
        'Llevar las rodillas rígidas.',
        'Manter os joelhos rígidos.',
    ],
    variants: [
        {
            id: 'aerobics',
            name: ['Aerobics', 'Aeróbicos', 'Aeróbica'],
            aka: ['Step touch; Dance cardio; Zumba', 'Baile; Aeróbic', 'Ginástica aeróbica; Dança'],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'calves'],
            secondaryMuscles: ['abductors', 'frontDelts'],
            strains: [],
            level: 'beginner',
            steps: {
                setup: STAND_HIP_WIDTH,
                move: [
                    'Step to one side, tap the other foot in and go back, in time with the music.',
                    'Da un paso al lado, junta el otro pie y regresa, al ritmo de la música.',
                    'Dê um passo para o lado, junte o outro pé e volte, no ritmo da música.',
                ],
                finish: SWING_ARMS,
            },
        },
        {
            id: 'skating',
            name: ['Skating', 'Patinaje', 'Patinação'],
            aka: [
                'Inline skating; Ice skating; Rollerblading',
                'Patinar',
                'Andar de patins; Patinagem',
            ],
            equipment: ['other'],
            commonness: 4,
            secondaryMuscles: ['abductors', 'adductors'],
            strains: ['knee', 'ankle', 'wrist'],
            steps: {
                setup: [
                    'Wearing a helmet and pads, bend your knees and lean slightly forward.',
                    'Con casco y protecciones, flexiona las rodillas e inclínate un poco al frente.',
                    'Com capacete e proteções, flexione os joelhos e incline-se um pouco à frente.',
                ],
                move: [
                    'Push one skate out to the side and glide on the other.',
                    'Empuja un patín hacia el lado y deslízate sobre el otro.',
                    'Empurre um patim para o lado e deslize sobre o outro.',
                ],
                finish: [
                    'Bring it back under you and push with the other leg.',
                    'Recógelo bajo el cuerpo y empuja con la otra pierna.',
                    'Traga-o de volta para baixo do corpo e empurre com a outra perna.',
                ],
            },
        },
        {
            id: 'skiing',
            name: ['Skiing', 'Esquí', 'Esqui'],
            aka: ['Downhill skiing; Alpine skiing', 'Esquiar', 'Esquiar'],
            equipment: ['other'],
            commonness: 4,
            steps: {
                setup: [
                    'Stand on parallel skis with your knees bent and your hands in front.',
                    'Colócate con los esquís paralelos, las rodillas flexionadas y las manos al frente.',
                    'Fique com os esquis paralelos, os joelhos flexionados e as mãos à frente.',
                ],
                move: [
                    'Tip the skis onto their edges and weight the outside one to turn.',
                    'Inclina los esquís sobre los cantos y carga el exterior para girar.',
                    'Incline os esquis sobre as bordas e ponha o peso no de fora para virar.',
                ],
                finish: LINK_TURNS,
            },
            cue: LOOK_AHEAD,
        },
        {
            id: 'snowboarding',
            name: ['Snowboarding', 'Snowboard', 'Snowboard'],
            equipment: ['other'],
            commonness: 4,
            strains: ['knee', 'ankle', 'wrist'],
            steps: {
                setup: [
                    'Stand centred on the board with your knees bent.',
                    'Colócate en el centro de la tabla con las rodillas flexionadas.',
                    'Fique no centro da prancha com os joelhos flexionados.',
                ],
                move: [
                    'Shift your weight between your toes and heels to change edge.',
                    'Pasa el peso de las puntas a los talones para cambiar de canto.',
                    'Passe o peso das pontas dos pés aos calcanhares para trocar de borda.',
                ],
                finish: LINK_TURNS,
            },
            cue: LOOK_AHEAD,
        },
        {
            id: 'climbing',
            name: ['Climbing', 'Escalada', 'Escalada'],
            aka: ['Rock climbing; Bouldering', 'Búlder; Rocódromo', 'Boulder; Escalada indoor'],
            equipment: ['other'],
            commonness: 4,
            muscleGroup: 'fullBody',
            mainMuscles: ['lats', 'forearms'],
            secondaryMuscles: ['biceps', 'quads', 'abs'],
            strains: ['shoulder', 'elbow', 'wrist'],
            defaults: { sets: 5, workS: 120, restS: 120 },
            position: 'hanging',
            steps: {
                setup: [
                    'Check your rope or landing mat and plan the route from the ground.',
                    'Revisa la cuerda o la colchoneta y estudia la vía desde el suelo.',
                    'Confira a corda ou o colchão e estude a via ainda no chão.',
                ],
                move: [
                    'Place a foot, push with that leg and reach for the next hold.',
                    'Coloca un pie, empuja con esa pierna y alcanza la siguiente presa.',
                    'Posicione um pé, empurre com essa perna e alcance a próxima agarra.',
                ],
                finish: [
                    'Rest on straight arms between moves.',
                    'Descansa con los brazos estirados entre movimientos.',
                    'Descanse com os braços estendidos entre os movimentos.',
                ],
            },
            cue: [
                'Keep your hips close to the wall.',
                'Mantén la cadera cerca de la pared.',
                'Mantenha o quadril perto da parede.',
            ],
            mistake: [
                'Hauling up with the arms alone.',
                'Subir solo a fuerza de brazos.',
                'Subir só na força dos braços.',
            ],
        },
    ],
});
