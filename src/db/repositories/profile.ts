import { desc } from 'drizzle-orm';
import type { Profile } from '@src/core/profile/profile';
import type { WeightLog } from '@src/core/progress/records';
import type { Db } from '../database';
import { profiles } from '../schema/profile';
import { weightLogs } from '../schema/progress';

export const readProfile = async (db: Db): Promise<Profile | null> =>
    (await db.select().from(profiles))[0] ?? null;

export const readLatestWeight = async (db: Db): Promise<WeightLog | null> =>
    (await db.select().from(weightLogs).orderBy(desc(weightLogs.date)).limit(1))[0] ?? null;
