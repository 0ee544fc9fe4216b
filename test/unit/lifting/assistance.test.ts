import { bestsOf } from '@src/core/sessions/figures';
import { findNewRecord } from '@src/core/sessions/records';
import { aSet } from '../../support/records';

test('more assistance sets no record', () => {
    const bests = bestsOf([aSet({ weightKg: 40 })]);
    const previousBests = bestsOf([aSet({ weightKg: 30 })]);
    expect(findNewRecord('machine-assisted-pull-up', bests, previousBests)).toBeNull();
});
