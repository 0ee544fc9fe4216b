import { defineFamily } from '../../family';
import { leaningBackToPull, shoulderDownFirst } from '../phrases/coaching';
import { riseToStretch } from '../phrases/movements';
import { compoundSets } from '../sets';

export const latPulldown = defineFamily({
    id: 'lat-pulldown',
    pattern: 'verticalPull',
    muscleGroup: 'back',
    mainMuscles: ['lats'],
    secondaryMuscles: ['biceps', 'upperBack', 'rearDelts'],
    strains: ['shoulder', 'elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'seated',
    grip: 'overhand',
    measure: 'reps',
    cue: shoulderDownFirst,
    mistake: leaningBackToPull,
    steps: {
        setup: [
            'Sit at the pulldown with your thighs locked under the pads.',
            'Siéntate en la polea alta con los muslos fijos bajo los rodillos.',
            'Sente-se no puxador com as coxas presas sob os apoios.',
        ],
        hold: [
            'Take the bar overhand, a little wider than your shoulders.',
            'Toma la barra con agarre prono, algo más ancho que los hombros.',
            'Segure a barra com pegada pronada, um pouco mais aberta que os ombros.',
        ],
        pull: [
            'Lift your chest and pull down to your collarbones, driving your elbows towards your ribs.',
            'Saca el pecho y tira hasta las clavículas llevando los codos hacia las costillas.',
            'Estufe o peito e puxe até as clavículas, levando os cotovelos em direção às costelas.',
        ],
        back: riseToStretch,
    },
    variants: [
        {
            id: 'lat-pulldown',
            name: ['Lat pulldown', 'Jalón al pecho', 'Puxada alta'],
            aka: [
                'Cable lat pulldown; Pulldown; Lat pull down; Front pulldown; Pronated grip lat pulldown',
                'Jalón frontal; Polea al pecho; Jalón en polea alta; Jalón dorsal',
                'Puxada frontal; Pulley frente; Puxador frente; Puxada na polia alta',
            ],
            equipment: ['cable'],
            commonness: 1,
        },
    ],
});
