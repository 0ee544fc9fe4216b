import fc from 'fast-check';
import { forecastGoal, selectGoalStart } from '@src/core/progress/goalForecast';
import { calculateWeightTrend } from '@src/core/progress/weightTrend';
import { buildWeighIns, TODAY } from '@test/support/progress';

const WEIGHT_LOSS_GOAL = { goalKg: 80, startKg: 95 };

const getForecast = (weighIns, goal = WEIGHT_LOSS_GOAL) =>
    forecastGoal(goal, calculateWeightTrend(weighIns), TODAY);

/** Standard normal values, by the Box–Muller transform. */
const sampleNormal = (seed: number, count: number) => {
    const uniform = fc.noBias(fc.integer({ min: 1, max: 1e9 })).map((value) => value / 1e9);
    return fc
        .sample(fc.tuple(uniform, uniform), { seed, numRuns: count })
        .map(([radius, angle]) => Math.sqrt(-2 * Math.log(radius)) * Math.cos(2 * Math.PI * angle));
};

test('a steady change gives the exact date in either direction, whichever days are skipped', () => {
    fc.assert(
        fc.property(
            fc.constantFrom(-0.1, -0.03, 0.02, 0.1),
            fc.integer({ min: 10, max: 300 }),
            fc.uniqueArray(fc.integer({ min: 2, max: 26 })),
            (kgPerDay, dayCount, skippedIndexes) => {
                const weighIns = buildWeighIns(28, 85, kgPerDay).filter(
                    (_, index) => !skippedIndexes.includes(index),
                );
                const goal = { goalKg: 85 + kgPerDay * dayCount, startKg: weighIns[0].kg };
                expect(getForecast(weighIns, goal)).toMatchObject({ status: 'onTrack', dayCount });
            },
        ),
        { seed: 8 },
    );
});

test('0.5 kg of daily noise hides the date of 0.5 kg a week in under 2% of runs', () => {
    const runCount = 500;
    const trueWeighIns = buildWeighIns(28, 85, -0.5 / 7);
    let hiddenCount = 0;
    for (let seed = 0; seed < runCount; seed++) {
        const noise = sampleNormal(seed, trueWeighIns.length);
        const weighIns = trueWeighIns.map((weighIn, index) => ({
            ...weighIn,
            kg: weighIn.kg + 0.5 * noise[index],
        }));
        if (getForecast(weighIns).status !== 'onTrack') hiddenCount++;
    }
    expect(hiddenCount / runCount).toBeLessThan(0.02);
});

test('one weigh-in that is 2 kg too high does not hide the date', () => {
    const weighIns = buildWeighIns(28, 85, -0.5 / 7);
    weighIns[27].kg += 2;
    expect(getForecast(weighIns).status).toBe('onTrack');
});

test('the date does not move on days without a weigh-in', () => {
    const trend = calculateWeightTrend(buildWeighIns(14, 85, -0.1));
    expect(forecastGoal(WEIGHT_LOSS_GOAL, trend, '2027-01-10')).toMatchObject({
        date: '2027-02-26',
        dayCount: 47,
    });
});

test.each([
    ['no weigh-ins', 'tooLittleData', []],
    ['six days', 'tooLittleData', buildWeighIns(6, 85, -0.1)],
    ['a rising weight', 'movingAway', buildWeighIns(14, 85, 0.05)],
    ['a constant weight', 'flat', buildWeighIns(14, 85, 0)],
    ['a date over five years away', 'flat', buildWeighIns(14, 94, -0.005)],
    ['the goal weight', 'reached', buildWeighIns(14, 80, -0.1)],
    ['a weight past the goal', 'reached', buildWeighIns(28, 75, -0.1)],
])('%s gives the status %s', (_, status, weighIns) => {
    expect(getForecast(weighIns)).toEqual({ status });
});

test.each([
    ['a first goal starts at the latest weight', 80, null, 85],
    ['a further goal keeps its start', 75, 95, 95],
    ['a reversed goal starts at the latest weight', 90, 95, 85],
])('%s', (_, goalKg, previousStartKg, expected) => {
    expect(selectGoalStart(goalKg, 85, previousStartKg)).toBe(expected);
});
