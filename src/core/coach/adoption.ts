import { intersection } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '../fields';
import { targetsSchema } from '../nutrition/records';
import { routineSchema, type Routine } from '../routines/routine';
import type { CoachPlan } from './plan';

/** What adopting a plan changed. It is plain data, so that undo survives a restart. */
export const adoptionSchema = z.object({
    routineIds: z.array(idSchema),
    mealPlanId: idSchema,
    /** Existing routines, each with the weekdays that it gave up. */
    displacedRoutines: z.array(routineSchema.pick({ id: true, name: true, weekdays: true })),
    addedTargets: targetsSchema,
    replacedTargets: z.array(targetsSchema),
});
export type Adoption = z.infer<typeof adoptionSchema>;

/** An earlier coach plan gives up all its weekdays. Other routines give up only those of `plan`. */
export const listDisplacedRoutines = (
    plan: CoachPlan,
    routines: readonly Routine[],
): Adoption['displacedRoutines'] => {
    const planWeekdays = plan.sessions.map(({ weekday }) => weekday);
    return routines
        .filter((routine) => !plan.sessions.some(({ id }) => id === routine.id))
        .map(({ id, name, source, weekdays }) => ({
            id,
            name,
            weekdays: source === 'coach' ? weekdays : intersection(weekdays, planWeekdays),
        }))
        .filter(({ weekdays }) => weekdays.length > 0);
};
