/** How a value arrives at or leaves a key that the movement flows through. */
export interface Neighbour<Value> {
    /** The value at the key beyond, when it is written in the same terms. */
    value?: Value;
    /** This move's duration over the neighbouring move's. */
    pace: number;
}

/** The harmonic mean of two slopes, which never overshoots a key. */
const slopeThrough = (own: number, other: number) =>
    own * other > 0 ? (2 * own * other) / (own + other) : 0;

const numberCurve = (
    from: number,
    to: number,
    before?: Neighbour<unknown>,
    after?: Neighbour<unknown>,
) => {
    const rise = to - from;
    const slopeAt = (key: number, way: number, neighbour?: Neighbour<unknown>) => {
        if (!neighbour) return 0;
        if (typeof neighbour.value !== 'number') return rise;
        return slopeThrough(rise, way * (neighbour.value - key) * neighbour.pace);
    };
    const start = slopeAt(from, -1, before);
    const end = slopeAt(to, 1, after);
    const square = 3 * rise - 2 * start - end;
    const cube = start + end - 2 * rise;
    return (share: number) => from + share * (start + share * (square + share * cube));
};

type Fields = Record<string, unknown>;

const fieldOf = (name: string, neighbour?: Neighbour<unknown>) =>
    neighbour && { pace: neighbour.pace, value: (neighbour.value as Fields | undefined)?.[name] };

/**
 * A cubic from one value to another of the same shape, over every number in it. It starts and
 * ends at rest unless a neighbour is given on that side.
 */
export const curve = <Value>(
    from: Value,
    to: Value,
    before?: Neighbour<Value>,
    after?: Neighbour<Value>,
): ((share: number) => Value) => {
    if (typeof from === 'number' && typeof to === 'number')
        return numberCurve(from, to, before, after) as (share: number) => Value;
    if (typeof from !== 'object' || !from || !to) return () => from;

    const moving = Object.entries(from)
        .filter(([name, value]) => value !== (to as Fields)[name])
        .map(([name, value]: [string, unknown]) => ({
            name,
            at: curve(value, (to as Fields)[name], fieldOf(name, before), fieldOf(name, after)),
        }));
    const list = Array.isArray(from) ? (from as unknown[]) : undefined;
    return (share) => {
        const value = (list ? list.slice() : { ...from }) as Fields;
        for (const { name, at } of moving) value[name] = at(share);
        return value as Value;
    };
};
