import { concatBytes, createView } from '@noble/hashes/utils.js';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import type { Append } from '../bytes';
import { Refused } from '../transfer/refusal';
import { uint32, type ChunkReader } from './chunks';

/** An entry is its length in four bytes, then that much JSON. */
export const writeEntry = async (append: Append, value: unknown, maxBytes: number) => {
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    if (bytes.length > maxBytes) throw new Refused('packageTooLarge');
    await append(uint32(bytes.length));
    await append(bytes);
};

const take = async (reader: ChunkReader, length: number) => {
    const pieces: Uint8Array[] = [];
    await reader.pipe(length, (piece) => Promise.resolve(void pieces.push(piece)));
    return concatBytes(...pieces);
};

export const readEntry = async <T>(
    reader: ChunkReader,
    schema: z.ZodType<T>,
    maxBytes: number,
): Promise<T> => {
    const length = createView(await take(reader, 4)).getUint32(0);
    if (length > maxBytes) throw new Refused('packageTooLarge');
    const text = new TextDecoder().decode(await take(reader, length));
    const [, value] = attempt((): unknown => JSON.parse(text));
    const result = schema.safeParse(value);
    if (!result.success) throw new Refused('damaged');
    return result.data;
};
