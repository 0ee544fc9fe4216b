import fc from 'fast-check';
import { readBarcode } from '@src/core/nutrition/barcode';

test.each([
    '0012345678905',
    '012345678905',
    '00012345678905',
    '0 12345 67890 5',
    '0-12345-67890-5',
])('%s is one product', (text) =>
    expect(readBarcode(text, 'ean13').codes).toEqual(['0012345678905']),
);

test.each([
    ['04252614', '0042100005264'],
    ['01234505', '0012000003455'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234572', '0012345000072'],
])('the UPC-E %s is looked up as %s, then as scanned', (scanned, expanded) => {
    expect(readBarcode(scanned, 'upc_e').codes).toEqual([expanded, scanned]);
    expect(readBarcode(scanned).codes).toContain(expanded);
});

test('an EAN-8 stays as it is', () => {
    expect(readBarcode('96385074').codes).toEqual(['96385074']);
    expect(readBarcode('01234565', 'ean8').codes).toEqual(['01234565']);
});

test.each(['', '12345', '123456789', '123456789012345', 'abcdefghijklm', '../../etc/passwd'])(
    '"%s" is refused for its length',
    (text) => expect(readBarcode(text)).toEqual({ kind: 'invalid', reason: 'length' }),
);

test('of ten codes that differ in one digit, exactly one is valid', () => {
    fc.assert(
        fc.property(fc.stringMatching(/^\d{13}$/), fc.nat(12), (code, at) => {
            const variants = [...'0123456789'].map(
                (digit) => code.slice(0, at) + digit + code.slice(at + 1),
            );
            expect(variants.filter((text) => readBarcode(text).kind === 'valid')).toHaveLength(1);
        }),
        { seed: 1 },
    );
});
