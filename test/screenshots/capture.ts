import path from 'node:path';
import { test } from '../support/browser';
import { allTours, guideFor } from '../support/tour';

const LOOKS = {
    phone: { width: 390, height: 844, colorScheme: 'light', language: 'en', textScale: 1 },
    dark: { width: 390, height: 844, colorScheme: 'dark', language: 'es', textScale: 1 },
    small: { width: 320, height: 568, colorScheme: 'dark', language: 'pt', textScale: 1 },
    smallLight: { width: 320, height: 568, colorScheme: 'light', language: 'es', textScale: 1 },
    largeText: { width: 390, height: 844, colorScheme: 'light', language: 'es', textScale: 2 },
    tablet: { width: 820, height: 1180, colorScheme: 'light', language: 'en', textScale: 1 },
} as const;

const { folder, looks, tours } = JSON.parse(process.env.SCREENSHOTS!);

for (const look of looks as (keyof typeof LOOKS)[]) {
    const { width, height, colorScheme, language, textScale } = LOOKS[look];
    test.describe(look, () => {
        test.use({
            viewport: { width, height },
            colorScheme,
            locale: { en: 'en-GB', es: 'es-ES', pt: 'pt-BR' }[language],
        });

        for (const [name, tour] of allTours().filter(([name]) => tours?.includes(name) ?? true)) {
            test(name, async ({ page, context }) => {
                const devtools = await context.newCDPSession(page);
                await devtools.send('Page.setFontSizes', {
                    fontSizes: { standard: 16 * textScale },
                });
                await tour(
                    guideFor(page, language, 365, async (stop) => {
                        // Pictures and charts settle a moment after their screen does.
                        await page.waitForTimeout(400);
                        await page.screenshot({ path: path.join(folder, `${stop}.${look}.png`) });
                    }),
                );
            });
        }
    });
}
