import type { Model, ModelRequest } from '@server/ai/model/model';
import type { DishesInput } from '@server/coach/menus/generateDishes';
import type { ExercisesInput } from '@server/coach/training/generateSession';
import type { PhotoInput } from '@src/core/ai/photo';
import type { RecipeInput } from '@src/core/ai/recipe';
import { createSampleDishes, createSampleExercises } from './coach';
import { createSamplePlate, createSampleRecipe } from './meals';

export const createSampleOutput = ({
    task,
    input,
}: Pick<ModelRequest, 'task' | 'input'>): object => {
    switch (task) {
        case 'photo':
            return createSamplePlate(input as PhotoInput);
        case 'recipe':
            return createSampleRecipe(input as RecipeInput);
        case 'exercises':
            return createSampleExercises(input as ExercisesInput);
        case 'dishes':
            return createSampleDishes(input as DishesInput);
    }
};

/** A rule-based stand-in for a model. Its answers pass through the same validation as a model's. */
export const sampleModel: Model = {
    isSample: true,
    generateText: (request) => Promise.resolve(JSON.stringify(createSampleOutput(request))),
};
