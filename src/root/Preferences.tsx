import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useDevice } from '@src/data/device';
import { useProfile } from '@src/data/profile';
import { useSettings } from '@src/data/settings';
import { FormatContext, formatFor } from '@src/i18n/format';
import { translatorFor } from '@src/i18n/translator';
import { createTheme, ThemeContext } from '@src/theme/theme';
import { usePlatformPreferences } from './usePlatformPreferences';

/** Applies the user's theme, language and units to everything inside. */
export const Preferences = ({ children }: { children: ReactNode }) => {
    const { language, units } = useProfile();
    const { region } = useDevice();
    const [{ themeMode, accent }] = useSettings();
    const { width, fontScale } = useWindowDimensions();
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = themeMode === 'system' ? systemScheme : themeMode;

    const theme = useMemo(
        () => createTheme(scheme, accent, { width, fontScale }),
        [scheme, accent, width, fontScale],
    );
    const format = useMemo(() => formatFor(language, units, region), [language, units, region]);

    useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);
    usePlatformPreferences();

    return (
        <ThemeContext value={theme}>
            {/* The status area is always filled with the accent. */}
            <StatusBar style="dark" />
            <I18nextProvider i18n={translatorFor(language)}>
                <FormatContext value={format}>{children}</FormatContext>
            </I18nextProvider>
        </ThemeContext>
    );
};
