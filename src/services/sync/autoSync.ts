import { debounce, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { SyncProgress } from '@src/core/sync/rules';
import { storeUnread } from '@src/db/repositories/syncInbox';
import { countUnsynced, hasWaitingChanges, readSyncState } from '@src/db/repositories/syncState';
import type { CallBackend } from '@src/ports/account';
import { createAccountStore, type AccountState } from '../account/store';
import { createSyncStore } from './activity';
import { createBackendService } from '../account/backend';
import { createPlanService } from '../account/plan';
import type { ServiceContext } from '../context';
import { syncOnce } from './syncOnce';

const AFTER_CHANGE_MS = 1500;
const FIRST_RETRY_MS = 5000;
/** The longest wait between syncs while the app is in view. */
const POLL_MS = 5 * 60_000;

const syncingId = ({ account, token }: AccountState) =>
    token && account?.plan === 'pro' ? account.id : null;

export const createSyncService = ({ database, device, now, resolve }: ServiceContext) => {
    const accounts = resolve(createAccountStore);
    const activity = resolve(createSyncStore);
    const backend = resolve(createBackendService);
    const oneAtATime = pLimit(1);
    let waiting: Promise<void> | null = null;
    let hasRetriedUnread = false;

    const exchangeAs = async (ownerId: string) => {
        const isJoining = await database.write(async (db) => {
            if (!hasRetriedUnread) await storeUnread(db);
            return (await readSyncState(db))?.isJoining;
        });
        hasRetriedUnread = true;

        const isCurrent = () => syncingId(accounts.getState()) === ownerId;
        const call: CallBackend = async (endpoint, input) =>
            isCurrent()
                ? backend.call(endpoint, input, { isBackground: true })
                : { status: 'signedOut' };

        let isRestoring = isJoining;
        const onProgress = (progress: SyncProgress) => {
            if (!isCurrent()) return;
            const isDone = progress.share === 1;
            activity.setState({ progress });
            if (isRestoring && progress.records > 0)
                activity.setState({ restore: { share: progress.share, isDone } });
            isRestoring &&= !isDone;
        };

        const { status } = await syncOnce({ database, call, now, ownerId, onProgress });
        return status === 'ok' || status === 'disowned' || !isCurrent() ? null : status;
    };

    const run = async () => {
        waiting = null;
        await backend.loaded;
        const ownerId = syncingId(accounts.getState());
        if (!ownerId) return;
        activity.setState({ isRunning: true });
        const failure = await exchangeAs(ownerId).catch(() => 'storage' as const);
        activity.setState({ isRunning: false, progress: null, failure });
    };

    /** However often it is called during a sync, one more follows. */
    const syncNow = () => (waiting ??= oneAtATime(run));
    const sync = () => void syncNow();

    // Sync goes first, so that the end of Pro is met as a 402 and explained on the paywall.
    const syncAndRefreshPlan = () => {
        if (device.isOnline.get())
            syncNow().then(resolve(createPlanService).refreshPlan).catch(noop);
    };

    /** Syncs after changes, on foreground and on reconnect. Returns a function that stops it. */
    const start = () => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        let failures = 0;
        const syncChanges = debounce(() => {
            database.read(hasWaitingChanges).then((hasChanges) => {
                if (hasChanges && !activity.getState().failure) sync();
            }, noop);
        }, AFTER_CHANGE_MS);

        const stops = [
            database.onChange(
                (tables) => tables.has('stamps') && syncingId(accounts.getState()) && syncChanges(),
            ),
            device.isOnline.subscribe(syncAndRefreshPlan),
            // Timers stop in the background, so what is waiting leaves at once.
            device.isForeground.subscribe(() =>
                device.isForeground.get() ? syncAndRefreshPlan() : syncChanges.flush(),
            ),
            accounts.subscribe((state, before) => {
                if (!before.isLoaded || syncingId(state) === syncingId(before)) return;
                activity.setState({ failure: null, restore: null });
                sync();
            }),
            activity.subscribe(({ isRunning, failure }, before) => {
                if (isRunning || !before.isRunning) return;
                failures = failure ? failures + 1 : 0;
                const waitMs = failure ? FIRST_RETRY_MS * 2 ** (failures - 1) : POLL_MS;
                clearTimeout(timer);
                timer = setTimeout(
                    () => device.isForeground.get() && sync(),
                    Math.min(waitMs, POLL_MS),
                );
            }),
            () => clearTimeout(timer),
            () => syncChanges.cancel(),
        ];
        syncAndRefreshPlan();
        return () => stops.forEach((stop) => stop());
    };

    const summary = () =>
        database.read(async (db) => {
            const state = await readSyncState(db);
            return {
                ...(await countUnsynced(db)),
                hasOwner: !!state,
                syncedAt: state?.syncedAt ?? null,
            };
        });

    return { start, syncNow, summary };
};
