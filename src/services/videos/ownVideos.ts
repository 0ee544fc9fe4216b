import { MAX_RECORDING_S, type PlayableVideo, type Recording } from '@src/core/clips/ownVideo';
import { allOwnVideos, deleteOwnVideo, putOwnVideos } from '@src/db/repositories/ownVideos';
import type { ServiceContext } from '../context';
import { removeVideoFiles } from '../transfer/packedVideos';

export const createOwnVideoService = ({ database, files, newId, now }: ServiceContext) => ({
    /** By exercise id. Omits rows without a file, as a system backup restores them. */
    listVideos: async (): Promise<ReadonlyMap<string, PlayableVideo>> => {
        const videos = new Map<string, PlayableVideo>();
        for (const row of await database.read(allOwnVideos)) {
            const uri = await files.addressOf('videos', row.localUri);
            if (uri) videos.set(row.exerciseId, { ...row, uri });
        }
        return videos;
    },

    /** Stores the file without a row. A draft that is never saved is deleted at the next launch. */
    createDraft: async (exerciseId: string, recording: Recording): Promise<PlayableVideo> => {
        const id = newId();
        const localUri = `${id}.${recording.format}`;
        await files.adopt('videos', localUri, recording.uri);
        const uri = await files.addressOf('videos', localUri);
        if (!uri) throw new Error(`The recording at ${recording.uri} is empty.`);
        const durationS = Math.min(recording.durationS, MAX_RECORDING_S);
        return { id, exerciseId, localUri, uri, durationS, createdAt: now() };
    },

    /** Deletes the file, unless the draft has been saved. */
    discardDraft: async (draft: PlayableVideo) => {
        const rows = await database.read(allOwnVideos);
        if (!rows.some(({ id }) => id === draft.id)) await files.remove('videos', draft.localUri);
    },

    /** The file of the exercise's previous video is deleted only after the commit. */
    saveDraft: async (draft: PlayableVideo) => {
        const previousRows = await database.write(async (db) => {
            const deletedRows = await deleteOwnVideo(db, draft.exerciseId);
            await putOwnVideos(db, [{ ...draft, locked: false }]);
            return deletedRows;
        });
        await removeVideoFiles(
            files,
            previousRows.filter(({ id }) => id !== draft.id),
        );
    },

    deleteVideo: async (exerciseId: string) => {
        const deletedRows = await database.write((db) => deleteOwnVideo(db, exerciseId));
        await removeVideoFiles(files, deletedRows);
    },
});
