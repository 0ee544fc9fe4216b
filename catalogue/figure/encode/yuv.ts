import { BACKGROUND_GREY } from '../render/palette';

/** The colour space of `convertToYuv`, for the video's header. */
export const COLOUR_SPACE = {
    primaries: 'bt709',
    transfer: 'bt709',
    matrix: 'bt709',
    fullRange: false,
} as const;

const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0xff00;
const NEUTRAL_CHROMA = 128;
const BACKGROUND_PIXEL = (0xff << 24) | (BACKGROUND_GREY * 0x010101);

const calculateLuma = (pixel: number) =>
    16 +
    ((47 * (pixel & 255) + 157 * ((pixel >> 8) & 255) + 16 * ((pixel >> 16) & 255) + 128) >> 8);

/** RGBA to planar 4:2:0. The encoder's own conversion is slower: it copies its input bytewise. */
export const convertToYuv = (pixels: Int32Array, sizePx: number) => {
    // Most of an image is background, so the planes start as background and the loop skips it.
    const planes = new Uint8Array(1.5 * pixels.length)
        .fill(calculateLuma(BACKGROUND_PIXEL), 0, pixels.length)
        .fill(NEUTRAL_CHROMA, pixels.length);
    let uOffset = pixels.length;
    let vOffset = uOffset + (pixels.length >> 2);
    for (let rowStart = 0; rowStart < pixels.length; rowStart += 2 * sizePx)
        for (let top = rowStart; top < rowStart + sizePx; top += 2, uOffset++, vOffset++) {
            const bottom = top + sizePx;
            const a = pixels[top] ?? 0;
            const b = pixels[top + 1] ?? 0;
            const c = pixels[bottom] ?? 0;
            const d = pixels[bottom + 1] ?? 0;
            if (a === BACKGROUND_PIXEL && a === b && a === c && a === d) continue;
            planes[top] = calculateLuma(a);
            planes[top + 1] = calculateLuma(b);
            planes[bottom] = calculateLuma(c);
            planes[bottom + 1] = calculateLuma(d);
            const redBlue =
                (a & RED_BLUE_MASK) +
                (b & RED_BLUE_MASK) +
                (c & RED_BLUE_MASK) +
                (d & RED_BLUE_MASK);
            const green =
                ((a & GREEN_MASK) + (b & GREEN_MASK) + (c & GREEN_MASK) + (d & GREEN_MASK)) >> 8;
            const red = redBlue & 0xffff;
            const blue = redBlue >> 16;
            planes[uOffset] = NEUTRAL_CHROMA + ((112 * blue - 26 * red - 86 * green + 512) >> 10);
            planes[vOffset] = NEUTRAL_CHROMA + ((112 * red - 102 * green - 10 * blue + 512) >> 10);
        }
    return planes;
};
