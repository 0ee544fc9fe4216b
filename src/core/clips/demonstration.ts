/** A catalogue exercise's clip, as a player receives it. */
export interface Demonstration {
    /** False when the clip is neither cached nor reachable. */
    isAvailable: boolean;
    /** The cached file or the stream; `null` until the cache has been checked. */
    uri: string | null;
    posterUrl: string | null;
    onLoad: () => void;
    onError: () => void;
    /** Present after a failure while online. */
    retry?: () => void;
}
