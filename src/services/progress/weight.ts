import { DEFAULT_TARGETS } from '@src/core/nutrition/targets';
import {
    calculateAverageIntake,
    excludeIncompleteDays,
    measureExpenditure,
} from '@src/core/progress/expenditure';
import { getTrailingRange } from '@src/core/progress/periods';
import type { WeightLog } from '@src/core/progress/records';
import { calculateWeightTrend, FIT_DAY_COUNT } from '@src/core/progress/weightTrend';
import { shiftDate, type LocalDate } from '@src/core/time/localDate';
import { dailyTotals, findEffectiveTargets } from '@src/db/repositories/foodLog';
import { readLatestWeight } from '@src/db/repositories/profile';
import {
    findFirstWeighIn,
    listLatestWeighIns,
    listWeighIns,
    sampleTrendPoints,
} from '@src/db/repositories/weight';
import type { ServiceContext } from '../context';
import { editRecords } from '../nutrition/editRecords';

/** Enough for every day of three months. */
const MAX_CHART_POINT_COUNT = 100;

interface WeighInEdit extends Pick<WeightLog, 'date' | 'kg'> {
    /** The id of the edited weigh-in, which is removed if `date` has changed. */
    id?: string;
}

export const createWeightService = ({ database, change }: ServiceContext) => ({
    /** `null` before the first weigh-in. */
    getOverview: (today: LocalDate) =>
        database.read(async (db) => {
            const firstWeighIn = await findFirstWeighIn(db);
            const latestWeighIn = await readLatestWeight(db);
            if (!firstWeighIn || !latestWeighIn) return null;

            const trend = calculateWeightTrend(
                await listWeighIns(db, getTrailingRange(today, FIT_DAY_COUNT)),
            );
            const intakeRange = getTrailingRange(shiftDate(today, -1), FIT_DAY_COUNT);
            const intake = excludeIncompleteDays(
                await dailyTotals(db, intakeRange.from, intakeRange.to),
            );
            return {
                firstWeighIn,
                latestWeighIn,
                trend,
                averageIntakeKcal: calculateAverageIntake(intake),
                expenditure: measureExpenditure(intake, trend),
                targets: (await findEffectiveTargets(db, today)) ?? DEFAULT_TARGETS,
            };
        }),

    /** The last `dayCount` days, or the whole history if `dayCount` is `null`. */
    listChartPoints: (today: LocalDate, dayCount: number | null) =>
        database.read(async (db) => {
            const firstDate = (await findFirstWeighIn(db))?.date ?? today;
            const rangeStart =
                dayCount === null ? firstDate : getTrailingRange(today, dayCount).from;
            const from = rangeStart > firstDate ? rangeStart : firstDate;
            return sampleTrendPoints(db, { from, to: today }, MAX_CHART_POINT_COUNT);
        }),

    listLatest: (limit: number) => database.read((db) => listLatestWeighIns(db, limit)),

    saveWeighIn: ({ date, kg, id = date }: WeighInEdit) =>
        change((tx) =>
            editRecords(tx, 'weightLog', {
                save: [{ id: date, date, kg }],
                remove: id === date ? [] : [id],
            }),
        ),

    deleteWeighIn: (id: string) => change((tx) => editRecords(tx, 'weightLog', { remove: [id] })),
});
