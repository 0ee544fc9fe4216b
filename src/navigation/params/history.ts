export interface HistoryParams {
    Workout: { sessionId: string };
    /** Without a session, it adds a past workout. */
    WorkoutEditor: { sessionId?: string };
    ExerciseProgress: { exerciseId: string };
}
