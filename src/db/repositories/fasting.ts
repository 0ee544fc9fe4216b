import { desc, eq } from 'drizzle-orm';
import { DEFAULT_FASTING_PLAN } from '@src/core/nutrition/fasting';
import { remindersForAllMoments } from '@src/core/nutrition/moments';
import type { Fast, FastingPlan, Reminder } from '@src/core/nutrition/records';
import type { Db } from '../database';
import { fastingPlans, fasts, reminders } from '../schema/nutrition';

export const readFastingPlan = async (db: Db): Promise<FastingPlan> => {
    const [plan] = await db
        .select()
        .from(fastingPlans)
        .where(eq(fastingPlans.id, DEFAULT_FASTING_PLAN.id));
    return plan ?? DEFAULT_FASTING_PLAN;
};

/** Newest first. */
export const latestFasts = (db: Db, count: number): Promise<Fast[]> =>
    db.select().from(fasts).orderBy(desc(fasts.date), desc(fasts.endedAt)).limit(count);

export const readReminders = async (db: Db): Promise<Reminder[]> =>
    remindersForAllMoments(await db.select().from(reminders));
