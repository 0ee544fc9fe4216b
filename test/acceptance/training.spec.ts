import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { button, field, openApp, openDrawerScreen, shown, test } from '../support/browser';
import { pickExercises, tapExercise } from '../support/exercisePicker';
import { anItem, aRoutine, aSession, buildEightStationCircuit } from '../support/records';
import { expectPhase, holdToEnd, installManualClock, startRoutine } from '../support/timer';

const startStarter = async (page, name: string) => {
    const advanceClock = await installManualClock(page);
    await openApp(page);
    await button(page, 'Starter routines').click();
    await button(page, `Add ${name}`).click();
    await button(page, `Start ${name}`).click();
    await page.getByRole('timer').waitFor();
    return advanceClock;
};

/** Holds the press past the interval in which a second tap counts as a double tap. */
const tapSlowly = (page, name: string) => button(page, name).click({ delay: 320 });

const endWorkout = async (page) => {
    await button(page, 'End').click();
    await holdToEnd(page);
};

test('corrected bench sets total 2,730 kg and show next time @training', async ({ page }) => {
    const performedSets = [
        [60, 8],
        [80, 5],
        [100, 5],
        [90, 8],
        [90, 7],
    ];
    await startRoutine(
        page,
        aRoutine({ items: [anItem({ sets: 5 }), anItem({ exerciseId: 'dip' })] }),
    );
    for (const [weightKg, reps] of performedSets) {
        await tapSlowly(page, 'Done');
        await button(page, /^Logged/).click();
        await field(page, 'Weight (kg)').fill(String(weightKg));
        await field(page, 'Reps').fill(String(reps));
        await button(page.getByRole('dialog'), 'Done').click();
        await button(page, 'Skip').click();
    }
    await endWorkout(page);
    await expect(shown(page, '2,730 kg')).toBeVisible();

    await button(page, 'Done').click();
    await openDrawerScreen(page, 'Routines');
    await button(page, 'Start Push day').click();
    for (const [weightKg, reps] of performedSets) {
        await expect(page.getByTestId('current-set')).toContainText(
            `Last time: ${weightKg} kg × ${reps}`,
        );
        await tapSlowly(page, 'Done');
        await button(page, 'Skip').click();
    }
});

test('one tap ends a self-paced set and starts the rest @training', async ({ page }) => {
    const advanceClock = await startRoutine(
        page,
        aRoutine({ items: [anItem({ pace: 'selfPaced' })] }),
    );
    await advanceClock(95);
    await expectPhase(page, 'Work', '1:35');
    await button(page, 'Done').click();
    await expectPhase(page, 'Rest', '1:00');
});

test('a circuit of eight stations survives a ten-minute lock @training', async ({ page }) => {
    const advanceClock = await startRoutine(page, buildEightStationCircuit());
    await advanceClock(5 + 600);
    await expectPhase(page, 'Work', '35');
    await expect(page.getByTestId('current-set')).toContainText('Round 2/5');
    await expect(page.getByRole('img', { name: '10 of 40 sets' })).toBeVisible();
});

test('the Hyrox simulation records 16 splits @training', async ({ page }) => {
    const advanceClock = await startStarter(page, 'Hyrox simulation');
    const extraSeconds = range(10, 26);
    for (const seconds of extraSeconds) {
        await advanceClock(240 + seconds);
        await tapSlowly(page, 'Done');
    }
    await expect(page.getByTestId('logged-exercise')).toContainText(
        extraSeconds.map((seconds) => `4:${seconds}`),
    );
});

test('an AMRAP resumes with its rounds after a reload @training', async ({ page }) => {
    const advanceClock = await startStarter(page, 'Cindy (CrossFit)');
    await tapSlowly(page, 'Round done');
    await tapSlowly(page, 'Round done');
    await advanceClock(180);
    await expectPhase(page, 'Work', '17:00');
    await page.reload();
    await button(page, 'Resume Cindy (CrossFit)').click();
    await expectPhase(page, 'Work', '17:00');
    await expect(shown(page, '2 rounds')).toBeVisible();
});

test('an exercise swapped in the gym can be kept in the routine @training', async ({ page }) => {
    await startRoutine(page, aRoutine());
    await button(page, 'This workout').click();
    await button(page, 'Options for Barbell bench press').click();
    await button(page, 'Swap exercise').click();
    await tapExercise(page, 'Dumbbell bench press', 'en');
    await button(page, 'Back to timer').click();
    await button(page, 'Done').click();
    await endWorkout(page);
    await button(page, 'Update routine').click();
    await shown(page, 'Routine updated').waitFor();
    await button(page, 'Done').click();
    await openDrawerScreen(page, 'Routines');
    await button(page, /^Push day/).click();
    await expect(button(page, /^Dumbbell bench press/)).toBeVisible();
});

test('one tap accepts the proposed weight @training', async ({ page }) => {
    const advanceClock = await startRoutine(page, aRoutine());
    await advanceClock(210);
    await button(page, /Use 62.5\skg/).click();
    await button(page, 'Done').click();
    await openDrawerScreen(page, 'Routines');
    await button(page, 'Start Push day').click();
    await expect(page.getByTestId('current-set')).toContainText('Set 1/3 · 62.5 kg × 8');
});

test('an empty workout can be saved as a routine @training', async ({ page }) => {
    await openApp(page);
    await button(page, 'Empty workout').click();
    await button(page, 'Add exercises').click();
    await pickExercises(page, ['Pull-up'], 'en');
    await button(page, 'Done').click();
    await endWorkout(page);
    await button(page, 'Save as a routine').click();
    await expect(shown(page, 'Empty workout is in your routines')).toBeVisible();
});

test('a quick Tabata needs no routine @training', async ({ page }) => {
    const advanceClock = await installManualClock(page);
    await openApp(page);
    await button(page, 'Quick timer').click();
    await page.getByRole('radio', { name: 'Tabata' }).click();
    await button(page, 'Start').click();
    await expectPhase(page, 'Work', '20');
    await advanceClock(20);
    await expectPhase(page, 'Rest', '10');
});

test('a past workout can be added to the history @training', async ({ page }) => {
    await openApp(page);
    await openDrawerScreen(page, 'History');
    await button(page, 'Add a past workout').click();
    await page.getByLabel('Date').fill('2026-03-02');
    await button(page, 'Add exercises').click();
    await pickExercises(page, ['Pull-up'], 'en');
    await button(page, 'Save').click();
    await expect(page.getByTestId('session-card')).toContainText(/2 Mar 2026.*Pull-up/);
});

test('Undo restores a deleted workout @training', async ({ page }) => {
    await openApp(page, { records: { session: [aSession()] } });
    await openDrawerScreen(page, 'History');
    await button(page, /^Push day/).click();
    await button(page, 'More options').click();
    await button(page, 'Delete').click();
    await shown(page, 'No workouts yet').waitFor();
    await button(page, 'Undo').click();
    await expect(page.getByTestId('session-card')).toContainText('480 kg');
});

test('a workout that ends under the picker reaches its summary @training', async ({ page }) => {
    const advanceClock = await startRoutine(page, aRoutine());
    await button(page, 'This workout').click();
    await button(page, 'Add exercises').click();
    await tapExercise(page, 'Pull-up', 'en');
    await advanceClock(210);
    await button(page, 'Keep editing').click();
    await button(page, /^Add 1/).click();
    await expect(button(page, 'Share')).toBeVisible();
});
