import { useEffect } from 'react';
import { useProfile } from '@src/data/profile';

/** Sets the document's language, by which screen readers select a voice. */
export const usePlatformPreferences = (): void => {
    const { language } = useProfile();
    useEffect(() => {
        document.documentElement.lang = language;
    }, [language]);
};
