import { defineFamily } from '../../family';
import { HIGH_REPS } from '../doses';
import { BAND_SNAPS_BACK, LIE_KNEES_BENT, PAUSE_OPEN, STACK_SLAMS } from '../phrases/hips';
import { BAND_ABOVE_KNEES } from '../phrases/holds';
import { RETURN_SLOWLY } from '../phrases/knees';

export const twoLegAbduction = defineFamily({
    id: 'two-leg-abduction',
    pattern: 'hipAbduction',
    muscleGroup: 'hips',
    mainMuscles: ['abductors'],
    secondaryMuscles: ['glutes'],
    strains: ['hip'],
    level: 'beginner',
    position: 'seated',
    measure: 'reps',
    defaults: HIGH_REPS,
    steps: {
        load: null,
        setup: [
            'Sit in the machine with the pads against the outside of your knees.',
            'Siéntate en la máquina con las almohadillas por fuera de las rodillas.',
            'Sente-se na máquina com os apoios do lado de fora dos joelhos.',
        ],
        open: [
            'Push your knees as far apart as you can.',
            'Separa las rodillas todo lo que puedas.',
            'Afaste os joelhos o máximo que conseguir.',
        ],
        close: RETURN_SLOWLY,
    },
    cue: PAUSE_OPEN,
    mistake: STACK_SLAMS,
    variants: [
        {
            id: 'machine-hip-abduction',
            name: ['Machine hip abduction', 'Abductores en máquina', 'Cadeira abdutora'],
            aka: [
                'Hip abductor; Thigh abductor; Seated hip abduction; Outer thigh machine',
                'Abducción de cadera; Máquina de abductores',
                'Abdutora; Abdução de quadril na máquina',
            ],
            equipment: ['machine'],
            commonness: 2,
            mainMuscles: ['abductors', 'glutes'],
            secondaryMuscles: [],
        },
        {
            id: 'forward-leaning-machine-hip-abduction',
            name: [
                'Forward-leaning machine hip abduction',
                'Abductores en máquina con tronco inclinado',
                'Cadeira abdutora com tronco inclinado',
            ],
            equipment: ['machine'],
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'abductors'],
            secondaryMuscles: [],
            steps: {
                open: [
                    'Lean well forward with a flat back and push your knees apart.',
                    'Inclínate bien hacia delante con la espalda recta y separa las rodillas.',
                    'Incline-se bem à frente com a coluna reta e afaste os joelhos.',
                ],
            },
        },
        {
            id: 'seated-band-hip-abduction',
            name: [
                'Seated band hip abduction',
                'Abducción de cadera sentado con banda',
                'Abdução de quadril sentado com elástico',
            ],
            equipment: ['band', 'bench'],
            steps: {
                load: BAND_ABOVE_KNEES,
                setup: [
                    'Sit on the edge of a bench with your feet flat.',
                    'Siéntate en el borde de un banco con los pies apoyados.',
                    'Sente-se na beirada de um banco com os pés no chão.',
                ],
            },
            mistake: BAND_SNAPS_BACK,
        },
        {
            id: 'supine-band-hip-abduction',
            name: [
                'Supine band hip abduction',
                'Abducción de cadera boca arriba con banda',
                'Abdução de quadril deitado de costas com elástico',
            ],
            aka: ['Supine clamshell', 'Almeja boca arriba', 'Ostra em decúbito dorsal'],
            equipment: ['band'],
            commonness: 4,
            strains: [],
            position: 'supine',
            steps: { load: BAND_ABOVE_KNEES, setup: LIE_KNEES_BENT },
            mistake: BAND_SNAPS_BACK,
        },
    ],
});
