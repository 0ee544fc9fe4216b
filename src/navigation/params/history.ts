import type { LocalDate } from '@src/core/time/localDate';

export interface HistoryParams {
    Workout: { sessionId: string };
    /** Without `sessionId`, it adds a past workout on `date`, which defaults to today. */
    WorkoutEditor: { sessionId?: string; date?: LocalDate };
    ExerciseProgress: { exerciseId: string };
}
