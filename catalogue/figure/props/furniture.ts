import { bodyIn } from '../rig/body';
import type { Pose } from '../rig/pose';
import { pointIn } from '../space/frame';
import { add, between, onFloor, type Vec } from '../space/vector';
import { beam, block, disc, pad, sphere, type Prop } from './shapes';

export const BENCH_HEIGHT_CM = 43;

/** From the line of the spine to the skin of the back or chest, and from the hips to a seat. */
export const TRUNK_DEPTH_CM = 11;

const TO_PAD_CENTRE_CM = TRUNK_DEPTH_CM + 3;

/** An upright from the floor to a point, on a foot. */
export const post = (top: Vec, footCm = 40): Prop => [
    beam(onFloor(top), top),
    block([top[0], 2, top[2]], [7, 4, footCm]),
];

/** A flat bench whose top is centred on a point, running forward (`x`) or across (`z`). */
export const bench = (top: Vec, runs: 'x' | 'z' = 'x', lengthCm = 115): Prop => {
    const sized = (long: number, high: number, wide: number): Vec =>
        runs === 'x' ? [long, high, wide] : [wide, high, long];
    return [
        block(add(top, [0, -3, 0]), sized(lengthCm, 6, 29), 'pad'),
        [-1, 1].map((sign) => {
            const under = add(top, sized(sign * (lengthCm / 2 - 12), -6, 0));
            return [beam(onFloor(under), under), block([under[0], 2, under[2]], sized(7, 4, 38))];
        }),
    ];
};

/** A box standing on the floor, by the middle of its top. */
export const box = ([x, height, z]: Vec, depthCm = 50, widthCm = 60): Prop =>
    block([x, height / 2, z], [depthCm, height, widthCm], 'wood', 1.5);

/** A wall whose face is this far ahead (`x`) or to the right (`z`); negative is behind or left. */
export const wall = (faceCm: number, axis: 'x' | 'z' = 'x', heightCm = 215): Prop => {
    const middle = faceCm + (faceCm < 0 ? -2 : 2);
    return axis === 'x'
        ? block([middle, heightCm / 2, 0], [4, heightCm, 120], 'wall')
        : block([0, heightCm / 2, middle], [120, heightCm, 4], 'wall');
};

const STABILITY_BALL_RADIUS_CM = 30;

export const stabilityBall = (x: number, z = 0): Prop =>
    sphere([x, STABILITY_BALL_RADIUS_CM, z], STABILITY_BALL_RADIUS_CM);

/** Lies across the floor, 15 cm high. */
export const foamRoller = (x: number): Prop => disc([x, 7.5, 0], [0, 0, 1], 7.5, 55, 'rubber');

export const seatUnder = (pose: Pose): Prop => {
    const middle = add(bodyIn(pose).hips.origin, [6, -TO_PAD_CENTRE_CM, 0]);
    return [block(middle, [36, 6, 32], 'pad'), post(middle)];
};

const trunkPad = (pose: Pose, side: 1 | -1, fromCm: number, toCm: number): Prop => {
    const { hips } = bodyIn(pose);
    const from = pointIn(hips, [side * TO_PAD_CENTRE_CM, fromCm, 0]);
    const to = pointIn(hips, [side * TO_PAD_CENTRE_CM, toCm, 0]);
    const brace = pointIn(hips, [side * (TO_PAD_CENTRE_CM + 5), fromCm + 0.6 * (toCm - fromCm), 0]);
    const base = (above: Vec) => add(onFloor(above), [0, 2.5, 0]);
    return [
        pad(from, to),
        beam(between(from, to, 0.6), brace),
        post(brace),
        beam(base(brace), base(add(hips.origin, [6, 0, 0]))),
    ];
};

/** A pad behind the trunk at whatever angle it has, from the hips up. */
export const backrestBehind = (pose: Pose, lengthCm = 84) => trunkPad(pose, -1, -4, lengthCm);

/** A pad under the chest that leaves the head and arms free. */
export const chestRestUnder = (pose: Pose, fromCm = -4) => trunkPad(pose, 1, fromCm, 50);

/** A sloping pad under the upper arms. */
export const preacherPad = (pose: Pose): Prop => {
    const { upperArm } = bodyIn(pose).right;
    const under = (downCm: number): Vec => {
        const [x, y] = pointIn(upperArm, [-8, -downCm, 0]);
        return [x, y, 0];
    };
    return [pad(under(13), under(38), 62), post(add(under(28), [0, -3, 0]))];
};
