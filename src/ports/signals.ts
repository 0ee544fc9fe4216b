import type { Language } from '@src/core/language';

export type Sound = 'count' | 'work' | 'rest' | 'finish';

export interface HeartbeatOptions {
    /** Shown on Android's lock screen. */
    title: string;
    /** iOS allows background audio only to an app that has something to play. */
    isAudible: boolean;
    onBeat: () => void;
    /** Pause or Play on Android's lock screen. */
    onRemote: (command: 'pause' | 'resume') => void;
    /** The system stopped the heartbeat, as it does for a phone call. */
    onLost: () => void;
}

/** How a workout reaches someone who is not looking. No call waits, and none throws. */
export interface Signals {
    /** Keeps JavaScript running with the screen off, and calls back about five times a second. */
    startHeartbeat: (options: HeartbeatOptions) => void;
    pauseHeartbeat: () => void;
    stopHeartbeat: () => void;
    play: (sound: Sound) => void;
    speak: (text: string, language: Language) => void;
    vibrate: () => void;
    keepScreenOn: (isOn: boolean) => void;
}
