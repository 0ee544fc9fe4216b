// Only native parts that jest-expo does not mock well enough to render.

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-video', () => {
    const player = {
        status: 'readyToPlay',
        addListener: () => ({ remove: jest.fn() }),
        play: jest.fn(),
        pause: jest.fn(),
    };
    return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});

jest.mock('expo-camera', () => {
    const permissionHookResult = [{ granted: true }, jest.fn(), jest.fn()];
    return {
        ...jest.requireActual('expo-camera'),
        useCameraPermissions: () => permissionHookResult,
    };
});

// Without measurements FlashList renders every row. Its own jestSetup mocks this module too, but
// also replaces FlashList with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const viewport = { x: 0, y: 0, width: 390, height: 844 };
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: () => viewport,
        measureFirstChildLayout: () => viewport,
        measureItemLayout: () => ({ ...viewport, height: 80 }),
    };
});
