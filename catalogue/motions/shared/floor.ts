import type { Posture } from '@catalogue/figure/motion';
import { TRUNK_DEPTH_CM } from '@catalogue/figure/props/furniture';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Arm, LegAngles } from '@catalogue/figure/rig/pose';
import { lerp } from '@catalogue/figure/space/vector';

/** Heights of joints that rest on the floor, and of the shoulders over straight arms. */
export const KNEE_CM = 5.5;
export const ELBOW_CM = 4.5;
export const ON_HANDS_CM = 57.5;

const ARMS_ON_FLOOR: Arm = { raise: -8, out: 14, grip: 90 };

/** Face up with the hips at the origin and the head behind. */
export const supine = (knees: 'straight' | 'bent' = 'straight'): Posture => ({
    at: [0, TRUNK_DEPTH_CM, 0],
    lean: -90,
    nod: -8,
    arms: ARMS_ON_FLOOR,
    legs: knees === 'bent' ? { foot: [52, 0, 12] } : { hip: -2, knee: 2, out: 2, point: 20 },
});

/** From `supine('bent')` at 0 to a straight line from shoulders to knees at 1. */
export const bridge = (lift: number): Posture => ({
    ...supine('bent'),
    pin: 'shoulders',
    at: [-51, TRUNK_DEPTH_CM, 0],
    lean: -90 - 27 * lift,
    nod: lerp(-8, 44, lift),
    arms: { palm: [7, 0, 29], elbowTo: 'out' },
    legs: { foot: [46, 0, 12] },
});

/** Face down with the hips at the origin and the head ahead. */
export const prone = (): Posture => ({
    at: [0, TRUNK_DEPTH_CM, 0],
    lean: 90,
    nod: -18,
    arms: { raise: 7, out: 12, grip: 90 },
    legs: { hip: 5, knee: 7, out: 2, point: 65 },
});

/** On the left side with the head ahead, facing the camera, so that the right limbs are on top. */
export const sideLying = (): Posture => ({
    at: [0, 16, 0],
    lean: 83,
    roll: 90,
    headTilt: -10,
    leftArm: { raise: 168, out: -2, elbow: 10 },
    rightArm: { palm: [38, 0, 28], turn: 30, elbowTo: [0, -1, 1] },
    leftLeg: { hip: 0, out: -6 },
    rightLeg: { hip: 0, out: 0.5 },
});

export const floorSeated = (knees: 'straight' | 'bent' = 'straight'): Posture => ({
    at: [0, TRUNK_DEPTH_CM, 0],
    arms: { hand: [28, 21, 14], palmTo: 'down' },
    legs:
        knees === 'bent'
            ? { foot: [60, 0, 12] }
            : { hip: 88, knee: 2, out: 3, point: 10, isPlumb: true },
});

/** The shin lies on the floor under a thigh that is `hip` degrees ahead of plumb. */
export const kneelingLeg = (hip = 0, toes: 'flat' | 'tucked' = 'flat'): LegAngles =>
    toes === 'flat'
        ? { hip, knee: hip + 92, point: 72, isPlumb: true }
        : { hip, knee: hip + 104, point: -8, isPlumb: true };

/** On both knees, at the origin: tall at 0, sitting on the heels at 1. */
export const kneeling = (sit = 0): Posture => ({
    pin: 'knees',
    at: [0, KNEE_CM, 0],
    legs: kneelingLeg(66 * sit),
});

/** On the right knee, at the origin, with the left foot ahead. */
export const halfKneeling = (): Posture => ({
    pin: 'rightKnee',
    at: [0, KNEE_CM, 9],
    rightLeg: kneelingLeg(0, 'tucked'),
    leftLeg: { foot: [48, 0, 12] },
});

/** Knees at the origin, under the hips, and hands under the shoulders. */
export const quadruped = (): Posture => ({
    ...kneeling(),
    lean: 80,
    level: ['shoulders', ON_HANDS_CM],
    arms: { palm: [55, 0, 20], elbowTo: 'down' },
});

interface PlankSetUp {
    /** Heights of what the hands and the toes are on. */
    handsCm?: number;
    feetCm?: number;
    handOut?: number;
    isOnKnees?: boolean;
}

/** A straight body over palms that are at x = 0: arms straight at `depth` 0, chest down at 1. */
export const plank = (
    depth = 0,
    { handsCm = 0, feetCm = 0, handOut = 25, isOnKnees = false }: PlankSetUp = {},
): Posture => {
    const baseCm = feetCm + (isOnKnees ? KNEE_CM : 0);
    const armCm = Math.sqrt((ON_HANDS_CM - 2.5) ** 2 - (handOut - 19) ** 2) + 2.5;
    const top: Posture = {
        pin: isOnKnees ? 'knees' : 'toes',
        at: [0, baseCm, 0],
        lean: 70,
        level: ['shoulders', handsCm + armCm - Math.max(0, handsCm - feetCm) / 40],
        legs: isOnKnees ? { hip: 0, knee: lerp(50, 32, depth), point: 50 } : { hip: 0, point: -4 },
    };
    const aheadCm = 5 + Math.max(0, handsCm - feetCm) * 0.3 + (isOnKnees ? 2 : 0);
    return {
        ...top,
        at: [-bodyIn(top).chest.origin[0] - aheadCm, baseCm, 0],
        level: ['shoulders', lerp(top.level?.[1] ?? 0, handsCm + 21, depth)],
        nod: -8,
        arms: { palm: [0, handsCm, handOut], elbowTo: [-0.5, -1, 0.6] },
    };
};

/** Elbows at the origin, under the shoulders. */
export const forearmPlank = (): Posture => ({
    pin: 'elbows',
    at: [0, ELBOW_CM, 0],
    lean: 82,
    level: ['toes', 0],
    arms: { raise: 0, elbow: 89, rotate: -14, isPlumb: true, isFist: true },
    legs: { hip: 0, point: -4 },
});

/** On the left forearm or hand, facing the camera with the head ahead. */
export const sidePlank = (on: 'forearm' | 'hand' = 'forearm'): Posture => {
    const body: Posture = {
        pin: 'leftFoot',
        at: [-90, 4.5, 0],
        lean: 72,
        roll: 90,
        level: ['leftShoulder', on === 'hand' ? ON_HANDS_CM : ELBOW_CM + 30],
        legs: { hip: 0, out: -2.5 },
    };
    const [x, , z] = bodyIn(body).left.shoulder;
    return {
        ...body,
        leftArm:
            on === 'hand'
                ? { palm: [x + 4, 0, -z - 3], turn: -50, elbowTo: 'back' }
                : { hand: [x, ELBOW_CM, -z - 34], elbowTo: [-0.6, 0, 1], isFist: true },
        rightArm: { raise: 90, plane: 90, palmTo: 'forward' },
    };
};
