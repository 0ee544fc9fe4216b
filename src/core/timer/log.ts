import { groupBy } from 'es-toolkit';
import { targetOf } from '../routines/groups';
import type { RoutineItem } from '../routines/routine';
import { getPlannedAmount } from '../routines/setAmount';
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

/** The set as planned, or as corrected in `undoneEntry` if that is an earlier attempt at it. */
export const createCompletedEntry = (
    { key, item, setIdx, block }: PlannedSet,
    durationMs: number,
    undoneEntry: LogEntry | null,
): LogEntry => {
    // An EMOM's clock times the interval, not the set.
    const durationS =
        block?.kind === 'emom'
            ? getPlannedAmount(item, setIdx).durationS
            : Math.round(durationMs / SECOND_MS);
    const isRepeatedSet = undoneEntry?.key === key && undoneEntry.exerciseId === item.exerciseId;
    return isRepeatedSet
        ? { ...undoneEntry, set: { ...undoneEntry.set, durationS } }
        : entryFor(item, setIdx, durationS);
};

export const correctEntry = (log: LogEntry[], key: string, set: LoggedSet): LogEntry[] =>
    log.map((entry) => (entry.key === key ? { ...entry, set } : entry));

export const roundsOf = (log: LogEntry[], amrap: PlannedSet): number =>
    log.filter(({ itemId }) => itemId === amrap.item.id).length;

export const addRound = (log: LogEntry[], amrap: PlannedSet): LogEntry[] => {
    const round = roundsOf(log, amrap);
    if (round >= LOG_LIMITS.setsPerExercise) return log;
    return [
        ...log,
        ...amrap.stations.map((item) =>
            entryFor(item, round, getPlannedAmount(item, round).durationS),
        ),
    ];
};

export const removeRound = (log: LogEntry[], amrap: PlannedSet): LogEntry[] => {
    const lastRound = roundsOf(log, amrap) - 1;
    const keys = amrap.stations.map(({ id }) => setKey(id, lastRound));
    return log.filter(({ key }) => !keys.includes(key));
};

/** One group per item, or two for an item whose exercise was swapped halfway. */
export const groupEntries = (log: LogEntry[]): LogEntry[][] =>
    Object.values(groupBy(log, ({ itemId, exerciseId }) => `${itemId}/${exerciseId}`));

export const listLoggedExercises = (log: LogEntry[]): LoggedExercise[] =>
    groupEntries(log).flatMap((entries) => {
        const [firstEntry] = entries;
        if (!firstEntry) return [];
        const { exerciseId, blockId } = firstEntry;
        return [{ exerciseId, blockId, sets: entries.map(({ set }) => set) }];
    });
