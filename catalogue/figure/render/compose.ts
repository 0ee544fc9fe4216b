import { lerp } from '../space/vector';
import { FLOOR_CELL_PX } from './floor';
import { FLOOR, GROUND } from './palette';
import { COVER_BITS, TILE_BITS, type Layer } from './raster';

/** Each pixel averages this many samples along each side. */
export const SAMPLES = 2;

const TILE = 1 << TILE_BITS;
const TILE_PX = TILE / SAMPLES;
const RED_BLUE = 0xff00ff;
const GREEN = 0xff00;
const OPAQUE = 0xff << 24;

/** The floor's colour from a light of -1 to one of 3. */
const STEPS_PER_LIGHT = 64;
const FLOOR_RAMP = Int32Array.from({ length: 4 * STEPS_PER_LIGHT }, (_, step) => {
    const channel = (index: 0 | 1 | 2) =>
        Math.max(0, Math.round(lerp(GROUND[index], FLOOR[index], step / STEPS_PER_LIGHT - 1)));
    return OPAQUE | channel(0) | (channel(1) << 8) | (channel(2) << 16);
});

export const paintFloor = (pixels: Int32Array, sizePx: number, light: Float32Array) => {
    const cellPx = FLOOR_CELL_PX;
    const cells = sizePx / cellPx;
    pixels.fill(FLOOR_RAMP[STEPS_PER_LIGHT] ?? 0);
    for (let row = 0; row < cells; row++)
        for (let column = 0; column < cells; column++) {
            const corner = row * (cells + 1) + column;
            const topLeft = light[corner] ?? 0;
            const topRight = light[corner + 1] ?? 0;
            const lowLeft = light[corner + cells + 1] ?? 0;
            const lowRight = light[corner + cells + 2] ?? 0;
            if (topLeft === 0 && lowRight === 0) continue;
            for (let y = 0; y < cellPx; y++) {
                const left = topLeft + ((lowLeft - topLeft) * y) / cellPx;
                const step = (topRight + ((lowRight - topRight) * y) / cellPx - left) / cellPx;
                const start = (row * cellPx + y) * sizePx + column * cellPx;
                for (let x = 0; x < cellPx; x++)
                    pixels[start + x] =
                        FLOOR_RAMP[((1 + left + step * x) * STEPS_PER_LIGHT) | 0] ?? 0;
            }
        }
};

const veiled = (figure: number, prop: number) => {
    const cover = prop >> 24;
    const clear = (1 << COVER_BITS) - cover;
    const redBlue = ((prop & RED_BLUE) * cover + (figure & RED_BLUE) * clear) >> COVER_BITS;
    const green = ((prop & GREEN) * cover + (figure & GREEN) * clear) >> COVER_BITS;
    return (redBlue & RED_BLUE) | (green & GREEN);
};

interface Layers {
    figure: Layer;
    /** What the figure holds or moves. */
    held: Layer;
    furniture: Layer;
}

const paintTile = (
    pixels: Int32Array,
    { figure, held, furniture }: Layers,
    left: number,
    top: number,
) => {
    const { size } = figure;
    for (let y = top; y < top + TILE_PX; y++)
        for (let x = left; x < left + TILE_PX; x++) {
            const pixel = y * (size / SAMPLES) + x;
            const floor = pixels[pixel] ?? 0;
            let redBlue = 0;
            let green = 0;
            for (let part = 0; part < 4; part++) {
                const sample = (SAMPLES * y + (part >> 1)) * size + SAMPLES * x + (part & 1);
                const bodyNear = figure.nearness[sample] ?? 0;
                const heldNear = held.nearness[sample] ?? 0;
                const fixedNear = furniture.nearness[sample] ?? 0;
                let colour = bodyNear > 0 ? (figure.colours[sample] ?? 0) : floor;
                if (heldNear > bodyNear || fixedNear > bodyNear) {
                    const prop = (heldNear > fixedNear ? held : furniture).colours[sample] ?? 0;
                    colour = bodyNear > 0 ? veiled(colour, prop) : prop;
                }
                figure.nearness[sample] = 0;
                held.nearness[sample] = 0;
                redBlue += colour & RED_BLUE;
                green += colour & GREEN;
            }
            pixels[pixel] = OPAQUE | ((redBlue >> 2) & RED_BLUE) | ((green >> 2) & GREEN);
        }
};

/** Averages the layers' samples over the floor, and empties the two that move. */
export const paintLayers = (pixels: Int32Array, layers: Layers) => {
    const { figure, held, furniture } = layers;
    const across = figure.size / TILE;
    for (let tile = 0; tile < across * across; tile++)
        if (figure.touched[tile] || held.touched[tile] || furniture.touched[tile])
            paintTile(
                pixels,
                layers,
                (tile % across) * TILE_PX,
                Math.floor(tile / across) * TILE_PX,
            );
    figure.touched.fill(0);
    held.touched.fill(0);
};
