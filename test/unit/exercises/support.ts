import { memoize } from 'es-toolkit';
import { catalogueEntries, exerciseIn } from '@catalogue/exercises/entries';
import type { CustomExercise } from '@src/core/exercises/customExercise';
import { libraryOf } from '@src/core/exercises/library';
import {
    createExerciseSearch,
    type ExerciseSearch,
} from '@src/core/exercises/search/exerciseSearch';
import { buildSearchIndex } from '@src/core/exercises/search/searchIndex';
import type { Language } from '@src/core/language';

export const getCatalogue = memoize((language: Language) =>
    catalogueEntries.map((entry) => exerciseIn(entry, language)),
);

const getCatalogueIndex = memoize((language: Language) =>
    buildSearchIndex(getCatalogue(language), language),
);

export const createSearch = (
    language: Language,
    { custom = [] as CustomExercise[], usedIds = [] as string[] } = {},
) =>
    createExerciseSearch({
        library: libraryOf(getCatalogue(language), custom),
        catalogueIndex: getCatalogueIndex(language),
        language,
        usedIds,
    });

export const findIds = ({ search }: ExerciseSearch, query: string) =>
    search(query).flatMap(({ exercises }) => exercises.map(({ id }) => id));
