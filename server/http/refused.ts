import type { Refusal } from '@src/core/backend/refusal';

/** Thrown anywhere under a route, it becomes that route's answer. */
export class Refused extends Error {
    readonly refusal: Refusal;

    constructor(refusal: Refusal, cause?: unknown) {
        super(refusal.code, { cause });
        this.refusal = refusal;
    }
}
