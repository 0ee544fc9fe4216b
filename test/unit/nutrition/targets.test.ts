import fc from 'fast-check';
import { kcalOfNutrients } from '@src/core/nutrition/macros';
import { bodyOf, maintenanceKcal } from '@src/core/nutrition/maintenance';
import { targetsSchema } from '@src/core/nutrition/records';
import {
    DEFAULT_TARGETS,
    paceTowards,
    proposeTargets,
    targetsOn,
} from '@src/core/nutrition/targets';

const man = { sex: 'male', ageYears: 32, weightKg: 85, heightCm: 180 };
const bodies = fc.record({
    sex: fc.constantFrom('female', 'male'),
    ageYears: fc.integer({ min: 10, max: 110 }),
    heightCm: fc.integer({ min: 90, max: 250 }),
    weightKg: fc.integer({ min: 20, max: 500 }),
});
const paces = fc.constantFrom(-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5);

test('a man of 32, 85 kg and 180 cm maintains on 2,548 kcal', () => {
    const facts = { sex: 'male', birthYear: 1995, heightCm: 180, weightKg: 85 };
    expect(maintenanceKcal(bodyOf(facts, '2027-01-07').body)).toBe(2548);
});

test('an incomplete profile names what is missing', () => {
    const facts = { sex: 'female', birthYear: null, heightCm: 165, weightKg: null };
    expect(bodyOf(facts, '2027-01-07')).toEqual({
        kind: 'missing',
        facts: ['birthYear', 'weightKg'],
    });
});

test('half a kilo a week is 550 kcal a day, from the formula or a measured figure', () => {
    expect(proposeTargets(man, -0.5)).toMatchObject({
        targets: { kcalTarget: 2000, proteinG: 170, waterMl: 2750 },
        raisedBy: null,
    });
    expect(proposeTargets(man, -0.5, 2750).targets.kcalTarget).toBe(2200);
});

test('a pace that would go under the floor is raised, and says so', () => {
    const small = { sex: 'female', ageYears: 60, weightKg: 55, heightCm: 155 };
    expect(proposeTargets(small, -1)).toMatchObject({
        targets: { kcalTarget: 1200 },
        raisedBy: 'floor',
    });
});

test.each([
    ['a minor', { ...man, ageYears: 16 }],
    ['someone underweight', { ...man, weightKg: 58 }],
])('%s is proposed no deficit', (_, body) => {
    const { targets, raisedBy } = proposeTargets(body, -0.5);
    expect(Math.abs(targets.kcalTarget - maintenanceKcal(body))).toBeLessThanOrEqual(5);
    expect(raisedBy).toBe('noDeficit');
});

test('every proposal can be saved, is safe, and its macros add up', () => {
    fc.assert(
        fc.property(bodies, paces, (body, pace) => {
            const { targets } = proposeTargets(body, pace);
            targetsSchema.parse({ ...targets, id: '2027-01-07' });
            expect(targets.kcalTarget).toBeGreaterThanOrEqual(body.sex === 'male' ? 1500 : 1200);
            expect(targets.kcalTarget).toBeGreaterThanOrEqual(maintenanceKcal(body) * 0.7 - 5);
            expect(Math.abs(kcalOfNutrients(targets) - targets.kcalTarget)).toBeLessThanOrEqual(2);
        }),
        { seed: 1, numRuns: 500 },
    );
});

test('the goal weight sets the direction', () => {
    expect([75, 80.5, 85, null].map((goal) => paceTowards(80, goal))).toEqual([-0.5, 0, 0.25, 0]);
});

test('new targets leave earlier days as they were', () => {
    const history = [
        { ...DEFAULT_TARGETS, id: '2027-01-01', kcalTarget: 2400 },
        { ...DEFAULT_TARGETS, id: '2027-02-01', kcalTarget: 2100 },
    ];
    const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01', '2030-01-01'];
    expect(dates.map((date) => targetsOn(history, date).kcalTarget)).toEqual([
        2000, 2400, 2400, 2100, 2100,
    ]);
});
