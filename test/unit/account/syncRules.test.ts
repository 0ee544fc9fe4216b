import { joinProfiles } from '@src/core/sync/rules';
import { getSyncStatus } from '@src/core/sync/status';
import { aProfile } from '@test/support/records';

const SYNCED = {
    isEnabled: true,
    isOnline: true,
    isRunning: false,
    failure: null,
    waitingCount: 0,
    skippedCount: 0,
    syncedAt: 1,
};

it.each([
    [{}, 'synced'],
    [{ isEnabled: false, isOnline: false }, 'off'],
    [{ isOnline: false }, 'offline'],
    [{ failure: 'offline' }, 'offline'],
    [{ failure: 'storage' }, 'storage'],
    [{ failure: 'tooManyRequests' }, 'failed'],
    [{ failure: 'serverError', isRunning: true }, 'syncing'],
    [{ waitingCount: 1 }, 'syncing'],
    [{ syncedAt: null }, 'syncing'],
    [{ skippedCount: 1 }, 'partial'],
] as const)('getSyncStatus maps %j to %s', (overrides, expected) => {
    expect(getSyncStatus({ ...SYNCED, ...overrides })).toBe(expected);
});

it('joinProfiles does not return an onboarded phone to onboarding', () => {
    const accountProfile = aProfile({ disclaimerAccepted: false });
    expect(joinProfiles(accountProfile, aProfile()).disclaimerAccepted).toBe(true);
});
