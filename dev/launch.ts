import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Seed } from './seedIfEmpty';

interface Launch extends Seed {
    serverUrl: string | null;
}

declare global {
    /** Set by browser tests before the page loads. */
    var repiqueLaunch: Partial<Launch> | undefined;
}

/** The computer that serves the bundle runs the dev server too, so a phone needs no address. */
const devHost =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

export const launch: Launch = {
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${devHost ?? 'localhost'}:3000`,
    sampleDays: Number(process.env.EXPO_PUBLIC_SAMPLE_DAYS ?? 0),
    ...globalThis.repiqueLaunch,
};
