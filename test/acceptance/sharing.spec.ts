import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import {
    button,
    clickRow,
    field,
    installApp,
    openApp,
    openDrawerScreen,
    shown,
    test,
} from '../support/browser';
import { tapExercise } from '../support/exercisePicker';
import { aRoutine, aSession } from '../support/records';
import { captureSharedFile, chooseFile, dropFile } from '../support/transferScreens';

const openBenchPress = async (page: Page) => {
    await openDrawerScreen(page, 'Exercises');
    await tapExercise(page, 'Barbell bench press');
};

const recordOwnVideo = async (page: Page) => {
    await openBenchPress(page);
    await shown(page, 'Record reference').click();
    await button(page, 'Start recording').click();
    await button(page, 'Stop recording').click({ delay: 1000 });
    await button(page, 'Keep').click();
    await button(page, 'Delete your video').waitFor();
    await button(page, 'Back').click();
};

const submitPassword = async (page: Page, password: string) => {
    await field(page, 'Password').fill(password);
    await button(page, 'Open').click();
};

test('a protected package opens only with its password and cannot be shared again @check07', async ({
    page: sender,
    anotherPhone,
}) => {
    test.slow();
    await openApp(sender, { records: { routine: [aRoutine({ name: 'Push day' })] } });
    await recordOwnVideo(sender);
    await openDrawerScreen(sender, 'Routines');
    await button(sender, 'Options for Push day').click();
    await button(sender, 'Share').click();
    await sender.getByRole('switch', { name: 'Include my videos' }).click();
    await sender.getByRole('switch', { name: 'Protect with a password' }).click();
    await field(sender, 'Password').fill('abc');
    const { name, content } = await captureSharedFile(sender, 'Share');
    expect(name).toBe('Push-day.repique');

    const recipient = await anotherPhone();
    await openApp(recipient);
    await openDrawerScreen(recipient, 'Settings');
    await clickRow(recipient, 'Import');
    await chooseFile(recipient, content);
    await submitPassword(recipient, 'abd');
    await expect(shown(recipient, 'Incorrect password')).toBeVisible();
    await submitPassword(recipient, 'abc');
    await button(recipient, 'Import').click();

    await button(recipient, 'Options for Push day').click();
    await expect(button(recipient, /^Share/)).toBeDisabled();
    await button(recipient, 'Close').click();

    await openBenchPress(recipient);
    const video = recipient.getByRole('img', { name: 'Your video' }).locator('video');
    await expect
        .poll(() => video.evaluate((element: HTMLVideoElement) => element.videoWidth))
        .toBeGreaterThan(0);
});

test('a package opened during onboarding is imported after it', async ({ page }) => {
    await installApp(page);
    for (const label of ['Continue', 'I understand and accept']) await button(page, label).click();
    await dropFile(page, readFileSync('test/fixtures/version1/package.repique'));
    await button(page, 'Get started').click();
    await submitPassword(page, 'abc');
    await button(page, 'Import').click();
    await expect(button(page, 'Options for Garage push')).toBeVisible();
});

test('a backup made offline restores a new phone from onboarding', async ({
    page: oldPhone,
    anotherPhone,
}) => {
    const name = 'Push, "heavy"';
    await openApp(oldPhone, {
        records: { routine: [aRoutine({ name })], session: [aSession({ name: 'Monday push' })] },
    });
    await openDrawerScreen(oldPhone, 'Settings');
    await clickRow(oldPhone, 'Back up and export');
    await oldPhone.context().setOffline(true);
    const { content } = await captureSharedFile(oldPhone, 'Save a backup');

    const newPhone = await anotherPhone();
    await installApp(newPhone);
    for (const label of ['Continue', 'I understand and accept', 'Import my data'])
        await button(newPhone, label).click();
    await chooseFile(newPhone, content.subarray(0, -1));
    await expect(shown(newPhone, 'This file is damaged or incomplete')).toBeVisible();
    await chooseFile(newPhone, content);
    await button(newPhone, 'Restore').click();

    await expect(button(newPhone, `Start ${name}`)).toBeVisible();
    await openDrawerScreen(newPhone, 'History');
    await expect(shown(newPhone, 'Monday push')).toBeVisible();
});

test('a blank password is rejected beside its field', async ({ page }) => {
    await openApp(page);
    await openDrawerScreen(page, 'Settings');
    await clickRow(page, 'Back up and export');
    await page.getByRole('switch', { name: 'Protect with a password' }).click();
    await field(page, 'Password').fill('  ');
    await button(page, 'Save a backup').click();
    await expect(shown(page, 'Fill this in')).toBeVisible();
});
