import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '@dev/notifier';
import { emitAppState } from './emitAppState';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
    dismissNotificationAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));
jest.useFakeTimers();

const library = jest.mocked(Notifications);
beforeEach(() => jest.clearAllMocks());

const PHASE_END = {
    id: 'phase-1',
    title: 'Rest',
    body: '60 s',
    topic: 'phase',
    topicName: 'Workout',
    when: { at: 1000 },
};

const scheduleNotification = async (overrides = {}) => {
    await createNotifier().schedule({ ...PHASE_END, ...overrides });
    return library.scheduleNotificationAsync.mock.lastCall[0];
};

test('a phase end is a time-sensitive bell at its date', async () => {
    expect(await scheduleNotification()).toMatchObject({
        identifier: 'phase-1',
        content: { sound: 'phase_bell.wav', interruptionLevel: 'timeSensitive' },
        trigger: { type: 'date', date: 1000 },
    });
});

test('a reminder repeats daily with the default sound', async () => {
    const request = await scheduleNotification({
        topic: 'reminder',
        when: { daily: { hour: 8, minute: 30 } },
    });

    expect(request).toMatchObject({
        content: { sound: true },
        trigger: { type: 'daily', hour: 8, minute: 30 },
    });
});

test('an immediate notification uses no alarm', async () => {
    const { trigger } = await scheduleNotification({ when: 'now' });

    expect(trigger).toEqual(Platform.select({ ios: null, android: { channelId: 'phase-11-v1' } }));
});

test('a notification without sound still vibrates', async () => {
    const { content } = await scheduleNotification({ hasSound: false });

    expect(content).toMatchObject({ sound: false, vibrate: [0, 400] });
});

test('only Android creates channels, once for each combination of sound and vibration', async () => {
    const notifier = createNotifier();
    await notifier.schedule(PHASE_END);
    await notifier.schedule(PHASE_END);
    await notifier.schedule({ ...PHASE_END, hasSound: false, hasVibration: false });

    const androidChannels = [
        ['phase-11-v1', { sound: 'phase_bell.wav', enableVibrate: true }],
        ['phase-00-v1', { sound: null, enableVibrate: false }],
    ];
    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
        Platform.select({ ios: [], android: androidChannels }),
    );
});

test.each([
    ['phase', false],
    ['reminder', true],
])('in the foreground, the banner of a %s notification is visible: %s', async (topic, expected) => {
    createNotifier();
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

    const behavior = await handleNotification({ request: { content: { data: { topic } } } });

    expect(behavior.shouldShowBanner).toBe(expected);
});

test.each([
    [{ granted: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission status %j is %s', async (status, expected) => {
    library.getPermissionsAsync.mockResolvedValueOnce(status);

    expect(await createNotifier().permission()).toBe(expected);
});

test('opening the app dismisses delivered phase notifications, but no reminder', async () => {
    createNotifier();
    library.getPresentedNotificationsAsync.mockResolvedValueOnce([
        { request: { identifier: 'phase-1', content: { data: { topic: 'phase' } } } },
        { request: { identifier: 'nutrition-0', content: { data: { topic: 'reminder' } } } },
    ]);
    emitAppState('active');
    await jest.runAllTimersAsync();
    expect(library.dismissNotificationAsync.mock.calls).toEqual([['phase-1']]);
});
