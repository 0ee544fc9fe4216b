import type { Key, Posture } from '@catalogue/figure/motion';
import type { Landmark } from '@catalogue/figure/rig/pose';
import { otherSide } from '@catalogue/figure/space/vector';
import { range } from 'es-toolkit';

interface Tempo {
    outS?: number;
    backS?: number;
    /** At the far end of the rep. */
    holdS?: number;
    /** A pose that the rep passes through both ways, to shape its path. */
    via?: Posture;
}

/** For a rep that begins by lowering the load. */
export const LOWER_FIRST: Tempo = { outS: 1.4, backS: 1, holdS: 0.1 };

/** A key that reaches `pose` in `moveS` and stops there for `holdS`. */
export const stopAtPose = (pose: Posture, moveS: number, holdS = 0): Key => ({
    ...pose,
    moveS,
    holdS,
});

/** A key that reaches `pose` in `moveS` and continues without stopping. */
export const passThroughPose = (pose: Posture, moveS: number): Key => ({
    ...pose,
    moveS,
    flows: true,
});

/** Out to `end` and back: a brisk lift, a squeeze and a slower return unless told otherwise. */
export const rep = (
    start: Posture,
    end: Posture,
    { outS = 1, backS = 1.4, holdS = 0.25, via }: Tempo = {},
): Key[] => {
    const parts = via ? 2 : 1;
    const passing = (moveS: number) => (via ? [{ ...via, moveS: moveS / 2, flows: true }] : []);
    return [
        { ...start, moveS: backS / parts, holdS: 0.25 },
        ...passing(outS),
        { ...end, moveS: outS / parts, holdS },
        ...passing(backS),
    ];
};

/** A held position: eased into from `entry` and out again, or else just breathing. */
export const hold = (pose: Posture, entry?: Posture): Key[] =>
    entry
        ? rep(entry, pose, { outS: 1.2, holdS: 2.2, backS: 1 })
        : [
              { ...pose, moveS: 1.5 },
              { ...pose, bend: (pose.bend ?? 0) - 1.2, nod: (pose.nod ?? 0) - 1.5, moveS: 1.5 },
          ];

const swapSide = (landmark: Landmark) =>
    landmark.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left')) as Landmark;

const SIDEWAYS = ['turn', 'tilt', 'roll', 'sideBend', 'twist', 'headTilt', 'look'] as const;

/** The same key with left and right exchanged. */
export const mirror = (key: Key): Key => {
    const mirrored: Key = {
        ...key,
        at: otherSide(key.at),
        pin: key.pin && swapSide(key.pin),
        level: key.level && [swapSide(key.level[0]), key.level[1]],
        loose: key.loose && otherSide(key.loose),
        leftArm: key.rightArm,
        rightArm: key.leftArm,
        leftLeg: key.rightLeg,
        rightLeg: key.leftLeg,
    };
    for (const angle of SIDEWAYS) mirrored[angle] = -(key[angle] ?? 0);
    return mirrored;
};

/** The keys on one side and then on the other. */
export const alternate = (keys: readonly Key[]): Key[] => [...keys, ...keys.map(mirror)];

/** A movement that never stops, from its pose at each phase from 0 up to 1. */
export const cycle = (durationS: number, poseAt: (phase: number) => Posture, count = 12): Key[] =>
    range(count).map((step) => ({
        ...poseAt(step / count),
        moveS: durationS / count,
        flows: true,
    }));

const GRAVITY_CM_PER_S2 = 981;

/** How long anything takes to fall, or to rise to a stop, through this height. */
const fallS = (heightCm: number) => Math.sqrt((2 * Math.max(2, heightCm)) / GRAVITY_CM_PER_S2);

/** Take-off, top and touch-down of a jump, timed by gravity. All three pin the hips. */
export const flight = (takeOff: Posture, top: Posture, touchDown: Posture, pushS = 0.25): Key[] => [
    { ...takeOff, moveS: pushS, flows: true },
    { ...top, moveS: fallS(top.at[1] - takeOff.at[1]), flows: true },
    { ...touchDown, moveS: fallS(top.at[1] - touchDown.at[1]), flows: true },
];
