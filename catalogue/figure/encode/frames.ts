import { range } from 'es-toolkit';
import { serializeSnapshot } from '../fingerprint';
import type { Scene } from '../scene';
import { lerp } from '../space/vector';

/** The faster half of a rep exceeds this rate, because it reuses the images of the slower half. */
const FRAME_RATE = 20;
const QUICK_FRAME_RATE = 24;
/** Quick cycles, such as a running stride, use `QUICK_FRAME_RATE`. */
const MAX_QUICK_DURATION_S = 1.4;
/** Moves along one path share their images up to this ratio between their durations. */
const MAX_DURATION_RATIO = 1.7;

export interface PlannedFrame {
    /** The time in the motion that the frame shows. */
    timeS: number;
    durationS: number;
    /** Equal for frames that have the same image. */
    imageKey: string;
}

const planUniformFrames = (durationS: number, frameRate: number): PlannedFrame[] => {
    const frameCount = Math.round(durationS * frameRate);
    return range(frameCount).map((index) => ({
        timeS: (durationS * index) / frameCount,
        durationS: durationS / frameCount,
        imageKey: String(index),
    }));
};

/**
 * A hold is one long frame. A move that reverses another gets the same frame count, so that both
 * use the same images.
 */
export const planFrames = ({ motion, timeline, snapshotAt }: Scene): PlannedFrame[] => {
    const frameRate = timeline.durationS > MAX_QUICK_DURATION_S ? FRAME_RATE : QUICK_FRAME_RATE;
    if (timeline.spans.every(({ from }) => from.key.flows))
        return planUniformFrames(timeline.durationS, frameRate);

    // The floor scrolls under a travelling figure, so none of its images repeats.
    const getImageKey = (timeS: number) =>
        motion.travel ? String(timeS) : serializeSnapshot(snapshotAt(timeS));
    const moves = timeline.spans.map(({ arriveS, leaveS, endS }) => ({
        leaveS,
        holdS: leaveS - arriveS,
        moveS: endS - leaveS,
        midpointKey: getImageKey(lerp(leaveS, endS, 0.5)),
    }));

    return moves.flatMap(({ leaveS, holdS, moveS, midpointKey }) => {
        const durationsS = moves
            .filter((other) => other.midpointKey === midpointKey)
            .map((other) => other.moveS)
            .filter((otherS) => Math.max(otherS / moveS, moveS / otherS) < MAX_DURATION_RATIO);
        const frameCount = Math.round(Math.max(1, frameRate * Math.max(...durationsS)));
        return range(frameCount).map((index) => {
            const timeS = leaveS + (moveS * index) / frameCount;
            const durationS = moveS / frameCount + (index === 0 ? holdS : 0);
            return { timeS, durationS, imageKey: getImageKey(timeS) };
        });
    });
};
