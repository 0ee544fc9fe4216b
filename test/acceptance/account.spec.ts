import { expect } from '@playwright/test';
import { accountApi } from '@src/core/account/endpoints';
import { rowsMentioning } from '../server/support/database';
import { createUser, getServerDatabase, readMailedCode, signInAsNewUser } from '../support/account';
import {
    button,
    clickRow,
    completeOnboarding,
    field,
    installApp,
    openApp,
    openDrawerScreen,
    shown,
    test,
} from '../support/browser';
import { aRoutine } from '../support/records';

test('deleting the account returns to onboarding with no records @check12', async ({
    page,
    context,
}) => {
    const user = await signInAsNewUser(page, 'pro');
    await openApp(page, { records: { routine: [aRoutine()] } });
    await openDrawerScreen(page, 'Settings');
    await expect(shown(page, 'Everything is synced')).toBeVisible();
    expect(await rowsMentioning(getServerDatabase(), user.id)).toHaveProperty('sync_records');

    await clickRow(page, 'Delete account');
    await button(page, 'Delete everything').click();
    await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
    expect(await rowsMentioning(getServerDatabase(), user.id, user.email)).toEqual({});

    // A new page shares the storage, but not the init script that seeds an empty database.
    await page.close();
    const relaunchedPage = await context.newPage();
    await installApp(relaunchedPage);
    await completeOnboarding(relaunchedPage);
    await expect(shown(relaunchedPage, 'No routine for today')).toBeVisible();
});

test('deleting the account offline reports that nothing was deleted', async ({ page, context }) => {
    await signInAsNewUser(page, 'free');
    await openApp(page);
    await openDrawerScreen(page, 'Settings');
    await context.setOffline(true);

    await clickRow(page, 'Delete account');
    await button(page, 'Delete everything').click();
    await expect(shown(page, 'Nothing on this phone was deleted')).toBeVisible();
});

test('deleting without an account also resets the settings', async ({ page }) => {
    await openApp(page);
    await openDrawerScreen(page, 'Settings');
    await page.getByRole('radio', { name: 'Dark' }).click();

    await clickRow(page, 'Delete all data');
    await button(page, 'Delete everything').click();
    await completeOnboarding(page);
    await openDrawerScreen(page, 'Settings');
    await expect(page.getByRole('radio', { name: 'Dark' })).not.toBeChecked();
});

test('signing out keeps the records on the phone', async ({ page }) => {
    await signInAsNewUser(page, 'free');
    await openApp(page, { records: { routine: [aRoutine({ name: 'Push' })] } });
    await openDrawerScreen(page, 'Settings');
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await expect(shown(page, 'Sign in or create an account')).toBeVisible();

    await openDrawerScreen(page, 'Today');
    await expect(button(page, 'Start Push')).toBeVisible();
});

test('a forgotten password is replaced with the mailed code', async ({ page }) => {
    const { email, call } = await createUser('free');
    const password = 'a replacement password';
    await installApp(page);
    await button(page, 'I already have an account').click();
    await button(page, 'Forgot password?').click();
    await field(page, 'Email').fill(` ${email.toUpperCase()} `);
    await field(page, 'Email').press('Enter');

    await field(page, 'New password').fill(password);
    const code = await readMailedCode(email);
    await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await button(page, 'Confirm').click();

    await expect(shown(page, `Signed in as ${email}`)).toBeVisible();
    expect((await call(accountApi.signIn, { email, password })).status).toBe(200);
});

test('the paywall reports that buying is unavailable when the build cannot sell Pro', async ({
    page,
}) => {
    await openApp(page, { serverUrl: null });
    await openDrawerScreen(page, 'Settings');
    await clickRow(page, 'Repique Pro');

    await expect(shown(page, 'Purchases are unavailable')).toBeVisible();
    await expect(page.getByRole('button', { name: 'subscribe' })).toHaveCount(0);
});
