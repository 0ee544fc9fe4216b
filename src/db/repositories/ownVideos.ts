import { eq } from 'drizzle-orm';
import { putRows } from '../bulk';
import type { Db } from '../database';
import { ownVideos } from '../schema/videos';

export type OwnVideo = typeof ownVideos.$inferSelect;

export const allOwnVideos = (db: Db): Promise<OwnVideo[]> => db.select().from(ownVideos);

/** Replaces the row of any video that the same exercise has. */
export const putOwnVideos = (db: Db, videos: readonly OwnVideo[]) => putRows(db, ownVideos, videos);

export const takeAllOwnVideos = (db: Db): Promise<OwnVideo[]> => db.delete(ownVideos).returning();

/** Returns the deleted row, if there was one. */
export const deleteOwnVideo = (db: Db, exerciseId: string): Promise<OwnVideo[]> =>
    db.delete(ownVideos).where(eq(ownVideos.exerciseId, exerciseId)).returning();
