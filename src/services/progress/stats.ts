import {
    containsDate,
    getPreviousPeriod,
    getTrailingRange,
    type Period,
} from '@src/core/progress/periods';
import { summarizePeriod, type PeriodStats } from '@src/core/progress/periodStats';
import type { LocalDate } from '@src/core/time/localDate';
import {
    listDayTotals,
    listFastsOnDate,
    listSessionsOnDate,
    sumSetsByExercise,
} from '@src/db/repositories/dayTotals';
import { listWeighIns } from '@src/db/repositories/weight';
import type { ServiceContext } from '../context';
import { createFoodLogService } from '../nutrition/foodLog';

export const createStatsService = ({ database, resolve }: ServiceContext) => ({
    getCalendar: (period: Period) =>
        database.read(async (db) => ({ period, days: await listDayTotals(db, period) })),

    getDayDetails: async (date: LocalDate) => {
        const nutritionDay = await resolve(createFoodLogService).getDay(date);
        return database.read(async (db) => ({
            ...nutritionDay,
            sessions: await listSessionsOnDate(db, date),
            fasts: await listFastsOnDate(db, date),
            weighIn: (await listWeighIns(db, { from: date, to: date }))[0],
        }));
    },

    getPeriodStats: (period: Period, today: LocalDate) =>
        database.read(async (db): Promise<PeriodStats> => {
            const previousPeriod = getPreviousPeriod(period);
            const isSingleDay = period.unit === 'day';
            const chartRange = isSingleDay ? getTrailingRange(period.to, 7) : period;
            const from = isSingleDay ? chartRange.from : previousPeriod.from;
            const days = await listDayTotals(db, { from, to: period.to });
            const buildSummary = async (summarizedPeriod: Period) => ({
                ...summarizePeriod(days, summarizedPeriod, today),
                exerciseSets: await sumSetsByExercise(db, summarizedPeriod),
            });
            return {
                period,
                current: await buildSummary(period),
                previous: await buildSummary(previousPeriod),
                chartDays: days.filter(({ date }) => containsDate(chartRange, date)),
            };
        }),
});
