import { groupBy, pick } from 'es-toolkit';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import { bestsOf } from '@src/core/sessions/figures';
import { findNewRecord, type NewRecord } from '@src/core/sessions/records';
import type { Session } from '@src/core/sessions/session';
import { routineFromSession } from '@src/core/sessions/toRoutine';
import { deleteRecords } from '@src/db/records/changes';
import { sessionStore } from '@src/db/records/sessionStore';
import {
    listMetricSeries,
    listSessionsBefore,
    listSessionsWithExercise,
    readBests,
    type MetricSeriesRequest,
    type SessionCursor,
} from '@src/db/repositories/history';
import type { ServiceContext } from './context';
import { insertRoutines } from './routines';
import { createStreakService } from './progress/streaks';

const PAGE_SIZE = 15;
const RECENT_SESSION_COUNT = 5;
const CHART_POINT_COUNT = 24;

export type { MetricSeriesRequest, SessionCursor };

export const createHistoryService = ({ database, change, newId, resolve }: ServiceContext) => ({
    listPage: async (cursor: SessionCursor | null) => {
        const sessions = await database.read((db) => listSessionsBefore(db, cursor, PAGE_SIZE));
        const lastSession = sessions[PAGE_SIZE - 1];
        return { sessions, nextCursor: lastSession && pick(lastSession, ['startedAt', 'id']) };
    },

    /** The session and the records set in it, or `null` if it no longer exists. */
    getSessionDetails: (sessionId: string) =>
        database.read(async (db) => {
            const [session] = await sessionStore.read(db, [sessionId]);
            if (!session) return null;
            const newRecords: NewRecord[] = [];
            const exercises = session.exercises.filter(
                ({ exerciseId }) => exerciseId !== INTERVAL_EXERCISE_ID,
            );
            for (const [exerciseId, entries] of Object.entries(
                groupBy(exercises, (entry) => entry.exerciseId),
            )) {
                const bests = bestsOf(entries.flatMap(({ sets }) => sets));
                const record = findNewRecord(
                    exerciseId,
                    bests,
                    await readBests(db, exerciseId, session.startedAt),
                );
                if (record) newRecords.push(record);
            }
            return { session, newRecords };
        }),

    getExerciseProgress: (exerciseId: string) =>
        database.read(async (db) => ({
            bests: await readBests(db, exerciseId),
            recentSessions: await listSessionsWithExercise(db, exerciseId, RECENT_SESSION_COUNT),
        })),

    getMetricSeries: (request: MetricSeriesRequest) =>
        database.read((db) => listMetricSeries(db, request, CHART_POINT_COUNT)),

    saveSession: resolve(createStreakService).saveEditedSession,

    deleteSession: (sessionId: string) => change((tx) => deleteRecords(tx, 'session', [sessionId])),

    saveAsRoutine: (session: Session) =>
        change((tx) => insertRoutines(tx, [routineFromSession(session, newId, tx.now)])),
});
