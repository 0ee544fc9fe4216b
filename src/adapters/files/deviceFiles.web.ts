/// <reference lib="dom.asynciterable" />
import { getDocumentAsync } from 'expo-document-picker';
import { sourceOfBlob } from '@src/core/bytes';
import type { Files, Folder, StoredFile } from '@src/ports/files';

/** One address per file, so that a player's source stays the same from one render to the next. */
const addresses = new Map<string, string>();

const forgetAddress = (folder: Folder, name: string) => {
    URL.revokeObjectURL(addresses.get(`${folder}/${name}`) ?? '');
    addresses.delete(`${folder}/${name}`);
};

const directoryOf = async (folder: Folder) =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });

const nullIfMissing = (error: unknown) => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
};

/** A file stays empty until its first write closes, so an empty one counts as missing. */
const existing = async (folder: Folder, name: string) => {
    const file = await (
        await directoryOf(folder)
    )
        .getFileHandle(name)
        .then((handle) => handle.getFile())
        .catch(nullIfMissing);
    return file?.size ? file : null;
};

const namesIn = async (folder: Folder) => {
    const names: string[] = [];
    for await (const name of (await directoryOf(folder)).keys()) names.push(name);
    // Chromium lists its own copy of a file that is being written.
    return names.filter((name) => !name.endsWith('.crswap'));
};

const remove: Files['remove'] = async (folder, name) => {
    forgetAddress(folder, name);
    await (await directoryOf(folder)).removeEntry(name).catch(nullIfMissing);
};

const clear: Files['clear'] = async (folder) => {
    for (const name of await namesIn(folder)) await remove(folder, name);
};

const write: Files['write'] = async (folder, name, fill) => {
    const handle = await (await directoryOf(folder)).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    try {
        await fill((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>));
        await stream.close();
        forgetAddress(folder, name);
    } catch (error) {
        await stream.abort();
        if (!(await existing(folder, name))) await remove(folder, name);
        throw error;
    }
};

const download: Files['download'] = async (folder, name, url, signal) => {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`The download was answered with ${response.status}.`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    await write(folder, name, (append) => append(bytes));
};

const addressOf: Files['addressOf'] = async (folder, name) => {
    const file = await existing(folder, name);
    if (!file) return null;
    const address = addresses.get(`${folder}/${name}`) ?? URL.createObjectURL(file);
    addresses.set(`${folder}/${name}`, address);
    return address;
};

/** Keeps files in the origin's private file system. Sharing downloads, and dropping a file opens it. */
export const deviceFiles: Files = {
    write,
    download,
    adopt: download,
    addressOf,
    remove,
    clear,
    sweep: () => clear('outbox'),

    open: async (folder, name) => {
        const file = await existing(folder, name);
        return file && sourceOfBlob(file);
    },

    list: async (folder) => {
        const stored: StoredFile[] = [];
        for (const name of await namesIn(folder)) {
            const file = await existing(folder, name);
            if (file) stored.push({ name, sizeBytes: file.size, modifiedAt: file.lastModified });
        }
        return stored;
    },

    share: async (name) => {
        const href = await addressOf('outbox', name);
        if (!href) throw new Error(`${name} is not in the outbox.`);
        Object.assign(document.createElement('a'), { href, download: name }).click();
    },

    pick: async () => {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        return file ? sourceOfBlob(file) : null;
    },

    onReceive: (listener) => {
        const subscription = new AbortController();
        const handle = (event: DragEvent) => {
            if (!event.dataTransfer?.types.includes('Files')) return;
            event.preventDefault();
            const file = event.dataTransfer.files[0];
            if (file && event.type === 'drop') listener(sourceOfBlob(file));
        };
        window.addEventListener('dragover', handle, { signal: subscription.signal });
        window.addEventListener('drop', handle, { signal: subscription.signal });
        return () => subscription.abort();
    },
};
