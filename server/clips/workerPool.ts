import path from 'node:path';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { RenderRequest } from './workerTasks';

export class QueueFullError extends Error {}

/** Render threads have a lower scheduling priority than the thread that answers requests. */
const NICE_INCREMENT = 5;
const IDLE_TIMEOUT_MS = 60_000;

/** At most `maxQueueLength` renders wait for a thread. Hashing bypasses that queue. */
export const createWorkerPool = (
    workerFileName: string,
    threadCount: number,
    maxQueueLength: number,
) => {
    const pool = new Piscina({
        filename: path.join(__dirname, workerFileName),
        // A new thread loads this export, and the module has no default one.
        name: 'renderFile',
        execArgv: ['--require', require.resolve('tsx/cjs')],
        minThreads: 1,
        maxThreads: threadCount,
        idleTimeout: IDLE_TIMEOUT_MS,
        niceIncrement: NICE_INCREMENT,
    });
    // Without a listener, the failure of an idle thread would end the whole server.
    pool.on('error', (error) => console.error('A clip worker failed.', error));
    const renderQueue = pLimit(threadCount);

    return {
        hashContent: (exerciseId: string) =>
            pool.run(exerciseId, { name: 'hashContent' }) as Promise<string>,
        renderFile: async (request: RenderRequest) => {
            if (renderQueue.activeCount + renderQueue.pendingCount >= threadCount + maxQueueLength)
                throw new QueueFullError(
                    `The render queue is at maxQueueLength ${maxQueueLength}.`,
                );
            await renderQueue(() => pool.run(request, { name: 'renderFile' }));
        },
        close: () => pool.destroy(),
    };
};

export type WorkerPool = ReturnType<typeof createWorkerPool>;
