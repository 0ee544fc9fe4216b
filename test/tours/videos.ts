import { button, shown } from '../support/browser';
import { prerenderClips } from '../support/clips';
import { buildCustomExercise } from '../support/customExercise';
import { anItem, aRoutine } from '../support/records';
import type { Tours } from '../support/tour';

const EXERCISE_IDS = ['barbell-bench-press', 'dumbbell-lateral-raise', 'barbell-curl'];
const routine = aRoutine({ items: EXERCISE_IDS.map((exerciseId) => anItem({ exerciseId })) });
const customExercise = buildCustomExercise();
const customRoutine = aRoutine({
    name: 'Garage',
    items: [anItem({ exerciseId: customExercise.id })],
});
const launch = { sampleDays: 0, records: { routine: [routine] } };

export const tours: Tours = {
    routineVideos: async ({ page, t, open, go, stop }) => {
        await prerenderClips(EXERCISE_IDS);
        await open(launch);
        await go('Routines');
        await button(page, t('common.optionsFor', { name: routine.name })).click();
        await shown(page, t('videos.routine.open')).click();
        await shown(page, t('videos.routine.complete')).waitFor();
        await stop('routine-videos');
        await button(page, t('common.done')).click();
        await button(page, t('routines.startNamed', { name: routine.name })).click();
        await button(page, t('timer.showExercise')).waitFor();
        await stop('timer-poster');
        await button(page, t('timer.showExercise')).click();
        await button(page, t('videos.pause')).waitFor();
        await stop('video-full-screen');
    },

    recordReference: async ({ page, t, open, go, stop }) => {
        await prerenderClips(EXERCISE_IDS);
        await open(launch);
        await go('Exercises');
        await page.getByTestId('exercise-row').first().click();
        await shown(page, t('videos.own.record')).click();
        await button(page, t('videos.recorder.start')).click({ trial: true });
        await stop('record-ready');
        await button(page, t('videos.recorder.start')).click();
        await stop('record-countdown');
        await button(page, t('videos.recorder.stop')).click({ trial: true });
        await stop('record-recording');
        await button(page, t('videos.recorder.stop')).click();
        await button(page, t('videos.recorder.keep')).waitFor();
        await stop('record-preview');
        await button(page, t('videos.recorder.keep')).click();
        await button(page, t('videos.own.delete')).waitFor();
        await stop('exercise-own-video');
        await button(page, t('videos.own.delete')).click();
        await stop('exercise-delete-video');
        await button(page, t('common.cancel')).click();
        await button(page, t('videos.fullScreen')).click();
        await page.getByRole('switch', { name: t('videos.halfSpeed') }).click();
        await stop('video-side-by-side');
    },

    videosUnavailable: async ({ page, t, open, go, stop }) => {
        await page.context().clearPermissions();
        await page.route('**/clips/*', (route) => route.abort());
        await open({
            ...launch,
            records: { customExercise: [customExercise], routine: [routine, customRoutine] },
        });
        await go('Routines');
        await button(page, t('common.optionsFor', { name: customRoutine.name })).click();
        await shown(page, t('videos.routine.open')).click();
        await stop('routine-videos-empty');
        await button(page, t('common.done')).click();
        await button(page, t('common.optionsFor', { name: routine.name })).click();
        await shown(page, t('videos.routine.open')).click();
        await shown(page, t('videos.routine.failed')).waitFor();
        await stop('routine-videos-failed');
        await button(page, t('common.done')).click();

        await go('Exercises');
        await page.getByTestId('exercise-row').first().click();
        await shown(page, t('videos.needsConnection')).waitFor();
        await stop('exercise-no-connection');
        await shown(page, t('videos.own.record')).click();
        await shown(page, t('videos.recorder.permissionReason')).waitFor();
        await stop('record-denied');
    },
};
