import { DEFAULT_ANSWERS } from '@src/core/coach/questionnaire';
import { suggestAnswers } from '@src/core/coach/suggestAnswers';

const NEW_USER = { routines: [], weightKg: null, goalWeightKg: null };

test('a new user gets the default answers', () => {
    expect(suggestAnswers(NEW_USER)).toEqual(DEFAULT_ANSWERS);
});

test('a lower goal weight preselects losing fat', () => {
    expect(suggestAnswers({ ...NEW_USER, weightKg: 82, goalWeightKg: 78 }).goal).toBe('loseFat');
});

test('the weekdays of existing routines are preselected', () => {
    const routines = [{ weekdays: [1, 4] }, { weekdays: [2, 4] }];
    expect(suggestAnswers({ ...NEW_USER, routines }).weekdays).toEqual([1, 2, 4]);
});
