import fc from 'fast-check';
import {
    addSet,
    joinNext,
    moveGroup,
    moveStation,
    setBlockKind,
    splitBlock,
    type Edit,
} from '@src/core/routines/edits';
import { BLOCK_KINDS, programmeSchema, type Programme } from '@src/core/routines/routine';
import { planOf } from '@src/core/timer/plan';
import { anItem } from '../../support/records';
import { programmeArbitrary } from './arbitraries';

const EDIT_FACTORIES: ((itemId: string, blockId: string) => Edit)[] = [
    (itemId) => moveGroup(itemId, -1),
    (itemId) => moveGroup(itemId, 1),
    (itemId) => moveStation(itemId, 1),
    addSet,
    joinNext,
    splitBlock,
    ...BLOCK_KINDS.map((kind) => (itemId, blockId) => setBlockKind(itemId, kind, blockId)),
];

const editedProgrammeArbitrary = fc
    .tuple(programmeArbitrary, fc.array(fc.tuple(fc.constantFrom(...EDIT_FACTORIES), fc.nat())))
    .map(([original, edits]) => {
        let edited = original;
        edits.forEach(([createEdit, itemIndex], editIndex) => {
            edited = createEdit(
                edited.items[itemIndex % edited.items.length].id,
                `block-${editIndex}`,
            )(edited);
        });
        return { original, edited };
    });

const listItemIds = ({ items }: Programme) => items.map(({ id }) => id).sort();

test('any sequence of edits gives a valid programme', () => {
    fc.assert(
        fc.property(editedProgrammeArbitrary, ({ edited }) => {
            expect(programmeSchema.safeParse(edited).error).toBeUndefined();
        }),
        { seed: 7, numRuns: 200 },
    );
});

test('moving, joining and splitting lose no exercise', () => {
    fc.assert(
        fc.property(editedProgrammeArbitrary, ({ original, edited }) => {
            expect(listItemIds(edited)).toEqual(listItemIds(original));
        }),
        { seed: 7, numRuns: 200 },
    );
});

test('two joined exercises alternate as a superset', () => {
    const items = [anItem({ exerciseId: 'a', sets: 2 }), anItem({ exerciseId: 'b' })];
    const { sets } = planOf(joinNext(items[0].id, 'block')({ items, blocks: [] }));
    expect(sets.map(({ item }) => item.exerciseId)).toEqual(['a', 'b', 'a', 'b']);
});
