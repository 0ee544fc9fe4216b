import { attempt } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { addEventListener, getInitialURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ByteSource } from '@src/core/bytes';
import type { Files, Folder } from '@src/ports/files';

/** Holds unfinished writes and files received from other apps. */
const STAGING = 'staging';
const SWEPT = [STAGING, 'outbox', 'DocumentPicker', 'ImagePicker', 'Camera', 'ImageManipulator'];

/** Much of expo-file-system is synchronous. This turns its throws into rejections. */
const later = <T>(job: () => T): Promise<T> => Promise.resolve().then(job);

const directoryAt = (name: string) =>
    new Directory(name === 'videos' ? Paths.document : Paths.cache, name);

const created = (folder: Folder | typeof STAGING) => {
    const directory = directoryAt(folder);
    directory.create({ idempotent: true, intermediates: true });
    return directory;
};

const existing = (folder: Folder, name: string) => {
    const file = new File(directoryAt(folder), name);
    return file.exists ? file : null;
};

const discard = (entry: File | Directory) => {
    if (entry.exists) entry.delete();
};

const sourceOf = (file: File): ByteSource => ({
    sizeBytes: file.size,
    read: (offset, length) =>
        later(() => {
            const handle = file.open(FileMode.ReadOnly);
            try {
                handle.offset = offset;
                return handle.readBytes(length);
            } finally {
                handle.close();
            }
        }),
});

const moveInto = (folder: Folder, name: string, file: File) =>
    file.move(new File(created(folder), name), { overwrite: true });

const stage = async (folder: Folder, name: string, make: (draft: File) => Promise<unknown>) => {
    const draft = new File(created(STAGING), randomUUID());
    try {
        await make(draft);
        await moveInto(folder, name, draft);
    } catch (error) {
        discard(draft);
        throw error;
    }
};

/** Copies immediately, because Android's permission to read `uri` is temporary. */
const copyReceivedFile = async (uri: string): Promise<ByteSource> => {
    const original = new File(uri);
    const copy = new File(created(STAGING), randomUUID());
    await original.copy(copy);
    // `copy` yields an empty file if the content provider uses a pipe. The legacy API streams it.
    if (copy.size === 0) await copyAsync({ from: uri, to: copy.uri });
    // On iOS, `original` is a copy in Documents/Inbox. The app may delete it, but not that directory.
    if (Platform.OS === 'ios') attempt(() => original.delete());
    return sourceOf(copy);
};

export const deviceFiles: Files = {
    open: (folder, name) =>
        later(() => {
            const file = existing(folder, name);
            return file && sourceOf(file);
        }),

    write: (folder, name, fill) =>
        stage(folder, name, async (draft) => {
            draft.create();
            const handle = draft.open(FileMode.WriteOnly);
            try {
                await fill((bytes) => later(() => handle.writeBytes(bytes)));
            } finally {
                handle.close();
            }
        }),

    // On iOS, a captured view comes as a bare path.
    adopt: async (folder, name, address) =>
        moveInto(folder, name, new File(address.replace(/^\//, 'file:///'))),

    download: (folder, name, url, signal) =>
        stage(folder, name, (draft) => File.downloadFileAsync(url, draft, { signal })),

    addressOf: (folder, name) => later(() => existing(folder, name)?.uri ?? null),

    list: (folder) =>
        later(() =>
            created(folder)
                .list()
                .filter((entry) => entry instanceof File)
                .map(({ name, size, lastModified }) => ({
                    name,
                    sizeBytes: size,
                    modifiedAt: lastModified ?? 0,
                })),
        ),

    remove: (folder, name) => later(() => existing(folder, name)?.delete()),

    clear: (folder) => later(() => discard(directoryAt(folder))),

    sweep: () => later(() => SWEPT.map(directoryAt).forEach(discard)),

    share: async (name, mimeType) =>
        shareAsync(new File(directoryAt('outbox'), name).uri, { mimeType }),

    // Unfiltered, because messengers rename files and report any type for them.
    pick: async () => {
        const asset = (await getDocumentAsync()).assets?.[0];
        return asset ? sourceOf(new File(asset.uri)) : null;
    },

    onReceive: (listener) => {
        const handleUrl = (url: string | null) => {
            if (!url || !/^(file|content):/.test(url)) return;
            copyReceivedFile(url).then(listener, () => listener(null));
        };
        void getInitialURL().then(handleUrl);
        const subscription = addEventListener('url', ({ url }) => handleUrl(url));
        return () => subscription.remove();
    },
};
