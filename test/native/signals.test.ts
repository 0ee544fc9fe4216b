import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createSignals } from '@src/adapters/signals';
import { createAudioPlayer, setAudioModeAsync } from './fakeAudio';
import { startHeartbeat } from './startHeartbeat';

jest.mock('expo-audio', () => jest.requireActual('./fakeAudio'));
jest.mock('expo-speech', () => ({ stop: jest.fn(), speak: jest.fn() }));
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test("a beep without a heartbeat mixes with other apps' audio", async () => {
    createSignals().play('count');
    await jest.runAllTimersAsync();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
        expect.objectContaining({ interruptionMode: 'mixWithOthers', playsInSilentMode: true }),
    );
    expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(1);
});

test('Portuguese is spoken with the language tag that the platform accepts', async () => {
    createSignals().speak('Descanso', 'pt');
    await jest.runAllTimersAsync();

    const language = Platform.select({ ios: 'pt-BR', android: 'pt' });
    expect(Speech.speak).toHaveBeenCalledWith('Descanso', { language });
});

test('each status event of the playing loop is a beat', async () => {
    const { options, player } = await startHeartbeat();
    player.emitStatus({ playing: true });

    expect(options.onBeat).toHaveBeenCalledTimes(2);
});

test('buffering is not an interruption', async () => {
    const { options, player } = await startHeartbeat();
    player.emitStatus({ playing: false, isBuffering: true });

    expect(options.onLost).not.toHaveBeenCalled();
    expect(options.onRemote).not.toHaveBeenCalled();
});

test("the app's own pause is not an interruption", async () => {
    const { heartbeat, options, player } = await startHeartbeat();
    heartbeat.pauseHeartbeat();
    player.emitStatus({ playing: false });

    expect(options.onLost).not.toHaveBeenCalled();
    expect(options.onRemote).not.toHaveBeenCalled();
});

test('the loop plays for 5 more seconds after it is stopped', async () => {
    const { heartbeat, player } = await startHeartbeat();
    heartbeat.stopHeartbeat();

    jest.advanceTimersByTime(4999);
    player.emitStatus({ playing: true });
    expect(player.pause).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1);
    player.emitStatus({ playing: true });
    expect(player.pause).toHaveBeenCalled();
});
