/** Centimetres: forward, up, and to the figure's right (for a limb, out to its own side). */
export type Vec = readonly [number, number, number];

const { atan2, cos, sin, sqrt, max, min, PI } = Math;
const RADIANS = PI / 180;

export const sinDeg = (degrees: number) => sin(degrees * RADIANS);
export const cosDeg = (degrees: number) => cos(degrees * RADIANS);
export const atanDeg = (y: number, x: number) => atan2(y, x) / RADIANS;
export const asinDeg = (sine: number) => atanDeg(sine, sqrt(max(0, 1 - sine * sine)));
export const acosDeg = (cosine: number) => 90 - asinDeg(cosine);
export const lerp = (from: number, to: number, share: number) => from + (to - from) * share;

/** Rises smoothly from 0 at `from` to 1 at `to`. */
export const smoothStep = (from: number, to: number, value: number) => {
    const share = min(1, max(0, (value - from) / (to - from)));
    return share * share * (3 - 2 * share);
};

export const add = (a: Vec, b: Vec): Vec => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a: Vec, b: Vec): Vec => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scale = (a: Vec, by: number): Vec => [a[0] * by, a[1] * by, a[2] * by];
export const dot = (a: Vec, b: Vec) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const magnitude = (a: Vec) => sqrt(dot(a, a));
export const distance = (a: Vec, b: Vec) => magnitude(subtract(a, b));

export const cross = (a: Vec, b: Vec): Vec => [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
];

export const along = (start: Vec, heading: Vec, by: number): Vec => [
    start[0] + heading[0] * by,
    start[1] + heading[1] * by,
    start[2] + heading[2] * by,
];

export const unit = (a: Vec): Vec => {
    const size = magnitude(a);
    return size < 1e-9 ? [0, 1, 0] : scale(a, 1 / size);
};

export const direction = (from: Vec, to: Vec) => unit(subtract(to, from));
export const between = (a: Vec, b: Vec, share = 0.5) => along(a, subtract(b, a), share);
export const otherSide = (a: Vec): Vec => [a[0], a[1], -a[2]];
export const onFloor = (a: Vec): Vec => [a[0], 0, a[2]];

/** The unit vector nearest to `hint` that is square to the unit vector `axis`. */
export const squareTo = (axis: Vec, hint: Vec): Vec => {
    const rest = along(hint, axis, -dot(hint, axis));
    return unit(magnitude(rest) > 1e-6 ? rest : cross(axis, [0.6, 0.48, 0.64]));
};
