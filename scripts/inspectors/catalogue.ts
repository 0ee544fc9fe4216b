import { omit } from 'es-toolkit';
import { catalogueEntries, exerciseIn, type CatalogueEntry } from '@catalogue/exercises/entries';
import { getClipPath } from '@src/core/clips/address';
import type { Exercise } from '@src/core/exercises/exercise';
import { LANGUAGES } from '@src/core/language';

const mapByLanguage = (entry: CatalogueEntry, field: keyof Exercise) =>
    Object.fromEntries(LANGUAGES.map((language) => [language, exerciseIn(entry, language)[field]]));

/** `videoUrl` is relative to the server's address. */
export const inspect = () =>
    catalogueEntries.map((entry) => ({
        ...omit(exerciseIn(entry, 'en'), [
            'name',
            'synonyms',
            'englishNames',
            'steps',
            'cue',
            'mistake',
        ]),
        nameByLang: mapByLanguage(entry, 'name'),
        synonymsByLang: mapByLanguage(entry, 'synonyms'),
        instructionsByLang: mapByLanguage(entry, 'steps'),
        cueByLang: mapByLanguage(entry, 'cue'),
        mistakeByLang: mapByLanguage(entry, 'mistake'),
        videoUrl: getClipPath(entry.id),
    }));
