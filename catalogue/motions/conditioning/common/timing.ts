import { clamp, range } from 'es-toolkit';
import type { Key, Motion, Posture } from '@catalogue/figure/motion';
import { alternate, passThroughPose, rep, stopAtPose } from '@catalogue/motions/shared/tempo';

/** The fields that replace those of a base posture. */
export type PoseOverrides = Partial<Posture>;

/** Everything in a motion but its keys. */
export type SceneOptions = Omit<Motion, 'keys'>;

const BRISK = { outS: 0.6, backS: 0.6, holdS: 0.1 };

export const buildRep = (
    start: Posture,
    overrides: PoseOverrides,
    tempo?: Parameters<typeof rep>[2],
) => rep(start, { ...start, ...overrides }, tempo);

/** A rep to the right and then one to the left. */
export const buildAlternatingReps = (
    start: Posture,
    overrides: PoseOverrides,
    tempo?: Parameters<typeof rep>[2],
) => alternate(buildRep(start, overrides, { ...BRISK, ...tempo }));

/** Loops between `pose` and its mirror image, through `middle` if given. */
export const buildSideToSide = (pose: Posture, moveS: number, middle?: Posture) =>
    alternate(
        middle
            ? [stopAtPose(pose, moveS / 2), passThroughPose(middle, moveS / 2)]
            : [stopAtPose(pose, moveS)],
    );

/** A slow rep with a long hold at the end pose. */
export const buildHold = (start: Posture, overrides: PoseOverrides, via?: Posture) =>
    buildRep(start, overrides, { outS: 1.6, holdS: 2.4, backS: 1.3, via });

/** Plays `poses` forward, holds the last for `holdS` and plays them in reverse. */
export const buildRoundTrip = (poses: readonly Posture[], moveS: number, holdS = 0.3): Key[] => {
    const out = poses.map((pose, index) =>
        index === 0 || index === poses.length - 1
            ? stopAtPose(pose, moveS, index === 0 ? 0.2 : holdS)
            : passThroughPose(pose, moveS),
    );
    return [...out, ...out.slice(1, -1).reverse()];
};

/** Samples `createPose` from 0 to 1 in `count` steps, each of one hand and the opposite foot. */
export const splitIntoSteps = (
    createPose: (progress: number) => Posture,
    count: number,
): Posture[] =>
    range(count + 2).map((step) => {
        const getPoseAfter = (steps: number) => createPose(clamp(steps / count, 0, 1));
        const first = getPoseAfter(step % 2 ? step : step - 1);
        const second = getPoseAfter(step % 2 ? step - 1 : step);
        return {
            ...getPoseAfter(step - 0.5),
            rightArm: first.arms,
            leftLeg: first.legs,
            leftArm: second.arms,
            rightLeg: second.legs,
        };
    });
