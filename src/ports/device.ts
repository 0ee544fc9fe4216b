import type { Region } from '@src/core/region';

/** A fact about the phone that changes. `subscribe` returns a function that unsubscribes. */
export interface Watched<T> {
    get: () => T;
    subscribe: (listener: () => void) => () => void;
}

export interface Device {
    region: Region;
    appVersion: string;
    isOnline: Watched<boolean>;
    isForeground: Watched<boolean>;
    /** Absent in a browser. */
    openSettings?: () => Promise<void>;
    /** Absent in a browser. Hermes keeps its UTC offset until the JavaScript runtime restarts. */
    reloadIfTimeZoneChanged?: () => Promise<void>;
    /** Only on Android, which delays notifications until exact alarms are allowed. */
    openExactAlarmSettings?: () => Promise<void>;
}

export interface KeyValueStorage {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
    clear: () => Promise<void>;
}
