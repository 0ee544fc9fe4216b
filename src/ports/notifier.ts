export interface LocalNotification {
    /** Scheduling an id again replaces the earlier notification. */
    id: string;
    title: string;
    body: string;
    /** Phase ends are hidden while the app is in view; reminders always show. */
    topic: 'phase' | 'reminder';
    /** The topic's name in Android's notification settings, in the user's language. */
    topicName: string;
    when: { at: number } | { daily: { hour: number; minute: number } } | 'now';
    /** Both true unless given. */
    hasSound?: boolean;
    hasVibration?: boolean;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
    schedule: (notification: LocalNotification) => Promise<void>;
    cancel: (id: string) => Promise<void>;
    pendingIds: () => Promise<string[]>;
    permission: () => Promise<NotificationPermission>;
    /** Asks only if the user has not answered before. */
    requestPermission: () => Promise<NotificationPermission>;
}
