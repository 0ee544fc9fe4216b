import { readFileSync } from 'node:fs';
import { attempt } from 'es-toolkit';
import { mapMacros } from '@src/core/nutrition/macros';
import { readProductReply } from '@src/core/nutrition/product';

const inspectReply = (file: string) => {
    const text = new TextDecoder().decode(readFileSync(file));
    const [parseError, body] = attempt<unknown, Error>(() => JSON.parse(text));
    if (parseError) throw new Error(`${file} is not valid JSON: ${parseError.message}`);
    const reply = readProductReply(body, 'en');
    if (reply.kind === 'unreadable')
        throw new Error(`${file} is not an Open Food Facts reply: expected a status of 0 or 1.`);

    const product = reply.kind === 'found' ? reply.product : null;
    return {
        found: product !== null,
        name: product?.name ?? null,
        grade: product?.grade ?? null,
        ...mapMacros((key) => (product && product.basis !== 'serving' ? product[key] : null)),
    };
};

/** What the app reads, per 100 g, from saved replies of Open Food Facts. */
export const inspect = (files: string[]) => {
    if (files.length === 0) throw new Error('Usage: inspect product FILE...');
    return files.map(inspectReply);
};
