import type { Block, Programme, RoutineItem, SetTarget } from './routine';

/** One exercise on its own, or a block with its stations. */
export interface Group {
    block: Block | null;
    items: RoutineItem[];
}

export const groupsOf = ({ items, blocks }: Programme): Group[] => {
    const groups: Group[] = [];
    for (const item of items) {
        const block = blocks.find(({ id }) => id === item.blockId) ?? null;
        const last = groups.at(-1);
        if (block && last?.block === block) last.items.push(item);
        else groups.push({ block, items: [item] });
    }
    return groups;
};

export const programmeOf = (groups: readonly Group[]): Programme => ({
    items: groups.flatMap(({ block, items }) =>
        items.map((item) => ({ ...item, blockId: block?.id ?? null })),
    ),
    blocks: groups.flatMap(({ block, items }) => (block && items.length > 0 ? [block] : [])),
});

export const targetOf = (item: RoutineItem, setIdx: number): SetTarget =>
    item.setTargets?.[setIdx] ?? { kind: 'work', reps: item.reps, weightKg: item.weightKg };

/** In a block, an item has one set per round. */
export const targetsOf = (item: RoutineItem, block: Block | null): SetTarget[] =>
    Array.from({ length: block?.rounds ?? item.sets }, (_, setIdx) => targetOf(item, setIdx));
