import { NAME_MAX_LENGTH } from '@src/core/fields';
import type { Routine } from '@src/core/routines/routine';
import { truncateText } from '@src/core/text/truncateText';
import { createNameAllocator } from '@src/core/text/uniqueNames';
import { deleteRecords, saveRecords, type Change } from '@src/db/records/changes';
import { recordStores } from '@src/db/records/kinds';
import { listRoutines } from '@src/db/repositories/routines';
import type { ServiceContext } from './context';

export type NewRoutine = Pick<Routine, 'name' | 'weekdays' | 'items' | 'blocks'> &
    Partial<Pick<Routine, 'locked' | 'source'>>;

/** Saves new `routines`, and numbers each name that another routine has. */
export const insertRoutines = async (tx: Change, routines: readonly Routine[]): Promise<void> => {
    const allocateName = createNameAllocator(await listRoutines(tx.db));
    const namedRoutines = routines.map((routine) => ({
        ...routine,
        name: allocateName(routine.name),
    }));
    await saveRecords(tx, 'routine', namedRoutines);
};

export const createRoutineService = ({ database, change, newId }: ServiceContext) => {
    const add = (drafts: NewRoutine[]) =>
        change((tx) =>
            insertRoutines(
                tx,
                drafts.map((draft, index) => ({
                    source: 'user',
                    locked: false,
                    ...draft,
                    id: newId(),
                    createdAt: tx.now + index,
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
