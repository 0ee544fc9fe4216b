import { expect, type Page } from '@playwright/test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { button, openApp, openDrawerScreen, shown, test } from '../support/browser';
import { prerenderClips } from '../support/clips';
import { tapExercise } from '../support/exercisePicker';
import { anItem, aRoutine } from '../support/records';
import { expectPhase, installManualClock } from '../support/timer';

const EXERCISE_NAME = 'Barbell bench press';
const DEMONSTRATION = 'Animated demonstration';
const OWN_VIDEO = 'Your video';
const OFFLINE_MESSAGE = 'Video needs a connection';

const routines = [
    aRoutine({ name: 'Push day' }),
    aRoutine({
        name: 'Upper body',
        weekdays: [],
        items: [anItem({ exerciseId: 'barbell-curl' }), anItem()],
    }),
];

const openExercise = async (page: Page) => {
    await openApp(page, { records: { routine: routines } });
    await openDrawerScreen(page, 'Exercises');
    await tapExercise(page, EXERCISE_NAME);
};

const locateVideo = (page: Page, name: string) => page.getByRole('img', { name }).locator('video');

const expectPlayback = async (page: Page, name: string) => {
    const readCurrentTime = () =>
        locateVideo(page, name).evaluate((video: HTMLVideoElement) => video.currentTime);
    await expect.poll(readCurrentTime).toBeGreaterThan(0);
};

const startRecording = async (page: Page) => {
    await button(page, 'Self-timer: 3 s').click();
    await button(page, 'Self-timer: 10 s').click();
    await button(page, 'Start recording').click();
};

const saveShortRecording = async (page: Page) => {
    await startRecording(page);
    await button(page, 'Stop recording').click();
    await button(page, 'Keep').click();
    await button(page, 'Delete your video').waitFor();
};

const listVideoFiles = (page: Page) =>
    page.evaluate(async () => {
        const directory = await (
            await navigator.storage.getDirectory()
        ).getDirectoryHandle('videos');
        return Array.fromAsync(directory.keys());
    });

const parseVideoFile = async (page: Page, fileName: string) => {
    const dataUrl = await page.evaluate(async (name) => {
        const directory = await (
            await navigator.storage.getDirectory()
        ).getDirectoryHandle('videos');
        const reader = new FileReader();
        reader.readAsDataURL(await (await directory.getFileHandle(name)).getFile());
        await new Promise((resolve) => (reader.onload = resolve));
        return String(reader.result);
    }, fileName);
    const bytes = Buffer.from(dataUrl.split('base64,')[1], 'base64');
    return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
};

test.beforeAll(() => prerenderClips(['barbell-bench-press', 'barbell-curl']));

test('a reference stops at 15 s, has no audio and appears in every routine @check06', async ({
    page,
}) => {
    await openExercise(page);
    await shown(page, 'Record reference').click();
    const startedAt = Date.now();
    await startRecording(page);
    await button(page, 'Keep').waitFor();
    expect(Date.now() - startedAt).toBeGreaterThan(14_500);
    await button(page, 'Keep').click();
    await expectPlayback(page, OWN_VIDEO);

    const [fileName] = await listVideoFiles(page);
    const file = await parseVideoFile(page, fileName);
    expect((await file.getTracks()).map(({ type }) => type)).toEqual(['video']);
    // On a busy machine Chromium drops the frames that its encoder has not reached, or stops late.
    expect(await file.computeDuration()).toBeGreaterThan(10);
    expect(await file.computeDuration()).toBeLessThan(15.5);

    await button(page, 'Back').click();
    await openDrawerScreen(page, 'Routines');
    for (const { name } of routines) {
        await button(page, new RegExp(`^${name}`)).click();
        await button(page, `Watch ${EXERCISE_NAME}`).getByLabel(OWN_VIDEO).locator('img').click();
        await expectPlayback(page, OWN_VIDEO);
        await button(page, 'Close').click();
        await button(page, 'Back').click();
    }
});

test('offline, an exercise shows its steps and asks for a connection @check11', async ({
    page,
    context,
}) => {
    await openApp(page);
    await openDrawerScreen(page, 'Exercises');
    await page.getByTestId('exercise-row').first().waitFor();
    await context.setOffline(true);
    await tapExercise(page, EXERCISE_NAME);
    await expect(shown(page, OFFLINE_MESSAGE)).toBeVisible();
    await expect(shown(page, 'How to do it')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);

    await context.setOffline(false);
    await expectPlayback(page, DEMONSTRATION);
});

test('a clip that has played once plays offline', async ({ page, context }) => {
    await openExercise(page);
    await expectPlayback(page, DEMONSTRATION);
    await expect(locateVideo(page, DEMONSTRATION)).toHaveAttribute('src', /^blob:/);
    await button(page, 'Back').click();
    await context.setOffline(true);
    await tapExercise(page, EXERCISE_NAME);
    await expectPlayback(page, DEMONSTRATION);
});

test('a clip that the server refused plays after a retry', async ({ page }) => {
    await page.route('**/clips/*.mp4', (route) => route.fulfill({ status: 503 }));
    await openExercise(page);
    await expect(shown(page, OFFLINE_MESSAGE)).toBeVisible();
    await page.unroute('**/clips/*.mp4');
    await button(page, 'Try again').click();
    await expectPlayback(page, DEMONSTRATION);
});

test("a routine's downloaded clips play in an offline workout", async ({ page, context }) => {
    await openApp(page, { records: { routine: routines } });
    await openDrawerScreen(page, 'Routines');
    await button(page, 'Options for Upper body').click();
    await shown(page, 'Download videos').click();
    await shown(page, "This routine's videos play without a connection.").waitFor();
    await button(page, 'Done').click();
    // A browser fetches the first cue's sound, and its `play()` rejects if that is interrupted.
    const soundRequest = page.waitForEvent('requestfinished', (request) =>
        request.url().includes('phase_bell'),
    );
    await button(page, 'Start Upper body').click();
    await soundRequest;
    await context.setOffline(true);
    await button(page, 'Show exercise').click();
    await expectPlayback(page, DEMONSTRATION);
});

test('the timer keeps running under "Show exercise"', async ({ page }) => {
    const advanceClock = await installManualClock(page);
    await openApp(page, { records: { routine: routines } });
    await button(page, 'Start Push day').click();
    await button(page, 'Show exercise').click();
    await expectPlayback(page, DEMONSTRATION);
    await advanceClock(40);
    await expect(page.getByRole('timer')).toHaveText('Rest 0:50');
    await button(page, 'Close').click();
    await expectPhase(page, 'Rest', '50');
});

test('half speed applies to both videos side by side', async ({ page }) => {
    await openExercise(page);
    await shown(page, 'Record reference').click();
    await saveShortRecording(page);
    await page.getByRole('switch', { name: 'Half speed' }).click();
    await expect(locateVideo(page, DEMONSTRATION)).toHaveJSProperty('playbackRate', 0.5);
    await expect(locateVideo(page, OWN_VIDEO)).toHaveJSProperty('playbackRate', 0.5);
});

test('retake, replace and delete leave no file behind', async ({ page }) => {
    await openExercise(page);
    await shown(page, 'Record reference').click();
    await saveShortRecording(page);
    const [originalName] = await listVideoFiles(page);

    await button(page, 'Replace your video').click();
    await startRecording(page);
    await button(page, 'Stop recording').click();
    await button(page, 'Retake').click();
    await expect.poll(() => listVideoFiles(page)).toEqual([originalName]);

    await button(page, 'Start recording').click();
    await button(page, 'Stop recording').click();
    await button(page, 'Keep').click();
    await expect
        .poll(() => listVideoFiles(page))
        .toEqual([expect.not.stringContaining(originalName)]);

    await button(page, 'Delete your video').click();
    await button(page, 'Delete').click();
    await expect.poll(() => listVideoFiles(page)).toEqual([]);
});

test('the recorder explains a denied permission, and opens once it is granted', async ({
    page,
    context,
}) => {
    await context.clearPermissions();
    await openExercise(page);
    await shown(page, 'Record reference').click();
    await expect(shown(page, 'Repique needs the camera')).toBeVisible();
    await context.grantPermissions(['camera']);
    await button(page, 'Allow the camera').click();
    await expect(button(page, 'Start recording')).toBeEnabled();
});
