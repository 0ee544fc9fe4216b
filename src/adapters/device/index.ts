import { noop } from 'es-toolkit';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Device, Watched } from '@src/ports/device';
import { firstWeekday } from './firstWeekday';

const FIRST_ANDROID_WITH_EXACT_ALARM_SETTING = 31;

const isForeground: Watched<boolean> = {
    get: () => AppState.currentState !== 'background',
    subscribe: (listener) => {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
    },
};

const watchNetwork = (): Watched<boolean> => {
    const store = createStore(() => true);
    const setState = ({ isConnected }: NetworkState) => store.setState(isConnected !== false);
    const refreshState = () => void getNetworkStateAsync().then(setState, noop);

    addNetworkStateListener(setState);
    refreshState();
    // Android reports a background app that it blocks as offline, and expo-network misses the unblocking.
    isForeground.subscribe(() => {
        if (isForeground.get()) refreshState();
    });
    return { get: store.getState, subscribe: store.subscribe };
};

const getTimeZone = () => getCalendars()[0].timeZone;

const openExactAlarmSettings = async () => {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package ?? ''}`,
    });
};

export const createDevice = (): Device => {
    const locales = getLocales();
    const launchTimeZone = getTimeZone();
    const reloadIfTimeZoneChanged = async () => {
        if (getTimeZone() !== launchTimeZone) await reloadAppAsync('The time zone changed.');
    };

    return {
        region: {
            localeTags: locales.map(({ languageTag }) => languageTag),
            firstWeekday: firstWeekday(),
            usesPounds: locales[0].regionCode === 'US',
        },
        appVersion: Constants.expoConfig?.version ?? '',
        isOnline: watchNetwork(),
        isForeground,
        ...(Platform.OS !== 'web' && { openSettings, reloadIfTimeZoneChanged }),
        ...(Platform.OS === 'android' &&
            Platform.Version >= FIRST_ANDROID_WITH_EXACT_ALARM_SETTING && {
                openExactAlarmSettings,
            }),
    };
};
