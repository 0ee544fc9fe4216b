/** The symbologies on food, as the camera names them. */
export const BARCODE_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;

type BarcodeResult =
    /** The codes that the product may be filed under, likeliest first. */
    | { kind: 'valid'; codes: [string, ...string[]] }
    | { kind: 'invalid'; reason: 'length' | 'checkDigit' };

const checkDigitOf = (body: string): number => {
    let sum = 0;
    for (let fromEnd = 0; fromEnd < body.length; fromEnd++)
        sum += Number(body[body.length - 1 - fromEnd]) * (fromEnd % 2 === 0 ? 3 : 1);
    return (10 - (sum % 10)) % 10;
};

const hasCheckDigit = (code: string) => checkDigitOf(code.slice(0, -1)) === Number(code.slice(-1));

/** Leading zeros mean nothing, so every spelling of a code becomes one of 8 or 13 digits. */
const normalise = (code: string) => {
    const digits = code.replace(/^0+/, '');
    return digits.padStart(digits.length <= 8 ? 8 : 13, '0');
};

/** UPC-E drops a run of zeros from a UPC-A, and its seventh digit says where. */
const expandUpcE = (code: string) => {
    const marker = Number(code[6]);
    const check = code.slice(7);
    if (marker <= 2) return `${code.slice(0, 3)}${marker}0000${code.slice(3, 6)}${check}`;
    if (marker <= 4) return `${code.slice(0, marker + 1)}00000${code.slice(marker + 1, 6)}${check}`;
    return `${code.slice(0, 6)}0000${marker}${check}`;
};

/** Reads scanned or typed digits. Eight can be an EAN-8 or a UPC-E: only a scan tells which. */
export const readBarcode = (text: string, scannedType?: string): BarcodeResult => {
    const digits = text.replace(/[\s.-]/g, '');
    if (!/^(\d{8}|\d{12,14})$/.test(digits)) return { kind: 'invalid', reason: 'length' };

    const expanded =
        /^[01]\d{7}$/.test(digits) && scannedType !== 'ean8' ? [expandUpcE(digits)] : [];
    const isUpcE = scannedType === 'upc_e' && expanded.some(hasCheckDigit);
    const spellings = isUpcE ? [...expanded, digits] : [digits, ...expanded].filter(hasCheckDigit);
    const [first, ...others] = spellings.map(normalise);
    return first
        ? { kind: 'valid', codes: [first, ...others] }
        : { kind: 'invalid', reason: 'checkDigit' };
};

/** The same on every phone, so that a product is never kept twice. */
export const productIdOf = (code: string): string => `barcode-${code}`;
