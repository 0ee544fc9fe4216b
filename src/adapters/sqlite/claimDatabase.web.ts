import { DatabaseInUseError } from '@src/core/sql';

const LOCK_NAME = 'repique.db';
/** A page that is being reloaded releases the lock within this time. */
const RELEASE_TIMEOUT_MS = 3000;

let isHeld = false;

/** Resolves to whether the lock was granted. A granted lock is held until the tab closes. */
const requestLock = (options: LockOptions) =>
    new Promise<boolean>((resolve) => {
        navigator.locks
            .request(LOCK_NAME, options, (lock) => {
                resolve(lock !== null);
                return new Promise<never>(() => undefined);
            })
            .catch(() => resolve(false));
    });

/** Only one tab can open the database. The first request has no timeout, which a slow start would exceed. */
export const claimDatabase = async (): Promise<void> => {
    isHeld ||= await requestLock({ ifAvailable: true });
    isHeld ||= await requestLock({ signal: AbortSignal.timeout(RELEASE_TIMEOUT_MS) });
    if (!isHeld) throw new DatabaseInUseError();
};
