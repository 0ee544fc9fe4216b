import { difference, intersection, isEqual, uniq } from 'es-toolkit';
import type { Routine } from '../routines/routine';
import { groupInMap } from '../transfer/groupInMap';
import type { PackageRecords } from './manifest';

interface Terms {
    locked: boolean;
    /** Whether the package's routines get weekdays that the recipient's routines have. */
    takesWeekdays: boolean;
    now: number;
    newId: () => string;
}

const weekdaysOf = (routines: readonly Routine[]) =>
    uniq(routines.flatMap(({ weekdays }) => weekdays));

/** The recipient's routines that have a weekday the package wants, with those weekdays. */
export const weekdayClashes = (incoming: readonly Routine[], own: readonly Routine[]) => {
    const wanted = weekdaysOf(incoming);
    return own
        .map((routine) => ({ routine, weekdays: intersection(routine.weekdays, wanted) }))
        .filter(({ weekdays }) => weekdays.length > 0);
};

/** Returns the `ownRoutines` that lose a weekday to `incoming`, without those weekdays. */
export const releaseWeekdays = (
    incoming: readonly Routine[],
    ownRoutines: readonly Routine[],
    now: number,
): Routine[] =>
    weekdayClashes(incoming, ownRoutines).map(({ routine, weekdays }) => ({
        ...routine,
        weekdays: difference(routine.weekdays, weekdays),
        updatedAt: now,
    }));

/**
 * Gives each record a new id, unless the recipient has its exact twin. A coach's weekly packages
 * then share one exercise, and so one history.
 */
const renumber = <T extends { id: string; locked: boolean }>(
    incoming: readonly T[],
    own: readonly T[],
    nameOf: (record: T) => string,
    { locked, newId }: Terms,
) => {
    const namesakes = groupInMap(own, nameOf);
    const ids = new Map<string, string>();
    const added: T[] = [];
    for (const record of incoming) {
        const twin = namesakes
            .get(nameOf(record))
            ?.find((other) => isEqual(other, { ...record, id: other.id, locked }));
        const id = twin?.id ?? newId();
        ids.set(record.id, id);
        if (!twin) added.push({ ...record, id, locked });
    }
    return { ids, added };
};

/** The records to save so that a package becomes the recipient's own. */
export const adoptPackage = (
    incoming: PackageRecords,
    own: Omit<PackageRecords, 'mealPlans'>,
    terms: Terms,
) => {
    const { locked, takesWeekdays, now, newId } = terms;
    const exercises = renumber(
        incoming.customExercises,
        own.customExercises,
        ({ name }) => name,
        terms,
    );
    const recipes = renumber(incoming.recipes, own.recipes, ({ title }) => title, terms);
    const exerciseIdFor = (id: string) => exercises.ids.get(id) ?? id;
    const keptWeekdays = takesWeekdays ? [] : weekdaysOf(own.routines);

    const routines = incoming.routines.map((routine, position): Routine => {
        const blockIds = new Map(routine.blocks.map(({ id }) => [id, newId()]));
        return {
            ...routine,
            id: newId(),
            weekdays: difference(uniq(routine.weekdays), keptWeekdays),
            blocks: routine.blocks.map((block) => ({
                ...block,
                id: blockIds.get(block.id) ?? block.id,
            })),
            items: routine.items.map((item) => ({
                ...item,
                id: newId(),
                exerciseId: exerciseIdFor(item.exerciseId),
                blockId: blockIds.get(item.blockId ?? '') ?? null,
            })),
            source: 'import',
            locked,
            // Keeps the sender's order.
            createdAt: now + position,
            updatedAt: now,
        };
    });

    const mealPlans = incoming.mealPlans.map((plan) => ({
        ...plan,
        id: newId(),
        locked,
        days: plan.days.map((meals) =>
            meals.map((meal) => ({
                ...meal,
                recipeId: recipes.ids.get(meal.recipeId ?? '') ?? null,
            })),
        ),
    }));

    const records: PackageRecords = {
        routines,
        mealPlans,
        customExercises: exercises.added,
        recipes: recipes.added,
    };
    return { records, exerciseIdFor };
};
