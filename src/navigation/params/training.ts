export interface TrainingParams {
    /** Without a routine, it creates one, on the given weekday if there is one. */
    RoutineEditor: { routineId?: string; weekday?: number };
    Starters: undefined;
    QuickTimer: undefined;
    Timer: undefined;
    Summary: { sessionId: string; isEdited: boolean };
}
