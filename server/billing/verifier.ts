import type { Receipt } from '@src/core/account/account';

export type Verdict =
    | {
          status: 'valid';
          /** The same through every renewal. */
          purchaseId: string;
          expiresAt: number;
          /** The account that the app named to the store when buying. */
          accountId: string;
      }
    | { status: 'invalid' }
    | { status: 'unavailable' };

/** Asks an app store whether a receipt is a true purchase of Pro, and until when. */
export interface PurchaseVerifier {
    verify: (receipt: Receipt) => Promise<Verdict>;
}
