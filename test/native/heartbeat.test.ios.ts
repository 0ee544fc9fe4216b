import { emitAppState } from './emitAppState';
import { startHeartbeat } from './startHeartbeat';

jest.mock('expo-audio', () => jest.requireActual('./fakeAudio'));
jest.useFakeTimers();

test('the loop restarts when the system pauses it', async () => {
    const { player } = await startHeartbeat();
    player.emitStatus({ playing: false });

    expect(player.play).toHaveBeenCalledTimes(2);
});

test('a phone call that blocks the restart is reported as a lost heartbeat', async () => {
    const { options, player } = await startHeartbeat();
    player.play.mockImplementation(() => {
        throw new Error('Session activation failed');
    });
    player.emitStatus({ playing: false });

    expect(options.onLost).toHaveBeenCalledTimes(1);
});

test('an interrupted loop restarts when the app becomes active', async () => {
    const { player } = await startHeartbeat();
    player.emitStatus({ playing: false });
    player.play.mockClear();

    emitAppState('active');

    expect(player.play).toHaveBeenCalledTimes(1);
});

test('a loop that the system resumes during a pause is paused again', async () => {
    const { heartbeat, player } = await startHeartbeat();
    heartbeat.pauseHeartbeat();
    player.emitStatus({ playing: false });
    player.emitStatus({ playing: true });
    expect(player.pause).toHaveBeenCalledTimes(2);
});

test('a workout without sound plays no background audio', async () => {
    const { player } = await startHeartbeat({ isAudible: false });

    expect(player).toBeUndefined();
});

test("the lock screen is left to the user's music app", async () => {
    const { player } = await startHeartbeat();

    expect(player.setActiveForLockScreen).not.toHaveBeenCalled();
});
