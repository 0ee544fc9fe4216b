import { partition, sumBy } from 'es-toolkit';
import { roundTo } from '../units';
import { countSets, volumeOf } from '../sessions/figures';
import type { Session } from '../sessions/session';
import { MINUTE_MS, SECOND_MS } from '../time/localDate';
import { groupInMap } from '../transfer/groupInMap';
import type { Log, SkippedRow, Sourced, Workout } from './log';
import { chosenFor, countMatchedSets, type Choices, type ResolvedName } from './names/resolve';

/** What the phone already has of the things in a log. */
interface Present {
    sessions: Pick<Session, 'id' | 'startedAt' | 'volumeKg'>[];
    mealIds: ReadonlySet<string>;
    weighInIds: ReadonlySet<string>;
}

/** What importing a log would add. */
export interface ImportPlan extends Log {
    names: ResolvedName[];
}

/** Apps round converted weights differently. */
const VOLUME_TOLERANCE = 0.005;

/** Moves what the phone already has to the skipped rows. Nothing is ever overwritten. */
export const withoutPresent = (log: Log, present: Present): Log => {
    const sessionIds = new Set(present.sessions.map(({ id }) => id));
    const minuteOf = ({ startedAt }: { startedAt: number }) => Math.floor(startedAt / MINUTE_MS);
    const byMinute = groupInMap(present.sessions, minuteOf);
    // The second test finds a workout that was renamed, or that came by way of a third app.
    const hasWorkout = (workout: Workout) =>
        sessionIds.has(workout.id) ||
        (byMinute.get(minuteOf(workout)) ?? []).some(
            ({ volumeKg }) =>
                Math.abs(volumeKg - volumeOf(workout.exercises)) <= volumeKg * VOLUME_TOLERANCE,
        );

    const skipped: SkippedRow[] = [...log.skipped];
    const keepNew = <T>(all: Sourced<T>[], isPresent: (record: T) => boolean) => {
        const [old, fresh] = partition(all, ({ record }) => isPresent(record));
        for (const row of old.flatMap(({ rows }) => rows))
            skipped.push({ row, reason: 'alreadyHere' });
        return fresh;
    };

    return {
        ...log,
        workouts: keepNew(log.workouts, hasWorkout),
        meals: keepNew(log.meals, ({ id }) => present.mealIds.has(id)),
        weighIns: keepNew(log.weighIns, ({ id }) => present.weighInIds.has(id)),
        skipped: skipped.sort((a, b) => a.row - b.row),
    };
};

export const sessionsOf = ({ workouts, names }: ImportPlan, choices: Choices): Session[] => {
    const ids = new Map(names.map((name) => [name.key, chosenFor(name, choices)]));
    return workouts.map(({ record }) => ({
        ...record,
        exercises: record.exercises.map(({ exerciseId, blockId, sets }) => ({
            exerciseId: ids.get(exerciseId) ?? exerciseId,
            blockId,
            sets,
        })),
        endedAt: record.startedAt + record.durationS * SECOND_MS,
        volumeKg: volumeOf(record.exercises),
        routineId: null,
        snapshot: null,
        locked: false,
    }));
};

export const summaryOf = (plan: ImportPlan, choices: Choices = {}) => {
    const { workouts, meals, weighIns, names, skipped } = plan;
    const dates = [...workouts, ...meals, ...weighIns].map(({ record }) => record.date).sort();
    return {
        workouts: workouts.length,
        sets: sumBy(workouts, ({ record }) => countSets(record.exercises)),
        volumeKg: roundTo(
            sumBy(workouts, ({ record }) => volumeOf(record.exercises)),
            2,
        ),
        matchedSets: countMatchedSets(names, choices),
        foodDays: new Set(meals.map(({ record }) => record.date)).size,
        kcal: roundTo(
            sumBy(meals, ({ record }) => record.kcal),
            2,
        ),
        weighIns: weighIns.length,
        firstDate: dates[0] ?? null,
        lastDate: dates.at(-1) ?? null,
        skippedRows: skipped.length,
    };
};

export type ImportSummary = ReturnType<typeof summaryOf>;
