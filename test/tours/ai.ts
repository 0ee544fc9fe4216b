import { aiApi } from '@src/core/ai/endpoints';
import { spendPhotoUses } from '../server/ai/support';
import { signInAsNewUser } from '../support/account';
import { continueToStep, storeAiConsent } from '../support/ai';
import { button, field, shown } from '../support/browser';
import type { Tours } from '../support/tour';

export const tours: Tours = {
    aiSignedOut: async ({ page, t, open, go, stop }) => {
        await open({ sampleDays: 0 });
        await go('Coach');
        await stop('coach-needs-pro');
        await go('Nutrition');
        await button(page, t('ai.photo.entry')).click();
        await stop('ai-signed-out');
    },

    aiPhoto: async ({ page, t, open, go, stop }) => {
        await spendPhotoUses(await signInAsNewUser(page, 'free'), 3);
        await open({ sampleDays: 0 });
        await go('Nutrition');
        await button(page, t('ai.photo.entry')).click();
        await button(page, t('ai.ad.watch')).waitFor();
        await stop('ai-quota-spent');
        await button(page, t('ai.ad.watch')).click();
        await button(page, t('ai.consent.action')).waitFor();
        await stop('ai-consent');
        await button(page, t('ai.consent.action')).click();
        await button(page, t('ai.photo.capture')).click({ trial: true });
        await stop('photo-capture');
        await page.route(
            `**${aiApi.estimatePhoto.path}`,
            (route) => route.fulfill({ status: 500 }),
            { times: 1 },
        );
        await button(page, t('ai.photo.capture')).click();
        await button(page, t('common.retry')).waitFor();
        await stop('photo-failed');
        await button(page, t('common.retry')).click();
        await button(page, t('ai.photo.save')).waitFor();
        await stop('photo-review');
        await page.getByRole('button', { name: '150' }).click();
        await stop('photo-item');
        await button(page, t('common.delete')).click();
        await page.getByRole('button', { name: '200' }).click();
        await button(page, t('common.delete')).click();
        await stop('photo-review-empty');
    },

    aiRecipe: async ({ page, t, open, go, stop }) => {
        await signInAsNewUser(page, 'free');
        await storeAiConsent(page);
        await open({ sampleDays: 0 });
        await go('Nutrition');
        await button(page, t('nutrition.addFood')).click();
        await button(page, t('ai.recipe.entry')).click();
        await field(page, t('ai.recipe.ingredients')).waitFor();
        await stop('recipe-maker-empty');
        await page.context().setOffline(true);
        await shown(page, t('ai.offline')).waitFor();
        await stop('ai-offline');
        await page.context().setOffline(false);
        await field(page, t('ai.recipe.ingredients')).fill(t('ai.recipe.ingredientExample'));
        await button(page, t('common.add')).click();
        await stop('recipe-maker');
        await button(page, t('ai.recipe.generate')).click();
        await button(page, t('ai.recipe.log')).waitFor();
        await stop('recipe-maker-result');
    },

    aiCoach: async ({ page, t, open, go, stop }) => {
        const getSwapButton = () =>
            page
                .getByRole('button', { name: new RegExp(`^${t('ai.review.swap', { name: '' })}`) })
                .first();
        await signInAsNewUser(page, 'pro');
        await storeAiConsent(page);
        await open();
        await go('Coach');
        await stop('coach-goal');
        for (const step of ['schedule', 'equipment', 'food'] as const) {
            await continueToStep(page, step, t);
            await stop(`coach-${step}`);
        }
        await page.getByRole('button', { name: t('ai.coach.excludedFoods') }).click();
        await stop('coach-excluded-foods');
        await button(page, t('common.done')).click();
        await continueToStep(page, 'style', t);
        await stop('coach-style');
        await page.getByRole('radio', { name: t('ai.styles.hybrid.name') }).click();
        await page.getByRole('checkbox', { name: t('ai.styles.powerlifting.name') }).click();
        await page.getByRole('textbox', { name: t('ai.styles.lifts.squat') }).fill('120');
        await stop('coach-hybrid');

        const coachUrl = `**${aiApi.generatePlan.path}`;
        await page.route(
            coachUrl,
            (route) => route.fulfill({ status: 422, json: { code: 'planInfeasible' } }),
            { times: 1 },
        );
        await button(page, t('ai.coach.build')).click();
        await shown(page, t('ai.failure.planInfeasible')).waitFor();
        await stop('coach-failed');

        await page.route(coachUrl, (route) =>
            route.fulfill({ status: 202, json: { progress: 0.4, plan: null } }),
        );
        await button(page, t('ai.coach.build')).click();
        await page.getByRole('img', { name: '40%' }).waitFor();
        await stop('coach-progress');
        await page.unroute(coachUrl);

        await getSwapButton().waitFor();
        await stop('coach-routines');
        await getSwapButton().click();
        await stop('coach-swap-exercise');
        await button(page, t('common.close')).click();
        await page
            .getByTestId(/^session-\d/)
            .last()
            .evaluate((card) => card.scrollIntoView());
        await stop('coach-block');
        await page.getByRole('radio', { name: t('ai.review.menus') }).click();
        await stop('coach-menus');
        await getSwapButton().click();
        await stop('coach-swap-dish');
        await button(page, t('common.close')).click();
        await button(page, t('ai.review.adopt')).click();
        await button(page, t('common.undo')).waitFor();
        await stop('coach-adopted');
        await button(page, t('common.undo')).click();
        await stop('coach-undo');
    },
};
