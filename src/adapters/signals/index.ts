import { mapValues, noop, once } from 'es-toolkit';
import { createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import count from '@assets/sounds/count.wav';
import finish from '@assets/sounds/finish.wav';
import work from '@assets/sounds/phase_bell.wav';
import rest from '@assets/sounds/rest.wav';
import type { Language } from '@src/core/language';
import type { Signals, Sound } from '@src/ports/signals';
import { configureAudioMode } from './configureAudioMode';
import { createHeartbeat } from './heartbeat';

const KEEP_AWAKE_TAG = 'workout';
const VIBRATION_MS = 400;

// A failed cue is ignored: the workout continues, and the notification is still delivered.
export const createSignals = (): Signals => {
    const prepareAudio = once(() => configureAudioMode().catch(noop));
    const getPlayers = once(() =>
        mapValues({ count, work, rest, finish }, (sound) =>
            createAudioPlayer(sound, { keepAudioSessionActive: true }),
        ),
    );

    const playSound = async (sound: Sound) => {
        await prepareAudio();
        const player = getPlayers()[sound];
        await player.seekTo(0);
        player.play();
    };

    const speakText = async (text: string, language: Language) => {
        await prepareAudio();
        // Utterances are queued, so a stale one is cancelled first.
        await Speech.stop();
        // Android accepts only a bare language code.
        const languageTag = language === 'pt' && Platform.OS !== 'android' ? 'pt-BR' : language;
        Speech.speak(text, { language: languageTag });
    };

    return {
        ...createHeartbeat(),
        play: (sound) => void playSound(sound).catch(noop),
        speak: (text, language) => void speakText(text, language).catch(noop),
        // Unlike haptic feedback, this works with the screen locked.
        vibrate: () => Vibration.vibrate(VIBRATION_MS),
        keepScreenOn: (isOn) => {
            const setKeepAwake = isOn ? activateKeepAwakeAsync : deactivateKeepAwake;
            setKeepAwake(KEEP_AWAKE_TAG).catch(noop);
        },
    };
};
