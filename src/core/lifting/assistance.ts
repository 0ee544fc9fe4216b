/**
 * Whether the weight logged for `exerciseId` is assistance, so that more of it is not progress.
 * Catalogue ids are permanent, and name the assisting equipment: `machine-assisted-dip`.
 */
export const isAssistedExercise = (exerciseId: string): boolean =>
    exerciseId.includes('-assisted-');
