import { defineFamily } from '../../family';
import { chestOffPad } from '../phrases/coaching';
import { dumbbellsHanging } from '../phrases/grips';
import { lowerToStraightArms, rowBothToRibs } from '../phrases/movements';
import { lieChestOnIncline, lieProneHigh } from '../phrases/positions';
import { compoundSets, timedSets } from '../sets';

const bar = {
    hold: [
        'Take the bar beneath the bench overhand, a little wider than your shoulders.',
        'Toma la barra por debajo del banco con agarre prono, algo más ancho que los hombros.',
        'Segure a barra por baixo do banco com pegada pronada, um pouco mais aberta que os ombros.',
    ],
    pull: [
        'Row the bar up until it almost touches the underside of the bench.',
        'Rema hasta que la barra casi toque la parte inferior del banco.',
        'Puxe até a barra quase tocar a parte de baixo do banco.',
    ],
} as const;

export const chestSupportedRow = defineFamily({
    id: 'chest-supported-row',
    pattern: 'horizontalPull',
    muscleGroup: 'back',
    mainMuscles: ['upperBack', 'lats'],
    secondaryMuscles: ['rearDelts', 'biceps'],
    strains: ['elbow'],
    level: 'beginner',
    defaults: compoundSets,
    position: 'chestSupported',
    grip: 'neutral',
    measure: 'reps',
    cue: [
        'Let your shoulder blades spread at the bottom and meet at the top.',
        'Deja que los omóplatos se separen abajo y se junten arriba.',
        'Deixe as escápulas se afastarem embaixo e se juntarem em cima.',
    ],
    mistake: chestOffPad,
    steps: {
        setup: lieChestOnIncline,
        hold: dumbbellsHanging,
        pull: rowBothToRibs,
        lower: lowerToStraightArms,
    },
    variants: [
        {
            id: 'chest-supported-dumbbell-row',
            name: [
                'Chest-supported dumbbell row',
                'Remo con mancuernas en banco inclinado',
                'Remada com halteres no banco inclinado',
            ],
            aka: [
                'Incline dumbbell row; Chest-supported incline row',
                'Remo con pecho apoyado',
                'Remada com peito apoiado',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 2,
        },
        {
            id: 'chest-supported-barbell-row',
            name: [
                'Chest-supported barbell row',
                'Remo con barra en banco inclinado',
                'Remada com barra no banco inclinado',
            ],
            aka: [
                'Incline barbell row; Incline bench pull',
                'Remo con barra con pecho apoyado',
                'Remada com barra e peito apoiado',
            ],
            equipment: ['barbell', 'bench'],
            grip: 'overhand',
            steps: { ...bar },
        },
        {
            id: 'chest-supported-kettlebell-row',
            name: [
                'Chest-supported kettlebell row',
                'Remo con pesas rusas en banco inclinado',
                'Remada com kettlebells no banco inclinado',
            ],
            equipment: ['kettlebell', 'bench'],
            commonness: 4,
            steps: {
                hold: [
                    'Let a kettlebell hang from each hand on either side of the bench.',
                    'Deja colgar una pesa rusa de cada mano, a ambos lados del banco.',
                    'Deixe um kettlebell pender de cada mão, dos dois lados do banco.',
                ],
            },
        },
        {
            id: 'barbell-seal-row',
            name: ['Barbell seal row', 'Remo seal con barra', 'Remada seal com barra'],
            aka: [
                'Seal row; Bench pull; Prone row; Lying cambered barbell row',
                'Remo foca; Remo tumbado con barra',
                'Remada foca; Remada deitado com barra',
            ],
            equipment: ['barbell', 'bench'],
            level: 'intermediate',
            position: 'prone',
            grip: 'overhand',
            steps: { ...bar, setup: lieProneHigh },
        },
        {
            id: 'dumbbell-seal-row',
            name: ['Dumbbell seal row', 'Remo seal con mancuernas', 'Remada seal com halteres'],
            aka: ['Lying dumbbell row', 'Remo foca con mancuernas', 'Remada deitado com halteres'],
            equipment: ['dumbbell', 'bench'],
            position: 'prone',
            steps: { setup: lieProneHigh },
        },
        {
            id: 'helms-row',
            name: ['Helms row', 'Remo Helms', 'Remada Helms'],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            position: 'bentOver',
            steps: {
                setup: [
                    'Stand behind an incline bench, hinge forward and rest your chest on its top edge.',
                    'Colócate detrás de un banco inclinado, flexiona la cadera y apoya el pecho en el borde superior.',
                    'Fique atrás de um banco inclinado, flexione o quadril e apoie o peito na borda de cima.',
                ],
            },
        },
        {
            id: 'dumbbell-batwing-hold',
            name: ['Dumbbell batwing hold', 'Remo isométrico batwing', 'Remada isométrica batwing'],
            aka: [
                'Batwing row',
                'Remo isométrico con pecho apoyado',
                'Remada isométrica com peito apoiado',
            ],
            equipment: ['dumbbell', 'bench'],
            commonness: 4,
            defaults: timedSets,
            measure: 'time',
            cue: [
                'Pinch a pencil between your shoulder blades.',
                'Imagina que sujetas un lápiz entre los omóplatos.',
                'Imagine que segura um lápis entre as escápulas.',
            ],
            steps: {
                lower: [
                    'Hold that top position, breathing steadily, until the time is up.',
                    'Mantén esa posición, respirando con calma, hasta que termine el tiempo.',
                    'Mantenha essa posição, respirando com calma, até o tempo acabar.',
                ],
            },
        },
    ],
});
