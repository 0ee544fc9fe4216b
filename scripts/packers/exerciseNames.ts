import { uniq, uniqBy } from 'es-toolkit';
import { catalogueEntries, type CatalogueEntry } from '@catalogue/exercises/entries';
import type { NameIndex } from '@src/core/imports/names/match';
import { isImplement, extractNameTerms } from '@src/core/imports/names/terms';
import { plainly } from '@src/core/imports/text';
import { groupInMap } from '@src/core/transfer/groupInMap';

/** Words that other apps add to a name to state the body position. */
const POSITION_WORDS: Partial<Record<CatalogueEntry['position'], string>> = {
    standing: 'standing',
    bentOver: 'bent over',
    seated: 'seated',
    kneeling: 'kneeling',
    supine: 'lying',
    prone: 'lying prone',
    flatBench: 'flat lying plano reto',
    inclineBench: 'incline seated banco banca',
    declineBench: 'decline banco banca',
    hanging: 'hanging',
};

const UNLOADED_PATTERNS: CatalogueEntry['pattern'][] = ['cardio', 'mobility', 'stretch'];

/** Where two exercises have a name with the same terms, the higher `priority` keeps them. */
const parseNames = (entry: CatalogueEntry) =>
    [...entry.name, ...(entry.aka ?? []).flatMap((list) => list.split(';'))]
        .map((text) => {
            const terms = extractNameTerms(text);
            const isTitle = entry.name.includes(text);
            // "Barra" is a barbell, but also the bar on a cable.
            const matchesEquipment = terms
                .filter(isImplement)
                .every((term) => entry.equipment.includes(term));
            const priority = 2 * Number(isTitle) + Number(matchesEquipment);
            return { id: entry.id, spelling: plainly(text), terms, isTitle, priority };
        })
        .filter(({ terms }) => terms.length > 0);

type Name = ReturnType<typeof parseNames>[number];

const listTerms = ({ position, grip, side, equipment }: CatalogueEntry, names: Name[]) =>
    uniq([
        ...names.flatMap(({ terms }) => terms),
        ...equipment.filter(isImplement),
        ...extractNameTerms(
            `${POSITION_WORDS[position] ?? ''} ${grip} ${side === 'one' ? 'unilateral' : ''}`,
        ),
    ]);

export const packs = (): Record<'exercise-names', NameIndex> => {
    const parsedEntries = catalogueEntries.map((entry) => ({ entry, names: parseNames(entry) }));
    const namesByTerms = groupInMap(
        parsedEntries.flatMap(({ names }) => names),
        ({ terms }) => String(terms),
    );

    const findCollisions = (name: Name) =>
        (namesByTerms.get(String(name.terms)) ?? []).filter(({ id }) => id !== name.id);
    const differsOnlyInSpelling = (name: Name) => {
        const collisions = findCollisions(name);
        return (
            collisions.length > 0 && collisions.every(({ spelling }) => spelling !== name.spelling)
        );
    };
    const hasTopPriority = (name: Name) =>
        findCollisions(name).every(({ priority }) => priority <= name.priority);

    const exercises = parsedEntries.map(
        ({ entry: { id, muscleGroup, commonness, pattern }, names }) => ({
            id,
            muscleGroup,
            commonness,
            isLoadable: !UNLOADED_PATTERNS.includes(pattern),
            titles: uniq(
                names
                    .filter((name) => name.isTitle || differsOnlyInSpelling(name))
                    .map(({ spelling }) => spelling),
            ),
            names: uniqBy(
                names.filter(hasTopPriority).map(({ terms }) => terms),
                String,
            ),
        }),
    );
    const occurrences = parsedEntries.flatMap(({ entry, names }, index) =>
        listTerms(entry, names).map((term) => ({ term, index })),
    );
    const postings = [...groupInMap(occurrences, ({ term }) => term)].map(
        ([term, group]): [string, number[]] => [term, group.map(({ index }) => index)],
    );
    return { 'exercise-names': { exercises, postings } };
};
