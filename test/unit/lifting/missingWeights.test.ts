import { fillMissingWeights } from '@src/core/lifting/missingWeights';
import { anItem, aSet } from '../../support/records';

const getFilledWeight = ({ recentSets, equipment = 'barbell', ...itemFields }) => {
    const item = anItem({ reps: 8, weightKg: null, ...itemFields });
    const fillWeights = fillMissingWeights([{ id: item.exerciseId, equipment: [equipment] }], {
        [item.id]: recentSets,
    });
    return fillWeights({ items: [item], blocks: [] }).items[0].weightKg;
};

const createSet = (weightKg, reps = 8, kind = 'work') => aSet({ weightKg, reps, kind });

test('a missing weight comes from the latest workout that has one', () => {
    const recentSets = [[createSet(null)], [createSet(80)], [createSet(70)]];
    expect(getFilledWeight({ recentSets })).toBe(80);
});

test('a planned weight is kept', () => {
    expect(getFilledWeight({ recentSets: [[createSet(80)]], weightKg: 60 })).toBe(60);
});

test('a heavy triple is not used for a set of eight', () => {
    expect(getFilledWeight({ recentSets: [[createSet(120, 3)]] })).toBeNull();
});

test('a drop set is not used for a work set', () => {
    expect(getFilledWeight({ recentSets: [[createSet(80), createSet(50, 8, 'drop')]] })).toBe(80);
});

test('a bodyweight exercise stays unweighted', () => {
    expect(getFilledWeight({ recentSets: [[createSet(10)]], equipment: 'pullUpBar' })).toBeNull();
});
