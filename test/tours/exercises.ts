import { catalogueEntries } from '@catalogue/exercises/entries';
import { inLanguage, type Language } from '@src/core/language';
import { button, clickRow, field } from '../support/browser';
import { prerenderClips } from '../support/clips';
import { tapExercise } from '../support/exercisePicker';
import type { Tours } from '../support/tour';

const getExerciseName = (exerciseId: string, language: Language) =>
    inLanguage(catalogueEntries.find(({ id }) => id === exerciseId).name, language);

export const tours: Tours = {
    exercises: async ({ page, t, language, open, go, stop }) => {
        const searchField = field(page, t('exercises.search'));
        await prerenderClips(['barbell-deadlift']);
        await open();
        await go('Exercises');
        await stop('exercises');
        await button(page, t('exercises.filter.equipment')).click();
        await stop('exercises-filter');
        await page
            .getByRole('radio', { name: t('exercises.equipment.barbell'), exact: true })
            .click();
        await searchField.fill('deadlift');
        await stop('exercises-search');
        await tapExercise(page, getExerciseName('barbell-deadlift', language), language);
        await stop('exercise');
        await page.getByText(t('exercises.detail.cue')).evaluate((label) => label.scrollIntoView());
        await stop('exercise-tips');
        await page
            .getByText(t('exercises.detail.muscles'))
            .evaluate((label) => label.scrollIntoView());
        await stop('exercise-muscles');

        await button(page, t('exercises.addToRoutine.title')).click();
        await stop('exercise-add-to-routine');
    },

    exercisePicker: async ({ page, t, language, open, stop }) => {
        const name = getExerciseName('barbell-bench-press', language);
        await open({ sampleDays: 0 });
        await button(page, t('routines.create')).click();
        await button(page, t('routines.editor.addExercises')).click();
        await tapExercise(page, name, language);
        await button(page, t('common.field.clearSearch')).click();
        await stop('exercise-picker');
        await button(page, t('exercises.picker.selection')).click();
        await stop('exercise-picker-selection');
        await button(page.getByRole('dialog'), t('common.close')).click();
        await button(page, t('exercises.picker.add', { count: 1 })).click();
        await button(page, t('common.optionsFor', { name })).click();
        await button(page, t('routines.editor.swap')).click();
        await stop('exercise-picker-replace');
    },

    customExercise: async ({ page, t, open, go, stop }) => {
        await open();
        await go('Exercises');
        await field(page, t('exercises.search')).fill('Kizomba');
        await stop('exercises-empty');
        await button(page, t('exercises.custom.createNamed', { name: 'Kizomba' })).click();
        await stop('exercise-create');
        await field(page, t('exercises.custom.instructions')).fill('Ginga\nSaída');
        await button(page, t('common.save')).click();
        await button(page, t('exercises.custom.edit')).waitFor();
        await stop('exercise-custom');
        await clickRow(page, t('history.progress.link'));
        await stop('exercise-progress-empty');
        await button(page, t('common.back')).click();
        await button(page, t('exercises.custom.delete')).click();
        await stop('exercise-delete');
    },
};
