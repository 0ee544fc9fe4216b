import { defineFamily } from '../../family';
import { BALLISTIC, POWER, QUICK_REPS } from '../doses';
import { DUMBBELLS_AT_SIDES } from '../phrases/holds';
import { JUMP_HIGH, LAND_QUIETLY, LAND_SOFTLY, QUICK_DIP, STIFF_LANDING } from '../phrases/jumps';
import { HANDS_CLASPED, SQUAT_DOWN, SQUAT_HALFWAY, TRAP_BAR_HELD } from '../phrases/squats';
import { HIP_WIDTH, NARROW_STANCE, SHOULDER_WIDTH } from '../phrases/stances';

export const jumpSquat = defineFamily({
    id: 'jump-squat',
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
        hold: null,
        stance: SHOULDER_WIDTH,
        load: QUICK_DIP,
        jump: JUMP_HIGH,
        land: LAND_SOFTLY,
    },
    cue: LAND_QUIETLY,
    mistake: STIFF_LANDING,
    variants: [
        {
            id: 'jump-squat',
            name: ['Jump squat', 'Sentadilla con salto', 'Agachamento com salto'],
            aka: [
                'Squat jump; Bodyweight jump squat',
                'Salto en sentadilla; Sentadilla explosiva',
                'Agachamento saltado; Squat jump',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            level: 'beginner',
            defaults: BALLISTIC,
            steps: { load: SQUAT_DOWN },
        },
        {
            id: 'dumbbell-jump-squat',
            name: [
                'Dumbbell jump squat',
                'Sentadilla con salto y mancuernas',
                'Agachamento com salto e halteres',
            ],
            aka: ['Weighted jump squat', 'Salto con mancuernas', 'Salto com halteres'],
            equipment: ['dumbbell'],
            steps: { hold: DUMBBELLS_AT_SIDES, stance: HIP_WIDTH },
        },
        {
            id: 'barbell-jump-squat',
            name: [
                'Barbell jump squat',
                'Sentadilla con salto y barra',
                'Agachamento com salto e barra',
            ],
            equipment: ['barbell', 'rack'],
            strains: ['knee', 'ankle', 'lowerBack'],
            level: 'advanced',
            steps: {
                hold: [
                    'Pull a light bar tight against your upper back.',
                    'Sujeta una barra ligera bien pegada a la parte alta de la espalda.',
                    'Segure uma barra leve bem firme contra o trapézio.',
                ],
            },
        },
        {
            id: 'trap-bar-jump',
            name: ['Trap bar jump', 'Salto con barra hexagonal', 'Salto com barra hexagonal'],
            aka: ['Hex bar jump squat', 'Salto con trap bar', 'Salto com trap bar'],
            equipment: ['trapBar'],
            strains: ['knee', 'ankle', 'lowerBack'],
            level: 'advanced',
            steps: { hold: TRAP_BAR_HELD, stance: HIP_WIDTH },
        },
        {
            id: 'half-turn-jump-squat',
            name: [
                '180 jump squat',
                'Sentadilla con salto y medio giro',
                'Agachamento com salto e meio giro',
            ],
            aka: ['Half-turn jump; 180 jump', 'Salto de 180 grados', 'Salto 180 graus'],
            equipment: ['bodyweight'],
            defaults: BALLISTIC,
            steps: {
                load: SQUAT_HALFWAY,
                jump: [
                    'Jump and make a half turn in the air, changing direction each rep.',
                    'Salta y da medio giro en el aire, cambiando de sentido en cada repetición.',
                    'Salte e dê meio giro no ar, trocando o sentido a cada repetição.',
                ],
            },
        },
        {
            id: 'pop-squat',
            name: ['Pop squat', 'Sentadilla abre y cierra', 'Agachamento abre e fecha'],
            aka: [
                'Squat jack; In-and-out squat',
                'Sentadilla jack; Pop squat',
                'Agachamento polichinelo; Pop squat',
            ],
            equipment: ['bodyweight'],
            level: 'beginner',
            defaults: QUICK_REPS,
            steps: {
                hold: HANDS_CLASPED,
                stance: NARROW_STANCE,
                load: [
                    'Hop your feet wide and sink straight into a squat.',
                    'Separa los pies de un salto y baja directamente a sentadilla.',
                    'Afaste os pés com um salto e já desça em agachamento.',
                ],
                jump: [
                    'Spring up and land with your feet together again.',
                    'Sube de un salto y aterriza de nuevo con los pies juntos.',
                    'Suba com um salto e aterrisse com os pés juntos de novo.',
                ],
                land: null,
            },
        },
    ],
});
