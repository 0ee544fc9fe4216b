import { findCrossedMilestones } from '@src/core/progress/milestones';
import type { Session } from '@src/core/sessions/session';
import { localDateOf, type LocalDate } from '@src/core/time/localDate';
import { saveRecords, type Change } from '@src/db/records/changes';
import {
    deletePendingMilestone,
    findPendingMilestone,
    insertPendingMilestones,
    listCelebratedMilestones,
} from '@src/db/repositories/milestones';
import { readPlannedDayCount, readStreaks } from '@src/db/repositories/streaks';
import type { ServiceContext } from '../context';

export const createStreakService = ({ database, change, device }: ServiceContext) => {
    const { firstWeekday } = device.region;

    /** Imports, restores and sync do not call this, so they never trigger a celebration. */
    const saveAndQueueMilestones = async (tx: Change, session: Session) => {
        const today = localDateOf(tx.now);
        const streaksBefore = await readStreaks(tx.db, today, firstWeekday);
        await saveRecords(tx, 'session', [session]);
        const streaksAfter = await readStreaks(tx.db, today, firstWeekday);
        await insertPendingMilestones(tx.db, findCrossedMilestones(streaksBefore, streaksAfter));
    };

    return {
        getStreaks: (today: LocalDate) =>
            database.read(async (db) => ({
                streaks: await readStreaks(db, today, firstWeekday),
                celebratedMilestones: await listCelebratedMilestones(db),
            })),

        saveEditedSession: (session: Session) =>
            change((tx) => saveAndQueueMilestones(tx, session)),

        /** Stores the current plan with `session`, so that a later plan does not affect its week. */
        saveEndedSession: (session: Session) =>
            change(async (tx) => {
                const plannedDayCount = await readPlannedDayCount(tx.db);
                await saveAndQueueMilestones(tx, { ...session, plannedDayCount });
            }),

        getPendingMilestone: () => database.read(findPendingMilestone),

        markCelebrated: (id: string) =>
            change(async (tx) => {
                await deletePendingMilestone(tx.db, id);
                await saveRecords(tx, 'milestone', [{ id, date: localDateOf(tx.now) }]);
            }),
    };
};
