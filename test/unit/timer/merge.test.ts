import {
    addItems,
    joinNext,
    moveGroup,
    removeItem,
    replaceItem,
    withSetCount,
} from '@src/core/routines/edits';
import { mergeProgramme } from '@src/core/routines/merge';
import { anItem } from '../../support/records';

const bench = anItem({ exerciseId: 'bench' });
const row = anItem({ exerciseId: 'row' });
const curl = anItem({ exerciseId: 'curl' });
const base = { items: [bench, row], blocks: [] };
const heavierBench = { ...bench, weightKg: 65 };

describe('a new bench weight, merged into a routine', () => {
    const change = { base, edited: replaceItem(heavierBench)(base) };
    const dip = { ...bench, exerciseId: 'dip', weightKg: null };

    test.each([
        ['an exercise added since', addItems([curl]), [heavierBench, row, curl]],
        ['a removal made since', removeItem(row.id), [heavierBench]],
        ['an order changed since', moveGroup(row.id, -1), [row, heavierBench]],
        [
            'a rest changed since',
            replaceItem({ ...bench, shortRestS: 120 }),
            [{ ...heavierBench, shortRestS: 120 }, row],
        ],
        ['the weight of an exercise swapped in since', replaceItem(dip), [dip, row]],
    ])('keeps %s', (_name, editStored, expectedItems) => {
        expect(mergeProgramme(change, editStored(base)).items).toEqual(expectedItems);
    });
});

test('a new superset keeps an exercise that was added to the stored routine', () => {
    const edited = joinNext(bench.id, 'superset')(base);
    expect(mergeProgramme({ base, edited }, addItems([curl])(base))).toEqual({
        items: [...edited.items, curl],
        blocks: edited.blocks,
    });
});

test('a new set count replaces the stored per-set targets', () => {
    const setTargets = [50, 60, 70].map((weightKg) => ({
        kind: 'work' as const,
        reps: 8,
        weightKg,
    }));
    const stored = replaceItem({ ...bench, setTargets })(base);
    const edited = replaceItem(withSetCount(bench, 5))(base);
    expect(mergeProgramme({ base, edited }, stored)).toEqual(edited);
});

test('the edited items stay if the two sides together removed every item', () => {
    const edited = removeItem(bench.id)(base);
    expect(mergeProgramme({ base, edited }, removeItem(row.id)(base))).toEqual(edited);
});
