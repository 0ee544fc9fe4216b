import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BALLISTIC, POWER, QUICK_REPS, SHORT_HAUL } from '../doses';
import { ON_ONE_LEG } from '../phrases/hinges';
import {
    DIP_ARMS_BACK,
    HOT_FLOOR,
    KNEE_CAVES_ON_LANDING,
    LAND_ON_SAME_LEG,
    LAND_QUIETLY,
    LAND_SOFTLY,
    SLOW_CONTACTS,
    STIFF_LANDING,
} from '../phrases/jumps';
import { HIP_WIDTH, WIDE_STANCE } from '../phrases/stances';

const QUICK_CONTACTS: Translated = [
    'Keep each contact short and your heels off the floor.',
    'Haz contactos breves, sin cargar el talón.',
    'Faça contatos rápidos, sem pesar no calcanhar.',
];

const QUICK_CONTACTS_ONE_FOOT: Translated = [
    'Keep each contact short and on the ball of the foot.',
    'Haz contactos breves sobre la parte delantera del pie.',
    'Faça contatos rápidos na parte da frente do pé.',
];

const HOP_ACROSS_LINE: Translated = [
    'Hop quickly from one side of it to the other.',
    'Salta rápido de un lado al otro de la línea.',
    'Salte rápido de um lado para o outro da linha.',
];

export const hop = defineFamily({
    id: 'hop',
    pattern: 'jump',
    muscleGroup: 'quads',
    mainMuscles: ['quads', 'glutes', 'calves'],
    secondaryMuscles: ['hamstrings'],
    strains: ['knee', 'ankle'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: POWER,
    steps: {
        setup: HIP_WIDTH,
        load: DIP_ARMS_BACK,
        jump: [
            'Throw your arms forward and jump as far as you can.',
            'Lanza los brazos al frente y salta lo más lejos que puedas.',
            'Lance os braços à frente e salte o mais longe que conseguir.',
        ],
        land: LAND_SOFTLY,
    },
    cue: LAND_QUIETLY,
    mistake: STIFF_LANDING,
    variants: [
        {
            id: 'broad-jump',
            name: ['Broad jump', 'Salto horizontal', 'Salto horizontal'],
            aka: [
                'Standing long jump',
                'Salto de longitud sin carrera; Salto largo a pies juntos',
                'Salto em distância parado; Impulsão horizontal',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
        },
        {
            id: 'single-leg-broad-jump',
            name: [
                'Single-leg broad jump',
                'Salto horizontal a una pierna',
                'Salto horizontal unipodal',
            ],
            aka: [
                'Single-leg hop for distance; Hop and stick',
                'Salto unipodal al frente',
                'Salto à frente com uma perna',
            ],
            equipment: ['bodyweight'],
            level: 'advanced',
            stance: 'singleLeg',
            side: 'one',
            steps: { setup: ON_ONE_LEG, land: LAND_ON_SAME_LEG },
            mistake: KNEE_CAVES_ON_LANDING,
        },
        {
            id: 'lateral-broad-jump',
            name: [
                'Lateral broad jump',
                'Salto lateral a pies juntos',
                'Salto lateral com os dois pés',
            ],
            aka: [
                'Side standing long jump',
                'Salto de longitud lateral',
                'Salto em distância lateral',
            ],
            equipment: ['bodyweight'],
            commonness: 4,
            secondaryMuscles: ['abductors', 'adductors'],
            side: 'alternating',
            defaults: BALLISTIC,
            steps: {
                jump: [
                    'Jump as far as you can to one side, changing sides each rep.',
                    'Salta lo más lejos que puedas hacia un lado, alternando en cada repetición.',
                    'Salte o mais longe que conseguir para um lado, alternando a cada repetição.',
                ],
            },
        },
        {
            id: 'frog-jump',
            name: ['Frog jump', 'Salto de rana', 'Salto do sapo'],
            aka: ['Frog hop', 'Ranas', 'Sapinho; Pulo do sapo'],
            equipment: ['bodyweight'],
            secondaryMuscles: ['adductors', 'hamstrings'],
            strains: ['knee', 'ankle', 'hip'],
            stance: 'wide',
            defaults: BALLISTIC,
            steps: {
                setup: WIDE_STANCE,
                load: [
                    'Squat deep and touch the floor between your feet.',
                    'Baja a sentadilla profunda y toca el suelo entre los pies.',
                    'Agache fundo e toque o chão entre os pés.',
                ],
                jump: [
                    'Spring up and forward.',
                    'Salta hacia arriba y al frente.',
                    'Salte para cima e para a frente.',
                ],
                land: [
                    'Land softly and sink straight back into the squat.',
                    'Cae suave y vuelve directo a la sentadilla.',
                    'Aterrisse leve e já volte ao agachamento.',
                ],
            },
        },
        {
            id: 'skater-jump',
            name: ['Skater jump', 'Salto del patinador', 'Salto do patinador'],
            aka: [
                'Skaters; Lateral bound; Speed skater; Skater hop',
                'Patinador; Saltos laterales de patinador',
                'Patinador; Skater',
            ],
            equipment: ['bodyweight'],
            commonness: 2,
            muscleGroup: 'glutes',
            mainMuscles: ['glutes', 'quads', 'abductors'],
            secondaryMuscles: ['calves', 'adductors'],
            stance: 'singleLeg',
            side: 'alternating',
            defaults: QUICK_REPS,
            steps: {
                setup: ON_ONE_LEG,
                load: null,
                jump: [
                    'Push off sideways and leap onto the other leg.',
                    'Impúlsate hacia el lado y salta a la otra pierna.',
                    'Empurre o chão para o lado e salte para a outra perna.',
                ],
                land: [
                    'Land softly, sweep the free leg behind you and spring back.',
                    'Cae suave, cruza la pierna libre por detrás y salta de vuelta.',
                    'Aterrisse leve, cruze a perna livre por trás e salte de volta.',
                ],
            },
            mistake: KNEE_CAVES_ON_LANDING,
        },
        {
            id: 'bounding',
            name: ['Bounding', 'Zancadas saltadas', 'Saltos alternados em progressão'],
            aka: [
                'Alternate-leg bound; Power bounds',
                'Segundos de triple; Multisaltos alternos',
                'Passadas saltadas; Bounding',
            ],
            equipment: ['bodyweight'],
            level: 'advanced',
            side: 'alternating',
            measure: 'distance',
            defaults: SHORT_HAUL,
            steps: {
                setup: [
                    'Start with a few running steps.',
                    'Empieza con unos pasos de carrera.',
                    'Comece com alguns passos de corrida.',
                ],
                load: null,
                jump: [
                    'Leap forward off one leg, driving the opposite knee up.',
                    'Salta al frente con una pierna y sube con fuerza la rodilla contraria.',
                    'Salte à frente com uma perna, subindo com força o joelho oposto.',
                ],
                land: [
                    'Land on the other foot and go straight into the next leap.',
                    'Cae sobre el otro pie y enlaza el siguiente salto.',
                    'Aterrisse no outro pé e emende o próximo salto.',
                ],
            },
            cue: HOT_FLOOR,
            mistake: [
                'Reaching the foot far ahead and braking on the heel.',
                'Adelantar mucho el pie y frenar con el talón.',
                'Avançar demais o pé e frear com o calcanhar.',
            ],
        },
        {
            id: 'pogo-jump',
            name: ['Pogo jump', 'Saltos pogo', 'Saltos pogo'],
            aka: [
                'Pogo hops; Ankle hops; Calf jump',
                'Rebotes de tobillo; Saltos de tobillo',
                'Saltitos; Saltos de tornozelo',
            ],
            equipment: ['bodyweight'],
            muscleGroup: 'calves',
            mainMuscles: ['calves'],
            secondaryMuscles: ['quads', 'shins'],
            strains: ['ankle'],
            level: 'beginner',
            defaults: QUICK_REPS,
            steps: {
                load: null,
                jump: [
                    'Bounce on the spot, using mainly your ankles.',
                    'Rebota en el sitio con impulso de tobillo.',
                    'Saltite no lugar com impulso do tornozelo.',
                ],
                land: QUICK_CONTACTS,
            },
            cue: HOT_FLOOR,
            mistake: SLOW_CONTACTS,
        },
        {
            id: 'single-leg-pogo-hop',
            name: ['Single-leg pogo hop', 'Saltos pogo a una pierna', 'Saltos pogo unipodais'],
            aka: ['Single-leg hop', 'Saltos a la pata coja', 'Saltitos em um pé só'],
            equipment: ['bodyweight'],
            muscleGroup: 'calves',
            mainMuscles: ['calves'],
            secondaryMuscles: ['quads', 'shins'],
            strains: ['ankle'],
            stance: 'singleLeg',
            side: 'one',
            defaults: QUICK_REPS,
            steps: {
                setup: ON_ONE_LEG,
                load: null,
                jump: [
                    'Bounce on the spot on that leg, using mainly the ankle.',
                    'Rebota en el sitio sobre esa pierna con impulso de tobillo.',
                    'Saltite no lugar sobre essa perna com impulso do tornozelo.',
                ],
                land: QUICK_CONTACTS_ONE_FOOT,
            },
            cue: HOT_FLOOR,
            mistake: SLOW_CONTACTS,
        },
        {
            id: 'lateral-line-hop',
            name: [
                'Lateral line hop',
                'Saltos laterales sobre una línea',
                'Saltitos laterais sobre a linha',
            ],
            aka: ['Side-to-side hop; Ski hop', 'Saltos de esquiador', 'Saltos de esquiador'],
            equipment: ['bodyweight'],
            muscleGroup: 'calves',
            mainMuscles: ['calves'],
            secondaryMuscles: ['quads', 'abductors'],
            strains: ['ankle'],
            level: 'beginner',
            defaults: QUICK_REPS,
            steps: {
                setup: [
                    'Stand beside a line with your feet together.',
                    'Ponte junto a una línea con los pies juntos.',
                    'Fique ao lado de uma linha com os pés juntos.',
                ],
                load: null,
                jump: HOP_ACROSS_LINE,
                land: QUICK_CONTACTS,
            },
            cue: HOT_FLOOR,
            mistake: SLOW_CONTACTS,
        },
        {
            id: 'single-leg-lateral-hop',
            name: [
                'Single-leg lateral hop',
                'Saltos laterales a una pierna',
                'Saltitos laterais unipodais',
            ],
            equipment: ['bodyweight'],
            muscleGroup: 'calves',
            mainMuscles: ['calves'],
            secondaryMuscles: ['quads', 'abductors', 'shins'],
            stance: 'singleLeg',
            side: 'one',
            defaults: QUICK_REPS,
            steps: {
                setup: [
                    'Stand on one leg beside a line.',
                    'Apóyate en una pierna junto a una línea.',
                    'Apoie-se em uma perna ao lado de uma linha.',
                ],
                load: null,
                jump: HOP_ACROSS_LINE,
                land: QUICK_CONTACTS_ONE_FOOT,
            },
            cue: HOT_FLOOR,
            mistake: KNEE_CAVES_ON_LANDING,
        },
        {
            id: 'hurdle-hop',
            name: ['Hurdle hop', 'Saltos de vallas', 'Saltos sobre barreiras'],
            aka: [
                'Hurdle jump; Front cone hop',
                'Saltos sobre vallas a pies juntos',
                'Saltos sobre cones',
            ],
            equipment: ['other'],
            steps: {
                setup: [
                    'Face a row of low hurdles set about a stride apart.',
                    'Ponte frente a una fila de vallas bajas separadas por una zancada.',
                    'Fique de frente para uma fileira de barreiras baixas separadas por uma passada.',
                ],
                jump: [
                    'Jump over the first with both feet, knees up.',
                    'Salta la primera con ambos pies, subiendo las rodillas.',
                    'Salte a primeira com os dois pés, elevando os joelhos.',
                ],
                land: [
                    'Rebound straight over each of the rest.',
                    'Rebota de inmediato sobre cada una de las siguientes.',
                    'Emende o salto sobre cada uma das seguintes.',
                ],
            },
            cue: HOT_FLOOR,
            mistake: SLOW_CONTACTS,
        },
        {
            id: 'lateral-hurdle-hop',
            name: [
                'Lateral hurdle hop',
                'Saltos laterales de valla',
                'Saltos laterais sobre barreira',
            ],
            aka: ['Lateral cone hop', 'Saltos laterales sobre cono', 'Saltos laterais sobre cone'],
            equipment: ['other'],
            secondaryMuscles: ['abductors', 'adductors'],
            defaults: BALLISTIC,
            steps: {
                setup: [
                    'Stand side-on to a low hurdle.',
                    'Ponte de lado a una valla baja.',
                    'Fique de lado para uma barreira baixa.',
                ],
                load: null,
                jump: [
                    'Jump sideways over it with both feet, knees up.',
                    'Sáltala de lado con ambos pies, subiendo las rodillas.',
                    'Salte-a de lado com os dois pés, elevando os joelhos.',
                ],
                land: [
                    'Land and rebound straight back over.',
                    'Cae y rebota de inmediato hacia el otro lado.',
                    'Aterrisse e salte de volta na mesma hora.',
                ],
            },
            cue: HOT_FLOOR,
            mistake: SLOW_CONTACTS,
        },
    ],
});
