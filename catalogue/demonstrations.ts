import { catalogueEntries } from './exercises/entries';
import type { Motion } from './figure/motion';
import type { WorkedMuscles } from './figure/render/tints';
import { motionsById } from './motions';
import { getMuscleSides } from './muscleSides';

export interface Demonstration extends WorkedMuscles {
    id: string;
    motion: Motion;
}

/** Every input of a clip, by exercise id. */
export const demonstrations: ReadonlyMap<string, Demonstration> = new Map(
    catalogueEntries.flatMap((entry) => {
        const { id, mainMuscles, secondaryMuscles } = entry;
        const motion = motionsById.get(id);
        if (!motion) return [];
        const muscleSides = getMuscleSides(entry);
        return [[id, { id, mainMuscles, secondaryMuscles, muscleSides, motion }] as const];
    }),
);
