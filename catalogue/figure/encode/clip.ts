import {
    BufferSource,
    BufferTarget,
    EncodedPacket,
    EncodedPacketSink,
    EncodedVideoPacketSource,
    Input,
    MP4,
    Mp4OutputFormat,
    Output,
    type InputVideoTrack,
} from 'mediabunny';
import { createPainter } from '../render/painter';
import type { WorkedMuscles } from '../render/tints';
import type { Scene } from '../scene';
import { planFrames, type PlannedFrame } from './frames';
import { CLIP_SIZE_PX, encodeToSize } from './h264';
import { COLOUR_SPACE, convertToYuv } from './yuv';

/** Players stall briefly when they loop, so a shorter cycle is repeated inside the file. */
const MIN_DURATION_S = 1.4;
const MAX_BYTES = 100_000;
/** Leaves a margin under `MAX_BYTES` for the error of the size estimate. */
const TARGET_BYTES = 73_000;

const renderFrames = (scene: Scene, muscles: WorkedMuscles, plan: readonly PlannedFrame[]) => {
    const { paint } = createPainter(scene, muscles, CLIP_SIZE_PX);
    const imagesByKey = new Map<string, Uint8Array>();
    return plan.map(({ imageKey, timeS }) => {
        const image = imagesByKey.get(imageKey) ?? convertToYuv(paint(timeS), CLIP_SIZE_PX);
        imagesByKey.set(imageKey, image);
        return image;
    });
};

/**
 * Whether `first_mb_in_slice` is 0. It follows a 4-byte length and a 1-byte NAL header, and the
 * Exp-Golomb code of 0 is a single set bit.
 */
const isFirstSlice = (slice: Uint8Array) => ((slice[5] ?? 0) & 0x80) !== 0;

/** The encoder writes one sample per slice, but players require one sample per frame. */
const readEncodedFrames = async (track: InputVideoTrack) => {
    const slicesByFrame: Uint8Array[][] = [];
    for await (const { data } of new EncodedPacketSink(track).packets()) {
        if (isFirstSlice(data)) slicesByFrame.push([]);
        slicesByFrame.at(-1)?.push(data);
    }
    return slicesByFrame.map((slices) => Buffer.concat(slices));
};

/** Applies the planned frame durations and moves the index to the start: the encoder does neither. */
const remuxClip = async (file: Uint8Array, plan: readonly PlannedFrame[], cycleCount: number) => {
    const input = new Input({ formats: [MP4], source: new BufferSource(file) });
    const track = await input.getPrimaryVideoTrack();
    const config = await track?.getDecoderConfig();
    if (!track || !config) throw new Error('The encoded file has no video track.');
    const decoderConfig = { ...config, colorSpace: COLOUR_SPACE };
    const frames = await readEncodedFrames(track);

    const target = new BufferTarget();
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
    const source = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(source);
    await output.start();
    let timestamp = 0;
    for (let cycle = 0; cycle < cycleCount; cycle++) {
        for (const [frameIndex, data] of frames.entries()) {
            const type = frameIndex === 0 ? 'key' : 'delta';
            const duration = plan[frameIndex]?.durationS ?? 0;
            await source.add(new EncodedPacket(data, type, timestamp, duration), { decoderConfig });
            timestamp += duration;
        }
    }
    await output.finalize();
    return new Uint8Array(target.buffer ?? []);
};

/** Encodes the scene as a silent MP4 that loops seamlessly. */
export const encodeClip = async (scene: Scene, muscles: WorkedMuscles) => {
    const plan = planFrames(scene);
    const cycleCount = Math.ceil(MIN_DURATION_S / scene.timeline.durationS);
    const file = await encodeToSize(renderFrames(scene, muscles, plan), {
        targetBytes: TARGET_BYTES / cycleCount,
        maxBytes: MAX_BYTES / cycleCount,
    });
    return remuxClip(file, plan, cycleCount);
};
