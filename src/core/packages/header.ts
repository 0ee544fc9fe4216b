import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, createView } from '@noble/hashes/utils.js';
import { Refused } from '../transfer/refusal';

export const CONTAINER_EXTENSION = 'repique';
export const CONTAINER_MIME_TYPE = 'application/vnd.repique';

export const FORMAT_VERSION = 1;
export const KEY_ROUNDS = { min: 10_000, written: 100_000, max: 1_000_000 };

const MAGIC = new TextEncoder().encode('REPIQUE\0');
const CONTENTS = ['package', 'backup'] as const;
const FLAGS = { encrypted: 1, noReshare: 2 };

/** Where each field starts. docs/files.md describes them. */
const AT = {
    version: 8,
    content: 10,
    flags: 11,
    rounds: 12,
    salt: 16,
    nonce: 32,
    proof: 40,
    checksum: 56,
};
export const HEADER_BYTES = 64;
export const SALT_BYTES = AT.nonce - AT.salt;
export const NONCE_PREFIX_BYTES = AT.proof - AT.nonce;

export interface Header {
    version: number;
    content: (typeof CONTENTS)[number];
    encrypted: boolean;
    noReshare: boolean;
    rounds: number;
    salt: Uint8Array;
    /** The start of every chunk's nonce. */
    nonce: Uint8Array;
}

/** The bytes that every chunk is bound to. */
export const fieldsOf = (header: Header): Uint8Array => {
    const bytes = new Uint8Array(AT.proof);
    const view = createView(bytes);
    bytes.set(MAGIC);
    view.setUint16(AT.version, header.version);
    view.setUint8(AT.content, CONTENTS.indexOf(header.content));
    view.setUint8(
        AT.flags,
        (header.encrypted ? FLAGS.encrypted : 0) | (header.noReshare ? FLAGS.noReshare : 0),
    );
    view.setUint32(AT.rounds, header.rounds);
    bytes.set(header.salt, AT.salt);
    bytes.set(header.nonce, AT.nonce);
    return bytes;
};

/** The checksum keeps a damaged salt from passing for a wrong password. */
export const encodeHeader = (header: Header, proof: Uint8Array): Uint8Array => {
    const body = concatBytes(fieldsOf(header), proof);
    return concatBytes(body, sha256(body).subarray(0, HEADER_BYTES - AT.checksum));
};

export const isContainer = (firstBytes: Uint8Array): boolean =>
    equalBytes(firstBytes.subarray(0, MAGIC.length), MAGIC);

export const decodeHeader = (bytes: Uint8Array): { header: Header; proof: Uint8Array } => {
    if (bytes.length < HEADER_BYTES) throw new Refused('damaged');
    const view = createView(bytes);
    if (view.getUint16(AT.version) > FORMAT_VERSION) throw new Refused('newerVersion');

    const flags = view.getUint8(AT.flags);
    const header: Header = {
        version: view.getUint16(AT.version),
        content: CONTENTS[view.getUint8(AT.content)] ?? 'package',
        encrypted: (flags & FLAGS.encrypted) > 0,
        noReshare: (flags & FLAGS.noReshare) > 0,
        rounds: view.getUint32(AT.rounds),
        salt: bytes.slice(AT.salt, AT.nonce),
        nonce: bytes.slice(AT.nonce, AT.proof),
    };
    const proof = bytes.slice(AT.proof, AT.checksum);
    const hasSoundRounds =
        !header.encrypted || (header.rounds >= KEY_ROUNDS.min && header.rounds <= KEY_ROUNDS.max);
    if (!hasSoundRounds || !equalBytes(encodeHeader(header, proof), bytes)) {
        throw new Refused('damaged');
    }
    return { header, proof };
};
