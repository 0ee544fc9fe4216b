/**
 * Standard APIs that Chromium or Node has, but neither Hermes 250829098 (React Native 0.86) nor
 * Expo's polyfills. ESLint forbids them, and test/native deletes them before it renders.
 */
module.exports = {
    globals: ['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator', 'WebAssembly'],
    staticMembers: {
        Array: ['fromAsync'],
        Intl: [
            'DisplayNames',
            'DurationFormat',
            'ListFormat',
            'Locale',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
            'supportedValuesOf',
        ],
        Map: ['groupBy'],
        Object: ['groupBy'],
        Uint8Array: ['fromBase64', 'fromHex'],
    },
    methods: {
        Array: ['toSorted'],
        'Intl.DateTimeFormat': ['formatRange'],
        // It exists on Android, but aborts the process on iOS.
        'Intl.NumberFormat': ['formatToParts'],
        Uint8Array: ['toBase64', 'toHex'],
    },
};
