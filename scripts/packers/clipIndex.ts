import { demonstrations } from '@catalogue/demonstrations';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { loadMotionModule, MOTIONS_DIRECTORY, type ClipIndexEntry } from '@server/clips/clipIndex';

/** An `index.ts` is skipped, because it loads every module below it. */
const listMotionModules = () =>
    readdirSync(MOTIONS_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
        (modulePath) => modulePath.endsWith('.ts') && path.basename(modulePath) !== 'index.ts',
    );

const listMotionExports = () =>
    listMotionModules().flatMap((modulePath) =>
        Object.entries(loadMotionModule(modulePath)).map(([exportName, motions]) => ({
            modulePath,
            exportName,
            motions,
        })),
    );

export const packs = (): Record<'clip-index', ClipIndexEntry[]> => {
    const motionExports = listMotionExports();
    const entries = [...demonstrations.values()].map(({ id, motion, ...muscles }) => {
        const source = motionExports.find(({ motions }) => motions[id] === motion);
        if (!source)
            throw new Error(`No module in ${MOTIONS_DIRECTORY} exports the motion of "${id}".`);
        return { id, muscles, modulePath: source.modulePath, exportName: source.exportName };
    });
    return { 'clip-index': entries };
};
