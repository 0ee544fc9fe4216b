import { range } from 'es-toolkit';
import { shiftDate } from '@src/core/time/localDate';
import { createFoodEntry } from './nutritionRecords';
import { aSession } from './records';

/** The Thursday on which the test clocks start. */
export const TODAY = '2027-01-07';

export const getPastDate = (daysAgo: number) => shiftDate(TODAY, -daysAgo);

export const buildSessions = (daysAgoList: number[], fields = {}) =>
    daysAgoList.map((daysAgo) => aSession({ date: getPastDate(daysAgo), ...fields }));

/** Daily weigh-ins that change by `kgPerDay` and end on `TODAY` at `lastKg`. */
export const buildWeighIns = (dayCount: number, lastKg: number, kgPerDay: number) =>
    range(dayCount).map((index) => {
        const daysAgo = dayCount - 1 - index;
        const date = getPastDate(daysAgo);
        return { id: date, date, kg: lastKg - kgPerDay * daysAgo };
    });

/** One kilocalorie per gram. */
export const buildIntakeEntry = (date: string, kcal: number) =>
    createFoodEntry({
        date,
        grams: kcal,
        kcal,
        proteinG: kcal / 20,
        carbsG: kcal / 8,
        fatG: kcal / 30,
    });
