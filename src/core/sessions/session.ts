import { z } from 'zod';
import {
    idSchema,
    instantSchema,
    integerIn,
    localDateSchema,
    nameSchema,
    noteSchema,
    numberIn,
} from '../fields';
import { BLOCK_KINDS, programmeSchema, SET_KINDS } from '../routines/routine';

export const LOG_LIMITS = {
    reps: { min: 0, max: 100_000 },
    weightKg: { min: 0, max: 10_000 },
    durationS: { min: 0, max: 604_800 },
    distanceM: { min: 0, max: 10_000_000 },
    effort: { min: 1, max: 10 },
    setsPerExercise: 1000,
    exercises: 500,
};

const loggedSetSchema = z.object({
    kind: z.enum(SET_KINDS),
    reps: integerIn(LOG_LIMITS.reps).nullable(),
    weightKg: numberIn(LOG_LIMITS.weightKg).nullable(),
    durationS: numberIn(LOG_LIMITS.durationS).nullable(),
    distanceM: numberIn(LOG_LIMITS.distanceM).nullable(),
    /** Rating of perceived exertion. */
    effort: numberIn(LOG_LIMITS.effort).nullable(),
    note: noteSchema,
});

const loggedExerciseSchema = z.object({
    exerciseId: idSchema,
    blockId: idSchema.nullable(),
    sets: z.array(loggedSetSchema).min(1).max(LOG_LIMITS.setsPerExercise),
});

/** A session that has ended. The running or paused one is a `LiveSession`. */
export const sessionSchema = z.object({
    id: idSchema,
    routineId: idSchema.nullable(),
    name: nameSchema,
    /** The local date on which it started. */
    date: localDateSchema,
    startedAt: instantSchema,
    endedAt: instantSchema,
    /** Time trained, pauses aside. */
    durationS: integerIn(LOG_LIMITS.durationS),
    state: z.enum(['completed', 'abandoned']),
    volumeKg: z.number().nonnegative(),
    /** Only sets that were done. */
    exercises: z.array(loggedExerciseSchema).min(1).max(LOG_LIMITS.exercises),
    blocks: z
        .array(z.object({ id: idSchema, kind: z.enum(BLOCK_KINDS) }))
        .max(LOG_LIMITS.exercises),
    /** The routine as it was trained; `null` for a workout that was typed in or imported. */
    snapshot: programmeSchema.nullable(),
    note: noteSchema,
    /** Training days a week in the plan when it ended. Absent if it was typed in or imported. */
    plannedDayCount: integerIn({ min: 1, max: 7 }).optional(),
    /** Trained from a locked routine. */
    locked: z.boolean(),
});

export type LoggedSet = z.infer<typeof loggedSetSchema>;
export type LoggedExercise = z.infer<typeof loggedExerciseSchema>;
export type Session = z.infer<typeof sessionSchema>;
