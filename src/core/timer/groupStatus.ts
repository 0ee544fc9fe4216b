import type { Workout } from './liveSession';
import { groupsOf, type Group } from '../routines/groups';
import type { Phase, PlannedSet } from './plan';
import { passedSets, setOf } from './run';

export interface GroupStatus extends Group {
    /** No set of the group has been passed, so it can still be moved or removed. */
    isUpcoming: boolean;
    /** The cursor is at or before the group, so a set added to it would still be reached. */
    canAddSet: boolean;
    hasSetsLeft: boolean;
}

export const listGroupStatuses = ({ plan, session }: Workout, phase: Phase): GroupStatus[] => {
    const collectItemIds = (sets: PlannedSet[]) =>
        new Set(sets.flatMap(({ stations }) => stations.map(({ id }) => id)));
    const passedCount = passedSets(phase);
    const startedItemIds = collectItemIds(plan.sets.slice(0, passedCount));
    const unfinishedItemIds = collectItemIds(plan.sets.slice(passedCount));
    const currentItemId = setOf(plan, phase)?.item.id;

    return groupsOf(session.programme).map((group) => ({
        ...group,
        isUpcoming: !group.items.some(({ id }) => startedItemIds.has(id)),
        canAddSet:
            group.block?.kind !== 'amrap' &&
            group.items.some(({ id }) => id === currentItemId || unfinishedItemIds.has(id)),
        hasSetsLeft: group.items.some(({ id }) => unfinishedItemIds.has(id)),
    }));
};
