import { between, desc, eq, or } from 'drizzle-orm';
import { maxBy, minBy } from 'es-toolkit';
import type { Workout } from '@src/core/imports/log';
import type { Choices } from '@src/core/imports/names/resolve';
import { exerciseIdsOf } from '@src/core/packages/gather';
import { MINUTE_MS } from '@src/core/time/localDate';
import { isAmong } from '../bulk';
import type { Db } from '../database';
import { imports } from '../schema/imports';
import { routines, sessionExercises, sessions } from '../schema/training';
import { ownVideos } from '../schema/videos';

/** The sessions that share an id with one of `workouts`, or start within their time span. */
export const findPossibleDuplicates = async (db: Db, workouts: readonly Workout[]) => {
    const first = minBy(workouts, ({ startedAt }) => startedAt);
    const last = maxBy(workouts, ({ startedAt }) => startedAt);
    if (!first || !last) return [];
    const workoutIds = workouts.map(({ id }) => id);
    return db
        .select({ id: sessions.id, startedAt: sessions.startedAt, volumeKg: sessions.volumeKg })
        .from(sessions)
        .where(
            or(
                isAmong(sessions.id, workoutIds),
                between(
                    sessions.startedAt,
                    first.startedAt - MINUTE_MS,
                    last.startedAt + MINUTE_MS,
                ),
            ),
        );
};

export const addImport = (db: Db, row: typeof imports.$inferInsert) =>
    db.insert(imports).values(row);

export const takeImport = async (db: Db, id: string) =>
    (await db.delete(imports).where(eq(imports.id, id)).returning())[0];

export const deleteAllImports = (db: Db) => db.delete(imports);

/** The latest comes first. */
export const pastImports = (db: Db) => {
    const { id, app, createdAt, summary } = imports;
    return db.select({ id, app, createdAt, summary }).from(imports).orderBy(desc(createdAt));
};

export const pastChoices = async (db: Db): Promise<Choices> => {
    const rows = await db
        .select({ choices: imports.choices })
        .from(imports)
        .orderBy(imports.createdAt);
    return Object.fromEntries(rows.flatMap(({ choices }) => Object.entries(choices)));
};

/** Those of some exercises that a workout, a routine or a video needs. */
export const exercisesInUse = async (db: Db, ids: readonly string[]): Promise<string[]> => {
    const trained = await db
        .selectDistinct({ id: sessionExercises.exerciseId })
        .from(sessionExercises)
        .where(isAmong(sessionExercises.exerciseId, ids));
    const filmed = await db.select({ id: ownVideos.exerciseId }).from(ownVideos);
    const used = exerciseIdsOf(await db.select().from(routines));
    for (const { id } of [...trained, ...filmed]) used.add(id);
    return ids.filter((id) => used.has(id));
};
