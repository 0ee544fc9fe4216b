import type { Motions, Posture } from '@catalogue/figure/motion';
import type { Leg, LegPlant } from '@catalogue/figure/rig/pose';
import { WORLD } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { armsHanging } from '../../shared/arms';
import { squatting } from '../../shared/standing';
import { alternate, mirror, passThroughPose, stopAtPose } from '../../shared/tempo';
import { translateKeys } from '../common/poses';
import { createJumpKeys, FLIGHT_LEG, liftLeftLeg, standAt, swingArms, TUCKED_LEG } from './jump';

const REACHING_APEX: Partial<Posture> = {
    lean: 20,
    legs: { ...TUCKED_LEG, hip: 55, knee: 85 },
    arms: swingArms(125),
};

const createBroadJumpKeys = (to: Vec, depth: number) => [
    standAt(WORLD.origin),
    ...createJumpKeys({ to, depth, riseCm: 20, apex: REACHING_APEX }),
];

const LATERAL_JUMP = alternate([
    standAt([0, 0, -55]),
    ...createJumpKeys({
        from: [0, 0, -55],
        to: [0, 0, 55],
        riseCm: 20,
        landingDepth: 0.55,
        apex: { lean: 10, legs: { ...TUCKED_LEG, hip: 35, knee: 55 } },
    }),
]);

const FROG_TRAVEL: Vec = [80, 0, 0];
const FROG_JUMP = [
    stopAtPose(
        { ...squatting(1.02, 'wide', 50), bend: 8, arms: armsHanging(10, 'overhand', -8) },
        0.4,
        0.2,
    ),
    ...createJumpKeys({ to: FROG_TRAVEL, stance: 'wide', riseCm: 20, apex: { lean: 14 } }).slice(
        1,
        -1,
    ),
];

const SKATER_FOOT: LegPlant = { foot: [0, 0, 62], turn: 10 };
const SKATER_CONTACT: Posture = {
    at: [-8, 90, 38],
    lean: 22,
    rightLeg: { ...SKATER_FOOT, heel: 22 },
    leftLeg: { hip: 10, knee: 65, out: 8, isPlumb: true },
    arms: swingArms(10, 50),
};
const SKATER_JUMP = alternate([
    passThroughPose(SKATER_CONTACT, 0.17),
    stopAtPose(
        {
            at: [-20, 72, 54],
            lean: 42,
            nod: -22,
            twist: 15,
            rightLeg: SKATER_FOOT,
            leftLeg: { hip: -28, knee: 55, out: -32, point: 25, isPlumb: true },
            leftArm: { raise: 45, plane: -45, elbow: 45, isPlumb: true },
            rightArm: { raise: -50, out: 25, elbow: 20, isPlumb: true },
        },
        0.26,
        0.05,
    ),
    passThroughPose(SKATER_CONTACT, 0.24),
    passThroughPose(
        {
            at: [-6, 106, 0],
            lean: 18,
            legs: { ...FLIGHT_LEG, hip: 16, knee: 35, out: 16 },
            arms: swingArms(15, 50),
        },
        0.17,
    ),
]);

const BOUND_CM = 190;
const BOUND_ARMS = { rightArm: swingArms(60, 85), leftArm: swingArms(-55, 65) };
const KNEE_DRIVE: Leg = { hip: 84, knee: 95, isPlumb: true };
const BOUND_KEYS = [
    passThroughPose(
        {
            at: [-24, 88, 0],
            lean: 8,
            rightLeg: { foot: [0, 0, 8] },
            leftLeg: { hip: -12, knee: 85, point: 30, isPlumb: true },
            rightArm: swingArms(-25, 70),
            leftArm: swingArms(30, 80),
        },
        0.23,
    ),
    passThroughPose(
        {
            at: [4, 84, 0],
            lean: 12,
            rightLeg: { foot: [0, 0, 8], heel: 5 },
            leftLeg: { hip: 35, knee: 115, point: 20, isPlumb: true },
            arms: swingArms(5, 75),
        },
        0.09,
    ),
    passThroughPose(
        {
            at: [42, 92, 0],
            lean: 12,
            rightLeg: { foot: [0, 0, 8], heel: 55 },
            leftLeg: KNEE_DRIVE,
            ...BOUND_ARMS,
        },
        0.13,
    ),
    passThroughPose(
        {
            at: [102, 114, 0],
            lean: 9,
            rightLeg: { hip: -32, knee: 35, point: 40, isPlumb: true },
            leftLeg: KNEE_DRIVE,
            ...BOUND_ARMS,
        },
        0.21,
    ),
];

export const longJumpMotions: Motions = {
    'broad-jump': {
        keys: createBroadJumpKeys([160, 0, 0], 0.58),
        travel: [160, 0, 0],
        view: [72, 10],
        posterKey: 2,
    },
    'single-leg-broad-jump': {
        keys: liftLeftLeg(createBroadJumpKeys([110, 0, 0], 0.38)),
        travel: [110, 0, 0],
        view: [72, 10],
        posterKey: 2,
    },
    'lateral-broad-jump': { keys: LATERAL_JUMP, view: 'front', posterKey: 3 },
    'frog-jump': { keys: FROG_JUMP, travel: FROG_TRAVEL, posterKey: 0 },
    'skater-jump': { keys: SKATER_JUMP, view: 'front', posterKey: 1 },
    bounding: {
        keys: [...BOUND_KEYS, ...translateKeys(BOUND_KEYS.map(mirror), [BOUND_CM, 0, 0])],
        travel: [2 * BOUND_CM, 0, 0],
        view: 'side',
        posterKey: 3,
    },
};
