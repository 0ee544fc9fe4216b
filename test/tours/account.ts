import { grantPro } from '@server/billing/entitlements';
import { accountApi } from '@src/core/account/endpoints';
import { newEmail } from '../server/support/users';
import {
    createUser,
    getServerDatabase,
    signInAsNewUser,
    submitSignInForm,
    uploadRecords,
} from '../support/account';
import { button, clickRow, field, installApp, shown } from '../support/browser';
import { aProfile, createWaterLogs } from '../support/records';
import type { Tours } from '../support/tour';

const NO_HISTORY = { sampleDays: 0 };

export const tours: Tours = {
    signIn: async ({ page, t, open, go, stop }) => {
        await open(NO_HISTORY);
        await go('Settings');
        await page.getByRole('button', { name: t('account.paywall.title') }).click();
        await button(page, t('account.paywall.signUpFirst')).waitFor();
        await stop('paywall-signed-out');

        await button(page, t('account.paywall.signUpFirst')).click();
        await field(page, t('account.signIn.email')).fill(newEmail());
        await stop('sign-up');

        await button(page, t('account.signIn.offerSignIn')).click();
        await field(page, t('transfer.password.label')).fill('incorrect');
        await button(page, t('account.signIn.submit.signIn')).click();
        await shown(page, t('account.failure.wrongCredentials')).waitFor();
        await stop('sign-in-rejected');

        await button(page, t('account.signIn.forgotPassword')).click();
        await stop('forgot-password');
        await button(page, t('account.signIn.submit.reset')).click();
        await field(page, t('account.signIn.code')).fill('4827');
        await stop('mailed-code');
    },

    noServer: async ({ page, t, open, go, stop }) => {
        await open({ ...NO_HISTORY, serverUrl: null });
        await go('Coach');
        await stop('ai-not-configured');
        await go('Settings');
        await stop('account-no-server');
        await clickRow(page, t('account.paywall.title'));
        await shown(page, t('account.paywall.unavailable')).waitFor();
        await stop('paywall-unavailable');
    },

    account: async ({ page, t, language, open, go, stop }) => {
        const user = await signInAsNewUser(page, 'pro');
        await open(NO_HISTORY);
        await go('Settings');
        await shown(page, t('account.sync.status.synced')).waitFor();
        await stop('account-synced');

        await clickRow(page, t('account.paywall.title'));
        await stop('paywall-active');
        await button(page, t('common.back')).click();

        await button(page, t('account.settings.signOut')).click();
        await stop('sign-out');
        await button(page, t('common.cancel')).click();

        await page.getByRole('button', { name: t('account.deletion.account.action') }).click();
        await stop('delete-account');
        await button(page, t('common.cancel')).click();

        await grantPro(getServerDatabase(), user.id, Date.now());
        await button(page, t('account.sync.syncNow')).click();
        await shown(page, t('account.paywall.lapsed')).waitFor();
        await stop('paywall-lapsed');
        await button(page, t('account.paywall.restore')).click();
        await shown(page, t('account.paywall.nothingToRestore')).waitFor();
        await stop('paywall-offers');

        await user.call(accountApi.signOut);
        await page.reload();
        await shown(page, t('account.signIn.expired')).waitFor();
        await stop('sign-in-expired');
        await submitSignInForm(page, await createUser('free'), language);
        await page.getByRole('radio', { name: t('account.switching.erase') }).click();
        await stop('switch-account');
    },

    restore: async ({ page, t, language, stop }) => {
        const user = await createUser('pro');
        await uploadRecords(user, {
            profile: [aProfile({ language })],
            waterLog: createWaterLogs(3000),
        });
        const laterPages = /\/sync\?since=./;
        await page.route(laterPages, (route) => route.abort());

        await installApp(page);
        await button(page, t('account.signIn.offerSignIn')).click();
        await submitSignInForm(page, user, language);
        await button(page, t('common.retry')).waitFor();
        await stop('restore-interrupted');

        // A reconnect resumes the restore without waiting for the retry timer.
        await page.context().setOffline(true);
        await page.unroute(laterPages);
        await page.context().setOffline(false);
        await shown(page, t('account.restore.done')).waitFor();
        await stop('restore-done');
    },
};
