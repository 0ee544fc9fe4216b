import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { MEGABYTE } from '@src/core/bytes';
import {
    CLIP_MAX_AGE_MS,
    CLIP_TIMEOUT_MS,
    getClipPath,
    getPosterPath,
} from '@src/core/clips/address';
import { selectEvictions } from '@src/core/clips/eviction';
import { listRoutines } from '@src/db/repositories/routines';
import { createWipeService } from '../account/wipe';
import type { ServiceContext } from '../context';

const MAX_CACHE_BYTES = 40 * MEGABYTE;
const MAX_CONCURRENT_DOWNLOADS = 3;
const EXTENSION = '.mp4';

const getFileName = (exerciseId: string) => `${exerciseId}${EXTENSION}`;
const getExerciseId = (fileName: string) => fileName.slice(0, -EXTENSION.length);

/** Local copies of catalogue clips. Every `exerciseId` must be that of a catalogue exercise. */
export const createClipCache = ({
    database,
    files,
    posterCache,
    serverUrl,
    now,
    resolve,
}: ServiceContext) => {
    const downloadsById = new Map<string, Promise<void>>();
    const controllers = new Set<AbortController>();
    const limit = pLimit(MAX_CONCURRENT_DOWNLOADS);

    resolve(createWipeService).onWipe(() => {
        controllers.forEach((controller) => controller.abort());
        posterCache.clear().catch(noop);
    });

    const findClipUri = (exerciseId: string) => files.addressOf('clips', getFileName(exerciseId));

    const listRoutineFileNames = async () => {
        const routines = await database.read(listRoutines);
        return routines.flatMap(({ items }) =>
            items.map(({ exerciseId }) => getFileName(exerciseId)),
        );
    };

    /** A captive portal answers any request with an HTML page and status 200. */
    const hasMp4Signature = async (fileName: string) => {
        const source = await files.open('clips', fileName);
        return source !== null && String.fromCharCode(...(await source.read(4, 4))) === 'ftyp';
    };

    const downloadClip = async (exerciseId: string, controller: AbortController) => {
        if (!serverUrl) throw new Error('serverUrl is null, so no clip can be downloaded.');
        const fileName = getFileName(exerciseId);
        const timeout = setTimeout(() => controller.abort(), CLIP_TIMEOUT_MS);
        await files
            .download('clips', fileName, serverUrl + getClipPath(exerciseId), controller.signal)
            .finally(() => clearTimeout(timeout));
        if (controller.signal.aborted || !(await hasMp4Signature(fileName))) {
            await files.remove('clips', fileName);
            throw new Error(`The download of ${fileName} was aborted or is not an MP4.`);
        }
        void posterCache.prefetch(serverUrl + getPosterPath(exerciseId));
    };

    /** Concurrent calls for one `exerciseId` share one download. */
    const enqueueDownload = (exerciseId: string) => {
        const pendingDownload = downloadsById.get(exerciseId);
        if (pendingDownload) return pendingDownload;
        const controller = new AbortController();
        const download = limit(downloadClip, exerciseId, controller).finally(() => {
            downloadsById.delete(exerciseId);
            controllers.delete(controller);
        });
        downloadsById.set(exerciseId, download);
        controllers.add(controller);
        return download;
    };

    const evictExcess = async (pinnedIds: readonly string[]) => {
        const pinnedNames = new Set([
            ...(await listRoutineFileNames()),
            ...pinnedIds.map(getFileName),
        ]);
        for (const name of selectEvictions(await files.list('clips'), pinnedNames, MAX_CACHE_BYTES))
            await files.remove('clips', name);
    };

    return {
        findClipUri,

        listCachedIds: async () =>
            new Set((await files.list('clips')).map(({ name }) => getExerciseId(name))),

        removeClip: (exerciseId: string) => files.remove('clips', getFileName(exerciseId)),

        /** Downloads the missing clips. One failure does not stop the others, but rejects at the end. */
        cacheClips: async (
            exerciseIds: readonly string[],
            onCached: (exerciseId: string) => void = noop,
        ) => {
            const results = await Promise.allSettled(
                exerciseIds.map(async (exerciseId) => {
                    if (!(await findClipUri(exerciseId))) await enqueueDownload(exerciseId);
                    onCached(exerciseId);
                }),
            );
            await evictExcess(exerciseIds);
            const failure = results.find((result) => result.status === 'rejected');
            if (failure) throw failure.reason;
        },

        /** Downloads routines' expired clips again and deletes other expired clips. A failure keeps the copy. */
        refreshExpiredClips: async () => {
            const routineFileNames = new Set(await listRoutineFileNames());
            for (const { name, modifiedAt } of await files.list('clips')) {
                if (now() - modifiedAt < CLIP_MAX_AGE_MS) continue;
                if (routineFileNames.has(name))
                    await enqueueDownload(getExerciseId(name)).catch(noop);
                else await files.remove('clips', name);
            }
        },
    };
};
