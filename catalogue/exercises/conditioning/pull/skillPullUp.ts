import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { LEGS_TIGHT, SHOULDERS_DOWN, SLACK_SHOULDERS } from '../advice';
import { HANG_OVERHAND, KIP_SWING } from '../phrases';
import { CHIN_OVER_BAR, CRANING_NECK, HANG_WIDE, KICKING_UP, LOWER_TO_STRAIGHT } from './phrases';

const LOWER_AND_SWITCH: Translated = [
    'Lower under control and repeat on the other side.',
    'Baja con control y repite hacia el otro lado.',
    'Desça com controle e repita para o outro lado.',
];

export const skillPullUp = defineFamily({
    id: 'skill-pull-up',
    pattern: 'verticalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats'],
    secondaryMuscles: ['biceps', 'upperBack', 'forearms', 'abs'],
    strains: ['shoulder', 'elbow'],
    level: 'advanced',
    measure: 'reps',
    defaults: { sets: 3, reps: 6, workS: 30, restS: 120 },
    position: 'hanging',
    grip: 'overhand',
    steps: { setup: HANG_OVERHAND, swing: null, pull: CHIN_OVER_BAR, lower: LOWER_TO_STRAIGHT },
    cue: SHOULDERS_DOWN,
    mistake: KICKING_UP,
    variants: [
        {
            id: 'kipping-pull-up',
            name: ['Kipping pull-up', 'Dominadas con kipping', 'Barra fixa com kipping'],
            aka: [
                'CrossFit pull-up',
                'Dominadas con balanceo',
                'Pull-up com kipping; Barra com balanço',
            ],
            equipment: ['pullUpBar'],
            pattern: 'gymnastics',
            level: 'intermediate',
            defaults: { sets: 3, reps: 10, workS: 25, restS: 90 },
            steps: {
                swing: KIP_SWING,
                pull: [
                    'On the backswing, snap your hips up and pull your chin over the bar.',
                    'Al ir hacia atrás, impulsa la cadera y pasa la barbilla por encima de la barra.',
                    'Na volta do balanço, impulsione o quadril e passe o queixo por cima da barra.',
                ],
                lower: [
                    'Push away from the bar into the next swing.',
                    'Aléjate de la barra empujando para enlazar el siguiente balanceo.',
                    'Empurre a barra para se afastar e emendar o próximo balanço.',
                ],
            },
            cue: LEGS_TIGHT,
            mistake: SLACK_SHOULDERS,
        },
        {
            id: 'butterfly-pull-up',
            name: ['Butterfly pull-up', 'Dominadas mariposa', 'Barra fixa butterfly'],
            aka: ['', 'Dominadas butterfly', 'Pull-up borboleta'],
            equipment: ['pullUpBar'],
            pattern: 'gymnastics',
            defaults: { sets: 3, reps: 10, workS: 20, restS: 90 },
            steps: {
                swing: [
                    'Sweep your legs forward and lift your hips to rise behind the bar.',
                    'Lanza las piernas al frente y eleva la cadera para subir por detrás de la barra.',
                    'Lance as pernas à frente e eleve o quadril para subir por trás da barra.',
                ],
                lower: [
                    'Fall forward under the bar with your legs behind you, drawing a circle.',
                    'Baja pasando el pecho bajo la barra con las piernas atrás, dibujando un círculo.',
                    'Desça passando o peito sob a barra com as pernas para trás, desenhando um círculo.',
                ],
            },
            cue: LEGS_TIGHT,
            mistake: SLACK_SHOULDERS,
        },
        {
            id: 'chest-to-bar-pull-up',
            name: ['Chest-to-bar pull-up', 'Dominadas al pecho', 'Chest to bar'],
            aka: [
                'C2B; CTB; High pull-up',
                'Dominadas pecho a la barra',
                'Peito na barra; Barra fixa até o peito',
            ],
            equipment: ['pullUpBar'],
            steps: {
                pull: [
                    'Pull hard, driving your elbows back until your chest touches the bar.',
                    'Tira con fuerza y lleva los codos atrás hasta tocar la barra con el pecho.',
                    'Puxe forte, levando os cotovelos para trás até o peito tocar a barra.',
                ],
            },
            mistake: CRANING_NECK,
        },
        {
            id: 'jumping-pull-up',
            name: ['Jumping pull-up', 'Dominadas con salto', 'Barra fixa com salto'],
            equipment: ['pullUpBar', 'box'],
            level: 'beginner',
            defaults: { sets: 3, reps: 10, workS: 30, restS: 60 },
            steps: {
                setup: [
                    'Stand on a box high enough for you to hold the bar with your knees bent.',
                    'Súbete a un cajón que te permita agarrar la barra con las rodillas flexionadas.',
                    'Suba em uma caixa que permita segurar a barra com os joelhos flexionados.',
                ],
                pull: [
                    'Jump and keep pulling until your chin clears the bar.',
                    'Salta y sigue tirando hasta pasar la barbilla por encima de la barra.',
                    'Salte e continue puxando até o queixo passar da barra.',
                ],
            },
            mistake: SLACK_SHOULDERS,
        },
        {
            id: 'archer-pull-up',
            name: ['Archer pull-up', 'Dominadas de arquero', 'Barra fixa arqueiro'],
            equipment: ['pullUpBar'],
            grip: 'wide',
            side: 'alternating',
            steps: {
                setup: HANG_WIDE,
                pull: [
                    'Pull towards one hand while the other arm straightens along the bar.',
                    'Sube hacia una mano mientras el otro brazo se estira sobre la barra.',
                    'Suba em direção a uma das mãos enquanto o outro braço se estende sobre a barra.',
                ],
                lower: LOWER_AND_SWITCH,
            },
        },
        {
            id: 'typewriter-pull-up',
            name: ['Typewriter pull-up', 'Dominadas máquina de escribir', 'Barra fixa typewriter'],
            aka: ['Side-to-side chin', 'Dominadas de lado a lado', 'Barra typewriter'],
            equipment: ['pullUpBar'],
            commonness: 4,
            defaults: { sets: 3, reps: 4, workS: 30, restS: 120 },
            grip: 'wide',
            steps: {
                setup: HANG_WIDE,
                pull: [
                    'Pull up, then slide from one hand to the other with your chin at bar height.',
                    'Sube y desplázate de una mano a la otra con la barbilla a la altura de la barra.',
                    'Suba e deslize de uma mão para a outra com o queixo na altura da barra.',
                ],
            },
        },
        {
            id: 'commando-pull-up',
            name: ['Commando pull-up', 'Dominadas comando', 'Barra fixa comando'],
            aka: ['Cliffhanger pull-up', '', ''],
            equipment: ['pullUpBar'],
            level: 'intermediate',
            grip: 'neutral',
            side: 'alternating',
            steps: {
                setup: [
                    'Stand in line with the bar and hang with one hand in front of the other.',
                    'Colócate a lo largo de la barra y cuélgate con una mano delante de la otra.',
                    'Fique no sentido da barra e pendure-se com uma mão à frente da outra.',
                ],
                pull: [
                    'Pull up with your head passing to one side of the bar.',
                    'Sube pasando la cabeza por un lado de la barra.',
                    'Suba passando a cabeça por um dos lados da barra.',
                ],
                lower: LOWER_AND_SWITCH,
            },
        },
        {
            id: 'l-sit-pull-up',
            name: ['L-sit pull-up', 'Dominadas en L', 'Barra fixa em L'],
            equipment: ['pullUpBar'],
            mainMuscles: ['lats', 'abs'],
            secondaryMuscles: ['biceps', 'hipFlexors', 'forearms'],
            defaults: { sets: 3, reps: 5, workS: 25, restS: 120 },
            steps: {
                swing: [
                    'Raise your straight legs to horizontal and keep them there.',
                    'Eleva las piernas estiradas hasta la horizontal y mantenlas ahí.',
                    'Eleve as pernas estendidas até a horizontal e mantenha-as assim.',
                ],
            },
            mistake: [
                'Letting the legs drop during the pull.',
                'Dejar caer las piernas al subir.',
                'Deixar as pernas caírem na subida.',
            ],
        },
        {
            id: 'behind-the-neck-pull-up',
            name: ['Behind-the-neck pull-up', 'Dominadas tras nuca', 'Barra fixa atrás da nuca'],
            aka: ['Wide-grip rear pull-up', '', 'Barra por trás'],
            equipment: ['pullUpBar'],
            commonness: 4,
            strains: ['shoulder', 'elbow', 'neck'],
            grip: 'wide',
            steps: {
                setup: HANG_WIDE,
                pull: [
                    'Pull up with your head in front of the bar until it nears the back of your neck.',
                    'Sube con la cabeza por delante de la barra hasta acercarla a la nuca.',
                    'Suba com a cabeça à frente da barra até ela chegar perto da nuca.',
                ],
            },
            mistake: [
                'Forcing a range that the shoulders do not have.',
                'Forzar un recorrido que los hombros no permiten.',
                'Forçar uma amplitude que os ombros não têm.',
            ],
        },
    ],
});
