import { expect, type Page } from '@playwright/test';
import { button, field, openApp, openDrawerScreen, shown, test } from '../support/browser';
import { buildCustomExercise } from '../support/customExercise';
import { tapExercise } from '../support/exercisePicker';
import { aRoutine, aSession, aSet } from '../support/records';

const getRows = (page: Page) => page.getByTestId('exercise-row').filter({ visible: true });
const selectOption = (page: Page, name: string) =>
    page.getByRole('radio', { name, exact: true }).click();

test('a misspelt English query opens the Spanish instructions', async ({ page }) => {
    await openApp(page, { language: 'es' });
    await openDrawerScreen(page, 'Exercises', 'es');
    await field(page, 'Buscar ejercicios').fill('bnech');
    await getRows(page).getByText('Press de banca con barra', { exact: true }).click();
    await expect(shown(page, 'Baja la barra al centro del pecho')).toBeVisible();
});

test('filters narrow the list and can be cleared from the empty state', async ({ page }) => {
    await openApp(page);
    await openDrawerScreen(page, 'Exercises');
    await button(page, 'Equipment').click();
    await selectOption(page, 'SkiErg');
    await expect(getRows(page)).toHaveText([/SkiErg/]);

    await button(page, 'Muscle group').click();
    await selectOption(page, 'Neck');
    await button(page, 'Clear filters').click();
    await expect(shown(page, 'Barbell bench press')).toBeVisible();
});

test('an exercise is added to a routine from its page', async ({ page }) => {
    await openApp(page, { records: { routine: [aRoutine()] } });
    await openDrawerScreen(page, 'Exercises');
    await tapExercise(page, 'Plank');
    await button(page, 'Add to a routine').click();
    await page.getByRole('dialog').getByText('Push day').click();
    await button(page.getByRole('status'), 'Edit').click();
    await expect(button(page, 'Options for Plank')).toBeVisible();
});

test('the picker returns a catalogue exercise and one created from the query', async ({ page }) => {
    await openApp(page);
    await button(page, 'Create routine').click();
    await button(page, 'Add exercises').click();
    await tapExercise(page, 'Plank');
    await field(page, 'Search exercises').fill('capoeira');
    await button(page, 'Create “Capoeira”').click();
    await button(page.getByRole('dialog'), 'Save').click();
    await button(page, 'Add 2 exercises').click();
    await expect(button(page, 'Options for Plank')).toBeVisible();
    await expect(button(page, 'Options for Capoeira')).toBeVisible();
});

test('replacing an exercise takes one tap on an alternative', async ({ page }) => {
    await openApp(page);
    await openDrawerScreen(page, 'Exercises');
    await tapExercise(page, 'Pull-up');
    await button(page, 'Add to a routine').click();
    await button(page, 'Options for Pull-up').click();
    await button(page, 'Swap exercise').click();
    await getRows(page).getByText('Lat pulldown', { exact: true }).click();
    await expect(button(page, 'Options for Lat pulldown')).toBeVisible();
});

test('a created exercise replaces the longer list of closest matches', async ({ page }) => {
    await openApp(page, { language: 'pt' });
    await openDrawerScreen(page, 'Exercises', 'pt');
    await field(page, 'Buscar exercícios').fill('Capoeira');
    await expect(getRows(page).first()).toContainText('Cadeira');
    await button(page, 'Criar “Capoeira”').click();
    await button(page, 'Salvar').click();
    await button(page, 'Voltar').click();
    await expect(getRows(page)).toHaveText([/Capoeira/]);
});

test('a custom exercise cannot take an existing name', async ({ page }) => {
    await openApp(page);
    await openDrawerScreen(page, 'Exercises');
    await button(page, 'Create exercise').click();
    await field(page, 'Name').fill(' plank ');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Another exercise has this name');
});

test('history keeps a custom exercise that was renamed and deleted', async ({ page }) => {
    const exercise = buildCustomExercise();
    const session = aSession({
        exercises: [{ exerciseId: exercise.id, blockId: null, sets: [aSet()] }],
    });
    await openApp(page, { records: { customExercise: [exercise], session: [session] } });
    await openDrawerScreen(page, 'Exercises');
    await getRows(page).getByText(exercise.name).click();
    await button(page, 'Edit exercise').click();
    await field(page, 'Name').fill('Cellar press');
    await button(page, 'Save').click();
    await button(page, 'Delete exercise').click();
    await button(page, 'Delete').click();
    await expect(shown(page, 'Barbell bench press')).toBeVisible();
    await expect(getRows(page).getByText('Cellar press')).toHaveCount(0);

    await openDrawerScreen(page, 'History');
    await expect(shown(page, 'Cellar press')).toBeVisible();
});

test('the list keeps its scroll offset behind an exercise', async ({ page }) => {
    await openApp(page);
    await openDrawerScreen(page, 'Exercises');
    await getRows(page).first().hover();
    await page.mouse.wheel(0, 1300);
    const row = getRows(page).getByText('Leg press', { exact: true });
    await row.click();
    await button(page, 'Back').click();
    await expect(row).toBeInViewport();
    expect(await getRows(page).count()).toBeLessThan(50);
});
