import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { foldText } from '../text/foldText';

/** Anything but a digit or a letter of any script. */
const BETWEEN_WORDS = /[^a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/;

export const wordsIn = (text: string): string[] =>
    foldText(text).split(BETWEEN_WORDS).filter(Boolean);

/** The same for all spellings that differ only in case, accents, spacing or punctuation. */
export const plainly = (text: string): string => wordsIn(text).join(' ');

/** Stands for a name inside an id, which outlives its record and so must not give the name away. */
export const fingerprint = (name: string): string =>
    bytesToHex(sha256(utf8ToBytes(plainly(name) || name))).slice(0, 16);

/** Looks a text up among lists of its spellings, each separated by commas. */
export const glossary = <Meaning>(entries: readonly (readonly [Meaning, string])[]) => {
    const meanings = new Map(
        entries.flatMap(([meaning, spellings]) =>
            spellings.split(', ').map((spelling) => [spelling, meaning] as const),
        ),
    );
    return (text: string): Meaning | undefined => meanings.get(plainly(text));
};
