import fc from 'fast-check';
import { estimatePhoto } from '@server/ai/estimatePhoto';
import { generateRecipe } from '@server/ai/generateRecipe';
import { mergePlateItems, scalePlateItems } from '@src/core/ai/photo';
import { appendIngredients } from '@src/core/ai/recipe';
import { portionSchema } from '@src/core/nutrition/records';
import { createStubModel } from '@test/stand-ins/models';
import { createModelContext } from '@test/support/coach';

const CHICKEN = { name: 'Chicken', grams: 150, proteinG: 44, carbsG: 0, fatG: 8, alcoholG: 0 };
const RICE = { name: 'Rice', grams: 200, proteinG: 6, carbsG: 57, fatG: 0, alcoholG: 0 };
const RECIPE_OF_500_KCAL = {
    title: 'Chicken and rice',
    ingredients: [CHICKEN, RICE],
    steps: ['Cook.'],
};

describe('estimatePhoto', () => {
    const runEstimate = (model, hint = '') =>
        estimatePhoto(createModelContext(model), { language: 'es', hint, jpegBase64: '/9j/' });

    test('calculates calories from macros and alcohol', async () => {
        const wine = {
            name: 'Wine',
            grams: 150,
            proteinG: 0,
            carbsG: 4,
            fatG: 0,
            alcoholG: 16,
            kcal: 9000,
        };
        const items = await runEstimate(createStubModel(() => ({ items: [CHICKEN, wine] })));
        expect(items.map(({ kcal }) => kcal)).toEqual([248, 128]);
    });

    test('accepts JSON inside a code fence', async () => {
        const generateText = async () => `\`\`\`json\n${JSON.stringify({ items: [RICE] })}\n\`\`\``;
        expect(await runEstimate({ generateText })).toHaveLength(1);
    });

    test('asks again, with the reason, when nutrients outweigh the food', async () => {
        const createOutput = jest
            .fn()
            .mockReturnValueOnce({ items: [{ ...CHICKEN, grams: 20 }] })
            .mockReturnValue({ items: [CHICKEN] });
        await runEstimate(createStubModel(createOutput));
        expect(createOutput.mock.calls[1][0].instructions).toContain('20 g cannot contain 52 g');
    });

    test('fails after two invalid answers', async () => {
        const createOutput = jest.fn(() => 'A lovely plate');
        await expect(runEstimate(createStubModel(createOutput))).rejects.toMatchObject({
            code: 'invalidOutput',
        });
        expect(createOutput).toHaveBeenCalledTimes(2);
    });

    test('keeps the hint out of the instructions', async () => {
        const createOutput = jest.fn(() => ({ items: [] }));
        await runEstimate(createStubModel(createOutput), 'fried in butter');
        expect(createOutput.mock.calls[0][0]).toMatchObject({
            input: { hint: 'fried in butter' },
            instructions: expect.not.stringContaining('butter'),
        });
    });
});

describe('generateRecipe', () => {
    const runGeneration = (createOutput, kcalLimit: number) =>
        generateRecipe(createModelContext(createStubModel(createOutput)), {
            language: 'pt',
            ingredients: ['frango'],
            goal: 'balanced',
            mealType: 'dinner',
            kcalLimit,
        });

    test('stays within the limit, with calories that agree with the macros', () =>
        fc.assert(
            fc.asyncProperty(fc.integer({ min: 300, max: 700 }), async (kcalLimit) => {
                const { kcal, proteinG, carbsG, fatG } = await runGeneration(
                    () => RECIPE_OF_500_KCAL,
                    kcalLimit,
                );
                expect(kcal).toBeLessThanOrEqual(kcalLimit);
                expect(kcal).toBeCloseTo(4 * proteinG + 4 * carbsG + 9 * fatG);
            }),
            { seed: 1 },
        ));

    test('scales the ingredient weights along with the calories', async () => {
        const { portions } = await runGeneration(() => RECIPE_OF_500_KCAL, 400);
        expect(portions.map(({ grams }) => grams)).toEqual([120, 160]);
    });

    test.each([
        ['is far over the limit', RECIPE_OF_500_KCAL, 200],
        [
            'is over the limit and has quantities in its steps',
            { ...RECIPE_OF_500_KCAL, steps: ['Boil 200 g of rice.'] },
            400,
        ],
    ])('rejects a recipe that %s', async (_, output, kcalLimit) => {
        await expect(runGeneration(() => output, kcalLimit)).rejects.toThrow(
            `kcalLimit is ${kcalLimit}`,
        );
    });

    test('requests the user’s language', async () => {
        const createOutput = jest.fn(() => RECIPE_OF_500_KCAL);
        await runGeneration(createOutput, 600);
        expect(createOutput.mock.calls[0][0].instructions).toContain('Brazilian Portuguese');
    });
});

describe('mergePlateItems', () => {
    const item = {
        name: 'Rice',
        grams: 200,
        serving: null,
        foodId: null,
        kcal: 250,
        proteinG: 5,
        carbsG: 55,
        fatG: 1,
    };

    test('sums the scaled weights and macros', () => {
        expect(mergePlateItems(scalePlateItems([item, item], 2))).toMatchObject({
            grams: 800,
            kcal: 1000,
            proteinG: 20,
            carbsG: 220,
            fatG: 4,
        });
    });

    test('truncates a long name to a valid length', () => {
        const items = Array(12).fill({ ...item, name: 'x'.repeat(60) });
        expect(portionSchema.safeParse(mergePlateItems(items)).error).toBeUndefined();
    });
});

describe('appendIngredients', () => {
    test('splits at separators but not at a decimal comma', () => {
        expect(appendIngredients([], 'eggs,2 tomatoes; leche 1,5%,\n, rice')).toEqual([
            'eggs',
            '2 tomatoes',
            'leche 1,5%',
            'rice',
        ]);
    });

    test('skips a duplicate that differs in case or accents', () => {
        expect(appendIngredients(['Atún'], 'atun')).toEqual(['Atún']);
    });
});
