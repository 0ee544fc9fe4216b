import { attempt } from 'es-toolkit';
import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import silentLoop from '@assets/sounds/hush.wav';
import type { HeartbeatOptions, Signals } from '@src/ports/signals';
import { configureAudioMode } from './configureAudioMode';

const BEAT_INTERVAL_MS = 200;
/** Keeps the app running after `stopHeartbeat`, so that the last cue is heard with the screen off. */
const RELEASE_DELAY_MS = 5000;

const isAndroid = Platform.OS === 'android';

/**
 * A near-silent loop. While it plays the system keeps the app running, and its status events come
 * from a native clock, which Android does not stop as it stops JavaScript's timers.
 */
export const createHeartbeat = (): Pick<
    Signals,
    'startHeartbeat' | 'pauseHeartbeat' | 'stopHeartbeat'
> => {
    let player: AudioPlayer | undefined;
    let listener: HeartbeatOptions | null = null;
    let lockScreenTitle: string | null = null;
    let shouldPlay = false;
    let wasPlaying = false;
    let releaseAt = 0;

    /** A `title` starts Android's foreground service, and `null` stops it. */
    const setLockScreenTitle = (title: string | null) => {
        // Each call replaces the media session that holds the service in the foreground.
        if (!isAndroid || title === lockScreenTitle) return;
        if (title === null) player?.setActiveForLockScreen(false);
        else
            player?.setActiveForLockScreen(
                true,
                { title, artist: 'Repique' },
                { isLiveStream: true },
            );
        lockScreenTitle = title;
    };

    const releaseLoop = () => {
        player?.pause();
        setLockScreenTitle(null);
    };

    /** On iOS, `play` throws while a phone call holds the audio session. */
    const restartLoop = () => attempt(() => player?.play());

    const handleStatus = ({ playing, isBuffering, didJustFinish }: AudioStatus) => {
        if (isBuffering || didJustFinish) return;
        const hasChanged = playing !== wasPlaying;
        wasPlaying = playing;

        if (!listener) {
            if (playing ? Date.now() >= releaseAt : hasChanged) releaseLoop();
        } else if (playing) {
            if (shouldPlay) listener.onBeat();
            // iOS resumes the loop after a phone call, even if the workout was paused during it.
            else if (!isAndroid) player?.pause();
            else if (hasChanged) listener.onRemote('resume');
        } else if (hasChanged && shouldPlay) {
            if (isAndroid) return listener.onRemote('pause');
            listener.onLost();
            restartLoop();
        }
    };

    const createLoopPlayer = () => {
        const loopPlayer = createAudioPlayer(silentLoop, {
            updateInterval: BEAT_INTERVAL_MS,
            keepAudioSessionActive: true,
        });
        loopPlayer.loop = true;
        loopPlayer.addListener('playbackStatusUpdate', handleStatus);
        // iOS does not always resume playback when an interruption ends.
        AppState.addEventListener('change', (state) => {
            if (state === 'active' && shouldPlay && !loopPlayer.playing) restartLoop();
        });
        return loopPlayer;
    };

    const startLoop = async (title: string) => {
        await configureAudioMode();
        if (!shouldPlay) return;
        player ??= createLoopPlayer();
        setLockScreenTitle(title);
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
            startLoop(options.title).catch(options.onLost);
        },
        pauseHeartbeat,
        stopHeartbeat: () => {
            if (!listener) return;
            listener = null;
            shouldPlay = false;
            releaseAt = Date.now() + RELEASE_DELAY_MS;
            if (!player?.playing) releaseLoop();
        },
    };
};
