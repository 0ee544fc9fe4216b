export type RefusalReason =
    | 'cancelled'
    | 'wrongPassword'
    | 'damaged'
    | 'newerVersion'
    | 'locked'
    | 'packageTooLarge'
    | 'tableTooLarge'
    | 'unreadable'
    | 'empty'
    | 'zipped'
    | 'notText'
    | 'unknownLayout'
    | 'openQuote';

export interface Refusal {
    status: 'refused';
    reason: RefusalReason;
    /** The row at fault, numbered as a spreadsheet would; 0 for none. */
    row: number;
}

/** Thrown from deep in a stream or a transaction, so that everything on the way up is undone. */
export class Refused extends Error {
    constructor(
        readonly reason: RefusalReason,
        readonly row = 0,
    ) {
        super(reason);
    }
}

export const orRefusal = async <T>(job: () => Promise<T>): Promise<T | Refusal> => {
    try {
        return await job();
    } catch (error) {
        if (!(error instanceof Refused)) throw error;
        return { status: 'refused', reason: error.reason, row: error.row };
    }
};
