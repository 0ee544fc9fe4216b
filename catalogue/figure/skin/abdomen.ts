import type { Body } from '../rig/body';
import { headingIn, localHeading, localPoint } from '../space/frame';
import { along, smoothStep, unit, type Vec } from '../space/vector';
import type { Surface } from './surface';

// The abdominal wall is an ellipse on the front of the waist's frame.
const CENTRE_Y_CM = 6;
const HALF_HEIGHT_CM = 16;
const HALF_WIDTH_CM = 14;

const readVector = (values: Float32Array, offset: number): Vec => [
    values[offset] ?? 0,
    values[offset + 1] ?? 0,
    values[offset + 2] ?? 0,
];

/** From 1 at the navel to 0 outside the abdominal wall, for a point in the waist's frame. */
const calculateWeight = (x: number, y: number, z: number) =>
    smoothStep(0, 7, x) *
    smoothStep(1, 0.3, Math.hypot((y - CENTRE_Y_CM) / HALF_HEIGHT_CM, z / HALF_WIDTH_CM));

/** Moves the abdominal wall of `surface` by `body.abdomenCm` and tilts its normals to match. */
export const displaceAbdomen = ({ positions, normals }: Surface, { waist, abdomenCm }: Body) => {
    if (abdomenCm === 0) return;
    for (let offset = 0; offset < positions.length; offset += 3) {
        const position = readVector(positions, offset);
        const [x, y, z] = localPoint(waist, position);
        const weight = calculateWeight(x, y, z);
        if (weight === 0) continue;
        positions.set(along(position, waist.x, abdomenCm * weight), offset);

        const slopeY = abdomenCm * (calculateWeight(x, y + 1, z) - weight);
        const slopeZ = abdomenCm * (calculateWeight(x, y, z + 1) - weight);
        const normal = localHeading(waist, readVector(normals, offset));
        const tiltedNormal = along(normal, [0, slopeY, slopeZ], -normal[0]);
        normals.set(unit(headingIn(waist, tiltedNormal)), offset);
    }
};
