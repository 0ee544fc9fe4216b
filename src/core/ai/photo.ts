import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { NAME_MAX_LENGTH } from '../fields';
import { languageSchema } from '../language';
import { sumMacros } from '../nutrition/macros';
import { amountOf, withAmount } from '../nutrition/portions';
import type { Portion } from '../nutrition/records';
import { truncateText } from '../text/truncateText';

export const PHOTO_FORMAT = { maxSidePx: 1024, jpegQuality: 0.6, maxBase64Length: 1_400_000 };
export const HINT_MAX_LENGTH = 200;
export const PORTION_FACTOR = { min: 0.25, max: 3, step: 0.25 };

/** The bytes FF D8 FF that start every JPEG. */
const JPEG_BASE64_PREFIX = '/9j/';

export const photoInputSchema = z.object({
    language: languageSchema,
    jpegBase64: z.base64().max(PHOTO_FORMAT.maxBase64Length).startsWith(JPEG_BASE64_PREFIX),
    hint: z.string().trim().max(HINT_MAX_LENGTH),
});
export type PhotoInput = z.infer<typeof photoInputSchema>;

/** Unlike `scalePortion` it does not clamp, so scaling by `1 / factor` restores `items`. */
export const scalePlateItems = (items: readonly Portion[], factor: number): Portion[] =>
    items.map((item) => {
        const { count, measure } = amountOf(item);
        return withAmount(item, count * factor, measure);
    });

/** Merges `items` into one portion. It has a weight only if every item has one. */
export const mergePlateItems = (items: readonly Portion[]): Portion => {
    const name = items.map((item) => item.name).join(', ');
    const isWeighed = items.every(({ grams }) => grams !== null);
    return {
        name: name.length > NAME_MAX_LENGTH ? `${truncateText(name, NAME_MAX_LENGTH - 1)}…` : name,
        grams: isWeighed ? sumBy(items, ({ grams }) => grams ?? 0) : null,
        serving: null,
        foodId: null,
        ...sumMacros(items),
    };
};
