import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { Append, ByteSource } from '@src/core/bytes';
import { provesKey, writeChunks, type Unlocked } from '@src/core/packages/chunks';
import {
    CONTAINER_EXTENSION,
    CONTAINER_MIME_TYPE,
    decodeHeader,
    FORMAT_VERSION,
    HEADER_BYTES,
    KEY_ROUNDS,
    NONCE_PREFIX_BYTES,
    SALT_BYTES,
    type Header,
} from '@src/core/packages/header';
import { fileNameFor } from '@src/core/transfer/fileName';
import { unlessCancelled, type Watcher } from '@src/core/transfer/progress';
import { Refused } from '@src/core/transfer/refusal';
import type { Cipher } from '@src/ports/cipher';
import type { Files } from '@src/ports/files';

/** On a phone each pause lasts a frame, so short stretches of work would double the wait. */
const WORK_BETWEEN_PAUSES_MS = 80;

/** Keyboards and pasting add spaces at the ends, and spell accents in two ways. */
const tidy = (password: string) => password.trim().normalize('NFC');

/** Without a password the key is no secret, and sealing only reveals damage. */
const keyFor = async ({ encrypted, salt, rounds }: Header, password: string | null) =>
    encrypted
        ? pbkdf2Async(sha256, tidy(password ?? ''), salt, {
              c: rounds,
              asyncTick: WORK_BETWEEN_PAUSES_MS,
          })
        : sha256(salt);

/** A file in the outbox. */
export interface ReadyFile {
    status: 'ready';
    name: string;
    mimeType: string;
}

interface ContainerRequest {
    content: Header['content'];
    title: string;
    password: string | null;
    watcher: Watcher;
}

export const writeContainer = async (
    { files, cipher }: { files: Files; cipher: Cipher },
    { content, title, password, watcher }: ContainerRequest,
    fill: (append: Append) => Promise<void>,
): Promise<ReadyFile> => {
    const encrypted = password !== null;
    const header: Header = {
        version: FORMAT_VERSION,
        content,
        encrypted,
        noReshare: encrypted && content === 'package',
        rounds: encrypted ? KEY_ROUNDS.written : 0,
        salt: cipher.randomBytes(SALT_BYTES),
        nonce: cipher.randomBytes(NONCE_PREFIX_BYTES),
    };
    const sealer = await cipher.sealerFor(await unlessCancelled(keyFor(header, password), watcher));
    const name = fileNameFor(title, CONTAINER_EXTENSION);
    await files.write('outbox', name, (append) => writeChunks(append, { header, sealer }, fill));
    return { status: 'ready', name, mimeType: CONTAINER_MIME_TYPE };
};

/** `null` when the container has a password and none was given. */
export const unlockContainer = async (
    cipher: Cipher,
    source: ByteSource,
    password: string,
    watcher: Watcher,
): Promise<Unlocked | null> => {
    const { header, proof } = decodeHeader(await source.read(0, HEADER_BYTES));
    if (header.encrypted && password === '') return null;
    const sealer = await cipher.sealerFor(await unlessCancelled(keyFor(header, password), watcher));
    if (await provesKey(proof, header, sealer)) return { source, header, sealer };
    throw new Refused(header.encrypted ? 'wrongPassword' : 'damaged');
};
