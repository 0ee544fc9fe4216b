export interface TrainingParams {
    /** Without `routineId` it creates a routine, prefilled with `weekday` and `exerciseId`. */
    RoutineEditor: { routineId?: string; weekday?: number; exerciseId?: string };
    /** The chosen starter is assigned to `weekday`, if given. */
    Starters: { weekday?: number };
    QuickTimer: undefined;
    Timer: undefined;
    WorkoutPlan: undefined;
    Summary: { sessionId: string };
}
