import type { Arm, Leg, Pose } from '../rig/pose';
import { add, otherSide, type Vec } from '../space/vector';

const moveLimb = <Limb extends Arm | Leg>(limb: Limb | undefined, by: Vec): Limb | undefined => {
    if (!limb || ('from' in limb && limb.from && limb.from !== 'world')) return limb;
    if ('foot' in limb) return { ...limb, foot: add(limb.foot, by) };
    if ('palm' in limb) return { ...limb, palm: add(limb.palm, by) };
    if ('hand' in limb) return { ...limb, hand: add(limb.hand, by) };
    return 'ankle' in limb ? { ...limb, ankle: add(limb.ankle, by) } : limb;
};

/** The same pose somewhere else, with every target that is given in the world. */
export const movePose = <Moved extends Pose>(pose: Moved, by: Vec): Moved => ({
    ...pose,
    at: add(pose.at, by),
    level: pose.level && [pose.level[0], pose.level[1] + by[1]],
    loose: pose.loose && add(pose.loose, by),
    arms: moveLimb(pose.arms, by),
    legs: moveLimb(pose.legs, by),
    rightArm: moveLimb(pose.rightArm, by),
    rightLeg: moveLimb(pose.rightLeg, by),
    leftArm: moveLimb(pose.leftArm ?? (by[2] ? pose.arms : undefined), otherSide(by)),
    leftLeg: moveLimb(pose.leftLeg ?? (by[2] ? pose.legs : undefined), otherSide(by)),
});
