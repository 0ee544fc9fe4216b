import type { Motion, Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import type { Arm } from '@catalogue/figure/rig/pose';
import { hinged } from '../../shared/standing';
import { buildMotion, type ArmKey, type Position, type Sequence } from '../kit/buildMotion';
import {
    BAND_BETWEEN_HANDS,
    createAnchoredBand,
    createDualCables,
    createSingleCable,
} from '../kit/cables';
import { DUMBBELLS, ONE_DUMBBELL } from '../kit/freeWeights';
import { createFlyMachine } from '../kit/machines';
import {
    BENT_OVER,
    CHEST_PAD_SEAT,
    CHEST_SUPPORTED,
    drawInclineBench,
    HAND_ON_BENCH,
    HIGH_PRONE_BENCH,
    SEATED_BENT_OVER,
    SIDE_LYING,
    STANDING,
    WIDE_STANDING,
} from '../kit/positions';
import { adjustRep, createJointRep } from '../kit/reps';

/** Opens from `raise` degrees ahead of straight down, with the palms facing each other. */
const createReverseFly = (raise: number, view: Motion['view']) =>
    createJointRep(
        { raise, out: 3, rotate: -90, elbow: 18, grip: -90, isPlumb: true },
        { out: 96 },
        view,
    );

const BENT_OVER_FLY = createReverseFly(0, [28, 14]);
export const SUPPORTED_FLY = adjustRep(createReverseFly(4, [136, 24]), { out: 8 }, { out: 96 });
const SEATED_FLY = adjustRep(BENT_OVER_FLY, { raise: -8, out: 16 }, { out: 96 });
const UPRIGHT_FLY = createReverseFly(88, [146, 20]);
const CROSSED_FLY = adjustRep(BENT_OVER_FLY, { out: -4 }, { out: 96 });

const PULL_APART = adjustRep(
    createReverseFly(86, [30, 18]),
    { grip: 0, out: 5, elbow: 8 },
    { out: 83, protract: -1 },
);
const OVERHEAD_PULL_APART = createJointRep(
    { raise: 160, out: 3, rotate: -90, elbow: 8 },
    { raise: 105, out: 82 },
    [22, 10],
);

const BAND_AT_CHEST: ArmKey = { arm: PULL_APART.start, moveS: 1.2, holdS: 0.2 };
const HIGH_DIAGONAL: Arm = { ...PULL_APART.start, raise: 160, out: 54 };
const LOW_DIAGONAL: Arm = { ...PULL_APART.start, raise: 20, out: 54 };
const DIAGONAL_PULL_APART: Sequence = {
    keys: [
        BAND_AT_CHEST,
        { arm: HIGH_DIAGONAL, leftArm: LOW_DIAGONAL, holdS: 0.25 },
        BAND_AT_CHEST,
        { arm: LOW_DIAGONAL, leftArm: HIGH_DIAGONAL, holdS: 0.25 },
    ],
    view: [22, 10],
};

const W_RAISE = createJointRep(
    { raise: 58, plane: 8, rotate: 8, elbow: 112, grip: 0 },
    { plane: 98, rotate: 98 },
    [140, 30],
);

const FOREHEAD_ON_BENCH: Position = {
    ...hinged(76, 28),
    nod: 0,
    furniture: drawInclineBench([50, 94, 0], 130),
};

export const rearDeltMotions: Motions = {
    'dumbbell-reverse-fly': buildMotion(BENT_OVER, BENT_OVER_FLY, DUMBBELLS),
    'seated-dumbbell-reverse-fly': buildMotion(SEATED_BENT_OVER, SEATED_FLY, DUMBBELLS),
    'chest-supported-reverse-fly': buildMotion(CHEST_SUPPORTED, SUPPORTED_FLY, DUMBBELLS),
    'prone-dumbbell-reverse-fly': buildMotion(HIGH_PRONE_BENCH, SUPPORTED_FLY, DUMBBELLS, {
        view: [36, 22],
    }),
    'head-supported-reverse-fly': buildMotion(FOREHEAD_ON_BENCH, BENT_OVER_FLY, DUMBBELLS, {
        view: [50, 22],
    }),
    'one-arm-dumbbell-reverse-fly': buildMotion(
        HAND_ON_BENCH,
        adjustRep(BENT_OVER_FLY, { out: 8 }, { out: 96 }),
        ONE_DUMBBELL,
    ),
    'side-lying-rear-delt-raise': buildMotion(
        SIDE_LYING,
        createJointRep(
            { raise: 88, out: -14, rotate: -90, elbow: 12, grip: -90 },
            { out: 92 },
            [128, 20],
        ),
        ONE_DUMBBELL,
    ),
    'reverse-fly-with-external-rotation': buildMotion(
        CHEST_SUPPORTED,
        createJointRep(
            { raise: 58, plane: 0, elbow: 12 },
            { raise: 88, plane: 92, rotate: 110, grip: -65 },
            SUPPORTED_FLY.view,
        ),
        DUMBBELLS,
    ),
    'incline-dumbbell-w-raise': buildMotion(CHEST_SUPPORTED, W_RAISE, DUMBBELLS),

    'cable-reverse-fly': buildMotion(STANDING, UPRIGHT_FLY, createDualCables([92, 146, -48])),
    'one-arm-cable-reverse-fly': buildMotion(
        WIDE_STANDING,
        adjustRep(UPRIGHT_FLY, { out: -24 }, { out: 88 }),
        createSingleCable([42, 142, -92]),
        { view: [24, 18] },
    ),
    'bent-over-cable-reverse-fly': buildMotion(
        BENT_OVER,
        CROSSED_FLY,
        createDualCables([26, PULLEY_CM.low, -102]),
        { view: [22, 14] },
    ),
    'bent-over-one-arm-cable-reverse-fly': buildMotion(
        BENT_OVER,
        adjustRep(BENT_OVER_FLY, { out: -14 }, { out: 96 }),
        createSingleCable([26, PULLEY_CM.low, -76]),
    ),
    'seated-cable-reverse-fly': buildMotion(
        SEATED_BENT_OVER,
        SEATED_FLY,
        createDualCables([36, PULLEY_CM.low, -102]),
        { view: [22, 14] },
    ),
    'machine-reverse-fly': buildMotion(CHEST_PAD_SEAT, UPRIGHT_FLY, createFlyMachine(92)),
    'one-arm-machine-reverse-fly': buildMotion(
        CHEST_PAD_SEAT,
        UPRIGHT_FLY,
        createFlyMachine(92, 'right'),
    ),
    'band-reverse-fly': buildMotion(STANDING, UPRIGHT_FLY, createAnchoredBand([125, 134, 0])),
    'band-pull-apart': buildMotion(STANDING, PULL_APART, BAND_BETWEEN_HANDS),
    'overhead-band-pull-apart': buildMotion(STANDING, OVERHEAD_PULL_APART, BAND_BETWEEN_HANDS),
    'diagonal-band-pull-apart': buildMotion(STANDING, DIAGONAL_PULL_APART, BAND_BETWEEN_HANDS),
};
