import type { LocalNotification, NotificationPermission } from '@src/ports/notifier';

export const recordingNotifier = (now: () => number) => {
    const scheduled = new Map<string, LocalNotification>();
    const isDue = ({ when }: LocalNotification) =>
        when === 'now' || ('at' in when && when.at <= now());
    const delivered: LocalNotification[] = [];
    const deliverDue = () => {
        for (const notification of [...scheduled.values()].filter(isDue)) {
            scheduled.delete(notification.id);
            delivered.push(notification);
        }
    };

    const notifier = {
        answer: 'granted' as NotificationPermission,
        mostPending: 0,
        pending: () => (deliverDue(), [...scheduled.values()]),
        delivered: () => (deliverDue(), delivered),
        schedule: async (notification: LocalNotification) => {
            deliverDue();
            scheduled.set(notification.id, notification);
            notifier.mostPending = Math.max(notifier.mostPending, scheduled.size);
        },
        cancel: async (id: string) => {
            deliverDue();
            scheduled.delete(id);
        },
        pendingIds: async () => notifier.pending().map(({ id }) => id),
        permission: async () => notifier.answer,
        requestPermission: async () => notifier.answer,
    };
    return notifier;
};
