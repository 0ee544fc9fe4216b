import { sum } from 'es-toolkit';
import { createH264MP4Encoder } from 'h264-mp4-encoder';

/** The first multiple of the 16 px macroblock from 540. */
export const CLIP_SIZE_PX = 544;

const MIN_QUANTISER = 25;
/** A clip that needs more than this at the fast speed is encoded at the slow speed. */
const MAX_FAST_QUANTISER = 33;
/** Above this, moving edges leave trails. */
const MAX_QUANTISER = 38;
/** Raising the quantiser by this much halves the size of a typical clip. */
const QUANTISER_STEPS_PER_HALVING = 6;
/** The slow speed saves about half of these steps. Its files exceed the target by the rest. */
const SLOW_QUANTISER_OFFSET = -3;
/** A file within this factor of `maxBytes` is kept: a second pass adds a third to the render time. */
const SIZE_TOLERANCE = 1.2;

// The size estimate at `MIN_QUANTISER` and the fast speed, fitted to rendered clips.
const KEY_FRAME_BYTES = 7000;
const BYTES_PER_FRAME = 400;
const BYTES_PER_DIFFERENCE = 0.2;
const SAMPLE_STRIDE_PX = 23;
const MAX_PIXEL_DIFFERENCE = 20;

/** The highest speed that keeps the deblocking filter. */
const FAST_ENCODER_SPEED = 9;
/** Takes half as long again and saves a sixth of the size. */
const SLOW_ENCODER_SPEED = 5;
/**
 * Intra prediction spreads a small chroma error from the figure across the floor, as a purple tint.
 * Each slice restarts the prediction from neutral grey.
 */
const SLICE_BYTES = 600;

interface EncoderSettings {
    quantiser: number;
    speed: number;
}

interface SizeBudget {
    targetBytes: number;
    maxBytes: number;
}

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

const encodeFrames = async (
    frames: readonly Uint8Array[],
    { quantiser, speed }: EncoderSettings,
) => {
    const encoder = await createH264MP4Encoder();
    encoder.width = CLIP_SIZE_PX;
    encoder.height = CLIP_SIZE_PX;
    encoder.speed = speed;
    encoder.quantizationParameter = quantiser;
    encoder.groupOfPictures = frames.length;
    encoder.desiredNaluBytes = SLICE_BYTES;
    encoder.initialize();
    for (const frame of frames) encoder.addFrameYuv(frame);
    encoder.finalize();
    const file = encoder.FS.readFile(encoder.outputFilename);
    encoder.FS.unlink(encoder.outputFilename);
    encoder.delete();
    return file;
};

const estimateSettings = (frames: readonly Uint8Array[], targetBytes: number): EncoderSettings => {
    const quantiser = Math.round(
        MIN_QUANTISER + calculateQuantiserSteps(estimateSizeBytes(frames) / targetBytes),
    );
    if (quantiser <= MAX_FAST_QUANTISER)
        return { quantiser: Math.max(MIN_QUANTISER, quantiser), speed: FAST_ENCODER_SPEED };
    return {
        quantiser: Math.min(MAX_QUANTISER, quantiser + SLOW_QUANTISER_OFFSET),
        speed: SLOW_ENCODER_SPEED,
    };
};

/**
 * Encodes YUV `frames` to about `targetBytes`, as an MP4 with one sample per slice. The estimate is
 * too low for a few clips, such as those with thin moving lines, so a second pass reduces them to
 * about `maxBytes`.
 */
export const encodeToSize = async (
    frames: readonly Uint8Array[],
    { targetBytes, maxBytes }: SizeBudget,
) => {
    const settings = estimateSettings(frames, targetBytes);
    const file = await encodeFrames(frames, settings);
    const sizeRatio = file.length / maxBytes;
    if (sizeRatio <= SIZE_TOLERANCE || settings.quantiser === MAX_QUANTISER) return file;

    const quantiser = settings.quantiser + Math.ceil(calculateQuantiserSteps(sizeRatio));
    return encodeFrames(frames, {
        quantiser: Math.min(MAX_QUANTISER, quantiser),
        speed: SLOW_ENCODER_SPEED,
    });
};
