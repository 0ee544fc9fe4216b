import { catalogueEntries, exerciseIn } from '@catalogue/exercises/entries';
import { buildSearchIndex, serializeSearchIndex } from '@src/core/exercises/search/searchIndex';
import { LANGUAGES } from '@src/core/language';

export const packs = () =>
    Object.fromEntries(
        LANGUAGES.flatMap((language): [string, unknown][] => {
            const exercises = catalogueEntries.map((entry) => exerciseIn(entry, language));
            return [
                [`exercises-${language}`, exercises],
                [
                    `exercise-index-${language}`,
                    serializeSearchIndex(buildSearchIndex(exercises, language)),
                ],
            ];
        }),
    );
