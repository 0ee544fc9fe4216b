import { eq, notInArray } from 'drizzle-orm';
import { MILESTONES, type Milestone } from '@src/core/progress/milestones';
import { putRows } from '../bulk';
import type { Db } from '../database';
import { milestones, pendingMilestones } from '../schema/progress';

const selectCelebratedIds = (db: Db) => db.select({ id: milestones.id }).from(milestones);

export const listCelebratedMilestones = (db: Db) => db.select().from(milestones);

export const insertPendingMilestones = (db: Db, reachedMilestones: readonly Milestone[]) =>
    putRows(db, pendingMilestones, reachedMilestones);

/** Skips a milestone that was celebrated before, on this phone or another. */
export const findPendingMilestone = async (db: Db): Promise<Milestone | null> => {
    const [row] = await db
        .select()
        .from(pendingMilestones)
        .where(notInArray(pendingMilestones.id, selectCelebratedIds(db)))
        .orderBy(pendingMilestones.id)
        .limit(1);
    return MILESTONES.find(({ id }) => id === row?.id) ?? null;
};

export const deletePendingMilestone = (db: Db, id: string) =>
    db.delete(pendingMilestones).where(eq(pendingMilestones.id, id));
