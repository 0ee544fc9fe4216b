import { expect } from '@playwright/test';
import path from 'node:path';
import { test } from '../support/browser';
import { findLayoutDefects } from '../support/layout';
import { allTours, guideFor } from '../support/tour';
import { captureScreen } from './captureScreen';
import { LOOKS } from './looks';

const SAMPLE_DAY_COUNT = 365;
const LOCALES = { en: 'en-GB', es: 'es-ES', pt: 'pt-BR' };

const { outputDirectory, looks, tours, maxScrollCount } = JSON.parse(process.env.SCREENSHOTS!);
const selectedTours = allTours().filter(([tourName]) => tours?.includes(tourName) ?? true);

for (const look of looks as (keyof typeof LOOKS)[]) {
    const { viewport, colorScheme, language, textScale } = LOOKS[look];
    test.describe(look, () => {
        test.use({ viewport, colorScheme, locale: LOCALES[language] });

        for (const [tourName, runTour] of selectedTours) {
            test(tourName, async ({ page, context }) => {
                const devtools = await context.newCDPSession(page);
                await devtools.send('Page.setFontSizes', {
                    fontSizes: { standard: 16 * textScale },
                });
                await runTour(
                    guideFor(page, language, SAMPLE_DAY_COUNT, async (screenName) => {
                        const name = `${screenName}.${look}`;
                        await captureScreen(page, path.join(outputDirectory, name), maxScrollCount);
                        expect.soft(await findLayoutDefects(page), name).toEqual([]);
                    }),
                );
            });
        }
    });
}
