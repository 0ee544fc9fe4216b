import { range } from 'es-toolkit';
import type { Body } from '../rig/body';
import { pointIn, shifted } from '../space/frame';
import { add, between, onFloor, type Vec } from '../space/vector';
import { spotOn, type Spot } from './mounts';
import { beam, block, bothSides, disc, rod, sidesOf, tube, type Prop, type Sides } from './shapes';
import { forSide } from './stations';

const SLAB_CM = 4.5;

/** Guide rods and a pile of slabs, the top ones of which rise by `liftCm`. */
export const weightStack = (at: Vec, liftCm: (body: Body) => number, heightCm = 150): Prop => {
    const point = (up: number, across = 0) => add(onFloor(at), [0, up, across]);
    const slabs = (from: number, to: number, raisedCm: number) =>
        range(from, to).map((slab) =>
            block(point(8 + slab * SLAB_CM + raisedCm), [13, SLAB_CM - 0.5, 26], 'plate'),
        );
    return [
        block(point(2.5), [34, 5, 42]),
        block(point(heightCm), [9, 5, 42]),
        bothSides((sign) => beam(point(0, sign * 18), point(heightCm, sign * 18), 4)),
        rod(point(0), point(heightCm), 0.6, 'frame'),
        slabs(0, 5, 0),
        (body) => slabs(5, 9, Math.max(0, Math.min(heightCm - 55, liftCm(body)))),
    ];
};

/** An arm that swings on a pivot, in the pivot's own plane, and reaches across to a moving point. */
export const lever = (pivot: Vec, end: Spot): Prop => [
    disc(pivot, [0, 0, 1], 5.5, 7, 'iron'),
    (body) => {
        const tip = spotOn(body, end);
        const corner: Vec = [tip[0], tip[1], pivot[2]];
        return [tube([pivot, corner], 2.2, 'frame'), tube([corner, tip], 1.6, 'frame')];
    },
];

export const handles =
    (sides: Sides = 'both'): Prop =>
    (body) =>
        sidesOf(sides).map((side) =>
            tube(
                [pointIn(body[side].grip, [7, 0, 0]), pointIn(body[side].grip, [-7, 0, 0])],
                1.7,
                'iron',
            ),
        );

/** A handle in each hand on a lever from a post. The pivot is given for the right side. */
export const handLevers = (pivot: Vec, sides: Sides = 'both'): Prop => [
    handles(sides),
    sidesOf(sides).map((side) => {
        const own = forSide(pivot, side);
        return [
            lever(own, (body) => body[side].hand),
            beam(onFloor(own), own),
            block([own[0], 2, own[2]], [50, 4, 7]),
        ];
    }),
];

type Bone = 'upperArm' | 'forearm' | 'thigh' | 'shin';

/** A point in a bone's frame: forward, up from its upper joint (so negative), and out. */
export const onBone =
    (bone: Bone, at: Vec, sides: Sides = 'both') =>
    (body: Body) =>
        sides === 'both'
            ? between(pointIn(body.left[bone], at), pointIn(body.right[bone], at))
            : pointIn(body[sides][bone], at);

/** A padded cylinder lying across the figure. */
export const roller =
    (centre: Spot, widthCm = 44): Prop =>
    (body) =>
        disc(spotOn(body, centre), [0, 0, 1], 5.5, widthCm, 'pad');

/** A flat cushion that rides on a bone; `size` is in the bone's axes. */
export const bonePads =
    (bone: Bone, at: Vec, size: Vec, sides: Sides = 'both'): Prop =>
    (body) =>
        sidesOf(sides).map((side) => block(shifted(body[side][bone], at), size, 'pad'));

/** A plate under each sole: pedals and sliders. */
export const solePlates =
    (sides: Sides = 'both'): Prop =>
    (body) =>
        sidesOf(sides).map((side) =>
            block(shifted(body[side].sole, [2, -1.2, 0]), [30, 2.4, 14], 'iron'),
        );
