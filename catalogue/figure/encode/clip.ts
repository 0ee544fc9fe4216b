import {
    BufferSource,
    BufferTarget,
    EncodedPacketSink,
    EncodedVideoPacketSource,
    Input,
    MP4,
    Mp4OutputFormat,
    Output,
} from 'mediabunny';
import { createPainter, type Worked } from '../render/painter';
import type { Scene } from '../scene';
import { planFrames, type PlannedFrame } from './frames';
import { CLIP_SIZE_PX, encodeToSize } from './h264';
import { COLOUR_SPACE, convertToYuv } from './yuv';

/** Players stall briefly when they loop, so a shorter cycle is repeated inside the file. */
const MIN_DURATION_S = 1.4;
const TARGET_BYTES = 78_000;

const renderFrames = (scene: Scene, muscles: Worked, plan: readonly PlannedFrame[]) => {
    const { paint } = createPainter(scene, muscles, CLIP_SIZE_PX);
    const imagesByKey = new Map<string, Uint8Array>();
    return plan.map(({ imageKey, timeS }) => {
        const image = imagesByKey.get(imageKey) ?? convertToYuv(paint(timeS), CLIP_SIZE_PX);
        imagesByKey.set(imageKey, image);
        return image;
    });
};

/** Applies the planned frame durations and moves the index to the start: the encoder does neither. */
const remuxClip = async (file: Uint8Array, plan: readonly PlannedFrame[], cycleCount: number) => {
    const input = new Input({ formats: [MP4], source: new BufferSource(file) });
    const track = await input.getPrimaryVideoTrack();
    const config = await track?.getDecoderConfig();
    if (!track || !config) throw new Error('The encoded file has no video track.');
    const decoderConfig = { ...config, colorSpace: COLOUR_SPACE };

    const target = new BufferTarget();
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
    const source = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(source);
    await output.start();
    let timestamp = 0;
    for (let cycle = 0; cycle < cycleCount; cycle++) {
        let frameIndex = 0;
        for await (const packet of new EncodedPacketSink(track).packets()) {
            const duration = plan[frameIndex++]?.durationS ?? 0;
            await source.add(packet.clone({ timestamp, duration }), { decoderConfig });
            timestamp += duration;
        }
    }
    await output.finalize();
    return new Uint8Array(target.buffer ?? []);
};

/** Encodes the scene as a silent MP4 that loops seamlessly. */
export const encodeClip = async (scene: Scene, muscles: Worked) => {
    const plan = planFrames(scene);
    const cycleCount = Math.ceil(MIN_DURATION_S / scene.timeline.durationS);
    const file = await encodeToSize(renderFrames(scene, muscles, plan), TARGET_BYTES / cycleCount);
    return remuxClip(file, plan, cycleCount);
};
