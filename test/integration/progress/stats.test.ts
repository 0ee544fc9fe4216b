import { sumMacros } from '@src/core/nutrition/macros';
import { DEFAULT_TARGETS } from '@src/core/nutrition/targets';
import { getAdherence } from '@src/core/progress/dayTotals';
import { getPeriod } from '@src/core/progress/periods';
import { countMuscleGroupSets } from '@src/core/progress/periodStats';
import { localDateOf } from '@src/core/time/localDate';
import { createExerciseService } from '@src/services/exercises';
import { createFoodLogService } from '@src/services/nutrition/foodLog';
import { createProfileService } from '@src/services/profile';
import { createStatsService } from '@src/services/progress/stats';
import { createStreakService } from '@src/services/progress/streaks';
import { buildIntakeEntry, buildSessions, getPastDate, TODAY } from '@test/support/progress';
import { anItem, aRoutine, aSet } from '@test/support/records';
import { createPhone } from '@test/support/testPhone';
import { restoreTimeZone, setTimeZone } from '@test/support/timeZone';
import { createWorkoutPhone } from '@test/support/workoutPhone';

/** Monday 4 to Sunday 10 January. */
const WEEK = getPeriod('week', TODAY, 1);

const createFixture = async (records = {}) => {
    const phone = await createPhone(records);
    return { ...phone, stats: phone.resolve(createStatsService) };
};

afterEach(restoreTimeZone);

test("editing yesterday's 600 to 300 beside 400 gives 700 in the day, calendar and stats", async () => {
    const yesterday = getPastDate(1);
    const editedEntry = buildIntakeEntry(yesterday, 600);
    const { stats, resolve } = await createFixture({
        foodEntry: [buildIntakeEntry(yesterday, 400), editedEntry],
    });
    await resolve(createFoodLogService).editEntries({ save: [{ ...editedEntry, kcal: 300 }] });

    expect(sumMacros((await stats.getDayDetails(yesterday)).entries).kcal).toBe(700);
    expect((await stats.getCalendar(WEEK)).days[2].intake.kcal).toBe(700);
    expect((await stats.getPeriodStats(WEEK, TODAY)).current.kcal).toBe(700);
});

test('new targets do not change earlier days, and an unlogged day is neutral', async () => {
    const { stats } = await createFixture({
        targets: [
            { ...DEFAULT_TARGETS, id: '2026-01-01', kcalTarget: 2500 },
            { ...DEFAULT_TARGETS, id: getPastDate(1), kcalTarget: 1800 },
        ],
        foodEntry: [buildIntakeEntry(getPastDate(3), 2500), buildIntakeEntry(getPastDate(1), 2500)],
    });
    const { days } = await stats.getCalendar(WEEK);
    expect(days.slice(0, 3).map(getAdherence)).toEqual(['onTarget', null, 'over']);
});

test("a week's average excludes today and unlogged days", async () => {
    const { stats } = await createFixture({
        foodEntry: [buildIntakeEntry(getPastDate(3), 2100), buildIntakeEntry(TODAY, 300)],
    });
    const { current } = await stats.getPeriodStats(WEEK, TODAY);
    expect(current.foodAverage).toMatchObject({
        intake: { kcal: 2100 },
        loggedDayCount: 1,
        onTargetDayCount: 1,
    });
});

test('an abandoned session adds its volume but does not mark the day as trained', async () => {
    const { stats } = await createFixture({ session: buildSessions([3], { state: 'abandoned' }) });
    expect((await stats.getCalendar(WEEK)).days[0]).toMatchObject({
        isTrained: false,
        volumeKg: 480,
    });
});

test('sets per muscle group exclude warm-ups and are compared with the previous period', async () => {
    const sets = [aSet({ kind: 'warmup' }), aSet(), aSet()];
    const exercises = [{ exerciseId: 'barbell-back-squat', blockId: null, sets }];
    const { stats, resolve } = await createFixture({
        session: [...buildSessions([0, 1], { exercises }), ...buildSessions([7])],
    });
    const library = await resolve(createExerciseService).library('en');
    expect(countMuscleGroupSets(await stats.getPeriodStats(WEEK, TODAY), library)).toEqual([
        { muscleGroup: 'quads', setCount: 4, previousSetCount: 0 },
        { muscleGroup: 'chest', setCount: 0, previousSetCount: 1 },
    ]);
});

test('a weight logged on 2 May in Madrid stays on 2 May in São Paulo', async () => {
    setTimeZone('Europe/Madrid');
    const { stats, resolve, clock } = await createFixture();
    clock.now = new Date('2027-05-02T00:30').getTime();
    await resolve(createProfileService).update({ weightKg: 80 });

    setTimeZone('America/Sao_Paulo');
    expect(localDateOf(clock.now)).toBe('2027-05-01');
    expect((await stats.getDayDetails('2027-05-02')).weighIn.kg).toBe(80);
});

test('training from Monday 23:00 to Tuesday 01:00 is one session and one streak day, on Monday', async () => {
    const phone = await createWorkoutPhone();
    phone.clock.now = new Date('2027-01-04T23:00').getTime();
    await phone.startWorkout(
        aRoutine({ items: [anItem({ sets: 5, workS: 800, shortRestS: 800 })] }),
    );
    await phone.suspendFor(2 * 3600);

    const { days } = await phone.resolve(createStatsService).getCalendar(WEEK);
    const { streaks } = await phone.resolve(createStreakService).getStreaks('2027-01-05');
    expect(days.map(({ sessionCount }) => sessionCount)).toEqual([1, 0, 0, 0, 0, 0, 0]);
    expect(streaks.currentDayCount).toBe(1);
});
