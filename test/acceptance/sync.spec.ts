import { expect, type Page } from '@playwright/test';
import { grantPro } from '@server/billing/entitlements';
import { syncApi } from '@src/core/sync/endpoints';
import { newEmail } from '../server/support/users';
import {
    createUser,
    getServerDatabase,
    readMailedCode,
    signInAsNewUser,
    submitSignInForm,
    uploadRecords,
} from '../support/account';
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
import { aProfile, aRoutine } from '../support/records';
import { holdToEnd } from '../support/timer';

const signUpAndSubscribe = async (page: Page, { email, password }) => {
    await openDrawerScreen(page, 'Settings');
    await clickRow(page, 'Repique Pro');
    await button(page, 'Create an account to subscribe').click();
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(password);
    await button(page, 'Create account').click();
    await field(page, 'Code').waitFor();
    await field(page, 'Code').fill(await readMailedCode(email));
    await button(page, /^Subscribe for/).click();
    await expect(shown(page, 'Everything is synced')).toBeVisible();
};

const chooseRoutineAction = async (page: Page, routineName: string, action: string) => {
    await button(page, `Options for ${routineName}`).click();
    await button(page, action).click();
};

test('two phones converge after both were edited offline', async ({
    page: firstPhone,
    anotherPhone,
}) => {
    const credentials = { email: newEmail(), password: 'a long password' };
    const routine = [aRoutine({ name: 'Push' }), aRoutine({ name: 'Legs' })];
    await openApp(firstPhone, { records: { routine } });
    await signUpAndSubscribe(firstPhone, credentials);

    const secondPhone = await anotherPhone();
    await installApp(secondPhone);
    await button(secondPhone, 'I already have an account').click();
    await submitSignInForm(secondPhone, credentials);
    await expect(shown(secondPhone, 'Your own videos are not included')).toBeVisible();
    await button(secondPhone, 'Done').click();

    const phones = [firstPhone, secondPhone];
    for (const phone of phones) {
        await openDrawerScreen(phone, 'Routines');
        await button(phone, 'Options for Push').waitFor();
        await phone.context().setOffline(true);
    }
    await chooseRoutineAction(firstPhone, 'Push', 'Duplicate');
    await chooseRoutineAction(secondPhone, 'Legs', 'Delete');
    await button(secondPhone, 'Delete').click();

    for (const phone of phones) {
        await openDrawerScreen(phone, 'Settings');
        await expect(shown(phone, '1 change to send')).toBeVisible();
        await phone.context().setOffline(false);
        await expect(shown(phone, 'Everything is synced')).toBeVisible();
    }
    await button(firstPhone, 'Sync now').click();

    for (const phone of phones) {
        await openDrawerScreen(phone, 'Routines');
        await expect(button(phone, /^Options for Push/)).toHaveCount(2);
        await expect(button(phone, 'Options for Legs')).toHaveCount(0);
    }
});

test('the cloud profile replaces the one from a new phone’s onboarding', async ({ page }) => {
    const user = await createUser('pro');
    await uploadRecords(user, { profile: [aProfile({ units: 'lb' })] });
    await installApp(page);
    await completeOnboarding(page);

    await openDrawerScreen(page, 'Settings');
    await clickRow(page, 'Sign in or create an account');
    await submitSignInForm(page, user);
    await button(page, 'Done').click();

    await expect(page.getByRole('radio', { name: 'Pounds' })).toBeChecked();
});

test('the paywall for a lapsed Pro waits until the workout has ended', async ({
    page,
    context,
}) => {
    const user = await signInAsNewUser(page, 'pro');
    const startUpSync = page.waitForResponse('**/account');
    await openApp(page, { records: { routine: [aRoutine({ name: 'Push' })] } });
    await startUpSync;
    await button(page, 'Start Push').click();
    await page.getByRole('timer').waitFor();

    await grantPro(getServerDatabase(), user.id, Date.now());
    const rejection = page.waitForResponse((response) => response.status() === 402);
    await context.setOffline(true);
    await context.setOffline(false);
    await rejection;

    await button(page, 'End').click();
    await expect(shown(page, 'Your Pro has ended')).toBeHidden();
    await holdToEnd(page);
    await expect(shown(page, 'Your Pro has ended')).toBeVisible();
});

test('a routine that sync deletes during an edit is saved with its lock', async ({
    page,
    context,
}) => {
    const user = await signInAsNewUser(page, 'pro');
    const routine = aRoutine({ locked: true });
    const startUpSync = page.waitForResponse('**/account');
    await openApp(page, { records: { routine: [routine] } });
    await startUpSync;
    await button(page, 'Edit Push day').click();
    await field(page, 'Name').fill('Chest');

    const tombstone = { kind: 'routine', id: routine.id, updatedAt: Date.now(), data: null };
    await user.call(syncApi.upload, { records: [tombstone] });
    const reconnectSync = page.waitForResponse('**/account');
    await context.setOffline(true);
    await context.setOffline(false);
    await reconnectSync;

    await button(page, 'Save').click();
    await openDrawerScreen(page, 'Routines');
    await button(page, 'Options for Chest').click();
    await expect(button(page, /^Share/)).toBeDisabled();
});
