import { chunk } from 'es-toolkit';

// Syllables that can be said and typed in all three languages. 16 × 4 divides a byte evenly.
const CONSONANTS = 'bdfgjklmnprstvxz';
const VOWELS = 'aiou';

/** A longer passphrase is clipped in the field on a small phone, and then copied incompletely. */
export const PASSPHRASE_SYLLABLES = 9;

/** Three words such as "bakomi", from one random byte per syllable: 54 bits in all. */
export const passphraseFrom = (randomBytes: Uint8Array): string => {
    const syllables = [...randomBytes].map(
        (byte) => CONSONANTS.charAt(byte % 16) + VOWELS.charAt((byte >> 4) % 4),
    );
    return chunk(syllables, 3)
        .map((word) => word.join(''))
        .join('-');
};
