import type { AdGate } from '@src/ports/ai';

/** Grants at once without showing an ad. Only the dev server accepts its proofs. */
export const localAdGate: AdGate = {
    showRewarded: (ticketId) => Promise.resolve({ status: 'granted', proof: `local:${ticketId}` }),
};
