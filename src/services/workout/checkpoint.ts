import { noop } from 'es-toolkit';
import { pausedAtCheckpoint, type LiveSession, type Workout } from '@src/core/timer/liveSession';
import { planOf } from '@src/core/timer/plan';
import type { KeyValueStorage } from '@src/ports/device';

const SESSION_KEY = 'liveSession.v1';
const SEEN_KEY = 'liveSession.seenAt';
const SEEN_EVERY_MS = 5000;

/** Keeps the live session across a restart. A failed write is made good by the next one. */
export const createCheckpoint = (storage: KeyValueStorage) => {
    let seenAt = 0;

    /** The session is written only when it changes, so a tick costs the same for any routine. */
    const touch = (now: number) => {
        if (Math.abs(now - seenAt) < SEEN_EVERY_MS) return;
        seenAt = now;
        storage.setItem(SEEN_KEY, String(now)).catch(noop);
    };

    return {
        touch,
        save: (session: LiveSession) =>
            void storage.setItem(SESSION_KEY, JSON.stringify(session)).catch(noop),
        clear: () => storage.removeItem(SESSION_KEY),
        load: async (): Promise<Workout | null> => {
            const [stored, lastSeen] = await Promise.all([
                storage.getItem(SESSION_KEY),
                storage.getItem(SEEN_KEY),
            ]);
            if (!stored) return null;
            const session = JSON.parse(stored) as LiveSession;
            const plan = planOf(session.programme, session.options);
            return {
                plan,
                session: {
                    ...session,
                    cursor: pausedAtCheckpoint(plan, session.cursor, Number(lastSeen)),
                },
            };
        },
    };
};
