import { setLimit } from '@server/limits/limits';
import { rateCounts } from '@server/limits/tables';
import { accountApi } from '@src/core/account/endpoints';
import { startCloud, type Cloud } from './support/cloud';
import { newEmail } from './support/users';

let cloud: Cloud;
beforeAll(async () => {
    cloud = await startCloud({ trustedProxies: ['127.0.0.1'] });
    await setLimit(cloud.db, 'authCallsPerIpPerHour', 1);
});
beforeEach(() => cloud.db.delete(rateCounts));
afterAll(() => cloud?.stop());

/** Sends a wrong code to the test server, as a proxy would for `clientIp`. Returns the error code. */
const sendForwardedRequest = async (clientIp: string) => {
    const response = await fetch(cloud.url + accountApi.confirm.path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': clientIp },
        body: JSON.stringify({ email: newEmail(), password: 'correct horse', code: '000000' }),
    });
    return JSON.parse(await response.text()).code;
};

test.each([
    ['2001:db8:0:100::1', '2001:db8:0:100:aaaa:bbbb:cccc:dddd'],
    ['2001:db8:0:100::1', '2001:0DB8:0000:01FF::1'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['192.0.2.1', '::ffff:c000:201'],
    ['unknown', 'unknown'],
])('%s and %s share a rate limit', async (firstIp, secondIp) => {
    await sendForwardedRequest(firstIp);
    expect(await sendForwardedRequest(secondIp)).toBe('tooManyRequests');
});

test.each([
    ['2001:db8:0:100::1', '2001:db8:0:200::1'],
    ['192.0.2.1', '192.0.2.2'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])('%s and %s have separate rate limits', async (firstIp, secondIp) => {
    await sendForwardedRequest(firstIp);
    expect(await sendForwardedRequest(secondIp)).toBe('wrongCode');
});
