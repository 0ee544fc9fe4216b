import type { ExerciseDefaults } from '@src/core/exercises/exercise';

export const heavySets: ExerciseDefaults = { sets: 4, reps: 6, workS: 30, restS: 150 };
export const compoundSets: ExerciseDefaults = { sets: 3, reps: 10, workS: 40, restS: 90 };
export const isolationSets: ExerciseDefaults = { sets: 3, reps: 12, workS: 40, restS: 60 };
export const lightSets: ExerciseDefaults = { sets: 3, reps: 15, workS: 45, restS: 45 };
export const oneArmSets: ExerciseDefaults = { sets: 3, reps: 10, workS: 30, restS: 60 };
export const timedSets: ExerciseDefaults = { sets: 3, workS: 30, restS: 60 };
