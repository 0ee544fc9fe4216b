import { range } from 'es-toolkit';
import type { LoggedSet, Session } from '@src/core/sessions/session';
import { shiftDate } from '@src/core/time/localDate';
import { createHistoryService } from '@src/services/history';
import { createRoutineService } from '@src/services/routines';
import { aSession, aSet } from '../../support/records';
import { testPhone } from '../../support/testPhone';

const BENCH_PRESS = 'barbell-bench-press';

const buildBenchSession = (date: string, sets: Partial<LoggedSet>[], fields = {}) =>
    aSession({
        date,
        exercises: [{ exerciseId: BENCH_PRESS, blockId: null, sets: sets.map(aSet) }],
        ...fields,
    });

const openHistory = async (sessions: Session[]) => {
    const phone = await testPhone();
    await phone.seed({ session: sessions });
    return { phone, history: phone.resolve(createHistoryService) };
};

test('paging returns each session once, even when start times are equal', async () => {
    const sessions = range(40).map((index) =>
        aSession({ date: shiftDate('2026-01-01', index % 4) }),
    );
    const { history } = await openHistory(sessions);
    const listedIds = [];
    for (let cursor = null; cursor !== undefined;) {
        const page = await history.listPage(cursor);
        listedIds.push(...page.sessions.map(({ id }) => id));
        cursor = page.nextCursor;
    }
    expect(listedIds.sort()).toEqual(sessions.map(({ id }) => id).sort());
});

test.each([
    ['a heavier set', { weightKg: 65 }, ['topWeightKg']],
    ['more reps at the same weight', { reps: 9 }, ['oneRepMaxKg']],
    ['more reps at a much lighter weight', { reps: 12, weightKg: 30 }, []],
    ['a heavier warm-up', { kind: 'warmup', weightKg: 100 }, []],
    ['a heavier set with no rep', { reps: 0, weightKg: 100 }, []],
])('after 60 kg × 8, %s (%j) sets the records %j', async (_, set, expectedMetrics) => {
    const session = buildBenchSession('2027-01-05', [set]);
    const { history } = await openHistory([buildBenchSession('2027-01-01', [{}]), session]);
    const { newRecords } = await history.getSessionDetails(session.id);
    expect(newRecords.map(({ metric }) => metric)).toEqual(expectedMetrics);
});

test('a first workout sets no record', async () => {
    const session = aSession();
    const { history } = await openHistory([session]);
    expect((await history.getSessionDetails(session.id)).newRecords).toEqual([]);
});

test('a downsampled chart keeps the peak at its own date', async () => {
    const sessions = range(300).map((day) =>
        buildBenchSession(shiftDate('2026-01-01', day), [{ weightKg: day === 123 ? 140 : 60 }]),
    );
    const { history } = await openHistory(sessions);
    const points = await history.getMetricSeries({
        exerciseId: BENCH_PRESS,
        metric: 'topWeightKg',
        since: 0,
    });
    expect(points).toHaveLength(24);
    expect(points).toContainEqual({ at: sessions[123].startedAt, value: 140 });
});

test('a workout beyond the planning limits becomes a routine within them', async () => {
    const { phone, history } = await openHistory([]);
    await history.saveAsRoutine(buildBenchSession('2027-01-05', Array(25).fill({ reps: 150 })));
    expect(await phone.resolve(createRoutineService).list()).toMatchObject([
        { items: [{ sets: 20, reps: 100 }] },
    ]);
});

test('a routine saved from a locked workout is locked', async () => {
    const { phone, history } = await openHistory([]);
    await history.saveAsRoutine(aSession({ locked: true }));
    expect(await phone.resolve(createRoutineService).list()).toMatchObject([{ locked: true }]);
});
