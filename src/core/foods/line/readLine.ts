import { FOOD_LIMITS } from '../../nutrition/records';
import type { Matcher } from '../search/matcher';
import { createDivider } from './divide';
import { withFood, type LineItem } from './item';
import { createMentionReader, type Mention } from './mentions';
import { tokenise, withIdiomsSpelledOut, wordsOf, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';

const LINE_MAX_LENGTH = 2000;
const MOST_ALTERNATIVES = 12;

const spanOf = (line: string, tokens: Token[]) => {
    const [start, end] = [tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0];
    return { start, end, text: line.slice(start, end) };
};

export const createLineReader = (matcher: Matcher, vocabulary: Vocabulary) => {
    const divide = createDivider(createMentionReader(matcher, vocabulary), vocabulary);

    const toItem = (line: string, { tokens, name, quantity, match }: Mention): LineItem => {
        const span = spanOf(line, tokens);
        const typedName = spanOf(line, name).text;
        const typed = { ...span, typedName, quantity, alternatives: [] };
        const { count, measure, size } = quantity;
        if (count !== undefined && (measure?.kind === 'kcal' || !(measure ?? size ?? typedName))) {
            const kcal = count * (measure?.kind === 'kcal' ? measure.factor : 1);
            return kcal > 0 && kcal <= FOOD_LIMITS.kcal.max
                ? { ...span, kind: 'quickAdd', name: typedName || null, kcal }
                : { ...typed, kind: 'unread', problem: 'amountOutOfRange', food: null };
        }
        const found = matcher.search(wordsOf(name));
        const alternatives = (found.length > 0 ? found : matcher.suggest(wordsOf(name))).slice(
            0,
            MOST_ALTERNATIVES,
        );
        if (!match)
            return { ...typed, alternatives, kind: 'unread', problem: 'unknownFood', food: null };
        const item = withFood({ ...typed, alternatives }, match.food);
        return item.kind === 'food' && match.doubt
            ? { ...item, doubts: [match.doubt, ...item.doubts] }
            : item;
    };

    /** The comma of "chicken, cooked". */
    const isCommaInName = (tokens: Token[], at: number) =>
        tokens[at]?.word === ',' &&
        matcher.saysOnlyCooking(tokens[at + 1]?.word ?? '') &&
        /^[,\d]/.test(tokens[at + 2]?.word ?? ',');

    return (line: string): LineItem[] => {
        if (line.length > LINE_MAX_LENGTH) {
            const whole = { start: 0, end: line.length, text: line, typedName: '', quantity: {} };
            return [{ ...whole, kind: 'unread', problem: 'tooLong', food: null, alternatives: [] }];
        }
        const tokens = withIdiomsSpelledOut(tokenise(line), vocabulary.idioms);
        return divide(tokens.filter((_, at) => !isCommaInName(tokens, at))).map((mention) =>
            toItem(line, mention),
        );
    };
};
