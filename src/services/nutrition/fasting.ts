import { endFast, startFast, withSchedule } from '@src/core/nutrition/fasting';
import type { Fast, FastingPlan } from '@src/core/nutrition/records';
import { latestFasts, readFastingPlan } from '@src/db/repositories/fasting';
import type { ServiceContext } from '../context';
import { editRecords, type RecordEdit, type Revert } from './editRecords';

export const createFastingService = ({ database, change, now }: ServiceContext) => {
    const updatePlan = (update: (plan: FastingPlan) => FastingPlan) =>
        change(async (tx) =>
            editRecords(tx, 'fastingPlan', { save: [update(await readFastingPlan(tx.db))] }),
        );

    return {
        getPlan: () => database.read(readFastingPlan),
        listFasts: (limit: number) => database.read((db) => latestFasts(db, limit)),
        editFasts: (edit: RecordEdit<Fast>) => change((tx) => editRecords(tx, 'fast', edit)),
        setSchedule: (fastH: number) => updatePlan((plan) => withSchedule(plan, fastH)),

        /** If a fast is already running, this moves its start. */
        startFast: (startedAt: number | 'now') =>
            updatePlan((plan) => startFast(plan, startedAt === 'now' ? now() : startedAt)),

        /** `endedAt` defaults to now. */
        endFast: (endedAt?: number) =>
            change(async (tx): Promise<Revert> => {
                const { plan, fast } = endFast(await readFastingPlan(tx.db), endedAt ?? tx.now);
                const revertPlan = await editRecords(tx, 'fastingPlan', { save: [plan] });
                const revertFast = await editRecords(tx, 'fast', { save: fast ? [fast] : [] });
                return async (revertTx) => {
                    await revertPlan(revertTx);
                    await revertFast(revertTx);
                };
            }),
    };
};
