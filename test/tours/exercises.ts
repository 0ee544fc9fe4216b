import { button, field } from '../support/browser';
import type { Tours } from '../support/tour';

export const tours: Tours = {
    exercises: async ({ page, t, open, go, stop }) => {
        const searchField = field(page, t('exercises.search'));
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
        await page.getByTestId('exercise-row').first().click();
        await stop('exercise');
        await page.getByText(t('exercises.detail.secondaryMuscles')).scrollIntoViewIfNeeded();
        await stop('exercise-muscles');
        await page
            .getByText(t('exercises.section.alternatives'))
            .evaluate((label) => label.scrollIntoView());
        await stop('exercise-alternatives');
        await button(page, t('exercises.addToRoutine.title')).click();
        await stop('exercise-add-to-routine');
    },

    customExercise: async ({ page, t, open, go, stop }) => {
        await open();
        await go('Exercises');
        await field(page, t('exercises.search')).fill('Capoeira');
        await stop('exercises-empty');
        await button(page, t('exercises.custom.createNamed', { name: 'Capoeira' })).click();
        await stop('exercise-create');
        await field(page, t('exercises.custom.instructions')).fill('Ginga\nMeia-lua de frente');
        await button(page, t('common.save')).click();
        await button(page, t('exercises.custom.edit')).waitFor();
        await stop('exercise-custom');
        await button(page, t('exercises.custom.delete')).click();
        await stop('exercise-delete');
    },
};
