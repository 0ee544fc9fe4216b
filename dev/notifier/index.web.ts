import { addDays } from 'date-fns/addDays';
import type { LocalNotification, NotificationPermission, Notifier } from '@src/ports/notifier';

const PERMISSIONS: Record<typeof Notification.permission, NotificationPermission> = {
    granted: 'granted',
    denied: 'denied',
    default: 'undetermined',
};

const dueAt = (when: LocalNotification['when']) => {
    if (when === 'now') return Date.now();
    if ('at' in when) return when.at;
    const today = new Date().setHours(when.daily.hour, when.daily.minute, 0, 0);
    return today > Date.now() ? today : addDays(today, 1).getTime();
};

/** A browser cannot schedule notifications, so these come only while the page is open. */
export const createNotifier = (): Notifier => {
    const timers = new Map<string, number>();

    const disarm = (id: string) => {
        clearTimeout(timers.get(id));
        timers.delete(id);
    };

    const arm = (notification: LocalNotification) => {
        const { id, title, body, topic, when, hasSound = true } = notification;
        const fire = () => {
            timers.delete(id);
            const isWanted = topic !== 'phase' || document.visibilityState === 'hidden';
            if (isWanted && Notification.permission === 'granted') {
                new Notification(title, { body, tag: id, silent: !hasSound });
            }
            if (when !== 'now' && 'daily' in when) arm(notification);
        };
        disarm(id);
        timers.set(id, window.setTimeout(fire, dueAt(when) - Date.now()));
    };

    return {
        schedule: (notification) => Promise.resolve(arm(notification)),
        cancel: (id) => Promise.resolve(disarm(id)),
        pendingIds: () => Promise.resolve([...timers.keys()]),
        permission: () => Promise.resolve(PERMISSIONS[Notification.permission]),
        requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    };
};
