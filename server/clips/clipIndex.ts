import type { Demonstration } from '@catalogue/demonstrations';
import type { Motions } from '@catalogue/figure/motion';
import type { WorkedMuscles } from '@catalogue/figure/render/tints';
import { memoize } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const MOTIONS_DIRECTORY = path.join(__dirname, '../../catalogue/motions');
/** Written by `npm run packs`. */
const INDEX_PATH = path.join(__dirname, '../../assets/packs/clip-index.pack');

export interface ClipIndexEntry {
    id: string;
    muscles: WorkedMuscles;
    /** The module that defines the motion, relative to `MOTIONS_DIRECTORY`. */
    modulePath: string;
    exportName: string;
}

const requireModule = createRequire(__filename);

export const loadMotionModule = (modulePath: string) =>
    requireModule(path.join(MOTIONS_DIRECTORY, modulePath)) as Record<string, Motions>;

/** The entries by exercise id. */
export const readClipIndex = memoize(() => {
    const entries = JSON.parse(readFileSync(INDEX_PATH, 'utf8')) as ClipIndexEntry[];
    return new Map(entries.map((entry) => [entry.id, entry]));
});

/** Loads one motion module. Importing `demonstrations` would load over 500 modules. */
export const loadDemonstration = (exerciseId: string): Demonstration => {
    const entry = readClipIndex().get(exerciseId);
    const motion = entry && loadMotionModule(entry.modulePath)[entry.exportName]?.[exerciseId];
    if (!motion)
        throw new Error(
            `The clip index has no motion for exerciseId "${exerciseId}". Run "npm run packs".`,
        );
    return { id: exerciseId, ...entry.muscles, motion };
};
