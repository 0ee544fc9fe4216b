import type { Posture } from '@catalogue/figure/motion';
import type { ArmReach, HandShape } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { along, asinDeg, cosDeg, sinDeg, type Vec } from '@catalogue/figure/space/vector';
import { armsHanging } from '../../shared/arms';
import { STANCES, standing, type Stance } from '../../shared/standing';
import { SNATCH_GRIP_CM } from './loads';

/** How a load hangs from straight arms. */
export interface Hang {
    handOut: number;
    grip: HandShape['grip'];
    stance: Stance;
    /** The x of the hands when standing, where the load must clear the thighs. */
    standingX: number;
    /** The x of the hands at and below the knees. */
    loweredX: number;
}

export const CLEAN_GRIP: Hang = {
    handOut: 26,
    grip: 'overhand',
    stance: 'hip',
    standingX: 9,
    loweredX: 6,
};
export const SNATCH_GRIP: Hang = {
    ...CLEAN_GRIP,
    handOut: SNATCH_GRIP_CM,
    standingX: 11,
    loweredX: 7,
};
export const SUMO_GRIP: Hang = { ...CLEAN_GRIP, handOut: 15, stance: 'wide' };
export const BEFORE_THIGHS: Hang = { ...CLEAN_GRIP, handOut: 20, standingX: 14, loweredX: 10 };
export const AT_SIDES: Hang = {
    handOut: 30,
    grip: 'neutral',
    stance: 'hip',
    standingX: 0,
    loweredX: 2,
};
export const BETWEEN_LEGS: Hang = {
    handOut: 4,
    grip: 'overhand',
    stance: 'shoulder',
    standingX: 15,
    loweredX: 4,
};
export const SANDBAG_GRIP: Hang = {
    handOut: 15,
    grip: 'neutral',
    stance: 'shoulder',
    standingX: 19,
    loweredX: 22,
};

/** Arm length projected on the sagittal plane. */
const getArmLengthCm = ({ handOut }: Hang) =>
    Math.sqrt(SIZE.reach ** 2 - (handOut - SIZE.shoulderOut) ** 2);

/** Adds straight arms whose hands are at `handX`. `pose` must pin the hips. */
export const hangArms = (pose: Posture, hang: Hang, handX = hang.loweredX): Posture => {
    const shoulderX = pose.at[0] + SIZE.trunk * sinDeg(pose.lean ?? 0);
    const raise = asinDeg((handX - shoulderX) / getArmLengthCm(hang));
    return { ...pose, arms: armsHanging(hang.handOut, hang.grip, raise) };
};

export const poseStandingHang = (hang: Hang) =>
    hangArms(standing(hang.stance), hang, hang.standingX);

/** A flat-backed pulling position with the hands `handHeightCm` above the soles. */
export const posePull = (hang: Hang, handHeightCm: number, lean: number): Posture => {
    const shoulders: Vec = [hang.loweredX + 5, handHeightCm + getArmLengthCm(hang), 0];
    const at = along(shoulders, [sinDeg(lean), cosDeg(lean), 0], -SIZE.trunk);
    return hangArms({ at, lean, nod: -0.35 * lean, legs: STANCES[hang.stance] }, hang);
};

export const KNEE_HEIGHT_CM = 50;

export const poseKneePull = (hang: Hang) =>
    posePull(hang, KNEE_HEIGHT_CM, hang.stance === 'wide' ? 46 : 53);

/** Straight arms as a reach, which interpolates along a line to the reaches of a high pull. */
export const reachDown = (hang: Hang, forwardCm: number): ArmReach => ({
    hand: [forwardCm, -Math.sqrt(getArmLengthCm(hang) ** 2 - forwardCm ** 2), hang.handOut],
    from: 'shoulders',
    elbowTo: [-1, 0, 0.7],
    grip: hang.grip,
});
