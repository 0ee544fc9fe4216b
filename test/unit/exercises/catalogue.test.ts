import { difference, groupBy, intersection } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import type { Exercise } from '@src/core/exercises/exercise';
import { EQUIPMENT, MUSCLE_GROUPS } from '@src/core/exercises/taxonomy';
import { LANGUAGES } from '@src/core/language';
import { itemFor } from '@src/core/routines/defaults';
import { programmeSchema } from '@src/core/routines/routine';
import { foldText } from '@src/core/text/foldText';
import { getCatalogue } from './support';

const catalogue = getCatalogue('en');
const listIds = (exercises: Exercise[]) => exercises.map(({ id }) => id);
const findDuplicates = (exercises: Exercise[], getKey: (exercise: Exercise) => string) =>
    Object.values(groupBy(exercises, getKey))
        .filter((group) => group.length > 1)
        .map(listIds);
const listSentences = ({ steps, cue, mistake }: Exercise) => [...steps, cue, mistake];

test('has at least 1,400 exercises', () => {
    expect(catalogue.length).toBeGreaterThanOrEqual(1400);
});

describe('ids', () => {
    const permanentIds = readFileSync('test/fixtures/permanentExerciseIds.txt', 'utf8')
        .trim()
        .split(/\s+/);

    test('are unique', () => {
        expect(findDuplicates(catalogue, ({ id }) => id)).toEqual([]);
    });

    test('are kebab-case', () => {
        expect(listIds(catalogue).filter((id) => !/^[a-z\d]+(-[a-z\d]+)*$/.test(id))).toEqual([]);
    });

    test('are never removed, because routines and history refer to them', () => {
        expect(difference(permanentIds, listIds(catalogue))).toEqual([]);
    });

    test('are all recorded in permanentExerciseIds.txt', () => {
        expect(difference(listIds(catalogue), permanentIds)).toEqual([]);
    });
});

describe.each(LANGUAGES)('text in %s', (language) => {
    const exercises = getCatalogue(language);

    test('names every exercise', () => {
        expect(listIds(exercises.filter(({ name }) => !name.trim()))).toEqual([]);
    });

    test('has no duplicate name', () => {
        expect(findDuplicates(exercises, ({ name }) => foldText(name))).toEqual([]);
    });

    test('has no duplicate instructions', () => {
        expect(findDuplicates(exercises, ({ steps }) => steps.join())).toEqual([]);
    });

    test('has complete sentences as steps, cue and mistake', () => {
        const sentences = exercises.flatMap(listSentences);
        expect(sentences.filter((sentence) => !/^\p{Lu}.+\.$/u.test(sentence))).toEqual([]);
    });
});

test.each(['es', 'pt'] as const)('no English sentence remains in %s', (language) => {
    expect(
        intersection(
            getCatalogue(language).flatMap(listSentences),
            catalogue.flatMap(listSentences),
        ),
    ).toEqual([]);
});

test('every exercise has three to six steps', () => {
    expect(listIds(catalogue.filter(({ steps }) => steps.length < 3 || steps.length > 6))).toEqual(
        [],
    );
});

test('every one-sided exercise ends with a side change', () => {
    const invalid = catalogue.filter(
        ({ oneSided, steps }) => oneSided && !/ sides?\.$/.test(steps.at(-1)),
    );
    expect(listIds(invalid)).toEqual([]);
});

test.each([
    ['one-arm-dumbbell-row', 'Pull with the elbow; the hand is only a hook.'],
    ['barbell-row', 'Pull with your elbows; your hands are only hooks.'],
])('the shared cue of %s agrees in number with the working arms', (exerciseId, expectedCue) => {
    expect(catalogue.find(({ id }) => id === exerciseId).cue).toBe(expectedCue);
});

test('no muscle is both main and secondary', () => {
    const invalid = catalogue.filter(
        ({ mainMuscles, secondaryMuscles }) =>
            intersection(mainMuscles, secondaryMuscles).length > 0,
    );
    expect(listIds(invalid)).toEqual([]);
});

test('the defaults of every exercise form a valid routine item', () => {
    const invalid = catalogue.filter(
        (exercise) =>
            !programmeSchema.safeParse({ items: [itemFor(exercise, 'item')], blocks: [] }).success,
    );
    expect(listIds(invalid)).toEqual([]);
});

test('the defaults of every exercise have a target for its measure', () => {
    const targetFields = { reps: 'reps', time: 'workS', distance: 'distanceM' };
    expect(
        listIds(catalogue.filter(({ defaults, measure }) => !defaults[targetFields[measure]])),
    ).toEqual([]);
});

test('every filter option has an exercise', () => {
    const attributes = catalogue.flatMap(({ muscleGroup, equipment }) => [
        muscleGroup,
        ...equipment,
    ]);
    expect(difference([...MUSCLE_GROUPS, ...EQUIPMENT], attributes)).toEqual([]);
});
