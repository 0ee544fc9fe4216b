import { targetOf } from '../routines/groups';
import type { RoutineItem } from '../routines/routine';
import { LOG_LIMITS, type LoggedExercise, type LoggedSet } from '../sessions/session';
import { SECOND_MS } from '../time/localDate';
import { setKey, type PlannedSet } from './plan';
import type { LogEntry } from './run';

const entryFor = (item: RoutineItem, setIdx: number, durationS: number | null): LogEntry => ({
    key: setKey(item.id, setIdx),
    itemId: item.id,
    exerciseId: item.exerciseId,
    blockId: item.blockId,
    set: {
        ...targetOf(item, setIdx),
        durationS,
        distanceM: item.pace === 'distance' ? item.distanceM : null,
        effort: null,
        note: '',
    },
});

/** In an EMOM or AMRAP the clock does not time the set, so only a hold has a known length. */
const untimedDurationS = (item: RoutineItem) =>
    item.reps === null && item.pace === 'timed' ? item.workS : null;

export const logAsPlanned = (
    log: LogEntry[],
    { item, setIdx, block }: PlannedSet,
    spentMs: number,
): LogEntry[] => [
    ...log,
    entryFor(
        item,
        setIdx,
        block?.kind === 'emom' ? untimedDurationS(item) : Math.round(spentMs / SECOND_MS),
    ),
];

export const correctEntry = (log: LogEntry[], key: string, set: LoggedSet): LogEntry[] =>
    log.map((entry) => (entry.key === key ? { ...entry, set } : entry));

export const roundsOf = (log: LogEntry[], amrap: PlannedSet): number =>
    log.filter(({ itemId }) => itemId === amrap.item.id).length;

export const addRound = (log: LogEntry[], amrap: PlannedSet): LogEntry[] => {
    const round = roundsOf(log, amrap);
    if (round >= LOG_LIMITS.setsPerExercise) return log;
    return [...log, ...amrap.stations.map((item) => entryFor(item, round, untimedDurationS(item)))];
};

export const removeRound = (log: LogEntry[], amrap: PlannedSet): LogEntry[] => {
    const lastRound = roundsOf(log, amrap) - 1;
    const keys = amrap.stations.map(({ id }) => setKey(id, lastRound));
    return log.filter(({ key }) => !keys.includes(key));
};

/** An item whose exercise was swapped halfway becomes two exercises. */
export const exercisesOf = (log: LogEntry[]): LoggedExercise[] => {
    const exercises = new Map<string, LoggedExercise>();
    for (const { itemId, exerciseId, blockId, set } of log) {
        const key = `${itemId}/${exerciseId}`;
        const exercise = exercises.get(key) ?? { exerciseId, blockId, sets: [] };
        exercise.sets.push(set);
        exercises.set(key, exercise);
    }
    return [...exercises.values()];
};
