import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { configurePlayer } from '../configurePlayer';

const waitUntilReady = (player: VideoPlayer) =>
    new Promise<void>((resolve, reject) => {
        player.addListener('statusChange', ({ status, error }) => {
            if (status === 'readyToPlay') resolve();
            if (status === 'error') reject(new Error(error?.message));
        });
    });

/** The frame at `timeS` of the video at `uri`, at most `widthPx` wide. */
export const extractFrame = async (uri: string, timeS: number, widthPx: number) => {
    const player = createVideoPlayer(null);
    try {
        configurePlayer(player);
        // On iOS, `replaceAsync` resolves before the player has its item.
        await Promise.all([waitUntilReady(player), player.replaceAsync(uri)]);
        const [frame] = await player.generateThumbnailsAsync([timeS], { maxWidth: widthPx });
        return frame ?? null;
    } finally {
        player.release();
    }
};
