import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { TAG_BYTES } from '@src/core/packages/chunks';
import type { Cipher } from '@src/ports/cipher';

/** OpenSSL in the place of the phone's native AES. */
export const nodeCipher: Cipher = {
    randomBytes: (length) => new Uint8Array(randomBytes(length)),
    sealerFor: async (key) => ({
        seal: async (plain, { nonce, additionalData }) => {
            const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
            return Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
        },
        unseal: async (sealed, { nonce, additionalData }) => {
            const decipher = createDecipheriv('aes-256-gcm', key, nonce, {
                authTagLength: TAG_BYTES,
            });
            decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTES));
            const plain = decipher.update(sealed.subarray(0, -TAG_BYTES));
            decipher.final();
            return plain;
        },
    }),
};
