import { inTransaction, type Queries } from '@server/database/connect';
import { download } from '@server/sync/download';
import { lockHead, type Head } from '@server/sync/head';
import { applyStorageLimit } from '@server/sync/storageLimit';
import { SYNC_LIMITS } from '@src/core/sync/endpoints';
import { startCloud, type Cloud } from './support/cloud';

let cloud: Cloud;

const createAccount = async (recordCount: number) => {
    const head = await lockHead(cloud.db, (await cloud.addUser()).id);
    await cloud.db.$client.query(
        `insert into repique.sync_records (user_id, kind, id, updated_at, revision, data)
        select $1, 'foodEntry', md5(revision::text), 1, revision, repeat(' ', 200) || '{}'
        from generate_series(1, $2::int) revision`,
        [head.userId, recordCount],
    );
    return head;
};

beforeAll(async () => {
    cloud = await startCloud();
    await cloud.db.execute('alter table repique.sync_records set (autovacuum_enabled = false)');
});
afterAll(() => cloud?.stop());

const countRowsRead = (runQueries: (tx: Queries) => Promise<unknown>) =>
    inTransaction(cloud.db, async (tx) => {
        const readCounter = async () => {
            const { rows } = await tx.execute(`
                select seq_tup_read + idx_tup_fetch as count
                from pg_stat_xact_user_tables where relname = 'sync_records'`);
            return Number(rows[0].count);
        };
        const initialCount = await readCounter();
        await runQueries(tx);
        return (await readCounter()) - initialCount;
    });

describe.each([
    ['missing', false],
    ['older than the account', true],
])("when the planner's statistics are %s", (_, isAnalyzed) => {
    let head: Head;
    beforeAll(async () => {
        if (isAnalyzed) await cloud.db.execute('analyze repique.sync_records');
        head = await createAccount(20_000);
    }, 60_000);

    test('checking the storage limit for a new record reads no other record', async () => {
        const record = {
            kind: 'foodEntry',
            id: 'new',
            updatedAt: 1,
            data: '{}',
            bytes: 202,
            isClamped: false,
        };
        expect(await countRowsRead((tx) => applyStorageLimit(tx, head, [record]))).toBe(0);
    });

    test('downloading a page does not read the later pages', async () => {
        const rowCount = await countRowsRead((tx) =>
            download(tx, head.userId, undefined, Date.now),
        );
        expect(rowCount).toBeLessThan(2 * SYNC_LIMITS.downloadRecords);
    });
});
