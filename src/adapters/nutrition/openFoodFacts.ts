import axios from 'axios';
import { PRODUCT_FIELDS, readProductReply } from '@src/core/nutrition/product';
import type { ProductSource } from '@src/ports/nutrition';

const TIMEOUT_MS = 12_000;

/** Called from the phone, because the service limits requests by IP address. */
export const createOpenFoodFacts = (
    baseURL: string,
    headers: Record<string, string>,
): ProductSource => ({
    findProduct: async (code, language) => {
        const response = await axios
            .get<unknown>(`/api/v2/product/${code}`, {
                baseURL,
                headers,
                timeout: TIMEOUT_MS,
                params: { fields: PRODUCT_FIELDS.join() },
                validateStatus: (status) => status === 200 || status === 404,
            })
            .catch(() => null);
        const reply = readProductReply(response?.data, language);
        return reply.kind === 'unreadable' ? { kind: 'unavailable' } : reply;
    },
});
