import { sum } from 'es-toolkit';
import { readChunks, type Unlocked } from '@src/core/packages/chunks';
import { readEntry, writeEntry } from '@src/core/packages/entries';
import {
    backupManifestSchema,
    bytesOf,
    CONTAINER_LIMITS,
    type BackupManifest,
    type Packing,
} from '@src/core/packages/manifest';
import { localDateOf } from '@src/core/time/localDate';
import { progressOver, type Watcher } from '@src/core/transfer/progress';
import { orRefusal, Refused } from '@src/core/transfer/refusal';
import { countRecords } from '@src/db/repositories/anyKind';
import { deleteAllImports } from '@src/db/repositories/imports';
import { putOwnVideos, takeAllOwnVideos } from '@src/db/repositories/ownVideos';
import type { ServiceContext } from '../context';
import { deleteAllBut, isKind, RECORD_EFFORT_BYTES, savePages, writePages } from './backupPages';
import { writeContainer } from './containers';
import { removeVideoFiles, storedVideos, withArrivedVideos, writeVideos } from './packedVideos';

const { manifestBytes } = CONTAINER_LIMITS;

const effortOf = ({ counts, videos }: BackupManifest) =>
    bytesOf(videos) + sum(Object.values(counts)) * RECORD_EFFORT_BYTES;

const openBackup = async (unlocked: Unlocked) => {
    const reader = await readChunks(unlocked);
    const manifest = await readEntry(reader, backupManifestSchema, manifestBytes);
    if (!Object.keys(manifest.counts).every(isKind)) throw new Refused('newerVersion');
    return { reader, manifest };
};

type BackupRequest = Packing & Pick<BackupManifest, 'settings'>;

interface RestoreRequest {
    unlocked: Unlocked;
    /** Whether what the phone has and the backup lacks is deleted. */
    removesOthers: boolean;
}

export const createBackupService = (context: ServiceContext) => {
    const { database, change, files, now } = context;

    return {
        holdings: async () => ({
            counts: await database.read(countRecords),
            videos: await storedVideos(context),
        }),

        create: ({ hasVideos, password, settings }: BackupRequest, watcher: Watcher = {}) =>
            orRefusal(() => {
                const title = `Repique backup ${localDateOf(now())}`;
                return writeContainer(
                    context,
                    { content: 'backup', title, password, watcher },
                    async (append) => {
                        const videos = hasVideos ? await storedVideos(context) : [];
                        const counts = await database.read(countRecords);
                        const manifest = backupManifestSchema.safeParse({
                            createdAt: now(),
                            counts,
                            settings,
                            hasVideos,
                            videos,
                        });
                        if (!manifest.success) throw new Refused('packageTooLarge');

                        const advance = progressOver(effortOf(manifest.data), watcher);
                        await writeEntry(append, manifest.data, manifestBytes);
                        await writeVideos(files, videos, append, advance);
                        // One turn in the queue, so that the records are all of one moment.
                        await database.read((db) => writePages(db, append, advance));
                    },
                );
            }),

        preview: async (unlocked: Unlocked) => ({
            status: 'backup' as const,
            unlocked,
            manifest: (await openBackup(unlocked)).manifest,
        }),

        restore: ({ unlocked, removesOthers }: RestoreRequest, watcher: Watcher = {}) =>
            orRefusal(async () => {
                const { reader, manifest } = await openBackup(unlocked);
                const advance = progressOver(effortOf(manifest), watcher);
                // A backup made without videos says nothing about them, so the phone's stay.
                const replacesVideos = removesOthers && manifest.hasVideos;
                const kept = replacesVideos ? [] : await storedVideos(context);

                const arrival = { reader, videos: manifest.videos, kept, advance };
                const replaced = await withArrivedVideos(context, arrival, (arrived) =>
                    change(async (tx) => {
                        const saved = await savePages(tx, reader, advance);
                        if (removesOthers) {
                            await deleteAllBut(tx, saved);
                            await deleteAllImports(tx.db);
                        }
                        const old = replacesVideos ? await takeAllOwnVideos(tx.db) : [];
                        await putOwnVideos(tx.db, arrived);
                        return old;
                    }),
                );
                await removeVideoFiles(files, replaced);
                return { status: 'restored' as const, settings: manifest.settings };
            }),
    };
};
