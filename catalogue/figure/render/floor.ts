import type { Surface } from '../skin/surface';
import { headingIn, localHeading, localPoint, WORLD } from '../space/frame';
import {
    along,
    cosDeg,
    dot,
    magnitude,
    onFloor,
    smoothStep,
    unit,
    type Vec,
} from '../space/vector';
import type { Camera } from './camera';
import { createLayer, rasterise, getVertexBuffer } from './raster';

/** The floor has nothing sharp on it, so its light is worked out once in this many pixels. */
export const FLOOR_CELL_PX = 4;

const POOL_CM = 175;
const MARK_EVERY_CM = 60;
const SHADOW_FADE_CM = 70;

const { max, round } = Math;

const blur = (from: Float32Array, to: Float32Array, stride: number) => {
    for (let cell = 2 * stride; cell < from.length - 2 * stride; cell++)
        to[cell] =
            ((from[cell - 2 * stride] ?? 0) + (from[cell + 2 * stride] ?? 0)) * 0.12 +
            ((from[cell - stride] ?? 0) + (from[cell + stride] ?? 0)) * 0.24 +
            (from[cell] ?? 0) * 0.28;
};

/** A pool of light under the figure, with its shadows, and marks that pass when it travels. */
export const createFloor = (camera: Camera, sizePx: number, middle: Vec, travel?: Vec) => {
    const { frame, zoom, centreX, centreY } = camera;
    const cells = sizePx / FLOOR_CELL_PX;
    const size = cells + 1;
    const shade = createLayer(size);
    const grid = () => new Float32Array(size * size);
    const [pool, marks, kept, blurred, light] = [grid(), grid(), grid(), grid(), grid()];
    const travelCm = travel ? magnitude(onFloor(travel)) : 0;
    const marksPerLoop = max(1, round(travelCm / MARK_EVERY_CM));

    for (let cell = 0; cell < pool.length; cell++) {
        const x = (cell % size) / cells;
        const y = Math.floor(cell / size) / cells;
        const ray = headingIn(frame, [(x - centreX) / zoom, (centreY - y) / zoom, -1]);
        if (ray[1] >= 0) continue;
        const spot = along(frame.origin, ray, -frame.origin[1] / ray[1]);
        // The light is gone at the picture's edges, so that a clip sits on the ground colour with no seam.
        const inside = smoothStep(0, 0.2, Math.min(x, 1 - x)) * smoothStep(1, 0.94, y);
        pool[cell] =
            inside * smoothStep(POOL_CM, 25, Math.hypot(spot[0] - middle[0], spot[2] - middle[2]));
        if (travel && travelCm > 0) marks[cell] = dot(spot, unit(onFloor(travel))) / travelCm;
    }

    const slant = onFloor(headingIn(frame, [0.16, 0, -0.2]));
    const [ox, oy, oz] = localPoint(frame, WORLD.origin);
    const [[ax, ay, az], [bx, by, bz], [cx, cy, cz]] = [
        localHeading(frame, WORLD.x),
        localHeading(frame, slant),
        localHeading(frame, WORLD.z),
    ];

    const projectShadow = ({ positions }: Surface) => {
        const shadowVertices = getVertexBuffer(positions);
        for (let slot = 0; slot < positions.length; slot += 3) {
            const offset = 2 * slot;
            const x = positions[slot] ?? 0;
            const y = max(0, positions[slot + 1] ?? 0);
            const z = positions[slot + 2] ?? 0;
            const spread = zoom / max(1, -(oz + x * az + y * bz + z * cz));
            shadowVertices[offset] =
                0.5 + cells * (centreX + (ox + x * ax + y * bx + z * cx) * spread);
            shadowVertices[offset + 1] =
                0.5 + cells * (centreY - (oy + x * ay + y * by + z * cy) * spread);
            shadowVertices[offset + 2] = 0.35 + SHADOW_FADE_CM / (SHADOW_FADE_CM + 3 * y);
        }
        return shadowVertices;
    };

    return {
        cast: (surface: Surface) => rasterise(shade, projectShadow(surface), surface.triangles, 1),

        /** For a mesh finer than the floor's cells, whose vertices alone cover its shadow. */
        castPoints: (surface: Surface) => {
            const shadowVertices = projectShadow(surface);
            for (let slot = 0; slot < surface.positions.length; slot += 3) {
                const offset = 2 * slot;
                const column = (shadowVertices[offset] ?? 0) | 0;
                const cell = ((shadowVertices[offset + 1] ?? 0) | 0) * size + column;
                if (column < 0 || column >= size || cell < 0 || cell >= pool.length) continue;
                shade.nearness[cell] = max(
                    shade.nearness[cell] ?? 0,
                    shadowVertices[offset + 2] ?? 0,
                );
            }
        },

        /** What has been cast so far stays for every frame. */
        keepShadows: () => kept.set(shade.nearness),

        /** The light at each cell's corner under what was cast since the last call: 1 is fully lit. */
        takeLight: (phase: number) => {
            blur(shade.nearness, blurred, 1);
            blur(blurred, shade.nearness, size);
            blur(shade.nearness, blurred, 1);
            shade.nearness.set(kept);
            for (let cell = 0; cell < pool.length; cell++) {
                if (!pool[cell]) continue;
                const mark =
                    travelCm > 0
                        ? smoothStep(
                              0.7,
                              1,
                              cosDeg(360 * marksPerLoop * ((marks[cell] ?? 0) + phase)),
                          )
                        : 0;
                light[cell] = (pool[cell] ?? 0) * (1 + 0.6 * mark) * (1 - (blurred[cell] ?? 0));
            }
            return light;
        },
    };
};
