import type { Page } from '@playwright/test';
import { locateTopLayer } from '../support/layout';

/** Images, charts and virtualized rows render shortly after their screen or a scroll. */
const RENDER_DELAY_MS = 400;
/** Less than a full page, so that a line cut by one screenshot is whole in the next. */
const SCROLL_PAGE_RATIO = 0.9;
/** A shorter scroll reveals only padding. */
const MIN_SCROLL_PX = 20;

const findScrollContainer = (page: Page) =>
    locateTopLayer(page).evaluateHandle(
        (root) =>
            [...root.querySelectorAll('div')].find(
                (element) =>
                    element.scrollHeight > element.clientHeight &&
                    getComputedStyle(element).overflowY === 'auto' &&
                    !element.closest('[aria-hidden=true]'),
            ) ?? root,
    );

/**
 * Writes `${pathPrefix}.png`, then `${pathPrefix}.scrollN.png` for up to `maxScrollCount` further
 * pages of scrolling content. Restores the scroll offset.
 */
export const captureScreen = async (page: Page, pathPrefix: string, maxScrollCount: number) => {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}.png` });

    const container = await findScrollContainer(page);
    const initialOffset = await container.evaluate(({ scrollTop }) => scrollTop);
    for (let scrollCount = 1; scrollCount <= maxScrollCount; scrollCount++) {
        const distance = await container.evaluate((element, ratio) => {
            const previousOffset = element.scrollTop;
            element.scrollTop += element.clientHeight * ratio;
            return element.scrollTop - previousOffset;
        }, SCROLL_PAGE_RATIO);
        if (distance < MIN_SCROLL_PX) break;
        await page.waitForTimeout(RENDER_DELAY_MS);
        await page.screenshot({ path: `${pathPrefix}.scroll${scrollCount}.png` });
    }
    await container.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);
};
