import { memoize, once } from 'es-toolkit';
import type { Motion } from '../motion';
import { fleshOut, type Body } from '../rig/body';
import { readPose } from '../rig/readPose';
import { scale } from '../space/vector';
import { moveSecondsOf, planMove, type Instant, type SolvedKey } from './move';
import { movePose } from './movePose';

export interface Span {
    from: SolvedKey;
    to: SolvedKey;
    /** When the figure reaches this key, leaves it, and reaches the next. */
    arriveS: number;
    leaveS: number;
    endS: number;
}

export interface Timeline {
    durationS: number;
    spans: readonly Span[];
    /** In the world, where a travelling figure moves on. */
    instantAt: (timeS: number) => Instant;
    /** Before the camera, where a travelling figure stays. */
    bodyAt: (timeS: number, instant?: Instant) => Body;
}

export const buildTimeline = ({ keys, travel }: Motion): Timeline => {
    const solvedKey: (index: number) => SolvedKey = memoize((index: number) => {
        const lap = Math.floor(index / keys.length);
        const inLap = index - lap * keys.length;
        const written = keys[inLap];
        if (!written) throw new Error('A motion needs at least one key.');
        if (lap !== 0 && !travel) return solvedKey(inLap);
        const key = travel && lap !== 0 ? movePose(written, scale(travel, lap)) : written;
        return { key, ...readPose(key) };
    });

    let durationS = 0;
    const spans = keys.map((key, index) => {
        const from = solvedKey(index);
        const to = solvedKey(index + 1);
        const arriveS = durationS;
        const leaveS = arriveS + (key.holdS ?? 0);
        durationS = leaveS + moveSecondsOf(to.key);
        const move = once(() => planMove(solvedKey(index - 1), from, to, solvedKey(index + 2)));
        return { from, to, arriveS, leaveS, endS: durationS, move };
    });

    const instantAt = (timeS: number) => {
        const { leaveS, endS, move } = spans.reduce((found, span) =>
            span.arriveS <= timeS ? span : found,
        );
        return move()(Math.max(0, (timeS - leaveS) / (endS - leaveS)));
    };

    const bodyAt = (timeS: number, instant = instantAt(timeS)) => {
        const phase = timeS / durationS;
        const { loose, dial, abdomenCm } = instant;
        const drift = travel && scale(travel, -phase);
        return fleshOut(instant, { loose, dial, abdomenCm, phase, drift });
    };

    return { durationS, spans, instantAt, bodyAt };
};
