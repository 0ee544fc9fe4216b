import { ACCENTS } from '@src/core/settings';
import { colorsFor } from '@src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = [
    'text',
    'muted',
    'accentText',
    'danger',
    'success',
    'protein',
    'carbs',
    'fat',
    'water',
];

const TEXT_COLORS_BY_BACKGROUND = {
    page: TEXT_COLORS,
    card: TEXT_COLORS,
    sheet: TEXT_COLORS,
    border: ['text', 'muted', 'accentText'],
    accentSoft: ['text', 'muted', 'accentText'],
    dangerSoft: ['text', 'danger'],
    successSoft: ['text', 'success'],
    accent: ['onAccent'],
    work: ['onAccent'],
    shortRest: ['onAccent'],
    longRest: ['onAccent'],
    ready: ['onAccent'],
    media: ['onMedia'],
};

/** Relative luminance as defined by WCAG 2. */
const calculateLuminance = (hexColor: string) => {
    const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')].map((byte) => {
        const channel = byte / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (...hexColors: string[]) => {
    const luminances = hexColors.map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
    test.each(ACCENTS)('has 4.5:1 text contrast with the %s accent', (accent) => {
        const colors = colorsFor(scheme, accent);
        const failingPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(
            ([background, textColors]) =>
                textColors
                    .filter(
                        (textColor) =>
                            calculateContrast(colors[textColor], colors[background]) <
                            MIN_TEXT_CONTRAST,
                    )
                    .map((textColor) => `${textColor} on ${background}`),
        );
        expect(failingPairs).toEqual([]);
    });
});
