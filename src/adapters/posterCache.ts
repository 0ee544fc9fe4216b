import { Image } from 'expo-image';
import type { PosterCache } from '@src/ports/posterCache';

export const posterCache: PosterCache = {
    prefetch: (url) => Image.prefetch(url, 'disk'),
    clear: () => Image.clearDiskCache(),
};
