import { memoize, once } from 'es-toolkit';
import { catalogueEntries, exerciseIn } from '@catalogue/exercises/entries';
import { listFoods } from '@catalogue/foods/foods';
import type { ExerciseFacts } from '@src/core/exercises/exercise';
import type { Food } from '@src/core/foods/food';
import type { Language } from '@src/core/language';

const indexExercises = once(
    () => new Map(catalogueEntries.map((entry) => [entry.id, exerciseIn(entry, 'en')])),
);

const indexFoods = memoize(
    (language: Language) => new Map(listFoods(language).map((food) => [food.id, food])),
);

export const getExercise = (exerciseId: string): ExerciseFacts => {
    const exercise = indexExercises().get(exerciseId);
    if (!exercise) throw new Error(`exerciseId "${exerciseId}" is not in the catalogue.`);
    return exercise;
};

export const getFood = (foodId: string, language: Language): Food => {
    const food = indexFoods(language).get(foodId);
    if (!food) throw new Error(`foodId "${foodId}" is not in the food table.`);
    return food;
};
