import { concatBytes, createView } from '@noble/hashes/utils.js';
import { MEGABYTE, type Append, type ByteSource } from '../bytes';
import { Refused } from '../transfer/refusal';
import { encodeHeader, fieldsOf, HEADER_BYTES, type Header } from './header';

export const CHUNK_BYTES = MEGABYTE;
export const TAG_BYTES = 16;
const SEALED_BYTES = CHUNK_BYTES + TAG_BYTES;

export interface Binding {
    nonce: Uint8Array;
    additionalData: Uint8Array;
}

/** AES-GCM under one key. Sealed bytes are the ciphertext, then its tag. */
export interface Sealer {
    seal: (plain: Uint8Array, binding: Binding) => Promise<Uint8Array>;
    /** Rejects when the key, the bytes or the binding differ from those sealed. */
    unseal: (sealed: Uint8Array, binding: Binding) => Promise<Uint8Array>;
}

/** A container whose key is known to be right. */
export interface Unlocked {
    source: ByteSource;
    header: Header;
    sealer: Sealer;
}

export const uint32 = (value: number): Uint8Array => {
    const bytes = new Uint8Array(4);
    createView(bytes).setUint32(0, value);
    return bytes;
};

/** Ties a chunk to its header, its place and the file's end. Chunk 0 is empty, and proves the key. */
const bindingOf = (header: Header, index: number, isLast: boolean): Binding => ({
    nonce: concatBytes(header.nonce, uint32(index)),
    additionalData: concatBytes(fieldsOf(header), uint32(index), Uint8Array.of(Number(isLast))),
});

export const provesKey = (proof: Uint8Array, header: Header, sealer: Sealer): Promise<boolean> =>
    sealer.unseal(proof, bindingOf(header, 0, false)).then(
        () => true,
        () => false,
    );

/** Writes the header, then whatever `fill` appends, sealed a chunk at a time. */
export const writeChunks = async (
    appendToFile: Append,
    { header, sealer }: Omit<Unlocked, 'source'>,
    fill: (append: Append) => Promise<void>,
): Promise<void> => {
    const chunk = new Uint8Array(CHUNK_BYTES);
    let used = 0;
    let index = 0;
    const sealChunk = (isLast: boolean) => {
        const plain = used === CHUNK_BYTES ? chunk : chunk.slice(0, used);
        used = 0;
        return sealer.seal(plain, bindingOf(header, index++, isLast));
    };

    await appendToFile(encodeHeader(header, await sealChunk(false)));
    await fill(async (bytes) => {
        for (let start = 0; start < bytes.length;) {
            if (used === CHUNK_BYTES) await appendToFile(await sealChunk(false));
            const piece = bytes.subarray(start, start + CHUNK_BYTES - used);
            chunk.set(piece, used);
            used += piece.length;
            start += piece.length;
        }
    });
    await appendToFile(await sealChunk(true));
};

export interface ChunkReader {
    remainingBytes: () => number;
    /** Hands the next bytes to `append`, in pieces no larger than a chunk. */
    pipe: (length: number, append: Append) => Promise<void>;
}

/** Checks the last chunk first, so that a file cut short is refused before any preview. */
export const readChunks = async ({ source, header, sealer }: Unlocked): Promise<ChunkReader> => {
    const count = Math.max(1, Math.ceil((source.sizeBytes - HEADER_BYTES) / SEALED_BYTES));
    const unsealChunk = async (index: number) => {
        const sealed = await source.read(HEADER_BYTES + (index - 1) * SEALED_BYTES, SEALED_BYTES);
        return sealer.unseal(sealed, bindingOf(header, index, index === count)).catch(() => {
            throw new Refused('damaged');
        });
    };
    await unsealChunk(count);

    let remainingBytes = source.sizeBytes - HEADER_BYTES - count * TAG_BYTES;
    let unread: Uint8Array = new Uint8Array(0);
    let index = 0;
    return {
        remainingBytes: () => remainingBytes,
        pipe: async (length, append) => {
            if (length > remainingBytes) throw new Refused('damaged');
            remainingBytes -= length;
            for (let wanted = length; wanted > 0;) {
                if (unread.length === 0) unread = await unsealChunk(++index);
                const piece = wanted >= unread.length ? unread : unread.subarray(0, wanted);
                unread = unread.subarray(piece.length);
                wanted -= piece.length;
                await append(piece);
            }
        },
    };
};
