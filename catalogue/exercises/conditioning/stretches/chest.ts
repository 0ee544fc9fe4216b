import { defineFamily } from '../../family';
import { PUSHING_INTO_PAIN, SHOULDERS_DOWN } from '../advice';
import { SIT_HANDS_BEHIND } from '../phrases';
import { STRETCH_THEN_RELEASE } from './phrases';

export const chestStretch = defineFamily({
    id: 'chest-stretch',
    pattern: 'stretch',
    muscleGroup: 'chest',
    mainMuscles: ['chest'],
    secondaryMuscles: ['frontDelts', 'biceps'],
    strains: ['shoulder'],
    level: 'beginner',
    measure: 'time',
    defaults: { sets: 2, workS: 30, restS: 10 },
    position: 'standing',
    steps: {
        setup: [
            'Rest your forearms on both sides of a doorway, elbows at shoulder height.',
            'Apoya los antebrazos en el marco de una puerta, con los codos a la altura de los hombros.',
            'Apoie os antebraços no batente de uma porta, com os cotovelos na altura dos ombros.',
        ],
        enter: [
            'With one foot ahead, ease your chest through the opening.',
            'Con un pie adelantado, lleva el pecho poco a poco hacia delante.',
            'Com um pé à frente, leve o peito aos poucos para a frente.',
        ],
        hold: STRETCH_THEN_RELEASE,
    },
    cue: SHOULDERS_DOWN,
    mistake: PUSHING_INTO_PAIN,
    variants: [
        {
            id: 'doorway-chest-stretch',
            name: [
                'Doorway chest stretch',
                'Estiramiento de pectoral en puerta',
                'Alongamento de peitoral na porta',
            ],
            aka: [
                'Pec stretch; Chest stretch; Doorway pectoral stretch',
                'Estiramiento de pecho',
                'Alongamento de peito',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'hands-clasped-chest-stretch',
            name: [
                'Hands-clasped chest stretch',
                'Apertura de pecho con manos entrelazadas',
                'Abertura de peito com mãos entrelaçadas',
            ],
            aka: ['Chest opener; Front shoulder stretch', '', ''],
            equipment: ['bodyweight'],
            mainMuscles: ['chest', 'frontDelts'],
            secondaryMuscles: ['biceps'],
            steps: {
                setup: [
                    'Stand tall and lace your fingers behind your back.',
                    'De pie, entrelaza los dedos detrás de la espalda.',
                    'Em pé, entrelace os dedos atrás das costas.',
                ],
                enter: [
                    'Straighten your arms, lift your chest and ease your hands away from you.',
                    'Estira los brazos, eleva el pecho y aleja las manos del cuerpo.',
                    'Estenda os braços, abra o peito e afaste as mãos do corpo.',
                ],
            },
        },
        {
            id: 'seated-shoulder-extension-stretch',
            name: [
                'Seated shoulder extension stretch',
                'Estiramiento de hombros sentado',
                'Alongamento de ombros sentado',
            ],
            aka: ['Seated biceps stretch; Seated front deltoid stretch', '', ''],
            equipment: ['bodyweight'],
            commonness: 4,
            muscleGroup: 'shoulders',
            mainMuscles: ['frontDelts', 'biceps'],
            secondaryMuscles: ['chest'],
            position: 'floorSeated',
            steps: {
                setup: SIT_HANDS_BEHIND,
                enter: [
                    'Keep your arms straight and slide your hips away from your hands.',
                    'Con los brazos rectos, aleja la cadera de las manos.',
                    'Com os braços retos, afaste o quadril das mãos.',
                ],
            },
        },
        {
            id: 'stability-ball-chest-stretch',
            name: [
                'Stability ball chest stretch',
                'Estiramiento de pecho sobre fitball',
                'Alongamento de peitoral na bola suíça',
            ],
            equipment: ['stabilityBall'],
            commonness: 4,
            position: 'onBall',
            steps: {
                setup: [
                    'Lie with your upper back on a stability ball and your feet planted.',
                    'Apoya la espalda alta en un fitball con los pies firmes en el suelo.',
                    'Apoie o alto das costas na bola suíça com os pés firmes no chão.',
                ],
                enter: [
                    'Open your arms wide and let them hang.',
                    'Abre los brazos en cruz y déjalos caer.',
                    'Abra os braços em cruz e deixe-os pender.',
                ],
            },
        },
    ],
});
