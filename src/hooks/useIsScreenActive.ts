import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = (listener: () => void) => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
};

const getIsForeground = () => AppState.currentState !== 'background';

/** Whether the caller's screen is focused and the app is in the foreground. */
export const useIsScreenActive = () => {
    const isFocused = useIsFocused();
    const isForeground = useSyncExternalStore(subscribeToAppState, getIsForeground);
    return isFocused && isForeground;
};
