import { isNull, omitBy } from 'es-toolkit';
import { clamp } from '../fields';
import type { Profile } from '../profile/profile';

export interface SyncProgress {
    phase: 'download' | 'upload';
    /** From 0 to 1. */
    share: number;
    records: number;
    /** Records that an upload has yet to send. */
    remainingCount?: number;
}

export interface ClockReading {
    serverTime: number;
    /** By the phone's clock. */
    askedAt: number;
    answeredAt: number;
}

/**
 * The server read its clock at some moment of the call. The offset moves only as far as it must to
 * agree with that, so a slow or suspended call cannot spoil it.
 */
export const offsetAfter = (offsetMs: number, { serverTime, askedAt, answeredAt }: ClockReading) =>
    clamp(offsetMs, { min: serverTime - answeredAt, max: serverTime - askedAt });

/** `phone` may come from onboarding minutes ago, so it only fills the null fields of `account`. */
export const joinProfiles = (account: Profile, phone: Profile): Profile => ({
    ...phone,
    ...omitBy(account, isNull),
    // `account` may have been uploaded in the middle of another phone's onboarding.
    disclaimerAccepted: account.disclaimerAccepted || phone.disclaimerAccepted,
});
