import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pick } from 'es-toolkit';

/** Invented products, under codes from the range that shops use internally. */
export const BARCODES = {
    muesli: '2001234567893',
    kilojoulesOnly: '2000000000015',
    withoutFigures: '2000000000022',
    upcA: '0012345678905',
    unknown: '2000000000039',
};

const PRODUCTS: Record<string, Record<string, unknown>> = {
    [BARCODES.muesli]: {
        product_name: 'Muesli',
        product_name_es: 'Muesli con frutas',
        nutriscore_grade: 'b',
        serving_quantity: '30',
        nutriments: {
            'energy-kcal_100g': 372,
            proteins_100g: 9.5,
            carbohydrates_100g: 60,
            fat_100g: 8,
        },
    },
    [BARCODES.kilojoulesOnly]: {
        product_name: 'Oat flakes',
        nutriments: { energy_100g: 1556, proteins_100g: 13, carbohydrates_100g: 59, fat_100g: 7 },
    },
    [BARCODES.withoutFigures]: {
        product_name: 'Tomato sauce',
        brands: 'Huerta',
        nutriscore_grade: 'unknown',
        nutriments: {},
    },
    [BARCODES.upcA]: {
        product_name: 'Peanut butter',
        nutriscore_grade: 'c',
        nutriments: {
            'energy-kcal_100g': 59,
            proteins_100g: 25,
            'carbohydrates-total_100g': 20,
            fat_100g: 50,
        },
    },
};

/** Answers the product call of API v2. Setting `failWith` makes it answer a page with that status. */
export const startOpenFoodFacts = async () => {
    const server = createServer((request, response) => {
        response.setHeader('Access-Control-Allow-Origin', '*');
        response.setHeader('Access-Control-Allow-Headers', 'User-Agent, X-User-Agent');
        if (request.method === 'OPTIONS') return response.end();

        standIn.requests.push(request);
        if (standIn.failWith) return response.writeHead(standIn.failWith).end('<html>Busy</html>');

        const { pathname, searchParams } = new URL(request.url!, standIn.url);
        const code = pathname.replace('/api/v2/product/', '');
        const product = PRODUCTS[code];
        const fields = searchParams.get('fields')?.split(',') ?? [];
        response.writeHead(product ? 200 : 404, { 'Content-Type': 'application/json' });
        response.end(
            JSON.stringify(
                product
                    ? { code, status: 1, product: pick(product, fields) }
                    : { code, status: 0, status_verbose: 'product not found' },
            ),
        );
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const standIn = {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        requests: [] as IncomingMessage[],
        failWith: null as number | null,
        stop: () => {
            server.close();
            server.closeAllConnections();
        },
    };
    return standIn;
};
