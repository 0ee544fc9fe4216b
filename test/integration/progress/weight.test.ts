import { range } from 'es-toolkit';
import { forecastGoal } from '@src/core/progress/goalForecast';
import { createWeightService } from '@src/services/progress/weight';
import { buildIntakeEntry, buildWeighIns, getPastDate, TODAY } from '@test/support/progress';
import { createPhone } from '@test/support/testPhone';

const createService = async (records) => {
    const phone = await createPhone(records);
    return { ...phone.resolve(createWeightService), change: phone.change };
};

const readOverview = async (records) => (await createService(records)).getOverview(TODAY);

const buildIntake = (dayCount: number, kcal: number) =>
    range(1, dayCount + 1).map((daysAgo) => buildIntakeEntry(getPastDate(daysAgo), kcal));

test.each([7, 60])(
    '0.1 kg a day with 5 kg to go takes 50 days, from %d days of data',
    async (dayCount) => {
        const { trend } = await readOverview({ weightLog: buildWeighIns(dayCount, 85, -0.1) });
        expect(forecastGoal({ goalKg: 80, startKg: 95 }, trend, TODAY)).toMatchObject({
            dayCount: 50,
            date: '2027-02-26',
        });
    },
);

test('2,500 kcal a day and 0.9 kg lost in 28 days measure about 2,750', async () => {
    const { expenditure } = await readOverview({
        weightLog: buildWeighIns(29, 85, -0.9 / 28),
        foodEntry: buildIntake(28, 2500),
    });
    expect(expenditure.kcal).toBeCloseTo(2750, -1);
});

test.each([
    [13, null],
    [14, 2500],
])('%d logged days at a constant weight measure %s', async (dayCount, kcal) => {
    const { expenditure } = await readOverview({
        weightLog: buildWeighIns(28, 85, 0),
        foodEntry: buildIntake(dayCount, 2500),
    });
    expect(expenditure).toEqual({ dayCount, kcal });
});

test('four weeks of meals with one week of weigh-ins measure nothing', async () => {
    const { expenditure } = await readOverview({
        weightLog: buildWeighIns(8, 85, 0),
        foodEntry: buildIntake(28, 2500),
    });
    expect(expenditure.kcal).toBeNull();
});

test('average intake excludes today and unlogged days', async () => {
    const { averageIntakeKcal } = await readOverview({
        weightLog: buildWeighIns(1, 85, 0),
        foodEntry: [
            buildIntakeEntry(TODAY, 300),
            buildIntakeEntry(getPastDate(1), 2000),
            buildIntakeEntry(getPastDate(5), 2400),
        ],
    });
    expect(averageIntakeKcal).toBe(2200);
});

test("the chart's trend includes weigh-ins from before its range", async () => {
    const weight = await createService({ weightLog: buildWeighIns(60, 85, -0.1) });
    const points = await weight.listChartPoints(TODAY, 30);
    expect(points).toHaveLength(30);
    for (const { kg, trendKg } of points) expect(trendKg).toBeCloseTo(kg + 0.3);
});

test('ten years are sampled to at most 100 points, including the first and last', async () => {
    const weight = await createService({ weightLog: buildWeighIns(3650, 85, -0.001) });
    const dates = (await weight.listChartPoints(TODAY, null)).map(({ date }) => date);
    expect(dates.length).toBeLessThanOrEqual(100);
    expect([dates[0], dates.at(-1)]).toEqual([getPastDate(3649), TODAY]);
});

test('moving a weigh-in replaces the one on its new date', async () => {
    const weight = await createService({ weightLog: buildWeighIns(2, 85, -1) });
    await weight.saveWeighIn({ id: TODAY, date: getPastDate(1), kg: 84 });
    expect(await weight.listLatest(10)).toMatchObject([{ date: getPastDate(1), kg: 84 }]);
});

test('undoing a move restores both weigh-ins', async () => {
    const weight = await createService({ weightLog: buildWeighIns(2, 85, -1) });
    const revert = await weight.saveWeighIn({ id: TODAY, date: getPastDate(1), kg: 84 });
    await weight.change(revert);
    expect(await weight.listLatest(10)).toMatchObject([{ kg: 85 }, { kg: 86 }]);
});
