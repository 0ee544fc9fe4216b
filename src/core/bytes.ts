export const MEGABYTE = 1024 * 1024;

/** A file that is read a piece at a time, so that it never has to fit in memory. */
export interface ByteSource {
    sizeBytes: number;
    /** Gives fewer bytes than asked for only at the end. */
    read: (offset: number, length: number) => Promise<Uint8Array>;
}

/** Adds to the end of a file. Once it resolves, the caller may reuse the bytes. */
export type Append = (bytes: Uint8Array) => Promise<void>;

interface Sliceable {
    size: number;
    slice: (start: number, end: number) => { arrayBuffer: () => Promise<ArrayBuffer> };
}

export const sourceOfBlob = (blob: Sliceable): ByteSource => ({
    sizeBytes: blob.size,
    read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});
