import { pitched, placed, shifted, type Frame } from '../space/frame';
import { add, asinDeg, between, type Vec } from '../space/vector';
import type { Limb } from './chain';
import { POINT_OF } from './landmarks';
import type { Pose, Side } from './pose';
import { BALL, GRIP, MID_SOLE, PAD_RADIUS_CM, TOE_CM } from './proportions';
import { readPose, type SolvedPose } from './readPose';

/** Each bone's frame is at its upper joint, with the bone running down its y axis. */
export interface BodySide {
    shoulder: Vec;
    elbow: Vec;
    /** The middle of the fist. */
    hand: Vec;
    hip: Vec;
    knee: Vec;
    ankle: Vec;
    upperArm: Frame;
    forearm: Frame;
    wrist: Frame;
    /** In the fist: x runs along a handle toward the thumb and y toward the wrist. */
    grip: Frame;
    thigh: Frame;
    shin: Frame;
    foot: Frame;
    /** Under the middle of the foot. */
    sole: Frame;
    toes: Frame;
    /** From 0 for an open hand to 1 for a fist. */
    fist: number;
}

/** The figure at one instant, as props and the renderer see it. */
export interface Body extends Record<Side, BodySide> {
    hips: Frame;
    waist: Frame;
    ribs: Frame;
    chest: Frame;
    neck: Frame;
    head: Frame;
    /** Midway between the fists. */
    hands: Vec;
    loose: Vec;
    dial: number;
    abdomenCm: number;
    /** How much of the loop has passed, from 0 to 1. */
    phase: number;
}

const toesOf = (leg: Limb, bend: number) => {
    const ball = shifted(leg.end, BALL);
    const droop = asinDeg(-ball.x[1]);
    const room = asinDeg(Math.max(0, ball.origin[1] - PAD_RADIUS_CM) / TOE_CM);
    const isSoleUp = ball.y[1] < -0.6;
    return pitched(ball, Math.max(bend, isSoleUp ? 0 : droop - room));
};

interface Moment extends Pick<Pose, 'loose' | 'dial' | 'abdomenCm'> {
    phase?: number;
    /** Moves everything, to keep a travelling figure before the camera. */
    drift?: Vec;
}

export const fleshOut = (
    { skeleton, goals }: SolvedPose,
    { loose, dial = 0, abdomenCm = 0, phase = 0, drift }: Moment,
): Body => {
    const point = (at: Vec) => (drift ? add(at, drift) : at);
    const frame = (at: Frame) => (drift ? placed(at, point(at.origin)) : at);
    const sideOf = (armName: `${Side}Arm`, legName: `${Side}Leg`): BodySide => {
        const arm = skeleton[armName];
        const leg = skeleton[legName];
        return {
            shoulder: point(arm.upper.origin),
            elbow: point(arm.lower.origin),
            hand: point(POINT_OF.Hand(arm)),
            hip: point(leg.upper.origin),
            knee: point(leg.lower.origin),
            ankle: point(leg.end.origin),
            upperArm: frame(arm.upper),
            forearm: frame(arm.lower),
            wrist: frame(arm.end),
            grip: frame(shifted(arm.end, GRIP)),
            thigh: frame(leg.upper),
            shin: frame(leg.lower),
            foot: frame(leg.end),
            sole: frame(shifted(leg.end, MID_SOLE)),
            toes: frame(toesOf(leg, goals[legName].digits)),
            fist: goals[armName].digits,
        };
    };
    const left = sideOf('leftArm', 'leftLeg');
    const right = sideOf('rightArm', 'rightLeg');
    const hands = between(left.hand, right.hand);
    return {
        hips: frame(skeleton.hips),
        waist: frame(skeleton.waist),
        ribs: frame(skeleton.ribs),
        chest: frame(skeleton.chest),
        neck: frame(skeleton.neck),
        head: frame(skeleton.head),
        left,
        right,
        hands,
        loose: loose ? point(loose) : hands,
        dial,
        abdomenCm,
        phase,
    };
};

/** Where everything is in one pose, for placing furniture and targets against it. */
export const bodyIn = (pose: Pose) => fleshOut(readPose(pose), pose);
