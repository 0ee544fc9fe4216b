/** The disk cache from which lists and the timer load posters. */
export interface PosterCache {
    /** Resolves whether or not the download succeeds. */
    prefetch: (url: string) => Promise<unknown>;
    clear: () => Promise<unknown>;
}
