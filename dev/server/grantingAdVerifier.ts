import type { AdVerifier } from '@server/ai/adVerifier';

/** Accepts the proofs of the local `AdGate`. */
export const grantingAdVerifier: AdVerifier = {
    verifyReward: ({ ticketId, proof }) => Promise.resolve(proof === `local:${ticketId}`),
};
