import { difference } from 'es-toolkit';
import { deleteRecords, saveRecords, type Change } from '@src/db/records/changes';
import { recordStores, type RecordKind, type RecordOf } from '@src/db/records/kinds';

/** Restores the records that an edit changed. */
export type Revert = (tx: Change) => Promise<void>;

export interface RecordEdit<T> {
    save?: readonly T[];
    remove?: readonly string[];
}

export const editRecords = async <Kind extends RecordKind>(
    tx: Change,
    kind: Kind,
    { save = [], remove = [] }: RecordEdit<RecordOf<Kind>>,
): Promise<Revert> => {
    const savedIds = save.map(({ id }) => id);
    const previousRecords = await recordStores[kind].read(tx.db, [...savedIds, ...remove]);
    const insertedIds = difference(
        savedIds,
        previousRecords.map(({ id }) => id),
    );
    await deleteRecords(tx, kind, remove);
    await saveRecords(tx, kind, save);
    return async (revertTx) => {
        await deleteRecords(revertTx, kind, insertedIds);
        await saveRecords(revertTx, kind, previousRecords);
    };
};
