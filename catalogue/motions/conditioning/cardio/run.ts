import type { Motion, Motions } from '@catalogue/figure/motion';
import { treadmill, TREADMILL_DECK_CM } from '@catalogue/figure/props/cardio';
import { jumpRope } from '@catalogue/figure/props/gear';
import { block, bothSides, rod, tube, type Prop } from '@catalogue/figure/props/shapes';
import { SIDES, type Arm } from '@catalogue/figure/rig/pose';
import { pointIn, shifted } from '@catalogue/figure/space/frame';
import { add } from '@catalogue/figure/space/vector';
import { gait, RUN, WALK, type Gait } from '@catalogue/motions/shared/gait';
import { cycle } from '@catalogue/motions/shared/tempo';
import { HIGH_KNEE_STEP, JOG_STEP, removeTravel, stepInPlace } from '../common/locomotion';
import type { PoseOverrides } from '../common/timing';

const buildTreadmillGait = (style: Gait, slope = 0): Motion => ({
    keys: removeTravel(
        gait({ ...style, groundCm: TREADMILL_DECK_CM, slope, lean: style.lean + slope }),
    ),
    props: [treadmill(slope)],
    view: 'side',
});

const drawBackpack: Prop = ({ chest }) => [
    block(shifted(chest, [-20, -16, 0]), [20, 46, 32], 'rubber', 7),
    bothSides((sign) =>
        tube(
            [
                pointIn(chest, [-12, 4, sign * 10]),
                pointIn(chest, [0, 7, sign * 11]),
                pointIn(chest, [11, -2, sign * 12]),
                pointIn(chest, [11, -18, sign * 14]),
                pointIn(chest, [-12, -32, sign * 15]),
            ],
            1.5,
            'rubber',
        ),
    ),
];

const drawTrekkingPoles: Prop = (body) =>
    SIDES.map((side) => {
        const { hand } = body[side];
        return rod(
            add(hand, [1, 6, 0]),
            [2 * hand[0] - 60, Math.max(0, hand[1] - 118), hand[2]],
            1,
        );
    });

const ROPE_ARMS: Arm = { raise: -6, out: 14, elbow: 62, rotate: 42, grip: -40 };

/** One hop with its apex at phase 0.5. `airborneShare` is the fraction of the loop spent in flight. */
const buildHop = (
    durationS: number,
    heightCm: number,
    airborneShare: number,
    overrides: PoseOverrides = {},
) =>
    cycle(durationS, (phase) => {
        const arc = 1 - ((2 * phase - 1) / airborneShare) ** 2;
        const liftCm = heightCm * Math.max(0, arc);
        return {
            at: [0, 96 + Math.max(-6, heightCm * arc), 0],
            arms: ROPE_ARMS,
            legs: { foot: [0, liftCm, 7], heel: 20 + liftCm / 2 },
            ...overrides,
        };
    });

export const runMotions: Motions = {
    run: { ...gait(RUN), view: 'side' },
    sprint: {
        ...gait({
            ...RUN,
            strideCm: 290,
            strideS: 0.54,
            contact: 4,
            liftCm: 48,
            lean: 15,
            armSwing: 62,
        }),
        view: 'side',
    },
    'treadmill-run': buildTreadmillGait(RUN),
    'incline-treadmill-run': buildTreadmillGait({ ...RUN, strideCm: 175 }, 5),
    'jog-in-place': { keys: stepInPlace(JOG_STEP) },
    walk: { ...gait(WALK), view: 'side' },
    'treadmill-walk': buildTreadmillGait(WALK),
    'incline-treadmill-walk': buildTreadmillGait({ ...WALK, strideCm: 100 }, 7),
    hike: {
        ...gait({
            ...WALK,
            strideCm: 100,
            strideS: 1.3,
            liftCm: 10,
            hipsCm: 89,
            lean: 8,
            elbow: 72,
            armSwing: 24,
        }),
        props: [drawTrekkingPoles],
        view: [66, 9],
    },
    ruck: { ...gait({ ...WALK, lean: 8 }), props: [drawBackpack], view: 'side' },
    'march-in-place': { keys: stepInPlace({ strideS: 1.5, hip: 88, knee: 95, bounceCm: 0 }) },
    'jump-rope': { keys: buildHop(0.55, 9, 0.6), props: [jumpRope(1)], view: 'frontQuarter' },
    'single-leg-jump-rope': {
        keys: buildHop(0.55, 8, 0.6, { leftLeg: { hip: 25, knee: 85, point: 25 } }),
        props: [jumpRope(1)],
    },
    'double-under': { keys: buildHop(0.7, 22, 0.8), props: [jumpRope(2)], view: 'frontQuarter' },
    'alternate-foot-jump-rope': {
        keys: stepInPlace({ ...JOG_STEP, strideS: 0.95, bounceCm: 5 }, ROPE_ARMS),
        props: [jumpRope(2)],
        view: 'frontQuarter',
    },
    'high-knee-jump-rope': {
        keys: stepInPlace({ ...HIGH_KNEE_STEP, strideS: 0.95, bounceCm: 5 }, ROPE_ARMS),
        props: [jumpRope(2)],
    },
};
