import { bestsOf } from '@src/core/sessions/figures';
import { listProgressMetrics } from '@src/core/sessions/records';
import { aSet } from '../../support/records';

test.each([
    ['barbell-bench-press', ['oneRepMaxKg', 'topWeightKg', 'topReps']],
    ['machine-assisted-dip', ['topReps']],
])('a weighted set of %s is charted by %j', (exerciseId, expectedMetrics) => {
    expect(listProgressMetrics(exerciseId, bestsOf([aSet()]))).toEqual(expectedMetrics);
});
