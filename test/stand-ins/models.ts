import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Model, ModelRequest } from '@server/ai/model/model';

/** A model that answers with the JSON of whatever `createOutput` returns. */
export const createStubModel = (createOutput: (request: ModelRequest) => unknown): Model => ({
    isSample: false,
    generateText: async (request) => JSON.stringify(await createOutput(request)),
});

/** A Lehmer generator of integers from 0 to `count - 1`. */
const createRandom = (seed: number) => {
    let state = seed + 1;
    return (count: number) => (state = (state * 48_271) % 2_147_483_647) % count;
};
type Random = ReturnType<typeof createRandom>;

const sampleSchema = (schema, nextInt: Random) => {
    if (schema.enum) return schema.enum[nextInt(schema.enum.length)];
    if (schema.properties)
        return mapValues(schema.properties, (property) => sampleSchema(property, nextInt));
    if (!schema.items) return 'House special';
    const { minItems = 0, maxItems } = schema;
    return Array.from({ length: minItems + nextInt(maxItems - minItems + 1) }, () =>
        sampleSchema(schema.items, nextInt),
    );
};

/** Obeys the output schema of coach requests, and otherwise chooses at random. */
export const createCooperatingModel = (seed: number): Model => {
    const nextInt = createRandom(seed);
    return createStubModel(({ outputSchema }) =>
        sampleSchema(z.toJSONSchema(outputSchema), nextInt),
    );
};

const WRONG_VALUES = [
    'barbell-back-squat',
    'no-such-id',
    'almonds',
    'chicken',
    ['beef', 'walnuts'],
    [],
    null,
    -1,
    '',
];

const corruptValue = (value: unknown, nextInt: Random, key?: string) => {
    if (key === 'name' && nextInt(3) === 0) return 'Chicken pollo frango';
    if (nextInt(50) === 0) return WRONG_VALUES[nextInt(WRONG_VALUES.length)];
    if (Array.isArray(value))
        return value.map((item) => corruptValue(nextInt(4) === 0 ? value[0] : item, nextInt));
    if (typeof value === 'object')
        return mapValues(value, (item, name) => corruptValue(item, nextInt, name));
    return value;
};

/** Answers with unknown ids, excluded foods, misleading names, duplicates, wrong types and broken JSON. */
export const createMisbehavingModel = (seed: number): Model => {
    const nextInt = createRandom(seed);
    return {
        isSample: false,
        generateText: async ({ outputSchema }) => {
            const text = JSON.stringify(
                corruptValue(sampleSchema(z.toJSONSchema(outputSchema), nextInt), nextInt),
            );
            return nextInt(8) === 0 ? text.slice(0, nextInt(text.length)) : text;
        },
    };
};
