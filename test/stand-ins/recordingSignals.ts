import type { HeartbeatOptions } from '@src/ports/signals';

export const recordingSignals = () => {
    const signals = {
        heartbeat: null as HeartbeatOptions | null,
        sounds: [] as string[],
        spoken: [] as string[],
        vibrations: 0,
        isScreenKeptOn: false,
        startHeartbeat: (options: HeartbeatOptions) => void (signals.heartbeat = options),
        pauseHeartbeat: () => void (signals.heartbeat = null),
        stopHeartbeat: () => void (signals.heartbeat = null),
        play: (sound: string) => void signals.sounds.push(sound),
        speak: (text: string) => void signals.spoken.push(text),
        vibrate: () => void signals.vibrations++,
        keepScreenOn: (isOn: boolean) => void (signals.isScreenKeptOn = isOn),
    };
    return signals;
};
