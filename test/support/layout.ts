import type { Page } from '@playwright/test';
import { translatorFor } from '@src/i18n/translator';
import { measureText, type Rect, type TextMeasurement } from './measureText';

export const CONTROL_SELECTOR =
    '[role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';

/** A word's rectangle includes the font's ascent and descent, which adjacent lines may share. */
const MIN_OVERLAP_HEIGHT_RATIO = 0.4;

const featureNames = Object.keys(translatorFor('en').getResourceBundle('en', 'translation'));
const UNTRANSLATED_PATTERN = new RegExp(`\\b(${featureNames.join('|')})\\.[a-z]\\w+|\\{\\{`);

/** The topmost sheet, or else the whole page. */
export const locateTopLayer = (page: Page) => page.locator('body, [aria-modal=true]').last();

const doRectsOverlap = (first: Rect, second: Rect) => {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    const lineHeight = Math.min(first.bottom - first.top, second.bottom - second.top);
    return width > 1 && height > Math.max(1, lineHeight * MIN_OVERLAP_HEIGHT_RATIO);
};

const doTextsOverlap = (first: TextMeasurement, second: TextMeasurement) =>
    first.visibleRects.some((rect) =>
        second.visibleRects.some((other) => doRectsOverlap(rect, other)),
    );

const findOverlaps = (measurements: TextMeasurement[]) =>
    measurements.flatMap((first, index) =>
        measurements
            .slice(index + 1)
            .filter((second) => doTextsOverlap(first, second))
            .map((second) => `"${first.text}" overlaps "${second.text}"`),
    );

const findTextDefects = ({
    text,
    isClipped,
    isTruncated,
    isLabel,
    brokenWords,
}: TextMeasurement) => {
    const defects = brokenWords.map((word) => `"${word}" breaks across lines in "${text}"`);
    if (isClipped) defects.push(`"${text}" is clipped`);
    if (isTruncated && isLabel) defects.push(`"${text}" is truncated`);
    if (UNTRANSLATED_PATTERN.test(text)) defects.push(`"${text}" is untranslated`);
    return defects;
};

/** Describes each text of the top layer that is clipped, truncated, broken, overlapped or untranslated. */
export const findLayoutDefects = async (page: Page) => {
    const measurements = await locateTopLayer(page).evaluate(measureText, CONTROL_SELECTOR);
    return [
        ...measurements.flatMap(findTextDefects),
        ...findOverlaps(measurements.filter(({ isOverlay }) => !isOverlay)),
    ];
};
