import { createHeartbeat } from '@src/adapters/signals/heartbeat';
import { createAudioPlayer } from './fakeAudio';

/** Starts a heartbeat and emits its first beat. Requires fake timers and `fakeAudio`. */
export const startHeartbeat = async (overrides = {}) => {
    const heartbeat = createHeartbeat();
    const options = {
        title: 'Push day',
        isAudible: true,
        onBeat: jest.fn(),
        onRemote: jest.fn(),
        onLost: jest.fn(),
        ...overrides,
    };
    createAudioPlayer.mockClear();
    heartbeat.startHeartbeat(options);
    await jest.runAllTimersAsync();
    const player = createAudioPlayer.mock.results[0]?.value;
    player?.emitStatus({ playing: true });
    return { heartbeat, options, player };
};
