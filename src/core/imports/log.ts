import type { Range } from '../fields';
import type { FoodEntry } from '../nutrition/records';
import type { WeightLog } from '../progress/records';
import type { LoggedExercise, Session } from '../sessions/session';
import type { Question } from './conventions';
import type { SourceApp } from './layouts';
import type { Row } from './recognise';

/** Those that deserve a look come first. */
export const SKIP_REASONS = [
    'badDate',
    'badNumber',
    'outOfRange',
    'extraCells',
    'noExercise',
    'noCalories',
    'tooManySets',
    'sameDay',
    'noWeight',
    'notASet',
    'alreadyHere',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedRow {
    /** Numbered as a spreadsheet would. */
    row: number;
    reason: SkipReason;
}

/** Known so far only by the name that the other app gave it, whose fingerprint stands as its id. */
export interface NamedExercise extends LoggedExercise {
    name: string;
    category: string;
}

export interface Workout extends Pick<
    Session,
    'id' | 'name' | 'date' | 'startedAt' | 'durationS' | 'state' | 'blocks' | 'note'
> {
    exercises: NamedExercise[];
}

/** A record with the rows that it was read from. */
export interface Sourced<T> {
    record: T;
    rows: number[];
}

export interface LogRecords {
    workouts: Sourced<Workout>[];
    meals: Sourced<FoodEntry>[];
    weighIns: Sourced<WeightLog>[];
    skipped: SkippedRow[];
}

/** All that a table holds. It is provisional while a question has no answer. */
export interface Log extends LogRecords {
    app: SourceApp;
    questions: Question[];
}

export interface RowReader {
    /** Takes a row in, or says why not. */
    read: (row: Row, number: number) => SkipReason | undefined;
    finish: () => Partial<LogRecords>;
}

export const faultIn = (value: number | null, { min, max }: Range): SkipReason | undefined => {
    if (value === null || (value >= min && value <= max)) return undefined;
    return Number.isNaN(value) ? 'badNumber' : 'outOfRange';
};

/** Only our own export has ids. */
export const idIn = (cell: string) => (/^[\w:.-]{1,120}$/.test(cell) ? cell : '');
