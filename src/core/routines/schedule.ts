import type { Routine } from './routine';

/** The first routine assigned to one of the seven days after `weekday`. */
export const findNextRoutine = (routines: readonly Routine[], weekday: number) => {
    for (let daysAhead = 1; daysAhead <= 7; daysAhead++) {
        const nextWeekday = (weekday + daysAhead) % 7;
        const routine = routines.find(({ weekdays }) => weekdays.includes(nextWeekday));
        if (routine) return { routine, weekday: nextWeekday, daysAhead };
    }
    return null;
};
