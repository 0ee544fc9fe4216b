import type { Sealer } from '@src/core/packages/chunks';

export interface Cipher {
    /** Fit for salts and nonces. */
    randomBytes: (length: number) => Uint8Array;
    sealerFor: (key: Uint8Array) => Promise<Sealer>;
}
