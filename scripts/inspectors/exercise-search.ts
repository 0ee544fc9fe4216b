import { catalogueEntries, exerciseIn } from '@catalogue/exercises/entries';
import { libraryOf } from '@src/core/exercises/library';
import { createExerciseSearch } from '@src/core/exercises/search/exerciseSearch';
import { buildSearchIndex } from '@src/core/exercises/search/searchIndex';
import { LANGUAGES, languageSchema } from '@src/core/language';

const RESULT_COUNT = 5;

export const inspect = ([languageCode, ...queries]: string[]) => {
    const { data: language } = languageSchema.safeParse(languageCode);
    if (!language || queries.length === 0)
        throw new Error(`Usage: inspect exercise-search <${LANGUAGES.join('|')}> QUERY...`);
    const catalogue = catalogueEntries.map((entry) => exerciseIn(entry, language));
    const { search } = createExerciseSearch({
        library: libraryOf(catalogue, []),
        catalogueIndex: buildSearchIndex(catalogue, language),
        language,
        usedIds: [],
    });
    return queries.map((query) =>
        search(query)
            .flatMap(({ exercises }) => exercises)
            .slice(0, RESULT_COUNT)
            .map(({ englishNames }) => englishNames[0]),
    );
};
