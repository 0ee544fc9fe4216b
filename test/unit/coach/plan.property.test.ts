import fc from 'fast-check';
import { ModelError } from '@server/ai/model/model';
import { STYLES } from '@src/core/coach/questionnaire';
import { listDishSwaps, listExerciseSwaps } from '@src/core/coach/swaps';
import { createCooperatingModel, createMisbehavingModel } from '@test/stand-ins/models';
import { createQuestionnaire, generateTestPlan } from '@test/support/coach';
import { listViolations, questionnaires } from './support';

jest.setTimeout(120_000);

const seeds = fc.integer({ min: 0, max: 1_000_000 });

const VEGAN_NUT_ALLERGY_EXAMPLES = STYLES.flatMap((style, index) =>
    [1400, 4000].map((kcalTarget) => [
        createQuestionnaire({
            style,
            kcalTarget,
            equipment: [],
            diet: 'vegan',
            allergens: ['nuts', 'peanut'],
        }),
        index,
    ]),
);

test('a cooperating model always yields a valid plan', () =>
    fc.assert(
        fc.asyncProperty(questionnaires, seeds, async (questionnaire, seed) => {
            const plan = await generateTestPlan(questionnaire, createCooperatingModel(seed));
            expect(listViolations(plan)).toEqual([]);
        }),
        { seed: 9, numRuns: 70, examples: VEGAN_NUT_ALLERGY_EXAMPLES, endOnFailure: true },
    ));

test('a misbehaving model yields a valid plan or a model error', async () => {
    const outcomes = new Set<string>();
    await fc.assert(
        fc.asyncProperty(questionnaires, seeds, async (questionnaire, seed) => {
            const [outcome] = await Promise.allSettled([
                generateTestPlan(questionnaire, createMisbehavingModel(seed)),
            ]);
            outcomes.add(outcome.status);
            if (outcome.status === 'fulfilled') expect(listViolations(outcome.value)).toEqual([]);
            else expect(outcome.reason).toBeInstanceOf(ModelError);
        }),
        { seed: 10, numRuns: 30, endOnFailure: true },
    );
    expect(outcomes).toEqual(new Set(['fulfilled', 'rejected']));
});

test('every offered swap keeps the plan valid', () =>
    fc.assert(
        fc.asyncProperty(
            questionnaires,
            fc.integer({ min: 0, max: 6 }),
            async (questionnaire, weekday) => {
                const plan = await generateTestPlan(questionnaire);
                const [session] = plan.sessions;
                const lunch = plan.menus[weekday].find(({ moment }) => moment === 'lunch');
                const swaps = [
                    ...session.items.flatMap((item) => listExerciseSwaps(plan, session, item)),
                    ...listDishSwaps(plan, weekday, lunch),
                ];
                expect(swaps).not.toEqual([]);
                expect(swaps.flatMap((swap) => listViolations(swap.plan))).toEqual([]);
            },
        ),
        { seed: 11, numRuns: 10, endOnFailure: true },
    ));
