import { startHeartbeat } from './startHeartbeat';

jest.mock('expo-audio', () => jest.requireActual('./fakeAudio'));
jest.useFakeTimers();

test('the foreground service starts even for a workout without sound', async () => {
    const { player } = await startHeartbeat({ isAudible: false });

    expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
        true,
        { title: 'Push day', artist: 'Repique' },
        { isLiveStream: true },
    );
});

test('Pause on the lock screen pauses the workout', async () => {
    const { options, player } = await startHeartbeat();
    player.emitStatus({ playing: false });

    expect(options.onRemote.mock.calls).toEqual([['pause']]);
});

test('Play on the lock screen resumes the workout', async () => {
    const { heartbeat, options, player } = await startHeartbeat();
    heartbeat.pauseHeartbeat();
    player.emitStatus({ playing: false });
    player.emitStatus({ playing: true });

    expect(options.onRemote.mock.calls).toEqual([['resume']]);
});

test('resuming keeps the existing media session', async () => {
    const { heartbeat, options, player } = await startHeartbeat();
    heartbeat.pauseHeartbeat();
    heartbeat.startHeartbeat(options);
    await jest.runAllTimersAsync();

    expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
});

test('Pause on the lock screen after the workout stops the foreground service', async () => {
    const { heartbeat, player } = await startHeartbeat();
    heartbeat.stopHeartbeat();
    player.emitStatus({ playing: false });

    expect(player.setActiveForLockScreen).toHaveBeenLastCalledWith(false);
});
