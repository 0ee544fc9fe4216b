import { once, sortBy } from 'es-toolkit';
import type { Exercise } from '../../exercises/exercise';
import { plainly, wordsIn } from '../text';

/** Finds the exercises whose names have a word starting with each word typed, commonest first. */
export const exerciseFinder = (exercises: readonly Exercise[]) => {
    const entries = once(() =>
        sortBy(exercises, ['commonness']).map((exercise) => ({
            exercise,
            text: ` ${plainly([exercise.name, ...exercise.synonyms, ...exercise.englishNames].join(' '))}`,
        })),
    );
    return (query: string): Exercise[] => {
        const words = wordsIn(query);
        return entries()
            .filter(({ text }) => words.every((word) => text.includes(` ${word}`)))
            .map(({ exercise }) => exercise);
    };
};
