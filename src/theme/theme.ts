import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '@src/core/settings';
import { browserTextScale } from './browserTextScale';
import { colorsFor, type Scheme } from './colors';
import { radius, space } from './metrics';

const LARGE_TEXT_SCALE = 1.3;

export const themeFor = (scheme: Scheme, accent: Accent, systemFontScale: number) => {
    const textScale = browserTextScale();
    const fontScale = textScale * systemFontScale;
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
        isLargeText: fontScale >= LARGE_TEXT_SCALE,
    };
};

export type Theme = ReturnType<typeof themeFor>;

export const ThemeContext = createContext(themeFor('light', 'bronze', 1));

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
