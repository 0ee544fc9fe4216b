import { range } from 'es-toolkit';
import type { Match, Matcher } from '../search/matcher';
import { countsPieces, isExact, quantitiesAt } from './quantity';
import { readingsOf, type Reading } from './readings';
import { phraseAt, skip, wordsOf, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';
import { MOST_COUNTED, weigh, type Quantity } from './weigh';

/** The tokens that speak of one food, and what they say. */
export interface Mention extends Reading {
    tokens: Token[];
    match: Match | null;
}

const MOST_WORDS_IGNORED = 3;
const MOST_WORDS_OF_COOKING = 3;

/** Where the food has no such unit, the "steak" of "steak salad" was no unit at all. */
const isUnitMisread = (quantity: Quantity, match: Match | null) => {
    const { count, measure } = quantity;
    if (!measure) return false;
    // "Kilo de papas" is an amount, but a gram needs its number.
    if (measure.kind !== 'serving') return count === undefined && measure.factor === 1;
    const isInDoubt = count === undefined || countsPieces(quantity);
    return isInDoubt && !(match && weigh(quantity, match.food));
};

const hasWholeServing = ({ food }: Match) => food.servings.some(({ unit }) => unit === 'medium');
const isCountedInCuts = ({ food }: Match) => food.servings.some(({ unit }) => unit === 'breast');

/** Uses `quantity` to choose among foods that share a name: "a can of salmon", "half a chicken". */
const selectMatch = (matches: Match[], quantity: Quantity): Match | null => {
    const match = matches.find(({ food }) => weigh(quantity, food)) ?? matches[0];
    if (!match) return null;
    const isFractionOfWhole =
        !quantity.measure && (quantity.count ?? 1) < 1 && isCountedInCuts(match);
    return isFractionOfWhole ? (matches.find(hasWholeServing) ?? match) : match;
};

/** "Rice, 150 g" and "eggs, 2" are one item each, but "apple, 450" is two. */
const mayFollowComma = (quantity: Quantity) =>
    quantity.count !== undefined &&
    quantity.measure?.kind !== 'kcal' &&
    (isExact(quantity) || quantity.count <= MOST_COUNTED.count);

/** Decides which of the readings of some tokens is meant. */
export const createMentionReader = (matcher: Matcher, vocabulary: Vocabulary) => {
    const { roles } = vocabulary;

    const withoutComma = (tokens: Token[], { name, quantity }: Reading): Reading[] => {
        const comma = name.at(-1);
        if (comma?.word !== ',') return [{ name, quantity }];
        const after = quantitiesAt(tokens, tokens.indexOf(comma) + 1, vocabulary).at(-1);
        const isAmount = after && mayFollowComma(after.meaning) && !countsPieces(after.meaning);
        return isAmount ? [{ name: name.slice(0, -1), quantity }] : [];
    };

    const plainReadings = (tokens: Token[]) =>
        readingsOf(tokens, vocabulary).flatMap((reading) => withoutComma(tokens, reading));

    /** "Rice 75 g dry" and "arroz 80 g en crudo" hold their amounts inside their names. */
    const readingsAroundAmount = (tokens: Token[]): Reading[] => {
        const end = tokens.findIndex(
            (_, at) =>
                at >= tokens.length - MOST_WORDS_OF_COOKING &&
                matcher.saysOnlyCooking(wordsOf(tokens.slice(at))),
        );
        return plainReadings(tokens.slice(0, Math.max(0, end)))
            .filter(({ name }) => name.length > 0)
            .map(({ name, quantity }) => ({ name: [...name, ...tokens.slice(end)], quantity }));
    };

    /** The fullest name first. */
    const readings = (tokens: Token[]) =>
        [...plainReadings(tokens), ...readingsAroundAmount(tokens)]
            .map(({ name, quantity }) => {
                const words = wordsOf(name);
                return { name, quantity, words, termCount: matcher.termsOf(words).length };
            })
            .sort((a, b) => b.termCount - a.termCount || a.name.length - b.name.length);

    const literally = (words: string) => [...matcher.exactly(words), ...matcher.nearly(words)];

    /** Only where the tokens hold a food's name and nothing but an amount besides. */
    const byName = (tokens: Token[]): Mention | null => {
        const firstFound = (
            options: ReturnType<typeof readings>,
            find: (words: string) => Match[],
        ) => {
            for (const { name, quantity, words } of options) {
                const match = selectMatch(find(words), quantity);
                if (match && !isUnitMisread(quantity, match))
                    return { tokens, name, quantity, match };
            }
            return null;
        };
        const fullestFirst = readings(tokens);
        // A looser match must not swallow a unit: "2 fetas de queso" is not feta, nor "kcal" kale.
        const barestFirst = fullestFirst.at(-1)?.termCount === 0 ? [] : [...fullestFirst].reverse();
        return (
            firstFound(fullestFirst, literally) ??
            firstFound(barestFirst, matcher.reworded) ??
            firstFound(barestFirst.slice(0, 2), matcher.respelled)
        );
    };

    /** The name less and less of what describes it: "frozen blueberries", "burger without onion". */
    const headsOf = (name: Token[]): Token[][] => {
        const roleAt = (at: number) => phraseAt(name, at, roles)?.meaning;
        const without = name.findIndex((_, at) => roleAt(at) === 'without');
        if (without > 0) return [name.slice(0, without), ...headsOf(name.slice(0, without))];
        // An ignored number would be an ignored amount.
        if (/\d(?![\d.,]* %)/.test(wordsOf(name))) return [];
        const ignored = range(1, Math.max(1, Math.min(name.length, MOST_WORDS_IGNORED + 1)));
        if (!vocabulary.isHeadLast) return ignored.map((count) => name.slice(0, -count));
        // So would the "crate" of "a crate of oranges".
        return name.some((_, at) => at > 0 && roleAt(at) === 'of')
            ? []
            : ignored.map((count) => name.slice(count));
    };

    const byHead = (name: Token[]): Match[] =>
        headsOf(name)
            .flatMap((head) => literally(wordsOf(head)))
            .map(({ food }) => ({ food, doubt: 'closestFood' }));

    /** Takes as much as it can for the amount, and looks the rest up. */
    const barest = (tokens: Token[], find: (name: Token[]) => Match[]): Mention => {
        for (const { name, quantity } of readings(tokens).reverse()) {
            const match = selectMatch(find(name), quantity);
            if (!isUnitMisread(quantity, match)) return { tokens, name, quantity, match };
        }
        return { tokens, name: tokens, quantity: {}, match: null };
    };

    /** Whether they read as "rice 150 g chicken 200 g" does. */
    const hasAmountLast = (tokens: Token[]) => {
        const first = tokens[skip(tokens, 0, roles, 'chatter')];
        return readings(tokens).some(
            ({ name, quantity }) =>
                name[0] === first && quantity.count !== undefined && !countsPieces(quantity),
        );
    };

    return {
        byName,
        byPartOfName: (tokens: Token[]) => barest(tokens, (name) => matcher.closest(wordsOf(name))),
        byHeadOfName: (tokens: Token[]) => barest(tokens, byHead),
        hasAmountLast,
    };
};

export type MentionReader = ReturnType<typeof createMentionReader>;
