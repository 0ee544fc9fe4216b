export type ExercisesParams = object;
