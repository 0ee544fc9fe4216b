import { gcm } from '@noble/ciphers/aes.js';
import type { Binding, Sealer } from '@src/core/packages/chunks';

/** AES-GCM in JavaScript: right everywhere, but slow on a phone. */
export const scriptSealer = (key: Uint8Array): Sealer => {
    const bound = ({ nonce, additionalData }: Binding) =>
        Promise.resolve(gcm(key, nonce, additionalData));
    return {
        seal: async (plain, binding) => (await bound(binding)).encrypt(plain),
        unseal: async (sealed, binding) => (await bound(binding)).decrypt(sealed),
    };
};
