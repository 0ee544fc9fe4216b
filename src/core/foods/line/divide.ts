import { range } from 'es-toolkit';
import type { Edible } from '../food';
import type { Mention, MentionReader } from './mentions';
import { quantitiesAt } from './quantity';
import { phraseAt, skip, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';
import { isDrink } from './weigh';

const MOST_TOKENS_OF_ONE_FOOD = 16;
const MOST_JOINTS_IN_A_NAME = 2;

const isServedInMugOrShot = ({ servings }: Edible) =>
    servings.some(({ unit }) => unit === 'mug' || unit === 'shot');

/** Milk is a splash in tea, but a glass with cereal or in a shake. */
const markAddition = (base: Edible, mention: Mention): Mention => {
    const isAddition = isServedInMugOrShot(base) || !mention.match || !isDrink(mention.match.food);
    return { ...mention, quantity: { ...mention.quantity, isAddition } };
};

const positionsFrom = (start: number, tokens: Token[]) =>
    range(start, Math.max(start, tokens.length));

/** Divides a line's tokens into one mention for each food. */
export const createDivider = (mentions: MentionReader, vocabulary: Vocabulary) => {
    const { roles } = vocabulary;
    const roleAt = (tokens: Token[], at: number) => phraseAt(tokens, at, roles)?.meaning;

    const jointAt = (tokens: Token[], at: number) => {
        const role = phraseAt(tokens, at, roles);
        return role && ['comma', 'and', 'with'].includes(role.meaning) ? role : null;
    };

    const countAt = (tokens: Token[], at: number) => {
        const quantity = quantitiesAt(tokens, skip(tokens, at, roles, 'chatter'), vocabulary).at(
            -1,
        );
        return quantity?.meaning.count === undefined ? null : quantity;
    };

    const longestByName = (tokens: Token[], ends: number[]): Mention | null => {
        for (const end of ends.filter((at) => at <= MOST_TOKENS_OF_ONE_FOOD).reverse()) {
            const mention = mentions.byName(tokens.slice(0, end));
            if (mention) return mention;
        }
        return null;
    };

    /** The first food of "2 eggs 150 g rice" or "rice 150 g eggs 2". */
    const firstByAmounts = (tokens: Token[]): Mention | null => {
        const opening = countAt(tokens, 0);
        const starts = positionsFrom(opening?.next ?? 1, tokens).filter(
            (at) => countAt(tokens, at) && roleAt(tokens, at - 1) !== 'of',
        );
        const isAmountLast = starts.length > 0 && !opening && mentions.hasAmountLast(tokens);
        return longestByName(
            tokens,
            isAmountLast ? starts.map((at) => countAt(tokens, at)?.next ?? at) : starts,
        );
    };

    /** Names one after another, as in "arroz feijão frango" or "ensalada de garbanzos". */
    const bareList = (tokens: Token[]): Mention[] | null => {
        const mayEndAt = (at: number) =>
            roleAt(tokens, at - 1) === 'base' ||
            (roleAt(tokens, at) !== 'of' && roleAt(tokens, at - 1) !== 'of');
        const first = longestByName(tokens, [
            ...positionsFrom(1, tokens).filter(mayEndAt),
            tokens.length,
        ]);
        if (!first?.match || first.match.doubt === 'respelled') return null;
        const others =
            first.tokens.length < tokens.length ? bareList(tokens.slice(first.tokens.length)) : [];
        return others && [{ ...first, match: { ...first.match, doubt: 'closestFood' } }, ...others];
    };

    const guess = (tokens: Token[]): Mention[] => {
        const partial = mentions.byPartOfName(tokens);
        if (partial.match || partial.quantity.measure?.kind === 'kcal') return [partial];
        const list = bareList(tokens);
        // Two English names make one food, as in "strawberry ice cream", unless one tops the other.
        const isCompound =
            vocabulary.isHeadLast &&
            list?.length === 2 &&
            roleAt(tokens, tokens.length - 1) !== 'base';
        return list && !isCompound ? list : [mentions.byHeadOfName(tokens)];
    };

    /** Where the first food may end. The "and" of "one and a half" ends nothing. */
    const endsIn = (tokens: Token[]) => {
        const joints = positionsFrom(countAt(tokens, 0)?.next ?? 1, tokens).filter((at) =>
            jointAt(tokens, at),
        );
        return [...joints, tokens.length].slice(0, MOST_JOINTS_IN_A_NAME + 1);
    };

    /** The second item of "2 empanadas de carne y una de pollo". */
    const repeating = (noun: Token | undefined, tokens: Token[]): Mention | null => {
        if (!noun || roleAt(tokens, 1) !== 'of' || !countAt(tokens.slice(0, 1), 0)) return null;
        const inFull = [...tokens.slice(0, 1), noun, ...tokens.slice(1)];
        const mention = longestByName(inFull, endsIn(inFull));
        return (
            mention && {
                ...mention,
                tokens: tokens.slice(0, mention.tokens.length - 1),
                name: mention.name.slice(1),
            }
        );
    };

    /** The longest known name wins, so that "mac and cheese" stays whole. */
    const nextIn = (tokens: Token[], previous: Mention | undefined): Mention[] => {
        const ends = endsIn(tokens);
        const upToJoint = tokens.slice(0, ends[0]);
        const known =
            repeating(previous?.name[0], tokens) ??
            longestByName(tokens, ends) ??
            firstByAmounts(upToJoint);
        return known ? [known] : guess(upToJoint);
    };

    return (tokens: Token[]): Mention[] => {
        const found: Mention[] = [];
        let base: Edible | undefined;
        for (let at = 0; at < tokens.length;) {
            const joint = jointAt(tokens, skip(tokens, at, roles, 'chatter'));
            if (joint) {
                if (joint.meaning === 'with') base = found.at(-1)?.match?.food;
                if (joint.meaning === 'comma') base = undefined;
                at = joint.next;
                continue;
            }
            const ahead = tokens.slice(at, at + 2 * MOST_TOKENS_OF_ONE_FOOD);
            for (const mention of nextIn(ahead, found.at(-1))) {
                found.push(base ? markAddition(base, mention) : mention);
                at += mention.tokens.length;
            }
        }
        return found;
    };
};
