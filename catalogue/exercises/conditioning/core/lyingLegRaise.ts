import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { GLUTES_AND_RIBS } from '../advice';
import { KNEES_TO_CHEST, RETURN_AND_SWITCH } from '../phrases';
import {
    ARCHING_AS_LEGS_LOWER,
    EXTEND_WITHOUT_TOUCHING,
    HEAD_AT_HIGH_END,
    LOWER_BACK_DOWN,
    TABLETOP_LEGS,
} from './phrases';

const LIE_GRIPPING_BENCH: Translated = [
    'Lie on a flat bench and grip it behind your head.',
    'Acuéstate en un banco plano y agárralo por detrás de la cabeza.',
    'Deite-se em um banco reto e segure-o atrás da cabeça.',
];

const HOVER_LEGS: Translated = [
    'Lift both legs a little way off the floor.',
    'Despega un poco las dos piernas del suelo.',
    'Tire um pouco as duas pernas do chão.',
];

export const lyingLegRaise = defineFamily({
    id: 'lying-leg-raise',
    pattern: 'trunkFlexion',
    muscleGroup: 'core',
    mainMuscles: ['abs', 'hipFlexors'],
    secondaryMuscles: ['obliques'],
    strains: ['lowerBack'],
    level: 'beginner',
    measure: 'reps',
    defaults: { sets: 3, reps: 12, workS: 40, restS: 60 },
    position: 'supine',
    steps: {
        setup: [
            'Lie on your back with your legs straight and your hands beside your hips.',
            'Acuéstate boca arriba con las piernas estiradas y las manos junto a la cadera.',
            'Deite-se de costas com as pernas estendidas e as mãos ao lado do quadril.',
        ],
        raise: [
            'Raise both legs until they point at the ceiling.',
            'Eleva las dos piernas hasta que apunten al techo.',
            'Eleve as duas pernas até apontarem para o teto.',
        ],
        lower: [
            'Lower them slowly until they are almost level.',
            'Bájalas despacio hasta casi la horizontal.',
            'Desça-as devagar até quase a horizontal.',
        ],
    },
    cue: LOWER_BACK_DOWN,
    mistake: ARCHING_AS_LEGS_LOWER,
    variants: [
        {
            id: 'lying-leg-raise',
            name: [
                'Lying leg raise',
                'Elevación de piernas acostado',
                'Elevação de pernas deitado',
            ],
            aka: [
                'Leg raise; Flat leg raise; Leg lifts',
                'Elevaciones de piernas tumbado; Abdominales inferiores',
                'Abdominal infra; Infra no solo',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'bench-leg-raise',
            name: [
                'Bench leg raise',
                'Elevación de piernas en banco',
                'Elevação de pernas no banco',
            ],
            aka: ['Flat bench lying leg raise', '', 'Abdominal infra no banco'],
            equipment: ['bodyweight', 'bench'],
            position: 'flatBench',
            steps: { setup: LIE_GRIPPING_BENCH },
        },
        {
            id: 'decline-bench-leg-raise',
            name: [
                'Decline bench leg raise',
                'Elevación de piernas en banco declinado',
                'Elevação de pernas no banco declinado',
            ],
            aka: ['Incline leg raise', '', 'Abdominal infra na prancha'],
            equipment: ['bodyweight', 'bench'],
            level: 'intermediate',
            position: 'declineBench',
            steps: {
                setup: HEAD_AT_HIGH_END,
                lower: [
                    'Lower them slowly without letting them rest.',
                    'Bájalas despacio sin llegar a apoyarlas.',
                    'Desça-as devagar sem chegar a apoiá-las.',
                ],
            },
        },
        {
            id: 'alternating-leg-raise',
            name: [
                'Alternating leg raise',
                'Elevación alterna de piernas',
                'Elevação alternada de pernas',
            ],
            aka: ['Single-leg lowering; Alternating leg lifts', '', 'Infra alternado'],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 20, workS: 40, restS: 45 },
            side: 'alternating',
            steps: {
                raise: [
                    'Raise one leg to vertical while the other hovers above the floor.',
                    'Eleva una pierna hasta la vertical mientras la otra queda cerca del suelo.',
                    'Eleve uma perna até a vertical enquanto a outra fica perto do chão.',
                ],
                lower: [
                    'Swap legs slowly.',
                    'Cambia de pierna despacio.',
                    'Troque de perna devagar.',
                ],
            },
        },
        {
            id: 'lying-knee-raise',
            name: [
                'Lying knee raise',
                'Elevación de rodillas acostado',
                'Elevação de joelhos deitado',
            ],
            aka: [
                'Flat knee raise; Lying knee tuck',
                'Rodillas al pecho tumbado',
                'Infra com joelhos flexionados',
            ],
            equipment: ['bodyweight'],
            defaults: { sets: 3, reps: 15, workS: 40, restS: 45 },
            steps: { raise: KNEES_TO_CHEST, lower: EXTEND_WITHOUT_TOUCHING },
        },
        {
            id: 'flutter-kick',
            name: ['Flutter kick', 'Aleteo de piernas', 'Abdominal pernada'],
            aka: [
                'Flutter kicks; Swimmer kicks',
                'Patadas de aleteo; Tijeras verticales',
                'Tesoura vertical; Batida de pernas',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            measure: 'time',
            defaults: { sets: 3, workS: 30, restS: 45 },
            side: 'alternating',
            steps: {
                raise: HOVER_LEGS,
                lower: [
                    'Kick them up and down in small, quick, alternating beats.',
                    'Muévelas arriba y abajo con patadas cortas, rápidas y alternas.',
                    'Bata as pernas para cima e para baixo, em movimentos curtos, rápidos e alternados.',
                ],
            },
        },
        {
            id: 'scissor-kick',
            name: ['Scissor kick', 'Tijeras', 'Abdominal tesoura'],
            aka: [
                'Scissor kicks; Scissors; Leg crossovers',
                'Tijeras horizontales; Tijeritas',
                'Tesoura horizontal',
            ],
            equipment: ['bodyweight'],
            measure: 'time',
            defaults: { sets: 3, workS: 30, restS: 45 },
            side: 'alternating',
            steps: {
                raise: HOVER_LEGS,
                lower: [
                    'Open them, then cross one over the other, changing the top leg each time.',
                    'Ábrelas y crúzalas, cambiando cada vez la que pasa por arriba.',
                    'Abra e cruze as pernas, trocando a cada vez a que passa por cima.',
                ],
            },
        },
        {
            id: 'lying-toe-tap',
            name: [
                'Lying toe tap',
                'Abdominales con toque de pie al suelo',
                'Abdominal com toque de pé no chão',
            ],
            aka: [
                'Toe taps; Pilates toe taps; Supine march',
                'Toques de pies de pilates',
                'Toe taps do pilates',
            ],
            equipment: ['bodyweight'],
            pattern: 'trunkStability',
            strains: [],
            defaults: { sets: 3, reps: 20, workS: 40, restS: 45 },
            side: 'alternating',
            steps: {
                setup: TABLETOP_LEGS,
                raise: [
                    'Keeping the knee bent, lower one foot until the toes touch the floor.',
                    'Sin estirar la rodilla, baja un pie hasta tocar el suelo con la punta.',
                    'Sem estender o joelho, desça um pé até a ponta tocar o chão.',
                ],
                lower: RETURN_AND_SWITCH,
            },
        },
        {
            id: 'dragon-flag',
            name: ['Dragon flag', 'Bandera del dragón', 'Dragon flag'],
            aka: ['', 'Dragon flag', 'Bandeira do dragão'],
            equipment: ['bodyweight', 'bench'],
            pattern: 'trunkStability',
            mainMuscles: ['abs'],
            secondaryMuscles: ['lats', 'obliques', 'glutes'],
            strains: ['lowerBack', 'neck', 'shoulder'],
            level: 'advanced',
            defaults: { sets: 3, reps: 5, workS: 30, restS: 120 },
            position: 'flatBench',
            steps: {
                setup: LIE_GRIPPING_BENCH,
                raise: [
                    'Lift your legs and hips until you rest on your shoulder blades with a straight body.',
                    'Eleva las piernas y la cadera hasta apoyarte en los omóplatos con el cuerpo recto.',
                    'Eleve as pernas e o quadril até se apoiar nas escápulas com o corpo reto.',
                ],
                lower: [
                    'Lower in one rigid piece to just above the bench, then rise again.',
                    'Baja en bloque hasta casi tocar el banco y vuelve a subir.',
                    'Desça em bloco até quase tocar o banco e suba de novo.',
                ],
            },
            cue: GLUTES_AND_RIBS,
            mistake: [
                'Folding at the hips or rolling onto the neck.',
                'Doblar la cadera o apoyarse en el cuello.',
                'Dobrar o quadril ou se apoiar no pescoço.',
            ],
        },
    ],
});
