import { findAiBlocker } from '@src/core/ai/access';

const createStatus = (quota = {}, isConfigured = true) => ({
    isConfigured,
    quotas: { photo: { limit: 3, used: 0, adCredits: 0, ...quota } },
});

const READY = {
    hasServer: true,
    isLoaded: true,
    isSignedIn: true,
    isPro: false,
    isReachable: true,
    hasConsent: true,
    status: createStatus(),
};

test.each([
    ['a build without a server', { hasServer: false }, 'notConfigured'],
    ['a server without a model', { status: createStatus({}, false) }, 'notConfigured'],
    ['no connection', { isReachable: false }, 'offline'],
    ['a spent quota', { status: createStatus({ used: 3 }) }, 'quotaSpent'],
    [
        'an ad credit after the limit was lowered',
        { status: createStatus({ limit: 1, used: 3, adCredits: 1 }) },
        null,
    ],
    ['no consent', { hasConsent: false }, 'needsConsent'],
])('the photo blocker for %s', (_, overrides, expected) => {
    expect(findAiBlocker('photo', { ...READY, ...overrides })).toBe(expected);
});
