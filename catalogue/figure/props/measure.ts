import { localPoint, pointIn } from '../space/frame';
import { add, along, direction, distance, dot, subtract, type Vec } from '../space/vector';
import type { Shape } from './shapes';

const { abs, hypot, max, min, sqrt } = Math;

const CORNERS = [-1, 1].flatMap((x) => [-1, 1].flatMap((y) => [-1, 1].map((z): Vec => [x, y, z])));

const distanceToSegment = (point: Vec, from: Vec, to: Vec) => {
    const span = subtract(to, from);
    const share = dot(subtract(point, from), span) / max(1e-9, dot(span, span));
    return distance(point, along(from, span, max(0, min(1, share))));
};

const outside = (a: number, b: number, c = -Infinity) =>
    hypot(max(a, 0), max(b, 0), max(c, 0)) + min(0, max(a, b, c));

/** From a point to the shape's surface; negative inside it. */
export const distanceToShape = (point: Vec, shape: Shape): number => {
    if (shape.kind === 'block') {
        const [x, y, z] = localPoint(shape.frame, point);
        const { size } = shape;
        return outside(abs(x) - size[0] / 2, abs(y) - size[1] / 2, abs(z) - size[2] / 2);
    }
    if (shape.kind === 'rod') {
        const axis = direction(shape.from, shape.to);
        const run = dot(subtract(point, shape.from), axis);
        const radial = distance(point, along(shape.from, axis, run)) - shape.radius;
        return outside(radial, max(-run, run - distance(shape.from, shape.to)));
    }
    const { path, radius } = shape;
    return (
        path.reduce(
            (least, from, index) =>
                min(least, distanceToSegment(point, from, path[index + 1] ?? from)),
            Infinity,
        ) - radius
    );
};

export interface Blob {
    centre: Vec;
    radius: number;
}

/** Spheres whose hull holds the shape closely. */
export const outlineOf = (shape: Shape): Blob[] => {
    if (shape.kind === 'tube')
        return shape.path.map((centre) => ({ centre, radius: shape.radius }));
    if (shape.kind === 'block') {
        const { frame, size, rounding: radius } = shape;
        const inset = (axis: 0 | 1 | 2) => size[axis] / 2 - radius;
        return CORNERS.map(([x, y, z]) => ({
            centre: pointIn(frame, [x * inset(0), y * inset(1), z * inset(2)]),
            radius,
        }));
    }
    const { from, to, radius } = shape;
    if (radius < 4) return [from, to].map((centre) => ({ centre, radius }));
    const axis = direction(from, to);
    const rim = (index: 0 | 1 | 2) => radius * sqrt(max(0, 1 - axis[index] ** 2));
    return [from, to].flatMap((end) =>
        CORNERS.map(([x, y, z]) => ({
            centre: add(end, [x * rim(0), y * rim(1), z * rim(2)]),
            radius: 0,
        })),
    );
};
