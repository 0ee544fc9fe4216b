import type { Motions } from '@catalogue/figure/motion';
import { inHands } from '@catalogue/figure/props/mounts';
import { kettlebell, plate } from '@catalogue/figure/props/weights';
import type { ArmReach } from '@catalogue/figure/rig/pose';
import { placed, WORLD } from '@catalogue/figure/space/frame';
import { add } from '@catalogue/figure/space/vector';
import { reachFromChest } from '../../shared/arms';
import { bridge } from '../../shared/floor';
import { onBench } from '../../shared/furnished';
import { buildMotion, type Rep, type Setup } from '../kit/buildMotion';
import {
    ALTERNATING,
    DUMBBELLS,
    ONE_DUMBBELL,
    ONE_RACKED_KETTLEBELL,
    RACKED_KETTLEBELLS,
} from '../kit/freeWeights';
import {
    BALL_BRIDGE,
    DECLINE_BENCH,
    FLAT_BENCH,
    INCLINE_BENCH,
    STANDING,
    SUPINE,
} from '../kit/positions';
import { adjustRep, getLockout, LOCKOUT_CM, reverseRep } from '../kit/reps';
import { createFloorPress, createLyingPress } from './lyingPress';

const WIDE_PATH = { handOut: 41, lockoutOut: 17 };
const NEUTRAL_PATH = { grip: 'neutral', handOut: 29, lockoutOut: 14, flare: 0.25 } as const;

/** Keeps the fists over the elbows at mid-height, so that the weights converge only near lockout. */
const curvePath = (press: Rep<ArmReach>): Rep<ArmReach> => {
    const [bottomCm, , handOut] = press.end.hand;
    return {
        ...press,
        via: { ...press.start, hand: [11, (bottomCm + LOCKOUT_CM) / 2, handOut - 2] },
    };
};

const FLAT_PRESS = curvePath(createLyingPress(WIDE_PATH));
const INCLINE_PRESS = curvePath(createLyingPress({ ...WIDE_PATH, touchCm: 3 }));
const KETTLEBELL_FLOOR_PRESS = curvePath(
    createFloorPress({
        ...NEUTRAL_PATH,
        handOut: 33,
        lockoutOut: 19,
        touchCm: 20,
    }),
);

const BRIDGE_PRESS = adjustRep(
    createFloorPress({ ...WIDE_PATH, touchCm: 26, gapCm: 3.5 }),
    {},
    { elbowTo: [-1, 0, 0.55] },
);

const createSqueezePress = (handOut: number, gapCm: number, touchCm = 14) =>
    reverseRep(createLyingPress({ grip: 'neutral', handOut, gapCm, touchCm, flare: 1 }));

const SVEND_PRESS: Rep = {
    start: reachFromChest([27, -10, 3], [0, -0.7, 1], 'neutral'),
    end: reachFromChest(getLockout(84, 3), [0, -0.7, 1], 'neutral'),
};
const PLATE_ON_EDGE: Setup = { prop: plate(inHands, 'z', 13) };

export const dumbbellPressMotions: Motions = {
    'dumbbell-bench-press': buildMotion(FLAT_BENCH, FLAT_PRESS, DUMBBELLS),
    'incline-dumbbell-bench-press': buildMotion(INCLINE_BENCH, INCLINE_PRESS, DUMBBELLS),
    'decline-dumbbell-bench-press': buildMotion(
        DECLINE_BENCH,
        curvePath(createLyingPress({ ...WIDE_PATH, touchCm: 17 })),
        DUMBBELLS,
    ),
    'low-incline-dumbbell-bench-press': buildMotion(
        onBench(15),
        curvePath(createLyingPress({ ...WIDE_PATH, touchCm: 8 })),
        DUMBBELLS,
    ),
    'neutral-grip-dumbbell-bench-press': buildMotion(
        FLAT_BENCH,
        curvePath(createLyingPress({ ...NEUTRAL_PATH, touchCm: 17 })),
        DUMBBELLS,
    ),
    'neutral-grip-incline-dumbbell-bench-press': buildMotion(
        INCLINE_BENCH,
        curvePath(createLyingPress({ ...NEUTRAL_PATH, touchCm: 8, gapCm: 4 })),
        DUMBBELLS,
    ),
    'reverse-grip-dumbbell-bench-press': buildMotion(
        FLAT_BENCH,
        curvePath(
            createLyingPress({
                grip: 'underhand',
                handOut: 32,
                lockoutOut: 18,
                touchCm: 19,
                gapCm: 2,
                flare: 0.25,
            }),
        ),
        DUMBBELLS,
    ),
    'one-arm-dumbbell-bench-press': buildMotion(FLAT_BENCH, FLAT_PRESS, ONE_DUMBBELL),
    'one-arm-incline-dumbbell-bench-press': buildMotion(INCLINE_BENCH, INCLINE_PRESS, ONE_DUMBBELL),
    'alternating-dumbbell-bench-press': buildMotion(FLAT_BENCH, FLAT_PRESS, DUMBBELLS, ALTERNATING),
    'alternating-incline-dumbbell-bench-press': buildMotion(
        INCLINE_BENCH,
        INCLINE_PRESS,
        DUMBBELLS,
        ALTERNATING,
    ),
    'stability-ball-dumbbell-chest-press': buildMotion(BALL_BRIDGE, FLAT_PRESS, DUMBBELLS),
    'kettlebell-bench-press': buildMotion(
        FLAT_BENCH,
        curvePath(createLyingPress({ ...NEUTRAL_PATH, lockoutOut: 19, touchCm: 17, gapCm: 3 })),
        RACKED_KETTLEBELLS,
    ),

    'dumbbell-floor-press': buildMotion(SUPINE, curvePath(createFloorPress(WIDE_PATH)), DUMBBELLS),
    'one-arm-dumbbell-floor-press': buildMotion(
        SUPINE,
        curvePath(createFloorPress(WIDE_PATH)),
        ONE_DUMBBELL,
    ),
    'double-kettlebell-floor-press': buildMotion(
        SUPINE,
        KETTLEBELL_FLOOR_PRESS,
        RACKED_KETTLEBELLS,
    ),
    'one-arm-kettlebell-floor-press': buildMotion(
        SUPINE,
        KETTLEBELL_FLOOR_PRESS,
        ONE_RACKED_KETTLEBELL,
    ),
    'alternating-kettlebell-floor-press': buildMotion(
        SUPINE,
        KETTLEBELL_FLOOR_PRESS,
        RACKED_KETTLEBELLS,
        ALTERNATING,
    ),
    'dumbbell-bridge-press': buildMotion(bridge(1), curvePath(BRIDGE_PRESS), DUMBBELLS, {
        view: [66, 20],
    }),

    'dumbbell-squeeze-press': buildMotion(FLAT_BENCH, createSqueezePress(7, 8), DUMBBELLS),
    'incline-dumbbell-squeeze-press': buildMotion(
        INCLINE_BENCH,
        createSqueezePress(7, 8, 8),
        DUMBBELLS,
    ),
    'svend-press': buildMotion(STANDING, SVEND_PRESS, PLATE_ON_EDGE),
    'lying-plate-press': buildMotion(FLAT_BENCH, createSqueezePress(3, 12), PLATE_ON_EDGE),
    'kettlebell-crush-press': buildMotion(SUPINE, createSqueezePress(10, 8), {
        prop: kettlebell('hanging', (body) => placed(WORLD, add(body.hands, [0, 16, 0]))),
    }),
};
