import { TEXT_VARIANTS, type TextVariant } from '@src/theme/metrics';
import { fitScaleToLine, getMaxScale } from '@src/theme/textScale';

const SMALL_PHONE_LINE_WIDTH = 260;

test.each(['strong', 'body', 'small', 'button', 'label', 'caption', 'micro'] as const)(
    '%s text reaches 200%% on a small phone',
    (variant) => {
        expect(fitScaleToLine('Levantamento terra', variant, SMALL_PHONE_LINE_WIDTH)).toBe(2);
    },
);

test('variants keep their size order at their maximum scale', () => {
    const fontSizes = Object.entries(TEXT_VARIANTS).map(
        ([variant, { fontSize }]) => fontSize * getMaxScale(variant as TextVariant),
    );
    expect(fontSizes).toEqual([...fontSizes].sort((first, second) => second - first));
});

test('a word wider than the line reduces the scale', () => {
    const scale = fitScaleToLine('Desenvolvimento com barra', 'strong', SMALL_PHONE_LINE_WIDTH);
    expect(scale).toBeCloseTo(1.75);
});

test('words joined by no-break spaces count as one', () => {
    const text = 'mil\u00a0doscientos\u00a0kg';
    expect(fitScaleToLine(text, 'strong', SMALL_PHONE_LINE_WIDTH)).toBeLessThan(2);
});

test('an email address does not count as one word', () => {
    expect(fitScaleToLine('maria.fernanda@example.com', 'body', SMALL_PHONE_LINE_WIDTH)).toBe(2);
});

test('a word that fits at no scale is still enlarged', () => {
    expect(fitScaleToLine('a'.repeat(80), 'body', SMALL_PHONE_LINE_WIDTH)).toBe(1.3);
});

test('a title keeps its default size when its longest word fills the line', () => {
    expect(fitScaleToLine('Reacondicionamiento', 'title', SMALL_PHONE_LINE_WIDTH)).toBe(1);
});
