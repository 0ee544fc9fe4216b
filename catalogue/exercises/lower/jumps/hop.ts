import type { Translated } from '@src/core/language';
import { defineFamily } from '../../family';
import { BALLISTIC, POWER, QUICK_REPS } from '../doses';
import { ON_ONE_LEG } from '../phrases/hinges';
import { DIP_ARMS_BACK, HOT_FLOOR, KNEE_CAVES_ON_LANDING, SLOW_CONTACTS } from '../phrases/jumps';
import { HIP_WIDTH } from '../phrases/stances';

const QUICK_CONTACTS_ONE_FOOT: Translated = [
    'Keep each contact short and on the ball of the foot.',
    'Haz contactos breves sobre la parte delantera del pie.',
    'Faça contatos rápidos na parte da frente do pé.',
];

export const hop = defineFamily({
    id: 'hop',
    pattern: 'jump',
    muscleGroup: 'calves',
    mainMuscles: ['calves'],
    secondaryMuscles: ['quads', 'shins'],
    strains: ['knee', 'ankle'],
    level: 'intermediate',
    position: 'standing',
    measure: 'reps',
    defaults: QUICK_REPS,
    steps: {
        setup: HIP_WIDTH,
        load: null,
        jump: [
            'Hop quickly from one side of it to the other.',
            'Salta rápido de un lado al otro de la línea.',
            'Salte rápido de um lado para o outro da linha.',
        ],
        land: [
            'Keep each contact short and your heels off the floor.',
            'Haz contactos breves, sin cargar el talón.',
            'Faça contatos rápidos, sem pesar no calcanhar.',
        ],
    },
    cue: HOT_FLOOR,
    mistake: SLOW_CONTACTS,
    variants: [
        {
            id: 'pogo-jump',
            name: ['Pogo jump', 'Saltos pogo', 'Saltos pogo'],
            aka: [
                'Pogo hops; Ankle hops; Calf jump',
                'Rebotes de tobillo; Saltos de tobillo',
                'Saltitos; Saltos de tornozelo',
            ],
            equipment: ['bodyweight'],
            strains: ['ankle'],
            level: 'beginner',
            steps: {
                jump: [
                    'Bounce on the spot, using mainly your ankles.',
                    'Rebota en el lugar con impulso de tobillo.',
                    'Saltite no lugar com impulso do tornozelo.',
                ],
            },
        },
        {
            id: 'single-leg-pogo-hop',
            name: ['Single-leg pogo hop', 'Saltos pogo a una pierna', 'Saltos pogo unipodais'],
            aka: ['Single-leg hop', 'Saltos a la pata coja', 'Saltitos em um pé só'],
            equipment: ['bodyweight'],
            strains: ['ankle'],
            stance: 'singleLeg',
            side: 'one',
            steps: {
                setup: ON_ONE_LEG,
                jump: [
                    'Bounce on the spot on that leg, using mainly the ankle.',
                    'Rebota en el lugar sobre esa pierna con impulso de tobillo.',
                    'Saltite no lugar sobre essa perna com impulso do tornozelo.',
                ],
                land: QUICK_CONTACTS_ONE_FOOT,
            },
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
            secondaryMuscles: ['quads', 'abductors'],
            strains: ['ankle'],
            level: 'beginner',
            steps: {
                setup: [
                    'Stand beside a line with your feet together.',
                    'Ponte junto a una línea con los pies juntos.',
                    'Fique ao lado de uma linha com os pés juntos.',
                ],
            },
        },
        {
            id: 'single-leg-lateral-hop',
            name: [
                'Single-leg lateral hop',
                'Saltos laterales a una pierna',
                'Saltitos laterais unipodais',
            ],
            equipment: ['bodyweight'],
            secondaryMuscles: ['quads', 'abductors', 'shins'],
            stance: 'singleLeg',
            side: 'one',
            steps: {
                setup: [
                    'Stand on one leg beside a line.',
                    'Apóyate en una pierna junto a una línea.',
                    'Apoie-se em uma perna ao lado de uma linha.',
                ],
                land: QUICK_CONTACTS_ONE_FOOT,
            },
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
            muscleGroup: 'quads',
            mainMuscles: ['quads', 'glutes', 'calves'],
            secondaryMuscles: ['hamstrings'],
            defaults: POWER,
            steps: {
                setup: [
                    'Face a row of low hurdles set about a stride apart.',
                    'Ponte frente a una fila de vallas bajas separadas por una zancada.',
                    'Fique de frente para uma fileira de barreiras baixas separadas por uma passada.',
                ],
                load: DIP_ARMS_BACK,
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
            muscleGroup: 'quads',
            mainMuscles: ['quads', 'glutes', 'calves'],
            secondaryMuscles: ['abductors', 'adductors'],
            defaults: BALLISTIC,
            steps: {
                setup: [
                    'Stand side-on to a low hurdle.',
                    'Ponte de lado a una valla baja.',
                    'Fique de lado para uma barreira baixa.',
                ],
                jump: [
                    'Jump sideways over it with both feet, knees up.',
                    'Sáltala de lado con ambos pies, subiendo las rodillas.',
                    'Salte-a de lado com os dois pés, elevando os joelhos.',
                ],
                land: [
                    'Land and rebound straight back over.',
                    'Aterriza y rebota de inmediato hacia el otro lado.',
                    'Aterrisse e salte de volta na mesma hora.',
                ],
            },
        },
    ],
});
