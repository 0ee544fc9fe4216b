import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { TARGET_SIZE } from '@src/theme/metrics';
import { test } from '../support/browser';
import { CONTROL_SELECTOR, findLayoutDefects } from '../support/layout';
import { allTours, guideFor } from '../support/tour';

const SAMPLE_DAY_COUNT = 30;

const findSeriousViolations = async (page: Page) => {
    // Legacy mode scans in the page itself, which is enough for an app without iframes.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

const findUndersizedControls = (page: Page) =>
    page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll(
            (controls: HTMLElement[], minimumSize) =>
                controls
                    .filter(
                        (control) =>
                            Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
                    )
                    .map((control) => control.ariaLabel ?? control.textContent),
            TARGET_SIZE,
        );

for (const [tourName, runTour] of allTours()) {
    test(`the ${tourName} screens are accessible @a11y`, async ({ page }) => {
        test.slow();
        await runTour(
            guideFor(page, 'en', SAMPLE_DAY_COUNT, async (screenName) => {
                expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
                expect.soft(await findUndersizedControls(page), screenName).toEqual([]);
                expect.soft(await findLayoutDefects(page), screenName).toEqual([]);
            }),
        );
    });
}
