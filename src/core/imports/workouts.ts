import { memoize, uniq } from 'es-toolkit';
import { clamp, NAME_MAX_LENGTH } from '../fields';
import { BLOCK_KINDS } from '../routines/routine';
import { LOG_LIMITS } from '../sessions/session';
import { truncateText } from '../text/truncateText';
import { SECOND_MS } from '../time/localDate';
import type { Cells } from './cells';
import type { When } from './dates';
import { idIn, type NamedExercise, type RowReader, type Sourced, type Workout } from './log';
import type { Row } from './recognise';
import { setReader } from './sets';
import { fingerprint } from './text';

/** The sets of one exercise so far, with what its last row said. */
interface Run {
    exercise: NamedExercise;
    order: number;
    note: string;
}

interface OpenWorkout extends Sourced<Workout> {
    when: When;
    runs: Map<string, Run>;
    blockIds: Map<string, string>;
}

/** An exercise done again later in the workout counts its sets from the start. */
const startsOver = (run: Run, order: number, { exercises }: Workout) =>
    order <= 1 && (order < run.order || (order === run.order && run.exercise !== exercises.at(-1)));

/** FitNotes names no workout, so the parts of the body that it trained do. */
const nameFor = ({ exercises }: Workout) =>
    truncateText(
        uniq(exercises.map(({ category, name }) => category || name)).join(', '),
        NAME_MAX_LENGTH,
    );

export const workoutReader = (cells: Cells): RowReader => {
    const idOf = cells.column('id', idIn);
    const startOf = cells.when('date');
    const endOf = cells.when('end');
    const durationOf = cells.seconds('duration', 60);
    const titleOf = cells.name('workout');
    const workoutNoteOf = cells.note('workoutNote');
    const isAbandoned = cells.column('state', (cell) => /^abandoned$/i.test(cell));
    const exerciseOf = cells.name('exercise');
    const categoryOf = cells.name('category');
    const orderOf = cells.column('setOrder', (cell) => parseInt(cell, 10));
    const noteOf = cells.note('note');
    const blockOf = cells.column('block', (cell) => /\d+/.exec(cell)?.[0] ?? '');
    const blockKindOf = cells.column(
        'blockKind',
        (cell) =>
            BLOCK_KINDS.find((kind) => kind.toLowerCase() === cell.toLowerCase()) ?? 'superset',
    );
    const setOf = setReader(cells);
    const fingerprintOf = memoize(fingerprint);
    const workouts = new Map<string, OpenWorkout>();
    let latest: OpenWorkout | undefined;

    const openWorkout = (row: Row, when: When): OpenWorkout => {
        const end = endOf(row);
        const durationS = end ? (end.instant - when.instant) / SECOND_MS : durationOf(row);
        const record: Workout = {
            id: idOf(row),
            name: titleOf(row),
            date: when.date,
            startedAt: when.instant,
            durationS: clamp(Math.round(durationS || 0), LOG_LIMITS.durationS),
            state: isAbandoned(row) ? 'abandoned' : 'completed',
            exercises: [],
            blocks: [],
            note: '',
        };
        return { record, rows: [], when, runs: new Map(), blockIds: new Map() };
    };

    const workoutOf = (row: Row, when: When) => {
        const id = idOf(row);
        const title = titleOf(row);
        if (latest?.when === when && latest.record.name === title && latest.record.id === id) {
            return latest;
        }
        const key = id || `${when.date} ${when.minute ?? ''} ${fingerprintOf(title)}`;
        latest = workouts.get(key) ?? openWorkout(row, when);
        workouts.set(key, latest);
        return latest;
    };

    const blockIdOf = (row: Row, { record, blockIds }: OpenWorkout) => {
        const label = blockOf(row);
        if (label !== '' && !blockIds.has(label)) {
            const id = `block-${blockIds.size + 1}`;
            blockIds.set(label, id);
            record.blocks.push({ id, kind: blockKindOf(row) });
        }
        return blockIds.get(label) ?? null;
    };

    const findOrStartRun = (row: Row, name: string, workout: OpenWorkout) => {
        const order = orderOf(row);
        const exerciseId = fingerprintOf(name);
        let run = workout.runs.get(exerciseId);
        if (!run || startsOver(run, order, workout.record)) {
            if (workout.record.exercises.length === LOG_LIMITS.exercises) return null;
            const blockId = blockIdOf(row, workout);
            run = {
                exercise: {
                    exerciseId,
                    name,
                    category: categoryOf(row),
                    blockId,
                    sets: [],
                },
                order,
                note: '',
            };
            workout.runs.set(exerciseId, run);
            workout.record.exercises.push(run.exercise);
        }
        run.order = order;
        return run.exercise.sets.length < LOG_LIMITS.setsPerExercise ? run : null;
    };

    return {
        read: (row, number) => {
            const when = startOf(row);
            if (!when) return 'badDate';
            const name = exerciseOf(row);
            if (!name) return 'noExercise';
            const set = setOf(row, name);
            if (typeof set === 'string') return set;

            const workout = workoutOf(row, when);
            const run = findOrStartRun(row, name, workout);
            if (!run) return 'tooManySets';
            const note = noteOf(row);
            if (note && !(cells.layout.repeatsNotes && note === run.note)) set.note = note;
            run.note = note;
            run.exercise.sets.push(set);
            workout.record.note ||= workoutNoteOf(row);
            workout.rows.push(number);
            return undefined;
        },

        finish: () => ({
            workouts: [...workouts.values()].map(({ record, rows, when }) => {
                // The same on every phone and in every time zone, so a second import adds nothing.
                const mark = fingerprintOf(record.name || (record.exercises[0]?.name ?? ''));
                const id = record.id || `import-${when.date}-${when.minute ?? 'day'}-${mark}`;
                return { record: { ...record, id, name: record.name || nameFor(record) }, rows };
            }),
        }),
    };
};
