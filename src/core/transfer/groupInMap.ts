/** `Map.groupBy`, which Hermes lacks. An object would trip over a key such as "constructor". */
export const groupInMap = <T, Key>(items: Iterable<T>, keyOf: (item: T) => Key) => {
    const groups = new Map<Key, [T, ...T[]]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
};
