import { defineFamily } from '../../family';
import { POWER } from '../doses';

export const boxJump = defineFamily({
    id: 'box-jump',
    pattern: 'jump',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['calves', 'hamstrings'],
    strains: ['knee', 'ankle'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: POWER,
    steps: {
        setup: [
            'Stand a short step from a stable box, feet hip-width apart.',
            'Colócate a un paso corto de un cajón estable, con los pies al ancho de la cadera.',
            'Fique a um passo curto de uma caixa firme, com os pés na largura do quadril.',
        ],
        load: [
            'Dip at the hips and knees as you swing your arms back.',
            'Flexiona cadera y rodillas mientras llevas los brazos atrás.',
            'Flexione quadril e joelhos enquanto leva os braços para trás.',
        ],
        jump: [
            'Jump and land softly with both feet fully on the box.',
            'Salta y cae suave con los dos pies enteros sobre el cajón.',
            'Salte e aterrisse leve, com os dois pés inteiros na caixa.',
        ],
        finish: [
            'Stand tall, then step down.',
            'Estírate por completo y baja con un paso.',
            'Estenda o corpo e desça com um pé de cada vez.',
        ],
    },
    cue: ['Land without a sound.', 'Cae sin hacer ruido.', 'Aterrisse sem fazer barulho.'],
    mistake: [
        'Choosing a box so high that you land in a deep squat.',
        'Elegir un cajón tan alto que obligue a caer en sentadilla profunda.',
        'Escolher uma caixa tão alta que obrigue a cair em agachamento profundo.',
    ],
    variants: [
        {
            id: 'box-jump',
            name: ['Box jump', 'Salto al cajón', 'Salto na caixa'],
            aka: [
                'Front box jump; Box jump squat',
                'Salto a la caja; Salto al banco',
                'Salto no caixote; Salto para a caixa',
            ],
            equipment: ['box'],
            commonness: 2,
        },
    ],
});
