import { meanBy, orderBy, sumBy } from 'es-toolkit';
import type { ExerciseLibrary } from '../exercises/library';
import { MUSCLE_GROUPS, type MuscleGroup } from '../exercises/taxonomy';
import { scaleMacros, sumMacros } from '../nutrition/macros';
import type { Macros } from '../nutrition/records';
import { targetMacros } from '../nutrition/targets';
import type { LocalDate } from '../time/localDate';
import { getAdherence, type DayTotals } from './dayTotals';
import { containsDate, type Period } from './periods';

const averageMacros = (items: readonly Macros[]) => scaleMacros(sumMacros(items), 1 / items.length);

const listIntake = (days: readonly DayTotals[]) => days.flatMap(({ intake }) => intake ?? []);

const averageFood = (days: readonly DayTotals[]) => {
    const loggedDays = days.filter(({ intake }) => intake !== null);
    if (loggedDays.length === 0) return null;
    return {
        intake: averageMacros(listIntake(loggedDays)),
        target: averageMacros(loggedDays.map(({ targets }) => targetMacros(targets))),
        loggedDayCount: loggedDays.length,
        onTargetDayCount: loggedDays.filter((day) => getAdherence(day) === 'onTarget').length,
    };
};

const averageWater = (days: readonly DayTotals[]) => {
    const loggedDays = days.filter(({ waterMl }) => waterMl > 0);
    if (loggedDays.length === 0) return null;
    return {
        ml: meanBy(loggedDays, ({ waterMl }) => waterMl),
        targetMl: meanBy(loggedDays, ({ targets }) => targets.waterMl),
    };
};

/** Averages cover logged days only. Those of a week or month exclude `today`, which is incomplete. */
export const summarizePeriod = (
    allDays: readonly DayTotals[],
    period: Period,
    today: LocalDate,
) => {
    const days = allDays.filter(({ date }) => containsDate(period, date));
    const averagedDays = period.unit === 'day' ? days : days.filter(({ date }) => date < today);
    return {
        hasRecords: days.some(
            (day) =>
                day.sessionCount > 0 || day.intake !== null || day.waterMl > 0 || day.fastCount > 0,
        ),
        sessionCount: sumBy(days, ({ sessionCount }) => sessionCount),
        durationS: sumBy(days, ({ durationS }) => durationS),
        volumeKg: sumBy(days, ({ volumeKg }) => volumeKg),
        kcal: sumMacros(listIntake(days)).kcal,
        waterMl: sumBy(days, ({ waterMl }) => waterMl),
        fastCount: sumBy(days, ({ fastCount }) => fastCount),
        fastingS: sumBy(days, ({ fastingS }) => fastingS),
        foodAverage: averageFood(averagedDays),
        waterAverage: averageWater(averagedDays),
    };
};

interface PeriodSummary extends ReturnType<typeof summarizePeriod> {
    /** Sets other than warm-ups. */
    exerciseSets: { exerciseId: string; setCount: number }[];
}

export interface PeriodStats {
    period: Period;
    current: PeriodSummary;
    previous: PeriodSummary;
    /** The days of `period`, or for a single day the week that ends on it. */
    chartDays: DayTotals[];
}

/** The groups trained in either period, by descending `setCount`. Unknown exercises have no group. */
export const countMuscleGroupSets = (
    { current, previous }: PeriodStats,
    library: ExerciseLibrary,
) => {
    const countSets = ({ exerciseSets }: PeriodSummary, muscleGroup: MuscleGroup) =>
        sumBy(exerciseSets, ({ exerciseId, setCount }) =>
            library.byId.get(exerciseId)?.muscleGroup === muscleGroup ? setCount : 0,
        );
    const rows = MUSCLE_GROUPS.map((muscleGroup) => ({
        muscleGroup,
        setCount: countSets(current, muscleGroup),
        previousSetCount: countSets(previous, muscleGroup),
    })).filter(({ setCount, previousSetCount }) => setCount + previousSetCount > 0);
    return orderBy(rows, ['setCount'], ['desc']);
};
