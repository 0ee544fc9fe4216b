import { memoize, range } from 'es-toolkit';
import type { Shape } from '../props/shapes';
import { handedness } from '../rig/chain';
import type { Surface } from '../skin/surface';
import { frameAlong, reflected, WORLD, type Frame } from '../space/frame';
import {
    add,
    along,
    cosDeg,
    direction,
    distance,
    dot,
    sinDeg,
    subtract,
    type Vec,
} from '../space/vector';

/** A loop of vertices round a frame's y axis. Every shape is a run of such rings. */
interface Ring {
    frame: Frame;
    height: number;
    radius: number;
    /** The angle of the surface's normal above the ring's plane. */
    slant: number;
}

interface Spoke {
    cos: number;
    sin: number;
    /** Pushes the spoke out to a corner, which makes a rounded rectangle of a circle. */
    x: number;
    z: number;
}

const roundSpokes = memoize((count: number) =>
    range(count).map((step): Spoke => ({
        cos: cosDeg((360 * step) / count),
        sin: sinDeg((360 * step) / count),
        x: 0,
        z: 0,
    })),
);

const spokesFor = (radius: number) => roundSpokes(Math.min(40, 6 + 2 * Math.round(radius * 1.1)));

const loft = (rings: readonly Ring[], spokes: readonly Spoke[]): Surface => {
    const around = spokes.length;
    const positions = new Float32Array(3 * rings.length * around);
    const normals = new Float32Array(positions.length);
    const triangles = new Uint32Array(6 * (rings.length - 1) * around);
    let slot = 0;
    for (const { frame, height, radius, slant } of rings) {
        const flat = cosDeg(slant);
        const up = sinDeg(slant);
        for (const { cos, sin, x, z } of spokes)
            for (let axis = 0; axis < 3; axis++, slot++) {
                const ahead = frame.x[axis] ?? 0;
                const above = frame.y[axis] ?? 0;
                const aside = frame.z[axis] ?? 0;
                positions[slot] =
                    (frame.origin[axis] ?? 0) +
                    ahead * (x + cos * radius) +
                    above * height +
                    aside * (z + sin * radius);
                normals[slot] = (ahead * cos + aside * sin) * flat + above * up;
            }
    }
    for (let vertex = 0; vertex < triangles.length / 6; vertex++) {
        const next = (vertex + 1) % around === 0 ? vertex + 1 - around : vertex + 1;
        const at = 6 * vertex;
        triangles[at] = triangles[at + 3] = vertex;
        triangles[at + 1] = vertex + around;
        triangles[at + 2] = triangles[at + 4] = next + around;
        triangles[at + 5] = next;
    }
    return { positions, normals, triangles };
};

/** A quarter circle of rings, from `start` degrees of slant upward. */
const shoulder = (
    frame: Frame,
    height: number,
    inner: number,
    radius: number,
    start: number,
): Ring[] => {
    const steps = Math.min(9, 2 + Math.floor(radius / 1.5));
    return range(steps + 1).map((step) => {
        const slant = start + (90 * step) / steps;
        return {
            frame,
            slant,
            height: height + radius * sinDeg(slant),
            radius: inner + radius * cosDeg(slant),
        };
    });
};

const rodSurface = (from: Vec, to: Vec, radius: number) => {
    const frame = frameAlong(from, subtract(to, from));
    const length = distance(from, to);
    const bevel = Math.min(0.9, radius / 4, length / 3);
    return loft(
        [
            { frame, height: 0, radius: 0, slant: -90 },
            ...shoulder(frame, bevel, radius - bevel, bevel, -90),
            ...shoulder(frame, length - bevel, radius - bevel, bevel, 0),
            { frame, height: length, radius: 0, slant: 90 },
        ],
        spokesFor(radius),
    );
};

/** Cuts each sharp corner in two, so that a pipe keeps its thickness up to the bend. */
const eased = (path: readonly Vec[], radius: number) =>
    path.flatMap((point, index) => {
        const before = path[index - 1];
        const after = path[index + 1];
        if (!before || !after || dot(direction(before, point), direction(point, after)) > 0.85)
            return [point];
        return [before, after].map((end) =>
            along(point, direction(point, end), Math.min(1.5 * radius, distance(point, end) / 4)),
        );
    });

const tubeSurface = (corners: readonly Vec[], radius: number) => {
    const path = eased(corners, radius);
    let frame = WORLD;
    const rings = path.map((point, index): Ring => {
        const before = path[index - 1];
        const after = path[index + 1];
        const heading = add(
            before ? direction(before, point) : WORLD.origin,
            after ? direction(point, after) : WORLD.origin,
        );
        frame = frameAlong(point, heading, frame.z);
        return { frame, height: 0, radius, slant: 0 };
    });
    return loft(
        [
            ...shoulder(rings[0]?.frame ?? frame, 0, 0, radius, -90),
            ...rings.slice(1, -1),
            ...shoulder(frame, 0, 0, radius, 0),
        ],
        spokesFor(radius),
    );
};

const blockSurface = (given: Frame, size: Vec, rounding: number): Surface => {
    const frame = handedness(given) > 0 ? given : reflected(given);
    const [deep = 0, high = 0, wide = 0] = size.map((side) => side / 2 - rounding);
    const spokes = [0, 90, 180, 270].flatMap((corner) =>
        [0, 30, 60, 90].map((step) => ({
            cos: cosDeg(corner + step),
            sin: sinDeg(corner + step),
            x: deep * Math.sign(cosDeg(corner + 45)),
            z: wide * Math.sign(sinDeg(corner + 45)),
        })),
    );
    const walls = loft(
        [...shoulder(frame, -high, 0, rounding, -90), ...shoulder(frame, high, 0, rounding, 0)],
        spokes,
    );
    const top = walls.positions.length / 3 - spokes.length;
    const lids = [0, 4, 8, 0, 8, 12, ...[0, 8, 4, 0, 12, 8].map((corner) => top + corner)];
    const triangles = new Uint32Array(walls.triangles.length + lids.length);
    triangles.set(lids);
    triangles.set(walls.triangles, lids.length);
    return { ...walls, triangles };
};

export const tessellate = (shape: Shape): Surface => {
    if (shape.kind === 'rod') return rodSurface(shape.from, shape.to, shape.radius);
    if (shape.kind === 'tube') return tubeSurface(shape.path, shape.radius);
    return blockSurface(shape.frame, shape.size, shape.rounding);
};
