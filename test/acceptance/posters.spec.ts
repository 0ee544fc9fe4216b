import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { colorsFor } from '@src/theme/colors';
import { button, openApp, openDrawerScreen, test } from '../support/browser';
import { pickExercises } from '../support/exercisePicker';
import { buildSessions } from '../support/progress';
import { anItem, aRoutine } from '../support/records';
import { installManualClock } from '../support/timer';

const { accent, onAccent } = colorsFor('light', 'bronze');

const downloadPoster = async (page) => {
    const download = page.waitForEvent('download');
    await button(page, 'Share image').click();
    return readFile(await (await download).path());
};

/** The fraction of the pixels of `image` that are exactly `hexColor`. */
const measureCoverage = (image, hexColor: string) => {
    const context = createCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const pixels = Buffer.from(context.getImageData(0, 0, image.width, image.height).data);
    const rgb = parseInt(hexColor.slice(1), 16);
    const offsets = range(0, pixels.length, 4);
    return offsets.filter((offset) => pixels.readUIntBE(offset, 3) === rgb).length / offsets.length;
};

/** Starts a workout of one 30-second set. Returns the clock's advance function. */
const startWorkout = async (page, trainedDaysAgo: number[]) => {
    const advanceClock = await installManualClock(page);
    const routine = aRoutine({ items: [anItem({ sets: 1 })] });
    await openApp(page, {
        records: { routine: [routine], session: buildSessions(trainedDaysAgo) },
    });
    await button(page, 'Start Push day').click();
    await page.getByRole('timer').waitFor();
    return advanceClock;
};

test('the seventh day is celebrated once, with a non-blank 9:16 PNG @progress', async ({
    page,
}) => {
    const advanceClock = await startWorkout(page, range(1, 7));
    await advanceClock(30);
    await expect(page.getByTestId('poster')).toContainText('7 days in a row');

    const png = await downloadPoster(page);
    const image = await loadImage(png);
    expect(png.toString('latin1', 1, 4)).toBe('PNG');
    expect(image.width / image.height).toBeCloseTo(9 / 16);
    expect(measureCoverage(image, accent)).toBeGreaterThan(0.5);
    expect(measureCoverage(image, onAccent)).toBeGreaterThan(0.1);

    await page.reload();
    await button(page, 'Streak: 7 days').click();
    await expect(button(page, '7 days in a row')).toBeVisible();
    await expect(page.getByTestId('poster')).toHaveCount(0);
});

test('a milestone reached during a workout waits for its end @progress', async ({ page }) => {
    const advanceClock = await startWorkout(page, range(2, 8));
    await page.reload();
    await button(page, 'Streak: 0 days').click();
    await button(page, /^Wednesday.*\b6\b/).click();
    await button(page, 'Add a past workout').click();
    await button(page, /^Add exercise/).click();
    await pickExercises(page, ['Push-up']);
    await button(page, 'Save').click();
    await button(page, /^Workout 45/).waitFor();
    await button(page, 'Back').click();
    await expect(page.getByTestId('streak')).toContainText('7 daysCurrent');
    await expect(page.getByTestId('poster')).toHaveCount(0);

    await openDrawerScreen(page, 'Today');
    await button(page, 'Resume Push day').click();
    await button(page, 'Pause').waitFor();
    await advanceClock(30);
    await expect(page.getByTestId('poster')).toContainText('7 days in a row');
});

test('a finished workout is shared from its summary @progress', async ({ page }) => {
    const advanceClock = await startWorkout(page, []);
    await advanceClock(30);
    await button(page, 'Share').click();
    await expect(page.getByTestId('poster')).toContainText(/Push day.*480\skg.*bench press/i);
    const image = await loadImage(await downloadPoster(page));
    expect(measureCoverage(image, accent)).toBeGreaterThan(0.05);
});

test("a locked workout's poster lists no exercises @progress", async ({ page }) => {
    await openApp(page, { records: { session: buildSessions([1], { locked: true }) } });
    await openDrawerScreen(page, 'History');
    await page.getByTestId('session-card').getByRole('button').click();
    await button(page, 'Share').click();
    await expect(page.getByTestId('poster')).toContainText(/Push day.*480\skg/);
    await expect(page.getByTestId('poster')).not.toContainText(/bench press/i);
});
