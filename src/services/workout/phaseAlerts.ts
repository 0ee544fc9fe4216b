import { isEqual, noop } from 'es-toolkit';
import pLimit from 'p-limit';

import { comingStarts } from '@src/core/timer/cues';
import type { Workout } from '@src/core/timer/liveSession';
import type { Voice } from '@src/core/timer/narrator';
import type { LocalNotification, Notifier } from '@src/ports/notifier';

const PREFIX = 'phase-';
/** A short window limits stray alerts after a force quit. iOS keeps 64, and reminders need 16. */
const WINDOW = { refilled: 12, unattended: 48 };
/** iOS refuses a trigger that is about to pass. */
const TOO_SOON_MS = 2000;
const TAKE_OVER_MS = 600;

/** Notifications at the end of each phase, for when the app itself cannot make a sound. */
export const createPhaseAlerts = (notifier: Notifier) => {
    const inOrder = pLimit(1);
    const armed = new Map<string, LocalNotification & { when: { at: number } }>();
    let takenOver: LocalNotification | undefined;

    // One refused request must not stop the others.
    const send = (request: () => Promise<unknown>) => void inOrder(request).catch(noop);

    const disarm = (id: string) => {
        armed.delete(id);
        send(() => notifier.cancel(id));
    };

    return {
        /** Makes the pending notifications match the workout, touching only those that differ. */
        arm: (
            workout: Workout,
            { narrator, settings }: Voice,
            isRefilled: boolean,
            now: number,
        ) => {
            const starts = comingStarts(
                workout.plan,
                workout.session.cursor,
                WINDOW[isRefilled ? 'refilled' : 'unattended'],
            );
            const wanted = starts.map(({ at, phaseIdx, visit }, position) => {
                const { title, body } = narrator.notification(workout, phaseIdx);
                const isLastOfMore =
                    position === WINDOW.unattended - 1 && phaseIdx < workout.plan.phases.length;
                return {
                    id: `${PREFIX}${visit}`,
                    title,
                    body: isLastOfMore ? `${body}\n${narrator.reopenHint}` : body,
                    topic: 'phase' as const,
                    topicName: narrator.notificationTopic,
                    when: { at },
                    hasSound: settings.hasBeeps,
                    hasVibration: settings.hasVibration,
                };
            });
            for (const [id, alert] of armed) {
                if (alert.when.at <= now) armed.delete(id);
                else if (!wanted.some((other) => isEqual(other, alert))) disarm(id);
            }
            for (const alert of wanted) {
                if (armed.has(alert.id) || alert.when.at - now < TOO_SOON_MS) continue;
                armed.set(alert.id, alert);
                send(() => notifier.schedule(alert));
            }
        },

        /**
         * Called on each tick in the background. The app is awake and rings its own bell, so it posts
         * the notification itself, silently: that avoids a double sound, and Android's late alarms.
         */
        takeOver: (visit: number, now: number) => {
            const due = takenOver;
            if (due?.id === `${PREFIX}${visit}`) {
                takenOver = undefined;
                send(() =>
                    notifier.schedule({
                        ...due,
                        id: `${PREFIX}now`,
                        when: 'now',
                        hasSound: false,
                        hasVibration: false,
                    }),
                );
            }
            const next = armed.get(`${PREFIX}${visit + 1}`);
            if (next && next.when.at - now <= TAKE_OVER_MS) {
                takenOver = next;
                disarm(next.id);
            }
        },

        /** Also cancels what an earlier run of the app left behind. Reminders stay. */
        clear: () => {
            armed.clear();
            takenOver = undefined;
            send(async () => {
                const ids = (await notifier.pendingIds()).filter(
                    (id) => id.startsWith(PREFIX) && id !== `${PREFIX}now`,
                );
                await Promise.all(ids.map((id) => notifier.cancel(id)));
            });
        },
    };
};
