import type { Language } from '@src/core/language';

export type PackName = `${'exercises' | 'exercise-index' | 'foods'}-${Language}` | 'exercise-names';

/** Large data that ships with the app, outside its code, and is read on first use. */
export interface Packs {
    read: (name: PackName) => Promise<unknown>;
    /** Makes sure that a later `read` needs no connection. */
    prefetch: (name: PackName) => Promise<void>;
}
