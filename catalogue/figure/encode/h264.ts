import { clamp, sum } from 'es-toolkit';
import { createH264MP4Encoder } from 'h264-mp4-encoder';

/** The first multiple of the 16 px macroblock from 540. */
export const CLIP_SIZE_PX = 544;

const MIN_QUANTISER = 25;
const MAX_QUANTISER = 42;
/** Raising the quantiser by this much halves the size of a typical clip. */
const QUANTISER_STEPS_PER_HALVING = 6.6;
/** A file may exceed its target by this factor before it is encoded again. */
const SIZE_TOLERANCE = 1.38;

// The size estimate at `MIN_QUANTISER`, fitted to rendered clips.
const KEY_FRAME_BYTES = 7000;
const BYTES_PER_FRAME = 270;
const BYTES_PER_DIFFERENCE = 0.285;
const SAMPLE_STRIDE_PX = 23;
const MAX_PIXEL_DIFFERENCE = 12;

/** The highest speed that keeps the deblocking filter. */
const ENCODER_SPEED = 9;

const measureLumaDifference = (previous: Uint8Array, current: Uint8Array) => {
    let difference = 0;
    for (let index = 0; index < CLIP_SIZE_PX ** 2; index += SAMPLE_STRIDE_PX)
        difference += Math.min(
            MAX_PIXEL_DIFFERENCE,
            Math.abs((current[index] ?? 0) - (previous[index] ?? 0)),
        );
    return difference;
};

const estimateSizeBytes = (frames: readonly Uint8Array[]) =>
    KEY_FRAME_BYTES +
    BYTES_PER_FRAME * frames.length +
    BYTES_PER_DIFFERENCE *
        sum(frames.map((frame, index) => measureLumaDifference(frames[index - 1] ?? frame, frame)));

/** The quantiser that divides the file size at `quantiser` by `sizeRatio`. */
const adjustQuantiser = (quantiser: number, sizeRatio: number) =>
    clamp(
        Math.round(quantiser + QUANTISER_STEPS_PER_HALVING * Math.log2(sizeRatio)),
        MIN_QUANTISER,
        MAX_QUANTISER,
    );

const encodeFrames = async (frames: readonly Uint8Array[], quantiser: number) => {
    const encoder = await createH264MP4Encoder();
    encoder.width = CLIP_SIZE_PX;
    encoder.height = CLIP_SIZE_PX;
    encoder.speed = ENCODER_SPEED;
    encoder.quantizationParameter = quantiser;
    encoder.groupOfPictures = frames.length;
    encoder.initialize();
    for (const frame of frames) encoder.addFrameYuv(frame);
    encoder.finalize();
    const file = encoder.FS.readFile(encoder.outputFilename);
    encoder.FS.unlink(encoder.outputFilename);
    encoder.delete();
    return file;
};

/** Encodes YUV `frames` as an MP4 at one quantiser, chosen to give about `targetBytes` or less. */
export const encodeToSize = async (frames: readonly Uint8Array[], targetBytes: number) => {
    const quantiser = adjustQuantiser(MIN_QUANTISER, estimateSizeBytes(frames) / targetBytes);
    const file = await encodeFrames(frames, quantiser);
    const sizeRatio = file.length / targetBytes;
    if (sizeRatio <= SIZE_TOLERANCE || quantiser === MAX_QUANTISER) return file;
    return encodeFrames(frames, adjustQuantiser(quantiser, sizeRatio));
};
