import { noop } from 'es-toolkit';

export const deleteCachedImage = (uri: string): void => URL.revokeObjectURL(uri);

/** The browser's camera returns a data URL, which is garbage collected. */
export const releasePicture = noop;
