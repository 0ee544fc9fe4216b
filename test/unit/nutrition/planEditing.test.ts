import {
    copyPlannedMeals,
    createEmptyPlan,
    listPendingMeals,
    plannedMealOf,
    withDay,
} from '@src/core/nutrition/mealPlan';
import { createFoodEntry, createPortion } from '../../support/nutritionRecords';

const createMeal = (name, moment) => plannedMealOf(createPortion({ name }), moment, false);
const [oats, toast] = ['Oats', 'Toast'].map((name) => createMeal(name, 'breakfast'));
const [rice, beans] = ['Rice', 'Beans'].map((name) => createMeal(name, 'lunch'));
const plan = withDay(withDay(createEmptyPlan('id', 'Plan'), 1, [oats, rice]), 2, [toast, beans]);

test('copying a day replaces all meals of the target day', () => {
    expect(copyPlannedMeals(plan, 1, [2]).days[2]).toEqual([oats, rice]);
});

test('copying one moment keeps the other moments of the target day', () => {
    expect(copyPlannedMeals(plan, 1, [2], 'breakfast').days[2]).toEqual([oats, beans]);
});

test('the rest of a partly logged meal stays pending', () => {
    expect(listPendingMeals([rice, beans], [createFoodEntry({ name: 'Rice' })], 'lunch')).toEqual([
        beans,
    ]);
});

test('nothing is pending at a moment where an unplanned food was logged', () => {
    expect(listPendingMeals([rice, beans], [createFoodEntry({ name: 'Pizza' })], 'lunch')).toEqual(
        [],
    );
});
