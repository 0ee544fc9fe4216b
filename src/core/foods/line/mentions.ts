import type { Match, Matcher } from '../search/matcher';
import { isExact, quantitiesAt } from './quantity';
import { readingsOf } from './readings';
import { phraseAt, skip, wordsOf, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';
import { MOST_COUNTED, type Quantity } from './weigh';

/** The tokens that speak of one food, and what they say. */
export interface Mention {
    tokens: Token[];
    name: Token[];
    quantity: Quantity;
    match: Match | null;
}

/** Decides which of the readings of some tokens is meant. */
export const createMentionReader = (matcher: Matcher, vocabulary: Vocabulary) => {
    const { roles } = vocabulary;
    const termCount = (name: Token[]) => matcher.termsOf(wordsOf(name)).length;

    /** "Rice, 150 g" and "eggs, 2" are one item each, but "apple, 450" is two. */
    const mayFollowComma = (quantity: Quantity) =>
        quantity.count !== undefined &&
        quantity.measure?.kind !== 'kcal' &&
        (isExact(quantity) || quantity.count <= MOST_COUNTED.count);

    /** The fullest name first. */
    const readings = (tokens: Token[]) =>
        readingsOf(tokens, vocabulary)
            .flatMap(({ name, quantity }) => {
                const comma = name.at(-1);
                if (comma?.word !== ',') return [{ tokens, name, quantity }];
                const after = quantitiesAt(tokens, tokens.indexOf(comma) + 1, vocabulary).at(-1);
                return after && mayFollowComma(after.meaning)
                    ? [{ tokens, name: name.slice(0, -1), quantity }]
                    : [];
            })
            .sort((a, b) => termCount(b.name) - termCount(a.name) || a.name.length - b.name.length);

    /** Only where the tokens hold a food's very name. */
    const byName = (tokens: Token[]): Mention | null => {
        const all = readings(tokens);
        for (const matchName of [matcher.matchExactly, matcher.matchRespelled]) {
            for (const reading of all) {
                const match = matchName(wordsOf(reading.name));
                if (match) return { ...reading, match };
            }
        }
        return null;
    };

    /** "Burger without onion" is closest to a burger. */
    const matchWithout = (name: Token[]): Match | null => {
        const end = name.findIndex((_, at) => phraseAt(name, at, roles)?.meaning === 'without');
        const match = end > 0 ? matcher.matchLoosely(wordsOf(name.slice(0, end))) : null;
        return match && { ...match, doubt: 'closestFood' };
    };

    const loosely = (tokens: Token[]): Mention => {
        const reading = readings(tokens).at(-1) ?? { tokens, name: tokens, quantity: {} };
        return {
            ...reading,
            match: matcher.matchLoosely(wordsOf(reading.name)) ?? matchWithout(reading.name),
        };
    };

    /** Whether they read as "rice 150 g chicken 200 g" does. */
    const hasAmountLast = (tokens: Token[]) => {
        const first = tokens[skip(tokens, 0, roles, 'chatter')];
        return readings(tokens).some(
            ({ name, quantity }) => name[0] === first && quantity.count !== undefined,
        );
    };

    return { byName, loosely, hasAmountLast };
};

export type MentionReader = ReturnType<typeof createMentionReader>;
