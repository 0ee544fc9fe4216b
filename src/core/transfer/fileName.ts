import { deburr } from 'es-toolkit';

const STEM_MAX_LENGTH = 60;

/** A name that every file system and messenger leaves alone. */
export const fileNameFor = (title: string, extension: string): string => {
    const words = deburr(title.slice(0, STEM_MAX_LENGTH)).match(/[a-z0-9]+/gi) ?? ['Repique'];
    return `${words.join('-')}.${extension}`;
};
