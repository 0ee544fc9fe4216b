import { defineFamily } from '../../family';
import { ACCESSORY } from '../doses';

export const legCurl = defineFamily({
    id: 'leg-curl',
    pattern: 'kneeFlexion',
    muscleGroup: 'hamstrings',
    mainMuscles: ['hamstrings'],
    secondaryMuscles: ['calves'],
    strains: ['knee'],
    level: 'beginner',
    position: 'prone',
    measure: 'reps',
    defaults: ACCESSORY,
    steps: {
        setup: [
            'Lie face down on the machine, knees just off the pad and the roller above your heels.',
            'Acuéstate boca abajo en la máquina, con las rodillas fuera del banco y el rodillo sobre los talones.',
            'Deite-se de bruços na máquina, com os joelhos fora do banco e o rolo acima dos calcanhares.',
        ],
        curl: [
            'Bend your knees and pull your heels towards your glutes.',
            'Flexiona las rodillas y lleva los talones hacia los glúteos.',
            'Flexione os joelhos e traga os calcanhares em direção aos glúteos.',
        ],
        lower: [
            'Let your legs straighten slowly, keeping some tension.',
            'Estira las piernas despacio, sin perder la tensión.',
            'Estenda as pernas devagar, sem perder a tensão.',
        ],
    },
    cue: ['Keep your hips still.', 'Mantén la cadera quieta.', 'Mantenha o quadril parado.'],
    mistake: [
        'Arching the lower back to finish the rep.',
        'Arquear la zona lumbar para terminar la repetición.',
        'Arquear a lombar para terminar a repetição.',
    ],
    variants: [
        {
            id: 'lying-leg-curl',
            name: ['Lying leg curl', 'Curl femoral acostado', 'Mesa flexora'],
            aka: [
                'Leg curl; Hamstring curl; Prone leg curl; Lying leg curl machine',
                'Curl femoral; Curl femoral tumbado; Curl de piernas acostado; Camilla de isquiotibiales',
                'Flexora deitada; Cama flexora; Flexão de pernas deitado',
            ],
            equipment: ['machine'],
            commonness: 1,
        },
    ],
});
