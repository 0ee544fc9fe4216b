import { DatabaseInUseError } from '@src/core/sql';

/** A page that is being reloaded lets go within this time. */
const PATIENCE_MS = 3000;

let isHeld = false;

/** Only one tab can open the database. The lock lasts until the tab closes. */
export const claimDatabase = (): Promise<void> =>
    new Promise((resolve, reject) => {
        if (isHeld) return resolve();
        navigator.locks
            .request('repique.db', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
                isHeld = true;
                resolve();
                return new Promise<never>(() => undefined);
            })
            .catch(() => reject(new DatabaseInUseError()));
    });
