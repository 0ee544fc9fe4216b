import { runInThisContext } from 'node:vm';

/** Includes clock changes at midnight and by half an hour, and both sides of the date line. */
export const TIME_ZONES = [
    'Europe/Madrid',
    'America/Santiago',
    'America/Los_Angeles',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
];

// Jest gives each test file a copy of `process`, whose `TZ` has no effect on `Date`.
const { env } = runInThisContext('process');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const setTimeZone = (timeZone: string) => void (env.TZ = timeZone);

export const restoreTimeZone = () => setTimeZone(initialTimeZone);
