import { FOOD_LIMITS } from '../../nutrition/records';
import type { Matcher } from '../search/matcher';
import { createDivider } from './divide';
import { withFood, type LineItem } from './item';
import { createMentionReader, type Mention } from './mentions';
import { quantitiesAt } from './quantity';
import { skip, tokeniseLine, withIdiomsSpelledOut, wordsOf, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';

const LINE_MAX_LENGTH = 2000;
const MOST_ALTERNATIVES = 12;

const spanOf = (line: string, tokens: Token[]) => {
    const [start, end] = [tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0];
    return { start, end, text: line.slice(start, end) };
};

export const createLineReader = (matcher: Matcher, vocabulary: Vocabulary) => {
    const divide = createDivider(createMentionReader(matcher, vocabulary), vocabulary);

    const createLineItem = (line: string, { tokens, name, quantity, match }: Mention): LineItem => {
        const span = spanOf(line, tokens);
        const nameStartIndex = skip(name, 0, vocabulary.roles, 'of');
        const isOnlyPreposition = nameStartIndex === name.length;
        const typedName = spanOf(line, isOnlyPreposition ? name : name.slice(nameStartIndex)).text;
        const typed = { ...span, typedName, quantity, alternatives: [] };
        const { count, measure, size } = quantity;
        if (count !== undefined && (measure?.kind === 'kcal' || !(measure ?? size ?? typedName))) {
            const kcal = count * (measure?.kind === 'kcal' ? measure.factor : 1);
            return kcal > 0 && kcal <= FOOD_LIMITS.kcal.max
                ? { ...span, kind: 'quickAdd', name: typedName || null, kcal }
                : { ...typed, kind: 'unread', problem: 'amountOutOfRange', food: null };
        }
        const searchResults = matcher.search(wordsOf(name));
        const alternatives = (
            searchResults.length > 0 ? searchResults : matcher.suggest(wordsOf(name))
        ).slice(0, MOST_ALTERNATIVES);
        if (!match)
            return { ...typed, alternatives, kind: 'unread', problem: 'unknownFood', food: null };
        const item = withFood({ ...typed, alternatives }, match.food);
        return item.kind === 'food' && match.doubt
            ? { ...item, doubts: [match.doubt, ...item.doubts] }
            : item;
    };

    /** The comma of "chicken, cooked". */
    const isCommaInName = (tokens: Token[], index: number) => {
        if (tokens[index]?.word !== ',' || !matcher.saysOnlyCooking(tokens[index + 1]?.word ?? ''))
            return false;
        const followingWord = tokens[index + 2]?.word ?? ',';
        const isQuantity =
            /^\d/.test(followingWord) && quantitiesAt(tokens, index + 2, vocabulary).length > 0;
        return followingWord === ',' || isQuantity;
    };

    return (line: string): LineItem[] => {
        if (line.length > LINE_MAX_LENGTH) {
            const whole = { start: 0, end: line.length, text: line, typedName: '', quantity: {} };
            return [{ ...whole, kind: 'unread', problem: 'tooLong', food: null, alternatives: [] }];
        }
        const tokens = withIdiomsSpelledOut(tokeniseLine(line), vocabulary.idioms);
        return divide(tokens.filter((_, at) => !isCommaInName(tokens, at))).map((mention) =>
            createLineItem(line, mention),
        );
    };
};
