const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

export const LOOKS = {
    phone: { viewport: PHONE, colorScheme: 'light', language: 'en', textScale: 1 },
    dark: { viewport: PHONE, colorScheme: 'dark', language: 'es', textScale: 1 },
    largeText: { viewport: PHONE, colorScheme: 'light', language: 'es', textScale: 2 },
    darkLargeText: { viewport: PHONE, colorScheme: 'dark', language: 'pt', textScale: 2 },
    small: { viewport: SMALL_PHONE, colorScheme: 'dark', language: 'pt', textScale: 1 },
    smallLight: { viewport: SMALL_PHONE, colorScheme: 'light', language: 'es', textScale: 1 },
    smallLargeText: { viewport: SMALL_PHONE, colorScheme: 'dark', language: 'pt', textScale: 2 },
    smallLightLargeText: {
        viewport: SMALL_PHONE,
        colorScheme: 'light',
        language: 'es',
        textScale: 2,
    },
    tablet: { viewport: TABLET, colorScheme: 'light', language: 'en', textScale: 1 },
    tabletDark: { viewport: TABLET, colorScheme: 'dark', language: 'pt', textScale: 1 },
    tabletLargeText: { viewport: TABLET, colorScheme: 'light', language: 'en', textScale: 2 },
    tabletDarkLargeText: { viewport: TABLET, colorScheme: 'dark', language: 'es', textScale: 2 },
} as const;
