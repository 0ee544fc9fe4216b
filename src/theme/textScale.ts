import { clamp } from 'es-toolkit';
import { TEXT_VARIANTS, type TextVariant } from './metrics';

export const MAX_TEXT_SCALE = 2;
const MIN_FITTED_SCALE = 1.3;

/** As in the system's own text styles, large headings grow less than body text. */
const HEADING_MAX_SCALES: Partial<Record<TextVariant, number>> = {
    display: 1.3,
    title: 1.5,
    heading: 1.7,
    subheading: 1.8,
};

/** An upper estimate of the mean character width of a long word, as a fraction of the font size. */
const CHARACTER_WIDTHS = { regular: 0.57, bold: 0.62 };

/** Breaking whitespace, and the separators of compound words, email addresses and file names. */
const WORD_SEPARATOR = /[ \n@._/-]/;

export const getMaxScale = (variant: TextVariant): number =>
    HEADING_MAX_SCALES[variant] ?? MAX_TEXT_SCALE;

export const estimateTextWidth = (characterCount: number, variant: TextVariant): number => {
    const { fontSize, fontWeight } = TEXT_VARIANTS[variant];
    return characterCount * fontSize * CHARACTER_WIDTHS[fontWeight === '400' ? 'regular' : 'bold'];
};

/** The largest scale of `variant` at which the longest word of `text` fits in `lineWidth`. */
export const fitScaleToLine = (text: string, variant: TextVariant, lineWidth: number): number => {
    const longestWordLength = Math.max(1, ...text.split(WORD_SEPARATOR).map((word) => word.length));
    const scale = lineWidth / estimateTextWidth(longestWordLength, variant);
    // A heading is large at its default size, so it may stay at that size.
    const minScale = variant in HEADING_MAX_SCALES ? 1 : MIN_FITTED_SCALE;
    return clamp(scale, minScale, getMaxScale(variant));
};
