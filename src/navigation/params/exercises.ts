export interface ExercisesParams {
    Exercise: { exerciseId: string };
    /** With `replacing`, one exercise is picked, and that exercise's alternatives come first. */
    PickExercises: { replacing?: string };
}
