import { catalogueEntries, type CatalogueEntry } from './exercises/entries';
import type { Motion } from './figure/motion';
import { motionsById } from './motions';

export interface Demonstration extends Pick<
    CatalogueEntry,
    'id' | 'mainMuscles' | 'secondaryMuscles'
> {
    motion: Motion;
}

/** All that a clip is made from, by exercise id. */
export const demonstrations: ReadonlyMap<string, Demonstration> = new Map(
    catalogueEntries.flatMap(({ id, mainMuscles, secondaryMuscles }) => {
        const motion = motionsById.get(id);
        return motion ? [[id, { id, mainMuscles, secondaryMuscles, motion }] as const] : [];
    }),
);
