import { z } from 'zod';
import type { PurchaseVerifier } from '@server/billing/verifier';

const claimSchema = z.tuple([z.uuid(), z.coerce.number().int()]);

/** Believes any receipt of the local `Billing`, whose proof is "account id:expiry". */
export const grantingVerifier: PurchaseVerifier = {
    verify: ({ store, proof }) => {
        const claim = claimSchema.safeParse(proof.split(':')).data;
        if (store !== 'local' || !claim) return Promise.resolve({ status: 'invalid' });
        const [accountId, expiresAt] = claim;
        return Promise.resolve({ status: 'valid', purchaseId: accountId, accountId, expiresAt });
    },
};
