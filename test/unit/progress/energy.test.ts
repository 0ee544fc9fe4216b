import { getGoalPace } from '@src/core/coach/targets';
import { maintenanceKcal, type Body } from '@src/core/nutrition/maintenance';
import { DEFAULT_TARGETS } from '@src/core/nutrition/targets';
import { getAdherence } from '@src/core/progress/dayTotals';
import {
    calculateCalorieBalance,
    excludeIncompleteDays,
    needsGoalTargets,
    reviewTargets,
} from '@src/core/progress/expenditure';
import { fromKg } from '@src/core/units';
import { buildIntakeEntry, TODAY } from '@test/support/progress';

const body: Body = { sex: 'male', ageYears: 32, weightKg: 85, heightCm: 180 };

const getReview = (overrides) =>
    reviewTargets({
        body,
        measuredKcal: 2750,
        currentTargets: DEFAULT_TARGETS,
        goalWeightKg: null,
        unit: 'kg',
        ...overrides,
    });

test('a man of 32, 85 kg and 180 cm has a maintenance of 2,548 kcal', () => {
    expect(maintenanceKcal(body)).toBe(2548);
});

test.each([
    [1998, { status: 'deficit', kcalPerDay: 550, kgPerWeek: 0.5 }],
    [2823, { status: 'surplus', kcalPerDay: 275, kgPerWeek: 0.25 }],
    [2560, { status: 'even' }],
])('the balance of %d kcal against 2,548 is %j', (intakeKcal, expected) => {
    expect(calculateCalorieBalance(2548, intakeKcal)).toMatchObject(expected);
});

test.each([
    [1799, 'under'],
    [1800, 'onTarget'],
    [2200.4, 'onTarget'],
    [2201, 'over'],
])('%d kcal against a target of 2,000 is %s', (kcal, expected) => {
    expect(getAdherence({ intake: buildIntakeEntry(TODAY, kcal), targets: DEFAULT_TARGETS })).toBe(
        expected,
    );
});

test.each([
    [null, 2750],
    [80, 2200],
    [90, 3030],
])('with a goal weight of %s, 2,750 kcal measured offers %d', (goalWeightKg, kcalTarget) => {
    expect(getReview({ goalWeightKg })).toMatchObject({
        status: 'offer',
        targets: { kcalTarget },
    });
});

test("an offer keeps the user's pace and water target", () => {
    const ownSettings = { paceKgPerWeek: -0.25, waterMl: 3100 };
    const review = getReview({
        goalWeightKg: 80,
        currentTargets: { ...DEFAULT_TARGETS, ...ownSettings },
    });
    expect(review).toMatchObject({ targets: ownSettings });
});

test('a target that already fits gets no offer', () => {
    expect(getReview({ measuredKcal: 2020 })).toEqual({ status: 'upToDate' });
});

test('an expenditure below the resting rate gets no offer', () => {
    expect(getReview({ measuredKcal: 900 })).toEqual({ status: 'implausible' });
});

test.each([
    [80, 0, true],
    [80, -0.25, false],
    [85, -0.5, true],
    [null, 0, false],
])(
    'a goal of %s at %d kg a week needs new targets: %s',
    (goalWeightKg, paceKgPerWeek, expected) => {
        const currentTargets = { ...DEFAULT_TARGETS, kcalTarget: 2400, paceKgPerWeek };
        expect(needsGoalTargets({ body, currentTargets, goalWeightKg, unit: 'kg' })).toBe(expected);
    },
);

describe('for a user of pounds', () => {
    test('the offer is 1 lb a week, a deficit of 500 kcal', () => {
        const { targets } = getReview({ goalWeightKg: 75, unit: 'lb' });
        expect(fromKg(targets.paceKgPerWeek, 'lb')).toBe(-1);
        expect(targets.kcalTarget).toBe(2250);
    });

    test('the coach plans fat loss at 1 lb a week', () => {
        expect(fromKg(getGoalPace('loseFat', 'lb'), 'lb')).toBe(-1);
    });

    test('a pace that was chosen in kilograms needs no new targets', () => {
        const currentTargets = { ...DEFAULT_TARGETS, kcalTarget: 2400, paceKgPerWeek: -0.5 };
        expect(needsGoalTargets({ body, currentTargets, goalWeightKg: 75, unit: 'lb' })).toBe(
            false,
        );
    });
});

test('a day with only a coffee is left out of the intake', () => {
    const fullDay = { date: '2027-01-04', kcal: 2204 };
    expect(excludeIncompleteDays([fullDay, { date: '2027-01-05', kcal: 103 }])).toEqual([fullDay]);
});
