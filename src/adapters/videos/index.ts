import { Image } from 'expo-image';
import type { VideosPorts } from '@src/ports/videos';

export const createVideosAdapters = (): VideosPorts => ({
    posterCache: {
        prefetch: (url) => Image.prefetch(url, 'disk'),
        clear: () => Image.clearDiskCache(),
    },
});
