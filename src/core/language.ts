import { z } from 'zod';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = (typeof LANGUAGES)[number];

/** One value per language, in the order of `LANGUAGES`. */
export type Translated<T = string> = readonly [en: T, es: T, pt: T];

const POSITION = { en: 0, es: 1, pt: 2 } as const;

export const inLanguage = <T>(translated: Translated<T>, language: Language): T =>
    translated[POSITION[language]];
