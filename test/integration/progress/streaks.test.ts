import { range } from 'es-toolkit';
import { createHistoryService } from '@src/services/history';
import { createStreakService } from '@src/services/progress/streaks';
import { buildSessions, getPastDate, TODAY } from '@test/support/progress';
import { aRoutine, aSession } from '@test/support/records';
import { createPhone } from '@test/support/testPhone';

const threeDayRoutine = aRoutine({ weekdays: [1, 3, 5] });
/** Monday, Wednesday and Friday of the two weeks before the current one, in days ago. */
const TWO_PLANNED_WEEKS = [17, 15, 13, 10, 8, 6];

const createFixture = async (records) => {
    const phone = await createPhone(records);
    const service = phone.resolve(createStreakService);
    return {
        ...service,
        seed: phone.seed,
        readStreaks: async (today = TODAY) => (await service.getStreaks(today)).streaks,
        addPastSessions: async (daysAgoList: number[]) => {
            for (const session of buildSessions(daysAgoList))
                await phone.resolve(createHistoryService).saveSession(session);
        },
    };
};

describe('day streak', () => {
    const interruptedDays = [9, 8, 7, 6, 5, 2, 1, 0];

    test('five days done, two missed and three done give current 3 and best 5', async () => {
        const phone = await createFixture({ session: buildSessions(interruptedDays) });
        expect(await phone.readStreaks()).toMatchObject({ currentDayCount: 3, bestDayCount: 5 });
    });

    test('adding the two missed days makes both 10', async () => {
        const phone = await createFixture({ session: buildSessions(interruptedDays) });
        await phone.addPastSessions([4, 3]);
        expect(await phone.readStreaks()).toMatchObject({ currentDayCount: 10, bestDayCount: 10 });
    });

    test('westward travel to the previous date does not shorten it', async () => {
        const phone = await createFixture({ session: buildSessions([2, 1, 0]) });
        expect(await phone.readStreaks(getPastDate(1))).toMatchObject({ currentDayCount: 3 });
    });
});

describe('weeks on plan', () => {
    test.each([
        ['rest days and an unfinished week do not break it', TWO_PLANNED_WEEKS, 2],
        ['the current week counts once it is complete', [...TWO_PLANNED_WEEKS, 3, 1, 0], 3],
        ['workouts count on any day of their week', [6, 5, 4], 1],
        ['two workouts on one day count once', [10, 8, 8], 0],
        ['a short week resets it', [17, 15, 13, 10, 8], 0],
    ])('%s', async (_, daysAgoList, weekCount) => {
        const phone = await createFixture({
            routine: [threeDayRoutine],
            session: buildSessions(daysAgoList),
        });
        expect(await phone.readStreaks()).toMatchObject({ weekCount });
    });

    test('without assigned routines, one workout a week is enough', async () => {
        const phone = await createFixture({ session: buildSessions([14, 7, 0]) });
        expect(await phone.readStreaks()).toMatchObject({ weekCount: 3 });
    });

    test('a larger plan does not affect the weeks already trained', async () => {
        const phone = await createFixture({ routine: [threeDayRoutine] });
        for (const session of buildSessions(TWO_PLANNED_WEEKS))
            await phone.saveEndedSession(session);
        await phone.seed({ routine: [aRoutine({ weekdays: [2, 4] })] });
        expect(await phone.readStreaks()).toMatchObject({
            weekCount: 2,
            currentWeek: { plannedDayCount: 5 },
        });
    });
});

describe('milestones', () => {
    test.each([7, 30, 100, 365])('day %d queues its milestone', async (dayCount) => {
        const phone = await createFixture({ session: buildSessions(range(1, dayCount)) });
        await phone.saveEndedSession(aSession({ date: TODAY }));
        expect(await phone.getPendingMilestone()).toMatchObject({ id: `days-${dayCount}` });
    });

    test.each([4, 12, 26, 52])('week %d queues its milestone', async (weekCount) => {
        const phone = await createFixture({ session: buildSessions(range(7, weekCount * 7, 7)) });
        await phone.saveEndedSession(aSession({ date: TODAY }));
        expect(await phone.getPendingMilestone()).toMatchObject({ id: `weeks-${weekCount}` });
    });

    test('a milestone celebrated in an earlier streak is not queued again', async () => {
        const phone = await createFixture({
            session: buildSessions(range(1, 7)),
            milestone: [{ id: 'days-7', date: getPastDate(50) }],
        });
        await phone.saveEndedSession(aSession({ date: TODAY }));
        expect(await phone.getPendingMilestone()).toBeNull();
    });

    test('the first workout after an import queues no old milestone', async () => {
        const phone = await createFixture({ session: buildSessions(range(1, 120)) });
        await phone.saveEndedSession(aSession({ date: TODAY }));
        expect(await phone.getPendingMilestone()).toBeNull();
    });

    test('a filled gap queues only the highest milestone of each unit, once', async () => {
        const phone = await createFixture({
            routine: [aRoutine()],
            session: buildSessions([...range(0, 5), ...range(6, 40)]),
        });
        await phone.addPastSessions([5]);
        for (const id of ['days-30', 'weeks-4']) {
            expect(await phone.getPendingMilestone()).toMatchObject({ id });
            await phone.markCelebrated(id);
        }
        expect(await phone.getPendingMilestone()).toBeNull();
    });
});
