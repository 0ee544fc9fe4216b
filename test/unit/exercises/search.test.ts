import fc from 'fast-check';
import { EMPTY_FILTER } from '@src/core/exercises/filter';
import { listSections } from '@src/core/exercises/search/sections';
import { LANGUAGES } from '@src/core/language';
import { foldText } from '@src/core/text/foldText';
import { buildCustomExercise } from '../../support/customExercise';
import { createSearch, findIds, getCatalogue } from './support';

fc.configureGlobal({ seed: 1, numRuns: 100 });

describe('first result', () => {
    test.each([
        ['en', 'bench', 'barbell-bench-press'],
        ['en', 'squat', 'barbell-back-squat'],
        ['en', 'row', 'barbell-row'],
        ['en', 'dead', 'barbell-deadlift'],
        ['en', 'de', 'barbell-deadlift'],
        ['en', 'pull u', 'pull-up'],
        ['en', 'pullups', 'pull-up'],
        ['en', 'rdl', 'barbell-romanian-deadlift'],
        ['en', 'OHP', 'barbell-overhead-press'],
        ['en', 'db rdl', 'dumbbell-romanian-deadlift'],
        ['en', 'inc db press', 'incline-dumbbell-bench-press'],
        ['en', 'press bench incline', 'incline-barbell-bench-press'],
        ['en', 'benchpress', 'barbell-bench-press'],
        ['en', 'sqaut', 'barbell-back-squat'],
        ['en', 'hip trust', 'barbell-hip-thrust'],
        ['en', 'my heavy bench press', 'barbell-bench-press'],
        ['es', 'press banca', 'barbell-bench-press'],
        ['es', 'jalon', 'lat-pulldown'],
        ['es', 'lagartijas', 'push-up'],
        ['es', 'sentadiya', 'barbell-back-squat'],
        ['es', 'press inclinado mancuermas', 'incline-dumbbell-bench-press'],
        ['es', 'bench', 'barbell-bench-press'],
        ['pt', 'supino', 'barbell-bench-press'],
        ['pt', 'flexoes', 'push-up'],
        ['pt', 'lev terra', 'barbell-deadlift'],
        ['pt', 'peso morto', 'barbell-deadlift'],
        ['pt', 'agaxamento', 'barbell-back-squat'],
        ['pt', 'deadlift', 'barbell-deadlift'],
    ] as const)('in %s for "%s" is %s', (language, query, expectedId) => {
        expect(findIds(createSearch(language), query)[0]).toBe(expectedId);
    });
});

describe.each(LANGUAGES)('in %s', (language) => {
    const search = createSearch(language);
    const exerciseArbitrary = fc.constantFrom(...getCatalogue(language));

    test('every exercise is the first result for its name', () => {
        const outranked = getCatalogue(language).filter(
            ({ id, name }) => findIds(search, name)[0] !== id,
        );
        expect(outranked.map(({ name }) => name)).toEqual([]);
    });

    test('case and accents do not change the results', () => {
        fc.assert(
            fc.property(exerciseArbitrary, ({ name }) => {
                expect(findIds(search, foldText(name).toUpperCase())).toEqual(
                    findIds(search, name),
                );
            }),
        );
    });

    test('an exercise stays in the results while its name is typed', () => {
        fc.assert(
            fc.property(
                exerciseArbitrary,
                fc.integer({ min: 4, max: 30 }),
                ({ id, name }, length) => {
                    expect(findIds(search, name.slice(0, length))).toContain(id);
                },
            ),
        );
    });
});

test('arbitrary text gives results without duplicates', () => {
    const search = createSearch('en');
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (query) => {
            const ids = findIds(search, query);
            expect(new Set(ids).size).toBe(ids.length);
        }),
    );
});

test.each(['xyzzy', '!!!', '__proto__'])('"%s" finds nothing', (query) => {
    expect(findIds(createSearch('en'), query)).toEqual([]);
});

test('a corrected query is labelled as closest matches', () => {
    expect(createSearch('en').search('bnech')[0].kind).toBe('closestMatches');
});

test('a muscle finds exercises whose names omit it', () => {
    expect(findIds(createSearch('es'), 'espalda').slice(0, 10)).toContain('barbell-row');
});

test('"hyrox" finds the eight stations and the run', () => {
    expect(findIds(createSearch('en'), 'hyrox')).toHaveLength(9);
});

describe('own exercises', () => {
    const custom = [buildCustomExercise()];

    test('a custom exercise ranks first', () => {
        expect(findIds(createSearch('en', { custom }), 'bench').slice(0, 2)).toEqual([
            'custom-1',
            'barbell-bench-press',
        ]);
    });

    test('a used exercise ranks first', () => {
        const search = createSearch('en', { usedIds: ['paused-bench-press'] });
        expect(findIds(search, 'bench')[0]).toBe('paused-bench-press');
    });

    test('an exact name outranks them', () => {
        const search = createSearch('en', { custom, usedIds: ['incline-barbell-bench-press'] });
        expect(findIds(search, 'barbell bench press')[0]).toBe('barbell-bench-press');
    });

    test.each(['OHP paused', 'Grip', 'Жим лёжа', '💪'])(
        'one named "%s" is found by that name',
        (name) => {
            const search = createSearch('en', { custom: [buildCustomExercise({ name })] });
            expect(findIds(search, name)[0]).toBe('custom-1');
        },
    );

    test.each(['', 'garage'])('a deleted one is not listed for "%s"', (query) => {
        const search = createSearch('en', {
            custom: [buildCustomExercise({ isArchived: true })],
            usedIds: ['custom-1'],
        });
        expect(findIds(search, query)).not.toContain('custom-1');
    });
});

describe('listSections', () => {
    const search = createSearch('en', { usedIds: ['push-up', 'plank'] });

    test('applies both filters to the results', () => {
        const [{ exercises }] = listSections(search, {
            query: 'press',
            filter: { muscleGroup: 'chest', equipment: 'dumbbell' },
        });
        expect(
            new Set(
                exercises.map(({ muscleGroup, equipment }) => `${muscleGroup} ${equipment[0]}`),
            ),
        ).toEqual(new Set(['chest dumbbell']));
    });

    test('starts with the alternatives when replacing', () => {
        const sections = listSections(search, {
            query: '',
            filter: EMPTY_FILTER,
            replacingId: 'barbell-bench-press',
        });
        expect(sections.map(({ kind }) => kind)).toEqual(['alternatives', 'own', 'catalogue']);
    });

    test('lists every exercise once', () => {
        const sections = listSections(search, {
            query: '',
            filter: EMPTY_FILTER,
            replacingId: 'barbell-bench-press',
        });
        expect(sections.flatMap(({ exercises }) => exercises)).toHaveLength(
            getCatalogue('en').length,
        );
    });
});
