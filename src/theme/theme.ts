import { createContext, use } from 'react';
import { StyleSheet, type ScaledSize } from 'react-native';
import type { Accent } from '@src/core/settings';
import { browserTextScale } from './browserTextScale';
import { colorsFor, type Scheme } from './colors';
import { CONTENT_MAX_WIDTH, radius, space } from './metrics';
import { MAX_TEXT_SCALE } from './textScale';

const LARGE_TEXT_SCALE = 1.3;
/** About 24 characters of body text, at a font scale of 1. */
const SHORT_LINE_WIDTH = 190;

export const createTheme = (
    scheme: Scheme,
    accent: Accent,
    window: Pick<ScaledSize, 'width' | 'fontScale'>,
) => {
    const textScale = Math.min(browserTextScale(), MAX_TEXT_SCALE);
    const fontScale = Math.min(textScale * window.fontScale, MAX_TEXT_SCALE);
    const isLargeText = fontScale >= LARGE_TEXT_SCALE;
    const cardLineWidth = Math.min(window.width, CONTENT_MAX_WIDTH) - 2 * (space.page + space.card);
    return {
        isDark: scheme === 'dark',
        colors: colorsFor(scheme, accent),
        space,
        radius,
        /** What to multiply a font size by. */
        textScale,
        /** How large text ends up, whoever enlarges it. */
        fontScale,
        /** Things that stand side by side should stack. */
        isLargeText,
        /** The width of a line of text inside a card. */
        cardLineWidth,
        /** Large text leaves only a few words per line, so decoration yields its width to text. */
        hasShortLines: isLargeText && cardLineWidth / fontScale < SHORT_LINE_WIDTH,
    };
};

export type Theme = ReturnType<typeof createTheme>;

export const ThemeContext = createContext(
    createTheme('light', 'bronze', { width: 390, fontScale: 1 }),
);

export const useTheme = (): Theme => use(ThemeContext);

/** Turns a function of the theme into a hook. Its styles are built once per theme. */
export const themed = <Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (theme: Theme) => Styles,
): (() => Styles) => {
    const sheets = new WeakMap<Theme, Styles>();
    return function useStyles() {
        const theme = useTheme();
        const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
        sheets.set(theme, sheet);
        return sheet;
    };
};
