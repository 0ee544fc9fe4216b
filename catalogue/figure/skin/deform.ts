import type { Body } from '../rig/body';
import { headingIn, localHeading, WORLD, type Frame } from '../space/frame';
import { along, cross, dot, scale, subtract, type Vec } from '../space/vector';
import { boneFrame, boneIndex, BONES, MODELLING_POSE } from './bones';
import type { Skin } from './skin';
import type { Surface } from './surface';

const { hypot } = Math;

const RESTING = BONES.map(({ name, parent, side }) => ({
    name,
    side,
    parent: boneIndex(parent, side),
    frame: boneFrame(MODELLING_POSE, name, side),
}));

interface Quaternion {
    axis: Vec;
    w: number;
}

const quaternionOf = ({ x, y, z }: Omit<Frame, 'origin'>): Quaternion => {
    const rows = [
        [1 + x[0] - y[1] - z[2], x[1] + y[0], z[0] + x[2], y[2] - z[1]],
        [x[1] + y[0], 1 - x[0] + y[1] - z[2], y[2] + z[1], z[0] - x[2]],
        [z[0] + x[2], y[2] + z[1], 1 - x[0] - y[1] + z[2], x[1] - y[0]],
        [y[2] - z[1], z[0] - x[2], x[1] - y[0], 1 + x[0] + y[1] + z[2]],
    ] as const;
    // Each row is a multiple of the quaternion; the longest has lost the least precision.
    const row = rows.reduce((best, own) => (hypot(...own) > hypot(...best) ? own : best));
    const size = hypot(...row);
    return { axis: scale([row[0], row[1], row[2]], 1 / size), w: row[3] / size };
};

/** Eight numbers a bone: its movement from the modelling pose as a dual quaternion. */
const boneMovements = (body: Body) => {
    const movements = new Float32Array(8 * BONES.length);
    const turns: Quaternion[] = [];
    RESTING.forEach(({ name, side, parent, frame }, index) => {
        const now = boneFrame(body, name, side);
        const carry = (heading: Vec) => headingIn(now, localHeading(frame, heading));
        const turn = quaternionOf({ x: carry(WORLD.x), y: carry(WORLD.y), z: carry(WORLD.z) });
        const above = turns[parent] ?? turn;
        const sign = dot(turn.axis, above.axis) + turn.w * above.w < 0 ? -1 : 1;
        const axis = scale(turn.axis, sign);
        const w = turn.w * sign;
        turns.push({ axis, w });
        const half = scale(subtract(now.origin, carry(frame.origin)), 0.5);
        movements.set(
            [...axis, w, ...along(cross(half, axis), half, w), -dot(half, axis)],
            8 * index,
        );
    });
    return movements;
};

/** Dual-quaternion skinning, which keeps the volume of bent and twisted joints. */
export const deformSkin = (skin: Skin, body: Body, posed: Surface) => {
    const moves = boneMovements(body);
    const { bones, weights, positions, normals } = skin;
    const bonesPerVertex = (3 * weights.length) / positions.length;
    for (let slot = 0, first = 0; slot < positions.length; slot += 3, first += bonesPerVertex) {
        let x = 0,
            y = 0,
            z = 0,
            w = 0,
            dx = 0,
            dy = 0,
            dz = 0,
            dw = 0;
        for (let link = first; link < first + bonesPerVertex; link++) {
            const weight = weights[link] ?? 0;
            if (weight === 0) break;
            const at = 8 * (bones[link] ?? 0);
            x += weight * (moves[at] ?? 0);
            y += weight * (moves[at + 1] ?? 0);
            z += weight * (moves[at + 2] ?? 0);
            w += weight * (moves[at + 3] ?? 0);
            dx += weight * (moves[at + 4] ?? 0);
            dy += weight * (moves[at + 5] ?? 0);
            dz += weight * (moves[at + 6] ?? 0);
            dw += weight * (moves[at + 7] ?? 0);
        }
        const two = 2 / (x * x + y * y + z * z + w * w);
        const xx = 1 - two * (y * y + z * z),
            xy = two * (x * y - w * z),
            xz = two * (x * z + w * y);
        const yx = two * (x * y + w * z),
            yy = 1 - two * (x * x + z * z),
            yz = two * (y * z - w * x);
        const zx = two * (x * z - w * y),
            zy = two * (y * z + w * x),
            zz = 1 - two * (x * x + y * y);

        const px = positions[slot] ?? 0,
            py = positions[slot + 1] ?? 0,
            pz = positions[slot + 2] ?? 0;
        posed.positions[slot] =
            xx * px + xy * py + xz * pz + two * (w * dx - dw * x + y * dz - z * dy);
        posed.positions[slot + 1] =
            yx * px + yy * py + yz * pz + two * (w * dy - dw * y + z * dx - x * dz);
        posed.positions[slot + 2] =
            zx * px + zy * py + zz * pz + two * (w * dz - dw * z + x * dy - y * dx);

        const nx = normals[slot] ?? 0,
            ny = normals[slot + 1] ?? 0,
            nz = normals[slot + 2] ?? 0;
        posed.normals[slot] = xx * nx + xy * ny + xz * nz;
        posed.normals[slot + 1] = yx * nx + yy * ny + yz * nz;
        posed.normals[slot + 2] = zx * nx + zy * ny + zz * nz;
    }
};
