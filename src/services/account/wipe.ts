import { emptyAllTables, purgeDeletedRows } from '@src/db/repositories/wipe';
import type { ServiceContext } from '../context';
import { createWorkoutRunner } from '../workout/runner';

export const createWipeService = ({
    database,
    files,
    notifier,
    storage,
    resolve,
}: ServiceContext) => {
    const listeners = new Set<() => void>();

    const cancelNotifications = async () =>
        Promise.all((await notifier.pendingIds()).map((id) => notifier.cancel(id)));

    return {
        /** For whoever holds users' data in memory. Returns a function that unsubscribes. */
        onWipe: (forget: () => void) => {
            listeners.add(forget);
            return () => void listeners.delete(forget);
        },

        /** The records go last: while they are there, a wipe that failed can be asked for again. */
        wipe: async () => {
            await resolve(createWorkoutRunner).discard();
            listeners.forEach((forget) => forget());
            await Promise.all([
                storage.clear(),
                cancelNotifications(),
                files.clear('videos'),
                files.clear('clips'),
                files.sweep(),
            ]);
            await database.write(emptyAllTables);
            await database.read(purgeDeletedRows);
        },
    };
};
