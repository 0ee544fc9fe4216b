import {
    createAudioPlayer,
    setAudioModeAsync,
    type AudioPlayer,
    type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';
import hush from '@assets/sounds/hush.wav';
import type { HeartbeatOptions, Signals } from '@src/ports/signals';

const BEAT_MS = 200;
/** The loop outlives the workout by this much, so that its last words are heard with the screen off. */
const LINGER_MS = 5000;

const isAndroid = Platform.OS === 'android';

/**
 * A near-silent loop. While it plays the system keeps the app alive, and its status events come
 * from a native clock, which Android does not stop as it stops JavaScript's timers.
 */
export const createHeartbeat = (): Pick<
    Signals,
    'startHeartbeat' | 'pauseHeartbeat' | 'stopHeartbeat'
> => {
    let player: AudioPlayer | undefined;
    let listener: HeartbeatOptions | null = null;
    let shouldPlay = false;
    let wasPlaying = false;
    let releaseAt = 0;

    const release = () => {
        player?.pause();
        if (isAndroid) player?.setActiveForLockScreen(false);
    };

    const onStatus = ({ playing, isBuffering, didJustFinish }: AudioStatus) => {
        if (isBuffering || didJustFinish) return;
        const hasChanged = playing !== wasPlaying;
        wasPlaying = playing;
        if (!listener) {
            if (playing && Date.now() >= releaseAt) release();
        } else if (playing) {
            if (shouldPlay) listener.onBeat();
            else if (hasChanged && isAndroid) listener.onRemote('resume');
        } else if (hasChanged && shouldPlay) {
            if (isAndroid) return listener.onRemote('pause');
            listener.onLost();
            player?.play();
        }
    };

    const start = async (options: HeartbeatOptions) => {
        await setAudioModeAsync({
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            interruptionMode: 'mixWithOthers',
            allowsRecording: false,
            shouldRouteThroughEarpiece: false,
        });
        if (!shouldPlay) return;
        if (!player) {
            player = createAudioPlayer(hush, {
                updateInterval: BEAT_MS,
                keepAudioSessionActive: true,
            });
            player.loop = true;
            player.addListener('playbackStatusUpdate', onStatus);
        }
        // Only this starts Android's foreground service, without which sound ends in minutes.
        if (isAndroid)
            player.setActiveForLockScreen(
                true,
                { title: options.title, artist: 'Repique' },
                { isLiveStream: true },
            );
        player.play();
    };

    const pauseHeartbeat = () => {
        shouldPlay = false;
        player?.pause();
    };

    return {
        startHeartbeat: (options) => {
            listener = options;
            if (!isAndroid && !options.isAudible) return pauseHeartbeat();
            shouldPlay = true;
            start(options).catch(options.onLost);
        },
        pauseHeartbeat,
        stopHeartbeat: () => {
            if (!listener) return;
            listener = null;
            shouldPlay = false;
            releaseAt = Date.now() + LINGER_MS;
            if (!player?.playing) release();
        },
    };
};
