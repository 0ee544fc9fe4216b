import type { Signals } from '@src/ports/signals';

const TICKER = 'setInterval(() => postMessage(0), 200)';

/** Browsers slow a hidden page's timers down, but not a worker's. */
export const createHeartbeat = (): Pick<
    Signals,
    'startHeartbeat' | 'pauseHeartbeat' | 'stopHeartbeat'
> => {
    let worker: Worker | undefined;
    const stop = () => worker?.terminate();
    return {
        startHeartbeat: ({ onBeat }) => {
            stop();
            worker = new Worker(`data:text/javascript,${TICKER}`);
            worker.onmessage = onBeat;
        },
        pauseHeartbeat: stop,
        stopHeartbeat: stop,
    };
};
