import axios from 'axios';
import { PRODUCT_FIELDS, readProductReply } from '@src/core/nutrition/product';
import type { ProductSource } from '@src/ports/products';

interface Options {
    baseUrl?: string;
    /** The app's name, version and contact address, which the service asks of every caller. */
    userAgent: string;
}

/** Someone is standing with a packet in their hand. */
const TIMEOUT_MS = 12_000;

/** Called from the phone, because the service limits requests by IP address. */
export const createOpenFoodFacts = ({
    baseUrl = 'https://world.openfoodfacts.org',
    userAgent,
}: Options): ProductSource => {
    const client = axios.create({
        baseURL: baseUrl,
        timeout: TIMEOUT_MS,
        // Browsers keep the first header to themselves, so the service also reads the second.
        headers: { 'User-Agent': userAgent, 'X-User-Agent': userAgent },
        params: { fields: PRODUCT_FIELDS.join() },
        validateStatus: (status) => status === 200 || status === 404,
    });
    return {
        find: async (code, language) => {
            const response = await client.get<unknown>(`/api/v2/product/${code}`).catch(() => null);
            const reply = readProductReply(response?.data, language);
            return reply.kind === 'unreadable' ? { kind: 'unavailable' } : reply;
        },
    };
};
