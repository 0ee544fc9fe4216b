import fc from 'fast-check';
import { MOMENTS } from '@src/core/nutrition/records';
import { SET_KINDS } from '@src/core/routines/routine';
import { buildCustomExercise } from '@test/support/customExercise';
import { createFoodEntry } from '@test/support/nutritionRecords';
import { buildRecipe } from '@test/support/packageRecords';
import { anItem, aRoutine, aSession } from '@test/support/records';

const character = fc.constantFrom(...'aZ9 ñ漢💪,;|"\'=+-@\\\n\t');
const note = fc.string({ unit: character, maxLength: 12 }).map((text) => text.trim());
const name = note.filter(Boolean);
const id = fc.uuid();
const date = fc
    .date({ min: new Date('2010-01-01'), max: new Date('2027-01-01'), noInvalidDate: true })
    .map((instant) => instant.toISOString().slice(0, 10));
const decimal = fc.nat(200_000).map((hundredths) => hundredths / 100);

const loggedSet = fc.record({
    kind: fc.constantFrom(...SET_KINDS),
    reps: fc.option(fc.nat(2000)),
    weightKg: fc.option(decimal),
    durationS: fc.option(decimal),
    distanceM: fc.option(decimal),
    effort: fc.constantFrom(null, 7, 8.5),
    note,
});

const loggedExercises = fc.uniqueArray(
    fc.record({
        exerciseId: fc.constantFrom('barbell-bench-press', 'plank', 'run'),
        blockId: fc.constant(null),
        sets: fc.array(loggedSet, { minLength: 1, maxLength: 3 }),
    }),
    { minLength: 1, selector: ({ exerciseId }) => exerciseId },
);

const createListArbitrary = <T extends { id: string }>(record: fc.Arbitrary<T>) =>
    fc.uniqueArray(record, { minLength: 1, maxLength: 4, selector: (value) => value.id });

export const sessionsArbitrary = createListArbitrary(
    fc
        .record({
            id,
            name,
            date,
            note,
            exercises: loggedExercises,
            state: fc.constantFrom('completed', 'abandoned'),
        })
        .map(aSession),
);

export const foodEntriesArbitrary = createListArbitrary(
    fc
        .record({
            id,
            name,
            date,
            moment: fc.constantFrom(...MOMENTS),
            kcal: decimal,
            fatG: decimal,
            grams: fc.constantFrom(null, 12.5, 1250),
        })
        .map(createFoodEntry),
);

export const recordSetArbitrary = fc.record({
    session: sessionsArbitrary,
    foodEntry: foodEntriesArbitrary,
    routine: createListArbitrary(
        fc
            .record({
                id,
                name,
                locked: fc.boolean(),
                items: note.map((text) => [anItem({ note: text })]),
            })
            .map(aRoutine),
    ),
    customExercise: createListArbitrary(
        fc.record({ id, name, isArchived: fc.boolean() }).map(buildCustomExercise),
    ),
    recipe: createListArbitrary(
        fc.record({ id, title: name, steps: fc.array(note) }).map(buildRecipe),
    ),
    weightLog: createListArbitrary(
        fc
            .record({ date, kg: fc.double({ min: 40, max: 200, noNaN: true }) })
            .map((log) => ({ ...log, id: log.date })),
    ),
});

/** Splices to apply to a file. `offsetRatio` is relative to the file's length. */
export const corruptionsArbitrary = fc.array(
    fc.record({
        offsetRatio: fc.noBias(fc.nat(9999)).map((value) => value / 10_000),
        deleteCount: fc.constantFrom(0, 1, 1, 5, 40, Infinity),
        insertedBytes: fc.oneof(
            fc.uint8Array({ maxLength: 2 }),
            fc
                .string({ unit: fc.constantFrom(...'",;\n\r09-.:e'), maxLength: 4 })
                .map((text) => Buffer.from(text)),
        ),
    }),
    { minLength: 1, maxLength: 3 },
);
