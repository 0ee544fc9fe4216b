import fc from 'fast-check';
import { parseNumber } from '@src/core/text/parseNumber';
import { fromKg, toKg, WEIGHT_UNITS } from '@src/core/units';

test.each([
    ['65,5', '.', 65.5],
    ['62.5', ',', 62.5],
    [' 80 ', '.', 80],
    ['0', '.', 0],
    ['', '.', null],
    ['6o', '.', null],
    ['1e3', '.', null],
])('"%s" with the decimal mark "%s" parses as %s', (text, decimalMark, expected) => {
    expect(parseNumber(text, decimalMark)).toBe(expected);
});

test('a weight reads back as it was typed, in either unit', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 0, max: 200_000 }),
            fc.constantFrom(...WEIGHT_UNITS),
            (hundredths, unit) => {
                expect(fromKg(toKg(hundredths / 100, unit), unit)).toBe(hundredths / 100);
            },
        ),
        { seed: 233, examples: [[23_300, 'lb']] },
    );
});
