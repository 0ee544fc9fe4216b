import { chunk, difference } from 'es-toolkit';
import type { Answers } from '@src/core/imports/conventions';
import type { Log, Sourced } from '@src/core/imports/log';
import { chosenFor, resolveNames, type Choices } from '@src/core/imports/names/resolve';
import { sessionsOf, summaryOf, withoutPresent, type ImportPlan } from '@src/core/imports/plan';
import { readLog } from '@src/core/imports/readLog';
import { suggestRoutines } from '@src/core/imports/suggestRoutines';
import type { Table } from '@src/core/imports/table';
import type { Routine } from '@src/core/routines/routine';
import { progressOver, type Watcher } from '@src/core/transfer/progress';
import { orRefusal } from '@src/core/transfer/refusal';
import type { Db } from '@src/db/database';
import { deleteRecords, saveRecords } from '@src/db/records/changes';
import { recordStores, type RecordKind, type RecordOf } from '@src/db/records/kinds';
import { allRecords, recordIds } from '@src/db/repositories/anyKind';
import * as imports from '@src/db/repositories/imports';
import type { ServiceContext } from '../context';
import { readNameIndex } from './nameIndex';

const RECORDS_PER_STEP = 250;

const recordsOf = <T>(list: readonly Sourced<T>[]) => list.map(({ record }) => record);
const idsOf = (records: readonly { id: string }[]) => records.map(({ id }) => id);

const removeDuplicates = async (db: Db, log: Log) =>
    withoutPresent(log, {
        sessions: await imports.findPossibleDuplicates(db, recordsOf(log.workouts)),
        mealIds: new Set(await recordIds(db, 'foodEntry', idsOf(recordsOf(log.meals)))),
        weighInIds: new Set(await recordIds(db, 'weightLog', idsOf(recordsOf(log.weighIns)))),
    });

export const createLogImportService = ({
    database,
    change,
    packs,
    newId,
}: Pick<ServiceContext, 'database' | 'change' | 'packs' | 'newId'>) => ({
    plan: async (table: Table, answers: Answers, watcher?: Watcher): Promise<ImportPlan> => {
        const whole = await readLog(table, answers, watcher);
        const log = await database.read((db) => removeDuplicates(db, whole));
        if (log.workouts.length === 0) return { ...log, names: [] };
        const names = resolveNames(recordsOf(log.workouts), {
            index: await readNameIndex(packs),
            customExercises: await database.read((db) => allRecords(db, 'customExercise')),
            choices: await database.read(imports.pastChoices),
        });
        return { ...log, names };
    },

    apply: (request: { plan: ImportPlan; choices: Choices }, watcher: Watcher = {}) =>
        orRefusal(() =>
            change(async (tx) => {
                const { choices } = request;
                // Sync may have brought some of it since the preview.
                const plan = { ...request.plan, ...(await removeDuplicates(tx.db, request.plan)) };
                const ownIds = new Set(await recordIds(tx.db, 'customExercise'));
                const exercises = plan.names
                    .filter((name) => chosenFor(name, choices) === name.custom.id)
                    .map(({ custom }) => custom)
                    .filter(({ id }) => !ownIds.has(id));
                const sessions = sessionsOf(plan, choices);
                const meals = recordsOf(plan.meals);
                const weighIns = recordsOf(plan.weighIns);

                const advance = progressOver(
                    [exercises, sessions, meals, weighIns].flat().length,
                    watcher,
                );
                const save = async <Kind extends RecordKind>(kind: Kind, all: RecordOf<Kind>[]) => {
                    for (const records of chunk(all, RECORDS_PER_STEP)) {
                        await saveRecords(tx, kind, records);
                        advance(records.length);
                    }
                };
                await save('customExercise', exercises);
                await save('session', sessions);
                await save('foodEntry', meals);
                await save('weightLog', weighIns);

                const id = newId();
                const summary = summaryOf(plan, choices);
                if (summary.firstDate) {
                    await imports.addImport(tx.db, {
                        id,
                        app: plan.app,
                        createdAt: tx.now,
                        summary,
                        choices,
                        sessionIds: idsOf(sessions),
                        exerciseIds: idsOf(exercises),
                        mealIds: idsOf(meals),
                        weighIns,
                    });
                }
                const routines = await allRecords(tx.db, 'routine');
                const offered = suggestRoutines(sessions, routines, { newId, now: tx.now });
                return { status: 'imported' as const, id, summary, offered };
            }),
        ),

    saveRoutines: (routines: readonly Routine[]) =>
        change((tx) => saveRecords(tx, 'routine', routines)),

    past: () => database.read(imports.pastImports),

    /** Leaves a weight that was typed over since, and an exercise that something else now uses. */
    undo: (id: string) =>
        change(async (tx) => {
            const added = await imports.takeImport(tx.db, id);
            if (!added) return;
            await deleteRecords(tx, 'session', added.sessionIds);
            await deleteRecords(tx, 'foodEntry', added.mealIds);

            const importedKg = new Map(added.weighIns.map((log) => [log.id, log.kg]));
            const weighIns = await recordStores.weightLog.read(tx.db, [...importedKg.keys()]);
            const untouched = weighIns.filter((log) => log.kg === importedKg.get(log.id));
            await deleteRecords(tx, 'weightLog', idsOf(untouched));

            const inUse = await imports.exercisesInUse(tx.db, added.exerciseIds);
            await deleteRecords(tx, 'customExercise', difference(added.exerciseIds, inUse));
        }),
});
