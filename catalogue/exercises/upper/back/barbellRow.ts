import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { pullWithElbow, roundingBack } from '../phrases/coaching';
import { barAtThighs, barUnderhand, ezUnderhand, smithAtThighs } from '../phrases/grips';
import { hingeForward } from '../phrases/positions';
import { compoundSets, heavySets } from '../sets';

const toNavel: Translated = [
    'Pull the bar to your navel with your elbows close to your sides.',
    'Lleva la barra al ombligo con los codos pegados al cuerpo.',
    'Puxe a barra até o umbigo com os cotovelos junto ao corpo.',
];

export const barbellRow = defineFamily({
    id: 'barbell-row',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats', 'upperBack'],
    secondaryMuscles: ['rearDelts', 'biceps', 'lowerBack'],
    strains: ['lowerBack', 'elbow'],
    level: 'intermediate',
    defaults: compoundSets,
    position: 'bentOver',
    grip: 'overhand',
    measure: 'reps',
    cue: pullWithElbow,
    mistake: [
        'Standing up with each rep to heave the weight.',
        'Levantar el torso en cada repetición para impulsar el peso.',
        'Levantar o tronco a cada repetição para dar impulso à carga.',
    ],
    steps: {
        hold: barAtThighs,
        setup: hingeForward,
        pull: [
            'Pull the bar to your lower ribs, driving your elbows back.',
            'Lleva la barra a las costillas bajas dirigiendo los codos hacia atrás.',
            'Puxe a barra até as últimas costelas, levando os cotovelos para trás.',
        ],
        lower: [
            'Lower it until your arms are straight, without moving your torso.',
            'Bájala hasta extender los brazos, sin mover el torso.',
            'Desça até estender os braços, sem mexer o tronco.',
        ],
    },
    variants: [
        {
            id: 'barbell-row',
            name: ['Barbell row', 'Remo con barra', 'Remada curvada com barra'],
            aka: [
                'Bent-over row; Bent-over barbell row; BOR',
                'Remo inclinado con barra',
                'Remada curvada; Remada curvada pronada; Remada com barra',
            ],
            equipment: ['barbell'],
            commonness: 1,
            defaults: { sets: 4, reps: 8, workS: 35, restS: 120 },
        },
        {
            id: 'underhand-barbell-row',
            name: [
                'Underhand barbell row',
                'Remo con barra y agarre supino',
                'Remada curvada supinada',
            ],
            aka: [
                'Reverse-grip bent-over barbell row; Supinated barbell row',
                'Remo con barra con agarre invertido',
                'Remada curvada com pegada invertida',
            ],
            equipment: ['barbell'],
            commonness: 2,
            grip: 'underhand',
            steps: { hold: barUnderhand, pull: toNavel },
        },
        {
            id: 'pendlay-row',
            name: ['Pendlay row', 'Remo Pendlay', 'Remada Pendlay'],
            aka: [
                'Dead-stop barbell row; Barbell row from the floor',
                'Remo con barra desde el suelo',
                'Remada com barra a partir do chão',
            ],
            equipment: ['barbell'],
            commonness: 2,
            defaults: heavySets,
            mistake: roundingBack,
            steps: {
                hold: [
                    'Stand with the bar on the floor over the middle of your feet.',
                    'Colócate con la barra en el suelo, sobre la mitad de los pies.',
                    'Posicione-se com a barra no chão, sobre o meio dos pés.',
                ],
                setup: [
                    'Hinge until your flat back is parallel to the floor and grip the bar overhand.',
                    'Inclínate hasta dejar la espalda recta y paralela al suelo, y toma la barra con agarre prono.',
                    'Incline-se até as costas ficarem retas e paralelas ao chão e segure a barra com pegada pronada.',
                ],
                pull: [
                    'Pull the bar explosively to your lower chest.',
                    'Tira de la barra de forma explosiva hasta la parte baja del pecho.',
                    'Puxe a barra de forma explosiva até a parte baixa do peito.',
                ],
                lower: [
                    'Return it to the floor and let it settle before the next rep.',
                    'Devuélvela al suelo y deja que se detenga antes de repetir.',
                    'Devolva-a ao chão e deixe-a parar antes de repetir.',
                ],
            },
        },
        {
            id: 'yates-row',
            name: ['Yates row', 'Remo Yates', 'Remada Yates'],
            equipment: ['barbell'],
            grip: 'underhand',
            steps: {
                hold: barUnderhand,
                pull: toNavel,
                setup: [
                    'Soften your knees and lean forward only about 35°, with your back flat.',
                    'Flexiona un poco las rodillas e inclina el torso solo unos 35°, con la espalda recta.',
                    'Flexione um pouco os joelhos e incline o tronco só uns 35°, com as costas retas.',
                ],
            },
        },
        {
            id: 'ez-bar-row',
            name: ['EZ bar row', 'Remo con barra Z', 'Remada curvada com barra W'],
            equipment: ['ezBar'],
            grip: 'underhand',
            steps: { pull: toNavel, hold: ezUnderhand },
        },
        {
            id: 'smith-machine-row',
            name: ['Smith machine row', 'Remo en máquina Smith', 'Remada curvada no Smith'],
            aka: ['Smith machine bent-over row', 'Remo en multipower', 'Remada na barra guiada'],
            equipment: ['smith'],
            commonness: 2,
            level: 'beginner',
            steps: { hold: smithAtThighs },
        },
        {
            id: 'underhand-smith-machine-row',
            name: [
                'Underhand Smith machine row',
                'Remo en máquina Smith con agarre supino',
                'Remada supinada no Smith',
            ],
            equipment: ['smith'],
            commonness: 4,
            grip: 'underhand',
            steps: {
                pull: toNavel,
                hold: [
                    'Take the Smith bar underhand at thigh height and twist it off the hooks.',
                    'Toma la barra de la Smith con agarre supino a la altura de los muslos y gírala para liberarla.',
                    'Segure a barra do Smith com pegada supinada na altura das coxas e gire-a para destravar.',
                ],
            },
        },
        {
            id: 'bent-over-cable-row',
            name: [
                'Bent-over cable row',
                'Remo inclinado en polea baja',
                'Remada curvada na polia',
            ],
            equipment: ['cable'],
            level: 'beginner',
            steps: {
                pull: toNavel,
                hold: [
                    'Take the straight bar of a low pulley overhand and step back.',
                    'Toma la barra recta de una polea baja con agarre prono y da un paso atrás.',
                    'Segure a barra reta da polia baixa com pegada pronada e dê um passo para trás.',
                ],
            },
        },
    ],
});
