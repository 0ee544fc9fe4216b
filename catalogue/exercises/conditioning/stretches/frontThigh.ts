import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { ARCHING_BACK } from '../advice';
import { FOOT_BESIDE_HAND, ON_ONE_LEG } from '../phrases';
import { STRETCH_THEN_SWITCH } from './phrases';

const HALF_KNEEL: Translated = [
    'Kneel on one knee with the other foot flat in front.',
    'Apoya una rodilla en el suelo y el otro pie delante.',
    'Apoie um joelho no chão e o outro pé à frente.',
];

const HIPS_FORWARD: Translated = [
    'Stay tall and ease your hips forward.',
    'Con el torso erguido, lleva la cadera poco a poco al frente.',
    'Com o tronco ereto, leve o quadril aos poucos para a frente.',
];

export const frontThighStretch = defineFamily({
    id: 'front-thigh-stretch',
    pattern: 'stretch',
    muscleGroup: 'quads',
    mainMuscles: ['quads'],
    secondaryMuscles: ['hipFlexors'],
    strains: ['knee'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 10 },
    position: 'standing',
    side: 'one',
    steps: {
        setup: ON_ONE_LEG,
        enter: [
            'Hold the ankle of your free leg and draw the heel to your glute.',
            'Sujeta el tobillo de la pierna libre y acerca el talón al glúteo.',
            'Segure o tornozelo da perna livre e aproxime o calcanhar do glúteo.',
        ],
        hold: STRETCH_THEN_SWITCH,
    },
    cue: [
        'Tuck your pelvis and squeeze the glute on the side being stretched.',
        'Mete la pelvis y aprieta el glúteo del lado que estiras.',
        'Encaixe a pelve e contraia o glúteo do lado alongado.',
    ],
    mistake: ARCHING_BACK,
    variants: [
        {
            id: 'standing-quad-stretch',
            name: [
                'Standing quad stretch',
                'Estiramiento de cuádriceps de pie',
                'Alongamento de quadríceps em pé',
            ],
            aka: ['Quad stretch', '', ''],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'side-lying-quad-stretch',
            name: [
                'Side-lying quad stretch',
                'Estiramiento de cuádriceps de lado',
                'Alongamento de quadríceps deitado de lado',
            ],
            equipment: ['bodyweight'],
            position: 'sideLying',
            steps: {
                setup: [
                    'Lie on your side with your head resting on your bottom arm.',
                    'Acuéstate de lado con la cabeza sobre el brazo de abajo.',
                    'Deite-se de lado com a cabeça sobre o braço de baixo.',
                ],
            },
        },
        {
            id: 'prone-quad-stretch',
            name: [
                'Prone quad stretch',
                'Estiramiento de cuádriceps boca abajo',
                'Alongamento de quadríceps de bruços',
            ],
            equipment: ['bodyweight'],
            position: 'prone',
            steps: {
                setup: [
                    'Lie face down and bend one knee.',
                    'Acuéstate boca abajo y flexiona una rodilla.',
                    'Deite-se de bruços e flexione um joelho.',
                ],
                enter: [
                    'Hold that ankle and draw the heel to your glute.',
                    'Sujeta ese tobillo y acerca el talón al glúteo.',
                    'Segure esse tornozelo e aproxime o calcanhar do glúteo.',
                ],
            },
        },
        {
            id: 'couch-stretch',
            name: ['Couch stretch', 'Estiramiento del sofá', 'Alongamento do sofá'],
            aka: [
                'Wall quad stretch',
                'Estiramiento de cuádriceps en la pared',
                'Alongamento de quadríceps na parede',
            ],
            equipment: ['bodyweight'],
            mainMuscles: ['quads', 'hipFlexors'],
            secondaryMuscles: [],
            level: 'intermediate',
            position: 'halfKneeling',
            steps: {
                setup: [
                    'Kneel with one shin up against a wall and step the other foot forward.',
                    'Apoya una rodilla con la espinilla contra la pared y adelanta el otro pie.',
                    'Apoie um joelho com a canela encostada na parede e leve o outro pé à frente.',
                ],
                enter: [
                    'Bring your torso upright little by little.',
                    'Endereza el torso poco a poco.',
                    'Erga o tronco aos poucos.',
                ],
            },
        },
        {
            id: 'kneeling-hip-flexor-stretch',
            name: [
                'Kneeling hip flexor stretch',
                'Estiramiento de flexores de cadera',
                'Alongamento dos flexores do quadril',
            ],
            aka: [
                'Hip flexor stretch; Psoas stretch',
                'Estiramiento de psoas',
                'Alongamento de psoas; Alongamento de iliopsoas',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            muscleGroup: 'hips',
            mainMuscles: ['hipFlexors'],
            secondaryMuscles: ['quads'],
            position: 'halfKneeling',
            steps: { setup: HALF_KNEEL, enter: HIPS_FORWARD },
        },
        {
            id: 'standing-hip-flexor-stretch',
            name: [
                'Standing hip flexor stretch',
                'Estiramiento de flexores de cadera de pie',
                'Alongamento dos flexores do quadril em pé',
            ],
            equipment: ['bodyweight'],
            muscleGroup: 'hips',
            mainMuscles: ['hipFlexors'],
            secondaryMuscles: ['quads'],
            strains: [],
            steps: {
                setup: [
                    'Take a long step back and stay on the ball of that foot.',
                    'Da un paso largo atrás y apoya solo la punta de ese pie.',
                    'Dê um passo largo para trás e apoie só a ponta desse pé.',
                ],
                enter: HIPS_FORWARD,
            },
        },
        {
            id: 'low-lunge',
            name: ['Low lunge', 'Zancada baja', 'Afundo baixo'],
            aka: ['Anjaneyasana; Crescent lunge', 'Luna creciente', 'Lua crescente'],
            equipment: ['bodyweight'],
            muscleGroup: 'hips',
            mainMuscles: ['hipFlexors'],
            secondaryMuscles: ['quads', 'abs', 'lats'],
            position: 'halfKneeling',
            steps: {
                setup: HALF_KNEEL,
                enter: [
                    'Sink your hips forward and down as you raise both arms.',
                    'Lleva la cadera adelante y abajo mientras subes los dos brazos.',
                    'Leve o quadril para a frente e para baixo enquanto eleva os dois braços.',
                ],
            },
        },
        {
            id: 'runners-lunge-stretch',
            name: [
                "Runner's lunge stretch",
                'Estiramiento del corredor',
                'Alongamento do corredor',
            ],
            aka: ['Spiderman stretch', 'Zancada del corredor', 'Afundo do corredor'],
            equipment: ['bodyweight'],
            muscleGroup: 'hips',
            mainMuscles: ['hipFlexors'],
            secondaryMuscles: ['adductors', 'glutes'],
            strains: ['hip'],
            position: 'plank',
            steps: {
                setup: FOOT_BESIDE_HAND,
                enter: [
                    'Keep your back leg long and let your hips sink.',
                    'Mantén estirada la pierna de atrás y deja bajar la cadera.',
                    'Mantenha a perna de trás estendida e deixe o quadril descer.',
                ],
            },
        },
    ],
});
