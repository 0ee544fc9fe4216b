import type { Motion, Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { buildMotion } from '../kit/buildMotion';
import { BAND_UNDER_FEET, createDualCables, createSingleCable } from '../kit/cables';
import { DUMBBELLS, ONE_DUMBBELL } from '../kit/freeWeights';
import { CHEST_SUPPORTED, HAND_ON_BENCH, STANDING } from '../kit/positions';
import { adjustRep, createJointRep } from '../kit/reps';
import { FAR_SIDE_PULLEY } from './lateralRaise';

/** Ends thumbs-up with the arms in a Y. `startRaise` is measured from the trunk. */
const createYRaise = (startRaise: number, view: Motion['view']) =>
    createJointRep({ raise: startRaise, out: 5, elbow: 8 }, { raise: 165, out: 36 }, view);

const STANDING_Y_RAISE = createYRaise(14, [24, 10]);
const CROSSED_Y_RAISE = adjustRep(
    STANDING_Y_RAISE,
    { raise: 17, out: -16 },
    { raise: 160, out: 38 },
);

export const yRaiseMotions: Motions = {
    'incline-dumbbell-y-raise': buildMotion(
        CHEST_SUPPORTED,
        createYRaise(55, [126, 24]),
        DUMBBELLS,
    ),
    'standing-dumbbell-y-raise': buildMotion(STANDING, STANDING_Y_RAISE, DUMBBELLS),
    'cable-y-raise': buildMotion(
        STANDING,
        CROSSED_Y_RAISE,
        createDualCables([30, PULLEY_CM.low, -84]),
        { view: 'front' },
    ),
    'cross-body-cable-y-raise': buildMotion(
        STANDING,
        adjustRep(CROSSED_Y_RAISE, { out: -26 }, { out: 42 }),
        createSingleCable(FAR_SIDE_PULLEY),
    ),
    'band-y-raise': buildMotion(STANDING, STANDING_Y_RAISE, BAND_UNDER_FEET),
    'dumbbell-scaption': buildMotion(
        STANDING,
        createJointRep(
            { raise: 10, plane: 52, rotate: 20, elbow: 6 },
            { raise: 88, rotate: 52 },
            [22, 16],
        ),
        DUMBBELLS,
    ),
    'trap-3-raise': buildMotion(
        HAND_ON_BENCH,
        adjustRep(createYRaise(72, [70, 16]), {}, { raise: 170, out: 24 }),
        ONE_DUMBBELL,
    ),
};
