import type { Motions, Posture } from '@catalogue/figure/motion';
import { climbingRope } from '@catalogue/figure/props/gear';
import { tube, type Prop } from '@catalogue/figure/props/shapes';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Arm, Leg } from '@catalogue/figure/rig/pose';
import { add, lerp } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { createSlantedPose } from '../common/postures';
import { buildRoundTrip, splitIntoSteps } from '../common/timing';

const ROPE_X = 20;
const PULL_CM = 48;

const gripRope = (heightCm: number): Arm => ({
    hand: [ROPE_X, heightCm, 0],
    grip: 'neutral',
    elbowTo: [0.5, -1, 0.5],
    isFixed: true,
    slides: true,
});
const clampRope = (heightCm: number): Leg => ({
    ankle: [ROPE_X - 5, heightCm, 4],
    kneeTo: [1, 0, 0.35],
});

/** Reach, lift the knees, stand on the rope and move one hand up. */
const createLegPullPoses = (pull: number): Posture[] => {
    const reach: Posture = {
        at: [2, 106, 0],
        rightArm: gripRope(216),
        leftArm: gripRope(206),
        legs: clampRope(23),
    };
    const stand: Posture = {
        ...reach,
        at: [0, 104 + PULL_CM, 0],
        lean: -4,
        legs: clampRope(23 + PULL_CM),
    };
    const poses = [
        reach,
        { ...stand, at: [0, 112, 0], lean: -22, bend: 20 } as const,
        stand,
        { ...stand, rightArm: gripRope(216 + PULL_CM) },
    ];
    return poses.map((pose) => movePose(pose, [0, pull * PULL_CM, 0]));
};

const createLeglessPose = (progress: number): Posture => ({
    at: [2, 112 + 100 * progress, 0],
    lean: -8,
    arms: gripRope(198 + 100 * progress),
    legs: { hip: 55, knee: 45, out: 12, point: 30 },
});

const createLyingClimbPose = (progress: number): Posture => {
    const lean = lerp(-85, -38, progress);
    const pose: Posture = { ...createSlantedPose(lean), at: [128, 0, 0], nod: 10 };
    const [x, y] = bodyIn(pose).chest.origin;
    return { ...pose, arms: { ...gripRope(0), hand: [Math.max(ROPE_X, x + 26), y + 36, 0] } };
};

/** Hangs from above to the upper hand, and straight down from the lower one. */
const drawHeldRope: Prop = ({ left, right }) => {
    const [low, high] =
        left.hand[1] < right.hand[1] ? [left.hand, right.hand] : [right.hand, left.hand];
    return tube([[45, 260, 0], high, low, add(low, [3, -14, 0])], 2, 'rope');
};

export const ropeClimbMotions: Motions = {
    'rope-climb': {
        keys: buildRoundTrip([...createLegPullPoses(0), ...createLegPullPoses(1).slice(0, 3)], 0.6),
        props: [climbingRope(ROPE_X)],
        view: 'side',
    },
    'legless-rope-climb': {
        keys: buildRoundTrip(splitIntoSteps(createLeglessPose, 4), 0.55),
        props: [climbingRope(ROPE_X)],
        view: 'side',
    },
    'lying-rope-climb': {
        keys: buildRoundTrip(splitIntoSteps(createLyingClimbPose, 4), 0.6),
        props: [drawHeldRope],
        view: 'side',
    },
};
