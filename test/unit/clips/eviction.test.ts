import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { selectEvictions } from '@src/core/clips/eviction';

const createFiles = (sizes: number[]) =>
    sizes.map((sizeBytes, index) => ({ name: `file-${index}`, sizeBytes, modifiedAt: index }));

test('the remaining files always fit the limit', () => {
    const property = fc.property(fc.array(fc.nat(100)), fc.nat(500), (sizes, maxBytes) => {
        const files = createFiles(sizes);
        const evictedNames = selectEvictions(files, new Set(['file-0', 'file-3']), maxBytes);
        const remainingFiles = files.filter(({ name }) => !evictedNames.includes(name));
        expect(sumBy(remainingFiles, ({ sizeBytes }) => sizeBytes)).toBeLessThanOrEqual(maxBytes);
    });
    fc.assert(property, { seed: 1 });
});

test('nothing is evicted at the limit', () => {
    expect(selectEvictions(createFiles([10, 10]), new Set(), 20)).toEqual([]);
});

test('the oldest unpinned file is evicted first', () => {
    expect(selectEvictions(createFiles([10, 10, 10]), new Set(['file-0']), 20)).toEqual(['file-1']);
});
