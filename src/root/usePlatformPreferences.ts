import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { useSettings } from '@src/data/settings';

/** Makes native views, such as Android's date dialog and the iOS share sheet, follow `themeMode`. */
export const usePlatformPreferences = (): void => {
    const [{ themeMode }] = useSettings();
    useEffect(() => {
        Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
    }, [themeMode]);
};
