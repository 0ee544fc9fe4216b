import { parseNumber } from '../../text/parseNumber';
import { isPiece } from '../servingUnits';
import { phraseAt, skip, type Read, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';
import type { Quantity } from './weigh';

const RANGE = /^(\d+)[-–a-z ]+(\d+)$/;

const parseNumeral = (
    tokens: Token[],
    index: number,
    { numbers, decimalMark }: Vocabulary,
): Read<number> | null => {
    const word = tokens[index]?.word ?? '';
    const next = index + 1;
    if (!/[\d¼-¾⅓-⅞]/.test(word)) return phraseAt(tokens, index, numbers);
    // A percentage is part of the food's name, as in "2% milk".
    if (tokens[next]?.word === '%') return null;
    const range = RANGE.exec(word);
    if (range) return { meaning: (Number(range[1]) + Number(range[2])) / 2, next };

    const [numerator = '', denominator] = word.normalize('NFKD').split(/[/⁄]/);
    if (denominator === undefined) {
        const value = parseNumber(numerator, decimalMark);
        return value === null ? null : { meaning: value, next };
    }
    // So is a lean-to-fat ratio, as in "93/7 ground beef".
    const isRatio = Number(numerator) + Number(denominator) === 100;
    return isRatio ? null : { meaning: Number(numerator) / Number(denominator), next };
};

const isFraction = (value: number) => value > 0 && value < 1;
const isSpelled = (token: Token | undefined) => /^[a-z]/.test(token?.word ?? '');

/** "Three quarters", "half a", "metade de uma", "two dozen". */
const multiplied = (first: Read<number>, tokens: Token[], vocabulary: Vocabulary): Read<number> => {
    const multiple = phraseAt(tokens, first.next, vocabulary.multiples);
    if (multiple) return { meaning: first.meaning * multiple.meaning, next: multiple.next };
    const secondAt = isFraction(first.meaning)
        ? skip(tokens, first.next, vocabulary.roles, 'of')
        : first.next;
    const second = isSpelled(tokens[secondAt]) ? parseNumeral(tokens, secondAt, vocabulary) : null;
    const isProduct =
        second && (isFraction(first.meaning) ? second.meaning === 1 : isFraction(second.meaning));

    return isProduct
        ? multiplied(
              { meaning: first.meaning * second.meaning, next: second.next },
              tokens,
              vocabulary,
          )
        : first;
};

const productAt = (tokens: Token[], at: number, vocabulary: Vocabulary): Read<number> | null => {
    const numeral = parseNumeral(tokens, at, vocabulary);
    return numeral && multiplied(numeral, tokens, vocabulary);
};

/** "1 1/2", "one and a half", "ciento cincuenta". */
const numberAt = (tokens: Token[], at: number, vocabulary: Vocabulary): Read<number> | null => {
    const whole = productAt(tokens, at, vocabulary);
    if (!whole || !Number.isInteger(whole.meaning)) return whole;
    const restAt = skip(tokens, whole.next, vocabulary.roles, 'and');
    const isCompound = whole.meaning >= 20 && isSpelled(tokens[at]) && isSpelled(tokens[restAt]);
    const rest = (isCompound ? numberAt : productAt)(tokens, restAt, vocabulary);
    if (
        !rest ||
        !(isCompound
            ? rest.meaning < whole.meaning
            : whole.meaning < 20 && isFraction(rest.meaning))
    )
        return whole;
    // "A 1/2 cup" is half a cup.
    const isArticle = whole.meaning === 1 && restAt === whole.next && isSpelled(tokens[at]);
    return { meaning: rest.meaning + (isArticle ? 0 : whole.meaning), next: rest.next };
};

/** The "y media" of "taza y media". */
export const addedFractionAt = (
    tokens: Token[],
    at: number,
    vocabulary: Vocabulary,
): Read<number> | null => {
    const fractionAt = skip(tokens, at, vocabulary.roles, 'and');
    const fraction = fractionAt > at ? productAt(tokens, fractionAt, vocabulary) : null;
    return fraction && isFraction(fraction.meaning) ? fraction : null;
};

/** Whether its unit may as well be a food: eggs, steaks, fillets. */
export const countsPieces = ({ measure }: Quantity): boolean =>
    measure?.kind === 'serving' && measure.unit !== 'piece' && isPiece(measure.unit);

export const isExact = ({ measure }: Quantity): boolean =>
    measure !== undefined && measure.kind !== 'serving';

/**
 * Each way to read an amount at a position, the shortest first. There are several because the
 * words of amounts also start names: "tres leches", "2 pound cakes", "filé mignon", "Big Mac".
 */
export const quantitiesAt = (
    tokens: Token[],
    at: number,
    vocabulary: Vocabulary,
): Read<Quantity>[] => {
    const { roles, sizes, measures } = vocabulary;
    const readings: Read<Quantity>[] = [];
    let last: Read<Quantity> = { meaning: {}, next: at };
    const extend = <T>(read: Read<T> | null, toQuantity: (meaning: T) => Quantity) => {
        if (!read) return;
        last = { meaning: { ...last.meaning, ...toQuantity(read.meaning) }, next: read.next };
        readings.push(last);
    };

    const number = numberAt(tokens, skip(tokens, at, roles, 'times'), vocabulary);
    extend(number && { ...number, next: skip(tokens, number.next, roles, 'times') }, (count) =>
        RANGE.test(tokens[at]?.word ?? '') ? { count, isRange: true } : { count },
    );
    extend(phraseAt(tokens, last.next, sizes), (size) => ({ size }));

    const measureAt = number ? skip(tokens, last.next, roles, 'of') : last.next;
    const measure = phraseAt(tokens, measureAt, measures);
    if (!measure) return readings;
    // The first word alone as well: "xícara de chá" is a measuring cup, or a cup of tea.
    if (measure.meaning.kind === 'serving' && measure.meaning.unit === 'cup') {
        extend({ ...measure, next: measureAt + 1 }, (cup) => ({ measure: cup }));
    }
    extend(measure, (whole) => ({ measure: whole }));
    extend(phraseAt(tokens, last.next, sizes), (size) => ({ size }));
    // "2 steaks and half an avocado" is two foods.
    if (countsPieces(last.meaning)) return readings;
    // "Tub of yogurt" is one tub.
    if (!number && phraseAt(tokens, last.next, roles)?.meaning === 'of') last.meaning.count = 1;
    extend(addedFractionAt(tokens, last.next, vocabulary), (fraction) => ({
        count: (number?.meaning ?? 1) + fraction,
    }));
    return readings;
};
