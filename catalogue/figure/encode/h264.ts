import { clamp, sum } from 'es-toolkit';
import { createH264MP4Encoder } from 'h264-mp4-encoder';

/** The first multiple of the 16 px macroblock from 540. */
export const CLIP_SIZE_PX = 544;

const MIN_QUANTISER = 25;
/** Above this, moving edges leave trails and greys turn purple. */
const MAX_QUANTISER = 38;
/** The size estimate is too high for busy clips, so only a measured size justifies more. */
const MAX_ESTIMATED_QUANTISER = 35;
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
const FAST_ENCODER_SPEED = 9;
/** Takes twice as long and saves a fifth of the size. */
const SLOW_ENCODER_SPEED = 1;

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

/** The increase of the quantiser that divides the file size by `sizeRatio`. */
const calculateQuantiserSteps = (sizeRatio: number) =>
    QUANTISER_STEPS_PER_HALVING * Math.log2(sizeRatio);

const encodeFrames = async (frames: readonly Uint8Array[], quantiser: number, speed: number) => {
    const encoder = await createH264MP4Encoder();
    encoder.width = CLIP_SIZE_PX;
    encoder.height = CLIP_SIZE_PX;
    encoder.speed = speed;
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
    const estimatedQuantiser = Math.round(
        MIN_QUANTISER + calculateQuantiserSteps(estimateSizeBytes(frames) / targetBytes),
    );
    const quantiser = clamp(estimatedQuantiser, MIN_QUANTISER, MAX_ESTIMATED_QUANTISER);
    const speed = estimatedQuantiser > quantiser ? SLOW_ENCODER_SPEED : FAST_ENCODER_SPEED;
    const file = await encodeFrames(frames, quantiser, speed);

    const maxBytes = SIZE_TOLERANCE * targetBytes;
    if (file.length <= maxBytes) return file;
    const extraSteps = Math.ceil(calculateQuantiserSteps(file.length / maxBytes));
    return encodeFrames(
        frames,
        Math.min(MAX_QUANTISER, quantiser + extraSteps),
        SLOW_ENCODER_SPEED,
    );
};
