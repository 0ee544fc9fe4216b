import fc from 'fast-check';
import { parseNumber } from '@src/core/text/parseNumber';
import {
    fromKg,
    stepToMultiple,
    toDisplayLoad,
    toDisplayWeight,
    toKg,
    WEIGHT_UNITS,
} from '@src/core/units';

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

test.each([fromKg, toDisplayWeight, toDisplayLoad])(
    '%p reads a weight back as it was typed, in either unit',
    (convertWeight) => {
        fc.assert(
            fc.property(
                fc.integer({ min: 0, max: 200_000 }),
                fc.constantFrom(...WEIGHT_UNITS),
                (hundredths, unit) => {
                    expect(convertWeight(toKg(hundredths / 100, unit), unit)).toBe(
                        hundredths / 100,
                    );
                },
            ),
            { seed: 233, examples: [[23_300, 'lb']] },
        );
    },
);

test.each([
    [60, 'kg', 132, 'lb'],
    [2.5, 'kg', 5.5, 'lb'],
    [61.23, 'kg', 135, 'lb'],
    [225, 'lb', 102, 'kg'],
    [25, 'lb', 11.3, 'kg'],
])('a load of %d %s displays as %d %s', (load, typedUnit, expected, displayUnit) => {
    expect(toDisplayLoad(toKg(load, typedUnit), displayUnit)).toBe(expected);
});

test('a converted body weight has one decimal', () => {
    expect(toDisplayWeight(toKg(181.2, 'lb'), 'kg')).toBe(82.2);
});

test.each([
    [132, 5, 135],
    [132, -5, 130],
    [135, -5, 130],
    [60, 2.5, 62.5],
    [82.1, 0.1, 82.2],
    [2.5, -2.5, 0],
])('%d stepped by %d is %d', (value, step, expected) => {
    expect(stepToMultiple(value, step)).toBe(expected);
});
