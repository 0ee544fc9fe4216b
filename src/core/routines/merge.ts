import { isEqual, pick, pickBy } from 'es-toolkit';
import { groupsOf, programmeOf } from './groups';
import type { Programme, RoutineItem } from './routine';

/** A copy of a programme, as it was taken and after it was edited. */
export interface ProgrammeChange {
    base: Programme;
    edited: Programme;
}

/** Merged as a unit, because `setTargets` must agree with the other three. */
const TARGET_FIELDS = ['sets', 'reps', 'weightKg', 'setTargets'] as const;

const findById = <Entry extends { id: string }>(entries: Entry[], id: string) =>
    entries.find((entry) => entry.id === id);

/** The fields of `edited` that differ from those of `base`. */
export const pickChangedFields = <Fields extends object>(base: Fields, edited: Fields) =>
    pickBy(edited, (value, key) => !isEqual(value, base[key as keyof Fields]));

const mergeItem = (base: RoutineItem, edited: RoutineItem, stored: RoutineItem): RoutineItem => {
    // One exercise's weights and times never apply to another.
    if (edited.exerciseId !== base.exerciseId) return edited;
    if (stored.exerciseId !== base.exerciseId) return stored;
    const changedFields = pickChangedFields(base, edited);
    const hasNewTargets = TARGET_FIELDS.some((field) => field in changedFields);
    return { ...stored, ...changedFields, ...(hasNewTargets && pick(edited, TARGET_FIELDS)) };
};

/** Returns `undefined` if either side removed the item. */
const mergeItemById = ({ base, edited }: ProgrammeChange, stored: Programme, itemId: string) => {
    const baseItem = findById(base.items, itemId);
    const editedItem = findById(edited.items, itemId);
    const storedItem = findById(stored.items, itemId);
    if (!baseItem) return editedItem ?? storedItem;
    return editedItem && storedItem && mergeItem(baseItem, editedItem, storedItem);
};

/** Whether `edited` reorders or regroups `base`, beyond removing items and appending single ones. */
const hasNewLayout = ({ base, edited }: ProgrammeChange) => {
    const keptSlots = base.items
        .filter(({ id }) => findById(edited.items, id))
        .map(({ id, blockId }) => ({ id, blockId }));
    const appendedSlots = edited.items
        .filter(({ id }) => !findById(base.items, id))
        .map(({ id }) => ({ id, blockId: null }));
    const editedSlots = edited.items.map(({ id, blockId }) => ({ id, blockId }));
    return !isEqual(editedSlots, [...keptSlots, ...appendedSlots]);
};

/**
 * A three-way merge: applies `change` to `stored`, which may itself have changed since `base`.
 * `edited` wins where both changed the same field, or both changed the order or the grouping.
 */
export const mergeProgramme = (change: ProgrammeChange, stored: Programme): Programme => {
    const { base, edited } = change;
    const [layoutSource, otherSource] = hasNewLayout(change) ? [edited, stored] : [stored, edited];
    const appendedSlots = otherSource.items
        .filter(({ id }) => !findById(layoutSource.items, id))
        .map(({ id }) => ({ id, blockId: null }));

    const items = [...layoutSource.items, ...appendedSlots].flatMap(({ id, blockId }) => {
        const item = mergeItemById(change, stored, id);
        return item ? [{ ...item, blockId }] : [];
    });
    const blocks = layoutSource.blocks.map((block) => {
        const baseBlock = findById(base.blocks, block.id);
        const editedBlock = findById(edited.blocks, block.id);
        const storedBlock = findById(stored.blocks, block.id);
        if (!baseBlock || !editedBlock || !storedBlock) return block;
        return { ...storedBlock, ...pickChangedFields(baseBlock, editedBlock) };
    });
    // A routine needs an item, and the two sides together may have removed all of them.
    return programmeOf(groupsOf(items.length > 0 ? { items, blocks } : edited));
};
