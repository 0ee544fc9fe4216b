import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the screen is in front; `null` leaves it alone. */
export const useAndroidBack = (onBack: (() => void) | null): void => {
    const isFocused = useIsFocused();
    useEffect(() => {
        if (!onBack || !isFocused || Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack, isFocused]);
};
