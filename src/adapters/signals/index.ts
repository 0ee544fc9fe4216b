import { mapValues, noop, once } from 'es-toolkit';
import { createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import count from '@assets/sounds/count.wav';
import finish from '@assets/sounds/finish.wav';
import work from '@assets/sounds/phase_bell.wav';
import rest from '@assets/sounds/rest.wav';
import type { Signals } from '@src/ports/signals';
import { createHeartbeat } from './heartbeat';

const SCREEN_LOCK = 'workout';
const BUZZ_MS = 400;

// A cue that fails is simply missed: the workout goes on, and the notification still comes.
export const createSignals = (): Signals => {
    const players = once(() =>
        mapValues({ count, work, rest, finish }, (sound) =>
            createAudioPlayer(sound, { keepAudioSessionActive: true }),
        ),
    );

    return {
        ...createHeartbeat(),
        play: (sound) => {
            const player = players()[sound];
            player
                .seekTo(0)
                .then(() => player.play())
                .catch(noop);
        },
        speak: (text, language) => {
            // Android wants a bare language code. Utterances queue, so a stale one is cut off first.
            const voice = language === 'pt' && Platform.OS !== 'android' ? 'pt-BR' : language;
            Speech.stop()
                .then(() => Speech.speak(text, { language: voice }))
                .catch(noop);
        },
        // Unlike haptic feedback, this works with the screen locked.
        vibrate: () => Vibration.vibrate(BUZZ_MS),
        keepScreenOn: (isOn) => {
            (isOn ? activateKeepAwakeAsync(SCREEN_LOCK) : deactivateKeepAwake(SCREEN_LOCK)).catch(
                noop,
            );
        },
    };
};
