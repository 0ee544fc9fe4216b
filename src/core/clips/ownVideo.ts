import type { VIDEO_FORMATS } from '../packages/manifest';

export const MAX_RECORDING_S = 15;

/** A file that the camera has written to a temporary location. */
export interface Recording {
    uri: string;
    format: (typeof VIDEO_FORMATS)[number];
    durationS: number;
}

/** An own video whose file exists. */
export interface PlayableVideo {
    id: string;
    exerciseId: string;
    /** The file name inside the videos directory. */
    localUri: string;
    /** For a player. Never persisted, because the app's container path changes with updates. */
    uri: string;
    durationS: number;
    createdAt: number;
}
