import type { Motion } from '@catalogue/figure/motion';
import type { Arm, ArmAngles, HandShape } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { cosDeg, sinDeg, type Vec } from '@catalogue/figure/space/vector';
import type { Rep } from './buildMotion';

export type Grip = HandShape['grip'];

export const STATIC_HOLD = { outS: 1, holdS: 3.5, backS: 1.2 };
export const SHORT_RANGE = { outS: 0.7, holdS: 0.8, backS: 0.9 };
export const EXPLOSIVE = { outS: 0.55, holdS: 0.1, backS: 0.9 };

/** Just short of the full reach, so that the elbow does not snap straight. */
export const LOCKOUT_CM = SIZE.reach - 0.15;

/** The fist of a straight arm relative to the chest. `raise` is 0 down, 90 forward and 180 up. */
export const getLockout = (raise: number, handOut: number): Vec => {
    const radiusCm = Math.sqrt(LOCKOUT_CM ** 2 - (handOut - SIZE.shoulderOut) ** 2);
    return [radiusCm * sinDeg(raise), -radiusCm * cosDeg(raise), handOut];
};

/** A rep in which only the joint angles in `change` move. */
export const createJointRep = (
    start: ArmAngles,
    change: Partial<ArmAngles>,
    view?: Motion['view'],
): Rep<ArmAngles> => ({ start, end: { ...start, ...change }, view });

/** Applies `overrides` to the arm throughout the rep, and `endOverrides` at its end only. */
export const adjustRep = <ArmPose extends Arm>(
    base: Rep<ArmPose>,
    overrides: Partial<NoInfer<ArmPose>>,
    endOverrides: Partial<NoInfer<ArmPose>> = {},
): Rep<ArmPose> => ({
    ...base,
    start: { ...base.start, ...overrides },
    via: base.via && { ...base.via, ...overrides },
    end: { ...base.end, ...overrides, ...endOverrides },
});

/** The same path from its other end, at the default tempo. */
export const reverseRep = <ArmPose extends Arm>(base: Rep<ArmPose>): Rep<ArmPose> => ({
    ...base,
    start: base.end,
    end: base.start,
    startPose: base.endPose,
    endPose: base.startPose,
    tempo: undefined,
});
