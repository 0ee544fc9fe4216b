import { readFileSync } from 'node:fs';
import { button, clickRow, field, shown } from '../support/browser';
import type { Tours } from '../support/tour';
import { chooseFile } from '../support/transferScreens';
import { buildStrongLog } from '../support/workoutLog';

const SKIPPED_ROWS = [
    '2026-12-20 18:00:00,Legs,1h,Leg Press,Rest Timer,0,0,0,90,,,',
    'last Friday,Legs,1h,Leg Press,1,140,10,0,0,,,',
].join('\n');

export const tours: Tours = {
    sharing: async ({ page, t, open, go, stop }) => {
        await open();
        await go('Settings');
        await clickRow(page, t('transfer.share.hint'));
        await page.getByRole('checkbox').first().click();
        await stop('share');
        await page.getByRole('switch', { name: t('transfer.password.protect') }).click();
        await button(page, t('transfer.password.suggest')).click();
        await stop('share-password');
        await button(page, t('common.back')).click();

        await clickRow(page, t('transfer.backup.title'));
        await stop('backup');
        await chooseFile(
            page,
            readFileSync('test/fixtures/version1/backup.repique'),
            t('transfer.backup.restore'),
        );
        await button(page, t('transfer.restore.title')).waitFor();
        await stop('restore');
        await page.getByRole('switch', { name: t('transfer.restore.removeOthers') }).click();
        await button(page, t('transfer.restore.title')).click();
        await stop('restore-replace');
        await button(page, t('common.cancel')).click();
        await button(page, t('common.back')).click();

        await chooseFile(
            page,
            readFileSync('test/fixtures/version1/package.repique'),
            t('transfer.backup.restore'),
        );
        await field(page, t('transfer.password.label')).fill('abd');
        await button(page, t('transfer.start.unlock')).click();
        await shown(page, t('transfer.refusal.wrongPassword')).waitFor();
        await stop('import-password');
        await field(page, t('transfer.password.label')).fill('abc');
        await button(page, t('transfer.start.unlock')).click();
        await button(page, t('transfer.start.title')).waitFor();
        await stop('import-package');
    },

    importing: async ({ page, t, open, go, stop }) => {
        await open({ sampleDays: 0 });
        await go('Settings');
        await clickRow(page, t('transfer.share.hint'));
        await stop('share-empty');
        await button(page, t('common.back')).click();

        await clickRow(page, t('transfer.backup.title'));
        await stop('backup-empty');
        await button(page, t('common.back')).click();

        await clickRow(page, t('transfer.start.hint'));
        await stop('import');
        await chooseFile(page, 'Name,Phone\nAna,555', t('transfer.start.choose'));
        await shown(page, t('transfer.refusal.unknownLayout')).waitFor();
        await stop('import-refused');
        await chooseFile(page, buildStrongLog(120) + SKIPPED_ROWS, t('transfer.start.choose'));
        const kilograms = page.getByRole('radio', { name: t('transfer.answer.kg') });
        await kilograms.waitFor();
        await stop('import-question');
        await kilograms.click();
        await shown(page, t('transfer.names.review')).waitFor();
        await stop('import-preview');
        await clickRow(page, t('transfer.names.matched'));
        await stop('import-matched');

        await button(page, t('transfer.names.change', { name: 'Triceps Extension' })).click();
        await stop('import-exercise');
        await button(page, t('common.close')).click();
        await clickRow(page, t('transfer.skipped.badDate'));
        await stop('import-skipped');
        await button(page, t('common.close')).click();
        await button(page, t('transfer.start.title')).click();
        await shown(page, t('transfer.log.done')).waitFor();
        await stop('import-done');

        await chooseFile(page, buildStrongLog(120), t('transfer.log.chooseAnother'));
        await kilograms.click();
        await shown(page, t('transfer.log.nothingNew')).waitFor();
        await stop('import-nothing-new');
        await button(page, t('common.back')).click();
        await clickRow(page, t('transfer.start.hint'));
        await shown(page, t('transfer.start.past')).waitFor();
        await stop('import-past');
    },
};
