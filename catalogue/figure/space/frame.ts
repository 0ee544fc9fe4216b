import {
    along,
    cosDeg,
    cross,
    dot,
    scale,
    sinDeg,
    squareTo,
    subtract,
    unit,
    type Vec,
} from './vector';

/**
 * A place with its own forward (x), up (y) and outward (z) axes. The frames of left limbs are
 * mirror images, so one set of angles and shapes serves both sides.
 */
export interface Frame {
    origin: Vec;
    x: Vec;
    y: Vec;
    z: Vec;
}

export const WORLD: Frame = { origin: [0, 0, 0], x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1] };

export const headingIn = ({ x, y, z }: Frame, local: Vec): Vec => [
    x[0] * local[0] + y[0] * local[1] + z[0] * local[2],
    x[1] * local[0] + y[1] * local[1] + z[1] * local[2],
    x[2] * local[0] + y[2] * local[1] + z[2] * local[2],
];

/** Where a point given in the frame's own axes lies in the world. */
export const pointIn = (frame: Frame, local: Vec) =>
    along(frame.origin, headingIn(frame, local), 1);

export const localHeading = ({ x, y, z }: Frame, heading: Vec): Vec => [
    dot(heading, x),
    dot(heading, y),
    dot(heading, z),
];

export const localPoint = (frame: Frame, point: Vec) =>
    localHeading(frame, subtract(point, frame.origin));

export const placed = ({ x, y, z }: Frame, origin: Vec): Frame => ({ origin, x, y, z });
export const shifted = (frame: Frame, local: Vec) => placed(frame, pointIn(frame, local));
export const reflected = ({ origin, x, y, z }: Frame): Frame => ({ origin, x, y, z: scale(z, -1) });

const swung = (from: Vec, toward: Vec, degrees: number) =>
    along(scale(from, cosDeg(degrees)), toward, sinDeg(degrees));

/** Turns forward toward up. */
export const pitched = (frame: Frame, degrees: number): Frame => {
    if (degrees === 0) return frame;
    const { origin, x, y, z } = frame;
    return { origin, x: swung(x, y, degrees), y: swung(y, x, -degrees), z };
};

/** Turns forward toward outward. */
export const yawed = (frame: Frame, degrees: number): Frame => {
    if (degrees === 0) return frame;
    const { origin, x, y, z } = frame;
    return { origin, x: swung(x, z, degrees), y, z: swung(z, x, -degrees) };
};

/** Turns up toward outward. */
export const rolled = (frame: Frame, degrees: number): Frame => {
    if (degrees === 0) return frame;
    const { origin, x, y, z } = frame;
    return { origin, x, y: swung(y, z, degrees), z: swung(z, y, -degrees) };
};

/** A frame whose up axis is `up`, with its z axis as near to `across` as that allows. */
export const frameAlong = (origin: Vec, up: Vec, across: Vec = WORLD.z): Frame => {
    const y = unit(up);
    const z = squareTo(y, across);
    return { origin, x: cross(y, z), y, z };
};
