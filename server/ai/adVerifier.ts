export interface AdReward {
    ticketId: string;
    proof: string;
}

/** Asks an ad network whether `proof` shows that the ad for `ticketId` was watched to the end. */
export interface AdVerifier {
    verifyReward: (reward: AdReward) => Promise<boolean>;
}
