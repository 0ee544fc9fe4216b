import { findPreviousSet, groupRecentSetsByItem } from '@src/core/lifting/lastTime';
import { planOf } from '@src/core/timer/plan';
import { anItem, aSet } from '../../support/records';

const heavySet = aSet({ weightKg: 100 });
const lightSet = aSet({ weightKg: 60 });

test("a first work set is not compared with last time's warm-up", () => {
    const [firstSet] = planOf({ items: [anItem()], blocks: [] }).sets;
    expect(findPreviousSet(firstSet, [aSet({ kind: 'warmup' }), heavySet])).toBe(heavySet);
});

describe('two items of one exercise', () => {
    const items = [anItem({ id: 'heavy', sets: 1 }), anItem({ id: 'light', sets: 1 })];
    const groupEntries = (entries) =>
        groupRecentSetsByItem({ items, blocks: [] }, new Map([[items[0].exerciseId, [entries]]]));

    test('keep their own sets when a set was added to the first', () => {
        expect(groupEntries([[heavySet, heavySet], [lightSet]])).toEqual({
            heavy: [[heavySet, heavySet]],
            light: [[lightSet]],
        });
    });

    test('divide a single entry by their planned set counts', () => {
        expect(groupEntries([[heavySet, lightSet]])).toEqual({
            heavy: [[heavySet]],
            light: [[lightSet]],
        });
    });
});
