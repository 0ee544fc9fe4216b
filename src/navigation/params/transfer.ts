export interface TransferParams {
    /** What starts out ticked. */
    Share: { routineId?: string; mealPlan?: boolean } | undefined;
    Import: undefined;
    Backup: undefined;
}
