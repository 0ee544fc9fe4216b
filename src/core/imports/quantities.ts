import { foldText } from '../text/foldText';
import { toKg } from '../units';
import { glossary } from './text';

export const kgPer = glossary([
    [1, 'kg, kgs, kilo, kilos, kilogram, kilograms, kilogramos, quilos'],
    [toKg(1, 'lb'), 'lb, lbs, pound, pounds, libra, libras'],
    [toKg(14, 'lb'), 'st, stone'],
]);

export const metresPer = glossary([
    [1, 'm, meter, meters, metre, metres, metros'],
    [1000, 'km, kms, kilometers, kilometres, kilometros'],
    [1609.344, 'mi, mile, miles, millas, milhas'],
    [0.9144, 'yd, yds, yards'],
    [0.3048, 'ft, feet'],
]);

const SECONDS_PER: [RegExp, number][] = [
    [/^(h|std|stu|or[ae]|u|ч)/, 3600],
    [/^(m|м)/, 60],
    [/^(s|с)/, 1],
    [/^(d|t|j)/, 86_400],
];

/**
 * Reads "1h 5m", "40 min" or "0:01:30" as seconds, and gives NaN for anything else.
 * `pairUnitS` is what the last figure of "01:30" counts.
 */
export const parseDuration = (text: string, pairUnitS: number): number => {
    // A spreadsheet may take 0:01:30 for a time of day, and save it as 12:01:30 AM.
    const clock = /^(\d+):(\d\d)(?::(\d\d))?(?:[.,]\d+)?(\s?am)?$/i.exec(text);
    if (clock) {
        const [, first, second, third, isMorning] = clock;
        const pair = (isMorning ? Number(first) % 12 : Number(first)) * 60 + Number(second);
        return third === undefined ? pair * pairUnitS : pair * 60 + Number(third);
    }

    let seconds = 0;
    const rest = foldText(text).replace(
        /(\d+(?:[.,]\d+)?)\s*([a-zа-я]+)[\s.,]*/g,
        (_, amount: string, unit: string) => {
            const unitS = SECONDS_PER.find(([pattern]) => pattern.test(unit))?.[1] ?? NaN;
            seconds += Number(amount.replace(',', '.')) * unitS;
            return '';
        },
    );
    return rest === '' ? seconds : NaN;
};
