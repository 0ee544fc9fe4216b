import { mealsLeft, plannedMealOf, portionOfMeal, resizeMeal } from '@src/core/nutrition/mealPlan';
import { scalePortion } from '@src/core/nutrition/portions';
import { servingOfRecipe } from '@src/core/nutrition/recipes';
import { shoppingList } from '@src/core/nutrition/shoppingList';

const macros = (kcal) => ({ kcal, proteinG: 0, carbsG: kcal / 4, fatG: 0 });
const eggs = {
    name: 'Huevo',
    foodId: 'egg',
    grams: 100,
    serving: { count: 2, unit: 'egg' },
    ...macros(140),
};
const potato = { name: 'Papa', foodId: 'potato', grams: 400, serving: null, ...macros(300) };
const table = {
    byId: new Map([
        ['egg', { name: 'Egg', aisle: 'dairy' }],
        ['potato', { name: 'Potato', aisle: 'produce' }],
    ]),
};
const omelette = {
    id: 'r',
    title: 'Omelette',
    servings: 2,
    portions: [eggs, potato],
    ingredients: ['Salt'],
    ...macros(220),
};

test('the shopping list totals each food once, by aisle, in the current language', () => {
    const meals = [
        plannedMealOf(eggs, 'breakfast', false),
        plannedMealOf(servingOfRecipe(omelette), 'dinner', true),
        { text: 'Soup', recipeId: 'deleted', portions: [], ...macros(90) },
    ];
    expect(shoppingList(meals, [omelette], table)).toMatchObject([
        { aisle: 'produce', items: [{ name: 'Potato', grams: 200, serving: null }] },
        {
            aisle: 'dairy',
            items: [{ name: 'Egg', grams: 150, serving: { count: 3, unit: 'egg' } }],
        },
        { aisle: 'other', items: [{ name: 'Salt', grams: null }, { name: 'Soup' }] },
    ]);
});

test("a planned recipe carries none of the recipe's ingredients", () => {
    const meal = plannedMealOf(servingOfRecipe(omelette), 'dinner', true);
    expect(meal).toMatchObject({ recipeId: 'r', portions: [{ name: 'Omelette', foodId: null }] });
    expect(portionOfMeal(meal)).toEqual(servingOfRecipe(omelette));
});

test('resizing a dish resizes its parts', () => {
    const dish = {
        text: 'Eggs and potatoes',
        recipeId: null,
        portions: [eggs, potato],
        ...macros(440),
    };
    expect(resizeMeal(dish, scalePortion(portionOfMeal(dish), 1.5))).toMatchObject({
        kcal: 660,
        portions: [{ grams: 150, serving: { count: 3 } }, { grams: 600 }],
    });
});

test('one entry settles one planned meal, that of its own moment first', () => {
    const meals = ['breakfast', 'dinner'].map((moment) => plannedMealOf(eggs, moment, false));
    const left = (moment, source) =>
        mealsLeft(meals, [{ ...eggs, moment, source }]).map((meal) => meal.moment);
    expect(left('dinner', 'manual')).toEqual(['breakfast']);
    expect(left('lunch', 'recipe')).toEqual(['dinner']);
    expect(left('lunch', 'manual')).toEqual(['breakfast', 'dinner']);
});
