import { noop } from 'es-toolkit';
import type { Append } from '@src/core/bytes';
import { CHUNK_BYTES, type ChunkReader } from '@src/core/packages/chunks';
import { VIDEO_FORMATS, type PackedVideo } from '@src/core/packages/manifest';
import type { Advance } from '@src/core/transfer/progress';
import { allOwnVideos, type OwnVideo } from '@src/db/repositories/ownVideos';
import type { Files } from '@src/ports/files';
import type { ServiceContext } from '../context';

type StoredVideo = OwnVideo & PackedVideo;

/** The own videos whose files are there. A phone restored from its maker's backup may lack them. */
export const storedVideos = async ({ database, files }: ServiceContext): Promise<StoredVideo[]> => {
    const sizes = new Map((await files.list('videos')).map((file) => [file.name, file.sizeBytes]));
    return (await database.read(allOwnVideos)).flatMap((video) => {
        const sizeBytes = sizes.get(video.localUri);
        const format = VIDEO_FORMATS.find((ending) => video.localUri.endsWith(ending)) ?? 'mp4';
        return sizeBytes ? { ...video, sizeBytes, format } : [];
    });
};

export const writeVideos = async (
    files: Files,
    videos: readonly StoredVideo[],
    append: Append,
    advance: Advance,
) => {
    for (const { localUri, sizeBytes } of videos) {
        const source = await files.open('videos', localUri);
        if (source?.sizeBytes !== sizeBytes)
            throw new Error('A video changed while it was being packed.');
        for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
            const piece = await source.read(offset, CHUNK_BYTES);
            await append(piece);
            advance(piece.length);
        }
    }
};

export const removeVideoFiles = async (files: Files, videos: readonly OwnVideo[]) => {
    for (const { localUri } of videos) await files.remove('videos', localUri).catch(noop);
};

interface Arrival {
    reader: ChunkReader;
    videos: readonly (PackedVideo & Pick<OwnVideo, 'createdAt' | 'locked'>)[];
    /** The phone's videos that must stay. One that arrives for the same exercise is passed over. */
    kept: readonly OwnVideo[];
    advance: Advance;
}

/** Stores arriving videos under new names for `commit` to record. If anything fails, none stays. */
export const withArrivedVideos = async <T>(
    { files, newId }: ServiceContext,
    { reader, videos, kept, advance }: Arrival,
    commit: (arrived: OwnVideo[]) => Promise<T>,
): Promise<T> => {
    const filmed = new Set(kept.map(({ exerciseId }) => exerciseId));
    const arrived: OwnVideo[] = [];
    try {
        for (const { format, sizeBytes, ...video } of videos) {
            const copyTo = (append?: Append) =>
                reader.pipe(sizeBytes, async (piece) => {
                    await append?.(piece);
                    advance(piece.length);
                });
            if (filmed.has(video.exerciseId)) {
                await copyTo();
                continue;
            }
            const id = newId();
            await files.write('videos', `${id}.${format}`, copyTo);
            arrived.push({ ...video, id, localUri: `${id}.${format}` });
            filmed.add(video.exerciseId);
        }
        return await commit(arrived);
    } catch (error) {
        await removeVideoFiles(files, arrived);
        throw error;
    }
};

/** Deletes files that no video refers to, as an import that was killed halfway leaves. */
export const removeStrayVideos = async ({ database, files }: ServiceContext) => {
    const stored = await files.list('videos');
    const used = new Set((await database.read(allOwnVideos)).map(({ localUri }) => localUri));
    for (const { name } of stored) if (!used.has(name)) await files.remove('videos', name);
};
