import { defineFamily } from '../../family';
import { CARRY, SHORT_HAUL, SHORT_WALK } from '../doses';
import { BAR_OVERHEAD, KETTLEBELL_OVERHEAD } from '../phrases/holds';
import { CRUSH_HANDLE } from '../phrases/kettlebell';
import { ARMS_DRIFT_FORWARD, REACH_FOR_CEILING, TIPPING_SIDEWAYS } from '../phrases/squats';
import { SET_LOAD_DOWN, STAND_BRACED, WALK_STEADILY, WALK_TALL } from '../phrases/strongman';

export const overheadCarry = defineFamily({
    id: 'overhead-carry',
    pattern: 'carry',
    muscleGroup: 'fullBody',
    mainMuscles: ['frontDelts', 'traps'],
    secondaryMuscles: ['rotatorCuff', 'obliques', 'triceps'],
    strains: ['shoulder', 'lowerBack'],
    level: 'intermediate',
    position: 'standing',
    grip: 'neutral',
    side: 'one',
    measure: 'distance',
    defaults: CARRY,
    steps: {
        hold: KETTLEBELL_OVERHEAD,
        brace: STAND_BRACED,
        walk: WALK_STEADILY,
        finish: SET_LOAD_DOWN,
    },
    cue: REACH_FOR_CEILING,
    mistake: TIPPING_SIDEWAYS,
    variants: [
        {
            id: 'waiters-carry',
            name: ["Waiter's carry", 'Paseo del camarero', 'Caminhada do garçom'],
            aka: [
                "Single-arm overhead carry; Waiter's walk",
                'Caminata del mesero; Caminata con pesa sobre la cabeza',
                'Caminhada overhead unilateral',
            ],
            equipment: ['kettlebell'],
        },
        {
            id: 'dumbbell-overhead-carry',
            name: [
                'Dumbbell overhead carry',
                'Caminata con mancuernas sobre la cabeza',
                'Caminhada com halteres acima da cabeça',
            ],
            aka: ['Overhead carry; Overhead walk', 'Caminata overhead', 'Caminhada overhead'],
            equipment: ['dumbbell'],
            secondaryMuscles: ['rotatorCuff', 'abs', 'triceps'],
            side: 'both',
            steps: {
                hold: [
                    'Lock two dumbbells out overhead, arms beside your ears.',
                    'Sostén dos mancuernas sobre la cabeza, con los brazos estirados junto a las orejas.',
                    'Sustente dois halteres acima da cabeça, com os braços estendidos ao lado das orelhas.',
                ],
            },
            mistake: ARMS_DRIFT_FORWARD,
        },
        {
            id: 'barbell-overhead-carry',
            name: [
                'Barbell overhead carry',
                'Caminata con barra sobre la cabeza',
                'Caminhada com barra acima da cabeça',
            ],
            equipment: ['barbell'],
            commonness: 4,
            secondaryMuscles: ['upperBack', 'abs', 'triceps'],
            strains: ['shoulder', 'wrist', 'lowerBack'],
            level: 'advanced',
            grip: 'wide',
            side: 'both',
            defaults: SHORT_HAUL,
            steps: { hold: BAR_OVERHEAD },
            mistake: ARMS_DRIFT_FORWARD,
        },
        {
            id: 'cross-body-carry',
            name: [
                'Cross-body carry',
                'Caminata mixta con pesas rusas',
                'Caminhada mista com kettlebells',
            ],
            aka: [
                'Overhead and suitcase carry; Offset carry',
                'Caminata con una pesa arriba y otra abajo',
                'Caminhada com um peso em cima e outro embaixo',
            ],
            equipment: ['kettlebell'],
            commonness: 4,
            mainMuscles: ['obliques', 'frontDelts'],
            secondaryMuscles: ['forearms', 'traps', 'rotatorCuff'],
            steps: {
                hold: [
                    'Lock a light kettlebell out overhead and hold a heavier one at your other side.',
                    'Sostén una pesa rusa ligera sobre la cabeza y otra más pesada al costado contrario.',
                    'Sustente um kettlebell leve acima da cabeça e outro mais pesado do lado oposto.',
                ],
            },
            cue: WALK_TALL,
        },
        {
            id: 'kettlebell-bottoms-up-carry',
            name: [
                'Kettlebell bottoms-up carry',
                'Caminata con pesa rusa invertida',
                'Caminhada com kettlebell invertido',
            ],
            aka: ['Bottoms-up walk', 'Paseo bottoms-up', 'Caminhada bottoms-up'],
            equipment: ['kettlebell'],
            mainMuscles: ['forearms', 'rotatorCuff'],
            secondaryMuscles: ['frontDelts', 'obliques'],
            strains: ['shoulder', 'wrist'],
            defaults: SHORT_WALK,
            steps: {
                hold: [
                    'Balance a light kettlebell upside down in front of your shoulder, forearm vertical.',
                    'Equilibra una pesa rusa ligera con la base hacia arriba frente al hombro, con el antebrazo vertical.',
                    'Equilibre um kettlebell leve de base para cima à frente do ombro, com o antebraço na vertical.',
                ],
            },
            cue: CRUSH_HANDLE,
            mistake: [
                'Letting the wrist bend and the elbow drift out.',
                'Dejar que la muñeca se doble y el codo se abra.',
                'Deixar o punho dobrar e o cotovelo abrir.',
            ],
        },
    ],
});
