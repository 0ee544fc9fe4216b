import { existsSync } from 'node:fs';
import path from 'node:path';
import { createWorkerPool, type WorkerPool } from './workerPool';

/** A poster renders in a small fraction of a clip's time. */
const MAX_QUEUED_POSTERS = 400;

export interface ClipRequest {
    exerciseId: string;
    format: 'mp4' | 'jpg';
}

interface ClipStoreOptions {
    directory: string;
    threadCount: number;
    maxQueueLength: number;
}

/** Whether `fileName` has the form of a rendered file, of this release or an earlier one. */
export const isRenderedFileName = (fileName: string) =>
    /^[a-z0-9-]+\.[0-9a-f]{16}\.(mp4|jpg)$/.test(fileName);

/**
 * The rendered files in `directory`. The motions and the renderer load only in worker threads, at
 * the first request. Posters have their own pool, so that a list never waits for a video.
 */
export const createClipStore = ({ directory, threadCount, maxQueueLength }: ClipStoreOptions) => {
    let pools: Record<ClipRequest['format'], WorkerPool> | undefined;
    const hashesById = new Map<string, string>();
    const rendersByPath = new Map<string, Promise<void>>();

    const getPool = (format: ClipRequest['format']) => {
        pools ??= {
            jpg: createWorkerPool('posterWorker.ts', 1, MAX_QUEUED_POSTERS),
            mp4: createWorkerPool('clipWorker.ts', threadCount, maxQueueLength),
        };
        return pools[format];
    };

    const getContentHash = async (exerciseId: string) => {
        const hash = hashesById.get(exerciseId) ?? (await getPool('jpg').hashContent(exerciseId));
        hashesById.set(exerciseId, hash);
        return hash;
    };

    /** Concurrent requests for one `filePath` share one render. */
    const renderOnce = ({ exerciseId, format }: ClipRequest, filePath: string) => {
        const render =
            rendersByPath.get(filePath) ??
            getPool(format)
                .renderFile({ exerciseId, filePath })
                .finally(() => rendersByPath.delete(filePath));
        rendersByPath.set(filePath, render);
        return render;
    };

    return {
        /** Renders the file if it is missing, and returns its path. */
        ensureFile: async (request: ClipRequest) => {
            const hash = await getContentHash(request.exerciseId);
            const filePath = path.resolve(
                directory,
                `${request.exerciseId}.${hash}.${request.format}`,
            );
            if (!existsSync(filePath)) await renderOnce(request, filePath);
            return filePath;
        },

        close: () => Promise.all([pools?.jpg.close(), pools?.mp4.close()]),
    };
};
