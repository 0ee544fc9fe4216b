import { createContext } from 'react';
import type { PlayableVideo } from '@src/core/clips/ownVideo';

interface ThumbnailSources {
    /** `null` for an exercise that has no catalogue poster. */
    getPosterUrl: (exerciseId: string) => string | null;
    isOnline: boolean;
    /** By exercise id; undefined while loading. */
    ownVideos?: ReadonlyMap<string, PlayableVideo>;
}

/** Provided once at the root, so that any row can show a thumbnail without data hooks. */
export const ThumbnailContext = createContext<ThumbnailSources>({
    getPosterUrl: () => null,
    isOnline: false,
});
