import { addedFractionAt, countsPieces, isExact, quantitiesAt } from './quantity';
import { phraseAt, skip, type Read, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';
import type { Quantity } from './weigh';

/** One way to divide the words about a food into its name and its amount. */
export interface Reading {
    name: Token[];
    quantity: Quantity;
}

const times = (weight: Quantity, { count = 1 }: Quantity): Quantity => ({
    ...weight,
    count: (weight.count ?? 1) * count,
});

const isWeight = (quantity: Quantity) => isExact(quantity) && quantity.count !== undefined;

/** As in "tortilla de 3 huevos". */
const countsEggs = ({ count, measure }: Quantity) =>
    count !== undefined && measure?.kind === 'serving' && measure.unit === 'egg';

/** Amounts before the name, among them "2 x 30 g" and "2 latas de 330 ml". */
const leading = (tokens: Token[], vocabulary: Vocabulary): Read<Quantity>[] => {
    const start = skip(tokens, 0, vocabulary.roles, 'chatter');
    const simple = quantitiesAt(tokens, start, vocabulary);
    const isUnit = ({ meaning, next }: Read<Quantity>) =>
        !countsPieces(meaning) || skip(tokens, next, vocabulary.roles, 'of') > next;
    const counted = simple
        .filter((outer) => !isExact(outer.meaning) && isUnit(outer))
        .flatMap((outer) =>
            quantitiesAt(tokens, skip(tokens, outer.next, vocabulary.roles, 'of'), vocabulary)
                .filter(({ meaning }) => isWeight(meaning))
                .map(({ meaning, next }) => ({ meaning: times(meaning, outer.meaning), next })),
        );
    // The "can" of "330 ml can of cola" adds nothing.
    const packaged = [...simple, ...counted].flatMap(({ meaning, next }) => {
        const container = isWeight(meaning) ? phraseAt(tokens, next, vocabulary.measures) : null;
        return container?.meaning.kind === 'serving' &&
            isUnit({ ...container, meaning: { measure: container.meaning } })
            ? [{ meaning, next: container.next }]
            : [];
    });
    const none = [...new Set([0, start])].map((next) => ({ meaning: {}, next }));
    return [...none, ...simple, ...counted, ...packaged];
};

interface Ending {
    at: number;
    /** The whole amount, or `null` where the two ends contradict each other. */
    after: (before: Quantity) => Quantity | null;
}

/** Amounts after the name, the shortest first. */
const trailing = (tokens: Token[], vocabulary: Vocabulary): Ending[] => {
    const { roles } = vocabulary;
    const isEnd = (at: number) => skip(tokens, at, roles, 'chatter') === tokens.length;
    const endings: Ending[] = [];
    for (let at = tokens.length; at > 0; at--) {
        if (isEnd(at)) endings.push({ at, after: (before) => before });
        const fraction = addedFractionAt(tokens, at, vocabulary);
        if (fraction && isEnd(fraction.next)) {
            endings.push({
                at,
                after: (before) => ({ ...before, count: (before.count ?? 1) + fraction.meaning }),
            });
        }
        const isAfterWith = phraseAt(tokens, at, roles)?.meaning === 'with';
        const amountAt = skip(tokens, at, roles, isAfterWith ? 'with' : 'of');
        for (const { meaning, next } of quantitiesAt(
            tokens,
            skip(tokens, amountAt, roles, 'chatter'),
            vocabulary,
        )) {
            const end = skip(tokens, next, roles, 'each');
            if (!isEnd(end) || (isAfterWith && !countsEggs(meaning))) continue;
            const isOfEach = amountAt > at || end > next;
            const after = (before: Quantity) => {
                if (isWeight(meaning) && !isExact(before))
                    return isOfEach ? times(meaning, before) : meaning;
                if (countsEggs(meaning) && amountAt > at) return times(meaning, before);
                const isSaidTwice = Object.keys(meaning).some((part) => part in before);
                return isSaidTwice || amountAt > at ? null : { ...before, ...meaning };
            };
            endings.push({ at, after });
        }
    }
    return endings;
};

export const readingsOf = (tokens: Token[], vocabulary: Vocabulary): Reading[] => {
    const endings = trailing(tokens, vocabulary);
    return leading(tokens, vocabulary).flatMap(({ meaning, next }) =>
        endings.flatMap(({ at, after }) => {
            const quantity = at >= next ? after(meaning) : null;
            return quantity ? [{ name: tokens.slice(next, at), quantity }] : [];
        }),
    );
};
