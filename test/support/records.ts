import { range } from 'es-toolkit';
import { PROFILE_ID, type Profile } from '@src/core/profile/profile';
import { blockOf, itemFor } from '@src/core/routines/defaults';
import type { Block, Routine, RoutineItem } from '@src/core/routines/routine';
import { volumeOf } from '@src/core/sessions/figures';
import type { LoggedSet, Session } from '@src/core/sessions/session';
import type { SyncRecord } from '@src/core/sync/endpoints';
import { noonOf } from '@src/core/time/localDate';
import type { RecordSet } from '@src/db/records/kinds';

let lastId = 0;
const nextId = () => `id-${++lastId}`;

export const aProfile = (fields: Partial<Profile> = {}): Profile => ({
    id: PROFILE_ID,
    language: 'en',
    units: 'kg',
    heightCm: null,
    sex: null,
    birthYear: null,
    goalWeightKg: null,
    goalStartKg: null,
    disclaimerAccepted: true,
    ...fields,
});

export const anItem = (fields: Partial<RoutineItem> = {}): RoutineItem => ({
    ...itemFor(
        {
            id: 'barbell-bench-press',
            measure: 'reps',
            oneSided: false,
            defaults: { sets: 3, reps: 8, workS: 30, restS: 60 },
        },
        nextId(),
    ),
    weightKg: 60,
    ...fields,
});

export const buildBlock = (fields: Pick<Block, 'id' | 'kind'> & Partial<Block>): Block => ({
    ...blockOf(fields.kind, fields.id),
    ...fields,
});

export const aRoutine = (fields: Partial<Routine> = {}): Routine => ({
    id: nextId(),
    name: 'Push day',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    items: [anItem()],
    blocks: [],
    source: 'user',
    locked: false,
    createdAt: 1,
    updatedAt: 1,
    ...fields,
});

export const aSet = (fields: Partial<LoggedSet> = {}): LoggedSet => ({
    kind: 'work',
    reps: 8,
    weightKg: 60,
    durationS: 30,
    distanceM: null,
    effort: null,
    note: '',
    ...fields,
});

export const aSession = ({
    date = '2027-01-04',
    exercises = [{ exerciseId: 'barbell-bench-press', blockId: null, sets: [aSet()] }],
    ...fields
}: Partial<Session> = {}): Session => ({
    id: nextId(),
    routineId: null,
    name: 'Push day',
    date,
    startedAt: noonOf(date).getTime(),
    endedAt: noonOf(date).getTime() + 1_800_000,
    durationS: 1800,
    state: 'completed',
    volumeKg: volumeOf(exercises),
    exercises,
    blocks: [],
    snapshot: null,
    note: '',
    locked: false,
    ...fields,
});

export const createWaterLogs = (count: number, date = '2026-05-02') =>
    Array.from({ length: count }, () => ({ id: nextId(), date, ml: 250, createdAt: 0 }));

export const convertToSyncRecords = (recordSet: RecordSet): SyncRecord[] =>
    Object.entries(recordSet).flatMap(([kind, records]) =>
        records.map((data) => ({ kind, id: data.id, updatedAt: 1, data })),
    );

/** Five rounds of 40 seconds of work and 20 of rest. */
export const buildEightStationCircuit = (): Routine =>
    aRoutine({
        blocks: [buildBlock({ id: 'circuit', kind: 'circuit', rounds: 5, roundRestS: 20 })],
        items: range(8).map(() => anItem({ blockId: 'circuit', workS: 40, shortRestS: 20 })),
    });
