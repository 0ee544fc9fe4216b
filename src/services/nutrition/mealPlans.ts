import type { MealPlan } from '@src/core/nutrition/records';
import { createNameAllocator } from '@src/core/text/uniqueNames';
import type { Change } from '@src/db/records/changes';
import { listMealPlans, findActiveMealPlan } from '@src/db/repositories/kitchen';
import type { ServiceContext } from '../context';
import { editRecords, type RecordEdit, type Revert } from './editRecords';

/**
 * Saves `plan` with the highest `chosenAt`, even if another device's clock is ahead. Its name is
 * numbered if another plan has it.
 */
export const activateMealPlan = async (
    tx: Change,
    plan: Omit<MealPlan, 'chosenAt'>,
): Promise<Revert> => {
    const activePlan = await findActiveMealPlan(tx.db);
    const chosenAt = Math.max(tx.now, (activePlan?.chosenAt ?? 0) + 1);
    const otherPlans = (await listMealPlans(tx.db)).filter(({ id }) => id !== plan.id);
    const allocateName = createNameAllocator(otherPlans);
    return editRecords(tx, 'mealPlan', {
        save: [{ ...plan, name: allocateName(plan.name), chosenAt }],
    });
};

export const createMealPlanService = ({ database, change }: ServiceContext) => ({
    getActivePlan: () => database.read(findActiveMealPlan),
    listPlans: () => database.read(listMealPlans),
    activatePlan: (plan: Omit<MealPlan, 'chosenAt'>) => change((tx) => activateMealPlan(tx, plan)),
    editPlans: (edit: RecordEdit<MealPlan>) => change((tx) => editRecords(tx, 'mealPlan', edit)),

    /** Reads and writes in one transaction, so rapid updates do not overwrite each other. */
    updateActivePlan: (update: (plan: MealPlan) => MealPlan) =>
        change(async (tx) => {
            const plan = await findActiveMealPlan(tx.db);
            return editRecords(tx, 'mealPlan', { save: plan ? [update(plan)] : [] });
        }),
});
