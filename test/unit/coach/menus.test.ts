import { createSampleOutput } from '@dev/server/sampleModel';
import { mentionsAbsentFood } from '@server/coach/menus/dishNames';
import { getDishKey } from '@src/core/coach/menus';
import { STAPLE_KEYS, STAPLES } from '@src/core/coach/staples';
import { calculateMenuTargets } from '@src/core/coach/targets';
import { createStubModel } from '@test/stand-ins/models';
import { createQuestionnaire, generateTestPlan } from '@test/support/coach';

test('every staple’s portion limits are multiples of its step', () => {
    const isAligned = ({ min, max, step }) => min % step === 0 && max % step === 0;
    expect(STAPLE_KEYS.filter((key) => !isAligned(STAPLES[key].portionG))).toEqual([]);
});

test('no lunch or dinner is served twice in a week', async () => {
    const { menus } = await generateTestPlan();
    const dishKeys = menus
        .flat()
        .filter(({ moment }) => ['lunch', 'dinner'].includes(moment))
        .map(getDishKey);
    expect(new Set(dishKeys).size).toBe(14);
});

test('a valid dish keeps the name that the model gave it', async () => {
    const model = createStubModel((request) => {
        const output = createSampleOutput(request);
        return {
            ...output,
            dishes: output.dishes?.map((dish) => ({ ...dish, name: 'Sunrise bowl' })),
        };
    });
    expect((await generateTestPlan({}, model)).menus[0][0].name).toBe('Sunrise bowl');
});

test.each([
    ['Cinnamon oat bowl with blueberry', 'en', false],
    ['Almond porridge', 'en', true],
    ['Oats with honey', 'en', true],
    ['Avena con nueces', 'es', true],
    ['Almond porridge', 'pt', true],
])(
    'for oats and blueberries, whether "%s" (%s) mentions an absent food is %s',
    (name, language, expected) => {
        expect(mentionsAbsentFood(name, ['oats', 'blueberries'], language)).toBe(expected);
    },
);

test('the protein target is capped at what a vegan diet without soy supplies', () => {
    const questionnaire = createQuestionnaire({
        diet: 'vegan',
        allergens: ['soy'],
        kcalTarget: 2000,
        proteinG: 160,
    });
    expect(calculateMenuTargets(questionnaire).proteinG).toBe(85);
});

test.each([
    ['every protein', STAPLE_KEYS.filter((key) => STAPLES[key].role === 'protein')],
    ['every food', STAPLE_KEYS],
])('excluding %s is refused as infeasible', async (_, excludedFoods) => {
    await expect(generateTestPlan({ excludedFoods })).rejects.toThrow('planInfeasible');
});
