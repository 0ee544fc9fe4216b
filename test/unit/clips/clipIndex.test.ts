import { demonstrations } from '@catalogue/demonstrations';
import { isEqual } from 'es-toolkit';
import { loadDemonstration } from '@server/clips/clipIndex';

test('the clip index resolves every exercise to its demonstration', () => {
    const mismatches = [...demonstrations.values()].filter(
        (expected) => !isEqual(loadDemonstration(expected.id), expected),
    );
    expect(mismatches.map(({ id }) => id)).toEqual([]);
});

test('an exercise that the clip index lacks is an error that names it', () => {
    expect(() => loadDemonstration('no-such-exercise')).toThrow('"no-such-exercise"');
});
