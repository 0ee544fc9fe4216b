import { button, shown } from '../support/browser';
import { buildBlock, aRoutine, anItem, aSession, aSet } from '../support/records';
import { holdToEnd } from '../support/timer';
import type { Tours } from '../support/tour';

const amrapRoutine = aRoutine({
    name: 'Cindy',
    blocks: [buildBlock({ id: 'amrap', kind: 'amrap', capS: 1200 })],
    items: ['pull-up', 'push-up', 'bodyweight-squat'].map((exerciseId, index) =>
        anItem({ exerciseId, blockId: 'amrap', reps: 5 * (index + 1), weightKg: null }),
    ),
});

/** These have the catalogue's longest names and longest words. */
const LONG_NAME_EXERCISE_IDS = [
    'half-kneeling-bottoms-up-kettlebell-press',
    'weighted-back-extension',
];

const longNameRoutine = aRoutine({
    name: 'Acondicionamiento de hombros',
    blocks: [buildBlock({ id: 'superset', kind: 'superset', rounds: 1 })],
    items: LONG_NAME_EXERCISE_IDS.map((exerciseId) =>
        anItem({
            exerciseId,
            blockId: 'superset',
            pace: 'selfPaced',
            reps: 12,
            weightKg: 102.25,
            note: 'Tempo 3-1-1, RIR 2',
        }),
    ),
});

const annotatedSession = aSession({
    name: longNameRoutine.name,
    date: '2026-09-30',
    state: 'abandoned',
    note: 'Tempo 3-1-1, RIR 2',
    exercises: LONG_NAME_EXERCISE_IDS.map((exerciseId) => ({
        exerciseId,
        blockId: null,
        sets: [aSet({ kind: 'warmup' }), aSet({ kind: 'drop', effort: 9.5, note: 'Tempo 3-1-1' })],
    })),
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
        await page
            .getByRole('button', { name: t('common.optionsFor', { name: '' }) })
            .first()
            .click();
        await stop('routine-menu');
        await button(page, t('common.close')).click();
        await button(page, t('starters.title')).click();
        await stop('starters');
        await page.locator('[aria-expanded=false]').first().click();
        await stop('starter-expanded');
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
        await button(page, t('timer.plan.title')).click();
        await stop('workout-plan-empty');
    },
    longNames: async ({ page, t, open, go, stop }) => {
        const { name } = longNameRoutine;
        await open({
            sampleDays: 0,
            records: { routine: [longNameRoutine], session: [annotatedSession] },
        });
        await stop('long-today');
        await button(page, t('routines.editNamed', { name })).click();
        await stop('long-routine-editor');
        await button(page, t('common.back')).click();
        await go('Routines');
        await stop('long-routines');
        await button(page, t('routines.startNamed', { name })).click();
        await button(page, t('timer.pause')).click();
        await stop('long-timer-paused');
        await button(page, t('timer.done')).click();
        await stop('long-timer-rest');
        await button(page, t('timer.skip')).click();
        await button(page, t('timer.done')).click();
        await shown(page, t('timer.summary.headline')).waitFor();
        await stop('long-summary');
        await button(page, t('common.done')).click();
        await stop('long-today-completed');
        await go('History');
        await stop('long-history');
        await page.getByTestId('session-card').last().getByRole('button').click();
        await stop('long-workout');
        await page.getByTestId('logged-exercise').first().getByRole('button').click();
        await stop('long-exercise-progress');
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
        await stop('workout-menu');
        await button(page, t('common.edit')).click();
        await stop('workout-editor');
        await page.getByRole('button', { name: '×' }).first().click();
        await stop('workout-editor-set');
        await button(page, t('common.close')).click();
        await button(page, t('common.back')).click();
        await button(page, t('common.back')).click();
        await button(page, t('history.addPast')).click();
        await stop('workout-editor-empty');
    },
};
