import { createEmptyPlan, plannedMealOf, withDay } from '@src/core/nutrition/mealPlan';
import { scalePortion } from '@src/core/nutrition/portions';
import { createRecipeDraft, reviseRecipe, servingOfRecipe } from '@src/core/nutrition/recipes';
import { DAY_MS } from '@src/core/time/localDate';
import { createFoodService } from '@src/services/nutrition/foods';
import { createMealPlanService } from '@src/services/nutrition/mealPlans';
import { createPortion } from '../../support/nutritionRecords';
import { testPhone } from '../../support/testPhone';

const MONDAY = 1;

let phone;
let mealPlans;
beforeEach(async () => {
    phone = await testPhone();
    mealPlans = phone.resolve(createMealPlanService);
    await mealPlans.activatePlan(createEmptyPlan('first', 'First'));
});

const addMondayMeal = (meal) =>
    mealPlans.updateActivePlan((plan) => withDay(plan, MONDAY, [...plan.days[MONDAY], meal]));
const getMondayMeals = async () => (await mealPlans.getActivePlan()).days[MONDAY];

test('an activated plan supersedes one chosen on a device whose clock is ahead', async () => {
    await phone.seed({
        mealPlan: [{ ...createEmptyPlan('synced', 'Synced'), chosenAt: phone.now() + DAY_MS }],
    });
    await mealPlans.activatePlan(createEmptyPlan('second', 'Second'));
    expect((await mealPlans.getActivePlan()).id).toBe('second');
});

test('concurrent additions are both kept', async () => {
    const meal = plannedMealOf(createPortion(), 'lunch', false);
    await Promise.all([addMondayMeal(meal), addMondayMeal(meal)]);
    expect(await getMondayMeals()).toHaveLength(2);
});

test('editing a recipe updates its planned servings', async () => {
    const { saveRecipe } = phone.resolve(createFoodService);
    const recipe = createRecipeDraft(
        { title: 'Stew', portions: [createPortion({ kcal: 400 })] },
        phone.newId,
    );
    await saveRecipe(recipe);
    await addMondayMeal(plannedMealOf(scalePortion(servingOfRecipe(recipe), 2), 'lunch', true));

    await saveRecipe({ ...reviseRecipe(recipe, recipe.portions, 4), title: 'Light stew' });

    expect(await getMondayMeals()).toMatchObject([{ text: 'Light stew', kcal: 200 }]);
});
