import fc from 'fast-check';
import { setLimit } from '@server/limits/limits';
import { ROW_BYTES } from '@server/sync/screen';
import { syncApi } from '@src/core/sync/endpoints';
import { startCloud, type Cloud, type CloudUser } from './support/cloud';

let cloud: Cloud;
let user: CloudUser;

/** A `textLength` of `null` creates a tombstone. */
const createRecord = (id: string, updatedAt: number, textLength: number | null) => ({
    kind: 'routine',
    id,
    updatedAt,
    data: textLength === null ? null : { text: 'ñ'.padEnd(textLength, 'x') },
});

const uploadRecords = async (...records: object[]) =>
    (await user.call(syncApi.upload, { records })).body.results;

beforeAll(async () => void (cloud = await startCloud()));
beforeEach(async () => {
    await setLimit(cloud.db, 'syncMegabytes', 1);
    user = await cloud.addUser('pro');
    await uploadRecords(createRecord('a', 5, 490_000), createRecord('b', 5, 490_000));
});
afterAll(() => cloud?.stop());

test('an edit needs room only for the bytes that it adds', async () => {
    expect(await uploadRecords(createRecord('a', 6, 495_000))).toEqual(['stored']);
});

test('a record that does not fit blocks no other record', async () => {
    const results = await uploadRecords(createRecord('c', 1, 50_000), createRecord('d', 1, 10));
    expect(results).toEqual(['accountFull', 'stored']);
});

test('a deletion frees room for the other records of its upload', async () => {
    const results = await uploadRecords(createRecord('c', 9, 50_000), createRecord('a', 6, null));
    expect(results).toEqual(['stored', 'stored']);
});

test.each([
    ['a shrinking edit', 'stored', createRecord('a', 6, 489_999)],
    ['an edit of equal size', 'stored', createRecord('a', 6, 490_000)],
    ['a repeated upload', 'stored', createRecord('a', 5, 490_000)],
    ['a deletion', 'stored', createRecord('a', 6, null)],
    ['an older, larger version', 'superseded', createRecord('a', 4, 490_001)],
    ['a growing edit', 'accountFull', createRecord('a', 6, 490_001)],
    ['a new record', 'accountFull', createRecord('c', 6, 1)],
])('in an account over its limit, %s results in %s', async (_, expected, record) => {
    await setLimit(cloud.db, 'syncMegabytes', 0);
    expect(await uploadRecords(record)).toEqual([expected]);
});

test('the byte count equals the stored size after any upload', () => {
    const recordArbitrary = fc
        .tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.nat(100), fc.option(fc.nat(400_000)))
        .map((fields) => createRecord(...fields));
    return fc.assert(
        fc.asyncProperty(fc.array(recordArbitrary, { maxLength: 4 }), async (records) => {
            await uploadRecords(...records);
            const { rows } = await cloud.db.$client.query(
                `select bytes, sum($2 + coalesce(octet_length(data), 0)) as expected
                from repique.sync_heads join repique.sync_records using (user_id)
                where user_id = $1 group by bytes`,
                [user.id, ROW_BYTES],
            );
            expect(rows[0].bytes).toBe(rows[0].expected);
        }),
        { seed: 11, numRuns: 25 },
    );
});
