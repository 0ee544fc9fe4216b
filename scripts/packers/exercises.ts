import { catalogueEntries, exerciseIn } from '@catalogue/exercises/entries';
import { LANGUAGES } from '@src/core/language';

export const packs = () =>
    Object.fromEntries(
        LANGUAGES.map((language) => [
            `exercises-${language}`,
            catalogueEntries.map((entry) => exerciseIn(entry, language)),
        ]),
    );
