import { DEFAULT_TARGETS } from '@src/core/nutrition/targets';
import { createCoachService } from '@src/services/ai/coach';
import { createFoodLogService } from '@src/services/nutrition/foodLog';
import { createMealPlanService } from '@src/services/nutrition/mealPlans';
import { createRoutineService } from '@src/services/routines';
import { generateTestPlan } from '@test/support/coach';
import { aRoutine } from '@test/support/records';
import { testPhone } from '@test/support/testPhone';

const TODAY = '2027-01-07';

let plan;
let phone;

const adoptPlan = (adoptedPlan = plan) =>
    phone.resolve(createCoachService).adoptPlan({ plan: adoptedPlan, mealPlanName: 'Coach' });
const undoAdoption = () => phone.resolve(createCoachService).undoAdoption();

const readState = async () => {
    const routines = await phone.resolve(createRoutineService).list();
    return {
        weekdaysByRoutine: Object.fromEntries(
            routines.map(({ name, weekdays }) => [name, weekdays]),
        ),
        mealPlan: await phone.resolve(createMealPlanService).getActivePlan(),
        targets: await phone.resolve(createFoodLogService).listTargets(),
    };
};

beforeAll(async () => {
    plan = await generateTestPlan();
}, 30_000);
beforeEach(async () => {
    phone = await testPhone();
    await phone.seed({
        routine: [
            aRoutine({ id: 'own', name: 'Own', weekdays: [1, 6] }),
            aRoutine({ id: 'earlier', name: 'Earlier plan', source: 'coach', weekdays: [2] }),
        ],
        mealPlan: [{ id: 'own', name: 'Own', days: Array(7).fill([]), chosenAt: 1, locked: false }],
        targets: [{ ...DEFAULT_TARGETS, id: TODAY, waterMl: 3000 }],
    });
});

test('adopting assigns the new routines and deletes no existing one', async () => {
    await adoptPlan();
    expect((await readState()).weekdaysByRoutine).toEqual({
        Own: [6],
        'Earlier plan': [],
        'Upper body': [1],
        Legs: [3],
        'Full body': [5],
    });
});

test('adopting numbers a routine whose name is in use', async () => {
    await phone.seed({ routine: [aRoutine({ id: 'legs', name: 'Legs', weekdays: [0] })] });
    await adoptPlan();
    expect((await readState()).weekdaysByRoutine).toMatchObject({ Legs: [0], 'Legs (2)': [3] });
});

test('adopting numbers a meal plan whose name is in use', async () => {
    await phone.resolve(createCoachService).adoptPlan({ plan, mealPlanName: 'Own' });
    expect((await readState()).mealPlan.name).toBe('Own (2)');
});

test('adopting activates the seven menus', async () => {
    await adoptPlan();
    const { mealPlan } = await readState();
    expect(mealPlan.days.map(([breakfast]) => breakfast.text)).toEqual(
        plan.menus.map(([breakfast]) => breakfast.name),
    );
});

test('adopting sets the calorie and protein targets, and keeps the water target', async () => {
    await adoptPlan();
    expect((await readState()).targets).toMatchObject([
        { kcalTarget: 2400, proteinG: 140, waterMl: 3000 },
    ]);
});

test('a failure in the last write rolls back the whole adoption', async () => {
    const initialState = await readState();
    await expect(adoptPlan({ ...plan, targets: { ...plan.targets, kcal: 1 } })).rejects.toThrow();
    expect(await readState()).toEqual(initialState);
});

test('undo restores the routines, the meal plan and the targets', async () => {
    const initialState = await readState();
    await adoptPlan();
    await undoAdoption();
    expect(await readState()).toEqual(initialState);
});

test('undo restores everything after two concurrent adoptions', async () => {
    const initialState = await readState();
    await Promise.all([adoptPlan(), adoptPlan()]);
    await undoAdoption();
    expect(await readState()).toEqual(initialState);
});

test('undo keeps targets that were edited after the adoption', async () => {
    await adoptPlan();
    await phone
        .resolve(createFoodLogService)
        .saveTargets({ ...DEFAULT_TARGETS, id: TODAY, kcalTarget: 2222 });
    await undoAdoption();
    expect((await readState()).targets).toMatchObject([{ kcalTarget: 2222 }]);
});
