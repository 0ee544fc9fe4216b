import {
    frameAlong,
    headingIn,
    localHeading,
    pitched,
    pointIn,
    rolled,
    shifted,
    WORLD,
    yawed,
    type Frame,
} from '../space/frame';
import { acosDeg, asinDeg, atanDeg, cross, dot, scale, subtract, type Vec } from '../space/vector';
import { SIZE } from './proportions';

/** Two bones with a hinge between them. Each bone runs down its frame's y axis. */
export interface Chain {
    upperCm: number;
    lowerCm: number;
    /** Elbows fold forward (1) and knees backward (-1). */
    fold: 1 | -1;
}

export const ARM: Chain = { upperCm: SIZE.upperArm, lowerCm: SIZE.forearm, fold: 1 };
export const LEG: Chain = { upperCm: SIZE.thigh, lowerCm: SIZE.shin, fold: -1 };

/** The frames at the shoulder, elbow and wrist, or at the hip, knee and ankle. */
export interface Limb {
    upper: Frame;
    lower: Frame;
    end: Frame;
    flexion: number;
}

const { hypot, max } = Math;

/** `endAngles` are the yaw, pitch and roll of a hand or foot against the bone above it. */
const endFrame = (chain: Chain, lower: Frame, endAngles: Vec) =>
    rolled(
        pitched(yawed(shifted(lower, [0, -chain.lowerCm, 0]), endAngles[0]), endAngles[1]),
        endAngles[2],
    );

export const endAnglesOf = ({ lower, end }: Limb): Vec => {
    const forward = localHeading(lower, end.x);
    const yaw = atanDeg(forward[2], forward[0]);
    const pitch = asinDeg(forward[1]);
    const up = localHeading(pitched(yawed(lower, yaw), pitch), end.y);
    return [yaw, pitch, atanDeg(up[2], up[1])];
};

export const foldChain = (chain: Chain, upper: Frame, flexion: number, endAngles: Vec): Limb => {
    const lower = pitched(shifted(upper, [0, -chain.upperCm, 0]), chain.fold * flexion);
    return { upper, lower, end: endFrame(chain, lower, endAngles), flexion };
};

export const handedness = ({ x, y, z }: Frame) => (dot(cross(x, y), z) > 0 ? 1 : -1);

interface Aim {
    /** At the shoulder or hip. */
    root: Frame;
    target: Vec;
    /** The point of the hand or foot that goes to the target. */
    effector: Vec;
    /** The axis of the elbow or knee stays as near to this as it can. */
    hinge: Vec;
    endAngles: Vec;
}

/** Closed-form inverse kinematics. A target out of reach leaves the limb straight toward it. */
export const aimChain = (chain: Chain, { root, target, effector, hinge, endAngles }: Aim): Limb => {
    const tip = pointIn(endFrame(chain, WORLD, endAngles), effector);
    const span = subtract(target, root.origin);
    const cosine =
        (dot(span, span) - chain.upperCm ** 2 - dot(tip, tip)) /
        (2 * chain.upperCm * hypot(tip[0], tip[1]));
    const flexion = max(0, acosDeg(cosine) - chain.fold * atanDeg(tip[0], -tip[1]));

    const lower = pitched(shifted(WORLD, [0, -chain.upperCm, 0]), chain.fold * flexion);
    const unaimed = frameAlong(WORLD.origin, pointIn(lower, tip));
    const aimed = frameAlong(root.origin, span, hinge);
    aimed.x = scale(aimed.x, handedness(root));
    const carry = (axis: Vec) => headingIn(aimed, localHeading(unaimed, axis));
    const upper = { origin: root.origin, x: carry(WORLD.x), y: carry(WORLD.y), z: carry(WORLD.z) };
    return foldChain(chain, upper, flexion, endAngles);
};
