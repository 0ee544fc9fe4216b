import { setAudioModeAsync } from 'expo-audio';

/** Must precede any sound: the default mode stops other apps' music and obeys iOS's mute switch. */
export const configureAudioMode = (): Promise<void> =>
    setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
        allowsRecording: false,
        shouldRouteThroughEarpiece: false,
    });
