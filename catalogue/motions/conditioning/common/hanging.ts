import type { Posture } from '@catalogue/figure/motion';
import { BAR_HEIGHT_CM, fixedBar, rings } from '@catalogue/figure/props/stations';
import type { ArmReach, HandShape, Heading, Leg } from '@catalogue/figure/rig/pose';
import { hanging } from '@catalogue/motions/shared/furnished';
import { extendLegs } from './postures';
import type { PoseOverrides } from './timing';

export const ON_RINGS: PoseOverrides = { furniture: rings([0, 300, 27]) };

export const gripBar = (
    elbowTo: Heading,
    out = 28,
    grip: HandShape['grip'] = 'overhand',
): ArmReach => ({ hand: [0, BAR_HEIGHT_CM, out], isFixed: true, grip, elbowTo });

/** Holding the bar with the shoulders this far ahead of it and above it. */
export const createBarPose = (
    aheadCm: number,
    aboveCm: number,
    overrides: PoseOverrides,
): Posture => ({
    ...hanging(),
    at: [aheadCm, BAR_HEIGHT_CM + aboveCm, 0],
    ...overrides,
});

/** On straight arms that are raised this far from the trunk, so that the body pivots on the hands. */
export const createLeverPose = (lean: number, raise: number, legs: Leg, bend = 0): Posture => ({
    pin: 'hands',
    at: [0, BAR_HEIGHT_CM, 0],
    lean,
    bend,
    arms: { raise, handOut: 26, grip: 'overhand' },
    legs,
    furniture: fixedBar(),
});

export const STRAIGHT_HANG = createLeverPose(0, 178, extendLegs(3));

/** The two ends of a kipping swing. */
export const ARCH = createBarPose(17, -70, {
    lean: 26,
    bend: -26,
    legs: { ...extendLegs(-8), knee: 20 },
});
export const HOLLOW = createBarPose(-26, -66, { lean: -22, bend: 22, legs: extendLegs(20) });

/** The bottom and the top of a dip on the bar. */
export const OVER_BAR = createBarPose(10, 28, {
    lean: 50,
    nod: -20,
    arms: gripBar([-1, 0.1, 0.4]),
    legs: extendLegs(68),
});
export const ABOVE_BAR = createBarPose(8, 66, {
    lean: 24,
    nod: -10,
    arms: gripBar([-1, 0, 0.3]),
    legs: extendLegs(26),
});
