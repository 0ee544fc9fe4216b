import { NAME_MAX_LENGTH } from '@src/core/fields';
import type { Routine } from '@src/core/routines/routine';
import { truncateText } from '@src/core/text/truncateText';
import { deleteRecords, saveRecords } from '@src/db/records/changes';
import { recordStores } from '@src/db/records/kinds';
import { listRoutines } from '@src/db/repositories/routines';
import type { ServiceContext } from './context';

export type NewRoutine = Pick<Routine, 'name' | 'weekdays' | 'items' | 'blocks'> &
    Partial<Pick<Routine, 'locked' | 'source'>>;

export const createRoutineService = ({ database, change, newId }: ServiceContext) => {
    const add = (drafts: NewRoutine[]) =>
        change((tx) =>
            saveRecords(
                tx,
                'routine',
                drafts.map((draft, position) => ({
                    source: 'user',
                    locked: false,
                    ...draft,
                    id: newId(),
                    createdAt: tx.now + position,
                    updatedAt: tx.now,
                })),
            ),
        );

    return {
        list: () => database.read(listRoutines),
        add,
        /** Applies to the stored routine, or to the given one if another phone deleted it meanwhile. */
        update: ({
            routine,
            edit,
        }: {
            routine: Routine;
            edit: (stored: Routine) => Partial<NewRoutine>;
        }) =>
            change(async (tx) => {
                const [stored = routine] = await recordStores.routine.read(tx.db, [routine.id]);
                await saveRecords(tx, 'routine', [
                    { ...stored, ...edit(stored), locked: stored.locked, updatedAt: tx.now },
                ]);
            }),
        /** The copy keeps the lock, but takes no weekday from the original. */
        duplicate: ({ routine, name }: { routine: Routine; name: string }) =>
            add([{ ...routine, name: truncateText(name, NAME_MAX_LENGTH), weekdays: [] }]),
        remove: (id: string) => change((tx) => deleteRecords(tx, 'routine', [id])),
    };
};
