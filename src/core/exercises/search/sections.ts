import { difference } from 'es-toolkit';
import { findAlternatives } from '../alternatives';
import { matchesFilter, type ExerciseFilter } from '../filter';
import type { ExerciseSearch, ExerciseSection } from './exerciseSearch';

const MAX_ALTERNATIVE_COUNT = 12;

interface ListCriteria {
    query: string;
    filter: ExerciseFilter;
    /** With a blank `query`, the alternatives to this exercise form the first section. */
    replacingId?: string;
}

/** Returns the non-empty sections of the exercise list. No exercise appears twice. */
export const listSections = (
    { library, search }: ExerciseSearch,
    { query, filter, replacingId }: ListCriteria,
): ExerciseSection[] => {
    const applyFilter = (exercises: ExerciseSection['exercises']) =>
        exercises.filter((exercise) => matchesFilter(exercise, filter));
    const replaced = replacingId && query.trim() === '' ? library.byId.get(replacingId) : undefined;
    const alternatives = replaced
        ? findAlternatives(replaced, applyFilter(library.all)).slice(0, MAX_ALTERNATIVE_COUNT)
        : [];
    const sections: ExerciseSection[] = [
        { kind: 'alternatives', exercises: alternatives },
        ...search(query).map(({ kind, exercises }) => ({
            kind,
            exercises: difference(applyFilter(exercises), alternatives),
        })),
    ];
    return sections.filter(({ exercises }) => exercises.length > 0);
};
