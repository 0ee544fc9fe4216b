import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useService } from '@src/data/context';
import { useDevice } from '@src/data/device';
import { createClipCache } from '@src/services/videos/clipCache';

/** Keeps the directory scan out of start-up, and lets the network state arrive. */
const REFRESH_DELAY_MS = 2000;

/** Refreshes expired clips once per launch, so that a clip replaced on the server reaches the phone. */
export const VideosBackground = () => {
    const { isOnline } = useDevice();
    const { refreshExpiredClips } = useService(createClipCache);
    useEffect(() => {
        const timeout = setTimeout(() => {
            if (isOnline.get()) refreshExpiredClips().catch(noop);
        }, REFRESH_DELAY_MS);
        return () => clearTimeout(timeout);
    }, [isOnline, refreshExpiredClips]);
    return null;
};
