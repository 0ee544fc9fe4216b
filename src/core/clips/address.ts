export const CLIPS_ROUTE = '/clips';

/** Clips and posters are square, and their edges are this colour in light and dark themes alike. */
export const CLIP_GROUND = '#131316';

/** Where the server has a catalogue exercise's demonstration, a silent H.264 loop. */
export const clipPath = (exerciseId: string) =>
    `${CLIPS_ROUTE}/${encodeURIComponent(exerciseId)}.mp4`;

/** Where the server has a still of that demonstration. */
export const posterPath = (exerciseId: string) =>
    `${CLIPS_ROUTE}/${encodeURIComponent(exerciseId)}.jpg`;
