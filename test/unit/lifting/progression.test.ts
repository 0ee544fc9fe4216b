import fc from 'fast-check';
import { BARS, loadBar } from '@src/core/lifting/plates';
import { acceptProposal, proposeWeight } from '@src/core/lifting/progression';
import { withTargets } from '@src/core/routines/edits';
import { fromKg, toKg, WEIGHT_UNITS, type WeightUnit } from '@src/core/units';
import { anItem, aSet } from '../../support/records';

const buildSets = (weightKg: number, repCounts: number[]) =>
    repCounts.map((reps) => aSet({ weightKg, reps }));

const getProposal = (weightKg: number, pastRepCounts: number[][], unit: WeightUnit = 'kg') =>
    proposeWeight(
        buildSets(weightKg, [5, 5]),
        pastRepCounts.map((repCounts) => buildSets(weightKg, repCounts)),
        unit,
        'barbell',
    );

const THREE_MISSES = [
    [5, 4],
    [4, 4],
    [5, 3],
];

test('hitting every rep proposes the next loadable weight', () => {
    expect(getProposal(60, [[5, 5]])).toEqual({ reason: 'allRepsHit', fromKg: 60, toKg: 62.5 });
});

test('a load that displays as 100 kg proposes 102.5 kg', () => {
    expect(getProposal(toKg(220, 'lb'), [[5, 5]]).toKg).toBe(102.5);
});

test('two missed workouts propose nothing', () => {
    expect(getProposal(60, THREE_MISSES.slice(1))).toBeNull();
});

test('a workout that ended early proposes nothing', () => {
    expect(getProposal(60, [[5]])).toBeNull();
});

test('three misses at 140 lb propose 125 lb', () => {
    expect(fromKg(getProposal(toKg(140, 'lb'), THREE_MISSES, 'lb').toKg, 'lb')).toBe(125);
});

test('a proposed weight can always be loaded on the bar', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 60, max: 400 }),
            fc.constantFrom(...WEIGHT_UNITS),
            fc.constantFrom([[5, 5]], THREE_MISSES),
            (weight, unit, pastRepCounts) => {
                const proposedWeight = fromKg(
                    getProposal(toKg(weight, unit), pastRepCounts, unit).toKg,
                    unit,
                );
                expect(loadBar(proposedWeight, BARS[unit][0], unit).loaded).toBe(proposedWeight);
            },
        ),
        { seed: 3 },
    );
});

test('accepting a proposal leaves warm-ups unchanged', () => {
    const item = withTargets(anItem(), [
        { kind: 'warmup', reps: 5, weightKg: 20 },
        { kind: 'work', reps: 5, weightKg: 60 },
    ]);
    const { items } = acceptProposal(
        item.id,
        getProposal(60, [[5, 5]]),
    )({ items: [item], blocks: [] });
    expect(items[0].setTargets.map(({ weightKg }) => weightKg)).toEqual([20, 62.5]);
});

test('the plate calculator rounds an unloadable weight down', () => {
    expect(loadBar(103, 20, 'kg')).toEqual({ perSide: [25, 15, 1.25], loaded: 102.5 });
});
