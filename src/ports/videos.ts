/** The disk cache from which lists and the timer load posters. */
interface PosterCache {
    /** Resolves whether or not the download succeeds. */
    prefetch: (url: string) => Promise<unknown>;
    clear: () => Promise<unknown>;
}

export interface VideosPorts {
    posterCache: PosterCache;
}
