import { shiftDate, type LocalDate } from '../time/localDate';

/** Days in a row with a finished session. Today is not missed until it is over. */
export const currentStreak = (trainedDates: ReadonlySet<LocalDate>, today: LocalDate): number => {
    const last = trainedDates.has(today) ? today : shiftDate(today, -1);
    let days = 0;
    while (trainedDates.has(shiftDate(last, -days))) days++;
    return days;
};
