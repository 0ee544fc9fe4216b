import { range } from 'es-toolkit';
import type { Mention, MentionReader } from './mentions';
import { quantitiesAt } from './quantity';
import { phraseAt, skip, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';

const MOST_TOKENS_OF_ONE_FOOD = 16;
const MOST_JOINTS_IN_A_NAME = 2;

/** Divides a line's tokens into one mention for each food. */
export const createDivider = (mentions: MentionReader, vocabulary: Vocabulary) => {
    const { roles } = vocabulary;

    const jointAt = (tokens: Token[], at: number) => {
        if (tokens[at]?.word === ',') return { meaning: 'and', next: at + 1 };
        const role = phraseAt(tokens, at, roles);
        return role?.meaning === 'and' || role?.meaning === 'with' ? role : null;
    };

    const countAt = (tokens: Token[], at: number) => {
        const quantity = quantitiesAt(tokens, skip(tokens, at, roles, 'chatter'), vocabulary).at(
            -1,
        );
        return quantity?.meaning.count === undefined ? null : quantity;
    };

    const firstByName = (tokens: Token[], ends: number[]): Mention | null => {
        for (const end of ends.filter((at) => at <= MOST_TOKENS_OF_ONE_FOOD).reverse()) {
            const mention = mentions.byName(tokens.slice(0, end));
            if (mention) return mention;
        }
        return null;
    };

    /** The first food of "2 eggs 150 g rice" or "rice 150 g eggs 2". */
    const firstByAmounts = (tokens: Token[]): Mention | null => {
        const opening = countAt(tokens, 0);
        const isAmountLast = !opening && mentions.hasAmountLast(tokens);
        const ends = range(opening?.next ?? 0, tokens.length).flatMap((at) => {
            const amount = at > 0 && countAt(tokens, at);
            return amount ? [isAmountLast ? amount.next : at] : [];
        });
        return firstByName(tokens, ends);
    };

    /** The first food of "arroz feijão frango", where nothing but names follows. */
    const firstOfBareList = (tokens: Token[]): Mention | null => {
        const ends = range(1, tokens.length).filter(
            (at) => !phraseAt(tokens, at, roles) && !phraseAt(tokens, at - 1, roles),
        );
        const first = vocabulary.hasCompoundNouns ? null : firstByName(tokens, ends);
        if (!first?.match || first.match.doubt) return null;
        const rest = tokens.slice(first.tokens.length);
        const isList = mentions.byName(rest)?.match?.doubt === null || firstOfBareList(rest);
        return isList ? { ...first, match: { ...first.match, doubt: 'closestFood' } } : null;
    };

    /** The longest known name wins, so that "mac and cheese" stays whole. */
    const firstOf = (tokens: Token[]): Mention => {
        const joints = range(countAt(tokens, 0)?.next ?? 1, tokens.length).filter((at) =>
            jointAt(tokens, at),
        );
        const ends = [...joints, tokens.length].slice(0, MOST_JOINTS_IN_A_NAME + 1);
        const upToJoint = tokens.slice(0, ends[0]);
        return firstByName(tokens, ends) ?? firstByAmounts(upToJoint) ?? mentionOrList(upToJoint);
    };

    const mentionOrList = (tokens: Token[]): Mention => {
        const mention = mentions.loosely(tokens);
        return mention.match ? mention : (firstOfBareList(tokens) ?? mention);
    };

    return (tokens: Token[]): Mention[] => {
        const found: Mention[] = [];
        let isAddition = false;
        for (let at = 0; at < tokens.length;) {
            const joint = jointAt(tokens, at);
            if (joint) {
                isAddition = joint.meaning === 'with';
                at = joint.next;
                continue;
            }
            const mention = firstOf(tokens.slice(at, at + 2 * MOST_TOKENS_OF_ONE_FOOD));
            found.push(
                isAddition
                    ? { ...mention, quantity: { ...mention.quantity, isAddition } }
                    : mention,
            );
            at += mention.tokens.length;
        }
        return found;
    };
};
