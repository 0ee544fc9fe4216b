import { groupsOf, targetsOf } from '../routines/groups';
import type { Programme } from '../routines/routine';
import type { LoggedSet } from '../sessions/session';

/** An exercise's sets in each of its latest workouts, newest first. */
export type Recent = LoggedSet[][];

/** By item id. Items that repeat an exercise, such as a heavy and a light bench, take its sets in turn. */
export const recentByItem = (
    programme: Programme,
    byExercise: ReadonlyMap<string, Recent>,
): Record<string, Recent> => {
    const taken = new Map<string, number>();
    const entries = groupsOf(programme).flatMap(({ block, items }) =>
        items.map((item) => {
            const from = taken.get(item.exerciseId) ?? 0;
            const isLast =
                programme.items.findLast(({ exerciseId }) => exerciseId === item.exerciseId) ===
                item;
            const to = isLast ? Infinity : from + targetsOf(item, block).length;
            taken.set(item.exerciseId, to);
            return [
                item.id,
                (byExercise.get(item.exerciseId) ?? []).map((sets) => sets.slice(from, to)),
            ] as const;
        }),
    );
    return Object.fromEntries(entries);
};
