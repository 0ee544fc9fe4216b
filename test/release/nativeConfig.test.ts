import { runExpo } from './runExpo';

// Introspection runs the same config plugins as a prebuild, without writing native projects.
const { ios, android } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal
    .modResults;
const { manifest } = android.manifest;

const listAndroidPermissions = (mergeRule: 'remove' | undefined) =>
    manifest['uses-permission']
        .filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
        .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
        .sort();

test('Info.plist declares background audio and no other background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test.each(['en', 'es', 'pt'])('every iOS permission text has a translation in %s', (language) => {
    const listUsageKeys = (plist: object) =>
        Object.keys(plist)
            .filter((key) => key.endsWith('UsageDescription'))
            .sort();
    const translations = jest.requireActual(`@assets/locales/${language}.json`).ios;
    // The development client adds this key, and its build phase strips it from releases.
    const { NSLocalNetworkUsageDescription, ...releasePlist } = ios.infoPlist;
    expect(listUsageKeys(translations)).toEqual(listUsageKeys(releasePlist));
});

test('the Android manifest declares a media playback service', () => {
    const serviceTypes = manifest.application[0].service.map(
        ({ $: attributes }) => attributes['android:foregroundServiceType'],
    );
    expect(serviceTypes).toEqual(['mediaPlayback']);
});

test('the Android manifest requests only the permissions that the app uses', () => {
    expect(listAndroidPermissions(undefined)).toEqual([
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
    ]);
});

test("the Android manifest removes the libraries' microphone permission", () => {
    expect(listAndroidPermissions('remove')).toContain('RECORD_AUDIO');
});
