import fc from 'fast-check';
import type { Exercise } from '@src/core/exercises/exercise';
import {
    addSet,
    joinNext,
    moveGroup,
    moveStation,
    setBlockKind,
    splitBlock,
    swapExercise,
    type Edit,
} from '@src/core/routines/edits';
import { mergeProgramme } from '@src/core/routines/merge';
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

const editsArbitrary = fc.array(fc.tuple(fc.constantFrom(...EDIT_FACTORIES), fc.nat()));

const applyEdits = (original: Programme, edits, blockIdPrefix: string) => {
    let edited = original;
    edits.forEach(([createEdit, itemIndex], editIndex) => {
        const { id } = edited.items[itemIndex % edited.items.length];
        edited = createEdit(id, `${blockIdPrefix}-${editIndex}`)(edited);
    });
    return edited;
};

const editedProgrammeArbitrary = fc
    .tuple(programmeArbitrary, editsArbitrary)
    .map(([original, edits]) => ({ original, edited: applyEdits(original, edits, 'edited') }));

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

test('merging edits into an unchanged routine gives the edited programme', () => {
    fc.assert(
        fc.property(editedProgrammeArbitrary, ({ original, edited }) => {
            expect(mergeProgramme({ base: original, edited }, original)).toEqual(edited);
        }),
        { seed: 7, numRuns: 200 },
    );
});

test('merging two sequences of edits gives a valid programme', () => {
    fc.assert(
        fc.property(
            editedProgrammeArbitrary,
            editsArbitrary,
            ({ original, edited }, storedEdits) => {
                const stored = applyEdits(original, storedEdits, 'stored');
                const merged = mergeProgramme({ base: original, edited }, stored);
                expect(programmeSchema.safeParse(merged).error).toBeUndefined();
            },
        ),
        { seed: 7, numRuns: 200 },
    );
});

describe('swapping a station', () => {
    const item = anItem();
    const swapInBlock = (kind, measure) => {
        const programme = setBlockKind(item.id, kind, 'block')({ items: [item], blocks: [] });
        const exercise = {
            id: 'other',
            measure,
            oneSided: false,
            defaults: { sets: 3, workS: 45, restS: 90 },
        } as Exercise;
        return swapExercise(item.id, exercise)(programme).items[0];
    };

    test("keeps a Tabata's 20 seconds of work and 10 of rest", () => {
        expect(swapInBlock('tabata', 'reps')).toMatchObject({
            workS: 20,
            shortRestS: 10,
            reps: null,
        });
    });

    test('adds no rest to a superset', () => {
        expect(swapInBlock('superset', 'time')).toMatchObject({ workS: 45, shortRestS: null });
    });
});

test('swapping an exercise for itself keeps its weight and note', () => {
    const programme = { items: [anItem({ weightKg: 60, note: 'Seat 4' })], blocks: [] };
    const [item] = programme.items;
    const exercise = {
        id: item.exerciseId,
        measure: 'reps',
        oneSided: false,
        defaults: { sets: 3, workS: 45, restS: 90 },
    } as Exercise;
    expect(swapExercise(item.id, exercise)(programme)).toEqual(programme);
});
