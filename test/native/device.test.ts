import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { createDevice } from '@src/adapters/device';
import { emitAppState } from './emitAppState';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-localization', () => ({
    getCalendars: jest.fn(() => [{ timeZone: 'Europe/Madrid' }]),
    getLocales: () => [{ languageTag: 'es-ES' }],
}));
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

test('the network state is read again in the foreground', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });
    const { isOnline } = createDevice();
    await jest.runAllTimersAsync();
    expect(isOnline.get()).toBe(false);

    emitAppState('active');
    await jest.runAllTimersAsync();
    expect(isOnline.get()).toBe(true);
});

test('the app reloads in a new time zone', async () => {
    const device = createDevice();
    jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone: 'America/Mexico_City' }]);
    await device.reloadIfTimeZoneChanged();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the app does not reload in the time zone of its launch', async () => {
    await createDevice().reloadIfTimeZoneChanged();
    expect(reloadAppAsync).not.toHaveBeenCalled();
});
