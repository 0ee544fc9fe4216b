/**
 * Full-width and half-width forms, ligatures and styled letters. NFKD of the whole text would also
 * turn symbols into letters, such as "45º" into "45o".
 */
const COMPATIBILITY_FORMS = /[\u3000\ufb00-\ufb06\uff00-\uffef\u{1d400}-\u{1d7ff}]+/gu;

/** Plain lower-case letters without accents, for comparing user input. */
export const foldText = (text: string): string =>
    text
        .replace(COMPATIBILITY_FORMS, (forms) => forms.normalize('NFKD'))
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();
