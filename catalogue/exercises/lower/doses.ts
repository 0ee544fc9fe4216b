import type { ExerciseDefaults } from '@src/core/exercises/exercise';

export const MAX_STRENGTH: ExerciseDefaults = { sets: 3, reps: 5, workS: 30, restS: 180 };
export const STRENGTH: ExerciseDefaults = { sets: 4, reps: 6, workS: 30, restS: 150 };
export const COMPOUND: ExerciseDefaults = { sets: 3, reps: 8, workS: 35, restS: 120 };
export const MODERATE: ExerciseDefaults = { sets: 3, reps: 10, workS: 40, restS: 90 };
export const ACCESSORY: ExerciseDefaults = { sets: 3, reps: 12, workS: 40, restS: 60 };
export const HIGH_REPS: ExerciseDefaults = { sets: 3, reps: 15, workS: 40, restS: 45 };
export const ALTERNATING: ExerciseDefaults = { sets: 3, reps: 16, workS: 50, restS: 60 };
export const POWER: ExerciseDefaults = { sets: 4, reps: 5, workS: 25, restS: 90 };
export const BALLISTIC: ExerciseDefaults = { sets: 3, reps: 10, workS: 30, restS: 60 };
export const CARRY: ExerciseDefaults = { sets: 3, distanceM: 40, workS: 35, restS: 90 };
export const SHORT_HAUL: ExerciseDefaults = { sets: 4, distanceM: 20, workS: 25, restS: 90 };
