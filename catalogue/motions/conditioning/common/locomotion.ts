import { range } from 'es-toolkit';
import type { Key, Motion, Posture } from '@catalogue/figure/motion';
import type { Arm, Leg } from '@catalogue/figure/rig/pose';
import { WORLD } from '@catalogue/figure/space/frame';
import { add, cosDeg, lerp, scale, type Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { cycle } from '@catalogue/motions/shared/tempo';
import { buildRoundTrip } from './timing';

/** Spreads `offset` evenly over keys of equal duration. */
const shiftKeys = (keys: readonly Key[], offset: Vec) =>
    keys.map((key, index) => movePose(key, scale(offset, index / keys.length)));

/** Makes a stationary cycle cover `distanceCm` of floor in each loop. */
export const addTravel = (keys: readonly Key[], distanceCm: number): Motion => {
    const travel: Vec = [distanceCm, 0, 0];
    return { keys: shiftKeys(keys, travel), travel };
};

/** Converts a gait to a stationary cycle whose feet slide with a machine's belt. */
export const removeTravel = ({ keys, travel = WORLD.origin }: Motion): Key[] =>
    shiftKeys(keys, scale(travel, -1)).map((key) => ({
        ...key,
        leftLeg: key.leftLeg && { ...key.leftLeg, slides: true },
        rightLeg: key.rightLeg && { ...key.rightLeg, slides: true },
    }));

/** A running arm; `swing` goes from -1 (behind) to 1 (ahead). */
export const pumpArm = (swing: number): Arm => ({
    raise: 38 * swing - 4,
    out: 8,
    elbow: 88,
    rotate: -12,
    isFist: true,
});

interface StepStyle {
    strideS: number;
    /** Hip and knee flexion at the top of a step. */
    hip: number;
    knee: number;
    /** 0 keeps one foot on the floor at all times. */
    bounceCm: number;
}

export const JOG_STEP: StepStyle = { strideS: 0.75, hip: 38, knee: 85, bounceCm: 3.5 };
export const HIGH_KNEE_STEP: StepStyle = { strideS: 0.7, hip: 95, knee: 105, bounceCm: 4 };

/** One stride without travel, starting with the right knee up. */
export const stepInPlace = ({ strideS, hip, knee, bounceCm }: StepStyle, arms?: Arm) => {
    const liftLeg = (swing: number): Leg => {
        const lift = Math.max(0, swing);
        return {
            hip: lerp(4, hip, lift),
            knee: lerp(8, knee, lift),
            point: lerp(4 * bounceCm - 4, 20, lift),
        };
    };
    return cycle(strideS, (phase) => {
        const swing = cosDeg(360 * phase);
        return {
            at: [0, 92.7 + bounceCm * (1 - cosDeg(720 * phase)), 0],
            bend: 4,
            rightLeg: liftLeg(swing),
            leftLeg: liftLeg(-swing),
            rightArm: arms ?? pumpArm(-swing),
            leftArm: arms ?? pumpArm(swing),
        };
    });
};

/** Two steps to the right and two back. The right limbs lead on the way out. */
export const stepSideways = (base: Posture, stepCm: number, moveS: number) => {
    const poses = range(5).map((step): Posture => {
        const right = movePose(base, [0, 0, stepCm * Math.ceil(step / 2)]);
        const left = movePose(base, [0, 0, -stepCm * Math.floor(step / 2)]);
        return {
            ...base,
            at: add(base.at, [0, 0, (stepCm * step) / 2]),
            rightArm: right.arms,
            rightLeg: right.legs,
            leftArm: left.arms,
            leftLeg: left.legs,
        };
    });
    return buildRoundTrip(poses, moveS, 0.2);
};
