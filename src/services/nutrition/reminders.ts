import pLimit from 'p-limit';
import { planAlerts, type NutritionAlert } from '@src/core/nutrition/alerts';
import { clockOf } from '@src/core/nutrition/moments';
import type { Reminder } from '@src/core/nutrition/records';
import { saveRecords } from '@src/db/records/changes';
import { readFastingPlan, readReminders } from '@src/db/repositories/fasting';
import type { LocalNotification } from '@src/ports/notifier';
import type { ServiceContext } from '../context';

type FormatAlert = (
    alert: NutritionAlert,
) => Pick<LocalNotification, 'title' | 'body' | 'topicName'>;

const NOTIFICATION_ID_PREFIX = 'nutrition-';

export const createReminderService = ({ database, change, notifier, now }: ServiceContext) => {
    const runSerially = pLimit(1);

    const replaceNotifications = async (formatAlert: FormatAlert) => {
        const alerts = await database.read(async (db) =>
            planAlerts(await readReminders(db), await readFastingPlan(db), now()),
        );
        const notifications = alerts.map((alert, index): LocalNotification => ({
            id: `${NOTIFICATION_ID_PREFIX}${index}`,
            topic: 'reminder',
            when: alert.kind === 'dailyMeal' ? { daily: clockOf(alert.time) } : { at: alert.at },
            ...formatAlert(alert),
        }));
        const expectedIds = notifications.map(({ id }) => id);
        const staleIds = (await notifier.pendingIds()).filter(
            (id) => id.startsWith(NOTIFICATION_ID_PREFIX) && !expectedIds.includes(id),
        );
        // iOS rejects a trigger that is less than a second away. That must not abort the others.
        await Promise.allSettled([
            ...staleIds.map((id) => notifier.cancel(id)),
            ...notifications.map((notification) => notifier.schedule(notification)),
        ]);
    };

    return {
        listReminders: () => database.read(readReminders),
        saveReminder: (reminder: Reminder) =>
            change((tx) => saveRecords(tx, 'reminder', [reminder])),

        /** Replaces the pending meal and fasting notifications. Workout ones are not affected. */
        scheduleAlerts: (formatAlert: FormatAlert) =>
            runSerially(() => replaceNotifications(formatAlert)),
    };
};
