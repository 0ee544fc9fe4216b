import { NAME_MAX_LENGTH } from '@src/core/fields';
import { createNameAllocator } from '@src/core/text/uniqueNames';

test('an unused name is kept', () => {
    expect(createNameAllocator([{ name: 'Legs' }])('Push')).toBe('Push');
});

test('a used name gets the lowest free number, whatever its case', () => {
    const allocateName = createNameAllocator([{ name: 'legs' }, { name: 'Legs (3)' }]);
    expect([allocateName('Legs'), allocateName('Legs')]).toEqual(['Legs (2)', 'Legs (4)']);
});

test('a numbered name stays within the length limit', () => {
    const name = 'a'.repeat(NAME_MAX_LENGTH);
    expect(createNameAllocator([{ name }])(name)).toBe(`${name.slice(4)} (2)`);
});
