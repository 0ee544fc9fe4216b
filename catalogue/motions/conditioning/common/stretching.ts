import type { Motion, Posture } from '@catalogue/figure/motion';
import { onBone } from '@catalogue/figure/props/machines';
import { disc, rod, type Prop } from '@catalogue/figure/props/shapes';
import type { Side } from '@catalogue/figure/rig/pose';
import { localHeading, pitched, WORLD } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { floorSeated, halfKneeling, kneelingLeg } from '@catalogue/motions/shared/floor';
import { hinged, standing, TALL_CM } from '@catalogue/motions/shared/standing';
import { placeHand, placeHands } from './fitting';
import { FLOOR_VIEW } from './postures';
import { buildHold, type PoseOverrides } from './timing';

export const ON_LEFT_LEG: Posture = { ...standing('together'), at: [-2, TALL_CM, -4] };

/** The left hand on a post, for balance. */
export const HOLDING_POST: PoseOverrides = {
    leftArm: { hand: [26, 122, 42], grip: 'neutral' },
    furniture: [
        rod([26, 0, -42], [26, 170, -42], 1.8, 'frame'),
        disc([26, 1, -42], WORLD.y, 14, 2, 'frame'),
    ],
};

export const FORWARD_FOLD: Posture = {
    ...hinged(98, 14),
    bend: 44,
    nod: 22,
    arms: { hand: [12, 9, 20], elbowTo: [0.3, -1, 0.6] },
};

export const DEEP_SQUAT: Posture = {
    at: [-19, 31, 0],
    lean: 26,
    bend: 12,
    nod: -22,
    legs: { foot: [0, 0, 23], turn: 30 },
};

/** Seated with the knees bent and the palms on the floor behind. */
export const LEANING_ON_HANDS: Posture = {
    ...floorSeated('bent'),
    lean: -28,
    nod: 18,
    arms: { palm: [-38, 0, 24], turn: 130, elbowTo: 'back' },
};

/** The right knee down with its hip extended, and the left foot ahead. */
export const KNEELING_LUNGE: Posture = {
    ...halfKneeling(),
    rightLeg: kneelingLeg(),
    leftLeg: { foot: [60, 0, 12] },
};

export const buildStretch = (
    start: Posture,
    end: PoseOverrides,
    view: Motion['view'] = FLOOR_VIEW,
    ...props: Prop[]
): Motion => ({ keys: buildHold(start, end), props, view, posterKey: 1 });

/** Converts a world direction to the axes of a pelvis at `lean`, for use as `kneeTo`. */
export const toPelvisAxes = (heading: Vec, lean: number) =>
    localHeading(pitched(WORLD, -lean), heading);

/** Targets a hand at the ankle of the same side. */
export const holdAnkle = (pose: Posture, side: Side = 'right') =>
    placeHand(pose, side, onBone('shin', [3, -39, 3], side), { elbowTo: 'back', isFist: true });

/** Rests both hands on one thigh. */
export const restHandsOnThigh = (pose: Posture, side: Side) =>
    placeHands(pose, onBone('thigh', [9, -30, 0], side), 12, { grip: 80 });
