import type { VideoPlayer } from 'expo-video';

/** Required for every player: by default even a muted one stops other apps' audio on iOS. */
export const configurePlayer = (player: VideoPlayer) => {
    player.audioMixingMode = 'mixWithOthers';
    player.muted = true;
    player.loop = true;
    player.allowsExternalPlayback = false;
    // An endless loop would otherwise prevent the screen from ever locking.
    player.keepScreenOnWhilePlaying = false;
};
