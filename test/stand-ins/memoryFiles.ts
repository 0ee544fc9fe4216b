import type { ByteSource } from '@src/core/bytes';
import type { Files, Folder } from '@src/ports/files';

export const sourceOf = (content: Uint8Array | string): ByteSource => {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return {
        sizeBytes: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    };
};

/** Files kept in maps. `remote` holds what `adopt` and `download` can find, by address. */
export const memoryFiles = () => {
    const folders: Record<Folder, Map<string, Uint8Array>> = {
        videos: new Map(),
        clips: new Map(),
        outbox: new Map(),
    };
    const remote = new Map<string, Uint8Array>();
    const shared: { name: string; mimeType: string; bytes: Uint8Array }[] = [];

    const fetchInto = async (folder: Folder, name: string, address: string) => {
        const bytes = remote.get(address);
        if (!bytes) throw new Error(`Nothing is at ${address}.`);
        folders[folder].set(name, bytes);
    };

    const files: Files = {
        open: async (folder, name) => {
            const bytes = folders[folder].get(name);
            return bytes ? sourceOf(bytes) : null;
        },
        write: async (folder, name, fill) => {
            const pieces: Buffer[] = [];
            await fill(async (bytes) => void pieces.push(Buffer.from(bytes)));
            folders[folder].set(name, new Uint8Array(Buffer.concat(pieces)));
        },
        adopt: fetchInto,
        download: fetchInto,
        addressOf: async (folder, name) =>
            folders[folder].has(name) ? `memory:${folder}/${name}` : null,
        list: async (folder) =>
            [...folders[folder]].map(([name, bytes], position) => ({
                name,
                sizeBytes: bytes.length,
                modifiedAt: position,
            })),
        remove: async (folder, name) => void folders[folder].delete(name),
        clear: async (folder) => folders[folder].clear(),
        sweep: async () => folders.outbox.clear(),
        share: async (name, mimeType) =>
            void shared.push({ name, mimeType, bytes: folders.outbox.get(name)! }),
        pick: async () => null,
        onReceive: () => () => undefined,
    };

    return { ...files, folders, remote, shared };
};
