import { readdir, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { runCommand } from '../command';
import { readSettings, settingsSchema } from '../settings';
import { readClipIndex } from './clipIndex';
import { createClipStore, isRenderedFileName } from './clipStore';

const PROGRESS_INTERVAL = 25;

const removeStaleFiles = async (directory: string, currentPaths: readonly string[]) => {
    const currentNames = new Set(currentPaths.map((filePath) => path.basename(filePath)));
    const staleNames = (await readdir(directory)).filter(
        (name) => isRenderedFileName(name) && !currentNames.has(name),
    );
    await Promise.all(staleNames.map((name) => rm(path.join(directory, name))));
    if (staleNames.length > 0) console.log(`Removed ${staleNames.length} stale files.`);
};

runCommand(async () => {
    const { CLIPS_DIR: directory } = readSettings(settingsSchema.pick({ CLIPS_DIR: true }));
    const threadCount = availableParallelism();
    const store = createClipStore({ directory, threadCount, maxQueueLength: Infinity });
    const requestedIds = process.argv.slice(2);
    const clipIndex = readClipIndex();
    const unknownIds = requestedIds.filter((id) => !clipIndex.has(id));
    if (unknownIds.length > 0) throw new Error(`Unknown exercise id: ${unknownIds.join(', ')}.`);

    const exerciseIds = requestedIds.length > 0 ? requestedIds : [...clipIndex.keys()];
    let completedCount = 0;
    const renderExercise = async (exerciseId: string) => {
        const filePaths = await Promise.all([
            store.ensureFile({ exerciseId, format: 'mp4' }),
            store.ensureFile({ exerciseId, format: 'jpg' }),
        ]);
        completedCount++;
        if (completedCount % PROGRESS_INTERVAL === 0 || completedCount === exerciseIds.length)
            console.log(
                `${completedCount} of ${exerciseIds.length} after ${Math.round(process.uptime())} s`,
            );
        return filePaths;
    };

    console.log(`Rendering ${exerciseIds.length} clips and posters into ${directory}.`);
    const limit = pLimit(2 * threadCount);
    const filePaths = await Promise.all(exerciseIds.map((id) => limit(renderExercise, id)));
    await store.close();
    if (requestedIds.length === 0) await removeStaleFiles(directory, filePaths.flat());
});
