import { defineFamily } from '../../family';
import { PRESS_TO_STRAIGHT } from './phrases';

export const dip = defineFamily({
    id: 'dip',
    pattern: 'verticalPush',
    muscleGroup: 'triceps',
    mainMuscles: ['triceps', 'chest'],
    secondaryMuscles: ['frontDelts'],
    strains: ['shoulder', 'elbow'],
    level: 'intermediate',
    measure: 'reps',
    defaults: { sets: 3, reps: 10, workS: 30, restS: 90 },
    position: 'support',
    steps: {
        prepare: null,
        setup: [
            'Grip the parallel bars and hold yourself up on straight arms.',
            'Agarra las paralelas y sostente con los brazos estirados.',
            'Segure as paralelas e sustente o corpo com os braços estendidos.',
        ],
        lower: [
            'Keeping your torso fairly upright, lower until your elbows reach 90 degrees.',
            'Con el torso casi vertical, baja hasta que los codos formen 90 grados.',
            'Com o tronco quase vertical, desça até os cotovelos formarem 90 graus.',
        ],
        press: PRESS_TO_STRAIGHT,
    },
    cue: [
        'Keep your shoulders away from your ears.',
        'Mantén los hombros lejos de las orejas.',
        'Mantenha os ombros longe das orelhas.',
    ],
    mistake: [
        'Sinking so low that the shoulders roll forward.',
        'Bajar tanto que los hombros se vayan hacia delante.',
        'Descer tanto que os ombros rodem para a frente.',
    ],
    variants: [
        {
            id: 'dip',
            name: ['Dip', 'Fondos en paralelas', 'Mergulho nas paralelas'],
            aka: [
                'Triceps dip; Parallel bar dip; Dips',
                'Fondos; Fondos de tríceps',
                'Paralelas; Tríceps nas paralelas; Fundos nas paralelas',
            ],
            equipment: ['dipBars'],
            commonness: 1,
        },
    ],
});
