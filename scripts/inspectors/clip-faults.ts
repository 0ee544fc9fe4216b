import { catalogueEntries } from '@catalogue/exercises/entries';
import { chooseDemonstrations, faultsById } from '../clips/review';

/** Checks the geometry of the named exercises and families, or of the whole catalogue. */
export const inspect = (names: string[]) => {
    const { chosen, withoutMotion } = chooseDemonstrations(
        names.length > 0 ? names : catalogueEntries.map(({ id }) => id),
    );
    return { checked: chosen.length, withoutMotion, faults: faultsById(chosen) };
};
