const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[+-]?[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/**
 * Reads a number as people type it, with a decimal point or comma in any language.
 * "1,500" and "1.500" could be either, so the user's own decimal mark settles those.
 */
export const parseNumber = (typed: string, decimalMark: string): number | null => {
    const text = typed.trim();
    const groupMark = GROUPED.exec(text)?.[1];
    const isDecimal = PLAIN.test(text) && (groupMark === undefined || groupMark === decimalMark);
    if (isDecimal) return Number(text.replace(',', '.'));
    return groupMark ? Number(text.split(groupMark).join('').replace(',', '.')) : null;
};
