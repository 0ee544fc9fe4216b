import { millisecondsInDay } from 'date-fns/constants';

export const CLIPS_ROUTE = '/clips';

/** How long HTTP caches and the app use a clip or poster before they request it again. */
export const CLIP_MAX_AGE_MS = 30 * millisecondsInDay;

/** The app abandons a stream or a download that takes longer. */
export const CLIP_TIMEOUT_MS = 30_000;

/** Clips and posters are square, and their edges have this colour in both themes. */
export const CLIP_BACKGROUND = '#141414';

/** The server path of a catalogue exercise's demonstration, a silent H.264 loop. */
export const getClipPath = (exerciseId: string) =>
    `${CLIPS_ROUTE}/${encodeURIComponent(exerciseId)}.mp4`;

/** The server path of one frame of that demonstration, a JPEG. */
export const getPosterPath = (exerciseId: string) =>
    `${CLIPS_ROUTE}/${encodeURIComponent(exerciseId)}.jpg`;
