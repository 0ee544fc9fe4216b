import type { Surface } from '../skin/surface';
import { headingIn } from '../space/frame';
import { add, unit } from '../space/vector';
import type { Camera } from './camera';
import type { Finish } from './palette';
import { getVertexBuffer } from './raster';

/** In the camera's axes: a key light from the upper left and a rim light from behind. */
const KEY = unit([-0.5, 0.68, 0.56]);
const RIM = unit([0.85, 0.3, -0.42]);
const HIGHLIGHT = unit(add(KEY, [0, 0, 1]));

const { max, min } = Math;

/** Projects and lights a surface's vertices for the rasteriser. */
export const createLighting = ({ frame, zoom, centreX, centreY }: Camera, sizePx: number) => {
    const [[ox, oy, oz], [ax, ay, az], [bx, by, bz], [cx, cy, cz]] = [
        frame.origin,
        frame.x,
        frame.y,
        frame.z,
    ];
    const [kx, ky, kz] = headingIn(frame, KEY);
    const [rx, ry, rz] = headingIn(frame, RIM);
    const [hx, hy, hz] = headingIn(frame, HIGHLIGHT);

    return ({ positions, normals }: Surface, { colour, gloss }: Finish, tints?: Float32Array) => {
        const litVertices = getVertexBuffer(positions);
        let [red, green, blue] = colour;
        for (let slot = 0; slot < positions.length; slot += 3) {
            const offset = 2 * slot;
            const x = (positions[slot] ?? 0) - ox;
            const y = (positions[slot + 1] ?? 0) - oy;
            const z = (positions[slot + 2] ?? 0) - oz;
            const nearness = 1 / max(1, -(x * cx + y * cy + z * cz));
            litVertices[offset] = (centreX + (x * ax + y * ay + z * az) * zoom * nearness) * sizePx;
            litVertices[offset + 1] =
                (centreY - (x * bx + y * by + z * bz) * zoom * nearness) * sizePx;
            litVertices[offset + 2] = nearness;

            const nx = normals[slot] ?? 0;
            const ny = normals[slot + 1] ?? 0;
            const nz = normals[slot + 2] ?? 0;
            const wrapped = max(0, (nx * kx + ny * ky + nz * kz + 0.35) / 1.35);
            const key = 0.6 * wrapped * (0.45 + 0.55 * wrapped);
            const fill = 0.27 + 0.05 * ny + 0.28 * max(0, nx * cx + ny * cy + nz * cz);
            const edge = max(0, nx * rx + ny * ry + nz * rz);
            const brightness = key + fill + 0.42 * edge * edge * edge;
            let shine = max(0, nx * hx + ny * hy + nz * hz);
            shine *= shine * shine;
            shine *= shine * shine;
            shine *= shine * gloss * 140;

            if (tints) {
                red = tints[slot] ?? 0;
                green = tints[slot + 1] ?? 0;
                blue = tints[slot + 2] ?? 0;
            }
            litVertices[offset + 3] = min(254, red * brightness + shine);
            litVertices[offset + 4] = min(254, green * brightness + shine);
            litVertices[offset + 5] = min(254, blue * brightness + shine);
        }
        return litVertices;
    };
};
