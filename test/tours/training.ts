import { button, shown } from '../support/browser';
import { buildBlock, aRoutine, anItem } from '../support/records';
import { holdToEnd } from '../support/timer';
import type { Tours } from '../support/tour';

const amrapRoutine = aRoutine({
    name: 'Cindy',
    blocks: [buildBlock({ id: 'amrap', kind: 'amrap', capS: 1200 })],
    items: ['pull-up', 'push-up', 'bodyweight-squat'].map((exerciseId, index) =>
        anItem({ exerciseId, blockId: 'amrap', reps: 5 * (index + 1), weightKg: null }),
    ),
});

export const tours: Tours = {
    routines: async ({ page, t, open, go, stop }) => {
        await open();
        await stop('today');
        await button(page, t('timer.quick.title')).click();
        await stop('quick-timer');
        await button(page, t('common.back')).click();
        await go('Routines');
        await stop('routines');
        await button(page, t('starters.title')).click();
        await stop('starters');
        await button(page, t('common.back')).click();
        await button(page, t('routines.create')).click();
        await stop('routine-new');
        await button(page, t('common.back')).click();
        await page
            .getByRole('button', { name: t('routines.exerciseCount', { count: 5 }) })
            .first()
            .click();
        await stop('routine-editor');
        await page.getByRole('button', { name: '4 × 8' }).first().click();
        await page
            .getByRole('switch', { name: t('routines.fields.oneSided') })
            .scrollIntoViewIfNeeded();
        await stop('routine-item');
        await page.getByRole('switch', { name: t('routines.fields.perSet') }).click();
        await button(
            page,
            t('routines.fields.inSet', { label: t('routines.setKind.work'), number: 1 }),
        ).click();
        await stop('routine-set-targets');
        await page
            .getByRole('button', { name: t('common.optionsFor', { name: '' }) })
            .first()
            .click();
        await stop('routine-item-menu');
        await button(page, t('routines.editor.makeBlock')).click();
        await stop('routine-block');
    },
    timer: async ({ page, t, open, stop }) => {
        await open();
        await page
            .getByRole('button', { name: t('routines.start') })
            .first()
            .click();
        await page.getByRole('timer').waitFor();
        await stop('timer-work');
        await button(page, t('timer.done')).click();
        await stop('timer-rest');
        await button(
            page,
            t('common.field.increase', { label: t('routines.fields.weight') }),
        ).click();
        await page.getByRole('button', { name: t('timer.logged', { set: '' }) }).click();
        await stop('timer-correction');
        await button(page, t('common.close')).click();
        await page.getByRole('button', { name: t('timer.plates.perSide', { plates: '' }) }).click();
        await stop('timer-plates');
        await button(page, t('common.close')).click();
        await button(page, t('timer.plan.title')).click();
        await stop('workout-plan');
        await button(page, t('timer.plan.backToTimer')).click();
        await button(page, t('timer.end')).click();
        await stop('timer-end');
        await holdToEnd(page, t);
        await shown(page, t('timer.summary.headline')).waitFor();
        await stop('summary');
    },
    amrap: async ({ page, t, open, stop }) => {
        await open({ sampleDays: 0, records: { routine: [amrapRoutine] } });
        await button(page, t('routines.startNamed', { name: amrapRoutine.name })).click();
        await button(page, t('timer.roundDone')).click();
        await stop('timer-amrap');
        await button(page, t('timer.sounds')).click();
        await stop('timer-sounds');
        await button(page, t('common.close')).click();
        await button(page, t('common.back')).click();
        await stop('today-resume');
        await button(page, t('today.emptyWorkout')).click();
        await stop('abandon');
        await button(page, t('timer.abandon.confirm')).click();
        await page.getByRole('timer').waitFor();
        await stop('timer-empty');
    },
    history: async ({ page, t, open, go, stop }) => {
        await open();
        await go('History');
        await stop('history');
        await page.getByTestId('session-card').first().getByRole('button').click();
        await stop('workout');
        await page.getByTestId('logged-exercise').first().getByRole('button').click();
        await stop('exercise-progress');
        await button(page, t('common.back')).click();
        await button(page, t('common.moreOptions')).click();
        await button(page, t('common.edit')).click();
        await stop('workout-editor');
    },
};
