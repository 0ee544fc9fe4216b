const { version } = require('./package.json');
const { ios: permissionTexts } = require('./assets/locales/en.json');

const isDevelopment = process.env.APP_VARIANT === 'development';
const identifier = isDevelopment ? 'app.repique.dev' : 'app.repique';
const PACKAGE_TYPE = 'app.repique.package';
const PACKAGE_MIME = 'application/vnd.repique';

module.exports = {
    name: isDevelopment ? 'Repique Dev' : 'Repique',
    slug: 'repique',
    scheme: 'repique',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    locales: {
        en: './assets/locales/en.json',
        es: './assets/locales/es.json',
        pt: './assets/locales/pt.json',
    },
    ios: {
        bundleIdentifier: identifier,
        supportsTablet: true,
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        infoPlist: {
            ...permissionTexts,
            LSSupportsOpeningDocumentsInPlace: false,
            CFBundleDocumentTypes: [
                {
                    CFBundleTypeName: 'Repique',
                    CFBundleTypeRole: 'Viewer',
                    LSHandlerRank: 'Owner',
                    LSItemContentTypes: [PACKAGE_TYPE],
                },
                {
                    CFBundleTypeName: 'Data',
                    CFBundleTypeRole: 'Viewer',
                    LSHandlerRank: 'Alternate',
                    LSItemContentTypes: ['public.data', 'public.comma-separated-values-text'],
                },
            ],
            UTExportedTypeDeclarations: [
                {
                    UTTypeIdentifier: PACKAGE_TYPE,
                    UTTypeDescription: 'Repique',
                    UTTypeConformsTo: ['public.data'],
                    UTTypeTagSpecification: {
                        'public.filename-extension': ['repique'],
                        'public.mime-type': [PACKAGE_MIME],
                    },
                },
            ],
        },
    },
    android: {
        package: identifier,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/adaptive-icon.png',
            backgroundColor: '#F2A541',
        },
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.VIBRATE'],
        // Libraries declare these for features that the app does not use.
        blockedPermissions: [
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.USE_BIOMETRIC',
            'android.permission.USE_FINGERPRINT',
            'com.google.android.c2dm.permission.RECEIVE',
        ],
        // Chat apps hand a file over with no name, so packages are matched by type, not extension.
        intentFilters: [
            {
                action: 'VIEW',
                category: ['DEFAULT'],
                data: [
                    PACKAGE_MIME,
                    'application/octet-stream',
                    'text/csv',
                    'text/comma-separated-values',
                    'application/csv',
                ].map((mimeType) => ({ scheme: 'content', mimeType })),
            },
        ],
    },
    web: { favicon: './assets/images/favicon.png', output: 'single' },
    plugins: [
        ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: true }],
        ['expo-camera', { recordAudioAndroid: false }],
        ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
        ['expo-localization', { supportedLocales: ['en', 'es', 'pt'] }],
        [
            'expo-notifications',
            {
                icon: './assets/images/notification-icon.png',
                color: '#F2A541',
                sounds: ['./assets/sounds/phase_bell.wav'],
            },
        ],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash.png',
                imageWidth: 140,
                backgroundColor: '#FFFFFF',
                dark: { backgroundColor: '#000000' },
            },
        ],
        'expo-sqlite',
        'expo-video',
        './scripts/withBackupRules.js',
    ],
};
