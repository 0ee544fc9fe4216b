import { adoptPackage, releaseWeekdays, weekdayClashes } from '@src/core/packages/adopt';
import { readChunks, type Unlocked } from '@src/core/packages/chunks';
import { readEntry, writeEntry } from '@src/core/packages/entries';
import { exerciseIdsOf, gatherPackage, shareObstacleOf } from '@src/core/packages/gather';
import {
    bytesOf,
    CONTAINER_LIMITS,
    packageManifestSchema,
    type PackageRecords,
    type Packing,
} from '@src/core/packages/manifest';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import { progressOver, type Watcher } from '@src/core/transfer/progress';
import { orRefusal, Refused } from '@src/core/transfer/refusal';
import type { Db } from '@src/db/database';
import { saveRecords } from '@src/db/records/changes';
import { allRecords } from '@src/db/repositories/anyKind';
import { listMealPlans, allRecipes } from '@src/db/repositories/kitchen';
import { putOwnVideos } from '@src/db/repositories/ownVideos';
import type { ServiceContext } from '../context';
import { activateMealPlan } from '../nutrition/mealPlans';
import { insertRoutines } from '../routines';
import { writeContainer } from './containers';
import { readNameIndex } from './nameIndex';
import { storedVideos, withArrivedVideos, writeVideos } from './packedVideos';

interface PackageRequest extends Packing {
    routineIds: readonly string[];
    hasMealPlan: boolean;
}

/** The only meal plan on offer is the one in use. */
const readOwn = async (db: Db): Promise<PackageRecords> => ({
    routines: (await allRecords(db, 'routine')).sort((a, b) => a.createdAt - b.createdAt),
    customExercises: await allRecords(db, 'customExercise'),
    mealPlans: (await listMealPlans(db)).slice(0, 1),
    recipes: await allRecipes(db),
});

const openPackage = async (unlocked: Unlocked) => {
    const reader = await readChunks(unlocked);
    const manifest = await readEntry(reader, packageManifestSchema, CONTAINER_LIMITS.manifestBytes);
    if (reader.remainingBytes() !== bytesOf(manifest.videos)) throw new Refused('damaged');
    return { reader, manifest, locked: unlocked.header.encrypted || unlocked.header.noReshare };
};

export const createPackageService = (context: ServiceContext) => {
    const { database, change, files, packs, now, newId } = context;
    const shareableVideos = async () =>
        (await storedVideos(context)).filter(({ locked }) => !locked);

    return {
        offer: async () => {
            const { routines, customExercises, mealPlans } = await database.read(readOwn);
            return {
                routines: routines.map((routine) => ({
                    ...routine,
                    obstacle: shareObstacleOf(routine, customExercises),
                })),
                mealPlan: mealPlans[0] ?? null,
                videos: await shareableVideos(),
            };
        },

        create: (
            { routineIds, hasMealPlan, hasVideos, password }: PackageRequest,
            watcher: Watcher = {},
        ) =>
            orRefusal(async () => {
                const own = await database.read(readOwn);
                const records = gatherPackage({
                    ...own,
                    routines: own.routines.filter(({ id }) => routineIds.includes(id)),
                    mealPlans: hasMealPlan ? own.mealPlans : [],
                });
                const filmed = exerciseIdsOf(hasVideos ? records.routines : []);
                const videos = (await shareableVideos()).filter(({ exerciseId }) =>
                    filmed.has(exerciseId),
                );
                const manifest = packageManifestSchema.safeParse({ ...records, videos });
                if (!manifest.success) throw new Refused('packageTooLarge');

                const title = [...records.routines, ...records.mealPlans]
                    .map(({ name }) => name)
                    .join(' ');
                const advance = progressOver(bytesOf(videos), watcher);
                return writeContainer(
                    context,
                    { content: 'package', title, password, watcher },
                    async (append) => {
                        await writeEntry(append, manifest.data, CONTAINER_LIMITS.manifestBytes);
                        advance(0);
                        await writeVideos(files, videos, append, advance);
                    },
                );
            }),

        preview: async (unlocked: Unlocked) => {
            const { manifest, locked } = await openPackage(unlocked);
            const unknownIds = exerciseIdsOf(manifest.routines);
            unknownIds.delete(INTERVAL_EXERCISE_ID);
            const { exercises } = await readNameIndex(packs);
            for (const { id } of [...exercises, ...manifest.customExercises]) unknownIds.delete(id);
            // The catalogue only ever grows, so the sender's must be newer.
            if (unknownIds.size > 0) throw new Refused('newerVersion');

            const { routines, mealPlans } = await database.read(readOwn);
            const clashes = weekdayClashes(manifest.routines, routines);
            return {
                status: 'package' as const,
                unlocked,
                manifest,
                locked,
                clashes,
                hasOwnPlan: mealPlans.length > 0,
            };
        },

        adopt: (
            { unlocked, takesWeekdays }: { unlocked: Unlocked; takesWeekdays: boolean },
            watcher: Watcher = {},
        ) =>
            orRefusal(async () => {
                const { reader, manifest, locked } = await openPackage(unlocked);
                const terms = { locked, takesWeekdays, now: now(), newId };
                const { records, exerciseIdFor } = adoptPackage(
                    manifest,
                    await database.read(readOwn),
                    terms,
                );
                const videos = manifest.videos.map((video) => ({
                    ...video,
                    exerciseId: exerciseIdFor(video.exerciseId),
                    createdAt: terms.now,
                    locked,
                }));
                const advance = progressOver(bytesOf(videos), watcher);
                const kept = await storedVideos(context);

                return withArrivedVideos(context, { reader, videos, kept, advance }, (arrived) =>
                    change(async (tx) => {
                        if (takesWeekdays) {
                            // Read again, because sync may have changed them while videos were copied.
                            const ownRoutines = await allRecords(tx.db, 'routine');
                            await saveRecords(
                                tx,
                                'routine',
                                releaseWeekdays(records.routines, ownRoutines, tx.now),
                            );
                        }
                        await saveRecords(tx, 'customExercise', records.customExercises);
                        await insertRoutines(tx, records.routines);
                        await saveRecords(tx, 'recipe', records.recipes);
                        for (const plan of records.mealPlans) await activateMealPlan(tx, plan);
                        await putOwnVideos(tx.db, arrived);
                        advance(0);
                        return {
                            status: 'adopted' as const,
                            videosPassedOver: videos.length - arrived.length,
                        };
                    }),
                );
            }),
    };
};
