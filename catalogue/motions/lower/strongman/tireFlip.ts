import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { hoop, type Prop } from '@catalogue/figure/props/shapes';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import { pitched, placed, pointIn, WORLD } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { passThroughPose, stopAtPose } from '../../shared/tempo';

const TIRE_RADIUS_CM = 48;
const TREAD_RADIUS_CM = 17;
const TIRE_PIVOT_X = 141;
const FLIP_TRAVEL: Vec = [2 * TIRE_RADIUS_CM, 0, 0];

/** At the far edge of the tire, which stays on the floor, after a rotation of `degrees`. */
const getTireFrame = (degrees: number, pivotX = TIRE_PIVOT_X) =>
    pitched(placed(WORLD, [pivotX, TREAD_RADIUS_CM, 0]), -degrees);

const TIRE: Prop = ({ dial, phase }) => {
    const frame = getTireFrame(dial, TIRE_PIVOT_X - FLIP_TRAVEL[0] * phase);
    return hoop(
        pointIn(frame, [-TIRE_RADIUS_CM, 0, 0]),
        frame.y,
        TIRE_RADIUS_CM,
        TREAD_RADIUS_CM,
        'iron',
    );
};

const gripTire = (degrees: number): Partial<Posture> => ({
    dial: degrees,
    arms: {
        hand: pointIn(getTireFrame(degrees), [-108, -9, 20]),
        palmTo: 'forward',
        elbowTo: [-0.4, -1, 0.4],
    },
});
const plantFootAt = (x: number, heel = 0): LegPlant => ({ foot: [x, 0, 24], turn: 14, heel });

const TIRE_SETUP: Posture = {
    at: [-34, 44, 0],
    lean: 62,
    nod: -30,
    legs: plantFootAt(-20, 10),
    ...gripTire(0),
};

const TIRE_FLIP: Motion = {
    keys: [
        // A flat tire is identical at 180° and 0°, so `dial` resets between two video frames.
        stopAtPose(TIRE_SETUP, 0.001, 0.3),
        passThroughPose(
            { at: [-10, 80, 0], lean: 42, nod: -20, legs: plantFootAt(-20, 28), ...gripTire(28) },
            0.8,
        ),
        passThroughPose(
            {
                at: [20, 84, 0],
                lean: 20,
                leftLeg: plantFootAt(-20, 45),
                rightLeg: plantFootAt(42),
                ...gripTire(56),
            },
            0.5,
        ),
        passThroughPose(
            {
                at: [56, 85, 0],
                lean: 24,
                leftLeg: plantFootAt(76),
                rightLeg: plantFootAt(42, 25),
                ...gripTire(90),
            },
            0.55,
        ),
        stopAtPose({ at: [72, 91, 0], lean: 6, legs: plantFootAt(76), dial: 180 }, 0.65, 0.2),
        stopAtPose({ ...movePose(TIRE_SETUP, FLIP_TRAVEL), dial: 180 }, 0.9),
    ],
    props: [TIRE],
    travel: FLIP_TRAVEL,
    view: [112, 14],
    posterKey: 1,
};

export const tireFlipMotions: Motions = {
    'tire-flip': TIRE_FLIP,
};
