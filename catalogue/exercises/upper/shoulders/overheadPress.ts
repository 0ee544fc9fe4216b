import { defineFamily } from '../../family';
import { archingBack } from '../phrases/coaching';
import { standTall } from '../phrases/positions';
import { heavySets } from '../sets';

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
        'Keep your ribs down and finish with your arms by your ears.',
        'Mantén las costillas abajo y termina con los brazos junto a las orejas.',
        'Mantenha as costelas baixas e termine com os braços ao lado das orelhas.',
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
            'Retira el mentón y empuja la barra en línea recta hasta extender los brazos sobre la cabeza.',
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
    ],
});
