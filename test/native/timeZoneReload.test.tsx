import { NavigationContainerRefContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { useDevice } from '@src/data/device';
import { useWorkoutState } from '@src/data/workout';
import { useTimeZoneReload } from '@src/root/background/useTimeZoneReload';

jest.mock('@src/data/device', () => ({ useDevice: jest.fn() }));
jest.mock('@src/data/workout', () => ({ useWorkoutState: jest.fn() }));

test.each([
    { routeName: 'Home', workout: null, isForeground: true, expectedCallCount: 1 },
    { routeName: 'Home', workout: null, isForeground: false, expectedCallCount: 0 },
    { routeName: 'Home', workout: {}, isForeground: true, expectedCallCount: 0 },
    { routeName: 'RoutineEditor', workout: null, isForeground: true, expectedCallCount: 0 },
])(
    'an app state change checks the time zone only when a reload loses nothing: %j',
    ({ routeName, workout, isForeground, expectedCallCount }) => {
        const device = {
            isForeground: { get: () => isForeground, subscribe: jest.fn() },
            reloadIfTimeZoneChanged: jest.fn(async () => undefined),
        };
        const navigation = { getRootState: () => ({ routes: [{ name: routeName }] }) };
        jest.mocked(useDevice).mockReturnValue(device);
        jest.mocked(useWorkoutState).mockImplementation((select) => select({ workout }));
        renderHook(useTimeZoneReload, {
            wrapper: (props) => <NavigationContainerRefContext value={navigation} {...props} />,
        });

        for (const [listener] of device.isForeground.subscribe.mock.calls) listener();

        expect(device.reloadIfTimeZoneChanged).toHaveBeenCalledTimes(expectedCallCount);
    },
);
