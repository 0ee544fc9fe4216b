import { range } from 'es-toolkit';
import type { Body } from '../rig/body';
import { SIDES, type Side } from '../rig/pose';
import { frameAlong, placed, pointIn, WORLD, type Frame } from '../space/frame';
import {
    along,
    between,
    cosDeg,
    direction,
    distance,
    sinDeg,
    unit,
    type Vec,
} from '../space/vector';

/** The figure shows through `plate`, `frame` and `wall` where they would hide it. */
export type Material =
    | 'steel'
    | 'iron'
    | 'plate'
    | 'frame'
    | 'pad'
    | 'wood'
    | 'band'
    | 'rope'
    | 'rubber'
    | 'wall'
    | 'marker';

export type Shape = { material: Material } & (
    | { kind: 'rod'; from: Vec; to: Vec; radius: number }
    | { kind: 'tube'; path: readonly Vec[]; radius: number }
    | { kind: 'block'; frame: Frame; size: Vec; rounding: number }
);

/** Shapes that stand still, a function that draws them against the moving body, or any mix. */
export type Prop = Shape | ((body: Body) => Prop) | readonly Prop[];

export type Sides = Side | 'both';
export const sidesOf = (sides: Sides): readonly Side[] => (sides === 'both' ? SIDES : [sides]);

/** A cylinder with flat ends. */
export const rod = (from: Vec, to: Vec, radius = 1.5, material: Material = 'steel'): Shape => ({
    kind: 'rod',
    from,
    to,
    radius,
    material,
});

export const disc = (
    centre: Vec,
    axis: Vec,
    radius: number,
    thickness: number,
    material: Material = 'plate',
) =>
    rod(
        along(centre, unit(axis), -thickness / 2),
        along(centre, unit(axis), thickness / 2),
        radius,
        material,
    );

/** A bent pipe, rope or cable with round ends. */
export const tube = (path: readonly Vec[], radius = 1.5, material: Material = 'steel'): Shape => ({
    kind: 'tube',
    path,
    radius,
    material,
});

export const sphere = (centre: Vec, radius: number, material: Material = 'rubber') =>
    tube([centre], radius, material);

export const hoop = (
    centre: Vec,
    axis: Vec,
    radius: number,
    thickness = 1.5,
    material: Material = 'steel',
) => {
    const frame = frameAlong(centre, axis);
    const path = range(0, 361, 15).map((angle) =>
        pointIn(frame, [radius * cosDeg(angle), 0, radius * sinDeg(angle)]),
    );
    return tube(path, thickness, material);
};

/** A box about its centre: a point for one square to the world, or a frame for a turned one. */
export const block = (
    centre: Vec | Frame,
    size: Vec,
    material: Material = 'frame',
    rounding = material === 'pad' ? 2.5 : 0.8,
): Shape => ({
    kind: 'block',
    frame: 'origin' in centre ? centre : placed(WORLD, centre),
    size,
    rounding: Math.min(rounding, ...size.map((side) => side / 2)),
    material,
});

const spanning = (from: Vec, to: Vec) => {
    const heading = direction(from, to);
    return frameAlong(between(from, to), heading, Math.abs(heading[2]) > 0.95 ? WORLD.x : WORLD.z);
};

/** Square steel tubing between two points. */
export const beam = (from: Vec, to: Vec, width = 5, material: Material = 'frame') =>
    block(spanning(from, to), [width, distance(from, to), width], material);

/** A cushion whose centre line runs between two points. */
export const pad = (from: Vec, to: Vec, width = 28, thickness = 6) =>
    block(spanning(from, to), [thickness, distance(from, to), width], 'pad');

/** Draws something on the right (1) and on the left (-1). */
export const bothSides = (draw: (sign: 1 | -1) => Prop): Prop => [draw(1), draw(-1)];
