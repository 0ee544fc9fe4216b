import { findAlternatives } from '@src/core/exercises/alternatives';
import { exerciseFromCustom } from '@src/core/exercises/customExercise';
import { buildCustomExercise } from '../../support/customExercise';
import { getCatalogue } from './support';

const catalogue = getCatalogue('en');
const findAlternativesById = (exerciseId: string) =>
    findAlternatives(
        catalogue.find(({ id }) => id === exerciseId),
        catalogue,
    );

test('the first alternatives to the bench press use other equipment', () => {
    expect(
        findAlternativesById('barbell-bench-press')
            .slice(0, 3)
            .map(({ id }) => id),
    ).toEqual(['dumbbell-bench-press', 'machine-chest-press', 'push-up']);
});

test('an exercise is not its own alternative', () => {
    expect(findAlternativesById('pull-up').map(({ id }) => id)).not.toContain('pull-up');
});

test('a stretch is replaced only by stretches of the same muscle', () => {
    const alternatives = findAlternativesById('standing-hamstring-stretch');
    expect(alternatives).not.toEqual([]);
    for (const alternative of alternatives) {
        expect(alternative).toMatchObject({
            pattern: 'stretch',
            mainMuscles: expect.arrayContaining(['hamstrings']),
        });
    }
});

test('a custom exercise is replaced within its muscle group and measure', () => {
    const custom = exerciseFromCustom(
        buildCustomExercise({ muscleGroup: 'core', measure: 'time' }),
    );
    expect(findAlternatives(custom, catalogue)[0].id).toBe('plank');
});
