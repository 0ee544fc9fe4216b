import { parseCsv } from './support';

const HEADER = 'Date,Exercise,Category,Weight (kg),Reps,Distance,Time';

test.each([
    ['as exported', HEADER, '2025-08-11,Row, paused,Back,40,6,,'],
    ['without trailing separators', HEADER, '2025-08-11,Row, paused,Back,40,6'],
    ['with an unknown column', `${HEADER},Kind`, '2025-08-11,Row, paused,Back,40,6,,,wr'],
    ['with a column added later', `${HEADER},Seen`, '2025-08-11,Row, paused,Back,40,6,,yes,'],
    [
        'with a comma in its note',
        `${HEADER},Comment`,
        '2025-08-11,Row, paused,Back,40,6,,,ok, slow',
    ],
    [
        'with its columns reversed later',
        'Time,Distance,Reps,Weight (kg),Category,Exercise,Date',
        ',6,40,Back, paused,Row,2025-08-11,',
    ],
])('an unquoted comma stays in the name of a FitNotes row %s', async (_, header, row) => {
    const { workouts } = await parseCsv(`${header}\n${row}`);
    expect(workouts[0].exercises).toMatchObject([
        {
            name: 'Row, paused',
            category: 'Back',
            sets: [{ weightKg: 40, reps: 6, distanceM: null }],
        },
    ]);
});

test('a name keeps several commas without spaces', async () => {
    const { workouts } = await parseCsv(`${HEADER}\n2025-08-11,Row,wide,paused,Back,40,6,,`);
    expect(workouts[0].exercises[0].name).toBe('Row,wide,paused');
});

test('a row with two possible repairs is skipped', async () => {
    const { skipped } = await parseCsv(
        'Date,Exercise,Category,Weight (kg),Distance,Reps\n2025-08-11,Row, paused,Back,40,,6',
    );
    expect(skipped).toEqual([{ row: 2, reason: 'extraCells' }]);
});

describe('in a file whose rows a spreadsheet padded', () => {
    const parseWithWeight = (weight: string) =>
        parseCsv(`${HEADER},\n2025-08-11,Row,Back,40,6,,,\n2025-08-11,Row,Back,${weight},5,,,`);

    test('a weight with a unit is not taken for a shifted category', async () => {
        expect((await parseWithWeight('45 kg')).sets[1]).toMatchObject({ weightKg: 45, reps: 5 });
    });

    test('a word in the weight column is reported', async () => {
        expect((await parseWithWeight('heavy')).skipped).toEqual([{ row: 3, reason: 'badNumber' }]);
    });
});
