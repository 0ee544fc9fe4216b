import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { archingBack, slumping } from '../phrases/coaching';
import { pressBothOverhead } from '../phrases/movements';
import { kneelTall, sitBackSupported, sitOnFloor, standTall } from '../phrases/positions';
import { compoundSets, heavySets, isolationSets } from '../sets';

const behindNeck = {
    hold: [
        'Rest the bar on your upper back with a wide overhand grip.',
        'Apoya la barra sobre los trapecios con agarre prono ancho.',
        'Apoie a barra sobre o trapézio com pegada pronada aberta.',
    ],
    press: [
        'Press it straight up until your arms lock overhead.',
        'Empújala en línea recta hasta extender los brazos sobre la cabeza.',
        'Empurre-a em linha reta até estender os braços acima da cabeça.',
    ],
    lower: [
        'Lower it slowly behind your head, only as far as your shoulders allow.',
        'Bájala despacio por detrás de la cabeza, solo hasta donde lo permitan tus hombros.',
        'Desça devagar por trás da cabeça, só até onde os ombros permitirem.',
    ],
} as const;

const pokingHead: Translated = [
    'Poking the head forward to make room for the bar.',
    'Adelantar la cabeza para dejar pasar la barra.',
    'Projetar a cabeça para a frente para a barra passar.',
];

export const overheadPress = defineFamily({
    id: 'overhead-press',
    pattern: 'verticalPush',
    muscleGroup: 'shoulders',
    mainMuscles: ['frontDelts'],
    secondaryMuscles: ['sideDelts', 'triceps', 'traps'],
    strains: ['shoulder', 'elbow', 'wrist', 'lowerBack'],
    level: 'intermediate',
    defaults: heavySets,
    position: 'standing',
    grip: 'overhand',
    measure: 'reps',
    cue: [
        'Keep your ribs down and finish with the weight stacked over your shoulders.',
        'No saques las costillas y termina con el peso justo sobre los hombros.',
        'Mantenha as costelas fechadas e termine com a carga alinhada sobre os ombros.',
    ],
    mistake: archingBack,
    steps: {
        setup: standTall,
        hold: [
            'Hold the bar on the front of your shoulders, hands just outside them and forearms vertical.',
            'Sostén la barra sobre las clavículas, con las manos justo por fuera de los hombros y los antebrazos verticales.',
            'Segure a barra sobre as clavículas, com as mãos logo por fora dos ombros e os antebraços na vertical.',
        ],
        press: [
            'Pull your chin back and press the bar straight up until your arms lock overhead.',
            'Echa el mentón atrás y empuja la barra en línea recta hasta extender los brazos sobre la cabeza.',
            'Recue o queixo e empurre a barra em linha reta até estender os braços acima da cabeça.',
        ],
        lower: [
            'Lower the bar to your collarbones under control.',
            'Baja la barra con control hasta las clavículas.',
            'Desça a barra com controle até as clavículas.',
        ],
    },
    variants: [
        {
            id: 'barbell-overhead-press',
            name: [
                'Barbell overhead press',
                'Press militar con barra',
                'Desenvolvimento com barra',
            ],
            aka: [
                'Overhead press; OHP; Military press; Strict press; Barbell shoulder press; Standing military press',
                'Press militar; Press de hombros con barra; Press estricto',
                'Desenvolvimento militar; Press militar; Press de ombros com barra',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 1,
        },
        {
            id: 'seated-barbell-overhead-press',
            name: [
                'Seated barbell overhead press',
                'Press militar sentado con barra',
                'Desenvolvimento sentado com barra',
            ],
            aka: [
                'Seated military press; Seated barbell shoulder press; Seated OHP',
                'Press de hombros sentado con barra',
                'Desenvolvimento pela frente; Desenvolvimento militar sentado',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 2,
            position: 'seated',
            defaults: compoundSets,
            steps: { setup: sitBackSupported },
        },
        {
            id: 'behind-the-neck-press',
            name: [
                'Behind-the-neck press',
                'Press tras nuca de pie',
                'Desenvolvimento por trás em pé',
            ],
            aka: [
                'Standing barbell press behind neck; BTN press',
                'Press trasnuca con barra',
                'Desenvolvimento nuca em pé',
            ],
            equipment: ['barbell', 'rack'],
            level: 'advanced',
            grip: 'wide',
            mistake: pokingHead,
            defaults: compoundSets,
            mainMuscles: ['frontDelts', 'sideDelts'],
            secondaryMuscles: ['triceps', 'traps'],
            strains: ['shoulder', 'neck', 'elbow', 'lowerBack'],
            steps: { ...behindNeck },
        },
        {
            id: 'seated-behind-the-neck-press',
            name: [
                'Seated behind-the-neck press',
                'Press tras nuca sentado',
                'Desenvolvimento por trás sentado',
            ],
            aka: [
                'Seated barbell press behind neck',
                'Press trasnuca sentado',
                'Desenvolvimento nuca',
            ],
            equipment: ['barbell', 'bench', 'rack'],
            commonness: 4,
            level: 'advanced',
            grip: 'wide',
            position: 'seated',
            mistake: pokingHead,
            defaults: compoundSets,
            mainMuscles: ['frontDelts', 'sideDelts'],
            secondaryMuscles: ['triceps', 'traps'],
            strains: ['shoulder', 'neck', 'elbow'],
            steps: { ...behindNeck, setup: sitBackSupported },
        },
        {
            id: 'barbell-z-press',
            name: ['Barbell Z press', 'Press Z con barra', 'Desenvolvimento Z com barra'],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            level: 'advanced',
            position: 'floorSeated',
            mistake: slumping,
            secondaryMuscles: ['sideDelts', 'triceps', 'abs', 'upperBack'],
            steps: { setup: sitOnFloor },
        },
        {
            id: 'overhead-pin-press',
            name: ['Overhead pin press', 'Press militar desde pines', 'Desenvolvimento nos pinos'],
            aka: [
                'Pin OHP; Dead-stop overhead press',
                'Press militar desde soportes',
                'Desenvolvimento a partir dos pinos',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            level: 'advanced',
            steps: {
                hold: [
                    'Grip a bar resting on safety pins at chin height, forearms vertical.',
                    'Toma la barra apoyada en los pines a la altura del mentón, con los antebrazos verticales.',
                    'Segure a barra apoiada nos pinos na altura do queixo, com os antebraços na vertical.',
                ],
                lower: [
                    'Lower it to a dead stop on the pins before the next rep.',
                    'Bájala hasta que se detenga sobre los pines antes de repetir.',
                    'Desça até ela parar sobre os pinos antes de repetir.',
                ],
            },
        },
        {
            id: 'bradford-press',
            name: ['Bradford press', 'Press Bradford', 'Desenvolvimento Bradford'],
            aka: ['Rocky press', 'Press Rocky', 'Desenvolvimento frente e trás'],
            equipment: ['barbell'],
            commonness: 4,
            level: 'advanced',
            defaults: compoundSets,
            mainMuscles: ['frontDelts', 'sideDelts'],
            secondaryMuscles: ['triceps', 'traps'],
            strains: ['shoulder', 'neck', 'elbow'],
            mistake: pokingHead,
            cue: [
                'Keep the bar on a low arc over your head.',
                'Dibuja un arco bajo sobre la cabeza.',
                'Desenhe um arco baixo sobre a cabeça.',
            ],
            steps: {
                press: [
                    'Press the bar just above your head, pass it over and lower it behind your neck.',
                    'Sube la barra justo por encima de la cabeza, pásala hacia atrás y bájala tras la nuca.',
                    'Suba a barra logo acima da cabeça, passe-a para trás e desça-a até a nuca.',
                ],
                lower: [
                    'Press it back over to your collarbones without ever locking your elbows.',
                    'Pásala de nuevo al frente hasta las clavículas, sin llegar a bloquear los codos.',
                    'Passe-a de novo para a frente até as clavículas, sem travar os cotovelos.',
                ],
            },
        },
        {
            id: 'ez-bar-overhead-press',
            name: [
                'EZ bar overhead press',
                'Press militar con barra Z',
                'Desenvolvimento com barra W',
            ],
            equipment: ['ezBar'],
            commonness: 4,
            defaults: compoundSets,
            steps: {
                hold: [
                    'Hold an EZ bar at your collarbones, overhand on its outer bends.',
                    'Sostén una barra Z a la altura de las clavículas, con agarre prono en las curvas exteriores.',
                    'Segure uma barra W na altura das clavículas, com pegada pronada nas curvas externas.',
                ],
            },
        },
        {
            id: 'kneeling-barbell-overhead-press',
            name: [
                'Kneeling barbell overhead press',
                'Press militar de rodillas con barra',
                'Desenvolvimento ajoelhado com barra',
            ],
            equipment: ['barbell', 'rack'],
            commonness: 4,
            position: 'kneeling',
            defaults: compoundSets,
            secondaryMuscles: ['sideDelts', 'triceps', 'abs', 'glutes'],
            strains: ['shoulder', 'elbow', 'wrist', 'lowerBack', 'knee'],
            steps: { setup: kneelTall },
        },
        {
            id: 'plate-overhead-press',
            name: [
                'Plate overhead press',
                'Press de hombros con disco',
                'Desenvolvimento com anilha',
            ],
            aka: ['Plate shoulder press', 'Press militar con disco', 'Press de ombros com disco'],
            equipment: ['plate'],
            level: 'beginner',
            grip: 'neutral',
            defaults: isolationSets,
            strains: ['shoulder', 'elbow'],
            steps: {
                press: pressBothOverhead,
                hold: [
                    'Hold a plate by its edges in front of your upper chest.',
                    'Sostén un disco por los bordes delante de la parte alta del pecho.',
                    'Segure uma anilha pelas bordas, à frente da parte alta do peito.',
                ],
                lower: [
                    'Lower the plate back to your chest under control.',
                    'Baja el disco al pecho con control.',
                    'Desça a anilha até o peito com controle.',
                ],
            },
        },
    ],
});
