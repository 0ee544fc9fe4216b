import { readTable, TABLE_LIMITS } from '@src/core/imports/table';
import { toKg } from '@src/core/units';
import { sourceOf } from '@test/stand-ins/memoryFiles';
import { STRONG_HEADER } from '@test/support/workoutLog';
import { parseCsv } from './support';

const WEIGHT_HEADER = 'Date;Weight (kg)\n';

test.each([
    '2025-08-24',
    '2025/8/24',
    '24.08.2025',
    '8/24/25',
    'Aug 24, 2025 7:05 PM',
    '24 de agosto de 2025',
    '2025-08-24T23:30:00-03:00',
    '45893',
])('the date %s is 24 August 2025', async (date) => {
    expect((await parseCsv(`${WEIGHT_HEADER}${date};70`)).weighIns).toMatchObject([
        { date: '2025-08-24' },
    ]);
});

test.each(['70.5', '70,5', ' 70.50 kg', '7.05E+01', '7,05e1', '７０．５'])(
    'the weight "%s" is 70.5',
    async (weight) => {
        expect((await parseCsv(`${WEIGHT_HEADER}2025-08-24;${weight}`)).weighIns).toMatchObject([
            { kg: 70.5 },
        ]);
    },
);

test('a thousands separator in calories needs no question', async () => {
    expect(await parseCsv('Date,Meal,Calories\n2025-08-24,Dinner,"1,250"')).toMatchObject({
        questions: [],
        meals: [{ kcal: 1250 }],
    });
});

test.each([
    ['weightUnit', 'lb', 'Date,Weight\n2025-08-24,160', { kg: toKg(160, 'lb') }],
    ['dateOrder', 'monthFirst', `${WEIGHT_HEADER}03/04/2025;70`, { date: '2025-03-04' }],
    ['decimalMark', 'comma', `${WEIGHT_HEADER}2025-08-24;70,250`, { kg: 70.25 }],
])(
    'an unknowable %s is asked for, and the answer %s applies',
    async (topic, answer, text, expected) => {
        expect(await parseCsv(text, { [topic]: answer })).toMatchObject({
            questions: [topic],
            weighIns: [expected],
        });
    },
);

test('the earliest weigh-in of a day is kept', async () => {
    expect(
        await parseCsv(`${WEIGHT_HEADER}2025-08-24 21:00;71\n2025-08-24 07:00;70`),
    ).toMatchObject({
        weighIns: [{ kg: 70 }],
        skipped: [{ row: 2, reason: 'sameDay' }],
    });
});

test.each([
    ['badDate', '2025-02-30,Gym,1h,Dip,1,10,5,0,0,,,'],
    ['noExercise', '2025-08-24,Gym,1h,,1,10,5,0,0,,,'],
    ['badNumber', '2025-08-24,Gym,1h,Dip,1,heavy,5,0,0,,,'],
    ['outOfRange', '2025-08-24,Gym,1h,Dip,1,99999,5,0,0,,,'],
    ['extraCells', '2025-08-24,Gym,1h,Dip,1,10,5,5,0,0,,,8'],
])('a row is listed with its number and the reason %s', async (reason, row) => {
    expect(await parseCsv(`${STRONG_HEADER}\n\n${row}`)).toMatchObject({
        sets: [],
        skipped: [{ row: 3, reason }],
    });
});

test.each([
    ['a header without rows', 'empty', WEIGHT_HEADER],
    ['a ZIP archive', 'zipped', 'PK\x03\x04'],
    ['UTF-16', 'notText', Buffer.from(WEIGHT_HEADER, 'utf16le')],
    ['an unknown lifting log', 'unknownLayout', 'Date,Lift,Weight\n2025-08-24,Squat,80'],
    ['an unclosed quote', 'openQuote', `${WEIGHT_HEADER}2025-08-24;"70\n2025-08-25;71`],
    ['too many rows', 'tableTooLarge', WEIGHT_HEADER + ';\n'.repeat(TABLE_LIMITS.rows)],
    ['too long a row', 'tableTooLarge', WEIGHT_HEADER + 'x'.repeat(TABLE_LIMITS.rowLength + 1)],
])('%s is refused as %s', (_, reason, content) =>
    expect(readTable(sourceOf(content))).rejects.toMatchObject({ reason }),
);

test('an oversized file is refused after one short read', async () => {
    const read = jest.fn(sourceOf(WEIGHT_HEADER).read);
    await expect(readTable({ sizeBytes: TABLE_LIMITS.bytes + 1, read })).rejects.toMatchObject({
        reason: 'tableTooLarge',
    });
    expect(read.mock.calls).toEqual([[0, 32_768]]);
});
