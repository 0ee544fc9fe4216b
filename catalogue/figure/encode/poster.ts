import { createCanvas, ImageData } from '@napi-rs/canvas';
import { createPainter } from '../render/painter';
import type { WorkedMuscles } from '../render/tints';
import { posterTimeOf, type Scene } from '../scene';

const SIZE_PX = 360;
const JPEG_QUALITY = 84;

export const copyToCanvas = (pixels: Int32Array, sizePx: number) => {
    const canvas = createCanvas(sizePx, sizePx);
    const image = new ImageData(new Uint8ClampedArray(pixels.slice().buffer), sizePx, sizePx);
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas;
};

/** Encodes the frame at the scene's poster key as a JPEG, with the clip's camera. */
export const encodePoster = (scene: Scene, muscles: WorkedMuscles) => {
    const pixels = createPainter(scene, muscles, SIZE_PX).paint(posterTimeOf(scene));
    return copyToCanvas(pixels, SIZE_PX).encodeSync('jpeg', JPEG_QUALITY);
};
