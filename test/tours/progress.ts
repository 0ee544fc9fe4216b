import { button, clickRow } from '../support/browser';
import { installManualClock } from '../support/timer';
import type { Tours } from '../support/tour';

/** Late in the month, so that the calendar and charts are mostly filled. */
const TOUR_TIME = new Date(2027, 0, 23, 20).getTime();

export const tours: Tours = {
    calendar: async ({ page, t, open, go, stop }) => {
        await installManualClock(page, TOUR_TIME);
        await open();
        await go('Calendar');
        await stop('calendar-month');
        await page.getByRole('radio', { name: t('progress.period.unit.week') }).click();
        await stop('calendar-week');
        await button(page, t('progress.milestones.headline.weeks', { total: 12 })).click();
        await stop('milestone');
        await button(page, t('common.close')).click();
        await page
            .getByRole('button', { name: t('progress.calendar.legend.trained') })
            .last()
            .click();
        await stop('day');
        await button(page, /\bmin\b/).click();
        await button(page, t('common.share')).click();
        await stop('share-workout');
    },

    weightAndStats: async ({ page, t, open, go, stop }) => {
        await installManualClock(page, TOUR_TIME);
        await open();
        await go('Weight');
        await stop('weight');
        await button(page, t('progress.goal.edit')).click();
        await stop('weight-goal');
        await button(page, t('common.close')).click();
        await clickRow(page, t('common.yesterday'));
        await stop('weigh-in');
        await button(page, t('common.close')).click();
        await go('Stats');
        await stop('stats-week');
        await page
            .getByRole('radio', { name: t('progress.period.unit.month'), exact: true })
            .click();
        await stop('stats-month');
        await page.getByRole('radio', { name: t('progress.period.unit.day'), exact: true }).click();
        await button(page, t('progress.period.previous.day')).click({ clickCount: 2 });
        await stop('stats-day');
        await clickRow(page, t('progress.period.chooseDay'));
        await stop('period-date');
    },

    firstWeighIn: async ({ page, t, open, go, stop }) => {
        await installManualClock(page, TOUR_TIME);
        await open({ sampleDays: 0 });
        await go('Calendar');
        await clickRow(page, t('common.today'));
        await stop('day-empty');
        await button(page, t('common.back')).click();
        await go('Weight');
        await button(page, t('progress.weight.log')).click();
        await stop('weigh-in-empty');
        await page.getByRole('dialog').getByRole('textbox').first().fill('82');
        await button(page, t('common.save')).click();
        await page.getByTestId('weight-trend').waitFor();
        await stop('weight-first');
    },
};
