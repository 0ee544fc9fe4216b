import { LANGUAGES } from '@src/core/language';
import { foldText } from '@src/core/text/foldText';
import fc from 'fast-check';
import { finderIn, tableIn } from './support';

const RUNS = { seed: 7, numRuns: 300 };
const WORDS =
    `2 1/2 ½ 0 -3 1,5 2-3 450 9999 g kg ml oz kcal x % , + & ( ) a half and with of without raw
    cup slice large egg rice milk toast steak y con de un media taza huevos arroz leche crudo sin
    e com meia colher sopa chá ovos pão salada sem lunch cena zzz constructor __proto__`.split(
        /\s+/,
    );
const anyLine = fc.oneof(
    fc.array(fc.constantFrom(...WORDS), { maxLength: 14 }).map((words) => words.join(' ')),
    fc.string({ unit: 'grapheme' }),
);

describe.each(LANGUAGES)('in %s', (language) => {
    const { readLine } = finderIn(language);

    test('weighed foods read back, whatever their order, case, accents and separator', () => {
        const portion = fc.tuple(
            fc.constantFrom(...tableIn(language).foods),
            fc.integer({ min: 1, max: 5000 }),
            fc.boolean(),
        );
        const separator = fc.constantFrom(', ', '; ', ' + ', '\n');
        const spelling = fc.constantFrom(String, foldText, (text) => text.toUpperCase());
        const property = fc.property(
            fc.array(portion, { minLength: 1, maxLength: 5 }),
            separator,
            spelling,
            (portions, between, spell) => {
                const parts = portions.map(([{ name }, grams, isAmountFirst]) =>
                    isAmountFirst ? `${grams} g ${name}` : `${name} ${grams}g`,
                );
                const items = readLine(spell(parts.join(between)));
                expect(items.map(({ food, amount }) => [food?.name, amount?.grams])).toEqual(
                    portions.map(([{ name }, grams]) => [name, grams]),
                );
            },
        );
        fc.assert(property, RUNS);
    });

    test('any line gives items in order, drops no number and stays within the limits', () => {
        const property = fc.property(anyLine, (line) => {
            let end = 0;
            for (const item of readLine(line)) {
                expect(item.start).toBeGreaterThanOrEqual(end);
                expect(line.slice(end, item.start)).not.toMatch(/\d/);
                expect(line.slice(item.start, item.end)).toBe(item.text);
                end = item.end;
                if (item.kind !== 'food') continue;
                expect(item.amount.grams).toBeGreaterThanOrEqual(1);
                expect(item.amount.grams).toBeLessThanOrEqual(5000);
            }
            expect(line.slice(end)).not.toMatch(/\d/);
        });
        fc.assert(property, RUNS);
    });
});
