import type { Movement } from '../movements';
import {
    createLift,
    createStation,
    createSteadyCardio,
    createWarmup,
    markOptional,
} from '../parts';
import type { SessionTemplate } from '../template';

const MOBILITY: Movement[] = [
    'spineMobility',
    'fullBodyMobility',
    'hipMobility',
    'shoulderMobility',
];

/** Fills the training days beyond what a style or level can recover from. */
export const RECOVERY_SESSION: SessionTemplate = {
    name: ['Active recovery', 'Recuperación activa', 'Recuperação ativa'],
    warmup: null,
    parts: [
        createSteadyCardio('easyCardio', 30),
        {
            isOptional: false,
            sizes: [1, 2].map((rounds) => ({
                block: { kind: 'circuit', rounds, roundRestS: 20 },
                restAfterS: 30,
                slots: MOBILITY.map((movement) =>
                    createStation(movement, 50, { isTimed: true, restS: 10 }),
                ),
            })),
        },
    ],
};

const LOW_STRAIN_MOVEMENTS: Movement[] = [
    'trunkStability',
    'hipThrust',
    'trunkFlexion',
    'hipAbduction',
];

/** Replaces a session whose main movements the user's injuries rule out. */
export const LOW_STRAIN_SESSION: SessionTemplate = {
    name: ['Core and cardio', 'Core y cardio', 'Core e cardio'],
    warmup: createWarmup('spineMobility'),
    parts: [
        ...markOptional(
            ...LOW_STRAIN_MOVEMENTS.map((movement) =>
                createLift(movement, { setCount: 3, reps: 12, restS: 60 }),
            ),
        ),
        createSteadyCardio('easyCardio', 30),
    ],
};
