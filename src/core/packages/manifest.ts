import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { MEGABYTE } from '../bytes';
import { customExerciseSchema } from '../exercises/customExercise';
import { idSchema, instantSchema, integerIn, numberIn } from '../fields';
import { mealPlanSchema, recipeSchema } from '../nutrition/records';
import { routineSchema } from '../routines/routine';
import { settingsSchema } from '../settings';

export const CONTAINER_LIMITS = {
    manifestBytes: 8 * MEGABYTE,
    pageBytes: 64 * MEGABYTE,
    pageRecords: 200,
    videoBytes: 100 * MEGABYTE,
    videos: 5000,
    routines: 500,
    customExercises: 5000,
    recipes: 1000,
};

/** What the user chooses about a package or a backup. */
export interface Packing {
    hasVideos: boolean;
    /** `null` for none. */
    password: string | null;
}

export const VIDEO_FORMATS = ['mp4', 'mov', 'webm'] as const;

/** The bytes of each video follow the manifest, in this order. Their names never travel. */
const packedVideoSchema = z.object({
    exerciseId: idSchema,
    format: z.enum(VIDEO_FORMATS),
    sizeBytes: integerIn({ min: 1, max: CONTAINER_LIMITS.videoBytes }),
    durationS: numberIn({ min: 0, max: 15 }),
});
export type PackedVideo = z.infer<typeof packedVideoSchema>;

export const bytesOf = (videos: readonly PackedVideo[]) =>
    sumBy(videos, ({ sizeBytes }) => sizeBytes);

export const packageManifestSchema = z.object({
    routines: z.array(routineSchema).max(CONTAINER_LIMITS.routines),
    mealPlans: z.array(mealPlanSchema).max(1),
    customExercises: z.array(customExerciseSchema).max(CONTAINER_LIMITS.customExercises),
    recipes: z.array(recipeSchema).max(CONTAINER_LIMITS.recipes),
    videos: z.array(packedVideoSchema).max(CONTAINER_LIMITS.videos),
});
export type PackageManifest = z.infer<typeof packageManifestSchema>;
export type PackageRecords = Omit<PackageManifest, 'videos'>;

export const backupManifestSchema = z.object({
    createdAt: instantSchema,
    /** How many records of each kind follow the videos. */
    counts: z.record(z.string(), z.int().nonnegative()),
    settings: settingsSchema,
    hasVideos: z.boolean(),
    videos: z
        .array(packedVideoSchema.extend({ createdAt: instantSchema, locked: z.boolean() }))
        .max(CONTAINER_LIMITS.videos),
});
export type BackupManifest = z.infer<typeof backupManifestSchema>;

/** Each record is checked against the schema of its kind as it is saved. */
export const backupPageSchema = z.object({
    kind: z.string(),
    records: z.array(z.unknown()).max(CONTAINER_LIMITS.pageRecords),
});
