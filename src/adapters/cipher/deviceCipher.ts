import { equalBytes } from '@noble/ciphers/utils.js';
import { once } from 'es-toolkit';
import {
    aesDecryptAsync,
    aesEncryptAsync,
    AESEncryptionKey,
    AESSealedData,
    getRandomValues,
} from 'expo-crypto';
import { TAG_BYTES, type Sealer } from '@src/core/packages/chunks';
import type { Cipher } from '@src/ports/cipher';
import { scriptSealer } from './scriptSealer';

const randomBytes = (length: number) => getRandomValues(new Uint8Array(length));

const sealerWith = (key: AESEncryptionKey): Sealer => ({
    seal: async (plain, { nonce, additionalData }) => {
        const options = { nonce: { bytes: nonce }, additionalData };
        return (await aesEncryptAsync(plain, key, options)).ciphertext({ includeTag: true });
    },
    unseal: async (sealed, { nonce, additionalData }) => {
        const parts = AESSealedData.fromParts(nonce, sealed, TAG_BYTES);
        const plain = await aesDecryptAsync(parts, key, { additionalData });
        // Android may add zeros at the end.
        return plain.subarray(0, sealed.length - TAG_BYTES);
    },
});

const nativeSealer = (key: Uint8Array) => AESEncryptionKey.import(key).then(sealerWith);

/** Phone makers bring their own AES, and a file sealed wrongly would open nowhere else. */
const isNativeRight = once(async () => {
    const key = randomBytes(32);
    const binding = { nonce: randomBytes(12), additionalData: randomBytes(45) };
    const native = await nativeSealer(key);
    for (const plain of [new Uint8Array(0), randomBytes(100)]) {
        const expected = await scriptSealer(key).seal(plain, binding);
        if (!equalBytes(await native.seal(plain, binding), expected)) return false;
        if (!equalBytes(await native.unseal(expected, binding), plain)) return false;
    }
    return true;
});

export const deviceCipher: Cipher = {
    randomBytes,
    sealerFor: async (key) =>
        (await isNativeRight().catch(() => false)) ? nativeSealer(key) : scriptSealer(key),
};
