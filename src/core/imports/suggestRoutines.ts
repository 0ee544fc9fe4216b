import { sortBy, uniqBy } from 'es-toolkit';
import type { Routine } from '../routines/routine';
import type { Session } from '../sessions/session';
import { routineFromSession } from '../sessions/toRoutine';
import { DAY_MS } from '../time/localDate';
import { fingerprint } from './text';

const RECENT_PERIOD_MS = 28 * DAY_MS;
const MAX_SUGGESTION_COUNT = 7;

/**
 * Builds a routine from the latest session of each name in the last four weeks of `sessions`.
 * Names that one of `existingRoutines` has are skipped.
 */
export const suggestRoutines = (
    sessions: readonly Session[],
    existingRoutines: readonly Routine[],
    { newId, now }: { newId: () => string; now: number },
): Routine[] => {
    const newestFirst = sortBy(sessions, [({ startedAt }) => -startedAt]);
    const cutoff = (newestFirst[0]?.startedAt ?? 0) - RECENT_PERIOD_MS;
    const existingNames = new Set(existingRoutines.map(({ name }) => fingerprint(name)));
    const recentSessions = newestFirst.filter(
        ({ startedAt, name }) => startedAt >= cutoff && !existingNames.has(fingerprint(name)),
    );
    return uniqBy(recentSessions, ({ name }) => fingerprint(name))
        .slice(0, MAX_SUGGESTION_COUNT)
        .reverse()
        .map((session, index) => ({
            ...routineFromSession(session, newId, now + index),
            source: 'import',
        }));
};
