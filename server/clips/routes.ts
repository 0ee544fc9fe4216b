import fastifyStatic from '@fastify/static';
import type { FastifyError, FastifyPluginAsync } from 'fastify';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { CLIPS_ROUTE, CLIP_MAX_AGE_MS } from '@src/core/clips/address';
import { readClipIndex } from './clipIndex';
import { createClipStore, type ClipRequest } from './clipStore';
import { QueueFullError } from './workerPool';

export interface ClipOptions {
    directory: string;
    /** A file `ID.mp4` or `ID.jpg` in this directory replaces that exercise's clip or poster. */
    footageDirectory?: string;
    threadCount?: number;
    maxQueueLength?: number;
}

/** Keeps the longest wait for a clip under the app's 30 s request timeout. */
const QUEUED_CLIPS_PER_THREAD = 10;
const MAX_THREAD_COUNT = 4;
const RETRY_AFTER_S = 5;

/** `null` unless `fileName` is a catalogue id with a known extension. */
const parseFileName = (fileName: string): ClipRequest | null => {
    const [, exerciseId = '', format] = /^(.+)\.(\w+)$/.exec(fileName) ?? [];
    if (format !== 'mp4' && format !== 'jpg') return null;
    return readClipIndex().has(exerciseId) ? { exerciseId, format } : null;
};

/** Catalogue clips and posters. They are public, and need neither an account nor the database. */
export const clipRoutes: FastifyPluginAsync<ClipOptions> = async (app, options) => {
    const {
        directory,
        footageDirectory,
        threadCount = Math.min(MAX_THREAD_COUNT, Math.ceil(availableParallelism() / 2)),
        maxQueueLength = QUEUED_CLIPS_PER_THREAD * threadCount,
    } = options;
    const store = createClipStore({ directory, threadCount, maxQueueLength });
    app.addHook('onClose', () => store.close());
    await app.register(fastifyStatic, { serve: false, maxAge: CLIP_MAX_AGE_MS });

    const findFootage = ({ exerciseId, format }: ClipRequest) => {
        if (!footageDirectory) return null;
        const filePath = path.resolve(footageDirectory, `${exerciseId}.${format}`);
        return existsSync(filePath) ? filePath : null;
    };

    app.setErrorHandler<FastifyError & { headers?: Record<string, string> }>((error, _, reply) => {
        if (error instanceof QueueFullError)
            return reply.code(503).header('retry-after', RETRY_AFTER_S).send();
        // A failed precondition or an unsatisfiable range.
        if (error.statusCode === 412 || error.statusCode === 416)
            return reply
                .code(error.statusCode)
                .headers(error.headers ?? {})
                .send();
        throw error;
    });

    app.route<{ Params: { fileName: string } }>({
        method: ['GET', 'HEAD'],
        url: `${CLIPS_ROUTE}/:fileName`,
        handler: async ({ params }, reply) => {
            const request = parseFileName(params.fileName);
            if (!request) {
                reply.callNotFound();
                return reply;
            }
            const filePath = findFootage(request) ?? (await store.ensureFile(request));
            return reply.sendFile(path.basename(filePath), path.dirname(filePath));
        },
    });
};
