import { uniq, uniqBy } from 'es-toolkit';
import { catalogueEntries, type CatalogueEntry } from '@catalogue/exercises/entries';
import type { NameIndex } from '@src/core/imports/names/match';
import { isImplement, termsIn } from '@src/core/imports/names/terms';
import { plainly } from '@src/core/imports/text';
import { groupInMap } from '@src/core/transfer/groupInMap';

/** What other apps may spell out about a position, and the catalogue's names leave unsaid. */
const SAID_OF: Partial<Record<CatalogueEntry['position'], string>> = {
    standing: 'standing',
    bentOver: 'bent over',
    seated: 'seated',
    kneeling: 'kneeling',
    supine: 'lying',
    prone: 'lying prone',
    flatBench: 'flat lying plano reto',
    inclineBench: 'incline seated banco',
    declineBench: 'decline banco',
    hanging: 'hanging',
};

const indexed = catalogueEntries.map((entry) => {
    const { id, muscleGroup, commonness, position, grip = '', side } = entry;
    const written = [...entry.name, ...(entry.aka ?? []).flatMap((list) => list.split(';'))];
    const names = uniqBy(written.map(termsIn), String).filter(({ length }) => length > 0);
    const details = `${SAID_OF[position] ?? ''} ${grip} ${side === 'one' ? 'unilateral' : ''}`;
    return {
        exercise: { id, muscleGroup, commonness, titles: uniq(entry.name.map(plainly)), names },
        terms: uniq([...names.flat(), ...entry.equipment.filter(isImplement), ...termsIn(details)]),
    };
});

export const packs = (): Record<'exercise-names', NameIndex> => {
    const uses = indexed.flatMap(({ terms }, position) =>
        terms.map((term) => ({ term, position })),
    );
    return {
        'exercise-names': {
            exercises: indexed.map(({ exercise }) => exercise),
            postings: [...groupInMap(uses, ({ term }) => term)].map(([term, group]) => [
                term,
                group.map(({ position }) => position),
            ]),
        },
    };
};
