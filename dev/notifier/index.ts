import { noop } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { LocalNotification, NotificationPermission, Notifier } from '@src/ports/notifier';

const PHASE_SOUND = 'phase_bell.wav';
const VIBRATION_PATTERN_MS = [0, 400];

const buildTrigger = (
    when: LocalNotification['when'],
    channelId: string,
): Notifications.NotificationTriggerInput => {
    const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
    // A trigger with only a channel skips Android's alarms, which can be minutes late.
    if (when === 'now') return Platform.OS === 'android' ? { channelId } : null;
    return 'at' in when
        ? { type: DATE, date: when.at, channelId }
        : { type: DAILY, ...when.daily, channelId };
};

const readPermission = ({
    granted,
    canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission => {
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
};

/** Otherwise they accumulate, and Android drops an app's new notifications beyond a limit. */
const dismissPhaseNotifications = async () => {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (request.content.data?.topic === 'phase')
            await Notifications.dismissNotificationAsync(request.identifier);
    }
};

/** The real notifier, injected by both the release entry and the dev entry. */
export const createNotifier = (): Notifier => {
    const channelNames = new Map<string, string>();

    Notifications.setNotificationHandler({
        handleNotification: ({ request }) => {
            const isVisible = request.content.data?.topic !== 'phase';
            return Promise.resolve({
                shouldShowBanner: isVisible,
                shouldShowList: isVisible,
                shouldPlaySound: isVisible,
                shouldSetBadge: false,
            });
        },
    });

    AppState.addEventListener('change', (state) => {
        if (state === 'active') dismissPhaseNotifications().catch(noop);
    });

    return {
        schedule: async ({
            id,
            title,
            body,
            topic,
            topicName,
            when,
            hasSound = true,
            hasVibration = true,
        }) => {
            // A channel's sound and vibration are immutable, so each combination has its own.
            const channelId = `${topic}-${Number(hasSound)}${Number(hasVibration)}-v1`;
            if (Platform.OS === 'android' && channelNames.get(channelId) !== topicName) {
                await Notifications.setNotificationChannelAsync(channelId, {
                    name: topicName,
                    importance: Notifications.AndroidImportance.HIGH,
                    enableVibrate: hasVibration,
                    ...(topic === 'phase' && { sound: PHASE_SOUND }),
                    ...(!hasSound && { sound: null }),
                });
                channelNames.set(channelId, topicName);
            }
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: {
                    title,
                    body,
                    data: { topic },
                    sound: hasSound && topic === 'phase' ? PHASE_SOUND : hasSound,
                    // Android silences content with neither sound nor pattern, whatever its channel.
                    ...(hasVibration && { vibrate: VIBRATION_PATTERN_MS }),
                    interruptionLevel: topic === 'phase' ? 'timeSensitive' : 'active',
                },
                trigger: buildTrigger(when, channelId),
            });
        },
        cancel: Notifications.cancelScheduledNotificationAsync,
        pendingIds: async () =>
            (await Notifications.getAllScheduledNotificationsAsync()).map(
                ({ identifier }) => identifier,
            ),
        permission: async () => readPermission(await Notifications.getPermissionsAsync()),
        requestPermission: async () =>
            (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied',
    };
};
