import { isEqual, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { comingStarts } from '@src/core/timer/cues';
import type { Workout } from '@src/core/timer/liveSession';
import type { Voice } from '@src/core/timer/narrator';
import type { LocalNotification, Notifier } from '@src/ports/notifier';

const ID_PREFIX = 'phase-';
const IMMEDIATE_ID = `${ID_PREFIX}now`;
/** While the heartbeat refills it, a short window limits stray alerts after a force quit. */
const REFILLED_WINDOW_SIZE = 12;
/** iOS keeps 64 pending notifications, and 16 are reserved for reminders. */
const MAX_WINDOW_SIZE = 48;
/** iOS rejects a trigger that is about to pass. */
const MIN_LEAD_MS = 2000;
const PREEMPT_LEAD_MS = 600;

interface PhaseAlert extends LocalNotification {
    when: { at: number };
}

const buildAlerts = (workout: Workout, { narrator, settings }: Voice, windowSize: number) =>
    comingStarts(workout.plan, workout.session.cursor, windowSize).map(
        ({ at, phaseIdx, visit }, index): PhaseAlert => {
            const { title, body } = narrator.notification(workout, phaseIdx);
            const isWindowExhausted =
                index === MAX_WINDOW_SIZE - 1 && phaseIdx < workout.plan.phases.length;
            return {
                id: `${ID_PREFIX}${visit}`,
                title,
                body: isWindowExhausted ? `${body}\n${narrator.reopenHint}` : body,
                topic: 'phase',
                topicName: narrator.notificationTopic,
                when: { at },
                hasSound: settings.hasBeeps,
                hasVibration: settings.hasVibration,
            };
        },
    );

/** Notifications at the end of each phase: the fallback for when the app is suspended. */
export const createPhaseAlerts = (notifier: Notifier) => {
    const requestQueue = pLimit(1);
    const scheduledAlerts = new Map<string, PhaseAlert>();
    let preemptedAlert: PhaseAlert | undefined;

    // One rejected request must not block the others.
    const enqueueRequest = (request: () => Promise<unknown>) =>
        void requestQueue(request).catch(noop);

    /** A rejected alert is forgotten, so that the next `syncAlerts` retries it. */
    const scheduleAlert = (alert: PhaseAlert) => {
        scheduledAlerts.set(alert.id, alert);
        enqueueRequest(() =>
            notifier.schedule(alert).catch(() => {
                if (scheduledAlerts.get(alert.id) === alert) scheduledAlerts.delete(alert.id);
            }),
        );
    };

    const cancelAlert = (id: string) => {
        scheduledAlerts.delete(id);
        enqueueRequest(() => notifier.cancel(id));
    };

    return {
        /** Makes the pending notifications match `workout`, changing only those that differ. */
        syncAlerts: (workout: Workout, voice: Voice, hasHeartbeat: boolean, now: number) => {
            const windowSize = hasHeartbeat ? REFILLED_WINDOW_SIZE : MAX_WINDOW_SIZE;
            const expectedAlerts = buildAlerts(workout, voice, windowSize);
            for (const [id, alert] of scheduledAlerts) {
                if (alert.when.at <= now) scheduledAlerts.delete(id);
                else if (!expectedAlerts.some((expected) => isEqual(expected, alert)))
                    cancelAlert(id);
            }
            for (const alert of expectedAlerts) {
                if (!scheduledAlerts.has(alert.id) && alert.when.at - now >= MIN_LEAD_MS)
                    scheduleAlert(alert);
            }
        },

        /**
         * Called on each background tick. The app plays its own sound, so it cancels the next alarm
         * and posts that notification silently: this avoids a double sound and Android's late alarms.
         */
        preemptDueAlert: (visit: number, now: number) => {
            if (preemptedAlert?.id === `${ID_PREFIX}${visit}`) {
                const silentAlert = { ...preemptedAlert, hasSound: false, hasVibration: false };
                preemptedAlert = undefined;
                enqueueRequest(() =>
                    notifier.schedule({ ...silentAlert, id: IMMEDIATE_ID, when: 'now' }),
                );
            }
            const nextAlert = scheduledAlerts.get(`${ID_PREFIX}${visit + 1}`);
            if (nextAlert && nextAlert.when.at - now <= PREEMPT_LEAD_MS) {
                preemptedAlert = nextAlert;
                cancelAlert(nextAlert.id);
            }
        },

        /** Includes alerts left by an earlier process. Meal reminders are not affected. */
        cancelAllAlerts: () => {
            scheduledAlerts.clear();
            preemptedAlert = undefined;
            enqueueRequest(async () => {
                const pendingIds = await notifier.pendingIds();
                const alertIds = pendingIds.filter(
                    (id) => id.startsWith(ID_PREFIX) && id !== IMMEDIATE_ID,
                );
                await Promise.all(alertIds.map((id) => notifier.cancel(id)));
            });
        },
    };
};
