import { LANGUAGES, type Language } from './language';

export interface Region {
    /** The phone's locales, most preferred first, such as `es-MX`. */
    localeTags: string[];
    /** 0 is Sunday. */
    firstWeekday: number;
    usesPounds: boolean;
}

const USUAL_TAGS: Record<Language, string> = { en: 'en-US', es: 'es', pt: 'pt-BR' };

const languageOf = (tag: string) => LANGUAGES.find((language) => tag.split('-')[0] === language);

export const preferredLanguage = ({ localeTags }: Region): Language =>
    localeTags.map(languageOf).find(Boolean) ?? 'en';

/** Numbers and dates follow the phone's own variety of the language, where it has one. */
export const localeTagFor = (language: Language, { localeTags }: Region): string =>
    localeTags.find((tag) => languageOf(tag) === language) ?? USUAL_TAGS[language];
