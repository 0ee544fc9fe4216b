import { memoize } from 'es-toolkit';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@src/core/language';
import { stringsIn, type English } from './defineStrings';
import { strings } from './strings';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: English<typeof strings> };
    }
}

export const translatorFor = memoize((language: Language): i18n => {
    const translator = createInstance();
    void translator.init({
        lng: language,
        resources: { [language]: { translation: stringsIn(strings, language) } },
        initAsync: false,
        // React Native shows text as text, so there is nothing to escape.
        interpolation: { escapeValue: false },
    });
    return translator;
});
