import { isEqual, pick } from 'es-toolkit';
import { produce } from 'immer';
import type { Exercise } from '../exercises/exercise';
import { clamp } from '../fields';
import { blockOf, itemFor, STATION_DEFAULTS } from './defaults';
import { groupsOf, programmeOf, targetOf, targetsOf, type Group } from './groups';
import {
    PLAN_LIMITS,
    type Block,
    type BlockKind,
    type Programme,
    type RoutineItem,
    type SetTarget,
} from './routine';

/** A change to a routine's draft, or to the workout under way. */
export type Edit = (programme: Programme) => Programme;

interface Place {
    groups: Group[];
    group: Group;
    groupIdx: number;
    item: RoutineItem;
    itemIdx: number;
}

const at =
    (itemId: string, change: (place: Place) => void): Edit =>
    (programme) =>
        programmeOf(
            produce(groupsOf(programme), (groups) => {
                for (const [groupIdx, group] of groups.entries()) {
                    const itemIdx = group.items.findIndex(({ id }) => id === itemId);
                    const item = group.items[itemIdx];
                    if (!item) continue;
                    change({ groups, group, groupIdx, item, itemIdx });
                    return;
                }
            }),
        );

const shift = (list: unknown[], from: number, by: number) =>
    list.splice(clamp(from + by, { min: 0, max: list.length - 1 }), 0, ...list.splice(from, 1));

/** Sets that are all alike go back to being straight sets. */
export const withTargets = (item: RoutineItem, targets: SetTarget[]): RoutineItem => {
    const { reps, weightKg } = targets.findLast(({ kind }) => kind === 'work') ?? item;
    const isStraight = targets.every((target) => isEqual(target, { kind: 'work', reps, weightKg }));
    const kept = targets.slice(0, PLAN_LIMITS.sets.max);
    return { ...item, reps, weightKg, sets: kept.length, setTargets: isStraight ? null : kept };
};

/** Added sets repeat the last one. */
export const withSetCount = (item: RoutineItem, sets: number): RoutineItem => ({
    ...item,
    sets,
    setTargets:
        item.setTargets &&
        Array.from({ length: sets }, (_, setIdx) =>
            targetOf(item, Math.min(setIdx, item.sets - 1)),
        ),
});

export const addItems =
    (items: RoutineItem[]): Edit =>
    (programme) => ({
        blocks: programme.blocks,
        items: [...programme.items, ...items].slice(0, PLAN_LIMITS.items.max),
    });

export const replaceItem = (edited: RoutineItem): Edit =>
    at(edited.id, ({ item }) => Object.assign(item, edited));

export const removeItem = (itemId: string): Edit =>
    at(itemId, ({ group, itemIdx }) => group.items.splice(itemIdx, 1));

/** Moves the item's whole block, if it is in one. */
export const moveGroup = (itemId: string, by: number): Edit =>
    at(itemId, ({ groups, groupIdx }) => shift(groups, groupIdx, by));

export const moveStation = (itemId: string, by: number): Edit =>
    at(itemId, ({ group, itemIdx }) => shift(group.items, itemIdx, by));

/** In a block, this adds a round. */
export const addSet = (itemId: string): Edit =>
    at(itemId, ({ group: { block }, item }) => {
        if (block) block.rounds = clamp(block.rounds + 1, PLAN_LIMITS.rounds);
        else Object.assign(item, withSetCount(item, clamp(item.sets + 1, PLAN_LIMITS.sets)));
    });

/** Keeps the set count, and the other fields that still apply, but never the previous weight. */
export const swapExercise = (itemId: string, exercise: Exercise): Edit =>
    at(itemId, ({ item, group: { block } }) => {
        if (exercise.id === item.exerciseId) return;
        const defaultItem = itemFor(exercise, item.id);
        const hasSameMeasure =
            (item.reps === null) === (defaultItem.reps === null) &&
            (item.distanceM === null) === (defaultItem.distanceM === null);
        // Any exercise can fill a station that is done for time, as in a Tabata.
        const isTimedStation = block !== null && item.pace === 'timed' && item.reps === null;

        if (!hasSameMeasure && !isTimedStation) {
            const blockRests = block && pick(item, ['shortRestS', 'longRestS']);
            Object.assign(item, { ...defaultItem, ...blockRests, sets: item.sets });
            return;
        }
        Object.assign(item, {
            exerciseId: defaultItem.exerciseId,
            oneSided: defaultItem.oneSided,
            setTargets: item.setTargets?.map((target) => ({ ...target, weightKg: null })) ?? null,
            weightKg: null,
            note: '',
            perSideS: item.perSideS ?? (isTimedStation ? null : defaultItem.perSideS),
        });
    });

/** Leaves the item untouched if `updateTarget` changes none of its targets. */
export const updateTargets = (
    itemId: string,
    updateTarget: (target: SetTarget, setIndex: number) => SetTarget,
): Edit =>
    at(itemId, ({ item, group }) => {
        const targets = targetsOf(item, group.block);
        const updatedTargets = targets.map(updateTarget);
        if (!isEqual(targets, updatedTargets))
            Object.assign(item, withTargets(item, updatedTargets));
    });

const asStation = (item: RoutineItem, kind: BlockKind) => ({ ...item, ...STATION_DEFAULTS[kind] });

export const setBlockKind = (itemId: string, kind: BlockKind, newBlockId: string): Edit =>
    at(itemId, ({ group }) => {
        group.block = blockOf(kind, group.block?.id ?? newBlockId);
        group.items = group.items.map((item) => asStation(item, kind));
    });

/** Appends `items` to the block that contains `itemId`. */
export const addStations = (itemId: string, items: RoutineItem[]): Edit =>
    at(itemId, ({ group: { block, items: stations } }) => {
        if (block) stations.push(...items.map((item) => asStation(item, block.kind)));
    });

export const replaceBlock =
    (block: Block): Edit =>
    ({ items, blocks }) => ({
        items,
        blocks: blocks.map((other) => (other.id === block.id ? block : other)),
    });

/** Joins the next exercise or block to this one. Two single exercises make a superset. */
export const joinNext = (itemId: string, newBlockId: string): Edit =>
    at(itemId, ({ groups, group, groupIdx, item }) => {
        const [next] = groups.splice(groupIdx + 1, 1);
        if (!next) return;
        const block = group.block ??
            next.block ?? {
                ...blockOf('superset', newBlockId),
                rounds: item.sets,
                roundRestS: item.shortRestS,
            };
        group.items = [group, next].flatMap((part) =>
            part.block === block
                ? part.items
                : part.items.map((station) => asStation(station, block.kind)),
        );
        group.block = block;
    });

export const splitBlock = (itemId: string): Edit =>
    at(itemId, ({ groups, group: { block, items }, groupIdx }) => {
        if (!block) return;
        const sets = clamp(block.rounds, PLAN_LIMITS.sets);
        const alone = items.map((item) => ({
            block: null,
            items: [
                { ...withSetCount(item, sets), shortRestS: block.roundRestS ?? item.shortRestS },
            ],
        }));
        groups.splice(groupIdx, 1, ...alone);
    });
