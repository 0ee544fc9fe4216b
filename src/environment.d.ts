declare namespace NodeJS {
    /** Settings that Expo writes into the bundle. */
    interface ProcessEnv {
        EXPO_PUBLIC_SERVER_URL?: string;
        EXPO_PUBLIC_CONTACT_EMAIL?: string;
    }
}
