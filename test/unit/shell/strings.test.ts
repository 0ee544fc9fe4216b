import { flattenObject, mapValues, uniq } from 'es-toolkit';
import type { Language } from '@src/core/language';
import { stringsIn } from '@src/i18n/defineStrings';
import { strings } from '@src/i18n/strings';
import { translatorFor } from '@src/i18n/translator';

const listPlaceholders = (language: Language) =>
    mapValues(flattenObject(stringsIn(strings, language)), (text: string, key: string) =>
        // A singular may spell its count out, as in "una repetición".
        uniq(String(text).match(/{{\w+}}/g) ?? [])
            .filter((name) => !(key.endsWith('_one') && name === '{{count}}'))
            .sort(),
    );

test.each(['es', 'pt'] as const)('%s strings have the same placeholders as English', (language) => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
});

test.each([
    [0, '0 séries'],
    [1, '1 série'],
    [2, '2 séries'],
])('a count of %d reads "%s" in Portuguese', (count, expected) => {
    expect(translatorFor('pt').t('routines.setCount', { count })).toBe(expected);
});
