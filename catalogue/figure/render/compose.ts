import { lerp } from '../space/vector';
import { FLOOR_CELL_PX } from './floor';
import { FLOOR_GREY, BACKGROUND_GREY } from './palette';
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
    const grey = Math.max(
        0,
        Math.round(lerp(BACKGROUND_GREY, FLOOR_GREY, step / STEPS_PER_LIGHT - 1)),
    );
    return OPAQUE | (grey * 0x010101);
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

const averageSamples = (redBlue: number, green: number) =>
    OPAQUE | ((redBlue >> 2) & RED_BLUE) | ((green >> 2) & GREEN);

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

/** Most tiles contain one layer, and need no depth test. */
const paintSingleLayerTile = (
    pixels: Int32Array,
    { size, colours }: Layer,
    left: number,
    top: number,
) => {
    for (let y = top; y < top + TILE_PX; y++) {
        let pixel = ((y * size) >> 1) + left;
        let sample = SAMPLES * (y * size + left);
        for (const end = pixel + TILE_PX; pixel < end; pixel++, sample += SAMPLES) {
            const floor = pixels[pixel] ?? 0;
            const a = (colours[sample] ?? 0) || floor;
            const b = (colours[sample + 1] ?? 0) || floor;
            const c = (colours[sample + size] ?? 0) || floor;
            const d = (colours[sample + size + 1] ?? 0) || floor;
            pixels[pixel] = averageSamples(
                (a & RED_BLUE) + (b & RED_BLUE) + (c & RED_BLUE) + (d & RED_BLUE),
                (a & GREEN) + (b & GREEN) + (c & GREEN) + (d & GREEN),
            );
        }
    }
};

const paintMultiLayerTile = (
    pixels: Int32Array,
    { figure, held, furniture }: Layers,
    left: number,
    top: number,
) => {
    const { size } = figure;
    for (let y = top; y < top + TILE_PX; y++)
        for (let x = left; x < left + TILE_PX; x++) {
            const pixel = ((y * size) >> 1) + x;
            let redBlue = 0;
            let green = 0;
            for (let part = 0; part < 4; part++) {
                const sample = (SAMPLES * y + (part >> 1)) * size + SAMPLES * x + (part & 1);
                const bodyNear = figure.nearness[sample] ?? 0;
                const heldNear = held.nearness[sample] ?? 0;
                const fixedNear = furniture.nearness[sample] ?? 0;
                let colour = (bodyNear > 0 ? figure.colours[sample] : pixels[pixel]) ?? 0;
                if (heldNear > bodyNear || fixedNear > bodyNear) {
                    const prop = (heldNear > fixedNear ? held : furniture).colours[sample] ?? 0;
                    colour = bodyNear > 0 ? veiled(colour, prop) : prop;
                }
                redBlue += colour & RED_BLUE;
                green += colour & GREEN;
            }
            pixels[pixel] = averageSamples(redBlue, green);
        }
};

/** Averages the layers' samples over the floor. */
export const paintLayers = (pixels: Int32Array, layers: Layers) => {
    const allLayers = [layers.figure, layers.held, layers.furniture];
    const tilesPerRow = layers.figure.size / TILE;
    for (let tile = 0; tile < tilesPerRow * tilesPerRow; tile++) {
        let lastLayer: Layer | undefined;
        let layerCount = 0;
        for (const layer of allLayers)
            if (layer.touched[tile]) {
                lastLayer = layer;
                layerCount++;
            }
        const left = (tile % tilesPerRow) * TILE_PX;
        const top = ((tile / tilesPerRow) | 0) * TILE_PX;
        if (layerCount > 1) paintMultiLayerTile(pixels, layers, left, top);
        else if (lastLayer) paintSingleLayerTile(pixels, lastLayer, left, top);
    }
};
